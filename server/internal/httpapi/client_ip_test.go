package httpapi

import (
	"net/http"
	"net/netip"
	"testing"
)

func TestFindClientIP(t *testing.T) {
	trustedProxies := []netip.Prefix{netip.MustParsePrefix("127.0.0.0/8")}
	for name, testCase := range map[string]struct{ peer, forwardedFor, expected string }{
		"ignores the header from an untrusted peer": {"192.0.2.1:4000", "198.51.100.7", "192.0.2.1"},
		"reads the header from a trusted proxy":     {"127.0.0.1:4000", "198.51.100.7", "198.51.100.7"},
		"ignores entries that the client added":     {"127.0.0.1:4000", "203.0.113.9, 198.51.100.7", "198.51.100.7"},
		"skips a chain of trusted proxies":          {"127.0.0.1:4000", "198.51.100.7, 127.0.0.2", "198.51.100.7"},
		"accepts an entry with a port":              {"127.0.0.1:4000", "198.51.100.7:5000", "198.51.100.7"},
		"uses the peer when the header is absent":   {"127.0.0.1:4000", "", "127.0.0.1"},
	} {
		t.Run(name, func(t *testing.T) {
			request := &http.Request{RemoteAddr: testCase.peer, Header: http.Header{"X-Forwarded-For": {testCase.forwardedFor}}}
			if actual := findClientIP(request, trustedProxies).String(); actual != testCase.expected {
				t.Errorf("client IP = %s, expected %s", actual, testCase.expected)
			}
		})
	}
}
