package hosted

import (
	"errors"
	"html/template"
	"net/http"
	"net/url"
	"slices"
	"strconv"
	"strings"
	"time"

	"readdress.app/server/internal/address"
	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/locale"
	"readdress.app/server/internal/notice"
	"readdress.app/server/internal/paging"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/text"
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
	Rows           []rowView
	// EmptyState names the catalogue entry that is shown without Rows.
	EmptyState       string
	OffersBulkAnswer bool
}

type failureView struct {
	Subject string
	Reason  string
}

type rowView struct {
	Path          string
	FormValue     string
	Subject       string
	ReferenceCode string
	People        []personView
	Tags          []Banner
	// Instruction replaces the addresses and the date of a cancellation.
	Instruction     string
	PreviousAddress string
	NewAddress      string
	EffectiveDate   string
	Options         template.HTML
	Note            string
	HasFailed       bool
}

type personView struct {
	Name      string
	Reference string
}

// renderWorklist takes a nil result for a GET.
func (p noticePage) renderWorklist(listing worklistListing, result *submissionResult) {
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
		failedRows, view.Banner = result.failedRows, p.describeSavedAnswers(result.savedCount)
		if len(failedRows) > 0 {
			status = http.StatusConflict
		} else if result.savedCount == 0 {
			status, view.Banner = http.StatusUnprocessableEntity, createFailureBanner(p.language.Translate("worklist.result.nothingChosen"))
		}
	}
	for _, failed := range failedRows {
		view.Failures = append(view.Failures, p.describeFailedRow(failed))
	}
	labelByAnswer := p.translateAnswers()
	for _, listed := range listing.page.Items {
		row, selectedAnswer := p.buildRow(listed), listed.GetAnswer()
		if index := slices.IndexFunc(failedRows, func(failed submittedRow) bool { return failed.NoticeID == listed.GetID() }); index >= 0 {
			row.HasFailed, selectedAnswer = true, failedRows[index].Kind
		}
		row.Options = renderOptions(listed, selectedAnswer, labelByAnswer)
		view.Rows = append(view.Rows, row)
	}
	title := p.language.Translate("worklist.title", locale.Values{"Institution": listing.worklist.InstitutionName})
	p.pages.renderPage(p.writer, status, worklistTemplate, layoutView{Locale: p.language, Title: title, Stylesheet: "worklist.css", Data: view})
}

// formatWorklistLead states the expiry in UTC, because the clerk's time zone is unknown, and the time left rounded down.
func (p noticePage) formatWorklistLead(listing worklistListing) string {
	timeLeft := listing.worklist.ExpiresAt.Sub(listing.now)
	for _, unit := range []time.Duration{time.Minute, time.Hour} {
		if timeLeft >= unit {
			timeLeft = timeLeft.Truncate(unit)
		}
	}
	return p.language.Translate("worklist.lead", locale.Values{
		"TimeLeft": p.language.FormatDuration(timeLeft), "ExpiryTime": listing.worklist.ExpiresAt.UTC().Format("15:04"),
	})
}

func (p noticePage) formatTabLabel(tab string, noticeCount int64) string {
	count := strconv.FormatInt(noticeCount, 10)
	if noticeCount == notice.MaxWorklistCount {
		count += "+"
	}
	return p.language.Translate("worklist.tab."+tab, locale.Values{"Total": count})
}

// translateAnswers returns the label of each answer, and of none.
func (p noticePage) translateAnswers() map[db.InstitutionResponse]string {
	labelByAnswer := map[db.InstitutionResponse]string{
		"":                        p.language.Translate("worklist.answer.none"),
		notice.AnswerAcknowledged: p.language.Translate("worklist.answer.acknowledged"),
	}
	for _, kind := range notice.ResponseKinds {
		labelByAnswer[kind] = p.language.Translate("noticePage.response." + string(kind) + ".label")
	}
	return labelByAnswer
}

