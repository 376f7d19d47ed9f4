package main

import (
	"context"
	"errors"
	"fmt"

	"readdress.app/server/internal/app"
)

func revokeSessions(ctx context.Context, services app.Services, arguments []string) error {
	email, err := parseEmail(arguments[0])
	if err != nil {
		return err
	}
	if err := services.Accounts.RevokeSessions(ctx, email); err != nil {
		return err
	}
	fmt.Println(email, "is signed out on every device.")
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
