package httpapi

import (
	"bytes"
	"slices"

	"github.com/google/uuid"

	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/internal/notice"
	"readdress.app/server/internal/optional"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/requestcontent"
	"readdress.app/server/internal/sliceutil"
)

// requesterFailureCauses reveal nothing of the relay or of the institution's address.
var requesterFailureCauses = []oapi.FailureCause{oapi.FailureCauseBounced, oapi.FailureCauseSuperseded}

// toNotification returns the requester's view, which has neither the institution's address nor the relay's errors.
func toNotification(state db.NoticeState) oapi.Notification {
	converted := oapi.Notification{
		ID:              state.ID,
		RequestID:       state.RequestID,
		InstitutionID:   state.InstitutionID,
		Channel:         oapi.NotificationChannelEmail,
		Status:          oapi.NotificationStatus(state.Status),
		Attempts:        int(state.Attempts),
		AttachDocuments: state.AttachDocuments,
		NextAttemptAt:   state.NextAttemptAt,
		IsBounceTracked: new(state.IsBounceTracked),
		IsSuperseded:    new(state.SupersededAt != nil),
		IsCancelled:     optional.OmitZero(state.CancelledAt != nil),
		Kind:            new(oapi.NoticeKind(state.Kind)),
		SortedAt:        state.SortedAt,
		RemindedAt:      state.RemindedAt,
		UpdatedAt:       state.UpdatedAt,
	}
	if state.Status == db.DeliveryStatusSent {
		converted.SentAt = state.SentAt
	}
	if cause := (*oapi.FailureCause)(state.FailureCause); cause != nil && slices.Contains(requesterFailureCauses, *cause) {
		converted.FailureCause = cause
	}
	if state.HasValidResponse {
		converted.InstitutionResponse = (*oapi.InstitutionResponse)(state.Response)
		converted.InstitutionNote = state.ResponseNote
		converted.RespondedAt = state.RespondedAt
		if state.RespondedAt.After(state.UpdatedAt) {
			converted.UpdatedAt = *state.RespondedAt
		}
	}
	return converted
}

func toAdminNotification(state db.NoticeState) oapi.Notification {
	converted := toNotification(state)
	converted.DeliveryID = &state.DeliveryID
	converted.NeedsAttention = new(state.Status == db.DeliveryStatusFailed && !state.IsArchived)
	converted.RecipientEmail = state.RecipientEmail
	converted.LastError = state.LastError
	converted.FailureCause = (*oapi.FailureCause)(state.FailureCause)
	converted.ProviderMessageID = state.MessageID
	return converted
}

// toNotifications returns the request's latest notice to each institution. An admin's view also lists the deliveries of
// all the request's notices to it.
func toNotifications(detail postgres.RequestDetail, isAdminView bool) []oapi.Notification {
	latest := notice.SelectLatest(sliceutil.Filter(detail.MoveNotices, func(state db.NoticeState) bool {
		return state.RequestID == detail.Request.ID
	}))
	slices.SortFunc(latest, func(first, second db.NoticeState) int {
		return bytes.Compare(first.InstitutionID[:], second.InstitutionID[:])
	})
	if !isAdminView {
		return sliceutil.Map(latest, toNotification)
	}
	institutionByNotice := map[uuid.UUID]uuid.UUID{}
	for _, state := range detail.MoveNotices {
		institutionByNotice[state.ID] = state.InstitutionID
	}
	return sliceutil.Map(latest, func(state db.NoticeState) oapi.Notification {
		deliveries := sliceutil.Filter(detail.Deliveries, func(row db.Delivery) bool {
			return institutionByNotice[row.NoticeID] == state.InstitutionID
		})
		converted := toAdminNotification(state)
		converted.Deliveries = new(sliceutil.Map(deliveries, toDelivery))
		return converted
	})
}

func toMoveNotifications(moveNotices []db.NoticeState) []oapi.MoveNotification {
	latest := notice.SelectLatest(moveNotices)
	slices.SortFunc(latest, notice.CompareProgress)
	return sliceutil.Map(latest, toMoveNotification)
}

