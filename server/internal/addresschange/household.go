package addresschange

import (
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/requestcontent"
	"readdress.app/server/internal/text"
)

const (
	maxHouseholdMemberCount = 7
	maxMemberNameLength     = 120
)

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
			FullName:       text.ValidateName(fieldErrors, namePath, input.FullName, maxMemberNameLength),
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
