package account

import (
	"context"
	"fmt"
	"math"
	"path"
	"strings"
	"time"
	"unicode"

	"readdress.app/server/internal/auth"
	"readdress.app/server/internal/document"
	"readdress.app/server/internal/paging"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/ratelimit"
)

// maxExportStemLength keeps a name within the 255 bytes that file systems allow, in any script.
const maxExportStemLength = 50

// Export lists what a download of the caller's data contains.
type Export struct {
	CreatedAt time.Time
	User      db.User
	Sessions  []db.SessionState
	// Requests are the submitted requests, newest first.
	Requests []postgres.RequestDetail
	// Files are all of the user's documents, submitted or not, oldest first.
	Files []ExportFile
}

// ExportFile is a document and its path in the archive.
type ExportFile struct {
	Document db.Document
	Path     string
}

var exportsPerUser = ratelimit.Limit{Name: "exports per user", MaxCount: 20, Window: time.Hour}

// PrepareExport returns the contents of the caller's export. It verifies each document, because an error after the
// download has begun can only abort the connection.
func (s *Service) PrepareExport(ctx context.Context, principal auth.Principal) (Export, error) {
	if err := s.Limiter.Consume(ctx, exportsPerUser.For(principal.UserID.String())); err != nil {
		return Export{}, err
	}
	user, err := s.GetUser(ctx, principal)
	if err != nil {
		return Export{}, err
	}
	sessions, err := s.listSessionsBefore(ctx, user.ID, paging.MaximumTimeKey, math.MaxInt32)
	if err != nil {
		return Export{}, fmt.Errorf("list sessions: %w", err)
	}
	requests, err := s.Database.ListUserRequestDetails(ctx, user.ID)
	if err != nil {
		return Export{}, fmt.Errorf("list requests: %w", err)
	}
	documents, err := s.Database.ListUserDocuments(ctx, user.ID)
	if err != nil {
		return Export{}, fmt.Errorf("list documents: %w", err)
	}
	files := make([]ExportFile, len(documents))
	for index, stored := range documents {
		if err := s.Documents.VerifyContent(ctx, stored); err != nil {
			return Export{}, err
		}
		files[index] = ExportFile{Document: stored, Path: buildExportPath(index+1, stored)}
	}
	return Export{CreatedAt: s.Now(), User: user, Sessions: sessions, Requests: requests, Files: files}, nil
}

// buildExportPath returns a path that any system can extract. fileNumber makes it unique and never a reserved
// name such as CON, and the extension comes from the detected type.
func buildExportPath(fileNumber int, stored db.Document) string {
	stem := []rune(strings.Map(func(r rune) rune {
		if unicode.In(r, unicode.Letter, unicode.Mark, unicode.Digit) || r == ' ' || r == '-' {
			return r
		}
		return '_'
	}, strings.TrimSuffix(stored.FileName, path.Ext(stored.FileName))))
	stem = stem[:min(len(stem), maxExportStemLength)]
	return fmt.Sprintf("documents/%03d-%s%s", fileNumber, string(stem), document.GetFileExtension(stored.MimeType))
}
