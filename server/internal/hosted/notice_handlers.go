package hosted

import (
	"errors"
	"net/http"

	"github.com/go-chi/chi/v5"
	"github.com/google/uuid"

	"readdress.app/server/internal/notice"
	"readdress.app/server/internal/postgres/db"
)

const tokenParameter = "token"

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
	h.createNoticePage(w, r).renderLookupForm(http.StatusOK, noticeView{})
}

func (h *Pages) lookUpNotice(w http.ResponseWriter, r *http.Request) {
	typedToken := r.PostFormValue(tokenParameter)
	opened, err := h.Notices.LookUpNotice(r.Context(), typedToken, h.GetClientIP(r.Context()))
	if err != nil {
		h.createNoticePage(w, r).renderLookupError(typedToken, err)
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
	page := h.createNoticePage(w, r)
	opened, err := h.openNotice(r)
	if err != nil {
		page.renderOpeningError(r, err)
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
	page := h.createNoticePage(w, r)
	opened, err := h.openNotice(r)
	if err != nil {
		page.renderOpeningError(r, err)
		return
	}
	if opened.IsUnlisted || opened.GetWithdrawalReason() != "" {
		page.renderRefusedResponse(opened)
		return
	}
	response := notice.Response{
		Kind: db.InstitutionResponse(r.PostFormValue(notice.ResponseField)),
		Note: r.PostFormValue(notice.NoteField),
	}
	switch err := h.Notices.RecordResponse(r.Context(), opened, response); {
	case err == nil:
		http.Redirect(w, r, opened.Path(), http.StatusSeeOther)
	case errors.Is(err, notice.ErrNoticeWithdrawn):
		// The notice was withdrawn after it was read. Its page says so, and shows no response.
		http.Redirect(w, r, opened.Path(), http.StatusSeeOther)
	case isNoticeClosed(err), isWorklistClosed(err):
		page.renderOpeningError(r, err)
	default:
		page.renderResponseError(opened, response, err)
	}
}
