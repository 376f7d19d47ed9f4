package httpapi

import (
	"context"
	"io"
	"net/http"
	"slices"
	"time"

	"github.com/go-chi/chi/v5/middleware"

	"readdress.app/server/internal/apperror"
)

const (
	// requestTimeout bounds a whole call, or the time without progress in an upload or a download.
	requestTimeout = 20 * time.Second
	// handlerTimeout is shorter, so that the app receives the error before its own timeout.
	handlerTimeout = 18 * time.Second
	maxBodyBytes   = 64 << 10
	// maxUploadBodyBytes is above every file limit, so that a handler can name the limit that a file exceeds.
	maxUploadBodyBytes = 11 << 20
)

var (
	sizeErrorByUploadRoute = map[string]apperror.Code{
		"/requests/{id}/documents":   apperror.FileTooLarge,
		"/admin/institutions/import": apperror.ImportTooLarge,
	}
	downloadRoutes = []string{"/documents/{id}/content", "/documents/{id}/preview", "/me/export"}
)

// limitRequest bounds the size and the duration of a request.
func limitRequest(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		route := getRoutePattern(r)
		deadlines := connectionDeadlines{http.NewResponseController(w)}
		deadlines.extend()

		bodyLimit := int64(maxBodyBytes)
		switch _, isUpload := sizeErrorByUploadRoute[route]; {
		case isUpload:
			bodyLimit = maxUploadBodyBytes
			r.Body = &progressReader{r.Body, deadlines}
		case slices.Contains(downloadRoutes, route):
			w = middleware.NewWrapResponseWriter(&progressWriter{w, deadlines}, r.ProtoMajor)
		default:
			ctx, cancel := context.WithTimeout(r.Context(), handlerTimeout)
			defer cancel()
			r = r.WithContext(ctx)
		}
		r.Body = http.MaxBytesReader(w, r.Body, bodyLimit)
		next.ServeHTTP(w, r)
	})
}

// connectionDeadlines ignores errors: setting a deadline fails only on a closed connection,
// which the next read or write reports.
type connectionDeadlines struct{ controller *http.ResponseController }

// extend moves the read deadline during a download too, because net/http cancels a request whose idle
// read times out. The write deadline is later, which leaves time to report a timeout.
func (d connectionDeadlines) extend() {
	readDeadline := time.Now().Add(requestTimeout)
	_ = d.controller.SetReadDeadline(readDeadline)
	_ = d.controller.SetWriteDeadline(readDeadline.Add(requestTimeout))
}

type progressReader struct {
	io.ReadCloser
	deadlines connectionDeadlines
}

func (r *progressReader) Read(buffer []byte) (int, error) {
	r.deadlines.extend()
	return r.ReadCloser.Read(buffer)
}

type progressWriter struct {
	http.ResponseWriter
	deadlines connectionDeadlines
}

func (w *progressWriter) Write(buffer []byte) (int, error) {
	w.deadlines.extend()
	return w.ResponseWriter.Write(buffer)
}
