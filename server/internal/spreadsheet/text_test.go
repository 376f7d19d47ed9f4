package spreadsheet

import "testing"

func TestFormatTextMarksValuesThatExcelConverts(t *testing.T) {
	for _, value := range []string{
		"00482211", "4000123412341234", "+447700900123", "12-03", "1/2", "12E5", "1.50", "MAR-12", "12 March", "2 A", "5%", "(12)",
	} {
		if actual := FormatText(value); actual != "'"+value {
			t.Errorf("FormatText(%q) = %q, expected a leading apostrophe", value, actual)
		}
	}
}

func TestFormatTextKeepsOtherValues(t *testing.T) {
	for _, value := range []string{"", "12345678", "48 Alder Grove", "E1 6AN", "May", "12 Market", "2A", "AB-0012"} {
		if actual := FormatText(value); actual != value {
			t.Errorf("FormatText(%q) = %q, expected no change", value, actual)
		}
	}
}
