// Package proofs provides synthetic, model-labelled proofs of address, for the tests and the benchmark.
package proofs

import (
	"embed"
	"encoding/json"
	"fmt"

	"readdress.app/server/internal/address"
)

//go:embed testdata
var files embed.FS

// Case is one document in several forms. FullName and Address are on it, and no wrong name or address is.
type Case struct {
	// Files maps a form, which is pdf, scan, photo or dimPhoto, to a file name.
	Files          map[string]string `json:"files"`
	FullName       string            `json:"fullName"`
	Address        address.Address   `json:"address"`
	WrongNames     []string          `json:"wrongNames"`
	WrongAddresses []address.Address `json:"wrongAddresses"`
}

// ListCases returns the documents that the matcher was written against.
func ListCases() []Case {
	var cases []Case
	if err := json.Unmarshal(readFile("cases.json"), &cases); err != nil {
		panic(fmt.Errorf("decode cases.json: %w", err))
	}
	return cases
}

// ReadFile returns the document in form.
func (c Case) ReadFile(form string) []byte { return readFile(c.Files[form]) }

func readFile(fileName string) []byte {
	content, err := files.ReadFile("testdata/" + fileName)
	if err != nil {
		panic(err)
	}
	return content
}
