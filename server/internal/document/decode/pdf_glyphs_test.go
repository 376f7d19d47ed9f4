package decode_test

import (
	"testing"

	"readdress.app/server/internal/document/decode"
	"readdress.app/server/test/samplefile"
)

// No font that PDFium may pick on any host has Cherokee letters.
const (
	undrawableText = "ᏣᎳᎩ"
	undrawableFont = "/Subtype /Type1 /BaseFont /Helvetica /Encoding << /Differences [33 /uni13E3] >>"
)

func TestPreviewDrawsLettersThatTheStandardFontsLack(t *testing.T) {
	for _, baseFont := range []string{"Helvetica", "Helvetica-Bold", "Times-Italic", "Courier"} {
		for _, text := range []string{"Śęź", "ę", "Москва", "Αθήνα", "ễệ"} {
			t.Run(baseFont+" "+text, func(t *testing.T) {
				expectLineOfText(t, renderPreview(t, samplefile.PDFWithUnembeddedText(baseFont, text), decode.MimeTypePDF))
			})
		}
	}
}

func TestTextThatCannotBeDrawnGetsNoPreview(t *testing.T) {
	for name, content := range map[string][]byte{
		"among other text": samplefile.PDFWithUnembeddedText("Helvetica", "12 "+undrawableText),
		"a single letter":  samplefile.PDFParts{Font: undrawableFont, Content: "BT /F1 12 Tf 10 16 Td (!) Tj ET"}.Build(),
		"in an annotation": samplefile.PDFParts{
			Font: undrawableFont, Stream: "BT /F1 12 Tf 10 16 Td (!) Tj ET",
			Page: "/Annots [<< /Subtype /FreeText /F 4 /Rect [0 0 160 40] /AP << /N 6 0 R >> >>]",
		}.Build(),
		"glyph numbers of an absent font": samplefile.PDFParts{
			Content: "BT /F1 12 Tf 10 16 Td <002B0048> Tj ET",
			Font:    "/Subtype /Type0 /BaseFont /Absent /Encoding /Identity-H /DescendantFonts [<< /Subtype /CIDFontType2 /BaseFont /Absent >>]",
		}.Build(),
	} {
		t.Run(name, func(t *testing.T) { expectUnrenderable(t, content, decode.MimeTypePDF) })
	}
}

func TestCharactersThatNeedNoGlyphDoNotPreventAPreview(t *testing.T) {
	for name, content := range map[string][]byte{
		"a tab and a line break": samplefile.PDF("Bill\tdue\r\n"),
		"a symbol":               samplefile.PDFWithUnembeddedText("Helvetica", "Bill ☎"),
		"invisible text": samplefile.PDFParts{
			Font: undrawableFont, Content: "BT /F1 12 Tf 10 16 Td (Bill) Tj 3 Tr (!!) Tj ET",
		}.Build(),
	} {
		t.Run(name, func(t *testing.T) { expectLineOfText(t, renderPreview(t, content, decode.MimeTypePDF)) })
	}
}
