//go:build extended

package faults_test

import (
	"maps"
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/google/uuid"

	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/testserver"
)

const (
	shortModeStepCount = 500
	longModeStepCount  = 2000
)

// requiredEffects must each occur in a run, so that a run cannot pass by being refused everything.
var requiredEffects = []string{
	"submitted", "opened", "released", "approved", "rejected", "resubmitted", "withdrawn", "replaced", "cancelled", "recalled",
	"original", "extension", "correction", "reissue", "cancellation", "reminder", "response", "refused response", "fraud report", "sorted",
}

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

	institutions []oapi.AdminInstitution
	// notices holds every notice, in the order of sending.
	notices           []*modelNotice
	spareDraftByOwner map[*testserver.Client]oapi.Submission
	// expectedEmails and emailCounts are keyed by institution. expectedEmails holds only those of the current step.
	expectedEmails map[uuid.UUID]*modelNotice
	emailCounts    map[uuid.UUID]int
	countByEffect  map[string]int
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

	referenceCode string
	move          *modelMove
	// linkedRequest is the request that this one extends or corrects, or nil.
	linkedRequest *modelRequest
	isReplaced    bool
}

func TestRandomActionsFollowTheStateMachine(t *testing.T) {
	m := &model{
		deployment:        startDeployment(t),
		random:            rand.New(rand.NewPCG(*randomSeed, 0)),
		spareDraftByOwner: map[*testserver.Client]oapi.Submission{},
		expectedEmails:    map[uuid.UUID]*modelNotice{},
		emailCounts:       map[uuid.UUID]int{},
		countByEffect:     map[string]int{},
	}
	m.institutions = []oapi.AdminInstitution{m.bank, m.admin.CreateInstitution("City Water")}
	m.admins = []*testserver.Client{m.admin, m.createAdmin(), m.createAdmin()}
	m.users = append([]*testserver.Client{m.requester, m.createUser(), m.createUser(), m.createUser()}, m.admins...)
	stepCount := shortModeStepCount
	if *isLongMode {
		stepCount = longModeStepCount
	}

	for m.step = range stepCount {
		request := m.chooseRequest()
		m.chooseAction(request)(request)
		m.expectRequest(request)
		m.expectEmails()
		m.expectQueueCounts()
		if t.Failed() {
			t.Fatalf("the server differs from the model at step %d of -seed %d", m.step, *randomSeed)
		}
	}

	for _, request := range m.requests {
		m.expectRequest(request)
		for _, action := range request.actions {
			m.countByEffect[string(action)]++
		}
		if request.submission.ExtendsRequestID != nil && request.status == oapi.RequestStatusApproved {
			m.countByEffect["extension"]++
		}
	}
	m.expectConsistentRequests()
	m.waitForEmailJobs()
	m.expectEmails()
	for _, effect := range requiredEffects {
		if m.countByEffect[effect] == 0 {
			t.Errorf("no step of -seed %d had the effect %q; the counts are %v", *randomSeed, effect, m.countByEffect)
		}
	}
	t.Log("effects:", m.countByEffect)
}

func chooseItem[Item any](random *rand.Rand, items []Item) Item {
	return items[random.IntN(len(items))]
}

// chooseRequest keeps a few requests unfinished and prefers them, so that sequences get long.
func (m *model) chooseRequest() *modelRequest {
	const unfinishedCount = 6
	unfinishedRequests := slices.DeleteFunc(slices.Clone(m.requests), func(request *modelRequest) bool {
		return request.status == oapi.RequestStatusApproved || request.status == oapi.RequestStatusWithdrawn || !m.hasValidLink(request)
	})
	linkableRequests := slices.DeleteFunc(slices.Clone(m.requests), func(request *modelRequest) bool { return !m.canLinkTo(request) })
	switch {
	case len(unfinishedRequests) < unfinishedCount:
		draft := m.createDraft(chooseItem(m.random, m.users))
		m.requests = append(m.requests, draft)
		return draft
	case m.random.IntN(8) == 0:
		return chooseItem(m.random, m.requests)
	case m.random.IntN(3) == 0 && len(linkableRequests) > 0:
		return chooseItem(m.random, linkableRequests)
	default:
		return chooseItem(m.random, unfinishedRequests)
	}
}

// chooseAction mostly returns an action that suits the status of request.
func (m *model) chooseAction(request *modelRequest) func(*modelRequest) {
	// These two wait for another process, so they are rare.
	if m.random.IntN(40) == 0 {
		return chooseItem(m.random, []func(*modelRequest){m.expireReview, m.revokeAssignee})
	}
	actionsByStatus := map[oapi.RequestStatus][]func(*modelRequest){
		oapi.RequestStatusDraft:    {m.submitRequest},
		oapi.RequestStatusPending:  {m.openRequest, m.openRequest, m.openRequest, m.claimNext, m.claimNext, m.withdrawRequest},
		oapi.RequestStatusInReview: {m.approveRequest, m.approveRequest, m.approveRequest, m.rejectRequest, m.releaseRequest},
		oapi.RequestStatusRejected: {m.resubmitRequest},
		oapi.RequestStatusApproved: {
			m.extendMove, m.extendMove, m.correctAddress, m.correctAddress,
			m.withNotice(m.respondToNotice), m.withNotice(m.respondToNotice), m.withNotice(m.respondToNotice),
			m.withNotice(m.reissueNotice), m.withNotice(m.reissueNotice), m.withNotice(m.toggleSorted), m.withNotice(m.remindInstitution),
			chooseItem(m.random, []func(*modelRequest){m.cancelMove, m.recallMove}),
		},
	}
	status := request.status
	if status == oapi.RequestStatusWithdrawn || m.random.IntN(4) == 0 {
		status = chooseItem(m.random, slices.Sorted(maps.Keys(actionsByStatus)))
	}
	return chooseItem(m.random, actionsByStatus[status])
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
		// Events about one institution are checked through its notices.
		if event.InstitutionID == nil {
			actions = append(actions, event.Action)
		}
	}
	testserver.ExpectEqual(m.t, "audit actions", actions, request.actions)
	testserver.ExpectEqual(m.t, "whether it is replaced", review.ReplacedByRequestID != nil, request.isReplaced)
	testserver.ExpectEqual(m.t, "whether it is cancelled", review.CancelledAt != nil, request.move.isCancelled)
	request.referenceCode = review.ReferenceCode
	m.expectMoveNotices(request)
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
