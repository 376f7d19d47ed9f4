// Package address normalizes, validates, compares and formats postal addresses.
package address

import (
	"strings"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/optional"
	"readdress.app/server/internal/text"
)

// Address is a postal address, in the JSON form that the API and the database share.
type Address struct {
	Line1      string  `json:"line1"`
	Line2      *string `json:"line2"`
	City       string  `json:"city"`
	Region     string  `json:"region"`
	PostalCode string  `json:"postalCode"`
	Country    string  `json:"country"`
}

const maxFieldLength = 120

// Validate returns address with normalized fields, and records each field's error under path, such as
// "newAddress.line1". An empty line2 becomes nil. A postal code is not checked against the country's pattern.
func Validate(fieldErrors apperror.FieldErrors, path string, address Address) Address {
	validateField := func(name, value string, minLength int) string {
		return text.ValidateLine(fieldErrors, path+"."+name, value, minLength, maxFieldLength)
	}
	normalized := Address{
		Line1:      validateField("line1", address.Line1, 1),
		Line2:      optional.OmitZero(validateField("line2", optional.GetOrZero(address.Line2), 0)),
		City:       validateField("city", address.City, 1),
		Region:     validateField("region", address.Region, 0),
		PostalCode: validateField("postalCode", address.PostalCode, 1),
		Country:    strings.ToUpper(strings.TrimSpace(address.Country)),
	}
	if normalized.Country == "" {
		fieldErrors.Add(path+".country", apperror.FieldRequired)
	} else if _, found := findFormat(normalized.Country); !found {
		fieldErrors.Add(path+".country", apperror.FieldInvalid)
	}
	return normalized
}

// Equal reports whether every field of a and b is the same after normalization and case folding. A nil line2
// equals an empty one.
func Equal(a, b Address) bool {
	return a.getComparisonKey() == b.getComparisonKey()
}

func (a Address) getComparisonKey() [6]string {
	key := [6]string{a.Line1, optional.GetOrZero(a.Line2), a.City, a.Region, a.PostalCode, a.Country}
	for index, value := range key {
		normalized, _ := text.Normalize(value)
		key[index] = text.FoldCase(normalized)
	}
	return key
}
