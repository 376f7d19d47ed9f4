package institution

import (
	"errors"
	"fmt"
	"strings"
	"testing"

	"github.com/google/go-cmp/cmp"
	"golang.org/x/text/encoding/unicode"

	"readdress.app/server/internal/apperror"
)

const (
	headerLine = "name,category,email\n"
	cleanRows  = "Crédit Nord,bank,mail@nord.example\n\"Hale, Ward & Co\",insurer,post@hale.example\n"
	cleanFile  = headerLine + cleanRows
)

var cleanDescriptions = []string{"Crédit Nord|bank|mail@nord.example", "Hale, Ward & Co|insurer|post@hale.example"}

func parseFile(t *testing.T, content string) importFile {
	t.Helper()
	file, err := parseImportFile(strings.NewReader(content))
	if err != nil {
		t.Fatal(err)
	}
	return file
}

func formatRows(file importFile) []string {
	var descriptions []string
	for _, row := range file.rows {
		descriptions = append(descriptions, fmt.Sprintf("%s|%s|%s", row.institution.Name, row.institution.Category, row.institution.Email))
	}
	return descriptions
}

func expectEqual[Value any](t *testing.T, name string, actual, expected Value) {
	t.Helper()
	if difference := cmp.Diff(expected, actual); difference != "" {
		t.Errorf("%s differs (-expected +actual):\n%s", name, difference)
	}
}

func expectImportError(t *testing.T, content string, code apperror.Code) apperror.Error {
	t.Helper()
	_, err := parseImportFile(strings.NewReader(content))
	appError, ok := errors.AsType[*apperror.Error](err)
	if !ok || appError.Code != code {
		t.Fatalf("error = %v, expected %s", err, code)
	}
	return *appError
}

func generateFile(rowCount int) string {
	var content strings.Builder
	content.WriteString(headerLine)
	for index := range rowCount {
		fmt.Fprintf(&content, "Bank %d,bank,bank%d@example.com\n", index, index)
	}
	return content.String()
}

func TestSpreadsheetExportsGiveTheSameRowsAsACleanFile(t *testing.T) {
	utf16File, _ := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(cleanFile)
	semicolonFile := "name;category;email\nCrédit Nord;bank;mail@nord.example\nHale, Ward & Co;insurer;post@hale.example\n"

	for name, content := range map[string]string{
		"clean":                cleanFile,
		"byte-order mark":      "\ufeff" + cleanFile,
		"UTF-16":               utf16File,
		"CRLF":                 strings.ReplaceAll(cleanFile, "\n", "\r\n"),
		"CR":                   strings.ReplaceAll(cleanFile, "\n", "\r"),
		"no final line feed":   strings.TrimSpace(cleanFile),
		"semicolons":           semicolonFile,
		"tabs":                 strings.ReplaceAll(semicolonFile, ";", "\t"),
		"separator hint":       "sep=;\n" + semicolonFile,
		"title rows":           "Our \"partners\", 2027\n,,\n" + cleanFile,
		"title of columns":     "Name, category, email;;\n" + semicolonFile,
		"empty rows":           "\n" + headerLine + "\n , ,\n" + cleanRows + ",,\n\n",
		"repeated header":      cleanFile + headerLine,
		"no-break spaces":      strings.ReplaceAll(cleanFile, " ", "\u00a0"),
		"decomposed accents":   strings.ReplaceAll(cleanFile, "é", "e\u0301"),
		"case and spaces":      " NAME , Category,E-mail address\n Crédit Nord , BANK , Mail@Nord.example\n \"Hale, Ward & Co\",Insurers,post@hale.example",
		"other columns":        ",email,notes,category,name\n,mail@nord.example,x,bank,Crédit Nord\n,post@hale.example,,insurer,\"Hale, Ward & Co\"",
		"fallback labels":      "Institution,Type,Email\n" + cleanRows,
		"both labels":          "name,category,email,Institution,Type\n" + cleanRows,
		"unclosed title quote": "\"Partners\n" + cleanFile,
		"Spanish labels":       "Nombre;Categoría;Correo electrónico\nCrédit Nord;Banco;mail@nord.example\nHale, Ward & Co;Aseguradora;post@hale.example",
	} {
		t.Run(name, func(t *testing.T) {
			expectEqual(t, "rows", formatRows(parseFile(t, content)), cleanDescriptions)
		})
	}
}

func TestRowsAreNumberedAsASpreadsheetShowsThem(t *testing.T) {
	rows := parseFile(t, "sep=,\nTitle\n\n"+headerLine+"\"Two\nlines\",bank,a@example.com\n\nLast,bank,b@example.com\n").rows
	if numbers := []int{rows[0].number, rows[1].number}; !cmp.Equal(numbers, []int{4, 6}) {
		t.Errorf("numbers = %v, expected [4 6]", numbers)
	}
}

