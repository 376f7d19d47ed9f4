package institution

import (
	"errors"
	"fmt"
	"io"
	"maps"
	"net/url"
	"regexp"
	"slices"
	"strings"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/sliceutil"
	"readdress.app/server/internal/text"
)

const (
	maxImportRows     = 10_000
	maxIgnoredColumns = 100
	// The error lists maxRowErrors errors, and its message describes maxErrorsInMessage of them.
	maxRowErrors        = 100
	maxErrorsInMessage  = 5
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
			return importFile{rows: parser.rows, ignoredColumns: parser.listIgnoredColumns()}, parser.buildRowsError()
		case errors.Is(err, errUnmatchedQuote):
			// The rest of the file cannot be split into rows reliably.
			parser.rowErrors = append(parser.rowErrors, apperror.RowError{
				Row: current.number, Column: fileHeader.getColumnAt(len(current.cells)), Code: apperror.FieldInvalidCharacters, Value: `"`,
			})
			return importFile{}, parser.buildRowsError()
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
	return sliceutil.Map(slices.Sorted(maps.Keys(p.ignoredIndexes)), p.header.formatColumnLabel)
}

func (p *rowParser) buildRowsError() error {
	if len(p.rowErrors) == 0 {
		return nil
	}
	descriptions := sliceutil.Map(p.rowErrors[:min(len(p.rowErrors), maxErrorsInMessage)], FormatRowError)
	appErr := apperror.New(apperror.ImportRowsInvalid,
		"nothing was imported; invalid cells (%d): %s", len(p.rowErrors), strings.Join(descriptions, "; "))
	appErr.RowErrors = p.rowErrors[:min(len(p.rowErrors), maxRowErrors)]
	return appErr
}

// FormatRowError names the cell, its value and the reason in one line.
func FormatRowError(rowError apperror.RowError) string {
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

const mailtoScheme = "mailto:"

// categoryLabels lists the accepted labels besides the category's own value, as foldLabel returns them.
var categoryLabels = map[db.InstitutionCategory][]string{
	db.InstitutionCategoryBank:       {"banks", "banco", "bancos"},
	db.InstitutionCategoryInsurer:    {"insurers", "insurance", "insurances", "aseguradora", "aseguradoras"},
	db.InstitutionCategoryEmployer:   {"employers", "empleador", "empleadores", "empresa", "empresas"},
	db.InstitutionCategoryGovernment: {"governments", "gobierno", "gobiernos", "administracion", "administraciones"},
	db.InstitutionCategoryUtility:    {"utilities", "suministro", "suministros"},
	db.InstitutionCategorySchool:     {"schools", "escuela", "escuelas", "centroeducativo", "centroseducativos"},
	db.InstitutionCategoryOther:      {"others", "otro", "otra", "otros", "otras"},
}

var (
	displayNamePattern = regexp.MustCompile(`^([^<>]*)<([^<>]*)>$`)
	// formulaErrorPattern matches what a spreadsheet shows in place of a value, in any language: #N/A, #REF!,
	// #¿NOMBRE?, #NV, #### and Err:502.
	formulaErrorPattern = regexp.MustCompile(
		`^(#[¡¿]?\p{Lu}[\p{Lu}\d/_. ]*[!?]|#\p{Lu}[/.]\p{Lu}\.?|#N[BV]|#GETTING_DATA|#{3,}|Err:\d{3})$`)
	// lostLetterPattern matches a question mark that does not end a word, so "Which?" is a valid name.
	lostLetterPattern = regexp.MustCompile(`(^|[^\pL\pM\pN])\?|\?[\pL\pN]`)
)

// parseCategory returns an unknown label as it is, for validateInstitution to refuse.
func parseCategory(label string) db.InstitutionCategory {
	folded := foldLabel(label)
	for category, labels := range categoryLabels {
		if folded == string(category) || slices.Contains(labels, folded) {
			return category
		}
	}
	return db.InstitutionCategory(strings.TrimSpace(label))
}

// parseEmailCell returns the address of a cell as mail programs and spreadsheets write it: `Name <a@b>`,
// `mailto:a@b`, `a@b;` or `'a@b`. A cell with several addresses stays invalid.
func parseEmailCell(cell string) string {
	address := trimAddress(cell)
	if match := displayNamePattern.FindStringSubmatch(address); match != nil {
		displayName, bracketed := trimAddress(match[1]), trimAddress(match[2])
		if !strings.Contains(displayName, "@") || strings.EqualFold(displayName, bracketed) {
			return bracketed
		}
	}
	return address
}

// trimAddress removes the separators, the quotes and the mailto link around an address.
func trimAddress(value string) string {
	address, _ := text.NormalizeName(value)
	address = strings.Trim(address, " ;,'‘’\"\u200b\u200e\u200f\u202a\u202c\ufeff")
	if !strings.HasPrefix(strings.ToLower(address), mailtoScheme) {
		return address
	}
	address, _, _ = strings.Cut(address[strings.Index(address, ":")+1:], "?")
	if unescaped, err := url.PathUnescape(address); err == nil {
		return strings.TrimSpace(unescaped)
	}
	return address
}

// findSpreadsheetDamage returns the way in which a spreadsheet has replaced the cell's value, or "" if it has not.
func findSpreadsheetDamage(column, cell string) apperror.RowErrorCause {
	switch value := strings.TrimSpace(cell); {
	case formulaErrorPattern.MatchString(value):
		return apperror.CauseFormulaError
	case column == nameColumn && lostLetterPattern.MatchString(value):
		return apperror.CauseQuestionMarks
	default:
		return ""
	}
}
