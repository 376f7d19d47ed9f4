package institution

import (
	"context"
	"fmt"
	"io"

	"github.com/google/uuid"

	"readdress.app/server/internal/audit"
	"readdress.app/server/internal/auth"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
)

// ImportInstitutions applies every row of a CSV file or an .xlsx workbook, or none. A row of an existing institution
// updates its spelling, category and email address only. With dryRun, it returns the same plan and changes nothing.
func (s *Service) ImportInstitutions(ctx context.Context, principal auth.Principal, file io.Reader, dryRun bool) (ImportPlan, error) {
	if err := principal.RequireAdmin(); err != nil {
		return ImportPlan{}, err
	}
	parsedFile, err := parseImportFile(file)
	if err != nil {
		return ImportPlan{}, err
	}
	if dryRun {
		return planImport(ctx, s.Database.Queries, parsedFile)
	}
	var plan ImportPlan
	err = s.writeInstitutions(ctx, principal, func(tx *postgres.Tx) error {
		if plan, err = planImport(ctx, tx.Queries, parsedFile); err != nil {
			return err
		}
		params := db.UpsertInstitutionsParams{CreatedBy: principal.GetActorID(), Now: s.Now()}
		for _, change := range plan.Changes {
			id := uuid.New()
			if change.Existing != nil {
				id = change.Existing.ID
			}
			params.IDs = append(params.IDs, id)
			params.Names = append(params.Names, change.Imported.Name)
			params.NameKeys = append(params.NameKeys, change.Imported.NameKey)
			params.Categories = append(params.Categories, string(change.Imported.Category))
			params.Emails = append(params.Emails, change.Imported.Email)
		}
		err = tx.InsertEmailChangeEntries(ctx, db.InsertEmailChangeEntriesParams{
			At: params.Now, ActorID: principal.GetActorID(), IDs: params.IDs, Emails: params.Emails,
		})
		if err != nil {
			return fmt.Errorf("record email changes: %w", err)
		}
		if err := tx.UpsertInstitutions(ctx, params); err != nil {
			return err
		}
		return audit.RecordChange(ctx, tx, audit.Change{
			At: params.Now, Action: db.AccessActionInstitutionsImported, ActorID: principal.GetActorID(), Detail: plan.FormatCounts(),
		})
	})
	return plan, err
}
