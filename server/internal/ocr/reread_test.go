package ocr

import (
	"image"
	"image/draw"
	"math"
	"slices"
	"testing"

	"readdress.app/server/internal/proof"
)

func drawRectangles(rectangles ...image.Rectangle) *image.Gray {
	page := image.NewGray(image.Rect(0, 0, 600, 200))
	draw.Draw(page, page.Rect, image.White, image.Point{}, draw.Src)
	for _, rectangle := range rectangles {
		draw.Draw(page, rectangle, image.Black, image.Point{}, draw.Src)
	}
	return page
}

func TestOnlyDoubtfulWordsAndNumbersAreReadAgain(t *testing.T) {
	box := proof.Box{Left: 100, Top: 50, Right: 200, Bottom: 80}
	for word, expected := range map[proof.Word]int{
		{Text: "Larch", Box: box, Confidence: 95}: 0,
		{Text: "72.14", Box: box, Confidence: 95}: 0,
		{Text: "Lareh", Box: box, Confidence: 70}: 1,
		{Text: "27", Box: box, Confidence: 95}:    1,
	} {
		if actual := selectDoubtfulLines(drawRectangles(), []proof.Word{word}, []band{newBand(box, 0)}); len(actual) != expected {
			t.Errorf("%d lines are selected for %q, expected %d", len(actual), word.Text, expected)
		}
	}
}

func TestLineIsExtendedOverUnreadInkButNotIntoTheNextColumn(t *testing.T) {
	box := proof.Box{Left: 100, Top: 50, Right: 200, Bottom: 80}
	page := drawRectangles(image.Rect(40, 50, 70, 80), image.Rect(260, 50, 400, 80))
	actual := selectDoubtfulLines(page, []proof.Word{{Text: "Larch", Box: box, Confidence: 95}}, []band{newBand(box, 0)})
	if len(actual) != 1 || math.Abs(actual[0].left-40) > 1 || actual[0].right != 200 {
		t.Errorf("the selected lines are %+v, expected one from 40 to 200", actual)
	}
}

func TestCountOfRereadLinesIsBounded(t *testing.T) {
	var words []proof.Word
	var lines []band
	for index := range 2 * maxRereadLineCount {
		box := proof.Box{Left: 100, Top: float64(40 * index), Right: 130, Bottom: float64(40*index + 30)}
		words, lines = append(words, proof.Word{Text: "27", Box: box}), append(lines, newBand(box, 0))
	}
	if actual := selectDoubtfulLines(drawRectangles(), words, lines); !slices.Equal(actual, lines[:maxRereadLineCount]) {
		t.Errorf("the selected lines are %+v, expected the first %d", actual, maxRereadLineCount)
	}
}

func TestWordOfASheetHasItsPositionOnThePage(t *testing.T) {
	line := newBand(proof.Box{Left: 100, Top: 50, Right: 500, Bottom: 90}, 0.04)
	rows := []sheetRow{{band: line, rowStyle: rowStyles[1]}, {band: line, rowStyle: rowStyles[0], top: rowHeight}}
	sheet := drawSheet(drawRectangles(image.Rect(450, 70, 454, 74)), rows)
	for _, row := range rows {
		index := row.top*sheet.Stride + slices.Index(sheet.Pix[row.top*sheet.Stride:], 0)
		x, y := float64(index%sheet.Stride), float64(index/sheet.Stride)
		actual := row.extractWords([]proof.Word{{Box: proof.Box{Left: x, Top: y, Right: x + 3, Bottom: y + 3}}})
		if len(actual) != 1 || math.Hypot(actual[0].Left-450, actual[0].Top-70) > 2 {
			t.Errorf("the words of the row at %d are %+v, expected one at 450, 70", row.top, actual)
		}
	}
}
