package api_test

import (
	"crypto/sha256"
	"fmt"
	"net/http"
	"path/filepath"
	"slices"
	"testing"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/testserver"
)

func TestUpgradeKeepsSessionsAndEveryRecordedResponse(t *testing.T) {
	f := startUpgradedFixture(t)
	for _, recorded := range f.recording.Responses {
		actual := testserver.Decode[any](f.resumeSession(recorded.Account).Get(recorded.Path))
		removeAddedFields(actual, recorded.Body)
		testserver.ExpectEqual(t, recorded.Path, actual, recorded.Body)
	}
}

func TestUpgradeKeepsEveryDocumentAndPreview(t *testing.T) {
	f := startUpgradedFixture(t)
	for _, recorded := range f.recording.Downloads {
		content := f.resumeSession(recorded.Account).Get(recorded.Path).ExpectSuccess().Body
		testserver.ExpectEqual(t, recorded.Path, fmt.Sprintf("%x", sha256.Sum256(content)), recorded.SHA256)
	}
}

func TestUpgradeKeepsEmailedLinksValid(t *testing.T) {
	f := startUpgradedFixture(t)
	paths := f.recording.NoticePaths

	expectNoticePage(t, f.getNoticePage(paths.Sent), http.StatusOK, "Maya Okafor", "48 Alder Grove", "40-1188-27")
	expectNoticePage(t, f.getNoticePage(paths.Answered), http.StatusOK, "Please call your branch.")
	f.respondToNotice(paths.Sent, "updated", "").ExpectSuccess()
	responses := selectAuditEvents(f.requester.GetRequest(f.recording.RequestIDs.Approved), oapi.AuditActionInstitutionResponded)
	testserver.ExpectEqual(t, "response count", len(responses), 2)
}

func TestUpgradeRestoresNoRevokedAccess(t *testing.T) {
	f := startUpgradedFixture(t)
	deletedUser := f.CreateAnonymousClient()
	deletedUser.Token = f.recording.DeletedAccountToken

	deletedUser.Get("/me").ExpectError(http.StatusUnauthorized, apperror.Unauthenticated)
	expectNoticePage(t, f.getNoticePage(f.recording.NoticePaths.Revoked), http.StatusNotFound)
	expectNoticePage(t, f.getNoticePage(f.recording.NoticePaths.DeletedAccount), http.StatusGone)
}

func TestUpgradeSendsTheQueuedNotices(t *testing.T) {
	f := startUpgradedFixture(t)
	f.waitForDelivery(f.recording.RequestIDs.QueuedNotice, oapi.NotificationStatusSent)
	retried := f.waitForDelivery(f.recording.RequestIDs.RetryingNotice, oapi.NotificationStatusSent)

	email := f.waitForEmailTo("records@harbour.example", 1)
	testserver.ExpectEqual(t, "attachment count", len(email.Attachments), 1)
	expectNoticePage(t, f.getNoticePage(noticePathPattern.FindString(email.Text)), http.StatusOK, "Priya Nair")
	expectSubstrings(t, f.waitForEmailTo("courrier@credit-port.example", 1).Text, "Tomáš Novák")
	testserver.ExpectEqual(t, "attempts", retried.Attempts, 2)
}

func TestUpgradeRunsTheOtherQueuedJobs(t *testing.T) {
	f := startUpgradedFixture(t)

	expectSubstrings(t, f.waitForEmailTo("priya.nair@example.com", 1).Text, "approved", "Harbour Bank")
	expectSubstrings(t, f.waitForEmailTo(f.admin.Email, 1).Subject, "1 request")
	testserver.WaitUntil(t, "the preview is ready", func() bool {
		return f.admin.GetReview(f.recording.RequestIDs.Pending).Documents[0].PreviewStatus == oapi.PreviewStatusReady
	})
	testserver.WaitUntil(t, "the erased document's files are removed", func() bool {
		paths, err := filepath.Glob(filepath.Join(f.storageDirectory, "documents", "*", f.recording.ErasedDocumentID.String()+"*"))
		testserver.RequireNoError(t, err)
		return len(paths) == 0
	})
}

func TestUnfinishedRequestsContinueAfterAnUpgrade(t *testing.T) {
	f := startUpgradedFixture(t)
	ids := f.recording.RequestIDs

	owen := f.resumeSession("owen.pryce@example.com")
	rejected := owen.GetRequest(ids.Rejected)
	resubmission := oapi.Resubmission{
		ExpectedVersion: rejected.Version,
		RequestContent:  testserver.CreateSubmission(rejected.Documents[0], rejected.InstitutionIDs...).RequestContent,
	}
	owen.Post(testserver.GetRequestPath(ids.Rejected)+"/resubmit", resubmission).ExpectSuccess()
	testserver.ExpectEqual(t, "version", f.admin.ApproveRequest(ids.Rejected).Version, 2)

	f.admin.ApproveRequest(ids.InReview)
	f.waitForDelivery(ids.InReview, oapi.NotificationStatusSent)
}

func TestFailedNoticeCanBeResentAfterAnUpgrade(t *testing.T) {
	f := startUpgradedFixture(t)
	failed := testserver.Decode[oapi.FailedNotificationPage](f.admin.Get("/admin/notifications/failed")).Items
	index := slices.IndexFunc(failed, func(item oapi.FailedNotification) bool { return item.InstitutionName == "かき銀行" })

	f.admin.Post(getResendPath(failed[index].Notification), nil).ExpectSuccess()
	expectSubstrings(t, f.waitForEmailTo("post@kaki.example", 1).Text, "Maya Okafor")
}

func TestUpgradeCountsTheFailedNoticesByInstitution(t *testing.T) {
	f := startUpgradedFixture(t)

	countByName := map[string]int{}
	for _, institution := range *f.listFailedEmails("").Institutions {
		countByName[institution.InstitutionName] = institution.NoticeCount
	}
	testserver.ExpectEqual(t, "counts", countByName, map[string]int{"City Water": 1, "かき銀行": 1})
}

// Format version 1 queued its periodic jobs with the kind "sweep", for which there is no worker.
func TestUpgradeDiscardsAQueuedSweepJob(t *testing.T) {
	f := startUpgradedFixture(t)
	_, err := f.Database.Pool.Exec(t.Context(), `INSERT INTO river_job (kind, args, max_attempts) VALUES ('sweep', '{"name": "orphans"}', 1)`)
	testserver.RequireNoError(t, err)

	testserver.WaitUntil(t, "the job is discarded", func() (isDiscarded bool) {
		const query = "SELECT state = 'discarded' FROM river_job WHERE kind = 'sweep'"
		testserver.RequireNoError(t, f.Database.Pool.QueryRow(t.Context(), query).Scan(&isDiscarded))
		return isDiscarded
	})
}