// renderOptions is not in the template, whose actions are slow for a page's 500 options. An answered notice
// has no empty option, since an answer can be changed but not removed.
func renderOptions(listed notice.Notice, selectedAnswer db.InstitutionResponse, labelByAnswer map[db.InstitutionResponse]string) template.HTML {
	kinds := listed.ListAnswerKinds()
	if listed.GetAnswer() == "" {
		kinds = slices.Concat([]db.InstitutionResponse{""}, kinds)
	}
	var options strings.Builder
	for _, kind := range kinds {
		options.WriteString(`<option value="` + string(kind) + `"`)
		if kind == selectedAnswer {
			options.WriteString(" selected")
		}
		options.WriteString(">" + template.HTMLEscapeString(labelByAnswer[kind]) + "</option>")
	}
	return template.HTML(options.String()) //nolint:gosec // Each kind is a constant, and each label is escaped.
}

func (p noticePage) formatAddress(value address.Address) string {
	lines := address.FormatLines(value, string(p.language))
	for index, line := range lines {
		lines[index] = text.Isolate(line)
	}
	return strings.Join(lines, ", ")
}

func (p noticePage) buildRow(listed notice.Notice) rowView {
	summary := listed.Summarize()
	row := rowView{Path: listed.Path(), FormValue: formatRowValue(listed), Subject: formatSubject(listed), ReferenceCode: listed.ReferenceCode}
	for _, person := range summary.People {
		view := personView{Name: person.FullName}
		if person.CustomerReference != nil {
			view.Reference = *person.CustomerReference
			if summary.ReferenceLabel != listed.Worklist.ReferenceLabel {
				view.Reference = p.language.Translate("notice.labelledValue", locale.Values{
					"Label": p.language.TranslateReferenceLabel(summary.ReferenceLabel), "Value": view.Reference,
				})
			}
		}
		row.People = append(row.People, view)
	}
	addTag := func(tone, key string, values ...locale.Values) {
		row.Tags = append(row.Tags, Banner{Tone: tone, Text: p.language.Translate("worklist.tag."+key, values...)})
	}

	change := summary.Change
	if change == nil {
		addTag("danger", "cancellation")
		row.Instruction = p.language.TranslateCount("worklist.cancellation", len(summary.EarlierReferenceCodes),
			locale.Values{"ReferenceCodes": strings.Join(summary.EarlierReferenceCodes, ", ")})
		return row
	}
	if summary.Kind != db.NoticeKindOriginal {
		addTag("warning", string(summary.Kind))
	}
	if change.EndDate != nil {
		addTag("info", "temporary", locale.Values{"Date": p.language.FormatDate(*change.EndDate)})
	}
	if len(summary.People) > 1 || !summary.People[0].IsRequester() {
		addTag("info", "household", locale.Values{"Name": change.RequesterName})
	}
	row.PreviousAddress = p.formatAddress(change.CurrentAddress)
	row.NewAddress = p.formatAddress(change.NewAddress)
	row.EffectiveDate = p.language.FormatDate(change.EffectiveDate)
	if change.Response != nil {
		row.Note = change.Response.Note
	}
	return row
}

// formatSubject returns a phrase such as "Priya Shah, Dev Shah, RA-7K2M-9QXD".
func formatSubject(opened notice.Notice) string {
	return strings.Join(append(opened.Summarize().People.ListNames(), opened.ReferenceCode), ", ")
}

// describeSavedAnswers returns nil for a savedCount of 0.
func (p noticePage) describeSavedAnswers(savedCount int) *Banner {
	if savedCount == 0 {
		return nil
	}
	return createSuccessBanner(p.language.TranslateCount("worklist.result.saved", savedCount))
}

func (p noticePage) describeFailedRow(row submittedRow) failureView {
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
		_, banner := p.describeFailure(row.err)
		failure.Reason = banner.Text
	}
	return failure
}
