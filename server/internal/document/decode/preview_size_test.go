package decode

import (
	"image"
	"testing"
)

func TestPreviewSizeKeepsTheShapeAndALegibleWidth(t *testing.T) {
	for original, expected := range map[image.Point]image.Point{
		{640, 480}:    {640, 480},
		{8064, 6048}:  {2309, 1732},
		{1100, 4400}:  {1000, 4000},
		{1440, 20000}: {720, 10000},
		{100, 60000}:  {50, 30000},
	} {
		if actual := getPreviewSize(original); actual != expected {
			t.Errorf("getPreviewSize(%v) = %v, expected %v", original, actual, expected)
		}
	}
}
