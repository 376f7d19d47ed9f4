package mail

import (
	"readdress.app/server/internal/address"
	"readdress.app/server/internal/locale"
)

// CreateFact returns a Fact whose label is the catalogue entry "fact.<labelKey>".
func CreateFact(language locale.Locale, labelKey string, lines ...string) Fact {
	return Fact{Label: language.Translate("fact." + labelKey), Lines: lines}
}

// CreateNewAddressFact returns newAddress in postal order, emphasized.
func CreateNewAddressFact(language locale.Locale, newAddress address.Address) Fact {
	fact := CreateFact(language, "newAddress", address.FormatLines(newAddress, string(language))...)
	fact.Emphasized = true
	return fact
}
