package push

import (
	"context"
	"fmt"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/auth"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/text"
)

const maxTokenLength = 500

// RegisterToken makes token the push token of the caller's session. A device keeps its token across sign-ins, so
// the token is taken from any other session: the device's previous user gets no more pushes there.
func (n *Notifier) RegisterToken(ctx context.Context, principal auth.Principal, token string) error {
	fieldErrors := apperror.FieldErrors{}
	token = text.ValidateLine(fieldErrors, "token", token, 1, maxTokenLength)
	if err := fieldErrors.Err(); err != nil {
		return err
	}
	return n.database.Transact(ctx, func(tx *postgres.Tx) error {
		if err := tx.LockPushToken(ctx, token); err != nil {
			return fmt.Errorf("lock push token: %w", err)
		}
		err := tx.ClearPushToken(ctx, db.ClearPushTokenParams{Token: token, KeptSessionID: principal.SessionID})
		if err != nil {
			return fmt.Errorf("clear push token: %w", err)
		}
		if err := tx.SetPushToken(ctx, db.SetPushTokenParams{Token: token, SessionID: principal.SessionID}); err != nil {
			return fmt.Errorf("set push token: %w", err)
		}
		return nil
	})
}
