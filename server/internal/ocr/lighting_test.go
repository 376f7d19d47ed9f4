package ocr

import (
	"image"
	"image/color"
	"image/draw"
	"slices"
	"testing"
)

func TestOnlyInkIsDarkAfterLightingIsNormalized(t *testing.T) {
	photo := image.NewGray(image.Rect(0, 0, 400, 400))
	fillRectangle := func(bounds image.Rectangle, luma uint8) {
		draw.Draw(photo, bounds, image.NewUniform(color.Gray{Y: luma}), image.Point{}, draw.Src)
	}
	fillRectangle(photo.Rect, 30)
	fillRectangle(image.Rect(100, 100, 300, 300), 120)
	fillRectangle(image.Rect(198, 190, 202, 210), 30)

	normalized := normalizeLighting(photo)
	table, paper, ink := normalized.GrayAt(50, 50).Y, normalized.GrayAt(150, 150).Y, normalized.GrayAt(200, 200).Y
	if table < 250 || paper < 250 || ink > 80 {
		t.Errorf("the luma of the table is %d, of the paper %d and of the ink %d", table, paper, ink)
	}
}

func TestGrainOfADarkTableStaysLight(t *testing.T) {
	photo := image.NewGray(image.Rect(0, 0, 400, 400))
	for index := range photo.Pix {
		photo.Pix[index] = uint8(30 + index/8%2*40)
	}
	draw.Draw(photo, image.Rect(100, 100, 300, 300), image.NewUniform(color.Gray{Y: 220}), image.Point{}, draw.Src)

	if darkest := slices.Min(normalizeLighting(photo).Pix); darkest < 200 {
		t.Errorf("the darkest luma is %d, expected at least 200", darkest)
	}
}
