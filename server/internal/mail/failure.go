package mail

import (
	"errors"
	"fmt"
	"log/slog"
	"net/textproto"
	"regexp"
	"slices"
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

// SendError is a failed send. Its text can contain the recipient's address, so log BuildFailureLogValue instead.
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

// GetFailureCause returns the cause of an error from SMTPSender.Send.
func GetFailureCause(err error) FailureCause {
	if sendError, ok := errors.AsType[*SendError](err); ok {
		return sendError.Cause
	}
	return UnknownCause
}

// BuildFailureLogValue returns the log attributes of an error from SMTPSender.Send. They hold no address: a reply's text is
// left out, and another error's text is included only if it occurred before any address was sent.
func BuildFailureLogValue(err error) slog.Value {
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

// reply is a relay's error reply.
type reply struct {
	code int
	// enhancedCode is the RFC 3463 status, such as "5.1.1", or empty.
	enhancedCode string
	// subject and detail are the second and third numbers of enhancedCode. Both are "0" if it is empty.
	subject, detail string
	text            string
}

var (
	enhancedCodePattern = regexp.MustCompile(`^[45]\.(\d{1,3})\.(\d{1,3})\b`)
	mailboxFullPattern  = regexp.MustCompile(`(?i)mailbox|quota`)
)

func parseReply(err error) (reply, bool) {
	protocolError, ok := errors.AsType[*textproto.Error](err)
	if !ok {
		return reply{}, false
	}
	parsed := reply{code: protocolError.Code, subject: "0", detail: "0", text: protocolError.Msg}
	if match := enhancedCodePattern.FindStringSubmatch(protocolError.Msg); match != nil {
		parsed.enhancedCode, parsed.subject, parsed.detail = match[0], match[1], match[2]
	}
	return parsed, true
}

// hasStatus reports whether the enhanced code, without its class, is one of statuses.
func (r reply) hasStatus(statuses ...string) bool {
	return slices.Contains(statuses, r.subject+"."+r.detail)
}

// SMTP reply codes, from RFC 4954 and RFC 5321.
const (
	replyServiceUnavailable    = 421
	replyTemporaryLoginFailure = 454
	replyFirstPermanent        = 500
	replyLoginRequired         = 530
	replyStorageExceeded       = 552
	replyMailboxNotAllowed     = 553
)

// Enhanced status codes without their class, from RFC 3463.
const (
	statusUndefined          = "0.0"
	statusOtherAddress       = "1.0" // Postfix uses it for an unknown sender.
	statusBadSenderSyntax    = "1.7"
	statusBadSenderDomain    = "1.8"
	statusMailboxDisabled    = "2.1"
	statusMailboxFull        = "2.2"
	statusTooLargeForMailbox = "2.3"
	statusTooLargeForSystem  = "3.4"
	statusNoAnswerFromHost   = "4.1" // Microsoft 365 uses it for an unknown recipient.

	subjectAddressing       = "1"
	subjectSecurityOrPolicy = "7"
)

// classifyFailure takes isLoggedIn because a relay refuses an anonymous client and a forbidden sender alike.
func classifyFailure(failedStage stage, err error, isLoggedIn bool) FailureCause {
	reply, isReply := parseReply(err)
	switch {
	case reply.code == replyServiceUnavailable:
		return TemporaryFailure
	case failedStage == stageConnect:
		return RelayUnreachable
	case failedStage == stageLogin, reply.code == replyLoginRequired, reply.code == replyTemporaryLoginFailure:
		return RelayLoginFailed
	case !isReply:
		return Interrupted
	case reply.hasStatus(statusMailboxFull):
		return MailboxFull
	case reply.code < replyFirstPermanent:
		return TemporaryFailure
	default:
		return classifyPermanentReply(failedStage, reply, isLoggedIn)
	}
}

// classifyPermanentReply does not rely on the stage alone: most relays refuse a client or a sender only at RCPT TO.
func classifyPermanentReply(failedStage stage, reply reply, isLoggedIn bool) FailureCause {
	isPolicyRejection := reply.subject == subjectSecurityOrPolicy && failedStage != stageData
	switch {
	case reply.hasStatus(statusTooLargeForMailbox, statusTooLargeForSystem):
		return MessageTooLarge
	case reply.code == replyStorageExceeded && reply.hasStatus(statusUndefined):
		// RFC 5321 gives 552 both meanings.
		if failedStage == stageRecipient || mailboxFullPattern.MatchString(reply.text) {
			return MailboxFull
		}
		return MessageTooLarge
	case isPolicyRejection && !isLoggedIn && reply.code != replyMailboxNotAllowed:
		return RelayLoginFailed
	case isPolicyRejection, failedStage == stageSender,
		reply.hasStatus(statusOtherAddress, statusBadSenderSyntax, statusBadSenderDomain):
		return SenderRejected
	case reply.subject == subjectAddressing, reply.hasStatus(statusMailboxDisabled),
		failedStage == stageRecipient && reply.hasStatus(statusUndefined, statusNoAnswerFromHost):
		return RecipientRejected
	default:
		return MessageRejected
	}
}
