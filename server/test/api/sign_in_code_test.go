package api_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/test/smtpsink"
	"readdress.app/server/test/testserver"
)

func requestNewCode(browser *signInBrowser) string {
	browser.t.Helper()
	browser.server.Clock.Advance(30 * time.Second)
	browser.resendCode().expect(http.StatusOK, "We sent a new code")
	return browser.readLatestCode()
}

func TestPastedCodeMayHaveSpacesOrAnotherScriptsDigits(t *testing.T) {
	server := startSignInServer(t)
	toArabicIndic := func(digit rune) rune { return digit - '0' + '٠' }

	for _, format := range []func(string) string{
		func(code string) string { return " " + code[:3] + "\u00a0" + code[3:] + "\n" },
		func(code string) string { return strings.Map(toArabicIndic, code) },
	} {
		browser, code := beginSignIn(t, server, "192.0.2.1")
		browser.submitCode(format(code)).requireAuthorizationCode()
	}
}

func TestWrongEntryKeepsCodeValid(t *testing.T) {
	browser, code := beginSignIn(t, startSignInServer(t), "192.0.2.1")

	browser.submitCode(browser.chooseWrongCode()).expect(http.StatusUnprocessableEntity, "That code isn’t right")

	browser.submitCode(code).requireAuthorizationCode()
}

func TestIncompleteCodeIsNotCountedAsAWrongEntry(t *testing.T) {
	browser, code := beginSignIn(t, startSignInServer(t), "192.0.2.1")

	for range 6 {
		browser.submitCode("123").expect(http.StatusUnprocessableEntity, "Enter the 6 digits")
	}

	browser.submitCode(code).requireAuthorizationCode()
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	server := startSignInServer(t)
	punctualBrowser, punctualCode := beginSignIn(t, server, "192.0.2.1")
	lateBrowser, lateCode := beginSignIn(t, server, "192.0.2.1")

	server.Clock.Advance(10*time.Minute - time.Second)
	punctualBrowser.submitCode(punctualCode).requireAuthorizationCode()
	server.Clock.Advance(time.Second)
	lateBrowser.submitCode(lateCode).expect(http.StatusUnprocessableEntity, "That code has expired")
}

func TestNewCodeReplacesAnExpiredOne(t *testing.T) {
	server := startSignInServer(t)
	browser, expiredCode := beginSignIn(t, server, "192.0.2.1")
	server.Clock.Advance(time.Hour - time.Minute)

	newCode := requestNewCode(browser)

	browser.submitCode(expiredCode).expect(http.StatusUnprocessableEntity, "That code has expired")
	browser.submitCode(newCode).requireAuthorizationCode()
}

func TestOnlyTheTwoLatestCodesAreValid(t *testing.T) {
	browser, firstCode := beginSignIn(t, startSignInServer(t), "192.0.2.1")
	secondCode := requestNewCode(browser)
	requestNewCode(browser)

	browser.submitCode(firstCode).expect(http.StatusUnprocessableEntity, "That code isn’t right")
	browser.submitCode(secondCode).requireAuthorizationCode()
}

func TestFailedResendsKeepTheEarlierCodeValid(t *testing.T) {
	server := startSignInServer(t)
	browser, code := beginSignIn(t, server, "192.0.2.1")
	server.SMTP.SetMode(smtpsink.Fail)
	server.Clock.Advance(time.Minute)

	for range 2 {
		browser.resendCode().expect(http.StatusServiceUnavailable, `name="verificationCode"`)
	}

	browser.submitCode(code).requireAuthorizationCode()
}

func TestSuccessConsumesBothCodes(t *testing.T) {
	browser, firstCode := beginSignIn(t, startSignInServer(t), "192.0.2.1")
	secondCode := requestNewCode(browser)

	browser.submitCode(secondCode).requireAuthorizationCode()

	for _, code := range []string{firstCode, secondCode} {
		browser.submitCode(code).expect(http.StatusUnprocessableEntity, "already used")
	}
}

