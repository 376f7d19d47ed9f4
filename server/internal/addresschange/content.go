package addresschange

import (
	"fmt"
	"maps"
	"reflect"
	"slices"
	"time"

	"github.com/google/uuid"

	"readdress.app/server/internal/address"
	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/optional"
	"readdress.app/server/internal/requestcontent"
	"readdress.app/server/internal/sliceutil"
	"readdress.app/server/internal/text"
)

const (
	maxInstitutionCount  = 20
	maxDocumentCount     = 3
	maxUserMessageLength = 1000
)

// normalizeContent returns content as it is stored, and records the errors that need no database to find.
func normalizeContent(fieldErrors apperror.FieldErrors, content requestcontent.Content, maxMemberCount int) requestcontent.Content {
	content.CurrentAddress = address.Validate(fieldErrors, "currentAddress", content.CurrentAddress)
	content.NewAddress = address.Validate(fieldErrors, "newAddress", content.NewAddress)
	if len(fieldErrors) == 0 && address.Equal(content.CurrentAddress, content.NewAddress) {
		fieldErrors.Add("newAddress", apperror.FieldSameAddress)
	}
	validateEndDate(fieldErrors, content.EndDate, content.EffectiveDate)
	content.HouseholdMembers = normalizeMembers(fieldErrors, content, maxMemberCount)
	content.HouseholdOnlyInstitutionIDs = normalizeHouseholdOnlyIDs(fieldErrors, content)
	ownInstitutionIDs := subtractIDs(content.InstitutionIDs, content.HouseholdOnlyInstitutionIDs)
	content.CustomerReferences = normalizeCustomerReferences(fieldErrors, "customerReferences", content.CustomerReferences, ownInstitutionIDs)
	content.UnlistedInstitutionNames = normalizeUnlistedNames(fieldErrors, content.UnlistedInstitutionNames)
	userMessage := text.ValidateParagraphs(fieldErrors, "userMessage", optional.GetOrZero(content.UserMessage), 0, maxUserMessageLength)
	content.UserMessage = optional.OmitZero(userMessage)
	return content
}

func validateIDs(fieldErrors apperror.FieldErrors, path string, ids []uuid.UUID, maxCount int) {
	switch {
	case len(ids) == 0:
		fieldErrors.Add(path, apperror.FieldRequired)
	case len(ids) > maxCount:
		fieldErrors.Add(path, apperror.FieldTooMany)
	case len(toIDSet(ids)) < len(ids):
		fieldErrors.Add(path, apperror.FieldDuplicate)
	}
}

func toIDSet(ids []uuid.UUID) map[uuid.UUID]bool {
	set := make(map[uuid.UUID]bool, len(ids))
	for _, id := range ids {
		set[id] = true
	}
	return set
}

// subtractIDs returns the elements of ids that are not in excludedIDs.
func subtractIDs(ids, excludedIDs []uuid.UUID) []uuid.UUID {
	isExcluded := toIDSet(excludedIDs)
	return sliceutil.Filter(ids, func(id uuid.UUID) bool { return !isExcluded[id] })
}

// intersectIDs returns the elements of ids that are in otherIDs.
func intersectIDs(ids, otherIDs []uuid.UUID) []uuid.UUID {
	isIncluded := toIDSet(otherIDs)
	return sliceutil.Filter(ids, func(id uuid.UUID) bool { return isIncluded[id] })
}

// appendMissingIDs returns ids followed by the elements of otherIDs that it lacks.
func appendMissingIDs(ids, otherIDs []uuid.UUID) []uuid.UUID {
	return slices.Concat(ids, subtractIDs(otherIDs, ids))
}

