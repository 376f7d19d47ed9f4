package api_test

import (
	"context"
	"io"
	"net/http"
	"strconv"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/coder/websocket"
	"github.com/google/uuid"

	"readdress.app/server/internal/app"
	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/blob"
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/test/samplefile"
	"readdress.app/server/test/testserver"
)

const (
	uploadQuotaBytes  = 300 << 20
	uploadQuotaPeriod = 30 * 24 * time.Hour
	maxUploadCount    = 16
	maxExportCount    = 3
	maxHourlyExports  = 20
	maxSocketCount    = 20

	statusTooManySockets websocket.StatusCode = 4429
)

// reduceUploadQuota records earlier uploads that leave the requester remainingBytes.
func (f fixture) reduceUploadQuota(remainingBytes int) {
	f.T.Helper()
	testserver.RequireNoError(f.T, f.Database.AddUploadUsage(f.T.Context(), db.AddUploadUsageParams{
		UserID: f.requester.UserID, SizeBytes: int64(uploadQuotaBytes - remainingBytes), Now: f.Clock.Now(),
	}))
}

func uploadJPEG(client *testserver.Client) testserver.Response {
	client.T.Helper()
	return client.PostFile(getUploadPath(uuid.New()), "bill.jpg", samplefile.JPEG())
}

func expectUploadQuotaExceeded(response testserver.Response) {
	response.ExpectError(http.StatusTooManyRequests, apperror.UploadQuotaExceeded)
}

func TestUploadOneByteOverTheByteQuotaIsRefused(t *testing.T) {
	f := startFixture(t)
	f.reduceUploadQuota(len(samplefile.JPEG()) - 1)

	expectUploadQuotaExceeded(uploadJPEG(f.requester))

	testserver.ExpectEqual(t, "stored file count", f.countStoredFiles(), 0)
	uploadJPEG(f.admin).ExpectSuccess()
}

func TestDeletingADocumentFreesNoByteQuota(t *testing.T) {
	f := startFixture(t)
	f.reduceUploadQuota(len(samplefile.JPEG()))
	uploaded := testserver.Decode[oapi.Document](uploadJPEG(f.requester))

	deleteDocument(f.requester, uploaded.RequestID, uploaded.ID).ExpectSuccess()

	expectUploadQuotaExceeded(uploadJPEG(f.requester))
}

func TestWithdrawingARequestFreesNoByteQuota(t *testing.T) {
	f := startFixture(t)
	f.reduceUploadQuota(len(samplefile.JPEG()))
	request := f.requester.Submit(testserver.CreateSubmission(testserver.Decode[oapi.Document](uploadJPEG(f.requester)), f.bank.ID))

	f.requester.Post(testserver.GetRequestPath(request.ID)+"/withdraw", nil).ExpectSuccess()

	expectUploadQuotaExceeded(uploadJPEG(f.requester))
}

func TestCopyCountsTowardsTheByteQuota(t *testing.T) {
	f := startFixture(t)
	source := f.admin.ApproveRequest(f.submitRequest().ID)
	f.reduceUploadQuota(2 * source.Documents[0].SizeBytes)
	copyDocuments(f.requester, source.ID, uuid.New()).ExpectSuccess()

	expectUploadQuotaExceeded(copyDocuments(f.requester, source.ID, uuid.New()))
}

func TestConcurrentUploadsCannotExceedTheByteQuota(t *testing.T) {
	f := startFixture(t)
	f.reduceUploadQuota(len(samplefile.JPEG()))

	statusCounts := countConcurrentStatuses(4, func(int) int { return uploadJPEG(f.requester).StatusCode })

	testserver.ExpectEqual(t, "statuses", statusCounts, map[int]int{http.StatusCreated: 1, http.StatusTooManyRequests: 3})
}

func TestByteQuotaIsFreedAfter30Days(t *testing.T) {
	f := startFixture(t)
	f.reduceUploadQuota(0)
	f.Clock.Advance(uploadQuotaPeriod - time.Second)
	f.deleteOrphans()
	requester := f.SignIn(f.requester.Email)
	expectUploadQuotaExceeded(uploadJPEG(requester))

	f.Clock.Advance(time.Second)

	uploadJPEG(requester).ExpectSuccess()
}

func TestQuotaIsCheckedBeforeDecoding(t *testing.T) {
	f := startFixture(t)
	f.reduceUploadQuota(0)

	// The decoder would refuse this file as damaged.
	expectUploadQuotaExceeded(f.requester.PostFile(getUploadPath(uuid.New()), "bill.pdf", samplefile.Truncate(samplefile.PDF("Bill"))))
}

func TestDraftIsDeletedWithItsLastDocument(t *testing.T) {
	f := startFixture(t)
	draftID := uuid.New()
	first, last := f.requester.UploadDocument(draftID, samplefile.JPEG()), f.requester.UploadDocument(draftID, samplefile.TransparentPNG())
	deleteDocument(f.requester, draftID, first.ID).ExpectSuccess()
	testserver.ExpectEqual(t, "draft with a document exists", f.hasRequestRow(draftID), true)

	deleteDocument(f.requester, draftID, last.ID).ExpectSuccess()

	testserver.ExpectEqual(t, "empty draft exists", f.hasRequestRow(draftID), false)
}

