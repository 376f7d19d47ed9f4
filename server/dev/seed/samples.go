package seed

import (
	"strings"
	"time"

	"readdress.app/server/dev/bill"
	"readdress.app/server/internal/address"
)

// SampleCSV is an import that adds two institutions and changes the email address of a seeded one.
const SampleCSV = `name,category,email
Granite Building Society,bank,records@granite.example
Westmere Leisure Centre,other,members@westmereleisure.example
City Water,utility,moving@citywater.example
`

// NewSampleBill returns a recent bill for the new address of the requester with history.
func NewSampleBill(fileName string, now time.Time) bill.Bill {
	return newBill(fileName, maya, alderGrove, now.Add(-6*day))
}

func newBill(fileName string, customer Account, supplyAddress address.Address, issuedAt time.Time) bill.Bill {
	supplier := cityWater
	if strings.HasPrefix(fileName, "energy") {
		supplier = brightline
	}
	return bill.Bill{
		Supplier:     supplier,
		CustomerName: customer.FullName,
		AddressLines: address.FormatLines(supplyAddress, "en"),
		IssuedAt:     issuedAt,
	}
}
