//go:build extended

package faults_test

import (
	"cmp"
	"fmt"
	"net/http"
	"slices"

	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/testserver"
)

const maxSubmissionsPerDay = 50

func (r *modelRequest) applyTransition(action oapi.AuditAction, status oapi.RequestStatus, assignee *testserver.Client) {
	r.actions, r.status, r.assignee = append(r.actions, action), status, assignee
}

func (r *modelRequest) isOpen() bool {
	return r.status == oapi.RequestStatusPending || r.status == oapi.RequestStatusInReview
}

func (r *modelRequest) isReviewedBy(caller *testserver.Client) bool {
	return r.status == oapi.RequestStatusInReview && r.assignee == caller
}

func (r *modelRequest) getOwnerPath(action string) string {
	return testserver.GetRequestPath(r.submission.ID) + "/" + action
}

func (r *modelRequest) getAdminPath(action string) string {
	return testserver.GetReviewPath(r.submission.ID) + "/" + action
}

func (m *model) postAction(caller *testserver.Client, path string, body any, isAllowed bool) {
	m.sendAction(caller, http.MethodPost, path, body, isAllowed)
}

// sendAction expects a success if isAllowed, and otherwise a 4xx status.
func (m *model) sendAction(caller *testserver.Client, method, path string, body any, isAllowed bool) {
	response := caller.Send(method, path, body)
	if response.IsSuccess() != isAllowed || response.StatusCode >= http.StatusInternalServerError {
		m.t.Errorf("%s %s = %d %s; allowed by the model: %t", method, path, response.StatusCode, response.Body, isAllowed)
	}
}

// createUniqueText keeps a call from being a replay of an earlier one.
func (m *model) createUniqueText() string { return fmt.Sprint("Written at step ", m.step) }

func (m *model) canSubmit(caller *testserver.Client, request *modelRequest) bool {
	hasOpenRequest := slices.ContainsFunc(m.requests, func(other *modelRequest) bool {
		return other.owner == caller && other.isOpen()
	})
	submissionCount := 0
	for _, other := range m.requests {
		if other.owner == caller {
			submissionCount += other.version
		}
	}
	return caller == request.owner && !hasOpenRequest && submissionCount < maxSubmissionsPerDay && m.hasValidLink(request)
}

func (m *model) canReview(caller *testserver.Client, request *modelRequest) bool {
	return slices.Contains(m.admins, caller) && caller != request.owner
}

func (m *model) addVersion(request *modelRequest, action oapi.AuditAction) {
	request.applyTransition(action, oapi.RequestStatusPending, nil)
	request.version, request.submittedStep = request.version+1, m.step
	request.releaseStepByAdmin = map[*testserver.Client]int{}
}

func (m *model) submitRequest(request *modelRequest) {
	caller, submission := m.chooseCaller(request.owner), request.submission
	submission.UserMessage = new(m.createUniqueText())
	isAllowed := m.canSubmit(caller, request) && request.status == oapi.RequestStatusDraft
	m.postAction(caller, "/requests", submission, isAllowed)
	if isAllowed {
		m.addVersion(request, oapi.AuditActionSubmitted)
	}
}

func (m *model) resubmitRequest(request *modelRequest) {
	caller := m.chooseCaller(request.owner)
	body := oapi.Resubmission{RequestContent: request.submission.RequestContent, ExpectedVersion: m.chooseVersion(request)}
	body.UserMessage = new(m.createUniqueText())
	isAllowed := m.canSubmit(caller, request) && request.status == oapi.RequestStatusRejected && body.ExpectedVersion == request.version
	m.postAction(caller, request.getOwnerPath("resubmit"), body, isAllowed)
	if isAllowed {
		m.addVersion(request, oapi.AuditActionResubmitted)
	}
}

func (m *model) withdrawRequest(request *modelRequest) {
	caller := m.chooseCaller(request.owner)
	isTransition := caller == request.owner && request.status == oapi.RequestStatusPending
	isReplay := caller == request.owner && request.status == oapi.RequestStatusWithdrawn
	m.postAction(caller, request.getOwnerPath("withdraw"), nil, isTransition || isReplay)
	if isTransition {
		request.applyTransition(oapi.AuditActionWithdrawn, oapi.RequestStatusWithdrawn, nil)
	}
}

