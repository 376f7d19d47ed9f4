package api_test

import (
	"context"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/samplefile"
	"readdress.app/server/test/smtpsink"
	"readdress.app/server/test/testdatabase"
	"readdress.app/server/test/testserver"
)

const (
	retentionDays       = 10
	attachmentStatement = "The proof of address is attached"
)

// eraseAfterDays advances the clock and runs retention once.
func (f fixture) eraseAfterDays(dayCount int) fixture {
	f.T.Helper()
	f = f.advanceDays(dayCount)
	testserver.RequireNoError(f.T, f.Documents.EraseExpiredDocuments(f.T.Context(), retentionDays))
	return f
}

func (f fixture) expectDocumentCount(requestID uuid.UUID, expected int) {
	f.T.Helper()
	testserver.ExpectEqual(f.T, "document count", len(f.requester.GetRequest(requestID).Documents), expected)
}

func (f fixture) approveWithAttachment(content []byte) uuid.UUID {
	f.T.Helper()
	requestID, approvePath := f.openRequestWithDocument(content)
	f.admin.Post(approvePath, approvalWithAttachments).ExpectSuccess()
	return requestID
}

func (f fixture) expectEmailWithoutAttachment(position int) {
	f.T.Helper()
	email := f.waitForEmailTo(f.bank.Email, position)
	testserver.ExpectEqual(f.T, "attachment count", len(email.Attachments), 0)
	expectNoSubstrings(f.T, email.Text+email.HTML, attachmentStatement)
}

func TestRetentionErasesOriginalPreviewRenderedPagesAndText(t *testing.T) {
	f := startFixture(t)
	requestID := f.approveWithAttachment(samplefile.PDFWithJavaScript("Bill"))
	f.waitForDelivery(requestID, oapi.NotificationStatusSent)
	documentID := f.requester.GetRequest(requestID).DocumentIDs[0]
	waitForPreview(f.requester, documentID)
	_, err := f.Database.GetDocumentText(t.Context(), documentID)
	testserver.RequireNoError(t, err)

	f = f.eraseAfterDays(retentionDays)

	f.requester.Get(getContentPath(documentID)).ExpectError(http.StatusNotFound, apperror.NotFound)
	_, err = f.Database.GetDocumentText(t.Context(), documentID)
	testserver.ExpectEqual(t, "has text", err == nil, false)
	f.Clock.Advance(25 * time.Hour)
	// DeleteOrphans removes the file of the upload that openRequestWithDocument leaves unsubmitted.
	testserver.RequireNoError(t, f.Documents.DeleteOrphans(t.Context()))
	f.waitUntilStorageIsEmpty()
}

func TestErasureIsInTimelineOfRequesterAndAdminOnce(t *testing.T) {
	f := startFixture(t)
	request := f.sendNotice().request

	f = f.eraseAfterDays(retentionDays).eraseAfterDays(retentionDays)

	for _, detail := range []oapi.RequestDetail{f.requester.GetRequest(request.ID), f.admin.GetReview(request.ID)} {
		testserver.ExpectEqual(t, "document count", len(detail.Documents), 0)
		testserver.ExpectEqual(t, "event count", len(selectAuditEvents(detail, oapi.AuditActionDocumentsErased)), 1)
	}
}

func TestRetentionCountsFromDecisionNotSubmission(t *testing.T) {
	f := startFixture(t)
	request := f.submitRequest()
	f = f.eraseAfterDays(retentionDays + 1)
	f.admin.RejectRequest(request.ID)

	f = f.eraseAfterDays(retentionDays - 1)
	f.expectDocumentCount(request.ID, 1)

	f.eraseAfterDays(1).expectDocumentCount(request.ID, 0)
}

func TestRetentionErasesWithdrawnRequest(t *testing.T) {
	f := startFixture(t)
	request := f.submitRequest()
	f.requester.Post(testserver.GetRequestPath(request.ID)+"/withdraw", nil).ExpectSuccess()

	f.eraseAfterDays(retentionDays).expectDocumentCount(request.ID, 0)
}

func TestCorrectionKeepsWholeMoveUntilItsOwnDecisionExpires(t *testing.T) {
	f := startFixture(t)
	original := f.sendNotice().request
	correction := f.requester.Submit(prepareFlatCorrection(f.requester, original))

	f = f.eraseAfterDays(retentionDays + 1)
	f.admin.RejectRequest(correction.ID)
	f = f.eraseAfterDays(retentionDays - 1)
	f.expectDocumentCount(original.ID, 1)

	f = f.eraseAfterDays(1)
	f.expectDocumentCount(original.ID, 0)
	f.expectDocumentCount(correction.ID, 0)
}

func TestRetentionLeavesAnotherMoveWithSameBytes(t *testing.T) {
	f := startFixture(t)
	expired := f.sendNotice().request
	submission := prepareCopy(f.requester, expired)
	submission.InstitutionIDs = []uuid.UUID{f.utility.ID}
	open := f.requester.Submit(submission)

	f = f.eraseAfterDays(retentionDays)

	f.expectDocumentCount(expired.ID, 0)
	f.requester.Get(getContentPath(open.DocumentIDs[0])).ExpectSuccess()
}

