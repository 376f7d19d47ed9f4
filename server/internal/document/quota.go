package document

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/postgres/db"
)

const (
	// maxUnsubmittedDocuments also bounds a user's drafts, since a draft is deleted with its last document.
	maxUnsubmittedDocuments = 30
	// maxUploadedBytes bounds the documents that a user adds in any uploadQuotaPeriod, deleted ones included.
	maxUploadedBytes  = 300 << 20
	uploadQuotaPeriod = 30 * 24 * time.Hour
)

// checkQuotas refuses if userID may not add a document of sizeBytes. The result is exact under the user's row lock.
func (s *Service) checkQuotas(ctx context.Context, queries *db.Queries, userID uuid.UUID, sizeBytes int64) error {
	usage, err := queries.GetDocumentUsage(ctx, db.GetDocumentUsageParams{
		UserID: userID, Since: s.Now().Add(-uploadQuotaPeriod),
	})
	switch {
	case err != nil:
		return fmt.Errorf("read document usage: %w", err)
	case usage.UploadedBytes+sizeBytes > maxUploadedBytes:
		return apperror.New(apperror.UploadQuotaExceeded,
			"the user has uploaded %d bytes in 30 days, and the limit is %d", usage.UploadedBytes, maxUploadedBytes)
	case usage.UnsubmittedCount >= maxUnsubmittedDocuments:
		return apperror.New(apperror.DocumentQuotaExceeded, "the user already has %d unsubmitted documents", maxUnsubmittedDocuments)
	default:
		return nil
	}
}
