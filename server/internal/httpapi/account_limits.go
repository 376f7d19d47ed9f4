package httpapi

import (
	"net/http"
	"time"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/ratelimit"
)

// The most that one account may have in progress on one replica.
const (
	maxConcurrentUploads = 16
	maxConcurrentExports = 3
	maxConcurrentSockets = 20
	// maxConcurrentProofCalls applies to proof checks, and separately to page images.
	maxConcurrentProofCalls = 16
)

var exportsPerUser = ratelimit.Limit{Name: "exports per user", MaxCount: 20, Window: time.Hour}

// createConcurrencyMiddleware returns a middleware that refuses a costly call over the account's
// limit before its body is read. It follows authenticate.
func (h *handlers) createConcurrencyMiddleware() func(http.Handler) http.Handler {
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
