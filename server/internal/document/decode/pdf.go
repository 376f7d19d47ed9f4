package decode

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"image"

	"github.com/klippa-app/go-pdfium"
	"github.com/klippa-app/go-pdfium/enums"
	pdfiumerrors "github.com/klippa-app/go-pdfium/errors"
	"github.com/klippa-app/go-pdfium/references"
	"github.com/klippa-app/go-pdfium/requests"

	"readdress.app/server/internal/apperror"
)

const (
	pdfPixelsPerPoint = 2
	// maxRenderedPagesBytes equals the limit of an upload, so rendered pages fit in any email that a document does.
	maxRenderedPagesBytes = MaxFileBytes
)

// openPDF is a document in an instance of PDFium.
type openPDF struct {
	instance pdfium.Pdfium
	document references.FPDF_DOCUMENT
	// ctx is the task's. Its end interrupts only a long call, so a loop of short calls checks it.
	ctx context.Context
}

func (d *Decoder) inspectPDF(ctx context.Context, file File) (Properties, error) {
	properties := Properties{MimeType: MimeTypePDF}
	err := d.runTask(ctx, d.lanes.inspection, d.lanes.slowInspection, file, func(ctx context.Context, content []byte, memoryBytes int) error {
		err := d.withPDF(ctx, d.engine.poolWithoutFonts, content, memoryBytes, func(pdf openPDF) (err error) {
			if properties.PageCount, err = pdf.countPages(); err != nil {
				return newDamagedError(err)
			}
			isActive, err := pdf.hasActiveContent(memoryBytes)
			properties.IsPassivePDF = err == nil && !isActive
			return err
		})
		if properties.PageCount == 0 {
			return err
		}
		// The upload is valid, so it does not wait for another lane only to complete the search for active content.
		properties.IsPassivePDF = properties.IsPassivePDF && err == nil
		return nil
	})
	return properties, err
}

// RenderPDFPage is RenderPreview for the page at index of a PDF.
func (d *Decoder) RenderPDFPage(ctx context.Context, file File, index int) (preview []byte, err error) {
	err = d.runRenderTask(ctx, file, func(ctx context.Context, content []byte, memoryBytes int) error {
		return d.withLegiblePDF(ctx, content, memoryBytes, func(pdf openPDF) error {
			page, err := pdf.renderPage(index)
			preview = page.jpeg
			return err
		})
	})
	return preview, err
}

// RenderPages returns a PDF that has an image of each page of file, a PDF, and nothing else of it. The same file
// gives the same bytes.
func (d *Decoder) RenderPages(ctx context.Context, file File) (rendered []byte, err error) {
	err = d.runRenderTask(ctx, file, func(ctx context.Context, content []byte, memoryBytes int) error {
		return d.withLegiblePDF(ctx, content, memoryBytes, func(pdf openPDF) (err error) {
			rendered, err = pdf.renderAllPages()
			return err
		})
	})
	return rendered, err
}

// withLegiblePDF calls render with PDFium's built-in fonts, which have the metrics of the standard PDF fonts. After
// errMissingGlyph it calls render again with all fonts, whose directories take time to search.
func (d *Decoder) withLegiblePDF(ctx context.Context, content []byte, memoryBytes int, render func(openPDF) error) error {
	err := d.withPDF(ctx, d.engine.poolWithoutFonts, content, memoryBytes, render)
	if errors.Is(err, errMissingGlyph) {
		return d.withPDF(ctx, d.engine.poolWithFonts, content, memoryBytes, render)
	}
	return err
}

func (d *Decoder) withPDF(ctx context.Context, pool pdfium.Pool, content []byte, memoryBytes int, use func(openPDF) error) error {
	// go-pdfium keeps the pointer to content, and wazy keeps dozens of killed instances reachable through the arguments
	// of their last calls.
	defer func() { content = nil }()
	return d.engine.withInstance(ctx, pool, memoryBytes, func(instance pdfium.Pdfium) error {
		opened, err := instance.OpenDocument(&requests.OpenDocument{File: &content})
		if errors.Is(err, pdfiumerrors.ErrPassword) || errors.Is(err, pdfiumerrors.ErrSecurity) {
			return apperror.New(apperror.FilePasswordProtected, "the PDF needs a password to open")
		}
		if err != nil {
			return newDamagedError(err)
		}
		return use(openPDF{instance: instance, document: opened.Document, ctx: ctx})
	})
}

func (p openPDF) countPages() (int, error) {
	// PDFium opens some files whose pages are missing, so the first page is looked up as well.
	if _, err := p.instance.FPDF_GetPageSizeByIndex(&requests.FPDF_GetPageSizeByIndex{Document: p.document}); err != nil {
		return 0, err
	}
	response, err := p.instance.FPDF_GetPageCount(&requests.FPDF_GetPageCount{Document: p.document})
	if err != nil {
		return 0, err
	}
	return response.PageCount, nil
}

