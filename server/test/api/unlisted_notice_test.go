package api_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/testserver"
)

type sharedNotice struct {
	oapi.SharedNotice
	path string
}

func (f fixture) shareUnlistedNotice(requestID uuid.UUID) sharedNotice {
	f.T.Helper()
	shared := testserver.Decode[oapi.SharedNotice](f.sendUnlistedAction(http.MethodPost, "share", requestID))
	return sharedNotice{SharedNotice: shared, path: noticePathPattern.FindString(shared.URL)}
}

func TestUnlistedNameBecomesARowOnlyOnApproval(t *testing.T) {
	f := startFixture(t)
	submission := f.requester.PrepareSubmission(f.bank.ID)
	submission.UnlistedInstitutionNames = []string{" Alder  Gym "}
	testserver.ExpectEqual(t, "rows while pending", len(*f.requester.Submit(submission).UnlistedNotices), 0)
	row := f.getUnlistedNotice(f.admin.ApproveRequest(submission.ID).ID)
	testserver.ExpectEqual(t, "row", row, oapi.UnlistedNotice{
		ID: row.ID, RequestID: submission.ID, InstitutionName: "Alder Gym", Progress: oapi.ProgressNeedsYou,
	})
}

func TestUnlistedNameThatIsAnAddressIsNeverEmailed(t *testing.T) {
	f := startFixture(t)
	f.shareUnlistedNotice(f.approveUnlisted("gym@example.com").ID)
	f.sendRemindersAfter(reminderDelay)
	testserver.ExpectEqual(t, "attempts", f.SMTP.CountAttempts("gym@example.com"), 0)
}

func TestSharedNoticeHasNoMemberReferenceOrOtherInstitution(t *testing.T) {
	f := startFixture(t).addSchool()
	submission := f.prepareFamily()
	submission.UnlistedInstitutionNames = []string{"Alder Gym", "Riverside Dental"}
	request := f.approveSubmission(submission)
	shared := f.shareUnlistedNotice(request.ID)
	expectSubstrings(t, shared.Message, shared.URL)
	for _, content := range []string{shared.Message, string(f.getNoticePage(shared.path).ExpectSuccess().Body)} {
		expectSubstrings(t, content, "Alder Gym", requesterName, "48 Alder Grove", request.ReferenceCode)
		expectNoSubstrings(t, content, "ACC-", "STU-", partnerName, "Anika", "Riverside", "Harbour Bank", f.requester.Email)
	}
}

func TestSharedNoticeIsInTheRequestersLanguage(t *testing.T) {
	f := startFixture(t)
	f.requester.Send(http.MethodPatch, "/me", oapi.UserUpdate{Locale: new(oapi.LocaleEs)}).ExpectSuccess()
	expectSubstrings(t, f.shareUnlistedNotice(f.approveUnlisted("Alder Gym").ID).Message, "A la atención de Alder Gym:", "Nueva dirección")
}

func TestUnlistedPageTakesNoResponse(t *testing.T) {
	f := startFixture(t)
	request := f.approveUnlisted("Alder Gym")
	path := f.shareUnlistedNotice(request.ID).path
	expectNoSubstrings(t, string(f.getNoticePage(path).Body), "<form")
	testserver.ExpectEqual(t, "status", f.respondToNotice(path, "updated", "").StatusCode, http.StatusConflict)
	testserver.ExpectEqual(t, "progress", f.getUnlistedNotice(request.ID).Progress, oapi.ProgressNeedsYou)
}

func TestSharingAgainRenewsTheSameLink(t *testing.T) {
	f := startFixture(t)
	request := f.approveUnlisted("Alder Gym")
	path := f.shareUnlistedNotice(request.ID).path
	f = f.advanceDays(90)
	expectNoticePage(t, f.getNoticePage(path), http.StatusGone)
	testserver.ExpectEqual(t, "path", f.shareUnlistedNotice(request.ID).path, path)
	expectNoticePage(t, f.getNoticePage(path), http.StatusOK, "48 Alder Grove")
}

