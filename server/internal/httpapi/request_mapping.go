package httpapi

import (
	"cmp"

	"github.com/google/uuid"

	"readdress.app/server/internal/addresschange"
	"readdress.app/server/internal/audit"
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/internal/optional"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/sliceutil"
)

func toRequestVersion(version db.RequestVersion) oapi.RequestVersion {
	return oapi.RequestVersion{
		RequestContent:  version.Content,
		Version:         int(version.Version),
		RequesterName:   version.RequesterName,
		ReferenceLabels: &version.ReferenceLabels,
		AdminNote:       version.AdminNote,
		RejectReason:    (*oapi.RejectReason)(version.RejectReason),
		SubmittedAt:     version.SubmittedAt,
		DecidedAt:       version.DecidedAt,
	}
}

// toRequest returns the requester's view, which has no assignee.
func toRequest(request db.SubmittedRequest) oapi.Request {
	return oapi.Request{
		RequestVersion: toRequestVersion(db.RequestVersion{
			Version:         request.Version,
			RequesterName:   request.RequesterName,
			Content:         request.Content,
			ReferenceLabels: request.ReferenceLabels,
			AdminNote:       request.AdminNote,
			RejectReason:    request.RejectReason,
			SubmittedAt:     request.SubmittedAt,
			DecidedAt:       request.DecidedAt,
		}),
		MoveMembership: oapi.MoveMembership{
			MoveID:              &request.MoveID,
			CorrectsRequestID:   request.CorrectsRequestID,
			ExtendsRequestID:    request.ExtendsRequestID,
			ReplacedByRequestID: request.ReplacedByRequestID,
			CancelledAt:         request.CancelledAt,
			IsRecalled:          &request.IsRecalled,
		},
		ID:            request.ID,
		UserID:        request.UserID,
		ReferenceCode: request.ReferenceCode,
		Status:        oapi.RequestStatus(request.Status),
		UpdatedAt:     request.UpdatedAt,
	}
}

// toRequestDetail omits admins' identities and delivery errors unless isAdminView is set.
func toRequestDetail(source postgres.RequestDetail, isAdminView bool) oapi.RequestDetail {
	detail := oapi.RequestDetail{
		Request:           toRequest(source.Request),
		Institutions:      sliceutil.Map(source.Institutions, toInstitution),
		Documents:         sliceutil.Map(source.Documents, toDocument),
		EarlierVersions:   sliceutil.Map(source.EarlierVersions, toRequestVersion),
		Notifications:     toNotifications(source, isAdminView),
		MoveNotifications: new(toMoveNotifications(source.MoveNotices)),
		UnlistedNotices:   new(sliceutil.Map(source.UnlistedNotices, toUnlistedNotice)),
		AuditEvents:       toAuditEvents(source, isAdminView),
	}
	if isAdminView {
		detail.AssignedAdminID = source.Request.AssignedAdminID
		detail.FraudReports = new(sliceutil.Map(source.FraudReports, toFraudReport))
	}
	return detail
}

// toAuditEvents omits discarded responses, admins' identities and internal notes unless isAdminView is set.
func toAuditEvents(source postgres.RequestDetail, isAdminView bool) []oapi.AuditEvent {
	events := make([]oapi.AuditEvent, 0, len(source.AuditEvents))
	for _, row := range source.AuditEvents {
		event := toAuditEvent(row)
		if isDiscardedResponse(row, source.MoveNotices) {
			if !isAdminView {
				continue
			}
			event.IsDiscarded = new(true)
		}
		if !isAdminView && optional.GetOrZero(event.ActorID) != source.Request.UserID {
			event.ActorID = nil
		}
		if !isAdminView && audit.IsNoteInternal(row.Action) {
			event.Note = nil
		}
		events = append(events, event)
	}
	return events
}

func toAuditEvent(event db.AuditEvent) oapi.AuditEvent {
	return oapi.AuditEvent{
		ID:                  event.ID,
		RequestID:           event.RequestID,
		ActorID:             event.ActorID,
		Action:              oapi.AuditAction(event.Action),
		Version:             int(event.Version),
		InstitutionID:       event.InstitutionID,
		Note:                cmp.Or(event.Note, (*string)(event.Response)),
		InstitutionResponse: (*oapi.InstitutionResponse)(event.Response),
		At:                  event.At,
	}
}

