package notice

import (
	"context"
	"io"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"readdress.app/server/internal/address"
	"readdress.app/server/internal/requestcontent"
	"readdress.app/server/internal/spreadsheet"
)

// csvColumns uses the field names of the JSON form, in every language, since programs read them.
var csvColumns = []string{
	"referenceCode", "kind", "earlierReferenceCodes", "fullName", "customerReference", ResponseField,
	// A cancellation leaves the remaining columns empty.
	NoteField, "requesterName", "effectiveDate", "endDate",
	"newAddress.line1", "newAddress.line2", "newAddress.city", "newAddress.region", "newAddress.postalCode", "newAddress.country",
	"currentAddress.line1", "currentAddress.line2", "currentAddress.city", "currentAddress.region", "currentAddress.postalCode", "currentAddress.country",
}

// WriteWorklistCSV writes one row per person of the worklist's notices, unanswered first. It reads a page at a time,
// and holds no database connection while it writes. With isRaw, no cell gets an apostrophe, which suits a program and
// is unsafe in a spreadsheet.
func (s *Service) WriteWorklistCSV(ctx context.Context, worklist Worklist, isRaw bool, output io.Writer) error {
	writer := spreadsheet.NewCSVWriter(output, csvColumns...)
	// A notice that is answered during the download is in both lists.
	isWritten := map[uuid.UUID]bool{}
	for _, isAnswered := range []bool{false, true} {
		for cursor := new(""); cursor != nil; {
			page, err := s.ListWorklistNotices(ctx, worklist, isAnswered, *cursor)
			if err != nil {
				return err
			}
			for _, listed := range page.Items {
				if isWritten[listed.GetID()] {
					continue
				}
				isWritten[listed.GetID()] = true
				if err := writeCSVRows(writer, listed, isRaw); err != nil {
					return err
				}
			}
			cursor = page.NextCursor
		}
	}
	return writer.Flush()
}

func writeCSVRows(writer *spreadsheet.CSVWriter, listed Notice, isRaw bool) error {
	summary := listed.Summarize()
	people := summary.People
	if len(people) == 0 {
		// The cancellation of a deleted account's move names nobody, and still needs its row.
		people = requestcontent.People{{}}
	}
	for _, person := range people {
		cells := []string{
			listed.ReferenceCode, string(summary.Kind), strings.Join(summary.EarlierReferenceCodes, " "),
			person.FullName, spreadsheet.FormatOptional(person.CustomerReference), string(listed.GetAnswer()),
		}
		if summary.Change != nil {
			cells = append(cells, formatChangeCells(*summary.Change)...)
		}
		cells = append(cells, make([]string, len(csvColumns)-len(cells))...)
		writeRow := writer.WriteRawRow
		if !isRaw {
			markTextCells(cells)
			writeRow = writer.WriteRow
		}
		if err := writeRow(cells...); err != nil {
			return err
		}
	}
	return nil
}

// markTextCells keeps a spreadsheet from converting any cell but the dates.
func markTextCells(cells []string) {
	for index, column := range csvColumns {
		if column != "effectiveDate" && column != "endDate" {
			cells[index] = spreadsheet.FormatText(cells[index])
		}
	}
}

func formatChangeCells(change Change) []string {
	var note, endDate string
	if change.Response != nil {
		note = change.Response.Note
	}
	if change.EndDate != nil {
		endDate = change.EndDate.Format(time.DateOnly)
	}
	return slices.Concat(
		[]string{note, change.RequesterName, change.EffectiveDate.Format(time.DateOnly), endDate},
		formatAddressCells(change.NewAddress), formatAddressCells(change.CurrentAddress),
	)
}

func formatAddressCells(value address.Address) []string {
	return []string{
		value.Line1, spreadsheet.FormatOptional(value.Line2), value.City,
		value.Region, value.PostalCode, value.Country,
	}
}
