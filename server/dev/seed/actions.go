package seed

import (
	"cmp"
	"fmt"
	"net/http"
	"net/url"
	"regexp"
	"slices"
	"time"

	"github.com/google/uuid"

	"readdress.app/server/internal/address"
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/apiclient"
)

const (
	deliveryTimeout      = 2 * time.Minute
	deliveryPollInterval = 50 * time.Millisecond
)

var noticePathPattern = regexp.MustCompile(`/notices/\S+`)

// move is the content of a request. Institutions are given by name.
type move struct {
	requester    Account
	from, to     address.Address
	institutions []string
	references   map[string]string
	fileNames    []string
	// proofAge makes the bills older than usual.
	proofAge time.Duration
	// billAddress, unless nil, is printed on the bills instead of to.
	billAddress *address.Address
	message     string
}

func (s *seeder) submitRequest(content move) (request oapi.RequestDetail) {
	token, id := s.signIn(content.requester), uuid.New()
	s.postJSON(token, "/requests", oapi.Submission{RequestContent: s.uploadContent(token, id, content), ID: id}, &request)
	return request
}

func (s *seeder) resubmitRequest(request oapi.RequestDetail, content move) {
	token := s.signIn(content.requester)
	s.postJSON(token, fmt.Sprintf("/requests/%s/resubmit", request.ID), oapi.Resubmission{
		RequestContent:  s.uploadContent(token, request.ID, content),
		ExpectedVersion: request.Version,
	}, nil)
}

// uploadContent uploads the bills of content, and returns the body that submits it.
func (s *seeder) uploadContent(token string, requestID uuid.UUID, content move) oapi.RequestContent {
	references := map[string]string{}
	for name, reference := range content.references {
		references[s.institutionIDs[name].String()] = reference
	}
	body := oapi.RequestContent{
		CurrentAddress:     content.from,
		NewAddress:         content.to,
		EffectiveDate:      s.Now().Add(21 * day).Format(time.DateOnly),
		CustomerReferences: references,
		UserMessage:        &content.message,
	}
	for _, name := range content.institutions {
		body.InstitutionIDs = append(body.InstitutionIDs, s.institutionIDs[name])
	}
	for _, fileName := range content.fileNames {
		issuedAt := s.Now().Add(-6*day - content.proofAge)
		file, err := newBill(fileName, content.requester, *cmp.Or(content.billAddress, &content.to), issuedAt).Render(fileName)
		s.recordError(err)
		var document oapi.Document
		contentType, form := apiclient.EncodeFileForm(fileName, file)
		s.postForm(token, fmt.Sprintf("/requests/%s/documents", requestID), contentType, form, &document)
		body.DocumentIDs = append(body.DocumentIDs, document.ID)
	}
	return body
}

func (s *seeder) withdrawRequest(requester Account, request oapi.RequestDetail) {
	s.postJSON(s.signIn(requester), fmt.Sprintf("/requests/%s/withdraw", request.ID), nil, nil)
}

func (s *seeder) openRequest(admin Account, request oapi.RequestDetail) {
	s.postJSON(s.signIn(admin), getReviewPath(request)+"/open", nil, nil)
}

func (s *seeder) rejectRequest(admin Account, request oapi.RequestDetail, reason oapi.RejectReason, note string) {
	s.openRequest(admin, request)
	s.postJSON(s.signIn(admin), getReviewPath(request)+"/reject",
		oapi.Rejection{ExpectedVersion: request.Version, RejectReason: &reason, Note: note}, nil)
}

// approveRequest returns once each of the request's emails is sent or has failed.
func (s *seeder) approveRequest(admin Account, request oapi.RequestDetail) {
	s.openRequest(admin, request)
	s.postJSON(s.signIn(admin), getReviewPath(request)+"/approve", oapi.Approval{ExpectedVersion: request.Version}, nil)
	s.waitForDelivery(request)
}

func (s *seeder) getReview(request oapi.RequestDetail) (review oapi.RequestDetail) {
	s.sendJSON(http.MethodGet, s.signIn(jordan), getReviewPath(request), nil, &review)
	return review
}

func (s *seeder) waitForDelivery(request oapi.RequestDetail) {
	s.waitForNotifications(request, func(notifications []oapi.Notification) bool {
		return !slices.ContainsFunc(notifications, func(notification oapi.Notification) bool { return notification.Status == "queued" })
	})
}

func (s *seeder) waitForNotifications(request oapi.RequestDetail, predicate func([]oapi.Notification) bool) {
	deadline := time.Now().Add(deliveryTimeout)
	for !predicate(s.getReview(request).Notifications) && s.err == nil {
		if time.Now().After(deadline) {
			s.err = fmt.Errorf("request %s has unsent emails after %s", request.ID, deliveryTimeout)
		}
		time.Sleep(deliveryPollInterval)
	}
}

// respondToNotice follows the link in the institution's latest email, as its clerk would.
func (s *seeder) respondToNotice(institutionName, response, note string) {
	messages := s.Sink.ListMessagesTo(getInstitutionEmail(institutionName))
	if len(messages) == 0 {
		s.recordError(fmt.Errorf("institution %q has received no email", institutionName))
		return
	}
	path := noticePathPattern.FindString(messages[len(messages)-1].Text)
	form := url.Values{"institutionResponse": {response}, "institutionNote": {note}}
	s.postForm("", path, apiclient.URLEncodedForm, []byte(form.Encode()), nil)
}

func getReviewPath(request oapi.RequestDetail) string {
	return "/admin/requests/" + request.ID.String()
}
