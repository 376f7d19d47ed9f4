package seed

import (
	"fmt"
	"net/http"
	"slices"

	"github.com/google/uuid"

	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/smtpsink"
)

// prepareLinkedSubmission returns a submission with the addresses, date and proof of request, and no institutions.
func (s *seeder) prepareLinkedSubmission(token string, request oapi.RequestDetail) oapi.Submission {
	submission := oapi.Submission{ID: uuid.New(), RequestContent: oapi.RequestContent{
		CurrentAddress: request.CurrentAddress,
		NewAddress:     request.NewAddress,
		EffectiveDate:  request.EffectiveDate,
		InstitutionIDs: []uuid.UUID{},
	}}
	var documents oapi.DocumentList
	s.postJSON(token, fmt.Sprintf("/requests/%s/copy", request.ID), map[string]uuid.UUID{"id": submission.ID}, &documents)
	for _, document := range documents.Items {
		submission.DocumentIDs = append(submission.DocumentIDs, document.ID)
	}
	return submission
}

// submitCorrection corrects the new address of request to content.to.
func (s *seeder) submitCorrection(request oapi.RequestDetail, content move) (correction oapi.RequestDetail) {
	token := s.signIn(content.requester)
	submission := s.prepareLinkedSubmission(token, request)
	submission.CorrectsRequestID, submission.NewAddress = &request.ID, content.to
	s.postJSON(token, "/requests", submission, &correction)
	return correction
}

func (s *seeder) extendMove(requester Account, request oapi.RequestDetail, institutionNames ...string) {
	token := s.signIn(requester)
	submission := s.prepareLinkedSubmission(token, request)
	submission.ExtendsRequestID = &request.ID
	for _, name := range institutionNames {
		submission.InstitutionIDs = append(submission.InstitutionIDs, s.institutionIDs[name])
	}
	s.postJSON(token, "/requests", submission, nil)
}

func (s *seeder) cancelMove(requester Account, request oapi.RequestDetail) {
	s.postJSON(s.signIn(requester), fmt.Sprintf("/requests/%s/cancel", request.ID), nil, nil)
	s.waitForDelivery(request)
}

func (s *seeder) recallMove(admin Account, request oapi.RequestDetail, note string) {
	s.postJSON(s.signIn(admin), getReviewPath(request)+"/recall", oapi.Recall{Note: note}, nil)
	s.waitForDelivery(request)
}

// getNotificationPath returns the requester's route for the institution's current notice.
func (s *seeder) getNotificationPath(request oapi.RequestDetail, institutionName string) string {
	for _, notification := range s.getReview(request).Notifications {
		if notification.InstitutionID == s.institutionIDs[institutionName] {
			return "/notifications/" + notification.ID.String()
		}
	}
	s.recordError(fmt.Errorf("request %s has no notice to %q", request.ID, institutionName))
	return ""
}

func (s *seeder) reissueNotice(requester Account, request oapi.RequestDetail, institutionName, customerReference string) {
	path := s.getNotificationPath(request, institutionName) + "/reissue"
	s.postJSON(s.signIn(requester), path, map[string]string{"customerReference": customerReference}, nil)
	s.waitForDelivery(request)
}

func (s *seeder) markNoticeSorted(requester Account, request oapi.RequestDetail, institutionName string) {
	s.sendJSON(http.MethodPut, s.signIn(requester), s.getNotificationPath(request, institutionName)+"/sorted", nil, nil)
}

// sendReminders queues every due reminder, and returns once a notice of request has been reminded.
func (s *seeder) sendReminders(request oapi.RequestDetail) {
	s.postJSON("", "/dev/reminders", nil, nil)
	s.waitForNotifications(request, func(notifications []oapi.Notification) bool {
		return slices.ContainsFunc(notifications, func(notification oapi.Notification) bool { return notification.RemindedAt != nil })
	})
}

// bounceNotice returns the institution's latest email as undeliverable.
func (s *seeder) bounceNotice(institutionName string) {
	for index, message := range slices.Backward(s.Sink.ListMessages()) {
		if message.To == getInstitutionEmail(institutionName) {
			s.postJSON("", fmt.Sprintf("/dev/messages/%d/bounce", index+1), nil, nil)
			return
		}
	}
	s.recordError(fmt.Errorf("institution %q has received no email", institutionName))
}

// approveWithFailedEmail approves request while the institution's mail server refuses its address.
func (s *seeder) approveWithFailedEmail(admin Account, request oapi.RequestDetail, institutionName string) {
	s.Sink.SetRecipientMode(getInstitutionEmail(institutionName), smtpsink.RejectRecipient)
	s.approveRequest(admin, request)
	s.Sink.ResetModes()
}
