package institution

import (
	"archive/zip"
	"bytes"
	"io"
	"runtime"
	"strings"
	"testing"

	"github.com/xuri/excelize/v2"

	"readdress.app/server/internal/apperror"
)

const (
	firstSheet        = "Sheet1"
	sheetPart         = "xl/worksheets/sheet1.xml"
	sharedStringsPart = "xl/sharedStrings.xml"
)

var cleanSheet = [][]any{
	{"Name", "Category", "Email"},
	{"Crédit Nord", "bank", "mail@nord.example"},
	{"Hale, Ward & Co", "insurer", "post@hale.example"},
}

func requireNoError(t *testing.T, err error) {
	t.Helper()
	if err != nil {
		t.Fatal(err)
	}
}

// expectBoundedAllocation counts garbage too, so the peak is lower than what it measures.
func expectBoundedAllocation(t *testing.T, maxBytes uint64, run func()) {
	t.Helper()
	var before, after runtime.MemStats
	runtime.ReadMemStats(&before)
	run()
	runtime.ReadMemStats(&after)
	if allocatedBytes := after.TotalAlloc - before.TotalAlloc; allocatedBytes > maxBytes {
		t.Errorf("allocated %d bytes, expected at most %d", allocatedBytes, maxBytes)
	}
}

func fillSheet(t *testing.T, workbook *excelize.File, sheetName string, firstColumn, firstRow int, rows [][]any) {
	t.Helper()
	_, err := workbook.NewSheet(sheetName)
	requireNoError(t, err)
	for index, row := range rows {
		cellName, err := excelize.CoordinatesToCellName(firstColumn, firstRow+index)
		requireNoError(t, err)
		requireNoError(t, workbook.SetSheetRow(sheetName, cellName, &row))
	}
}

func createCleanWorkbook(t *testing.T) *excelize.File {
	t.Helper()
	workbook := excelize.NewFile()
	fillSheet(t, workbook, firstSheet, 1, 1, cleanSheet)
	return workbook
}

func encodeWorkbook(t *testing.T, workbook *excelize.File, options ...excelize.Options) string {
	t.Helper()
	var content strings.Builder
	requireNoError(t, workbook.Write(&content, options...))
	return content.String()
}

// insertMarkup returns a copy of the workbook content whose part partName has markup before closingTag.
func insertMarkup(t *testing.T, content, partName, closingTag, markup string) string {
	t.Helper()
	archive, err := zip.NewReader(strings.NewReader(content), int64(len(content)))
	requireNoError(t, err)
	var edited bytes.Buffer
	writer := zip.NewWriter(&edited)
	for _, part := range archive.File {
		if part.Name != partName {
			requireNoError(t, writer.Copy(part))
			continue
		}
		original, err := unpackPart(part)
		requireNoError(t, err)
		partWriter, err := writer.Create(partName)
		requireNoError(t, err)
		_, err = io.WriteString(partWriter, strings.Replace(string(original), closingTag, markup+closingTag, 1))
		requireNoError(t, err)
	}
	requireNoError(t, writer.Close())
	return edited.String()
}

// renamePart returns a copy of the workbook content in which oldName is newName, in part names and in references.
func renamePart(t *testing.T, content, oldName, newName string) string {
	t.Helper()
	archive, err := zip.NewReader(strings.NewReader(content), int64(len(content)))
	requireNoError(t, err)
	var edited bytes.Buffer
	writer := zip.NewWriter(&edited)
	for _, part := range archive.File {
		markup, err := unpackPart(part)
		requireNoError(t, err)
		partWriter, err := writer.Create(strings.ReplaceAll(part.Name, oldName, newName))
		requireNoError(t, err)
		_, err = io.WriteString(partWriter, strings.ReplaceAll(string(markup), oldName, newName))
		requireNoError(t, err)
	}
	requireNoError(t, writer.Close())
	return edited.String()
}

func TestWorkbookGivesTheSameRowsAsACSVFile(t *testing.T) {
	expectEqual(t, "rows", formatRows(parseFile(t, encodeWorkbook(t, createCleanWorkbook(t)))), cleanDescriptions)
}

func TestWorkbooksRowsKeepTheirNumbersBelowATitle(t *testing.T) {
	workbook := excelize.NewFile()
	fillSheet(t, workbook, firstSheet, 1, 1, [][]any{{"Our partners"}})
	fillSheet(t, workbook, firstSheet, 2, 4, cleanSheet)
	rows := parseFile(t, encodeWorkbook(t, workbook)).rows
	expectEqual(t, "numbers", []int{rows[0].number, rows[1].number}, []int{5, 6})
}

