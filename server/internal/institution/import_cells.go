package institution

import (
	"net/url"
	"regexp"
	"slices"
	"strings"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/text"
)

const mailtoScheme = "mailto:"

// categoryLabels lists the accepted labels besides the category's own value, as foldLabel returns them.
var categoryLabels = map[db.InstitutionCategory][]string{
	db.InstitutionCategoryBank:       {"banks", "banco", "bancos"},
	db.InstitutionCategoryInsurer:    {"insurers", "insurance", "insurances", "aseguradora", "aseguradoras"},
	db.InstitutionCategoryEmployer:   {"employers", "empleador", "empleadores", "empresa", "empresas"},
	db.InstitutionCategoryGovernment: {"governments", "gobierno", "gobiernos", "administracion", "administraciones"},
	db.InstitutionCategoryUtility:    {"utilities", "suministro", "suministros"},
	db.InstitutionCategorySchool:     {"schools", "escuela", "escuelas", "centroeducativo", "centroseducativos"},
	db.InstitutionCategoryOther:      {"others", "otro", "otra", "otros", "otras"},
}

var (
	displayNamePattern = regexp.MustCompile(`^([^<>]*)<([^<>]*)>$`)
	// formulaErrorPattern matches what a spreadsheet shows in place of a value, in any language: #N/A, #REF!,
	// #¿NOMBRE?, #NV, #### and Err:502.
	formulaErrorPattern = regexp.MustCompile(
		`^(#[¡¿]?\p{Lu}[\p{Lu}\d/_. ]*[!?]|#\p{Lu}[/.]\p{Lu}\.?|#N[BV]|#GETTING_DATA|#{3,}|Err:\d{3})$`)
	// lostLetterPattern matches a question mark that does not end a word, so "Which?" is a valid name.
	lostLetterPattern = regexp.MustCompile(`(^|[^\pL\pM\pN])\?|\?[\pL\pN]`)
)

// parseCategory returns an unknown label as it is, for validateInstitution to refuse.
func parseCategory(label string) db.InstitutionCategory {
	folded := foldLabel(label)
	for category, labels := range categoryLabels {
		if folded == string(category) || slices.Contains(labels, folded) {
			return category
		}
	}
	return db.InstitutionCategory(strings.TrimSpace(label))
}

// parseEmailCell returns the address of a cell as mail programs and spreadsheets write it: `Name <a@b>`,
// `mailto:a@b`, `a@b;` or `'a@b`. A cell with several addresses stays invalid.
func parseEmailCell(cell string) string {
	address := trimAddress(cell)
	if match := displayNamePattern.FindStringSubmatch(address); match != nil {
		displayName, bracketed := trimAddress(match[1]), trimAddress(match[2])
		if !strings.Contains(displayName, "@") || strings.EqualFold(displayName, bracketed) {
			return bracketed
		}
	}
	return address
}

// trimAddress removes the separators, the quotes and the mailto link around an address.
func trimAddress(value string) string {
	address, _ := text.NormalizeName(value)
	address = strings.Trim(address, " ;,'‘’\"\u200b\u200e\u200f\u202a\u202c\ufeff")
	if !strings.HasPrefix(strings.ToLower(address), mailtoScheme) {
		return address
	}
	address, _, _ = strings.Cut(address[strings.Index(address, ":")+1:], "?")
	if unescaped, err := url.PathUnescape(address); err == nil {
		return strings.TrimSpace(unescaped)
	}
	return address
}

// findSpreadsheetDamage returns the way in which a spreadsheet has replaced the cell's value, or "" if it has not.
func findSpreadsheetDamage(column, cell string) apperror.RowErrorCause {
	switch value := strings.TrimSpace(cell); {
	case formulaErrorPattern.MatchString(value):
		return apperror.CauseFormulaError
	case column == nameColumn && lostLetterPattern.MatchString(value):
		return apperror.CauseQuestionMarks
	default:
		return ""
	}
}
