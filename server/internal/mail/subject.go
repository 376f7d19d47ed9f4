package mail

import (
	"encoding/base64"
	"slices"
	"strings"
)

// runesPerEncodedWord keeps a word of 4-byte runes within the 75 characters that RFC 2047 allows.
const runesPerEncodedWord = 11

// escapeEncodedWords encodes a subject that contains the start of an RFC 2047 encoded word. Package mime leaves an
// ASCII subject as it is, so a mail client would decode such text in a user's name into other text.
func escapeEncodedWords(subject string) string {
	if !strings.Contains(subject, "=?") {
		return subject
	}
	var words []string
	for chunk := range slices.Chunk([]rune(subject), runesPerEncodedWord) {
		words = append(words, "=?UTF-8?b?"+base64.StdEncoding.EncodeToString([]byte(string(chunk)))+"?=")
	}
	return strings.Join(words, " ")
}
