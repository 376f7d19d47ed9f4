//go:build extended

package faults_test

import (
	"regexp"
	"slices"
	"strings"

	"github.com/google/uuid"

	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/smtpsink"
	"readdress.app/server/test/testserver"
)

var noticePathPattern = regexp.MustCompile(`/notices/[0-9A-Z-]+`)

// expectEmails checks that each institution received exactly the email that this step should have sent.
func (m *model) expectEmails() {
	if len(m.expectedEmails) > 0 {
		m.waitForEmailJobs()
	}
	for _, institution := range m.institutions {
		emails := m.smtp.ListMessagesTo(institution.Email)
		notice := m.expectedEmails[institution.ID]
		if notice != nil {
			m.emailCounts[institution.ID]++
		}
		testserver.ExpectEqual(m.t, "number of emails to "+institution.Name, len(emails), m.emailCounts[institution.ID])
		if notice != nil && !m.t.Failed() {
			m.expectEmail(emails[len(emails)-1], notice)
			m.expectOnlyLatestNoticeIsCurrent(notice)
		}
	}
	clear(m.expectedEmails)
}

// expectEmail also records the email's link.
func (m *model) expectEmail(email smtpsink.Message, notice *modelNotice) {
	testserver.ExpectEqual(m.t, `"Cancelled" in `+email.Subject,
		strings.Contains(email.Subject, "Cancelled"), notice.kind == oapi.NoticeKindCancellation)
	expectSubstring(m.t, email.Subject, notice.request.referenceCode)
	for _, institution := range m.institutions {
		name := getMemberName(institution.ID)
		testserver.ExpectEqual(m.t, name+" in "+email.Subject, strings.Contains(email.Subject+email.Text, name), institution.ID == notice.institutionID)
	}
	if notice.kind == oapi.NoticeKindCancellation {
		return
	}
	if notice.kind == oapi.NoticeKindCorrection {
		expectSubstring(m.t, email.Subject, "Correction")
	}
	expectSubstring(m.t, email.Text, getLatestApprovedFlat(notice.request.move))
	if notice.customerReference != nil {
		expectSubstring(m.t, email.Text, *notice.customerReference)
	}
	notice.pagePaths = append(notice.pagePaths, noticePathPattern.FindString(email.Text))
}

// getLatestApprovedFlat returns the part of the move's current address that identifies it.
func getLatestApprovedFlat(move *modelMove) string {
	index := slices.IndexFunc(move.requests, func(request *modelRequest) bool {
		return request.status == oapi.RequestStatusApproved && !request.isReplaced
	})
	return *move.requests[index].submission.NewAddress.Line2
}

// expectOnlyLatestNoticeIsCurrent opens every link that the institution has for the owner of latest. Only those of
// latest take an answer, and no page of another address shows that of latest.
func (m *model) expectOnlyLatestNoticeIsCurrent(latest *modelNotice) {
	latestFlat := *latest.request.submission.NewAddress.Line2
	for _, notice := range m.listOwnerNotices(latest.request.owner, latest.institutionID) {
		for _, path := range notice.pagePaths {
			page := string(m.createAnonymousClient().Get(path).Body)
			testserver.ExpectEqual(m.t, "whether "+path+" takes an answer", strings.Contains(page, `name="institutionResponse"`), notice == latest)
			if notice == latest {
				expectSubstring(m.t, page, latestFlat)
			} else if *notice.request.submission.NewAddress.Line2 != latestFlat && strings.Contains(page, latestFlat) {
				m.t.Errorf("the replaced page %s shows the later address %q", path, latestFlat)
			}
		}
	}
}

// noticeView is what the requester sees of an institution's latest notice.
type noticeView struct {
	Kind              oapi.NoticeKind
	CustomerReference *string
	Response          *oapi.InstitutionResponse
	Progress          oapi.Progress
	ReissuesLeft      int
}

func (n *modelNotice) getExpectedView() noticeView {
	view := noticeView{Kind: n.kind, CustomerReference: n.customerReference, Response: n.response, Progress: oapi.ProgressWaiting}
	switch {
	case !n.request.move.isCancelled && (n.isConfirmed() || n.isSorted):
		view.Progress = oapi.ProgressDone
	case !n.isCurrent():
		view.Progress = oapi.ProgressClosed
	case n.response != nil:
		view.Progress = oapi.ProgressNeedsYou
	}
	if n.isCurrent() && !n.isConfirmed() {
		view.ReissuesLeft = maxReissueCount - n.reissueCount
	}
	return view
}

// expectMoveNotices compares the requester's view of the whole move, and records the ids of new notices.
func (m *model) expectMoveNotices(request *modelRequest) {
	expectedViews, actualViews := map[uuid.UUID]noticeView{}, map[uuid.UUID]noticeView{}
	for institutionID, notice := range request.move.notices {
		expectedViews[institutionID] = notice.getExpectedView()
	}
	response := request.owner.Get(testserver.GetRequestPath(request.submission.ID))
	if strings.Contains(strings.ToLower(string(response.Body)), "fraud") {
		m.t.Errorf("the requester's view mentions fraud: %s", response.Body)
	}
	for _, row := range *testserver.Decode[oapi.RequestDetail](response).MoveNotifications {
		actualViews[row.InstitutionID] = noticeView{*row.Kind, row.CustomerReference, row.InstitutionResponse, row.Progress, row.ReissuesLeft}
		if notice := request.move.notices[row.InstitutionID]; notice != nil {
			notice.id = row.ID
		}
	}
	testserver.ExpectEqual(m.t, "notices of the move", actualViews, expectedViews)
}
