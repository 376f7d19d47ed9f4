package api_test

import (
	"context"
	"fmt"
	"strings"
	"sync/atomic"
	"testing"

	"github.com/go-chi/chi/v5"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"readdress.app/server/internal/app"
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/test/smtpsink"
	"readdress.app/server/test/testdatabase"
	"readdress.app/server/test/testserver"
)

// queryCounter is a pgx tracer that counts the queries of HTTP handlers, and not those of jobs or pushes.
type queryCounter struct{ queryCount atomic.Int64 }

func (c *queryCounter) addQueries(ctx context.Context, queryCount int) context.Context {
	if chi.RouteContext(ctx) != nil {
		c.queryCount.Add(int64(queryCount))
	}
	return ctx
}

func (c *queryCounter) TraceQueryStart(ctx context.Context, _ *pgx.Conn, data pgx.TraceQueryStartData) context.Context {
	// River skips its NOTIFY shortly after an earlier one, so that query depends on timing and not on the rows.
	if strings.Contains(data.SQL, "PGNotifyMany") {
		return ctx
	}
	return c.addQueries(ctx, 1)
}

func (c *queryCounter) TraceBatchStart(ctx context.Context, _ *pgx.Conn, data pgx.TraceBatchStartData) context.Context {
	return c.addQueries(ctx, data.Batch.Len())
}

func (*queryCounter) TraceQueryEnd(context.Context, *pgx.Conn, pgx.TraceQueryEndData)     {}
func (*queryCounter) TraceBatchQuery(context.Context, *pgx.Conn, pgx.TraceBatchQueryData) {}
func (*queryCounter) TraceBatchEnd(context.Context, *pgx.Conn, pgx.TraceBatchEndData)     {}

// countQueries fails the test if send runs no query, which would make any two counts equal.
func (c *queryCounter) countQueries(t *testing.T, send func()) int64 {
	t.Helper()
	c.queryCount.Store(0)
	send()
	if c.queryCount.Load() == 0 {
		t.Fatal("queryCount = 0, expected the tracer to see the call")
	}
	return c.queryCount.Load()
}

func startCountingFixture(t *testing.T) (fixture, *queryCounter) {
	t.Helper()
	counter := &queryCounter{}
	withOwnPool := testserver.WithEnvironment("DATABASE_URL", testdatabase.Create(t))
	return startFixture(t, withOwnPool, testserver.WithDependencies(func(dependencies *app.Dependencies) {
		database := dependencies.Database
		poolConfig := database.Pool.Config()
		poolConfig.ConnConfig.Tracer = counter
		pool, err := pgxpool.NewWithConfig(t.Context(), poolConfig)
		testserver.RequireNoError(t, err)
		database.Close()
		database.Pool, database.Queries = pool, db.New(pool)
	})), counter
}

func createInstitutions(f fixture, institutionCount int) []uuid.UUID {
	institutionIDs := make([]uuid.UUID, institutionCount)
	for index := range institutionIDs {
		institutionIDs[index] = f.admin.CreateInstitution(fmt.Sprint("Credit Union ", index)).ID
	}
	return institutionIDs
}

func TestReadsRunAsManyQueriesForManyRowsAsForOne(t *testing.T) {
	f, counter := startCountingFixture(t)
	countQueriesByRead := func(requestID uuid.UUID) map[string]int64 {
		counts := map[string]int64{
			"detail": counter.countQueries(t, func() { f.requester.GetRequest(requestID) }),
			"review": counter.countQueries(t, func() { f.admin.GetReview(requestID) }),
		}
		for client, paths := range map[*testserver.Client][]string{
			f.requester: {"/requests", "/institutions", "/me/export"},
			f.admin: {
				"/admin/requests?status=approved", "/admin/requests?query=maya", "/admin/requests/counts",
				"/admin/institutions", "/admin/notifications/failed",
			},
		} {
			for _, path := range paths {
				counts[path] = counter.countQueries(t, func() { client.Get(path).ExpectSuccess() })
			}
		}
		return counts
	}
	expected := countQueriesByRead(f.failNotice(smtpsink.RejectRecipient).RequestID)

	f.failNotice(smtpsink.RejectRecipient)
	request := f.admin.ApproveRequest(f.requester.SubmitRequest(createInstitutions(f, 5)...).ID)
	testserver.ExpectEqual(t, "query counts", countQueriesByRead(request.ID), expected)
}

func TestWritesRunAsManyQueriesForManyInstitutionsAsForOne(t *testing.T) {
	f, counter := startCountingFixture(t)
	countQueriesByWrite := func(institutionIDs ...uuid.UUID) map[string]int64 {
		submission := f.requester.PrepareSubmission(institutionIDs...)
		counts := map[string]int64{"submit": counter.countQueries(t, func() { f.requester.Submit(submission) })}
		f.admin.OpenRequest(submission.ID)
		counts["approve"] = counter.countQueries(t, func() {
			f.admin.Post(testserver.GetReviewPath(submission.ID)+"/approve", oapi.Approval{ExpectedVersion: 1}).ExpectSuccess()
		})
		return counts
	}
	expected := countQueriesByWrite(f.bank.ID)
	testserver.ExpectEqual(t, "query counts", countQueriesByWrite(createInstitutions(f, 5)...), expected)
}
