package institution

import (
	"errors"
	"io"
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"

	textunicode "golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"readdress.app/server/internal/apperror"
)

// maxCSVColumns is the width of an Excel sheet.
const maxCSVColumns = 16_384

var (
	delimiters        = []byte{',', ';', '\t', '|'}
	lineBreakReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")
	// quotedCellPattern is RFC 4180's form, in which a quote is doubled.
	quotedCellPattern = regexp.MustCompile(`^"((?:[^"]|"")*)"$`)
	// unescapedCellPattern matches `"School "Alder" 4"`, and not `"Alder" and "Oak"`.
	unescapedCellPattern = regexp.MustCompile(`^"([^"\n]* ".*)"$`)

	errUnmatchedQuote = errors.New("a cell has an unmatched quote")
)

// parseCSV tries each delimiter. If several give a header, the later header wins: the earlier one is a title.
func parseCSV(content []byte) (importFile, error) {
	decoded, err := decodeText(content)
	if err != nil {
		return importFile{}, err
	}
	var best header
	var bestReader recordReader
	for _, delimiter := range delimiters {
		reader := newCSVReader(decoded, delimiter)
		parsedHeader, err := readClosestHeader(reader)
		if err != nil {
			return importFile{}, err
		}
		columnCount, bestColumnCount := len(parsedHeader.indexesByColumn), len(best.indexesByColumn)
		if columnCount > bestColumnCount || (columnCount == bestColumnCount && parsedHeader.number > best.number) {
			best, bestReader = parsedHeader, reader
		}
	}
	best.isDelimited = true
	return parseRows(best, bestReader)
}

// decodeText reads content as UTF-8, unless a byte-order mark says UTF-16.
func decodeText(content []byte) (string, error) {
	// The decoder replaces each invalid sequence with utf8.RuneError.
	decoded, _, err := transform.String(textunicode.BOMOverride(textunicode.UTF8.NewDecoder()), string(content))
	if err != nil || strings.ContainsRune(decoded, utf8.RuneError) || strings.ContainsRune(decoded, 0) {
		return "", newUnreadableFileError(err)
	}
	if strings.TrimSpace(decoded) == "" {
		return "", apperror.New(apperror.FileEmpty, "the file is empty")
	}
	return lineBreakReplacer.Replace(decoded), nil
}

// csvReader reads RFC 4180, and also paired quotes anywhere in a cell. encoding/csv refuses those, or with
// LazyQuotes joins `"Alder" School` to the rows below it. It also has no limit on the cells of a record.
type csvReader struct {
	remaining string
	delimiter byte
	rowNumber int
}

func newCSVReader(content string, delimiter byte) *csvReader {
	// Excel shows no row for this line.
	if strings.HasPrefix(content, "sep=") {
		_, content, _ = strings.Cut(content, "\n")
	}
	// With the final line feed, every cell has a terminator.
	return &csvReader{remaining: content + "\n", delimiter: delimiter}
}

func (r *csvReader) readRecord() (record, error) {
	content := strings.TrimLeft(r.remaining, "\n")
	if content == "" {
		return record{}, io.EOF
	}
	r.rowNumber += len(r.remaining) - len(content) + 1
	r.remaining = content

	current := record{number: r.rowNumber}
	for len(current.cells) < maxCSVColumns {
		cell, terminator, err := r.readCell()
		if err != nil {
			_, r.remaining, _ = strings.Cut(r.remaining, "\n")
			return current, err
		}
		current.cells = append(current.cells, cell)
		if terminator == '\n' {
			return current, nil
		}
	}
	return record{}, apperror.New(apperror.ImportTooLarge, "row %d has more than %d cells", current.number, maxCSVColumns)
}

// readCell consumes a cell and its terminator, which is the delimiter or a line feed.
func (r *csvReader) readCell() (cell string, terminator byte, err error) {
	content := strings.TrimLeftFunc(r.remaining, func(character rune) bool {
		return unicode.IsSpace(character) && character != '\n' && character != rune(r.delimiter)
	})
	startsWithQuote, isQuoteOpen := content[0] == '"', false
	for index := range len(content) {
		character := content[index]
		switch {
		case character == '"':
			isQuoteOpen = !isQuoteOpen
		case character != r.delimiter && character != '\n', isQuoteOpen && startsWithQuote:
			continue
		case isQuoteOpen:
			return "", 0, errUnmatchedQuote
		default:
			if cell, err = unquoteCell(strings.TrimSpace(content[:index])); err == nil {
				r.remaining = content[index+1:]
			}
			return cell, character, err
		}
	}
	return "", 0, errUnmatchedQuote
}

// unquoteCell takes a cell with an even number of quotes.
func unquoteCell(cell string) (string, error) {
	if !strings.HasPrefix(cell, `"`) {
		return cell, nil
	}
	if match := quotedCellPattern.FindStringSubmatch(cell); match != nil {
		return strings.ReplaceAll(match[1], `""`, `"`), nil
	}
	if match := unescapedCellPattern.FindStringSubmatch(cell); match != nil {
		return match[1], nil
	}
	if strings.Contains(cell, "\n") {
		// The cell's first quote was paired with one of a later row.
		return "", errUnmatchedQuote
	}
	return cell, nil
}
