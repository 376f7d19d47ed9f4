package proof_test

import (
	"testing"

	"readdress.app/server/internal/proof"
)

func expectNameMatch(t *testing.T, expected proof.Match, cases [][2]string) {
	t.Helper()
	for _, current := range cases {
		text, fullName := current[0], current[1]
		if result := checkText(text, larchRoad, fullName); result.NameMatch != expected {
			t.Errorf("%q in %q is %s as %q, expected %s", fullName, text, result.NameMatch, result.NameAsRead, expected)
		}
	}
}

func TestNameIsFoundWithTitlesInitialsAndInEitherOrder(t *testing.T) {
	expectNameMatch(t, proof.MatchFound, [][2]string{
		{"Ms N. Ferreira", "Nadia Ferreira"},
		{"Dear Nadia Ferreira,", "Dr Nadia Ferreira"},
		{"FERREIRA NADIA", "Nadia Ferreira"},
		{"Ferreira, N.", "Nadia Ferreira"},
		{"OWEN P O'DELL", "Owen O’Dell"},
		{"Owen Patrick O Dell", "Owen O’Dell"},
		{"Owen ODell", "Owen Patrick O’Dell"},
		{"MUÑOZ PEÑA, INES", "Inés Muñoz Peña"},
		{"MUÑOZ PEÑA, INES", "Inés Muñoz"},
		{"Herrn Joerg Baeumer", "Jörg Bäumer"},
		{"Frau Anke Müller", "Anke Mueller"},
		{"TAN MEI LIN", "Mei Lin Tan"},
		{"De heer J.W. van den Berg", "Jan van den Berg"},
		{"Mrs ML Tan", "Mei Lin Tan"},
		{"M. Jean-Paul Martin", "Jean Paul Martin"},
		{"Mr J & Mrs P Raman", "Joel Raman"},
		{"Mr J & Mrs P Raman", "Priya Raman"},
		{"the tenant, Priya Raman and Joel Whitaker, the", "Joel Whitaker"},
		{"田中 太郎 様", "田中太郎"},
		{"兹证明李娜现居住于上海", "李娜"},
		{"MR JH VAN DER MERWE", "Johan van der Merwe"},
		{"DIAZ ROMERO LAURA", "Laura Díaz"},
		{"Петров Иван Сергеевич", "Иван Петров"},
		{"Surname: Vogel / Given name: Lena", "Lena Vogel"},
	})
}

func TestAnotherPersonIsNotFound(t *testing.T) {
	expectNameMatch(t, proof.MatchNotFound, [][2]string{
		{"Ms N Ferreira", "Tomas Ferreira"},
		{"Tomas N Ferreira", "Nadia Ferreira"},
		{"Mr T N Ferreira", "Nadia Ferreira"},
		{"Tomas Ferreira, N Juniper Ave", "Nadia Ferreira"},
		{"Nadia Smith / Tomas Ferreira", "Nadia Ferreira"},
		{"Nadia Ferreira-Jones", "Nadia Ferreira"},
		{"Thank you for being a Baker customer", "Adam Baker"},
		{"Mario Rossi", "Maria Rossi"},
		{"M. Jean Dupont", "Marie Dupont"},
		{"MR SILVA", "Maria Rosa Silva"},
		{"Juan Carlos García", "Carlos García"},
		{"Jean-Paul Martin", "Jean Martin"},
		{"Jean Martin", "Jean-Paul Martin"},
		{"Mei Ling Tan", "Mei Lin Tan"},
		{"MUÑOZ PEÑA, INES", "Carlos Muñoz Peña"},
		{"Priya Raman and Joel Whitaker", "Priya Whitaker"},
		{"Priya Raman and Joel Whitaker", "Joel Raman"},
		{"Priya Raman, Joel Whitaker", "Joel Raman"},
		{"田中 次郎 様", "田中太郎"},
		{"王小明 先生", "王明"},
		{"陳美玲 小姐", "陳美"},
		{"Ivo Petar Horvat", "Petar Horvat"},
		{"Mr Ivo PETAR HORVAT", "Petar Horvat"},
		{"RUA JOSE SILVA 12", "José Silva"},
		{"Apt 12, W Jackson Blvd", "Will Jackson"},
		{"MR ED SMITH", "Emma Smith"},
		{"Nadia Ferreira", "…"},
	})
}

func TestLeadingMIsATitleInAFrenchSpeakingCountry(t *testing.T) {
	const lyon = "14 rue Mercière||Lyon|69002|FR"
	for _, current := range []struct {
		text, fullName, address string
		expected                proof.Match
	}{
		{"M. Dupont", "Marie Dupont", lyon, proof.MatchNotFound},
		{"M DUPONT", "Marc Dupont", lyon, proof.MatchNotFound},
		{"M. Marc Dupont", "Marc Dupont", lyon, proof.MatchFound},
		{"Mme M. Dupont", "Marie Dupont", lyon, proof.MatchFound},
		{"M. Dupont", "Marie Dupont", larchRoad, proof.MatchFound},
	} {
		if result := checkText(current.text, current.address, current.fullName); result.NameMatch != current.expected {
			t.Errorf("the name is %s for %+v", result.NameMatch, current)
		}
	}
}

func TestEarlierNameIsPreferredToAHouseholdMember(t *testing.T) {
	for text, expectedIndex := range map[string]int{"Dev Shah and Priya Shah": 0, "Mr D Shah": 1} {
		if result := checkText(text, larchRoad, "Priya Shah", "Dev Shah"); result.NameMatch != proof.MatchFound || result.NameIndex != expectedIndex {
			t.Errorf("in %q, name %d is %s, expected name %d", text, result.NameIndex, result.NameMatch, expectedIndex)
		}
	}
}
