package httpapi

import (
	"context"
	"net/http"
	"slices"
	"strings"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/auth"
)

// publicRoutes are the only API routes, besides POST /sessions, that work without a session token.
var publicRoutes = []string{"/users/{id}/deletion", "/operator", "/healthz", "/readyz"}

type principalKey struct{}

// getPrincipal returns the caller of a route that is not public.
func getPrincipal(ctx context.Context) auth.Principal {
	principal, _ := ctx.Value(principalKey{}).(auth.Principal)
	return principal
}

func (h *Handlers) authenticate(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		route := getRoutePattern(r)
		if slices.Contains(publicRoutes, route) || (r.Method == http.MethodPost && route == "/sessions") {
			next.ServeHTTP(w, r)
			return
		}
		principal, err := h.authenticateBearer(r)
		// The use cases check the role too. Checking here refuses the caller before the body is read.
		if err == nil && strings.HasPrefix(route, "/admin/") {
			err = principal.RequireAdmin()
		}
		if err != nil {
			h.writeError(w, r, err)
			return
		}
		next.ServeHTTP(w, r.WithContext(context.WithValue(r.Context(), principalKey{}, principal)))
	})
}

func (h *Handlers) authenticateBearer(r *http.Request) (auth.Principal, error) {
	scheme, token, _ := strings.Cut(r.Header.Get("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return auth.Principal{}, apperror.New(apperror.Unauthenticated, "the Authorization header has no bearer token")
	}
	return h.Accounts.Authenticate(r.Context(), token)
}
