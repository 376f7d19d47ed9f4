// Package requestcontent defines what a requester submits in one version of a request.
package requestcontent

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"readdress.app/server/internal/address"
	"readdress.app/server/internal/sliceutil"
	"readdress.app/server/internal/text"
)

// The limits on the people of a request. A length is in code points.
const (
	MaxHouseholdMemberCount    = 7
	MaxNameLength              = 120
	MaxCustomerReferenceLength = 64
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

// RequesterKey is the requester's Person.Key, which does not depend on the name.
const RequesterKey = ""

// Person is a customer of one institution. It is also an element of notices.household_members.
type Person struct {
	// Key identifies the person among the notices of one account.
	Key               string  `json:"key"`
	FullName          string  `json:"fullName"`
	CustomerReference *string `json:"customerReference,omitempty"`
	// IsSuperseded is true once a later notice to the institution names the person.
	IsSuperseded bool `json:"isSuperseded,omitempty"`
}

// People lists the customers that a notice names, the requester first.
type People []Person

// GetPersonKey returns the Person.Key of a household member.
func GetPersonKey(fullName string) string { return text.FoldForIdentity(fullName) }

// IsRequester reports whether the person submitted the request.
func (p Person) IsRequester() bool { return p.Key == RequesterKey }

// FindIndex returns the index of the person with key, or -1.
func (p People) FindIndex(key string) int {
	return slices.IndexFunc(p, func(person Person) bool { return person.Key == key })
}

// SelectCurrent returns the people who are not superseded.
func (p People) SelectCurrent() People {
	return sliceutil.Filter(p, func(person Person) bool { return !person.IsSuperseded })
}

// ListNames returns each FullName.
func (p People) ListNames() []string {
	return sliceutil.Map(p, func(person Person) string { return person.FullName })
}

// ListPeople returns the customers of the institution.
func (c Content) ListPeople(institutionID uuid.UUID, requesterName string) People {
	var people People
	addPerson := func(key, fullName string, references map[string]string) {
		person := Person{Key: key, FullName: fullName}
		if reference, isGiven := references[institutionID.String()]; isGiven {
			person.CustomerReference = &reference
		}
		people = append(people, person)
	}
	if slices.Contains(c.InstitutionIDs, institutionID) && !slices.Contains(c.HouseholdOnlyInstitutionIDs, institutionID) {
		addPerson(RequesterKey, requesterName, c.CustomerReferences)
	}
	for _, member := range c.HouseholdMembers {
		if slices.Contains(member.InstitutionIDs, institutionID) {
			addPerson(GetPersonKey(member.FullName), member.FullName, member.CustomerReferences)
		}
	}
	return people
}

// ListMemberNames returns the FullName of each household member.
func (c Content) ListMemberNames() []string {
	return sliceutil.Map(c.HouseholdMembers, func(member HouseholdMember) string { return member.FullName })
}
