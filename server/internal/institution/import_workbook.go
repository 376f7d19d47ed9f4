package institution

import (
	"archive/zip"
	"bytes"
	"encoding/xml"
	"errors"
	"io"
	"path"
	"slices"
	"strings"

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
		return importFile{}, newUnreadableFileError(err)
	}
	defer workbook.Close()

	sheetNames := workbook.GetSheetList()
	if len(sheetNames) > maxSheets {
		return importFile{}, newLargeWorkbookError("more than %d sheets", maxSheets)
	}
	sheetNames = slices.DeleteFunc(sheetNames, func(name string) bool {
		isVisible, err := workbook.GetSheetVisible(name)
		return err != nil || !isVisible
	})
	if len(sheetNames) == 0 {
		// Another ZIP format, such as .ods or .numbers.
		return importFile{}, newUnreadableFileError(nil)
	}

	var closest header
	reader := &sheetReader{}
	for index, sheetName := range sheetNames {
		if err := reader.openSheet(workbook, sheetName); err != nil {
			return importFile{}, err
		}
		parsedHeader, err := readClosestHeader(reader)
		if err != nil {
			return importFile{}, err
		}
		if len(parsedHeader.listMissingColumns()) == 0 {
			file, err := parseRows(parsedHeader, reader)
			file.ignoredSheets = slices.Delete(sheetNames, index, index+1)
			return file, err
		}
		if len(parsedHeader.indexesByColumn) > len(closest.indexesByColumn) {
			closest = parsedHeader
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
		return newUnreadableFileError(err)
	}
	return nil
}

func (r *sheetReader) readRecord() (record, error) {
	for r.rows.Next() {
		r.rowNumber++
		// A number format would only change how a name such as 1822 is displayed.
		cells, err := r.rows.Columns(excelize.Options{RawCellValue: true})
		if err != nil {
			return record{}, newUnreadableFileError(err)
		}
		r.byteCount++
		for _, cell := range cells {
			r.byteCount += len(cell) + 1
		}
		if r.byteCount > maxUnpackedBytes {
			return record{}, newLargeWorkbookError("more than %d bytes of cells", maxUnpackedBytes)
		}
		if len(cells) > 0 {
			return record{number: r.rowNumber, cells: cells}, nil
		}
	}
	if err := r.rows.Error(); err != nil {
		return record{}, newUnreadableFileError(err)
	}
	return record{}, io.EOF
}

func newLargeWorkbookError(excessFormat string, limit int) error {
	return apperror.New(apperror.ImportTooLarge, "the workbook has "+excessFormat+": copy the three columns into a new one", limit)
}

const (
	maxUnpackedBytes = 16 << 20
	maxSheets        = 200
	// maxLoadedElements applies outside the sheets, where excelize loads each element into a struct of up to 120 bytes.
	maxLoadedElements = 250_000
	// excelize copies a shared string for each cell, so a row takes up to maxRowValues × maxStringBytes.
	maxRowValues   = 500
	maxStringBytes = 64 << 10
	maxXMLDepth    = 100
)

// extractCheckedParts returns an archive with only the XML parts of content, after checking the limits that bound
// excelize's memory. The other parts are left out, because a relationship can make excelize parse a part of any name.
// It also refuses a damaged part, which excelize would read as a shorter sheet without an error.
func extractCheckedParts(content []byte) ([]byte, error) {
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return nil, newUnreadableFileError(err)
	}
	remainingBytes := uint64(maxUnpackedBytes)
	for _, part := range archive.File {
		// archive/zip returns no more than the declared size.
		if part.UncompressedSize64 > remainingBytes {
			return nil, newLargeWorkbookError("more than %d bytes when unpacked", maxUnpackedBytes)
		}
		remainingBytes -= part.UncompressedSize64
	}

	var checked bytes.Buffer
	writer := zip.NewWriter(&checked)
	totalElementCount := 0
	for _, part := range archive.File {
		name := strings.ToLower(part.Name)
		// Other programs write customXml, in any encoding.
		if extension := path.Ext(name); (extension != ".xml" && extension != ".rels") || strings.HasPrefix(name, "customxml") {
			continue
		}
		markup, err := unpackPart(part)
		if err != nil {
			return nil, newUnreadableFileError(err)
		}
		loadedElementCount, err := checkMarkup(markup)
		if err != nil {
			return nil, err
		}
		if totalElementCount += loadedElementCount; totalElementCount > maxLoadedElements {
			return nil, newLargeWorkbookError("more than %d XML elements outside its sheets", maxLoadedElements)
		}
		if err := writer.Copy(part); err != nil {
			return nil, newUnreadableFileError(err)
		}
	}
	err = writer.Close()
	return checked.Bytes(), err
}

func unpackPart(part *zip.File) ([]byte, error) {
	reader, err := part.Open()
	if err != nil {
		return nil, err
	}
	defer reader.Close()
	return io.ReadAll(reader)
}

// checkMarkup applies the limits of one XML part, and returns its number of elements, or 0 for a worksheet, which
// excelize streams.
func checkMarkup(markup []byte) (loadedElementCount int, err error) {
	// The decoder allocates all attributes of a tag at once, so a tag's length is checked first.
	for tagAndText := range bytes.SplitSeq(markup, []byte("<")) {
		if len(tagAndText) > maxStringBytes {
			return 0, newLargeWorkbookError("a value of more than %d bytes", maxStringBytes)
		}
	}
	decoder := xml.NewDecoder(bytes.NewReader(markup))
	var depth, rowValueCount int
	var stringOffset int64
	var isWorksheet bool
	for {
		token, err := decoder.Token()
		if errors.Is(err, io.EOF) {
			return loadedElementCount, nil
		}
		if err != nil {
			return 0, newUnreadableFileError(err)
		}
		switch element := token.(type) {
		case xml.StartElement:
			if depth == 0 {
				isWorksheet = element.Name.Local == "worksheet"
			}
			if !isWorksheet {
				loadedElementCount++
			}
			depth++
			switch element.Name.Local {
			case "row":
				rowValueCount = 0
			case "v", "f":
				rowValueCount++
			case "si", "is":
				stringOffset = decoder.InputOffset()
			}
		case xml.EndElement:
			depth--
			isString := element.Name.Local == "si" || element.Name.Local == "is"
			if isString && decoder.InputOffset()-stringOffset > maxStringBytes {
				return 0, newLargeWorkbookError("a value of more than %d bytes", maxStringBytes)
			}
			if element.Name.Local == "row" && rowValueCount > maxRowValues {
				return 0, newLargeWorkbookError("a row of more than %d values and formulas", maxRowValues)
			}
		}
		if depth > maxXMLDepth {
			return 0, newLargeWorkbookError("more than %d levels of XML", maxXMLDepth)
		}
	}
}
