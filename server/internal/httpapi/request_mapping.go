package httpapi

import (
	"cmp"
	"time"

	"github.com/google/uuid"

	"readdress.app/server/internal/addresschange"
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
)

func toContent(body oapi.RequestContent) addresschange.Content {
	return addresschange.Content{
		CurrentAddress:     body.CurrentAddress,
		NewAddress:         body.NewAddress,
		EffectiveDate:      body.EffectiveDate,
		InstitutionIDs:     body.InstitutionIDs,
		DocumentIDs:        body.DocumentIDs,
		CustomerReferences: getValueOrZero(body.CustomerReferences),
		UserMessage:        body.UserMessage,
	}
}

func toRequestVersion(version db.EarlierVersion) oapi.RequestVersion {
	return oapi.RequestVersion{
		RequestContent: oapi.RequestContent{
			CurrentAddress:     version.CurrentAddress,
			NewAddress:         version.NewAddress,
			EffectiveDate:      version.EffectiveDate.Format(time.DateOnly),
			InstitutionIDs:     version.InstitutionIDs,
			DocumentIDs:        version.DocumentIDs,
			CustomerReferences: &version.CustomerReferences,
			UserMessage:        version.UserMessage,
		},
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
func toRequest(request db.Request) oapi.Request {
	return oapi.Request{
		RequestVersion: toRequestVersion(addresschange.GetCurrentVersion(request)),
		ID:             request.ID,
		UserID:         request.UserID,
		ReferenceCode:  request.ReferenceCode,
		Status:         oapi.RequestStatus(request.Status),
		UpdatedAt:      request.UpdatedAt,
	}
}

// toRequestDetail omits admins' identities and delivery errors unless isAdminView is set.
func toRequestDetail(source postgres.RequestDetail, isAdminView bool) oapi.RequestDetail {
	detail := oapi.RequestDetail{
		Request:         toRequest(source.Request),
		Institutions:    mapItems(source.Institutions, toInstitution),
		Documents:       mapItems(source.Documents, toDocument),
		EarlierVersions: mapItems(source.EarlierVersions, toRequestVersion),
		Notifications:   toNotifications(source, isAdminView),
		AuditEvents:     toAuditEvents(source, isAdminView),
	}
	if isAdminView {
		detail.AssignedAdminID = source.Request.AssignedAdminID
	}
	return detail
}

// toAuditEvents omits discarded responses and admins' identities unless isAdminView is set.
func toAuditEvents(source postgres.RequestDetail, isAdminView bool) []oapi.AuditEvent {
	events := make([]oapi.AuditEvent, 0, len(source.AuditEvents))
	for _, row := range source.AuditEvents {
		event := toAuditEvent(row)
		if isDiscardedResponse(row, source.Notices) {
			if !isAdminView {
				continue
			}
			event.IsDiscarded = new(true)
		}
		if !isAdminView && getValueOrZero(event.ActorID) != source.Request.UserID {
			event.ActorID = nil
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
	warnings := mapItems(review.ReusedDocumentIDs, func(documentID uuid.UUID) oapi.ReviewWarning {
		return oapi.ReviewWarning{Code: oapi.ReviewWarningCodeDocumentReused, DocumentID: &documentID}
	})
	if review.PreviousName != nil {
		warnings = append(warnings, oapi.ReviewWarning{Code: oapi.ReviewWarningCodeNameChanged, PreviousName: review.PreviousName})
	}
	return oapi.Review{
		RequesterEmail:    review.RequesterEmail,
		RequesterPhone:    review.RequesterPhone,
		RequesterLocale:   oapi.Locale(review.RequesterLocale),
		RequesterDeleted:  review.RequesterDeleted,
		AssignedAdminName: review.AssigneeName,
		ExpiresAt:         review.ExpiresAt,
		AttachmentState:   oapi.AttachmentState(review.AttachmentState),
		Warnings:          warnings,
		ActorNames:        review.ActorNames,
		RemovedFileNames:  review.RemovedFileNames,
	}
}

func toQueueItem(item db.QueueItem) oapi.QueueItem {
	return oapi.QueueItem{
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
