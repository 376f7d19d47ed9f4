package overview

import (
	"io"
	"strconv"

	"readdress.app/server/internal/spreadsheet"
)

// WriteCSV writes one row per value, under the API's field names. A value that the API gives as null is empty.
func (o Overview) WriteCSV(output io.Writer) error {
	confirmedShare := ""
	if o.ConfirmedShare != nil {
		confirmedShare = strconv.FormatFloat(*o.ConfirmedShare, 'f', 4, 64)
	}
	rows := [][]string{
		{"submittedCount", "", strconv.Itoa(o.SubmittedCount)},
		{"approvedCount", "", strconv.Itoa(o.ApprovedCount)},
		{"rejectedCount", "", strconv.Itoa(o.RejectedCount)},
		{"medianWaitSeconds", "", spreadsheet.FormatOptional(o.MedianWaitSeconds)},
		{"p90WaitSeconds", "", spreadsheet.FormatOptional(o.P90WaitSeconds)},
		{"noticeCount", "", strconv.Itoa(o.NoticeCount)},
		{"answeredCount", "", strconv.Itoa(o.AnsweredCount)},
		{"confirmedCount", "", strconv.Itoa(o.ConfirmedCount)},
		{"confirmedShare", "", confirmedShare},
	}
	for _, day := range o.RequestsPerDay {
		rows = append(rows, []string{"requestsPerDay", day.Date, strconv.Itoa(day.SubmittedCount)})
	}
	for _, reason := range o.RejectionReasons {
		rows = append(rows, []string{"rejectionReasons", string(reason.Reason), strconv.Itoa(reason.RejectedCount)})
	}
	for _, rate := range o.LowestAnswerRates {
		name := spreadsheet.FormatText(rate.Name)
		rows = append(rows,
			[]string{"lowestAnswerRates.noticeCount", name, strconv.Itoa(rate.NoticeCount)},
			[]string{"lowestAnswerRates.answeredCount", name, strconv.Itoa(rate.AnsweredCount)},
		)
	}
	for _, name := range o.UnlistedNames {
		rows = append(rows, []string{"unlistedNames", spreadsheet.FormatText(name.Name), strconv.Itoa(name.RequesterCount)})
	}

	writer := spreadsheet.NewCSVWriter(output, "figure", "item", "value")
	for _, row := range rows {
		if err := writer.WriteRow(row...); err != nil {
			return err
		}
	}
	return writer.Flush()
}
