package api_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/testserver"
)

const (
	importPath   = "/admin/institutions/import"
	importHeader = "name,category,email\n"
	importFile   = importHeader + "harbour BANK,insurer,new@harbour.example\nNorth College,school,office@north.example\n"
)

func (f fixture) importInstitutions(query, content string) oapi.ImportResult {
	f.T.Helper()
	return testserver.Decode[oapi.ImportResult](f.admin.PostFile(importPath+query, "institutions.csv", []byte(content)))
}

func (f fixture) readInstitutionList() string {
	f.T.Helper()
	return string(f.admin.Get("/admin/institutions").ExpectSuccess().Body)
}

func TestADryRunDescribesTheImportAndChangesNothing(t *testing.T) {
	f := startFixture(t)
	before := f.readInstitutionList()
	result := f.importInstitutions("?dryRun=true", importFile+"City Water,bank,"+f.utility.Email)

	testserver.ExpectEqual(t, "result", result, oapi.ImportResult{
		CreatedCount: 1, UpdatedCount: 1, UnchangedCount: 1,
		Changes: []oapi.ImportChange{
			{
				Row: 2, Action: oapi.ImportActionUpdate, Name: "Harbour Bank", Category: oapi.InstitutionCategoryInsurer,
				Email: "new@harbour.example", PreviousEmail: &f.bank.Email, InstitutionID: &f.bank.ID,
			},
			{Row: 3, Action: oapi.ImportActionCreate, Name: "North College", Category: oapi.InstitutionCategorySchool, Email: "office@north.example"},
		},
	})
	testserver.ExpectEqual(t, "institutions", f.readInstitutionList(), before)
}

func TestAnImportAddsNewNames(t *testing.T) {
	f := startFixture(t)
	f.importInstitutions("", importFile)
	testserver.ExpectEqual(t, "names", listInstitutionNames(f.requester, "/institutions"), []string{"City Water", "Harbour Bank", "North College"})
}

func TestAnImportUpdatesOnlyTheCategoryAndAddressOfAnExistingName(t *testing.T) {
	f := startFixture(t)
	expected := f.patchInstitution(f.bank.ID, oapi.InstitutionUpdate{Active: new(false), ReferenceLabel: new("IBAN")})
	f.importInstitutions("", importFile)

	expected.Category, expected.Email = oapi.InstitutionCategoryInsurer, "new@harbour.example"
	testserver.ExpectEqual(t, "institution", f.readInstitution(f.bank.ID), expected)
}

func TestImportingTwiceChangesNothing(t *testing.T) {
	f := startFixture(t)
	f.importInstitutions("", importFile)
	before := f.readInstitutionList()
	f.Clock.Advance(time.Hour)

	testserver.ExpectEqual(t, "result", f.importInstitutions("", importFile), oapi.ImportResult{UnchangedCount: 2, Changes: []oapi.ImportChange{}})
	testserver.ExpectEqual(t, "institutions", f.readInstitutionList(), before)
}

func TestConcurrentImportsCreateAnInstitutionOnce(t *testing.T) {
	f := startFixture(t)
	var first, second oapi.ImportResult
	testserver.RunConcurrently(
		func() { first = f.importInstitutions("", importFile) },
		func() { second = f.importInstitutions("", importFile) },
	)
	testserver.ExpectEqual(t, "total createdCount", first.CreatedCount+second.CreatedCount, 1)
}

func TestOneInvalidRowImportsNothing(t *testing.T) {
	f := startFixture(t)
	before := f.readInstitutionList()
	refusal := f.admin.PostFile(importPath, "institutions.csv", []byte(importFile+"Acme,bank,acme.example")).
		ExpectError(http.StatusUnprocessableEntity, apperror.ImportRowsInvalid)

	testserver.ExpectEqual(t, "rowErrors", refusal.RowErrors,
		[]apperror.RowError{{Row: 4, Column: "email", Code: apperror.FieldInvalid, Value: "acme.example"}})
	testserver.ExpectEqual(t, "institutions", f.readInstitutionList(), before)
}

func TestAnImportOverTwoMegabytesIsRefused(t *testing.T) {
	f := startFixture(t)
	f.admin.PostFile(importPath, "institutions.csv", []byte(importFile+strings.Repeat("\n", 2<<20))).
		ExpectError(http.StatusUnprocessableEntity, apperror.ImportTooLarge)
}

func TestTenThousandImportedInstitutionsAreListedFiveThousandAPage(t *testing.T) {
	f := startFixture(t)
	var content strings.Builder
	for index := range 10_000 {
		fmt.Fprintf(&content, "Bank %d,bank,bank%d@example.com\n", index, index)
	}
	testserver.ExpectEqual(t, "createdCount", f.importInstitutions("", importHeader+content.String()).CreatedCount, 10_000)
	testserver.ExpectEqual(t, "page size", len(listInstitutionNames(f.requester, "/institutions?limit=5000")), 5000)
}
