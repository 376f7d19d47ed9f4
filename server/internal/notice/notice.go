package notice

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"readdress.app/server/internal/address"
	"readdress.app/server/internal/locale"
	"readdress.app/server/internal/optional"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/requestcontent"
	"readdress.app/server/internal/sliceutil"
)

// NoticesPath is the path of the page that takes a typed token. A notice is at NoticesPath/{token}.
const NoticesPath = "/notices"

// Notice is everything that one institution may know of a request. The email and the page are built from it alone,
// so neither can reveal another institution or the requester's contact details.
type Notice struct {
	// Token is empty if the notice was opened through Worklist, since it would give access beyond WorklistLifetime.
	Token           string
	ExpiresAt       time.Time
	InstitutionName string
	RequesterName   string
	ReferenceCode   string
	// Response is nil until the institution has responded.
	Response *Response
	// IsUnlisted marks a notice that the requester handed over. It takes no response, since they hold its link.
	IsUnlisted bool
	// OffersWorklist is true if the notice was opened by its own token, and went to the institution's current address.
	OffersWorklist bool
	// Worklist is nil if the notice was opened by its own token.
	Worklist *Worklist

	stored db.Notice
	// earlier has the notices of stored.EarlierNoticeIDs.
	earlier []db.Notice
}

func createNoticeView(stored db.Notice, token string, expiresAt time.Time) Notice {
	return Notice{
		Token:           token,
		ExpiresAt:       expiresAt,
		InstitutionName: stored.InstitutionName,
		RequesterName:   stored.RequesterName,
		ReferenceCode:   stored.ReferenceCode,
		stored:          stored,
	}
}

func loadNotice(ctx context.Context, queries *db.Queries, stored db.Notice, token string, expiresAt time.Time) (Notice, error) {
	notices := []Notice{createNoticeView(stored, token, expiresAt)}
	err := loadRelatedRows(ctx, queries, notices)
	return notices[0], err
}

// loadRelatedRows sets the Response and the earlier notices of each of notices, in at most two queries.
func loadRelatedRows(ctx context.Context, queries *db.Queries, notices []Notice) error {
	var tokenHashes [][]byte
	var earlierIDs []uuid.UUID
	for _, notice := range notices {
		tokenHashes = append(tokenHashes, notice.stored.TokenHash)
		earlierIDs = append(earlierIDs, notice.stored.EarlierNoticeIDs...)
	}
	reports, err := queries.ListUnretractedFraudReports(ctx, tokenHashes)
	if err != nil {
		return fmt.Errorf("list fraud reports: %w", err)
	}
	earlierByID := map[uuid.UUID]db.Notice{}
	if len(earlierIDs) > 0 {
		earlierNotices, err := queries.ListNoticesByID(ctx, earlierIDs)
		if err != nil {
			return fmt.Errorf("list earlier notices: %w", err)
		}
		for _, earlier := range earlierNotices {
			earlierByID[earlier.ID] = earlier
		}
	}
	for index := range notices {
		notice := &notices[index]
		notice.Response = getResponse(notice.stored)
		for _, report := range reports {
			if report.NoticeID == notice.stored.ID {
				notice.Response = &Response{Kind: ResponseSuspectedFraud, Note: optional.GetOrZero(report.Note)}
			}
		}
		for _, id := range notice.stored.EarlierNoticeIDs {
			notice.earlier = append(notice.earlier, earlierByID[id])
		}
	}
	return nil
}

// IsFraudSuspected reports whether the institution's latest response is ResponseSuspectedFraud.
func (n Notice) IsFraudSuspected() bool {
	return n.Response != nil && n.Response.Kind == ResponseSuspectedFraud
}

// GetWithdrawalReason returns "cancelled" or "replaced" for a notice that takes no response, and otherwise "".
func (n Notice) GetWithdrawalReason() string {
	switch {
	case n.stored.CancelledAt != nil:
		return "cancelled"
	case n.stored.SupersededAt != nil:
		return "replaced"
	default:
		return ""
	}
}

// Path returns the path of the notice's page.
func (n Notice) Path() string {
	if n.Worklist != nil {
		return n.Worklist.Path() + NoticesPath + "/" + n.stored.ID.String()
	}
	return NoticesPath + "/" + n.Token
}

