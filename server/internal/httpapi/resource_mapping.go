package httpapi

import (
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/internal/postgres/db"
)

func toInstitution(row db.Institution) oapi.Institution {
	return oapi.Institution{
		ID:                     row.ID,
		Name:                   row.Name,
		Category:               oapi.InstitutionCategory(row.Category),
		Active:                 row.Active,
		ReferenceLabel:         row.ReferenceLabel,
		ResolvedReferenceLabel: &row.ResolvedReferenceLabel,
	}
}

// toNotification leaves out the institution's address and the relay's errors unless isAdminView is true.
func toNotification(row db.Notification, isAdminView bool) oapi.Notification {
	converted := oapi.Notification{
		ID:                  row.ID,
		RequestID:           row.RequestID,
		InstitutionID:       row.InstitutionID,
		Channel:             oapi.NotificationChannelEmail,
		Status:              oapi.NotificationStatus(row.Status),
		Attempts:            int(row.Attempts),
		AttachDocuments:     row.AttachDocuments,
		NextAttemptAt:       row.NextAttemptAt,
		SentAt:              row.SentAt,
		InstitutionResponse: (*oapi.InstitutionResponse)(row.InstitutionResponse),
		InstitutionNote:     row.InstitutionNote,
		RespondedAt:         row.RespondedAt,
		UpdatedAt:           row.UpdatedAt,
	}
	if isAdminView {
		converted.RecipientEmail = row.RecipientEmail
		converted.ProviderMessageID = row.ProviderMessageID
		converted.LastError = row.LastError
		converted.FailureCause = (*oapi.FailureCause)(row.FailureCause)
	}
	return converted
}

func toDocument(row db.Document) oapi.Document {
	return oapi.Document{
		ID:            row.ID,
		RequestID:     row.RequestID,
		UserID:        row.UserID,
		FileName:      row.FileName,
		MimeType:      row.MimeType,
		SizeBytes:     int(row.SizeBytes),
		PageCount:     int(row.PageCount),
		PreviewStatus: oapi.PreviewStatus(row.PreviewStatus),
		UploadedAt:    row.UploadedAt,
	}
}
