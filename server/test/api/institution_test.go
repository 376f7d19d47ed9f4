package api_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/google/uuid"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/testserver"
)

// listInstitutionNames works for both lists: an AdminInstitution has every field of an Institution.
func listInstitutionNames(client *testserver.Client, path string) []string {
	client.T.Helper()
	var names []string
	for _, institution := range testserver.Decode[oapi.InstitutionPage](client.Get(path)).Items {
		names = append(names, institution.Name)
	}
	return names
}

func (f fixture) readInstitution(id uuid.UUID) oapi.AdminInstitution {
	f.T.Helper()
	return testserver.Decode[oapi.AdminInstitution](f.admin.Get(getInstitutionPath(id)))
}

func TestNewInstitutionIsNormalizedAndActive(t *testing.T) {
	f := startFixture(t)
	created := testserver.Decode[oapi.AdminInstitution](f.admin.Post("/admin/institutions", oapi.InstitutionCreation{
		Name: " Cre\u0301dit\nNord ", Category: oapi.InstitutionCategoryBank, Email: " Mail@Nord.example ", ReferenceLabel: new(" IBAN "),
	}))
	testserver.ExpectEqual(t, "institution", f.readInstitution(created.ID), oapi.AdminInstitution{
		Institution: oapi.Institution{
			ID: created.ID, Name: "Crédit Nord", Category: oapi.InstitutionCategoryBank, Active: true, ReferenceLabel: new("IBAN"),
			ResolvedReferenceLabel: new("IBAN"),
		},
		Email: "mail@nord.example", CreatedBy: f.admin.UserID, UpdatedAt: f.Clock.Now(),
	})
}

func TestEveryInvalidInstitutionFieldIsNamed(t *testing.T) {
	f := startFixture(t)
	appError := f.admin.Post("/admin/institutions", oapi.InstitutionCreation{
		Name: " ", Category: "shop", Email: "a@example.com, b@example.com", ReferenceLabel: new(strings.Repeat("x", 41)),
	}).ExpectError(http.StatusUnprocessableEntity, apperror.ValidationFailed)

	testserver.ExpectEqual(t, "fieldErrors", appError.FieldErrors, apperror.FieldErrors{
		"name": apperror.FieldRequired, "category": apperror.FieldInvalid,
		"email": apperror.FieldInvalid, "referenceLabel": apperror.FieldTooLong,
	})
}

func TestInstitutionsNameIsUniqueWithoutCase(t *testing.T) {
	f := startFixture(t)
	creation := oapi.InstitutionCreation{Name: "HARBOUR  bank", Category: oapi.InstitutionCategoryBank, Email: "a@example.com"}
	f.admin.Post("/admin/institutions", creation).ExpectFieldError("name", apperror.FieldDuplicate)
	f.admin.Send(http.MethodPatch, getInstitutionPath(f.utility.ID), oapi.InstitutionUpdate{Name: &creation.Name}).
		ExpectFieldError("name", apperror.FieldDuplicate)
}

func TestConcurrentEditsOfDifferentInstitutionFieldsAreBothKept(t *testing.T) {
	f := startFixture(t)
	updates := []oapi.InstitutionUpdate{{Name: new("Harbour Savings")}, {Email: new("new@example.com")}}
	expectSuccesses(testserver.RepeatConcurrently(2, func(index int) testserver.Response {
		return f.admin.Send(http.MethodPatch, getInstitutionPath(f.bank.ID), updates[index])
	}))
	expected := f.bank
	expected.Name, expected.Email = "Harbour Savings", "new@example.com"
	testserver.ExpectEqual(t, "institution", f.readInstitution(f.bank.ID), expected)
}

func TestEmptyReferenceLabelRemovesIt(t *testing.T) {
	f := startFixture(t)
	f.patchInstitution(f.bank.ID, oapi.InstitutionUpdate{ReferenceLabel: new("IBAN")})
	testserver.ExpectEqual(t, "referenceLabel", f.patchInstitution(f.bank.ID, oapi.InstitutionUpdate{ReferenceLabel: new("")}).ReferenceLabel, nil)
}

func TestUnknownInstitutionIsNotFound(t *testing.T) {
	f := startFixture(t)
	path := getInstitutionPath(uuid.New())
	for _, response := range []testserver.Response{
		f.admin.Get(path), f.admin.Send(http.MethodPatch, path, oapi.InstitutionUpdate{}), f.admin.Get(path + "/misdirected-notices"),
	} {
		response.ExpectError(http.StatusNotFound, apperror.NotFound)
	}
}

func TestRequestersSeeNoInstitutionEmailAddress(t *testing.T) {
	f := startFixture(t)
	expectNoSubstrings(t, string(f.requester.Get("/institutions").ExpectSuccess().Body), "@", "email")
}

func TestDeactivatedInstitutionLeavesOnlyThePicker(t *testing.T) {
	f := startFixture(t)
	request := f.requester.SubmitRequest(f.bank.ID)
	f.patchInstitution(f.bank.ID, oapi.InstitutionUpdate{Active: new(false)})

	testserver.ExpectEqual(t, "picker", listInstitutionNames(f.requester, "/institutions"), []string{"City Water"})
	testserver.ExpectEqual(t, "admin list", listInstitutionNames(f.admin, "/admin/institutions"), []string{"City Water", "Harbour Bank"})
	testserver.ExpectEqual(t, "request", f.requester.GetRequest(request.ID).Institutions[0].Name, "Harbour Bank")
}

func TestReactivatedInstitutionReturnsToThePicker(t *testing.T) {
	f := startFixture(t)
	f.patchInstitution(f.bank.ID, oapi.InstitutionUpdate{Active: new(false)})
	f.patchInstitution(f.bank.ID, oapi.InstitutionUpdate{Active: new(true)})
	testserver.ExpectEqual(t, "picker", listInstitutionNames(f.requester, "/institutions"), []string{"City Water", "Harbour Bank"})
}

func TestInstitutionsArePagedByNameWithoutCaseOrAccents(t *testing.T) {
	f := startFixture(t)
	f.admin.CreateInstitution("école Sud")
	cursor := testserver.Decode[oapi.InstitutionPage](f.requester.Get("/institutions?limit=1")).NextCursor
	testserver.ExpectEqual(t, "names", listInstitutionNames(f.requester, "/institutions?cursor="+*cursor), []string{"école Sud", "Harbour Bank"})
}

func TestInstitutionSearchIgnoresCaseAccentsAndApostrophes(t *testing.T) {
	f := startFixture(t)
	school := f.admin.CreateInstitution("St Zoë’s College")
	for _, query := range []string{"zoe's", "COLLEGE st", school.Email} {
		names := listInstitutionNames(f.admin, "/admin/institutions?query="+url.QueryEscape(query))
		testserver.ExpectEqual(t, query, names, []string{school.Name})
	}
}

func TestInstitutionSearchHasNoWildcards(t *testing.T) {
	f := startFixture(t)
	testserver.ExpectEqual(t, "names", listInstitutionNames(f.admin, "/admin/institutions?query=%25"), nil)
}
