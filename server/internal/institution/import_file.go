package institution

import (
	"bytes"
	"fmt"
	"io"

	"readdress.app/server/internal/apperror"
)

const (
	maxImportBytes = 2 << 20
	zipSignature   = "PK\x03\x04"
)

// importFile is the valid content of a CSV file or a workbook.
type importFile struct {
	rows           []importRow
	ignoredColumns []string
	ignoredSheets  []string
}

// record is a row of a sheet, with the number that a spreadsheet shows for it.
type record struct {
	number int
	cells  []string
}

// recordReader returns a sheet's records without its empty lines, and then io.EOF. With errUnmatchedQuote, the
// record has the cells before the faulty one.
type recordReader interface {
	readRecord() (record, error)
}

// parseImportFile returns every row of file, or a refusal that names the rows that are not valid.
func parseImportFile(file io.Reader) (importFile, error) {
	content, err := io.ReadAll(io.LimitReader(file, maxImportBytes+1))
	if err != nil {
		return importFile{}, fmt.Errorf("read file: %w", err)
	}
	if len(content) > maxImportBytes {
		return importFile{}, apperror.New(apperror.ImportTooLarge, "the file exceeds %d bytes: split it", maxImportBytes)
	}
	if bytes.HasPrefix(content, []byte(zipSignature)) {
		return parseWorkbook(content)
	}
	return parseCSV(content)
}

func refuseUnreadableFile(cause error) error {
	return apperror.Wrap(cause, apperror.ImportUnreadable,
		`the file is not an .xlsx workbook without a password, or UTF-8 text: choose the workbook, or save it as "CSV UTF-8"`)
}
