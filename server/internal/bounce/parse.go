package bounce

import (
	"bufio"
	"bytes"
	"cmp"
	"strings"

	"github.com/emersion/go-message"
	"github.com/emersion/go-message/textproto"

	"readdress.app/server/internal/mail"
)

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
