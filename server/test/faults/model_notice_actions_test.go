//go:build extended

package faults_test

import (
	"fmt"
	"net/http"
	"net/url"

	"github.com/google/uuid"

	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/testserver"
)

const (
	maxReissueCount = 2
	fraudResponse   = "suspected_fraud"
)

type modelNotice struct {
	request           *modelRequest
	institutionID     uuid.UUID
	kind              oapi.NoticeKind
	customerReference *string
	response          *oapi.InstitutionResponse
	reissueCount      int
	isSorted          bool
	isReminded        bool
	hasFraudReport    bool
	// isSuperseded is set once the same owner has a later notice to the same institution.
	isSuperseded bool

	// id and pagePaths are read from the server. A reminder adds a path.
	id        uuid.UUID
	pagePaths []string
}

// createNotice returns a notice that keeps the reference and the reissue count of the move's previous one.
func createNotice(request *modelRequest, institutionID uuid.UUID, kind oapi.NoticeKind) *modelNotice {
	notice := &modelNotice{request: request, institutionID: institutionID, kind: kind}
	if previous := request.move.notices[institutionID]; previous != nil {
		notice.customerReference, notice.reissueCount = previous.customerReference, previous.reissueCount
	}
	return notice
}

func (n *modelNotice) isCurrent() bool { return !n.isSuperseded && !n.request.move.isCancelled }

func (n *modelNotice) isConfirmed() bool {
	return n.response != nil && *n.response == oapi.InstitutionResponseUpdated
}

func (n *modelNotice) getPath(action string) string {
	return "/notifications/" + n.id.String() + "/" + action
}

// listMoveNotices returns the move's latest notices, in the order of m.institutions.
func (m *model) listMoveNotices(move *modelMove) (notices []*modelNotice) {
	for _, institution := range m.institutions {
		if notice := move.notices[institution.ID]; notice != nil {
			notices = append(notices, notice)
		}
	}
	return notices
}

// sendNotice makes notice the latest of its owner to its institution, and expects its email in this step.
func (m *model) sendNotice(notice *modelNotice) {
	for _, earlier := range m.listOwnerNotices(notice.request.owner, notice.institutionID) {
		earlier.isSuperseded = true
	}
	m.notices = append(m.notices, notice)
	notice.request.move.notices[notice.institutionID] = notice
	m.expectedEmails[notice.institutionID] = notice
	m.countByEffect[string(notice.kind)]++
}

// withNotice adapts an action on a notice. It mostly chooses a latest notice of the request's move, and otherwise
// any notice of the request's owner, which may have been replaced.
func (m *model) withNotice(action func(*modelNotice)) func(*modelRequest) {
	return func(request *modelRequest) {
		notices := m.listMoveNotices(request.move)
		if m.random.IntN(4) == 0 {
			notices = m.listOwnerNotices(request.owner, chooseItem(m.random, m.institutions).ID)
		}
		if len(notices) > 0 {
			notice := chooseItem(m.random, notices)
			action(notice)
			m.expectMoveNotices(notice.request)
		}
	}
}

// respondToNotice answers through any of the notice's links. Only a current notice takes the answer.
func (m *model) respondToNotice(notice *modelNotice) {
	if len(notice.pagePaths) == 0 {
		return
	}
	response := chooseItem(m.random, []string{"updated", "customer_not_found", "contact_required", fraudResponse})
	form := url.Values{"institutionResponse": {response}, "institutionNote": {m.createUniqueText()}}
	page := m.createAnonymousClient().PostForm(chooseItem(m.random, notice.pagePaths), form)
	if page.StatusCode >= http.StatusInternalServerError {
		m.t.Errorf("the notice page answered %s with status %d", response, page.StatusCode)
	}

	switch {
	case !notice.isCurrent():
		m.countByEffect["refused response"]++
	case response == fraudResponse:
		notice.hasFraudReport = true
		m.countByEffect["fraud report"]++
	default:
		notice.response, notice.isSorted = new(oapi.InstitutionResponse(response)), false
		m.countByEffect["response"]++
	}
}

func (m *model) reissueNotice(notice *modelNotice) {
	caller, reference := m.chooseCaller(notice.request.owner), fmt.Sprintf("ACC-%04d", m.step)
	isAllowed := caller == notice.request.owner && notice.isCurrent() && !notice.isConfirmed() && notice.reissueCount < maxReissueCount
	m.postAction(caller, notice.getPath("reissue"), oapi.Reissue{CustomerReference: reference}, isAllowed)
	if isAllowed {
		reissue := createNotice(notice.request, notice.institutionID, oapi.NoticeKindReissue)
		reissue.customerReference, reissue.reissueCount = &reference, notice.reissueCount+1
		m.sendNotice(reissue)
	}
}

func (m *model) toggleSorted(notice *modelNotice) {
	caller, method := m.chooseCaller(notice.request.owner), http.MethodPut
	if notice.isSorted {
		method = http.MethodDelete
	}
	isAllowed := caller == notice.request.owner && notice.isCurrent() && !notice.isConfirmed()
	m.sendAction(caller, method, notice.getPath("sorted"), nil, isAllowed)
	if isAllowed {
		notice.isSorted = !notice.isSorted
		m.countByEffect["sorted"]++
	}
}

// remindInstitution runs the reminder job while only notice is older than the reminder delay.
func (m *model) remindInstitution(notice *modelNotice) {
	const shiftDelayStart = "UPDATE notices SET reminder_delay_started_at = reminder_delay_started_at + $2::text::interval WHERE id = $1"
	m.executeSQL(shiftDelayStart, notice.id, "-169 hours")
	m.runPeriodicJob("queue_reminders")
	m.waitForEmailJobs()
	m.executeSQL(shiftDelayStart, notice.id, "169 hours")

	if notice.isCurrent() && notice.response == nil && !notice.hasFraudReport && !notice.isSorted && !notice.isReminded {
		notice.isReminded = true
		m.expectedEmails[notice.institutionID] = notice
		m.countByEffect["reminder"]++
	}
}

func (m *model) listOwnerNotices(owner *testserver.Client, institutionID uuid.UUID) (notices []*modelNotice) {
	for _, notice := range m.notices {
		if notice.request.owner == owner && notice.institutionID == institutionID {
			notices = append(notices, notice)
		}
	}
	return notices
}
