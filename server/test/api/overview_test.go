package api_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/test/smtpsink"
	"readdress.app/server/test/testserver"
)

// setClock moves the clock to a UTC time of the form "2006-01-02 15:04", and renews the fixture's sessions.
func (f fixture) setClock(value string) fixture {
	f.T.Helper()
	now, err := time.Parse("2006-01-02 15:04", value)
	testserver.RequireNoError(f.T, err)
	f.Clock.Set(now)
	return f.advanceDays(0)
}

func (f fixture) getOverview(query string) oapi.Overview {
	f.T.Helper()
	return testserver.Decode[oapi.Overview](f.admin.Get("/admin/overview?" + query))
}

// submitAsNewUser submits a request of a new account to both institutions.
func (f fixture) submitAsNewUser(unlistedNames ...string) (*testserver.Client, oapi.RequestDetail) {
	f.T.Helper()
	requester := f.CreateUser("Dan Whitlock")
	submission := requester.PrepareSubmission(f.bank.ID, f.utility.ID)
	submission.UnlistedInstitutionNames = unlistedNames
	return requester, requester.Submit(submission)
}

// approveWithResponses approves a request, and answers its notices. An empty response leaves a notice unanswered.
func (f fixture) approveWithResponses(requestID uuid.UUID, bankResponse, utilityResponse string) {
	f.T.Helper()
	f.admin.ApproveRequest(requestID)
	f.waitForIdleJobs()
	for email, response := range map[string]string{f.bank.Email: bankResponse, f.utility.Email: utilityResponse} {
		if response != "" {
			f.respondToNotice(getNoticePath(f.getLastEmailTo(email)), response, "").ExpectSuccess()
		}
	}
}

// approveNewRequests approves count requests of new accounts, whose notices stay unanswered.
func (f fixture) approveNewRequests(count int, unlistedNames ...string) {
	f.T.Helper()
	for range count {
		_, request := f.submitAsNewUser(unlistedNames...)
		f.approveWithResponses(request.ID, "", "")
	}
}

func (f fixture) rejectWithReason(requestID uuid.UUID, reason oapi.RejectReason) oapi.RequestDetail {
	f.T.Helper()
	rejection := oapi.Rejection{ExpectedVersion: f.admin.OpenRequest(requestID).Version, Note: testserver.RejectionNote, RejectReason: &reason}
	return testserver.Decode[oapi.RequestDetail](f.admin.Post(testserver.GetReviewPath(requestID)+"/reject", rejection))
}

// startWorkedExample performs the worked example of docs/overview.md.
func startWorkedExample(t *testing.T) fixture {
	t.Helper()
	f := startFixture(t)

	_, a := f.setClock("2030-03-03 23:00").submitAsNewUser("Alder Gym")
	f.setClock("2030-03-04 01:00").approveWithResponses(a.ID, "updated", "")

	_, b := f.setClock("2030-03-04 09:00").submitAsNewUser("alder gym")
	f.setClock("2030-03-04 10:00").approveWithResponses(b.ID, "updated", "customer_not_found")

	requesterOfC, c := f.setClock("2030-03-05 09:00").submitAsNewUser("Alder Gym", "Oak Dental")
	c = f.setClock("2030-03-05 09:30").rejectWithReason(c.ID, oapi.RejectReasonInvalidDocument)
	f.setClock("2030-03-05 15:00")
	resubmitUnchanged(requesterOfC, c).ExpectSuccess()
	f.setClock("2030-03-05 18:00").approveWithResponses(c.ID, "contact_required", "")

	_, d := f.setClock("2030-03-06 09:00").submitAsNewUser("Oak Dental")
	f.setClock("2030-03-06 19:00").rejectWithReason(d.ID, oapi.RejectReasonAddressMismatch)

	requesterOfE, e := f.setClock("2030-03-06 20:00").submitAsNewUser()
	requesterOfE.Post(testserver.GetRequestPath(e.ID)+"/withdraw", nil).ExpectSuccess()

	_, recent := f.setClock("2030-03-09 09:00").submitAsNewUser()
	f.setClock("2030-03-09 13:00").approveWithResponses(recent.ID, "updated", "")

	f.setClock("2030-03-10 09:00").submitAsNewUser()
	return f.setClock("2030-03-10 12:00")
}

