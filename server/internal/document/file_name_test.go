package document

import (
	"strings"
	"testing"

	"readdress.app/server/internal/document/decode"
)

func TestCleanFileNameRepairsWhatCannotBeDisplayed(t *testing.T) {
	for input, expected := range map[string]string{
		"Factura de la luz (año).pdf": "Factura de la luz (año).pdf",
		"Mu\u0308nster.pdf":           "Münster.pdf",
		`C:\Scans/2026\bill.pdf`:      "bill.pdf",
		"bill\u202efdp\x00\n.exe":     "billfdp.exe",
		"":                            "document.pdf",
		"../..":                       "document.pdf",
		strings.Repeat("請", 200):      strings.Repeat("請", 120),
	} {
		if actual := cleanFileName(input, decode.MimeTypePDF); actual != expected {
			t.Errorf("cleanFileName(%q) = %q, expected %q", input, actual, expected)
		}
	}
}
