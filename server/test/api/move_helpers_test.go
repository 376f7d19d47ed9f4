package api_test

import (
	"time"

	"github.com/google/uuid"

	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/testserver"
)

const recallNote = "Harbour Bank reported an impostor."

// prepareCopy returns a body with the proof, addresses and date of source, and no institution.
func prepareCopy(requester *testserver.Client, source oapi.RequestDetail) oapi.Submission {
	requester.T.Helper()
	copies := testserver.Decode[oapi.DocumentList](requester.Post(testserver.GetRequestPath(source.ID)+"/copy", oapi.DraftTarget{ID: uuid.New()}))
	submission := testserver.CreateSubmission(copies.Items[0])
	submission.CurrentAddress, submission.NewAddress, submission.EffectiveDate = source.CurrentAddress, source.NewAddress, source.EffectiveDate
	return submission
}

func prepareExtension(requester *testserver.Client, source oapi.RequestDetail, institutionIDs ...uuid.UUID) oapi.Submission {
	requester.T.Helper()
	submission := prepareCopy(requester, source)
	submission.ExtendsRequestID, submission.InstitutionIDs = &source.ID, institutionIDs
	return submission
}

// prepareFlatCorrection returns a body that corrects the flat of source to "Flat 8".
func prepareFlatCorrection(requester *testserver.Client, source oapi.RequestDetail) oapi.Submission {
	requester.T.Helper()
	submission := prepareCopy(requester, source)
	submission.CorrectsRequestID, submission.NewAddress.Line2 = &source.ID, new("Flat 8")
	return submission
}

func (f fixture) approveSubmission(submission oapi.Submission) oapi.RequestDetail {
	f.T.Helper()
	return f.admin.ApproveRequest(f.requester.Submit(submission).ID)
}

func postCancellation(requester *testserver.Client, requestID uuid.UUID) testserver.Response {
	requester.T.Helper()
	return requester.Post(testserver.GetRequestPath(requestID)+"/cancel", nil)
}

func postRecall(admin *testserver.Client, requestID uuid.UUID) testserver.Response {
	admin.T.Helper()
	return postReviewAction(admin, requestID, "recall", oapi.Recall{Note: recallNote})
}

// advanceDays moves the clock, and returns f with new sessions, since the old ones may have expired.
func (f fixture) advanceDays(dayCount int) fixture {
	f.Clock.Advance(time.Duration(dayCount) * 24 * time.Hour)
	f.requester, f.admin = f.SignIn(f.requester.Email), f.SignIn(f.admin.Email)
	return f
}
