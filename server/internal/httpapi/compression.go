package httpapi

import (
	"compress/gzip"
	"net/http"
	"slices"

	"github.com/go-chi/chi/v5/middleware"
)

// sharedListRoutes return large lists that are the same for every caller, so their compressed size reveals nothing.
var sharedListRoutes = []string{"/address-formats", "/institutions"}

var compressSharedLists = middleware.Maybe(
	middleware.Compress(gzip.BestSpeed),
	func(r *http.Request) bool { return slices.Contains(sharedListRoutes, getRoutePattern(r)) },
)
