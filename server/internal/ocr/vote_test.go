package ocr

import (
	"fmt"
	"strings"
	"testing"

	"readdress.app/server/internal/proof"
)

// mergeTexts merges monospaced readings whose words all have a confidence of 95, and returns each word as "text:confidence".
func mergeTexts(texts ...string) string {
	const characterWidth = 20
	readings := make([][]proof.Word, len(texts))
	for index, text := range texts {
		left := 0.0
		for word := range strings.SplitSeq(text, " ") {
			right := left + float64(characterWidth*len(word))
			if word != "" {
				readings[index] = append(readings[index], proof.Word{Text: word, Box: proof.Box{Left: left, Right: right}, Confidence: 95})
			}
			left = right + characterWidth
		}
	}
	var merged []string
	for _, word := range mergeReadings(readings) {
		merged = append(merged, fmt.Sprintf("%s:%d", word.Text, word.Confidence))
	}
	return strings.Join(merged, " ")
}

func TestMergeReadings(t *testing.T) {
	for name, test := range map[string]struct {
		readings []string
		expected string
	}{
		"agreement keeps the confidence":           {[]string{"Flat 30", "Flat 30", "Flat 30"}, "Flat:95 30:95"},
		"punctuation is no dissent":                {[]string{"30,", "30.", "30"}, "30,:95"},
		"lookalike of a digit is no dissent":       {[]string{"MSB", "M5B", "M5B"}, "M5B:95"},
		"each word has its own majority":           {[]string{"Flat 38", "Fiat 30", "Flat 30"}, "Flat:85 30:85"},
		"number without a majority cannot match":   {[]string{"30", "38", "36"}, "30:75"},
		"majority decides on a space":              {[]string{"B34", "B 34", "B 34"}, "B:85 34:85"},
		"word that the page lacks needs two votes": {[]string{"   Elm", "26 Elm", "26 Elm I"}, "26:85 Elm:95"},
		"empty readings erase no word":             {[]string{"Elm", "", ""}, "Elm:75"},
	} {
		if actual := mergeTexts(test.readings...); actual != test.expected {
			t.Errorf("%s: the result is %q, expected %q", name, actual, test.expected)
		}
	}
}
