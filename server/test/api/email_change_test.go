package api_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/smtpsink"
	"readdress.app/server/test/testserver"
)

const newEmail = "priya.shah@example.org"

func requestEmailChange(client *testserver.Client, email string) testserver.Response {
	return client.Post("/me/email-change", oapi.EmailChange{Email: email})
}

func requestEmailChangeCode(server *testserver.Server, client *testserver.Client, email string) string {
	server.T.Helper()
	requestEmailChange(client, email).ExpectSuccess()
	messages := server.SMTP.ListMessagesTo(email)
	return verificationCodePattern.FindString(messages[len(messages)-1].Text)
}

func confirmEmailChange(client *testserver.Client, code string) testserver.Response {
	return client.Post("/me/email-change/confirm", oapi.EmailChangeConfirmation{VerificationCode: code})
}

func enterWrongCodes(client *testserver.Client, validCode string, count int) {
	client.T.Helper()
	wrongCode := string(validCode[0]^1) + validCode[1:]
	for range count {
		confirmEmailChange(client, wrongCode).ExpectFieldError("verificationCode", apperror.FieldInvalid)
	}
}

func countEmailChangeAlerts(server *testserver.Server) (alertCount int) {
	server.T.Helper()
	row := server.Database.Pool.QueryRow(server.T.Context(), "SELECT count(*) FROM email_change_alerts")
	testserver.RequireNoError(server.T, row.Scan(&alertCount))
	return alertCount
}

func TestConfirmedAddressSignsInToTheSameAccount(t *testing.T) {
	server := startSignInServer(t)
	user := server.SignIn(signInEmail)
	code := requestEmailChangeCode(server, user, newEmail)
	testserver.ExpectEqual(t, "email before the confirmation", getProfile(user).Email, signInEmail)

	changed := testserver.Decode[oapi.User](confirmEmailChange(user, code))

	testserver.ExpectEqual(t, "email", changed.Email, newEmail)
	testserver.ExpectEqual(t, "user of the new address", server.SignIn(newEmail).UserID, user.UserID)
	testserver.ExpectEqual(t, "old address opens the account", server.SignIn(signInEmail).UserID == user.UserID, false)
}

func TestEmailChangeEndsOnlyTheOtherSessions(t *testing.T) {
	server := startSignInServer(t)
	phone, tablet := server.SignIn(signInEmail), server.SignIn(signInEmail)

	confirmEmailChange(phone, requestEmailChangeCode(server, phone, newEmail)).ExpectSuccess()

	expectSignedOut(tablet)
	phone.Get("/me").ExpectSuccess()
}

func TestEmailChangeAlertsTheOldAddressAndThenErasesIt(t *testing.T) {
	f := startFixture(t)

	confirmEmailChange(f.requester, requestEmailChangeCode(f.Server, f.requester, newEmail)).ExpectSuccess()

	alert := f.waitForEmailTo(f.requester.Email, 1)
	testserver.ExpectEqual(t, "subject", alert.Subject, "Your Readdress email address was changed")
	testserver.ExpectEqual(t, "alert has the new address", strings.Contains(alert.Text, newEmail), false)
	testserver.WaitUntil(t, "the old address is erased", func() bool { return countEmailChangeAlerts(f.Server) == 0 })
}

func TestReplayedEmailConfirmationChangesNothing(t *testing.T) {
	server := startSignInServer(t)
	phone := server.SignIn(signInEmail)
	code := requestEmailChangeCode(server, phone, newEmail)
	server.SMTP.SetMode(smtpsink.Fail)
	confirmEmailChange(phone, code).ExpectSuccess()
	tablet := server.SignIn(newEmail)

	replayed := testserver.Decode[oapi.User](confirmEmailChange(phone, code))

	testserver.ExpectEqual(t, "email", replayed.Email, newEmail)
	testserver.ExpectEqual(t, "alert count", countEmailChangeAlerts(server), 1)
	tablet.Get("/me").ExpectSuccess()
}

