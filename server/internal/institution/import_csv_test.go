package institution

import (
	"encoding/csv"
	"errors"
	"io"
	"strings"
	"testing"

	"pgregory.net/rapid"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/test/sharedcases"
)

func TestMain(m *testing.M) {
	sharedcases.SeedProperties()
	m.Run()
}

func TestPairedQuotesArePartOfAName(t *testing.T) {
	for cell, expected := range map[string]string{
		`Szkola "Przyklad" nr 4`:   `Szkola "Przyklad" nr 4`,
		`ООО "Ромашка"`:            `ООО "Ромашка"`,
		`"Alder" School`:           `"Alder" School`,
		`"Alder" and "Oak"`:        `"Alder" and "Oak"`,
		`"Szkola "Przyklad" nr 4"`: `Szkola "Przyklad" nr 4`,
		`"ООО "Ромашка""`:          `ООО "Ромашка"`,
		`"12"" Pipes"`:             `12" Pipes`,
	} {
		file := parseFile(t, headerLine+cell+",school,a@example.com\n"+cleanRows)
		expectEqual(t, cell, formatRows(file), append([]string{expected + "|school|a@example.com"}, cleanDescriptions...))
	}
}

func TestCSVReaderParsesOutputOfEncodingCSV(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		cell := rapid.StringOfN(rapid.SampledFrom([]rune("aé\" ,;\t|\n")), 0, 8, -1).
			Filter(func(value string) bool { return value == strings.TrimSpace(value) })
		records := rapid.SliceOfN(rapid.SliceOfN(cell, 2, 4), 1, 4).Draw(t, "records")
		delimiter := rapid.SampledFrom(delimiters).Draw(t, "delimiter")
		var content strings.Builder
		writer := csv.NewWriter(&content)
		writer.Comma = rune(delimiter)
		if err := writer.WriteAll(records); err != nil {
			t.Fatal(err)
		}

		reader := newCSVReader(content.String(), delimiter)
		for index, expected := range records {
			actual, err := reader.readRecord()
			if err != nil || actual.number != index+1 || strings.Join(actual.cells, "\x00") != strings.Join(expected, "\x00") {
				t.Fatalf("record %d is %q (error %v), expected %q", actual.number, actual.cells, err, expected)
			}
		}
		if _, err := reader.readRecord(); !errors.Is(err, io.EOF) {
			t.Fatalf("error = %v, expected io.EOF", err)
		}
	})
}

func TestEmptyCellsMayFillTheWidthOfASheet(t *testing.T) {
	file := parseFile(t, strings.ReplaceAll(cleanFile, "\n", strings.Repeat(",", maxCSVColumns-3)+"\n"))
	expectEqual(t, "rows", formatRows(file), cleanDescriptions)
}

func TestFileOfCommasIsRefusedWithBoundedAllocation(t *testing.T) {
	for _, prefix := range []string{"", headerLine} {
		content := prefix + strings.Repeat(",", maxImportBytes-len(prefix))
		expectBoundedAllocation(t, 40<<20, func() { expectImportError(t, content, apperror.ImportTooLarge) })
	}
}
