// Package paging implements the keyset paging that every list shares.
package paging

import (
	"encoding/base64"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"

	"readdress.app/server/internal/apperror"
)

// Params holds the cursor and limit query parameters, each of which may be absent.
type Params struct {
	Cursor *string
	Limit  *int
}

// Limits holds a list's default and maximum page size.
type Limits struct {
	Default int
	Maximum int
}

// Page is one page of a list. NextCursor is nil on the last page.
type Page[Item any] struct {
	Items      []Item
	NextCursor *string
}

// TimeKey is the sort key of a list that is ordered by time.
type TimeKey struct {
	At time.Time `json:"at"`
	ID uuid.UUID `json:"id"`
}

// MinimumTimeKey starts an ascending list, and MaximumTimeKey a descending one.
var (
	MinimumTimeKey = TimeKey{At: time.Unix(0, 0), ID: uuid.Nil}
	MaximumTimeKey = TimeKey{At: time.Date(9999, time.January, 1, 0, 0, 0, 0, time.UTC), ID: uuid.Max}
)

// List describes a keyset-paged query.
type List[Item, Key any] struct {
	Limits Limits
	// StartKey sorts before every item.
	StartKey Key
	GetKey   func(Item) Key
	// FetchItems returns at most rowLimit items that sort after the key.
	FetchItems func(after Key, rowLimit int32) ([]Item, error)
}

// timeListLimits applies to FetchOldestFirst and FetchNewestFirst.
var timeListLimits = Limits{Default: 20, Maximum: 100}

// FetchOldestFirst is FetchPage for a list in ascending order of time.
func FetchOldestFirst[Item any](params Params, getKey func(Item) TimeKey, fetchItems func(after TimeKey, rowLimit int32) ([]Item, error)) (Page[Item], error) {
	return FetchPage(params, List[Item, TimeKey]{Limits: timeListLimits, StartKey: MinimumTimeKey, GetKey: getKey, FetchItems: fetchItems})
}

// FetchNewestFirst is FetchPage for a list in descending order of time.
func FetchNewestFirst[Item any](params Params, getKey func(Item) TimeKey, fetchItems func(before TimeKey, rowLimit int32) ([]Item, error)) (Page[Item], error) {
	return FetchPage(params, List[Item, TimeKey]{Limits: timeListLimits, StartKey: MaximumTimeKey, GetKey: getKey, FetchItems: fetchItems})
}

// FetchPage validates params and returns the page that they select.
func FetchPage[Item, Key any](params Params, list List[Item, Key]) (Page[Item], error) {
	fieldErrors := apperror.FieldErrors{}
	limit := list.Limits.Default
	if params.Limit != nil {
		limit = *params.Limit
	}
	if limit < 1 || limit > list.Limits.Maximum {
		fieldErrors.Add("limit", apperror.FieldInvalid)
	}
	key := list.StartKey
	if params.Cursor != nil && *params.Cursor != "" && decodeCursor(*params.Cursor, &key) != nil {
		fieldErrors.Add("cursor", apperror.FieldInvalid)
	}
	if err := fieldErrors.Err(); err != nil {
		return Page[Item]{}, err
	}

	// The extra row tells whether another page follows.
	items, err := list.FetchItems(key, int32(limit)+1)
	if err != nil {
		return Page[Item]{}, fmt.Errorf("fetch page: %w", err)
	}
	if len(items) <= limit {
		return Page[Item]{Items: items}, nil
	}
	nextCursor, err := EncodeCursor(list.GetKey(items[limit-1]))
	return Page[Item]{Items: items[:limit], NextCursor: &nextCursor}, err
}

// EncodeCursor returns the cursor of the page that follows key.
func EncodeCursor[Key any](key Key) (string, error) {
	encodedKey, err := json.Marshal(key)
	return base64.RawURLEncoding.EncodeToString(encodedKey), err
}

func decodeCursor[Key any](cursor string, key *Key) error {
	encodedKey, err := base64.RawURLEncoding.DecodeString(cursor)
	if err != nil {
		return err
	}
	return json.Unmarshal(encodedKey, key)
}
