package api_test

import (
	"bytes"
	"mime/multipart"
	"net/http"
	"os"
	"path/filepath"
	"slices"
	"testing"

	"github.com/google/uuid"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/document"
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/apiclient"
	"readdress.app/server/test/samplefile"
	"readdress.app/server/test/testserver"
)

const unsubmittedDocumentQuota = 30

func TestUploadDescribesTheFileByItsBytes(t *testing.T) {
	f := startFixture(t)
	requestID, content := uuid.New(), samplefile.HEIC()

	uploaded := testserver.Decode[oapi.Document](f.requester.PostFile(getUploadPath(requestID), "IMG_0042.jpg", content))

	testserver.ExpectEqual(t, "document", uploaded, oapi.Document{
		ID: uploaded.ID, RequestID: requestID, UserID: f.requester.UserID, FileName: "IMG_0042.jpg", MimeType: "image/heic",
		SizeBytes: len(content), PageCount: 1, PreviewStatus: oapi.PreviewStatusPending, UploadedAt: f.Clock.Now(),
	})
}

func TestUploadPrefersTheFileNameField(t *testing.T) {
	f := startFixture(t)
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	testserver.RequireNoError(t, form.WriteField("fileName", "Factura año 100%.pdf"))
	part, err := form.CreateFormFile("file", "Factura%20a%C3%B1o%20100%25.pdf")
	testserver.RequireNoError(t, err)
	_, err = part.Write(samplefile.PDF("Bill"))
	testserver.RequireNoError(t, err)
	testserver.RequireNoError(t, form.Close())

	response := f.requester.SendRaw(http.MethodPost, getUploadPath(uuid.New()), form.FormDataContentType(), &body)

	testserver.ExpectEqual(t, "fileName", testserver.Decode[oapi.Document](response).FileName, "Factura año 100%.pdf")
}

func TestUploadAcceptsExactly10MB(t *testing.T) {
	f := startFixture(t)

	uploaded := f.requester.UploadDocument(uuid.New(), samplefile.PDFOfSize("Bill", document.MaxSizeBytes))

	testserver.ExpectEqual(t, "sizeBytes", uploaded.SizeBytes, 10_485_760)
}

func TestRefusedUploadNamesItsCauseAndStoresNothing(t *testing.T) {
	f := startFixture(t)
	for code, content := range map[apperror.Code][]byte{
		apperror.FileEmpty:             {},
		apperror.FileTooLarge:          samplefile.PDFOfSize("Bill", document.MaxSizeBytes+1),
		apperror.FileTypeUnsupported:   samplefile.HEIFWithBrand("avif"),
		apperror.FileDamaged:           samplefile.Truncate(samplefile.TransparentPNG()),
		apperror.FilePasswordProtected: samplefile.EncryptedPDF("secret"),
		apperror.ImageTooLarge:         samplefile.PNGDeclaringSize(25_000, 25_000),
	} {
		requestID := uuid.New()

		f.requester.PostFile(getUploadPath(requestID), "bill.pdf", content).ExpectError(http.StatusUnprocessableEntity, code)

		f.expectNothingStored(requestID)
	}
}

func TestUploadWithoutAFileFieldIsRefused(t *testing.T) {
	f := startFixture(t)
	contentType, body := apiclient.EncodeFileForm("bill.pdf", samplefile.PDF("Bill"))
	body = bytes.Replace(body, []byte(`name="file"`), []byte(`name="attachment"`), 1)

	response := f.requester.SendRaw(http.MethodPost, getUploadPath(uuid.New()), contentType, bytes.NewReader(body))

	response.ExpectError(http.StatusUnprocessableEntity, apperror.FileMissing)
}

func TestUploadThatEndsMidwayStoresNothing(t *testing.T) {
	f := startFixture(t)
	requestID := uuid.New()
	contentType, body := apiclient.EncodeFileForm("bill.pdf", samplefile.PDFOfSize("Bill", 100_000))

	response := f.requester.SendRaw(http.MethodPost, getUploadPath(requestID), contentType, bytes.NewReader(body[:50_000]))

	response.ExpectError(http.StatusUnprocessableEntity, apperror.MalformedRequest)
	f.expectNothingStored(requestID)
}

