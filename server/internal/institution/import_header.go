package institution

import (
	"cmp"
	"errors"
	"io"
	"slices"
	"strings"
	"unicode"

	"github.com/xuri/excelize/v2"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/sliceutil"
	"readdress.app/server/internal/text"
)

// The columns have the names of the fields in validateInstitution's errors.
const (
	nameColumn     = "name"
	categoryColumn = "category"
	emailColumn    = "email"
)

// maxHeaderRecord is how many records are searched for the header.
const maxHeaderRecord = 100

// maxLabelBytes spares foldLabel a cell that is too long to be a label, such as a whole row under the wrong delimiter.
const maxLabelBytes = 200

var columns = []string{nameColumn, categoryColumn, emailColumn}

// The maps are keyed by foldLabel's result, and have the English and Spanish labels.
var (
	columnByLabel = map[string]string{
		"name": nameColumn, "institutionname": nameColumn, "nombre": nameColumn,
		"category": categoryColumn, "categoria": categoryColumn,
		"email": emailColumn, "emailaddress": emailColumn, "notificationemail": emailColumn,
		"correo": emailColumn, "correoelectronico": emailColumn,
	}
	// columnByFallbackLabel applies only to a column that has no other label: beside "Category", "Type" is ignored.
	columnByFallbackLabel = map[string]string{
		"institution": nameColumn, "institucion": nameColumn, "entidad": nameColumn,
		"type": categoryColumn, "institutiontype": categoryColumn, "tipo": categoryColumn,
	}
)

// header is the record that names the columns.
type header struct {
	record
	indexesByColumn map[string][]int
	// isDelimited is set for CSV, where a cell beyond the header means that an unquoted delimiter has split a value.
	isDelimited bool
}

// readClosestHeader stops after the first record that names every column. Without one, it returns the record
// that names the most.
func readClosestHeader(reader recordReader) (header, error) {
	var closest header
	for range maxHeaderRecord {
		current, err := reader.readRecord()
		switch {
		case errors.Is(err, io.EOF):
			return closest, nil
		case errors.Is(err, errUnmatchedQuote):
			continue
		case err != nil:
			return header{}, err
		}
		if parsedHeader := parseHeader(current); len(parsedHeader.indexesByColumn) > len(closest.indexesByColumn) {
			closest = parsedHeader
		}
		if len(closest.listMissingColumns()) == 0 {
			break
		}
	}
	return closest, nil
}

func parseHeader(current record) header {
	indexesByColumn, fallbackIndexesByColumn := map[string][]int{}, map[string][]int{}
	for index, cell := range current.cells {
		if cell == "" || len(strings.TrimSpace(cell)) > maxLabelBytes {
			continue
		}
		label := foldLabel(cell)
		if column, found := columnByLabel[label]; found {
			indexesByColumn[column] = append(indexesByColumn[column], index)
		} else if column, found := columnByFallbackLabel[label]; found {
			fallbackIndexesByColumn[column] = append(fallbackIndexesByColumn[column], index)
		}
	}
	for column, indexes := range fallbackIndexesByColumn {
		if indexesByColumn[column] == nil {
			indexesByColumn[column] = indexes
		}
	}
	return header{record: current, indexesByColumn: indexesByColumn}
}

func (h header) listMissingColumns() []string {
	return sliceutil.Filter(columns, func(column string) bool { return h.indexesByColumn[column] == nil })
}

// validate returns an error unless the header names each column exactly once.
func (h header) validate() error {
	if missingColumns := h.listMissingColumns(); len(missingColumns) > 0 {
		return apperror.New(apperror.ImportColumnsMissing,
			"no header row has the columns name, category and email; missing: %s", strings.Join(missingColumns, ", "))
	}
	for _, column := range columns {
		if indexes := h.indexesByColumn[column]; len(indexes) > 1 {
			appErr := apperror.New(apperror.ImportColumnsMissing, "the header row has more than one %s column: keep one", column)
			appErr.RowErrors = []apperror.RowError{
				{Row: h.number, Column: column, Code: apperror.FieldDuplicate, Value: h.formatColumnLabel(indexes[1])},
			}
			return appErr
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
		label := foldLabel(h.getCell(cells, column))
		return cmp.Or(columnByLabel[label], columnByFallbackLabel[label]) != column
	})
}

// isIgnored reports whether the import does not read the cells at cellIndex.
func (h header) isIgnored(cellIndex int) bool {
	return !slices.ContainsFunc(columns, func(column string) bool { return h.indexesByColumn[column][0] == cellIndex })
}

// formatColumnLabel returns the label at cellIndex, or the column's letter if it has no label.
func (h header) formatColumnLabel(cellIndex int) string {
	if cellIndex < len(h.cells) && hasText(h.cells[cellIndex]) {
		return truncateValue(h.cells[cellIndex])
	}
	// The error is for an index beyond a sheet's width, which no record has.
	letter, _ := excelize.ColumnNumberToName(cellIndex + 1)
	return letter
}

// getColumnAt returns the column at cellIndex, or else the closest one before it.
func (h header) getColumnAt(cellIndex int) string {
	for index := min(cellIndex, len(h.cells)); index >= 0; index-- {
		for column, indexes := range h.indexesByColumn {
			if indexes[0] == index {
				return column
			}
		}
	}
	return nameColumn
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
