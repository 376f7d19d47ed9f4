// Package institution maintains the institutions that requesters can choose.
package institution

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/auth"
	"readdress.app/server/internal/paging"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/push"
	"readdress.app/server/internal/text"
)

// Service implements the package's use cases.
type Service struct {
	Database *postgres.Database
	Now      func() time.Time
}

// ReadInstitution returns the institution, or a NotFound error. It does not check the caller's role.
func ReadInstitution(ctx context.Context, queries *db.Queries, id uuid.UUID) (db.Institution, error) {
	institution, err := queries.GetInstitution(ctx, id)
	return institution, postgres.WrapLookupError(err, "institution", id)
}

// GetInstitution returns an institution to an admin.
func (s *Service) GetInstitution(ctx context.Context, principal auth.Principal, id uuid.UUID) (db.Institution, error) {
	if err := principal.RequireAdmin(); err != nil {
		return db.Institution{}, err
	}
	return ReadInstitution(ctx, s.Database.Queries, id)
}

// CreateInstitution adds an institution, which is active unless changes says otherwise.
func (s *Service) CreateInstitution(ctx context.Context, principal auth.Principal, changes Changes) (db.Institution, error) {
	var created db.Institution
	err := s.writeInstitutions(ctx, principal, func(tx *postgres.Tx) error {
		valid, err := applyChanges(ctx, tx, db.Institution{Active: true}, changes)
		if err != nil {
			return err
		}
		created, err = tx.InsertInstitution(ctx, db.InsertInstitutionParams{
			Name: valid.Name, NameKey: valid.NameKey, Category: valid.Category, Email: valid.Email,
			Keywords: valid.Keywords, KeywordsKey: valid.KeywordsKey,
			ReferenceLabel: valid.ReferenceLabel, Active: valid.Active,
			CreatedBy: principal.GetActorID(), UpdatedAt: s.Now(),
		})
		return err
	})
	return created, err
}

// UpdateInstitution changes the fields that changes sets.
func (s *Service) UpdateInstitution(
	ctx context.Context, principal auth.Principal, id uuid.UUID, changes Changes,
) (db.Institution, error) {
	var updated db.Institution
	err := s.writeInstitutions(ctx, principal, func(tx *postgres.Tx) error {
		current, err := ReadInstitution(ctx, tx.Queries, id)
		if err != nil {
			return err
		}
		valid, err := applyChanges(ctx, tx, current, changes)
		if err != nil {
			return err
		}
		now := s.Now()
		err = tx.InsertEmailChangeEntries(ctx, db.InsertEmailChangeEntriesParams{
			At: now, ActorID: principal.GetActorID(), IDs: []uuid.UUID{id}, Emails: []string{valid.Email},
		})
		if err != nil {
			return fmt.Errorf("record email change: %w", err)
		}
		updated, err = tx.UpdateInstitution(ctx, db.UpdateInstitutionParams{
			ID: id, Name: valid.Name, NameKey: valid.NameKey, Category: valid.Category, Email: valid.Email,
			Keywords: valid.Keywords, KeywordsKey: valid.KeywordsKey,
			ReferenceLabel: valid.ReferenceLabel, Active: valid.Active, UpdatedAt: now,
		})
		return err
	})
	return updated, err
}

// writeInstitutions runs one admin's write at a time, so what write reads stays true until it commits.
func (s *Service) writeInstitutions(ctx context.Context, principal auth.Principal, write func(*postgres.Tx) error) error {
	if err := principal.RequireAdmin(); err != nil {
		return err
	}
	return s.Database.Transact(ctx, func(tx *postgres.Tx) error {
		if err := tx.LockInstitutionsForWrite(ctx); err != nil {
			return err
		}
		push.PublishInstitutionsChange(tx)
		return write(tx)
	})
}

// pageLimits lets the app fetch the whole list in one call, and search it offline.
var pageLimits = paging.Limits{Default: 100, Maximum: 5000}

// nameCursor is the sort key of a page's last item.
type nameCursor struct {
	NameKey cursorText `json:"nameKey"`
	Name    cursorText `json:"name"`
}

func newNameCursor(nameKey, name string) nameCursor {
	return nameCursor{NameKey: cursorText(nameKey), Name: cursorText(name)}
}

type cursorText string

// UnmarshalText refuses a NUL byte, which no name has and PostgreSQL does not accept.
func (c *cursorText) UnmarshalText(value []byte) error {
	if bytes.ContainsRune(value, 0) {
		return errors.New("the cursor contains a NUL byte")
	}
	*c = cursorText(value)
	return nil
}

// ListActiveInstitutions returns the institutions that a requester can choose, by name, without email addresses.
func (s *Service) ListActiveInstitutions(ctx context.Context, params paging.Params) (paging.Page[db.ListActiveInstitutionsRow], error) {
	return paging.FetchPage(params, paging.List[db.ListActiveInstitutionsRow, nameCursor]{
		Limits: pageLimits,
		GetKey: func(row db.ListActiveInstitutionsRow) nameCursor { return newNameCursor(row.NameKey, row.Name) },
		FetchItems: func(after nameCursor, rowLimit int32) ([]db.ListActiveInstitutionsRow, error) {
			return s.Database.ListActiveInstitutions(ctx, db.ListActiveInstitutionsParams{
				AfterNameKey: string(after.NameKey), AfterName: string(after.Name), RowLimit: rowLimit,
			})
		},
	})
}

// SearchInstitutions returns the institutions that have every word of query in their name, email address, category
// or keywords, by name.
func (s *Service) SearchInstitutions(
	ctx context.Context, principal auth.Principal, query string, params paging.Params,
) (paging.Page[db.Institution], error) {
	if err := principal.RequireAdmin(); err != nil {
		return paging.Page[db.Institution]{}, err
	}
	fieldErrors := apperror.FieldErrors{}
	words := strings.Fields(text.FoldForSearch(text.ValidateQuery(fieldErrors, query)))
	if err := fieldErrors.Err(); err != nil {
		return paging.Page[db.Institution]{}, err
	}
	return paging.FetchPage(params, paging.List[db.Institution, nameCursor]{
		Limits: pageLimits,
		GetKey: func(row db.Institution) nameCursor { return newNameCursor(row.NameKey, row.Name) },
		FetchItems: func(after nameCursor, rowLimit int32) ([]db.Institution, error) {
			return s.Database.SearchInstitutions(ctx, db.SearchInstitutionsParams{
				AfterNameKey: string(after.NameKey), AfterName: string(after.Name), Words: words, RowLimit: rowLimit,
			})
		},
	})
}
