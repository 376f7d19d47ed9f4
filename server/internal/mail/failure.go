package mail

import (
	"errors"
	"net/textproto"
	"strings"

	gomail "github.com/wneessen/go-mail"
)

// FailureCause classifies a failed send. Its values are those of the API's FailureCause.
type FailureCause string

// The causes that a send can report.
const (
	RecipientRejected FailureCause = "recipient_rejected"
	MessageTooLarge   FailureCause = "message_too_large"
	MessageRejected   FailureCause = "message_rejected"
	RelayUnreachable  FailureCause = "relay_unreachable"
	RelayLoginFailed  FailureCause = "relay_login_failed"
	// Interrupted means that the connection ended mid-send, so the relay may have the message.
	Interrupted  FailureCause = "interrupted"
	UnknownCause FailureCause = "unknown"
)

// SMTP reply codes, from RFC 4954 and RFC 5321.
const (
	replyTemporaryLoginFailure = 454
	replyLoginRequired         = 530
	replyMechanismTooWeak      = 534
	replyInvalidCredentials    = 535
	replySizeExceeded          = 552
)

// SendError is a failed send. Its text can contain the recipient's address, so log only Cause.
type SendError struct {
	Cause FailureCause
	Err   error
}

func (e *SendError) Error() string { return e.Err.Error() }

func (e *SendError) Unwrap() error { return e.Err }

// GetFailureCause returns the cause of an error from Sender.Send.
func GetFailureCause(err error) FailureCause {
	if sendError, ok := errors.AsType[*SendError](err); ok {
		return sendError.Cause
	}
	return UnknownCause
}

func classifyDialError(err error) FailureCause {
	reply, isReply := errors.AsType[*textproto.Error](err)
	// go-mail has no error value for a relay that does not offer AUTH.
	if (isReply && isLoginReply(reply.Code)) ||
		errors.Is(err, gomail.ErrNoSupportedAuthDiscovered) ||
		strings.Contains(err.Error(), "SMTP AUTH") {
		return RelayLoginFailed
	}
	return RelayUnreachable
}

func classifyTransferError(err error) FailureCause {
	sendError, ok := errors.AsType[*gomail.SendError](err)
	switch {
	case !ok:
		return UnknownCause
	case sendError.ErrorCode() == 0:
		return Interrupted
	case isLoginReply(sendError.ErrorCode()):
		return RelayLoginFailed
	case sendError.Reason == gomail.ErrSMTPRcptTo:
		return RecipientRejected
	case sendError.ErrorCode() == replySizeExceeded:
		return MessageTooLarge
	default:
		return MessageRejected
	}
}

func isLoginReply(replyCode int) bool {
	switch replyCode {
	case replyTemporaryLoginFailure, replyLoginRequired, replyMechanismTooWeak, replyInvalidCredentials:
		return true
	default:
		return false
	}
}
