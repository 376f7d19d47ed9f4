package requestcontent

import (
	"slices"

	"github.com/google/uuid"

	"readdress.app/server/internal/text"
)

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
	return slices.DeleteFunc(slices.Clone(p), func(person Person) bool { return person.IsSuperseded })
}

// ListNames returns each FullName.
func (p People) ListNames() []string {
	names := make([]string, len(p))
	for index, person := range p {
		names[index] = person.FullName
	}
	return names
}

// HasRequesterAt reports whether the requester is a customer of the institution.
func (c Content) HasRequesterAt(institutionID uuid.UUID) bool {
	return slices.Contains(c.InstitutionIDs, institutionID) && !slices.Contains(c.HouseholdOnlyInstitutionIDs, institutionID)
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
	if c.HasRequesterAt(institutionID) {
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
	names := make([]string, len(c.HouseholdMembers))
	for index, member := range c.HouseholdMembers {
		names[index] = member.FullName
	}
	return names
}
