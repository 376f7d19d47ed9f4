package httpapi

import (
	"testing"

	"github.com/getkin/kin-openapi/openapi3"

	"readdress.app/server/internal/apperror"
)

func TestStatusTableMatchesTheContractsErrorCodes(t *testing.T) {
	contract, err := openapi3.NewLoader().LoadFromFile("../../api/openapi.yaml")
	if err != nil {
		t.Fatal(err)
	}
	codes := contract.Components.Schemas["ErrorCode"].Value.Enum
	for _, code := range codes {
		if statusByCode[apperror.Code(code.(string))] == 0 {
			t.Errorf("code %s has no status", code)
		}
	}
	if len(statusByCode) != len(codes) {
		t.Errorf("the table has %d codes, and the contract %d", len(statusByCode), len(codes))
	}
}
