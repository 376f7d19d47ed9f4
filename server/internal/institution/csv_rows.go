package institution

import (
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/text"
)

const (
	maxImportRows = 10_000
	// The refusal lists maxRowErrors errors, and its message describes maxDescribedErrors of them.
	maxRowErrors        = 100
	maxDescribedErrors  = 5
	maxErrorValueLength = 160
)

// importRow is a valid row of an imported file.
type importRow struct {
	number      int
	institution db.Institution
}

// rowParser collects the valid rows of a file, and the errors of the others.
type rowParser struct {
	header       header
	rows         []importRow
	rowErrors    []apperror.RowError
	seenNameKeys map[string]bool
}

// parseImportFile returns every row of file, or a refusal that names the rows that are not valid.
func parseImportFile(file io.Reader) ([]importRow, error) {
	content, err := decodeFile(file)
	if err != nil {
		return nil, err
	}
	fileHeader, reader, err := findHeader(content)
	if err != nil {
		return nil, err
	}
	parser := rowParser{header: fileHeader, seenNameKeys: map[string]bool{}}
	for rowCount := 0; rowCount <= maxImportRows; {
		number, cells, err := reader.readRecord()
		switch {
		case errors.Is(err, io.EOF) && rowCount == 0:
			return nil, apperror.New(apperror.FileEmpty, "the file has no rows below its header")
		case errors.Is(err, io.EOF):
			return parser.rows, parser.getRefusal()
		case err != nil:
			// The rest of the file cannot be split into rows reliably.
			parser.addError(number, fileHeader.getColumnAt(len(cells)), apperror.FieldInvalidCharacters, `"`)
			return nil, parser.getRefusal()
		case slices.ContainsFunc(cells, hasText) && !fileHeader.isRepeatedIn(cells):
			parser.parseRow(number, cells)
			rowCount++
		}
	}
	return nil, apperror.New(apperror.ImportTooLarge, "the file has more than %d rows: split it", maxImportRows)
}

func (p *rowParser) parseRow(number int, cells []string) {
	// A cell beyond the header means that an unquoted delimiter has split a value.
	if extraCells := cells[min(len(cells), p.header.cellCount):]; slices.ContainsFunc(extraCells, hasText) {
		p.addError(number, p.header.getColumnAt(len(cells)), apperror.FieldTooMany, strings.Join(extraCells, " "))
		return
	}
	fieldErrors := apperror.FieldErrors{}
	institution := validateInstitution(fieldErrors, db.Institution{
		Name:     p.header.getCell(cells, nameColumn),
		Category: parseCategory(p.header.getCell(cells, categoryColumn)),
		Email:    p.header.getCell(cells, emailColumn),
	})
	if p.seenNameKeys[institution.NameKey] {
		fieldErrors.Add(nameColumn, apperror.FieldDuplicate)
	}
	p.seenNameKeys[institution.NameKey] = true

	for _, column := range columns {
		if code, found := fieldErrors[column]; found {
			p.addError(number, column, code, p.header.getCell(cells, column))
		}
	}
	if len(fieldErrors) == 0 {
		p.rows = append(p.rows, importRow{number: number, institution: institution})
	}
}

func (p *rowParser) addError(rowNumber int, column string, code apperror.FieldCode, value string) {
	value = fmt.Sprintf("%.*s", maxErrorValueLength, strings.TrimSpace(value))
	p.rowErrors = append(p.rowErrors, apperror.RowError{Row: rowNumber, Column: column, Code: code, Value: value})
}

func (p *rowParser) getRefusal() error {
	if len(p.rowErrors) == 0 {
		return nil
	}
	var descriptions []string
	for _, rowError := range p.rowErrors[:min(len(p.rowErrors), maxDescribedErrors)] {
		descriptions = append(descriptions,
			fmt.Sprintf("row %d, %s %q (%s)", rowError.Row, rowError.Column, rowError.Value, rowError.Code))
	}
	refusal := apperror.New(apperror.ImportRowsInvalid,
		"nothing was imported; invalid cells (%d): %s", len(p.rowErrors), strings.Join(descriptions, "; "))
	refusal.RowErrors = p.rowErrors[:min(len(p.rowErrors), maxRowErrors)]
	return refusal
}

func hasText(cell string) bool {
	normalized, _ := text.NormalizeParagraphs(cell)
	return normalized != ""
}
