package api_test

import (
	"net/url"
	"testing"

	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/testserver"
)

func formatImportRow(name, email string) string { return name + ",bank," + email + "\n" }

func TestRowWithOtherDiacriticsAndAddressIsCreatedAsSimilar(t *testing.T) {
	f := startFixture(t)
	for existingName, importedName := range map[string]string{
		"かき銀行": "かぎ銀行", "Ngân hàng Hòa": "Ngân hàng Hóa", "Đông Á": "Dông Á", "ธนาคารใหม่": "ธนาคารใหม", "Чайка": "Чаика",
	} {
		existing := f.admin.CreateInstitution(existingName)
		result := f.importInstitutions("", importHeader+formatImportRow(importedName, "other@example.com"))

		testserver.ExpectEqual(t, "counts", getImportCounts(result), importCounts{Created: 1})
		testserver.ExpectEqual(t, "similarName", result.Changes[0].SimilarName, &existingName)
		testserver.ExpectEqual(t, "existing institution", f.readInstitution(existing.ID), existing)
	}
}

func TestRowWithTheSameAddressUpdatesTheSpelling(t *testing.T) {
	f := startFixture(t)
	for existingName, importedName := range map[string]string{
		"Credit Nord": "Crédit Nord", "NORTH BANK": "North Bank", "St Annes": "St Anne’s",
	} {
		existing := f.admin.CreateInstitution(existingName)
		result := f.importInstitutions("", importHeader+formatImportRow(importedName, existing.Email))

		testserver.ExpectEqual(t, "previousName", result.Changes[0].PreviousName, &existingName)
		testserver.ExpectEqual(t, "name", f.readInstitution(existing.ID).Name, importedName)
	}
}

func TestRowInAnotherCaseUpdatesTheAddressOnce(t *testing.T) {
	f := startFixture(t)
	content := importHeader + formatImportRow("HARBOUR BANK", "new@harbour.example")
	testserver.ExpectEqual(t, "first import", getImportCounts(f.importInstitutions("", content)), importCounts{Updated: 1})
	testserver.ExpectEqual(t, "second import", getImportCounts(f.importInstitutions("", content)), importCounts{Unchanged: 1})
}

func TestSimilarNamesInOneFileAreTwoInstitutions(t *testing.T) {
	f := startFixture(t)
	content := importHeader + formatImportRow("かき銀行", "post@kaki.example") + formatImportRow("かぎ銀行", "post@kagi.example")
	testserver.ExpectEqual(t, "similarName", f.importInstitutions("", content).Changes[1].SimilarName, new("かき銀行"))
	testserver.ExpectEqual(t, "second import", getImportCounts(f.importInstitutions("", content)), importCounts{Unchanged: 2})
}

func TestImportRepairsAnAddressThatASimilarNameOverwrote(t *testing.T) {
	f := startFixture(t)
	kaki := f.admin.CreateInstitution("かき銀行")
	result := f.importInstitutions("", importHeader+formatImportRow("かぎ銀行", kaki.Email)+formatImportRow("かき銀行", "post@kaki.example"))

	testserver.ExpectEqual(t, "counts", getImportCounts(result), importCounts{Created: 1, Updated: 1})
	kaki.Email = "post@kaki.example"
	testserver.ExpectEqual(t, "institution", f.readInstitution(kaki.ID), kaki)
}

func TestSimilarNamesAreAllFoundAndPaged(t *testing.T) {
	f := startFixture(t)
	f.admin.CreateInstitution("Banco Peña")
	f.admin.CreateInstitution("Banco Pena")

	for _, path := range []string{"/institutions?limit=1", "/admin/institutions?query=pena&limit=1"} {
		firstPage := testserver.Decode[oapi.InstitutionPage](f.admin.Get(path))
		names := append(listInstitutionNames(f.admin, path+"&cursor="+url.QueryEscape(*firstPage.NextCursor)), firstPage.Items[0].Name)
		testserver.ExpectEqual(t, path, names, []string{"Banco Peña", "Banco Pena"})
	}
}

func TestInstitutionsOfFormatVersion1KeepTheirIdentity(t *testing.T) {
	f := startUpgradedFixture(t)
	result := f.importInstitutions("", importHeader+
		formatImportRow("かき銀行", "post@kaki.example")+
		formatImportRow("かぎ銀行", "post@kagi.example")+
		formatImportRow("CRÉDIT DU PORT", "new@credit-port.example"))
	testserver.ExpectEqual(t, "counts", getImportCounts(result), importCounts{Created: 1, Updated: 1, Unchanged: 1})
}
