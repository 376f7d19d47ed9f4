package hosted

import (
	"errors"
	"net/http"

	"readdress.app/server/internal/account"
	"readdress.app/server/internal/locale"
	"readdress.app/server/internal/ratelimit"
)

// remainingEntryWarningCount is the number of remaining entries from which a wrong code's message states it.
const remainingEntryWarningCount = 2

// signInFeedback is what a step says about the form that was just submitted.
type signInFeedback struct {
	status     int
	FieldError string
	Banner     *Banner
}

func createFieldFeedback(text string) signInFeedback {
	return signInFeedback{status: http.StatusUnprocessableEntity, FieldError: text}
}

func createWarningFeedback(status int, text string) signInFeedback {
	return signInFeedback{status: status, Banner: createDelayBanner(text)}
}

func createFailureFeedback(status int, text string) signInFeedback {
	return signInFeedback{status: status, Banner: createFailureBanner(text)}
}

func (p signInPage) describeResend() signInFeedback {
	text := p.language.Translate("signIn.code.resent")
	return signInFeedback{status: http.StatusOK, Banner: createSuccessBanner(text)}
}

// describeSendError has the status 500 for an error that is not a refusal.
func (p signInPage) describeSendError(err error, hasCode bool) signInFeedback {
	translate := p.language.Translate
	switch {
	case errors.Is(err, account.ErrInvalidEmail):
		return createFieldFeedback(translate("signIn.error.invalidEmail"))
	case errors.Is(err, account.ErrRecipientRefused) && !hasCode:
		return createFieldFeedback(translate("signIn.error.recipientRefused"))
	case errors.Is(err, account.ErrRecipientRefused), errors.Is(err, account.ErrSendFailed):
		return createFailureFeedback(http.StatusServiceUnavailable, translate("signIn.error.sendFailed"))
	default:
		return p.describeLimitOrFailure(err, "signIn.error.sendThrottled")
	}
}

// describeEntryError has the status 500 for an error that is not a refusal.
func (p signInPage) describeEntryError(err error, remainingEntryCount int) signInFeedback {
	translate := p.language.Translate
	switch {
	case errors.Is(err, account.ErrMalformedCode):
		return createFieldFeedback(translate("signIn.error.malformedCode"))
	case errors.Is(err, account.ErrWrongCode) && remainingEntryCount <= remainingEntryWarningCount:
		return createFieldFeedback(p.language.TranslateCount("signIn.error.wrongCodeWithCount", remainingEntryCount))
	case errors.Is(err, account.ErrWrongCode):
		return createFieldFeedback(translate("signIn.error.wrongCode"))
	case errors.Is(err, account.ErrExpiredCode):
		return createFieldFeedback(translate("signIn.error.expiredCode"))
	default:
		return p.describeLimitOrFailure(err, "signIn.error.entryThrottled")
	}
}

func (p signInPage) describeLimitOrFailure(err error, throttledMessageID string) signInFeedback {
	translate := p.language.Translate
	if exceeded, ok := errors.AsType[*ratelimit.ExceededError](err); ok {
		delay := p.language.FormatDuration(exceeded.RetryAfter)
		return createWarningFeedback(http.StatusTooManyRequests, translate(throttledMessageID, locale.Values{"Delay": delay}))
	}
	switch {
	case errors.Is(err, account.ErrAttemptLocked):
		return createFailureFeedback(http.StatusTooManyRequests, translate("signIn.locked.lead"))
	case errors.Is(err, account.ErrNoAttempt):
		return createWarningFeedback(http.StatusUnprocessableEntity, translate("signIn.error.attemptEnded"))
	default:
		return createFailureFeedback(http.StatusInternalServerError, translate("signIn.error.server"))
	}
}