// normalizeCustomerReferences drops blank references, and refuses one for an institution outside institutionIDs.
func normalizeCustomerReferences(fieldErrors apperror.FieldErrors, path string, input map[string]string, institutionIDs []uuid.UUID) map[string]string {
	references := map[string]string{}
	for key, value := range input {
		if normalized, _ := text.Normalize(value); normalized == "" {
			continue
		}
		institutionID, err := uuid.Parse(key)
		if err != nil || !slices.Contains(institutionIDs, institutionID) {
			fieldErrors.Add(path, apperror.FieldInvalid)
			continue
		}
		key = institutionID.String()
		references[key] = text.ValidateLine(fieldErrors, path+"."+key, value, 0, requestcontent.MaxCustomerReferenceLength)
	}
	return references
}

// isSameContent compares normalized contents. The order of the institutions carries no meaning.
func isSameContent(a, b requestcontent.Content) bool {
	hasSameInstitutions := maps.Equal(toIDSet(a.InstitutionIDs), toIDSet(b.InstitutionIDs))
	a.InstitutionIDs, b.InstitutionIDs = nil, nil
	return hasSameInstitutions && reflect.DeepEqual(a, b)
}

const (
	maxDaysInPast = 90
	maxDaysAhead  = 180
	// The requester's time zone is unknown, so the bounds are those of the two outermost zones.
	earliestZoneOffset = -12 * time.Hour
	latestZoneOffset   = 14 * time.Hour
)

func validateEffectiveDate(fieldErrors apperror.FieldErrors, value string, now time.Time) {
	earliestDate := now.UTC().Add(earliestZoneOffset).AddDate(0, 0, -maxDaysInPast).Format(time.DateOnly)
	latestDate := now.UTC().Add(latestZoneOffset).AddDate(0, 0, maxDaysAhead).Format(time.DateOnly)
	_, parseError := time.Parse(time.DateOnly, value)

	const path = "effectiveDate"
	switch {
	case value == "":
		fieldErrors.Add(path, apperror.FieldRequired)
	case parseError != nil:
		fieldErrors.Add(path, apperror.FieldInvalid)
	case value < earliestDate:
		fieldErrors.Add(path, apperror.FieldTooEarly)
	case value > latestDate:
		fieldErrors.Add(path, apperror.FieldTooLate)
	}
}

const maxTemporaryMoveYears = 2

// validateEndDate accepts an empty value, and compares only with a well-formed effectiveDate.
func validateEndDate(fieldErrors apperror.FieldErrors, value, effectiveDate string) {
	const path = "endDate"
	if value == "" {
		return
	}
	end, err := time.Parse(time.DateOnly, value)
	if err != nil {
		fieldErrors.Add(path, apperror.FieldInvalid)
		return
	}
	start, err := time.Parse(time.DateOnly, effectiveDate)
	if err != nil {
		return
	}
	latest := start.AddDate(maxTemporaryMoveYears, 0, 0)
	if latest.Month() != start.Month() {
		// AddDate turns 29 February into 1 March.
		latest = latest.AddDate(0, 0, -1)
	}
	switch {
	case !end.After(start):
		fieldErrors.Add(path, apperror.FieldTooEarly)
	case end.After(latest):
		fieldErrors.Add(path, apperror.FieldTooLate)
	}
}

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

func getMemberPath(index int, field string) string {
	return fmt.Sprintf("householdMembers.%d.%s", index, field)
}

// checkRequesterIsNotMember refuses a member whom an institution could not tell apart from the requester.
func checkRequesterIsNotMember(fieldErrors apperror.FieldErrors, members []requestcontent.HouseholdMember, requesterName string) {
	if index := findMemberIndex(members, requesterName); index >= 0 {
		fieldErrors.Add(getMemberPath(index, "fullName"), apperror.FieldDuplicate)
	}
}

func findMemberIndex(members []requestcontent.HouseholdMember, fullName string) int {
	key := requestcontent.GetPersonKey(fullName)
	return slices.IndexFunc(members, func(member requestcontent.HouseholdMember) bool {
		return requestcontent.GetPersonKey(member.FullName) == key
	})
}

