package text

import (
	"regexp"
	"strings"
)

// rightToLeftPattern matches the right-to-left blocks, and the controls that start a run of another direction.
var rightToLeftPattern = regexp.MustCompile(
	`[\x{0590}-\x{08FF}\x{200F}\x{202A}-\x{202E}\x{2066}-\x{2068}\x{FB1D}-\x{FDFF}\x{FE70}-\x{FEFC}\x{10800}-\x{10FFF}\x{1E800}-\x{1EFFF}]`)

// HasRightToLeft reports whether value can reorder the text beside it.
func HasRightToLeft(value string) bool {
	// No code point below U+0590 matches, so Latin text skips the slower pattern.
	return strings.ContainsFunc(value, func(r rune) bool { return r >= 0x0590 }) && rightToLeftPattern.MatchString(value)
}

// Isolate wraps each right-to-left line of value in a Unicode isolate, so that it cannot reorder the text beside it.
// The mark before the isolate keeps a paragraph that starts with value left to right. Other lines are unchanged.
func Isolate(value string) string {
	if !HasRightToLeft(value) {
		return value
	}
	lines := strings.Split(value, "\n")
	for index, line := range lines {
		if HasRightToLeft(line) {
			lines[index] = "\u200e\u2068" + line + "\u2069"
		}
	}
	return strings.Join(lines, "\n")
}
