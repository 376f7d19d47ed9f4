package notice

import (
	"context"
	"fmt"
	"time"

	"readdress.app/server/internal/postgres/db"
)

// CountResponses counts, for each institution, the notices that were last sent between startTime and endTime
// inclusive, and their responses. Each email other than a reminder renews the link for tokenLifetime, so the link's
// expiry dates the latest one.
func (s *Service) CountResponses(ctx context.Context, startTime, endTime time.Time) ([]db.CountResponsesByInstitutionRow, error) {
	counts, err := s.Database.CountResponsesByInstitution(ctx, db.CountResponsesByInstitutionParams{
		EarliestExpiry: startTime.Add(tokenLifetime), LatestExpiry: endTime.Add(tokenLifetime),
	})
	if err != nil {
		return nil, fmt.Errorf("count responses by institution: %w", err)
	}
	return counts, nil
}
