// Package address normalizes, validates, compares and formats postal addresses.
package address

// Address is a postal address, in the JSON form that the API and the database share.
type Address struct {
	Line1      string  `json:"line1"`
	Line2      *string `json:"line2"`
	City       string  `json:"city"`
	Region     string  `json:"region"`
	PostalCode string  `json:"postalCode"`
	Country    string  `json:"country"`
}
