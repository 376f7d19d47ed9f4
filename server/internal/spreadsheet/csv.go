// Package spreadsheet writes CSV files that are safe to open in a spreadsheet program.
package spreadsheet

import (
	"bufio"
	"encoding/csv"
	"fmt"
	"io"
	"regexp"
	"strings"
	"time"
)

// byteOrderMark makes Excel read the file as UTF-8 instead of the system's code page.
const byteOrderMark = "\uFEFF"

// formulaCharacters start a formula. The hyphen is last, so that a character class takes it literally.
const formulaCharacters = "=+@＝＋－＠-"

// formulaStart matches a formula's first character at the start of a cell. It also matches one after a semicolon, a
// tab or a line break, where a program whose list separator is not the comma starts a new cell.
var formulaStart = regexp.MustCompile(`(^|[;\t\r\n])([\p{Zs}"]*[` + formulaCharacters + `])`)

// CSVWriter writes UTF-8 CSV with CRLF line endings.
type CSVWriter struct {
	rows *csv.Writer
}

// NewCSVWriter starts with the byte order mark and the header row. The caller calls Flush after the last row.
func NewCSVWriter(output io.Writer, header ...string) *CSVWriter {
	// csv.NewWriter reuses buffered, which repeats its first error at each later write and in Flush.
	buffered := bufio.NewWriter(output)
	_, _ = buffered.WriteString(byteOrderMark)
	writer := &CSVWriter{rows: csv.NewWriter(buffered)}
	writer.rows.UseCRLF = true
	_ = writer.WriteRow(header...)
	return writer
}

// FormatOptional returns the cell of a value that may be nil, which is empty.
func FormatOptional[Value any](value *Value) string {
	if value == nil {
		return ""
	}
	return fmt.Sprint(*value)
}

// WriteRow writes cells, with an apostrophe before each character that would start a formula.
func (w *CSVWriter) WriteRow(cells ...string) error {
	escapedCells := make([]string, len(cells))
	for index, cell := range cells {
		// The test for a character is much faster than the pattern, and most cells have none.
		if strings.ContainsAny(cell, formulaCharacters) {
			cell = formulaStart.ReplaceAllString(cell, "$1'$2")
		}
		escapedCells[index] = cell
	}
	return w.rows.Write(escapedCells)
}

// WriteRawRow writes cells unchanged, for a file that only a program reads.
func (w *CSVWriter) WriteRawRow(cells ...string) error {
	return w.rows.Write(cells)
}

// Flush writes the buffered rows to the output.
func (w *CSVWriter) Flush() error {
	w.rows.Flush()
	return w.rows.Error()
}

// FormatTime returns instant in UTC, in a form that Excel reads as a date and time. It reads RFC 3339 as text.
func FormatTime(instant time.Time) string {
	return instant.UTC().Format(time.DateTime)
}

var (
	// exactInteger matches the numbers that Excel shows unchanged: no leading zero, and under 12 digits.
	exactInteger = regexp.MustCompile(`^(0|[1-9]\d{0,10})$`)
	// convertibleText matches digits with separators, exponents, month names or "a" and "p", as in "2 A",
	// which Excel reads as a number, a date or a time.
	convertibleText = regexp.MustCompile(`(?i)^([\s.,:/%()+\-\p{Sc}]|` + monthNames + `)*\d([\d\s.,:/%()+\-\p{Sc}]|e[+-]?\d|` + monthNames + `)*( [ap]m?)?$`)
)

// monthNames has the English and Spanish names. They are sorted, so that regexp tests a shared prefix only once.
const monthNames = `(abr|abril|ago|agosto|apr|april|aug|august|dec|december|dic|diciembre|ene|enero|` +
	`feb|febrero|february|jan|january|jul|julio|july|jun|june|junio|mar|march|marzo|` +
	`may|mayo|nov|november|noviembre|oct|october|octubre|sep|sept|september|septiembre)`

// FormatText puts an apostrophe before a value that Excel would convert, such as the account number 00482211.
func FormatText(value string) string {
	if strings.ContainsAny(value, "0123456789") && convertibleText.MatchString(value) && !exactInteger.MatchString(value) {
		return "'" + value
	}
	return value
}
