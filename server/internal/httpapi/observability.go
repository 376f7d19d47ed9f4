package httpapi

import (
	"context"
	"crypto/rand"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"time"

	"github.com/go-chi/chi/v5/middleware"
)

type requestIDKey struct{}

func getRequestID(ctx context.Context) string {
	requestID, _ := ctx.Value(requestIDKey{}).(string)
	return requestID
}

// observeRequest assigns the request id, and logs and measures the request.
// It records the route pattern and never the path, which can hold a notice token.
func (h *Handlers) observeRequest(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		startedAt := time.Now()
		requestID := rand.Text()
		w.Header().Set("X-Request-Id", requestID)
		recorder := middleware.NewWrapResponseWriter(w, r.ProtoMajor)

		next.ServeHTTP(recorder, r.WithContext(context.WithValue(r.Context(), requestIDKey{}, requestID)))

		duration := time.Since(startedAt)
		route := "unmatched"
		if pattern := getRoutePattern(r); pattern != "" {
			route = r.Method + " " + pattern
		}
		h.Metrics.ObserveRequest(route, recorder.Status(), duration)
		h.Logger.LogAttrs(r.Context(), slog.LevelInfo, "request",
			slog.String("requestId", requestID),
			slog.String("route", route),
			slog.Int("status", recorder.Status()),
			slog.Int64("durationMicroseconds", duration.Microseconds()))
	})
}

func (h *Handlers) recoverPanic(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		defer func() {
			switch recovered := recover(); recovered {
			case nil:
			case http.ErrAbortHandler:
				panic(recovered)
			default:
				h.writeError(w, r, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
			}
		}()
		next.ServeHTTP(w, r)
	})
}
