package httpapi

import (
	"context"

	"github.com/google/uuid"

	"readdress.app/server/internal/account"
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/internal/optional"
	"readdress.app/server/internal/paging"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/sliceutil"
)

func (h *Handlers) CreateSession(ctx context.Context, request oapi.CreateSessionRequestObject) (oapi.CreateSessionResponseObject, error) {
	deviceType := db.DeviceType(optional.GetOrZero(request.Body.DeviceType))
	session, err := h.Accounts.ExchangeAuthorizationCode(ctx, request.Body.AuthorizationCode, request.Body.CodeVerifier, deviceType)
	return oapi.CreateSession201JSONResponse{Token: session.Token, User: toUser(session.User)}, err
}

func (h *Handlers) DeleteSession(ctx context.Context, _ oapi.DeleteSessionRequestObject) (oapi.DeleteSessionResponseObject, error) {
	return oapi.DeleteSession204Response{}, h.Accounts.SignOut(ctx, getPrincipal(ctx))
}

func (h *Handlers) GetUser(ctx context.Context, _ oapi.GetUserRequestObject) (oapi.GetUserResponseObject, error) {
	user, err := h.Accounts.GetUser(ctx, getPrincipal(ctx))
	return oapi.GetUser200JSONResponse(toUser(user)), err
}

func (h *Handlers) UpdateUser(ctx context.Context, request oapi.UpdateUserRequestObject) (oapi.UpdateUserResponseObject, error) {
	user, err := h.Accounts.UpdateProfile(ctx, getPrincipal(ctx), account.ProfileUpdate{
		FullName: request.Body.FullName, Phone: request.Body.Phone, Locale: (*string)(request.Body.Locale),
	})
	return oapi.UpdateUser200JSONResponse(toUser(user)), err
}

func (h *Handlers) DeleteUser(ctx context.Context, _ oapi.DeleteUserRequestObject) (oapi.DeleteUserResponseObject, error) {
	return oapi.DeleteUser204Response{}, h.Accounts.DeleteAccount(ctx, getPrincipal(ctx))
}

func (h *Handlers) GetAccountDeletion(
	ctx context.Context, request oapi.GetAccountDeletionRequestObject,
) (oapi.GetAccountDeletionResponseObject, error) {
	isDeleted, err := h.Accounts.IsAccountDeleted(ctx, request.ID)
	return oapi.GetAccountDeletion200JSONResponse{IsDeleted: isDeleted}, err
}

func toUser(user db.User) oapi.User {
	return oapi.User{
		ID:        user.ID,
		Email:     optional.GetOrZero(user.Email),
		FullName:  user.FullName,
		Phone:     user.Phone,
		Locale:    oapi.Locale(user.Locale),
		Role:      oapi.Role(user.Role),
		CreatedAt: user.CreatedAt,
	}
}

func (h *Handlers) ListSessions(ctx context.Context, request oapi.ListSessionsRequestObject) (oapi.ListSessionsResponseObject, error) {
	principal := getPrincipal(ctx)
	page, err := h.Accounts.ListSessions(ctx, principal, paging.Params{Cursor: request.Params.Cursor, Limit: request.Params.Limit})
	return oapi.ListSessions200JSONResponse{Items: toDeviceSessions(page.Items, principal.SessionID), NextCursor: page.NextCursor}, err
}

func (h *Handlers) EndSession(ctx context.Context, request oapi.EndSessionRequestObject) (oapi.EndSessionResponseObject, error) {
	return oapi.EndSession204Response{}, h.Accounts.EndSession(ctx, getPrincipal(ctx), request.ID)
}

func (h *Handlers) EndOtherSessions(ctx context.Context, _ oapi.EndOtherSessionsRequestObject) (oapi.EndOtherSessionsResponseObject, error) {
	return oapi.EndOtherSessions204Response{}, h.Accounts.EndOtherSessions(ctx, getPrincipal(ctx))
}

func (h *Handlers) RequestEmailChange(
	ctx context.Context, request oapi.RequestEmailChangeRequestObject,
) (oapi.RequestEmailChangeResponseObject, error) {
	err := h.Accounts.RequestEmailChange(ctx, getPrincipal(ctx), request.Body.Email, getClientIP(ctx))
	return oapi.RequestEmailChange204Response{}, err
}

func (h *Handlers) ConfirmEmailChange(
	ctx context.Context, request oapi.ConfirmEmailChangeRequestObject,
) (oapi.ConfirmEmailChangeResponseObject, error) {
	user, err := h.Accounts.ConfirmEmailChange(ctx, getPrincipal(ctx), request.Body.VerificationCode, getClientIP(ctx))
	return oapi.ConfirmEmailChange200JSONResponse(toUser(user)), err
}

func toDeviceSessions(sessions []db.SessionState, currentSessionID uuid.UUID) []oapi.DeviceSession {
	return sliceutil.Map(sessions, func(session db.SessionState) oapi.DeviceSession {
		return oapi.DeviceSession{
			ID:         session.ID,
			DeviceType: oapi.DeviceType(session.DeviceType),
			IsCurrent:  session.ID == currentSessionID,
			CreatedAt:  session.CreatedAt,
			LastUsedAt: session.LastUsedAt,
		}
	})
}