func TestRetentionErasesDocumentsOfEarlierVersions(t *testing.T) {
	f := startFixture(t)
	request := f.admin.RejectRequest(f.submitRequest().ID)
	firstID := request.DocumentIDs[0]
	request.DocumentIDs = []uuid.UUID{f.requester.UploadDocument(request.ID, samplefile.PDF("second")).ID}
	resubmitUnchanged(f.requester, request).ExpectSuccess()
	f.admin.RejectRequest(request.ID)

	f = f.eraseAfterDays(retentionDays)

	f.requester.Get(getContentPath(firstID)).ExpectError(http.StatusNotFound, apperror.NotFound)
}

func TestRetentionKeepsUploadForUnsentResubmission(t *testing.T) {
	f := startFixture(t)
	request := f.admin.RejectRequest(f.submitRequest().ID)
	f = f.advanceDays(retentionDays)
	request.DocumentIDs = []uuid.UUID{f.requester.UploadDocument(request.ID, samplefile.PDF("second")).ID}

	f = f.eraseAfterDays(0)

	resubmitUnchanged(f.requester, request).ExpectSuccess()
}

func TestResubmissionWithErasedDocumentNamesItAsMissing(t *testing.T) {
	f := startFixture(t)
	request := f.admin.RejectRequest(f.submitRequest().ID)

	f = f.eraseAfterDays(retentionDays)

	resubmitUnchanged(f.requester, request).ExpectFieldError("documentIds."+request.DocumentIDs[0].String(), apperror.FieldMissing)
}

func TestErasedBytesCanBeUploadedAndResubmitted(t *testing.T) {
	f := startFixture(t)
	request := f.admin.RejectRequest(f.submitRequest().ID)
	content := f.requester.Get(getContentPath(request.DocumentIDs[0])).ExpectSuccess().Body
	f = f.eraseAfterDays(retentionDays)
	f.waitUntilStorageIsEmpty()

	request.DocumentIDs = []uuid.UUID{f.requester.UploadDocument(request.ID, content).ID}
	resubmitUnchanged(f.requester, request).ExpectSuccess()

	testserver.ExpectEqual(t, "content", f.admin.Get(getContentPath(request.DocumentIDs[0])).ExpectSuccess().Body, content)
}

func TestResubmissionRacingRetentionNeverLosesItsDocument(t *testing.T) {
	f := startFixture(t)
	for range 10 {
		f.requester = f.CreateUser("Maya Okafor")
		request := f.admin.RejectRequest(f.submitRequest().ID)
		f = f.advanceDays(retentionDays)

		var response testserver.Response
		var eraseErr error
		testserver.RunConcurrently(
			func() { response = resubmitUnchanged(f.requester, request) },
			func() { eraseErr = f.Documents.EraseExpiredDocuments(t.Context(), retentionDays) })

		testserver.RequireNoError(t, eraseErr)
		testserver.ExpectEqual(t, "has its document", len(f.requester.GetRequest(request.ID).Documents) == 1, response.IsSuccess())
	}
}

func TestCopyOfErasedProofIsEmptyAndCreatesNoDraft(t *testing.T) {
	f := startFixture(t)
	request, draftID := f.sendNotice().request, uuid.New()

	f = f.eraseAfterDays(retentionDays)

	testserver.ExpectEqual(t, "copies", testserver.Decode[oapi.DocumentList](copyDocuments(f.requester, request.ID, draftID)).Items, []oapi.Document{})
	testserver.ExpectEqual(t, "draft exists", f.hasRequestRow(draftID), false)
}

func TestRetentionWaitsForQueuedEmailWithAttachments(t *testing.T) {
	f := startFixture(t, testserver.WithEnvironment("MAIL_RETRY_DELAYS", "1h,1h,1h"))
	f.SMTP.SetRecipientMode(f.bank.Email, smtpsink.Fail)
	requestID := f.approveWithAttachment(samplefile.PDF("Bill"))

	f = f.eraseAfterDays(retentionDays)
	f.expectDocumentCount(requestID, 1)

	f.postNoticeAction(requestID, "revoke", nil).ExpectSuccess()
	f.eraseAfterDays(0).expectDocumentCount(requestID, 0)
}

func TestResendAfterErasureClaimsNoAttachment(t *testing.T) {
	f := startFixture(t)
	requestID := f.approveWithAttachment(samplefile.PDF("Bill"))
	notification := f.waitForDelivery(requestID, oapi.NotificationStatusSent)
	expectSubstrings(t, f.waitForEmailTo(f.bank.Email, 1).Text, attachmentStatement)
	f = f.eraseAfterDays(retentionDays)

	f.admin.Post(getResendPath(notification), nil).ExpectSuccess()

	f.expectEmailWithoutAttachment(2)
	testserver.ExpectEqual(t, "attachDocuments", f.getNotification(requestID).AttachDocuments, false)
}