func (m *model) openRequest(request *modelRequest) {
	caller := m.chooseCaller(nil)
	isTransition := m.canReview(caller, request) && request.status == oapi.RequestStatusPending
	isReadOnly := m.canReview(caller, request) && request.status == oapi.RequestStatusInReview
	m.postAction(caller, request.getAdminPath("open"), nil, isTransition || isReadOnly)
	if isTransition {
		request.applyTransition(oapi.AuditActionOpened, oapi.RequestStatusInReview, caller)
	}
}

func (m *model) claimNext(*modelRequest) {
	caller := m.chooseCaller(nil)
	claimableRequests := slices.DeleteFunc(slices.Clone(m.requests), func(request *modelRequest) bool {
		return !m.canReview(caller, request) || request.status != oapi.RequestStatusPending
	})
	m.postAction(caller, "/admin/requests/claim-next", nil, len(claimableRequests) > 0)
	if len(claimableRequests) > 0 {
		// A request that caller has not released has the release step 0, and so comes first.
		next := slices.MinFunc(claimableRequests, func(a, b *modelRequest) int {
			return cmp.Or(a.releaseStepByAdmin[caller]-b.releaseStepByAdmin[caller], a.submittedStep-b.submittedStep)
		})
		next.applyTransition(oapi.AuditActionOpened, oapi.RequestStatusInReview, caller)
		m.expectRequest(next)
	}
}

func (m *model) releaseRequest(request *modelRequest) {
	caller := m.chooseCaller(request.assignee)
	isAllowed := request.isReviewedBy(caller)
	m.postAction(caller, request.getAdminPath("release"), nil, isAllowed)
	if isAllowed {
		request.applyRelease()
		request.releaseStepByAdmin[caller] = m.step
	}
}

func (r *modelRequest) applyRelease() {
	r.applyTransition(oapi.AuditActionReleased, oapi.RequestStatusPending, nil)
}

func (m *model) approveRequest(request *modelRequest) {
	caller, version := m.chooseCaller(request.assignee), m.chooseVersion(request)
	isTransition := request.isReviewedBy(caller) && version == request.version
	isReplay := request.status == oapi.RequestStatusApproved && request.assignee == caller && version == request.version
	m.postAction(caller, request.getAdminPath("approve"), oapi.Approval{ExpectedVersion: version}, isTransition || isReplay)
	if isTransition {
		request.applyTransition(oapi.AuditActionApproved, oapi.RequestStatusApproved, caller)
		m.applyApproval(request)
	}
}

func (m *model) rejectRequest(request *modelRequest) {
	caller, version := m.chooseCaller(request.assignee), m.chooseVersion(request)
	isAllowed := request.isReviewedBy(caller) && version == request.version
	m.postAction(caller, request.getAdminPath("reject"), oapi.Rejection{ExpectedVersion: version, Note: m.createUniqueText()}, isAllowed)
	if isAllowed {
		request.applyTransition(oapi.AuditActionRejected, oapi.RequestStatusRejected, caller)
	}
}

func (m *model) expireReview(request *modelRequest) {
	m.executeSQL("UPDATE requests SET opened_at = opened_at - interval '25 hours' WHERE id = $1", request.submission.ID)
	m.runPeriodicJob("release_expired_reviews")
	if request.status == oapi.RequestStatusInReview {
		request.applyRelease()
	}
}

// revokeAssignee takes the role from the request's admin, and grants it again.
func (m *model) revokeAssignee(request *modelRequest) {
	admin := request.assignee
	if admin == nil {
		return
	}
	m.requireCommand("revoke-admin", admin.Email)
	m.requireCommand("grant-admin", admin.Email)
	for _, other := range m.requests {
		if other.isReviewedBy(admin) {
			other.applyRelease()
		}
	}
}