func TestConcurrentConfirmationsOfTwoSessionsApplyOneChange(t *testing.T) {
	server := startSignInServer(t)
	clients := []*testserver.Client{server.SignIn(signInEmail), server.SignIn(signInEmail)}
	codes := []string{requestEmailChangeCode(server, clients[0], newEmail), requestEmailChangeCode(server, clients[1], testserver.GenerateEmail())}

	statusCounts := countConcurrentStatuses(2, func(index int) int { return confirmEmailChange(clients[index], codes[index]).StatusCode })

	testserver.ExpectEqual(t, "successes", statusCounts[http.StatusOK], 1)
	testserver.ExpectEqual(t, "server errors", statusCounts[http.StatusInternalServerError], 0)
}

func TestSearchFollowsAnEmailChange(t *testing.T) {
	f := startFixture(t)
	f.submitRequest()
	countMatches := func(query string) int {
		return len(testserver.Decode[oapi.QueuePage](f.admin.Get("/admin/requests?query=" + query)).Items)
	}

	confirmEmailChange(f.requester, requestEmailChangeCode(f.Server, f.requester, newEmail)).ExpectSuccess()

	testserver.ExpectEqual(t, "matches of the new address", countMatches(newEmail), 1)
	testserver.ExpectEqual(t, "matches of the old address", countMatches(f.requester.Email), 0)
	testserver.ExpectEqual(t, "matches of the name", countMatches("okafor"), 1)
}

func TestRegisteredAddressIsRevealedOnlyByItsCode(t *testing.T) {
	server := startSignInServer(t)
	user := server.SignIn(signInEmail)
	server.SignIn(newEmail)

	code := requestEmailChangeCode(server, user, newEmail)
	enterWrongCodes(user, code, 1)

	confirmEmailChange(user, code).ExpectError(http.StatusConflict, apperror.EmailTaken)
	testserver.ExpectEqual(t, "email", getProfile(user).Email, signInEmail)
}

func TestEmailChangeRefusesAnInvalidOrUnchangedAddress(t *testing.T) {
	user := startSignInServer(t).SignIn(signInEmail)
	requestEmailChange(user, "priya@").ExpectFieldError("email", apperror.FieldInvalid)
	requestEmailChange(user, strings.ToUpper(signInEmail)).ExpectFieldError("email", apperror.FieldDuplicate)
}

func TestEmailChangeCodeWorksOnlyInItsSession(t *testing.T) {
	server := startSignInServer(t)
	code := requestEmailChangeCode(server, server.SignIn(signInEmail), newEmail)
	confirmEmailChange(server.SignIn(signInEmail), code).ExpectError(http.StatusUnprocessableEntity, apperror.VerificationCodeExpired)
}

func TestEmailChangeCodeExpiresAfterTenMinutes(t *testing.T) {
	server := startSignInServer(t)
	user := server.SignIn(signInEmail)
	code := requestEmailChangeCode(server, user, newEmail)
	server.Clock.Advance(10 * time.Minute)
	confirmEmailChange(user, code).ExpectError(http.StatusUnprocessableEntity, apperror.VerificationCodeExpired)
}

func TestFiveWrongEntriesLockAnEmailChangeUntilANewCode(t *testing.T) {
	server := startSignInServer(t)
	user := server.SignIn(signInEmail)
	code := requestEmailChangeCode(server, user, newEmail)
	enterWrongCodes(user, code, 5)
	confirmEmailChange(user, code).ExpectError(http.StatusTooManyRequests, apperror.VerificationCodeLocked)

	server.Clock.Advance(time.Minute)

	confirmEmailChange(user, requestEmailChangeCode(server, user, newEmail)).ExpectSuccess()
}

func TestEmailChangeHasTheDailyLimitOnWrongEntries(t *testing.T) {
	server := startSignInServer(t)
	user := server.SignIn(signInEmail)
	for range 2 {
		enterWrongCodes(user, requestEmailChangeCode(server, user, newEmail), 5)
		server.Clock.Advance(time.Minute)
	}
	confirmEmailChange(user, requestEmailChangeCode(server, user, newEmail)).ExpectError(http.StatusTooManyRequests, apperror.RateLimited)
}

