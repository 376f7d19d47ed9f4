package addresschange

import (
	"context"
	"fmt"

	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/push"
)

// ReindexRequests makes the admin's search find requester's submitted requests by their current email address.
// It requires the lock on requester's row.
func (s *Service) ReindexRequests(ctx context.Context, tx *postgres.Tx, requester db.User) error {
	requests, err := tx.ListSearchTextSources(ctx, requester.ID)
	if err != nil {
		return fmt.Errorf("list requests: %w", err)
	}
	for _, request := range requests {
		searchText := buildSearchText(request.ReferenceCode, request.RequesterName, *requester.Email, request.Content.ListMemberNames())
		if err := tx.SetSearchText(ctx, db.SetSearchTextParams{ID: request.ID, SearchText: searchText}); err != nil {
			return fmt.Errorf("set search text: %w", err)
		}
		push.PublishDetailChange(tx, requester.ID, request.ID)
	}
	return nil
}
