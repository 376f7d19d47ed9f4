package proof

import (
	"cmp"
	"math"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"readdress.app/server/internal/sliceutil"
	"readdress.app/server/internal/text"
)

const (
	// These distances are multiples of the height of the text.
	maxBaselineShift  = 0.6
	maxSpaceWidth     = 1.8
	maxWordGap        = 3.0
	maxParagraphPitch = 3.0
	maxLinePitch      = 5.5
	// minWordSpacing is what a space adds to the gap between the characters of letter-spaced text.
	minWordSpacing = 0.35

	// maxLookbackLineCount bounds the search for a neighbouring line, which other columns can precede.
	maxLookbackLineCount = 30
	// maxSharedLineCount is how many lines a block repeats from the block that it branches from.
	maxSharedLineCount = 6
	// minProseWordCount is the length from which a line is taken to wrap rather than to end.
	minProseWordCount = 9
	minLowerCaseCount = 4
	maxLabelWordCount = 6
)

// line is a row of words within one column.
type line struct {
	words []Word
	box   Box
	// textHeight is that of the tallest word. The box of a skewed line is taller.
	textHeight, letterSpacing float64
	// above is the previous line of the column, at the distance pitch. rowLabel is the cell to the left that names
	// this line in a table. Both can be nil.
	above, rowLabel *line
	pitch           float64
}

// getMiddleAt follows a skewed line: it returns the middle of the word that is nearest to x.
func (l *line) getMiddleAt(x float64) float64 {
	return slices.MinFunc(l.words, func(a, b Word) int { return cmp.Compare(math.Abs(a.Left-x), math.Abs(b.Left-x)) }).getMiddle()
}

func (l *line) getText() string { return joinWords(l.words) }

func (l *line) hasDigit() bool {
	return slices.ContainsFunc(l.words, func(word Word) bool { return strings.ContainsFunc(word.Text, unicode.IsDigit) })
}

// isProse accepts a long line, and a shorter one with several words in lower case.
func (l *line) isProse() bool {
	isLowerCase := func(word Word) bool { return startsWith(word.Text, unicode.IsLower) }
	return len(l.words) >= minProseWordCount || len(sliceutil.Filter(l.words, isLowerCase)) >= minLowerCaseCount
}

// getSeparator returns what the layout puts before the word at index.
func (l *line) getSeparator(index int) separator {
	switch {
	case index > 0 && l.words[index].getHorizontalGap(l.words[index-1].Box) > maxSpaceWidth*l.textHeight+2*l.letterSpacing:
		return separatorPunctuation
	case index > 0:
		return separatorSpace
	case l.above == nil, l.rowLabel != nil:
		return separatorParagraph
	case l.above.isProse():
		return separatorWrap
	case l.pitch > maxParagraphPitch*l.textHeight:
		return separatorParagraph
	default:
		return separatorLine
	}
}

// groupLines returns the lines from the top, with their neighbours. It links them by position, because a PDF stores
// its text in any order, and recognition joins neighbouring columns.
func groupLines(words []Word) []*line {
	var lines []*line
	for index, word := range words {
		if index > 0 {
			current, previous := lines[len(lines)-1], words[index-1]
			textHeight := max(current.textHeight, word.getHeight())
			if math.Abs(word.getMiddle()-previous.getMiddle()) <= maxBaselineShift*textHeight &&
				(word.getHorizontalGap(previous.Box) <= maxWordGap*textHeight || current.isContinuedByField(word)) {
				current.words, current.box, current.textHeight = append(current.words, word), current.box.Union(word.Box), textHeight
				continue
			}
		}
		lines = append(lines, &line{words: []Word{word}, box: word.Box, textHeight: word.getHeight()})
	}
	slices.SortStableFunc(lines, func(a, b *line) int { return cmp.Compare(a.words[0].getMiddle(), b.words[0].getMiddle()) })
	for index, current := range lines {
		current.joinSpacedLetters()
		current.linkLineAbove(lines[max(0, index-maxLookbackLineCount):index])
	}
	for index, current := range lines {
		current.linkRowLabel(lines[max(0, index-maxLookbackLineCount):min(len(lines), index+maxLookbackLineCount)])
	}
	return lines
}

