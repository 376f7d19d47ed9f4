package ocr

import (
	"bytes"
	"image/jpeg"
	"testing"

	"github.com/kovidgoyal/imaging"

	"readdress.app/server/test/proofs"
)

func TestEstimatedRotationUndoesEachQuarterTurn(t *testing.T) {
	page, err := jpeg.Decode(bytes.NewReader(proofs.ListCases()[0].ReadFile("photo")))
	if err != nil {
		t.Fatal(err)
	}
	normalized := normalizeLighting(toGray(page))
	skew := estimateSkew(normalized)
	for expected := 0; expected < 360; expected += 90 {
		if actual := estimateRotation(normalized, skew); actual != expected {
			t.Errorf("the rotation is %d, expected %d", actual, expected)
		}
		normalized = toGray(imaging.Rotate90(normalized))
	}
}