func toMoveNotification(state db.NoticeState) oapi.MoveNotification {
	return oapi.MoveNotification{
		Notification:        toNotification(state),
		InstitutionName:     state.InstitutionName,
		InstitutionCategory: oapi.InstitutionCategory(state.InstitutionCategory),
		CustomerReference:   state.CustomerReference,
		ReferenceLabel:      state.ReferenceLabel,
		People:              new(sliceutil.Map(postgres.ListCurrentPeople(state), toNoticePerson)),
		Progress:            oapi.Progress(notice.GetProgress(state)),
		ReissuesLeft:        notice.CountReissuesLeft(state),
	}
}

func toNoticePerson(person requestcontent.Person) oapi.NoticePerson {
	return oapi.NoticePerson{FullName: person.FullName, IsRequester: person.IsRequester(), CustomerReference: person.CustomerReference}
}

func toFraudReport(report db.FraudReportItem) oapi.FraudReport {
	return oapi.FraudReport{
		ID:               report.ID,
		RequestID:        report.RequestID,
		ReferenceCode:    report.ReferenceCode,
		RequesterName:    report.RequesterName,
		RequesterDeleted: report.RequesterDeleted,
		InstitutionID:    report.InstitutionID,
		InstitutionName:  report.InstitutionName,
		Note:             report.Note,
		ReportedAt:       report.ReportedAt,
		IsRetracted:      report.IsRetracted,
		Status:           oapi.FraudReportStatus(report.Status),
	}
}

// isDiscardedResponse reports whether event is a response that came through a link since closed as wrong.
func isDiscardedResponse(event db.AuditEvent, notices []db.NoticeState) bool {
	if event.Action != db.AuditActionInstitutionResponded {
		return false
	}
	return event.IsDiscarded || slices.ContainsFunc(notices, func(state db.NoticeState) bool {
		return state.ID == optional.GetOrZero(event.NoticeID) && state.Response != nil && !state.HasValidResponse
	})
}

func toDelivery(row db.Delivery) oapi.Delivery {
	return oapi.Delivery{
		ID:              row.ID,
		Kind:            oapi.DeliveryKind(row.Kind),
		Status:          oapi.NotificationStatus(row.Status),
		Attempts:        int(row.Attempts),
		AttachDocuments: row.AttachDocuments,
		RecipientEmail:  row.RecipientEmail,
		FailureCause:    (*oapi.FailureCause)(row.FailureCause),
		LastError:       row.LastError,
		CreatedAt:       row.CreatedAt,
		SentAt:          row.SentAt,
	}
}

func toFailedNotification(row db.ListFailedNoticesRow) oapi.FailedNotification {
	return oapi.FailedNotification{
		Notification:     toAdminNotification(row.NoticeState),
		ReferenceCode:    row.ReferenceCode,
		RequesterName:    row.NoticeState.RequesterName,
		InstitutionName:  row.NoticeState.InstitutionName,
		InstitutionEmail: row.InstitutionEmail,
		HasDocuments:     row.HasDocuments,
	}
}

func toInstitutionFailureCount(row db.CountFailedNoticesByInstitutionRow) oapi.InstitutionFailureCount {
	return oapi.InstitutionFailureCount{
		InstitutionID: row.InstitutionID, InstitutionName: row.InstitutionName, NoticeCount: int(row.NoticeCount),
	}
}

func toMisdirectedRecipient(recipient notice.MisdirectedRecipient) oapi.MisdirectedRecipient {
	return oapi.MisdirectedRecipient{
		RecipientEmail: recipient.Email, NoticeCount: len(recipient.NoticeIDs), ResponseCount: recipient.ResponseCount,
	}
}

func toUnlistedNotice(state db.UnlistedNoticeState) oapi.UnlistedNotice {
	return oapi.UnlistedNotice{
		ID:              state.ID,
		RequestID:       state.RequestID,
		InstitutionName: state.InstitutionName,
		Progress:        oapi.Progress(notice.GetUnlistedProgress(state)),
		IsCorrected:     state.EarlierRequestID != nil,
		IsCancelled:     optional.OmitZero(state.CancelledAt != nil),
		SharedAt:        state.SharedAt,
		SortedAt:        state.SortedAt,
	}
}
