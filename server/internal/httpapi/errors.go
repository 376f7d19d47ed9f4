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
	"readdress.app/server/internal/ratelimit"
)

// statusClientClosedRequest labels, in logs and metrics, a request whose client stopped waiting.
const statusClientClosedRequest = 499

// writeError answers with the *apperror.Error or the exceeded rate limit in err, or with a generic 500 that reveals
// nothing of err.
func (h *Handlers) writeError(w http.ResponseWriter, r *http.Request, err error) {
	if exceeded, ok := errors.AsType[*ratelimit.ExceededError](err); ok {
		w.Header().Set("Retry-After", exceeded.FormatRetrySeconds())
		err = apperror.New(apperror.RateLimited, "%s", exceeded)
	}
	appErr, ok := errors.AsType[*apperror.Error](err)
	if !ok && isClientGone(r) {
		w.WriteHeader(statusClientClosedRequest)
		return
	}
	if !ok {
		appErr = apperror.New(apperror.Internal, "internal server error")
	}
	status := statusByCode[appErr.Code]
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
	body, _ := json.Marshal(appErr) // It holds only strings and integers.
	// With its length declared, the response is complete for the client while discardRefusedBody still reads.
	w.Header().Set("Content-Length", strconv.Itoa(len(body)))
	w.WriteHeader(status)
	_, _ = w.Write(body) // An error means that the client is gone.
}

// writeDecodingError answers a request whose parameters or body do not have the contract's types.
func (h *Handlers) writeDecodingError(w http.ResponseWriter, r *http.Request, err error) {
	h.writeError(w, r, mapDecodingError(err))
}

func mapDecodingError(err error) error {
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

func (h *Handlers) logError(r *http.Request, err error) {
	h.Logger.ErrorContext(r.Context(), "request failed",
		"requestId", getRequestID(r.Context()), "route", getRoutePattern(r), "error", err)
}

var statusByCode = map[apperror.Code]int{
	apperror.Unauthenticated:             http.StatusUnauthorized,
	apperror.InvalidAuthorizationCode:    http.StatusUnauthorized,
	apperror.Forbidden:                   http.StatusForbidden,
	apperror.OwnRequest:                  http.StatusForbidden,
	apperror.NotFound:                    http.StatusNotFound,
	apperror.QueueEmpty:                  http.StatusNotFound,
	apperror.MethodNotAllowed:            http.StatusMethodNotAllowed,
	apperror.MalformedRequest:            http.StatusUnprocessableEntity,
	apperror.BodyTooLarge:                http.StatusUnprocessableEntity,
	apperror.ValidationFailed:            http.StatusUnprocessableEntity,
	apperror.ProfileIncomplete:           http.StatusConflict,
	apperror.OpenRequestExists:           http.StatusConflict,
	apperror.AlreadySubmitted:            http.StatusConflict,
	apperror.InvalidStatus:               http.StatusConflict,
	apperror.VersionMismatch:             http.StatusConflict,
	apperror.NotAssignee:                 http.StatusConflict,
	apperror.RequesterDeleted:            http.StatusConflict,
	apperror.NoticeSuperseded:            http.StatusConflict,
	apperror.MoveCancelled:               http.StatusConflict,
	apperror.MoveOutdated:                http.StatusConflict,
	apperror.MoveMismatch:                http.StatusUnprocessableEntity,
	apperror.CorrectionUnchanged:         http.StatusUnprocessableEntity,
	apperror.NoticeExpired:               http.StatusGone,
	apperror.NoticeConfirmed:             http.StatusConflict,
	apperror.ReissueLimitReached:         http.StatusConflict,
	apperror.DeletionBlockedPending:      http.StatusConflict,
	apperror.DeletionBlockedInReview:     http.StatusConflict,
	apperror.DeletionBlockedEmailsQueued: http.StatusConflict,
	apperror.LastAdmin:                   http.StatusConflict,
	apperror.EmailTaken:                  http.StatusConflict,
	apperror.VerificationCodeExpired:     http.StatusUnprocessableEntity,
	apperror.VerificationCodeLocked:      http.StatusTooManyRequests,
	apperror.DocumentSubmitted:           http.StatusConflict,
	apperror.FileMissing:                 http.StatusUnprocessableEntity,
	apperror.FileEmpty:                   http.StatusUnprocessableEntity,
	apperror.FileTooLarge:                http.StatusUnprocessableEntity,
	apperror.FileTypeUnsupported:         http.StatusUnprocessableEntity,
	apperror.FileDamaged:                 http.StatusUnprocessableEntity,
	apperror.FilePasswordProtected:       http.StatusUnprocessableEntity,
	apperror.ImageTooLarge:               http.StatusUnprocessableEntity,
	apperror.AttachmentsTooLarge:         http.StatusUnprocessableEntity,
	apperror.AttachmentsNotReady:         http.StatusUnprocessableEntity,
	apperror.AttachmentsFailed:           http.StatusUnprocessableEntity,
	apperror.ImportTooLarge:              http.StatusUnprocessableEntity,
	apperror.ImportUnreadable:            http.StatusUnprocessableEntity,
	apperror.ImportColumnsMissing:        http.StatusUnprocessableEntity,
	apperror.ImportRowsInvalid:           http.StatusUnprocessableEntity,
	apperror.DocumentQuotaExceeded:       http.StatusTooManyRequests,
	apperror.UploadQuotaExceeded:         http.StatusTooManyRequests,
	apperror.SubmissionQuotaExceeded:     http.StatusTooManyRequests,
	apperror.RateLimited:                 http.StatusTooManyRequests,
	apperror.Unavailable:                 http.StatusServiceUnavailable,
	apperror.Internal:                    http.StatusInternalServerError,
}
