package httpapi

import (
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/internal/postgres/db"
)

// mapItems converts each item of a list. The result is never nil, so it is encoded as a JSON array.
func mapItems[Source, Target any](items []Source, convert func(Source) Target) []Target {
	converted := make([]Target, len(items))
	for index, item := range items {
		converted[index] = convert(item)
	}
	return converted
}

// getValueOrZero returns the value of an optional field, or the zero value if it is absent.
func getValueOrZero[Value any](optional *Value) Value {
	if optional == nil {
		var zero Value
		return zero
	}
	return *optional
}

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
