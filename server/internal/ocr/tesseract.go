// Package ocr recognizes the words of an image with Tesseract, which runs as a child process.
package ocr

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"io"
	"os"
	"os/exec"
	"slices"
	"strings"
	"time"

	"readdress.app/server/internal/proof"
)

const (
	// pipeCloseTimeout ends the wait for a killed process whose own child keeps its output open.
	pipeCloseTimeout = time.Second

	// sparseTextMode is a page segmentation mode. The modes that look for columns cut or drop address blocks.
	sparseTextMode = "11"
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
	output, err := tesseract.run(ctx, nil, "--list-langs")
	if err != nil {
		return nil, err
	}
	for _, language := range languages {
		if !slices.Contains(strings.Fields(string(output)), language) {
			return nil, fmt.Errorf("%s has no data for the language %q", path, language)
		}
	}
	return tesseract, nil
}

// RecognizeImage returns the words of photo, deskewed and turned upright. It kills the process when ctx ends.
func (t *Tesseract) RecognizeImage(ctx context.Context, photo image.Image) (proof.Page, error) {
	normalized := normalizeLighting(toGray(photo))
	skew := estimateSkew(normalized)
	sharpenText(normalized)
	rotation := estimateRotation(normalized, skew)
	page, err := t.readPage(ctx, normalized, skew, rotation)
	if err != nil || len(page.Words) == 0 || getMeanConfidence(page) >= minUprightConfidence {
		return page, err
	}
	// The page may be upside down, which reads as unconfident nonsense.
	turned, err := t.readPage(ctx, normalized, skew, (rotation+180)%360)
	if getMeanConfidence(turned) > getMeanConfidence(page) {
		return turned, err
	}
	return page, err
}

func (t *Tesseract) readPage(ctx context.Context, normalized *image.Gray, skew float64, rotation int) (proof.Page, error) {
	upright := deskewAndEnlarge(normalized, skew-float64(rotation))
	clearZeros(upright)
	// A normalized page has no light text, so inverting a doubtful line would only cost time. hocr_char_boxes adds the
	// confidence of each symbol.
	output, err := t.run(ctx, encodePGM(upright),
		"stdin", "stdout", "-l", strings.Join(t.languages, "+"), "--psm", sparseTextMode,
		"-c", "tessedit_do_invert=0", "-c", "tessedit_create_hocr=1", "-c", "hocr_char_boxes=1")
	if err != nil {
		return proof.Page{}, err
	}
	page, err := parseHOCR(output)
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

// encodePGM writes the uncompressed format that costs both processes least.
func encodePGM(page *image.Gray) io.Reader {
	header := fmt.Sprintf("P5 %d %d 255\n", page.Stride, page.Rect.Dy())
	return io.MultiReader(strings.NewReader(header), bytes.NewReader(page.Pix))
}

// run discards standard error, so that nothing of an image reaches a log. The process gets none of the server's secrets.
func (t *Tesseract) run(ctx context.Context, input io.Reader, arguments ...string) ([]byte, error) {
	var output bytes.Buffer
	command := exec.CommandContext(ctx, t.path, arguments...)
	command.Stdin, command.Stdout, command.WaitDelay = input, &output, pipeCloseTimeout
	command.Env = []string{"OMP_THREAD_LIMIT=1"}
	for _, name := range []string{"PATH", "LD_LIBRARY_PATH", "TESSDATA_PREFIX"} {
		if value, found := os.LookupEnv(name); found {
			command.Env = append(command.Env, name+"="+value)
		}
	}
	if err := command.Run(); err != nil {
		return nil, fmt.Errorf("run %s: %w", t.path, err)
	}
	return output.Bytes(), nil
}
