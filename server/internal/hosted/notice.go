package hosted

import (
	"errors"
	"html/template"
	"net/http"

	"github.com/go-chi/chi/v5"
	"github.com/google/uuid"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/locale"
	"readdress.app/server/internal/notice"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/ratelimit"
)

const tokenParameter = "token"

var (
	noticeTemplate          = parseTemplate("notice.html.tmpl")
	noticeWithdrawnTemplate = parseTemplate("notice_withdrawn.html.tmpl")
	noticeLookupTemplate    = parseTemplate("notice_lookup.html.tmpl")
)

// mountNoticePages mounts the pages for institutions. Only a POST changes a notice: mail scanners follow links.
func (h *Pages) mountNoticePages(router chi.Router) {
	noticeRoute := notice.NoticesPath + "/{" + tokenParameter + "}"
	router.Get(notice.NoticesPath, h.showLookupForm)
	router.Post(notice.NoticesPath, h.lookUpNotice)
	router.Get(noticeRoute, h.showNotice)
	router.Head(noticeRoute, h.showNotice)
	router.Post(noticeRoute, h.respondToNotice)
	// A typed URL can end with a slash, and must not get the API's JSON error.
	router.Get(notice.NoticesPath+"/", h.showLookupForm)
	router.Get(noticeRoute+"/", h.showNotice)
	h.mountWorklistPages(router, noticeRoute)
}

func (h *Pages) showLookupForm(w http.ResponseWriter, r *http.Request) {
	h.createPage(w, r).renderLookupForm(http.StatusOK, noticeView{})
}

func (h *Pages) lookUpNotice(w http.ResponseWriter, r *http.Request) {
	typedToken := r.PostFormValue(tokenParameter)
	opened, err := h.Notices.LookUpNotice(r.Context(), typedToken, h.GetClientIP(r.Context()))
	if err != nil {
		h.createPage(w, r).renderLookupError(typedToken, err)
		return
	}
	http.Redirect(w, r, opened.Path(), http.StatusSeeOther)
}

// openNotice opens the notice that the path names: by its own token, or by its id within a worklist.
func (h *Pages) openNotice(r *http.Request) (notice.Notice, error) {
	if !isWorklistRoute(r) {
		return h.Notices.OpenNotice(r.Context(), chi.URLParam(r, tokenParameter), h.GetClientIP(r.Context()))
	}
	worklist, err := h.openWorklist(r)
	if err != nil {
		return notice.Notice{}, err
	}
	noticeID, err := uuid.Parse(chi.URLParam(r, noticeIDParameter))
	if err != nil {
		return notice.Notice{}, notice.ErrNoticeNotFound
	}
	return h.Notices.OpenWorklistNotice(r.Context(), worklist, noticeID)
}

func isNoticeClosed(err error) bool {
	return errors.Is(err, notice.ErrNoticeNotFound) || errors.Is(err, notice.ErrNoticeExpired)
}

func (h *Pages) showNotice(w http.ResponseWriter, r *http.Request) {
	page := h.createPage(w, r)
	opened, err := h.openNotice(r)
	if err != nil {
		page.renderOpeningError(err)
		return
	}
	var view noticeView
	if opened.Response != nil {
		view.Form = *opened.Response
	}
	if opened.IsFraudSuspected() {
		// Left in the form, a note that was written for admins would reach the requester with any other response.
		view.Form.Note = ""
	}
	page.renderNotice(http.StatusOK, opened, view)
}

func (h *Pages) respondToNotice(w http.ResponseWriter, r *http.Request) {
	page := h.createPage(w, r)
	opened, err := h.openNotice(r)
	if err != nil {
		page.renderOpeningError(err)
		return
	}
	if opened.IsUnlisted || opened.GetWithdrawalReason() != "" {
		banner := createFailureBanner(page.language.Translate("noticePage.error.withdrawn"))
		page.renderNotice(http.StatusConflict, opened, noticeView{Banner: banner})
		return
	}
	response := notice.Response{
		Kind: db.InstitutionResponse(r.PostFormValue(notice.ResponseField)),
		Note: r.PostFormValue(notice.NoteField),
	}
	switch err := h.Notices.RecordResponse(r.Context(), opened, response); {
	case err == nil, errors.Is(err, notice.ErrNoticeWithdrawn):
		// If the notice was withdrawn after it was read, its page says so, and shows no response.
		http.Redirect(w, r, opened.Path(), http.StatusSeeOther)
	case isNoticeClosed(err), isWorklistClosed(err):
		page.renderOpeningError(err)
	default:
		page.renderResponseError(opened, response, err)
	}
}

