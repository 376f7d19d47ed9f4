package proof_test

import (
	"slices"
	"testing"

	"readdress.app/server/internal/proof"
)

const (
	larchRoad     = "27 Larch Road|Flat 4|Sheffield|S7 2QN|GB"
	larchRoadText = "Flat 4 / 27 Larch Rd / Sheffield / S7 2QN"
)

type addressCase struct{ text, typed string }

func expectAddressMatch(t *testing.T, expected proof.Match, cases []addressCase) {
	t.Helper()
	for _, current := range cases {
		if result := checkText("Nadia Ferreira / "+current.text, current.typed, "Nadia Ferreira"); result.AddressMatch != expected {
			t.Errorf("%q in %q is %s %v, expected %s", current.typed, current.text, result.AddressMatch, result.Differences, expected)
		}
	}
}

func TestAddressIsFoundInAnotherSpelling(t *testing.T) {
	expectAddressMatch(t, proof.MatchFound, []addressCase{
		{larchRoadText, larchRoad},
		{larchRoadText, "Flat 4|27 LARCH ROAD|sheffield|s72qn|GB"},
		{larchRoadText, "Flat No. 4, 27 Larch Road||Sheffield|S7 2QN|GB"},
		{larchRoadText, "27 Larch Road, Apt4|Nether Edge|Sheffield|S7 2QN|GB"},
		{"Flat 4 Oak House 27 Larch Road Sheffield S7 2QN", larchRoad},
		{"Flat 4 / Oak House / 27 Larch Road / West Didsbury / Sheffield / South Yorkshire / S7 2QN", larchRoad},
		{"Flat 4, 2nd Floor / 27 Larch Road / Sheffield S7 2QN", larchRoad},
		{"Account 8841 2207 14 / 3 Green Wood Lane St Albans AL1 3JE", "3 Greenwood Ln||Saint Albans|AL1 3JE|GB"},
		{"Rose Cottage / Mill Lane / Ely / CB7 4NP", "Rose Cottage|Mill Lane|Ely|CB7 4NP|GB"},
		{"74 Tower Road / Sliema SLM 1057", "74 Tower Rd||Sliema|SLM1057|MT"},
		{"8 North Street / York YO1 6JD", "8 North St||York|YO1 6JD|GB"},
		{"1840 N JUNIPER AVE APT 12B / TACOMA WA 98406-2214", "1840 North Juniper Avenue|#12 B|Tacoma|98406|US"},
		{"350 5TH AVE STE 2100 / NEW YORK NY 10118", "350 Fifth Avenue|Suite 2100|New York City|10118-0110|US"},
		{"10250 SW 56TH ST / MIAMI FL 33165", "10250 Southwest 56th Street||Miami|33165|US"},
		{"2917 W 38TH ST / MINNEAPOLIS MN 55410", "2917 West 38th Street||Minneapolis|55410|US"},
		{"VIA G. MAZZINI, 82 / 40138 BOLOGNA", "Via Giuseppe Mazzini 82||Bologna|40138|IT"},
		{"P.O. Box 184 / Salem, OR 97301", "PO Box 184||Salem|97301|US"},
		{"5/31 BANKSIA ST / BOTANY NSW 2019", "31 Banksia Street|Unit 5|Botany|2019|AU"},
		{"402-88 King St W / Toronto ON M5H 1J9", "88 King Street West|Apt 402|Toronto|m5h1j9|CA"},
		{"12 Pembroke Road / Dublin 4 / D04 X5R3", "12 Pembroke Rd||Dublin|D04X5R3|IE"},
		{"C/ ALMENDRO, Nº 14, 3º B / 28005 MADRID", "Calle Almendro 14|Piso 3, Puerta B|Madrid|28005|ES"},
		{"vive en C/ Almendro 14 / 28005 Madrid", "Almendro 14||Madrid|28005|ES"},
		{"12 av. Ch. de Gaulle / 92110 Clichy", "12 avenue Charles de Gaulle||Clichy|92110|FR"},
		{"Avda. de la Paz 7, 2º Izq. / 26004 Logroño", "Avenida Paz, 7|2 izquierda|Logrono|26004|ES"},
		{"Lindenstr. 58 a / D-48143 Münster", "Linden Straße 58a||Muenster|48143|DE"},
		{"Karl-Marx-Allee 3 10178 Berlin", "Karl Marx Allee 3||Berlin|10178|DE"},
		{"Appt 12 / 5 bis, bd du Général Leclerc / 92110 CLICHY", "5bis boulevard du Gal Leclerc|Appartement 12|Clichy|92110|FR"},
		{"12 rue du 8 Mai 1945 / 69100 Villeurbanne", "12, Rue du 8 mai 1945||Villeurbanne|69100|FR"},
		{"V.le Roma, 10 int. 4 / 47121 Forlì FC", "Viale Roma 10|Interno 4|Forli|47121|IT"},
		{"Kerkstr. 12-2 / 1017 GL AMSTERDAM", "Kerkstraat 12-2||Amsterdam|1017gl|NL"},
		{"R. Augusta 100, 2º Esq / 1100-053 Lisboa", "Rua Augusta 100|2 Esquerdo|Lisboa|1100-053|PT"},
		{"ul. Długa 5 m. 3 / 90-001 Łódź", "Dluga 5/3||Lodz|90-001|PL"},
		{"Storgatan 4 / 114 55 Stockholm", "Storgatan 4||Stockholm|11455|SE"},
		{"1051 Budapest, Nádor u. 5.", "Nádor utca 5||Budapest|1051|HU"},
		{"〒154-0023 / 東京都世田谷区見本町1丁目2-3", "見本町１丁目２−３||世田谷区|154-0023|JP"},
		{"Villa 12, Al Wasl Road / Dubai", "Villa 12, Al Wasl Rd||Dubai|N/A|AE"},
	})
}