func TestDraftCanBeSubmittedAfterItsOnlyDocumentIsReplaced(t *testing.T) {
	f := startFixture(t)
	requestID, documentID := f.storeDocument()
	deleteDocument(f.requester, requestID, documentID).ExpectSuccess()

	request := f.requester.Submit(testserver.CreateSubmission(f.requester.UploadDocument(requestID, samplefile.PDF("Bill")), f.bank.ID))

	testserver.ExpectEqual(t, "status", request.Status, oapi.RequestStatusPending)
}

// pausableStore blocks the next remainingPauseCount calls of Open until resumed is closed.
type pausableStore struct {
	blob.Store
	remainingPauseCount atomic.Int32
	resumed             chan struct{}
}

func (s *pausableStore) Open(ctx context.Context, key string) (io.ReadCloser, error) {
	if s.remainingPauseCount.Add(-1) >= 0 {
		<-s.resumed
	}
	return s.Store.Open(ctx, key)
}

// startFixtureWithPausedCalls returns while callCount calls of the requester are in progress. resumeCalls expects
// each to succeed.
func startFixtureWithPausedCalls(
	t *testing.T, callCount int, call func(*testserver.Client) testserver.Response,
) (f fixture, resumeCalls func()) {
	t.Helper()
	store := &pausableStore{resumed: make(chan struct{})}
	f = startFixture(t, testserver.WithDependencies(func(dependencies *app.Dependencies) {
		store.Store, dependencies.Blobs = dependencies.Blobs, store
	}))
	f.storeDocument()
	store.remainingPauseCount.Store(int32(callCount))
	responses := make(chan []testserver.Response)
	go func() {
		responses <- testserver.RepeatConcurrently(callCount, func(int) testserver.Response { return call(f.requester) })
	}()
	resumeCalls = sync.OnceFunc(func() {
		close(store.resumed)
		expectSuccesses(<-responses)
	})
	t.Cleanup(resumeCalls)
	testserver.WaitUntil(t, "every call is paused", func() bool { return store.remainingPauseCount.Load() == 0 })
	return f, resumeCalls
}

func TestUploadOverTheConcurrencyLimitIsRefusedUntilOthersEnd(t *testing.T) {
	f, resumeCalls := startFixtureWithPausedCalls(t, maxUploadCount, uploadJPEG)

	uploadJPEG(f.requester).ExpectError(http.StatusTooManyRequests, apperror.RateLimited)

	uploadJPEG(f.admin).ExpectSuccess()
	resumeCalls()
	uploadJPEG(f.requester).ExpectSuccess()
}

func getExport(client *testserver.Client) testserver.Response {
	client.T.Helper()
	return client.Get("/me/export")
}

func TestExportOverTheConcurrencyLimitIsRefused(t *testing.T) {
	f, resumeCalls := startFixtureWithPausedCalls(t, maxExportCount, getExport)
	defer resumeCalls()

	getExport(f.requester).ExpectError(http.StatusTooManyRequests, apperror.RateLimited)
}

func TestExportOverTheHourlyLimitIsRefusedForAnHour(t *testing.T) {
	f := startFixture(t)
	for range maxHourlyExports {
		getExport(f.requester).ExpectSuccess()
	}

	getExport(f.requester).ExpectError(http.StatusTooManyRequests, apperror.RateLimited)

	f.Clock.Advance(time.Hour)
	getExport(f.requester).ExpectSuccess()
}

func TestExceededRateLimitStatesRetryAfter(t *testing.T) {
	f := startFixture(t)
	for range maxHourlyExports {
		getExport(f.requester).ExpectSuccess()
	}
	f.Clock.Advance(59 * time.Minute)

	retrySeconds, err := strconv.Atoi(getExport(f.requester).Header.Get("Retry-After"))

	testserver.RequireNoError(t, err)
	testserver.ExpectEqual(t, "is within the remaining minute", retrySeconds > 0 && retrySeconds <= 60, true)
}

func TestSocketOverTheLimitIsClosed(t *testing.T) {
	f := startFixture(t)
	for range maxSocketCount {
		f.requester.OpenEventSocket()
	}

	socket := f.requester.DialEventSocket()
	socket.SendToken(f.requester.Token)

	testserver.ExpectEqual(t, "close status", socket.WaitForClose(), statusTooManySockets)
	f.admin.OpenEventSocket()
}

func TestClosedSocketsDoNotCountTowardsTheLimit(t *testing.T) {
	f := startFixture(t)
	for range maxSocketCount + 1 {
		session := f.SignIn(f.requester.Email)
		socket := session.OpenEventSocket()

		session.Send(http.MethodDelete, "/sessions/current", nil).ExpectSuccess()

		testserver.ExpectEqual(t, "close status", socket.WaitForClose(), statusSessionEnded)
	}
}
