package api_test

import (
	"errors"
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/xuri/excelize/v2"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/testserver"
)

const (
	importPath   = "/admin/institutions/import"
	importHeader = "name,category,email\n"
	importFile   = importHeader + "Harbour Bank,insurer,new@harbour.example\nNorth College,school,office@north.example\n"
)

func (f fixture) importInstitutions(query, content string) oapi.ImportResult {
	f.T.Helper()
	return testserver.Decode[oapi.ImportResult](f.admin.PostFile(importPath+query, "institutions.csv", []byte(content)))
}

type importCounts struct{ Created, Updated, Unchanged int }

func getImportCounts(result oapi.ImportResult) importCounts {
	return importCounts{result.CreatedCount, result.UpdatedCount, result.UnchangedCount}
}

func (f fixture) readInstitutionList() string {
	f.T.Helper()
	return string(f.admin.Get("/admin/institutions").ExpectSuccess().Body)
}

func TestDryRunDescribesTheImportAndChangesNothing(t *testing.T) {
	f := startFixture(t)
	before := f.readInstitutionList()
	result := f.importInstitutions("?dryRun=true", importFile+"City Water,bank,"+f.utility.Email)

	testserver.ExpectEqual(t, "result", result, oapi.ImportResult{
		CreatedCount: 1, UpdatedCount: 1, UnchangedCount: 1,
		DeactivatedRows: []oapi.ImportRow{}, IgnoredColumns: []string{}, IgnoredSheets: []string{},
		Changes: []oapi.ImportChange{
			{
				ImportRow: oapi.ImportRow{Row: 2, Name: "Harbour Bank", Category: oapi.InstitutionCategoryInsurer, Email: "new@harbour.example"},
				Action:    oapi.ImportActionUpdate, PreviousEmail: &f.bank.Email, InstitutionID: &f.bank.ID,
			},
			{
				ImportRow: oapi.ImportRow{Row: 3, Name: "North College", Category: oapi.InstitutionCategorySchool, Email: "office@north.example"},
				Action:    oapi.ImportActionCreate,
			},
		},
	})
	testserver.ExpectEqual(t, "institutions", f.readInstitutionList(), before)
}

func TestImportAddsNewNames(t *testing.T) {
	f := startFixture(t)
	f.importInstitutions("", importFile)
	testserver.ExpectEqual(t, "names", listInstitutionNames(f.requester, "/institutions"), []string{"City Water", "Harbour Bank", "North College"})
}

func TestImportUpdatesOnlyTheCategoryAndAddressOfAnExistingName(t *testing.T) {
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

	testserver.ExpectEqual(t, "counts", getImportCounts(f.importInstitutions("", importFile)), importCounts{Unchanged: 2})
	testserver.ExpectEqual(t, "institutions", f.readInstitutionList(), before)
}

func TestConcurrentImportsCreateAnInstitutionOnce(t *testing.T) {
	f := startFixture(t)
	responses := testserver.RepeatConcurrently(2, func(int) testserver.Response {
		return f.admin.PostFile(importPath, "institutions.csv", []byte(importFile))
	})
	first, second := testserver.Decode[oapi.ImportResult](responses[0]), testserver.Decode[oapi.ImportResult](responses[1])
	testserver.ExpectEqual(t, "total createdCount", first.CreatedCount+second.CreatedCount, 1)
}

func TestPreviewNamesDeactivatedInstitutionsWhetherOrNotTheyChange(t *testing.T) {
	f := startFixture(t)
	f.patchInstitution(f.bank.ID, oapi.InstitutionUpdate{Active: new(false)})
	f.patchInstitution(f.utility.ID, oapi.InstitutionUpdate{Active: new(false)})
	result := f.importInstitutions("?dryRun=true", importFile+"City Water,bank,"+f.utility.Email)

	testserver.ExpectEqual(t, "deactivatedRows", result.DeactivatedRows, []oapi.ImportRow{
		{Row: 2, Name: "Harbour Bank", Category: oapi.InstitutionCategoryInsurer, Email: "new@harbour.example"},
		{Row: 4, Name: "City Water", Category: oapi.InstitutionCategoryBank, Email: f.utility.Email},
	})
}

func TestWorkbookIsImportedAndItsIgnoredPartsAreNamed(t *testing.T) {
	f := startFixture(t)
	workbook := excelize.NewFile()
	_, err := workbook.NewSheet("Notes")
	testserver.RequireNoError(t, errors.Join(err,
		workbook.SetSheetRow("Sheet1", "A1", &[]string{"Institution", "Phone", "Type", "Email"}),
		workbook.SetSheetRow("Sheet1", "A2", &[]string{"Bank Łódź", "555 0199", "Banks", "biuro@lodz.example"})))
	content, err := workbook.WriteToBuffer()
	testserver.RequireNoError(t, err)

	result := testserver.Decode[oapi.ImportResult](f.admin.PostFile(importPath, "institutions.xlsx", content.Bytes()))
	testserver.ExpectEqual(t, "ignored parts", [][]string{result.IgnoredColumns, result.IgnoredSheets}, [][]string{{"Phone"}, {"Notes"}})
	testserver.ExpectEqual(t, "names", listInstitutionNames(f.requester, "/institutions"), []string{"Bank Łódź", "City Water", "Harbour Bank"})
}

func TestImportWithAnInvalidRowChangesNothing(t *testing.T) {
	f := startFixture(t)
	before := f.readInstitutionList()
	appError := f.admin.PostFile(importPath, "institutions.csv", []byte(importFile+"Acme,bank,acme.example")).
		ExpectError(http.StatusUnprocessableEntity, apperror.ImportRowsInvalid)

	testserver.ExpectEqual(t, "rowErrors", appError.RowErrors,
		[]apperror.RowError{{Row: 4, Column: "email", Code: apperror.FieldInvalid, Value: "acme.example"}})
	testserver.ExpectEqual(t, "institutions", f.readInstitutionList(), before)
}

func TestImportOverTwoMegabytesIsRefused(t *testing.T) {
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
