//go:build extended

package faults_test

import (
	"bytes"
	"io"
	"net/http"
	"strings"
	"testing"
	"time"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/samplefile"
	"readdress.app/server/test/testserver"
)

const oversizedBodyBytes = 30 << 20

func TestClientThatStallsInItsHeadersIsDisconnected(t *testing.T) {
	d := startDeployment(t)
	connection := d.openConnection()

	_, err := io.WriteString(connection, "GET /me HTTP/1.1\r\nHost: localhost\r\n")
	testserver.RequireNoError(t, err)

	if _, err := io.ReadAll(connection); err != nil {
		t.Errorf("the server did not close the connection: %v", err)
	}
}

func TestStalledUploadIsRefusedAndLeavesNoFile(t *testing.T) {
	d := startDeployment(t)
	upload := d.startRawUpload(samplefile.PDFOfSize("Bill", 1<<20))

	upload.sendBytes(100_000)

	appError := upload.readResponse().ExpectError(http.StatusUnprocessableEntity, apperror.MalformedRequest)
	expectSubstring(t, appError.Message, "did not arrive within 20s")
	testserver.ExpectEqual(t, "number of staged files", d.countStagedFiles(), 0)
}

func TestSlowUploadThatMakesProgressOutlastsTheTimeout(t *testing.T) {
	d := startDeployment(t)
	const chunkCount, chunkBytes = 22, 10_000
	content := samplefile.PDFOfSize("Bill", (chunkCount-1)*chunkBytes)
	upload := d.startRawUpload(content)

	for chunkTicks := time.Tick(time.Second); len(upload.unsentBody) > 0; {
		<-chunkTicks
		upload.sendBytes(chunkBytes)
	}

	expectDocumentContent(d.requester, testserver.Decode[oapi.Document](upload.readResponse()).ID, content)
}

func TestAbandonedUploadLeavesNoFile(t *testing.T) {
	d := startDeployment(t)
	upload := d.startRawUpload(samplefile.PDFOfSize("Bill", 1<<20))
	upload.sendBytes(100_000)

	testserver.RequireNoError(t, upload.connection.Close())

	testserver.WaitUntil(t, "the upload has ended", func() bool {
		return strings.Contains(d.readLog(d.getServer()), "POST /requests/{id}/documents")
	})
	testserver.ExpectEqual(t, "number of staged files", d.countStagedFiles(), 0)
}

func TestOversizedUploadIsRefusedBeforeItsBody(t *testing.T) {
	d := startDeployment(t)

	upload := d.startRawUpload(make([]byte, oversizedBodyBytes))

	upload.readResponse().ExpectError(http.StatusUnprocessableEntity, apperror.FileTooLarge)
}

func TestOversizedUploadGetsErrorAfterWholeBody(t *testing.T) {
	d := startDeployment(t)
	upload := d.startRawUpload(make([]byte, oversizedBodyBytes))

	upload.sendRemainder()

	upload.readResponse().ExpectError(http.StatusUnprocessableEntity, apperror.FileTooLarge)
}

func TestOversizedJSONGetsErrorAfterWholeBody(t *testing.T) {
	d := startDeployment(t)
	call := d.startRawCall("/requests", "application/json", bytes.Repeat([]byte(" "), oversizedBodyBytes))

	call.sendRemainder()

	call.readResponse().ExpectError(http.StatusUnprocessableEntity, apperror.BodyTooLarge)
}

func TestUploadOfEndedSessionGetsErrorAfterWholeBody(t *testing.T) {
	d := startDeployment(t)
	d.requester.Send(http.MethodDelete, "/sessions/current", nil).ExpectSuccess()
	upload := d.startRawUpload(make([]byte, 10<<20))

	upload.sendRemainder()

	upload.readResponse().ExpectError(http.StatusUnauthorized, apperror.Unauthenticated)
}
