package testserver

import (
	"testing"

	"github.com/google/go-cmp/cmp"
)

// RequireNoError stops the test if err is not nil.
func RequireNoError(t testing.TB, err error) {
	t.Helper()
	if err != nil {
		t.Fatal(err)
	}
}

// ExpectEqual fails the test if actual differs from expected.
func ExpectEqual[Value any](t testing.TB, name string, actual, expected Value) {
	t.Helper()
	if difference := cmp.Diff(expected, actual); difference != "" {
		t.Errorf("%s differs (-expected +actual):\n%s", name, difference)
	}
}
