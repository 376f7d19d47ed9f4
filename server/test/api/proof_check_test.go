package api_test

import (
	"bytes"
	"fmt"
	"image/color"
	"image/jpeg"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/go-pdf/fpdf"
	"github.com/google/uuid"

	"readdress.app/server/dev/seed"
	"readdress.app/server/internal/address"
	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/proofs"
	"readdress.app/server/test/samplefile"
	"readdress.app/server/test/testserver"
)

const billText = "Ms P Shah\nFlat 8\n48 Alder Grove\nBristol BS6 5QT"

func getAlderGrove(flat string) address.Address {
	return address.Address{Line1: "48 Alder Grove", Line2: &flat, City: "Bristol", PostalCode: "BS6 5QT", Country: "GB"}
}

// createBill returns a PDF that has billText on its last page, in a PDF text rendering mode: 0 is normal, and 3 invisible.
func createBill(t *testing.T, pageCount, renderingMode int) []byte {
	t.Helper()
	document := fpdf.New("portrait", "pt", "A5", "")
	document.SetFont("Helvetica", "", 12)
	for range pageCount {
		document.AddPage()
		document.Text(40, 40, "Thank you for your payment")
	}
	document.SetTextRenderingMode(renderingMode)
	for index, line := range strings.Split(billText, "\n") {
		document.Text(40, float64(150+16*index), line)
	}
	var output bytes.Buffer
	testserver.RequireNoError(t, document.Output(&output))
	return output.Bytes()
}

func uploadBill(t *testing.T, content []byte, options ...testserver.Option) (fixture, *testserver.Client, oapi.Document) {
	t.Helper()
	f := startFixture(t, options...)
	priya := f.CreateUser("Priya Shah")
	return f, priya, priya.UploadDocument(uuid.New(), content)
}

func getPagePath(documentID uuid.UUID, pageNumber int) string {
	return fmt.Sprintf("/documents/%s/pages/%d", documentID, pageNumber)
}

// withTesseractScript replaces Tesseract with a shell script that runs command for each image.
func withTesseractScript(t *testing.T, command string) testserver.Option {
	t.Helper()
	path := filepath.Join(t.TempDir(), "tesseract")
	script := "#!/bin/sh\nif [ \"$1\" = --list-langs ]; then echo eng osd; exit; fi\n" + command + "\n"
	testserver.RequireNoError(t, os.WriteFile(path, []byte(script), 0o700))
	return testserver.WithEnvironment("TESSERACT_PATH", path)
}

func TestEverySamplePDFIsFoundAndNoWrongValueIs(t *testing.T) {
	f := startFixture(t)
	for _, sample := range proofs.ListCases() {
		user := f.CreateUser(sample.FullName)
		document := user.UploadDocument(uuid.New(), sample.ReadFile("pdf"))
		check := user.CheckDocument(document, sample.Address)
		testserver.ExpectEqual(t, sample.FullName+": address", check.AddressMatch, oapi.ProofMatchFound)
		testserver.ExpectEqual(t, sample.FullName+": name", check.NameMatch, oapi.ProofMatchFound)
		for _, wrongAddress := range sample.WrongAddresses {
			testserver.ExpectEqual(t, wrongAddress.Line1, user.CheckDocument(document, wrongAddress).AddressMatch, oapi.ProofMatchDiffers)
		}
		user.CompleteProfile(sample.WrongNames[0])
		testserver.ExpectEqual(t, sample.WrongNames[0], user.CheckDocument(document, sample.Address).NameMatch, oapi.ProofMatchNotFound)
	}
}

func TestPreviewsSampleBillShowsAMatchAndADifference(t *testing.T) {
	f := startFixture(t)
	content, err := seed.NewSampleBill("water-bill.pdf", f.Clock.Now()).Render("water-bill.pdf")
	testserver.RequireNoError(t, err)
	document := f.requester.UploadDocument(uuid.New(), content)
	for flat, expected := range map[string]oapi.ProofMatch{"Flat 2": oapi.ProofMatchFound, "Flat 3": oapi.ProofMatchDiffers} {
		check := f.requester.CheckDocument(document, getAlderGrove(flat))
		testserver.ExpectEqual(t, flat, check.AddressMatch, expected)
		testserver.ExpectEqual(t, "nameMatch", check.NameMatch, oapi.ProofMatchFound)
	}
}

