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
	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/ratelimit"
)

// exportResponse streams the archive, one document at a time.
type exportResponse struct {
	export   account.Export
	requests []oapi.RequestDetail
	sessions []oapi.DeviceSession
	// copyContent is bound to the request's context, which VisitExportUserDataResponse does not receive.
	copyContent func(io.Writer, db.Document) error
}

// exportedDocument is an entry of documents.json, which maps each document to its file.
type exportedDocument struct {
	Document oapi.Document `json:"document"`
	Path     string        `json:"path"`
}

// ExportUserData reads the database before the response begins, so a slow download holds no connection.
func (h *Handlers) ExportUserData(ctx context.Context, _ oapi.ExportUserDataRequestObject) (oapi.ExportUserDataResponseObject, error) {
	principal := getPrincipal(ctx)
	err := h.Limiter.Consume(ctx, exportsPerUser.For(principal.UserID.String()))
	if _, isExceeded := errors.AsType[*ratelimit.ExceededError](err); isExceeded {
		return nil, apperror.New(apperror.RateLimited, "the limit is %d exports in an hour", exportsPerUser.MaxCount)
	}
	if err != nil {
		return nil, err
	}
	export, err := h.Accounts.PrepareExport(ctx, principal)
	if err != nil {
		return nil, err
	}
	// Once the archive has begun, an error can only abort the connection.
	for _, file := range export.Files {
		if err := h.Documents.VerifyContent(ctx, file.Document); err != nil {
			return nil, err
		}
	}
	copyContent := func(output io.Writer, stored db.Document) error { return h.Documents.CopyContent(ctx, output, stored) }
	requests := mapItems(export.Requests, func(detail postgres.RequestDetail) oapi.RequestDetail { return toRequestDetail(detail, false) })
	sessions := toDeviceSessions(export.Sessions, principal.SessionID)
	return exportResponse{export: export, requests: requests, sessions: sessions, copyContent: copyContent}, nil
}

// VisitExportUserDataResponse leaves the archive unfinished after an error, so that it cannot pass as complete.
func (e exportResponse) VisitExportUserDataResponse(w http.ResponseWriter) error {
	w.Header().Set("Content-Type", "application/zip")
	w.Header().Set("Content-Disposition", `attachment; filename="readdress-data.zip"`)
	archive := zip.NewWriter(w)
	setCompressionLevel(archive, flate.BestSpeed)

	documentIndex := mapItems(e.export.Files, func(file account.ExportFile) exportedDocument {
		return exportedDocument{Document: toDocument(file.Document), Path: file.Path}
	})
	if err := e.addJSON(archive, "profile.json", toUser(e.export.User)); err != nil {
		return err
	}
	if err := e.addJSON(archive, "devices.json", e.sessions); err != nil {
		return err
	}
	if err := e.addJSON(archive, "requests.json", e.requests); err != nil {
		return err
	}
	if err := e.addJSON(archive, "documents.json", documentIndex); err != nil {
		return err
	}
	// Documents are already compressed, and trying again would take half of an export's CPU time.
	setCompressionLevel(archive, flate.NoCompression)
	for _, file := range e.export.Files {
		if err := e.addDocument(archive, file); err != nil {
			return fmt.Errorf("export document %s: %w", file.Document.ID, err)
		}
	}
	return archive.Close()
}

func (e exportResponse) addJSON(archive *zip.Writer, name string, value any) error {
	entry, err := createArchiveEntry(archive, name, e.export.CreatedAt)
	if err != nil {
		return err
	}
	encoder := json.NewEncoder(entry)
	encoder.SetIndent("", "  ")
	encoder.SetEscapeHTML(false)
	return encoder.Encode(value)
}

func (e exportResponse) addDocument(archive *zip.Writer, file account.ExportFile) error {
	entry, err := createArchiveEntry(archive, file.Path, file.Document.UploadedAt)
	if err != nil {
		return err
	}
	return e.copyContent(entry, file.Document)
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