// renderPage returns errMissingGlyph if the result would lack some of the page's text.
func (p openPDF) renderPage(index int) (rendered renderedPage, err error) {
	points, err := p.instance.FPDF_GetPageSizeByIndex(&requests.FPDF_GetPageSizeByIndex{Document: p.document, Index: index})
	if err != nil {
		return renderedPage{}, fmt.Errorf("get the size of page %d: %w", index, err)
	}
	rendered.widthPoints, rendered.heightPoints = points.Width, points.Height
	fullSize := image.Pt(int(points.Width*pdfPixelsPerPoint), int(points.Height*pdfPixelsPerPoint))
	if min(fullSize.X, fullSize.Y) < 1 {
		return renderedPage{}, fmt.Errorf("page %d is smaller than a pixel", index)
	}
	request := requests.RenderPageInPixels{
		Page:        p.getPage(index),
		RenderFlags: enums.FPDF_RENDER_FLAG_ANNOT,
		RenderForm:  true,
	}
	err = withPageBitmap(p.instance, request, getPreviewSize(fullSize), func(bitmap *image.NRGBA) (err error) {
		rendered.pixels = bitmap.Bounds().Size()
		rendered.jpeg, err = encodePreview(bitmap)
		return err
	})
	if err != nil {
		return renderedPage{}, err
	}
	return rendered, p.checkGlyphs(request.Page)
}

func (p openPDF) renderAllPages() ([]byte, error) {
	pageCount, err := p.countPages()
	if err != nil {
		return nil, err
	}
	var pages []renderedPage
	totalBytes := 0
	for index := range pageCount {
		page, err := p.renderPage(index)
		if err != nil {
			return nil, err
		}
		if totalBytes += len(page.jpeg); totalBytes > maxRenderedPagesBytes {
			return nil, fmt.Errorf("the first %d pages render to over %d bytes", index+1, maxRenderedPagesBytes)
		}
		pages = append(pages, page)
	}
	return writeImagePDF(pages), nil
}

// withPageBitmap renders the page of request within size, and calls use with a view of the instance's memory.
func withPageBitmap(instance pdfium.Pdfium, request requests.RenderPageInPixels, size image.Point, use func(*image.NRGBA) error) error {
	request.Width, request.Height = size.X, size.Y
	response, err := instance.RenderPageInPixels(&request)
	if err != nil {
		return fmt.Errorf("render page: %w", err)
	}
	defer response.Cleanup()
	// PDFium's alpha is not premultiplied, despite the type.
	return use((*image.NRGBA)(response.Result.RenderedImage.(*image.RGBA)))
}

// renderedPage is a page as a JPEG in RGB.
type renderedPage struct {
	jpeg                      []byte
	pixels                    image.Point
	widthPoints, heightPoints float64
}

// writeImagePDF returns a PDF that shows pages. Equal pages give equal bytes, which package fpdf does not guarantee.
func writeImagePDF(pages []renderedPage) []byte {
	const firstPageNumber, objectsPerPage = 3, 3
	output := bytes.NewBufferString("%PDF-1.4\n%\xFF\xFF\xFF\xFF\n")
	var offsets []int
	writeObject := func(format string, values ...any) {
		offsets = append(offsets, output.Len())
		fmt.Fprintf(output, "%d 0 obj\n", len(offsets))
		fmt.Fprintf(output, format, values...)
		output.WriteString("\nendobj\n")
	}

	var pageReferences []byte
	for index := range pages {
		pageReferences = fmt.Appendf(pageReferences, "%d 0 R ", firstPageNumber+index*objectsPerPage)
	}
	writeObject("<< /Type /Catalog /Pages 2 0 R >>")
	writeObject("<< /Type /Pages /Count %d /Kids [%s] >>", len(pages), pageReferences)
	for index, page := range pages {
		number := firstPageNumber + index*objectsPerPage
		writeObject("<< /Type /Page /Parent 2 0 R /MediaBox [0 0 %.2f %.2f] /Contents %d 0 R /Resources << /XObject << /Image %d 0 R >> >> >>",
			page.widthPoints, page.heightPoints, number+1, number+2)
		content := fmt.Sprintf("%.2f 0 0 %.2f 0 0 cm /Image Do", page.widthPoints, page.heightPoints)
		writeObject("<< /Length %d >>\nstream\n%s\nendstream", len(content), content)
		writeObject("<< /Subtype /Image /Width %d /Height %d /ColorSpace /DeviceRGB /BitsPerComponent 8 /Filter /DCTDecode /Length %d >>\nstream\n%s\nendstream",
			page.pixels.X, page.pixels.Y, len(page.jpeg), page.jpeg)
	}

	tableOffset := output.Len()
	fmt.Fprintf(output, "xref\n0 %d\n0000000000 65535 f \n", len(offsets)+1)
	for _, offset := range offsets {
		fmt.Fprintf(output, "%010d 00000 n \n", offset)
	}
	fmt.Fprintf(output, "trailer\n<< /Size %d /Root 1 0 R >>\nstartxref\n%d\n%%%%EOF\n", len(offsets)+1, tableOffset)
	return output.Bytes()
}
