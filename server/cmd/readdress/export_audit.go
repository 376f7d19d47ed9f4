package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"os"
	"time"

	"readdress.app/server/internal/app"
	"readdress.app/server/internal/audit"
)

func exportAudit(ctx context.Context, services app.Services, arguments []string) error {
	var filter audit.Filter
	options := flag.NewFlagSet("export-audit", flag.ExitOnError)
	options.Func("from", "the first `day` in UTC, as YYYY-MM-DD", func(value string) error {
		day, err := parseDay(value)
		filter.StartAt = &day
		return err
	})
	options.Func("to", "the last `day` in UTC, as YYYY-MM-DD", func(value string) error {
		day, err := parseDay(value)
		filter.EndAt = new(day.AddDate(0, 0, 1))
		return err
	})
	options.Func("person", "only what this `account` (an email address or id) did, or what was done with its data", func(value string) error {
		user, err := services.Accounts.FindUser(ctx, value)
		filter.PersonID = &user.ID
		return err
	})
	if err := options.Parse(arguments); err != nil {
		return err
	}
	if options.NArg() > 0 {
		return fmt.Errorf("unexpected argument %q: the options are --from, --to and --person", options.Arg(0))
	}
	if filter.StartAt != nil && filter.EndAt != nil && !filter.StartAt.Before(*filter.EndAt) {
		return errors.New("--from is after --to")
	}
	return audit.ExportAccessLog(ctx, services.Database, filter, os.Stdout)
}

func parseDay(value string) (time.Time, error) {
	day, err := time.Parse(time.DateOnly, value)
	if err != nil {
		return day, errors.New("expected a date as YYYY-MM-DD")
	}
	return day, nil
}
