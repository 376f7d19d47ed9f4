package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"os"

	"readdress.app/server/internal/app"
	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/auth"
	"readdress.app/server/internal/institution"
)

func importInstitutions(ctx context.Context, services app.Services, arguments []string) error {
	options := flag.NewFlagSet("import-institutions", flag.ExitOnError)
	isDryRun := options.Bool("dry-run", false, "print the report and change nothing")
	if err := options.Parse(arguments); err != nil || options.NArg() != 1 {
		return errUsage
	}
	file, err := os.Open(options.Arg(0))
	if err != nil {
		return err
	}
	defer file.Close()

	plan, err := services.Institutions.ImportInstitutions(ctx, auth.Operator, file, *isDryRun)
	if importError, ok := errors.AsType[*apperror.Error](err); ok {
		for _, rowError := range importError.RowErrors {
			fmt.Fprintln(os.Stderr, institution.FormatRowError(rowError))
		}
	}
	if err != nil {
		return err
	}
	printImportPlan(plan)
	if *isDryRun {
		fmt.Println("This was a dry run: nothing was changed.")
	}
	return nil
}

func printImportPlan(plan institution.ImportPlan) {
	for _, entry := range plan.Changes {
		imported := entry.Imported
		fmt.Printf("row %d: %q, %s, %s: ", entry.RowNumber, imported.Name, imported.Category, imported.Email)
		switch existing := entry.Existing; {
		case existing != nil:
			fmt.Printf("updates %q, %s, %s\n", existing.Name, existing.Category, existing.Email)
		case entry.SimilarName != nil:
			fmt.Printf("new, with a name similar to %q\n", *entry.SimilarName)
		default:
			fmt.Println("new")
		}
	}
	for _, entry := range plan.Deactivated {
		fmt.Printf("row %d: %q stays deactivated\n", entry.RowNumber, entry.Imported.Name)
	}
	for _, column := range plan.IgnoredColumns {
		fmt.Printf("ignored column: %q\n", column)
	}
	for _, sheet := range plan.IgnoredSheets {
		fmt.Printf("ignored sheet: %q\n", sheet)
	}
	fmt.Println(plan.FormatCounts())
}