func TestProofCheckNamesTheDifferenceAndTheNameAsRead(t *testing.T) {
	_, priya, document := uploadBill(t, createBill(t, 1, 0))
	check := priya.CheckDocument(document, getAlderGrove("Flat 3"))
	testserver.ExpectEqual(t, "addressMatch", check.AddressMatch, oapi.ProofMatchDiffers)
	testserver.ExpectEqual(t, "differences", check.Differences, []oapi.ProofDifference{{Field: "line2", Typed: "Flat 3", Read: "Flat 8"}})
	testserver.ExpectEqual(t, "nameAsRead", check.NameAsRead, new("Ms P Shah"))
	testserver.ExpectEqual(t, "householdName", check.HouseholdName, nil)
}

func TestRegionsCoverAllInkOfTheAddressOnItsPage(t *testing.T) {
	_, priya, document := uploadBill(t, createBill(t, 3, 0))
	check := priya.CheckDocument(document, getAlderGrove("Flat 8"))
	testserver.ExpectEqual(t, "page", check.Documents[0].Page, new(3))
	testserver.ExpectEqual(t, "region count", len(check.Regions), 4)

	page, err := jpeg.Decode(bytes.NewReader(priya.Get(getPagePath(document.ID, 3)).ExpectSuccess().Body))
	testserver.RequireNoError(t, err)
	const tolerance = 0.003
	size, insideCount, outsideCount := page.Bounds().Size(), 0, 0
	for y := size.Y / 5; y < size.Y/2; y++ {
		for x := range size.X / 2 {
			if color.GrayModel.Convert(page.At(x, y)).(color.Gray).Y > 128 {
				continue
			}
			outsideCount++
			for _, region := range check.Regions {
				left, top := float64(x)/float64(size.X)-region.X, float64(y)/float64(size.Y)-region.Y
				if min(left, top, region.Width-left, region.Height-top) > -tolerance {
					insideCount, outsideCount = insideCount+1, outsideCount-1
					break
				}
			}
		}
	}
	testserver.ExpectEqual(t, "regions have ink", insideCount > 1000, true)
	testserver.ExpectEqual(t, "dark pixels outside the regions", outsideCount, 0)
}

func TestOnlyTheFirstFivePagesAreRead(t *testing.T) {
	_, priya, document := uploadBill(t, createBill(t, 6, 0))
	testserver.ExpectEqual(t, "addressMatch", priya.CheckDocument(document, getAlderGrove("Flat 8")).AddressMatch, oapi.ProofMatchNotFound)
	for _, pageNumber := range []int{0, 6} {
		priya.Get(getPagePath(document.ID, pageNumber)).ExpectError(http.StatusNotFound, apperror.NotFound)
	}
}

func TestInvisibleTextIsNotFound(t *testing.T) {
	_, priya, document := uploadBill(t, createBill(t, 1, 3))
	testserver.ExpectEqual(t, "addressMatch", priya.CheckDocument(document, getAlderGrove("Flat 8")).AddressMatch, oapi.ProofMatchNotFound)
}

func TestHouseholdMembersNameCounts(t *testing.T) {
	f := startFixture(t)
	dev := f.CreateUser("Dev Shah")
	document := dev.UploadDocument(uuid.New(), createBill(t, 1, 0))
	check := dev.WaitForProofCheck(document.RequestID, oapi.ProofQuery{
		NewAddress: getAlderGrove("Flat 8"), DocumentIDs: []uuid.UUID{document.ID}, HouseholdNames: &[]string{"Anika Shah", "Priya Shah"},
	})
	testserver.ExpectEqual(t, "householdName", check.HouseholdName, new("Priya Shah"))
}

