package httpapi

import (
	"cmp"
	"errors"
	"io"
	"mime/multipart"
	"strings"

	"readdress.app/server/internal/apperror"
)

const maxFileNameFieldBytes = 1024

// filePart streams the field "file" of a FileUpload body. Its read errors are refusals, since the client caused them.
type filePart struct {
	fileName string
	part     *multipart.Part
}

// findFilePart skips to the field "file". An earlier field "fileName" replaces the part's own name, which React
// Native percent-encodes.
func findFilePart(form *multipart.Reader) (filePart, error) {
	var fileName strings.Builder
	for {
		part, err := form.NextPart()
		// A truncated body wraps io.EOF; only the bare value means that the form is complete.
		if err == io.EOF { //nolint:errorlint // See above.
			return filePart{}, apperror.New(apperror.FileMissing, `the form has no field "file"`)
		}
		if err != nil {
			return filePart{}, describeDecodingError(err)
		}
		switch part.FormName() {
		case "file":
			return filePart{fileName: cmp.Or(fileName.String(), part.FileName()), part: part}, nil
		case "fileName":
			fileName.Reset()
			if _, err := io.Copy(&fileName, io.LimitReader(part, maxFileNameFieldBytes)); err != nil {
				return filePart{}, describeDecodingError(err)
			}
		}
	}
}

func (f filePart) Read(buffer []byte) (int, error) {
	count, err := f.part.Read(buffer)
	if err != nil && !errors.Is(err, io.EOF) {
		return count, describeDecodingError(err)
	}
	return count, err
}
