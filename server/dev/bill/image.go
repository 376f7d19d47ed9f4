package bill

import (
	"bytes"
	"errors"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"image/png"

	"golang.org/x/image/font"
	"golang.org/x/image/font/gofont/gobold"
	"golang.org/x/image/font/gofont/goregular"
	"golang.org/x/image/font/opentype"
	"golang.org/x/image/math/fixed"
)

const pixelsPerPoint = 1.5

// imageCanvas collects its drawing errors in err.
type imageCanvas struct {
	pixels *image.RGBA
	err    error
}

func (b Bill) renderImage(extension string) ([]byte, error) {
	page := &imageCanvas{pixels: image.NewRGBA(image.Rect(0, 0, toPixels(pageWidth), toPixels(pageHeight)))}
	page.fillRectangle(0, 0, pageWidth, pageHeight, color.RGBA{0xFF, 0xFF, 0xFF, 0xFF})
	b.drawSummaryPage(page)

	var output bytes.Buffer
	var err error
	if extension == ".png" {
		err = png.Encode(&output, page.pixels)
	} else {
		err = jpeg.Encode(&output, page.pixels, nil)
	}
	return output.Bytes(), errors.Join(page.err, err)
}

func (c *imageCanvas) drawText(x, y float64, style textStyle, text string) {
	face, err := loadFace(style)
	if err != nil {
		c.err = errors.Join(c.err, err)
		return
	}
	drawer := font.Drawer{
		Dst:  c.pixels,
		Src:  image.NewUniform(style.color),
		Face: face,
		Dot:  fixed.P(toPixels(x), toPixels(y)),
	}
	drawer.DrawString(text)
}

func (c *imageCanvas) fillRectangle(x, y, width, height float64, fill color.RGBA) {
	bounds := image.Rect(toPixels(x), toPixels(y), toPixels(x+width), toPixels(y+height))
	draw.Draw(c.pixels, bounds, image.NewUniform(fill), image.Point{}, draw.Src)
}

func loadFace(style textStyle) (font.Face, error) {
	fontData := goregular.TTF
	if style.isBold {
		fontData = gobold.TTF
	}
	parsedFont, err := opentype.Parse(fontData)
	if err != nil {
		return nil, err
	}
	return opentype.NewFace(parsedFont, &opentype.FaceOptions{Size: style.size, DPI: 72 * pixelsPerPoint})
}

func toPixels(points float64) int { return int(points * pixelsPerPoint) }
