package hosted

import (
	"cmp"
	"errors"
	"net/http"
	"net/netip"
	"net/url"

	"github.com/go-chi/chi/v5"

	"readdress.app/server/internal/account"
	"readdress.app/server/internal/locale"
	"readdress.app/server/internal/ratelimit"
	"readdress.app/server/internal/text"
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
	page
	authRequest account.AuthRequest
	mode        string
	theme       string
}

func (h *Pages) mountSignInPages(router chi.Router) {
	router.Get(signInPath, h.showSignInStep)
	router.Post(signInPath, h.submitSignInForm)
	// The app reads the code from this page's URL. The page itself does nothing with it.
	router.Get(signInCompletePath, func(w http.ResponseWriter, r *http.Request) {
		h.createSignInPage(w, r).renderCompletion()
	})
}

// showSignInStep changes nothing, so a reload shows the current step and sends no email.
func (h *Pages) showSignInStep(w http.ResponseWriter, r *http.Request) {
	page := h.createSignInPage(w, r)
	if !page.authRequest.IsValid() {
		page.renderInvalidLink()
		return
	}
	view := r.URL.Query().Get(viewParameter)
	attempt, hasAttempt := page.findAttempt()
	switch {
	case !hasAttempt || view == viewChangeEmail:
		page.renderEmailStep(attempt.Email, signInFeedback{})
	case view == viewCodeResent:
		page.renderCodeStep(attempt, signInFeedback{Banner: createSuccessBanner(page.language.Translate("signIn.code.resent"))})
	default:
		page.renderCodeStep(attempt, signInFeedback{})
	}
}

func (h *Pages) submitSignInForm(w http.ResponseWriter, r *http.Request) {
	page := h.createSignInPage(w, r)
	switch {
	case !page.authRequest.IsValid() || r.ParseForm() != nil:
		page.renderInvalidLink()
	case r.PostForm.Has("verificationCode"):
		page.verifyCode()
	default:
		page.sendCode()
	}
}

func (p signInPage) sendCode() {
	typedEmail, isResend := p.request.PostForm.Get("email"), p.request.PostForm.Has("resend")
	err := p.pages.Accounts.SendCode(p.request.Context(), account.CodeRequest{
		AuthRequest: p.authRequest, Email: typedEmail, Locale: p.language, ClientIP: p.getClientIP(),
	})
	if err == nil {
		view := ""
		if isResend {
			view = viewCodeResent
		}
		http.Redirect(p.writer, p.request, p.buildURL(view), http.StatusSeeOther)
		return
	}

	// A user who already has a code for this address can still enter it.
	email, _ := text.NormalizeEmail(typedEmail)
	attempt, hasAttempt := p.findAttempt()
	hasCode := hasAttempt && attempt.Email == email
	feedback := p.mapSendError(err, hasCode)
	if hasCode {
		p.renderCodeStep(attempt, feedback)
		return
	}
	p.renderEmailStep(typedEmail, feedback)
}

func (p signInPage) verifyCode() {
	authorizationCode, err := p.pages.Accounts.VerifyCode(p.request.Context(), account.CodeEntry{
		AuthRequest: p.authRequest, Code: p.request.PostForm.Get("verificationCode"), Locale: p.language, ClientIP: p.getClientIP(),
	})
	if err == nil {
		query := url.Values{"code": {authorizationCode}, "state": {p.authRequest.State}}
		http.Redirect(p.writer, p.request, signInCompletePath+"?"+query.Encode(), http.StatusSeeOther)
		return
	}

	attempt, hasAttempt := p.findAttempt()
	feedback := p.mapEntryError(err, attempt.RemainingEntryCount)
	if hasAttempt {
		p.renderCodeStep(attempt, feedback)
		return
	}
	p.renderEmailStep("", feedback)
}

// findAttempt reports no attempt after a database error too, since the email step works from any state.
func (p signInPage) findAttempt() (account.Attempt, bool) {
	attempt, err := p.pages.Accounts.GetAttempt(p.request.Context(), p.authRequest)
	if err != nil && !errors.Is(err, account.ErrNoAttempt) {
		p.pages.LogError(p.request, err)
	}
	return attempt, err == nil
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
		page:        h.createPage(w, r, query.Get("locale")),
		authRequest: account.AuthRequest{State: query.Get("state"), CodeChallenge: query.Get("code_challenge")},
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

func (p signInPage) getClientIP() netip.Addr { return p.pages.GetClientIP(p.request.Context()) }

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
		Icon: "check",
		Tone: "success",
		Lead: p.language.Translate("signIn.complete.lead"),
	})
}

func (p signInPage) render(titleID string, view signInView) {
	p.renderLayout(cmp.Or(view.status, http.StatusOK), signInTemplate, layoutView{
		Theme: p.theme, Title: p.language.Translate(titleID), OpensLinksInNewTab: true, Data: view,
	})
}

// remainingEntryWarningCount is the number of remaining entries from which a wrong code's message states it.
const remainingEntryWarningCount = 2

// signInFeedback is what a step says about the form that was just submitted.
type signInFeedback struct {
	// status is 0 for http.StatusOK.
	status     int
	FieldError string
	Banner     *Banner
}

func createFieldFeedback(text string) signInFeedback {
	return signInFeedback{status: http.StatusUnprocessableEntity, FieldError: text}
}

func (p signInPage) mapSendError(err error, hasCode bool) signInFeedback {
	translate := p.language.Translate
	switch {
	case errors.Is(err, account.ErrInvalidEmail):
		return createFieldFeedback(translate("signIn.error.invalidEmail"))
	case errors.Is(err, account.ErrRecipientRefused) && !hasCode:
		return createFieldFeedback(translate("signIn.error.recipientRefused"))
	case errors.Is(err, account.ErrRecipientRefused), errors.Is(err, account.ErrSendFailed):
		return signInFeedback{status: http.StatusServiceUnavailable, Banner: createFailureBanner(translate("signIn.error.sendFailed"))}
	default:
		return p.mapCommonError(err, "signIn.error.sendThrottled")
	}
}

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

// mapCommonError logs an unexpected error, whose banner is generic.
func (p signInPage) mapCommonError(err error, throttledMessageID string) signInFeedback {
	translate := p.language.Translate
	if exceeded, ok := errors.AsType[*ratelimit.ExceededError](err); ok {
		delay := p.language.FormatDuration(exceeded.RetryAfter)
		return signInFeedback{status: http.StatusTooManyRequests, Banner: createDelayBanner(translate(throttledMessageID, locale.Values{"Delay": delay}))}
	}
	switch {
	case errors.Is(err, account.ErrAttemptLocked):
		return signInFeedback{status: http.StatusTooManyRequests, Banner: createFailureBanner(translate("signIn.locked.lead"))}
	case errors.Is(err, account.ErrNoAttempt):
		return signInFeedback{status: http.StatusUnprocessableEntity, Banner: createDelayBanner(translate("signIn.error.attemptEnded"))}
	default:
		p.pages.LogError(p.request, err)
		return signInFeedback{status: http.StatusInternalServerError, Banner: createFailureBanner(translate("signIn.error.server"))}
	}
}
