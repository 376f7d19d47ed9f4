package addresschange

import (
	"context"

	"github.com/google/uuid"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/auth"
	"readdress.app/server/internal/paging"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/text"
)

const maxQueueItemIDCount = 100

// QueueFilter selects requests. Without a Status or a Query it selects every submitted request.
type QueueFilter struct {
	Status *db.RequestStatus
	Query  string
}

// ListQueue returns a page of a queue tab, or of a search.
func (s *Service) ListQueue(ctx context.Context, principal auth.Principal, filter QueueFilter, params paging.Params) (paging.Page[db.QueueItem], error) {
	if err := principal.RequireAdmin(); err != nil {
		return paging.Page[db.QueueItem]{}, err
	}
	fieldErrors := apperror.FieldErrors{}
	filter.Query = text.ValidateQuery(fieldErrors, filter.Query)
	if filter.Status != nil && (!filter.Status.Valid() || *filter.Status == db.RequestStatusDraft) {
		fieldErrors.Add("status", apperror.FieldInvalid)
	}
	if err := fieldErrors.Err(); err != nil {
		return paging.Page[db.QueueItem]{}, err
	}

	switch {
	case filter.Status == nil || filter.Query != "":
		return s.searchQueue(ctx, filter, params)
	case *filter.Status == db.RequestStatusPending || *filter.Status == db.RequestStatusInReview:
		return paging.FetchOldestFirst(params, getQueueKey, func(after paging.TimeKey, rowLimit int32) ([]db.QueueItem, error) {
			return s.Database.ListQueueOldestFirst(ctx, db.ListQueueOldestFirstParams{
				Status: *filter.Status, AfterAt: after.At, AfterID: after.ID, RowLimit: rowLimit,
			})
		})
	default:
		return paging.FetchNewestFirst(params, getQueueKey, func(before paging.TimeKey, rowLimit int32) ([]db.QueueItem, error) {
			return s.Database.ListQueueNewestFirst(ctx, db.ListQueueNewestFirstParams{
				Status: *filter.Status, BeforeAt: before.At, BeforeID: before.ID, RowLimit: rowLimit,
			})
		})
	}
}

// ListAssignedRequests returns a page of the requests that the caller has in review, oldest first.
func (s *Service) ListAssignedRequests(ctx context.Context, principal auth.Principal, params paging.Params) (paging.Page[db.QueueItem], error) {
	if err := principal.RequireAdmin(); err != nil {
		return paging.Page[db.QueueItem]{}, err
	}
	return paging.FetchOldestFirst(params, getQueueKey, func(after paging.TimeKey, rowLimit int32) ([]db.QueueItem, error) {
		return s.Database.ListAssignedRequests(ctx, db.ListAssignedRequestsParams{
			AdminID: principal.UserID, AfterAt: after.At, AfterID: after.ID, RowLimit: rowLimit,
		})
	})
}

func getQueueKey(item db.QueueItem) paging.TimeKey {
	return paging.TimeKey{At: item.QueuedAt, ID: item.ID}
}

// ListQueueItemsByID returns the queue rows of the submitted requests among ids, in no order.
func (s *Service) ListQueueItemsByID(ctx context.Context, principal auth.Principal, ids []uuid.UUID) ([]db.QueueItem, error) {
	if err := principal.RequireAdmin(); err != nil {
		return nil, err
	}
	if len(ids) > maxQueueItemIDCount {
		return nil, apperror.FieldErrors{"ids": apperror.FieldTooMany}.Err()
	}
	return s.Database.ListQueueItemsByID(ctx, ids)
}

// GetQueueCounts returns the size of each queue tab and of the failed-email list, without scanning requests.
func (s *Service) GetQueueCounts(ctx context.Context, principal auth.Principal) (db.GetQueueCountsRow, error) {
	if err := principal.RequireAdmin(); err != nil {
		return db.GetQueueCountsRow{}, err
	}
	return s.Database.GetQueueCounts(ctx, principal.UserID)
}