func TestAnotherNumberDirectionOrStreetTypeDiffers(t *testing.T) {
	expectAddressMatch(t, proof.MatchDiffers, []addressCase{
		{larchRoadText, "72 Larch Road|Flat 4|Sheffield|S7 2QN|GB"},
		{larchRoadText, "27a Larch Road|Flat 4|Sheffield|S7 2QN|GB"},
		{larchRoadText, "27 Larch Road|Flat 14|Sheffield|S7 2QN|GB"},
		{larchRoadText, "4 Larch Road|Flat 27|Sheffield|S7 2QN|GB"},
		{larchRoadText, "27 Larch Road||Sheffield|S7 2QN|GB"},
		{larchRoadText, "27 Larch Close|Flat 4|Sheffield|S7 2QN|GB"},
		{larchRoadText, "27 Larch|Flat 4|Sheffield|S7 2QN|GB"},
		{larchRoadText, "27 Larch Road|Flat 4|Sheffield|S7 2QW|GB"},
		{larchRoadText, "27 Larch Road|Flat 4|Sheffield|S7|GB"},
		{"8 Oak House / 27 Larch Road / Sheffield S7 2QN", "27 Larch Road||Sheffield|S7 2QN|GB"},
		{"Flat 4 / 27 Larch Road East / Sheffield S7 2QN", larchRoad},
		{"Flat 4 / 27 Upper Larch Road / Sheffield S7 2QN", larchRoad},
		{"Flat 4 / 25-27 Larch Road / Sheffield S7 2QN", larchRoad},
		{"Flat 2, Floor 5 / 1 Elm St / Ely CB7 4NP", "1 Elm St|Floor 2, Flat 5|Ely|CB7 4NP|GB"},
		{"Flat 4, Room 2 / 1 Elm St / Ely CB7 4NP", "1 Elm St|Flat 2, Room 4|Ely|CB7 4NP|GB"},
		{"1840 N JUNIPER AVE / TACOMA WA 98406", "1840 South Juniper Avenue||Tacoma|98406|US"},
		{"1840 JUNIPER AVE NW / TACOMA WA 98406", "1840 Juniper Avenue||Tacoma|98406|US"},
		{"1840 JUNIPER AVE / TACOMA WA 98406-2214", "1840 Juniper Avenue||Tacoma|98406-2215|US"},
		{"5/31 BANKSIA ST / BOTANY NSW 2019", "31/5 Banksia Street||Botany|2019|AU"},
		{"C/ Almendro 14, 3º B / 28005 Madrid", "Calle Almendro 14|3º C|Madrid|28005|ES"},
		{"C/ Almendro 14, 3º Dcha / 28005 Madrid", "Calle Almendro 14|3º Izq|Madrid|28005|ES"},
		{"V. Roma 10 / 47121 Forlì", "Viale Roma 10||Forlì|47121|IT"},
		{"Lindenweg 58 / 48143 Münster", "Lindenstraße 58||Münster|48143|DE"},
		{"5 bis rue Colbert / 37000 Tours", "5 rue Colbert||Tours|37000|FR"},
		{"Kerkstraat 12 / 1017 GL Amsterdam", "Kerkstraat 12||Amsterdam|1017 GM|NL"},
	})
}

