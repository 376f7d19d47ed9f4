// Package mail composes emails in the app's layout and sends them by SMTP.
package mail

import (
	"context"
	"fmt"
	"io"
	"net/url"
	"time"

	"github.com/google/uuid"
)

// OriginalMessageIDHeader repeats the Message-ID, which some relays replace. A bounce returns both headers.
const OriginalMessageIDHeader = "X-Readdress-Message-ID"

// Message is an email to one recipient.
type Message struct {
	To      string
	Subject string
	Text    string
	HTML    string
	// MessageID has no angle brackets. A retry passes the same value, so that the recipient's server can
	// discard a duplicate. If it is empty, the sender generates one.
	MessageID   string
	Attachments []Attachment
	// IsInteractive means that a user is waiting for the message, so it may use the reserved connection.
	IsInteractive bool
}

// Attachment is a file that is streamed into a message.
type Attachment struct {
	// FileName must be ASCII: some mail clients garble an encoded name.
	FileName    string
	ContentType string
	Content     io.ReadSeeker
}

// Sender delivers messages to a relay.
type Sender interface {
	// Send returns nil once the relay has accepted message. It returns as soon as ctx ends.
	Send(ctx context.Context, message Message) error
	// GetMaxMessageBytes returns the size of the largest message that can be sent, after encoding. It does no I/O.
	GetMaxMessageBytes() int
}

// JobTimeout bounds every job that sends an email. It exceeds the sender's timeout, and River's
// RescueStuckJobsAfter must exceed it, or a second replica could repeat a send that is still running.
const JobTimeout = 3 * time.Minute

// FormatMessageID returns a Message-ID that is the same for every attempt of a job.
func FormatMessageID(publicURL, kind string, id uuid.UUID, sequence int32) string {
	host := "localhost"
	if parsedURL, err := url.Parse(publicURL); err == nil {
		host = parsedURL.Hostname()
	}
	return fmt.Sprintf("%s.%s.%d@%s", kind, id, sequence, host)
}
