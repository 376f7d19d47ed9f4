package ocr

import (
	"image"
	"math"
	"slices"
)

const (
	// The area of a hole, in pixels, covers text from about 7 to 20 points.
	minHoleArea = 4
	maxHoleArea = 800
	// minZeroAspectRatio is the height of a zero's inside over its width. That of a, e and © is nearly 1.
	minZeroAspectRatio = 1.5
	// maxHalfAreaRatio is how unequal the two holes of a slashed zero can be.
	maxHalfAreaRatio = 2.5
	// minSlashSlant lies between the slant of the holes of 8, B and g, up to 0.3, and that of a slashed zero.
	minSlashSlant = 0.42
)

// holeLumas are the levels from which a pixel is paper. Blur closes the holes of bold text, and opens those of thin text.
var holeLumas = []uint8{110, 170, 205}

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
		lower := f.fillHoleBelow(upper)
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

// fillHoleBelow returns the hole that one stroke separates from the right half of upper, or nil.
func (f *holeFinder) fillHoleBelow(upper hole) hole {
	bounds := upper.getBounds()
	for x := bounds.Min.X + bounds.Dx()/2; x < bounds.Max.X; x++ {
		for y := bounds.Min.Y + bounds.Dy()/2; y < min(f.page.Rect.Max.Y, bounds.Max.Y+bounds.Dy()); y++ {
			if f.page.GrayAt(x, y).Y < f.minLuma {
				continue
			}
			if lower := f.fillHole(image.Pt(x, y)); lower != nil {
				return lower
			}
		}
	}
	return nil
}

// areHalvesOfZero accepts holes of similar size that lean to the right more than the glyph does. Those of an italic 8
// lean only as much as the line between their centres.
func areHalvesOfZero(upper, lower hole) bool {
	upperX, upperY := upper.getCentre()
	lowerX, lowerY := lower.getCentre()
	if lowerY-upperY <= math.Abs(lowerX-upperX) || float64(max(len(upper), len(lower))) > maxHalfAreaRatio*float64(min(len(upper), len(lower))) {
		return false
	}
	glyphSlant, upperSlant, lowerSlant := (upperX-lowerX)/(lowerY-upperY), upper.getSlant(), lower.getSlant()
	return min(upperSlant, lowerSlant) > minSlashSlant/2 && (upperSlant+lowerSlant)/2-glyphSlant >= minSlashSlant
}

func (h hole) getCentre() (x, y float64) {
	var sum image.Point
	for _, pixel := range h {
		sum = sum.Add(pixel)
	}
	return float64(sum.X) / float64(len(h)), float64(sum.Y) / float64(len(h))
}

// getSlant correlates the columns of h with their height: it is 1 for the shape of a slash, and 0 for a symmetric one.
func (h hole) getSlant() float64 {
	centreX, centreY := h.getCentre()
	var sumXX, sumYY, sumXY float64
	for _, pixel := range h {
		x, y := float64(pixel.X)-centreX, centreY-float64(pixel.Y)
		sumXX, sumYY, sumXY = sumXX+x*x, sumYY+y*y, sumXY+x*y
	}
	return sumXY / math.Sqrt(sumXX*sumYY+1)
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
