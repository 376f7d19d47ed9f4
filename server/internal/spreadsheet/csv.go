// Package spreadsheet writes CSV files that are safe to open in a spreadsheet program.
package spreadsheet

import (
	"encoding/csv"
	"io"
	"regexp"
	"time"
)

// byteOrderMark makes Excel read the file as UTF-8 instead of the system's code page.
const byteOrderMark = "\uFEFF"

// formulaStart matches a formula's first character at the start of a cell. It also matches one after a semicolon, a
// tab or a line break, where a program whose list separator is not the comma starts a new cell.
var formulaStart = regexp.MustCompile(`(^|[;\t\r\n])([\p{Zs}"]*[=+\-@＝＋－＠])`)

// CSVWriter writes UTF-8 CSV with CRLF line endings.
type CSVWriter struct {
	rows *csv.Writer
}

// NewCSVWriter writes the byte order mark and the header row to output. The caller calls Flush after the last row.
func NewCSVWriter(output io.Writer, header ...string) (*CSVWriter, error) {
	if _, err := io.WriteString(output, byteOrderMark); err != nil {
		return nil, err
	}
	writer := &CSVWriter{rows: csv.NewWriter(output)}
	writer.rows.UseCRLF = true
	return writer, writer.WriteRow(header...)
}

// WriteRow writes cells, with an apostrophe before each character that would start a formula.
func (w *CSVWriter) WriteRow(cells ...string) error {
	escapedCells := make([]string, len(cells))
	for index, cell := range cells {
		escapedCells[index] = formulaStart.ReplaceAllString(cell, "$1'$2")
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
