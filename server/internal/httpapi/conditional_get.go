package httpapi

import (
	"bytes"
	"crypto/sha256"
	"encoding/base64"
	"net/http"
	"slices"
	"strconv"
	"strings"
)

// answerConditionalGet gives each successful JSON GET an ETag, and answers 304 if the caller already has that body.
// The handler always runs, so access is checked as usual and only the transfer is saved.
func answerConditionalGet(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if r.Method != http.MethodGet || slices.Contains(downloadRoutes, getRoutePattern(r)) {
			next.ServeHTTP(w, r)
			return
		}
		response := &bufferedResponse{ResponseWriter: w, status: http.StatusOK}
		next.ServeHTTP(response, r)

		if response.status == http.StatusOK {
			hash := sha256.Sum256(response.body.Bytes())
			opaqueTag := `"` + base64.RawURLEncoding.EncodeToString(hash[:16]) + `"`
			// The tag is weak because it also stands for the compressed body.
			w.Header().Set("ETag", "W/"+opaqueTag)
			if strings.Contains(r.Header.Get("If-None-Match"), opaqueTag) {
				w.Header().Del("Content-Type")
				w.WriteHeader(http.StatusNotModified)
				return
			}
			// Without a length, net/http sends a body over 2 kB in chunks, which takes more writes.
			w.Header().Set("Content-Length", strconv.Itoa(response.body.Len()))
		}
		w.WriteHeader(response.status)
		// A write fails only if the client has left.
		_, _ = response.body.WriteTo(w)
	})
}

// bufferedResponse holds back the status and the body. Headers go to the wrapped writer.
type bufferedResponse struct {
	http.ResponseWriter
	status int
	body   bytes.Buffer
}

func (r *bufferedResponse) WriteHeader(status int) { r.status = status }

func (r *bufferedResponse) Write(content []byte) (int, error) { return r.body.Write(content) }
