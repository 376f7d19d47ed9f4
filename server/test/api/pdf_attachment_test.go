package api_test

import (
	"bytes"
	"net/http"
	"os"
	"strings"
	"testing"

	"github.com/google/uuid"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/samplefile"
	"readdress.app/server/test/smtpsink"
	"readdress.app/server/test/testserver"
)

const scriptAction = "/OpenAction << /S /JavaScript /JS (app.alert(1)) >>"

// forgetPDFAttachments leaves the documents as the migration leaves those of format version 1.
func (f fixture) forgetPDFAttachments() {
	f.T.Helper()
	_, err := f.Database.Pool.Exec(f.T.Context(),
		"UPDATE documents SET pdf_attachment = DEFAULT, rendered_size_bytes = DEFAULT, rendered_sha256 = DEFAULT")
	testserver.RequireNoError(f.T, err)
}

func (f fixture) expectEmailWithRenderedPages() {
	f.T.Helper()
	content := f.waitForEmailTo(f.bank.Email, 1).Attachments[0].Content
	testserver.ExpectEqual(f.T, "content type", http.DetectContentType(content), "application/pdf")
	testserver.ExpectEqual(f.T, "has a JPEG", bytes.Contains(content, []byte("/DCTDecode")), true)
	testserver.ExpectEqual(f.T, "has a script", bytes.Contains(content, []byte("/JavaScript")), false)
}

func TestPDFWithAScriptIsAttachedAsItsRenderedPages(t *testing.T) {
	f := startFixture(t)
	_, approvePath := f.openRequestWithDocument(samplefile.PDFWithJavaScript("Bill"))

	f.admin.Post(approvePath, approvalWithAttachments).ExpectSuccess()

	f.expectEmailWithRenderedPages()
}

func TestSizeLimitCountsTheRenderedPagesInsteadOfTheOriginal(t *testing.T) {
	f := startFixture(t, testserver.WithEnvironment("MAIL_MAX_BYTES", "500000"))
	_, approvePath := f.openRequestWithDocument(samplefile.PDFParts{Catalog: scriptAction, Stream: strings.Repeat("0", 600_000)}.Build())

	f.admin.Post(approvePath, approvalWithAttachments).ExpectSuccess()
}

func TestRenderedPagesOverTheLimitAreRefusedBeforeApproval(t *testing.T) {
	f := startFixture(t, testserver.WithEnvironment("MAIL_MAX_BYTES", "500000"))
	stripes := strings.Repeat("0 0 1 900 re f 1 0 0 1 3 0 cm ", 200)
	content := samplefile.PDFParts{Catalog: scriptAction, MediaBox: "0 0 600 900", Content: stripes}.Build()
	_, approvePath := f.openRequestWithDocument(content)

	f.admin.Post(approvePath, approvalWithAttachments).ExpectError(http.StatusUnprocessableEntity, apperror.AttachmentsTooLarge)
}

func TestPDFWithAScriptThatCannotBeRenderedIsNotAttached(t *testing.T) {
	f := startFixture(t)
	_, approvePath := f.openRequestWithDocument(samplefile.PDFParts{Catalog: scriptAction, MediaBox: "0 0 0.1 0.1"}.Build())

	f.admin.Post(approvePath, approvalWithAttachments).ExpectError(http.StatusUnprocessableEntity, apperror.AttachmentsFailed)
}

func TestUncheckedPDFIsNotAttachedUntilPeriodicJobHasCheckedIt(t *testing.T) {
	f := startFixture(t)
	requestID, approvePath := f.openRequestWithDocument(samplefile.PDFWithJavaScript("Bill"))
	f.forgetPDFAttachments()
	f.admin.Post(approvePath, approvalWithAttachments).ExpectError(http.StatusUnprocessableEntity, apperror.AttachmentsNotReady)

	testserver.WaitUntil(t, "the PDF is checked", func() bool {
		testserver.RequireNoError(t, f.Documents.QueuePendingAttachments(t.Context()))
		return f.admin.GetReview(requestID).Review.AttachmentState == oapi.AttachmentStateAvailable
	})

	f.admin.Post(approvePath, approvalWithAttachments).ExpectSuccess()
	f.expectEmailWithRenderedPages()
}

func TestUncheckedPDFOfAnApprovedRequestIsCheckedWhenItIsSent(t *testing.T) {
	f := startFixture(t)
	f.SMTP.SetRecipientMode(f.bank.Email, smtpsink.RejectSize)
	requestID, approvePath := f.openRequestWithDocument(samplefile.PDFWithJavaScript("Bill"))
	f.admin.Post(approvePath, approvalWithAttachments).ExpectSuccess()
	failed := f.waitForDelivery(requestID, oapi.NotificationStatusFailed)
	f.forgetPDFAttachments()

	f.SMTP.SetRecipientMode(f.bank.Email, smtpsink.Accept)
	f.admin.Post(getResendPath(failed), oapi.Resend{}).ExpectSuccess()

	f.expectEmailWithRenderedPages()
}

func TestMissingRenderedPagesAreRenderedAgain(t *testing.T) {
	f := startFixture(t)
	requestID, approvePath := f.openRequestWithDocument(samplefile.PDFWithJavaScript("Bill"))
	documentID := f.requester.GetRequest(requestID).DocumentIDs[0]
	testserver.RequireNoError(t, os.Remove(f.getStoredFilePath(getStorageKey(documentID)+".pages.pdf")))

	f.admin.Post(approvePath, approvalWithAttachments).ExpectSuccess()

	f.expectEmailWithRenderedPages()
}

func TestRenderedPagesAreErasedWithTheirDocument(t *testing.T) {
	f := startFixture(t)
	uploaded := f.requester.UploadDocument(uuid.New(), samplefile.PDFWithJavaScript("Bill"))
	testserver.WaitUntil(t, "the original, its preview and its pages are stored", func() bool { return f.countStoredFiles() == 3 })

	deleteDocument(f.requester, uploaded.RequestID, uploaded.ID).ExpectSuccess()

	f.waitUntilStorageIsEmpty()
}
