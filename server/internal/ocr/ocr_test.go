package ocr

import (
	"errors"
	"image"
	"image/draw"
	"math"
	"reflect"
	"slices"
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
	actual, _, err := parseHOCR([]byte(`<html><body><div title='image "stdin"; bbox 0 0 400 300'><div><p>
		<span title="bbox 380 10 390 60; textangle 270"><span title="bbox 380 10 390 60; x_wconf 100">
		<span title="x_conf 100">O</span> <span title="x_conf 100">&#39;</span> <span title="x_conf 100">D</span></span></span>
		</p></div></div></body></html>`))
	expected := proof.Page{Width: 300, Height: 400, Rotation: 270, Words: []proof.Word{
		{Text: "O'D", Box: proof.Box{Left: 10, Top: 10, Right: 60, Bottom: 20}, Confidence: 99},
	}}
	if err != nil || !reflect.DeepEqual(actual, expected) {
		t.Errorf("parseHOCR = %+v, %v; expected %+v", actual, err, expected)
	}
}

func TestConfidenceIsThatOfTheLeastCertainSymbol(t *testing.T) {
	for symbols, expected := range map[string]int{
		`<span title="x_conf 99">2</span><span title="x_conf 96">8</span>`: 72,
		`<span title="x_conf 99">2</span><span title="x_conf 90">,</span>`: 93,
		`<span title="x_conf 99">2</span><span title="x_conf 99">@</span>`: 0,
	} {
		page, _, err := parseHOCR([]byte("<html><body><div><div><p><span><span>" + symbols + "</span></span></p></div></div></body></html>"))
		if err != nil || page.Words[0].Confidence != expected {
			t.Errorf("parseHOCR(%s) = %+v, %v; expected a confidence of %d", symbols, page, err, expected)
		}
	}
}

func TestSharpeningSeparatesBlurredStrokes(t *testing.T) {
	const ink, gap = 18, 20
	page := image.NewGray(image.Rect(0, 0, 40, 40))
	for y := range 40 {
		copy(page.Pix[y*page.Stride:], slices.Repeat([]uint8{240}, 40))
		copy(page.Pix[y*page.Stride+ink-2:], []uint8{190, 120, 90, 130, 160, 130, 90, 120, 190})
	}
	sharpenText(page)
	if actual := page.Pix[20*page.Stride:]; actual[0] != 255 || actual[ink] > 50 || actual[gap] < 200 {
		t.Errorf("the luma of the paper is %d, of the ink %d and of the gap %d", actual[0], actual[ink], actual[gap])
	}
}

func TestEnlargedPageHasTheGeometryOfTheDeskewedPage(t *testing.T) {
	page := image.NewGray(image.Rect(0, 0, 500, 400))
	draw.Draw(page, page.Rect, image.White, image.Point{}, draw.Src)
	draw.Draw(page, image.Rect(400, 50, 406, 56), image.Black, image.Point{}, draw.Src)
	findMark := func(source *image.Gray) (x, y float64) {
		index := slices.Index(source.Pix, 0)
		return float64(index%source.Stride) / float64(source.Rect.Dx()), float64(index/source.Stride) / float64(source.Rect.Dy())
	}
	for _, degrees := range []float64{0, 9, -9, -95, -265} {
		actualX, actualY := findMark(deskewAndEnlarge(page, degrees))
		expectedX, expectedY := findMark(toGray(Deskew(page, degrees)))
		if math.Hypot(actualX-expectedX, actualY-expectedY) > 0.01 {
			t.Errorf("at %v degrees the mark is at %v, %v; expected %v, %v", degrees, actualX, actualY, expectedX, expectedY)
		}
	}
}

func TestInvalidOutputIsNotQuotedInTheError(t *testing.T) {
	if _, _, err := parseHOCR([]byte("<html><Alder></html>")); !errors.Is(err, errInvalidHOCR) || err.Error() != errInvalidHOCR.Error() {
		t.Errorf("err = %v", err)
	}
}
