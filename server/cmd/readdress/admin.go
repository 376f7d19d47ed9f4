package main

import (
	"context"
	"fmt"

	"readdress.app/server/internal/app"
)

func grantAdmin(ctx context.Context, services app.Services, arguments []string) error {
	email, err := parseEmail(arguments[0])
	if err != nil {
		return err
	}
	if err := services.Accounts.GrantAdmin(ctx, email); err != nil {
		return err
	}
	fmt.Println(email, "is an admin.")
	return nil
}

func revokeAdmin(ctx context.Context, services app.Services, arguments []string) error {
	email, err := parseEmail(arguments[0])
	if err != nil {
		return err
	}
	if err := services.Accounts.RevokeAdmin(ctx, email); err != nil {
		return err
	}
	fmt.Println(email, "is not an admin.")
	return nil
}

func listAdmins(ctx context.Context, services app.Services, _ []string) error {
	admins, err := services.Accounts.ListAdmins(ctx)
	if err != nil {
		return err
	}
	for _, admin := range admins {
		fmt.Printf("%s\t%s\t%s\n", admin.ID, *admin.Email, admin.FullName)
	}
	return nil
}
