package httpapi

import (
	"compress/gzip"
	"context"
	"net/http"

	"github.com/go-chi/chi/v5/middleware"

	"readdress.app/server/internal/address"
	"readdress.app/server/internal/httpapi/oapi"
)

// compressAddressFormats compresses the one large response that is the same for every caller.
var compressAddressFormats = middleware.Maybe(
	middleware.Compress(gzip.DefaultCompression),
	func(r *http.Request) bool { return getRoutePattern(r) == "/address-formats" },
)

func (h *handlers) ListAddressFormats(
	context.Context, oapi.ListAddressFormatsRequestObject,
) (oapi.ListAddressFormatsResponseObject, error) {
	return oapi.ListAddressFormats200JSONResponse{Items: address.ListFormats()}, nil
}
