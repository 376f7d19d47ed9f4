// Package ocr recognizes the words of an image with Tesseract, which runs as a child process.
package ocr

import (
	"context"
	"fmt"
	"image"
	"os/exec"
	"slices"
	"strings"

	"readdress.app/server/internal/proof"
)

const (
	// sparseTextMode is a page segmentation mode. The modes that look for columns cut or drop address blocks.
	sparseTextMode = "11"
	// singleBlockMode is the page segmentation mode for a sheet of single lines.
	singleBlockMode = "6"
	// minUprightConfidence lies between the mean confidence of text that is upside down, about 40, and upright, about 90.
	minUprightConfidence = 60
)

// Tesseract is safe for concurrent use. The caller bounds the number and the duration of calls.
type Tesseract struct {
	path      string
	languages []string
}

// FindTesseract returns an error unless program, a path or a name on PATH, runs and has the data for languages.
func FindTesseract(ctx context.Context, program string, languages []string) (*Tesseract, error) {
	path, err := exec.LookPath(program)
	if err != nil {
		return nil, err
	}
	tesseract := &Tesseract{path: path, languages: languages}
	output, err := tesseract.newCommand(ctx, "--list-langs").Output()
	if err != nil {
		return nil, fmt.Errorf("run %s: %w", path, err)
	}
	for _, language := range languages {
		if !slices.Contains(strings.Fields(string(output)), language) {
			return nil, fmt.Errorf("%s has no data for the language %q", path, language)
		}
	}
	return tesseract, nil
}

// RecognizeImage returns the words of photo, deskewed and turned upright. It kills its processes when ctx ends.
func (t *Tesseract) RecognizeImage(ctx context.Context, photo image.Image) (proof.Page, error) {
	// Tesseract takes 0.3 s to load its model, so each process starts before its image is ready.
	pageReader, err := t.startProcess(ctx, sparseTextMode)
	if err != nil {
		return proof.Page{}, err
	}
	defer pageReader.stop()
	normalized := normalizeLighting(toGray(photo))
	skew := estimateSkew(normalized)
	sharpenText(normalized)
	rotation := estimateRotation(normalized, skew)
	page, err := t.readPage(ctx, pageReader, normalized, skew, rotation)
	if err != nil || len(page.Words) == 0 || getMeanConfidence(page) >= minUprightConfidence {
		return page, err
	}
	// The page may be upside down, which reads as unconfident nonsense.
	turnedReader, err := t.startProcess(ctx, sparseTextMode)
	if err != nil {
		return proof.Page{}, err
	}
	defer turnedReader.stop()
	turned, err := t.readPage(ctx, turnedReader, normalized, skew, (rotation+180)%360)
	if getMeanConfidence(turned) > getMeanConfidence(page) {
		return turned, err
	}
	return page, err
}

// readPage reads normalized with pageReader, and then its doubtful lines with a second process.
func (t *Tesseract) readPage(ctx context.Context, pageReader *process, normalized *image.Gray, skew float64, rotation int) (proof.Page, error) {
	upright := deskewAndEnlarge(normalized, skew-float64(rotation))
	clearZeros(upright)

	sheetReader, err := t.startProcess(ctx, singleBlockMode)
	if err != nil {
		return proof.Page{}, err
	}
	defer sheetReader.stop()
	page, lines, err := pageReader.recognizeWords(upright)
	if err == nil && page.Rotation == 0 && getMeanConfidence(page) >= minUprightConfidence {
		page.Words, err = rereadLines(sheetReader, upright, page.Words, lines)
	}
	page.Skew, page.Rotation = skew, (rotation+page.Rotation)%360
	return page, err
}

func getMeanConfidence(page proof.Page) int {
	sum := 0
	for _, word := range page.Words {
		sum += word.Confidence
	}
	return sum / max(1, len(page.Words))
}
