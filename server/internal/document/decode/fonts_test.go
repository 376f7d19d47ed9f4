package decode

import (
	"io/fs"
	"testing"
	"testing/fstest"
)

func TestPDFiumCanReadOnlyTheFontsOfTheHost(t *testing.T) {
	isReadableByPath := map[string]bool{
		"usr/share/fonts/noto/cjk.ttc":  true,
		"usr/local/share/fonts/own.ttf": true,
		"usr/share/fonts-private/key":   false,
		"var/lib/readdress/document":    false,
	}
	host := fstest.MapFS{}
	for path := range isReadableByPath {
		host[path] = &fstest.MapFile{}
	}
	fileSystem := newFontFileSystem(host)

	for path, expected := range isReadableByPath {
		if _, err := fs.ReadFile(fileSystem, path); (err == nil) != expected {
			t.Errorf("reading %s gave the error %v, expected isReadable = %t", path, err, expected)
		}
	}
}
