package main

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"readdress.app/server/dev/seed"
	"readdress.app/server/internal/account"
	"readdress.app/server/internal/auth"
	"readdress.app/server/internal/locale"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
)

var testSessionExpiry = time.Date(2100, time.January, 1, 0, 0, 0, 0, time.UTC)

// exemptTestSessions removes the idle timeout from signIn's sessions, so that their tokens survive a change of the clock.
func exemptTestSessions(ctx context.Context, database *postgres.Database) error {
	_, err := database.Pool.Exec(ctx, fmt.Sprintf(`
		CREATE OR REPLACE FUNCTION remove_idle_timeout() RETURNS trigger LANGUAGE plpgsql AS $$
		BEGIN
			NEW.idle_expires_at := NEW.expires_at;
			RETURN NEW;
		END $$;
		CREATE OR REPLACE TRIGGER sessions_remove_idle_timeout BEFORE INSERT OR UPDATE ON sessions
		FOR EACH ROW WHEN (NEW.expires_at = '%s') EXECUTE FUNCTION remove_idle_timeout()`,
		testSessionExpiry.Format(time.RFC3339)))
	return err
}

// signIn returns the fixed token of testAccount's email address and device type. It creates the user and the session if
// they are missing, and keeps a profile that is already complete.
func (s *devServer) signIn(ctx context.Context, testAccount seed.Account, deviceType db.DeviceType) (string, error) {
	accounts := s.app.Accounts
	session, err := accounts.SaveSession(ctx, account.SessionParams{
		ID:         uuid.NewSHA1(uuid.NameSpaceURL, []byte("mailto:"+testAccount.Email+string(deviceType))),
		ExpiresAt:  testSessionExpiry,
		DeviceType: deviceType,
		Email:      testAccount.Email,
		Locale:     locale.English,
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
