package address_test

import (
	"strings"
	"testing"

	"golang.org/x/text/unicode/norm"
	"pgregory.net/rapid"

	"readdress.app/server/internal/address"
	"readdress.app/server/internal/apperror"
	"readdress.app/server/test/sharedcases"
)

func TestMain(m *testing.M) {
	sharedcases.SeedProperties()
	m.Run()
}

func drawAddress(t *rapid.T) address.Address {
	drawField := func(name string) string { return sharedcases.GenerateTypedText().Draw(t, name) }
	return address.Address{
		Line1: drawField("line1"), Line2: new(drawField("line2")), City: drawField("city"), Region: drawField("region"),
		PostalCode: drawField("postalCode"), Country: rapid.SampledFrom([]string{"DE", "JP", "QA"}).Draw(t, "country"),
	}
}

// copyWithFields returns a deep copy of original, and a pointer to each of the copy's fields.
func copyWithFields(original address.Address) (*address.Address, []*string) {
	a := original
	a.Line2 = new(*original.Line2)
	return &a, []*string{&a.Line1, a.Line2, &a.City, &a.Region, &a.PostalCode, &a.Country}
}

func TestEqualIgnoresCaseDecompositionAndSurroundingWhiteSpace(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		original := drawAddress(t)
		retyped, fields := copyWithFields(original)
		for _, field := range fields {
			*field = "\u00a0" + strings.ToLower(norm.NFD.String(*field)) + "\n"
		}
		if !address.Equal(original, *retyped) || !address.Equal(*retyped, original) {
			t.Fatalf("%+v differs from %+v", original, *retyped)
		}
	})
}

func TestEqualDetectsAChangeInAnyField(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		original := drawAddress(t)
		changed, fields := copyWithFields(original)
		*fields[rapid.IntRange(0, len(fields)-1).Draw(t, "fieldIndex")] += "7"
		if address.Equal(original, *changed) {
			t.Fatalf("%+v equals %+v", original, *changed)
		}
	})
}

func TestValidateReturnsAnEqualAddress(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		original := drawAddress(t)
		if normalized := address.Validate(apperror.FieldErrors{}, "address", original); !address.Equal(original, normalized) {
			t.Fatalf("%+v differs from %+v", original, normalized)
		}
	})
}
