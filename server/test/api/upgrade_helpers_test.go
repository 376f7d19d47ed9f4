package api_test

import (
	"encoding/json"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"readdress.app/server/internal/app"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/test/testdatabase"
	"readdress.app/server/test/testserver"
)

const format1Directory = "../../../testdata/format-1"

// format1Recording is recording.json: what the server of format version 1 issued and answered.
type format1Recording struct {
	Now           time.Time
	SessionSecret string
	// Tokens is keyed by the account's email address.
	Tokens              map[string]string
	DeletedAccountToken string
	NoticePaths         struct{ Sent, Answered, Revoked, DeletedAccount string }
	RequestIDs          struct{ Approved, Rejected, InReview, Pending, QueuedNotice, RetryingNotice uuid.UUID }
	// ErasedDocumentID has no row, and its files wait for their removal job.
	ErasedDocumentID uuid.UUID
	Responses        []struct {
		Account, Path string
		Body          any
	}
	Downloads []struct{ Account, Path, SHA256 string }
}

// upgradedFixture is a running server on the migrated data of format version 1.
type upgradedFixture struct {
	fixture
	recording        format1Recording
	storageDirectory string
}

// startUpgradedFixture also marks the test as parallel.
func startUpgradedFixture(t *testing.T) upgradedFixture {
	t.Helper()
	t.Parallel()
	f := upgradedFixture{storageDirectory: t.TempDir()}
	testserver.RequireNoError(t, json.Unmarshal(readFormat1File(t, "recording.json"), &f.recording))
	testserver.RequireNoError(t, os.CopyFS(f.storageDirectory, os.DirFS(filepath.Join(format1Directory, "storage"))))

	databaseURL := restoreFormat1Database(t)
	database, err := postgres.Open(t.Context(), databaseURL)
	testserver.RequireNoError(t, err)
	defer database.Close()
	testserver.RequireNoError(t, database.Migrate(t.Context()))

	f.Server = testserver.Start(t,
		testserver.WithEnvironment("DATABASE_URL", databaseURL),
		testserver.WithEnvironment("STORAGE_DIRECTORY", f.storageDirectory),
		testserver.WithEnvironment("SESSION_SECRET", f.recording.SessionSecret),
		// The queued jobs start with the server, so the clock is fixed before it.
		testserver.WithDependencies(func(dependencies *app.Dependencies) {
			dependencies.Now = func() time.Time { return f.recording.Now }
		}))
	f.admin = f.resumeSession("jordan.lee@example.com")
	f.requester = f.resumeSession("maya.okafor@example.com")
	return f
}

func readFormat1File(t *testing.T, fileName string) []byte {
	t.Helper()
	content, err := os.ReadFile(filepath.Join(format1Directory, fileName))
	testserver.RequireNoError(t, err)
	return content
}

// restoreFormat1Database returns the URL of a new database with the dump, in which every job is due.
func restoreFormat1Database(t *testing.T) string {
	t.Helper()
	databaseURL := testdatabase.CreateEmpty(t)
	connection, err := pgx.Connect(t.Context(), databaseURL)
	testserver.RequireNoError(t, err)
	defer connection.Close(t.Context())
	// River compares scheduled_at with the real time, and not with the server's clock.
	const makeJobsDue = "UPDATE public.river_job SET scheduled_at = now();"
	_, err = connection.Exec(t.Context(), string(readFormat1File(t, "database.sql"))+makeJobsDue)
	testserver.RequireNoError(t, err)
	return databaseURL
}

// resumeSession returns a client with the token that format version 1 issued to email.
func (f upgradedFixture) resumeSession(email string) *testserver.Client {
	client := f.CreateAnonymousClient()
	client.Token, client.Email = f.recording.Tokens[email], email
	return client
}

// removeAddedFields deletes from the decoded JSON value actual each object field that recorded lacks.
func removeAddedFields(actual, recorded any) {
	switch actual := actual.(type) {
	case map[string]any:
		recordedObject, _ := recorded.(map[string]any)
		for name, value := range actual {
			if recordedValue, found := recordedObject[name]; found {
				removeAddedFields(value, recordedValue)
			} else {
				delete(actual, name)
			}
		}
	case []any:
		recordedItems, _ := recorded.([]any)
		for index := range min(len(actual), len(recordedItems)) {
			removeAddedFields(actual[index], recordedItems[index])
		}
	}
}