func toReview(review addresschange.Review) oapi.Review {
	warnings := sliceutil.Map(review.Context.ReusedDocumentIDs, func(documentID uuid.UUID) oapi.ReviewWarning {
		return oapi.ReviewWarning{Code: oapi.ReviewWarningCodeDocumentReused, DocumentID: &documentID}
	})
	if review.PreviousName != nil {
		warnings = append(warnings, oapi.ReviewWarning{Code: oapi.ReviewWarningCodeNameChanged, PreviousName: review.PreviousName})
	}
	for _, similar := range review.SimilarRequests {
		warnings = append(warnings, oapi.ReviewWarning{
			Code: oapi.ReviewWarningCodeSimilarRequest, RequestID: &similar.ID, ReferenceCode: &similar.ReferenceCode, InstitutionID: similar.InstitutionID,
		})
	}
	var correctedRequest *oapi.Request
	if review.CorrectedRequest != nil {
		correctedRequest = new(toRequest(*review.CorrectedRequest))
	}
	return oapi.Review{
		RequesterEmail:         review.Context.RequesterEmail,
		RequesterPhone:         review.Context.RequesterPhone,
		RequesterLocale:        oapi.Locale(review.Context.RequesterLocale),
		RequesterDeleted:       review.Context.RequesterDeleted,
		AssignedAdminName:      review.Context.AssigneeName,
		ExpiresAt:              review.ExpiresAt,
		AttachmentState:        oapi.AttachmentState(review.AttachmentState),
		Warnings:               warnings,
		ActorNames:             review.ActorNames,
		RemovedFileNames:       review.RemovedFileNames,
		CorrectedRequest:       correctedRequest,
		AccessLog:              new(sliceutil.Map(review.AccessEntries, toAccessEntry)),
		ApprovedProofs:         new(sliceutil.Map(review.ApprovedProofs, toApprovedProof)),
		RepeatedInstitutionIDs: new(append([]uuid.UUID{}, review.RepeatedInstitutionIDs...)),
	}
}

func toAccessEntry(row db.ListRequestAccessEntriesRow) oapi.AccessEntry {
	return oapi.AccessEntry{
		ID: row.ID, Action: oapi.AccessAction(row.Action), ActorID: row.ActorID, ActorName: row.ActorName,
		DocumentID: row.DocumentID, InstitutionID: row.InstitutionID, At: row.At,
	}
}

func toApprovedProof(row db.ListApprovedProofsRow) oapi.ApprovedProof {
	return oapi.ApprovedProof{DocumentID: row.DocumentID, RequestID: row.RequestID, ReferenceCode: row.ReferenceCode, ApprovedAt: row.ApprovedAt}
}

func toQueueItem(item db.QueueItem) oapi.QueueItem {
	return oapi.QueueItem{
		MoveMembership: oapi.MoveMembership{
			MoveID:              &item.MoveID,
			CorrectsRequestID:   item.CorrectsRequestID,
			ExtendsRequestID:    item.ExtendsRequestID,
			ReplacedByRequestID: item.ReplacedByRequestID,
			CancelledAt:         item.CancelledAt,
			IsRecalled:          &item.IsRecalled,
		},
		ID:                item.ID,
		UserID:            item.UserID,
		ReferenceCode:     item.ReferenceCode,
		RequesterName:     item.RequesterName,
		RequesterEmail:    item.RequesterEmail,
		RequesterDeleted:  item.RequesterDeleted,
		Status:            oapi.RequestStatus(item.Status),
		Version:           int(item.Version),
		InstitutionCount:  int(item.InstitutionCount),
		AssignedAdminID:   item.AssignedAdminID,
		AssignedAdminName: item.AssigneeName,
		SubmittedAt:       *item.SubmittedAt,
		DecidedAt:         item.DecidedAt,
	}
}
