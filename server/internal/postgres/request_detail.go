package postgres

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"readdress.app/server/internal/postgres/db"
)

// RequestDetail is a request with the rows that refer to it.
type RequestDetail struct {
	Request         db.Request
	Institutions    []db.Institution
	Documents       []db.Document
	Notifications   []db.Notification
	AuditEvents     []db.AuditEvent
	EarlierVersions []db.EarlierVersion
}

// GetRequestDetail runs six generated queries in one round trip. The request is read first,
// so the other rows are never older than its status.
func (d *Database) GetRequestDetail(ctx context.Context, requestID uuid.UUID) (RequestDetail, error) {
	var detail RequestDetail
	var requests []db.Request
	batch := &pgx.Batch{}
	queueList(batch, db.GetRequest, requestID, &requests)
	queueList(batch, db.ListRequestInstitutions, requestID, &detail.Institutions)
	queueList(batch, db.ListCurrentDocuments, requestID, &detail.Documents)
	queueList(batch, db.ListRequestNotifications, requestID, &detail.Notifications)
	queueList(batch, db.ListAuditEvents, requestID, &detail.AuditEvents)
	queueList(batch, db.ListEarlierVersions, requestID, &detail.EarlierVersions)
	if err := d.Pool.SendBatch(ctx, batch).Close(); err != nil {
		return RequestDetail{}, err
	}
	if len(requests) == 0 {
		return RequestDetail{}, pgx.ErrNoRows
	}
	detail.Request = requests[0]
	return detail, nil
}

func queueList[Row any](batch *pgx.Batch, query string, requestID uuid.UUID, result *[]Row) {
	batch.Queue(query, requestID).Query(func(rows pgx.Rows) (err error) {
		*result, err = pgx.CollectRows(rows, pgx.RowToStructByPos[Row])
		return err
	})
}
