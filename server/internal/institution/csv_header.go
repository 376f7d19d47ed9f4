package institution

import (
	"slices"
	"strings"
	"unicode"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/text"
)

// The columns have the names of the fields in validateInstitution's errors.
const (
	nameColumn     = "name"
	categoryColumn = "category"
	emailColumn    = "email"
)

var columns = []string{nameColumn, categoryColumn, emailColumn}

// columnByLabel is keyed by foldLabel's result. It has the English and Spanish labels.
var columnByLabel = map[string]string{
	"name": nameColumn, "institutionname": nameColumn, "nombre": nameColumn,
	"category": categoryColumn, "categoria": categoryColumn,
	"email": emailColumn, "emailaddress": emailColumn, "notificationemail": emailColumn,
	"correo": emailColumn, "correoelectronico": emailColumn,
}

// categoryLabels lists the accepted labels besides the category's own value, as foldLabel returns them.
var categoryLabels = map[db.InstitutionCategory][]string{
	db.InstitutionCategoryBank:       {"banks", "banco"},
	db.InstitutionCategoryInsurer:    {"insurers", "insurance", "aseguradora"},
	db.InstitutionCategoryEmployer:   {"employers", "empleador", "empresa"},
	db.InstitutionCategoryGovernment: {"gobierno", "administracion"},
	db.InstitutionCategoryUtility:    {"utilities", "suministros"},
	db.InstitutionCategorySchool:     {"schools", "escuela", "centroeducativo"},
	db.InstitutionCategoryOther:      {"otro", "otra", "otros"},
}

// header locates the columns in a record.
type header struct {
	indexesByColumn map[string][]int
	cellCount       int
}

func parseHeader(cells []string) header {
	parsed := header{indexesByColumn: map[string][]int{}, cellCount: len(cells)}
	for index, cell := range cells {
		if column, found := columnByLabel[foldLabel(cell)]; found {
			parsed.indexesByColumn[column] = append(parsed.indexesByColumn[column], index)
		}
	}
	return parsed
}

func (h header) listMissingColumns() []string {
	return slices.DeleteFunc(slices.Clone(columns), func(column string) bool { return h.indexesByColumn[column] != nil })
}

func (h header) checkAmbiguity() error {
	for _, column := range columns {
		if len(h.indexesByColumn[column]) > 1 {
			return apperror.New(apperror.ImportColumnsMissing, "the header row has more than one %s column: keep one", column)
		}
	}
	return nil
}

// getCell returns "" for a cell beyond the end of a short record.
func (h header) getCell(cells []string, column string) string {
	if index := h.indexesByColumn[column][0]; index < len(cells) {
		return cells[index]
	}
	return ""
}

// isRepeatedIn reports whether cells is the header again, as in exports that were joined.
func (h header) isRepeatedIn(cells []string) bool {
	return !slices.ContainsFunc(columns, func(column string) bool {
		return columnByLabel[foldLabel(h.getCell(cells, column))] != column
	})
}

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

// foldLabel keeps only letters and digits, without case or accents.
func foldLabel(label string) string {
	return strings.Map(func(r rune) rune {
		if unicode.IsLetter(r) || unicode.IsDigit(r) {
			return r
		}
		return -1
	}, text.FoldForSearch(label))
}

// getColumnAt returns the column at cellIndex, or else the closest one before it.
func (h header) getColumnAt(cellIndex int) string {
	for index := min(cellIndex, h.cellCount); index >= 0; index-- {
		for column, indexes := range h.indexesByColumn {
			if indexes[0] == index {
				return column
			}
		}
	}
	return nameColumn
}
