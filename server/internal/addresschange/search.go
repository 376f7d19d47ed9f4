package addresschange

import (
	"context"
	"slices"
	"strings"
	"unicode/utf8"

	"readdress.app/server/internal/paging"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/text"
)

var likeEscaper = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)

// buildSearchText includes the reference code twice, so that it is found with or without its hyphens.
func buildSearchText(referenceCode, fullName, email string) string {
	compactCode := strings.ReplaceAll(referenceCode, "-", "")
	return text.FoldForSearch(strings.Join([]string{referenceCode, compactCode, fullName, email}, " "))
}

// buildSearchPatterns returns one LIKE pattern per word of query, longest first, and at least one.
func buildSearchPatterns(query string) []string {
	words := strings.Split(text.FoldForSearch(query), " ")
	slices.SortFunc(words, func(a, b string) int { return utf8.RuneCountInString(b) - utf8.RuneCountInString(a) })
	patterns := make([]string, len(words))
	for index, word := range words {
		patterns[index] = "%" + likeEscaper.Replace(word) + "%"
	}
	return patterns
}

func (s *Service) buildSearchList(ctx context.Context, filter QueueFilter) queueList {
	patterns := buildSearchPatterns(filter.Query)
	return queueList{
		Limits:   paging.StandardLimits,
		StartKey: paging.MaximumTimeKey,
		GetKey:   func(item db.QueueItem) paging.TimeKey { return paging.TimeKey{At: *item.SubmittedAt, ID: item.ID} },
		FetchItems: func(before paging.TimeKey, rowLimit int32) (items []db.QueueItem, err error) {
			err = s.database.Transact(ctx, func(tx *postgres.Tx) error {
				// A rare word needs the trigram index and a common one the time index, so no one plan fits.
				if err := tx.ForceCustomPlans(ctx); err != nil {
					return err
				}
				items, err = tx.SearchQueue(ctx, db.SearchQueueParams{
					LongestPattern: patterns[0], OtherPatterns: patterns[1:], Status: filter.Status,
					BeforeAt: before.At, BeforeID: before.ID, RowLimit: rowLimit,
				})
				return err
			})
			return items, err
		},
	}
}
