package api_test

import (
	"slices"
	"testing"

	"github.com/google/uuid"

	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/testserver"
)

func (f fixture) listSimilarRequestWarnings(request oapi.RequestDetail) []oapi.ReviewWarning {
	f.T.Helper()
	return slices.DeleteFunc(f.admin.GetReview(request.ID).Review.Warnings, func(warning oapi.ReviewWarning) bool {
		return warning.Code != oapi.ReviewWarningCodeSimilarRequest
	})
}

// submitFromNewAccount submits a new user's request with reference as the customer reference at institutionID.
func (f fixture) submitFromNewAccount(fullName string, institutionID uuid.UUID, reference string) oapi.RequestDetail {
	f.T.Helper()
	requester := f.CreateUser(fullName)
	submission := requester.PrepareSubmission(institutionID)
	submission.CustomerReferences = map[string]string{institutionID.String(): reference}
	return requester.Submit(submission)
}

func TestSameNameAndAddressWarnDespiteCaseAccentsAndSpacing(t *testing.T) {
	f := startFixture(t)
	original := f.submitFromNewAccount("Łucja O’Núñez", f.bank.ID, "")
	impostor := f.CreateUser("LUCJA O'NUNEZ")
	submission := impostor.PrepareSubmission(f.utility.ID)
	submission.CurrentAddress.Line1, submission.CurrentAddress.PostalCode = "12, mill lane", "ls14ab"
	testserver.ExpectEqual(t, "warnings", f.listSimilarRequestWarnings(impostor.Submit(submission)), []oapi.ReviewWarning{
		{Code: oapi.ReviewWarningCodeSimilarRequest, RequestID: &original.ID, ReferenceCode: &original.ReferenceCode},
	})
}

func TestSameCustomerReferenceWarnsDespiteCaseAndSpacing(t *testing.T) {
	f := startFixture(t)
	original := f.submitFromNewAccount("Priya Nair", f.bank.ID, "AB-1234 5678")
	testserver.ExpectEqual(t, "warnings", f.listSimilarRequestWarnings(f.submitFromNewAccount("Dan Whitlock", f.bank.ID, "ab12345678")), []oapi.ReviewWarning{
		{Code: oapi.ReviewWarningCodeSimilarRequest, RequestID: &original.ID, ReferenceCode: &original.ReferenceCode, InstitutionID: &f.bank.ID},
	})
}

func TestReissuedReferenceWarns(t *testing.T) {
	f := startFixture(t)
	original := f.sendNoticeWithReference().request
	f.reissueNotice(original.ID, correctedReference)
	warnings := f.listSimilarRequestWarnings(f.submitFromNewAccount("Dan Whitlock", f.bank.ID, correctedReference))
	testserver.ExpectEqual(t, "warnings", warnings, []oapi.ReviewWarning{
		{Code: oapi.ReviewWarningCodeSimilarRequest, RequestID: &original.ID, ReferenceCode: &original.ReferenceCode, InstitutionID: &f.bank.ID},
	})
}

func TestRequestThatMatchesTwiceWarnsOnce(t *testing.T) {
	f := startFixture(t)
	f.submitFromNewAccount("Priya Nair", f.bank.ID, "12345678")
	testserver.ExpectEqual(t, "warning count", len(f.listSimilarRequestWarnings(f.submitFromNewAccount("Priya Nair", f.bank.ID, "12345678"))), 1)
}

func TestSameReferenceAtAnotherInstitutionDoesNotWarn(t *testing.T) {
	f := startFixture(t)
	f.submitFromNewAccount("山田 太郎", f.bank.ID, "12345678")
	testserver.ExpectEqual(t, "warning count", len(f.listSimilarRequestWarnings(f.submitFromNewAccount("山田 花子", f.utility.ID, "12345678"))), 0)
}

func TestPlaceholderReferenceDoesNotWarn(t *testing.T) {
	f := startFixture(t)
	f.submitFromNewAccount("Priya Nair", f.bank.ID, "N/A")
	testserver.ExpectEqual(t, "warning count", len(f.listSimilarRequestWarnings(f.submitFromNewAccount("Dan Whitlock", f.bank.ID, "N/A"))), 0)
}

func TestOwnEarlierRequestDoesNotWarn(t *testing.T) {
	f := startFixture(t)
	f.approveRequestToBank()
	testserver.ExpectEqual(t, "warning count", len(f.listSimilarRequestWarnings(f.submitRequest())), 0)
}

func TestSimilarRequestWarnsForOneYear(t *testing.T) {
	f := startFixture(t)
	f.submitFromNewAccount("Maya Okafor", f.bank.ID, "")
	f = f.advanceDays(364)
	request := f.submitRequest()
	testserver.ExpectEqual(t, "warning count after 364 days", len(f.listSimilarRequestWarnings(request)), 1)
	testserver.ExpectEqual(t, "warning count after 367 days", len(f.advanceDays(3).listSimilarRequestWarnings(request)), 0)
}

func TestDeletionRemovesMatchKeys(t *testing.T) {
	f := startFixture(t)
	f.admin.RejectRequest(f.submitBankReference().ID)
	countMatchKeys := func() (count int) {
		testserver.RequireNoError(t, f.Database.Pool.QueryRow(t.Context(), "SELECT count(*) FROM request_match_keys").Scan(&count))
		return count
	}
	testserver.ExpectEqual(t, "count before", countMatchKeys(), 2)
	deleteAccount(f.requester).ExpectSuccess()
	testserver.ExpectEqual(t, "count after", countMatchKeys(), 0)
}

func TestMatchingIgnoresCaseAndPunctuationInTheCLocale(t *testing.T) {
	f := startFixture(t)
	for first, second := range map[string]string{
		"ЮЛІЯ ЩЁКИНА":     "Юлія Щекина",
		"ΝΙΚΟΣ ΠΑΠΑΔΑΚΗΣ": "Νίκος Παπαδάκης",
		"ÆGIR ÞÓRÐARSON":  "Ægir Þórðarson",
		"マヤ・オカフォー":        "マヤ オカフォー",
	} {
		var isMatch bool
		testserver.RequireNoError(t, f.Database.Pool.QueryRow(t.Context(),
			`SELECT fold_for_matching($1::text COLLATE "C") = fold_for_matching($2::text COLLATE "C")`, first, second).Scan(&isMatch))
		testserver.ExpectEqual(t, first+" matches "+second, isMatch, true)
	}
}
