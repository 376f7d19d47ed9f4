package ocr

import (
	"image"
	"math"

	"readdress.app/server/internal/proof"
)

const (
	// minBandHeight, in pixels, is below the height of any legible line.
	minBandHeight = 12
	// maxGapRatio is the widest space within a line, as a multiple of its height. A monospaced font has the widest.
	maxGapRatio = 1.5
)

// band is the area of one line of text, in pixels. Perspective and curl give each line its own slope.
type band struct {
	left, right, height float64
	// The centre line is at y = intercept + slope*x.
	intercept, slope float64
}

// newBand excludes half of the line's rise from the height of box, because slope is only an estimate.
func newBand(box proof.Box, slope float64) band {
	return band{
		left: box.Left, right: box.Right, height: max(minBandHeight, box.Bottom-box.Top-math.Abs(slope)*(box.Right-box.Left)/2),
		intercept: (box.Top + box.Bottom - slope*(box.Left+box.Right)) / 2, slope: slope,
	}
}

func (b band) getMiddleAt(x float64) float64 { return b.intercept + b.slope*x }

func (b band) getAspectRatio() float64 { return (b.right - b.left) / b.height }

// contains reports whether the centre of word is in b.
func (b band) contains(word proof.Word) bool {
	x, y := (word.Left+word.Right)/2, (word.Top+word.Bottom)/2
	return x >= b.left && x <= b.right && math.Abs(y-b.getMiddleAt(x)) <= b.height/2
}

// extendOverInk adds the ink that continues b on page. Tesseract's layout analysis can drop a short word at either end
// of a line, such as a house number.
func (b band) extendOverInk(page *image.Gray) band {
	b.left, b.right = b.findLastInk(page, b.left, -1), b.findLastInk(page, b.right, 1)
	return b
}

// findLastInk moves from start by step until a gap exceeds maxGapRatio, and returns the last column that has ink.
func (b band) findLastInk(page *image.Gray, start, step float64) float64 {
	last := start
	for x := start; math.Abs(x-last) < maxGapRatio*b.height && x >= 0 && x < float64(page.Rect.Dx()); x += step {
		for offset := -b.height / 4; offset < b.height/4; offset++ {
			if interpolateLuma(page, x, b.getMiddleAt(x)+offset) <= maxInkLuma {
				last = x
			}
		}
	}
	return last
}
