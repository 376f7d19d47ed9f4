package proof

import (
	"cmp"
	"math"
	"slices"
)

const (
	// MaxPageCount is how many pages of a document are read.
	MaxPageCount = 5
	// MaxCharacterCount is how many characters of a page are read. A page of small print has about 10,000.
	MaxCharacterCount = 20_000
	// ExactConfidence is the confidence of a word from a PDF's text. Recognition never reaches it.
	ExactConfidence = 100

	// These distances are multiples of the height of the text.
	maxBaselineShift = 0.6
	maxWordGap       = 3.0
	maxLinePitch     = 3.0
	// maxLookbackLineCount bounds the search for the line above, which other columns can precede.
	maxLookbackLineCount = 30
)

// Page is the text of one page, in the coordinates of its upright image. Its JSON form is stored.
type Page struct {
	Width  float64 `json:"width"`
	Height float64 `json:"height"`
	// The rendered page is upright after a counterclockwise turn by Skew degrees, on a canvas that fits it, and then a
	// clockwise turn by Rotation, which is 0, 90, 180 or 270.
	Skew     float64 `json:"skew"`
	Rotation int     `json:"rotation"`
	// Words are in reading order within each line.
	Words []Word `json:"words"`
}

// Word is a run of characters without a space.
type Word struct {
	Text string `json:"text"`
	Box
	// Confidence is from 0 to ExactConfidence.
	Confidence int `json:"confidence"`
}

// Box is a rectangle whose origin is the top left corner of the page.
type Box struct {
	Left   float64 `json:"left"`
	Top    float64 `json:"top"`
	Right  float64 `json:"right"`
	Bottom float64 `json:"bottom"`
}

// Rotate returns p turned clockwise by degrees, a multiple of 90 from 0 to 270.
func (p Page) Rotate(degrees int) Page {
	p.Rotation, p.Words = degrees, slices.Clone(p.Words)
	for range degrees / 90 {
		for index, word := range p.Words {
			p.Words[index].Box = Box{Left: p.Height - word.Bottom, Top: word.Left, Right: p.Height - word.Top, Bottom: word.Right}
		}
		p.Width, p.Height = p.Height, p.Width
	}
	return p
}

// listConfidentWords returns the words that recognition is sure of.
func (p Page) listConfidentWords() []Word {
	return slices.DeleteFunc(slices.Clone(p.Words), func(word Word) bool { return word.Confidence < minDifferenceConfidence })
}

// Union returns the smallest box that contains b and other.
func (b Box) Union(other Box) Box {
	return Box{min(b.Left, other.Left), min(b.Top, other.Top), max(b.Right, other.Right), max(b.Bottom, other.Bottom)}
}

func (b Box) getHeight() float64 { return b.Bottom - b.Top }

func (b Box) getMiddle() float64 { return (b.Top + b.Bottom) / 2 }

// getHorizontalGap is negative if the boxes share a column.
func (b Box) getHorizontalGap(other Box) float64 { return max(other.Left-b.Right, b.Left-other.Right) }

// line is a row of words within one column.
type line struct {
	words []Word
	box   Box
	// textHeight is that of the tallest word. The box of a skewed line is taller.
	textHeight float64
}

// getMiddleAt follows a skewed line: it returns the middle of the word that is nearest to x.
func (l *line) getMiddleAt(x float64) float64 {
	return slices.MinFunc(l.words, func(a, b Word) int { return cmp.Compare(math.Abs(a.Left-x), math.Abs(b.Left-x)) }).getMiddle()
}

func groupLines(words []Word) []*line {
	var lines []*line
	for index, word := range words {
		if index > 0 {
			current, previous := lines[len(lines)-1], words[index-1]
			textHeight := max(current.textHeight, word.getHeight())
			if math.Abs(word.getMiddle()-previous.getMiddle()) <= maxBaselineShift*textHeight &&
				word.getHorizontalGap(previous.Box) <= maxWordGap*textHeight {
				current.words, current.box, current.textHeight = append(current.words, word), current.box.Union(word.Box), textHeight
				continue
			}
		}
		lines = append(lines, &line{words: []Word{word}, box: word.Box, textHeight: word.getHeight()})
	}
	return lines
}

// groupBlocks returns the stacks of closely spaced lines. It uses positions only, because a PDF stores its text in
// any order, and recognition joins neighbouring columns.
func groupBlocks(lines []*line) [][]*line {
	slices.SortStableFunc(lines, func(a, b *line) int { return cmp.Compare(a.words[0].getMiddle(), b.words[0].getMiddle()) })
	var blocks [][]*line
	blockIndexByLastLine := map[*line]int{}
	for index, current := range lines {
		above := findLineAbove(current, lines[max(0, index-maxLookbackLineCount):index])
		blockIndex, found := blockIndexByLastLine[above]
		if !found {
			blockIndex, blocks = len(blocks), append(blocks, nil)
		}
		delete(blockIndexByLastLine, above)
		blocks[blockIndex], blockIndexByLastLine[current] = append(blocks[blockIndex], current), blockIndex
	}
	return blocks
}

func findLineAbove(current *line, candidates []*line) (nearest *line) {
	nearestPitch := math.Inf(1)
	for _, candidate := range candidates {
		x := max(current.box.Left, candidate.box.Left)
		pitch := current.getMiddleAt(x) - candidate.getMiddleAt(x)
		if current.box.getHorizontalGap(candidate.box) < 0 && pitch > 0 && pitch < nearestPitch &&
			pitch <= maxLinePitch*max(current.textHeight, candidate.textHeight) {
			nearest, nearestPitch = candidate, pitch
		}
	}
	return nearest
}
