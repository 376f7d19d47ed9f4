package text_test

import (
	"strings"
	"testing"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/text"
	"readdress.app/server/test/sharedcases"
)

func assertNormalized(t *testing.T, normalize func(string) (string, bool), input string, expected *string) {
	t.Helper()
	actual, ok := normalize(input)
	if expected == nil && ok {
		t.Errorf("%q was accepted as %q, expected an error", input, actual)
	}
	if expected != nil && (!ok || actual != *expected) {
		t.Errorf("%q became %q (ok = %t), expected %q", input, actual, ok, *expected)
	}
}

func TestNormalizeMatchesSharedCases(t *testing.T) {
	sharedcases.Run(t, "text.json", func(t *testing.T, testCase struct {
		Input            string
		Line, Paragraphs *string
	},
	) {
		assertNormalized(t, text.Normalize, testCase.Input, testCase.Line)
		assertNormalized(t, text.NormalizeParagraphs, testCase.Input, testCase.Paragraphs)
	})
}

func TestNormalizeRefusesInvalidUTF8(t *testing.T) {
	assertNormalized(t, text.Normalize, "M\xfcnster", nil)
}

func TestValidateNameMatchesSharedCases(t *testing.T) {
	validateName := func(value string) (string, bool) {
		fieldErrors := apperror.FieldErrors{}
		name := text.ValidateName(fieldErrors, "name", value, 120)
		return name, len(fieldErrors) == 0
	}
	sharedcases.Run(t, "names.json", func(t *testing.T, testCase sharedcases.NormalizationCase) {
		assertNormalized(t, validateName, testCase.Input, testCase.Expected)
	})
}

func TestNormalizePhoneMatchesSharedCases(t *testing.T) {
	sharedcases.Run(t, "phones.json", func(t *testing.T, testCase sharedcases.NormalizationCase) {
		assertNormalized(t, text.NormalizePhone, testCase.Input, testCase.Expected)
	})
}

func TestNormalizeEmailMatchesSharedCases(t *testing.T) {
	sharedcases.Run(t, "emails.json", func(t *testing.T, testCase sharedcases.NormalizationCase) {
		assertNormalized(t, text.NormalizeEmail, testCase.Input, testCase.Expected)
	})
}

func TestNormalizeEmailRefusesMoreThan254Characters(t *testing.T) {
	assertNormalized(t, text.NormalizeEmail, strings.Repeat("a", 243)+"@example.com", nil)
}

func TestFoldForSearchMatchesSharedCases(t *testing.T) {
	sharedcases.Run(t, "search.json", func(t *testing.T, testCase sharedcases.NormalizationCase) {
		if actual := text.FoldForSearch(testCase.Input); actual != *testCase.Expected {
			t.Errorf("FoldForSearch(%q) = %q, expected %q", testCase.Input, actual, *testCase.Expected)
		}
	})
}

func TestFoldForSearchRemovesWhatPostgreSQLRefuses(t *testing.T) {
	if actual := text.FoldForSearch("a\x00b\xff"); actual != "ab\uFFFD" {
		t.Errorf("FoldForSearch = %q, expected valid UTF-8 without NUL", actual)
	}
}

func TestFoldCaseMatchesSharedCases(t *testing.T) {
	sharedcases.Run(t, "case-folding.json", func(t *testing.T, testCase struct{ A, B, Expected string }) {
		a, b := text.FoldCase(testCase.A), text.FoldCase(testCase.B)
		if (a == b) != (testCase.Expected == "same") {
			t.Errorf("the keys are %q and %q, expected %s", a, b, testCase.Expected)
		}
	})
}

func TestValidateLineCountsCodePointsAfterNormalization(t *testing.T) {
	const minLength, maxLength = 2, 3
	for input, expected := range map[string]apperror.FieldCode{
		" \u00a0":               apperror.FieldRequired,
		" a ":                   apperror.FieldTooShort,
		"ab":                    "",
		"𠮷𠮷𠮷":                   "",
		"e\u0301e\u0301e\u0301": "",
		"abcd":                  apperror.FieldTooLong,
		"a\x00":                 apperror.FieldInvalidCharacters,
	} {
		fieldErrors := apperror.FieldErrors{}
		text.ValidateLine(fieldErrors, "name", input, minLength, maxLength)
		if fieldErrors["name"] != expected {
			t.Errorf("%q got the code %q, expected %q", input, fieldErrors["name"], expected)
		}
	}
}

func TestValidateParagraphsKeepsLineBreaks(t *testing.T) {
	fieldErrors := apperror.FieldErrors{}
	if actual := text.ValidateParagraphs(fieldErrors, "note", "a\r\nb\n", 0, 3); actual != "a\nb" || len(fieldErrors) > 0 {
		t.Errorf("got %q with the errors %v, expected two lines", actual, fieldErrors)
	}
}
