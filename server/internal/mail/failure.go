package mail

import (
	"errors"
	"fmt"
	"log/slog"
	"strings"
)

// FailureCause classifies a failed send. Its values are those of the API's FailureCause.
type FailureCause string

// The causes that a send can report.
const (
	// RecipientRejected means that the address is permanently wrong. No other cause blames the address.
	RecipientRejected FailureCause = "recipient_rejected"
	MailboxFull       FailureCause = "mailbox_full"
	MessageTooLarge   FailureCause = "message_too_large"
	MessageRejected   FailureCause = "message_rejected"
	SenderRejected    FailureCause = "sender_rejected"
	TemporaryFailure  FailureCause = "temporary_failure"
	RelayUnreachable  FailureCause = "relay_unreachable"
	RelayLoginFailed  FailureCause = "relay_login_failed"
	// Interrupted means that the connection ended mid-send, so the relay may have the message.
	Interrupted  FailureCause = "interrupted"
	UnknownCause FailureCause = "unknown"
)

// stage is the step of a send at which it failed.
type stage string

const (
	stageCompose stage = "compose"
	// stageConnect covers the wait for a free connection, TCP, the greeting and TLS.
	stageConnect   stage = "connect"
	stageLogin     stage = "login"
	stageSender    stage = "sender"
	stageRecipient stage = "recipient"
	stageData      stage = "data"
)

// SendError is a failed send. Its text can contain the recipient's address, so log DescribeFailure instead.
type SendError struct {
	Cause FailureCause
	stage stage
	err   error
}

func (e *SendError) Error() string { return SanitizeRelayText(fmt.Sprintf("%s: %v", e.stage, e.err)) }

func (e *SendError) Unwrap() error { return e.err }

const maxRelayTextBytes = 1000

// SanitizeRelayText makes text storable. A relay can send any bytes, and PostgreSQL takes only UTF-8 without NUL.
func SanitizeRelayText(text string) string {
	text = strings.ReplaceAll(text, "\x00", "")
	return strings.ToValidUTF8(text[:min(len(text), maxRelayTextBytes)], "")
}

// GetFailureCause returns the cause of an error from Sender.Send.
func GetFailureCause(err error) FailureCause {
	if sendError, ok := errors.AsType[*SendError](err); ok {
		return sendError.Cause
	}
	return UnknownCause
}

// DescribeFailure returns the log attributes of an error from Sender.Send. They hold no address: a reply's text is
// left out, and another error's text is included only if it occurred before any address was sent.
func DescribeFailure(err error) slog.Value {
	attributes := []slog.Attr{slog.String("cause", string(GetFailureCause(err)))}
	sendError, ok := errors.AsType[*SendError](err)
	if !ok {
		return slog.GroupValue(attributes...)
	}
	attributes = append(attributes, slog.String("stage", string(sendError.stage)))
	if reply, isReply := parseReply(err); isReply {
		attributes = append(attributes, slog.Int("replyCode", reply.code), slog.String("enhancedCode", reply.enhancedCode))
	} else if sendError.stage == stageConnect || sendError.stage == stageLogin {
		attributes = append(attributes, slog.String("error", sendError.err.Error()))
	}
	return slog.GroupValue(attributes...)
}
