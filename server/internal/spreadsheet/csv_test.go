package spreadsheet

import (
	"errors"
	"strings"
	"testing"
	"time"
)

func formatRow(t *testing.T, cells ...string) string {
	t.Helper()
	var output strings.Builder
	writer := NewCSVWriter(&output, "header")
	if err := errors.Join(writer.WriteRow(cells...), writer.Flush()); err != nil {
		t.Fatal(err)
	}
	return output.String()
}

func TestFileHasByteOrderMarkAndCRLF(t *testing.T) {
	actual := formatRow(t, "Muñoz, Ana", `say "hi"`, "a-b@example.com")

	if expected := "\uFEFFheader\r\n\"Muñoz, Ana\",\"say \"\"hi\"\"\",a-b@example.com\r\n"; actual != expected {
		t.Errorf("file = %q, expected %q", actual, expected)
	}
}

func TestFormulaCharactersAreEscaped(t *testing.T) {
	for cell, expected := range map[string]string{
		"=1+1":       "'=1+1",
		"+34 600":    "'+34 600",
		"-2":         "'-2",
		"@SUM(A1)":   "'@SUM(A1)",
		"＝1":         "'＝1",
		" =1":        "' =1",
		"\t=1":       "\"\t'=1\"",
		"Ana;=1;+2":  "Ana;'=1;'+2",
		"Ana;\"=1":   "\"Ana;'\"\"=1\"",
		"first\n=A1": "\"first\r\n'=A1\"",
	} {
		if actual := formatRow(t, cell); actual != "\uFEFFheader\r\n"+expected+"\r\n" {
			t.Errorf("cell %q gives %q, expected the row %q", cell, actual, expected)
		}
	}
}

func TestFormatTimeConvertsToUTC(t *testing.T) {
	instant := time.Date(2027, time.March, 1, 0, 30, 0, 0, time.FixedZone("CET", 3600))

	if actual := FormatTime(instant); actual != "2027-02-28 23:30:00" {
		t.Errorf("time = %q", actual)
	}
}
