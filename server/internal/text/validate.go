package text

import (
	"unicode/utf8"

	"readdress.app/server/internal/apperror"
)

// ValidateLine returns value after Normalize, and records at most one error for it under path. minLength and
// maxLength are inclusive counts of code points; a minLength of 0 makes the value optional.
func ValidateLine(fieldErrors apperror.FieldErrors, path, value string, minLength, maxLength int) string {
	return validateWith(Normalize, fieldErrors, path, value, minLength, maxLength)
}

// ValidateName is ValidateLine for a required name, which it returns after NormalizeName.
func ValidateName(fieldErrors apperror.FieldErrors, path, value string, maxLength int) string {
	return validateWith(NormalizeName, fieldErrors, path, value, 1, maxLength)
}

// ValidateParagraphs is ValidateLine for a value that keeps its line breaks.
func ValidateParagraphs(fieldErrors apperror.FieldErrors, path, value string, minLength, maxLength int) string {
	return validateWith(NormalizeParagraphs, fieldErrors, path, value, minLength, maxLength)
}

// ValidateQuery is ValidateLine for a search's optional parameter "query", which may be as long as an email address.
func ValidateQuery(fieldErrors apperror.FieldErrors, query string) string {
	return ValidateLine(fieldErrors, "query", query, 0, maxEmailLength)
}

func validateWith(
	normalize func(string) (string, bool),
	fieldErrors apperror.FieldErrors, path, value string, minLength, maxLength int,
) string {
	normalized, ok := normalize(value)
	switch length := utf8.RuneCountInString(normalized); {
	case !ok:
		fieldErrors.Add(path, apperror.FieldInvalidCharacters)
	case length == 0 && minLength > 0:
		fieldErrors.Add(path, apperror.FieldRequired)
	case length < minLength:
		fieldErrors.Add(path, apperror.FieldTooShort)
	case length > maxLength:
		fieldErrors.Add(path, apperror.FieldTooLong)
	}
	return normalized
}
