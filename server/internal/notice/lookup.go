package notice

import (
	"context"
	"crypto/sha256"
	"encoding/base32"
	"errors"
	"fmt"
	"net/netip"
	"slices"
	"strings"
	"time"
	"unicode"

	"github.com/google/uuid"
	"golang.org/x/text/unicode/norm"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/auth"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/ratelimit"
)

// The reasons for which a token or a response is refused.
var (
	// ErrNoticeNotFound also covers a link that was revoked or has bounced.
	ErrNoticeNotFound = apperror.New(apperror.NotFound, "no notice has this token")
	// ErrNoticeExpired is also returned after account deletion, so that the institution cannot infer the deletion.
	ErrNoticeExpired = apperror.New(apperror.NoticeExpired, "the notice has expired")
	// ErrNoticeWithdrawn refuses any change of a replaced or cancelled notice.
	ErrNoticeWithdrawn = apperror.New(apperror.NoticeSuperseded, "the notice was replaced or cancelled")
	// ErrNoticeUnlisted refuses a response to a notice whose link the requester holds.
	ErrNoticeUnlisted = apperror.New(apperror.Forbidden, "a notice that the requester handed over takes no response")
	// ErrMalformedToken is returned only for a typed token, and does not count as a miss.
	ErrMalformedToken = errors.New("the input does not have the format of a notice token")
)

// unknownTokenLimit counts only misses, because all clerks of an institution can share one IP address.
var unknownTokenLimit = ratelimit.Limit{Name: "unknown notice tokens", MaxCount: 10, Window: 10 * time.Minute}

// OpenNotice returns the notice behind an emailed link, and changes nothing about it. An unknown token counts
// against clientIP's limit, past which the error is a *ratelimit.ExceededError.
func (s *Service) OpenNotice(ctx context.Context, token string, clientIP netip.Addr) (Notice, error) {
	notice, err := s.findNotice(ctx, s.Database.Queries, token)
	if errors.Is(err, ErrNoticeNotFound) {
		if err := s.Limiter.Consume(ctx, getUnknownTokenCounter(clientIP)); err != nil {
			return Notice{}, err
		}
	}
	return notice, err
}

// LookUpNotice is OpenNotice for a typed token. Past the limit it refuses every token, also a correct one.
func (s *Service) LookUpNotice(ctx context.Context, typedToken string, clientIP netip.Addr) (Notice, error) {
	if _, isWellFormed := parseToken(typedToken); !isWellFormed {
		return Notice{}, ErrMalformedToken
	}
	err := s.Database.Transact(ctx, func(tx *postgres.Tx) error {
		return s.Limiter.Check(ctx, tx, getUnknownTokenCounter(clientIP))
	})
	if err != nil {
		return Notice{}, err
	}
	return s.OpenNotice(ctx, typedToken, clientIP)
}

func getUnknownTokenCounter(clientIP netip.Addr) ratelimit.Counter {
	return unknownTokenLimit.For(ratelimit.FormatIPSubject(clientIP))
}

func (s *Service) findNotice(ctx context.Context, queries *db.Queries, input string) (Notice, error) {
	token, isWellFormed := parseToken(input)
	if !isWellFormed {
		return Notice{}, ErrNoticeNotFound
	}
	row, err := queries.FindNoticeByToken(ctx, hashToken(token))
	if postgres.IsNotFound(err) {
		return s.findUnlistedNotice(ctx, queries, token)
	}
	if err != nil {
		return Notice{}, fmt.Errorf("find notice by token: %w", err)
	}
	if s.isExpired(row.Notice) {
		return Notice{}, ErrNoticeExpired
	}
	notice, err := loadNotice(ctx, queries, row.Notice, token, *row.Notice.TokenExpiresAt)
	notice.OffersWorklist = !hasOtherAddress(row.Notice.RecipientEmail, row.InstitutionEmail)
	return notice, err
}

// isExpired requires that stored.TokenExpiresAt is set.
func (s *Service) isExpired(stored db.Notice) bool {
	return isClosedByDeletion(stored) || !s.Now().Before(*stored.TokenExpiresAt)
}

// isClosedByDeletion is false for a cancellation, so that deleting the account does not close the link of a recall.
func isClosedByDeletion(stored db.Notice) bool {
	return stored.RequesterDeleted && stored.Kind != db.NoticeKindCancellation
}

const (
	tokenLifetime = 90 * 24 * time.Hour
	// tokenLength characters of Crockford's base 32 hold 140 bits.
	tokenLength    = 28
	tokenGroupSize = 4
	tokenAlphabet  = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
)

var (
	tokenEncoding     = base32.NewEncoding(tokenAlphabet).WithPadding(base32.NoPadding)
	lookalikeReplacer = strings.NewReplacer("O", "0", "I", "1", "L", "1")
)

// deriveToken returns the same token until the link is closed, so the token need not be stored. It differs by
// recipient, so a delivery to a corrected address invalidates what the earlier address may have received.
func deriveToken(secret string, stored db.Notice, recipient string) string {
	return computeToken(secret, "notice token", stored, recipient)
}

// deriveReminderToken differs from the notice's token, so that a bounced reminder closes only its own link.
func deriveReminderToken(secret string, stored db.Notice, recipient string) string {
	return computeToken(secret, "reminder token", stored, recipient)
}

// deriveUnlistedToken never changes, so a link that was handed over follows corrections.
func deriveUnlistedToken(secret string, id uuid.UUID) string {
	return encodeToken(auth.ComputeHMAC(secret, "unlisted notice token", id.String()))
}

func computeToken(secret, purpose string, stored db.Notice, recipient string) string {
	return encodeToken(auth.ComputeHMAC(secret, purpose, stored.ID.String(), fmt.Sprint(stored.TokenGeneration), recipient))
}

func encodeToken(mac []byte) string {
	return groupToken(tokenEncoding.EncodeToString(mac)[:tokenLength])
}

// parseToken returns the canonical form of a token as a person typed it, or of a pasted notice link.
func parseToken(input string) (string, bool) {
	if _, path, isLink := strings.Cut(input, NoticesPath+"/"); isLink {
		input, _, _ = strings.Cut(path, "?")
		input, _, _ = strings.Cut(input, "#")
	}
	characters := strings.Map(func(r rune) rune {
		if unicode.In(r, unicode.White_Space, unicode.P, unicode.Cf) {
			return -1
		}
		return unicode.ToUpper(r)
	}, norm.NFKC.String(input))
	characters = lookalikeReplacer.Replace(characters)
	if len(characters) != tokenLength || strings.Trim(characters, tokenAlphabet) != "" {
		return "", false
	}
	return groupToken(characters), true
}

func groupToken(characters string) string {
	var groups []string
	for group := range slices.Chunk([]byte(characters), tokenGroupSize) {
		groups = append(groups, string(group))
	}
	return strings.Join(groups, "-")
}

func hashToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}
