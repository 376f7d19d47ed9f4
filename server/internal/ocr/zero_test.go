package ocr

import (
	"bytes"
	"image"
	"image/draw"
	"testing"

	"golang.org/x/image/font"
	"golang.org/x/image/font/gofont/gobolditalic"
	"golang.org/x/image/font/gofont/gomono"
	"golang.org/x/image/font/gofont/gomonobold"
	"golang.org/x/image/font/opentype"
	"golang.org/x/image/math/fixed"
)

// drawText sets text at the size of 10 points on an enlarged page.
func drawText(t *testing.T, trueType []byte, text string) *image.Gray {
	t.Helper()
	parsed, err := opentype.Parse(trueType)
	if err != nil {
		t.Fatal(err)
	}
	face, err := opentype.NewFace(parsed, &opentype.FaceOptions{Size: 10, DPI: 250})
	if err != nil {
		t.Fatal(err)
	}
	page := image.NewGray(image.Rect(0, 0, 20+30*len(text), 60))
	draw.Draw(page, page.Rect, image.White, image.Point{}, draw.Src)
	(&font.Drawer{Dst: page, Src: image.Black, Face: face, Dot: fixed.P(10, 40)}).DrawString(text)
	return page
}

func TestSlashOrDotOfAZeroIsErased(t *testing.T) {
	centre := image.Pt(20, 27)
	dotted := drawText(t, gomono.TTF, "0")
	clearZeros(dotted)
	draw.Draw(dotted, image.Rectangle{Min: centre, Max: centre}.Inset(-2), image.Black, image.Point{}, draw.Src)
	for name, page := range map[string]*image.Gray{"slashed": drawText(t, gomono.TTF, "0"), "bold": drawText(t, gomonobold.TTF, "0"), "dotted": dotted} {
		before := page.GrayAt(centre.X, centre.Y).Y
		clearZeros(page)
		if after := page.GrayAt(centre.X, centre.Y).Y; before > 127 || after != 255 {
			t.Errorf("the luma at the centre of the %s zero went from %d to %d", name, before, after)
		}
	}
}

func TestOtherGlyphsWithHolesAreKept(t *testing.T) {
	for index, trueType := range [][]byte{gomono.TTF, gomonobold.TTF, gobolditalic.TTF} {
		for _, glyph := range "4689ABDOPQRabdegopq%&@©®" {
			page := drawText(t, trueType, string(glyph))
			clearZeros(page)
			if !bytes.Equal(page.Pix, drawText(t, trueType, string(glyph)).Pix) {
				t.Errorf("clearZeros changed %c in font %d", glyph, index)
			}
		}
	}
}
