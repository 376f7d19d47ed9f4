package decode

import (
	"errors"
	"fmt"
	"image"
	"math"
	"unicode"

	"github.com/klippa-app/go-pdfium/enums"
	"github.com/klippa-app/go-pdfium/references"
	"github.com/klippa-app/go-pdfium/requests"

	"readdress.app/server/internal/proof"
)

const (
	// textUnitsPerPoint is the resolution of a word's position, which PDFium rounds to whole units.
	textUnitsPerPoint = 10
	// scanPixelsPerPoint is 216 dpi, which getPreviewSize reduces to about 200 for an A4 page.
	scanPixelsPerPoint = 3
	// maxScanWordCount allows for the stamp that a scanning app adds as text.
	maxScanWordCount = 20
	// minScanCoverage is the part of a page that the image of a scan covers at least.
	minScanCoverage = 0.25
)

// pdfWord is a word in the page's own coordinates, whose y axis points up.
type pdfWord struct {
	characters []rune
	firstIndex int
	box        proof.Box
}

// readPages returns the first pages, and the indexes of those that are scans.
func (p openPDF) readPages() (pages []proof.Page, scanIndexes []int, err error) {
	pageCount, err := p.countPages()
	if err != nil {
		return nil, nil, err
	}
	for index := range min(pageCount, proof.MaxPageCount) {
		page, err := p.readPage(index)
		if err != nil {
			return nil, nil, fmt.Errorf("read page %d: %w", index, err)
		}
		if pages = append(pages, page); len(page.Words) <= maxScanWordCount && p.isScan(index, page) {
			scanIndexes = append(scanIndexes, index)
		}
	}
	return pages, scanIndexes, nil
}

func (p openPDF) getPage(index int) requests.Page {
	return requests.Page{ByIndex: &requests.PageByIndex{Document: p.document, Index: index}}
}

// readPage omits text that lies outside the page, and invisible text, which a scanner's own recognition has added.
func (p openPDF) readPage(index int) (proof.Page, error) {
	points, sizeError := p.instance.FPDF_GetPageSizeByIndex(&requests.FPDF_GetPageSizeByIndex{Document: p.document, Index: index})
	// Flattening makes the values of form fields part of the text.
	_, flattenError := p.instance.FPDFPage_Flatten(&requests.FPDFPage_Flatten{Page: p.getPage(index)})
	text, textError := p.instance.FPDFText_LoadPage(&requests.FPDFText_LoadPage{Page: p.getPage(index)})
	if err := errors.Join(sizeError, flattenError, textError); err != nil {
		return proof.Page{}, err
	}
	defer func() { _, _ = p.instance.FPDFText_ClosePage(&requests.FPDFText_ClosePage{TextPage: text.TextPage}) }()
	words, err := p.readWords(text.TextPage)
	if err != nil {
		return proof.Page{}, err
	}

	page := proof.Page{Width: math.Round(points.Width * textUnitsPerPoint), Height: math.Round(points.Height * textUnitsPerPoint)}
	for _, word := range words {
		box, err := p.toRenderedBox(index, page, word.box)
		if err != nil {
			return proof.Page{}, err
		}
		if box.Left >= 0 && box.Top >= 0 && box.Right <= page.Width && box.Bottom <= page.Height &&
			box.Left < box.Right && box.Top < box.Bottom && p.isVisible(text.TextPage, word.firstIndex) {
			page.Words = append(page.Words, proof.Word{Text: string(word.characters), Box: box, Confidence: proof.ExactConfidence})
		}
	}
	return page, nil
}

// readWords splits at white space, which PDFium inserts wherever it finds a gap or a new line.
func (p openPDF) readWords(text references.FPDF_TEXTPAGE) ([]pdfWord, error) {
	characters, err := p.instance.FPDFText_CountChars(&requests.FPDFText_CountChars{TextPage: text})
	if err != nil {
		return nil, err
	}
	var words []pdfWord
	isInWord := false
	for index := range min(characters.Count, proof.MaxCharacterCount) {
		character, err := p.instance.FPDFText_GetUnicode(&requests.FPDFText_GetUnicode{TextPage: text, Index: index})
		if err != nil {
			return nil, err
		}
		codePoint := rune(character.Unicode)
		if !unicode.IsGraphic(codePoint) || unicode.IsSpace(codePoint) {
			isInWord = false
			continue
		}
		bounds, err := p.instance.FPDFText_GetCharBox(&requests.FPDFText_GetCharBox{TextPage: text, Index: index})
		if err != nil {
			return nil, err
		}
		box := proof.Box{Left: bounds.Left, Top: bounds.Bottom, Right: bounds.Right, Bottom: bounds.Top}
		if !isInWord {
			words, isInWord = append(words, pdfWord{firstIndex: index, box: box}), true
		}
		word := &words[len(words)-1]
		word.characters, word.box = append(word.characters, codePoint), word.box.Union(box)
	}
	return words, nil
}

