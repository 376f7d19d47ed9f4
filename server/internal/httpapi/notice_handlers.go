package httpapi

import (
	"errors"
	"net/http"

	"github.com/go-chi/chi/v5"

	"readdress.app/server/internal/notification"
	"readdress.app/server/internal/postgres/db"
)

const tokenParameter = "token"

// mountNoticePages mounts the pages for institutions. Only a POST changes a notice: mail scanners follow links.
func (h *handlers) mountNoticePages(router chi.Router) {
	noticeRoute := notification.NoticesPath + "/{" + tokenParameter + "}"
	router.Get(notification.NoticesPath, h.showLookupForm)
	router.Post(notification.NoticesPath, h.lookUpNotice)
	router.Get(noticeRoute, h.showNotice)
	router.Head(noticeRoute, h.showNotice)
	router.Post(noticeRoute, h.answerNotice)
	// A typed URL can end with a slash, and must not get the API's JSON error.
	router.Get(notification.NoticesPath+"/", h.showLookupForm)
	router.Get(noticeRoute+"/", h.showNotice)
}

func (h *handlers) showLookupForm(w http.ResponseWriter, r *http.Request) {
	h.createNoticePage(w, r).renderLookupForm(http.StatusOK, noticeView{})
}

func (h *handlers) lookUpNotice(w http.ResponseWriter, r *http.Request) {
	typedToken := r.PostFormValue(tokenParameter)
	notice, err := h.Notifications.LookUpNotice(r.Context(), typedToken, getClientIP(r.Context()))
	if err != nil {
		h.createNoticePage(w, r).renderLookupError(typedToken, err)
		return
	}
	http.Redirect(w, r, notice.Path(), http.StatusSeeOther)
}

func (h *handlers) showNotice(w http.ResponseWriter, r *http.Request) {
	page := h.createNoticePage(w, r)
	notice, err := h.Notifications.OpenNotice(r.Context(), chi.URLParam(r, tokenParameter), getClientIP(r.Context()))
	if err != nil {
		page.renderLinkError(err)
		return
	}
	page.renderNotice(http.StatusOK, notice, noticeView{Form: getValueOrZero(notice.Answer)})
}

func (h *handlers) answerNotice(w http.ResponseWriter, r *http.Request) {
	page := h.createNoticePage(w, r)
	notice, err := h.Notifications.OpenNotice(r.Context(), chi.URLParam(r, tokenParameter), getClientIP(r.Context()))
	if err != nil {
		page.renderLinkError(err)
		return
	}
	answer := notification.Answer{
		Response: db.InstitutionResponse(r.PostFormValue(notification.ResponseField)),
		Note:     r.PostFormValue(notification.NoteField),
	}
	switch err := h.Notifications.RecordAnswer(r.Context(), notice, answer); {
	case err == nil:
		http.Redirect(w, r, notice.Path(), http.StatusSeeOther)
	case errors.Is(err, notification.ErrNoticeNotFound), errors.Is(err, notification.ErrNoticeExpired):
		page.renderLinkError(err)
	default:
		page.renderAnswerError(notice, answer, err)
	}
}
