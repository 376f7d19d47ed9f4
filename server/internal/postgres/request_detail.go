package postgres

import (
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
	// Deliveries and FraudReports are empty unless GetRequestDetail is called with includeAdminRows.
	Deliveries   []db.Delivery
	FraudReports []db.FraudReportItem
}

// GetRequestDetail runs its generated queries in one round trip. The request is read first,
// so the other rows are never older than its status.
func (d *Database) GetRequestDetail(ctx context.Context, requestID uuid.UUID, includeAdminRows bool) (RequestDetail, error) {
	var detail RequestDetail
	var requests []db.SubmittedRequest
	batch := &pgx.Batch{}
	addListQuery(batch, db.GetSubmittedRequest, requestID, &requests)
	addListQuery(batch, db.ListRequestInstitutions, requestID, &detail.Institutions)
	addListQuery(batch, db.ListCurrentDocuments, requestID, &detail.Documents)
	addListQuery(batch, db.ListMoveNotices, requestID, &detail.MoveNotices)
	addListQuery(batch, db.ListMoveUnlistedNotices, requestID, &detail.UnlistedNotices)
	addListQuery(batch, db.ListAuditEvents, requestID, &detail.AuditEvents)
	addListQuery(batch, db.ListEarlierVersions, requestID, &detail.EarlierVersions)
	if includeAdminRows {
		addListQuery(batch, db.ListRequestDeliveries, requestID, &detail.Deliveries)
		addListQuery(batch, db.ListMoveFraudReports, requestID, &detail.FraudReports)
	}
	if err := d.Pool.SendBatch(ctx, batch).Close(); err != nil {
		return RequestDetail{}, err
	}
	if len(requests) == 0 {
		return RequestDetail{}, pgx.ErrNoRows
	}
	detail.Request = requests[0]
	return detail, nil
}

// HideFraudReports also removes the reminder deliveries: a reported notice has none, which would reveal the report.
func (d *RequestDetail) HideFraudReports() {
	d.FraudReports = nil
	d.Deliveries = filterRows(d.Deliveries, func(row db.Delivery) bool { return row.Kind != db.DeliveryKindReminder })
}

// ListUserRequestDetails is GetRequestDetail for each of a user's submitted requests, newest first.
// It takes one round trip, however many requests there are.
func (d *Database) ListUserRequestDetails(ctx context.Context, userID uuid.UUID) ([]RequestDetail, error) {
	var userRows RequestDetail
	var requests []db.SubmittedRequest
	batch := &pgx.Batch{}
	addListQuery(batch, db.ExportRequests, userID, &requests)
	addListQuery(batch, db.ExportInstitutions, userID, &userRows.Institutions)
	addListQuery(batch, db.ListUserDocuments, userID, &userRows.Documents)
	addListQuery(batch, db.ExportNotices, userID, &userRows.MoveNotices)
	addListQuery(batch, db.ExportUnlistedNotices, userID, &userRows.UnlistedNotices)
	addListQuery(batch, db.ExportAuditEvents, userID, &userRows.AuditEvents)
	addListQuery(batch, db.ExportEarlierVersions, userID, &userRows.EarlierVersions)
	if err := d.Pool.SendBatch(ctx, batch).Close(); err != nil {
		return nil, err
	}
	moveByRequest := map[uuid.UUID]uuid.UUID{}
	for _, request := range requests {
		moveByRequest[request.ID] = request.MoveID
	}
	details := make([]RequestDetail, len(requests))
	for index, request := range requests {
		details[index] = selectRequestRows(request, userRows, moveByRequest)
	}
	return details, nil
}

// selectRequestRows returns request with those of userRows that refer to it.
func selectRequestRows(request db.SubmittedRequest, userRows RequestDetail, moveByRequest map[uuid.UUID]uuid.UUID) RequestDetail {
	detail := RequestDetail{
		Request:         request,
		MoveNotices:     filterRows(userRows.MoveNotices, func(row db.NoticeState) bool { return moveByRequest[row.RequestID] == request.MoveID }),
		UnlistedNotices: filterRows(userRows.UnlistedNotices, func(row db.UnlistedNoticeState) bool { return row.MoveID == request.MoveID }),
		AuditEvents:     filterRows(userRows.AuditEvents, func(row db.AuditEvent) bool { return row.RequestID == request.ID }),
		EarlierVersions: filterRows(userRows.EarlierVersions, func(row db.RequestVersion) bool { return row.RequestID == request.ID }),
	}
	for _, documentID := range request.Content.DocumentIDs {
		detail.Documents = append(detail.Documents, filterRows(userRows.Documents, func(row db.Document) bool { return row.ID == documentID })...)
	}
	institutionIDs := slices.Clone(request.Content.InstitutionIDs)
	for _, version := range detail.EarlierVersions {
		institutionIDs = append(institutionIDs, version.InstitutionIDs...)
	}
	detail.Institutions = filterRows(userRows.Institutions, func(row db.Institution) bool { return slices.Contains(institutionIDs, row.ID) })
	return detail
}

func filterRows[Row any](rows []Row, isMatch func(Row) bool) []Row {
	var matches []Row
	for _, row := range rows {
		if isMatch(row) {
			matches = append(matches, row)
		}
	}
	return matches
}

func addListQuery[Row any](batch *pgx.Batch, query string, id uuid.UUID, result *[]Row) {
	batch.Queue(query, id).Query(func(rows pgx.Rows) (err error) {
		*result, err = pgx.CollectRows(rows, pgx.RowToStructByPos[Row])
		return err
	})
}
