package decode

import (
	"bytes"
	"fmt"
	"image"
	"image/draw"
	"image/jpeg"
	"math"
	"slices"
)

const (
	// maxPreviewPixels is an A4 page at 200 dpi.
	maxPreviewPixels = 4_000_000
	// minPreviewShortSide overrides maxPreviewPixels, so that the text of a very long page stays legible.
	minPreviewShortSide = 720
	previewQuality      = 85
)

// getPreviewSize returns original, or a smaller size of the same shape.
func getPreviewSize(original image.Point) image.Point {
	width, height := float64(original.X), float64(original.Y)
	legibleScale := max(math.Sqrt(maxPreviewPixels/(width*height)), minPreviewShortSide/min(width, height))
	scale := min(1, legibleScale, maxImageSide/max(width, height))
	return image.Pt(int(math.Round(width*scale)), int(math.Round(height*scale)))
}

// encodePreview writes only pixels, so no metadata of the original survives. It may change source.
func encodePreview(source image.Image) ([]byte, error) {
	var encoded bytes.Buffer
	if err := jpeg.Encode(&encoded, flattenOnWhite(source), &jpeg.Options{Quality: previewQuality}); err != nil {
		return nil, fmt.Errorf("encode preview: %w", err)
	}
	return encoded.Bytes(), nil
}

// flattenOnWhite returns the type that package jpeg encodes fastest. It overwrites the pixels of an *image.NRGBA,
// because a copy of a very long page would take 86 MB.
func flattenOnWhite(source image.Image) *image.RGBA {
	straight, isStraight := source.(*image.NRGBA)
	if !isStraight {
		canvas := image.NewRGBA(source.Bounds())
		draw.Draw(canvas, canvas.Bounds(), image.White, image.Point{}, draw.Src)
		draw.Draw(canvas, canvas.Bounds(), source, source.Bounds().Min, draw.Over)
		return canvas
	}
	for pixel := range slices.Chunk(straight.Pix, previewBytesPerPixel) {
		if alpha := int(pixel[3]); alpha < 255 {
			for channel := range 3 {
				pixel[channel] = uint8(255 - (255-int(pixel[channel]))*alpha/255)
			}
			pixel[3] = 255
		}
	}
	return (*image.RGBA)(straight)
}
