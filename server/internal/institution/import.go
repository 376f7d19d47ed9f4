package institution

import (
	"bytes"
	"context"
	"fmt"
	"io"

	"github.com/google/uuid"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/audit"
	"readdress.app/server/internal/auth"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/sliceutil"
	"readdress.app/server/internal/text"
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

const (
	maxImportBytes = 2 << 20
	zipSignature   = "PK\x03\x04"
)

// importFile is the valid content of a CSV file or a workbook.
type importFile struct {
	rows           []importRow
	ignoredColumns []string
	ignoredSheets  []string
}

// record is a row of a sheet, with the number that a spreadsheet shows for it.
type record struct {
	number int
	cells  []string
}

// recordReader returns a sheet's records without its empty lines, and then io.EOF. With errUnmatchedQuote, the
// record has the cells before the faulty one.
type recordReader interface {
	readRecord() (record, error)
}

// parseImportFile returns every row of file, or an error that names the rows that are not valid.
func parseImportFile(file io.Reader) (importFile, error) {
	content, err := io.ReadAll(io.LimitReader(file, maxImportBytes+1))
	if err != nil {
		return importFile{}, fmt.Errorf("read file: %w", err)
	}
	if len(content) > maxImportBytes {
		return importFile{}, apperror.New(apperror.ImportTooLarge, "the file exceeds %d bytes: split it", maxImportBytes)
	}
	if bytes.HasPrefix(content, []byte(zipSignature)) {
		return parseWorkbook(content)
	}
	return parseCSV(content)
}

func newUnreadableFileError(cause error) error {
	return apperror.Wrap(cause, apperror.ImportUnreadable,
		`the file is not an .xlsx workbook without a password, or UTF-8 text: choose the workbook, or save it as "CSV UTF-8"`)
}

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
	nameKeys := sliceutil.Map(file.rows, func(row importRow) string { return row.institution.NameKey })
	storedInstitutions, err := queries.ListInstitutionsByNameKey(ctx, nameKeys)
	if err != nil {
		return ImportPlan{}, fmt.Errorf("list institutions by name: %w", err)
	}
	nameByNameKey := make(map[string]*string, len(storedInstitutions))
	for _, stored := range storedInstitutions {
		nameByNameKey[stored.NameKey] = &stored.Name
	}

	plan := ImportPlan{IgnoredColumns: file.ignoredColumns, IgnoredSheets: file.ignoredSheets}
	for _, entry := range matchRows(file.rows, storedInstitutions) {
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

// matchRows pairs each row with the stored institution of the same name, or else with a variant that no row names. The
// rows' order therefore has no effect, and no stored institution is matched twice.
func matchRows(rows []importRow, storedInstitutions []db.Institution) []ImportEntry {
	storedByIdentity := make(map[string]*db.Institution, len(storedInstitutions))
	for _, stored := range storedInstitutions {
		storedByIdentity[text.FoldForIdentity(stored.Name)] = &stored
	}
	entries := make([]ImportEntry, len(rows))
	matchedIDs := map[uuid.UUID]bool{}
	for index, row := range rows {
		existing := storedByIdentity[text.FoldForIdentity(row.institution.Name)]
		entries[index] = ImportEntry{RowNumber: row.number, Imported: row.institution, Existing: existing}
		if existing != nil {
			matchedIDs[existing.ID] = true
		}
	}

	storedByVariant := map[variantKey]*db.Institution{}
	for _, stored := range storedInstitutions {
		if !matchedIDs[stored.ID] {
			storedByVariant[getVariantKey(stored)] = &stored
		}
	}
	for index, entry := range entries {
		if entry.Existing == nil {
			entries[index].Existing = storedByVariant[getVariantKey(entry.Imported)]
		}
	}
	return entries
}
