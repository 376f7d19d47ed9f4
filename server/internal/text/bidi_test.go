package text_test

import (
	"testing"

	"readdress.app/server/internal/text"
	"readdress.app/server/test/sharedcases"
)

func TestIsolateMatchesSharedCases(t *testing.T) {
	sharedcases.Run(t, "isolation.json", func(t *testing.T, testCase sharedcases.NormalizationCase) {
		if actual := text.Isolate(testCase.Input); actual != *testCase.Expected {
			t.Errorf("Isolate = %+q, expected %+q", actual, *testCase.Expected)
		}
	})
}
