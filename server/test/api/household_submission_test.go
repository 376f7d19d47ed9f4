package api_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/testserver"
)

func TestHouseholdIsNormalizedAndListed(t *testing.T) {
	f := startFixture(t).addSchool()
	submission := f.prepareFamily()
	submission.HouseholdMembers = []oapi.HouseholdMember{createMember(" Anika \n Okafor", f.school.ID, " 4471 "), {FullName: partnerName}}
	f.requester.Submit(submission)
	listed := testserver.Decode[oapi.RequestPage](f.requester.Get("/requests")).Items[0]
	testserver.ExpectEqual(t, "members", listed.HouseholdMembers, []oapi.HouseholdMember{
		createMember(daughterName, f.school.ID, "4471"),
		{FullName: partnerName, InstitutionIDs: []uuid.UUID{}, CustomerReferences: map[string]string{}},
	})
	testserver.ExpectEqual(t, "label", (*listed.ReferenceLabels)[f.school.ID.String()], "Account number")
}

func TestInvalidHouseholdInputGetsAFieldErrorAndKeepsTheDraft(t *testing.T) {
	f := startFixture(t).addSchool()
	schoolKey := f.school.ID.String()
	for _, testCase := range []struct {
		path   string
		code   apperror.FieldCode
		change func(*oapi.Submission)
	}{
		{"householdMembers", apperror.FieldTooMany, func(s *oapi.Submission) { s.HouseholdMembers = make([]oapi.HouseholdMember, 8) }},
		{"householdMembers.1.fullName", apperror.FieldRequired, func(s *oapi.Submission) { s.HouseholdMembers[1].FullName = " " }},
		{"householdMembers.1.fullName", apperror.FieldTooLong, func(s *oapi.Submission) { s.HouseholdMembers[1].FullName = strings.Repeat("a", 121) }},
		{"householdMembers.1.fullName", apperror.FieldDuplicate, func(s *oapi.Submission) { s.HouseholdMembers[1].FullName = "DEV okafor" }},
		{"householdMembers.2.fullName", apperror.FieldDuplicate, func(s *oapi.Submission) { s.HouseholdMembers[2].FullName = requesterName }},
		{"householdMembers.0.institutionIds", apperror.FieldInvalid, func(s *oapi.Submission) { s.HouseholdMembers[0].InstitutionIDs[0] = uuid.New() }},
		{"householdMembers.0.customerReferences", apperror.FieldInvalid, func(s *oapi.Submission) { s.HouseholdMembers[0].CustomerReferences[schoolKey] = "1" }},
		{"householdMembers.1.customerReferences." + schoolKey, apperror.FieldTooLong, func(s *oapi.Submission) {
			s.HouseholdMembers[1].CustomerReferences[schoolKey] = strings.Repeat("1", 65)
		}},
		{"householdOnlyInstitutionIds", apperror.FieldInvalid, func(s *oapi.Submission) { s.HouseholdOnlyInstitutionIDs[0] = uuid.New() }},
		{"householdOnlyInstitutionIds." + schoolKey, apperror.FieldRequired, func(s *oapi.Submission) { s.HouseholdMembers = nil }},
		{"customerReferences", apperror.FieldInvalid, func(s *oapi.Submission) { s.CustomerReferences[schoolKey] = "1" }},
		{"endDate", apperror.FieldTooEarly, func(s *oapi.Submission) { s.EndDate = s.EffectiveDate }},
		{"unlistedInstitutionNames", apperror.FieldTooMany, func(s *oapi.Submission) { s.UnlistedInstitutionNames = strings.Split("abcdefghijk", "") }},
		{"unlistedInstitutionNames.0", apperror.FieldRequired, func(s *oapi.Submission) { s.UnlistedInstitutionNames = []string{" "} }},
		{"unlistedInstitutionNames.1", apperror.FieldDuplicate, func(s *oapi.Submission) { s.UnlistedInstitutionNames = []string{"Gym", "GYM"} }},
		{"institutionIds", apperror.FieldRequired, func(s *oapi.Submission) { s.InstitutionIDs, s.UnlistedInstitutionNames = nil, []string{"Gym"} }},
	} {
		submission := f.prepareFamily()
		testCase.change(&submission)
		f.requester.Post("/requests", submission).ExpectFieldError(testCase.path, testCase.code)
		f.requester.Get("/documents/" + submission.DocumentIDs[0].String() + "/content").ExpectSuccess()
	}
}

