package api_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"readdress.app/server/test/smtpsink"
	"readdress.app/server/test/testserver"
)

// countConcurrentStatuses runs callCount calls together, and counts the HTTP statuses that they return.
func countConcurrentStatuses(callCount int, call func(index int) int) map[int]int {
	statusCounts := map[int]int{}
	for _, status := range testserver.RepeatConcurrently(callCount, call) {
		statusCounts[status]++
	}
	return statusCounts
}

func formatClientIP(index int) string { return fmt.Sprintf("198.51.100.%d", index+1) }

// exhaustPairEntries enters the 10 wrong codes that one IP address may enter for signInEmail.
func exhaustPairEntries(t *testing.T, server *testserver.Server, clientIP string) {
	t.Helper()
	for range 2 {
		browser, _ := beginSignIn(t, server, clientIP)
		browser.submitWrongCodes(5)
	}
}

func TestFiveWrongEntriesLockTheAttempt(t *testing.T) {
	browser, code := beginSignIn(t, startSignInServer(t), "192.0.2.1")

	browser.submitWrongCodes(5)

	browser.submitCode(code).expect(http.StatusTooManyRequests, "<h1>Too many wrong codes</h1>")
}

func TestLastEntryIsAnnouncedAndAccepted(t *testing.T) {
	browser, code := beginSignIn(t, startSignInServer(t), "192.0.2.1")
	browser.submitWrongCodes(3)

	browser.submitCode(browser.chooseWrongCode()).expect(http.StatusUnprocessableEntity, "You have 1 try left")

	browser.submitCode(code).requireAuthorizationCode()
}

func TestNewCodeDoesNotResetWrongEntries(t *testing.T) {
	browser, _ := beginSignIn(t, startSignInServer(t), "192.0.2.1")
	browser.submitWrongCodes(4)
	newCode := requestNewCode(browser)

	browser.submitWrongCodes(1)

	browser.submitCode(newCode).expect(http.StatusTooManyRequests, "Too many wrong codes")
}

func TestLockedAttemptIsSentNoCode(t *testing.T) {
	server := startSignInServer(t)
	browser, _ := beginSignIn(t, server, "192.0.2.1")
	browser.submitWrongCodes(5)
	server.Clock.Advance(time.Minute)

	browser.resendCode().expect(http.StatusTooManyRequests, "Too many wrong codes")

	testserver.ExpectEqual(t, "email count", len(server.SMTP.ListMessages()), 1)
}

func TestTenWrongEntriesBlockThePairForADay(t *testing.T) {
	server := startSignInServer(t)
	exhaustPairEntries(t, server, "192.0.2.1")

	server.Clock.Advance(24*time.Hour - time.Second)
	browser, code := beginSignIn(t, server, "192.0.2.1")
	browser.submitCode(code).expect(http.StatusTooManyRequests, "Try again in 1 second")
	server.Clock.Advance(time.Second)
	browser.submitCode(code).requireAuthorizationCode()
}

func TestFiftyWrongEntriesBlockTheAddressForEveryIP(t *testing.T) {
	server := startSignInServer(t)
	for index := range 5 {
		exhaustPairEntries(t, server, formatClientIP(index))
	}

	browser, code := beginSignIn(t, server, "192.0.2.1")

	browser.submitCode(code).expect(http.StatusTooManyRequests, "Try again in 24 hours")
}

func TestWrongEntriesFromOneIPDoNotBlockAnotherIP(t *testing.T) {
	server := startSignInServer(t)
	for range 30 {
		stranger := openBrowserAt(t, server, "203.0.113.9")
		stranger.submitEmail(signInEmail)
		for range 12 {
			stranger.submitCode(stranger.chooseWrongCode())
		}
	}

	browser, code := beginSignIn(t, server, "192.0.2.1")

	browser.submitCode(code).requireAuthorizationCode()
}

func TestConcurrentEntriesStayWithinTheAttemptLimit(t *testing.T) {
	browser, _ := beginSignIn(t, startSignInServer(t), "192.0.2.1")
	wrongCode := browser.chooseWrongCode()

	statusCounts := countConcurrentStatuses(20, func(int) int { return browser.submitCode(wrongCode).status })

	testserver.ExpectEqual(t, "statuses", statusCounts, map[int]int{http.StatusUnprocessableEntity: 5, http.StatusTooManyRequests: 15})
}

