package hosted

import (
	"crypto/sha256"
	"embed"
	"encoding/hex"
	"io/fs"
	"net/http"
	"strings"
)

const assetPathPrefix = "/static/"

//go:embed assets
var assetFiles embed.FS

// assetVersion is part of every asset's path, so a browser can cache assets until a release changes one.
var assetVersion = mustHashAssets()

// serveAsset serves /static/<version>/<name>. During an upgrade a page may name another replica's version:
// it gets this one's file, uncached.
func serveAsset(w http.ResponseWriter, r *http.Request) {
	version, name, _ := strings.Cut(strings.TrimPrefix(r.URL.Path, assetPathPrefix), "/")
	if info, err := fs.Stat(assetFiles, "assets/"+name); err != nil || info.IsDir() {
		http.NotFound(w, r)
		return
	}
	if version == assetVersion {
		w.Header().Set("Cache-Control", "public, max-age=31536000, immutable")
	}
	http.ServeFileFS(w, r, assetFiles, "assets/"+name)
}

func buildAssetPath(name string) string {
	return assetPathPrefix + assetVersion + "/" + name
}

func mustHashAssets() string {
	hash := sha256.New()
	err := fs.WalkDir(assetFiles, ".", func(path string, entry fs.DirEntry, err error) error {
		if err != nil || entry.IsDir() {
			return err
		}
		content, err := assetFiles.ReadFile(path)
		hash.Write(content)
		return err
	})
	if err != nil {
		panic(err)
	}
	return hex.EncodeToString(hash.Sum(nil)[:6])
}
