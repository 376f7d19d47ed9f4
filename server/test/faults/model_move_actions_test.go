//go:build extended

package faults_test

import (
	"fmt"
	"slices"

	"github.com/google/uuid"

	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/testserver"
)

// modelMove is a first request with the requests that extend or correct it.
type modelMove struct {
	requests []*modelRequest
	// approvedStep is the step of the latest approval, or 0.
	approvedStep int
	isCancelled  bool
	// notices holds the move's latest notice to each institution.
	notices map[uuid.UUID]*modelNotice
}

// createDraft returns a first request to one or both institutions, with an address that no other request has.
func (m *model) createDraft(owner *testserver.Client) *modelRequest {
	request := &modelRequest{submission: owner.PrepareSubmission(), owner: owner, status: oapi.RequestStatusDraft}
	m.chooseInstitutions(&request.submission)
	request.submission.NewAddress.Line2 = m.createUniqueFlat()
	request.move = &modelMove{requests: []*modelRequest{request}, notices: map[uuid.UUID]*modelNotice{}}
	return request
}

// chooseInstitutions also gives each institution its own household member, whom a correction must keep unasked.
func (m *model) chooseInstitutions(submission *oapi.Submission) {
	bankID, utilityID := m.institutions[0].ID, m.institutions[1].ID
	submission.InstitutionIDs = chooseItem(m.random, [][]uuid.UUID{{bankID}, {utilityID}, {bankID, utilityID}})
	for _, id := range submission.InstitutionIDs {
		submission.HouseholdMembers = append(submission.HouseholdMembers, oapi.HouseholdMember{FullName: getMemberName(id), InstitutionIDs: []uuid.UUID{id}})
	}
}

func getMemberName(institutionID uuid.UUID) string { return "Member " + institutionID.String()[:8] }

// createUniqueFlat pads the number, so that no flat is a substring of another.
func (m *model) createUniqueFlat() *string { return new(fmt.Sprintf("Flat %04d", m.step)) }

// canLinkTo reports whether request is approved, not replaced, and part of its owner's current move.
func (m *model) canLinkTo(request *modelRequest) bool {
	hasLaterMove := slices.ContainsFunc(m.requests, func(other *modelRequest) bool {
		return other.owner == request.owner && !other.move.isCancelled && other.move.approvedStep > request.move.approvedStep
	})
	return request.status == oapi.RequestStatusApproved && !request.isReplaced && !request.move.isCancelled && !hasLaterMove
}

func (m *model) hasValidLink(request *modelRequest) bool {
	return request.linkedRequest == nil || m.canLinkTo(request.linkedRequest)
}

func (m *model) extendMove(request *modelRequest) {
	m.submitLinkedRequest(request, func(submission *oapi.Submission) {
		submission.ExtendsRequestID = &request.submission.ID
		m.chooseInstitutions(submission)
	})
}

func (m *model) correctAddress(request *modelRequest) {
	m.submitLinkedRequest(request, func(submission *oapi.Submission) {
		submission.CorrectsRequestID, submission.InstitutionIDs = &request.submission.ID, []uuid.UUID{}
		submission.NewAddress.Line2 = m.createUniqueFlat()
	})
}

// submitLinkedRequest submits the content of linkedRequest as changed by setLink. A refused draft is kept for the
// owner's next attempt, so that drafts do not use up the document quota.
func (m *model) submitLinkedRequest(linkedRequest *modelRequest, setLink func(*oapi.Submission)) {
	owner := linkedRequest.owner
	if _, hasDraft := m.spareDraftByOwner[owner]; !hasDraft {
		m.spareDraftByOwner[owner] = owner.PrepareSubmission()
	}
	request := &modelRequest{
		submission: m.spareDraftByOwner[owner], owner: owner, status: oapi.RequestStatusDraft,
		move: linkedRequest.move, linkedRequest: linkedRequest,
	}
	request.submission.NewAddress, request.submission.EffectiveDate = linkedRequest.submission.NewAddress, linkedRequest.submission.EffectiveDate
	setLink(&request.submission)

	m.submitRequest(request)
	if request.status == oapi.RequestStatusPending {
		delete(m.spareDraftByOwner, owner)
		m.requests, request.move.requests = append(m.requests, request), append(request.move.requests, request)
		m.expectRequest(request)
	}
}

// applyApproval sends the request's notices. A correction goes to every institution of its move, and replaces the
// move's earlier requests.
func (m *model) applyApproval(request *modelRequest) {
	request.move.approvedStep = m.step
	if request.submission.CorrectsRequestID == nil {
		for _, institutionID := range request.submission.InstitutionIDs {
			m.sendNotice(createNotice(request, institutionID, oapi.NoticeKindOriginal))
		}
		return
	}

	for _, other := range request.move.requests {
		if other != request && other.status == oapi.RequestStatusApproved && !other.isReplaced {
			other.isReplaced, other.actions = true, append(other.actions, oapi.AuditActionReplaced)
		}
	}
	for _, earlier := range m.listMoveNotices(request.move) {
		m.sendNotice(createNotice(request, earlier.institutionID, oapi.NoticeKindCorrection))
	}
}

func (m *model) cancelMove(request *modelRequest) {
	caller := m.chooseCaller(request.owner)
	isAllowed := caller == request.owner && request.status == oapi.RequestStatusApproved
	m.postAction(caller, request.getOwnerPath("cancel"), nil, isAllowed)
	if isAllowed {
		m.applyCancellation(request.move, oapi.AuditActionCancelled)
	}
}

func (m *model) recallMove(request *modelRequest) {
	caller := m.chooseCaller(nil)
	isAllowed := m.canReview(caller, request) && request.status == oapi.RequestStatusApproved
	m.postAction(caller, request.getAdminPath("recall"), oapi.Recall{Note: m.createUniqueText()}, isAllowed)
	if isAllowed {
		m.applyCancellation(request.move, oapi.AuditActionRecalled)
	}
}

// applyCancellation changes nothing if move is already cancelled.
func (m *model) applyCancellation(move *modelMove, action oapi.AuditAction) {
	if move.isCancelled {
		return
	}
	move.isCancelled = true
	for _, request := range move.requests {
		request.actions = append(request.actions, action)
		if request.isOpen() {
			request.applyTransition(oapi.AuditActionWithdrawn, oapi.RequestStatusWithdrawn, nil)
		}
	}
	for _, notice := range m.listMoveNotices(move) {
		if !m.hasLaterMove(notice) {
			m.sendNotice(createNotice(notice.request, notice.institutionID, oapi.NoticeKindCancellation))
		}
	}
}

// hasLaterMove reports whether the institution has had a notice of an uncancelled move since notice.
func (m *model) hasLaterMove(notice *modelNotice) bool {
	notices := m.listOwnerNotices(notice.request.owner, notice.institutionID)
	return slices.ContainsFunc(notices[slices.Index(notices, notice)+1:], func(later *modelNotice) bool {
		return !later.request.move.isCancelled
	})
}
