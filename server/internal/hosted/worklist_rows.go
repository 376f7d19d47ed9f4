package hosted

import (
	"html"
	"html/template"
	"slices"
	"strings"
	"time"

	"readdress.app/server/internal/address"
	"readdress.app/server/internal/locale"
	"readdress.app/server/internal/notice"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/text"
)

const typicalRowBytes = 1300

// rowWriter writes the rows of a worklist's table. They are not in the template, because html/template calls its
// escapers by reflection, which doubles the CPU time of a page of 100 rows.
type rowWriter struct {
	language      locale.Locale
	labelByAnswer map[db.InstitutionResponse]string
	// The labels and the dates are translated once per page.
	previousAddressLabel, newAddressLabel, dateLabel, answerLabel, noReferenceLabel string
	textByDate                                                                      map[time.Time]string

	output strings.Builder
}

// renderRows selects the answer that the clerk chose in each of failedRows, and otherwise the stored one.
func (p page) renderRows(notices []notice.Notice, failedRows []submittedRow) template.HTML {
	w := &rowWriter{
		language:             p.language,
		labelByAnswer:        p.translateAnswers(),
		previousAddressLabel: p.language.Translate("field.previousAddress"),
		newAddressLabel:      p.language.Translate("field.newAddress"),
		dateLabel:            p.language.Translate("worklist.column.from"),
		answerLabel:          p.language.Translate("noticePage.responseHeading"),
		noReferenceLabel:     p.language.Translate("worklist.noReference"),
		textByDate:           map[time.Time]string{},
	}
	w.output.Grow(len(notices) * typicalRowBytes)
	for _, listed := range notices {
		selectedAnswer := listed.GetAnswer()
		failedIndex := slices.IndexFunc(failedRows, func(failed submittedRow) bool { return failed.NoticeID == listed.GetID() })
		if failedIndex >= 0 {
			selectedAnswer = failedRows[failedIndex].Kind
		}
		summary := listed.Summarize()
		w.writeHTML(`<tr>`)
		w.writeCustomerCell(listed, summary)
		w.writeChangeCells(summary)
		w.writeAnswerCell(listed, selectedAnswer, failedIndex >= 0)
		w.writeHTML("</tr>\n")
	}
	return template.HTML(w.output.String()) //nolint:gosec // writeHTML escapes every value.
}

// htmlFormat is markup with a %s in place of each text or quoted attribute value. Only a constant converts to it
// implicitly, so a user's text cannot become markup by mistake.
type htmlFormat string

// writeHTML escapes each of values. No other method writes to w.output.
func (w *rowWriter) writeHTML(format htmlFormat, values ...string) {
	rest := string(format)
	for _, value := range values {
		markup, after, _ := strings.Cut(rest, "%s")
		w.output.WriteString(markup)
		w.output.WriteString(html.EscapeString(value))
		rest = after
	}
	w.output.WriteString(rest)
}

func (w *rowWriter) writeCustomerCell(listed notice.Notice, summary notice.Summary) {
	w.writeHTML(`<th scope="row">`)
	for _, person := range summary.People {
		w.writeHTML(`<p class="person"><a href="%s" target="_blank"><bdi>%s</bdi></a> `, listed.Path(), person.FullName)
		switch {
		case person.CustomerReference == nil:
			w.writeHTML(`<span class="hint">%s</span></p>`, w.noReferenceLabel)
		case summary.ReferenceLabel == listed.Worklist.ReferenceLabel:
			w.writeHTML(`<bdi>%s</bdi></p>`, *person.CustomerReference)
		default:
			// The institution's label, which heads the column, has changed since the customer gave the reference.
			w.writeHTML(`<bdi>%s</bdi></p>`, w.language.Translate("notice.labelledValue", locale.Values{
				"Label": w.language.TranslateReferenceLabel(summary.ReferenceLabel), "Value": *person.CustomerReference,
			}))
		}
	}
	w.writeHTML(`<p class="tags"><span class="hint">%s</span>`, listed.ReferenceCode)
	w.writeTags(summary)
	w.writeHTML(`</p></th>`)
}

