// Package hosted serves the pages that the server hosts, in the app's look: sign-in, the notice pages for
// institutions, and the public information pages.
package hosted

import (
	"bytes"
	"context"
	"crypto/sha256"
	"embed"
	"encoding/hex"
	"html/template"
	"io/fs"
	"net/http"
	"net/netip"
	"strings"

	"github.com/go-chi/chi/v5"

	"readdress.app/server/internal/account"
	"readdress.app/server/internal/config"
	"readdress.app/server/internal/locale"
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

// page is the response to one request.
type page struct {
	pages    *Pages
	writer   http.ResponseWriter
	request  *http.Request
	language locale.Locale
}

// createPage selects the first supported language of preferences, or else of the header Accept-Language.
func (h *Pages) createPage(w http.ResponseWriter, r *http.Request, preferences ...string) page {
	return page{pages: h, writer: w, request: r, language: locale.Negotiate(append(preferences, r.Header.Get("Accept-Language"))...)}
}

// Mount adds the routes of the pages and of their assets.
func (h *Pages) Mount(router chi.Router) {
	router.Get(assetPathPrefix+"*", serveAsset)
	h.mountSignInPages(router)
	h.mountNoticePages(router)
	h.mountInformationPages(router)
}

// contentSecurityPolicy allows only the server's own assets, and framing only by its own origin.
const contentSecurityPolicy = "default-src 'none'; style-src 'self'; script-src 'self'; font-src 'self'; " +
	"img-src 'self'; form-action 'self'; frame-ancestors 'self'; base-uri 'none'"

//go:embed templates
var templateFiles embed.FS

// layoutView is the value of a template's dot.
type layoutView struct {
	// Theme is "light" or "dark". With any other value the page follows the system.
	Theme string
	Title string
	// Stylesheet names a file in assets/ that the page loads after the shared stylesheet.
	Stylesheet string
	// OpensLinksInNewTab keeps the footer's links from replacing a page that has no back button.
	OpensLinksInNewTab bool
	Data               any
	// renderLayout sets Locale and Footer.
	Locale locale.Locale
	Footer footerView
}

type footerView struct {
	RunBy        string
	SupportEmail string
	PrivacyURL   string
}

// Banner is the data of the layout's template "banner": a message about a whole form.
type Banner struct {
	// Tone is "success", "warning" or "danger".
	Tone string
	Icon string
	Text string
}

func createSuccessBanner(text string) *Banner {
	return &Banner{Tone: "success", Icon: "check", Text: text}
}

// createDelayBanner returns a banner about a rate limit or an expiry.
func createDelayBanner(text string) *Banner {
	return &Banner{Tone: "warning", Icon: "clock", Text: text}
}

func createFailureBanner(text string) *Banner {
	return &Banner{Tone: "danger", Icon: "circle-alert", Text: text}
}

// parseTemplate returns the shared layout around the template "content", which templates/<fileName> defines.
// A template can call {{icon "name"}} for a symbol of assets/icons.svg. parseTemplate panics on an error.
func parseTemplate(fileName string) *template.Template {
	layout := template.New("layout.html.tmpl").Funcs(template.FuncMap{"asset": buildAssetPath, "icon": renderIcon})
	return template.Must(layout.ParseFS(templateFiles, "templates/layout.html.tmpl", "templates/*.partial.tmpl", "templates/"+fileName))
}

// renderLayout writes the whole page, or a plain 500 if the template fails.
func (p page) renderLayout(status int, pageTemplate *template.Template, view layoutView) {
	operator := p.pages.Operator
	view.Locale, view.Footer = p.language, footerView{
		RunBy:        p.language.Translate("operator.runBy", locale.Values{"Name": operator.Name}),
		SupportEmail: operator.SupportEmail,
		PrivacyURL:   operator.PrivacyURL,
	}
	if !p.pages.hasExternalPrivacyPage() {
		view.Footer.PrivacyURL = config.PrivacyPath + "?locale=" + string(p.language)
	}
	var body bytes.Buffer
	if err := pageTemplate.Execute(&body, view); err != nil {
		p.pages.LogError(p.request, err)
		http.Error(p.writer, "internal server error", http.StatusInternalServerError)
		return
	}
	header := p.writer.Header()
	header.Set("Content-Type", "text/html; charset=utf-8")
	header.Set("Content-Language", string(p.language))
	header.Set("Content-Security-Policy", contentSecurityPolicy)
	p.writer.WriteHeader(status)
	_, _ = body.WriteTo(p.writer) // A write error means that the client is gone.
}

func (h *Pages) hasExternalPrivacyPage() bool {
	return h.Operator.PrivacyURL != h.PublicURL+config.PrivacyPath
}

func renderIcon(name string) template.HTML {
	href := template.HTMLEscapeString(buildAssetPath("icons.svg") + "#" + name)
	return template.HTML(`<svg class="icon" aria-hidden="true"><use href="` + href + `"/></svg>`) //nolint:gosec // href is escaped.
}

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
