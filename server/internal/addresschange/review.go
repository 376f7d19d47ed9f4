package addresschange

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"readdress.app/server/internal/audit"
	"readdress.app/server/internal/auth"
	"readdress.app/server/internal/notice"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/text"
)

const maxSimilarRequestCount = 5

// Review is a request with what only an admin may know about it.
type Review struct {
	postgres.RequestDetail
	// Context describes the requester and the assignee, and lists the documents that another account also submitted.
	Context db.GetReviewContextRow
	// ExpiresAt is when a request in review is released automatically.
	ExpiresAt       *time.Time
	AttachmentState notice.AttachmentState
	// PreviousName is set when the requester's last approved request has another name.
	PreviousName *string
	// ActorNames maps the id of each user in the audit events to their name, unless the account was deleted.
	ActorNames map[string]string
	// RemovedFileNames maps the id of each document that only earlier versions have to its file name.
	RemovedFileNames map[string]string
	// SimilarRequests lists other accounts' requests of the last year that identify the same customer, newest first.
	SimilarRequests []db.ListSimilarRequestsRow
	ApprovedProofs  []db.ListApprovedProofsRow
	// CorrectedRequest is set for a correction.
	CorrectedRequest *db.SubmittedRequest
	// RepeatedInstitutionIDs lists the institutions of an extension that an earlier request of the move has told.
	RepeatedInstitutionIDs []uuid.UUID
	// AccessEntries is the request's access log, oldest first. It is empty for the caller's own request.
	AccessEntries []db.ListRequestAccessEntriesRow
}

// GetReview returns a submitted request for an admin. It does not open the request.
func (s *Service) GetReview(ctx context.Context, principal auth.Principal, requestID uuid.UUID) (Review, error) {
	if err := principal.RequireAdmin(); err != nil {
		return Review{}, err
	}
	detail, err := s.GetRequestDetail(ctx, principal, requestID)
	if err != nil {
		return Review{}, err
	}
	reviewContext, err := s.Database.GetReviewContext(ctx, requestID)
	if err != nil {
		return Review{}, fmt.Errorf("read review context: %w", err)
	}

	review := Review{RequestDetail: detail, Context: reviewContext, AttachmentState: s.Notices.GetAttachmentState(detail.Documents)}
	err = errors.Join(
		json.Unmarshal(reviewContext.ActorNames, &review.ActorNames),
		json.Unmarshal(reviewContext.RemovedFileNames, &review.RemovedFileNames))
	if err != nil {
		return Review{}, fmt.Errorf("decode review context: %w", err)
	}
	if detail.Request.Status == db.RequestStatusInReview {
		review.ExpiresAt = new(detail.Request.OpenedAt.Add(reviewTimeout))
	}
	previousName := reviewContext.LastApprovedName
	if previousName != "" && text.FoldForSearch(previousName) != text.FoldForSearch(detail.Request.RequesterName) {
		review.PreviousName = &previousName
	}
	if detail.Request.UserID == principal.UserID {
		for index, event := range review.AuditEvents {
			if audit.IsNoteInternal(event.Action) {
				review.AuditEvents[index].Note = nil
			}
		}
	}
	if err := s.loadRelatedRequests(ctx, &review); err != nil {
		return Review{}, err
	}
	if review.CorrectedRequest != nil {
		if err := s.recordView(ctx, principal, *review.CorrectedRequest); err != nil {
			return Review{}, err
		}
	}
	if detail.Request.UserID != principal.UserID {
		if review.AccessEntries, err = s.Database.ListRequestAccessEntries(ctx, requestID); err != nil {
			return Review{}, fmt.Errorf("list access entries: %w", err)
		}
	}
	return review, nil
}

// loadRelatedRequests sets the fields of review that compare its request with other requests.
func (s *Service) loadRelatedRequests(ctx context.Context, review *Review) (err error) {
	request := review.Request
	review.SimilarRequests, err = s.Database.ListSimilarRequests(ctx, db.ListSimilarRequestsParams{
		RequestID: request.ID, UserID: request.UserID, Since: s.Now().AddDate(-1, 0, 0), RowLimit: maxSimilarRequestCount,
	})
	if err != nil {
		return fmt.Errorf("list similar requests: %w", err)
	}
	review.ApprovedProofs, err = s.Database.ListApprovedProofs(ctx, db.ListApprovedProofsParams{
		RequestID: request.ID, DocumentIDs: request.Content.DocumentIDs,
	})
	if err != nil {
		return fmt.Errorf("list approved proofs: %w", err)
	}
	if request.CorrectsRequestID != nil {
		corrected, err := s.Database.GetSubmittedRequest(ctx, *request.CorrectsRequestID)
		if err != nil {
			return fmt.Errorf("read the corrected request: %w", err)
		}
		review.CorrectedRequest = &corrected
	}
	if request.ExtendsRequestID != nil {
		review.RepeatedInstitutionIDs, err = s.Database.ListRepeatedInstitutionIDs(ctx, db.ListRepeatedInstitutionIDsParams{
			MoveID: request.MoveID, RequestID: request.ID, SubmittedAt: request.SubmittedAt, InstitutionIDs: request.Content.InstitutionIDs,
		})
		if err != nil {
			return fmt.Errorf("list repeated institutions: %w", err)
		}
	}
	return nil
}
