package api_test

import (
	"net/http"
	"strings"
	"testing"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/testserver"
)

func (f fixture) setBankKeywords(keywords ...string) testserver.Response {
	f.T.Helper()
	return f.admin.Send(http.MethodPatch, getInstitutionPath(f.bank.ID), oapi.InstitutionUpdate{Keywords: new(append([]string{}, keywords...))})
}

func TestKeywordsAreNormalizedAndListedForRequesters(t *testing.T) {
	f := startFixture(t)
	f.admin.Post("/admin/institutions", oapi.InstitutionCreation{
		Name: "Alder Practice", Category: oapi.InstitutionCategoryOther, Email: testserver.GenerateEmail(),
		Keywords: &[]string{" dentist ", "", "Dentist", "clínica dental"},
	}).ExpectSuccess()
	listed := testserver.Decode[oapi.InstitutionPage](f.requester.Get("/institutions")).Items[0]
	testserver.ExpectEqual(t, "keywords", listed.Keywords, []string{"dentist", "clínica dental"})
}

func TestUpdateWithoutKeywordsKeepsThem(t *testing.T) {
	f := startFixture(t)
	f.setBankKeywords("mortgage").ExpectSuccess()
	f.admin.Send(http.MethodPatch, getInstitutionPath(f.bank.ID), oapi.InstitutionUpdate{Name: new("Harbour")}).ExpectSuccess()
	testserver.ExpectEqual(t, "keywords", f.readInstitution(f.bank.ID).Keywords, []string{"mortgage"})
}

func TestEmptyListRemovesTheKeywords(t *testing.T) {
	f := startFixture(t)
	f.setBankKeywords("mortgage").ExpectSuccess()
	f.setBankKeywords().ExpectSuccess()
	testserver.ExpectEqual(t, "keywords", f.readInstitution(f.bank.ID).Keywords, nil)
}

func TestKeywordsPastTheLimitsAreRefused(t *testing.T) {
	f := startFixture(t)
	f.setBankKeywords(strings.Split("abcdefghij", "")...).ExpectSuccess()
	f.setBankKeywords(strings.Split("abcdefghijk", "")...).ExpectFieldError("keywords", apperror.FieldTooMany)
	f.setBankKeywords(strings.Repeat("a", 41)).ExpectFieldError("keywords", apperror.FieldTooLong)
}

func TestAdminSearchMatchesKeywordsAndTheCategory(t *testing.T) {
	f := startFixture(t)
	f.setBankKeywords("Crédito").ExpectSuccess()
	testserver.ExpectEqual(t, "by keyword", listInstitutionNames(f.admin, "/admin/institutions?query=credito"), []string{"Harbour Bank"})
	testserver.ExpectEqual(t, "by category", listInstitutionNames(f.admin, "/admin/institutions?query=bank"), []string{"City Water", "Harbour Bank"})
}
