package api_test

import (
	"context"
	"slices"
	"testing"

	"github.com/jackc/pgx/v5"

	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/testdatabase"
	"readdress.app/server/test/testserver"
)

// migrateTwoMoves migrates a user's requests RA-1 and the later RA-2, each with a failed notification to one
// institution, after it has run changeSQL on them.
func migrateTwoMoves(t *testing.T, changeSQL string) *pgx.Conn {
	t.Helper()
	t.Parallel()
	connection, err := pgx.Connect(t.Context(), testdatabase.CreateEmpty(t))
	testserver.RequireNoError(t, err)
	t.Cleanup(func() { _ = connection.Close(context.Background()) })
	testdatabase.ApplyMigrations(t, connection, 1, 7)
	_, err = connection.Exec(t.Context(), `
		INSERT INTO users (id, email, created_at) VALUES (gen_random_uuid(), 'maya@example.com', now());
		INSERT INTO institutions SELECT id, 'Bank', 'bank', 'bank', email, NULL, true, id, now() FROM users;
		INSERT INTO requests (id, user_id, status, reference_code, effective_date, submitted_at, decided_at, created_at, updated_at)
		SELECT gen_random_uuid(), id, 'approved', 'RA-' || day, now(), now(), now() + day * interval '1 day', now(), now()
		FROM users, generate_series(1, 2) AS day;
		INSERT INTO notifications (id, request_id, institution_id, status, attach_documents, updated_at)
		SELECT id, id, user_id, 'failed', false, now() FROM requests;`+changeSQL)
	testserver.RequireNoError(t, err)
	testdatabase.ApplyMigrations(t, connection, 12, 12)
	return connection
}

func queryStrings(t *testing.T, connection *pgx.Conn, query string) []string {
	t.Helper()
	rows, _ := connection.Query(t.Context(), query)
	values, err := pgx.CollectRows(rows, pgx.RowTo[string])
	testserver.RequireNoError(t, err)
	return values
}

func TestMigrationSupersedesTheNoticeOfAnEarlierMove(t *testing.T) {
	connection := migrateTwoMoves(t, "")
	actual := queryStrings(t, connection, `
		SELECT concat_ws(' ', reference_code, (superseded_at IS NOT NULL)::text, is_archived::text)
		FROM notices JOIN deliveries ON notice_id = notices.id ORDER BY reference_code`)
	testserver.ExpectEqual(t, "superseded and archived", actual, []string{"RA-1 true true", "RA-2 false false"})
}

func TestMigrationDiscardsOnlyTheResponsesBeforeARevocation(t *testing.T) {
	connection := migrateTwoMoves(t, `
		UPDATE notifications SET institution_response = 'updated', responded_at = now();
		INSERT INTO audit_events (request_id, institution_id, action, note, version, at)
		SELECT id, user_id, action::audit_action, note, 1, now()
		FROM requests, (VALUES
			(1, 'institution_responded', 'customer_not_found'), (2, 'notice_revoked', NULL), (3, 'institution_responded', 'updated')
		) events (position, action, note)
		WHERE reference_code = 'RA-2' ORDER BY position`)
	actual := queryStrings(t, connection,
		"SELECT concat_ws(' ', response, is_discarded::text) FROM audit_events WHERE response IS NOT NULL ORDER BY sequence")
	testserver.ExpectEqual(t, "responses", actual, []string{"customer_not_found true", "updated false"})
}

func TestNoticeSentBeforeAnUpgradeCanBounce(t *testing.T) {
	f := startUpgradedFixture(t)
	notifications := f.admin.GetReview(f.recording.RequestIDs.Approved).Notifications
	index := slices.IndexFunc(notifications, func(n oapi.Notification) bool { return n.Status == oapi.NotificationStatusSent })
	f.recordBounce(*notifications[index].ProviderMessageID)

	bounced := f.admin.GetReview(f.recording.RequestIDs.Approved).Notifications[index]
	testserver.ExpectEqual(t, "failureCause", bounced.FailureCause, new(oapi.FailureCauseBounced))
}