// isContinuedByField accepts the second cell of a form's row, such as "District: Centro    Postcode: 22270".
func (l *line) isContinuedByField(word Word) bool {
	return localityLabels.has(text.FoldForSearch(strings.Trim(word.Text, ".:"))) && strings.Contains(l.getText(), ":")
}

// joinSpacedLetters turns "2 7  E L M" into "27 ELM", if most words of l are single characters.
func (l *line) joinSpacedLetters() {
	const minCharacterCount = 4
	var gaps []float64
	for index := 1; index < len(l.words); index++ {
		if utf8.RuneCountInString(l.words[index].Text) == 1 {
			gaps = append(gaps, l.words[index].getHorizontalGap(l.words[index-1].Box))
		}
	}
	if len(gaps) < max(minCharacterCount-1, len(l.words)*3/4) {
		return
	}
	slices.Sort(gaps)
	l.letterSpacing = gaps[(len(gaps)-1)/2]
	maxGap := l.letterSpacing + minWordSpacing*l.textHeight
	joined := l.words[:1]
	for _, word := range l.words[1:] {
		if last := &joined[len(joined)-1]; word.getHorizontalGap(last.Box) <= maxGap {
			*last = Word{Text: last.Text + word.Text, Box: last.Union(word.Box), Confidence: min(last.Confidence, word.Confidence)}
		} else {
			joined = append(joined, word)
		}
	}
	l.words = joined
}

// linkLineAbove chooses the nearest of nearbyLines, and within one row the rightmost, which is the value in a table.
func (l *line) linkLineAbove(nearbyLines []*line) {
	for _, other := range nearbyLines {
		if l.box.getHorizontalGap(other.box) >= 0 {
			continue
		}
		x := max(l.box.Left, other.box.Left)
		pitch := l.getMiddleAt(x) - other.getMiddleAt(x)
		if pitch <= 0 || pitch > maxLinePitch*max(l.textHeight, other.textHeight) {
			continue
		}
		isSameRow := math.Abs(pitch-l.pitch) <= maxBaselineShift*l.textHeight
		if l.above == nil || isSameRow && other.box.Left > l.above.box.Left || !isSameRow && pitch < l.pitch {
			l.above, l.pitch = other, pitch
		}
	}
}

// linkRowLabel chooses the nearest of nearbyLines to the left, unless that heads a column of its own with a number in it.
func (l *line) linkRowLabel(nearbyLines []*line) {
	var nearest *line
	for _, other := range nearbyLines {
		if other.box.Right < l.box.Left && math.Abs(other.getMiddleAt(l.box.Left)-l.words[0].getMiddle()) < l.textHeight &&
			(nearest == nil || other.box.Right > nearest.box.Right) {
			nearest = other
		}
	}
	if nearest == nil || len(nearest.words) > maxLabelWordCount || nearest.hasDigit() {
		return
	}
	if !slices.ContainsFunc(nearbyLines, func(below *line) bool {
		return (below.above == nearest || below.above != nil && below.above.above == nearest) && below.box.Right < l.box.Left && below.hasDigit()
	}) {
		l.rowLabel = nearest
	}
}

// groupBlocks returns the stacks of closely spaced lines. A line above two columns is in the block of each.
func groupBlocks(lines []*line) [][]*line {
	var blocks [][]*line
	blockIndexByLastLine := map[*line]int{}
	for _, current := range lines {
		blockIndex, found := blockIndexByLastLine[current.above]
		if !found {
			var shared []*line
			for above := current.above; above != nil && len(shared) < maxSharedLineCount; above = above.above {
				shared = slices.Insert(shared, 0, above)
			}
			blockIndex, blocks = len(blocks), append(blocks, shared)
		}
		delete(blockIndexByLastLine, current.above)
		blocks[blockIndex], blockIndexByLastLine[current] = append(blocks[blockIndex], current), blockIndex
	}
	return blocks
}

func joinWords(words []Word) string {
	texts := sliceutil.Map(words, func(word Word) string { return word.Text })
	return strings.Join(texts, " ")
}
