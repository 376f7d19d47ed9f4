package seed

import (
	"time"

	"readdress.app/server/internal/address"
	"readdress.app/server/test/smtpsink"
)

const day = 24 * time.Hour

// The addresses of the requester with history, whose current move the sample bills show.
var (
	millLane   = newAddress("12 Mill Lane", "", "Leeds", "LS1 4AB")
	alderGrove = newAddress("48 Alder Grove", "Flat 2", "Bristol", "BS6 5QT")
)

var mayaReferences = map[string]string{harbourBank: "00482211", northgate: "NG-771-2049"}

func newAddress(line1, line2, city, postalCode string) address.Address {
	return address.Address{Line1: line1, Line2: &line2, City: city, PostalCode: postalCode, Country: "GB"}
}

func (s *seeder) createEarlierMove() {
	earlierMove := move{
		requester:    maya,
		from:         newAddress("7 Canal Wharf", "", "Sheffield", "S2 5SY"),
		to:           newAddress("12 Mill Road", "", "Leeds", "LS1 4AB"),
		institutions: []string{harbourBank, northgate, cityWater},
		references:   mayaReferences,
		fileNames:    []string{"water-bill.pdf"},
	}
	s.setAge(526 * day)
	s.withdrawRequest(maya, s.submitRequest(earlierMove))

	earlierMove.to = millLane
	s.setAge(514 * day)
	request := s.submitRequest(earlierMove)
	s.setAge(514*day - 3*time.Hour)
	s.approveRequest(jordan, request)
	s.setAge(512 * day)
	for _, name := range earlierMove.institutions {
		s.respondToNotice(name, "updated", "")
	}
}

func (s *seeder) createDecidedRequests() {
	s.setAge(6 * day)
	request := s.submitRequest(move{
		requester:    elena,
		from:         newAddress("3 Orchard Close", "", "Norwich", "NR2 3TH"),
		to:           newAddress("91 Quayside", "Apartment 14", "Newcastle upon Tyne", "NE1 3DX"),
		institutions: []string{harbourBank, cityWater, northgate, kestrel, councilTax},
		references:   map[string]string{harbourBank: "00917340"},
		fileNames:    []string{"water-bill.pdf", "energy-bill.jpg"},
	})
	s.setAge(6*day - 2*time.Hour)
	s.approveRequest(amara, request)
	s.setAge(5 * day)
	s.respondToNotice(harbourBank, "updated", "")
	s.respondToNotice(cityWater, "updated", "")
	s.setAge(4 * day)
	s.respondToNotice(northgate, "customer_not_found", "")
	s.respondToNotice(kestrel, "contact_required", "Please call your branch so that we can check your identity.")
	s.changeInstitutionEmail(kestrel, "moves@kestrelbuildingsociety.example")

	s.setAge(3 * day)
	request = s.submitRequest(move{
		requester:    marcus,
		from:         newAddress("22 Station Road", "", "Reading", "RG1 1JX"),
		to:           newAddress("5 Fern Hill", "", "Bath", "BA1 5NR"),
		institutions: []string{fenwick, brightline},
		fileNames:    []string{"energy-bill.png"},
	})
	s.setAge(3*day - time.Hour)
	s.Sink.SetRecipientMode(getInstitutionEmail(fenwick), smtpsink.RejectRecipient)
	s.approveRequest(jordan, request)
	s.Sink.ResetModes()

	s.setAge(2 * day)
	request = s.submitRequest(move{
		requester:    owen,
		from:         newAddress("16 Castle Street", "", "Cardiff", "CF10 1BT"),
		to:           newAddress("8 Harbour View", "", "Swansea", "SA1 3XG"),
		institutions: []string{harbourBank, vehicleOffice, elmfield},
		fileNames:    []string{"energy-bill.jpg"},
		proofAge:     240 * day,
	})
	s.setAge(2*day - 4*time.Hour)
	s.rejectRequest(jordan, request, "needs_more_info",
		"This bill is about eight months old. Please add one from the last three months.")
}

func (s *seeder) createQueue() {
	s.setAge(26 * time.Hour)
	s.submitRequest(move{
		requester:    tomas,
		from:         address.Address{Line1: "Via Garibaldi 18", City: "Torino", Region: "TO", PostalCode: "10122", Country: "IT"},
		to:           newAddress("27 Marchmont Road", "", "Edinburgh", "EH9 1HY"),
		institutions: []string{harbourBank, northgate, fenwick, councilTax, brightline, oakleighClinic},
		fileNames:    []string{"energy-bill.pdf"},
		message:      "I moved from Italy last month, so this is my first bill here.",
	})

	s.setAge(20 * time.Hour)
	priyaMove := move{
		requester:    priya,
		from:         newAddress("140 Holloway Road", "Flat 6", "London", "N7 8DD"),
		to:           newAddress("9 Beech Avenue", "", "Cambridge", "CB4 2QL"),
		institutions: []string{kestrel, elmfield},
		fileNames:    []string{"energy-bill.jpg"},
		proofAge:     150 * day,
	}
	request := s.submitRequest(priyaMove)
	s.setAge(18 * time.Hour)
	s.rejectRequest(amara, request, "invalid_document",
		"This bill is too old. Please add one from the last three months.")
	s.setAge(3 * time.Hour)
	priyaMove.fileNames, priyaMove.proofAge = []string{"water-bill.pdf"}, 0
	s.resubmitRequest(request, priyaMove)

	s.setAge(2 * time.Hour)
	request = s.submitRequest(move{
		requester:    leila,
		from:         newAddress("55 Oxford Road", "", "Manchester", "M1 6EQ"),
		to:           newAddress("2 Rosemary Court", "", "York", "YO1 9UQ"),
		institutions: []string{harbourBank, councilTax, oakleighClinic},
		fileNames:    []string{"water-bill.png"},
	})
	s.setAge(time.Hour)
	s.openRequest(amara, request)

	s.setAge(29 * time.Minute)
	request = s.submitRequest(move{
		requester:    maya,
		from:         millLane,
		to:           alderGrove,
		institutions: []string{harbourBank, cityWater, northgate, fenwick},
		references:   mayaReferences,
		fileNames:    []string{"water-bill.pdf", "energy-bill.jpg"},
	})
	s.setAge(15 * time.Minute)
	s.openRequest(jordan, request)

	s.setAge(11 * time.Minute)
	s.submitRequest(move{
		requester:    hana,
		from:         newAddress("31 Park Row", "", "Nottingham", "NG1 6GR"),
		to:           newAddress("64 Lime Walk", "", "Oxford", "OX3 7AE"),
		institutions: []string{harbourBank},
		fileNames:    []string{"water-bill.jpg"},
	})

	s.setAge(3 * time.Minute)
	s.submitRequest(move{
		requester: dan,
		from:      newAddress("4 Chapel Yard", "", "Durham", "DH1 3NU"),
		to:        newAddress("The Old Forge", "High Street", "Alnwick", "NE66 1HT"),
		institutions: []string{
			harbourBank, kestrel, northgate, fenwick, councilTax, vehicleOffice, cityWater, brightline, elmfield,
		},
		fileNames: []string{"energy-bill.pdf"},
	})
}
