package api_test

import (
	"fmt"
	"net/http"
	"slices"
	"strconv"
	"testing"

	"github.com/google/uuid"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/samplefile"
	"readdress.app/server/test/smtpsink"
	"readdress.app/server/test/testserver"
)

// startFixtureWithRelay sends through a sink that has options.
func startFixtureWithRelay(t *testing.T, options smtpsink.Options) fixture {
	t.Helper()
	sink, err := smtpsink.Start(options)
	testserver.RequireNoError(t, err)
	t.Cleanup(sink.Close)
	f := startFixture(t, testserver.WithEnvironment("SMTP_PORT", strconv.Itoa(sink.Port())))
	f.SMTP = sink
	return f
}

// approveBacklog approves a request to 20 institutions, whose notices hang until the sink's modes are reset.
func (f fixture) approveBacklog() oapi.RequestDetail {
	f.T.Helper()
	var institutionIDs []uuid.UUID
	for index := range 20 {
		institutionIDs = append(institutionIDs, f.admin.CreateInstitution(fmt.Sprint("Bank ", index)).ID)
	}
	f.SMTP.SetMode(smtpsink.Hang)
	f.T.Cleanup(f.SMTP.ResetModes)
	f.SMTP.SetRecipientMode(f.requester.Email, smtpsink.Accept)
	request := f.admin.ApproveRequest(f.requester.SubmitRequest(institutionIDs...).ID)
	testserver.WaitUntil(f.T, "both background connections are in use", func() bool { return f.SMTP.CountSessions() >= 2 })
	return request
}

func TestTwentyNoticesNeedNoRetryAtARelayThatAllowsThreeConnections(t *testing.T) {
	f := startFixtureWithRelay(t, smtpsink.Options{MaxConnections: 3})
	request := f.approveBacklog()
	f.SMTP.ResetModes()

	f.waitForDelivery(request.ID, oapi.NotificationStatusSent)

	for _, notification := range f.admin.GetReview(request.ID).Notifications {
		testserver.ExpectEqual(t, "attempts", notification.Attempts, 1)
	}
}

func TestSignInCodeIsSentWhileNoticesHoldTheOtherConnections(t *testing.T) {
	f := startFixtureWithRelay(t, smtpsink.Options{MaxConnections: 3})
	f.approveBacklog()
	f.SMTP.SetRecipientMode(signInEmail, smtpsink.Accept)

	openBrowserAt(t, f.Server, "192.0.2.1").submitEmail(signInEmail).expect(http.StatusOK, "Check your email")
}

func TestDecisionEmailDoesNotWaitForABacklogOfNotices(t *testing.T) {
	f := startFixture(t)
	f.approveBacklog()
	otherRequester := f.CreateUser("Sam Reed")
	request := f.admin.RejectRequest(otherRequester.SubmitRequest(f.bank.ID).ID)
	testserver.WaitUntil(t, "the decision's job has started", func() bool {
		var hasStarted bool
		const query = "SELECT attempted_at IS NOT NULL FROM river_job WHERE kind = 'decision_email' AND args->>'requestId' = $1"
		testserver.RequireNoError(t, f.Database.Pool.QueryRow(t.Context(), query, request.ID.String()).Scan(&hasStarted))
		return hasStarted
	})

	f.SMTP.ResetModes()

	f.waitForEmailTo(otherRequester.Email, 1)
	isDecision := func(message smtpsink.Message) bool { return message.To == otherRequester.Email }
	if index := slices.IndexFunc(f.SMTP.ListMessages(), isDecision); index >= 20 {
		t.Errorf("the decision was sent after %d emails, expected it before the last notice", index)
	}
}

func TestRelayPolicyErrorIsNotReportedAsInvalidAddress(t *testing.T) {
	server := startSignInServer(t)
	for code, text := range map[int]string{
		554: "5.7.1 Relay access denied",
		553: "5.7.1 Sender address rejected: not owned by user",
		450: "4.1.1 <" + signInEmail + ">: Try again later",
	} {
		server.SMTP.SetCommandError(smtpsink.Rcpt, code, text)

		openBrowserAt(t, server, "192.0.2.1").submitEmail(signInEmail).
			expect(http.StatusServiceUnavailable, "We couldn’t send the email")

		expectSubstrings(t, server.ReadLog(), fmt.Sprintf("failure.stage=recipient failure.replyCode=%d", code))
	}
	expectNoSubstrings(t, server.ReadLog(), signInEmail)
}

func TestAttachmentsOverTheRelaysAdvertisedSizeAreRefusedBeforeApproval(t *testing.T) {
	f := startFixtureWithRelay(t, smtpsink.Options{MaxMessageBytes: 10_000_000})
	testserver.WaitUntil(t, "the relay's limit is known", func() bool { return f.MailSender.GetMaxMessageBytes() == 10_000_000 })
	_, approvePath := f.openRequestWithDocument(samplefile.PDFOfSize("large", 8_000_000))

	f.admin.Post(approvePath, approvalWithAttachments).ExpectError(http.StatusUnprocessableEntity, apperror.AttachmentsTooLarge)
}
