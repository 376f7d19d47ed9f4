package decode

import (
	"context"
	"errors"
	"fmt"
	"image"
	"io"
	"os"
	"path/filepath"

	"github.com/klippa-app/go-pdfium"
	"github.com/klippa-app/go-pdfium/enums"
	pdfiumerrors "github.com/klippa-app/go-pdfium/errors"
	"github.com/klippa-app/go-pdfium/references"
	"github.com/klippa-app/go-pdfium/requests"
	"github.com/klippa-app/go-pdfium/webassembly"
	"github.com/tetratelabs/wazero"
	"github.com/tetratelabs/wazero/api"
	"github.com/tetratelabs/wazero/experimental"

	"readdress.app/server/internal/apperror"
)

const (
	// pdfMemoryLimitPages is 256 MiB, in WebAssembly pages of 64 KiB.
	pdfMemoryLimitPages = 4096
	pdfPixelsPerPoint   = 2
	maxPDFPreviewSide   = 1800
)

// startPDFPool compiles PDFium. Each file gets a new WebAssembly instance, which has no file system.
func startPDFPool() (pdfium.Pool, error) {
	pool, err := webassembly.Init(webassembly.Config{
		MaxTotal: slotCount,
		FSConfig: wazero.NewFSConfig(),
		Stdout:   io.Discard,
		Stderr:   io.Discard,
		RuntimeConfig: wazero.NewRuntimeConfig().
			WithCoreFeatures(api.CoreFeaturesV2 | experimental.CoreFeaturesExceptionHandling).
			WithMemoryLimitPages(pdfMemoryLimitPages).
			WithCloseOnContextDone(true).
			WithCompilationCache(openCompilationCache()),
	})
	if err != nil {
		return nil, fmt.Errorf("start the PDF engine: %w", err)
	}
	return pool, nil
}

// openCompilationCache keeps the compiled engine in the user's cache directory. Without one, each start compiles.
func openCompilationCache() wazero.CompilationCache {
	if directory, err := os.UserCacheDir(); err == nil {
		if cache, err := wazero.NewCompilationCacheWithDir(filepath.Join(directory, "readdress")); err == nil {
			return cache
		}
	}
	return wazero.NewCompilationCache()
}

func (d *Decoder) countPDFPages(ctx context.Context, content *io.SectionReader) (int, error) {
	var pageCount int
	err := d.withPDF(ctx, content, func(engine pdfium.Pdfium, pdf references.FPDF_DOCUMENT) error {
		// PDFium opens some files whose pages are missing, so the first page is looked up as well.
		if _, err := engine.FPDF_GetPageSizeByIndex(&requests.FPDF_GetPageSizeByIndex{Document: pdf}); err != nil {
			return newDamagedError(err)
		}
		response, err := engine.FPDF_GetPageCount(&requests.FPDF_GetPageCount{Document: pdf})
		if err != nil {
			return newDamagedError(err)
		}
		pageCount = response.PageCount
		return nil
	})
	return pageCount, err
}

func (d *Decoder) renderFirstPDFPage(ctx context.Context, content *io.SectionReader) ([]byte, error) {
	var preview []byte
	err := d.withPDF(ctx, content, func(engine pdfium.Pdfium, pdf references.FPDF_DOCUMENT) error {
		size, err := engine.FPDF_GetPageSizeByIndex(&requests.FPDF_GetPageSizeByIndex{Document: pdf})
		if err != nil {
			return newDamagedError(err)
		}
		side := int(min(max(size.Width, size.Height)*pdfPixelsPerPoint, maxPDFPreviewSide))
		response, err := engine.RenderPageInPixels(&requests.RenderPageInPixels{
			Page:        requests.Page{ByIndex: &requests.PageByIndex{Document: pdf}},
			Width:       side,
			Height:      side,
			RenderFlags: enums.FPDF_RENDER_FLAG_ANNOT,
			RenderForm:  true,
		})
		if err != nil {
			return newDamagedError(err)
		}
		defer response.Cleanup()
		page := response.Result.RenderedImage
		if bitmap, ok := page.(*image.RGBA); ok {
			page = (*image.NRGBA)(bitmap) // PDFium's alpha is not premultiplied, despite the type.
		}
		preview, err = encodePreview(page)
		return err
	})
	return preview, err
}

// withPDF opens content and calls use while it holds one of the pool's slots.
func (d *Decoder) withPDF(
	ctx context.Context, content *io.SectionReader, use func(pdfium.Pdfium, references.FPDF_DOCUMENT) error,
) error {
	return d.withPDFEngine(ctx, 1, func(engine pdfium.Pdfium) error {
		opened, err := engine.OpenDocument(&requests.OpenDocument{FileReader: rewind(content), FileReaderSize: content.Size()})
		if errors.Is(err, pdfiumerrors.ErrPassword) || errors.Is(err, pdfiumerrors.ErrSecurity) {
			return apperror.New(apperror.FilePasswordProtected, "the PDF needs a password to open")
		}
		if err != nil {
			return newDamagedError(err)
		}
		return use(engine, opened.Document)
	})
}

// withPDFEngine calls use with a new instance of PDFium, while it holds the given number of the pool's slots.
func (d *Decoder) withPDFEngine(ctx context.Context, slots int64, use func(pdfium.Pdfium) error) error {
	pool, err := d.getPDFPool()
	if err != nil {
		return err
	}
	return d.runInPool(ctx, slots, func(ctx context.Context) error {
		engine, err := pool.GetInstanceWithContext(ctx)
		if err != nil {
			return fmt.Errorf("instantiate the PDF engine: %w", err)
		}
		// Kill and Close both discard the instance, so their errors leave nothing to recover.
		cancelKill := context.AfterFunc(ctx, func() { _ = engine.Kill() })
		defer func() {
			if cancelKill() {
				_ = engine.Close()
			}
		}()
		return use(engine)
	})
}