func (w *rowWriter) writeTags(summary notice.Summary) {
	writeTag := func(tone, icon, key string, values ...locale.Values) {
		w.writeHTML(` <span class="tag %s"><svg class="icon" aria-hidden="true"><use href="%s#%s"/></svg>%s</span>`,
			tone, buildAssetPath("icons.svg"), icon, w.language.Translate("worklist.tag."+key, values...))
	}
	change := summary.Change
	if change == nil {
		writeTag("danger", "ban", "cancellation")
		return
	}
	if summary.Kind != db.NoticeKindOriginal {
		writeTag("warning", "refresh-cw", string(summary.Kind))
	}
	if change.EndDate != nil {
		writeTag("info", "clock", "temporary", locale.Values{"Date": w.formatDate(*change.EndDate)})
	}
	if len(summary.People) > 1 || !summary.People[0].IsRequester() {
		writeTag("info", "circle-alert", "household", locale.Values{"Name": change.RequesterName})
	}
}

// writeChangeCells writes the addresses and the date, or the instruction of a cancellation.
func (w *rowWriter) writeChangeCells(summary notice.Summary) {
	change := summary.Change
	if change == nil {
		w.writeHTML(`<td colspan="3">%s</td>`, w.language.TranslateCount("worklist.cancellation", len(summary.EarlierReferenceCodes),
			locale.Values{"ReferenceCodes": strings.Join(summary.EarlierReferenceCodes, ", ")}))
		return
	}
	w.writeAddressCell("previous", w.previousAddressLabel, change.CurrentAddress)
	w.writeAddressCell("new", w.newAddressLabel, change.NewAddress)
	w.writeHTML(`<td data-label="%s">%s</td>`, w.dateLabel, w.formatDate(change.EffectiveDate))
}

// writeAddressCell puts each postal line in a span, so that the cell wraps between lines and not inside a postal code.
func (w *rowWriter) writeAddressCell(className, label string, value address.Address) {
	w.writeHTML(`<td class="address %s" data-label="%s">`, className, label)
	lines := address.FormatLines(value, string(w.language))
	for _, line := range lines[:len(lines)-1] {
		w.writeHTML(`<span>%s,</span> `, text.Isolate(line))
	}
	w.writeHTML(`<span>%s</span></td>`, lines[len(lines)-1])
}

func (w *rowWriter) writeAnswerCell(listed notice.Notice, selectedAnswer db.InstitutionResponse, hasFailed bool) {
	w.writeHTML(`<td><input type="hidden" name="row" value="%s">`, formatRowValue(listed))
	w.writeHTML(`<select class="input" name="answer" aria-label="%s: %s"`, w.answerLabel, formatSubject(listed))
	if hasFailed {
		w.writeHTML(` aria-invalid="true"`)
	}
	w.writeHTML(`>`)
	// An answered notice has no empty option, since an answer can be changed but not removed.
	if listed.GetAnswer() == "" {
		w.writeHTML(`<option value="">%s</option>`, w.labelByAnswer[""])
	}
	for _, kind := range listed.ListAnswerKinds() {
		if kind == selectedAnswer {
			w.writeHTML(`<option value="%s" selected>%s</option>`, string(kind), w.labelByAnswer[kind])
		} else {
			w.writeHTML(`<option value="%s">%s</option>`, string(kind), w.labelByAnswer[kind])
		}
	}
	w.writeHTML(`</select>`)
	if listed.Response != nil && listed.Response.Note != "" {
		w.writeHTML(`<p class="hint note">“<bdi>%s</bdi>”</p>`, listed.Response.Note)
	}
	w.writeHTML(`</td>`)
}

func (w *rowWriter) formatDate(date time.Time) string {
	if w.textByDate[date] == "" {
		w.textByDate[date] = w.language.FormatDate(date)
	}
	return w.textByDate[date]
}