func TestAnotherNamedFlatOrOrderOfDirectionsDiffers(t *testing.T) {
	expectAddressMatch(t, proof.MatchDiffers, []addressCase{
		{"Top Flat / 9 Elm Road / Bath BA2 6PT", "9 Elm Road|Garden Flat|Bath|BA2 6PT|GB"},
		{"Flat One / 9 Elm Road / Bath BA2 6PT", "9 Elm Road|Flat Two|Bath|BA2 6PT|GB"},
		{"9 Elm Road Apt Rear / Tacoma WA 98406", "9 Elm Road|Apt Front|Tacoma|98406|US"},
		{"9 Elm Road / Apt GA / Tacoma WA 98406", "9 Elm Road|Apt GB|Tacoma|98406|US"},
		{"9 Elm Road / Apt PH / Tacoma WA 98406", "9 Elm Road||Tacoma|98406|US"},
		{"Nørrebrogade 52, 3. tv / 2200 København N", "Nørrebrogade 52|3|København|2200|DK"},
		{"10 N Park Ave W / Tacoma WA 98406", "10 W Park Ave N||Tacoma|98406|US"},
	})
}

func TestDirectionOrStreetTypeIsNotTakenFromAnotherLine(t *testing.T) {
	expectAddressMatch(t, proof.MatchNotFound, []addressCase{
		{"10 Mill Road / West Didsbury / Manchester M20 2AB", "10 Mill Road West||Manchester|M20 2AB|GB"},
		{"10 Elm St / West Hartford CT 06107", "10 West Elm St||Hartford|06107|US"},
		{"10 Elm / Hartford CT 06107", "10 Elm Court||Hartford|06107|US"},
	})
}

func TestStreetTypeAbbreviatesNoUnlistedWord(t *testing.T) {
	expectAddressMatch(t, proof.MatchNotFound, []addressCase{
		{"12 ELM RD / SALEM OR 97301", "12 Elm Ridge||Salem|97301|US"},
		{"12 Elm Croft / Bath BA2 6PT", "12 Elm Ct.||Bath|BA2 6PT|GB"},
		{"12 Elm Pace / Bath BA2 6PT", "12 Elm Place||Bath|BA2 6PT|GB"},
	})
}

func TestLetterOfAHouseOrStreetIsNoOptionalStreetType(t *testing.T) {
	expectAddressMatch(t, proof.MatchNotFound, []addressCase{
		{"12 C RUE COLBERT / 37000 TOURS", "12 rue Colbert||Tours|37000|FR"},
		{"27 Larch Road / Sheffield S7 2QN", "27 C Larch Road||Sheffield|S7 2QN|GB"},
		{"27 c Larch Road / Sheffield S7 2QN", "27 Larch Road||Sheffield|S7 2QN|GB"},
		{"100 AVENUE D / NEW YORK NY 10009", "100 Avenue C||New York|10009|US"},
	})
}

func TestDistrictNumberIsExactWithoutAPostalCode(t *testing.T) {
	const text = "12 Pembroke Road / Dublin 4"
	expectAddressMatch(t, proof.MatchFound, []addressCase{{text, "12 Pembroke Road||Dublin 4|N/A|IE"}})
	expectAddressMatch(t, proof.MatchNotFound, []addressCase{{text, "12 Pembroke Road||Dublin 6|N/A|IE"}})
}

