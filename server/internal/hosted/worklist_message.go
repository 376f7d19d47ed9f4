package hosted

import (
	"errors"
	"net/http"
	"net/url"

	"github.com/go-chi/chi/v5"

	"readdress.app/server/internal/locale"
	"readdress.app/server/internal/notice"
)

var worklistMessageTemplate = parseTemplate("worklist_message.html.tmpl")

// worklistMessageView is a page with one message and one action.
type worklistMessageView struct {
	Message *Banner
	Banner  *Banner
	Action  linkView
	// Retry is nil unless the page offers to repeat a POST that failed.
	Retry *retryView
}

// retryView is a form that posts the clerk's answers again.
type retryView struct {
	HiddenFields url.Values
	NeedsNewLink bool
	NewLink      string
	NewLinkError string
}

type linkView struct {
	Label     string
	URL       string
	IsCurrent bool
}

// renderWorklistLinkResult never shows the institution's address, since a notice can be forwarded to anyone.
func (p page) renderWorklistLinkResult(opened notice.Notice, err error) {
	values := locale.Values{"Institution": opened.InstitutionName, "Lifetime": p.language.FormatDuration(notice.WorklistLifetime)}
	view := worklistMessageView{Action: linkView{Label: p.language.Translate("worklist.backToNotice"), URL: opened.Path()}}
	status, titleID := http.StatusOK, "worklist.linkNotSent.title"
	switch {
	case err == nil:
		titleID, view.Message = "worklist.linkSent.title", createSuccessBanner(p.language.Translate("worklist.linkSent.lead", values))
	case errors.Is(err, notice.ErrWorklistNotOffered):
		status, view.Message = http.StatusForbidden, createFailureBanner(p.language.Translate("worklist.linkNotSent.notOffered"))
	case errors.Is(err, notice.ErrWorklistLinkNotSent):
		status, view.Message = http.StatusServiceUnavailable, createFailureBanner(p.language.Translate("worklist.linkNotSent.relay"))
	default:
		if status, view.Message = p.mapErrorToBanner(err); status == http.StatusTooManyRequests {
			view.Message.Text += " " + p.language.Translate("worklist.linkNotSent.earlierLinks", values)
		}
	}
	p.renderWorklistMessage(status, titleID, view)
}

// renderOpeningError explains why the path opens no notice or worklist.
func (p page) renderOpeningError(err error) {
	switch {
	case !isWorklistRoute(p.request) && errors.Is(err, notice.ErrNoticeNotFound):
		p.renderLookupForm(http.StatusNotFound, noticeView{LinkErrorKey: "notFound"})
	case !isWorklistRoute(p.request):
		p.renderLookupError("", err)
	case p.request.Method == http.MethodPost:
		p.renderWorklistError(err, createFailureBanner(p.language.Translate("worklist.result.notSent")))
	default:
		p.renderWorklistError(err, nil)
	}
}

// renderWorklistError shows banner, if it is not nil, below the explanation of err.
func (p page) renderWorklistError(err error, banner *Banner) {
	values := locale.Values{"Lifetime": p.language.FormatDuration(notice.WorklistLifetime)}
	view := worklistMessageView{Banner: banner, Action: linkView{Label: p.language.Translate("noticePage.lookup.title"), URL: notice.NoticesPath}}
	worklistPath := notice.Worklist{Token: chi.URLParam(p.request, worklistTokenParameter)}.Path()
	var status int
	var titleID string
	switch {
	case errors.Is(err, notice.ErrWorklistNotFound):
		status, titleID = http.StatusNotFound, "worklist.notFound.title"
		view.Message = createFailureBanner(p.language.Translate("worklist.notFound.lead"))
	case errors.Is(err, notice.ErrWorklistExpired):
		status, titleID = http.StatusGone, "worklist.expired.title"
		view.Message = createDelayBanner(p.language.Translate("worklist.expired.lead", values))
		view.Retry = p.buildRetryForm(true)
	case isNoticeClosed(err):
		status, titleID = http.StatusNotFound, "worklist.noticeClosed.title"
		view.Message = createFailureBanner(p.language.Translate("worklist.noticeClosed.lead"))
		view.Action = linkView{Label: p.language.Translate("worklist.backToList"), URL: worklistPath}
	default:
		titleID = "worklist.unavailable.title"
		status, view.Message = p.mapErrorToBanner(err)
		view.Action = linkView{Label: p.language.Translate("worklist.unavailable.action"), URL: worklistPath}
		view.Retry = p.buildRetryForm(false)
	}
	p.renderWorklistMessage(status, titleID, view)
}

// buildRetryForm returns nil unless the request is a POST. Repeating an answer that was already stored changes nothing.
func (p page) buildRetryForm(needsNewLink bool) *retryView {
	r := p.request
	if r.Method != http.MethodPost {
		return nil
	}
	retry := &retryView{NeedsNewLink: needsNewLink, NewLink: r.PostFormValue(newLinkField), HiddenFields: r.PostForm}
	if needsNewLink && r.PostForm.Has(newLinkField) {
		retry.NewLinkError = p.language.Translate("worklist.retry.invalidLink")
		retry.HiddenFields.Del(newLinkField)
	}
	return retry
}

func (p page) renderWorklistMessage(status int, titleID string, view worklistMessageView) {
	p.renderLayout(status, worklistMessageTemplate, layoutView{Title: p.language.Translate(titleID), Data: view})
}
