package addresschange

import (
	"context"
	"fmt"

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

type queueList = paging.List[db.QueueItem, paging.TimeKey]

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
		return paging.FetchPage(params, s.buildSearchList(ctx, filter))
	case *filter.Status == db.RequestStatusPending || *filter.Status == db.RequestStatusInReview:
		return paging.FetchPage(params, s.buildOldestFirstList(ctx, *filter.Status))
	default:
		return paging.FetchPage(params, s.buildNewestFirstList(ctx, *filter.Status))
	}
}

// ListAssignedRequests returns a page of the requests that the caller has in review, oldest first.
func (s *Service) ListAssignedRequests(ctx context.Context, principal auth.Principal, params paging.Params) (paging.Page[db.QueueItem], error) {
	if err := principal.RequireAdmin(); err != nil {
		return paging.Page[db.QueueItem]{}, err
	}
	return paging.FetchPage(params, queueList{
		Limits:   paging.StandardLimits,
		StartKey: paging.MinimumTimeKey,
		GetKey:   getQueueKey,
		FetchItems: func(after paging.TimeKey, rowLimit int32) ([]db.QueueItem, error) {
			return s.Database.ListAssignedRequests(ctx, db.ListAssignedRequestsParams{
				AdminID: principal.UserID, AfterAt: after.At, AfterID: after.ID, RowLimit: rowLimit,
			})
		},
	})
}

func (s *Service) buildOldestFirstList(ctx context.Context, status db.RequestStatus) queueList {
	return queueList{
		Limits:   paging.StandardLimits,
		StartKey: paging.MinimumTimeKey,
		GetKey:   getQueueKey,
		FetchItems: func(after paging.TimeKey, rowLimit int32) ([]db.QueueItem, error) {
			return s.Database.ListQueueOldestFirst(ctx, db.ListQueueOldestFirstParams{
				Status: status, AfterAt: after.At, AfterID: after.ID, RowLimit: rowLimit,
			})
		},
	}
}

func (s *Service) buildNewestFirstList(ctx context.Context, status db.RequestStatus) queueList {
	return queueList{
		Limits:   paging.StandardLimits,
		StartKey: paging.MaximumTimeKey,
		GetKey:   getQueueKey,
		FetchItems: func(before paging.TimeKey, rowLimit int32) ([]db.QueueItem, error) {
			return s.Database.ListQueueNewestFirst(ctx, db.ListQueueNewestFirstParams{
				Status: status, BeforeAt: before.At, BeforeID: before.ID, RowLimit: rowLimit,
			})
		},
	}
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
	items, err := s.Database.ListQueueItemsByID(ctx, ids)
	if err != nil {
		return nil, fmt.Errorf("list queue items: %w", err)
	}
	return items, nil
}

// GetQueueCounts returns the size of each queue tab and of the failed-email list, without scanning requests.
func (s *Service) GetQueueCounts(ctx context.Context, principal auth.Principal) (db.GetQueueCountsRow, error) {
	if err := principal.RequireAdmin(); err != nil {
		return db.GetQueueCountsRow{}, err
	}
	counts, err := s.Database.GetQueueCounts(ctx, principal.UserID)
	if err != nil {
		return db.GetQueueCountsRow{}, fmt.Errorf("count requests: %w", err)
	}
	return counts, nil
}
