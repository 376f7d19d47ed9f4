package main

import (
	"context"
	"time"

	"github.com/google/uuid"

	"readdress.app/server/dev/seed"
	"readdress.app/server/internal/account"
	"readdress.app/server/internal/auth"
	"readdress.app/server/internal/locale"
	"readdress.app/server/internal/postgres/db"
)

var testSessionExpiry = time.Date(2100, time.January, 1, 0, 0, 0, 0, time.UTC)

// signIn returns the fixed token of testAccount's email address and device type. It creates the user and the session if
// they are missing, and keeps a profile that is already complete.
func (s *devServer) signIn(ctx context.Context, testAccount seed.Account, deviceType db.DeviceType) (string, error) {
	accounts := s.app.Accounts
	session, err := accounts.SaveSession(ctx, account.SessionParams{
		ID:            uuid.NewSHA1(uuid.NameSpaceURL, []byte("mailto:"+testAccount.Email+string(deviceType))),
		ExpiresAt:     testSessionExpiry,
		IdleExpiresAt: testSessionExpiry,
		DeviceType:    deviceType,
		Email:         testAccount.Email,
		Locale:        locale.English,
	})
	if err != nil {
		return "", err
	}
	if session.User.FullName == "" && testAccount.FullName != "" {
		profile := account.ProfileUpdate{FullName: &testAccount.FullName, Phone: &testAccount.Phone}
		if _, err := accounts.UpdateProfile(ctx, auth.Principal{UserID: session.User.ID}, profile); err != nil {
			return "", err
		}
	}
	if testAccount.IsAdmin {
		err = accounts.GrantAdmin(ctx, testAccount.Email)
	}
	return session.Token, err
}
