package hosted

import (
	"errors"
	"math"
	"net/http"
	"strconv"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/locale"
	"readdress.app/server/internal/notice"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/ratelimit"
)

var (
	noticeTemplate          = parseTemplate("notice.html.tmpl")
	noticeWithdrawnTemplate = parseTemplate("notice_withdrawn.html.tmpl")
	noticeLookupTemplate    = parseTemplate("notice_lookup.html.tmpl")
)

// noticePage renders the pages for institutions, in the browser's language.
type noticePage struct {
	pages    *Pages
	writer   http.ResponseWriter
	language locale.Locale
	logError func(error)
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

func (h *Pages) createNoticePage(w http.ResponseWriter, r *http.Request) noticePage {
	return noticePage{
		pages:    h,
		writer:   w,
		language: locale.Negotiate(r.Header.Get("Accept-Language")),
		logError: func(err error) { h.LogError(r, err) },
	}
}

func (p noticePage) renderNotice(status int, opened notice.Notice, view noticeView) {
	view.Notice, view.ResponseKinds = opened, notice.ResponseKinds
	view.Values = opened.GetValues(p.language)
	view.Values["MaxNoteLength"] = notice.MaxNoteLength
	if reason := opened.GetWithdrawalReason(); reason != "" {
		p.pages.renderPage(p.writer, status, noticeWithdrawnTemplate, p.buildPage("noticePage."+reason+".title", view))
		return
	}
	p.pages.renderPage(p.writer, status, noticeTemplate, p.buildPage("notice.variant."+opened.GetVariant()+".heading", view))
}

// renderRefusedResponse explains why a replaced, cancelled or unlisted notice took no response.
func (p noticePage) renderRefusedResponse(opened notice.Notice) {
	banner := createFailureBanner(p.language.Translate("noticePage.error.withdrawn"))
	p.renderNotice(http.StatusConflict, opened, noticeView{Banner: banner})
}

// renderResponseError keeps what the clerk typed.
func (p noticePage) renderResponseError(opened notice.Notice, response notice.Response, err error) {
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

func (p noticePage) renderLookupForm(status int, view noticeView) {
	titleID := "noticePage.lookup.title"
	if view.LinkErrorKey != "" {
		titleID = "noticePage." + view.LinkErrorKey + ".title"
	}
	p.pages.renderPage(p.writer, status, noticeLookupTemplate, p.buildPage(titleID, view))
}

func (p noticePage) renderLookupError(typedToken string, err error) {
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

func (p noticePage) renderLinkError(err error) {
	if errors.Is(err, notice.ErrNoticeNotFound) {
		p.renderLookupForm(http.StatusNotFound, noticeView{LinkErrorKey: "notFound"})
		return
	}
	p.renderLookupError("", err)
}

// mapErrorToBanner states the delay of an exceeded limit. It logs any other error, whose banner is generic.
func (p noticePage) mapErrorToBanner(err error) (int, *Banner) {
	if exceeded, ok := errors.AsType[*ratelimit.ExceededError](err); ok {
		p.writer.Header().Set("Retry-After", strconv.Itoa(int(math.Ceil(exceeded.RetryAfter.Seconds()))))
		text := p.language.Translate("noticePage.error.throttled", locale.Values{"Delay": p.language.FormatDuration(exceeded.RetryAfter)})
		return http.StatusTooManyRequests, createDelayBanner(text)
	}
	p.logError(err)
	return http.StatusInternalServerError,
		createFailureBanner(p.language.Translate("noticePage.error.server"))
}

func (p noticePage) buildPage(titleID string, view noticeView) layoutView {
	return layoutView{Locale: p.language, Title: p.language.Translate(titleID), Stylesheet: "notice.css", Data: view}
}
