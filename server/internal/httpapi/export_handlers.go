package httpapi

import (
	"archive/zip"
	"compress/flate"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"time"

	"readdress.app/server/internal/account"
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/sliceutil"
)

// exportResponse writes the archive. It is a function so that it can use the request's context.
type exportResponse func(archive *zip.Writer) error

// exportedDocument is an entry of documents.json, which maps each document to its file.
type exportedDocument struct {
	Document oapi.Document `json:"document"`
	Path     string        `json:"path"`
}

// ExportUserData reads the database before the response begins, so a slow download holds no connection.
func (h *Handlers) ExportUserData(ctx context.Context, _ oapi.ExportUserDataRequestObject) (oapi.ExportUserDataResponseObject, error) {
	export, err := h.Accounts.PrepareExport(ctx, getPrincipal(ctx))
	return exportResponse(func(archive *zip.Writer) error { return h.writeExport(ctx, archive, export) }), err
}

// VisitExportUserDataResponse leaves the archive unfinished after an error, so that it cannot pass as complete.
func (writeEntries exportResponse) VisitExportUserDataResponse(w http.ResponseWriter) error {
	w.Header().Set("Content-Type", "application/zip")
	w.Header().Set("Content-Disposition", `attachment; filename="readdress-data.zip"`)
	archive := zip.NewWriter(w)
	if err := writeEntries(archive); err != nil {
		return err
	}
	return archive.Close()
}

// writeExport streams one document at a time.
func (h *Handlers) writeExport(ctx context.Context, archive *zip.Writer, export account.Export) error {
	requests := sliceutil.Map(export.Requests, func(detail postgres.RequestDetail) oapi.RequestDetail { return toRequestDetail(detail, false) })
	documentIndex := sliceutil.Map(export.Files, func(file account.ExportFile) exportedDocument {
		return exportedDocument{Document: toDocument(file.Document), Path: file.Path}
	})
	setCompressionLevel(archive, flate.BestSpeed)
	err := errors.Join(
		addJSONEntry(archive, "profile.json", export.CreatedAt, toUser(export.User)),
		addJSONEntry(archive, "devices.json", export.CreatedAt, toDeviceSessions(export.Sessions, getPrincipal(ctx).SessionID)),
		addJSONEntry(archive, "requests.json", export.CreatedAt, requests),
		addJSONEntry(archive, "documents.json", export.CreatedAt, documentIndex),
	)
	if err != nil {
		return err
	}

	// Documents are already compressed, and trying again would take half of an export's CPU time.
	setCompressionLevel(archive, flate.NoCompression)
	for _, file := range export.Files {
		entry, err := createArchiveEntry(archive, file.Path, file.Document.UploadedAt)
		if err != nil {
			return err
		}
		if err := h.Documents.CopyContent(ctx, entry, file.Document); err != nil {
			return fmt.Errorf("export document %s: %w", file.Document.ID, err)
		}
	}
	return nil
}

func addJSONEntry(archive *zip.Writer, name string, modifiedAt time.Time, value any) error {
	entry, err := createArchiveEntry(archive, name, modifiedAt)
	if err != nil {
		return err
	}
	encoder := json.NewEncoder(entry)
	encoder.SetIndent("", "  ")
	encoder.SetEscapeHTML(false)
	return encoder.Encode(value)
}

// setCompressionLevel applies to the entries that follow. They share one compressor, which takes about 1 MB.
func setCompressionLevel(archive *zip.Writer, level int) {
	compressor, err := flate.NewWriter(nil, level)
	archive.RegisterCompressor(zip.Deflate, func(output io.Writer) (io.WriteCloser, error) {
		if err == nil {
			compressor.Reset(output)
		}
		return compressor, err
	})
}

// createArchiveEntry always deflates: streaming readers, such as Android's, refuse a stored entry of unknown size.
func createArchiveEntry(archive *zip.Writer, name string, modifiedAt time.Time) (io.Writer, error) {
	return archive.CreateHeader(&zip.FileHeader{Name: name, Method: zip.Deflate, Modified: modifiedAt})
}
