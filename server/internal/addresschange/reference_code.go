package addresschange

import (
	"context"
	"fmt"
	"math/rand/v2"

	"readdress.app/server/internal/postgres"
)

// referenceAlphabet omits 0, 1, I, L, O and U, which are confused when read aloud or copied by hand.
const referenceAlphabet = "23456789ABCDEFGHJKMNPQRSTVWXYZ"

// generateReferenceCode returns an unused code such as RA-7K2M-9QXD. The code grants no access.
func generateReferenceCode(ctx context.Context, tx *postgres.Tx) (string, error) {
	for {
		var characters [8]byte
		for index := range characters {
			characters[index] = referenceAlphabet[rand.N(len(referenceAlphabet))]
		}
		code := fmt.Sprintf("RA-%s-%s", characters[:4], characters[4:])
		isTaken, err := tx.IsReferenceCodeTaken(ctx, code)
		if err != nil {
			return "", fmt.Errorf("check reference code: %w", err)
		}
		if !isTaken {
			return code, nil
		}
	}
}
