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
		Keywords:               row.Keywords,
	}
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
