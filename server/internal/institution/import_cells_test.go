package institution

import (
	"strings"
	"testing"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/postgres/db"
)

func TestEmailCellIsReadInMailAndSpreadsheetFormats(t *testing.T) {
	for _, cell := range []string{
		"Fenn Records <post@fenn.example>", "<post@fenn.example>", `"Fenn, Records" <post@fenn.example>;`,
		"'post@fenn.example' <post@fenn.example>", "post@fenn.example<mailto:post@fenn.example>",
		"mailto:post@fenn.example", "MAILTO:post%40fenn.example?subject=Move", "post@fenn.example;", `"post@fenn.example, "`,
		"'post@fenn.example", "’post@fenn.example", "'post@fenn.example'",
	} {
		expectEqual(t, cell, parseFile(t, headerLine+"Fenn,bank,"+cell).rows[0].institution.Email, "post@fenn.example")
	}
}

func TestApostropheWithinAnAddressIsKept(t *testing.T) {
	expectEqual(t, "rows", formatRows(parseFile(t, headerLine+"'t Hoekje,other,o'neill@hoekje.example")),
		[]string{"'t Hoekje|other|o'neill@hoekje.example"})
}

func TestCellWithTwoAddressesIsRefused(t *testing.T) {
	for _, cell := range []string{
		"a@fenn.example; b@fenn.example", "A <a@fenn.example>; B <b@fenn.example>", "a@fenn.example; B <b@fenn.example>",
		"mailto:a@fenn.example;b@fenn.example",
	} {
		expectEqual(t, cell, expectImportError(t, headerLine+"Fenn,bank,"+cell, apperror.ImportRowsInvalid).RowErrors[0].Column, "email")
	}
}

func TestEveryPluralCategoryIsRead(t *testing.T) {
	for expected, labels := range map[db.InstitutionCategory][]string{
		"bank": {"Banks", "Bancos"}, "insurer": {"Insurers", "Aseguradoras"}, "employer": {"Employers", "Empresas"},
		"government": {"Governments", "Administraciones"}, "utility": {"Utilities", "Suministros"},
		"school": {"Schools", "Centros educativos"}, "other": {"Others", "Otras"},
	} {
		for _, label := range labels {
			expectEqual(t, label, parseCategory(label), expected)
		}
	}
}

func TestNameThatASpreadsheetReplacedIsRefused(t *testing.T) {
	for expected, names := range map[apperror.RowErrorCause][]string{
		apperror.CauseFormulaError:  {"#N/A", "#REF!", "#DIV/0!", "#NAME?", "#¿NOMBRE?", "#¡VALOR!", "#N/D", "#NV", "#Н/Д", "#####", "Err:502"},
		apperror.CauseQuestionMarks: {"????", "Bank ?od? Przyk?ad", "Bank Gda?sk", "ABC??", "Bank ?"},
	} {
		for _, name := range names {
			appError := expectImportError(t, headerLine+name+",bank,a@example.com", apperror.ImportRowsInvalid)
			expectEqual(t, name, appError.RowErrors[0].Cause, expected)
		}
	}
}

func TestQuestionMarksAreRefusedWithTheAdviceToChooseTheWorkbook(t *testing.T) {
	message := expectImportError(t, headerLine+"????,bank,a@example.com", apperror.ImportRowsInvalid).Message
	if !strings.Contains(message, "choose the .xlsx workbook") {
		t.Errorf("message = %q", message)
	}
}

func TestNameMayHaveANumberSignOrEndAWordWithAQuestionMark(t *testing.T) {
	for _, name := range []string{"#1 Bank", "Which?", "Guess? Ltd", "¿Qué Seguro?"} {
		expectEqual(t, name, parseFile(t, headerLine+name+",bank,a@example.com").rows[0].institution.Name, name)
	}
}
