package institution

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"strings"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/optional"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/text"
)

const (
	maxNameLength           = 120
	maxReferenceLabelLength = 40
	maxKeywordCount         = 10
	maxKeywordLength        = 40
	// maxNameKeyBytes is below the size limit of a B-tree entry. Folding can expand a code point to 18.
	maxNameKeyBytes = 2000
)

// Changes holds the fields to set. A nil field keeps its value, and an empty ReferenceLabel removes the label.
type Changes struct {
	Name           *string
	Category       *db.InstitutionCategory
	Email          *string
	ReferenceLabel *string
	Keywords       *[]string
	Active         *bool
}

// applyChanges returns institution with changes, normalized, or the errors of its fields.
func applyChanges(ctx context.Context, tx *postgres.Tx, institution db.Institution, changes Changes) (db.Institution, error) {
	institution.Name = *cmp.Or(changes.Name, &institution.Name)
	institution.Category = *cmp.Or(changes.Category, &institution.Category)
	institution.Email = *cmp.Or(changes.Email, &institution.Email)
	institution.ReferenceLabel = cmp.Or(changes.ReferenceLabel, institution.ReferenceLabel)
	institution.Keywords = *cmp.Or(changes.Keywords, &institution.Keywords)
	institution.Active = *cmp.Or(changes.Active, &institution.Active)
	fieldErrors := apperror.FieldErrors{}
	institution = validateInstitution(fieldErrors, institution)
	institution.Keywords = validateKeywords(fieldErrors, institution.Keywords)
	institution.KeywordsKey = text.FoldForSearch(strings.Join(institution.Keywords, " "))
	if err := fieldErrors.Err(); err != nil {
		return db.Institution{}, err
	}
	return institution, checkNameIsUnique(ctx, tx, institution)
}

// validateKeywords returns the normalized keywords, without those that are blank or that a search cannot tell apart.
func validateKeywords(fieldErrors apperror.FieldErrors, input []string) []string {
	const path = "keywords"
	keywords := []string{}
	var keys []string
	for _, value := range input {
		keyword := text.ValidateLine(fieldErrors, path, value, 0, maxKeywordLength)
		if key := text.FoldForSearch(keyword); key != "" && !slices.Contains(keys, key) {
			keywords, keys = append(keywords, keyword), append(keys, key)
		}
		if len(keywords) > maxKeywordCount {
			fieldErrors.Add(path, apperror.FieldTooMany)
			break
		}
	}
	return keywords
}

// validateInstitution returns institution with normalized fields and its NameKey.
func validateInstitution(fieldErrors apperror.FieldErrors, institution db.Institution) db.Institution {
	institution.Name = text.ValidateName(fieldErrors, "name", institution.Name, maxNameLength)
	institution.NameKey = text.FoldForSearch(institution.Name)
	if institution.NameKey == "" || len(institution.NameKey) > maxNameKeyBytes {
		fieldErrors.Add("name", apperror.FieldInvalid)
	}

	if institution.Category == "" {
		fieldErrors.Add("category", apperror.FieldRequired)
	} else if !institution.Category.Valid() {
		fieldErrors.Add("category", apperror.FieldInvalid)
	}

	email, isValid := text.NormalizeEmail(institution.Email)
	if email == "" {
		fieldErrors.Add("email", apperror.FieldRequired)
	} else if !isValid {
		fieldErrors.Add("email", apperror.FieldInvalid)
	}
	institution.Email = email

	label := text.ValidateLine(fieldErrors, "referenceLabel", optional.GetOrZero(institution.ReferenceLabel), 0, maxReferenceLabelLength)
	institution.ReferenceLabel = optional.OmitZero(label)
	return institution
}

// checkNameIsUnique refuses institution if another one has its name. Names that differ in marks are different.
func checkNameIsUnique(ctx context.Context, tx *postgres.Tx, institution db.Institution) error {
	storedInstitutions, err := tx.ListInstitutionsByNameKey(ctx, []string{institution.NameKey})
	if err != nil {
		return fmt.Errorf("list institutions by name: %w", err)
	}
	for _, stored := range storedInstitutions {
		if stored.ID != institution.ID && text.FoldForIdentity(stored.Name) == text.FoldForIdentity(institution.Name) {
			return apperror.FieldErrors{"name": apperror.FieldDuplicate}.Err()
		}
	}
	return nil
}