func TestProofCheckReportsCurrentAddressMatch(t *testing.T) {
	_, priya, document := uploadBill(t, createBill(t, 1, 0))
	check := priya.WaitForProofCheck(document.RequestID, oapi.ProofQuery{
		NewAddress:     address.Address{Line1: "12 Mill Lane", City: "Leeds", PostalCode: "LS1 4AB", Country: "GB"},
		CurrentAddress: new(getAlderGrove("Flat 8")), DocumentIDs: []uuid.UUID{document.ID},
	})
	testserver.ExpectEqual(t, "hasOnlyCurrentAddress", check.HasOnlyCurrentAddress, true)
}

func TestIncompleteAddressIsUncheckedAndTheNameIsStillFound(t *testing.T) {
	_, priya, document := uploadBill(t, createBill(t, 1, 0))
	check := priya.CheckDocument(document, address.Address{Line1: "48 Alder Grove"})
	testserver.ExpectEqual(t, "addressMatch", check.AddressMatch, oapi.ProofMatchUnchecked)
	testserver.ExpectEqual(t, "nameMatch", check.NameMatch, oapi.ProofMatchFound)
}

func TestProofCheckListsBestDocumentFirst(t *testing.T) {
	_, priya, bill := uploadBill(t, createBill(t, 1, 0))
	photo := priya.UploadDocument(bill.RequestID, samplefile.JPEG())
	check := priya.WaitForProofCheck(bill.RequestID, oapi.ProofQuery{NewAddress: getAlderGrove("Flat 8"), DocumentIDs: []uuid.UUID{photo.ID, bill.ID}})
	testserver.ExpectEqual(t, "first document", check.Documents[0].DocumentID, bill.ID)
	testserver.ExpectEqual(t, "photo without Tesseract", check.Documents[1].AddressMatch, oapi.ProofMatchUnchecked)
}

func TestProofCheckIgnoresAnotherAccountsDocument(t *testing.T) {
	f, priya, bill := uploadBill(t, createBill(t, 1, 0))
	foreign := f.requester.UploadDocument(uuid.New(), createBill(t, 2, 0))
	check := priya.WaitForProofCheck(bill.RequestID, oapi.ProofQuery{NewAddress: getAlderGrove("Flat 8"), DocumentIDs: []uuid.UUID{foreign.ID, bill.ID}})
	testserver.ExpectEqual(t, "document count", len(check.Documents), 1)
	testserver.ExpectEqual(t, "document", check.Documents[0].DocumentID, bill.ID)
}

func TestProofCheckRefusesTooManyNames(t *testing.T) {
	_, priya, document := uploadBill(t, samplefile.PDF("bill"))
	query := oapi.ProofQuery{DocumentIDs: []uuid.UUID{document.ID}, HouseholdNames: new(make([]string, 8))}
	priya.Post(testserver.GetProofCheckPath(document.RequestID), query).ExpectFieldError("householdNames", apperror.FieldTooMany)
}

func TestDraftDocumentEventReachesOnlyItsOwner(t *testing.T) {
	f := startFixture(t)
	ownerSocket, adminSocket := f.requester.OpenEventSocket(), f.admin.OpenEventSocket()
	document := f.requester.UploadDocument(uuid.New(), createBill(t, 1, 0))
	for range []string{"preview", "text"} {
		testserver.ExpectEqual(t, "requestId", ownerSocket.WaitForEvent(oapi.EventTypeDocumentChanged).RequestID, &document.RequestID)
	}
	query := oapi.ProofQuery{NewAddress: getAlderGrove("Flat 8"), DocumentIDs: []uuid.UUID{document.ID}}
	check := testserver.Decode[oapi.ProofCheck](f.requester.Post(testserver.GetProofCheckPath(document.RequestID), query))
	testserver.ExpectEqual(t, "status", check.Status, oapi.ProofStatusReady)

	f.admin.CreateInstitution("Riverside Dental")
	testserver.ExpectEqual(t, "the admin's first event", adminSocket.ReadEvent().Type, oapi.EventTypeInstitutionsChanged)
}

func TestReviewHasTheProofCheck(t *testing.T) {
	f, priya, document := uploadBill(t, createBill(t, 1, 0))
	submission := testserver.CreateSubmission(document, f.bank.ID)
	submission.NewAddress = getAlderGrove("Flat 3")
	expected := priya.CheckDocument(document, submission.NewAddress)
	priya.Submit(submission)
	testserver.ExpectEqual(t, "proofCheck", f.admin.GetReview(document.RequestID).Review.ProofCheck, &expected)
	f.admin.Get(getPagePath(document.ID, 1)).ExpectSuccess()
}

