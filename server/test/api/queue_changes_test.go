package api_test

import (
	"strings"
	"testing"

	"github.com/google/uuid"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/testserver"
)

func TestQueueChangesHoldsKnownRowsAndCounts(t *testing.T) {
	f := startFixture(t)
	request := f.submitRequest()
	f.CreateUser("Sam Reed").SubmitRequest(f.bank.ID)

	changes := testserver.Decode[oapi.QueueChanges](f.admin.Get("/admin/requests/changes?ids=" + request.ID.String() + "," + uuid.NewString()))

	testserver.ExpectEqual(t, "row count", len(changes.Items), 1)
	testserver.ExpectEqual(t, "row id", changes.Items[0].ID, request.ID)
	testserver.ExpectEqual(t, "pending count", changes.Counts.Pending, 2)
}

func TestQueueChangesRefusesOver100IDs(t *testing.T) {
	f := startFixture(t)
	ids := uuid.NewString() + strings.Repeat(","+uuid.NewString(), 100)

	f.admin.Get("/admin/requests/changes?ids="+ids).ExpectFieldError("ids", apperror.FieldTooMany)
}
