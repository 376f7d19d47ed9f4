package addresschange

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"readdress.app/server/internal/auth"
	"readdress.app/server/internal/notice"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/text"
)

// Review is a request with what only an admin may know about it.
type Review struct {
	postgres.RequestDetail
	RequesterEmail   string
	RequesterPhone   string
	RequesterLocale  string
	RequesterDeleted bool
	AssigneeName     *string
	// ExpiresAt is when a request in review is released automatically.
	ExpiresAt       *time.Time
	AttachmentState notice.AttachmentState
	// ReusedDocumentIDs lists the documents whose bytes another account also submitted.
	ReusedDocumentIDs []uuid.UUID
	// PreviousName is set when the requester's last approved request has another name.
	PreviousName *string
	// ActorNames maps the id of each user in the audit events to their name, unless the account was deleted.
	ActorNames map[string]string
	// RemovedFileNames maps the id of each document that only earlier versions have to its file name.
	RemovedFileNames map[string]string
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
	reviewContext, err := s.dependencies.Database.GetReviewContext(ctx, requestID)
	if err != nil {
		return Review{}, fmt.Errorf("read review context: %w", err)
	}

	review := Review{
		RequestDetail:     detail,
		RequesterEmail:    reviewContext.RequesterEmail,
		RequesterPhone:    reviewContext.RequesterPhone,
		RequesterLocale:   reviewContext.RequesterLocale,
		RequesterDeleted:  reviewContext.RequesterDeleted,
		AssigneeName:      reviewContext.AssigneeName,
		AttachmentState:   s.dependencies.Notices.GetAttachmentState(detail.Documents),
		ReusedDocumentIDs: reviewContext.ReusedDocumentIDs,
	}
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
	return review, nil
}
