package api_test

import (
	"testing"
	"time"

	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/testserver"
)

// decideRequests makes count decisions after 1, 2, ... minutes, and rejects every second request.
func (f fixture) decideRequests(count int) {
	f.T.Helper()
	for number := 1; number <= count; number++ {
		request := f.submitRequest()
		f.Clock.Advance(time.Duration(number) * time.Minute)
		if number%2 == 0 {
			f.admin.RejectRequest(request.ID)
		} else {
			f.admin.ApproveRequest(request.ID)
		}
	}
}

func (f fixture) getUsualReviewSeconds() *int {
	f.T.Helper()
	return testserver.Decode[oapi.ReviewTime](f.CreateUser("Dan Whitlock").Get("/review-time")).UsualSeconds
}

func TestReviewTimeIsThe80thPercentileOfDecisions(t *testing.T) {
	f := startFixture(t)
	f.decideRequests(10)
	testserver.ExpectEqual(t, "usualSeconds", f.getUsualReviewSeconds(), new(8*60))
}

func TestReviewTimeNeedsTenDecisions(t *testing.T) {
	f := startFixture(t)
	f.decideRequests(9)
	f.submitRequest()
	testserver.ExpectEqual(t, "usualSeconds", f.getUsualReviewSeconds(), nil)
}

func TestReviewTimeCountsTheRejectionOfAResubmittedRequest(t *testing.T) {
	f := startFixture(t)
	f.decideRequests(9)
	request := f.submitRequest()
	f.admin.RejectRequest(request.ID)
	resubmitUnchanged(f.requester, f.requester.GetRequest(request.ID)).ExpectSuccess()
	testserver.ExpectEqual(t, "usualSeconds", f.getUsualReviewSeconds(), new(7*60))
}

func TestReviewTimeIgnoresDecisionsOlderThan30Days(t *testing.T) {
	f := startFixture(t)
	f.decideRequests(10)
	f.Clock.Advance(30 * 24 * time.Hour)
	testserver.ExpectEqual(t, "usualSeconds", f.getUsualReviewSeconds(), nil)
}
