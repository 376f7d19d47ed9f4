package postgres

import (
	"cmp"
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"readdress.app/server/internal/postgres/db"
)

// RequestDetail is a request with the rows that refer to it.
type RequestDetail struct {
	Request      db.SubmittedRequest
	Institutions []db.Institution
	Documents    []db.Document
	// MoveNotices has every notice of the request's move, in the order of creation.
	MoveNotices     []db.NoticeState
	UnlistedNotices []db.UnlistedNoticeState
	AuditEvents     []db.AuditEvent
	EarlierVersions []db.RequestVersion
	// Deliveries and FraudReports are empty until AddAdminRows sets them.
	Deliveries   []db.Delivery
	FraudReports []db.FraudReportItem
}

// GetRequestDetail returns pgx.ErrNoRows unless the request is submitted.
func (d *Database) GetRequestDetail(ctx context.Context, requestID uuid.UUID) (RequestDetail, error) {
	return d.detailLoader.load(ctx, requestID)
}

// AddAdminRows sets detail's Deliveries and FraudReports.
func (d *Database) AddAdminRows(ctx context.Context, detail *RequestDetail) (err error) {
	if detail.Deliveries, err = d.ListRequestDeliveries(ctx, detail.Request.ID); err != nil {
		return err
	}
	detail.FraudReports, err = d.ListMoveFraudReports(ctx, detail.Request.ID)
	return err
}

// HideFraudReports also removes the reminder deliveries: a reported notice has none, which would reveal the report.
func (d *RequestDetail) HideFraudReports() {
	d.FraudReports = nil
	d.Deliveries = slices.DeleteFunc(d.Deliveries, func(row db.Delivery) bool { return row.Kind == db.DeliveryKindReminder })
}

// ListUserRequestDetails is GetRequestDetail for each of a user's submitted requests, newest first.
func (d *Database) ListUserRequestDetails(ctx context.Context, userID uuid.UUID) ([]RequestDetail, error) {
	requestIDs, err := d.ListUserRequestIDs(ctx, userID)
	if err != nil {
		return nil, err
	}
	detailByID, err := d.fetchRequestDetails(ctx, requestIDs)
	details := make([]RequestDetail, len(requestIDs))
	for index, requestID := range requestIDs {
		details[index] = detailByID[requestID]
	}
	return details, err
}

// moveNotice is a row of db.ListDetailNotices.
type moveNotice struct {
	db.NoticeState
	MoveID uuid.UUID
}

// fetchRequestDetails takes at most three round trips, however many requests there are. The requests are read first,
// so the other rows are never older than their status.
func (d *Database) fetchRequestDetails(ctx context.Context, requestIDs []uuid.UUID) (map[uuid.UUID]RequestDetail, error) {
	requests, err := d.ListDetailRequests(ctx, requestIDs)
	if err != nil {
		return nil, err
	}
	versionsByRequest, err := d.fetchEarlierVersions(ctx, requests)
	if err != nil {
		return nil, err
	}

	var moveIDs, documentIDs, institutionIDs []uuid.UUID
	for _, request := range requests {
		moveIDs = append(moveIDs, request.MoveID)
		documentIDs = append(documentIDs, request.Content.DocumentIDs...)
		institutionIDs = append(institutionIDs, listInstitutionIDs(request, versionsByRequest[request.ID])...)
	}
	batch := &pgx.Batch{}
	eventsByRequest := queueGroupedQuery(batch, db.ListDetailAuditEvents, requestIDs, func(row db.AuditEvent) uuid.UUID { return row.RequestID })
	institutionsByID := queueGroupedQuery(batch, db.ListInstitutionsByID, institutionIDs, func(row db.Institution) uuid.UUID { return row.ID })
	documentsByID := queueGroupedQuery(batch, db.ListDocumentsByID, documentIDs, func(row db.Document) uuid.UUID { return row.ID })
	noticesByMove := queueGroupedQuery(batch, db.ListDetailNotices, moveIDs, func(row moveNotice) uuid.UUID { return row.MoveID })
	unlistedByMove := queueGroupedQuery(batch, db.ListDetailUnlistedNotices, moveIDs, func(row db.UnlistedNoticeState) uuid.UUID { return row.MoveID })
	if err := d.Pool.SendBatch(ctx, batch).Close(); err != nil {
		return nil, err
	}

	detailByID := make(map[uuid.UUID]RequestDetail, len(requests))
	for _, request := range requests {
		detail := RequestDetail{
			Request:         request,
			Institutions:    selectRows(institutionsByID, listInstitutionIDs(request, versionsByRequest[request.ID])),
			Documents:       selectRows(documentsByID, request.Content.DocumentIDs),
			UnlistedNotices: slices.Clone(unlistedByMove[request.MoveID]),
			AuditEvents:     eventsByRequest[request.ID],
			EarlierVersions: versionsByRequest[request.ID],
		}
		for _, row := range noticesByMove[request.MoveID] {
			detail.MoveNotices = append(detail.MoveNotices, row.NoticeState)
		}
		detail.sortRows()
		detailByID[request.ID] = detail
	}
	return detailByID, nil
}

