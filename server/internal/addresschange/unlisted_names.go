package addresschange

import (
	"fmt"
	"slices"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/text"
)

const (
	maxUnlistedNameCount  = 10
	maxUnlistedNameLength = 120
)

func normalizeUnlistedNames(fieldErrors apperror.FieldErrors, input []string) []string {
	const listPath = "unlistedInstitutionNames"
	if len(input) > maxUnlistedNameCount {
		fieldErrors.Add(listPath, apperror.FieldTooMany)
		return input
	}
	var names, keys []string
	for index, value := range input {
		path := fmt.Sprintf("%s.%d", listPath, index)
		name := text.ValidateName(fieldErrors, path, value, maxUnlistedNameLength)
		key := text.FoldForIdentity(name)
		if slices.Contains(keys, key) {
			fieldErrors.Add(path, apperror.FieldDuplicate)
		}
		names, keys = append(names, name), append(keys, key)
	}
	return names
}
