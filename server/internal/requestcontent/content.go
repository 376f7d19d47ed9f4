// Package requestcontent defines what a requester submits in one version of a request.
package requestcontent

import (
	"time"

	"github.com/google/uuid"

	"readdress.app/server/internal/address"
)

// Content is the API's RequestContent schema and the value of request_versions.content. A version that was stored
// before a field was added has that field's zero value.
type Content struct {
	CurrentAddress address.Address `json:"currentAddress"`
	NewAddress     address.Address `json:"newAddress"`
	// EffectiveDate is a calendar date, YYYY-MM-DD.
	EffectiveDate  string      `json:"effectiveDate"`
	InstitutionIDs []uuid.UUID `json:"institutionIds"`
	DocumentIDs    []uuid.UUID `json:"documentIds"`
	// CustomerReferences is keyed by institution id.
	CustomerReferences map[string]string `json:"customerReferences,omitzero"`
	UserMessage        *string           `json:"userMessage"`
}

// ParseEffectiveDate returns midnight UTC of EffectiveDate, which is valid in every stored Content.
func (c Content) ParseEffectiveDate() time.Time {
	date, _ := time.Parse(time.DateOnly, c.EffectiveDate)
	return date
}
