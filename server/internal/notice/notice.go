package notice

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"readdress.app/server/internal/address"
	"readdress.app/server/internal/locale"
	"readdress.app/server/internal/mail"
	"readdress.app/server/internal/postgres/db"
)

// NoticesPath is the path of the page that takes a typed token. A notice is at NoticesPath/{token}.
const NoticesPath = "/notices"

// Notice is everything that one institution may know of a request. The email and the page are built from it alone,
// so neither can reveal another institution or the requester's contact details.
type Notice struct {
	// Token is empty if the notice was opened through Worklist, so that an 8-hour link yields no 90-day link.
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
				notice.Response = createResponse(ResponseSuspectedFraud, report.Note)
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

// ListChangeFacts returns what a clerk needs to find the customers and change their records.
func (n Notice) ListChangeFacts(language locale.Locale) []mail.Fact {
	facts := append(n.listCustomerFacts(language),
		mail.CreateFact(language, "previousAddress", address.FormatLines(n.stored.CurrentAddress, string(language))...),
		mail.CreateNewAddressFact(language, n.stored.NewAddress),
		mail.CreateFact(language, "effectiveDate", language.FormatDate(n.stored.EffectiveDate)),
	)
	if n.stored.EndDate != nil {
		facts = append(facts, mail.CreateFact(language, "endDate", language.FormatDate(*n.stored.EndDate), language.Translate("notice.temporary")))
	}
	return append(facts, n.listSupersededFacts(language)...)
}

// ListCheckFacts returns what the review did and did not establish.
func (n Notice) ListCheckFacts(language locale.Locale) []mail.Fact {
	approval := locale.Values{"Date": language.FormatDate(n.stored.ApprovedAt)}
	facts := []mail.Fact{
		mail.CreateFact(language, "checked", language.Translate("notice.checked", approval)),
		mail.CreateFact(language, "notChecked", language.Translate("notice.notChecked")),
	}
	if n.hasHouseholdMember() {
		_, members := splitPeople(n.listPeople())
		values := locale.Values{"Name": n.RequesterName, "Members": formatNames(members, language)}
		facts = append(facts, mail.CreateFact(language, "authority", language.Translate("notice.authority", values)))
	}
	return facts
}

// ListReferenceFacts returns the identifiers of the request.
func (n Notice) ListReferenceFacts(language locale.Locale) []mail.Fact {
	return []mail.Fact{
		mail.CreateFact(language, "referenceCode", n.ReferenceCode),
		mail.CreateFact(language, "requestId", n.stored.RequestID.String()),
	}
}
