package main

import (
	"context"
	"fmt"

	"readdress.app/server/internal/account"
	"readdress.app/server/internal/app"
	"readdress.app/server/internal/text"
)

func changeAdminRole(ctx context.Context, email string, change func(*account.Service, context.Context, string) error, result string) error {
	if _, isValid := text.NormalizeEmail(email); !isValid {
		return fmt.Errorf("%q is not an email address", email)
	}
	err := runWithDatabase(ctx, func(application *app.App) error { return change(application.Accounts, ctx, email) })
	if err != nil {
		return err
	}
	fmt.Println(email, result)
	return nil
}
