package notice

import (
	"time"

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
	// Response is nil until the institution has responded.
	Response *Response

	stored db.Notice
}

func buildNotice(stored db.Notice, token string, expiresAt time.Time) Notice {
	return Notice{
		Token:           token,
		ExpiresAt:       expiresAt,
		InstitutionName: stored.InstitutionName,
		RequesterName:   stored.RequesterName,
		ReferenceCode:   stored.ReferenceCode,
		Response:        getResponse(stored),
		stored:          stored,
	}
}

// Path returns the path of the notice's page.
func (n Notice) Path() string { return NoticesPath + "/" + n.Token }

// ListChangeFacts returns what a clerk needs to find the customer and change the record.
func (n Notice) ListChangeFacts(language locale.Locale) []mail.Fact {
	facts := []mail.Fact{mail.CreateFact(language, "customer", n.RequesterName)}
	if n.stored.CustomerReference != nil {
		label := language.TranslateReferenceLabel(n.stored.ReferenceLabel)
		facts = append(facts, mail.Fact{Label: label, Lines: []string{*n.stored.CustomerReference}})
	}
	return append(facts,
		mail.CreateFact(language, "previousAddress", address.FormatLines(n.stored.CurrentAddress, string(language))...),
		mail.CreateNewAddressFact(language, n.stored.NewAddress),
		mail.CreateFact(language, "effectiveDate", language.FormatDate(n.stored.EffectiveDate)),
	)
}

// ListCheckFacts returns what the review did and did not establish.
func (n Notice) ListCheckFacts(language locale.Locale) []mail.Fact {
	approval := locale.Values{"Date": language.FormatDate(n.stored.ApprovedAt)}
	return []mail.Fact{
		mail.CreateFact(language, "checked", language.Translate("notice.checked", approval)),
		mail.CreateFact(language, "notChecked", language.Translate("notice.notChecked")),
	}
}

// ListReferenceFacts returns the identifiers of the request.
func (n Notice) ListReferenceFacts(language locale.Locale) []mail.Fact {
	return []mail.Fact{
		mail.CreateFact(language, "referenceCode", n.ReferenceCode),
		mail.CreateFact(language, "requestId", n.stored.RequestID.String()),
	}
}
