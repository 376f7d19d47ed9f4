package ocr

import (
	"errors"
	"image"
	"image/draw"
	"math"
	"reflect"
	"testing"

	"github.com/kovidgoyal/imaging"

	"readdress.app/server/internal/proof"
)

// drawLinesOfDots returns a page whose dots, irregularly spaced, stand for the letters of ten lines.
func drawLinesOfDots() image.Image {
	page := image.NewGray(image.Rect(0, 0, 500, 400))
	draw.Draw(page, page.Rect, image.White, image.Point{}, draw.Src)
	for y := 50; y < 350; y += 30 {
		for x := 40 + y%7; x < 460; x += 9 + x%5 {
			draw.Draw(page, image.Rect(x, y, x+3, y+4), image.Black, image.Point{}, draw.Src)
		}
	}
	return page
}

func TestEstimatedSkewUndoesARotationOfAnUprightOrSidewaysPage(t *testing.T) {
	for _, page := range []image.Image{drawLinesOfDots(), imaging.Rotate90(drawLinesOfDots())} {
		for _, degrees := range []float64{0, 3, -8} {
			if actual := estimateSkew(toGray(Deskew(page, degrees))); math.Abs(actual+degrees) > 0.5 {
				t.Errorf("the skew after a turn by %v degrees is %v", degrees, actual)
			}
		}
	}
}

func TestWordsOfASidewaysPageAreTurnedUpright(t *testing.T) {
	actual, err := parseHOCR([]byte(`<html><body><div title='image "stdin"; bbox 0 0 400 300'><div><p>
		<span title="bbox 380 10 390 60; textangle 270"><span title="bbox 380 10 390 60; x_wconf 100">O&#39;Dell</span></span>
		</p></div></div></body></html>`))
	expected := proof.Page{Width: 300, Height: 400, Rotation: 270, Words: []proof.Word{
		{Text: "O'Dell", Box: proof.Box{Left: 10, Top: 10, Right: 60, Bottom: 20}, Confidence: 99},
	}}
	if err != nil || !reflect.DeepEqual(actual, expected) {
		t.Errorf("parseHOCR = %+v, %v; expected %+v", actual, err, expected)
	}
}

func TestInvalidOutputIsNotQuotedInTheError(t *testing.T) {
	if _, err := parseHOCR([]byte("<html><Alder></html>")); !errors.Is(err, errInvalidHOCR) || err.Error() != errInvalidHOCR.Error() {
		t.Errorf("err = %v", err)
	}
}
