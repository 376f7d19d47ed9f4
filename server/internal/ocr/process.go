package ocr

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/color"
	"image/png"
	"io"
	"os"
	"os/exec"
	"strings"
	"time"

	"readdress.app/server/internal/proof"
)

// pipeCloseTimeout ends the wait for a killed process whose own child keeps its output open.
const pipeCloseTimeout = time.Second

// process is a running Tesseract that reads one image.
type process struct {
	command *exec.Cmd
	input   io.WriteCloser
	output  bytes.Buffer
}

// newCommand discards standard error, so that nothing of an image reaches a log. The process gets none of the server's secrets.
func (t *Tesseract) newCommand(ctx context.Context, arguments ...string) *exec.Cmd {
	command := exec.CommandContext(ctx, t.path, arguments...)
	command.Env, command.WaitDelay = []string{"OMP_THREAD_LIMIT=1"}, pipeCloseTimeout
	for _, name := range []string{"PATH", "LD_LIBRARY_PATH", "TESSDATA_PREFIX"} {
		if value, found := os.LookupEnv(name); found {
			command.Env = append(command.Env, name+"="+value)
		}
	}
	return command
}

// startProcess returns a process that loads its model and then waits for its image. The caller must call stop.
func (t *Tesseract) startProcess(ctx context.Context, segmentationMode string) (started *process, err error) {
	// A normalized page has no light text, so inverting a doubtful line would only cost time. hocr_char_boxes adds the
	// confidence of each symbol.
	started = &process{command: t.newCommand(ctx,
		"stdin", "stdout", "-l", strings.Join(t.languages, "+"), "--psm", segmentationMode,
		"-c", "tessedit_do_invert=0", "-c", "tessedit_create_hocr=1", "-c", "hocr_char_boxes=1")}
	started.command.Stdout = &started.output
	if started.input, err = started.command.StdinPipe(); err == nil {
		err = started.command.Start()
	}
	if err != nil {
		return nil, fmt.Errorf("start %s: %w", t.path, err)
	}
	return started, nil
}

// recognizeWords sends page to p, and returns the result of parseHOCR once p has exited.
func (p *process) recognizeWords(page *image.Gray) (proof.Page, []band, error) {
	// Tesseract reads its standard input at about 15 MB a second, so compression saves time.
	var encoded bytes.Buffer
	if err := encodePNG(&encoded, page); err != nil {
		return proof.Page{}, nil, fmt.Errorf("encode page: %w", err)
	}
	// The write runs beside Wait, which closes the pipe. It fails only if p has exited, and Wait reports why.
	go func() {
		_, _ = encoded.WriteTo(p.input)
		_ = p.input.Close()
	}()
	if err := p.command.Wait(); err != nil {
		return proof.Page{}, nil, fmt.Errorf("run %s: %w", p.command.Path, err)
	}
	return parseHOCR(p.output.Bytes())
}

// stop kills p and releases its resources. Both calls fail harmlessly after recognizeWords.
func (p *process) stop() {
	_ = p.command.Process.Kill()
	_ = p.command.Wait()
}

// encodePNG uses a palette, for which the encoder does not search for row filters.
func encodePNG(output io.Writer, page *image.Gray) error {
	palette := make(color.Palette, 256)
	for luma := range palette {
		palette[luma] = color.Gray{Y: uint8(luma)}
	}
	encoder := png.Encoder{CompressionLevel: png.BestSpeed}
	return encoder.Encode(output, &image.Paletted{Pix: page.Pix, Stride: page.Stride, Rect: page.Rect, Palette: palette})
}
