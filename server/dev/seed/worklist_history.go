package seed

import (
	"fmt"
	"time"
)

// createBankCustomers fills Harbour Bank's worklist, the overview's chart and the queue.
func (s *seeder) createBankCustomers() {
	approvedNames := []string{"Ana Cole", "Rui Matos", "Lena Ortiz", "Omar Farouk", "Ivy Chen", "Niall Doyle", "Grace Mensah", "Piotr Nowak"}
	for index, name := range approvedNames {
		age := time.Duration(len(approvedNames)-index) * 30 * time.Hour
		s.setAge(age)
		request := s.submitRequest(newBankMove(name, index))
		s.setAge(age - 2*time.Hour)
		s.approveRequest(amara, request)
	}
	for index, name := range []string{"Sofia Marin", "Kofi Asante"} {
		s.setAge(time.Duration(90-40*index) * time.Minute)
		s.submitRequest(newBankMove(name, len(approvedNames)+index))
	}
}

// newBankMove derives a distinct phone number, addresses and account number from index.
func newBankMove(fullName string, index int) move {
	return move{
		requester:    newRequester(fullName, fmt.Sprintf("+4477009005%02d", index)),
		from:         newAddress(fmt.Sprintf("%d Quay Road", 3+7*index), "", "Hull", "HU1 1AA"),
		to:           newAddress(fmt.Sprintf("%d Orchard Rise", 5+4*index), "", "Frome", "BA11 4RE"),
		institutions: []string{harbourBank, brightline},
		references:   map[string]string{harbourBank: fmt.Sprintf("%08d", 5519027+6100313*index)},
		fileNames:    []string{"energy-bill.pdf"},
	}
}
