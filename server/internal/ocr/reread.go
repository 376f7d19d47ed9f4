package ocr

import (
	"bytes"
	"image"
	"math"
	"regexp"
	"slices"
	"strings"
	"unicode"

	"readdress.app/server/internal/proof"
	"readdress.app/server/internal/sliceutil"
)

const (
	// minTrustedConfidence exempts a word without digits from further readings.
	minTrustedConfidence = 90

	// These bound the time and the memory of the further readings. A line has about two characters for each unit of
	// its aspect ratio.
	maxRereadLineCount  = 24
	maxLineAspectRatio  = 64
	maxTotalAspectRatio = 220

	// rowHeight, in pixels, leaves a clear gap between the rows of a sheet.
	rowHeight = 64
	// condensingFactor scales the width of a row. Tesseract reads blurred text better condensed, and faster.
	condensingFactor = 0.85
	// The margins of a line, as multiples of its height, keep the blurred edges of its letters and omit its neighbours.
	horizontalMargin = 0.25
	verticalMargin   = 0.08
)

// decimalPattern matches amounts and dates, which fill the tables of a bill and are no part of an address.
var decimalPattern = regexp.MustCompile(`\d[.,]\d\d`)

// rowStyle is one way to draw a line. shear is the shift to the right for each pixel of height.
type rowStyle struct{ textHeight, shear float64 }

// rowStyles differ from the page and from each other, so that Tesseract rarely makes the same error in two readings.
var rowStyles = []rowStyle{{textHeight: 32, shear: 0.15}, {textHeight: 46}}

// sheetRow shows a line of the page, level and in one style, at top on a sheet.
type sheetRow struct {
	band
	rowStyle
	top int
}

// rereadLines reads the doubtful lines of page once more in each of rowStyles, all on one sheet, and returns words with
// the result of a vote in those lines.
func rereadLines(reader *process, page *image.Gray, words []proof.Word, lines []band) ([]proof.Word, error) {
	var rows []sheetRow
	for _, line := range selectDoubtfulLines(page, words, lines) {
		for _, style := range rowStyles {
			rows = append(rows, sheetRow{band: line, rowStyle: style, top: len(rows) * rowHeight})
		}
	}
	if len(rows) == 0 {
		return words, nil
	}
	sheet, _, err := reader.recognizeWords(drawSheet(page, rows))
	if err != nil {
		return nil, err
	}
	for lineRows := range slices.Chunk(rows, len(rowStyles)) {
		line := lineRows[0].band
		readings := [][]proof.Word{sliceutil.Filter(words, line.contains)}
		for _, row := range lineRows {
			readings = append(readings, row.extractWords(sheet.Words))
		}
		if index := slices.IndexFunc(words, line.contains); index >= 0 {
			words = slices.Insert(slices.DeleteFunc(words, line.contains), index, mergeReadings(readings)...)
		}
	}
	return words, nil
}

// selectDoubtfulLines returns the first lines that have unread ink, a doubtful word, or a digit, of which Tesseract can
// be wrongly sure.
func selectDoubtfulLines(page *image.Gray, words []proof.Word, lines []band) (selected []band) {
	remainingWords, totalAspectRatio := slices.Clone(words), 0.0
	for _, line := range lines {
		if len(selected) == maxRereadLineCount || totalAspectRatio > maxTotalAspectRatio {
			break
		}
		extended := line.extendOverInk(page)
		lineWords := sliceutil.Filter(remainingWords, extended.contains)
		hasUnreadInk := extended.getAspectRatio() > line.getAspectRatio()+0.5
		if len(lineWords) > 0 && extended.getAspectRatio() <= maxLineAspectRatio && (hasUnreadInk || slices.ContainsFunc(lineWords, isDoubtful)) {
			selected, totalAspectRatio = append(selected, extended), totalAspectRatio+extended.getAspectRatio()
			remainingWords = slices.DeleteFunc(remainingWords, extended.contains)
		}
	}
	return selected
}

func isDoubtful(word proof.Word) bool {
	return word.Confidence < minTrustedConfidence || strings.ContainsFunc(word.Text, unicode.IsDigit) && !decimalPattern.MatchString(word.Text)
}

func drawSheet(page *image.Gray, rows []sheetRow) *image.Gray {
	width := 0
	for _, row := range rows {
		width = max(width, int(row.getAspectRatio()*row.textHeight*condensingFactor)+rowHeight)
	}
	sheet := &image.Gray{Pix: bytes.Repeat([]byte{255}, width*rowHeight*len(rows)), Stride: width, Rect: image.Rect(0, 0, width, rowHeight*len(rows))}
	for _, row := range rows {
		for y := row.top; y < row.top+rowHeight; y++ {
			for x := range width {
				pageX, pageY := row.mapToPage(float64(x)+0.5, float64(y)+0.5)
				if pageX >= row.left-horizontalMargin*row.height && pageX <= row.right+horizontalMargin*row.height &&
					math.Abs(pageY-row.getMiddleAt(pageX)) <= (0.5+verticalMargin)*row.height {
					sheet.Pix[y*width+x] = interpolateLuma(page, pageX, pageY)
				}
			}
		}
	}
	return sheet
}

// mapToPage converts a position on the sheet, where the line starts half of rowHeight from the left edge.
func (r sheetRow) mapToPage(x, y float64) (pageX, pageY float64) {
	x, y = x-rowHeight/2, y-float64(r.top)-rowHeight/2
	scale := r.height / r.textHeight
	pageX = r.left + (x+r.shear*y)*scale/condensingFactor
	return pageX, r.getMiddleAt(pageX) + y*scale
}

// extractWords returns the words of r, with their boxes on the page.
func (r sheetRow) extractWords(sheetWords []proof.Word) (words []proof.Word) {
	for _, word := range sheetWords {
		if int(word.Top+word.Bottom)/2/rowHeight == r.top/rowHeight {
			word.Left, word.Top = r.mapToPage(word.Left, word.Top)
			word.Right, word.Bottom = r.mapToPage(word.Right, word.Bottom)
			words = append(words, word)
		}
	}
	return words
}
