package addresschange

import (
	"context"
	"regexp"
	"slices"
	"strings"
	"unicode/utf8"

	"readdress.app/server/internal/paging"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/text"
)

const trigramLength = 3

var (
	likeEscaper           = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)
	shortLatinWordPattern = regexp.MustCompile(`^[a-z]{1,2}$`)
)

// buildSearchText includes the reference code twice, so that it is found with or without its hyphens.
func buildSearchText(referenceCode, fullName, email string) string {
	compactCode := strings.ReplaceAll(referenceCode, "-", "")
	return text.FoldForSearch(strings.Join([]string{referenceCode, compactCode, fullName, email}, " "))
}

// searchPatterns are LIKE patterns that must all match. The trigram index serves first and second.
type searchPatterns struct {
	first  string
	second *string
	others []string
}

// buildSearchPatterns gives the index the two longest words, which are likely to be the rarest.
func buildSearchPatterns(query string) searchPatterns {
	words := strings.Split(text.FoldForSearch(query), " ")
	slices.SortFunc(words, func(a, b string) int { return utf8.RuneCountInString(b) - utf8.RuneCountInString(a) })
	patterns := make([]string, len(words))
	for index, word := range words {
		patterns[index] = buildSubstringPattern(word)
	}

	// Most rows share the trigrams of a reference code's prefix or an email domain, which makes them slow to look up.
	distinctivePart, _, _ := strings.Cut(strings.TrimPrefix(words[0], "ra-"), "@")
	if distinctivePart != words[0] && len(distinctivePart) >= trigramLength {
		return searchPatterns{first: buildSubstringPattern(distinctivePart), others: patterns}
	}
	// One or two letters form a trigram only at the start of a word. Other scripts may have no spaces between words.
	if shortLatinWordPattern.MatchString(words[0]) {
		patterns[0] = buildSubstringPattern(" " + words[0])
	}
	if len(patterns) == 1 {
		return searchPatterns{first: patterns[0], others: []string{}}
	}
	return searchPatterns{first: patterns[0], second: &patterns[1], others: patterns[2:]}
}

func buildSubstringPattern(value string) string { return "%" + likeEscaper.Replace(value) + "%" }

func (s *Service) buildSearchList(ctx context.Context, filter QueueFilter) queueList {
	patterns := buildSearchPatterns(filter.Query)
	return queueList{
		Limits:   paging.StandardLimits,
		StartKey: paging.MaximumTimeKey,
		GetKey:   func(item db.QueueItem) paging.TimeKey { return paging.TimeKey{At: *item.SubmittedAt, ID: item.ID} },
		FetchItems: func(before paging.TimeKey, rowLimit int32) (items []db.QueueItem, err error) {
			err = s.dependencies.Database.Transact(ctx, func(tx *postgres.Tx) error {
				// A rare word needs the trigram index and a common one the time index, so no one plan fits.
				if err := tx.ConfigureSearchPlanner(ctx); err != nil {
					return err
				}
				items, err = tx.SearchQueue(ctx, db.SearchQueueParams{
					FirstPattern: patterns.first, SecondPattern: patterns.second, OtherPatterns: patterns.others,
					Status: filter.Status, BeforeAt: before.At, BeforeID: before.ID, RowLimit: rowLimit,
				})
				return err
			})
			return items, err
		},
	}
}
