package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/internal/locale"
	"readdress.app/server/test/smtpsink"
	"readdress.app/server/test/testserver"
)

const authorityStatement = "The authority to act was not checked."

// expectNotice checks the text and the HTML of the recipient's last email and its page, and returns the email.
func (f fixture) expectNotice(recipient string, present, absent []string) smtpsink.Message {
	f.T.Helper()
	email := f.getLastEmailTo(recipient)
	for _, content := range []string{email.Text, email.HTML, string(f.getNoticePage(getNoticePath(email)).Body)} {
		expectSubstrings(f.T, content, present...)
		expectNoSubstrings(f.T, content, absent...)
	}
	expectNoSubstrings(f.T, email.Subject, absent...)
	return email
}

func TestEachNoticeNamesOnlyItsInstitutionsPeople(t *testing.T) {
	f := startFixture(t).addSchool()
	f.approveAndSend(f.prepareFamily())
	bankEmail := f.expectNotice(f.bank.Email, []string{partnerName, "ACC-MAYA", "ACC-DEV", authorityStatement}, []string{"Anika", "Rohan", "STU-"})
	schoolEmail := f.expectNotice(f.school.Email, []string{daughterName, sonName, "STU-4471", authorityStatement}, []string{partnerName, "ACC-"})
	f.expectNotice(f.utility.Email, []string{requesterName}, []string{partnerName, "Anika", "Rohan", "ACC-", "STU-", "Submitted by", authorityStatement})
	expectSubstrings(t, bankEmail.Subject, "Change of address: Maya Okafor and Dev Okafor (")
	expectSubstrings(t, schoolEmail.Subject, "Change of address: Anika Okafor and Rohan Okafor (")
	expectSubstrings(t, schoolEmail.Text, "Customer 1 of 2:\nAnika Okafor", "Submitted by:\nMaya Okafor")
	f.expectBankEmailCount(1)
}

func TestReminderAndCancellationNameTheSamePeople(t *testing.T) {
	f := startFixture(t).addSchool()
	request := f.approveAndSend(f.prepareFamily())
	f.sendRemindersAfter(reminderDelay)
	reminder := f.expectNotice(f.school.Email, []string{daughterName, sonName}, []string{partnerName})
	postCancellation(f.requester, request.ID).ExpectSuccess()
	cancellation := f.expectNotice(f.school.Email, []string{daughterName, sonName, "STU-4471"}, []string{partnerName, "Alder Grove"})
	expectSubstrings(t, reminder.Subject, "Reminder: Change of address: Anika Okafor and Rohan Okafor")
	expectSubstrings(t, cancellation.Subject, "Cancelled: change of address for Anika Okafor and Rohan Okafor")
}

func TestRecallAfterDeletionReachesAHouseholdOnlyInstitution(t *testing.T) {
	f := startFixture(t).addSchool()
	request := f.approveAndSend(f.prepareFamily())
	deleteAccount(f.requester).ExpectSuccess()
	postRecall(f.admin, request.ID).ExpectSuccess()
	email := f.expectNotice(f.school.Email, []string{request.ReferenceCode}, []string{"Okafor", "Deleted user"})
	expectSubstrings(t, email.Subject, "Cancelled")
}

func TestReissueChangesOnlyTheGivenPersonsReference(t *testing.T) {
	f := startFixture(t).addSchool()
	request := f.approveAndSend(f.prepareFamily())
	path := "/notifications/" + f.findMoveNotification(request.ID, f.bank.ID).ID.String() + "/reissue"
	body := oapi.Reissue{HouseholdMembers: []oapi.MemberReference{{FullName: "dev okafor", CustomerReference: "ACC-NEW"}}}
	reissued := testserver.Decode[oapi.MoveNotification](f.requester.Post(path, body))
	testserver.ExpectEqual(t, "people", *reissued.People, []oapi.NoticePerson{
		{FullName: requesterName, IsRequester: true, CustomerReference: new("ACC-MAYA")},
		{FullName: partnerName, CustomerReference: new("ACC-NEW")},
	})
	f.expectNotice(f.bank.Email, []string{"Account number of Dev Okafor", "Was: ACC-DEV", "Now: ACC-NEW"}, []string{"Was: ACC-MAYA"})
	testserver.ExpectEqual(t, "id of the repeat", testserver.Decode[oapi.MoveNotification](f.requester.Post(path, body)).ID, reissued.ID)
	f.expectBankEmailCount(2)
	similar := f.submitFromNewAccount("Dan Whitlock", f.bank.ID, "ACC-NEW")
	testserver.ExpectEqual(t, "warning count", len(f.listSimilarRequestWarnings(similar)), 1)
}

