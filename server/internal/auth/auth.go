// Package auth describes the authenticated caller that every use case receives, and derives values from the
// session secret.
package auth

import (
	"crypto/hmac"
	"crypto/sha256"
	"strings"
	"time"

	"github.com/google/uuid"

	"readdress.app/server/internal/apperror"
)

// Principal is the caller, as read from the database for the current call.
type Principal struct {
	UserID           uuid.UUID
	SessionID        uuid.UUID
	SessionExpiresAt time.Time
	IsAdmin          bool
}

// Operator is the caller of a command. It has an admin's rights and no account.
var Operator = Principal{IsAdmin: true}

// GetActorID returns the caller's user id, or nil for Operator.
func (p Principal) GetActorID() *uuid.UUID {
	if p == Operator {
		return nil
	}
	return &p.UserID
}

// RequireAdmin returns a Forbidden error unless the caller is an admin.
func (p Principal) RequireAdmin() error {
	if !p.IsAdmin {
		return apperror.New(apperror.Forbidden, "the operation requires the admin role")
	}
	return nil
}

// RequireOwner returns a Forbidden error unless the caller is the user ownerID.
func (p Principal) RequireOwner(ownerID uuid.UUID) error {
	if p.UserID != ownerID {
		return apperror.New(apperror.Forbidden, "the resource belongs to another user")
	}
	return nil
}

// ComputeHMAC includes purpose, so that a value computed for one use is never valid for another.
func ComputeHMAC(secret, purpose string, values ...string) []byte {
	mac := hmac.New(sha256.New, []byte(secret))
	mac.Write([]byte(purpose + "\x00" + strings.Join(values, "\x00")))
	return mac.Sum(nil)
}
