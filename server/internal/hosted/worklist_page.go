package hosted

import (
	"errors"
	"html/template"
	"net/http"
	"net/url"
	"strconv"
	"strings"
	"time"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/locale"
	"readdress.app/server/internal/notice"
	"readdress.app/server/internal/paging"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/sliceutil"
)

const answeredTab = "answered"

var worklistTemplate = parseTemplate("worklist.html.tmpl")

// worklistListing is one page of one tab.
type worklistListing struct {
	worklist   notice.Worklist
	now        time.Time
	isAnswered bool
	cursor     string
	page       paging.Page[notice.Notice]
	counts     db.CountWorklistEntriesRow
}

func (l worklistListing) buildURL(isAnswered bool, cursor string) string {
	query := url.Values{}
	if isAnswered {
		query.Set("tab", answeredTab)
	}
	if cursor != "" {
		query.Set("cursor", cursor)
	}
	return (&url.URL{Path: l.worklist.Path(), RawQuery: query.Encode()}).String()
}

type worklistView struct {
	Lead           string
	CSVPath        string
	Banner         *Banner
	Failures       []failureView
	Tabs           []linkView
	PageLinks      []linkView
	FormAction     string
	ReferenceLabel string
	Rows           template.HTML
	// EmptyState names the catalogue entry that is shown without Rows.
	EmptyState       string
	OffersBulkAnswer bool
}

type failureView struct {
	Subject string
	Reason  string
}

// renderWorklist takes a nil result for a GET.
func (p page) renderWorklist(listing worklistListing, result *submissionResult) {
	view := worklistView{
		Lead:           p.formatWorklistLead(listing),
		CSVPath:        listing.worklist.Path() + "/" + csvFileName,
		FormAction:     listing.buildURL(listing.isAnswered, listing.cursor),
		ReferenceLabel: p.language.TranslateReferenceLabel(listing.worklist.ReferenceLabel),
		Tabs: []linkView{
			{Label: p.formatTabLabel("unanswered", listing.counts.UnansweredCount), URL: listing.buildURL(false, ""), IsCurrent: !listing.isAnswered},
			{Label: p.formatTabLabel(answeredTab, listing.counts.AnsweredCount), URL: listing.buildURL(true, ""), IsCurrent: listing.isAnswered},
		},
		EmptyState:       "unanswered",
		OffersBulkAnswer: !listing.isAnswered,
	}
	if listing.isAnswered {
		view.EmptyState = answeredTab
	}
	if listing.cursor != "" {
		view.EmptyState = "lastPage"
		view.PageLinks = []linkView{{Label: p.language.Translate("worklist.paging.first"), URL: listing.buildURL(listing.isAnswered, "")}}
	}
	if cursor := listing.page.NextCursor; cursor != nil {
		view.PageLinks = append(view.PageLinks, linkView{Label: p.language.Translate("worklist.paging.next"), URL: listing.buildURL(listing.isAnswered, *cursor)})
	}

	status := http.StatusOK
	var failedRows []submittedRow
	if result != nil {
		failedRows, view.Banner = result.failedRows, p.createSavedBanner(result.savedCount)
		if len(failedRows) > 0 {
			status = http.StatusConflict
		} else if result.savedCount == 0 {
			status, view.Banner = http.StatusUnprocessableEntity, createFailureBanner(p.language.Translate("worklist.result.nothingChosen"))
		}
	}
	view.Failures = sliceutil.Map(failedRows, p.buildFailureView)
	view.Rows = p.renderRows(listing.page.Items, failedRows)
	title := p.language.Translate("worklist.title", locale.Values{"Institution": listing.worklist.InstitutionName})
	p.renderLayout(status, worklistTemplate, layoutView{Title: title, Stylesheet: "worklist.css", Data: view})
}

// formatWorklistLead states the expiry in UTC, because the clerk's time zone is unknown, and the approximate time left.
func (p page) formatWorklistLead(listing worklistListing) string {
	timeLeft := listing.worklist.ExpiresAt.Sub(listing.now)
	for _, unit := range []time.Duration{time.Minute, time.Hour} {
		if timeLeft >= unit {
			timeLeft = timeLeft.Round(unit)
		}
	}
	return p.language.Translate("worklist.lead", locale.Values{
		"TimeLeft": p.language.FormatDuration(timeLeft), "ExpiryTime": listing.worklist.ExpiresAt.UTC().Format("15:04"),
	})
}

func (p page) formatTabLabel(tab string, noticeCount int64) string {
	count := strconv.FormatInt(noticeCount, 10)
	if noticeCount == notice.MaxWorklistCount {
		count += "+"
	}
	return p.language.Translate("worklist.tab."+tab, locale.Values{"Total": count})
}

// translateAnswers returns the label of each answer, and of none.
func (p page) translateAnswers() map[db.InstitutionResponse]string {
	labelByAnswer := map[db.InstitutionResponse]string{
		"":                        p.language.Translate("worklist.answer.none"),
		notice.AnswerAcknowledged: p.language.Translate("worklist.answer.acknowledged"),
	}
	for _, kind := range notice.ResponseKinds {
		labelByAnswer[kind] = p.language.Translate("noticePage.response." + string(kind) + ".label")
	}
	return labelByAnswer
}

// formatSubject returns a phrase such as "Priya Shah, Dev Shah, RA-7K2M-9QXD".
func formatSubject(opened notice.Notice) string {
	return strings.Join(append(opened.Summarize().People.ListNames(), opened.ReferenceCode), ", ")
}

// createSavedBanner returns nil for a savedCount of 0.
func (p page) createSavedBanner(savedCount int) *Banner {
	if savedCount == 0 {
		return nil
	}
	return createSuccessBanner(p.language.TranslateCount("worklist.result.saved", savedCount))
}

func (p page) buildFailureView(row submittedRow) failureView {
	failure := failureView{Subject: row.referenceCode}
	if row.opened.Worklist != nil {
		failure.Subject = formatSubject(row.opened)
	}
	switch {
	case errors.Is(row.err, notice.ErrAnswerConflict):
		failure.Reason = p.language.Translate("worklist.failure.conflict", locale.Values{"Answer": p.translateAnswers()[row.opened.GetAnswer()]})
	case errors.Is(row.err, notice.ErrNoticeWithdrawn):
		failure.Reason = p.language.Translate("worklist.failure." + row.opened.GetWithdrawalReason())
	case isNoticeClosed(row.err):
		failure.Reason = p.language.Translate("worklist.noticeClosed.lead")
	case apperror.HasCode(row.err, apperror.ValidationFailed):
		failure.Reason = p.language.Translate("noticePage.error.responseRequired")
	default:
		_, banner := p.mapErrorToBanner(row.err)
		failure.Reason = banner.Text
	}
	return failure
}
