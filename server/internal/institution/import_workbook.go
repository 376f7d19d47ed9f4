package institution

import (
	"bytes"
	"io"
	"slices"

	"github.com/xuri/excelize/v2"

	"readdress.app/server/internal/apperror"
)

// parseWorkbook reads the first visible sheet that has the header.
func parseWorkbook(content []byte) (importFile, error) {
	checked, err := extractCheckedParts(content)
	if err != nil {
		return importFile{}, err
	}
	// With equal limits, excelize writes no temporary file.
	workbook, err := excelize.OpenReader(bytes.NewReader(checked), excelize.Options{
		UnzipSizeLimit: maxUnpackedBytes, UnzipXMLSizeLimit: maxUnpackedBytes,
	})
	if err != nil {
		return importFile{}, refuseUnreadableFile(err)
	}
	defer workbook.Close()

	sheetNames := workbook.GetSheetList()
	if len(sheetNames) > maxSheets {
		return importFile{}, refuseLargeWorkbook("more than %d sheets", maxSheets)
	}
	sheetNames = slices.DeleteFunc(sheetNames, func(name string) bool {
		isVisible, err := workbook.GetSheetVisible(name)
		return err != nil || !isVisible
	})
	if len(sheetNames) == 0 {
		// Another ZIP format, such as .ods or .numbers.
		return importFile{}, refuseUnreadableFile(nil)
	}

	var closest header
	reader := &sheetReader{}
	for index, sheetName := range sheetNames {
		if err := reader.openSheet(workbook, sheetName); err != nil {
			return importFile{}, err
		}
		candidate, err := readClosestHeader(reader)
		if err != nil {
			return importFile{}, err
		}
		if len(candidate.listMissingColumns()) == 0 {
			file, err := parseRows(candidate, reader)
			file.ignoredSheets = slices.Delete(sheetNames, index, index+1)
			return file, err
		}
		if len(candidate.indexesByColumn) > len(closest.indexesByColumn) {
			closest = candidate
		}
	}
	return importFile{}, closest.validate()
}

// sheetReader streams one sheet at a time.
type sheetReader struct {
	rows      *excelize.Rows
	rowNumber int
	// byteCount is the size, as CSV, of what all sheets have returned. It can exceed the unpacked size, since cells
	// share strings, and since empty cells and rows are not stored.
	byteCount int
}

func (r *sheetReader) openSheet(workbook *excelize.File, sheetName string) (err error) {
	r.rowNumber = 0
	if r.rows, err = workbook.Rows(sheetName); err != nil {
		return refuseUnreadableFile(err)
	}
	return nil
}

func (r *sheetReader) readRecord() (record, error) {
	for r.rows.Next() {
		r.rowNumber++
		// A number format would only change how a name such as 1822 is displayed.
		cells, err := r.rows.Columns(excelize.Options{RawCellValue: true})
		if err != nil {
			return record{}, refuseUnreadableFile(err)
		}
		r.byteCount++
		for _, cell := range cells {
			r.byteCount += len(cell) + 1
		}
		if r.byteCount > maxUnpackedBytes {
			return record{}, refuseLargeWorkbook("more than %d bytes of cells", maxUnpackedBytes)
		}
		if len(cells) > 0 {
			return record{number: r.rowNumber, cells: cells}, nil
		}
	}
	if err := r.rows.Error(); err != nil {
		return record{}, refuseUnreadableFile(err)
	}
	return record{}, io.EOF
}

func refuseLargeWorkbook(excessFormat string, limit int) error {
	return apperror.New(apperror.ImportTooLarge, "the workbook has "+excessFormat+": copy the three columns into a new one", limit)
}
