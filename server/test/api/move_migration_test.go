package api_test

import (
	"context"
	"testing"

	"github.com/jackc/pgx/v5"

	"readdress.app/server/test/testdatabase"
	"readdress.app/server/test/testserver"
)

// migrateRequestHistory migrates one user's requests. historySQL is a VALUES list of (day, status, new city), and each
// request's reference code is its day.
func migrateRequestHistory(t *testing.T, historySQL string) *pgx.Conn {
	t.Helper()
	t.Parallel()
	connection, err := pgx.Connect(t.Context(), testdatabase.CreateEmpty(t))
	testserver.RequireNoError(t, err)
	t.Cleanup(func() { _ = connection.Close(context.Background()) })
	testdatabase.ApplyMigrations(t, connection, 1, 7)
	_, err = connection.Exec(t.Context(), `
		INSERT INTO users (id, email, created_at) VALUES (gen_random_uuid(), 'maya@example.com', now());
		INSERT INTO requests (id, user_id, status, version, reference_code, new_address, effective_date, submitted_at, created_at, updated_at)
		SELECT gen_random_uuid(), id, status::request_status, 1, day, jsonb_build_object('city', city), now(),
			now() + day * interval '1 day', now(), now()
		FROM users, (VALUES `+historySQL+`) history (day, status, city)`)
	testserver.RequireNoError(t, err)
	testdatabase.ApplyMigrations(t, connection, 15, 15)
	return connection
}

func listFirstReferenceCodes(t *testing.T, connection *pgx.Conn) []string {
	t.Helper()
	return queryStrings(t, connection,
		"SELECT first.reference_code FROM requests JOIN requests first ON first.id = requests.move_id ORDER BY requests.submitted_at")
}

func TestMigrationJoinsRepeatedAddressesIntoOneMove(t *testing.T) {
	connection := migrateRequestHistory(t, "(1, 'approved', 'Bristol'), (2, 'withdrawn', 'York'), (3, 'approved', 'BRISTOL'), (4, 'pending', 'Bristol')")
	testserver.ExpectEqual(t, "first requests", listFirstReferenceCodes(t, connection), []string{"1", "2", "1", "1"})
}

func TestMigrationStartsNewMoveOnReturnToEarlierAddress(t *testing.T) {
	connection := migrateRequestHistory(t, "(1, 'approved', 'Bristol'), (2, 'approved', 'York'), (3, 'approved', 'Bristol')")
	testserver.ExpectEqual(t, "first requests", listFirstReferenceCodes(t, connection), []string{"1", "2", "3"})
}

func TestUpgradedRequestIsFoundAsSimilar(t *testing.T) {
	f := startUpgradedFixture(t)
	original := f.admin.GetReview(f.recording.RequestIDs.Pending)
	impostor := f.CreateUser(original.RequesterName)
	submission := impostor.PrepareSubmission(original.InstitutionIDs...)
	submission.CurrentAddress = original.CurrentAddress
	testserver.ExpectEqual(t, "requestId", f.listSimilarRequestWarnings(impostor.Submit(submission))[0].RequestID, &original.ID)
}
