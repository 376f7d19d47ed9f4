//go:build extended

// Package recognition_test runs the server with the Tesseract on PATH.
package recognition_test

import (
	"bytes"
	"fmt"
	"image/jpeg"
	"math"
	"testing"

	"github.com/go-pdf/fpdf"
	"github.com/google/uuid"

	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/proofs"
	"readdress.app/server/test/samplefile"
	"readdress.app/server/test/testdatabase"
	"readdress.app/server/test/testserver"
)

func TestMain(m *testing.M) { testdatabase.RunTests(m, 1) }

func startServer(t *testing.T) *testserver.Server {
	t.Helper()
	return testserver.Start(t, testserver.WithEnvironment("TESSERACT_PATH", "tesseract"))
}

func TestScansAndPhotosAreFoundAndNoWrongValueIs(t *testing.T) {
	server := startServer(t)
	for form, minFoundShare := range map[string]float64{"scan": 0.85, "photo": 0.85, "dimPhoto": 0.7} {
		samples, foundCount := proofs.ListCases(), 0
		for _, sample := range samples {
			user := server.CreateUser(sample.FullName)
			document := user.UploadDocument(uuid.New(), sample.ReadFile(form))
			check := user.CheckDocument(document, sample.Address)
			if check.AddressMatch == oapi.ProofMatchFound && check.NameMatch == oapi.ProofMatchFound {
				foundCount++
			} else {
				t.Logf("%s: the address is %s and the name %s", sample.Files[form], check.AddressMatch, check.NameMatch)
			}
			testserver.ExpectEqual(t, sample.Files[form]+": differences", len(check.Differences), 0)

			user.CompleteProfile(sample.WrongNames[0])
			for _, wrongAddress := range sample.WrongAddresses {
				check := user.CheckDocument(document, wrongAddress)
				if check.AddressMatch == oapi.ProofMatchFound || check.NameMatch == oapi.ProofMatchFound {
					t.Errorf("%s: %q is %s and %q is %s", sample.Files[form], wrongAddress.Line1, check.AddressMatch, sample.WrongNames[0], check.NameMatch)
				}
			}
		}
		if float64(foundCount) < minFoundShare*float64(len(samples)) {
			t.Errorf("%s: found %d of %d, expected a share of %v", form, foundCount, len(samples), minFoundShare)
		}
	}
}

func TestSidewaysPhotoIsShownUpright(t *testing.T) {
	sample := proofs.ListCases()[0]
	user := startServer(t).CreateUser(sample.FullName)
	sideways := user.UploadDocument(uuid.New(), sample.ReadFile("dimPhoto"))
	check := user.CheckDocument(sideways, sample.Address)
	page := user.Get(fmt.Sprintf("/documents/%s/pages/1", sideways.ID)).ExpectSuccess().Body
	size, err := jpeg.DecodeConfig(bytes.NewReader(page))
	testserver.RequireNoError(t, err)
	// The words are read on an enlarged image, whose size is rounded separately.
	if actual, expected := *check.Documents[0].PageAspectRatio, float64(size.Width)/float64(size.Height); math.Abs(actual-expected) > 0.002 {
		t.Errorf("pageAspectRatio is %v, expected %v", actual, expected)
	}

	// The page image needs no further turn, so its words are where the regions of the photo are.
	upright := user.CheckDocument(user.UploadDocument(uuid.New(), page), sample.Address)
	testserver.ExpectEqual(t, "region count", len(upright.Regions), len(check.Regions))
	if offsetX, offsetY := upright.Regions[0].X-check.Regions[0].X, upright.Regions[0].Y-check.Regions[0].Y; max(offsetX, -offsetX, offsetY, -offsetY) > 0.01 {
		t.Errorf("the first region is %+v, and %+v on the page image", check.Regions[0], upright.Regions[0])
	}
	if region := check.Regions[0]; region.X > 0.5 || region.Y > 0.5 {
		t.Errorf("the first region is %+v, expected the top left quarter", region)
	}
}

func TestScannedPageOfAPDFIsRecognized(t *testing.T) {
	sample := proofs.ListCases()[0]
	pdf, options := fpdf.New("portrait", "pt", "A4", ""), fpdf.ImageOptions{ImageType: "JPEG"}
	pdf.SetFont("Helvetica", "", 9)
	pdf.AddPage()
	pdf.Text(40, 40, "Cover sheet")
	pdf.AddPage()
	pdf.RegisterImageOptionsReader("scan", options, bytes.NewReader(sample.ReadFile("scan")))
	pdf.ImageOptions("scan", 0, 0, 595, 0, false, options, 0, "")
	pdf.Text(400, 835, "Scanned with a phone")
	var content bytes.Buffer
	testserver.RequireNoError(t, pdf.Output(&content))

	user := startServer(t).CreateUser(sample.FullName)
	check := user.CheckDocument(user.UploadDocument(uuid.New(), content.Bytes()), sample.Address)
	testserver.ExpectEqual(t, "addressMatch", check.AddressMatch, oapi.ProofMatchFound)
	testserver.ExpectEqual(t, "page", check.Documents[0].Page, new(2))
}

func TestPhotoWithoutTextIsUnchecked(t *testing.T) {
	sample := proofs.ListCases()[0]
	user := startServer(t).CreateUser(sample.FullName)
	check := user.CheckDocument(user.UploadDocument(uuid.New(), samplefile.JPEG()), sample.Address)
	testserver.ExpectEqual(t, "addressMatch", check.AddressMatch, oapi.ProofMatchUnchecked)
}
