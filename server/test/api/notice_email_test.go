package api_test

import (
	"bytes"
	"mime"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"

	"readdress.app/server/internal/address"
	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/samplefile"
	"readdress.app/server/test/smtpsink"
	"readdress.app/server/test/testserver"
)

// openRequestWithDocument returns the path that approves a request to the bank whose only document is content.
func (f fixture) openRequestWithDocument(content []byte) (uuid.UUID, string) {
	f.T.Helper()
	submission := f.requester.PrepareSubmission(f.bank.ID)
	submission.DocumentIDs = []uuid.UUID{f.requester.UploadDocument(submission.ID, content).ID}
	f.admin.OpenRequest(f.requester.Submit(submission).ID)
	testserver.WaitUntil(f.T, "the document is converted", func() bool {
		return f.admin.GetReview(submission.ID).Review.AttachmentState != oapi.AttachmentStateNotReady
	})
	return submission.ID, testserver.GetReviewPath(submission.ID) + "/approve"
}

var approvalWithAttachments = oapi.Approval{ExpectedVersion: 1, AttachDocuments: new(true)}

func TestNoticeEmailStatesTheChangeInBothBodies(t *testing.T) {
	f := startFixture(t)
	f.Clock.Set(time.Date(2020, time.January, 18, 12, 0, 0, 0, time.UTC))
	notice := f.sendNotice()

	expectSubstrings(t, notice.email.Subject, "Maya Okafor", notice.request.ReferenceCode)
	for _, body := range []string{notice.email.Text, notice.email.HTML} {
		expectSubstrings(t, body, "Maya Okafor", "Harbour Bank", "12 Mill Lane", "48 Alder Grove", "Flat 2", "BS6 5QT",
			"1 February 2020", notice.request.ReferenceCode, notice.request.ID.String(), f.URL+notice.path)
	}
}

func TestNoticeEmailStatesScopeOfReview(t *testing.T) {
	f := startFixture(t)
	expectSubstrings(t, f.sendNotice().email.Text, "compared the proof of address", "Not checked", "identity", "ownership")
}

func TestNoticeEmailPrintsAnAddressInPostalOrder(t *testing.T) {
	f := startFixture(t)
	submission := f.requester.PrepareSubmission(f.bank.ID)
	submission.CurrentAddress = address.Address{Line1: "Al Corniche 5", City: "Doha", PostalCode: "N/A", Country: "QA"}
	submission.NewAddress = address.Address{Line1: "Königsstraße 5", City: "Münster", PostalCode: "48143", Country: "DE"}
	expectSubstrings(t, f.sendNoticeFor(submission).email.Text, "Al Corniche 5\nDoha\nQatar", "Königsstraße 5\n48143 Münster\nGermany")
}

func TestNoticeEmailKeepsEveryScriptIntact(t *testing.T) {
	f := startFixture(t)
	const name = "山田 太郎 · محمد الأحمد · Nguyễn Thị · Ольга · अनन्या 𠮷"
	f.requester.CompleteProfile(name)
	email := f.sendNotice().email
	for _, content := range []string{email.Subject, email.Text, email.HTML} {
		expectSubstrings(t, content, name)
	}
}

func TestMarkupAndLineBreaksInANameStayText(t *testing.T) {
	f := startFixture(t)
	f.requester.CompleteProfile("<b>Ann</b> {{.Name}}\r\nBcc: other@example.com")
	notice := f.sendNotice()

	expectSubstrings(t, notice.email.Subject, "<b>Ann</b> {{.Name}} Bcc: other@example.com")
	testserver.ExpectEqual(t, "Bcc header", notice.email.Header.Get("Bcc"), "")
	for _, html := range []string{notice.email.HTML, string(f.getNoticePage(notice.path).Body)} {
		expectSubstrings(t, html, "&lt;b&gt;Ann&lt;/b&gt;")
		expectNoSubstrings(t, html, "<b>Ann")
	}
}

func TestNameThatLooksLikeAnEncodedWordStaysTextInTheSubject(t *testing.T) {
	f := startFixture(t)
	const name = "=?utf-8?q?Other_Name?="
	f.requester.CompleteProfile(name)
	subject, err := new(mime.WordDecoder).DecodeHeader(f.sendNotice().email.Header.Get("Subject"))
	testserver.RequireNoError(t, err)
	expectSubstrings(t, subject, name)
}

func TestNoticeEmailCarriesTheNameThatWasReviewed(t *testing.T) {
	f := startFixture(t)
	request := f.requester.SubmitRequest(f.bank.ID)
	f.requester.CompleteProfile("Another Person")
	f.admin.ApproveRequest(request.ID)

	text := f.waitForEmailTo(f.bank.Email, 1).Text
	expectSubstrings(t, text, "Maya Okafor")
	expectNoSubstrings(t, text, "Another Person")
}

func TestNoticeEmailOmitsOtherInstitutions(t *testing.T) {
	f := startFixture(t)
	submission := f.requester.PrepareSubmission(f.bank.ID, f.utility.ID)
	submission.CustomerReferences = map[string]string{f.bank.ID.String(): "BANK-4471", f.utility.ID.String(): "WATER-9902"}
	submission.UserMessage = new("A message for the admin")
	notice := f.sendNoticeFor(submission)
	otherPath := noticePathPattern.FindString(f.waitForEmailTo(f.utility.Email, 1).Text)
	f.respondToNotice(otherPath, "contact_required", "Call the water desk").ExpectSuccess()

	for _, content := range []string{notice.email.Text, notice.email.HTML, string(f.getNoticePage(notice.path).Body)} {
		expectSubstrings(t, content, "BANK-4471")
		expectNoSubstrings(t, content, "City Water", f.utility.Email, "WATER-9902", otherPath, "water desk",
			f.requester.Email, "7700900123", "A message for the admin", "Jordan Lee")
	}
	expectNoSubstrings(t, string(notice.email.Raw), f.utility.Email)
}