func TestConcurrentEntriesOnTwoReplicasStayWithinThePairLimit(t *testing.T) {
	server := startSignInServer(t)
	replicas := []*testserver.Server{server, server.StartReplica()}
	browsers := make([]*signInBrowser, 4)
	for index := range browsers {
		browsers[index], _ = beginSignIn(t, replicas[index%2], "192.0.2.1")
	}
	wrongCode := browsers[0].chooseWrongCode()

	statusCounts := countConcurrentStatuses(20, func(index int) int { return browsers[index%4].submitCode(wrongCode).status })

	testserver.ExpectEqual(t, "statuses", statusCounts, map[int]int{http.StatusUnprocessableEntity: 10, http.StatusTooManyRequests: 10})
}

func TestSendsOfOneAttemptAreThirtySecondsApart(t *testing.T) {
	server := startSignInServer(t)
	browser, _ := beginSignIn(t, server, "192.0.2.1")

	server.Clock.Advance(29 * time.Second)
	browser.resendCode().expect(http.StatusTooManyRequests, "new code in 1 second")
	server.Clock.Advance(time.Second)
	browser.resendCode().expect(http.StatusOK, "We sent a new code")

	testserver.ExpectEqual(t, "email count", len(server.SMTP.ListMessages()), 2)
}

func TestRepeatedEmailFormLeadsToCodeEntry(t *testing.T) {
	browser, _ := beginSignIn(t, startSignInServer(t), "192.0.2.1")

	browser.submitEmail(signInEmail).expect(http.StatusTooManyRequests, `name="verificationCode"`)
}

func TestSendLimitsHoldForConcurrentCallsOnTwoReplicas(t *testing.T) {
	getFixedEmail := func(int) string { return signInEmail }
	getFixedIP := func(int) string { return "192.0.2.1" }
	for name, limit := range map[string]struct {
		maxCount int
		window   time.Duration
		getEmail func(index int) string
		getIP    func(index int) string
	}{
		"per pair":         {5, time.Hour, getFixedEmail, getFixedIP},
		"per email":        {20, time.Hour, getFixedEmail, formatClientIP},
		"per IP":           {60, 10 * time.Minute, func(int) string { return testserver.GenerateEmail() }, getFixedIP},
		"per IPv6 network": {5, time.Hour, getFixedEmail, func(index int) string { return fmt.Sprintf("2001:db8::%x", index+1) }},
	} {
		t.Run(name, func(t *testing.T) {
			server := startSignInServer(t)
			replicas := []*testserver.Server{server, server.StartReplica()}
			requestCode := func(index int) int {
				return openBrowserAt(t, replicas[index%2], limit.getIP(index)).submitEmail(limit.getEmail(index)).status
			}

			statusCounts := countConcurrentStatuses(limit.maxCount+3, requestCode)

			testserver.ExpectEqual(t, "statuses", statusCounts, map[int]int{http.StatusOK: limit.maxCount, http.StatusTooManyRequests: 3})
			testserver.ExpectEqual(t, "email count", len(server.SMTP.ListMessages()), limit.maxCount)
			server.Clock.Advance(limit.window - time.Second)
			testserver.ExpectEqual(t, "status inside the window", requestCode(0), http.StatusTooManyRequests)
			server.Clock.Advance(time.Second)
			testserver.ExpectEqual(t, "status after the window", requestCode(0), http.StatusOK)
		})
	}
}

func TestFailedSendsDoNotCountTowardsTheSendLimit(t *testing.T) {
	server := startSignInServer(t)
	browser := openBrowserAt(t, server, "192.0.2.1")
	server.SMTP.SetMode(smtpsink.Fail)
	for range 6 {
		browser.submitEmail(signInEmail).expect(http.StatusServiceUnavailable, "")
	}

	server.SMTP.SetMode(smtpsink.Accept)

	browser.submitEmail(signInEmail).expect(http.StatusOK, "Check your email")
}
