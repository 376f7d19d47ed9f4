package decode

import (
	"bytes"
	"fmt"
	"image"
)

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