// toRenderedBox applies the page's crop box and rotation to box.
func (p openPDF) toRenderedBox(index int, page proof.Page, box proof.Box) (proof.Box, error) {
	var corners [2]proof.Box
	for cornerIndex, point := range [2][2]float64{{box.Left, box.Top}, {box.Right, box.Bottom}} {
		device, err := p.instance.FPDF_PageToDevice(&requests.FPDF_PageToDevice{
			Page: p.getPage(index), SizeX: int(page.Width), SizeY: int(page.Height), PageX: point[0], PageY: point[1],
		})
		if err != nil {
			return proof.Box{}, err
		}
		x, y := float64(device.DeviceX), float64(device.DeviceY)
		corners[cornerIndex] = proof.Box{Left: x, Top: y, Right: x, Bottom: y}
	}
	return corners[0].Union(corners[1]), nil
}

func (p openPDF) isVisible(text references.FPDF_TEXTPAGE, characterIndex int) bool {
	object, err := p.instance.FPDFText_GetTextObject(&requests.FPDFText_GetTextObject{TextPage: text, Index: characterIndex})
	if err != nil {
		return false
	}
	mode, err := p.instance.FPDFTextObj_GetTextRenderMode(&requests.FPDFTextObj_GetTextRenderMode{PageObject: object.TextObject})
	return err == nil && mode.TextRenderMode != enums.FPDF_TEXTRENDERMODE_INVISIBLE
}

// isScan reports whether a page has content but no words, or a large image. A form object may contain one.
func (p openPDF) isScan(index int, page proof.Page) bool {
	objects, err := p.instance.FPDFPage_CountObjects(&requests.FPDFPage_CountObjects{Page: p.getPage(index)})
	if err != nil || len(page.Words) == 0 {
		return err == nil && objects.Count > 0
	}
	minArea := minScanCoverage * page.Width * page.Height / (textUnitsPerPoint * textUnitsPerPoint)
	for objectIndex := range objects.Count {
		if p.ctx.Err() != nil {
			return false
		}
		object, err := p.instance.FPDFPage_GetObject(&requests.FPDFPage_GetObject{Page: p.getPage(index), Index: objectIndex})
		if err != nil {
			return false
		}
		objectType, typeError := p.instance.FPDFPageObj_GetType(&requests.FPDFPageObj_GetType{PageObject: object.PageObject})
		bounds, boundsError := p.instance.FPDFPageObj_GetBounds(&requests.FPDFPageObj_GetBounds{PageObject: object.PageObject})
		if errors.Join(typeError, boundsError) == nil && float64((bounds.Right-bounds.Left)*(bounds.Top-bounds.Bottom)) >= minArea &&
			(objectType.Type == enums.FPDF_PAGEOBJ_IMAGE || objectType.Type == enums.FPDF_PAGEOBJ_FORM) {
			return true
		}
	}
	return false
}

// renderScan returns a JPEG of more pixels than renderPage does, since recognition needs them for small print.
func (p openPDF) renderScan(index int) (scan []byte, err error) {
	points, err := p.instance.FPDF_GetPageSizeByIndex(&requests.FPDF_GetPageSizeByIndex{Document: p.document, Index: index})
	if err != nil {
		return nil, fmt.Errorf("get the size of page %d: %w", index, err)
	}
	size := getPreviewSize(image.Pt(max(1, int(points.Width*scanPixelsPerPoint)), max(1, int(points.Height*scanPixelsPerPoint))))
	err = withPageBitmap(p.instance, requests.RenderPageInPixels{Page: p.getPage(index)}, size, func(bitmap *image.NRGBA) (err error) {
		scan, err = encodePreview(bitmap)
		return err
	})
	return scan, err
}