func TestTypedFlatOrBuildingIsNoOptionalDistrict(t *testing.T) {
	expectAddressMatch(t, proof.MatchNotFound, []addressCase{
		{"9 Elm Road / Bath BA2 6PT", "9 Elm Road|Basement Flat|Bath|BA2 6PT|GB"},
		{"9 Elm Road / Bath BA2 6PT", "9 Elm Road|B|Bath|BA2 6PT|GB"},
		{"Flat 4, The Maltings / 9 Elm Road / Bath BA2 6PT", "9 Elm Road|Flat 4, The Granary|Bath|BA2 6PT|GB"},
		{"Flat 4, Oak Court / 9 Elm Road / Bath BA2 6PT", "9 Elm Road|Flat 4, Ash Court|Bath|BA2 6PT|GB"},
		{"Hauptstr. 5 / Hinterhaus / 10827 Berlin", "Hauptstr. 5|Vorderhaus|Berlin|10827|DE"},
	})
}

func TestIncompleteOrScatteredAddressIsNotFound(t *testing.T) {
	expectAddressMatch(t, proof.MatchNotFound, []addressCase{
		{"27 Larch Road / Sheffield S7 2QN", larchRoad},
		{"Flat 4 / 27 Birch Road / Sheffield S7 2QN", larchRoad},
		{"Flat 4 / 27 Larch Road / Leeds S7 2QN", larchRoad},
		{"Flat 4 / 27 Larch Road / Sheffield", larchRoad},
		{"Flat 4 / 27 Larch Road /  /  /  / Sheffield S7 2QN", larchRoad},
		{"Flat 4 / 27 Larch Road                    Sheffield S7 2QN", larchRoad},
		{"Flat 4, 27 Larch Road, Leeds LS1 4AB / 3 Elm St, Sheffield S7 2QN", larchRoad},
		{"Flat 4 / 27 Silver Larch Road / Sheffield S7 2QN", larchRoad},
		{"8 Oak House / Larch Road / Sheffield S7 2QN", "8 Larch Road||Sheffield|S7 2QN|GB"},
		{"1840 JUNIPER AVE / TACOMA WA 98406", "1840 N Juniper Avenue||Tacoma|98406|US"},
		{"C/ Almendro 14 / 28005 Madrid", "Avenida Almendro 14||Madrid|28005|ES"},
	})
}