// sortRows replaces ORDER BY clauses, whose set-up takes PostgreSQL longer than sorting these few rows.
func (d *RequestDetail) sortRows() {
	slices.SortFunc(d.Institutions, CompareInstitutionNames)
	slices.SortFunc(d.AuditEvents, func(a, b db.AuditEvent) int { return cmp.Compare(a.Sequence, b.Sequence) })
	slices.SortFunc(d.MoveNotices, func(a, b db.NoticeState) int {
		return cmp.Or(cmp.Compare(a.Sequence, b.Sequence), a.ApprovedAt.Compare(b.ApprovedAt))
	})
}

// CompareInstitutionNames gives the order of the directory.
func CompareInstitutionNames(a, b db.Institution) int {
	return cmp.Or(cmp.Compare(a.NameKey, b.NameKey), cmp.Compare(a.Name, b.Name))
}

// fetchEarlierVersions runs no query unless one of requests was resubmitted.
func (d *Database) fetchEarlierVersions(ctx context.Context, requests []db.SubmittedRequest) (map[uuid.UUID][]db.RequestVersion, error) {
	var resubmittedIDs []uuid.UUID
	for _, request := range requests {
		if request.Version > 1 {
			resubmittedIDs = append(resubmittedIDs, request.ID)
		}
	}
	if len(resubmittedIDs) == 0 {
		return nil, nil
	}
	versions, err := d.ListDetailEarlierVersions(ctx, resubmittedIDs)
	versionsByRequest := map[uuid.UUID][]db.RequestVersion{}
	for _, version := range versions {
		versionsByRequest[version.RequestID] = append(versionsByRequest[version.RequestID], version)
	}
	return versionsByRequest, err
}

// listInstitutionIDs returns the institutions of all versions, each once.
func listInstitutionIDs(request db.SubmittedRequest, earlierVersions []db.RequestVersion) []uuid.UUID {
	ids := slices.Clone(request.Content.InstitutionIDs)
	for _, version := range earlierVersions {
		for _, id := range version.InstitutionIDs {
			if !slices.Contains(ids, id) {
				ids = append(ids, id)
			}
		}
	}
	return ids
}

// selectRows returns the rows of each key, in the order of keys.
func selectRows[Row any](rowsByKey map[uuid.UUID][]Row, keys []uuid.UUID) []Row {
	var rows []Row
	for _, key := range keys {
		rows = append(rows, rowsByKey[key]...)
	}
	return rows
}

// queueGroupedQuery adds query to batch, with ids as its argument. The returned map has the rows once batch is closed.
func queueGroupedQuery[Row any](batch *pgx.Batch, query string, ids []uuid.UUID, getKey func(Row) uuid.UUID) map[uuid.UUID][]Row {
	rowsByKey := map[uuid.UUID][]Row{}
	batch.Queue(query, ids).Query(func(rows pgx.Rows) error {
		result, err := pgx.CollectRows(rows, pgx.RowToStructByPos[Row])
		for _, row := range result {
			key := getKey(row)
			rowsByKey[key] = append(rowsByKey[key], row)
		}
		return err
	})
	return rowsByKey
}
