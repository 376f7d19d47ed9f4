package notice

import (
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
	Token           string
	ExpiresAt       time.Time
	InstitutionName string
	RequesterName   string
	ReferenceCode   string
	// Answer is nil until the institution has answered.
	Answer *Answer

	notificationID    uuid.UUID
	requestID         uuid.UUID
	referenceLabel    *string
	customerReference string
	currentAddress    address.Address
	newAddress        address.Address
	effectiveDate     time.Time
	approvedAt        time.Time
}

// Answer is an institution's answer to a notice.
type Answer struct {
	Response db.InstitutionResponse
	Note     string
}

func buildNotice(source db.GetNoticeSourceRow, token string, expiresAt time.Time) Notice {
	request, institution := source.Request, source.Institution
	return Notice{
		Token:             token,
		ExpiresAt:         expiresAt,
		InstitutionName:   institution.Name,
		RequesterName:     request.RequesterName,
		ReferenceCode:     request.ReferenceCode,
		Answer:            getAnswer(source.Notification),
		requestID:         request.ID,
		notificationID:    source.Notification.ID,
		referenceLabel:    institution.ReferenceLabel,
		customerReference: request.CustomerReferences[institution.ID.String()],
		currentAddress:    request.CurrentAddress,
		newAddress:        request.NewAddress,
		effectiveDate:     *request.EffectiveDate,
		approvedAt:        *request.DecidedAt,
	}
}

func getAnswer(notification db.Notification) *Answer {
	if notification.InstitutionResponse == nil {
		return nil
	}
	answer := &Answer{Response: *notification.InstitutionResponse}
	if notification.InstitutionNote != nil {
		answer.Note = *notification.InstitutionNote
	}
	return answer
}

// Path returns the path of the notice's page.
func (n Notice) Path() string { return NoticesPath + "/" + n.Token }

// ListChangeFacts returns what a clerk needs to find the customer and change the record.
func (n Notice) ListChangeFacts(language locale.Locale) []mail.Fact {
	facts := []mail.Fact{mail.CreateFact(language, "customer", n.RequesterName)}
	if n.customerReference != "" {
		reference := mail.CreateFact(language, "customerReference", n.customerReference)
		if n.referenceLabel != nil {
			reference.Label = *n.referenceLabel
		}
		facts = append(facts, reference)
	}
	return append(facts,
		mail.CreateFact(language, "previousAddress", address.FormatLines(n.currentAddress, string(language))...),
		mail.CreateNewAddressFact(language, n.newAddress),
		mail.CreateFact(language, "effectiveDate", language.FormatDate(n.effectiveDate)),
	)
}

// ListCheckFacts returns what the review did and did not establish.
func (n Notice) ListCheckFacts(language locale.Locale) []mail.Fact {
	approval := locale.Values{"Date": language.FormatDate(n.approvedAt)}
	return []mail.Fact{
		mail.CreateFact(language, "checked", language.Translate("notice.checked", approval)),
		mail.CreateFact(language, "notChecked", language.Translate("notice.notChecked")),
	}
}

// ListReferenceFacts returns the identifiers of the request.
func (n Notice) ListReferenceFacts(language locale.Locale) []mail.Fact {
	return []mail.Fact{
		mail.CreateFact(language, "referenceCode", n.ReferenceCode),
		mail.CreateFact(language, "requestId", n.requestID.String()),
	}
}
