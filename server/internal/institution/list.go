package institution

import (
	"bytes"
	"context"
	"errors"
	"strings"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/auth"
	"readdress.app/server/internal/paging"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/text"
)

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
