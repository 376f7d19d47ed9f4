package faults_test

import (
	"fmt"
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/google/uuid"

	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/testserver"
)

const (
	shortModeStepCount = 400
	longModeStepCount  = 2000
)

// model is the state machine as the specification states it. Each action calls the server, checks that the server
// accepts exactly what the model allows, and updates the model.
type model struct {
	*deployment
	random *rand.Rand
	// users holds the admins too, since they can submit requests of their own.
	users    []*testserver.Client
	admins   []*testserver.Client
	requests []*modelRequest
	step     int
}

type modelRequest struct {
	submission    oapi.Submission
	owner         *testserver.Client
	assignee      *testserver.Client
	status        oapi.RequestStatus
	version       int
	submittedStep int
	actions       []oapi.AuditAction
	// releaseStepByAdmin holds each admin's last release of the current version.
	releaseStepByAdmin map[*testserver.Client]int
}

func TestRandomActionsFollowTheStateMachine(t *testing.T) {
	m := &model{deployment: startDeployment(t), random: rand.New(rand.NewPCG(*randomSeed, 0))}
	m.admins = []*testserver.Client{m.admin, m.createAdmin(), m.createAdmin()}
	m.users = append([]*testserver.Client{m.requester, m.createUser(), m.createUser(), m.createUser()}, m.admins...)
	stepCount := shortModeStepCount
	if *isLongMode {
		stepCount = longModeStepCount
	}

	for m.step = range stepCount {
		request := m.chooseRequest()
		m.chooseAction()(request)
		m.expectRequest(request)
		m.expectQueueCounts()
		if t.Failed() {
			t.Fatalf("the server differs from the model at step %d of -seed %d", m.step, *randomSeed)
		}
	}

	countByAction := map[oapi.AuditAction]int{}
	for _, request := range m.requests {
		m.expectRequest(request)
		for _, action := range request.actions {
			countByAction[action]++
		}
	}
	m.expectConsistentRequests()
	m.waitForEmailJobs()
	testserver.ExpectEqual(t, "number of emails", len(m.smtp.ListMessagesTo(m.bank.Email)), countByAction[oapi.AuditActionApproved])
	testserver.ExpectEqual(t, fmt.Sprint("number of kinds of transition in ", countByAction), len(countByAction), 7)
}

func chooseItem[Item any](random *rand.Rand, items []Item) Item {
	return items[random.IntN(len(items))]
}

// chooseRequest keeps a few requests unfinished and prefers them, so that sequences get long.
func (m *model) chooseRequest() *modelRequest {
	const unfinishedCount = 6
	unfinishedRequests := slices.DeleteFunc(slices.Clone(m.requests), func(request *modelRequest) bool {
		return request.status == oapi.RequestStatusApproved || request.status == oapi.RequestStatusWithdrawn
	})
	switch {
	case len(unfinishedRequests) < unfinishedCount:
		owner := chooseItem(m.random, m.users)
		draft := &modelRequest{submission: owner.PrepareSubmission(m.bank.ID), owner: owner, status: oapi.RequestStatusDraft}
		m.requests = append(m.requests, draft)
		return draft
	case m.random.IntN(8) == 0:
		return chooseItem(m.random, m.requests)
	default:
		return chooseItem(m.random, unfinishedRequests)
	}
}

func (m *model) chooseAction() func(*modelRequest) {
	// These two wait for another process, so they are rare.
	if m.random.IntN(40) == 0 {
		return chooseItem(m.random, []func(*modelRequest){m.expireReview, m.revokeAssignee})
	}
	return chooseItem(m.random, []func(*modelRequest){
		m.submitRequest, m.withdrawRequest, m.resubmitRequest, m.openRequest, m.claimNext, m.releaseRequest, m.approveRequest, m.rejectRequest,
	})
}

// chooseCaller mostly returns rightfulCaller, or any admin if that is nil.
func (m *model) chooseCaller(rightfulCaller *testserver.Client) *testserver.Client {
	switch {
	case m.random.IntN(5) == 0:
		return chooseItem(m.random, m.users)
	case rightfulCaller == nil:
		return chooseItem(m.random, m.admins)
	default:
		return rightfulCaller
	}
}

// chooseVersion mostly returns the current version, and otherwise a stale one.
func (m *model) chooseVersion(request *modelRequest) int {
	if m.random.IntN(8) == 0 {
		return request.version - 1
	}
	return request.version
}

func (m *model) expectRequest(request *modelRequest) {
	if request.status == oapi.RequestStatusDraft {
		testserver.ExpectEqual(m.t, "number of drafts", m.countRows("requests WHERE id = $1 AND status = 'draft'", request.submission.ID), 1)
		return
	}
	review := m.admin.GetReview(request.submission.ID)
	testserver.ExpectEqual(m.t, "status", review.Status, request.status)
	testserver.ExpectEqual(m.t, "version", review.Version, request.version)
	var assigneeID *uuid.UUID
	if request.assignee != nil {
		assigneeID = &request.assignee.UserID
	}
	testserver.ExpectEqual(m.t, "assignee", review.AssignedAdminID, assigneeID)
	var actions []oapi.AuditAction
	for _, event := range review.AuditEvents {
		if event.Action != oapi.AuditActionEmailSent {
			actions = append(actions, event.Action)
		}
	}
	testserver.ExpectEqual(m.t, "audit actions", actions, request.actions)
}

func (m *model) expectQueueCounts() {
	expectedCounts := map[oapi.RequestStatus]int{}
	for _, request := range m.requests {
		expectedCounts[request.status]++
	}
	for status, count := range m.getQueueCounts() {
		testserver.ExpectEqual(m.t, "queue count of "+string(status), count, expectedCounts[status])
	}
}
