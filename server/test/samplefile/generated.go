package samplefile

import "embed"

//go:embed generated
var generatedFiles embed.FS

// ReadGenerated returns a file that generate.sh wrote, such as "cmyk.jpg". Each one shows the sample photo.
func ReadGenerated(fileName string) []byte {
	content, err := generatedFiles.ReadFile("generated/" + fileName)
	panicOnError(err)
	return content
}
