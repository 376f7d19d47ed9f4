package httpapi

import (
	"net/http"
	"strings"
)

// setSecurityHeaders sets the strictest defaults. A hosted page replaces the content security policy,
// and a static asset the cache policy.
func (h *handlers) setSecurityHeaders(next http.Handler) http.Handler {
	usesTLS := strings.HasPrefix(h.PublicURL, "https://")
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		header := w.Header()
		header.Set("Cache-Control", "no-store")
		header.Set("Content-Security-Policy", "default-src 'none'; frame-ancestors 'none'")
		header.Set("Referrer-Policy", "no-referrer")
		header.Set("X-Content-Type-Options", "nosniff")
		if usesTLS {
			header.Set("Strict-Transport-Security", "max-age=31536000")
		}
		next.ServeHTTP(w, r)
	})
}
