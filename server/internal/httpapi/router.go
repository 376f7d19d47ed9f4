// Package httpapi serves the JSON API and the WebSocket, and routes to the hosted pages.
package httpapi

import (
	"compress/gzip"
	"log/slog"
	"net/http"
	"slices"
	"strings"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"

	"readdress.app/server/internal/account"
	"readdress.app/server/internal/addresschange"
	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/config"
	"readdress.app/server/internal/document"
	"readdress.app/server/internal/hosted"
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/internal/institution"
	"readdress.app/server/internal/metrics"
	"readdress.app/server/internal/notice"
	"readdress.app/server/internal/overview"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/push"
	"readdress.app/server/internal/ratelimit"
	"readdress.app/server/internal/usermail"
)

// Services holds the use cases that the routes expose.
type Services struct {
	Accounts     *account.Service
	Documents    *document.Service
	Hub          *push.Hub
	Institutions *institution.Service
	Limiter      *ratelimit.Limiter
	Notices      *notice.Service
	Notifier     *push.Notifier
	Overview     *overview.Service
	Requests     *addresschange.Service
	UserMail     *usermail.Service
}

// Handlers implements oapi.StrictServerInterface and the middleware, with one file per area.
type Handlers struct {
	Services
	Database              *postgres.Database
	Logger                *slog.Logger
	Metrics               *metrics.Metrics
	PublicURL             string
	Operator              config.Operator
	DocumentRetentionDays *int
	TrustedProxies        config.ProxyRanges

	socketLimiter *ratelimit.ConcurrencyLimiter
}

// NewRouter returns the handler for every route.
func NewRouter(h *Handlers) http.Handler {
	h.socketLimiter = ratelimit.NewConcurrencyLimiter(maxConcurrentSockets)
	pages := &hosted.Pages{
		Accounts:              h.Accounts,
		Notices:               h.Notices,
		PublicURL:             h.PublicURL,
		Operator:              h.Operator,
		DocumentRetentionDays: h.DocumentRetentionDays,
		GetClientIP:           getClientIP,
		LogError:              h.logError,
	}

	router := chi.NewRouter()
	router.Use(h.observeRequest, h.recoverPanic, h.setSecurityHeaders, h.resolveClientIP)
	router.Use(middleware.Maybe(middleware.GetHead, isHealthCheck))
	router.NotFound(func(w http.ResponseWriter, r *http.Request) {
		if isBrowserNavigation(r) {
			pages.ShowNotFound(w, r)
			return
		}
		h.writeError(w, r, apperror.New(apperror.NotFound, "no route matches the path"))
	})
	router.MethodNotAllowed(func(w http.ResponseWriter, r *http.Request) {
		h.writeError(w, r, apperror.New(apperror.MethodNotAllowed, "the route does not accept this method"))
	})

	router.Get("/events", h.streamEvents)

	pages.Mount(router.With(limitRequest, h.negotiateNoticeJSON))

	// A group's middleware runs after routing, so it can read the route pattern.
	router.Group(func(api chi.Router) {
		api.Use(discardRefusedBody, limitRequest, h.authenticate, h.refuseOversizedUpload, h.createConcurrencyMiddleware(), compressSharedLists, answerConditionalGet)
		strictHandler := oapi.NewStrictHandlerWithOptions(h, nil, oapi.StrictHTTPServerOptions{
			RequestErrorHandlerFunc:  h.writeDecodingError,
			ResponseErrorHandlerFunc: h.writeError,
		})
		oapi.HandlerWithOptions(strictHandler, oapi.ChiServerOptions{
			BaseRouter:       api,
			ErrorHandlerFunc: h.writeDecodingError,
		})
	})
	return router
}

// isHealthCheck selects the routes that also answer HEAD, which load balancers and uptime monitors send.
func isHealthCheck(r *http.Request) bool { return r.URL.Path == "/healthz" || r.URL.Path == "/readyz" }

// isBrowserNavigation also checks for a token, because some HTTP libraries list text/html first in Accept by default.
func isBrowserNavigation(r *http.Request) bool {
	return strings.HasPrefix(r.Header.Get("Accept"), "text/html") && r.Header.Get("Authorization") == ""
}

func getRoutePattern(r *http.Request) string {
	return chi.RouteContext(r.Context()).RoutePattern()
}

// setSecurityHeaders sets the strictest defaults. A hosted page replaces the content security policy,
// and a static asset the cache policy.
func (h *Handlers) setSecurityHeaders(next http.Handler) http.Handler {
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

// sharedListRoutes return large lists that are the same for every caller, so their compressed size reveals nothing.
var sharedListRoutes = []string{"/address-formats", "/institutions"}

var compressSharedLists = middleware.Maybe(
	middleware.Compress(gzip.BestSpeed),
	func(r *http.Request) bool { return slices.Contains(sharedListRoutes, getRoutePattern(r)) },
)
