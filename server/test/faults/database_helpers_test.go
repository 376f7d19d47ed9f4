//go:build extended

package faults_test

import (
	"context"
	"sync"

	"github.com/jackc/pgx/v5"

	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/testserver"
)

func (d *deployment) executeSQL(statement string, arguments ...any) {
	d.t.Helper()
	_, err := d.database.Pool.Exec(d.t.Context(), statement, arguments...)
	testserver.RequireNoError(d.t, err)
}

// countRows counts the rows of source, which is the text after FROM.
func (d *deployment) countRows(source string, arguments ...any) int {
	d.t.Helper()
	var rowCount int
	err := d.database.Pool.QueryRow(d.t.Context(), "SELECT count(*) FROM "+source, arguments...).Scan(&rowCount)
	testserver.RequireNoError(d.t, err)
	return rowCount
}

func (d *deployment) waitForNoRows(source string, arguments ...any) {
	d.t.Helper()
	testserver.WaitUntil(d.t, "there is no row in "+source, func() bool { return d.countRows(source, arguments...) == 0 })
}

// pauseCall starts call, and returns once its transaction waits to write to table. The function that it returns
// lets the transaction continue, and waits for the response.
func (d *deployment) pauseCall(table string, call func() testserver.Response) (resumeCall func() testserver.Response) {
	d.t.Helper()
	transaction, err := d.database.Pool.Begin(d.t.Context())
	testserver.RequireNoError(d.t, err)
	_, err = transaction.Exec(d.t.Context(), "LOCK TABLE "+table+" IN SHARE MODE")
	testserver.RequireNoError(d.t, err)

	responses := make(chan testserver.Response, 1)
	go func() {
		defer close(responses)
		responses <- call()
	}()
	resumeCall = sync.OnceValue(func() testserver.Response {
		_ = transaction.Rollback(context.Background()) // A failure also releases the lock.
		return <-responses
	})
	d.t.Cleanup(func() { resumeCall() })
	testserver.WaitUntil(d.t, "the call waits for "+table, func() bool {
		return d.countRows(`pg_locks JOIN pg_database ON pg_database.oid = database
			WHERE datname = current_database() AND relation = $1::text::regclass AND NOT granted`, table) > 0
	})
	return resumeCall
}

// dropConnections terminates the server's connections to this test's database, and waits until they are gone.
func (d *deployment) dropConnections() {
	d.t.Helper()
	d.executeSQL(`SELECT pg_terminate_backend(pid, timeout => 60000) FROM pg_stat_activity
		WHERE datname = current_database() AND application_name = $1`, serverApplicationName)
}

// startDatabaseOutage drops the server's connections, and makes this test's database refuse new ones.
func (d *deployment) startDatabaseOutage() (endOutage func()) {
	d.t.Helper()
	// PostgreSQL refuses this change from a connection to the same database.
	config := d.database.Pool.Config().ConnConfig
	databaseName := config.Database
	config.Database = "postgres"
	connection, err := pgx.ConnectConfig(d.t.Context(), config)
	testserver.RequireNoError(d.t, err)
	d.t.Cleanup(func() { _ = connection.Close(context.Background()) })
	allowConnections := func(value string) {
		_, err := connection.Exec(d.t.Context(), "ALTER DATABASE "+databaseName+" ALLOW_CONNECTIONS "+value)
		testserver.RequireNoError(d.t, err)
	}
	allowConnections("false")
	d.dropConnections()
	return func() { allowConnections("true") }
}

// skipRescueDelay leaves the jobs and the leadership of a killed process as they would be an hour later.
// No process may be running.
func (d *deployment) skipRescueDelay() {
	d.t.Helper()
	d.executeSQL("UPDATE river_job SET attempted_at = attempted_at - interval '1 hour' WHERE state = 'running'")
	d.executeSQL("DELETE FROM river_leader")
}

// runPeriodicJob has the server run a periodic job now, and waits for it.
func (d *deployment) runPeriodicJob(name string) {
	d.t.Helper()
	d.executeSQL(`INSERT INTO river_job (kind, args, max_attempts) VALUES ($1, '{}', 1)`, name)
	d.waitForNoRows("river_job WHERE kind = $1 AND finalized_at IS NULL", name)
}

// waitForEmailJobs returns once no email can be sent any more, so that a test can count them.
func (d *deployment) waitForEmailJobs() {
	d.t.Helper()
	d.waitForNoRows("river_job WHERE kind LIKE '%email' AND finalized_at IS NULL")
}

// expectConsistentRequests checks the invariants that relate requests to the other tables.
func (d *deployment) expectConsistentRequests() {
	d.t.Helper()
	for violation, source := range map[string]string{
		"users with several open requests": `(SELECT FROM requests WHERE status IN ('pending', 'in_review')
			GROUP BY user_id HAVING count(*) > 1) duplicates`,
		"reviews of a non-admin or of the requester": `requests JOIN users ON users.id = assigned_admin_id
			WHERE status = 'in_review' AND (role <> 'admin' OR users.id = user_id)`,
		"requests without one notice per approved institution": `submitted_requests requests
			WHERE (SELECT count(*) FROM notices WHERE request_id = requests.id AND kind IN ('original', 'correction'))
				<> CASE WHEN status = 'approved' THEN jsonb_array_length(content -> 'institutionIds') ELSE 0 END`,
		"requests without one audit event per version": `requests WHERE version <>
			(SELECT count(*) FROM audit_events WHERE request_id = requests.id AND action IN ('submitted', 'resubmitted'))`,
		"requests without one audit event per approval": `requests WHERE (status = 'approved')::int <>
			(SELECT count(*) FROM audit_events WHERE request_id = requests.id AND action = 'approved')`,
		"requests that lack a version": `requests WHERE
			version <> (SELECT count(*) FROM request_versions WHERE request_id = requests.id)`,
		"requests that lack a document": `requests JOIN request_versions ON request_id = requests.id AND request_versions.version = requests.version
			WHERE cardinality(document_ids) <>
			(SELECT count(*) FROM documents WHERE documents.id = ANY(document_ids) AND submitted)`,
	} {
		testserver.ExpectEqual(d.t, "number of "+violation, d.countRows(source), 0)
	}
	for status, count := range d.getQueueCounts() {
		testserver.ExpectEqual(d.t, "queue count of "+string(status), count, d.countRows("requests WHERE status = $1", status))
	}
}

func (d *deployment) getQueueCounts() map[oapi.RequestStatus]int {
	d.t.Helper()
	counts := testserver.Decode[oapi.QueueCounts](d.admin.Get("/admin/requests/counts"))
	return map[oapi.RequestStatus]int{
		oapi.RequestStatusPending:  counts.Pending,
		oapi.RequestStatusInReview: counts.InReview,
		oapi.RequestStatusApproved: counts.Approved,
		oapi.RequestStatusRejected: counts.Rejected,
	}
}
