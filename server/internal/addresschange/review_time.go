package addresschange

import (
	"context"
	"fmt"
	"time"

	"readdress.app/server/internal/postgres/db"
)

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
