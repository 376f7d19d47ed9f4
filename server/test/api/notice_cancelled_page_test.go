package api_test

import (
	"net/http"
	"testing"
)

// The page has only the correction's reference code, and the address held before the correction is cancelled too.
func TestPageOfACancelledCorrectionCoversTheWholeMove(t *testing.T) {
	f := startFixture(t)
	correction := f.approveSubmission(prepareFlatCorrection(f.requester, f.sendNotice().request))
	path := getNoticePath(f.getLastEmailTo(f.bank.Email))
	postCancellation(f.requester, correction.ID).ExpectSuccess()
	expectNoticePage(t, f.getNoticePage(path), http.StatusOK, "The whole move is cancelled", "including any that was corrected")
}