func TestCustomerReferenceHasTheInstitutionsLabel(t *testing.T) {
	f := startFixture(t)
	f.patchInstitution(f.bank.ID, oapi.InstitutionUpdate{ReferenceLabel: new("Account number")})
	submission := f.requester.PrepareSubmission(f.bank.ID)
	submission.CustomerReferences = map[string]string{f.bank.ID.String(): "40112233"}
	expectSubstrings(t, f.sendNoticeFor(submission).email.Text, "Account number:\n40112233")
}

func TestInstitutionDeactivatedAfterSubmissionGetsItsNotice(t *testing.T) {
	f := startFixture(t)
	request := f.requester.SubmitRequest(f.bank.ID)
	f.patchInstitution(f.bank.ID, oapi.InstitutionUpdate{Active: new(false)})
	f.admin.ApproveRequest(request.ID)
	expectSubstrings(t, f.waitForEmailTo(f.bank.Email, 1).Subject, request.ReferenceCode)
}

func TestDocumentsAreNotAttachedByDefault(t *testing.T) {
	f := startFixture(t)
	testserver.ExpectEqual(t, "attachment count", len(f.sendNotice().email.Attachments), 0)
}

func TestPDFIsAttachedUnchangedUnderAGeneratedName(t *testing.T) {
	f := startFixture(t)
	content := samplefile.PDF("attached")
	_, approvePath := f.openRequestWithDocument(content)
	request := testserver.Decode[oapi.RequestDetail](f.admin.Post(approvePath, approvalWithAttachments))

	testserver.ExpectEqual(t, "attachments", f.waitForEmailTo(f.bank.Email, 1).Attachments, []smtpsink.Attachment{
		{FileName: request.ReferenceCode + "-proof-1.pdf", ContentType: "application/pdf", Content: content},
	})
}

func TestImageIsAttachedAsAJPEGWithoutMetadata(t *testing.T) {
	f := startFixture(t)
	_, approvePath := f.openRequestWithDocument(samplefile.PNGWithExif(6))
	f.admin.Post(approvePath, approvalWithAttachments).ExpectSuccess()

	attachment := f.waitForEmailTo(f.bank.Email, 1).Attachments[0]
	testserver.ExpectEqual(t, "content type", http.DetectContentType(attachment.Content), "image/jpeg")
	testserver.ExpectEqual(t, "has EXIF", bytes.Contains(attachment.Content, []byte("Exif")), false)
}

func TestAttachmentsOverTheLimitAreRefusedBeforeApproval(t *testing.T) {
	f := startFixture(t, testserver.WithEnvironment("MAIL_MAX_BYTES", "500000"))
	requestID, approvePath := f.openRequestWithDocument(samplefile.PDFOfSize("large", 400_000))
	f.admin.Post(approvePath, approvalWithAttachments).ExpectError(http.StatusUnprocessableEntity, apperror.AttachmentsTooLarge)

	review := f.admin.GetReview(requestID)
	testserver.ExpectEqual(t, "status", review.Status, oapi.RequestStatusInReview)
	testserver.ExpectEqual(t, "attachmentState", review.Review.AttachmentState, oapi.AttachmentStateTooLarge)
}

func TestLargestAcceptedEmailIsWithinTheLimit(t *testing.T) {
	f := startFixture(t, testserver.WithEnvironment("MAIL_MAX_BYTES", "500000"))
	longest := strings.Repeat("𠮷", 120)
	f.requester.CompleteProfile(longest)
	f.patchInstitution(f.bank.ID, oapi.InstitutionUpdate{Name: &longest})
	submission := f.requester.PrepareSubmission(f.bank.ID)
	submission.DocumentIDs = []uuid.UUID{f.requester.UploadDocument(submission.ID, samplefile.PDFOfSize("large", 317_000)).ID}
	submission.CurrentAddress = address.Address{Line1: longest, Line2: &longest, City: longest, Region: longest, PostalCode: longest, Country: "JP"}
	submission.NewAddress = submission.CurrentAddress
	submission.NewAddress.Country = "TW"
	f.admin.OpenRequest(f.requester.Submit(submission).ID)
	f.admin.Post(testserver.GetReviewPath(submission.ID)+"/approve", approvalWithAttachments).ExpectSuccess()

	if sizeBytes := len(f.waitForEmailTo(f.bank.Email, 1).Raw); sizeBytes > 500_000 {
		t.Errorf("sizeBytes = %d", sizeBytes)
	}
}

func TestResendCanDropTheAttachments(t *testing.T) {
	f := startFixture(t)
	f.SMTP.SetRecipientMode(f.bank.Email, smtpsink.RejectSize)
	requestID, approvePath := f.openRequestWithDocument(samplefile.PDF("attached"))
	f.admin.Post(approvePath, approvalWithAttachments).ExpectSuccess()
	failed := f.waitForDelivery(requestID, oapi.NotificationStatusFailed)

	f.SMTP.SetRecipientMode(f.bank.Email, smtpsink.Accept)
	f.admin.Post(getResendPath(failed), oapi.Resend{DropAttachments: new(true)}).ExpectSuccess()
	email := f.waitForEmailTo(f.bank.Email, 1)
	testserver.ExpectEqual(t, "attachment count", len(email.Attachments), 0)
	expectNoSubstrings(t, email.Text, "attached")
}