func TestOverviewMatchesWorkedExample(t *testing.T) {
	f := startWorkedExample(t)
	testserver.ExpectEqual(t, "overview", f.getOverview("days=7"), oapi.Overview{
		SubmittedCount: 7, ApprovedCount: 4, RejectedCount: 2,
		MedianWaitSeconds: new(2 * 3600), P90WaitSeconds: new(10 * 3600),
		NoticeCount: 6, AnsweredCount: 4, ConfirmedCount: 2, ConfirmedShare: new(2.0 / 6),
		RequestsPerDay: []oapi.DayCount{
			{Date: "2030-03-04", SubmittedCount: 1}, {Date: "2030-03-05", SubmittedCount: 2}, {Date: "2030-03-06", SubmittedCount: 2},
			{Date: "2030-03-07"}, {Date: "2030-03-08"}, {Date: "2030-03-09", SubmittedCount: 1}, {Date: "2030-03-10", SubmittedCount: 1},
		},
		RejectionReasons: []oapi.ReasonCount{
			{Reason: db.RejectReasonInvalidDocument, RejectedCount: 1}, {Reason: db.RejectReasonAddressMismatch, RejectedCount: 1},
		},
		LowestAnswerRates: []oapi.AnswerRate{
			{InstitutionID: f.utility.ID, Name: "City Water", Category: db.InstitutionCategory(f.utility.Category), NoticeCount: 3, AnsweredCount: 1},
		},
		UnlistedNames: []oapi.UnlistedName{{Name: "Alder Gym", RequesterCount: 3}, {Name: "Oak Dental", RequesterCount: 1}},
	})
}

func TestOverviewCSVMatchesWorkedExample(t *testing.T) {
	response := startWorkedExample(t).admin.Get("/admin/overview.csv?days=7").ExpectSuccess()
	testserver.ExpectEqual(t, "Content-Type", response.Header.Get("Content-Type"), "text/csv; charset=utf-8")
	testserver.ExpectEqual(t, "rows", strings.Split(string(response.Body), "\r\n"), []string{
		"\uFEFFfigure,item,value",
		"submittedCount,,7", "approvedCount,,4", "rejectedCount,,2", "medianWaitSeconds,,7200", "p90WaitSeconds,,36000",
		"noticeCount,,6", "answeredCount,,4", "confirmedCount,,2", "confirmedShare,,0.3333",
		"requestsPerDay,2030-03-04,1", "requestsPerDay,2030-03-05,2", "requestsPerDay,2030-03-06,2", "requestsPerDay,2030-03-07,0",
		"requestsPerDay,2030-03-08,0", "requestsPerDay,2030-03-09,1", "requestsPerDay,2030-03-10,1",
		"rejectionReasons,invalid_document,1", "rejectionReasons,address_mismatch,1",
		"lowestAnswerRates.noticeCount,City Water,3", "lowestAnswerRates.answeredCount,City Water,1",
		"unlistedNames,Alder Gym,3", "unlistedNames,Oak Dental,1", "",
	})
}

func TestOverviewCSVKeepsFormulaAsText(t *testing.T) {
	f := startFixture(t)
	f.approveUnlisted("=SUM(A1) Gym")
	expectSubstrings(t, string(f.admin.Get("/admin/overview.csv").Body), "\r\nunlistedNames,'=SUM(A1) Gym,1\r\n")
}

func TestOverviewWithoutDataHas30DaysAndNullFigures(t *testing.T) {
	overview := startFixture(t).getOverview("")
	testserver.ExpectEqual(t, "day count", len(overview.RequestsPerDay), 30)
	testserver.ExpectEqual(t, "medianWaitSeconds", overview.MedianWaitSeconds, nil)
	testserver.ExpectEqual(t, "p90WaitSeconds", overview.P90WaitSeconds, nil)
	testserver.ExpectEqual(t, "confirmedShare", overview.ConfirmedShare, nil)
}

func TestOverviewRefusesInvalidParameters(t *testing.T) {
	f := startFixture(t)
	for query, field := range map[string]string{
		"days=0": "days", "days=14": "days", "timeZone=Europe/Atlantis": "timeZone", "timeZone=Local": "timeZone",
	} {
		f.admin.Get("/admin/overview?"+query).ExpectFieldError(field, apperror.FieldInvalid)
		f.admin.Get("/admin/overview.csv?"+query).ExpectFieldError(field, apperror.FieldInvalid)
	}
}

