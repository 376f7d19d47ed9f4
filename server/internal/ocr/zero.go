package ocr

import (
	"image"
	"math"
	"slices"
)

const (
	// The area of a hole, in pixels, covers text from about 7 to 20 points.
	minHoleArea = 8
	maxHoleArea = 800
	// minZeroAspectRatio is the height of a zero's inside over its width. That of a, e and © is nearly 1.
	minZeroAspectRatio = 1.5
	// maxHalfAreaRatio is how unequal the two holes of a slashed zero can be.
	maxHalfAreaRatio = 2.5
)

// holeLumas are the levels from which a pixel is paper. Blur closes the holes of bold text, and opens those of thin text.
var holeLumas = []uint8{110, 180}

// hole is the pixels of an area of paper that ink encloses.
type hole []image.Point

// holeFinder visits each pixel of page once.
type holeFinder struct {
	page    *image.Gray
	minLuma uint8
	// fillNumbers is 0 for a pixel that no fill has reached. A number that wraps around can only hide a hole.
	fillNumbers []uint8
	fillNumber  uint8
}

// clearZeros erases the slash or the dot of each zero on an upright page, in place. Tesseract reads such a zero as 6, 8
// or 9, often with full confidence, so no later rule could tell it from those digits.
func clearZeros(page *image.Gray) {
	fillNumbers := make([]uint8, len(page.Pix))
	for _, minLuma := range holeLumas {
		clear(fillNumbers)
		finder := holeFinder{page: page, minLuma: minLuma, fillNumbers: fillNumbers}
		for index := page.Stride; index < len(page.Pix); index++ {
			if page.Pix[index] < minLuma || page.Pix[index-page.Stride] >= minLuma {
				continue
			}
			if inside := finder.findZeroAt(image.Pt(index%page.Stride, index/page.Stride)); !inside.Empty() {
				eraseEllipse(page, inside)
			}
		}
	}
}

// findZeroAt returns the inside of the marked zero whose upper hole has start, or an empty rectangle.
func (f *holeFinder) findZeroAt(start image.Point) image.Rectangle {
	upper := f.fillHole(start)
	if upper == nil {
		return image.Rectangle{}
	}
	inside := upper.getBounds()
	if !upper.hasDot() {
		lower := f.fillHoleRightOf(upper)
		if lower == nil || !areHalvesOfZero(upper, lower) {
			return image.Rectangle{}
		}
		inside = inside.Union(lower.getBounds())
	}
	if float64(inside.Dy()) < minZeroAspectRatio*float64(inside.Dx()) {
		return image.Rectangle{}
	}
	return inside
}

// fillHole returns the hole that has start, or nil if the paper there is open or was filled before.
func (f *holeFinder) fillHole(start image.Point) hole {
	if f.fillNumbers[f.page.PixOffset(start.X, start.Y)] != 0 {
		return nil
	}
	f.fillNumber = f.fillNumber%math.MaxUint8 + 1
	f.fillNumbers[f.page.PixOffset(start.X, start.Y)] = f.fillNumber
	pixels := hole{start}
	for index := 0; index < len(pixels); index++ {
		for _, step := range [...]image.Point{{-1, 0}, {0, -1}, {1, 0}, {0, 1}} {
			next := pixels[index].Add(step)
			if !next.In(f.page.Rect) || len(pixels) > maxHoleArea {
				return nil
			}
			switch offset := f.page.PixOffset(next.X, next.Y); {
			case f.page.Pix[offset] < f.minLuma, f.fillNumbers[offset] == f.fillNumber:
			case f.fillNumbers[offset] != 0:
				return nil
			default:
				f.fillNumbers[offset], pixels = f.fillNumber, append(pixels, next)
			}
		}
	}
	if len(pixels) < minHoleArea {
		return nil
	}
	return pixels
}

// fillHoleRightOf crosses the ink to the right of the lowest pixel of upper. The holes of 8 and B share no row, so this
// leads from one hole to another only across a slash.
func (f *holeFinder) fillHoleRightOf(upper hole) hole {
	tip := slices.MaxFunc(upper, func(a, b image.Point) int { return f.page.PixOffset(a.X, a.Y) - f.page.PixOffset(b.X, b.Y) })
	for x := tip.X + 1; x < min(f.page.Rect.Max.X, tip.X+upper.getBounds().Dy()); x++ {
		if f.page.GrayAt(x, tip.Y).Y >= f.minLuma {
			return f.fillHole(image.Pt(x, tip.Y))
		}
	}
	return nil
}

// areHalvesOfZero accepts holes of similar size, of which the second is lower, further right, and shares a column.
func areHalvesOfZero(upper, lower hole) bool {
	a, b := upper.getBounds(), lower.getBounds()
	return float64(max(len(upper), len(lower))) <= maxHalfAreaRatio*float64(min(len(upper), len(lower))) &&
		b.Min.Y > a.Min.Y && b.Max.Y > a.Max.Y && b.Min.X >= a.Min.X && b.Max.X >= a.Max.X && b.Min.X < a.Max.X
}

func (h hole) getBounds() (bounds image.Rectangle) {
	for _, pixel := range h {
		bounds = bounds.Union(image.Rect(pixel.X, pixel.Y, pixel.X+1, pixel.Y+1))
	}
	return bounds
}

// hasDot reports whether the centre of h is ink, with h on both sides of it and closely above it, unlike that of ®.
func (h hole) hasDot() bool {
	bounds := h.getBounds()
	centre := bounds.Min.Add(bounds.Size().Div(2))
	return !slices.Contains(h, centre) && slices.Contains(h, centre.Sub(image.Pt(0, bounds.Dy()/4+1))) &&
		slices.ContainsFunc(h, func(p image.Point) bool { return p.Y == centre.Y && p.X < centre.X }) &&
		slices.ContainsFunc(h, func(p image.Point) bool { return p.Y == centre.Y && p.X > centre.X })
}

func eraseEllipse(page *image.Gray, bounds image.Rectangle) {
	for y := range bounds.Dy() {
		for x := range bounds.Dx() {
			if math.Hypot(float64(2*x+1)/float64(bounds.Dx())-1, float64(2*y+1)/float64(bounds.Dy())-1) <= 1 {
				page.Pix[page.PixOffset(bounds.Min.X+x, bounds.Min.Y+y)] = math.MaxUint8
			}
		}
	}
}
