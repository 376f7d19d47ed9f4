package decode

import (
	"errors"
	"fmt"
	"unicode"

	"github.com/klippa-app/go-pdfium/enums"
	"github.com/klippa-app/go-pdfium/references"
	"github.com/klippa-app/go-pdfium/requests"
	"github.com/klippa-app/go-pdfium/structs"
)

var errMissingGlyph = errors.New("no font has a glyph for some of the text")

// checkGlyphs returns errMissingGlyph if PDFium cannot draw a letter or digit of page, which it omits without an
// error. It changes the page, so it is called after rendering: annotations and form fields become content, so that
// their text is checked too.
func (p openPDF) checkGlyphs(page requests.Page) error {
	if _, err := p.instance.FPDFPage_Flatten(&requests.FPDFPage_Flatten{Page: page}); err != nil {
		return fmt.Errorf("flatten page: %w", err)
	}
	objects, err := p.instance.FPDFPage_CountObjects(&requests.FPDFPage_CountObjects{Page: page})
	if err != nil {
		return fmt.Errorf("count objects: %w", err)
	}
	for index := range objects.Count {
		object, err := p.instance.FPDFPage_GetObject(&requests.FPDFPage_GetObject{Page: page, Index: index})
		if err == nil {
			err = p.outlineText(object.PageObject)
		}
		if err != nil {
			return fmt.Errorf("outline object %d: %w", index, err)
		}
	}

	text, err := p.instance.FPDFText_LoadPage(&requests.FPDFText_LoadPage{Page: page})
	if err != nil {
		return fmt.Errorf("load text: %w", err)
	}
	defer func() { _, _ = p.instance.FPDFText_ClosePage(&requests.FPDFText_ClosePage{TextPage: text.TextPage}) }()
	characters, err := p.instance.FPDFText_CountChars(&requests.FPDFText_CountChars{TextPage: text.TextPage})
	if err != nil {
		return fmt.Errorf("count characters: %w", err)
	}
	for index := range characters.Count {
		if err := p.checkGlyph(text.TextPage, index); err != nil {
			return err
		}
	}
	return nil
}

// outlineText gives the filled text in object an outline. Text extraction skips an object without width, such as one
// that has only a missing glyph, and an outline adds to the width.
func (p openPDF) outlineText(object references.FPDF_PAGEOBJECT) error {
	if err := p.ctx.Err(); err != nil {
		return err
	}
	objectType, err := p.instance.FPDFPageObj_GetType(&requests.FPDFPageObj_GetType{PageObject: object})
	if err != nil {
		return err
	}
	switch objectType.Type {
	case enums.FPDF_PAGEOBJ_TEXT:
		mode, err := p.instance.FPDFTextObj_GetTextRenderMode(&requests.FPDFTextObj_GetTextRenderMode{PageObject: object})
		if err != nil || mode.TextRenderMode != enums.FPDF_TEXTRENDERMODE_FILL {
			return err
		}
		_, modeError := p.instance.FPDFTextObj_SetTextRenderMode(&requests.FPDFTextObj_SetTextRenderMode{
			PageObject: object, TextRenderMode: enums.FPDF_TEXTRENDERMODE_FILL_STROKE,
		})
		_, widthError := p.instance.FPDFPageObj_SetStrokeWidth(&requests.FPDFPageObj_SetStrokeWidth{PageObject: object, StrokeWidth: 1})
		// The identity transform makes PDFium compute the bounds again.
		_, transformError := p.instance.FPDFPageObj_Transform(&requests.FPDFPageObj_Transform{
			PageObject: object, Transform: structs.FPDF_FS_MATRIX{A: 1, D: 1},
		})
		return errors.Join(modeError, widthError, transformError)
	case enums.FPDF_PAGEOBJ_FORM:
		children, err := p.instance.FPDFFormObj_CountObjects(&requests.FPDFFormObj_CountObjects{PageObject: object})
		if err != nil {
			return err
		}
		for index := range children.Count {
			child, err := p.instance.FPDFFormObj_GetObject(&requests.FPDFFormObj_GetObject{PageObject: object, Index: uint64(index)})
			if err == nil {
				err = p.outlineText(child.PageObject)
			}
			if err != nil {
				return err
			}
		}
	}
	return nil
}

func (p openPDF) checkGlyph(text references.FPDF_TEXTPAGE, index int) error {
	if err := p.ctx.Err(); err != nil {
		return err
	}
	character, unicodeError := p.instance.FPDFText_GetUnicode(&requests.FPDFText_GetUnicode{TextPage: text, Index: index})
	mapping, mappingError := p.instance.FPDFText_HasUnicodeMapError(&requests.FPDFText_HasUnicodeMapError{TextPage: text, Index: index})
	if err := errors.Join(unicodeError, mappingError); err != nil {
		return fmt.Errorf("read character %d: %w", index, err)
	}
	// The built-in fonts cover ASCII, and a missing bullet or other symbol does not change a name or an address.
	codePoint := rune(character.Unicode)
	needsCheck := codePoint > unicode.MaxASCII && unicode.In(codePoint, unicode.Letter, unicode.Number, unicode.Mark)
	// Without a mapping to Unicode, PDFium reports the character's code. Writers leave tabs and line breaks in text.
	isUnknown := mapping.HasUnicodeMapError && !unicode.IsSpace(codePoint) && !unicode.IsControl(codePoint)
	if !needsCheck && !isUnknown {
		return nil
	}

	object, err := p.instance.FPDFText_GetTextObject(&requests.FPDFText_GetTextObject{TextPage: text, Index: index})
	if err != nil {
		return fmt.Errorf("get the object of character %d: %w", index, err)
	}
	mode, modeError := p.instance.FPDFTextObj_GetTextRenderMode(&requests.FPDFTextObj_GetTextRenderMode{PageObject: object.TextObject})
	font, fontError := p.instance.FPDFTextObj_GetFont(&requests.FPDFTextObj_GetFont{PageObject: object.TextObject})
	if err := errors.Join(modeError, fontError); err != nil {
		return fmt.Errorf("get the font of character %d: %w", index, err)
	}
	// Scanners add the recognized text invisibly.
	if mode.TextRenderMode == enums.FPDF_TEXTRENDERMODE_INVISIBLE || !p.isSubstituted(font.Font) {
		return nil
	}
	if isUnknown || !p.hasGlyph(font.Font, codePoint) {
		return errMissingGlyph
	}
	return nil
}

// isSubstituted reports whether the PDF lacks the glyphs of font, so that PDFium takes them from another font.
func (p openPDF) isSubstituted(font references.FPDF_FONT) bool {
	response, err := p.instance.FPDFFont_GetIsEmbedded(&requests.FPDFFont_GetIsEmbedded{Font: font})
	if err == nil && response.IsEmbedded {
		return false
	}
	// A Type 3 font defines its glyphs in the PDF, but counts as not embedded. Only such a font has no family.
	family, err := p.instance.FPDFFont_GetFamilyName(&requests.FPDFFont_GetFamilyName{Font: font})
	return err == nil && family.FamilyName != ""
}

func (p openPDF) hasGlyph(font references.FPDF_FONT, codePoint rune) bool {
	_, err := p.instance.FPDFFont_GetGlyphPath(&requests.FPDFFont_GetGlyphPath{Font: font, Glyph: uint32(codePoint), FontSize: 1})
	return err == nil
}