func TestFailedEmailHasNoDocumentsAfterErasure(t *testing.T) {
	f := startFixture(t)
	f.SMTP.SetRecipientMode(f.bank.Email, smtpsink.RejectRecipient)
	f.waitForDelivery(f.approveWithAttachment(samplefile.PDF("Bill")), oapi.NotificationStatusFailed)
	testserver.ExpectEqual(t, "hasDocuments before erasure", f.listFailedEmails("").Items[0].HasDocuments, true)

	f = f.eraseAfterDays(retentionDays)

	testserver.ExpectEqual(t, "hasDocuments", f.listFailedEmails("").Items[0].HasDocuments, false)
}

func TestReissueAfterErasureClaimsNoAttachment(t *testing.T) {
	f := startFixture(t)
	requestID := f.approveWithAttachment(samplefile.PDF("Bill"))
	f.waitForDelivery(requestID, oapi.NotificationStatusSent)
	f = f.eraseAfterDays(retentionDays)

	f.reissueNotice(requestID, "00482211")

	f.expectEmailWithoutAttachment(2)
}

func TestExportAfterErasureHasRequestWithoutFiles(t *testing.T) {
	f := startFixture(t)
	f.sendNotice()

	files := downloadExport(t, f.eraseAfterDays(retentionDays).requester)

	testserver.ExpectEqual(t, "request count", len(decodeExportFile[[]oapi.RequestDetail](t, files["requests.json"])), 1)
	testserver.ExpectEqual(t, "document count", len(decodeExportFile[[]any](t, files["documents.json"])), 0)
}

func TestReadOfDocumentErasedMeanwhileIsNotReportedAsDamage(t *testing.T) {
	f := startFixture(t)
	stored, err := f.Database.GetDocument(t.Context(), f.sendNotice().request.DocumentIDs[0])
	testserver.RequireNoError(t, err)
	f.eraseAfterDays(retentionDays).waitUntilStorageIsEmpty()

	err = f.Documents.VerifyContent(t.Context(), stored)

	testserver.ExpectEqual(t, "is not found", apperror.HasCode(err, apperror.NotFound), true)
	expectNoSubstrings(t, f.ReadLog(), "stored file is damaged")
}

func TestPeriodicJobErasesOnceRetentionIsConfigured(t *testing.T) {
	f := startFixture(t, testserver.WithEnvironment("DOCUMENT_RETENTION_DAYS", "10"), testserver.WithPeriodicJobs())
	request := f.sendNotice().request
	f = f.advanceDays(retentionDays)
	f.Stop()

	// The job runs when a replica becomes the leader.
	requester := f.requester.ConnectTo(f.StartReplica().URL)

	testserver.WaitUntil(t, "the documents are erased", func() bool { return len(requester.GetRequest(request.ID).Documents) == 0 })
}

func TestQueuedRetentionJobErasesNothingWithoutConfiguration(t *testing.T) {
	f := startFixture(t)
	request := f.sendNotice().request
	f = f.advanceDays(3650)

	var jobID int64
	testserver.RequireNoError(t, f.Database.Pool.QueryRow(t.Context(), `
		INSERT INTO river_job (kind, queue, args, max_attempts) VALUES ('erase_expired_documents', 'document_removal', '{}', 1)
		RETURNING id`).Scan(&jobID))

	testserver.WaitUntil(t, "the job is completed", func() (isCompleted bool) {
		testserver.RequireNoError(t, f.Database.Pool.QueryRow(t.Context(), "SELECT state = 'completed' FROM river_job WHERE id = $1", jobID).Scan(&isCompleted))
		return isCompleted
	})
	f.expectDocumentCount(request.ID, 1)
}

func TestMigrationSchedulesOnlyMovesWithoutOpenRequest(t *testing.T) {
	t.Parallel()
	connection, err := pgx.Connect(t.Context(), testdatabase.CreateEmpty(t))
	testserver.RequireNoError(t, err)
	t.Cleanup(func() { _ = connection.Close(context.Background()) })
	testdatabase.ApplyMigrations(t, connection, 1, 7)
	_, err = connection.Exec(t.Context(), `
		INSERT INTO users (id, email, created_at) VALUES (gen_random_uuid(), 'maya@example.com', now());
		INSERT INTO requests (id, user_id, status, version, reference_code, new_address, effective_date, submitted_at, decided_at, created_at, updated_at)
		SELECT gen_random_uuid(), id, status::request_status, 1, day, jsonb_build_object('city', city), now(),
			date '2020-01-01' + day, CASE WHEN status = 'approved' THEN date '2020-02-01' + day END, now(), date '2020-03-01' + day
		FROM users, (VALUES
			(1, 'approved', 'York'), (2, 'approved', 'York'), (3, 'withdrawn', 'Leeds'), (4, 'approved', 'Bath'), (5, 'pending', 'Bath')
		) history (day, status, city)`)
	testserver.RequireNoError(t, err)

	testdatabase.ApplyMigrations(t, connection, 9, 13)
	testdatabase.ApplyMigrations(t, connection, 15, 15)
	testdatabase.ApplyMigrations(t, connection, 22, 22)

	testserver.ExpectEqual(t, "settled_at", queryStrings(t, connection, "SELECT settled_at::date::text FROM settled_moves ORDER BY settled_at"),
		[]string{"2020-02-03", "2020-03-04"})
}
