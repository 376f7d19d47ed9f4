package institution

import (
	"errors"
	"fmt"
	"io"
	"maps"
	"slices"
	"strings"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/text"
)

const (
	maxImportRows     = 10_000
	maxIgnoredColumns = 100
	// The refusal lists maxRowErrors errors, and its message describes maxDescribedErrors of them.
	maxRowErrors        = 100
	maxDescribedErrors  = 5
	maxErrorValueLength = 160
)

var adviceByCause = map[apperror.RowErrorCause]string{
	apperror.CauseFormulaError:  "a formula's error: correct the formula",
	apperror.CauseQuestionMarks: "saving as CSV replaced letters with question marks: choose the .xlsx workbook",
}

// importRow is a valid row of an imported file.
type importRow struct {
	number      int
	institution db.Institution
}

// rowParser collects the valid rows of a sheet, and the errors of the others.
type rowParser struct {
	header    header
	rows      []importRow
	rowErrors []apperror.RowError
	// The number of the first row with each key.
	rowNumberByIdentity map[string]int
	rowNumberByVariant  map[variantKey]int
	// ignoredIndexes holds the columns that are not read although they have a label or a value.
	ignoredIndexes map[int]bool
}

// parseRows reads the records below fileHeader.
func parseRows(fileHeader header, reader recordReader) (importFile, error) {
	if err := fileHeader.validate(); err != nil {
		return importFile{}, err
	}
	parser := rowParser{
		header: fileHeader, rowNumberByIdentity: map[string]int{}, rowNumberByVariant: map[variantKey]int{}, ignoredIndexes: map[int]bool{},
	}
	parser.recordIgnoredColumns(fileHeader.cells)
	for rowCount := 0; rowCount <= maxImportRows; {
		current, err := reader.readRecord()
		switch {
		case errors.Is(err, io.EOF) && rowCount == 0:
			return importFile{}, apperror.New(apperror.FileEmpty, "the file has no rows below its header")
		case errors.Is(err, io.EOF):
			return importFile{rows: parser.rows, ignoredColumns: parser.listIgnoredColumns()}, parser.getRefusal()
		case errors.Is(err, errUnmatchedQuote):
			// The rest of the file cannot be split into rows reliably.
			parser.rowErrors = append(parser.rowErrors, apperror.RowError{
				Row: current.number, Column: fileHeader.getColumnAt(len(current.cells)), Code: apperror.FieldInvalidCharacters, Value: `"`,
			})
			return importFile{}, parser.getRefusal()
		case err != nil:
			return importFile{}, err
		case slices.ContainsFunc(current.cells, hasText) && !fileHeader.isRepeatedIn(current.cells):
			parser.parseRow(current)
			parser.recordIgnoredColumns(current.cells)
			rowCount++
		}
	}
	return importFile{}, apperror.New(apperror.ImportTooLarge, "the file has more than %d rows: split it", maxImportRows)
}

func (p *rowParser) parseRow(current record) {
	cells := current.cells
	if extraCells := cells[min(len(cells), len(p.header.cells)):]; p.header.isDelimited && slices.ContainsFunc(extraCells, hasText) {
		p.rowErrors = append(p.rowErrors, apperror.RowError{
			Row: current.number, Column: p.header.getColumnAt(len(cells)),
			Code: apperror.FieldTooMany, Value: truncateValue(strings.Join(extraCells, " ")),
		})
		return
	}
	fieldErrors := apperror.FieldErrors{}
	institution := validateInstitution(fieldErrors, db.Institution{
		Name:     p.header.getCell(cells, nameColumn),
		Category: parseCategory(p.header.getCell(cells, categoryColumn)),
		Email:    parseEmailCell(p.header.getCell(cells, emailColumn)),
	})
	earlierRow := p.findEarlierRow(current.number, institution)

	errorCount := len(p.rowErrors)
	for _, column := range columns {
		cell := p.header.getCell(cells, column)
		rowError := apperror.RowError{Row: current.number, Column: column, Code: fieldErrors[column], Value: truncateValue(cell)}
		if cause := findSpreadsheetDamage(column, cell); cause != "" {
			rowError.Code, rowError.Cause = apperror.FieldInvalid, cause
		} else if column == nameColumn && rowError.Code == "" && earlierRow != 0 {
			rowError.Code, rowError.EarlierRow = apperror.FieldDuplicate, earlierRow
		}
		if rowError.Code != "" {
			p.rowErrors = append(p.rowErrors, rowError)
		}
	}
	if len(p.rowErrors) == errorCount {
		p.rows = append(p.rows, importRow{number: current.number, institution: institution})
	}
}

// findEarlierRow returns the number of the first row for the same institution. If that is rowNumber itself, it
// records the row and returns 0.
func (p *rowParser) findEarlierRow(rowNumber int, institution db.Institution) int {
	identity, variant := text.FoldForIdentity(institution.Name), getVariantKey(institution)
	if earlierRow, found := p.rowNumberByIdentity[identity]; found {
		return earlierRow
	}
	if earlierRow, found := p.rowNumberByVariant[variant]; found {
		return earlierRow
	}
	p.rowNumberByIdentity[identity], p.rowNumberByVariant[variant] = rowNumber, rowNumber
	return 0
}

func (p *rowParser) recordIgnoredColumns(cells []string) {
	for index, cell := range cells {
		if len(p.ignoredIndexes) < maxIgnoredColumns && hasText(cell) && p.header.isIgnored(index) {
			p.ignoredIndexes[index] = true
		}
	}
}

func (p *rowParser) listIgnoredColumns() []string {
	var labels []string
	for _, index := range slices.Sorted(maps.Keys(p.ignoredIndexes)) {
		labels = append(labels, p.header.describeColumn(index))
	}
	return labels
}

func (p *rowParser) getRefusal() error {
	if len(p.rowErrors) == 0 {
		return nil
	}
	var descriptions []string
	for _, rowError := range p.rowErrors[:min(len(p.rowErrors), maxDescribedErrors)] {
		descriptions = append(descriptions, DescribeRowError(rowError))
	}
	refusal := apperror.New(apperror.ImportRowsInvalid,
		"nothing was imported; invalid cells (%d): %s", len(p.rowErrors), strings.Join(descriptions, "; "))
	refusal.RowErrors = p.rowErrors[:min(len(p.rowErrors), maxRowErrors)]
	return refusal
}

// DescribeRowError names the cell, its value and the reason in one line.
func DescribeRowError(rowError apperror.RowError) string {
	reason := string(rowError.Code)
	if rowError.Cause != "" {
		reason = adviceByCause[rowError.Cause]
	} else if rowError.EarlierRow != 0 {
		reason = fmt.Sprintf("duplicate of row %d", rowError.EarlierRow)
	}
	return fmt.Sprintf("row %d, %s %q (%s)", rowError.Row, rowError.Column, rowError.Value, reason)
}

func truncateValue(value string) string {
	return fmt.Sprintf("%.*s", maxErrorValueLength, strings.TrimSpace(value))
}

func hasText(cell string) bool {
	normalized, _ := text.NormalizeParagraphs(cell)
	return normalized != ""
}
