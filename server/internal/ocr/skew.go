package ocr

import (
	"image"
	"image/color"
	"image/draw"
	"math"

	"github.com/kovidgoyal/imaging"
)

const (
	maxSkewDegrees  = 15
	skewStepDegrees = 0.25
	// minSkewDegrees is the least skew that is worth the blur of a rotation.
	minSkewDegrees = 1
	// inkRadius, in pixels, exceeds the stroke of body text.
	inkRadius = 6
	// maxInkRatio is the brightness of ink relative to the paper around it.
	maxInkRatio = 0.75
	// maxInkCount bounds the work for an image that is all texture.
	maxInkCount = 100_000
	binPixels   = 4
)

// Deskew returns source turned counterclockwise by degrees, on a canvas that fits it. The canvas has the brightness of
// the corners.
func Deskew(source image.Image, degrees float64) image.Image {
	if degrees == 0 {
		return source
	}
	bounds, lumaSum := source.Bounds(), 0
	for _, x := range []int{bounds.Min.X, bounds.Max.X - 1} {
		for _, y := range []int{bounds.Min.Y, bounds.Max.Y - 1} {
			lumaSum += int(color.GrayModel.Convert(source.At(x, y)).(color.Gray).Y)
		}
	}
	return imaging.Rotate(source, degrees, color.Gray{Y: uint8(lumaSum / 4)})
}

// toGray shares the pixels of a JPEG.
func toGray(source image.Image) *image.Gray {
	if photo, isYCbCr := source.(*image.YCbCr); isYCbCr {
		return &image.Gray{Pix: photo.Y, Stride: photo.YStride, Rect: photo.Rect}
	}
	gray := image.NewGray(source.Bounds())
	draw.Draw(gray, gray.Rect, source, gray.Rect.Min, draw.Src)
	return gray
}

// estimateSkew returns the angle for Deskew at which the ink falls into the fewest rows, or columns if the page is
// sideways. Tesseract otherwise cuts the long lines of a skewed page into pieces.
func estimateSkew(page *image.Gray) float64 {
	ink := findInk(page)
	reach := page.Rect.Dx() + page.Rect.Dy()
	bestDegrees, bestScore := 0.0, 0
	for degrees := -float64(maxSkewDegrees); degrees <= maxSkewDegrees; degrees += skewStepDegrees {
		sine, cosine := math.Sincos(degrees * math.Pi / 180)
		rows, columns := make([]int, 2*reach/binPixels+1), make([]int, 2*reach/binPixels+1)
		for _, point := range ink {
			x, y := float64(point.X), float64(point.Y)
			rows[(int(y*cosine-x*sine)+reach)/binPixels]++
			columns[(int(x*cosine+y*sine)+reach)/binPixels]++
		}
		if score := max(sumSquaredSteps(rows), sumSquaredSteps(columns)); score > bestScore {
			bestDegrees, bestScore = degrees, score
		}
	}
	if math.Abs(bestDegrees) < minSkewDegrees {
		return 0
	}
	return bestDegrees
}

// findInk samples the pixels that are darker than all four of their neighbours, which the edge of a page and a rule are not.
func findInk(page *image.Gray) []image.Point {
	var ink []image.Point
	for y := inkRadius; y < page.Rect.Dy()-inkRadius; y++ {
		for x := inkRadius + y%2; x < page.Rect.Dx()-inkRadius && len(ink) < maxInkCount; x += 2 {
			offset := y*page.Stride + x
			paper := min(page.Pix[offset-inkRadius], page.Pix[offset+inkRadius],
				page.Pix[offset-inkRadius*page.Stride], page.Pix[offset+inkRadius*page.Stride])
			if float64(page.Pix[offset]) < maxInkRatio*float64(paper) {
				ink = append(ink, image.Pt(x, y))
			}
		}
	}
	return ink
}

func sumSquaredSteps(counts []int) (sum int) {
	for index := 1; index < len(counts); index++ {
		step := counts[index] - counts[index-1]
		sum += step * step
	}
	return sum
}
