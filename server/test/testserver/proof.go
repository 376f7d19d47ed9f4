package testserver

import (
	"github.com/google/uuid"

	"readdress.app/server/internal/address"
	"readdress.app/server/internal/httpapi/oapi"
)

// GetProofCheckPath returns the path of the proof check of requestID.
func GetProofCheckPath(requestID uuid.UUID) string { return GetRequestPath(requestID) + "/proof-check" }

// WaitForProofCheck repeats the check of requestID until it is ready.
func (c *Client) WaitForProofCheck(requestID uuid.UUID, query oapi.ProofQuery) (check oapi.ProofCheck) {
	c.T.Helper()
	WaitUntil(c.T, "the proof check is ready", func() bool {
		check = Decode[oapi.ProofCheck](c.Post(GetProofCheckPath(requestID), query))
		return check.Status == oapi.ProofStatusReady
	})
	return check
}

// CheckDocument returns the ready check of document against newAddress.
func (c *Client) CheckDocument(document oapi.Document, newAddress address.Address) oapi.ProofCheck {
	c.T.Helper()
	return c.WaitForProofCheck(document.RequestID, oapi.ProofQuery{NewAddress: newAddress, DocumentIDs: []uuid.UUID{document.ID}})
}
