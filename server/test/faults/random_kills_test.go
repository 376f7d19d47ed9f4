//go:build extended

package faults_test

import (
	"encoding/json"
	"fmt"
	"math/rand/v2"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"

	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/samplefile"
	"readdress.app/server/test/testserver"
)

const (
	shortModeKillCount = 4
	longModeKillCount  = 100
	requestsPerKill    = 3
	documentSizeBytes  = 300_000
	callRetryDelay     = 20 * time.Millisecond
	restartTimeout     = time.Minute
	recoveryTimeout    = 10 * time.Minute
)

type phase string

const (
	uploadPhase   phase = "upload"
	submitPhase   phase = "submit"
	openPhase     phase = "open"
	approvalPhase phase = "approval"
	sendingPhase  phase = "sending"
)

var targetPhases = []phase{uploadPhase, submitPhase, approvalPhase, sendingPhase}

// killRun kills the server while requests go from upload to email. A call is repeated only if it got no response,
// so whatever was acknowledged has to survive by itself.
type killRun struct {
	*deployment
	random      *rand.Rand
	restartedAt time.Time

	mutex                sync.Mutex
	acknowledgedRequests []acknowledgedRequest
	latestDurations      map[phase]time.Duration
	interruptedCounts    map[phase]int
}

type acknowledgedRequest struct {
	requester  *testserver.Client
	submission oapi.Submission
}

func TestRandomKillsLoseNothingAcknowledged(t *testing.T) {
	run := &killRun{
		deployment:        startDeployment(t),
		random:            rand.New(rand.NewPCG(*randomSeed, 0)),
		latestDurations:   map[phase]time.Duration{},
		interruptedCounts: map[phase]int{},
	}
	killCount := shortModeKillCount
	if *isLongMode {
		killCount = longModeKillCount
	}

	for index := 0; index < killCount && !t.Failed(); index++ {
		run.killDuringPhase(targetPhases[index%len(targetPhases)])
	}
	run.waitForRecovery()

	testserver.ExpectEqual(t, "number of requests", len(run.acknowledgedRequests), killCount*requestsPerKill)
	repeatedEmailCount := 0
	for _, request := range run.acknowledgedRequests {
		repeatedEmailCount += run.expectIntactRequest(request)
	}
	run.expectConsistentRequests()
	t.Logf("kills: %d, requests: %d, interrupted calls: %v, rescued jobs: %d, repeated emails: %d",
		killCount, len(run.acknowledgedRequests), run.interruptedCounts, run.countRows("river_job WHERE attempt > 1"), repeatedEmailCount)
}

func (r *killRun) killDuringPhase(targetPhase phase) {
	institution := r.admin.CreateInstitution("Bank " + uuid.NewString())
	// The delay spreads the kills over the whole call, including the time between its commit and its response.
	delay := time.Duration(r.random.Float64() * float64(r.latestDurations[targetPhase]))
	phaseStarts := make(chan struct{}, requestsPerKill)
	reportStart := func(startedPhase phase) {
		if startedPhase == targetPhase {
			phaseStarts <- struct{}{}
		}
	}

	var requests sync.WaitGroup
	defer requests.Wait()
	requesters := make([]*testserver.Client, requestsPerKill)
	for index := range requesters {
		requesters[index] = r.createUser()
	}
	for _, requester := range requesters {
		requests.Go(func() {
			if err := r.completeRequest(requester, []uuid.UUID{institution.ID, r.bank.ID}, reportStart); err != nil {
				r.t.Error(err)
			}
		})
	}

	if targetPhase == sendingPhase {
		r.waitForAttempts(institution.Email, 1)
	} else {
		select {
		case <-phaseStarts:
			time.Sleep(delay)
		case <-testserver.CreateWaitContext(r.t).Done():
			r.t.Errorf("no request reached the %s phase", targetPhase)
		}
	}
	r.getServer().Kill()
	r.restartedAt = time.Now()
	r.startServer()
}

