package testserver

import (
	"crypto/rand"
	"net/http"
	"strings"
	"time"

	"github.com/google/uuid"

	"readdress.app/server/internal/address"
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/internal/locale"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/test/samplefile"
)

// The values that the fixtures submit.
var (
	CurrentAddress = address.Address{Line1: "12 Mill Lane", City: "Leeds", PostalCode: "LS1 4AB", Country: "GB"}
	NewAddress     = address.Address{Line1: "48 Alder Grove", Line2: new("Flat 2"), City: "Bristol", PostalCode: "BS6 5QT", Country: "GB"}
	RejectionNote  = "The top of the bill is cut off."
)

// GenerateEmail returns a unique address under example.com.
func GenerateEmail() string { return strings.ToLower(rand.Text()[:12]) + "@example.com" }

// CreateAnonymousClient returns a client without a session.
func (s *Server) CreateAnonymousClient() *Client {
	return &Client{T: s.T, HTTP: s.httpClient, BaseURL: s.URL}
}

// ConnectTo returns a copy of the client that calls baseURL, such as another replica's.
func (c *Client) ConnectTo(baseURL string) *Client {
	client := *c
	client.BaseURL = baseURL
	return &client
}

// SignIn starts a session for email. A new user has no name or phone yet.
func (s *Server) SignIn(email string) *Client {
	s.T.Helper()
	session, err := s.Accounts.IssueSession(s.T.Context(), email, locale.English, db.DeviceTypeUnknown)
	RequireNoError(s.T, err)
	client := s.CreateAnonymousClient()
	client.Token, client.UserID, client.Email = session.Token, session.User.ID, email
	return client
}

// CreateUser returns a signed-in requester with a complete profile.
func (s *Server) CreateUser(fullName string) *Client {
	s.T.Helper()
	client := s.SignIn(GenerateEmail())
	client.CompleteProfile(fullName)
	return client
}

// CreateAdmin returns a signed-in admin with a complete profile. The session has no idle timeout, so that a test
// can advance the clock by days.
func (s *Server) CreateAdmin(fullName string) *Client {
	s.T.Helper()
	client := s.CreateUser(fullName)
	RequireNoError(s.T, s.Accounts.GrantAdmin(s.T.Context(), client.Email))
	// A last use in the future keeps later calls from writing a new idle_expires_at.
	_, err := s.Database.Pool.Exec(s.T.Context(),
		"UPDATE sessions SET idle_expires_at = expires_at, last_used_at = expires_at WHERE user_id = $1", client.UserID)
	RequireNoError(s.T, err)
	return client
}

// CompleteProfile sets the name and a phone number.
func (c *Client) CompleteProfile(fullName string) {
	c.T.Helper()
	c.Send(http.MethodPatch, "/me", oapi.UserUpdate{FullName: &fullName, Phone: new("+447700900123")}).ExpectSuccess()
}

// CreateInstitution adds an active bank with a unique email address.
func (c *Client) CreateInstitution(name string) oapi.AdminInstitution {
	c.T.Helper()
	body := oapi.InstitutionCreation{Name: name, Category: oapi.InstitutionCategoryBank, Email: GenerateEmail()}
	return Decode[oapi.AdminInstitution](c.Post("/admin/institutions", body))
}

// GetRequestPath returns the requester's route for a request.
func GetRequestPath(requestID uuid.UUID) string { return "/requests/" + requestID.String() }

// GetReviewPath returns the admin's route for a request.
func GetReviewPath(requestID uuid.UUID) string { return "/admin/requests/" + requestID.String() }

// UploadDocument uploads content to a request.
func (c *Client) UploadDocument(requestID uuid.UUID, content []byte) oapi.Document {
	c.T.Helper()
	return Decode[oapi.Document](c.PostFile(GetRequestPath(requestID)+"/documents", "water-bill.pdf", content))
}

// PrepareSubmission uploads a unique PDF to a new draft, and returns a valid body that submits it.
func (c *Client) PrepareSubmission(institutionIDs ...uuid.UUID) oapi.Submission {
	c.T.Helper()
	requestID := uuid.New()
	return CreateSubmission(c.UploadDocument(requestID, samplefile.PDF(requestID.String())), institutionIDs...)
}

// CreateSubmission returns a valid body that submits the draft of document.
func CreateSubmission(document oapi.Document, institutionIDs ...uuid.UUID) oapi.Submission {
	return oapi.Submission{ID: document.RequestID, RequestContent: oapi.RequestContent{
		CurrentAddress: CurrentAddress,
		NewAddress:     NewAddress,
		// The upload's time is the server's, so the date is in range wherever the test has set the clock.
		EffectiveDate:  document.UploadedAt.AddDate(0, 0, 14).Format(time.DateOnly),
		InstitutionIDs: institutionIDs,
		DocumentIDs:    []uuid.UUID{document.ID},
	}}
}

// Submit submits a prepared body.
func (c *Client) Submit(submission oapi.Submission) oapi.RequestDetail {
	c.T.Helper()
	return Decode[oapi.RequestDetail](c.Post("/requests", submission))
}

// SubmitRequest submits a valid request to the institutions.
func (c *Client) SubmitRequest(institutionIDs ...uuid.UUID) oapi.RequestDetail {
	c.T.Helper()
	return c.Submit(c.PrepareSubmission(institutionIDs...))
}

// GetRequest reads the requester's view.
func (c *Client) GetRequest(requestID uuid.UUID) oapi.RequestDetail {
	c.T.Helper()
	return Decode[oapi.RequestDetail](c.Get(GetRequestPath(requestID)))
}

// GetReview reads the admin's view.
func (c *Client) GetReview(requestID uuid.UUID) oapi.RequestDetail {
	c.T.Helper()
	return Decode[oapi.RequestDetail](c.Get(GetReviewPath(requestID)))
}

// OpenRequest opens a request for review.
func (c *Client) OpenRequest(requestID uuid.UUID) oapi.RequestDetail {
	c.T.Helper()
	return Decode[oapi.RequestDetail](c.Post(GetReviewPath(requestID)+"/open", nil))
}

// ApproveRequest opens a request and approves it without attachments.
func (c *Client) ApproveRequest(requestID uuid.UUID) oapi.RequestDetail {
	c.T.Helper()
	approval := oapi.Approval{ExpectedVersion: c.OpenRequest(requestID).Version}
	return Decode[oapi.RequestDetail](c.Post(GetReviewPath(requestID)+"/approve", approval))
}

// RejectRequest opens a request and rejects it with RejectionNote.
func (c *Client) RejectRequest(requestID uuid.UUID) oapi.RequestDetail {
	c.T.Helper()
	rejection := oapi.Rejection{ExpectedVersion: c.OpenRequest(requestID).Version, Note: RejectionNote}
	return Decode[oapi.RequestDetail](c.Post(GetReviewPath(requestID)+"/reject", rejection))
}
