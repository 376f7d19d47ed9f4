package httpapi

import (
	"context"

	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/internal/postgres/db"
)

func (h *handlers) UploadDocument(
	ctx context.Context, request oapi.UploadDocumentRequestObject,
) (oapi.UploadDocumentResponseObject, error) {
	file, err := findFilePart(request.Body)
	if err != nil {
		return nil, err
	}
	document, err := h.Documents.Upload(ctx, getPrincipal(ctx), request.ID, file.fileName, file)
	if err != nil {
		return nil, err
	}
	return oapi.UploadDocument201JSONResponse(toDocument(document)), nil
}

func (h *handlers) DeleteDocument(
	ctx context.Context, request oapi.DeleteDocumentRequestObject,
) (oapi.DeleteDocumentResponseObject, error) {
	if err := h.Documents.Delete(ctx, getPrincipal(ctx), request.ID, request.DocumentID); err != nil {
		return nil, err
	}
	return oapi.DeleteDocument204Response{}, nil
}

func (h *handlers) CopyRequestDocuments(
	ctx context.Context, request oapi.CopyRequestDocumentsRequestObject,
) (oapi.CopyRequestDocumentsResponseObject, error) {
	documents, err := h.Documents.CopyToDraft(ctx, getPrincipal(ctx), request.ID, request.Body.ID)
	if err != nil {
		return nil, err
	}
	return oapi.CopyRequestDocuments201JSONResponse{Items: mapItems(documents, toDocument)}, nil
}

func (h *handlers) GetDocument(ctx context.Context, request oapi.GetDocumentRequestObject) (oapi.GetDocumentResponseObject, error) {
	document, err := h.Documents.GetReadable(ctx, getPrincipal(ctx), request.ID, db.AccessActionRequestViewed)
	if err != nil {
		return nil, err
	}
	return oapi.GetDocument200JSONResponse(toDocument(document)), nil
}

func (h *handlers) GetDocumentContent(
	ctx context.Context, request oapi.GetDocumentContentRequestObject,
) (oapi.GetDocumentContentResponseObject, error) {
	document, err := h.Documents.GetReadable(ctx, getPrincipal(ctx), request.ID, db.AccessActionDocumentDownloaded)
	if err != nil {
		return nil, err
	}
	file, err := h.Documents.OpenContent(ctx, document)
	if err != nil {
		return nil, err
	}
	// The response closes file.
	return oapi.GetDocumentContent200AsteriskResponse{
		Body: file, ContentType: document.MimeType, ContentLength: int64(document.SizeBytes),
	}, nil
}

func (h *handlers) GetDocumentPreview(
	ctx context.Context, request oapi.GetDocumentPreviewRequestObject,
) (oapi.GetDocumentPreviewResponseObject, error) {
	document, err := h.Documents.GetReadable(ctx, getPrincipal(ctx), request.ID, db.AccessActionPreviewViewed)
	if err != nil {
		return nil, err
	}
	file, err := h.Documents.OpenPreview(ctx, document)
	if err != nil {
		return nil, err
	}
	return oapi.GetDocumentPreview200ImageJpegResponse{Body: file, ContentLength: int64(document.PreviewSizeBytes)}, nil
}
