package notice

import (
	"context"
	"errors"
	"fmt"
	"net/netip"
	"time"

	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/ratelimit"
)

// The reasons for which a token is refused.
var (
	// ErrNoticeNotFound also covers a link that was revoked or has bounced.
	ErrNoticeNotFound = errors.New("no notice has this token")
	// ErrNoticeExpired also covers a deleted account, which the institution is not told of.
	ErrNoticeExpired = errors.New("the notice has expired")
	// ErrNoticeWithdrawn refuses a response to a replaced or cancelled notice.
	ErrNoticeWithdrawn = errors.New("the notice was replaced or cancelled")
	// ErrNoticeUnlisted refuses a response to a notice whose link the requester holds.
	ErrNoticeUnlisted = errors.New("a notice that the requester handed over takes no response")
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

// isExpired takes a notice that has a link.
func (s *Service) isExpired(stored db.Notice) bool {
	return isClosedByDeletion(stored) || !s.Now().Before(*stored.TokenExpiresAt)
}

// isClosedByDeletion spares a cancellation, so that an impostor cannot prevent a recall by deleting the account.
func isClosedByDeletion(stored db.Notice) bool {
	return stored.RequesterDeleted && stored.Kind != db.NoticeKindCancellation
}
