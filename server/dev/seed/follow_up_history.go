package seed

import (
	"time"

	"github.com/google/uuid"

	"readdress.app/server/internal/address"
	"readdress.app/server/internal/httpapi/oapi"
)

// The details of Elena that her impostor also submits.
var (
	orchardClose       = newAddress("3 Orchard Close", "", "Norwich", "NR2 3TH")
	elenaAccountNumber = "00917340"
)

// createAnsweredMove has a notice in each state that a requester can follow up.
func (s *seeder) createAnsweredMove() {
	s.setAge(9 * day)
	request := s.submitRequest(move{
		requester:    elena,
		from:         orchardClose,
		to:           newAddress("91 Quayside", "Apartment 14", "Newcastle upon Tyne", "NE1 3DX"),
		institutions: []string{harbourBank, cityWater, northgate, kestrel, councilTax, brightline, vehicleOffice},
		references:   map[string]string{harbourBank: elenaAccountNumber, northgate: "NG-304-1187", vehicleOffice: "PETRO-8513"},
		fileNames:    []string{"water-bill.pdf", "energy-bill.jpg"},
	})
	s.setAge(9*day - 2*time.Hour)
	s.approveRequest(amara, request)
	s.setAge(8 * day)
	s.respondToNotice(harbourBank, "updated", "")
	s.respondToNotice(cityWater, "updated", "")
	s.respondToNotice(brightline, "contact_required", "Please call us with a final meter reading.")
	s.setAge(4 * day)
	s.markNoticeSorted(elena, request, brightline)
	s.respondToNotice(northgate, "customer_not_found", "")
	s.respondToNotice(vehicleOffice, "customer_not_found", "There is no licence with this number.")
	s.respondToNotice(kestrel, "contact_required", "Please call your branch so that we can check your identity.")
	s.changeInstitutionEmail(kestrel, "moves@kestrelbuildingsociety.example")
	s.setAge(2*day - 3*time.Hour)
	s.sendReminders(request)
	s.setAge(day)
	s.reissueNotice(elena, request, vehicleOffice, "PETRO-8531")
}

// createUndeliveredMove has a refused email and a bounced one, and a pending request to tell more institutions.
func (s *seeder) createUndeliveredMove() {
	s.setAge(3 * day)
	request := s.submitRequest(move{
		requester:    marcus,
		from:         newAddress("22 Station Road", "", "Reading", "RG1 1JX"),
		to:           newAddress("5 Fern Hill", "", "Bath", "BA1 5NR"),
		institutions: []string{fenwick, brightline, elmfield},
		fileNames:    []string{"energy-bill.png"},
	})
	s.setAge(3*day - time.Hour)
	s.approveWithFailedEmail(jordan, request, fenwick)
	s.bounceNotice(elmfield)
	s.setAge(8 * time.Minute)
	s.extendMove(marcus, request, brightline, cityWater)
}

// createCorrectedMove follows an earlier move, whose failed notice it supersedes.
func (s *seeder) createCorrectedMove() {
	granaryLane := newAddress("6 Granary Lane", "", "Exeter", "EX4 3RW")
	s.setAge(400 * day)
	earlierRequest := s.submitRequest(move{
		requester:    noor,
		from:         newAddress("19 Hoe Street", "", "Plymouth", "PL1 2JA"),
		to:           granaryLane,
		institutions: []string{councilTax},
		fileNames:    []string{"water-bill.pdf"},
	})
	s.approveWithFailedEmail(jordan, earlierRequest, councilTax)

	content := move{
		requester:    noor,
		from:         granaryLane,
		to:           newAddress("30 Albion Wharf", "Flat 8", "Gloucester", "GL1 2EH"),
		institutions: []string{harbourBank, cityWater, councilTax},
		fileNames:    []string{"water-bill.pdf"},
	}
	request := s.approveWithWrongFlat(5*day, content)
	s.setAge(4 * day)
	correction := s.submitCorrection(request, content)
	s.setAge(4*day - time.Hour)
	s.approveRequest(amara, correction)
	s.setAge(3 * day)
	s.respondToNotice(harbourBank, "updated", "")
}

func (s *seeder) createPendingCorrection() {
	content := move{
		requester:    hana,
		from:         newAddress("31 Park Row", "", "Nottingham", "NG1 6GR"),
		to:           newAddress("64 Lime Walk", "Flat 8", "Oxford", "OX3 7AE"),
		institutions: []string{harbourBank, northgate},
		fileNames:    []string{"water-bill.jpg"},
	}
	request := s.approveWithWrongFlat(2*day, content)
	s.setAge(11 * time.Minute)
	s.submitCorrection(request, content)
}

// approveWithWrongFlat approves content with "Flat 3" in place of the flat that its bills show.
func (s *seeder) approveWithWrongFlat(age time.Duration, content move) (request oapi.RequestDetail) {
	s.setAge(age)
	token, id := s.signIn(content.requester), uuid.New()
	submission := oapi.Submission{RequestContent: s.uploadContent(token, id, content), ID: id}
	submission.NewAddress.Line2 = new("Flat 3")
	s.postJSON(token, "/requests", submission, &request)
	s.setAge(age - time.Hour)
	s.approveRequest(jordan, request)
	return request
}

func (s *seeder) createCancelledMove() {
	s.setAge(12 * day)
	request := s.submitRequest(move{
		requester:    isla,
		from:         newAddress("11 Kelvin Drive", "", "Glasgow", "G20 8QG"),
		to:           newAddress("3 Shore Road", "", "Oban", "PA34 4LN"),
		institutions: []string{harbourBank, oakleighClinic},
		fileNames:    []string{"energy-bill.pdf"},
	})
	s.setAge(12*day - time.Hour)
	s.approveRequest(amara, request)
	s.setAge(10 * day)
	s.cancelMove(isla, request)
}

// createImpersonations has a recalled move, a move with an open fraud report, and a pending request that resembles Elena's.
func (s *seeder) createImpersonations() {
	dockRoad := newAddress("77 Dock Road", "Unit 4", "Liverpool", "L3 4BQ")
	approveAndReport := func(age time.Duration, requester Account, from address.Address, note string) oapi.RequestDetail {
		s.setAge(age)
		request := s.submitRequest(move{
			requester: requester, from: from, to: dockRoad,
			institutions: []string{harbourBank, northgate},
			fileNames:    []string{"energy-bill.pdf"},
		})
		s.setAge(age - time.Hour)
		s.approveRequest(jordan, request)
		s.setAge(age - day)
		s.respondToNotice(harbourBank, "suspected_fraud", note)
		return request
	}

	request := approveAndReport(15*day, felix, newAddress("2 Abbey Gardens", "", "Chester", "CH1 2HU"),
		"We rang our customer, who knows nothing of this.")
	s.setAge(14*day - time.Hour)
	s.recallMove(amara, request, "Harbour Bank spoke to its customer, who has not moved.")

	approveAndReport(day+4*time.Hour, ruth, newAddress("40 Vicarage Lane", "", "Lincoln", "LN2 1PX"),
		"Our customer came into the branch today, and says that she is not moving.")

	s.setAge(time.Minute)
	s.submitRequest(move{
		requester:    elenaImpostor,
		from:         orchardClose,
		to:           dockRoad,
		institutions: []string{harbourBank},
		references:   map[string]string{harbourBank: elenaAccountNumber},
		fileNames:    []string{"energy-bill.pdf"},
	})
}
