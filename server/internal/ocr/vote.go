package ocr

import (
	"cmp"
	"slices"
	"strings"

	"readdress.app/server/internal/proof"
)

const (
	// maxBoxOverlap, in pixels, is how far the boxes of neighbouring words can overlap across readings.
	maxBoxOverlap = 6
	// dissentPenalty is the confidence that each contradicting reading costs. A clear number can still match after
	// one, but not differ. After two it can do neither.
	dissentPenalty = 10
)

// digitLookalikeReplacer makes "MSB" no dissent from "M5B", since it suggests no other digit. It omits B, because 3B and
// 38 are both house numbers.
var digitLookalikeReplacer = strings.NewReplacer("O", "0", "I", "1", "l", "1", "S", "5")

// phrase is what one reading has for a part of a line. The readings can disagree on its spaces.
type phrase []proof.Word

// mergeReadings returns the words of a line from three readings, of which the first is that of the whole page. It splits
// the line where every reading has a space, and holds a vote on each part.
func mergeReadings(readings [][]proof.Word) (merged []proof.Word) {
	type readWord struct {
		proof.Word
		readingIndex int
	}
	var words []readWord
	for index, reading := range readings {
		for _, word := range reading {
			words = append(words, readWord{word, index})
		}
	}
	slices.SortStableFunc(words, func(a, b readWord) int { return cmp.Compare(a.Left, b.Left) })

	phrases, right := make([]phrase, len(readings)), 0.0
	for index, word := range words {
		if index > 0 && word.Left+min(maxBoxOverlap, (word.Right-word.Left)/2) >= right {
			merged, phrases = append(merged, electPhrase(phrases)...), make([]phrase, len(readings))
		}
		phrases[word.readingIndex], right = append(phrases[word.readingIndex], word.Word), max(right, word.Right)
	}
	return append(merged, electPhrase(phrases)...)
}

// electPhrase returns the most confident reading of the text that has the highest sum of confidences. Text that the
// first reading lacks needs both others.
func electPhrase(phrases []phrase) phrase {
	scores := map[string]int{}
	for _, current := range phrases {
		scores[current.getKey()] += current.getConfidence()
	}
	winner := slices.MaxFunc(phrases, func(a, b phrase) int {
		return cmp.Or(scores[a.getKey()]-scores[b.getKey()], a.getConfidence()-b.getConfidence())
	})
	dissentCount := 0
	for _, current := range phrases {
		if digitLookalikeReplacer.Replace(current.getKey()) != digitLookalikeReplacer.Replace(winner.getKey()) {
			dissentCount++
		}
	}
	if len(phrases[0]) == 0 && dissentCount > 1 {
		return nil
	}
	for index, word := range winner {
		winner[index].Confidence = max(0, word.Confidence-dissentPenalty*dissentCount)
	}
	return winner
}

// getKey ignores the punctuation around each word.
func (p phrase) getKey() (key string) {
	for _, word := range p {
		key += strings.Trim(word.Text, punctuation) + " "
	}
	return key
}

// getConfidence returns that of the least certain word, or 0 if p is empty.
func (p phrase) getConfidence() int {
	if len(p) == 0 {
		return 0
	}
	return slices.MinFunc(p, func(a, b proof.Word) int { return a.Confidence - b.Confidence }).Confidence
}
