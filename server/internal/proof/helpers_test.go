package proof_test

import (
	"strings"

	"readdress.app/server/internal/address"
	"readdress.app/server/internal/proof"
)

// createPage sets text in a monospaced font, in the middle of a page that has a paragraph further down.
// A slash between spaces starts a line.
func createPage(text string, confidence int) proof.Page {
	const characterWidth, lineHeight, textHeight, top = 6, 14, 9, 200
	page := proof.Page{Width: 600, Height: 840}
	for row, line := range strings.Split(text+strings.Repeat(" / ", 12)+"Thank you for your payment", " / ") {
		column := 0
		for word := range strings.SplitSeq(line, " ") {
			left, length := float64(column*characterWidth), len([]rune(word))
			box := proof.Box{Left: left, Right: left + float64(length*characterWidth), Top: float64(top + row*lineHeight)}
			box.Bottom = box.Top + textHeight
			if word != "" {
				page.Words = append(page.Words, proof.Word{Text: word, Box: box, Confidence: confidence})
			}
			column += length + 1
		}
	}
	return page
}

// parseAddress reads "line1|line2|city|postalCode|country".
func parseAddress(value string) *address.Address {
	fields := strings.Split(value, "|")
	return &address.Address{Line1: fields[0], Line2: &fields[1], City: fields[2], PostalCode: fields[3], Country: fields[4]}
}

func checkText(text, typedAddress string, names ...string) proof.Result {
	return proof.Check([]proof.Page{createPage(text, proof.ExactConfidence)}, proof.Query{Names: names, NewAddress: parseAddress(typedAddress)})
}
