package httpapi

import (
	"context"
	"encoding/json"
	"errors"
	"net/http"
	"os"
	"strconv"
	"strings"

	"github.com/go-chi/chi/v5/middleware"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/httpapi/oapi"
)

// statusClientClosedRequest labels, in logs and metrics, a request whose client stopped waiting.
const statusClientClosedRequest = 499

// writeError answers with the refusal in err, or with a generic 500 that reveals nothing of err.
func (h *handlers) writeError(w http.ResponseWriter, r *http.Request, err error) {
	refusal, ok := errors.AsType[*apperror.Error](err)
	if !ok && isClientGone(r) {
		w.WriteHeader(statusClientClosedRequest)
		return
	}
	if !ok {
		refusal = apperror.New(apperror.Internal, "internal server error")
	}
	status := statusByCode[refusal.Code]
	if status >= http.StatusInternalServerError {
		h.logError(r, err)
	}
	if recorder, ok := w.(middleware.WrapResponseWriter); ok && recorder.Status() != 0 {
		// A download failed midway. Aborting the connection keeps the client from taking it as complete.
		panic(http.ErrAbortHandler)
	}
	if status == http.StatusUnauthorized {
		w.Header().Set("WWW-Authenticate", "Bearer")
	}
	w.Header().Set("Content-Type", "application/json")
	body, _ := json.Marshal(refusal) // It holds only strings and integers.
	// With its length declared, the response is complete for the client while discardRefusedBody still reads.
	w.Header().Set("Content-Length", strconv.Itoa(len(body)))
	w.WriteHeader(status)
	_, _ = w.Write(body) // An error means that the client is gone.
}

// writeDecodingError answers a request whose parameters or body do not have the contract's types.
func (h *handlers) writeDecodingError(w http.ResponseWriter, r *http.Request, err error) {
	h.writeError(w, r, describeDecodingError(err))
}

func describeDecodingError(err error) error {
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return apperror.New(apperror.BodyTooLarge, "the body exceeds %d bytes", tooLarge.Limit)
	}
	if parameterError, ok := errors.AsType[*oapi.InvalidParamFormatError](err); ok {
		return apperror.FieldErrors{parameterError.ParamName: apperror.FieldInvalid}.Err()
	}
	if typeError, ok := errors.AsType[*json.UnmarshalTypeError](err); ok && typeError.Field != "" {
		return apperror.FieldErrors{toJSONPath(typeError.Field): apperror.FieldInvalid}.Err()
	}
	if errors.Is(err, os.ErrDeadlineExceeded) {
		return apperror.New(apperror.MalformedRequest, "the body did not arrive within %s", requestTimeout)
	}
	return apperror.New(apperror.MalformedRequest, "the body is not in the operation's format, or an identifier is not a UUID")
}

// toJSONPath removes the names of embedded structs, which encoding/json includes in a field's path.
func toJSONPath(field string) string {
	return strings.TrimPrefix(field, "RequestContent.")
}

// isClientGone is false after a handler's timeout, whose cause is context.DeadlineExceeded.
func isClientGone(r *http.Request) bool {
	return errors.Is(context.Cause(r.Context()), context.Canceled)
}

func (h *handlers) logError(r *http.Request, err error) {
	h.Logger.ErrorContext(r.Context(), "request failed",
		"requestId", getRequestID(r.Context()), "route", getRoutePattern(r), "error", err)
}
