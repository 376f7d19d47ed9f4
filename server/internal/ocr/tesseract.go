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
	// orientationLanguage is the data that Tesseract detects a page's orientation with.
	orientationLanguage = "osd"
	// pipeCloseTimeout ends the wait for a killed process whose own child keeps its output open.
	pipeCloseTimeout = time.Second

	// These are the page segmentation modes for sparse text. The modes that look for columns cut or drop address blocks.
	modeWithOrientation = "12"
	modeUpright         = "11"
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
	for _, language := range append([]string{orientationLanguage}, languages...) {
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
	page, err := t.readPage(ctx, deskewAndEnlarge(normalized, skew), modeWithOrientation)
	if err != nil {
		return proof.Page{}, err
	}
	// Tesseract can take a blurred page for its opposite orientation, and then reads unconfident nonsense.
	if len(page.Words) > 0 && getMeanConfidence(page) < minUprightConfidence {
		rotation := (page.Rotation + 180) % 360
		turned, err := t.readPage(ctx, deskewAndEnlarge(normalized, skew-float64(rotation)), modeUpright)
		if err != nil {
			return proof.Page{}, err
		}
		if getMeanConfidence(turned) > getMeanConfidence(page) {
			page = turned
			page.Rotation = (rotation + turned.Rotation) % 360
		}
	}
	page.Skew = skew
	return page, nil
}

func (t *Tesseract) readPage(ctx context.Context, page *image.Gray, segmentationMode string) (proof.Page, error) {
	// By default, Tesseract doubts that a page is upside down. A normalized page has no light text, so inverting a
	// doubtful line would only cost time. hocr_char_boxes adds the confidence of each symbol.
	output, err := t.run(ctx, encodePGM(page), "stdin", "stdout", "-l", strings.Join(t.languages, "+"),
		"--psm", segmentationMode, "-c", "min_orientation_margin=1", "-c", "tessedit_do_invert=0",
		"-c", "tessedit_create_hocr=1", "-c", "hocr_char_boxes=1")
	if err != nil {
		return proof.Page{}, err
	}
	return parseHOCR(output)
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
