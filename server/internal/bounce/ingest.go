package bounce

import (
	"context"
	"fmt"
	"io"
)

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
