package decode

import (
	"bytes"
	_ "embed"
	"encoding/binary"
	"io/fs"
	"path"
	"slices"
	"strings"
	"testing/fstest"
)

// builtInFontDirectory is one of the directories that PDFium searches for fonts.
const builtInFontDirectory = "usr/share/X11/fonts/TTF"

// PDFium picks a font for Latin, Greek or Cyrillic text by name alone, so Noto Sans is offered under the names that
// it tries for the standard PDF fonts. It also tries the first for a glyph that another font lacks.
var (
	standardFontFamilies = []string{"Arial", "Times New Roman", "Courier New"}
	standardFontStyles   = []string{"Regular", "Bold", "Italic", "Bold Italic"}
)

// hostFontDirectories are searched by PDFium too, and have the same paths on the host.
var hostFontDirectories = []string{"usr/share/fonts", "usr/local/share/fonts"}

//go:embed fonts/NotoSans-Regular.ttf
var notoSans []byte

// fontFileSystem has the host's font directories and Noto Sans, and no other file. It is one file system
// because PDFium's WebAssembly build sees only a mount at the root.
type fontFileSystem struct {
	host, builtIn fs.FS
}

func newFontFileSystem(host fs.FS) fontFileSystem {
	// Listing a host directory opens its parent.
	builtIn := fstest.MapFS{"usr/local/share": {Mode: fs.ModeDir}}
	for _, family := range standardFontFamilies {
		for _, style := range standardFontStyles {
			builtIn[path.Join(builtInFontDirectory, family+" "+style+".ttf")] = &fstest.MapFile{Data: buildFont(family, style)}
		}
	}
	return fontFileSystem{host: host, builtIn: builtIn}
}

func (f fontFileSystem) Open(name string) (fs.File, error) {
	for _, directory := range hostFontDirectories {
		if fs.ValidPath(name) && strings.HasPrefix(name+"/", directory+"/") {
			return f.host.Open(name)
		}
	}
	return f.builtIn.Open(name)
}

// buildFont returns Noto Sans with other names. Its box for a missing glyph is emptied, since hasGlyph could not
// tell that box from a letter.
func buildFont(family, style string) []byte {
	const entryOffsetPosition, entryLengthPosition = 8, 12
	nameTable := buildNameTable(family, style)
	font := slices.Concat(notoSans, nameTable)
	// The table directory is at the start of the file, so it has the first occurrence of each tag.
	findEntry := func(tag string) []byte { return font[bytes.Index(font, []byte(tag)):] }

	nameEntry := findEntry("name")
	binary.BigEndian.PutUint32(nameEntry[entryOffsetPosition:], uint32(len(notoSans)))
	binary.BigEndian.PutUint32(nameEntry[entryLengthPosition:], uint32(len(nameTable)))
	// The box is the first glyph, and a glyph starts with its number of contours.
	binary.BigEndian.PutUint16(font[binary.BigEndian.Uint32(findEntry("glyf")[entryOffsetPosition:]):], 0)
	return font
}

// buildNameTable returns a TrueType "name" table.
func buildNameTable(family, style string) []byte {
	const (
		recordCount, stringsOffset           = 2, 30
		platformMacintosh, familyID, styleID = 1, 1, 2
	)
	var table []byte
	for _, field := range []int{
		0, recordCount, stringsOffset,
		// Each record has a platform, an encoding, a language, a name ID, and the length and offset of its string.
		platformMacintosh, 0, 0, familyID, len(family), 0,
		platformMacintosh, 0, 0, styleID, len(style), len(family),
	} {
		table = binary.BigEndian.AppendUint16(table, uint16(field))
	}
	return append(table, family+style...)
}
