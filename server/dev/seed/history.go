package seed

import (
	"time"

	"readdress.app/server/internal/address"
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

func (s *seeder) createRejectedRequest() {
	s.setAge(2 * day)
	request := s.submitRequest(move{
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

	s.setAge(3 * time.Minute)
	s.submitRequest(move{
		requester: dan,
		from:      newAddress("4 Chapel Yard", "", "Durham", "DH1 3NU"),
		to:        newAddress("The Old Forge", "High Street", "Alnwick", "NE66 1HT"),
		institutions: []string{
			harbourBank, kestrel, northgate, fenwick, councilTax, vehicleOffice, cityWater, brightline, elmfield,
		},
		fileNames:   []string{"energy-bill.pdf"},
		billAddress: new(newAddress("The Old Forge", "High Street", "Alnwick", "NE66 7HT")),
	})
}
