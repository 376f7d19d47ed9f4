package main

import (
	"context"
	"fmt"

	"readdress.app/server/internal/app"
)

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
