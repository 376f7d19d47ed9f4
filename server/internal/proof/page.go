package proof

import (
	"slices"

	"readdress.app/server/internal/sliceutil"
)

const (
	// MaxPageCount is how many pages of a document are read.
	MaxPageCount = 5
	// MaxCharacterCount is how many characters of a page are read. A page of small print has about 10,000.
	MaxCharacterCount = 20_000
	// ExactConfidence is the confidence of a word from a PDF's text. Recognition never reaches it.
	ExactConfidence = 100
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
	return sliceutil.Filter(p.Words, func(word Word) bool { return word.Confidence >= minDifferenceConfidence })
}

// Union returns the smallest box that contains b and other.
func (b Box) Union(other Box) Box {
	return Box{min(b.Left, other.Left), min(b.Top, other.Top), max(b.Right, other.Right), max(b.Bottom, other.Bottom)}
}

func (b Box) getHeight() float64 { return b.Bottom - b.Top }

func (b Box) getMiddle() float64 { return (b.Top + b.Bottom) / 2 }

// getHorizontalGap is negative if the boxes share a column.
func (b Box) getHorizontalGap(other Box) float64 { return max(other.Left-b.Right, b.Left-other.Right) }
