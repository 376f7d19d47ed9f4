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

// findHeader returns the record that names every column, and a reader of the records after it. Whatever precedes
// the header is ignored. If several delimiters give a header, the later one wins: the earlier one is a title.
func findHeader(content string) (header, *recordReader, error) {
	var best header
	var bestReader *recordReader
	var bestRowNumber int
	for _, delimiter := range delimiters {
		reader := newRecordReader(content, delimiter)
		candidate, rowNumber := readClosestHeader(reader)
		columnCount, bestColumnCount := len(candidate.indexesByColumn), len(best.indexesByColumn)
		if columnCount > bestColumnCount || (columnCount == bestColumnCount && rowNumber > bestRowNumber) {
			best, bestReader, bestRowNumber = candidate, reader, rowNumber
		}
	}
	if missingColumns := best.listMissingColumns(); len(missingColumns) > 0 {
		return header{}, nil, apperror.New(apperror.ImportColumnsMissing,
			"no header row has the columns name, category and email; missing: %s", strings.Join(missingColumns, ", "))
	}
	return best, bestReader, best.checkAmbiguity()
}

// readClosestHeader stops after the first record that names every column. Without one, it returns the record
// that names the most.
func readClosestHeader(reader *recordReader) (closest header, closestRowNumber int) {
	for range maxHeaderRecord {
		rowNumber, cells, err := reader.readRecord()
		if errors.Is(err, io.EOF) {
			break
		}
		if candidate := parseHeader(cells); err == nil && len(candidate.indexesByColumn) > len(closest.indexesByColumn) {
			closest, closestRowNumber = candidate, rowNumber
		}
		if len(closest.listMissingColumns()) == 0 {
			break
		}
	}
	return closest, closestRowNumber
}
