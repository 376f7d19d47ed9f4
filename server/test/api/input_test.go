package api_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"readdress.app/server/internal/address"
	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/sharedcases"
	"readdress.app/server/test/testserver"
)

// createSubtestUser returns a new requester whose failures are reported to the subtest t.
func (f fixture) createSubtestUser(t *testing.T) *testserver.Client {
	t.Helper()
	requester := f.CreateUser("Maya Okafor")
	requester.T = t
	return requester
}

func (f fixture) submitAddresses(t *testing.T, currentAddress, newAddress address.Address) testserver.Response {
	t.Helper()
	requester := f.createSubtestUser(t)
	submission := requester.PrepareSubmission(f.bank.ID)
	submission.CurrentAddress, submission.NewAddress = currentAddress, newAddress
	return requester.Post("/requests", submission)
}

func TestSubmitAppliesSharedAddressCases(t *testing.T) {
	f := startFixture(t)
	sharedcases.Run(t, "addresses.json", func(t *testing.T, testCase sharedcases.AddressCase) {
		response := f.submitAddresses(t, testserver.CurrentAddress, testCase.Address)

		expectedErrors := apperror.FieldErrors{}
		normalized := address.Validate(expectedErrors, "newAddress", testCase.Address)
		if testCase.Field != "" {
			path := "newAddress." + testCase.Field
			response.ExpectFieldError(path, expectedErrors[path])
			return
		}
		testserver.ExpectEqual(t, "newAddress", testserver.Decode[oapi.RequestDetail](response).NewAddress, normalized)
	})
}

func TestSubmitAppliesSharedAddressPairCases(t *testing.T) {
	f := startFixture(t)
	sharedcases.Run(t, "address-pairs.json", func(t *testing.T, testCase sharedcases.AddressPairCase) {
		response := f.submitAddresses(t, testCase.Current, testCase.New)

		if testCase.Expected == "same" {
			response.ExpectFieldError("newAddress", apperror.FieldSameAddress)
		} else {
			response.ExpectSuccess()
		}
	})
}

func TestProfileAppliesSharedPhoneCases(t *testing.T) {
	f := startFixture(t)
	sharedcases.Run(t, "phones.json", func(t *testing.T, testCase sharedcases.NormalizationCase) {
		response := f.createSubtestUser(t).Send(http.MethodPatch, "/me", oapi.UserUpdate{Phone: &testCase.Input})

		if testCase.Expected == nil {
			response.ExpectError(http.StatusUnprocessableEntity, apperror.ValidationFailed)
			return
		}
		testserver.ExpectEqual(t, "phone", testserver.Decode[oapi.User](response).Phone, *testCase.Expected)
	})
}

func TestSubmitAcceptsTheDateBoundsOfEveryTimeZone(t *testing.T) {
	f := startFixture(t)
	type dateRangeCase struct {
		Now              time.Time
		Earliest, Latest string
	}
	sharedcases.Run(t, "effective-dates.json", func(t *testing.T, testCase dateRangeCase) {
		f.Clock.Set(testCase.Now)
		for _, date := range []string{testCase.Earliest, testCase.Latest} {
			requester := f.createSubtestUser(t)
			submission := requester.PrepareSubmission(f.bank.ID)
			submission.EffectiveDate = date

			testserver.ExpectEqual(t, "effectiveDate", requester.Submit(submission).EffectiveDate, date)
		}
	})
}

func TestAddressFormatsFollowTheCountry(t *testing.T) {
	f := startFixture(t)

	formats := testserver.Decode[oapi.AddressFormatList](f.requester.Get("/address-formats")).Items

	findFormat := func(country string) address.Format {
		return formats[slices.IndexFunc(formats, func(format address.Format) bool { return format.Country == country })]
	}
	testserver.ExpectEqual(t, "US postalCodeLabel", findFormat("US").PostalCodeLabel, "zip")
	testserver.ExpectEqual(t, "GB postalCodeLabel", findFormat("GB").PostalCodeLabel, "postcode")
	testserver.ExpectEqual(t, "JP regionLabel", findFormat("JP").RegionLabel, "prefecture")
	testserver.ExpectEqual(t, "JP region", findFormat("JP").Regions[0], address.Region{Name: "北海道", LatinName: "Hokkaido"})
	testserver.ExpectEqual(t, "QA hasPostalCode", findFormat("QA").HasPostalCode, false)
	testserver.ExpectEqual(t, "DE names", findFormat("DE").Names, map[string]string{"en": "Germany", "es": "Alemania"})
}

func TestAddressFormatsAreCompressed(t *testing.T) {
	f := startFixture(t)

	response := f.requester.WithHeader("Accept-Encoding", "gzip").Get("/address-formats").ExpectSuccess()

	testserver.ExpectEqual(t, "Content-Encoding", response.Header.Get("Content-Encoding"), "gzip")
}
