package api_test

import (
	"testing"

	"github.com/jackc/pgx/v5"

	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/testdatabase"
	"readdress.app/server/test/testserver"
)

func (f fixture) submitBankReference() oapi.RequestDetail {
	submission := f.requester.PrepareSubmission(f.bank.ID, f.utility.ID)
	submission.CustomerReferences = map[string]string{f.bank.ID.String(): "00482211"}
	return f.requester.Submit(submission)
}

func TestInstitutionWithoutALabelListsThatOfItsCategory(t *testing.T) {
	f := startFixture(t)
	f.patchInstitution(f.bank.ID, oapi.InstitutionUpdate{Category: new(oapi.InstitutionCategoryInsurer)})
	f.patchInstitution(f.utility.ID, oapi.InstitutionUpdate{Active: new(false)})
	listed := testserver.Decode[oapi.InstitutionPage](f.requester.Get("/institutions")).Items
	testserver.ExpectEqual(t, "resolvedReferenceLabel", listed[0].ResolvedReferenceLabel, new("Policy number"))
}

func TestSubmitStoresTheLabelOfEachCustomerReference(t *testing.T) {
	f := startFixture(t)
	expected := &map[string]string{f.bank.ID.String(): "Account number"}
	testserver.ExpectEqual(t, "referenceLabels", f.submitBankReference().ReferenceLabels, expected)
}

func TestRequestKeepsItsLabelWhenTheInstitutionChangesIt(t *testing.T) {
	f := startFixture(t)
	f.patchInstitution(f.bank.ID, oapi.InstitutionUpdate{ReferenceLabel: new("Roll number")})
	request := f.submitBankReference()
	f.patchInstitution(f.bank.ID, oapi.InstitutionUpdate{ReferenceLabel: new("IBAN")})
	expected := &map[string]string{f.bank.ID.String(): "Roll number"}
	testserver.ExpectEqual(t, "referenceLabels", f.requester.GetRequest(request.ID).ReferenceLabels, expected)
}

func TestSpanishNoticePageTranslatesOnlyADefaultLabel(t *testing.T) {
	for storedLabel, expected := range map[string]string{"": "Número de cuenta", "Roll number": "Roll number"} {
		t.Run(expected, func(t *testing.T) {
			f := startFixture(t)
			f.patchInstitution(f.bank.ID, oapi.InstitutionUpdate{ReferenceLabel: &storedLabel})
			f.admin.ApproveRequest(f.submitBankReference().ID)
			path := noticePathPattern.FindString(f.waitForEmailTo(f.bank.Email, 1).Text)

			page := f.CreateAnonymousClient().WithHeader("Accept-Language", "es").Get(path)

			expectSubstrings(t, string(page.Body), expected)
		})
	}
}

func TestMigrationLabelsTheReferencesOfExistingRequests(t *testing.T) {
	t.Parallel()
	const id = "00000000-0000-4000-8000-000000000001"
	connection, err := pgx.Connect(t.Context(), testdatabase.CreateEmpty(t))
	if err != nil {
		t.Fatal(err)
	}
	defer connection.Close(t.Context())
	testdatabase.ApplyMigrations(t, connection, 1, 6)
	_, err = connection.Exec(t.Context(), `
		INSERT INTO users (id, email, created_at) VALUES ('`+id+`', 'maya@example.com', now());
		INSERT INTO institutions SELECT id, 'Bank', 'bank', 'bank', email, NULL, true, id, now() FROM users;
		INSERT INTO requests (id, user_id, customer_references, created_at, updated_at)
		SELECT id, id, jsonb_build_object(id, '00482211'), now(), now() FROM users;
		INSERT INTO earlier_versions
		SELECT id, 1, '', '{}', '{}', now(), '{}', '{}', customer_references, NULL, NULL, NULL, now() FROM requests`)
	if err != nil {
		t.Fatal(err)
	}

	testdatabase.ApplyMigrations(t, connection, 7, 7)

	var labels []map[string]string
	err = connection.QueryRow(t.Context(), `
		SELECT jsonb_build_array(requests.reference_labels, earlier_versions.reference_labels)
		FROM requests, earlier_versions`).Scan(&labels)
	if err != nil {
		t.Fatal(err)
	}
	testserver.ExpectEqual(t, "labels", labels, []map[string]string{{id: "Account number"}, {id: "Account number"}})
}
