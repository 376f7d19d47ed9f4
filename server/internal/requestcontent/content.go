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
	HouseholdMembers   []HouseholdMember `json:"householdMembers,omitempty"`
	// HouseholdOnlyInstitutionIDs lists those of InstitutionIDs where the requester is not a customer.
	HouseholdOnlyInstitutionIDs []uuid.UUID `json:"householdOnlyInstitutionIds,omitempty"`
	// EndDate is a calendar date, and empty unless the move is temporary.
	EndDate                  string   `json:"endDate,omitempty"`
	UnlistedInstitutionNames []string `json:"unlistedInstitutionNames,omitempty"`
}

// HouseholdMember is a person who moves with the requester.
type HouseholdMember struct {
	FullName string `json:"fullName"`
	// InstitutionIDs lists those of the request's institutions where the member is a customer.
	InstitutionIDs []uuid.UUID `json:"institutionIds"`
	// CustomerReferences is keyed by institution id.
	CustomerReferences map[string]string `json:"customerReferences,omitzero"`
}

// ParseEffectiveDate returns midnight UTC of EffectiveDate, which is valid in every stored Content.
func (c Content) ParseEffectiveDate() time.Time {
	date, _ := time.Parse(time.DateOnly, c.EffectiveDate)
	return date
}

// ParseEndDate returns midnight UTC of EndDate, or nil for a permanent move.
func (c Content) ParseEndDate() *time.Time {
	date, err := time.Parse(time.DateOnly, c.EndDate)
	if err != nil {
		return nil
	}
	return &date
}
