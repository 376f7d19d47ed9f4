package httpapi

import (
	"context"
	"net/http"
	"net/netip"
	"slices"
	"strings"
)

type clientIPKey struct{}

// getClientIP returns the address that the rate limits count against.
func getClientIP(ctx context.Context) netip.Addr {
	clientIP, _ := ctx.Value(clientIPKey{}).(netip.Addr)
	return clientIP
}

func (h *Handlers) resolveClientIP(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		clientIP := findClientIP(r, h.TrustedProxies)
		next.ServeHTTP(w, r.WithContext(context.WithValue(r.Context(), clientIPKey{}, clientIP)))
	})
}

// findClientIP reads X-Forwarded-For from the right, and stops at the first address that is not a
// trusted proxy. Entries to the left of that one are the client's own claims.
func findClientIP(r *http.Request, trustedProxies []netip.Prefix) netip.Addr {
	clientIP := parseIP(r.RemoteAddr)
	forwardedEntries := strings.Split(strings.Join(r.Header.Values("X-Forwarded-For"), ","), ",")
	for _, entry := range slices.Backward(forwardedEntries) {
		isTrusted := slices.ContainsFunc(trustedProxies, func(prefix netip.Prefix) bool { return prefix.Contains(clientIP) })
		if !isTrusted {
			break
		}
		forwardedIP := parseIP(strings.TrimSpace(entry))
		if !forwardedIP.IsValid() {
			break
		}
		clientIP = forwardedIP
	}
	return clientIP
}

// parseIP accepts an address with or without a port, and returns the zero Addr for anything else.
func parseIP(value string) netip.Addr {
	if addressWithPort, err := netip.ParseAddrPort(value); err == nil {
		return addressWithPort.Addr().Unmap()
	}
	address, _ := netip.ParseAddr(value)
	return address.Unmap()
}