// GetValues returns the placeholders of the catalogue entries about a notice.
func (n Notice) GetValues(language locale.Locale) locale.Values {
	return locale.Values{
		"Name":          n.RequesterName,
		"Customers":     formatNames(n.listPeople(), language),
		"Institution":   n.InstitutionName,
		"ReferenceCode": n.ReferenceCode,
		"ExpiryDate":    language.FormatDate(n.ExpiresAt),
	}
}

// FormatIntroduction returns the sentence that says who tells the institution of whose move.
func (n Notice) FormatIntroduction(language locale.Locale) string {
	messageID := "notice.variant." + n.GetVariant() + ".introduction"
	switch {
	case n.IsUnlisted:
		messageID = "unlisted.page." + n.GetVariant()
	case n.hasHouseholdMember():
		messageID = "notice.variant." + n.GetVariant() + ".householdIntroduction"
	}
	return language.Translate(messageID, n.GetValues(language))
}

// Summary is what a notice's page discloses, as data. The worklist, its CSV file and the JSON form are built from it.
type Summary struct {
	RequestID uuid.UUID
	// Kind is relative to what the institution was told before, like the email's heading.
	Kind db.NoticeKind
	// EarlierReferenceCodes identifies the notices that this one corrects, repeats or cancels.
	EarlierReferenceCodes []string
	IsSuperseded          bool
	IsCancelled           bool
	ReferenceLabel        string
	// People is empty in a cancellation whose requester has deleted the account.
	People requestcontent.People
	// Change is nil for a replaced or cancelled notice, and for a cancellation.
	Change *Change
}

// Change is the part of a Summary that only a current notice discloses.
type Change struct {
	RequesterName  string
	CurrentAddress address.Address
	NewAddress     address.Address
	EffectiveDate  time.Time
	EndDate        *time.Time
	ApprovedAt     time.Time
	Response       *Response
}

var kindByVariant = map[string]db.NoticeKind{
	"original": db.NoticeKindOriginal, "correction": db.NoticeKindCorrection, "replacement": db.NoticeKindReissue,
}

// Summarize returns the notice's Summary.
func (n Notice) Summarize() Summary {
	summary := Summary{
		RequestID:             n.stored.RequestID,
		Kind:                  db.NoticeKindCancellation,
		EarlierReferenceCodes: n.listEarlierReferenceCodes(),
		IsSuperseded:          n.stored.SupersededAt != nil,
		IsCancelled:           n.stored.CancelledAt != nil,
		ReferenceLabel:        n.stored.ReferenceLabel,
	}
	if n.stored.Kind != db.NoticeKindCancellation {
		summary.Kind = kindByVariant[n.GetVariant()]
	}
	if !n.stored.RequesterDeleted {
		summary.People = n.listPeople()
	}
	if n.GetWithdrawalReason() == "" {
		summary.Change = &Change{
			RequesterName:  n.RequesterName,
			CurrentAddress: n.stored.CurrentAddress,
			NewAddress:     n.stored.NewAddress,
			EffectiveDate:  n.stored.EffectiveDate,
			EndDate:        n.stored.EndDate,
			ApprovedAt:     n.stored.ApprovedAt,
			Response:       n.Response,
		}
	}
	return summary
}

// GetVariant names the catalogue entry, under "notice.variant", that has the notice's heading and introduction. A
// notice is a correction whenever its addresses or dates differ from what the institution was last told.
func (n Notice) GetVariant() string {
	switch {
	case len(n.earlier) == 0:
		return "original"
	case n.stored.Kind == db.NoticeKindCorrection || !slices.Equal(formatMove(n.earlier[0], locale.English), formatMove(n.stored, locale.English)):
		return "correction"
	default:
		return "replacement"
	}
}

// listPeople returns the people whom the institution should act on.
func (n Notice) listPeople() requestcontent.People {
	return postgres.ListNoticePeople(n.stored).SelectCurrent()
}

func (n Notice) hasHouseholdMember() bool {
	_, members := splitPeople(n.listPeople())
	return len(members) > 0
}

func (n Notice) listEarlierReferenceCodes() []string {
	referenceCodes := sliceutil.Map(n.earlier, func(earlier db.Notice) string { return earlier.ReferenceCode })
	return slices.Compact(referenceCodes)
}
