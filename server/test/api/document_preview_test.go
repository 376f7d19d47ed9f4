package api_test

import (
	"bytes"
	"image"
	"image/jpeg"
	"net/http"
	"testing"

	"github.com/google/uuid"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/samplefile"
	"readdress.app/server/test/testserver"
)

// requeuePreview makes a finished preview pending again, with a job that has already used attemptCount attempts.
func (f fixture) requeuePreview(documentID uuid.UUID, attemptCount int) {
	f.T.Helper()
	_, err := f.Database.Pool.Exec(f.T.Context(), `
		WITH document AS (UPDATE documents SET preview_status = 'pending' WHERE id = $1 RETURNING id)
		INSERT INTO river_job (kind, queue, args, attempt, max_attempts)
		SELECT 'render_preview', 'documents', jsonb_build_object('documentId', id), $2, 25 FROM document`,
		documentID, attemptCount)
	testserver.RequireNoError(f.T, err)
}

func (f fixture) waitForFailedPreview(requestID uuid.UUID) {
	f.T.Helper()
	testserver.WaitUntil(f.T, "the preview has failed", func() bool {
		return f.requester.GetRequest(requestID).Documents[0].PreviewStatus == oapi.PreviewStatusFailed
	})
}

func TestPreviewIsAnUprightJPEG(t *testing.T) {
	f := startFixture(t)
	uploaded := f.requester.UploadDocument(uuid.New(), samplefile.JPEGWithExif(6))

	config, err := jpeg.DecodeConfig(bytes.NewReader(waitForPreview(f.requester, uploaded.ID).Body))

	testserver.RequireNoError(t, err)
	testserver.ExpectEqual(t, "size", image.Pt(config.Width, config.Height), image.Pt(samplefile.PhotoHeight, samplefile.PhotoWidth))
}

func TestPreviewHasNoGPSData(t *testing.T) {
	f := startFixture(t)
	for _, content := range [][]byte{samplefile.JPEGWithExif(1), samplefile.PNGWithExif(1), samplefile.HEIC()} {
		uploaded := f.requester.UploadDocument(uuid.New(), content)

		preview := waitForPreview(f.requester, uploaded.ID).Body

		marker := []byte(samplefile.GPSMarker)
		testserver.ExpectEqual(t, uploaded.MimeType+" original has GPS data", bytes.Contains(content, marker), true)
		testserver.ExpectEqual(t, uploaded.MimeType+" preview has GPS data", bytes.Contains(preview, marker), false)
	}
}

func TestUnrenderablePDFIsAcceptedWithAFailedPreview(t *testing.T) {
	f := startFixture(t)
	submission := f.requester.PrepareSubmission(f.bank.ID)
	// A page of 0.1 by 0.1 points opens, but covers less than one pixel.
	content := bytes.Replace(samplefile.PDF("Bill"), []byte("0 0 160 40"), []byte("0 0 0.1 .1"), 1)
	uploaded := f.requester.UploadDocument(submission.ID, content)
	submission.DocumentIDs = []uuid.UUID{uploaded.ID}
	f.requester.Submit(submission)

	f.waitForFailedPreview(submission.ID)

	f.requester.Get(getPreviewPath(uploaded.ID)).ExpectError(http.StatusNotFound, apperror.NotFound)
}

func TestUndecodableDraftImageIsReportedToItsOwner(t *testing.T) {
	f := startFixture(t)
	content := samplefile.JPEGOfSize(64, 64)
	// The first quantization table gets the invalid number 15.
	content[bytes.Index(content, []byte("\xFF\xDB"))+4] = 15

	uploaded := f.requester.UploadDocument(uuid.New(), content)

	testserver.WaitUntil(t, "the preview has failed", func() bool {
		return testserver.Decode[oapi.Document](f.requester.Get("/documents/"+uploaded.ID.String())).PreviewStatus == oapi.PreviewStatusFailed
	})
}

func TestPreviewFailsOnceItsAttemptsAreUsedUp(t *testing.T) {
	f := startFixture(t)
	request := f.submitRequest()
	waitForPreview(f.requester, request.DocumentIDs[0])

	f.requeuePreview(request.DocumentIDs[0], 5)

	f.waitForFailedPreview(request.ID)
}

func TestPreviewFinishedAfterSubmitUpdatesOpenScreens(t *testing.T) {
	f := startFixture(t)
	request := f.submitRequest()
	waitForPreview(f.requester, request.DocumentIDs[0])
	socket := f.admin.OpenEventSocket()

	f.requeuePreview(request.DocumentIDs[0], 0)

	testserver.ExpectEqual(t, "requestId", socket.WaitForEvent(oapi.EventTypeRequestChanged).RequestID, &request.ID)
}