func TestFirstVisibleSheetWithAHeaderIsRead(t *testing.T) {
	workbook := excelize.NewFile()
	fillSheet(t, workbook, "Hidden", 1, 1, cleanSheet[:2])
	fillSheet(t, workbook, "Partners", 1, 1, cleanSheet)
	fillSheet(t, workbook, "Last year", 1, 1, cleanSheet[:2])
	requireNoError(t, workbook.SetSheetVisible("Hidden", false))

	file := parseFile(t, encodeWorkbook(t, workbook))
	expectEqual(t, "rows", formatRows(file), cleanDescriptions)
	expectEqual(t, "ignoredSheets", file.ignoredSheets, []string{firstSheet, "Last year"})
}

func TestNoteBesideAWorkbooksTableIsAnIgnoredColumn(t *testing.T) {
	workbook := createCleanWorkbook(t)
	requireNoError(t, workbook.SetCellValue(firstSheet, "E2", "Call first"))
	expectEqual(t, "ignoredColumns", parseFile(t, encodeWorkbook(t, workbook)).ignoredColumns, []string{"E"})
}

func TestWorkbooksErrorValueIsRefused(t *testing.T) {
	content := insertMarkup(t, encodeWorkbook(t, createCleanWorkbook(t)), sheetPart, "</sheetData>",
		`<row r="4"><c r="A4" t="e"><f>NA()</f><v>#N/A</v></c></row>`)
	expectEqual(t, "cause", expectImportError(t, content, apperror.ImportRowsInvalid).RowErrors[0].Cause, apperror.CauseFormulaError)
}

func TestWorkbookWithoutTheHeaderIsRefused(t *testing.T) {
	expectImportError(t, encodeWorkbook(t, excelize.NewFile()), apperror.ImportColumnsMissing)
}

func TestWorkbookThatCannotBeReadWholeIsRefused(t *testing.T) {
	content := encodeWorkbook(t, createCleanWorkbook(t))
	var otherArchive bytes.Buffer
	writer := zip.NewWriter(&otherArchive)
	_, err := writer.Create("mimetype")
	requireNoError(t, err)
	requireNoError(t, writer.Close())

	for name, content := range map[string]string{
		"truncated":      content[:len(content)/2],
		"damaged sheet":  insertMarkup(t, content, sheetPart, `<row r="3"`, "</damage>"),
		"password":       encodeWorkbook(t, createCleanWorkbook(t), excelize.Options{Password: "secret"}),
		"another format": otherArchive.String(),
	} {
		t.Run(name, func(t *testing.T) { expectImportError(t, content, apperror.ImportUnreadable) })
	}
}

func TestWorkbookOverTheDecompressionLimitsIsRefused(t *testing.T) {
	const sharedCell = `<c t="s"><v>9</v></c>`
	longString := "<si><t>" + strings.Repeat("a", 60_000) + "</t></si>"
	content := insertMarkup(t, encodeWorkbook(t, createCleanWorkbook(t)), sharedStringsPart, "</sst>", longString)

	for name, insertion := range map[string]struct{ partName, closingTag, markup string }{
		"unpacked size":   {sheetPart, "</sheetData>", strings.Repeat(" ", maxUnpackedBytes)},
		"styles":          {"xl/styles.xml", "</cellXfs>", strings.Repeat("<xf/>", maxLoadedElements)},
		"attributes":      {sheetPart, "</sheetData>", "<row" + strings.Repeat(` a=""`, 100_000) + "/>"},
		"depth":           {sheetPart, "</sheetData>", strings.Repeat("<a>", 100_000)},
		"string of runs":  {sharedStringsPart, "</sst>", "<si>" + strings.Repeat("<r><t>a</t></r>", 10_000) + "</si>"},
		"wide row":        {sheetPart, "</sheetData>", "<row>" + strings.Repeat(sharedCell, 10_000) + "</row>"},
		"repeated string": {sheetPart, "</sheetData>", strings.Repeat("<row>"+strings.Repeat(sharedCell, 100)+"</row>", 100)},
	} {
		t.Run(name, func(t *testing.T) {
			edited := insertMarkup(t, content, insertion.partName, insertion.closingTag, insertion.markup)
			expectBoundedAllocation(t, 150<<20, func() { expectImportError(t, edited, apperror.ImportTooLarge) })
		})
	}
}

func TestSheetWithAnotherExtensionDoesNotEscapeTheLimits(t *testing.T) {
	content := insertMarkup(t, encodeWorkbook(t, createCleanWorkbook(t)), sheetPart, "</sheetData>", "<row"+strings.Repeat(` a=""`, 100_000)+"/>")
	expectImportError(t, renamePart(t, content, "sheet1.xml", "sheet1.bin"), apperror.ImportUnreadable)
}

func TestPartInTheSheetDirectoryDoesNotEscapeTheLimits(t *testing.T) {
	content := insertMarkup(t, encodeWorkbook(t, createCleanWorkbook(t)), "xl/workbook.xml", "</workbook>", strings.Repeat("<a/>", maxLoadedElements))
	expectImportError(t, renamePart(t, content, "xl/workbook.xml", "xl/worksheets/workbook.xml"), apperror.ImportTooLarge)
}
