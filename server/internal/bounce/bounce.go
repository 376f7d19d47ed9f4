// Package bounce reads delivery status notifications (RFC 3464), and reports the emails that were not delivered.
package bounce

import "context"

// Report is a delivery status notification with "Action: failed". Its strings are valid UTF-8 without NUL.
type Report struct {
	// MessageID is the mail.Message.MessageID of the undelivered email, even if a relay replaced that header.
	MessageID string
	// Reason is the status code and the diagnostic, such as "5.1.1 unknown user". It can contain the recipient's
	// address, so it must not be logged.
	Reason string
}

// RecordFunc applies report. isKnown is false if no delivery has report.MessageID. A repeated report is known, and
// changes nothing.
type RecordFunc func(ctx context.Context, report Report) (isKnown bool, err error)
