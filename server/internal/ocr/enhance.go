package ocr

import (
	"image"
	"math"
	"runtime"
	"slices"
	"sync"
)

const (
	// blurPassCount approximates a Gaussian with a sigma of 1.2 pixels, which is about the width of a stroke.
	blurPassCount = 3
	// sharpeningFactor multiplies the difference between a pixel and its blurred surroundings.
	sharpeningFactor = 2
	// whiteLuma and brighter levels are the noise of the paper.
	whiteLuma = 225

	// maxScale gives the lines of a photographed page the height at which Tesseract separates their letters.
	maxScale = 1.2
	// maxEnlargedPixels bounds Tesseract's time and memory.
	maxEnlargedPixels = 9_000_000
)

// sharpenText applies an unsharp mask to page, in place. Blur otherwise closes the gaps that tell 3 from 8, and m from rn.
func sharpenText(page *image.Gray) {
	blurred := slices.Clone(page.Pix)
	for range blurPassCount {
		blurAlong(blurred, 1)
		blurAlong(blurred, page.Stride)
	}
	for index, luma := range page.Pix {
		sharpened := int(luma) + sharpeningFactor*(int(luma)-int(blurred[index]))
		page.Pix[index] = uint8(max(0, min(255, sharpened*255/whiteLuma)))
	}
}

// blurAlong applies the kernel [1 2 1] to the pixels that are step apart, in place. With a step of 1, the ends of
// neighbouring rows mix, which affects only the edge of the image.
func blurAlong(pixels []uint8, step int) {
	for index := range len(pixels) - step {
		pixels[index] = uint8((int(pixels[index]) + int(pixels[index+step]) + 1) / 2)
	}
	// The first loop rounds up and this one down, so that the mean is kept.
	for index := len(pixels) - 1; index >= step; index-- {
		pixels[index] = uint8((int(pixels[index]) + int(pixels[index-step])) / 2)
	}
}

// deskewAndEnlarge shows the same area as Deskew, in more pixels. One resampling for both blurs the text least.
func deskewAndEnlarge(page *image.Gray, degrees float64) *image.Gray {
	sine, cosine := math.Sincos(degrees * math.Pi / 180)
	width, height := float64(page.Rect.Dx()), float64(page.Rect.Dy())
	canvasWidth, canvasHeight := math.Abs(width*cosine)+math.Abs(height*sine), math.Abs(height*cosine)+math.Abs(width*sine)
	scale := min(maxScale, math.Sqrt(maxEnlargedPixels/(canvasWidth*canvasHeight)))
	enlarged := image.NewGray(image.Rect(0, 0, int(math.Round(scale*canvasWidth)), int(math.Round(scale*canvasHeight))))
	forEachRow(enlarged, func(row int) {
		y := (float64(row)+0.5)/scale - canvasHeight/2
		for column := range enlarged.Rect.Dx() {
			x := (float64(column)+0.5)/scale - canvasWidth/2
			sourceX, sourceY := x*cosine-y*sine+width/2, x*sine+y*cosine+height/2
			luma := uint8(255)
			if sourceX >= 0 && sourceY >= 0 && sourceX < width && sourceY < height {
				luma = interpolateLuma(page, sourceX, sourceY)
			}
			enlarged.Pix[row*enlarged.Stride+column] = luma
		}
	})
	return enlarged
}

// forEachRow calls drawRow for each row of page, on all cores, and returns when every call has.
func forEachRow(page *image.Gray, drawRow func(row int)) {
	workerCount := runtime.GOMAXPROCS(0)
	var workers sync.WaitGroup
	for firstRow := range workerCount {
		workers.Go(func() {
			for row := firstRow; row < page.Rect.Dy(); row += workerCount {
				drawRow(row)
			}
		})
	}
	workers.Wait()
}

// interpolateLuma is bilinear. The centre of the first pixel is at 0.5, and a position past an edge repeats that edge.
func interpolateLuma(source *image.Gray, x, y float64) uint8 {
	const unit = 256
	lastColumn, lastRow := source.Rect.Dx()-1, source.Rect.Dy()-1
	fixedX, fixedY := max(0, min(int(x*unit)-unit/2, lastColumn*unit)), max(0, min(int(y*unit)-unit/2, lastRow*unit))
	left, top, weightX, weightY := fixedX/unit, fixedY/unit, fixedX%unit, fixedY%unit
	right := min(left+1, lastColumn)
	upperRow, lowerRow := source.Pix[top*source.Stride:], source.Pix[min(top+1, lastRow)*source.Stride:]
	upper := int(upperRow[left])*(unit-weightX) + int(upperRow[right])*weightX
	lower := int(lowerRow[left])*(unit-weightX) + int(lowerRow[right])*weightX
	return uint8((upper*(unit-weightY) + lower*weightY + unit*unit/2) / (unit * unit))
}
