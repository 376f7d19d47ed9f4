package api_test

import (
	"net/http"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/testserver"
)

func listAuditActions(detail oapi.RequestDetail) []oapi.AuditAction {
	actions := []oapi.AuditAction{}
	for _, event := range detail.AuditEvents {
		actions = append(actions, event.Action)
	}
	return actions
}

func TestSubmitCreatesAPendingRequestAtVersionOne(t *testing.T) {
	f := startFixture(t)
	request := f.submitRequest()
	testserver.ExpectEqual(t, "status", request.Status, oapi.RequestStatusPending)
	testserver.ExpectEqual(t, "version", request.Version, 1)
}

func TestSubmitStoresTheContent(t *testing.T) {
	f := startFixture(t)
	submission := f.requester.PrepareSubmission(f.bank.ID, f.utility.ID)
	submission.CustomerReferences = map[string]string{f.bank.ID.String(): "00482211"}
	submission.UserMessage = new("The lease starts next month.\nThank you.")
	f.requester.Submit(submission)
	testserver.ExpectEqual(t, "content", f.requester.GetRequest(submission.ID).RequestContent, submission.RequestContent)
}

func TestSubmitAssignsAReferenceCodeWithoutAmbiguousCharacters(t *testing.T) {
	f := startFixture(t)
	if code := f.submitRequest().ReferenceCode; !regexp.MustCompile(`^RA(-[2-9A-HJKMNP-TV-Z]{4}){2}$`).MatchString(code) {
		t.Errorf("referenceCode = %q", code)
	}
}

func TestSubmitDropsBlankOptionalText(t *testing.T) {
	f := startFixture(t)
	submission := f.requester.PrepareSubmission(f.bank.ID)
	submission.CustomerReferences = map[string]string{f.bank.ID.String(): " "}
	submission.UserMessage = new(" \n")
	request := f.requester.Submit(submission)
	testserver.ExpectEqual(t, "customerReferences", request.CustomerReferences, map[string]string{})
	testserver.ExpectEqual(t, "userMessage", request.UserMessage, nil)
}

func TestSubmitRefusesInvalidContentAndChangesNothing(t *testing.T) {
	f := startFixture(t)
	valid := f.requester.PrepareSubmission(f.bank.ID)
	createIDs := func(count int) (ids []uuid.UUID) {
		for range count {
			ids = append(ids, uuid.New())
		}
		return ids
	}
	unknownID, bankKey := uuid.New(), f.bank.ID.String()
	for _, testCase := range []struct {
		path   string
		code   apperror.FieldCode
		change func(*oapi.Submission)
	}{
		{"id", apperror.FieldRequired, func(s *oapi.Submission) { s.ID = uuid.Nil }},
		{"newAddress.line1", apperror.FieldRequired, func(s *oapi.Submission) { s.NewAddress.Line1 = " " }},
		{"newAddress", apperror.FieldSameAddress, func(s *oapi.Submission) { s.NewAddress = s.CurrentAddress }},
		{"effectiveDate", apperror.FieldRequired, func(s *oapi.Submission) { s.EffectiveDate = "" }},
		{"effectiveDate", apperror.FieldInvalid, func(s *oapi.Submission) { s.EffectiveDate += "T00:00:00Z" }},
		{"institutionIds", apperror.FieldRequired, func(s *oapi.Submission) { s.InstitutionIDs = nil }},
		{"institutionIds", apperror.FieldTooMany, func(s *oapi.Submission) { s.InstitutionIDs = createIDs(21) }},
		{"institutionIds", apperror.FieldDuplicate, func(s *oapi.Submission) { s.InstitutionIDs = []uuid.UUID{f.bank.ID, f.bank.ID} }},
		{"institutionIds." + unknownID.String(), apperror.FieldMissing, func(s *oapi.Submission) { s.InstitutionIDs = []uuid.UUID{unknownID} }},
		{"documentIds", apperror.FieldRequired, func(s *oapi.Submission) { s.DocumentIDs = nil }},
		{"documentIds", apperror.FieldTooMany, func(s *oapi.Submission) { s.DocumentIDs = createIDs(4) }},
		{"documentIds." + unknownID.String(), apperror.FieldMissing, func(s *oapi.Submission) { s.DocumentIDs = []uuid.UUID{unknownID} }},
		{"documentIds." + valid.DocumentIDs[0].String(), apperror.FieldMissing, func(s *oapi.Submission) { s.ID = unknownID }},
		{"userMessage", apperror.FieldTooLong, func(s *oapi.Submission) { s.UserMessage = new(strings.Repeat("é", 1001)) }},
		{"customerReferences", apperror.FieldInvalid, func(s *oapi.Submission) {
			s.CustomerReferences = map[string]string{f.utility.ID.String(): "1"}
		}},
		{"customerReferences." + bankKey, apperror.FieldTooLong, func(s *oapi.Submission) {
			s.CustomerReferences = map[string]string{bankKey: strings.Repeat("1", 65)}
		}},
	} {
		submission := valid
		testCase.change(&submission)
		f.requester.Post("/requests", submission).ExpectFieldError(testCase.path, testCase.code)
	}
	testserver.ExpectEqual(t, "request count", len(listOwnRequestIDs(f.requester, "")), 0)
}

