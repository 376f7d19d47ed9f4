package hosted

import (
	"errors"
	"net/http"
	"net/url"

	"readdress.app/server/internal/account"
	"readdress.app/server/internal/locale"
	"readdress.app/server/internal/ratelimit"
)

const (
	signInPath         = "/sign-in"
	signInCompletePath = "/sign-in/complete"
	// viewParameter selects a variant of the page, and is not carried over to the page's forms.
	viewParameter   = "view"
	viewChangeEmail = "change-email"
	viewCodeResent  = "code-resent"
)

var signInTemplate = parseTemplate("sign_in.html.tmpl")

// signInPage renders the steps of one AuthRequest. All of its state is in the URL and the database, so it needs no
// cookie and survives a restart of the web view.
type signInPage struct {
	pages       *Pages
	writer      http.ResponseWriter
	authRequest account.AuthRequest
	language    locale.Locale
	mode        string
	theme       string
}

// signInView is the data of the template.
type signInView struct {
	signInFeedback
	// Step is "email", "code", or empty for a page without a form.
	Step           string
	Icon           string
	Tone           string
	Lead           string
	Hint           string
	Email          string
	FormURL        string
	ChangeEmailURL string
}

func (h *Pages) createSignInPage(w http.ResponseWriter, r *http.Request) signInPage {
	query := r.URL.Query()
	return signInPage{
		pages:       h,
		writer:      w,
		authRequest: account.AuthRequest{State: query.Get("state"), CodeChallenge: query.Get("code_challenge")},
		language:    locale.Negotiate(query.Get("locale"), r.Header.Get("Accept-Language")),
		mode:        query.Get("mode"),
		theme:       query.Get("theme"),
	}
}

// buildURL returns a relative URL, so that the AuthRequest stays on the host that the app opened.
func (p signInPage) buildURL(view string) string {
	query := url.Values{"state": {p.authRequest.State}, "code_challenge": {p.authRequest.CodeChallenge}, "locale": {string(p.language)}}
	for name, value := range map[string]string{"mode": p.mode, "theme": p.theme, viewParameter: view} {
		if value != "" {
			query.Set(name, value)
		}
	}
	return signInPath + "?" + query.Encode()
}

func (p signInPage) renderEmailStep(email string, feedback signInFeedback) {
	messagePrefix := "signIn.existingAccount"
	if p.mode == "create-account" {
		messagePrefix = "signIn.newAccount"
	}
	p.render(messagePrefix+".title", signInView{
		signInFeedback: feedback,
		Step:           "email",
		Lead:           p.language.Translate(messagePrefix + ".lead"),
		Hint:           p.language.Translate(messagePrefix + ".hint"),
		Email:          email,
		FormURL:        p.buildURL(""),
	})
}

func (p signInPage) renderCodeStep(attempt account.Attempt, feedback signInFeedback) {
	if attempt.RemainingEntryCount <= 0 {
		p.render("signIn.locked.title", signInView{
			signInFeedback: feedback,
			Icon:           "lock",
			Tone:           "danger",
			Lead:           p.language.Translate("signIn.locked.lead"),
			ChangeEmailURL: p.buildURL(viewChangeEmail),
		})
		return
	}
	lifetime := p.language.FormatDuration(account.VerificationCodeLifetime)
	p.render("signIn.code.title", signInView{
		signInFeedback: feedback,
		Step:           "code",
		Lead:           p.language.Translate("signIn.code.lifetime", locale.Values{"Lifetime": lifetime}),
		Email:          attempt.Email,
		FormURL:        p.buildURL(""),
		ChangeEmailURL: p.buildURL(viewChangeEmail),
	})
}

func (p signInPage) renderInvalidLink() {
	p.render("signIn.invalidLink.title", signInView{
		signInFeedback: signInFeedback{status: http.StatusBadRequest},
		Icon:           "circle-alert",
		Tone:           "warning",
		Lead:           p.language.Translate("signIn.invalidLink.lead"),
	})
}

func (p signInPage) renderCompletion() {
	p.render("signIn.complete.title", signInView{
		signInFeedback: signInFeedback{status: http.StatusOK},
		Icon:           "check",
		Tone:           "success",
		Lead:           p.language.Translate("signIn.complete.lead"),
	})
}

func (p signInPage) render(titleID string, view signInView) {
	p.pages.renderPage(p.writer, view.status, signInTemplate, layoutView{
		Locale: p.language, Theme: p.theme, Title: p.language.Translate(titleID), OpensLinksInNewTab: true, Data: view,
	})
}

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

func (p signInPage) createResendFeedback() signInFeedback {
	text := p.language.Translate("signIn.code.resent")
	return signInFeedback{status: http.StatusOK, Banner: createSuccessBanner(text)}
}

// mapSendError has the status 500 for an error that is unexpected.
func (p signInPage) mapSendError(err error, hasCode bool) signInFeedback {
	translate := p.language.Translate
	switch {
	case errors.Is(err, account.ErrInvalidEmail):
		return createFieldFeedback(translate("signIn.error.invalidEmail"))
	case errors.Is(err, account.ErrRecipientRefused) && !hasCode:
		return createFieldFeedback(translate("signIn.error.recipientRefused"))
	case errors.Is(err, account.ErrRecipientRefused), errors.Is(err, account.ErrSendFailed):
		return createFailureFeedback(http.StatusServiceUnavailable, translate("signIn.error.sendFailed"))
	default:
		return p.mapCommonError(err, "signIn.error.sendThrottled")
	}
}

// mapEntryError has the status 500 for an error that is unexpected.
func (p signInPage) mapEntryError(err error, remainingEntryCount int) signInFeedback {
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
		return p.mapCommonError(err, "signIn.error.entryThrottled")
	}
}

func (p signInPage) mapCommonError(err error, throttledMessageID string) signInFeedback {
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
