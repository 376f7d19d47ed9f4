package ocr

import (
	"image"
	"math"
	"slices"
)

const (
	// stripPixels is the width in which a line of text is straight, even on a curled page.
	stripPixels = 96
	// maxInkLuma separates the text of a normalized page from the grain of a table.
	maxInkLuma = 110
	// maxLinePixels exceeds the height of a line of body text. A taller run of ink is a picture or a barcode.
	maxLinePixels = 48
)

// estimateRotation returns the clockwise turn, in degrees, that makes page upright once it is deskewed. It costs a
// fraction of Tesseract's own detection. Text without lower-case Latin letters can be taken for its opposite.
func estimateRotation(page *image.Gray, skewDegrees float64) int {
	rowProfiles, columnProfiles := projectInk(page, skewDegrees)
	rotation, profiles := 0, rowProfiles
	// Ink is concentrated in the direction of the lines.
	if sumSquares(columnProfiles) > sumSquares(rowProfiles) {
		rotation, profiles = 90, columnProfiles
	}
	// Ascenders and capitals are more frequent than descenders.
	if before, after := countInkOutsideLines(profiles); after > before {
		rotation += 180
	}
	return rotation
}

// projectInk counts the ink in each row of each vertical strip of the deskewed page, and in each column of each
// horizontal strip.
func projectInk(page *image.Gray, skewDegrees float64) (rowProfiles, columnProfiles [][]int) {
	sine, cosine := math.Sincos(skewDegrees * math.Pi / 180)
	width, height := page.Rect.Dx(), page.Rect.Dy()
	for range width/stripPixels + 1 {
		rowProfiles = append(rowProfiles, make([]int, height))
	}
	for range height/stripPixels + 1 {
		columnProfiles = append(columnProfiles, make([]int, width))
	}
	for index, luma := range page.Pix {
		if luma > maxInkLuma {
			continue
		}
		x, y := float64(index%page.Stride-width/2), float64(index/page.Stride-height/2)
		column, row := int(x*cosine+y*sine+float64(width/2)), int(y*cosine-x*sine+float64(height/2))
		if image.Pt(column, row).In(page.Rect) {
			rowProfiles[column/stripPixels][row]++
			columnProfiles[row/stripPixels][column]++
		}
	}
	return rowProfiles, columnProfiles
}

// sumSquares measures concentration in bins that are wider than a stroke, and narrower than the gap between lines.
// It omits counts of over three quarters of a strip, which are rules rather than text.
func sumSquares(profiles [][]int) (sum int) {
	const binSize = 6
	for _, profile := range profiles {
		for bin := range slices.Chunk(profile, binSize) {
			binCount := 0
			for _, count := range bin {
				if count <= stripPixels*3/4 {
					binCount += count
				}
			}
			sum += binCount * binCount
		}
	}
	return sum
}

// countInkOutsideLines sums the ink before and after the dense band that the letters of each line share.
func countInkOutsideLines(profiles [][]int) (before, after int) {
	for _, profile := range profiles {
		for start, end := 0, 0; start < len(profile); start = end + 1 {
			for end = start; end < len(profile) && profile[end] > 0; {
				end++
			}
			if end > start && end-start <= maxLinePixels {
				line := slices.Clone(profile[start:end])
				before += countInkBeforeBand(line)
				slices.Reverse(line)
				after += countInkBeforeBand(line)
			}
		}
	}
	return before, after
}

// countInkBeforeBand sums line up to its first count of half of the maximum.
func countInkBeforeBand(line []int) (sum int) {
	peak := slices.Max(line)
	for index := 0; 2*line[index] < peak; index++ {
		sum += line[index]
	}
	return sum
}
