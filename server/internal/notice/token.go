package notice

import (
	"crypto/sha256"
	"encoding/base32"
	"fmt"
	"slices"
	"strings"
	"time"
	"unicode"

	"github.com/google/uuid"
	"golang.org/x/text/unicode/norm"

	"readdress.app/server/internal/auth"
	"readdress.app/server/internal/postgres/db"
)

const (
	tokenLifetime = 90 * 24 * time.Hour
	// tokenLength characters of Crockford's base 32 hold 140 bits.
	tokenLength    = 28
	tokenGroupSize = 4
	tokenAlphabet  = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
)

var (
	tokenEncoding     = base32.NewEncoding(tokenAlphabet).WithPadding(base32.NoPadding)
	lookalikeReplacer = strings.NewReplacer("O", "0", "I", "1", "L", "1")
)

// deriveToken returns the same token until the link is closed, so the token need not be stored. It differs by
// recipient, so a delivery to a corrected address invalidates what the earlier address may have received.
func deriveToken(secret string, stored db.Notice, recipient string) string {
	return computeToken(secret, "notice token", stored, recipient)
}

// deriveReminderToken differs from the notice's token, so that a bounced reminder closes only its own link.
func deriveReminderToken(secret string, stored db.Notice, recipient string) string {
	return computeToken(secret, "reminder token", stored, recipient)
}

// deriveUnlistedToken never changes, so a link that was handed over follows corrections.
func deriveUnlistedToken(secret string, id uuid.UUID) string {
	return encodeToken(auth.ComputeHMAC(secret, "unlisted notice token", id.String()))
}

func computeToken(secret, purpose string, stored db.Notice, recipient string) string {
	return encodeToken(auth.ComputeHMAC(secret, purpose, stored.ID.String(), fmt.Sprint(stored.TokenGeneration), recipient))
}

func encodeToken(mac []byte) string {
	return groupToken(tokenEncoding.EncodeToString(mac)[:tokenLength])
}

// parseToken returns the canonical form of a token as a person typed it, or of a pasted notice link.
func parseToken(input string) (string, bool) {
	if _, path, isLink := strings.Cut(input, NoticesPath+"/"); isLink {
		input, _, _ = strings.Cut(path, "?")
		input, _, _ = strings.Cut(input, "#")
	}
	characters := strings.Map(func(r rune) rune {
		if unicode.In(r, unicode.White_Space, unicode.P, unicode.Cf) {
			return -1
		}
		return unicode.ToUpper(r)
	}, norm.NFKC.String(input))
	characters = lookalikeReplacer.Replace(characters)
	if len(characters) != tokenLength || strings.Trim(characters, tokenAlphabet) != "" {
		return "", false
	}
	return groupToken(characters), true
}

func groupToken(characters string) string {
	var groups []string
	for group := range slices.Chunk([]byte(characters), tokenGroupSize) {
		groups = append(groups, string(group))
	}
	return strings.Join(groups, "-")
}

func hashToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}