func TestSubmitNamesADeactivatedInstitution(t *testing.T) {
	f := startFixture(t)
	deactivateInstitutionAsAdmin(f, f.bank.ID)
	f.requester.Post("/requests", f.requester.PrepareSubmission(f.bank.ID, f.utility.ID)).
		ExpectFieldError("institutionIds."+f.bank.ID.String(), apperror.FieldInactive)
}

func deactivateInstitutionAsAdmin(f fixture, institutionID uuid.UUID) {
	f.admin.Send(http.MethodPatch, "/admin/institutions/"+institutionID.String(), oapi.InstitutionUpdate{Active: new(false)}).ExpectSuccess()
}

func TestSubmitRefusesAnotherUsersDocument(t *testing.T) {
	f := startFixture(t)
	submission := f.requester.PrepareSubmission(f.bank.ID)
	submission.DocumentIDs = f.CreateUser("Dan Whitlock").PrepareSubmission(f.bank.ID).DocumentIDs
	f.requester.Post("/requests", submission).ExpectError(http.StatusForbidden, apperror.Forbidden)
}

func TestSubmitNeedsACompleteProfile(t *testing.T) {
	f := startFixture(t)
	newUser := f.SignIn(testserver.GenerateEmail())
	newUser.Post("/requests", newUser.PrepareSubmission(f.bank.ID)).ExpectError(http.StatusConflict, apperror.ProfileIncomplete)
}

func TestSubmitIsBlockedByAnOpenRequest(t *testing.T) {
	f := startFixture(t)
	f.submitRequest()
	appError := f.requester.Post("/requests", f.requester.PrepareSubmission(f.bank.ID)).
		ExpectError(http.StatusConflict, apperror.OpenRequestExists)
	testserver.ExpectEqual(t, "message", appError.Message, "You already have a request being processed")
}

func TestSubmitReplayAddsNoEvent(t *testing.T) {
	f := startFixture(t)
	submission := f.requester.PrepareSubmission(f.bank.ID)
	f.requester.Submit(submission)
	testserver.ExpectEqual(t, "actions", listAuditActions(f.requester.Submit(submission)), []oapi.AuditAction{oapi.AuditActionSubmitted})
}

func TestSubmitReplaySucceedsAfterTheDateHasLeftItsRange(t *testing.T) {
	f := startFixture(t)
	submission := f.requester.PrepareSubmission(f.bank.ID)
	submission.EffectiveDate = f.Clock.Now().AddDate(0, 0, -90).Format(time.DateOnly)
	f.requester.Submit(submission)
	f.Clock.Advance(72 * time.Hour)
	testserver.ExpectEqual(t, "version", f.requester.Submit(submission).Version, 1)
}

func TestSubmitRefusesASubmittedIDWithOtherContent(t *testing.T) {
	f := startFixture(t)
	submission := f.requester.PrepareSubmission(f.bank.ID)
	f.requester.Submit(submission)
	submission.NewAddress.Line1 = "50 Alder Grove"
	f.requester.Post("/requests", submission).ExpectError(http.StatusConflict, apperror.AlreadySubmitted)
}

func TestSubmitKeepsTheNameAtSubmission(t *testing.T) {
	f := startFixture(t)
	request := f.submitRequest()
	f.requester.CompleteProfile("Maya Adeyemi")
	testserver.ExpectEqual(t, "requesterName", f.admin.GetReview(request.ID).RequesterName, "Maya Okafor")
}

func TestSubmissionQuotaCoversTwentyFourHours(t *testing.T) {
	f := startFixture(t)
	request := f.submitRequest()
	for range 49 {
		f.admin.RejectRequest(request.ID)
		request = testserver.Decode[oapi.RequestDetail](resubmitUnchanged(f.requester, request))
	}
	f.admin.RejectRequest(request.ID)

	resubmitUnchanged(f.requester, request).ExpectError(http.StatusTooManyRequests, apperror.SubmissionQuotaExceeded)
	f.Clock.Advance(24 * time.Hour)
	resubmitUnchanged(f.requester, request).ExpectSuccess()
}
