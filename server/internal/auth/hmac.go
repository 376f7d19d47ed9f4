package auth

import (
	"crypto/hmac"
	"crypto/sha256"
	"strings"
)

// ComputeHMAC includes purpose, so that a value computed for one use is never valid for another.
func ComputeHMAC(secret, purpose string, values ...string) []byte {
	mac := hmac.New(sha256.New, []byte(secret))
	mac.Write([]byte(purpose + "\x00" + strings.Join(values, "\x00")))
	return mac.Sum(nil)
}
