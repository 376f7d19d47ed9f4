package ocr

import (
	"image"
	"slices"
)

const (
	// cellPixels is the side of the squares in which the background is estimated. Their mean has little noise.
	cellPixels = 4
	// closingRadiusCells exceeds half of the height of a line of body text.
	closingRadiusCells = 5
	// minBackgroundLuma limits the amplification of noise in dark areas.
	minBackgroundLuma = 64
	// maxTablePercent is the brightness, relative to the paper, below which a background is taken for the table.
	maxTablePercent = 45
)

// normalizeLighting returns photo with a white background everywhere, including in shadows and around the page.
// Tesseract otherwise takes a page on a dark table for one picture, and spends its time on the table's noise.
func normalizeLighting(photo *image.Gray) *image.Gray {
	background := estimateBackground(photo)
	// The 90th percentile is the paper, and no reflection.
	paperLuma := int(slices.Sorted(slices.Values(background.Pix))[len(background.Pix)*9/10])
	normalized := image.NewGray(image.Rectangle{Max: photo.Rect.Size()})
	forEachRow(normalized, func(y int) {
		for x := range normalized.Rect.Dx() {
			backgroundLuma := int(interpolateLuma(background, (float64(x)+0.5)/cellPixels, (float64(y)+0.5)/cellPixels))
			darkness := max(0, backgroundLuma-int(photo.Pix[y*photo.Stride+x]))
			if 100*backgroundLuma < maxTablePercent*paperLuma {
				backgroundLuma = paperLuma // The table's grain is not amplified.
			}
			normalized.Pix[y*normalized.Stride+x] = uint8(255 - 255*darkness/max(backgroundLuma, minBackgroundLuma))
		}
	})
	return normalized
}

// estimateBackground is a morphological closing, which removes dark features as small as text. It then shrinks bright
// areas by one more cell, so that the edge of the page leaves no line. The result has one pixel for each cell.
func estimateBackground(photo *image.Gray) *image.Gray {
	return filterSquares(filterSquares(averageCells(photo), closingRadiusCells, slices.Max), closingRadiusCells+1, slices.Min)
}

// filterSquares applies selectLuma to the square around each pixel.
func filterSquares(source *image.Gray, radius int, selectLuma func(window []uint8) uint8) *image.Gray {
	return filterRowsAndTranspose(filterRowsAndTranspose(source, radius, selectLuma), radius, selectLuma)
}

// averageCells returns the mean of each cell. A partial cell at an edge repeats its last row or column.
func averageCells(photo *image.Gray) *image.Gray {
	size := photo.Rect.Size()
	cells := image.NewGray(image.Rect(0, 0, (size.X+cellPixels-1)/cellPixels, (size.Y+cellPixels-1)/cellPixels))
	for index := range cells.Pix {
		left, top, lumaSum := index%cells.Stride*cellPixels, index/cells.Stride*cellPixels, 0
		for y := top; y < top+cellPixels; y++ {
			for x := left; x < left+cellPixels; x++ {
				lumaSum += int(photo.Pix[min(y, size.Y-1)*photo.Stride+min(x, size.X-1)])
			}
		}
		cells.Pix[index] = uint8(lumaSum / (cellPixels * cellPixels))
	}
	return cells
}

// filterRowsAndTranspose applies selectLuma to the window around each pixel of a row.
func filterRowsAndTranspose(source *image.Gray, radius int, selectLuma func(window []uint8) uint8) *image.Gray {
	size := source.Rect.Size()
	filtered := image.NewGray(image.Rect(0, 0, size.Y, size.X))
	for y := range size.Y {
		row := source.Pix[y*source.Stride:][:size.X]
		for x := range row {
			filtered.Pix[x*filtered.Stride+y] = selectLuma(row[max(0, x-radius):min(size.X, x+radius+1)])
		}
	}
	return filtered
}
