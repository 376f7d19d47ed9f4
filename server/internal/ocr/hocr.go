package ocr

import (
	"encoding/xml"
	"errors"
	"math"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"unicode/utf8"

	"readdress.app/server/internal/proof"
)

const (
	// symbolDoubtFactor converts the confidence of a symbol to Tesseract's scale for words, on which 98 is 86.
	symbolDoubtFactor = 7
	// punctuation changes no word or number.
	punctuation = ".,;:"
)

// damagedNumberPattern matches a number in which a digit was read as a sign, such as "1@" for 10 or "$6" for 86.
var damagedNumberPattern = regexp.MustCompile(`\d[@$§%!?|\[\]{}]|[@$§%!?|\[\]{}]\d`)

// errInvalidHOCR omits the parser's message, which may quote the text.
var errInvalidHOCR = errors.New("the output of Tesseract is not valid hOCR")

// hocrElement has its properties in Title, such as "bbox 10 20 110 40; textangle 90".
type hocrElement struct {
	Title string `xml:"title,attr"`
}

type hocrWord struct {
	hocrElement
	Symbols []struct {
		hocrElement
		Text string `xml:",chardata"`
	} `xml:"span"`
}

type hocrPage struct {
	hocrElement
	Lines []struct {
		hocrElement
		Words []hocrWord `xml:"span"`
	} `xml:"div>p>span"`
}

// parseHOCR returns the words that have the page's main orientation, and the bands of the horizontal lines.
func parseHOCR(content []byte) (proof.Page, []band, error) {
	var document struct {
		Page hocrPage `xml:"body>div"`
	}
	if err := xml.Unmarshal(content, &document); err != nil {
		return proof.Page{}, nil, errInvalidHOCR
	}
	var wordsByQuarterTurn [4][]proof.Word
	var lines []band
	characterCount := 0
	for _, line := range document.Page.Lines {
		quarterTurn := int(max(0, line.getProperty("textangle")[0])) / 90 % 4
		if quarterTurn == 0 {
			lines = append(lines, newBand(line.getBox(), line.getProperty("baseline")[0]))
		}
		for _, word := range line.Words {
			text, confidence := word.readSymbols()
			if characterCount += utf8.RuneCountInString(text); text != "" && characterCount <= proof.MaxCharacterCount {
				wordsByQuarterTurn[quarterTurn] = append(wordsByQuarterTurn[quarterTurn], proof.Word{Text: text, Box: word.getBox(), Confidence: confidence})
			}
		}
	}
	mainTurn := slices.MaxFunc([]int{0, 1, 2, 3}, func(a, b int) int { return len(wordsByQuarterTurn[a]) - len(wordsByQuarterTurn[b]) })
	bounds := document.Page.getBox()
	return proof.Page{Width: bounds.Right, Height: bounds.Bottom, Words: wordsByQuarterTurn[mainTurn]}.Rotate(mainTurn * 90), lines, nil
}

// readSymbols returns the text of w, and the confidence of its least certain symbol other than punctuation. Tesseract's
// own confidence of a word also falls for a doubtful space or full stop beside it, which changes no digit.
func (w hocrWord) readSymbols() (text string, confidence int) {
	confidence = proof.ExactConfidence - 1
	for _, symbol := range w.Symbols {
		text += strings.TrimSpace(symbol.Text)
		if !strings.Contains(punctuation, symbol.Text) {
			confidence = min(confidence, max(0, int(100-symbolDoubtFactor*(100-symbol.getProperty("x_conf")[0]))))
		}
	}
	if damagedNumberPattern.MatchString(text) {
		return text, 0
	}
	return text, confidence
}

// getProperty returns the first four values of a property. One that is absent or invalid is 0.
func (e hocrElement) getProperty(name string) (values [4]float64) {
	for property := range strings.SplitSeq(e.Title, ";") {
		if fields := strings.Fields(property); len(fields) > 0 && fields[0] == name {
			for index, field := range fields[1:min(len(fields), len(values)+1)] {
				if value, err := strconv.ParseFloat(field, 64); err == nil && math.Abs(value) <= math.MaxUint16 {
					values[index] = value
				}
			}
		}
	}
	return values
}

func (e hocrElement) getBox() proof.Box {
	values := e.getProperty("bbox")
	return proof.Box{Left: values[0], Top: values[1], Right: values[2], Bottom: values[3]}
}
