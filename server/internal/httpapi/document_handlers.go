package httpapi

import (
	"cmp"
	"context"
	"errors"
	"io"
	"mime/multipart"
	"strings"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/sliceutil"
)

func (h *Handlers) UploadDocument(
	ctx context.Context, request oapi.UploadDocumentRequestObject,
) (oapi.UploadDocumentResponseObject, error) {
	file, err := findFilePart(request.Body)
	if err != nil {
		return nil, err
	}
	document, err := h.Documents.UploadDocument(ctx, getPrincipal(ctx), request.ID, file.fileName, file)
	return oapi.UploadDocument201JSONResponse(toDocument(document)), err
}

func (h *Handlers) DeleteDocument(
	ctx context.Context, request oapi.DeleteDocumentRequestObject,
) (oapi.DeleteDocumentResponseObject, error) {
	return oapi.DeleteDocument204Response{}, h.Documents.DeleteDocument(ctx, getPrincipal(ctx), request.ID, request.DocumentID)
}

func (h *Handlers) CopyRequestDocuments(
	ctx context.Context, request oapi.CopyRequestDocumentsRequestObject,
) (oapi.CopyRequestDocumentsResponseObject, error) {
	documents, err := h.Documents.CopyToDraft(ctx, getPrincipal(ctx), request.ID, request.Body.ID)
	return oapi.CopyRequestDocuments201JSONResponse{Items: sliceutil.Map(documents, toDocument)}, err
}

func (h *Handlers) GetDocument(ctx context.Context, request oapi.GetDocumentRequestObject) (oapi.GetDocumentResponseObject, error) {
	document, err := h.Documents.GetReadableDocument(ctx, getPrincipal(ctx), request.ID, db.AccessActionRequestViewed)
	return oapi.GetDocument200JSONResponse(toDocument(document)), err
}

func (h *Handlers) GetDocumentContent(
	ctx context.Context, request oapi.GetDocumentContentRequestObject,
) (oapi.GetDocumentContentResponseObject, error) {
	document, err := h.Documents.GetReadableDocument(ctx, getPrincipal(ctx), request.ID, db.AccessActionDocumentDownloaded)
	if err != nil {
		return nil, err
	}
	file, err := h.Documents.OpenContent(ctx, document)
	// The response closes file.
	return oapi.GetDocumentContent200AsteriskResponse{
		Body: file, ContentType: document.MimeType, ContentLength: int64(document.SizeBytes),
	}, err
}

func (h *Handlers) GetDocumentPreview(
	ctx context.Context, request oapi.GetDocumentPreviewRequestObject,
) (oapi.GetDocumentPreviewResponseObject, error) {
	document, err := h.Documents.GetReadableDocument(ctx, getPrincipal(ctx), request.ID, db.AccessActionPreviewViewed)
	if err != nil {
		return nil, err
	}
	file, err := h.Documents.OpenPreview(ctx, document)
	return oapi.GetDocumentPreview200ImageJpegResponse{Body: file, ContentLength: int64(document.PreviewSizeBytes)}, err
}

const maxFileNameFieldBytes = 1024

// filePart streams the field "file" of a FileUpload body. Its read errors are of type *apperror.Error, since the client
// caused them.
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
			return filePart{}, mapDecodingError(err)
		}
		switch part.FormName() {
		case "file":
			return filePart{fileName: cmp.Or(fileName.String(), part.FileName()), part: part}, nil
		case "fileName":
			fileName.Reset()
			if _, err := io.Copy(&fileName, io.LimitReader(part, maxFileNameFieldBytes)); err != nil {
				return filePart{}, mapDecodingError(err)
			}
		}
	}
}

func (f filePart) Read(buffer []byte) (int, error) {
	count, err := f.part.Read(buffer)
	if err != nil && !errors.Is(err, io.EOF) {
		return count, mapDecodingError(err)
	}
	return count, err
}