func TestOverviewDaysFollowTimeZone(t *testing.T) {
	for name, testCase := range map[string]struct{ timeZone, submittedAt, expectedDate string }{
		"behind UTC":                {"America/Los_Angeles", "2030-03-05 07:59", "2030-03-04"},
		"ahead of UTC":              {"Asia/Kolkata", "2030-03-04 18:30", "2030-03-05"},
		"after a change of offset":  {"America/New_York", "2030-03-11 04:00", "2030-03-11"},
		"before a skipped midnight": {"America/Santiago", "2030-09-08 03:30", "2030-09-07"},
		"after a skipped midnight":  {"America/Santiago", "2030-09-08 04:00", "2030-09-08"},
	} {
		t.Run(name, func(t *testing.T) {
			f := startFixture(t).setClock(testCase.submittedAt)
			f.submitRequest()
			var dates []string
			for _, day := range f.advanceDays(2).getOverview("days=7&timeZone=" + testCase.timeZone).RequestsPerDay {
				if day.SubmittedCount > 0 {
					dates = append(dates, day.Date)
				}
			}
			testserver.ExpectEqual(t, "dates with a submission", dates, []string{testCase.expectedDate})
		})
	}
}

func TestOverviewOmitsActivityBeforePeriod(t *testing.T) {
	f := startFixture(t)
	f.approveNewRequests(1, "Alder Gym")
	f = f.advanceDays(10)
	for query, expected := range map[string][]int{"days=7": {0, 0, 0, 0}, "days=30": {1, 1, 2, 1}} {
		overview := f.getOverview(query)
		counts := []int{overview.SubmittedCount, overview.ApprovedCount, overview.NoticeCount, len(overview.UnlistedNames)}
		testserver.ExpectEqual(t, "submissions, approvals, notices and names with "+query, counts, expected)
	}
}

func TestOverviewConcurrentCallsGetTheirOwnPeriod(t *testing.T) {
	f := startFixture(t)
	f.submitRequest()
	f = f.advanceDays(10)
	queries, expectedCounts := []string{"days=7", "days=30"}, []int{0, 1}

	responses := testserver.RepeatConcurrently(16, func(index int) testserver.Response {
		return f.admin.Get("/admin/overview?" + queries[index%2])
	})

	for index, response := range responses {
		submittedCount := testserver.Decode[oapi.Overview](response).SubmittedCount
		testserver.ExpectEqual(t, "submittedCount with "+queries[index%2], submittedCount, expectedCounts[index%2])
	}
}

func TestOverviewCountsNoticeAfter72Hours(t *testing.T) {
	f := startFixture(t)
	f.respondToNotice(f.sendNotice().path, "updated", "")
	f.Clock.Advance(72*time.Hour - time.Second)
	testserver.ExpectEqual(t, "noticeCount before", f.getOverview("").NoticeCount, 0)
	f.Clock.Advance(time.Second)
	testserver.ExpectEqual(t, "noticeCount after", f.getOverview("").NoticeCount, 1)
}

func TestOverviewCountsEachKindOfHistory(t *testing.T) {
	type counts struct{ Submitted, Approved, Notices, Answered int }
	for name, testCase := range map[string]struct {
		arrange  func(f fixture)
		expected counts
	}{
		"correction replaces the unanswered notice": {func(f fixture) {
			f.approveSubmission(prepareFlatCorrection(f.requester, f.sendNotice().request))
		}, counts{2, 2, 1, 0}},
		"cancellation removes the unanswered notice": {func(f fixture) {
			postCancellation(f.requester, f.sendNotice().request.ID).ExpectSuccess()
		}, counts{1, 1, 0, 0}},
		"account deletion removes the unanswered notice": {func(f fixture) {
			f.sendNotice()
			f.requester.Send(http.MethodDelete, "/me", nil).ExpectSuccess()
		}, counts{1, 1, 0, 0}},
		"account deletion keeps the answered notice": {func(f fixture) {
			f.respondToNotice(f.sendNotice().path, "updated", "")
			f.requester.Send(http.MethodDelete, "/me", nil).ExpectSuccess()
		}, counts{1, 1, 1, 1}},
		"reissue adds a notice": {func(f fixture) {
			sent := f.sendNoticeWithReference()
			f.respondToNotice(sent.path, "customer_not_found", "")
			f.reissueNotice(sent.request.ID, "00482211")
		}, counts{1, 1, 2, 1}},
		"failed email is no notice":  {func(f fixture) { f.failNotice(smtpsink.RejectRecipient) }, counts{1, 1, 0, 0}},
		"bounced email is no notice": {func(f fixture) { f.recordBounce(getMessageID(f.sendNotice().email)) }, counts{1, 1, 0, 0}},
		"fraud report is no answer": {func(f fixture) {
			f.respondToNotice(f.sendNotice().path, "suspected_fraud", "").ExpectSuccess()
		}, counts{1, 1, 1, 0}},
	} {
		t.Run(name, func(t *testing.T) {
			f := startFixture(t)
			testCase.arrange(f)
			f.waitForIdleJobs()
			overview := f.advanceDays(3).getOverview("")
			actual := counts{overview.SubmittedCount, overview.ApprovedCount, overview.NoticeCount, overview.AnsweredCount}
			testserver.ExpectEqual(t, "counts", actual, testCase.expected)
		})
	}
}

