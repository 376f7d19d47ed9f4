package ocr

import (
	"image"
	"slices"

	"github.com/kovidgoyal/imaging"
)

const (
	// cellPixels is the side of the squares in which the background is estimated. Their mean has little noise.
	cellPixels = 4
	// closingRadiusCells exceeds half of the height of a line of body text.
	closingRadiusCells = 5
	// minBackgroundLuma limits the amplification of noise in dark areas.
	minBackgroundLuma = 64
)

// normalizeLighting returns photo with a white background everywhere, including in shadows and around the page.
// Tesseract otherwise takes a page on a dark table for one picture, and spends its time on the table's noise.
func normalizeLighting(photo *image.Gray) *image.Gray {
	background := estimateBackground(photo)
	normalized := image.NewGray(background.Rect)
	for y := range normalized.Rect.Dy() {
		for x := range normalized.Rect.Dx() {
			backgroundLuma := int(background.Pix[y*background.Stride+x])
			darkness := max(0, backgroundLuma-int(photo.Pix[y*photo.Stride+x]))
			normalized.Pix[y*normalized.Stride+x] = uint8(255 - 255*darkness/max(backgroundLuma, minBackgroundLuma))
		}
	}
	return normalized
}

// estimateBackground is a morphological closing: it removes dark features as small as text, and moves no other edge.
func estimateBackground(photo *image.Gray) *image.Gray {
	size := photo.Rect.Size()
	cells := toGray(imaging.Resize(photo, max(1, size.X/cellPixels), max(1, size.Y/cellPixels), imaging.Box))
	for _, selectLuma := range []func([]uint8) uint8{slices.Max[[]uint8], slices.Min[[]uint8]} {
		cells = filterRowsAndTranspose(filterRowsAndTranspose(cells, selectLuma), selectLuma)
	}
	return toGray(imaging.Resize(cells, size.X, size.Y, imaging.Linear))
}

// filterRowsAndTranspose applies selectLuma to the window around each pixel of a row. Two calls cover a square.
func filterRowsAndTranspose(source *image.Gray, selectLuma func(window []uint8) uint8) *image.Gray {
	size := source.Rect.Size()
	filtered := image.NewGray(image.Rect(0, 0, size.Y, size.X))
	for y := range size.Y {
		row := source.Pix[y*source.Stride:][:size.X]
		for x := range row {
			filtered.Pix[x*filtered.Stride+y] = selectLuma(row[max(0, x-closingRadiusCells):min(size.X, x+closingRadiusCells+1)])
		}
	}
	return filtered
}
