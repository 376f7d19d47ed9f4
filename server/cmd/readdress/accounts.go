package main

import (
	"context"
	"errors"
	"fmt"

	"readdress.app/server/internal/app"
)

func grantAdmin(ctx context.Context, services app.Services, arguments []string) error {
	return changeAccount(ctx, arguments[0], services.Accounts.GrantAdmin, "is an admin.")
}

func revokeAdmin(ctx context.Context, services app.Services, arguments []string) error {
	return changeAccount(ctx, arguments[0], services.Accounts.RevokeAdmin, "is not an admin.")
}

func revokeSessions(ctx context.Context, services app.Services, arguments []string) error {
	return changeAccount(ctx, arguments[0], services.Accounts.RevokeSessions, "is signed out on every device.")
}

// changeAccount calls change with the normalized rawEmail, and then prints that address followed by result.
func changeAccount(ctx context.Context, rawEmail string, change func(context.Context, string) error, result string) error {
	email, err := parseEmail(rawEmail)
	if err != nil {
		return err
	}
	if err := change(ctx, email); err != nil {
		return err
	}
	fmt.Println(email, result)
	return nil
}

func listAdmins(ctx context.Context, services app.Services, _ []string) error {
	admins, err := services.Database.ListAdmins(ctx)
	if err != nil {
		return err
	}
	for _, admin := range admins {
		fmt.Printf("%s\t%s\t%s\n", admin.ID, *admin.Email, admin.FullName)
	}
	return nil
}

func changeEmail(ctx context.Context, services app.Services, arguments []string) error {
	oldEmail, oldEmailErr := parseEmail(arguments[0])
	newEmail, newEmailErr := parseEmail(arguments[1])
	if err := errors.Join(oldEmailErr, newEmailErr); err != nil {
		return err
	}
	if err := services.Accounts.ChangeEmail(ctx, oldEmail, newEmail); err != nil {
		return err
	}
	fmt.Printf("The account of %s now signs in with %s.\n", oldEmail, newEmail)
	return nil
}

func deleteUser(ctx context.Context, services app.Services, arguments []string) error {
	user, err := services.Accounts.FindUser(ctx, arguments[0])
	if err != nil {
		return err
	}
	if err := services.Accounts.DeleteUser(ctx, user.ID); err != nil {
		return err
	}
	fmt.Println("Account", user.ID, "is deleted.")
	return nil
}
