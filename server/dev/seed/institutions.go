package seed

import (
	"net/http"
	"strings"

	"readdress.app/server/internal/httpapi/oapi"
)

// The institutions that the seeded requests select.
const (
	harbourBank    = "Harbour Bank"
	cityWater      = "City Water"
	northgate      = "Northgate Insurance"
	fenwick        = "Fenwick Logistics"
	elmfield       = "Elmfield School"
	councilTax     = "Westmere Council Tax"
	brightline     = "Brightline Energy"
	kestrel        = "Kestrel Building Society"
	vehicleOffice  = "Vehicle Licensing Office"
	oakleighClinic = "Oakleigh Medical Practice"
)

type institution struct {
	name           string
	category       oapi.InstitutionCategory
	referenceLabel string
	keywords       []string
	isInactive     bool
}

var institutions = []institution{
	{name: harbourBank, category: "bank", referenceLabel: "Account number"},
	{name: kestrel, category: "bank", referenceLabel: "Roll number"},
	{name: "Meridian Credit Union", category: "bank", referenceLabel: "Member number"},
	{name: "Tidewell Savings", category: "bank"},
	{name: "Old Wharf Bank", category: "bank", isInactive: true},
	{name: northgate, category: "insurer", referenceLabel: "Policy number"},
	{name: "Larkspur Life", category: "insurer", referenceLabel: "Policy number"},
	{name: "Pennant Motor Cover", category: "insurer"},
	{name: "St Aidan’s Mutual", category: "insurer"},
	{name: fenwick, category: "employer", referenceLabel: "Employee number"},
	{name: "Halden & Rowe", category: "employer"},
	{name: "Müller Precision Tools", category: "employer"},
	{name: councilTax, category: "government", referenceLabel: "Council tax reference"},
	{name: vehicleOffice, category: "government", referenceLabel: "Licence number"},
	{name: "Westmere Electoral Services", category: "government"},
	{name: "Regional Pensions Office", category: "government"},
	{name: cityWater, category: "utility", referenceLabel: "Customer number"},
	{name: brightline, category: "utility", referenceLabel: "Account number"},
	{name: "Loopway Broadband", category: "utility"},
	{name: "Skylark Mobile", category: "utility", referenceLabel: "Mobile number"},
	{name: elmfield, category: "school"},
	{name: "Westmere University", category: "school", referenceLabel: "Student number"},
	{name: "Little Acorns Nursery", category: "school"},
	{name: oakleighClinic, category: "other", referenceLabel: "Patient number", keywords: []string{"doctor", "GP", "médico"}},
	{name: "Riverside Dental Care", category: "other", keywords: []string{"dentist", "dentista"}},
	{name: "Westmere Libraries", category: "other", referenceLabel: "Card number"},
}

// getInstitutionEmail returns an address under the reserved .example domain.
func getInstitutionEmail(name string) string {
	domain := strings.Map(func(character rune) rune {
		if character < 'a' || character > 'z' {
			return -1
		}
		return character
	}, strings.ToLower(name))
	return "records@" + domain + ".example"
}

func (s *seeder) createInstitutions() {
	token := s.signIn(jordan)
	for _, item := range institutions {
		var created oapi.AdminInstitution
		s.postJSON(token, "/admin/institutions", oapi.InstitutionCreation{
			Name:           item.name,
			Category:       item.category,
			Email:          getInstitutionEmail(item.name),
			ReferenceLabel: &item.referenceLabel,
			Keywords:       &item.keywords,
			Active:         new(!item.isInactive),
		}, &created)
		s.institutionIDs[item.name] = created.ID
	}
}

// changeInstitutionEmail leaves the institution's sent notices at an earlier address.
func (s *seeder) changeInstitutionEmail(name, email string) {
	s.sendJSON(http.MethodPatch, s.signIn(jordan), "/admin/institutions/"+s.institutionIDs[name].String(), oapi.InstitutionUpdate{Email: &email}, nil)
}
