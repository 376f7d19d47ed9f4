package httpapi

import (
	"io"
	"net/http"
	"time"

	"github.com/go-chi/chi/v5/middleware"

	"readdress.app/server/internal/apperror"
)

// A client that sends more, or for longer, is disconnected and may miss its refusal.
const (
	maxDiscardedBytes = 64 << 20
	discardTimeout    = 30 * time.Second
)

// refuseOversizedUpload answers from the Content-Length header, before any of the body is stored.
func (h *handlers) refuseOversizedUpload(next http.Handler) http.Handler {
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

// discardRefusedBody sends a refusal at once, then reads what the client is still sending. Closing the connection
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