func TestEmailChangeReportsAFailedSend(t *testing.T) {
	server := startSignInServer(t)
	server.SMTP.SetMode(smtpsink.Fail)
	requestEmailChange(server.SignIn(signInEmail), newEmail).ExpectError(http.StatusServiceUnavailable, apperror.Unavailable)
}

func TestAdminCannotChangeTheirEmail(t *testing.T) {
	server := startSignInServer(t)
	user := server.SignIn(signInEmail)
	code := requestEmailChangeCode(server, user, newEmail)
	testserver.RequireNoError(t, server.Accounts.GrantAdmin(t.Context(), signInEmail))

	requestEmailChange(user, testserver.GenerateEmail()).ExpectError(http.StatusForbidden, apperror.Forbidden)
	confirmEmailChange(user, code).ExpectError(http.StatusForbidden, apperror.Forbidden)
}

func TestOperatorChangesAnAdminsEmailAndEndsTheirSessions(t *testing.T) {
	f := startFixture(t)

	testserver.RequireNoError(t, f.Accounts.ChangeEmail(t.Context(), f.admin.Email, newEmail))

	expectSignedOut(f.admin)
	testserver.ExpectEqual(t, "role of the new address", getProfile(f.SignIn(newEmail)).Role, oapi.RoleAdmin)
	f.waitForEmailTo(f.admin.Email, 1)
}

func TestOperatorCannotAssignARegisteredAddress(t *testing.T) {
	f := startFixture(t)
	err := f.Accounts.ChangeEmail(t.Context(), f.admin.Email, f.requester.Email)
	testserver.ExpectEqual(t, "is email_taken", apperror.HasCode(err, apperror.EmailTaken), true)
}

func TestAccountDeletionErasesTheAddressesOfEmailChanges(t *testing.T) {
	server := startSignInServer(t)
	user := server.SignIn(signInEmail)
	server.SMTP.SetRecipientMode(signInEmail, smtpsink.Fail)
	confirmEmailChange(user, requestEmailChangeCode(server, user, newEmail)).ExpectSuccess()
	requestEmailChangeCode(server, user, testserver.GenerateEmail())
	testserver.ExpectEqual(t, "alert count before the deletion", countEmailChangeAlerts(server), 1)

	user.Send(http.MethodDelete, "/me", nil).ExpectSuccess()

	testserver.ExpectEqual(t, "alert count", countEmailChangeAlerts(server), 0)
	testserver.ExpectEqual(t, "attempt count", countSignInRows(t, server)["sign_in_attempts"], 0)
}

func TestSubjectOfACodeEmailOmitsTheCode(t *testing.T) {
	server := startSignInServer(t)
	beginSignIn(t, server, "192.0.2.1")
	requestEmailChangeCode(server, server.SignIn(signInEmail), newEmail)

	testserver.ExpectEqual(t, "sign-in subject", server.SMTP.ListMessagesTo(signInEmail)[0].Subject, "Your Readdress sign-in code")
	testserver.ExpectEqual(t, "email change subject", server.SMTP.ListMessagesTo(newEmail)[0].Subject, "Confirm your new email address for Readdress")
}

func TestSignInsAndEmailChangesShareADailyLimitPerIP(t *testing.T) {
	server := startSignInServer(t)
	user := server.SignIn(signInEmail)
	startedAt := server.Clock.Now()
	for range 100 {
		openBrowserAt(t, server, "127.0.0.1").submitEmail(testserver.GenerateEmail()).expect(http.StatusOK, "")
		server.Clock.Advance(time.Minute)
	}

	requestEmailChange(user, newEmail).ExpectError(http.StatusTooManyRequests, apperror.RateLimited)
	openBrowserAt(t, server, "192.0.2.1").submitEmail(newEmail).expect(http.StatusOK, "")
	server.Clock.Set(startedAt.Add(24 * time.Hour))
	requestEmailChange(user, newEmail).ExpectSuccess()
}
