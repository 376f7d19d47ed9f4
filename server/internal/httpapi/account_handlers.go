package httpapi

import (
	"context"

	"readdress.app/server/internal/account"
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/internal/postgres/db"
)

func (h *handlers) CreateSession(ctx context.Context, request oapi.CreateSessionRequestObject) (oapi.CreateSessionResponseObject, error) {
	deviceType := db.DeviceType(getValueOrZero(request.Body.DeviceType))
	session, err := h.Accounts.ExchangeAuthorizationCode(ctx, request.Body.AuthorizationCode, request.Body.CodeVerifier, deviceType)
	if err != nil {
		return nil, err
	}
	return oapi.CreateSession201JSONResponse{Token: session.Token, User: toUser(session.User)}, nil
}

func (h *handlers) DeleteSession(ctx context.Context, _ oapi.DeleteSessionRequestObject) (oapi.DeleteSessionResponseObject, error) {
	return oapi.DeleteSession204Response{}, h.Accounts.SignOut(ctx, getPrincipal(ctx))
}

func (h *handlers) GetUser(ctx context.Context, _ oapi.GetUserRequestObject) (oapi.GetUserResponseObject, error) {
	user, err := h.Accounts.GetUser(ctx, getPrincipal(ctx))
	if err != nil {
		return nil, err
	}
	return oapi.GetUser200JSONResponse(toUser(user)), nil
}

func (h *handlers) UpdateUser(ctx context.Context, request oapi.UpdateUserRequestObject) (oapi.UpdateUserResponseObject, error) {
	user, err := h.Accounts.UpdateProfile(ctx, getPrincipal(ctx), account.ProfileUpdate{
		FullName: request.Body.FullName, Phone: request.Body.Phone, Locale: (*string)(request.Body.Locale),
	})
	if err != nil {
		return nil, err
	}
	return oapi.UpdateUser200JSONResponse(toUser(user)), nil
}

func (h *handlers) DeleteUser(ctx context.Context, _ oapi.DeleteUserRequestObject) (oapi.DeleteUserResponseObject, error) {
	return oapi.DeleteUser204Response{}, h.Accounts.DeleteAccount(ctx, getPrincipal(ctx))
}

func (h *handlers) GetAccountDeletion(
	ctx context.Context, request oapi.GetAccountDeletionRequestObject,
) (oapi.GetAccountDeletionResponseObject, error) {
	isDeleted, err := h.Accounts.IsAccountDeleted(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return oapi.GetAccountDeletion200JSONResponse{IsDeleted: isDeleted}, nil
}

func toUser(user db.User) oapi.User {
	return oapi.User{
		ID:        user.ID,
		Email:     getValueOrZero(user.Email),
		FullName:  user.FullName,
		Phone:     user.Phone,
		Locale:    oapi.Locale(user.Locale),
		Role:      oapi.Role(user.Role),
		CreatedAt: user.CreatedAt,
	}
}
