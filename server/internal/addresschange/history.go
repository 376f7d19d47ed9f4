package addresschange

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/auth"
	"readdress.app/server/internal/paging"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
)

// ListRequests returns a page of the caller's submitted requests, newest first.
func (s *Service) ListRequests(ctx context.Context, principal auth.Principal, params paging.Params) (paging.Page[db.Request], error) {
	return paging.FetchPage(params, paging.List[db.Request, paging.TimeKey]{
		Limits:   paging.StandardLimits,
		StartKey: paging.MaximumTimeKey,
		GetKey: func(request db.Request) paging.TimeKey {
			return paging.TimeKey{At: *request.SubmittedAt, ID: request.ID}
		},
		FetchItems: func(before paging.TimeKey, rowLimit int32) ([]db.Request, error) {
			return s.dependencies.Database.ListUserRequests(ctx, db.ListUserRequestsParams{
				UserID: principal.UserID, BeforeAt: before.At, BeforeID: before.ID, RowLimit: rowLimit,
			})
		},
	})
}

// FindLastApprovedRequest returns the caller's newest approved request, and whether there is one.
func (s *Service) FindLastApprovedRequest(ctx context.Context, principal auth.Principal) (db.Request, bool, error) {
	request, err := s.dependencies.Database.GetLastApprovedRequest(ctx, principal.UserID)
	if postgres.IsNotFound(err) {
		return db.Request{}, false, nil
	}
	if err != nil {
		return db.Request{}, false, fmt.Errorf("read the last approved request: %w", err)
	}
	return request, true, nil
}

// GetRequestDetail returns a submitted request to its owner or to an admin.
func (s *Service) GetRequestDetail(ctx context.Context, principal auth.Principal, requestID uuid.UUID) (postgres.RequestDetail, error) {
	detail, err := s.dependencies.Database.GetRequestDetail(ctx, requestID, principal.IsAdmin)
	if err != nil {
		return postgres.RequestDetail{}, describeLookupError(err, requestID)
	}
	if err := checkReadAccess(detail.Request, principal); err != nil {
		return postgres.RequestDetail{}, err
	}
	if detail.Request.Status == db.RequestStatusDraft {
		return postgres.RequestDetail{}, apperror.New(apperror.NotFound, "request %s is not submitted", requestID)
	}
	return detail, nil
}

// checkReadAccess admits the owner, and any admin once the request is submitted.
func checkReadAccess(request db.Request, principal auth.Principal) error {
	if principal.IsAdmin && request.Status != db.RequestStatusDraft {
		return nil
	}
	return principal.RequireOwner(request.UserID)
}
