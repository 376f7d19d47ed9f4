package account

import (
	"strings"
	"testing"

	"readdress.app/server/internal/postgres/db"
)

func TestExportPathIsSafeToExtract(t *testing.T) {
	for fileName, expected := range map[string]string{
		"Water bill.pdf":         "documents/007-Water bill.pdf",
		"請求書 März.PDF":           "documents/007-請求書 März.pdf",
		"../..\\bill.pdf":        "documents/007-______bill.pdf",
		"bill.exe":               "documents/007-bill.pdf",
		`a:b*c?"<>|`:             "documents/007-a_b_c_____.pdf",
		"CON":                    "documents/007-CON.pdf",
		strings.Repeat("東", 120): "documents/007-" + strings.Repeat("東", 50) + ".pdf",
	} {
		actual := buildExportPath(7, db.Document{FileName: fileName, MimeType: "application/pdf"})
		if actual != expected {
			t.Errorf("buildExportPath(%q) = %q, expected %q", fileName, actual, expected)
		}
	}
}