func TestConcurrentUploadsOfTheSameBytesCreateOneDocument(t *testing.T) {
	f := startFixture(t)
	requestID := uuid.New()

	responses := testserver.RepeatConcurrently(2, func(int) testserver.Response {
		return f.requester.PostFile(getUploadPath(requestID), "bill.jpg", samplefile.JPEG())
	})

	first, second := testserver.Decode[oapi.Document](responses[0]), testserver.Decode[oapi.Document](responses[1])
	testserver.ExpectEqual(t, "id", second.ID, first.ID)
	waitForPreview(f.requester, first.ID)
	testserver.ExpectEqual(t, "count of originals and previews", f.countStoredFiles(), 2)
}

func TestUploadToAnotherUsersDraftIsForbidden(t *testing.T) {
	f := startFixture(t)
	draft := f.requester.PrepareSubmission()

	f.admin.PostFile(getUploadPath(draft.ID), "bill.jpg", samplefile.JPEG()).ExpectError(http.StatusForbidden, apperror.Forbidden)
}

func TestUploadToAPendingRequestIsRefused(t *testing.T) {
	f := startFixture(t)
	request := f.submitRequest()

	response := f.requester.PostFile(getUploadPath(request.ID), "bill.jpg", samplefile.JPEG())

	response.ExpectError(http.StatusConflict, apperror.InvalidStatus)
}

func TestUploadToARejectedRequestLeavesItsVersionUnchanged(t *testing.T) {
	f := startFixture(t)
	request := f.admin.RejectRequest(f.submitRequest().ID)

	f.requester.UploadDocument(request.ID, samplefile.JPEG())

	testserver.ExpectEqual(t, "documentIds", f.requester.GetRequest(request.ID).DocumentIDs, request.DocumentIDs)
}

func TestConcurrentUploadsCannotExceedTheQuota(t *testing.T) {
	f := startFixture(t)
	const remainingCount = 5
	for range unsubmittedDocumentQuota - remainingCount {
		f.requester.UploadDocument(uuid.New(), samplefile.JPEG())
	}

	responses := testserver.RepeatConcurrently(2*remainingCount, func(int) testserver.Response { return uploadJPEG(f.requester) })

	failedResponses := slices.DeleteFunc(responses, testserver.Response.IsSuccess)
	for _, response := range failedResponses {
		response.ExpectError(http.StatusTooManyRequests, apperror.DocumentQuotaExceeded)
	}
	testserver.ExpectEqual(t, "refused uploads", len(failedResponses), remainingCount)
}

func TestUploadReplaySucceedsAtTheQuota(t *testing.T) {
	f := startFixture(t)
	var last oapi.Document
	for range unsubmittedDocumentQuota {
		last = f.requester.UploadDocument(uuid.New(), samplefile.JPEG())
	}

	testserver.ExpectEqual(t, "id", f.requester.UploadDocument(last.RequestID, samplefile.JPEG()).ID, last.ID)
}

func TestUploadToUnwritableStorageIsUnavailableUntilItRecovers(t *testing.T) {
	f := startFixture(t)
	requestID := uuid.New()
	// A file at the directory's path stops even root, whom permissions do not.
	blockingPath := filepath.Join(f.Config.StorageDirectory, "documents")
	testserver.RequireNoError(t, os.WriteFile(blockingPath, nil, 0o600))

	response := f.requester.PostFile(getUploadPath(requestID), "bill.jpg", samplefile.JPEG())

	response.ExpectError(http.StatusServiceUnavailable, apperror.Unavailable)
	testserver.ExpectEqual(t, "draft exists", f.hasRequestRow(requestID), false)
	testserver.RequireNoError(t, os.Remove(blockingPath))
	f.requester.UploadDocument(requestID, samplefile.JPEG())
}

func TestUploadRacingAccountDeletionLeavesNoFile(t *testing.T) {
	f := startFixture(t)
	for range 10 {
		requester, requestID := f.CreateUser("Sam Carter"), uuid.New()
		var upload, deletion testserver.Response

		testserver.RunConcurrently(
			func() { upload = requester.PostFile(getUploadPath(requestID), "bill.jpg", samplefile.JPEG()) },
			func() { deletion = deleteAccount(requester) },
		)

		deletion.ExpectSuccess()
		if !upload.IsSuccess() {
			upload.ExpectError(http.StatusUnauthorized, apperror.Unauthenticated)
		}
		testserver.ExpectEqual(t, "draft exists", f.hasRequestRow(requestID), false)
	}
	f.waitUntilStorageIsEmpty()
}
