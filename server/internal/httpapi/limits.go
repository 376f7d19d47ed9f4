package httpapi

import (
	"context"
	"io"
	"net/http"
	"slices"
	"time"

	"github.com/go-chi/chi/v5/middleware"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/hosted"
	"readdress.app/server/internal/ratelimit"
)

const (
	// requestTimeout bounds a whole call, or the time without progress in an upload or a download.
	requestTimeout = 20 * time.Second
	// handlerTimeout is shorter, so that the app receives the error before its own timeout. In an upload or a
	// download, it bounds the server's work after each read or write.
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
	downloadRoutes = []string{"/documents/{id}/content", "/documents/{id}/preview", "/me/export", hosted.WorklistCSVRoute}
)

// limitRequest bounds the size and the duration of a request. The context ends before the read deadline does,
// because net/http reports that deadline as a cancellation by the client.
func limitRequest(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		route := getRoutePattern(r)
		_, isUpload := sizeErrorByUploadRoute[route]
		deadlines := connectionDeadlines{http.NewResponseController(w)}
		deadlines.extend()

		if !isUpload && !slices.Contains(downloadRoutes, route) {
			ctx, cancel := context.WithTimeout(r.Context(), handlerTimeout)
			defer cancel()
			r = r.WithContext(ctx)
			r.Body = http.MaxBytesReader(w, r.Body, maxBodyBytes)
			next.ServeHTTP(w, r)
			return
		}

		ctx, cancel := context.WithCancelCause(r.Context())
		defer cancel(nil)
		progress := transferProgress{deadlines, time.AfterFunc(handlerTimeout, func() { cancel(context.DeadlineExceeded) })}
		defer progress.handlerTimer.Stop()
		r = r.WithContext(ctx)
		if isUpload {
			r.Body = http.MaxBytesReader(w, &progressReader{r.Body, progress}, maxUploadBodyBytes)
		} else {
			w = middleware.NewWrapResponseWriter(&progressWriter{w, progress}, r.ProtoMajor)
		}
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

// transferProgress restarts the timeouts of an upload or a download at each read or write.
type transferProgress struct {
	deadlines    connectionDeadlines
	handlerTimer *time.Timer
}

// transfer calls readOrWrite with handlerTimer stopped, since that time is spent waiting for the client.
func (p transferProgress) transfer(readOrWrite func([]byte) (int, error), buffer []byte) (int, error) {
	p.handlerTimer.Stop()
	p.deadlines.extend()
	count, err := readOrWrite(buffer)
	p.deadlines.extend()
	p.handlerTimer.Reset(handlerTimeout)
	return count, err
}

type progressReader struct {
	io.ReadCloser
	progress transferProgress
}

func (r *progressReader) Read(buffer []byte) (int, error) {
	return r.progress.transfer(r.ReadCloser.Read, buffer)
}

type progressWriter struct {
	http.ResponseWriter
	progress transferProgress
}

func (w *progressWriter) Write(buffer []byte) (int, error) {
	return w.progress.transfer(w.ResponseWriter.Write, buffer)
}

// The most that one account may have in progress on one replica.
const (
	maxConcurrentUploads = 16
	maxConcurrentExports = 3
	maxConcurrentSockets = 20
	// maxConcurrentProofCalls applies to proof checks, and separately to page images.
	maxConcurrentProofCalls = 16
)

// createConcurrencyMiddleware returns a middleware that refuses a costly call over the account's
// limit before its body is read. It follows authenticate.
func (h *Handlers) createConcurrencyMiddleware() func(http.Handler) http.Handler {
	uploads := ratelimit.NewConcurrencyLimiter(maxConcurrentUploads)
	limiterByRoute := map[string]*ratelimit.ConcurrencyLimiter{
		"/requests/{id}/documents":     uploads,
		"/requests/{id}/copy":          uploads,
		"/requests/{id}/proof-check":   ratelimit.NewConcurrencyLimiter(maxConcurrentProofCalls),
		"/documents/{id}/pages/{page}": ratelimit.NewConcurrencyLimiter(maxConcurrentProofCalls),
		"/me/export":                   ratelimit.NewConcurrencyLimiter(maxConcurrentExports),
	}
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			if limiter, isLimited := limiterByRoute[getRoutePattern(r)]; isLimited {
				userID := getPrincipal(r.Context()).UserID
				if !limiter.TryAcquire(userID) {
					h.writeError(w, r, apperror.New(apperror.RateLimited, "the account has too many calls of this kind in progress"))
					return
				}
				defer limiter.Release(userID)
			}
			next.ServeHTTP(w, r)
		})
	}
}

// A client that sends more, or for longer, is disconnected and may miss its error.
const (
	maxDiscardedBytes = 64 << 20
	discardTimeout    = 30 * time.Second
)

// refuseOversizedUpload answers from the Content-Length header, before any of the body is stored.
func (h *Handlers) refuseOversizedUpload(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if r.ContentLength > maxUploadBodyBytes {
			if code, isUpload := sizeErrorByUploadRoute[getRoutePattern(r)]; isUpload {
				h.writeError(w, r, apperror.New(code, "the body has %d bytes, so its file is over the limit", r.ContentLength))
				return
			}
		}
		next.ServeHTTP(w, r)
	})
}

// discardRefusedBody sends an error at once, then reads what the client is still sending. Closing the connection
// instead would reset it, and a client that writes its whole body before it reads would see only a network error.
func discardRefusedBody(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		unlimitedBody := r.Body
		next.ServeHTTP(w, r)

		recorder, ok := w.(middleware.WrapResponseWriter)
		if !ok || recorder.Status() < http.StatusBadRequest || r.ContentLength == 0 || isClientGone(r) {
			return
		}
		// Each error means that the body has ended or that the client is gone.
		controller := http.NewResponseController(w)
		_ = controller.SetReadDeadline(time.Now().Add(discardTimeout))
		_ = controller.Flush()
		_, _ = io.CopyN(io.Discard, unlimitedBody, maxDiscardedBytes)
	})
}