func TestReviewOfAnUnreadDocumentHasNoProofCheck(t *testing.T) {
	f, priya, document := uploadBill(t, samplefile.JPEG())
	waitForPreview(priya, document.ID)
	priya.Submit(testserver.CreateSubmission(document, f.bank.ID))
	testserver.ExpectEqual(t, "proofCheck", f.admin.GetReview(document.RequestID).Review.ProofCheck, nil)
}

func TestTextIsErasedWithItsDocument(t *testing.T) {
	for name, erase := range map[string]func(*testserver.Client, oapi.Document) testserver.Response{
		"document": func(user *testserver.Client, document oapi.Document) testserver.Response {
			return deleteDocument(user, document.RequestID, document.ID)
		},
		"account": func(user *testserver.Client, _ oapi.Document) testserver.Response {
			return user.Send(http.MethodDelete, "/me", nil)
		},
	} {
		t.Run(name, func(t *testing.T) {
			f, priya, document := uploadBill(t, createBill(t, 1, 0))
			testserver.ExpectEqual(t, "addressMatch", priya.CheckDocument(document, getAlderGrove("Flat 8")).AddressMatch, oapi.ProofMatchFound)
			erase(priya, document).ExpectSuccess()
			var rowCount int
			testserver.RequireNoError(t, f.Database.Pool.QueryRow(t.Context(), "SELECT count(*) FROM document_texts").Scan(&rowCount))
			testserver.ExpectEqual(t, "text row count", rowCount, 0)
		})
	}
}

func TestDocumentTextIsNotLogged(t *testing.T) {
	f, priya, document := uploadBill(t, createBill(t, 1, 0))
	testserver.ExpectEqual(t, "addressMatch", priya.CheckDocument(document, getAlderGrove("Flat 8")).AddressMatch, oapi.ProofMatchFound)
	expectNoSubstrings(t, f.ReadLog(), "Alder")
}

func TestFailedRecognitionLeavesThePhotoUncheckedAndLogsNoOutput(t *testing.T) {
	f, priya, document := uploadBill(t, samplefile.JPEG(), withTesseractScript(t, "echo Alder; echo Alder >&2; exit 1"))
	testserver.ExpectEqual(t, "addressMatch", priya.CheckDocument(document, getAlderGrove("Flat 8")).AddressMatch, oapi.ProofMatchUnchecked)
	testserver.ExpectEqual(t, "the log has the failure", strings.Contains(f.ReadLog(), "exit status 1"), true)
	testserver.ExpectEqual(t, "the log has the output", strings.Contains(f.ReadLog(), "Alder"), false)
}

func TestSlowRecognitionDelaysNoSubmissionAndNoOtherAccount(t *testing.T) {
	// The first process for a whole page, whose segmentation mode is 11, runs until the test creates the file "released".
	directory := t.TempDir()
	script := fmt.Sprintf(`cd '%s'; if [ "$6" = 11 ] && mkdir started; then until [ -e released ]; do sleep 0.05; done; fi; exit 1`, directory)
	f, priya, slow := uploadBill(t, samplefile.JPEG(), withTesseractScript(t, script))
	t.Cleanup(func() { testserver.RequireNoError(t, os.WriteFile(filepath.Join(directory, "released"), nil, 0o600)) })
	testserver.WaitUntil(t, "recognition has started", func() bool {
		_, err := os.Stat(filepath.Join(directory, "started"))
		return err == nil
	})
	waitForPreview(priya, priya.UploadDocument(slow.RequestID, samplefile.JPEGWithComment("second")).ID)

	f.requester.CheckDocument(f.requester.UploadDocument(uuid.New(), samplefile.JPEG()), getAlderGrove("Flat 8"))
	priya.Submit(testserver.CreateSubmission(slow, f.bank.ID))
	testserver.ExpectEqual(t, "status", f.admin.GetReview(slow.RequestID).Review.ProofCheck.Status, oapi.ProofStatusPending)
}
