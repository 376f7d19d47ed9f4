package testserver

import (
	"context"
	"net/http"
	"path/filepath"
	"runtime"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
)

// LoadContract returns the parsed OpenAPI file.
var LoadContract = sync.OnceValue(func() *openapi3.T {
	_, sourcePath, _, _ := runtime.Caller(0)
	contract, err := openapi3.NewLoader().LoadFromFile(filepath.Join(sourcePath, "../../../api/openapi.yaml"))
	if err != nil {
		panic(err)
	}
	return contract
})

var loadContractRouter = sync.OnceValue(func() routers.Router {
	router, err := gorillamux.NewRouter(LoadContract())
	if err != nil {
		panic(err)
	}
	return router
})

// validateResponse checks an uncompressed JSON response against its operation. Other responses and routes pass.
func validateResponse(ctx context.Context, request *http.Request, response Response) error {
	route, pathParams, routeError := loadContractRouter().FindRoute(request)
	isInContract := routeError == nil
	isJSON := strings.HasPrefix(response.Header.Get("Content-Type"), "application/json") && response.Header.Get("Content-Encoding") == ""
	if !isInContract || !isJSON {
		return nil
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParams, Route: route},
		Status:                 response.StatusCode,
		Header:                 response.Header,
	}
	return openapi3filter.ValidateResponse(ctx, input.SetBodyBytes(response.Body))
}