func TestRowErrorNamesRowColumnAndCause(t *testing.T) {
	for line, expected := range map[string]apperror.RowError{
		",bank,a@example.com":                     {Column: "name", Code: apperror.FieldRequired},
		"Acme,shop,a@example.com":                 {Column: "category", Code: apperror.FieldInvalid, Value: "shop"},
		"Acme,bank,a@example":                     {Column: "email", Code: apperror.FieldInvalid, Value: "a@example"},
		"Acme,bank":                               {Column: "email", Code: apperror.FieldRequired},
		"CRÉDIT NORD,bank,a@example.com":          {Column: "name", Code: apperror.FieldDuplicate, Value: "CRÉDIT NORD", EarlierRow: 2},
		"Credit Nord,bank,mail@nord.example":      {Column: "name", Code: apperror.FieldDuplicate, Value: "Credit Nord", EarlierRow: 2},
		"Acme,bank,#N/A":                          {Column: "email", Code: apperror.FieldInvalid, Value: "#N/A", Cause: apperror.CauseFormulaError},
		"12\" Pipes,bank,a@example.com":           {Column: "name", Code: apperror.FieldInvalidCharacters, Value: `"`},
		"\"Acme,bank,a@a.example\n\"B, C\",bank,": {Column: "name", Code: apperror.FieldInvalidCharacters, Value: `"`},
		"Acme,bank,a@example.com,b@example.com":   {Column: "email", Code: apperror.FieldTooMany, Value: "b@example.com"},
		"\"Acme,bank,a@example.com\nB,bank,b@b.":  {Column: "name", Code: apperror.FieldInvalidCharacters, Value: `"`},
	} {
		expected.Row = 4
		rowErrors := expectImportError(t, cleanFile+line, apperror.ImportRowsInvalid).RowErrors
		if difference := cmp.Diff([]apperror.RowError{expected}, rowErrors); difference != "" {
			t.Errorf("%s: %s", line, difference)
		}
	}
}

func TestUnreadableEncodingIsRefusedWithAdvice(t *testing.T) {
	for _, content := range []string{strings.ReplaceAll(cleanFile, "é", "\xe9"), "n\x00a\x00m\x00e\x00", "PK\x03\x04\x14\x00"} {
		if message := expectImportError(t, content, apperror.ImportUnreadable).Message; !strings.Contains(message, "choose the workbook") {
			t.Errorf("message = %q", message)
		}
	}
}

func TestMissingColumnIsNamed(t *testing.T) {
	message := expectImportError(t, "name;email\nAcme;a@example.com\n", apperror.ImportColumnsMissing).Message
	if !strings.HasSuffix(message, "missing: category") {
		t.Errorf("message = %q", message)
	}
}

func TestTwoEmailColumnsAreRefused(t *testing.T) {
	appError := expectImportError(t, "name,category,email,E-mail\n", apperror.ImportColumnsMissing)
	expectEqual(t, "rowErrors", appError.RowErrors, []apperror.RowError{{Row: 1, Column: "email", Code: apperror.FieldDuplicate, Value: "E-mail"}})
}

func TestIgnoredColumnsAreNamedByLabelOrLetter(t *testing.T) {
	file := parseFile(t, "Active,name,,,category,email,Type\n,Acme,x,,bank,a@example.com\n")
	expectEqual(t, "ignoredColumns", file.ignoredColumns, []string{"Active", "C", "Type"})
}

func TestEmptyFileIsRefused(t *testing.T) {
	expectImportError(t, "\ufeff\r\n", apperror.FileEmpty)
}

func TestFileWithOnlyAHeaderIsRefused(t *testing.T) {
	expectImportError(t, headerLine+",,\r\n", apperror.FileEmpty)
}

func TestRowLimitIsInclusive(t *testing.T) {
	if rowCount := len(parseFile(t, generateFile(10_000)).rows); rowCount != 10_000 {
		t.Errorf("rowCount = %d", rowCount)
	}
	expectImportError(t, generateFile(10_001), apperror.ImportTooLarge)
}

func TestSizeLimitIsInclusive(t *testing.T) {
	largestFile := cleanFile + strings.Repeat("\n", 2<<20-len(cleanFile))
	if rowCount := len(parseFile(t, largestFile).rows); rowCount != 2 {
		t.Errorf("rowCount = %d", rowCount)
	}
	expectImportError(t, largestFile+"\n", apperror.ImportTooLarge)
}
