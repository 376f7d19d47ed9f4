package httpapi

import (
	"net/http"

	"readdress.app/server/internal/apperror"
)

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
	apperror.DeletionBlockedPending:      http.StatusConflict,
	apperror.DeletionBlockedInReview:     http.StatusConflict,
	apperror.DeletionBlockedEmailsQueued: http.StatusConflict,
	apperror.LastAdmin:                   http.StatusConflict,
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
