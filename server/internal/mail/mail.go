// Package mail composes emails in the app's layout and sends them by SMTP.
package mail

import (
	"context"
	"io"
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