func (r *killRun) completeRequest(requester *testserver.Client, institutionIDs []uuid.UUID, reportStart func(phase)) error {
	requestID := uuid.New()
	content := createDocumentContent(requestID)
	reportStart(uploadPhase)
	body, err := r.callUntilAcknowledged(uploadPhase, func() testserver.Response {
		return requester.PostFile(getUploadPath(requestID), "bill.pdf", content)
	})
	if err != nil {
		return err
	}
	var document oapi.Document
	if err := json.Unmarshal(body, &document); err != nil {
		return err
	}

	submission := testserver.CreateSubmission(document, institutionIDs...)
	reportStart(submitPhase)
	if _, err := r.callUntilAcknowledged(submitPhase, func() testserver.Response { return requester.Post("/requests", submission) }); err != nil {
		return err
	}

	reviewPath := testserver.GetReviewPath(requestID)
	if _, err := r.callUntilAcknowledged(openPhase, func() testserver.Response { return r.admin.Post(reviewPath+"/open", nil) }); err != nil {
		return err
	}
	reportStart(approvalPhase)
	_, err = r.callUntilAcknowledged(approvalPhase, func() testserver.Response {
		return r.admin.Post(reviewPath+"/approve", oapi.Approval{ExpectedVersion: 1})
	})
	if err != nil {
		return err
	}

	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.acknowledgedRequests = append(r.acknowledgedRequests, acknowledgedRequest{requester, submission})
	return nil
}

func createDocumentContent(requestID uuid.UUID) []byte {
	return samplefile.PDFOfSize(requestID.String(), documentSizeBytes)
}

// callUntilAcknowledged repeats call while the server is down, and returns the body of its 2xx response.
func (r *killRun) callUntilAcknowledged(callPhase phase, call func() testserver.Response) ([]byte, error) {
	startedAt := time.Now()
	response := call()
	isInterrupted := response.StatusCode == http.StatusBadGateway

	r.mutex.Lock()
	if isInterrupted {
		r.interruptedCounts[callPhase]++
	} else {
		r.latestDurations[callPhase] = time.Since(startedAt)
	}
	r.mutex.Unlock()

	for isInterrupted && response.StatusCode >= http.StatusInternalServerError && time.Since(startedAt) < restartTimeout {
		time.Sleep(callRetryDelay)
		response = call()
	}
	if !response.IsSuccess() {
		return nil, fmt.Errorf("%s: status %d: %s", callPhase, response.StatusCode, response.Body)
	}
	return response.Body, nil
}

// waitForRecovery returns once every notification and every preview has an outcome.
func (r *killRun) waitForRecovery() {
	if !*isLongMode {
		r.stopServer()
		r.skipRescueDelay()
		r.startServer()
	}
	timeout := time.Until(r.restartedAt.Add(recoveryTimeout))
	testserver.WaitUntilWithTimeout(r.t, "all notifications and previews have an outcome", timeout, func() bool {
		return r.countRows("notice_states WHERE status = 'queued'")+r.countRows("documents WHERE preview_status = 'pending'") == 0
	})
	r.t.Logf("all work finished %s after the last restart", time.Since(r.restartedAt).Round(time.Second))
}

// expectIntactRequest returns how many of the request's emails were repeats.
func (r *killRun) expectIntactRequest(request acknowledgedRequest) (repeatedEmailCount int) {
	submission := request.submission
	review := r.admin.GetReview(submission.ID)
	testserver.ExpectEqual(r.t, "status", review.Status, oapi.RequestStatusApproved)
	testserver.ExpectEqual(r.t, "new address", review.NewAddress, submission.NewAddress)
	testserver.ExpectEqual(r.t, "document ids", review.DocumentIDs, submission.DocumentIDs)
	testserver.ExpectEqual(r.t, "preview status", review.Documents[0].PreviewStatus, oapi.PreviewStatusReady)
	expectDocumentContent(request.requester, submission.DocumentIDs[0], createDocumentContent(submission.ID))

	for _, notification := range review.Notifications {
		if notification.Status == oapi.NotificationStatusFailed {
			r.resendNotification(notification)
			continue
		}
		emailCount := r.countEmailsWithMessageID(*notification.ProviderMessageID)
		wasInterrupted := r.countRows("river_job WHERE args->>'notificationId' = $1 AND attempt > 1", notification.ID.String()) > 0
		if emailCount == 0 || (emailCount > 1 && !wasInterrupted) {
			r.t.Errorf("notification %s has %d emails; interrupted: %t", notification.ID, emailCount, wasInterrupted)
		}
		repeatedEmailCount += emailCount - 1
	}
	return repeatedEmailCount
}

func (d *deployment) countEmailsWithMessageID(messageID string) (count int) {
	for _, message := range d.smtp.ListMessages() {
		if message.Header.Get("Message-ID") == fmt.Sprintf("<%s>", messageID) {
			count++
		}
	}
	return count
}
