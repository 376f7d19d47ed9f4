package institution

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/text"
)

// ImportPlan is what an import changes, and what it leaves out.
type ImportPlan struct {
	Changes []ImportEntry
	// Deactivated holds the rows, changed or not, whose institution is deactivated and stays so.
	Deactivated    []ImportEntry
	CreatedCount   int
	UpdatedCount   int
	UnchangedCount int
	IgnoredColumns []string
	IgnoredSheets  []string
}

// FormatCounts summarizes the plan in one line.
func (p ImportPlan) FormatCounts() string {
	return fmt.Sprintf("%d created, %d updated, %d unchanged", p.CreatedCount, p.UpdatedCount, p.UnchangedCount)
}

// ImportEntry is a row with the institution that it matches.
type ImportEntry struct {
	RowNumber int
	// Imported has the row's name, category and email address.
	Imported db.Institution
	// Existing is nil if the row creates an institution.
	Existing *db.Institution
	// SimilarName is set if the row creates an institution whose name differs only in marks from another one's.
	SimilarName *string
}

// variantKey is equal for institutions with one email address whose names differ at most in marks. An import takes
// them for two spellings of one institution.
type variantKey struct{ nameKey, email string }

func getVariantKey(institution db.Institution) variantKey {
	return variantKey{institution.NameKey, institution.Email}
}

func planImport(ctx context.Context, queries *db.Queries, file importFile) (ImportPlan, error) {
	nameKeys := make([]string, len(file.rows))
	for index, row := range file.rows {
		nameKeys[index] = row.institution.NameKey
	}
	candidates, err := queries.ListInstitutionsByNameKey(ctx, nameKeys)
	if err != nil {
		return ImportPlan{}, fmt.Errorf("list institutions by name: %w", err)
	}
	nameByNameKey := make(map[string]*string, len(candidates))
	for _, candidate := range candidates {
		nameByNameKey[candidate.NameKey] = &candidate.Name
	}

	plan := ImportPlan{IgnoredColumns: file.ignoredColumns, IgnoredSheets: file.ignoredSheets}
	for _, entry := range matchRows(file.rows, candidates) {
		imported, existing := entry.Imported, entry.Existing
		if existing != nil && !existing.Active {
			plan.Deactivated = append(plan.Deactivated, entry)
		}
		switch {
		case existing == nil:
			plan.CreatedCount++
			entry.SimilarName = nameByNameKey[imported.NameKey]
			nameByNameKey[imported.NameKey] = &imported.Name
		case existing.Name == imported.Name && existing.Category == imported.Category && existing.Email == imported.Email:
			plan.UnchangedCount++
			continue
		default:
			plan.UpdatedCount++
		}
		plan.Changes = append(plan.Changes, entry)
	}
	return plan, nil
}

// matchRows pairs each row with the candidate of the same name, or else with a variant that no row names. The rows'
// order therefore has no effect, and no candidate is matched twice.
func matchRows(rows []importRow, candidates []db.Institution) []ImportEntry {
	candidateByIdentity := make(map[string]*db.Institution, len(candidates))
	for _, candidate := range candidates {
		candidateByIdentity[text.FoldForIdentity(candidate.Name)] = &candidate
	}
	entries := make([]ImportEntry, len(rows))
	matchedIDs := map[uuid.UUID]bool{}
	for index, row := range rows {
		existing := candidateByIdentity[text.FoldForIdentity(row.institution.Name)]
		entries[index] = ImportEntry{RowNumber: row.number, Imported: row.institution, Existing: existing}
		if existing != nil {
			matchedIDs[existing.ID] = true
		}
	}

	candidateByVariant := map[variantKey]*db.Institution{}
	for _, candidate := range candidates {
		if !matchedIDs[candidate.ID] {
			candidateByVariant[getVariantKey(candidate)] = &candidate
		}
	}
	for index, entry := range entries {
		if entry.Existing == nil {
			entries[index].Existing = candidateByVariant[getVariantKey(entry.Imported)]
		}
	}
	return entries
}
