package notice

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"readdress.app/server/internal/auth"
	"readdress.app/server/internal/config"
	"readdress.app/server/internal/locale"
	"readdress.app/server/internal/mail"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/push"
	"readdress.app/server/internal/sliceutil"
	"readdress.app/server/internal/text"
)

// saveUnlistedNotices adds a notice for each unlisted name of an approved request that its move lacks. A correction
// moves the existing ones to its own fields. The caller holds the requester's lock.
func saveUnlistedNotices(ctx context.Context, tx *postgres.Tx, request db.SubmittedRequest, now time.Time) error {
	names := request.Content.UnlistedInstitutionNames
	if request.CorrectsRequestID != nil {
		if err := tx.CorrectUnlistedNotices(ctx, db.CorrectUnlistedNoticesParams{MoveID: request.MoveID, RequestID: request.ID}); err != nil {
			return fmt.Errorf("correct unlisted notices: %w", err)
		}
	} else if len(names) == 0 {
		return nil
	}
	params := db.InsertUnlistedNoticesParams{
		UserID: request.UserID, MoveID: request.MoveID, RequestID: request.ID,
		Names: names, FoldedNames: sliceutil.Map(names, text.FoldForIdentity), Now: now,
	}
	if err := tx.InsertUnlistedNotices(ctx, params); err != nil {
		return fmt.Errorf("insert unlisted notices: %w", err)
	}
	requestIDs, err := tx.SupersedeUnlistedNotices(ctx, db.SupersedeUnlistedNoticesParams{MoveID: request.MoveID, Now: now})
	if err != nil {
		return fmt.Errorf("supersede unlisted notices: %w", err)
	}
	push.PublishDetailChange(tx, request.UserID, requestIDs...)
	return nil
}

// GetUnlistedProgress never returns ProgressWaiting, since the institution cannot respond.
func GetUnlistedProgress(state db.UnlistedNoticeState) Progress {
	switch {
	case state.CancelledAt != nil:
		return ProgressClosed
	case state.SortedAt != nil:
		return ProgressDone
	case state.SupersededAt != nil:
		return ProgressClosed
	default:
		return ProgressNeedsYou
	}
}

// ShareUnlistedNotice returns the caller's notice as text, with a link that is valid for tokenLifetime from now. Each
// call returns the same link. For a cancelled move that was shared before, the text is the cancellation.
func (s *Service) ShareUnlistedNotice(ctx context.Context, principal auth.Principal, id uuid.UUID) (SharedNotice, error) {
	var shared SharedNotice
	_, err := s.changeUnlistedNotice(ctx, principal, id, func(tx *postgres.Tx, requester db.User, state db.UnlistedNoticeState) error {
		if state.SupersededAt != nil || (state.CancelledAt != nil && state.SharedAt == nil) {
			return ErrNoticeWithdrawn
		}
		now, token := s.Now(), deriveUnlistedToken(s.SessionSecret, id)
		state.TokenExpiresAt = new(now.Add(tokenLifetime))
		err := tx.IssueUnlistedLink(ctx, db.IssueUnlistedLinkParams{ID: id, TokenHash: hashToken(token), TokenExpiresAt: *state.TokenExpiresAt, Now: now})
		if err != nil {
			return fmt.Errorf("issue unlisted link: %w", err)
		}
		notice, err := loadUnlistedNotice(ctx, tx.Queries, state, token)
		if err != nil {
			return err
		}
		shared, err = buildSharedNotice(notice, s.PublicURL, locale.Parse(requester.Locale))
		return err
	})
	return shared, err
}

// SetUnlistedSorted marks the caller's unlisted notice as dealt with, or undoes that.
func (s *Service) SetUnlistedSorted(ctx context.Context, principal auth.Principal, id uuid.UUID, isSorted bool) (db.UnlistedNoticeState, error) {
	return s.changeUnlistedNotice(ctx, principal, id, func(tx *postgres.Tx, _ db.User, state db.UnlistedNoticeState) error {
		if isSorted == (state.SortedAt != nil) {
			return nil
		}
		if state.CancelledAt != nil || state.SupersededAt != nil {
			return ErrNoticeWithdrawn
		}
		params := db.SetUnlistedNoticeSortedAtParams{ID: id}
		if isSorted {
			params.SortedAt = new(s.Now())
		}
		return tx.SetUnlistedNoticeSortedAt(ctx, params)
	})
}

