// Package sharedcases reads the repository's testdata directory, whose cases the app runs as well.
package sharedcases

import (
	"encoding/json"
	"os"
	"path/filepath"
	"runtime"
	"testing"

	"readdress.app/server/internal/address"
)

// AddressCase is an entry of addresses.json. Field names the refused field, and is empty for a valid address.
type AddressCase struct {
	Address address.Address
	Field   string
}

// AddressPairCase is an entry of address-pairs.json. Expected is "same" or "different".
type AddressPairCase struct {
	Current, New address.Address
	Expected     string
}

// NormalizationCase is an entry of phones.json, emails.json or search.json. Expected is nil for a refused input.
type NormalizationCase struct {
	Input    string
	Expected *string
}

// Run calls check in a subtest for each case of fileName. The case's note names the subtest.
func Run[Case any](t *testing.T, fileName string, check func(t *testing.T, testCase Case)) {
	t.Helper()
	_, sourcePath, _, _ := runtime.Caller(0)
	content, err := os.ReadFile(filepath.Join(filepath.Dir(sourcePath), "..", "..", "..", "testdata", fileName))
	if err != nil {
		t.Fatal(err)
	}
	var cases []Case
	var labels []struct{ Note string }
	for _, target := range []any{&cases, &labels} {
		if err := json.Unmarshal(content, target); err != nil {
			t.Fatalf("decode %s: %v", fileName, err)
		}
	}
	if len(cases) == 0 {
		t.Fatalf("%s has no cases", fileName)
	}
	for index, testCase := range cases {
		t.Run(labels[index].Note, func(t *testing.T) { check(t, testCase) })
	}
}
