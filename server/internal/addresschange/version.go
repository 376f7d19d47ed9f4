package addresschange

import (
	"context"
	"fmt"
	"time"

	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
)

// GetCurrentVersion returns a submitted request's current version, in the form of its earlier ones.
func GetCurrentVersion(request db.Request) db.EarlierVersion {
	return db.EarlierVersion{
		RequestID:          request.ID,
		Version:            request.Version,
		RequesterName:      request.RequesterName,
		CurrentAddress:     request.CurrentAddress,
		NewAddress:         request.NewAddress,
		EffectiveDate:      *request.EffectiveDate,
		InstitutionIDs:     request.InstitutionIDs,
		DocumentIDs:        request.DocumentIDs,
		CustomerReferences: request.CustomerReferences,
		ReferenceLabels:    request.ReferenceLabels,
		UserMessage:        request.UserMessage,
		AdminNote:          request.AdminNote,
		RejectReason:       request.RejectReason,
		SubmittedAt:        *request.SubmittedAt,
		DecidedAt:          request.DecidedAt,
	}
}

// isReplay reports whether the request already has versionNumber, with this content.
func isReplay(ctx context.Context, tx *postgres.Tx, request db.Request, versionNumber int, content Content) (bool, error) {
	if versionNumber > int(request.Version) {
		return false, nil
	}
	earlierVersions, err := tx.ListEarlierVersions(ctx, request.ID)
	if err != nil {
		return false, fmt.Errorf("list earlier versions: %w", err)
	}
	versions := append(earlierVersions, GetCurrentVersion(request))
	version := versions[versionNumber-1]
	return isSameContent(content, Content{
		CurrentAddress:     version.CurrentAddress,
		NewAddress:         version.NewAddress,
		EffectiveDate:      version.EffectiveDate.Format(time.DateOnly),
		InstitutionIDs:     version.InstitutionIDs,
		DocumentIDs:        version.DocumentIDs,
		CustomerReferences: version.CustomerReferences,
		UserMessage:        version.UserMessage,
	}), nil
}
