package api_test

import (
	"net/http"
	"testing"
	"time"

	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/testserver"
)

// countDigestsAfter moves the clock, runs the digest job, and returns how many emails recipient has had in all.
func (f fixture) countDigestsAfter(duration time.Duration, recipient *testserver.Client) int {
	f.T.Helper()
	f.Clock.Advance(duration)
	testserver.RequireNoError(f.T, f.UserMail.QueueAdminDigests(f.T.Context()))
	f.waitForIdleJobs()
	return len(f.SMTP.ListMessagesTo(recipient.Email))
}

func TestApprovalIsEmailedToTheRequester(t *testing.T) {
	f := startFixture(t)
	request := f.admin.ApproveRequest(f.submitRequest().ID)

	email := f.waitForEmailTo(f.requester.Email, 1)
	expectSubstrings(t, email.Subject, "is approved", request.ReferenceCode)
	expectSubstrings(t, email.Text, "48 Alder Grove", "City Water\nHarbour Bank")
	expectNoSubstrings(t, email.Text, "Jordan Lee", f.bank.Email, "/notices/")
}

func TestRejectionIsEmailedWithItsNote(t *testing.T) {
	f := startFixture(t)
	f.admin.RejectRequest(f.submitRequest().ID)
	expectSubstrings(t, f.waitForEmailTo(f.requester.Email, 1).Text, "not approved", testserver.RejectionNote, "Edit and resubmit")
}

func TestNeedsMoreInfoEmailHasItsOwnSubject(t *testing.T) {
	f := startFixture(t)
	request := f.admin.OpenRequest(f.submitRequest().ID)
	f.admin.Post(testserver.GetReviewPath(request.ID)+"/reject", oapi.Rejection{
		ExpectedVersion: 1, Note: testserver.RejectionNote, RejectReason: new(oapi.RejectReasonNeedsMoreInfo),
	}).ExpectSuccess()
	expectSubstrings(t, f.waitForEmailTo(f.requester.Email, 1).Subject, "We need more information")
}

func TestOnlyTheRequestersEmailUsesTheirLanguage(t *testing.T) {
	f := startFixture(t)
	f.requester.Send(http.MethodPatch, "/me", oapi.UserUpdate{Locale: new(oapi.LocaleEs)}).ExpectSuccess()
	notice := f.sendNotice()

	expectSubstrings(t, f.waitForEmailTo(f.requester.Email, 1).Text, "Tu solicitud está aprobada", "Reino Unido")
	expectSubstrings(t, notice.email.Text, "Change of address notice", "United Kingdom")
}

func TestDigestFollowsARequestUnopenedForOverFiveMinutes(t *testing.T) {
	f := startFixture(t)
	f.submitRequest()
	counts := []int{f.countDigestsAfter(5*time.Minute, f.admin), f.countDigestsAfter(time.Second, f.admin)}
	testserver.ExpectEqual(t, "digest counts", counts, []int{0, 1})
}

func TestDigestIsSentAtMostEveryThirtyMinutes(t *testing.T) {
	f := startFixture(t)
	f.submitRequest()
	counts := []int{
		f.countDigestsAfter(6*time.Minute, f.admin),
		f.countDigestsAfter(30*time.Minute-time.Second, f.admin),
		f.countDigestsAfter(time.Second, f.admin),
	}
	testserver.ExpectEqual(t, "digest counts", counts, []int{1, 1, 2})
}

func TestDigestCountsAllRequestsAndNamesNobody(t *testing.T) {
	f := startFixture(t)
	f.submitRequest()
	f.CreateUser("Sam Reed").SubmitRequest(f.bank.ID)
	testserver.ExpectEqual(t, "digest count", f.countDigestsAfter(90*time.Minute, f.admin), 1)

	text := f.waitForEmailTo(f.admin.Email, 1).Text
	expectSubstrings(t, text, "2 requests are waiting", "1 hour")
	expectNoSubstrings(t, text, "Maya", "Sam Reed")
}

func TestOpenedRequestCausesNoDigest(t *testing.T) {
	f := startFixture(t)
	f.admin.OpenRequest(f.submitRequest().ID)
	testserver.ExpectEqual(t, "digest count", f.countDigestsAfter(time.Hour, f.admin), 0)
}

func TestAdminsOwnRequestCausesADigestOnlyForTheOthers(t *testing.T) {
	f := startFixture(t)
	otherAdmin := f.CreateAdmin("Priya Nair")
	f.admin.SubmitRequest(f.bank.ID)
	counts := []int{f.countDigestsAfter(time.Hour, f.admin), f.countDigestsAfter(0, otherAdmin)}
	testserver.ExpectEqual(t, "digest counts", counts, []int{0, 1})
}

func TestConcurrentDigestJobsSendOneDigest(t *testing.T) {
	f := startFixture(t)
	f.submitRequest()
	f.Clock.Advance(time.Hour)
	queueDigests := func() { testserver.ExpectEqual(t, "error", f.UserMail.QueueAdminDigests(t.Context()), nil) }
	testserver.RunConcurrently(queueDigests, queueDigests)
	testserver.ExpectEqual(t, "digest count", f.countDigestsAfter(0, f.admin), 1)
}
