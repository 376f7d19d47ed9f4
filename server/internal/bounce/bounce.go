// Package bounce reads delivery status notifications (RFC 3464), and reports the emails that were not delivered.
package bounce

import (
	"bufio"
	"bytes"
	"cmp"
	"context"
	"fmt"
	"io"
	"strings"

	"github.com/emersion/go-message"
	"github.com/emersion/go-message/textproto"

	"readdress.app/server/internal/mail"
)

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

// maxMessageBytes is how much of a message is read. The status and the returned headers precede any returned body.
const maxMessageBytes = 1 << 20

// Outcome is what Ingest found in a message.
type Outcome string

// The outcomes.
const (
	// Recorded is a notice's bounce, whether new or repeated.
	Recorded Outcome = "recorded"
	// Ignored is a report on this server's email that changes nothing, such as a delay warning or the bounce of a
	// sign-in code.
	Ignored Outcome = "ignored"
	// Unrelated is any other message: an auto-reply, a person's email, or a report on another sender's email.
	Unrelated Outcome = "unrelated"
)

// Ingest reads one message and passes a failed delivery to record. A malformed message is Unrelated, so an error
// always means that the message should be ingested again.
func Ingest(ctx context.Context, message io.Reader, record RecordFunc) (Outcome, error) {
	content, err := io.ReadAll(io.LimitReader(message, maxMessageBytes))
	if err != nil {
		return "", fmt.Errorf("read message: %w", err)
	}
	notification, isStatusNotification := parseStatusNotification(content)
	if !isStatusNotification || notification.MessageID == "" {
		return Unrelated, nil
	}
	if notification.hasFailed {
		isKnown, err := record(ctx, notification.Report)
		if err != nil {
			return "", fmt.Errorf("record bounce: %w", err)
		}
		if isKnown {
			return Recorded, nil
		}
	}
	if notification.hasOriginalMessageID {
		return Ignored, nil
	}
	return Unrelated, nil
}

// statusNotification is what a delivery status notification says about the email that it returns.
type statusNotification struct {
	Report
	hasFailed bool
	// hasOriginalMessageID means that the returned email has mail.OriginalMessageIDHeader.
	hasOriginalMessageID bool
}

// parseStatusNotification returns false if content has no delivery status part. It does not look inside attached
// messages, so a bounce that a person forwards is ordinary mail.
func parseStatusNotification(content []byte) (statusNotification, bool) {
	// A mail server that pipes a message to a command can start it with an mbox separator, which is not a header.
	if bytes.HasPrefix(content, []byte("From ")) {
		_, content, _ = bytes.Cut(content, []byte("\n"))
	}
	// An unknown charset or encoding is an error that still returns the entity.
	root, _ := message.Read(bytes.NewReader(content))
	if root == nil {
		return statusNotification{}, false
	}
	var notification statusNotification
	hasStatusPart := false
	// Walk fails at the end of a truncated message, when the parts that matter have been read.
	_ = root.Walk(func(_ []int, part *message.Entity, _ error) error {
		switch mediaType, _, _ := part.Header.ContentType(); mediaType {
		case "message/delivery-status", "message/global-delivery-status":
			hasStatusPart = true
			notification.Reason, notification.hasFailed = findFailure(bufio.NewReader(part.Body))
		case "text/rfc822-headers", "message/global-headers", "message/rfc822", "message/global":
			// After a malformed line, header has the fields before it.
			header, _ := textproto.ReadHeader(bufio.NewReader(part.Body))
			messageID := cmp.Or(header.Get(mail.OriginalMessageIDHeader), header.Get("Message-ID"))
			notification.MessageID = mail.SanitizeRelayText(strings.Trim(messageID, "<> \t"))
			notification.hasOriginalMessageID = header.Has(mail.OriginalMessageIDHeader)
		}
		return nil
	})
	return notification, hasStatusPart
}

// findFailure reads the blocks of a delivery status part, up to the first with "Action: failed".
func findFailure(blocks *bufio.Reader) (reason string, hasFailed bool) {
	for {
		if _, err := blocks.Peek(1); err != nil {
			return "", false
		}
		block, err := textproto.ReadHeader(blocks)
		// The action can be followed by a comment.
		action, _, _ := strings.Cut(block.Get("Action"), " ")
		if strings.EqualFold(action, "failed") {
			return formatReason(block), true
		}
		if err != nil {
			return "", false
		}
	}
}

func formatReason(block textproto.Header) string {
	// The diagnostic follows its type, as in "smtp; 550 5.1.1 User unknown".
	_, diagnostic, _ := strings.Cut(block.Get("Diagnostic-Code"), ";")
	if status := block.Get("Status"); !strings.Contains(diagnostic, status) {
		diagnostic = status + " " + diagnostic
	}
	return mail.SanitizeRelayText(strings.Join(strings.Fields(diagnostic), " "))
}