func TestCodeEnteredConcurrentlySucceedsOnce(t *testing.T) {
	browser, code := beginSignIn(t, startSignInServer(t), "192.0.2.1")

	statusCounts := countConcurrentStatuses(8, func(int) int { return browser.submitCode(code).status })

	testserver.ExpectEqual(t, "statuses", statusCounts, map[int]int{http.StatusOK: 1, http.StatusUnprocessableEntity: 7})
}

func TestCodeIsBoundToItsAttempt(t *testing.T) {
	server := startSignInServer(t)
	_, otherAttemptsCode := beginSignIn(t, server, "192.0.2.1")
	browser, _ := beginSignIn(t, server, "192.0.2.1")

	browser.submitCode(otherAttemptsCode).expect(http.StatusUnprocessableEntity, "That code isn’t right")
}

func TestCodeForOneAddressDoesNotConfirmAnother(t *testing.T) {
	browser, firstAddressCode := beginSignIn(t, startSignInServer(t), "192.0.2.1")

	browser.submitEmail("someone.else@example.com")

	browser.submitCode(firstAddressCode).expect(http.StatusUnprocessableEntity, "That code isn’t right")
}

func TestSignInSecretsAreNeitherStoredNorLogged(t *testing.T) {
	server := startSignInServer(t)
	_, pendingCode := beginSignIn(t, server, "192.0.2.77")
	browser, code := beginSignIn(t, server, "192.0.2.77")
	authorizationCode := browser.submitCode(code).requireAuthorizationCode()
	server.SMTP.SetMode(smtpsink.RejectRecipient)
	openBrowserAt(t, server, "192.0.2.77").submitEmail(signInEmail)

	for _, secret := range []string{`"` + pendingCode + `"`, authorizationCode, "192.0.2.77"} {
		testserver.ExpectEqual(t, "tables that hold "+secret, findTablesContaining(t, server, secret), []string{})
	}
	for _, secret := range []string{authorizationCode, browser.state, signInEmail} {
		if strings.Contains(server.ReadLog(), secret) {
			t.Errorf("the log holds %s", secret)
		}
	}
}

func TestAuthorizationCodeIsSingleUse(t *testing.T) {
	browser, code := beginSignIn(t, startSignInServer(t), "192.0.2.1")
	authorizationCode := browser.submitCode(code).requireAuthorizationCode()

	statusCounts := countConcurrentStatuses(4, func(int) int { return browser.exchangeCode(authorizationCode).StatusCode })

	testserver.ExpectEqual(t, "statuses", statusCounts, map[int]int{http.StatusCreated: 1, http.StatusUnauthorized: 3})
}

func TestAuthorizationCodeExpiresAfterSixtySeconds(t *testing.T) {
	server := startSignInServer(t)
	browser, code := beginSignIn(t, server, "192.0.2.1")
	punctualCode := browser.submitCode(code).requireAuthorizationCode()
	lateBrowser, code := beginSignIn(t, server, "192.0.2.1")
	lateCode := lateBrowser.submitCode(code).requireAuthorizationCode()

	server.Clock.Advance(59 * time.Second)
	browser.exchangeCode(punctualCode).ExpectSuccess()
	server.Clock.Advance(time.Second)
	lateBrowser.exchangeCode(lateCode).ExpectError(http.StatusUnauthorized, apperror.InvalidAuthorizationCode)
}

func TestAuthorizationCodeNeedsItsOwnVerifier(t *testing.T) {
	server := startSignInServer(t)
	browser, code := beginSignIn(t, server, "192.0.2.1")
	authorizationCode := browser.submitCode(code).requireAuthorizationCode()

	openBrowserAt(t, server, "192.0.2.1").exchangeCode(authorizationCode).
		ExpectError(http.StatusUnauthorized, apperror.InvalidAuthorizationCode)
}
