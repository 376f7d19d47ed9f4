package institution

import (
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"strings"
	"unicode"
	"unicode/utf8"

	textunicode "golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"readdress.app/server/internal/apperror"
)

const (
	maxImportBytes = 2 << 20
	// maxHeaderRecord is how many non-blank lines are searched for the header.
	maxHeaderRecord = 100
)

var (
	delimiters        = []rune{',', ';', '\t', '|'}
	lineBreakReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")
)

// decodeFile returns the file's text. It is UTF-8 unless a byte-order mark says UTF-16.
func decodeFile(file io.Reader) (string, error) {
	content, err := io.ReadAll(io.LimitReader(file, maxImportBytes+1))
	if err != nil {
		return "", fmt.Errorf("read file: %w", err)
	}
	if len(content) > maxImportBytes {
		return "", apperror.New(apperror.ImportTooLarge, "the file exceeds %d bytes: split it", maxImportBytes)
	}
	// The decoder replaces each invalid sequence with utf8.RuneError.
	decoded, _, err := transform.String(textunicode.BOMOverride(textunicode.UTF8.NewDecoder()), string(content))
	if err != nil || strings.ContainsRune(decoded, utf8.RuneError) || strings.ContainsRune(decoded, 0) {
		return "", apperror.New(apperror.ImportUnreadable, `the file is not UTF-8 text: save it again as "CSV UTF-8"`)
	}
	if strings.TrimSpace(decoded) == "" {
		return "", apperror.New(apperror.FileEmpty, "the file is empty")
	}
	return lineBreakReplacer.Replace(decoded), nil
}

// recordReader reads CSV records, and numbers them as a spreadsheet numbers its rows.
type recordReader struct {
	csvReader *csv.Reader
	// extraLineCount counts the lines so far that start no row: line breaks within cells, and Excel's "sep=" line.
	extraLineCount int
}

func newRecordReader(content string, delimiter rune) *recordReader {
	reader := &recordReader{csvReader: csv.NewReader(strings.NewReader(content))}
	reader.csvReader.Comma = delimiter
	reader.csvReader.FieldsPerRecord = -1
	reader.csvReader.TrimLeadingSpace = !unicode.IsSpace(delimiter)
	if strings.HasPrefix(content, "sep=") {
		reader.extraLineCount = 1
	}
	return reader
}

// readRecord returns io.EOF at the end, and a *csv.ParseError with its row number for a misplaced quote.
func (r *recordReader) readRecord() (rowNumber int, cells []string, err error) {
	cells, err = r.csvReader.Read()
	if parseError, ok := errors.AsType[*csv.ParseError](err); ok {
		return parseError.StartLine - r.extraLineCount, cells, err
	}
	if err != nil {
		return 0, nil, err
	}
	line, _ := r.csvReader.FieldPos(0)
	rowNumber = line - r.extraLineCount
	for _, cell := range cells {
		r.extraLineCount += strings.Count(cell, "\n")
	}
	return rowNumber, cells, nil
}

// findHeader returns the first record that names every column under one of the delimiters, and a reader of the
// records after it. Whatever precedes the header, such as a title, is ignored.
func findHeader(content string) (header, *recordReader, error) {
	closest := header{}
	for _, delimiter := range delimiters {
		reader := newRecordReader(content, delimiter)
		for range maxHeaderRecord {
			_, cells, err := reader.readRecord()
			if errors.Is(err, io.EOF) {
				break
			}
			candidate := parseHeader(cells)
			if err == nil && len(candidate.listMissingColumns()) == 0 {
				return candidate, reader, candidate.checkAmbiguity()
			}
			if len(candidate.indexesByColumn) > len(closest.indexesByColumn) {
				closest = candidate
			}
		}
	}
	return header{}, nil, apperror.New(apperror.ImportColumnsMissing,
		"no header row has the columns name, category and email; missing: %s",
		strings.Join(closest.listMissingColumns(), ", "))
}
