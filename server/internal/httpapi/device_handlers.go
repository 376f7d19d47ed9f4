package httpapi

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"readdress.app/server/internal/account"
	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/internal/paging"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/ratelimit"
)

func (h *handlers) ListSessions(ctx context.Context, request oapi.ListSessionsRequestObject) (oapi.ListSessionsResponseObject, error) {
	principal := getPrincipal(ctx)
	page, err := h.Accounts.ListSessions(ctx, principal, paging.Params{Cursor: request.Params.Cursor, Limit: request.Params.Limit})
	if err != nil {
		return nil, err
	}
	return oapi.ListSessions200JSONResponse{Items: toDeviceSessions(page.Items, principal.SessionID), NextCursor: page.NextCursor}, nil
}

func (h *handlers) EndSession(ctx context.Context, request oapi.EndSessionRequestObject) (oapi.EndSessionResponseObject, error) {
	return oapi.EndSession204Response{}, h.Accounts.EndSession(ctx, getPrincipal(ctx), request.ID)
}

func (h *handlers) EndOtherSessions(ctx context.Context, _ oapi.EndOtherSessionsRequestObject) (oapi.EndOtherSessionsResponseObject, error) {
	return oapi.EndOtherSessions204Response{}, h.Accounts.EndOtherSessions(ctx, getPrincipal(ctx))
}

func (h *handlers) RequestEmailChange(
	ctx context.Context, request oapi.RequestEmailChangeRequestObject,
) (oapi.RequestEmailChangeResponseObject, error) {
	err := h.Accounts.RequestEmailChange(ctx, getPrincipal(ctx), request.Body.Email, getClientIP(ctx))
	return oapi.RequestEmailChange204Response{}, describeCodeError(err)
}

func (h *handlers) ConfirmEmailChange(
	ctx context.Context, request oapi.ConfirmEmailChangeRequestObject,
) (oapi.ConfirmEmailChangeResponseObject, error) {
	user, err := h.Accounts.ConfirmEmailChange(ctx, getPrincipal(ctx), request.Body.VerificationCode, getClientIP(ctx))
	if err != nil {
		return nil, describeCodeError(err)
	}
	return oapi.ConfirmEmailChange200JSONResponse(toUser(user)), nil
}

// describeCodeError converts the errors of sending and checking a verification code, and returns any other as it is.
func describeCodeError(err error) error {
	if exceeded, ok := errors.AsType[*ratelimit.ExceededError](err); ok {
		return apperror.New(apperror.RateLimited, "a sign-in limit is reached: retry after %s", exceeded.RetryAfter.Round(time.Second))
	}
	switch {
	case errors.Is(err, account.ErrRecipientRefused):
		return apperror.FieldErrors{"email": apperror.FieldInvalid}.Err()
	case errors.Is(err, account.ErrSendFailed):
		return apperror.New(apperror.Unavailable, "the verification code could not be sent")
	case errors.Is(err, account.ErrMalformedCode), errors.Is(err, account.ErrWrongCode):
		return apperror.FieldErrors{"verificationCode": apperror.FieldInvalid}.Err()
	case errors.Is(err, account.ErrExpiredCode), errors.Is(err, account.ErrNoAttempt):
		return apperror.New(apperror.VerificationCodeExpired, "the session has no valid verification code: request a new one")
	case errors.Is(err, account.ErrAttemptLocked):
		return apperror.New(apperror.VerificationCodeLocked, "too many wrong codes were entered: request a new one")
	default:
		return err
	}
}

func toDeviceSessions(sessions []db.SessionState, currentSessionID uuid.UUID) []oapi.DeviceSession {
	return mapItems(sessions, func(session db.SessionState) oapi.DeviceSession {
		return oapi.DeviceSession{
			ID:         session.ID,
			DeviceType: oapi.DeviceType(session.DeviceType),
			IsCurrent:  session.ID == currentSessionID,
			CreatedAt:  session.CreatedAt,
			LastUsedAt: session.LastUsedAt,
		}
	})
}
