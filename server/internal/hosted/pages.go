// Package hosted serves the pages that the server hosts, in the app's look: sign-in, the notice pages for
// institutions, and the public information pages.
package hosted

import (
	"context"
	"net/http"
	"net/netip"

	"github.com/go-chi/chi/v5"

	"readdress.app/server/internal/account"
	"readdress.app/server/internal/config"
	"readdress.app/server/internal/notice"
)

// Pages holds what the pages' handlers use.
type Pages struct {
	Accounts  *account.Service
	Notices   *notice.Service
	PublicURL string
	Operator  config.Operator
	// DocumentRetentionDays is nil if submitted documents are kept until their owner's account is deleted.
	DocumentRetentionDays *int
	// GetClientIP returns the address that the rate limits count against.
	GetClientIP func(context.Context) netip.Addr
	// LogError records an error that a page reports only as a generic failure.
	LogError func(*http.Request, error)
}

// Mount adds the routes of the pages and of their assets.
func (h *Pages) Mount(router chi.Router) {
	router.Get(assetPathPrefix+"*", serveAsset)
	h.mountSignInPages(router)
	h.mountNoticePages(router)
	h.mountInformationPages(router)
}