func TestSevenMembersAndTenUnlistedNamesAreAccepted(t *testing.T) {
	f := startFixture(t)
	submission := f.requester.PrepareSubmission(f.bank.ID)
	for number := range 7 {
		submission.HouseholdMembers = append(submission.HouseholdMembers, createMember(fmt.Sprint("Member ", number), f.bank.ID, "JOINT-1"))
	}
	submission.UnlistedInstitutionNames = strings.Split("abcdefghij", "")
	request := f.approveAndSend(submission)
	testserver.ExpectEqual(t, "people", len(*f.getMoveNotification(request.ID).People), 8)
	testserver.ExpectEqual(t, "unlisted notices", len(*request.UnlistedNotices), 10)
}

func TestHouseholdReplayIsAcceptedOnlyWithTheSamePeople(t *testing.T) {
	f := startFixture(t).addSchool()
	submission := f.prepareFamily()
	f.requester.Submit(submission)
	f.requester.Submit(submission)
	submission.HouseholdMembers = submission.HouseholdMembers[1:]
	f.requester.Post("/requests", submission).ExpectError(http.StatusConflict, apperror.AlreadySubmitted)
}

func TestResubmissionKeepsTheEarlierHousehold(t *testing.T) {
	f := startFixture(t).addSchool()
	request := f.admin.RejectRequest(f.requester.Submit(f.prepareFamily()).ID)
	request.HouseholdMembers = request.HouseholdMembers[1:]
	resubmitted := testserver.Decode[oapi.RequestDetail](resubmitUnchanged(f.requester, request))
	testserver.ExpectEqual(t, "current", resubmitted.ListMemberNames(), []string{daughterName, sonName})
	testserver.ExpectEqual(t, "earlier", resubmitted.EarlierVersions[0].ListMemberNames(), []string{partnerName, daughterName, sonName})
}

func TestSearchFindsAHouseholdMember(t *testing.T) {
	f := startFixture(t).addSchool()
	expectSearchResults(f.fixture, []uuid.UUID{f.requester.Submit(f.prepareFamily()).ID}, "anika", "Okafor, Rohan")
}

func TestMembersNameOrReferenceMakesARequestSimilar(t *testing.T) {
	f := startFixture(t).addSchool()
	original := f.requester.Submit(f.prepareFamily())
	byName := f.submitFromNewAccount(partnerName, f.utility.ID, "")
	byReference := f.submitFromNewAccount("Dan Whitlock", f.school.ID, "stu 4471")
	for _, similar := range []oapi.RequestDetail{byName, byReference} {
		testserver.ExpectEqual(t, "similar request", f.listSimilarRequestWarnings(similar)[0].RequestID, &original.ID)
	}
	testserver.ExpectEqual(t, "warnings of the household", len(f.listSimilarRequestWarnings(original)), 2)
}

func TestExportHasTheHouseholdAndTheUnlistedNotices(t *testing.T) {
	f := startFixture(t).addSchool()
	submission := f.prepareFamily()
	submission.UnlistedInstitutionNames = []string{"Alder Gym"}
	f.approveAndSend(submission)
	var exported strings.Builder
	for _, content := range downloadExport(t, f.requester) {
		exported.Write(content)
	}
	expectSubstrings(t, exported.String(), daughterName, "STU-4471", "unlistedNotices", "isCorrected", "isRequester")
}

func TestDeletionErasesTheHouseholdAndTheUnlistedNames(t *testing.T) {
	f := startFixture(t).addSchool()
	submission := f.prepareFamily()
	submission.UnlistedInstitutionNames = []string{"Quayside Gym"}
	request := f.approveAndSend(submission)
	path := f.shareUnlistedNotice(request.ID).path
	deleteAccount(f.requester).ExpectSuccess()
	for _, value := range []string{"Anika", "anika", "Rohan", "STU-4471", "ACC-DEV", "Quayside"} {
		testserver.ExpectEqual(t, "tables with "+value, len(findTablesContaining(t, f.Server, value)), 0)
	}
	expectNoticePage(t, f.getNoticePage(path), http.StatusGone, "This notice has expired")
	testserver.ExpectEqual(t, "unlisted notices", len(*f.admin.GetReview(request.ID).UnlistedNotices), 0)
}

func TestReviewFindsAMembersNameOnTheProof(t *testing.T) {
	f := startFixture(t)
	document := f.requester.UploadDocument(uuid.New(), createBill(t, 1, 0))
	submission := testserver.CreateSubmission(document, f.bank.ID)
	submission.HouseholdMembers = []oapi.HouseholdMember{{FullName: "Priya Shah"}}
	request := f.requester.Submit(submission)
	testserver.WaitUntil(t, "the document is read", func() bool {
		return f.admin.GetReview(request.ID).Review.ProofCheck.Status == oapi.ProofStatusReady
	})
	testserver.ExpectEqual(t, "householdName", f.admin.GetReview(request.ID).Review.ProofCheck.HouseholdName, new("Priya Shah"))
}