func (f fixture) listRankedInstitutionNames() []string {
	f.T.Helper()
	var names []string
	for _, rate := range f.advanceDays(3).getOverview("").LowestAnswerRates {
		names = append(names, rate.Name)
	}
	return names
}

func TestOverviewRanksLowestAnswerRateFirst(t *testing.T) {
	f := startFixture(t)
	f.approveNewRequests(2)
	f.approveWithResponses(f.submitRequest().ID, "", "updated")
	testserver.ExpectEqual(t, "ranking", f.listRankedInstitutionNames(), []string{"Harbour Bank", "City Water"})
}

func TestOverviewRankingNeedsThreeNotices(t *testing.T) {
	f := startFixture(t)
	f.approveNewRequests(2)
	f.sendNotice()
	testserver.ExpectEqual(t, "ranking", f.listRankedInstitutionNames(), []string{"Harbour Bank"})
}

func TestOverviewRankingOmitsDeactivatedInstitution(t *testing.T) {
	f := startFixture(t)
	f.approveNewRequests(3)
	f.patchInstitution(f.bank.ID, oapi.InstitutionUpdate{Active: new(false)})
	testserver.ExpectEqual(t, "ranking", f.listRankedInstitutionNames(), []string{"City Water"})
}

func TestOverviewUnlistedNameCountsEachAccountOnce(t *testing.T) {
	f := startFixture(t)
	f.approveUnlisted("Alder Gym")
	submission := f.prepareBankMove("7 Quay Street", true, false)
	submission.UnlistedInstitutionNames = []string{"Alder Gym"}
	f.approveSubmission(submission)
	testserver.ExpectEqual(t, "unlistedNames", f.getOverview("").UnlistedNames, []oapi.UnlistedName{{Name: "Alder Gym", RequesterCount: 1}})
}

func TestOverviewOmitsUnlistedNameOfDeletedAccount(t *testing.T) {
	f := startFixture(t)
	f.approveUnlisted("Alder Gym")
	f.waitForIdleJobs()
	f.requester.Send(http.MethodDelete, "/me", nil).ExpectSuccess()
	testserver.ExpectEqual(t, "unlistedNames", f.getOverview("").UnlistedNames, []oapi.UnlistedName{})
}

func TestOverviewOmitsNameOrKeywordInDirectory(t *testing.T) {
	f := startFixture(t)
	f.approveUnlisted("cafe lumiere", "HB Online", "Oak Dental")
	f.admin.CreateInstitution("Café Lumière")
	f.patchInstitution(f.bank.ID, oapi.InstitutionUpdate{Keywords: &[]string{"hb online"}})
	testserver.ExpectEqual(t, "unlistedNames", f.getOverview("").UnlistedNames, []oapi.UnlistedName{{Name: "Oak Dental", RequesterCount: 1}})
}

func TestOverviewListsFiveNamesThatAreStillUnlisted(t *testing.T) {
	f := startFixture(t)
	var names []string
	for number := range 7 {
		names = append(names, fmt.Sprint("Gym ", number))
	}
	f.approveUnlisted(names...)
	f.admin.CreateInstitution(names[0])
	var actual []string
	for _, unlisted := range f.getOverview("").UnlistedNames {
		actual = append(actual, unlisted.Name)
	}
	testserver.ExpectEqual(t, "names", actual, names[1:6])
}
