package account

import (
	"context"

	"github.com/google/uuid"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/auth"
	"readdress.app/server/internal/locale"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/requestcontent"
	"readdress.app/server/internal/text"
)

// ProfileUpdate holds the fields to change. A nil field keeps its value.
type ProfileUpdate struct {
	FullName *string
	Phone    *string
	Locale   *string
}

// GetUser returns the caller.
func (s *Service) GetUser(ctx context.Context, principal auth.Principal) (db.User, error) {
	user, err := s.Database.GetActiveUser(ctx, principal.UserID)
	return user, postgres.WrapCallerError(err)
}

// UpdateProfile changes all of the given fields, or none if any is invalid.
func (s *Service) UpdateProfile(ctx context.Context, principal auth.Principal, update ProfileUpdate) (db.User, error) {
	params := db.UpdateUserProfileParams{ID: principal.UserID, Locale: update.Locale}
	fieldErrors := apperror.FieldErrors{}
	if update.FullName != nil {
		params.FullName = new(text.ValidateName(fieldErrors, "fullName", *update.FullName, requestcontent.MaxNameLength))
	}
	if update.Phone != nil {
		params.Phone = new(validatePhone(fieldErrors, *update.Phone))
	}
	if update.Locale != nil && string(locale.Parse(*update.Locale)) != *update.Locale {
		fieldErrors.Add("locale", apperror.FieldInvalid)
	}
	if err := fieldErrors.Err(); err != nil {
		return db.User{}, err
	}
	user, err := s.Database.UpdateUserProfile(ctx, params)
	return user, postgres.WrapCallerError(err)
}

func validatePhone(fieldErrors apperror.FieldErrors, value string) string {
	phone, isValid := text.NormalizePhone(value)
	if phone == "" {
		fieldErrors.Add("phone", apperror.FieldRequired)
	} else if !isValid {
		fieldErrors.Add("phone", apperror.FieldInvalid)
	}
	return phone
}

func (s *Service) lockOrCreateUser(
	ctx context.Context, tx *postgres.Tx, rawEmail string, language locale.Locale,
) (db.User, error) {
	email, err := parseEmail(rawEmail)
	if err != nil {
		return db.User{}, err
	}
	return tx.LockOrCreateUser(ctx, db.LockOrCreateUserParams{
		ID: uuid.New(), Email: email, Locale: string(locale.Parse(string(language))), CreatedAt: s.Now(),
	})
}
