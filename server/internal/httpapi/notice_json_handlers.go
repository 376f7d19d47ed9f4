package httpapi

import (
	"encoding/json"
	"net/http"
	"strings"
	"time"

	"github.com/go-chi/chi/v5"

	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/internal/notice"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/sliceutil"
)

const (
	noticeRoute   = notice.NoticesPath + "/{token}"
	jsonMediaType = "application/json"
)

// negotiateNoticeJSON takes the calls to a notice's page that use JSON. A POST is selected by its Content-Type and not
// by Accept, which many HTTP libraries set to JSON also when they send a form.
func (h *Handlers) negotiateNoticeJSON(page http.Handler) http.Handler {
	readNotice := answerConditionalGet(http.HandlerFunc(h.getInstitutionNotice))
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if getRoutePattern(r) != noticeRoute {
			page.ServeHTTP(w, r)
			return
		}
		w.Header().Add("Vary", "Accept")
		switch {
		case r.Method == http.MethodGet && strings.HasPrefix(r.Header.Get("Accept"), jsonMediaType):
			readNotice.ServeHTTP(w, r)
		case r.Method == http.MethodPost && strings.HasPrefix(r.Header.Get("Content-Type"), jsonMediaType):
			h.answerInstitutionNotice(w, r)
		default:
			page.ServeHTTP(w, r)
		}
	})
}

func (h *Handlers) openNotice(r *http.Request) (notice.Notice, error) {
	return h.Notices.OpenNotice(r.Context(), chi.URLParam(r, "token"), getClientIP(r.Context()))
}

func (h *Handlers) getInstitutionNotice(w http.ResponseWriter, r *http.Request) {
	opened, err := h.openNotice(r)
	if err != nil {
		h.writeError(w, r, err)
		return
	}
	w.Header().Set("Content-Type", jsonMediaType)
	_ = json.NewEncoder(w).Encode(toInstitutionNotice(opened)) // An error means that the client is gone.
}

func (h *Handlers) answerInstitutionNotice(w http.ResponseWriter, r *http.Request) {
	opened, err := h.openNotice(r)
	if err != nil {
		h.writeError(w, r, err)
		return
	}
	var answer oapi.NoticeAnswer
	if err := json.NewDecoder(r.Body).Decode(&answer); err != nil {
		h.writeDecodingError(w, r, err)
		return
	}
	response := notice.Response{Kind: db.InstitutionResponse(answer.InstitutionResponse), Note: answer.InstitutionNote}
	if err := h.Notices.RecordResponse(r.Context(), opened, response); err != nil {
		h.writeError(w, r, err)
		return
	}
	h.getInstitutionNotice(w, r)
}

func toInstitutionNotice(opened notice.Notice) oapi.InstitutionNotice {
	summary := opened.Summarize()
	result := oapi.InstitutionNotice{
		RequestID:             summary.RequestID,
		ReferenceCode:         opened.ReferenceCode,
		Kind:                  oapi.NoticeKind(summary.Kind),
		EarlierReferenceCodes: summary.EarlierReferenceCodes,
		IsSuperseded:          summary.IsSuperseded,
		IsCancelled:           summary.IsCancelled,
		IsAnswerable:          summary.Change != nil && !opened.IsUnlisted,
		ExpiresAt:             opened.ExpiresAt,
		InstitutionName:       opened.InstitutionName,
		ReferenceLabel:        summary.ReferenceLabel,
		People:                sliceutil.Map(summary.People, toNoticePerson),
	}
	change := summary.Change
	if change == nil {
		return result
	}
	result.RequesterName, result.ApprovedAt = &change.RequesterName, &change.ApprovedAt
	result.CurrentAddress, result.NewAddress = &change.CurrentAddress, &change.NewAddress
	result.EffectiveDate = new(change.EffectiveDate.Format(time.DateOnly))
	if change.EndDate != nil {
		result.EndDate = new(change.EndDate.Format(time.DateOnly))
	}
	if change.Response != nil {
		result.InstitutionResponse, result.InstitutionNote = new(oapi.NoticeAnswerKind(change.Response.Kind)), &change.Response.Note
	}
	return result
}