// changeUnlistedNotice runs change under the requester's lock, and returns the state that it leaves.
func (s *Service) changeUnlistedNotice(
	ctx context.Context, principal auth.Principal, id uuid.UUID, change func(*postgres.Tx, db.User, db.UnlistedNoticeState) error,
) (db.UnlistedNoticeState, error) {
	var state db.UnlistedNoticeState
	err := s.Database.Transact(ctx, func(tx *postgres.Tx) error {
		requester, err := tx.LockActiveUser(ctx, principal.UserID)
		if err != nil {
			return err
		}
		if state, err = tx.GetUnlistedNoticeState(ctx, id); err != nil {
			return postgres.WrapLookupError(err, "unlisted notice", id)
		}
		if err := principal.RequireOwner(state.UserID); err != nil {
			return err
		}
		if err := change(tx, requester, state); err != nil {
			return err
		}
		requestIDs, err := tx.ListMoveRequestIDs(ctx, state.MoveID)
		if err != nil {
			return fmt.Errorf("list the move's requests: %w", err)
		}
		push.PublishDetailChange(tx, state.UserID, requestIDs...)
		state, err = tx.GetUnlistedNoticeState(ctx, id)
		return err
	})
	return state, err
}

func (s *Service) findUnlistedNotice(ctx context.Context, queries *db.Queries, token string) (Notice, error) {
	state, err := queries.FindUnlistedNoticeByToken(ctx, hashToken(token))
	if postgres.IsNotFound(err) {
		return Notice{}, ErrNoticeNotFound
	}
	if err != nil {
		return Notice{}, fmt.Errorf("find unlisted notice by token: %w", err)
	}
	if state.TokenExpiresAt == nil || !s.Now().Before(*state.TokenExpiresAt) {
		return Notice{}, ErrNoticeExpired
	}
	return loadUnlistedNotice(ctx, queries, state, token)
}

func loadUnlistedNotice(ctx context.Context, queries *db.Queries, state db.UnlistedNoticeState, token string) (Notice, error) {
	stored, err := loadUnlistedContent(ctx, queries, state.RequestID)
	if err != nil {
		return Notice{}, err
	}
	stored.InstitutionName, stored.CancelledAt, stored.SupersededAt = state.InstitutionName, state.CancelledAt, state.SupersededAt
	notice := createNoticeView(stored, token, *state.TokenExpiresAt)
	notice.IsUnlisted = true
	if state.EarlierRequestID != nil {
		earlier, err := loadUnlistedContent(ctx, queries, *state.EarlierRequestID)
		if err != nil {
			return Notice{}, err
		}
		notice.earlier, notice.stored.Kind = []db.Notice{earlier}, db.NoticeKindCorrection
	}
	return notice, nil
}

// loadUnlistedContent returns what an unlisted institution may know of an approved request: it gets no household
// member and no customer reference.
func loadUnlistedContent(ctx context.Context, queries *db.Queries, requestID uuid.UUID) (db.Notice, error) {
	request, err := queries.GetSubmittedRequest(ctx, requestID)
	if err != nil {
		return db.Notice{}, fmt.Errorf("read request %s: %w", requestID, err)
	}
	return db.Notice{
		RequestID:      request.ID,
		RequesterName:  request.RequesterName,
		ReferenceCode:  request.ReferenceCode,
		CurrentAddress: request.Content.CurrentAddress,
		NewAddress:     request.Content.NewAddress,
		EffectiveDate:  request.Content.ParseEffectiveDate(),
		EndDate:        request.Content.ParseEndDate(),
		ApprovedAt:     *request.DecidedAt,
	}, nil
}

// SharedNotice is an unlisted institution's notice as plain text, which the requester sends by their own means.
type SharedNotice struct {
	URL     string
	Subject string
	// Message contains URL.
	Message string
}

func buildSharedNotice(notice Notice, publicURL string, language locale.Locale) (SharedNotice, error) {
	variant, fields := notice.GetVariant(), notice.ListChangeFields(language)
	fields = append(fields, mail.CreateField(language, "referenceCode", notice.ReferenceCode))
	if notice.stored.CancelledAt != nil {
		variant, fields = "cancellation", notice.ListWithdrawnFields(language)
	}
	values := notice.GetValues(language)
	values["LookupURL"], values["Token"] = publicURL+NoticesPath, notice.Token
	translate := func(key string) string { return language.Translate("unlisted."+key, values) }

	url := publicURL + notice.Path()
	// The requester is the sender, so the footer identifies no operator.
	message, err := mail.Compose(config.Operator{}, "", mail.Content{
		Locale:  language,
		Heading: translate("greeting"),
		Blocks: []mail.Block{
			{Paragraph: translate(variant + ".introduction")},
			{Fields: fields},
			{Button: &mail.Button{Label: translate("verify"), URL: url}},
		},
		Footer: translate("footer"),
	})
	return SharedNotice{URL: url, Subject: translate(variant + ".subject"), Message: strings.TrimSpace(message.Text)}, err
}
