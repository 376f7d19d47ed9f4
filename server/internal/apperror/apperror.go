// Package apperror defines the one error type that reaches API clients.
// Any other error is logged and answered with a generic 500.
package apperror

import (
	"errors"
	"fmt"
	"maps"
	"slices"
	"strings"
)

// Error is an error whose code, message and details are safe to send to the caller.
type Error struct {
	Code        Code        `json:"code"`
	Message     string      `json:"message"`
	FieldErrors FieldErrors `json:"fieldErrors,omitempty"`
	RowErrors   []RowError  `json:"rowErrors,omitempty"`
	// Cause is logged for a 5xx status, and never serialized.
	Cause error `json:"-"`
}

// RowError is a refused cell of an imported file.
type RowError struct {
	Row    int       `json:"row"`
	Column string    `json:"column"`
	Code   FieldCode `json:"code"`
	Value  string    `json:"value"`
	// EarlierRow is the row that a duplicate repeats.
	EarlierRow int           `json:"earlierRow,omitempty"`
	Cause      RowErrorCause `json:"cause,omitempty"`
}

// RowErrorCause says how a spreadsheet program replaced the value of an invalid cell.
type RowErrorCause string

// The causes of a RowError.
const (
	CauseFormulaError  RowErrorCause = "formula_error"
	CauseQuestionMarks RowErrorCause = "question_marks"
)

// New returns an error with a formatted message.
func New(code Code, format string, arguments ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, arguments...)}
}

// Wrap returns an error that keeps its cause for the log.
func Wrap(cause error, code Code, message string) *Error {
	return &Error{Code: code, Message: message, Cause: cause}
}

func (e *Error) Error() string {
	if e.Cause != nil {
		return fmt.Sprintf("%s: %s: %v", e.Code, e.Message, e.Cause)
	}
	return fmt.Sprintf("%s: %s", e.Code, e.Message)
}

func (e *Error) Unwrap() error { return e.Cause }

// HasCode reports whether err is an error with the given code.
func HasCode(err error, code Code) bool {
	appErr, ok := errors.AsType[*Error](err)
	return ok && appErr.Code == code
}

// FieldErrors maps a JSON path, such as "newAddress.line1", to its first error.
type FieldErrors map[string]FieldCode

// Add records code for path, unless path already has an error.
func (f FieldErrors) Add(path string, code FieldCode) {
	if _, exists := f[path]; !exists {
		f[path] = code
	}
}

// Err returns a ValidationFailed error that names every path, or nil if there are none.
func (f FieldErrors) Err() error {
	if len(f) == 0 {
		return nil
	}
	descriptions := make([]string, 0, len(f))
	for _, path := range slices.Sorted(maps.Keys(f)) {
		descriptions = append(descriptions, fmt.Sprintf("%s (%s)", path, f[path]))
	}
	return &Error{
		Code:        ValidationFailed,
		Message:     "invalid fields: " + strings.Join(descriptions, ", "),
		FieldErrors: f,
	}
}
