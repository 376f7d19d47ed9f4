package addresschange

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/audit"
	"readdress.app/server/internal/auth"
	"readdress.app/server/internal/paging"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
)

// ListRequests returns a page of the caller's submitted requests, newest first.
func (s *Service) ListRequests(ctx context.Context, principal auth.Principal, params paging.Params) (paging.Page[db.SubmittedRequest], error) {
	getKey := func(request db.SubmittedRequest) paging.TimeKey {
		return paging.TimeKey{At: request.SubmittedAt, ID: request.ID}
	}
	return paging.FetchNewestFirst(params, getKey, func(before paging.TimeKey, rowLimit int32) ([]db.SubmittedRequest, error) {
		return s.Database.ListUserRequests(ctx, db.ListUserRequestsParams{
			UserID: principal.UserID, BeforeAt: before.At, BeforeID: before.ID, RowLimit: rowLimit,
		})
	})
}

// FindLastApprovedRequest returns the caller's newest approved request that is not cancelled, and whether there is one.
func (s *Service) FindLastApprovedRequest(ctx context.Context, principal auth.Principal) (db.SubmittedRequest, bool, error) {
	request, err := s.Database.GetLastApprovedRequest(ctx, principal.UserID)
	if postgres.IsNotFound(err) {
		return db.SubmittedRequest{}, false, nil
	}
	if err != nil {
		return db.SubmittedRequest{}, false, fmt.Errorf("read the last approved request: %w", err)
	}
	return request, true, nil
}

// GetRequestDetail returns a submitted request to its owner or to an admin, whose read it adds to the access log.
func (s *Service) GetRequestDetail(ctx context.Context, principal auth.Principal, requestID uuid.UUID) (postgres.RequestDetail, error) {
	detail, err := s.Database.GetRequestDetail(ctx, requestID)
	if postgres.IsNotFound(err) {
		return postgres.RequestDetail{}, s.createUnsubmittedError(ctx, principal, requestID)
	}
	if err != nil {
		return postgres.RequestDetail{}, fmt.Errorf("read request %s: %w", requestID, err)
	}
	if !principal.IsAdmin {
		if err := principal.RequireOwner(detail.Request.UserID); err != nil {
			return postgres.RequestDetail{}, err
		}
		return detail, nil
	}
	if err := s.Database.AddAdminRows(ctx, &detail); err != nil {
		return postgres.RequestDetail{}, fmt.Errorf("read the deliveries and fraud reports of request %s: %w", requestID, err)
	}
	if principal.UserID == detail.Request.UserID {
		detail.HideFraudReports()
	}
	if err := s.recordView(ctx, principal, detail.Request); err != nil {
		return postgres.RequestDetail{}, err
	}
	return detail, nil
}

func (s *Service) recordView(ctx context.Context, principal auth.Principal, request db.SubmittedRequest) error {
	return audit.RecordRead(ctx, s.Database, audit.Read{
		Action: db.AccessActionRequestViewed, ReaderID: principal.UserID, OwnerID: request.UserID, RequestID: request.ID, At: s.Now(),
	})
}

// createUnsubmittedError returns Forbidden for another user's draft, and NotFound otherwise.
func (s *Service) createUnsubmittedError(ctx context.Context, principal auth.Principal, requestID uuid.UUID) error {
	draft, err := s.Database.GetRequest(ctx, requestID)
	if err != nil {
		return postgres.WrapLookupError(err, "request", requestID)
	}
	if err := principal.RequireOwner(draft.UserID); err != nil {
		return err
	}
	return apperror.New(apperror.NotFound, "request %s is not submitted", requestID)
}

const (
	reviewTimePeriod     = 30 * 24 * time.Hour
	reviewTimePercentile = 80
	minReviewSampleSize  = 10
	maxReviewSampleSize  = 200
)

// GetUsualReviewSeconds returns the wait that most recent decisions did not exceed, or nil if there are too few.
func (s *Service) GetUsualReviewSeconds(ctx context.Context) (*int, error) {
	sample, err := s.Database.ListRecentReviewSeconds(ctx, db.ListRecentReviewSecondsParams{
		Since: s.Now().Add(-reviewTimePeriod), RowLimit: maxReviewSampleSize,
	})
	if err != nil {
		return nil, fmt.Errorf("list recent review times: %w", err)
	}
	if len(sample) < minReviewSampleSize {
		return nil, nil
	}
	nearestRank := (len(sample)*reviewTimePercentile + 99) / 100
	return new(int(sample[nearestRank-1])), nil
}