// noticeView is the data of the notice templates.
type noticeView struct {
	Banner *Banner

	// LinkErrorKey names the catalogue entry that explains why a link opens no notice.
	LinkErrorKey string
	TypedToken   string
	TokenError   string

	Notice        notice.Notice
	Values        locale.Values
	ResponseKinds []db.InstitutionResponse
	Form          notice.Response
	ResponseError string
	NoteError     string
}

func (p page) renderNotice(status int, opened notice.Notice, view noticeView) {
	view.Notice, view.ResponseKinds = opened, notice.ResponseKinds
	view.Values = opened.GetValues(p.language)
	view.Values["MaxNoteLength"] = notice.MaxNoteLength
	if reason := opened.GetWithdrawalReason(); reason != "" {
		p.renderNoticeTemplate(status, noticeWithdrawnTemplate, "noticePage."+reason+".title", view)
		return
	}
	p.renderNoticeTemplate(status, noticeTemplate, "notice.variant."+opened.GetVariant()+".heading", view)
}

// renderResponseError keeps what the clerk typed.
func (p page) renderResponseError(opened notice.Notice, response notice.Response, err error) {
	status, view := http.StatusUnprocessableEntity, noticeView{Form: response}
	if appErr, ok := errors.AsType[*apperror.Error](err); ok && appErr.FieldErrors != nil {
		view.Banner = createFailureBanner(p.language.Translate("noticePage.error.notSent"))
		if _, found := appErr.FieldErrors[notice.ResponseField]; found {
			view.ResponseError = p.language.Translate("noticePage.error.responseRequired")
		}
		if code, found := appErr.FieldErrors[notice.NoteField]; found {
			view.NoteError = p.language.Translate("noticePage.error.note."+string(code),
				locale.Values{"MaxNoteLength": notice.MaxNoteLength})
		}
	} else {
		status, view.Banner = p.mapErrorToBanner(err)
	}
	p.renderNotice(status, opened, view)
}

func (p page) renderLookupForm(status int, view noticeView) {
	titleID := "noticePage.lookup.title"
	if view.LinkErrorKey != "" {
		titleID = "noticePage." + view.LinkErrorKey + ".title"
	}
	p.renderNoticeTemplate(status, noticeLookupTemplate, titleID, view)
}

func (p page) renderLookupError(typedToken string, err error) {
	status, view := http.StatusNotFound, noticeView{TypedToken: typedToken}
	switch {
	case errors.Is(err, notice.ErrMalformedToken):
		status, view.TokenError = http.StatusUnprocessableEntity, p.language.Translate("noticePage.error.malformedToken")
	case errors.Is(err, notice.ErrNoticeNotFound):
		view.TokenError = p.language.Translate("noticePage.error.unknownToken")
	case errors.Is(err, notice.ErrNoticeExpired):
		status, view = http.StatusGone, noticeView{LinkErrorKey: "expired"}
	default:
		status, view.Banner = p.mapErrorToBanner(err)
	}
	p.renderLookupForm(status, view)
}

// mapErrorToBanner states the delay of an exceeded limit. It logs any other error, whose banner is generic.
func (p page) mapErrorToBanner(err error) (int, *Banner) {
	if exceeded, ok := errors.AsType[*ratelimit.ExceededError](err); ok {
		p.writer.Header().Set("Retry-After", exceeded.FormatRetrySeconds())
		text := p.language.Translate("noticePage.error.throttled", locale.Values{"Delay": p.language.FormatDuration(exceeded.RetryAfter)})
		return http.StatusTooManyRequests, createDelayBanner(text)
	}
	p.pages.LogError(p.request, err)
	return http.StatusInternalServerError, createFailureBanner(p.language.Translate("noticePage.error.server"))
}

func (p page) renderNoticeTemplate(status int, pageTemplate *template.Template, titleID string, view noticeView) {
	p.renderLayout(status, pageTemplate, layoutView{Title: p.language.Translate(titleID), Stylesheet: "notice.css", Data: view})
}
