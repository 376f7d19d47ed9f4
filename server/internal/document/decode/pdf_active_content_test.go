package decode_test

import (
	"bytes"
	"testing"

	"readdress.app/server/internal/document/decode"
	"readdress.app/server/test/samplefile"
)

func expectActiveContent(t *testing.T, content []byte, expected bool) {
	t.Helper()
	actual, err := decoder.HasActiveContent(t.Context(), newFile(content, decode.MimeTypePDF))
	if err != nil || actual != expected {
		t.Errorf("got %t and the error %v, expected %t", actual, err, expected)
	}
}

func renderPages(t *testing.T, content []byte) []byte {
	t.Helper()
	rendered, err := decoder.RenderPages(t.Context(), newFile(content, decode.MimeTypePDF))
	if err != nil {
		t.Fatal(err)
	}
	return rendered
}

func TestActiveContentIsFoundWhereverItIs(t *testing.T) {
	const script, file = "<< /S /JavaScript /JS (app.alert(1)) >>", "<< /Type /Filespec /F (a.exe) /EF << /F 6 0 R >> >>"
	for name, parts := range map[string]samplefile.PDFParts{
		"document script":               {Catalog: "/Names << /JavaScript << /Names [(a) " + script + "] >> >>"},
		"open action":                   {Catalog: "/OpenAction " + script},
		"page action":                   {Page: "/AA << /O " + script + " >>"},
		"link action":                   {Page: "/Annots [<< /Subtype /Link /Rect [0 0 9 9] /A " + script + " >>]"},
		"names with escapes":            {Catalog: "/OpenAction << /S /J#61vaScript /#4AS (app.alert(1)) >>"},
		"after a stream's keywords":     {Catalog: `/A (>>stream\r\n) /OpenAction ` + script},
		"after a parenthesis in a name": {Catalog: "/A /#28 /B#28 1 /OpenAction " + script},
		"after a final backslash":       {Catalog: `/A (a\\) /B <28> /OpenAction ` + script},
		"embedded file":                 {Catalog: "/Names << /EmbeddedFiles << /Names [(a) " + file + "] >> >>"},
		"associated file":               {Catalog: "/AF [" + file + "]"},
		"file annotation":               {Page: "/Annots [<< /Subtype /FileAttachment /Rect [0 0 9 9] /FS " + file + " >>]"},
		"XFA form":                      {Catalog: "/AcroForm << /Fields [] /XFA 6 0 R >>"},
		"launch action":                 {Catalog: "/OpenAction << /S /Launch /F (a.exe) >>"},
	} {
		t.Run(name, func(t *testing.T) { expectActiveContent(t, parts.Build(), true) })
	}
}

func TestActiveContentIsFoundInAnEncryptedObjectStream(t *testing.T) {
	expectActiveContent(t, samplefile.ReadGenerated("encrypted-script.pdf"), true)
}

func TestOrdinaryPDFsHaveNoActiveContent(t *testing.T) {
	for name, content := range map[string][]byte{
		"form":                  samplefile.ReadGenerated("form.pdf"),
		"owner password":        samplefile.ReadGenerated("aes-owner-password.pdf"),
		"web link":              samplefile.PDFParts{Page: "/Annots [<< /Subtype /Link /A << /S /URI /URI (https://a.example) >> >>]"}.Build(),
		"a name in a string":    samplefile.PDFParts{Page: "/Annots [<< /Subtype /Link /A << /S /URI /URI (https://a.example/(1)/EF/3D/) >> >>]"}.Build(),
		"a name in stream data": bytes.Replace(samplefile.PDFParts{Catalog: "/A 6 0 R", Stream: "/JS "}.Build(), []byte("/Subtype /Form"), []byte("/Filter /JPX  "), 1),
	} {
		t.Run(name, func(t *testing.T) { expectActiveContent(t, content, false) })
	}
}

func TestInspectReportsPDFWithScriptAsActive(t *testing.T) {
	properties, err := decoder.Inspect(t.Context(), newFile(samplefile.PDFWithJavaScript("Bill"), ""))

	if err != nil || properties.IsPassivePDF {
		t.Errorf("got %+v and the error %v, expected IsPassivePDF = false", properties, err)
	}
}

func TestRenderedPagesShowTheTextWithoutTheScript(t *testing.T) {
	rendered := renderPages(t, samplefile.PDFWithJavaScript("Electricity bill"))

	expectActiveContent(t, rendered, false)
	expectLineOfText(t, renderPreview(t, rendered, decode.MimeTypePDF))
}

func TestRenderedPagesIncludeEveryPage(t *testing.T) {
	properties, err := decoder.Inspect(t.Context(), newFile(renderPages(t, samplefile.PDFWithPages(3)), ""))

	if err != nil || properties.PageCount != 3 {
		t.Errorf("got %+v and the error %v, expected 3 pages", properties, err)
	}
}

func TestRenderingPagesAgainGivesTheSameBytes(t *testing.T) {
	content := samplefile.PDFWithPages(3)

	if !bytes.Equal(renderPages(t, content), renderPages(t, content)) {
		t.Error("the two results differ")
	}
}
