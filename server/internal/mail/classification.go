package mail

import (
	"errors"
	"net/textproto"
	"regexp"
	"slices"
)

// reply is a relay's refusal.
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
	isPolicyRefusal := reply.subject == subjectSecurityOrPolicy && failedStage != stageData
	switch {
	case reply.hasStatus(statusTooLargeForMailbox, statusTooLargeForSystem):
		return MessageTooLarge
	case reply.code == replyStorageExceeded && reply.hasStatus(statusUndefined):
		// RFC 5321 gives 552 both meanings.
		if failedStage == stageRecipient || mailboxFullPattern.MatchString(reply.text) {
			return MailboxFull
		}
		return MessageTooLarge
	case isPolicyRefusal && !isLoggedIn && reply.code != replyMailboxNotAllowed:
		return RelayLoginFailed
	case isPolicyRefusal, failedStage == stageSender,
		reply.hasStatus(statusOtherAddress, statusBadSenderSyntax, statusBadSenderDomain):
		return SenderRejected
	case reply.subject == subjectAddressing, reply.hasStatus(statusMailboxDisabled),
		failedStage == stageRecipient && reply.hasStatus(statusUndefined, statusNoAnswerFromHost):
		return RecipientRejected
	default:
		return MessageRejected
	}
}