func TestReissueCannotAddAPerson(t *testing.T) {
	f := startFixture(t).addSchool()
	noticeID := f.findMoveNotification(f.approveAndSend(f.prepareFamily()).ID, f.school.ID).ID
	f.postReissue(noticeID, "STU-1").ExpectFieldError("customerReference", apperror.FieldInvalid)
	f.requester.Post("/notifications/"+noticeID.String()+"/reissue", oapi.Reissue{
		HouseholdMembers: []oapi.MemberReference{{FullName: partnerName, CustomerReference: "STU-1"}},
	}).ExpectFieldError("householdMembers.0.fullName", apperror.FieldInvalid)
}

func TestCorrectionKeepsEachInstitutionsPeopleAndReferences(t *testing.T) {
	f := startFixture(t).addSchool()
	correction := prepareFlatCorrection(f.requester, f.approveAndSend(f.prepareFamily()))
	f.requester.Submit(correction)
	request := f.approveAndSend(correction)
	testserver.ExpectEqual(t, "householdOnlyInstitutionIds", request.HouseholdOnlyInstitutionIDs, []uuid.UUID{f.school.ID})
	email := f.expectNotice(f.school.Email, []string{"Flat 8", "STU-4471", sonName}, []string{partnerName, "ACC-"})
	expectSubstrings(t, email.Subject, "Correction: change of address for Anika Okafor and Rohan Okafor (")
	f.expectNotice(f.bank.Email, []string{"Flat 8", "ACC-MAYA", "ACC-DEV"}, []string{"Anika"})
}

func TestExtensionWithAnotherPersonKeepsEarlierPeople(t *testing.T) {
	f := startFixture(t).addSchool()
	extension := prepareExtension(f.requester, f.approveAndSend(f.prepareFamily()), f.bank.ID)
	extension.HouseholdMembers = []oapi.HouseholdMember{createMember(daughterName, f.bank.ID, "ACC-ANIKA")}
	extension.HouseholdOnlyInstitutionIDs = extension.InstitutionIDs
	f.approveAndSend(extension)
	f.expectNotice(f.bank.Email, []string{"ACC-MAYA", "ACC-DEV", "ACC-ANIKA"}, []string{"Rohan", "STU-"})
}

// failBankMove returns the bank's notice of submission after its last attempt. The sink then accepts again.
func (f fixture) failBankMove(submission oapi.Submission) oapi.Notification {
	f.T.Helper()
	f.SMTP.SetRecipientMode(f.bank.Email, smtpsink.RejectRecipient)
	defer f.SMTP.SetRecipientMode(f.bank.Email, smtpsink.Accept)
	return f.waitForDelivery(f.approveSubmission(submission).ID, oapi.NotificationStatusFailed)
}

func TestLaterMoveOfOnePersonLeavesAnothersUndeliveredNotice(t *testing.T) {
	f := startFixture(t)
	failed := f.failBankMove(f.prepareBankMove("1 First Road", false, true))
	f.approveAndSend(f.prepareBankMove("2 Second Road", true, false))
	f.expectFailedCount(1)
	f.admin.Post(getResendPath(failed), oapi.Resend{}).ExpectSuccess()
	f.expectNotice(f.bank.Email, []string{partnerName, "1 First Road"}, []string{"2 Second Road"})
}

