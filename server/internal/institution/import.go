package institution

import (
	"context"
	"fmt"
	"io"

	"readdress.app/server/internal/auth"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
)

// ImportPlan is what an import changes.
type ImportPlan struct {
	Changes        []ImportChange
	CreatedCount   int
	UpdatedCount   int
	UnchangedCount int
}

// ImportChange is a row that creates or updates an institution.
type ImportChange struct {
	RowNumber int
	// Imported has the row's name, category and email address.
	Imported db.Institution
	// Existing is nil if the row creates an institution.
	Existing *db.Institution
}

// ImportInstitutions applies every row of a CSV file, or none. A row with an existing name updates that
// institution's category and email address only. With dryRun, it returns the same plan and changes nothing.
func (s *Service) ImportInstitutions(ctx context.Context, principal auth.Principal, file io.Reader, dryRun bool) (ImportPlan, error) {
	if err := principal.RequireAdmin(); err != nil {
		return ImportPlan{}, err
	}
	rows, err := parseImportFile(file)
	if err != nil {
		return ImportPlan{}, err
	}
	if dryRun {
		return planImport(ctx, s.dependencies.Database.Queries, rows)
	}
	var plan ImportPlan
	err = s.writeInstitutions(ctx, principal, func(tx *postgres.Tx) error {
		if plan, err = planImport(ctx, tx.Queries, rows); err != nil {
			return err
		}
		params := db.UpsertInstitutionsParams{CreatedBy: principal.UserID, Now: s.dependencies.Now()}
		for _, change := range plan.Changes {
			params.Names = append(params.Names, change.Imported.Name)
			params.NameKeys = append(params.NameKeys, change.Imported.NameKey)
			params.Categories = append(params.Categories, string(change.Imported.Category))
			params.Emails = append(params.Emails, change.Imported.Email)
		}
		return tx.UpsertInstitutions(ctx, params)
	})
	return plan, err
}

func planImport(ctx context.Context, queries *db.Queries, rows []importRow) (ImportPlan, error) {
	nameKeys := make([]string, len(rows))
	for index, row := range rows {
		nameKeys[index] = row.institution.NameKey
	}
	matches, err := queries.ListInstitutionsByNameKey(ctx, nameKeys)
	if err != nil {
		return ImportPlan{}, fmt.Errorf("list institutions by name: %w", err)
	}
	existingByNameKey := make(map[string]*db.Institution, len(matches))
	for index, match := range matches {
		existingByNameKey[match.NameKey] = &matches[index]
	}

	var plan ImportPlan
	for _, row := range rows {
		imported, existing := row.institution, existingByNameKey[row.institution.NameKey]
		switch {
		case existing == nil:
			plan.CreatedCount++
		case existing.Category == imported.Category && existing.Email == imported.Email:
			plan.UnchangedCount++
			continue
		default:
			plan.UpdatedCount++
			imported.Name = existing.Name
		}
		plan.Changes = append(plan.Changes, ImportChange{RowNumber: row.number, Imported: imported, Existing: existing})
	}
	return plan, nil
}
