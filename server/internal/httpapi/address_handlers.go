package httpapi

import (
	"context"

	"readdress.app/server/internal/address"
	"readdress.app/server/internal/httpapi/oapi"
)

func (h *handlers) ListAddressFormats(
	context.Context, oapi.ListAddressFormatsRequestObject,
) (oapi.ListAddressFormatsResponseObject, error) {
	return oapi.ListAddressFormats200JSONResponse{Items: address.ListFormats()}, nil
}
