package ocr

import (
	"encoding/xml"
	"errors"
	"slices"
	"strconv"
	"strings"
	"unicode/utf8"

	"readdress.app/server/internal/proof"
)

// errInvalidHOCR omits the parser's message, which may quote the text.
var errInvalidHOCR = errors.New("the output of Tesseract is not valid hOCR")

// hocrElement has its properties in Title, such as "bbox 10 20 110 40; x_wconf 96".
type hocrElement struct {
	Title string `xml:"title,attr"`
}

type hocrPage struct {
	hocrElement
	Lines []struct {
		hocrElement
		Words []struct {
			hocrElement
			Text string `xml:",chardata"`
		} `xml:"span"`
	} `xml:"div>p>span"`
}

// parseHOCR returns the words that have the page's main orientation.
func parseHOCR(content []byte) (proof.Page, error) {
	var document struct {
		Page hocrPage `xml:"body>div"`
	}
	if err := xml.Unmarshal(content, &document); err != nil {
		return proof.Page{}, errInvalidHOCR
	}
	var wordsByQuarterTurn [4][]proof.Word
	characterCount := 0
	for _, line := range document.Page.Lines {
		quarterTurn := int(line.getProperty("textangle")[0]) / 90 % 4
		for _, word := range line.Words {
			text := strings.TrimSpace(word.Text)
			if characterCount += utf8.RuneCountInString(text); text != "" && characterCount <= proof.MaxCharacterCount {
				confidence := min(int(word.getProperty("x_wconf")[0]), proof.ExactConfidence-1)
				wordsByQuarterTurn[quarterTurn] = append(wordsByQuarterTurn[quarterTurn], proof.Word{Text: text, Box: word.getBox(), Confidence: confidence})
			}
		}
	}
	mainTurn := slices.MaxFunc([]int{0, 1, 2, 3}, func(a, b int) int { return len(wordsByQuarterTurn[a]) - len(wordsByQuarterTurn[b]) })
	bounds := document.Page.getBox()
	return proof.Page{Width: bounds.Right, Height: bounds.Bottom, Words: wordsByQuarterTurn[mainTurn]}.Rotate(mainTurn * 90), nil
}

// getProperty returns the first four values of a property. One that is absent, invalid or negative is 0.
func (e hocrElement) getProperty(name string) (values [4]float64) {
	for property := range strings.SplitSeq(e.Title, ";") {
		if fields := strings.Fields(property); len(fields) > 0 && fields[0] == name {
			for index, field := range fields[1:min(len(fields), len(values)+1)] {
				value, _ := strconv.ParseUint(field, 10, 16)
				values[index] = float64(value)
			}
		}
	}
	return values
}

func (e hocrElement) getBox() proof.Box {
	values := e.getProperty("bbox")
	return proof.Box{Left: values[0], Top: values[1], Right: values[2], Bottom: values[3]}
}