func TestUnlistedRowCanBeSortedAndReopened(t *testing.T) {
	f := startFixture(t)
	request := f.approveUnlisted("Alder Gym")
	sorted := testserver.Decode[oapi.UnlistedNotice](f.sendUnlistedAction(http.MethodPut, "sorted", request.ID))
	reopened := testserver.Decode[oapi.UnlistedNotice](f.sendUnlistedAction(http.MethodDelete, "sorted", request.ID))
	testserver.ExpectEqual(t, "progress", []oapi.Progress{sorted.Progress, reopened.Progress}, []oapi.Progress{oapi.ProgressDone, oapi.ProgressNeedsYou})
}

func TestUnlistedLinkFollowsACorrectionAndItsRowReopens(t *testing.T) {
	f := startFixture(t)
	request := f.approveUnlisted("Alder Gym")
	path := f.shareUnlistedNotice(request.ID).path
	f.sendUnlistedAction(http.MethodPut, "sorted", request.ID).ExpectSuccess()
	correction := f.requester.Submit(prepareFlatCorrection(f.requester, request))
	expectNoSubstrings(t, string(f.getNoticePage(path).Body), "Flat 8")

	f.admin.ApproveRequest(correction.ID)
	expectNoticePage(t, f.getNoticePage(path), http.StatusOK, "Correction to a change of address", "Flat 8", request.ReferenceCode)
	row := f.getUnlistedNotice(request.ID)
	testserver.ExpectEqual(t, "progress and isCorrected", []any{row.Progress, row.IsCorrected}, []any{oapi.ProgressNeedsYou, true})
	expectSubstrings(t, f.shareUnlistedNotice(request.ID).Subject, "Correction")
}

func TestUnlistedLinkFollowsACancellation(t *testing.T) {
	f := startFixture(t)
	request := f.approveUnlisted("Alder Gym")
	path := f.shareUnlistedNotice(request.ID).path
	postCancellation(f.requester, request.ID).ExpectSuccess()
	for _, content := range []string{string(f.getNoticePage(path).Body), f.shareUnlistedNotice(request.ID).Message} {
		expectSubstrings(t, content, "cancelled")
		expectNoSubstrings(t, content, "Alder Grove", "Mill Lane")
	}
	testserver.ExpectEqual(t, "progress", f.getUnlistedNotice(request.ID).Progress, oapi.ProgressClosed)
}

func TestCancelledNoticeThatWasNeverSharedHasNoLink(t *testing.T) {
	f := startFixture(t)
	request := f.approveUnlisted("Alder Gym")
	postCancellation(f.requester, request.ID).ExpectSuccess()
	f.sendUnlistedAction(http.MethodPost, "share", request.ID).ExpectError(http.StatusConflict, apperror.NoticeSuperseded)
}

func TestLaterMoveWithTheSameNameReplacesTheLink(t *testing.T) {
	f := startFixture(t)
	path := f.shareUnlistedNotice(f.approveUnlisted("Alder Gym").ID).path
	f.approveUnlisted("ALDER GYM")
	page := f.getNoticePage(path)
	expectNoticePage(t, page, http.StatusOK, "This notice was replaced")
	expectNoSubstrings(t, string(page.Body), "Alder Grove")
}

func TestExtensionAddsOnlyNewUnlistedNames(t *testing.T) {
	f := startFixture(t)
	extension := prepareExtension(f.requester, f.approveUnlisted("Alder Gym"), f.utility.ID)
	extension.UnlistedInstitutionNames = []string{"Riverside Dental", "alder gym"}
	var names []string
	for _, row := range *f.approveSubmission(extension).UnlistedNotices {
		names = append(names, row.InstitutionName)
	}
	testserver.ExpectEqual(t, "names", names, []string{"Alder Gym", "Riverside Dental"})
}