func TestIssuerAddressIsNotFound(t *testing.T) {
	for _, text := range []string{
		"Brightwell Energy / 19 Market Row / Ely CB7 4NP /  /  / Nadia Ferreira / " + larchRoadText,
		"Nadia Ferreira                      19 Market Row / 27 Larch Road                       Ely CB7 4NP",
		"Tenant: Nadia Ferreira / Landlord: Keith Dalby, 19 Market Row, Ely CB7 4NP",
		"Customer Service / 19 Market Row / Ely CB7 4NP /  /  / Nadia Ferreira",
		"Brightwell Energy / 19 Market Row / Ely CB7 4NP /  /  / Keith Dalby",
		"Nadia Ferreira / " + larchRoadText + " /  / Fenland Water / 19 Market Row / Ely CB7 4NP",
		"Nadia Ferreira / " + larchRoadText + " / Previous address: 19 Market Row, Ely CB7 4NP",
		"Dear Nadia Ferreira, / Visit us at 19 Market Row, Ely CB7 4NP",
		"Fenland Property Management / 19 Market Row / Ely CB7 4NP /  /  / Nadia Ferreira",
		"Tenant: Nadia Ferreira / Landlord: Mr Keith Dalby, 19 Market Row, Ely CB7 4NP",
		"Our address: 19 Market Row, Ely CB7 4NP /  /  / Nadia Ferreira",
		"Fenland Water / Address: 19 Market Row, Ely CB7 4NP /  /  / Nadia Ferreira",
		"Fenland Water / Mailing address: 19 Market Row, Ely CB7 4NP /  /  / Nadia Ferreira",
		"Customer service address: 19 Market Row, Ely CB7 4NP /  /  / Nadia Ferreira",
		"Tenant Services / 19 Market Row / Ely CB7 4NP",
		"Tenant        Nadia Ferreira / Landlord      Keith Dalby / Address       19 Market Row, Ely CB7 4NP",
		"Nadia Ferreira / " + larchRoadText + " / Witness: Keith Dalby / Address: 19 Market Row, Ely CB7 4NP",
		"between Nadia Ferreira (the Tenant) and Keith Dalby of 19 Market Row, Ely CB7 4NP (the Landlord).",
		"Dear Nadia Ferreira, / Please bring this letter with you to 19 Market Row, Ely CB7 4NP on Monday.",
		"Registered address: 19 Market Row, Ely CB7 4NP",
		"Your bill /  /  /  /  /  / Fenland Water / 19 Market Row / Ely CB7 4NP",
		"Your bill /  /  /  /  /  / 19 Market Row / Ely CB7 4NP",
		"Mr Keith Dalby / 19 Market Row / Ely CB7 4NP",
		"Ferreira Energy / 19 Market Row / Ely CB7 4NP",
		"Landlord: Mr Tomas Ferreira, 19 Market Row, Ely CB7 4NP",
	} {
		if result := checkText(text, "19 Market Row||Ely|CB7 4NP|GB", "Nadia Ferreira"); result.AddressMatch != proof.MatchNotFound {
			t.Errorf("the address in %q is %s", text, result.AddressMatch)
		}
	}
}

func TestAddressIsFoundWithoutTheNameAfterARelativeOrALabel(t *testing.T) {
	for _, heading := range []string{"Mr T Ferreira", "LOPES FERREIRA, TOMAS", "Keith Dalby / Supply address"} {
		if result := checkText(heading+" / "+larchRoadText, larchRoad, "Nadia Ferreira"); result.AddressMatch != proof.MatchFound || result.NameMatch != proof.MatchNotFound {
			t.Errorf("after %q, the address is %s and the name %s", heading, result.AddressMatch, result.NameMatch)
		}
	}
}

func TestNumberAboveTheNameIsNoFlat(t *testing.T) {
	if result := checkText("Page 1 / Nadia Ferreira / "+larchRoadText, larchRoad, "Nadia Ferreira"); result.AddressMatch != proof.MatchFound {
		t.Errorf("the address is %s", result.AddressMatch)
	}
}

func TestLabelledAddressIsFoundAwayFromTheName(t *testing.T) {
	text := "Nadia Ferreira /  /  /  /  /  /  /  /  / Supply address         Flat 4, 27 Larch Road /                        Sheffield S7 2QN"
	if result := checkText(text, larchRoad, "Nadia Ferreira"); result.AddressMatch != proof.MatchFound {
		t.Errorf("the address is %s", result.AddressMatch)
	}
}

func TestDifferenceHasTheFieldAsTypedAndAsRead(t *testing.T) {
	for typed, expected := range map[string]proof.Difference{
		"27 Larch Road|Flat 3|Sheffield|S7 2QN|GB": {Field: proof.FieldLine2, Typed: "Flat 3", Read: "Flat 4"},
		"27 Larch Road||Sheffield|S7 2QN|GB":       {Field: proof.FieldLine2, Typed: "", Read: "Flat 4"},
		"72 Larch Road|Flat 4|Sheffield|S7 2QN|GB": {Field: proof.FieldLine1, Typed: "72 Larch Road", Read: "27 Larch Rd"},
		"27 Larch Road|Flat 4|Sheffield|s72qw|GB":  {Field: proof.FieldPostalCode, Typed: "s72qw", Read: "S7 2QN"},
	} {
		if actual := checkText("Ms N Ferreira / "+larchRoadText, typed, "Nadia Ferreira").Differences; !slices.Equal(actual, []proof.Difference{expected}) {
			t.Errorf("the differences of %q are %v, expected %v", typed, actual, expected)
		}
	}
}
