package addresschange

import (
	"context"
	"fmt"
	"regexp"
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/google/uuid"

	"readdress.app/server/internal/paging"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/push"
	"readdress.app/server/internal/sliceutil"
	"readdress.app/server/internal/text"
)

const (
	trigramLength = 3
	cjkCharacter  = `[\x{2E80}-\x{D7FF}\x{20000}-\x{3FFFF}]`
)

var (
	// queryWordPattern matches an email address, the start of a reference code that is too short to split, or a run
	// without punctuation.
	queryWordPattern      = regexp.MustCompile(`(?:\w[\w.+-]*)?@[\w.-]*\w|^ra-\w{1,2}$|(?:_|[^\pP\p{Sm} ])+`)
	requestIDPattern      = regexp.MustCompile(`\b[0-9a-f]{8}(?: ?[0-9a-f]{4}){3} ?[0-9a-f]{12}\b`)
	shortLatinWordPattern = regexp.MustCompile(`^[a-z]{1,2}$`)
	shortCJKNamePattern   = regexp.MustCompile(`^` + cjkCharacter + `{2} ` + cjkCharacter + `{1,2}$|^` + cjkCharacter + ` ` + cjkCharacter + `{2}$`)
	spacedCJKPattern      = regexp.MustCompile(cjkCharacter + `(?: ?` + cjkCharacter + `)+`)
)

// buildSearchText includes the reference code twice, so that it is found with or without its hyphens. It removes the
// spaces between Chinese, Japanese or Korean characters, so that such a name is found with or without them.
func buildSearchText(referenceCode, fullName, email string, memberNames []string) string {
	compactCode := strings.ReplaceAll(referenceCode, "-", "")
	// The comma keeps one member's name from being joined to the next.
	folded := text.FoldForSearch(strings.Join([]string{referenceCode, compactCode, fullName, email, strings.Join(memberNames, ", ")}, " "))
	return spacedCJKPattern.ReplaceAllStringFunc(folded, removeSpaces)
}

func removeSpaces(value string) string { return strings.ReplaceAll(value, " ", "") }

// searchCriteria must all match, except that alternativePattern may match instead of firstPattern. The trigram index
// serves every pattern but otherPatterns.
type searchCriteria struct {
	requestID          *uuid.UUID
	firstPattern       string
	alternativePattern *string
	secondPattern      *string
	otherPatterns      []string
}

// parseSearchQuery returns false for a query of punctuation only, which matches nothing. An empty query matches
// every request.
func parseSearchQuery(query string) (searchCriteria, bool) {
	words := queryWordPattern.FindAllString(text.FoldForSearch(query), -1)
	if len(words) == 0 {
		return searchCriteria{firstPattern: "%", otherPatterns: []string{}}, query == ""
	}
	if requestID, err := uuid.Parse(removeSpaces(requestIDPattern.FindString(strings.Join(words, " ")))); err == nil {
		return searchCriteria{requestID: &requestID, firstPattern: "%", otherPatterns: []string{}}, true
	}
	return buildWordCriteria(words), true
}

// buildWordCriteria gives the index the two longest words, which are likely to be the rarest.
func buildWordCriteria(words []string) searchCriteria {
	// Short words keep their order, since only the first word of "J-Lo" follows a space in search_text.
	getRank := func(word string) int { return max(utf8.RuneCountInString(word), trigramLength-1) }
	slices.SortStableFunc(words, func(a, b string) int { return getRank(b) - getRank(a) })
	patterns := sliceutil.Map(words, buildSubstringPattern)

	// Most rows share the trigrams of an email domain, which makes them slow to look up.
	if localPart, _, isEmail := strings.Cut(words[0], "@"); isEmail && len(localPart) >= trigramLength {
		return searchCriteria{firstPattern: buildSubstringPattern(localPart), otherPatterns: patterns}
	}
	// One or two letters form a trigram only at the start of a word. Other scripts may have no spaces between words.
	if shortLatinWordPattern.MatchString(words[0]) {
		patterns[0] = buildSubstringPattern(" " + words[0])
	}
	// Neither part of "山田 太郎" forms a trigram, but one of them starts the stored name.
	if shortCJKNamePattern.MatchString(strings.Join(words, " ")) {
		return searchCriteria{
			firstPattern: buildSubstringPattern(" " + words[0]), alternativePattern: new(buildSubstringPattern(" " + words[1])),
			otherPatterns: patterns,
		}
	}
	if len(patterns) == 1 {
		return searchCriteria{firstPattern: patterns[0], otherPatterns: []string{}}
	}
	return searchCriteria{firstPattern: patterns[0], secondPattern: &patterns[1], otherPatterns: patterns[2:]}
}

// buildSubstringPattern escapes the underscore, the only LIKE metacharacter that queryWordPattern admits.
func buildSubstringPattern(word string) string {
	return "%" + strings.ReplaceAll(word, "_", `\_`) + "%"
}

func (s *Service) searchQueue(ctx context.Context, filter QueueFilter, params paging.Params) (paging.Page[db.QueueItem], error) {
	criteria, canMatch := parseSearchQuery(filter.Query)
	getKey := func(item db.QueueItem) paging.TimeKey { return paging.TimeKey{At: *item.SubmittedAt, ID: item.ID} }
	return paging.FetchNewestFirst(params, getKey, func(before paging.TimeKey, rowLimit int32) (items []db.QueueItem, err error) {
		if !canMatch {
			return nil, nil
		}
		err = s.Database.Transact(ctx, func(tx *postgres.Tx) error {
			// A rare word needs the trigram index and a common one the time index, so no one plan fits.
			if err := tx.ConfigureSearchPlanner(ctx); err != nil {
				return err
			}
			items, err = tx.SearchQueue(ctx, db.SearchQueueParams{
				RequestID: criteria.requestID, Status: filter.Status,
				FirstPattern: criteria.firstPattern, AlternativePattern: criteria.alternativePattern,
				SecondPattern: criteria.secondPattern, OtherPatterns: criteria.otherPatterns,
				BeforeAt: before.At, BeforeID: before.ID, RowLimit: rowLimit,
			})
			return err
		})
		return items, err
	})
}

// ReindexRequests makes the admin's search find requester's submitted requests by their current email address.
// It requires the lock on requester's row.
func (s *Service) ReindexRequests(ctx context.Context, tx *postgres.Tx, requester db.User) error {
	requests, err := tx.ListSearchTextSources(ctx, requester.ID)
	if err != nil {
		return fmt.Errorf("list requests: %w", err)
	}
	for _, request := range requests {
		searchText := buildSearchText(request.ReferenceCode, request.RequesterName, *requester.Email, request.Content.ListMemberNames())
		if err := tx.SetSearchText(ctx, db.SetSearchTextParams{ID: request.ID, SearchText: searchText}); err != nil {
			return fmt.Errorf("set search text: %w", err)
		}
		push.PublishDetailChange(tx, requester.ID, request.ID)
	}
	return nil
}
