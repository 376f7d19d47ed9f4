package notice

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/netip"
	"time"

	"github.com/google/uuid"

	"readdress.app/server/internal/locale"
	"readdress.app/server/internal/mail"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/ratelimit"
)

// WorklistsPath is the prefix of a worklist's path, which is WorklistsPath/{token}.
const WorklistsPath = "/worklists"

// WorklistLifetime is how long a worklist's link works.
const WorklistLifetime = 8 * time.Hour

// expiredLinkRetention is the least time for which an expired link gets ErrWorklistExpired and not ErrWorklistNotFound.
const expiredLinkRetention = 30 * 24 * time.Hour

// The reasons for which a worklist's link is not sent or does not open.
var (
	ErrWorklistNotOffered  = errors.New("the notice did not go to the institution's current address")
	ErrWorklistLinkNotSent = errors.New("the relay did not accept the worklist email")
	// ErrWorklistNotFound also covers a link whose institution's address has changed.
	ErrWorklistNotFound = errors.New("no worklist has this token")
	ErrWorklistExpired  = errors.New("the worklist link has expired")
)

// The limit per notice is the lower one, so the holder of one notice cannot use up the institution's.
var (
	worklistLinksPerNotice      = ratelimit.Limit{Name: "worklist links per notice", MaxCount: 5, Window: 24 * time.Hour}
	worklistLinksPerInstitution = ratelimit.Limit{Name: "worklist links per institution", MaxCount: 10, Window: time.Hour}
)

// Worklist is an opened link to the notices that an institution's current address has received.
type Worklist struct {
	Token           string
	ExpiresAt       time.Time
	InstitutionName string
	ReferenceLabel  string

	institutionID  uuid.UUID
	recipientEmail string
}

// Path returns the path of the worklist's page.
func (w Worklist) Path() string { return WorklistsPath + "/" + w.Token }

// SendWorklistLink emails a new link to the address of opened's institution, and returns once the relay has accepted
// it. It uses no job, so that a backlog of notices cannot delay it. Earlier links keep working.
func (s *Service) SendWorklistLink(ctx context.Context, opened Notice, language locale.Locale) error {
	if !opened.OffersWorklist {
		return ErrWorklistNotOffered
	}
	institutionID, recipient := opened.stored.InstitutionID, *opened.stored.RecipientEmail
	noticeCounter := worklistLinksPerNotice.For(opened.stored.ID.String(), recipient)
	if err := s.Limiter.Consume(ctx, noticeCounter, worklistLinksPerInstitution.For(institutionID.String(), recipient)); err != nil {
		return err
	}

	// The link is stored first, so that it works even if the relay's reply is lost.
	worklist := Worklist{Token: generateWorklistToken(), InstitutionName: opened.InstitutionName}
	err := s.Database.InsertWorklistLink(ctx, db.InsertWorklistLinkParams{
		TokenHash: hashToken(worklist.Token), InstitutionID: institutionID, RecipientEmail: recipient,
		ExpiresAt: s.Now().Add(WorklistLifetime), PruneBefore: s.Now().Add(-expiredLinkRetention),
	})
	if err != nil {
		return fmt.Errorf("store worklist link: %w", err)
	}
	message, err := mail.Compose(s.Operator, recipient, buildWorklistEmail(worklist, s.PublicURL, language))
	if err != nil {
		return err
	}
	message.IsInteractive = true
	if err := s.MailSender.Send(ctx, message); err != nil {
		s.Logger.WarnContext(ctx, "worklist email failed", "failure", mail.BuildFailureLogValue(err))
		// The institution's counter is not refunded, which bounds the attempts on a relay that refuses them.
		return errors.Join(ErrWorklistLinkNotSent, s.Limiter.Refund(ctx, noticeCounter))
	}
	return nil
}

func generateWorklistToken() string {
	randomBytes := make([]byte, tokenLength)
	_, _ = rand.Read(randomBytes) // It never returns an error.
	return encodeToken(randomBytes)
}

func buildWorklistEmail(worklist Worklist, publicURL string, language locale.Locale) mail.Content {
	values := locale.Values{"Institution": worklist.InstitutionName, "Lifetime": language.FormatDuration(WorklistLifetime)}
	translate := func(key string) string { return language.Translate("worklist.email."+key, values) }
	return mail.Content{
		Locale:  language,
		Subject: translate("subject"),
		Heading: translate("heading"),
		Blocks: []mail.Block{
			{Paragraph: translate("introduction")},
			{Button: &mail.Button{Label: translate("button"), URL: publicURL + worklist.Path()}},
			{Paragraph: translate("warning")},
		},
		Footer: translate("footer"),
	}
}

// OpenWorklist returns the worklist behind an emailed link, and changes nothing about it. An unknown token counts
// against the same limit as in OpenNotice.
func (s *Service) OpenWorklist(ctx context.Context, token string, clientIP netip.Addr) (Worklist, error) {
	worklist, err := s.findWorklist(ctx, s.Database.Queries, token)
	if errors.Is(err, ErrWorklistNotFound) {
		if err := s.Limiter.Consume(ctx, getUnknownTokenCounter(clientIP)); err != nil {
			return Worklist{}, err
		}
	}
	return worklist, err
}

func (s *Service) findWorklist(ctx context.Context, queries *db.Queries, input string) (Worklist, error) {
	token, isWellFormed := parseToken(input)
	if !isWellFormed {
		return Worklist{}, ErrWorklistNotFound
	}
	link, err := queries.FindWorklistLink(ctx, hashToken(token))
	switch {
	case postgres.IsNotFound(err):
		return Worklist{}, ErrWorklistNotFound
	case err != nil:
		return Worklist{}, fmt.Errorf("find worklist link: %w", err)
	case !s.Now().Before(link.ExpiresAt):
		return Worklist{}, ErrWorklistExpired
	}
	return Worklist{
		Token: token, ExpiresAt: link.ExpiresAt, InstitutionName: link.InstitutionName, ReferenceLabel: link.ResolvedReferenceLabel,
		institutionID: link.InstitutionID, recipientEmail: link.RecipientEmail,
	}, nil
}
