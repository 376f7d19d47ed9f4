package seed

import (
	"time"

	"github.com/google/uuid"

	"readdress.app/server/internal/httpapi/oapi"
)

// createFamilyMove has a school where the requester is not a customer, a child who was not found, and an unlisted name.
func (s *seeder) createFamilyMove() {
	s.setAge(4 * day)
	request := s.submitChangedRequest(move{
		requester:    meera,
		from:         newAddress("15 Tanner Row", "", "York", "YO1 6JB"),
		to:           newAddress("27 Redland Park", "", "Bristol", "BS6 6SA"),
		institutions: []string{harbourBank, oakleighClinic, elmfield},
		references:   map[string]string{harbourBank: "40021187", oakleighClinic: "P-20931"},
		fileNames:    []string{"energy-bill.pdf"},
	}, func(content *oapi.RequestContent) {
		content.HouseholdMembers = []oapi.HouseholdMember{
			s.createMember("Dev Shah", map[string]string{harbourBank: "40021195", oakleighClinic: "P-20932"}),
			s.createMember("Anika Shah", map[string]string{oakleighClinic: "P-31440", elmfield: "4471"}),
			s.createMember("Rohan Shah", map[string]string{oakleighClinic: "P-35018", elmfield: ""}),
		}
		content.HouseholdOnlyInstitutionIDs = []uuid.UUID{s.institutionIDs[elmfield]}
		content.UnlistedInstitutionNames = []string{"Alder Gym"}
	})
	s.setAge(4*day - time.Hour)
	s.approveRequest(amara, request)
	s.setAge(3 * day)
	s.respondToNotice(harbourBank, "updated", "")
	s.respondToNotice(elmfield, "customer_not_found", "We need a student number for Rohan.")
}

// createTemporaryMove ends in 10 days.
func (s *seeder) createTemporaryMove() {
	const age = 80 * day
	s.setAge(age)
	request := s.submitChangedRequest(move{
		requester:    callum,
		from:         newAddress("8 Marchmont Road", "", "Edinburgh", "EH9 1HZ"),
		to:           newAddress("52 Canal Street", "Flat 1", "Manchester", "M1 3WD"),
		institutions: []string{harbourBank},
		fileNames:    []string{"water-bill.pdf"},
	}, func(content *oapi.RequestContent) {
		content.EndDate = s.Now().Add(age + 10*day).Format(time.DateOnly)
	})
	s.setAge(age - time.Hour)
	s.approveRequest(jordan, request)
	s.respondToNotice(harbourBank, "updated", "")
}

// submitChangedRequest submits content after change has modified its body.
func (s *seeder) submitChangedRequest(content move, change func(*oapi.RequestContent)) (request oapi.RequestDetail) {
	token, id := s.signIn(content.requester), uuid.New()
	submission := oapi.Submission{RequestContent: s.uploadContent(token, id, content), ID: id}
	change(&submission.RequestContent)
	s.postJSON(token, "/requests", submission, &request)
	return request
}

// createMember returns a customer of each institution that keys references.
func (s *seeder) createMember(fullName string, references map[string]string) oapi.HouseholdMember {
	member := oapi.HouseholdMember{FullName: fullName, CustomerReferences: map[string]string{}}
	for name, reference := range references {
		member.InstitutionIDs = append(member.InstitutionIDs, s.institutionIDs[name])
		member.CustomerReferences[s.institutionIDs[name].String()] = reference
	}
	return member
}
