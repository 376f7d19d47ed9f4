package hosted

import (
	"errors"
	"net/http"
	"net/url"

	"github.com/go-chi/chi/v5"

	"readdress.app/server/internal/account"
	"readdress.app/server/internal/text"
)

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
	attempt, hasAttempt := h.findAttempt(r, page)
	switch {
	case !hasAttempt || view == viewChangeEmail:
		page.renderEmailStep(attempt.Email, signInFeedback{status: http.StatusOK})
	case view == viewCodeResent:
		page.renderCodeStep(attempt, page.createResendFeedback())
	default:
		page.renderCodeStep(attempt, signInFeedback{status: http.StatusOK})
	}
}

func (h *Pages) submitSignInForm(w http.ResponseWriter, r *http.Request) {
	page := h.createSignInPage(w, r)
	switch {
	case !page.authRequest.IsValid() || r.ParseForm() != nil:
		page.renderInvalidLink()
	case r.PostForm.Has("verificationCode"):
		h.verifyCode(r, page)
	default:
		h.sendCode(r, page)
	}
}

func (h *Pages) sendCode(r *http.Request, page signInPage) {
	typedEmail, isResend := r.PostForm.Get("email"), r.PostForm.Has("resend")
	err := h.Accounts.SendCode(r.Context(), account.CodeRequest{
		AuthRequest: page.authRequest, Email: typedEmail, Locale: page.language, ClientIP: h.GetClientIP(r.Context()),
	})
	if err == nil {
		view := ""
		if isResend {
			view = viewCodeResent
		}
		http.Redirect(page.writer, r, page.buildURL(view), http.StatusSeeOther)
		return
	}

	// A user who already has a code for this address can still enter it.
	email, _ := text.NormalizeEmail(typedEmail)
	attempt, hasAttempt := h.findAttempt(r, page)
	hasCode := hasAttempt && attempt.Email == email
	feedback := page.mapSendError(err, hasCode)
	h.logSignInFailure(r, feedback, err)
	if hasCode {
		page.renderCodeStep(attempt, feedback)
		return
	}
	page.renderEmailStep(typedEmail, feedback)
}

func (h *Pages) verifyCode(r *http.Request, page signInPage) {
	authorizationCode, err := h.Accounts.VerifyCode(r.Context(), account.CodeEntry{
		AuthRequest: page.authRequest, Code: r.PostForm.Get("verificationCode"), Locale: page.language, ClientIP: h.GetClientIP(r.Context()),
	})
	if err == nil {
		query := url.Values{"code": {authorizationCode}, "state": {page.authRequest.State}}
		http.Redirect(page.writer, r, signInCompletePath+"?"+query.Encode(), http.StatusSeeOther)
		return
	}

	attempt, hasAttempt := h.findAttempt(r, page)
	feedback := page.mapEntryError(err, attempt.RemainingEntryCount)
	h.logSignInFailure(r, feedback, err)
	if hasAttempt {
		page.renderCodeStep(attempt, feedback)
		return
	}
	page.renderEmailStep("", feedback)
}

// findAttempt reports no attempt after a database error too, since the email step works from any state.
func (h *Pages) findAttempt(r *http.Request, page signInPage) (account.Attempt, bool) {
	attempt, err := h.Accounts.GetAttempt(r.Context(), page.authRequest)
	if err != nil && !errors.Is(err, account.ErrNoAttempt) {
		h.LogError(r, err)
	}
	return attempt, err == nil
}

func (h *Pages) logSignInFailure(r *http.Request, feedback signInFeedback, err error) {
	if feedback.status == http.StatusInternalServerError {
		h.LogError(r, err)
	}
}