func TestSharedNoticeIsSentOnlyAboutThoseWithoutALaterMove(t *testing.T) {
	f := startFixture(t)
	failed := f.failBankMove(f.prepareBankMove("1 First Road", true, true))
	f.approveAndSend(f.prepareBankMove("2 Second Road", true, false))
	f.admin.Post(getResendPath(failed), oapi.Resend{}).ExpectSuccess()
	email := f.expectNotice(f.bank.Email, []string{"1 First Road", "Maya Okafor. A later notice applies instead"}, []string{"2 Second Road"})
	expectSubstrings(t, email.Subject, "Change of address: Dev Okafor (")
}

func TestSharedNoticeIsSupersededOnceEachPersonHasALaterMove(t *testing.T) {
	f := startFixture(t)
	failed := f.failBankMove(f.prepareBankMove("1 First Road", true, true))
	f.approveAndSend(f.prepareBankMove("2 Second Road", true, false))
	f.approveAndSend(f.prepareBankMove("3 Third Road", false, true))
	f.admin.Post(getResendPath(failed), oapi.Resend{}).ExpectError(http.StatusConflict, apperror.NoticeSuperseded)
}

func TestCancellationLeavesOutAPersonWithALaterMove(t *testing.T) {
	f := startFixture(t)
	first := f.approveAndSend(f.prepareBankMove("1 First Road", true, true))
	f.approveAndSend(f.prepareBankMove("2 Second Road", true, false))
	laterPath := getNoticePath(f.getLastEmailTo(f.bank.Email))
	postCancellation(f.requester, first.ID).ExpectSuccess()
	expectSubstrings(t, f.getLastEmailTo(f.bank.Email).Subject, "Cancelled: change of address for Dev Okafor (")
	expectNoticePage(t, f.getNoticePage(laterPath), http.StatusOK, "2 Second Road")
}

func TestResponseEmailListsTheHouseholdsReferences(t *testing.T) {
	f := startFixture(t).addSchool()
	f.approveAndSend(f.prepareFamily())
	f.respondToNotice(getNoticePath(f.getLastEmailTo(f.school.Email)), "customer_not_found", "")
	email := f.getLastEmailTo(f.requester.Email)
	expectSubstrings(t, email.Subject, "Elmfield School could not find a customer")
	expectSubstrings(t, email.Text, "Anika Okafor\nSTU-4471", sonName)
}

// prepareTemporaryMove returns a move of 3 months to the bank, and its end date as a notice prints it.
func (f fixture) prepareTemporaryMove() (oapi.Submission, string) {
	f.T.Helper()
	submission := f.requester.PrepareSubmission(f.bank.ID)
	endDate := submission.ParseEffectiveDate().AddDate(0, 3, 0)
	submission.EndDate = endDate.Format(time.DateOnly)
	return submission, locale.English.FormatDate(endDate)
}

func TestNoticePrintsEndDate(t *testing.T) {
	f := startFixture(t)
	submission, printedEndDate := f.prepareTemporaryMove()
	f.approveAndSend(submission)
	f.expectNotice(f.bank.Email, []string{"End date", printedEndDate}, nil)
}

func TestPassedEndDateSendsNoEmail(t *testing.T) {
	f := startFixture(t)
	submission, _ := f.prepareTemporaryMove()
	f.respondToNotice(f.sendNoticeFor(submission).path, "updated", "")
	f.sendRemindersAfter(200 * 24 * time.Hour)
	f.expectBankEmailCount(1)
}

func TestRemovingTheEndDateIsACorrection(t *testing.T) {
	f := startFixture(t)
	submission, printedEndDate := f.prepareTemporaryMove()
	original := f.approveAndSend(submission)
	correction := prepareCopy(f.requester, original)
	correction.CorrectsRequestID = &original.ID
	f.approveAndSend(correction)
	f.expectNotice(f.bank.Email, []string{"Correction", "Was: " + printedEndDate, "Now: none (a permanent move)"}, nil)
}

func TestExtensionKeepsEndDate(t *testing.T) {
	f := startFixture(t)
	submission, _ := f.prepareTemporaryMove()
	extension := prepareExtension(f.requester, f.approveSubmission(submission), f.utility.ID)
	f.requester.Post("/requests", extension).ExpectError(http.StatusUnprocessableEntity, apperror.MoveMismatch)
	extension.EndDate = submission.EndDate
	f.requester.Submit(extension)
}