// normalizeMembers returns the household members of content as they are stored.
func normalizeMembers(fieldErrors apperror.FieldErrors, content requestcontent.Content, maxCount int) []requestcontent.HouseholdMember {
	if len(content.HouseholdMembers) > maxCount {
		fieldErrors.Add("householdMembers", apperror.FieldTooMany)
		return content.HouseholdMembers
	}
	var members []requestcontent.HouseholdMember
	for index, input := range content.HouseholdMembers {
		namePath := getMemberPath(index, "fullName")
		member := requestcontent.HouseholdMember{
			FullName:       text.ValidateName(fieldErrors, namePath, input.FullName, requestcontent.MaxNameLength),
			InstitutionIDs: normalizeIDSubset(fieldErrors, getMemberPath(index, "institutionIds"), input.InstitutionIDs, content.InstitutionIDs),
		}
		member.CustomerReferences = normalizeCustomerReferences(
			fieldErrors, getMemberPath(index, "customerReferences"), input.CustomerReferences, member.InstitutionIDs)
		switch {
		case requestcontent.GetPersonKey(member.FullName) == requestcontent.RequesterKey:
			fieldErrors.Add(namePath, apperror.FieldRequired)
		case findMemberIndex(members, member.FullName) >= 0:
			fieldErrors.Add(namePath, apperror.FieldDuplicate)
		}
		members = append(members, member)
	}
	return members
}

// normalizeHouseholdOnlyIDs refuses an institution that has no customer among the household members of content.
func normalizeHouseholdOnlyIDs(fieldErrors apperror.FieldErrors, content requestcontent.Content) []uuid.UUID {
	const path = "householdOnlyInstitutionIds"
	ids := normalizeIDSubset(fieldErrors, path, content.HouseholdOnlyInstitutionIDs, content.InstitutionIDs)
	if len(ids) == 0 {
		return nil
	}
	var memberInstitutionIDs []uuid.UUID
	for _, member := range content.HouseholdMembers {
		memberInstitutionIDs = append(memberInstitutionIDs, member.InstitutionIDs...)
	}
	for _, id := range subtractIDs(ids, memberInstitutionIDs) {
		fieldErrors.Add(path+"."+id.String(), apperror.FieldRequired)
	}
	return ids
}

// normalizeIDSubset returns a non-nil copy of ids, and refuses one that is repeated or is not in allowedIDs.
func normalizeIDSubset(fieldErrors apperror.FieldErrors, path string, ids, allowedIDs []uuid.UUID) []uuid.UUID {
	switch {
	case len(subtractIDs(ids, allowedIDs)) > 0:
		fieldErrors.Add(path, apperror.FieldInvalid)
	case len(toIDSet(ids)) < len(ids):
		fieldErrors.Add(path, apperror.FieldDuplicate)
	}
	return append([]uuid.UUID{}, ids...)
}

// addMembers returns members with each of others as a customer of those of their institutions that are in
// institutionIDs. The existing members keep their indexes.
func addMembers(members, others []requestcontent.HouseholdMember, institutionIDs []uuid.UUID) []requestcontent.HouseholdMember {
	members = slices.Clone(members)
	for _, other := range others {
		sharedIDs := intersectIDs(other.InstitutionIDs, institutionIDs)
		if len(sharedIDs) == 0 {
			continue
		}
		if index := findMemberIndex(members, other.FullName); index >= 0 {
			members[index].InstitutionIDs = appendMissingIDs(members[index].InstitutionIDs, sharedIDs)
		} else {
			members = append(members, requestcontent.HouseholdMember{FullName: other.FullName, InstitutionIDs: sharedIDs})
		}
	}
	return members
}

// mergeCustomerReferences returns a reference for each institution at which anybody has one.
func mergeCustomerReferences(content requestcontent.Content) map[string]string {
	references := maps.Clone(content.CustomerReferences)
	for _, member := range content.HouseholdMembers {
		maps.Copy(references, member.CustomerReferences)
	}
	return references
}
