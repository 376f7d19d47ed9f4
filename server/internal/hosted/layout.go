package hosted

import (
	"bytes"
	"embed"
	"html/template"
	"log/slog"
	"net/http"

	"readdress.app/server/internal/config"
	"readdress.app/server/internal/locale"
)

// contentSecurityPolicy allows only the server's own assets, and framing only by its own origin.
const contentSecurityPolicy = "default-src 'none'; style-src 'self'; script-src 'self'; font-src 'self'; " +
	"img-src 'self'; form-action 'self'; frame-ancestors 'self'; base-uri 'none'"

//go:embed templates
var templateFiles embed.FS

// layoutView is the value of a template's dot.
type layoutView struct {
	Locale locale.Locale
	// Theme is "light" or "dark". With any other value the page follows the system.
	Theme string
	Title string
	// Stylesheet names a file in assets/ that the page loads after the shared stylesheet.
	Stylesheet string
	// OpensLinksInNewTab keeps the footer's links from replacing a page that has no back button.
	OpensLinksInNewTab bool
	Data               any
	// Footer is set by renderPage.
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

// createSuccessBanner returns a banner that confirms an action.
func createSuccessBanner(text string) *Banner {
	return &Banner{Tone: "success", Icon: "check", Text: text}
}

// createDelayBanner returns a banner about a rate limit or an expiry.
func createDelayBanner(text string) *Banner {
	return &Banner{Tone: "warning", Icon: "clock", Text: text}
}

// createFailureBanner returns a banner about a form that was not accepted.
func createFailureBanner(text string) *Banner {
	return &Banner{Tone: "danger", Icon: "circle-alert", Text: text}
}

// parseTemplate returns the shared layout around the template "content", which templates/<fileName> defines.
// A template can call {{icon "name"}} for a symbol of assets/icons.svg. parseTemplate panics on an error.
func parseTemplate(fileName string) *template.Template {
	layout := template.New("layout.html.tmpl").Funcs(template.FuncMap{"asset": buildAssetPath, "icon": renderIcon})
	return template.Must(layout.ParseFS(templateFiles, "templates/layout.html.tmpl", "templates/*.partial.tmpl", "templates/"+fileName))
}

// renderPage writes the whole page, or a plain 500 if the template fails.
func (h *Pages) renderPage(w http.ResponseWriter, status int, pageTemplate *template.Template, page layoutView) {
	page.Footer = footerView{
		RunBy:        page.Locale.Translate("operator.runBy", locale.Values{"Name": h.Operator.Name}),
		SupportEmail: h.Operator.SupportEmail,
		PrivacyURL:   h.Operator.PrivacyURL,
	}
	if !h.hasExternalPrivacyPage() {
		page.Footer.PrivacyURL = config.PrivacyPath + "?locale=" + string(page.Locale)
	}
	var body bytes.Buffer
	if err := pageTemplate.Execute(&body, page); err != nil {
		slog.Error("render hosted page", "error", err)
		http.Error(w, "internal server error", http.StatusInternalServerError)
		return
	}
	header := w.Header()
	header.Set("Content-Type", "text/html; charset=utf-8")
	header.Set("Content-Language", string(page.Locale))
	header.Set("Content-Security-Policy", contentSecurityPolicy)
	w.WriteHeader(status)
	_, _ = body.WriteTo(w) // A write error means that the client is gone.
}

func (h *Pages) hasExternalPrivacyPage() bool {
	return h.Operator.PrivacyURL != h.PublicURL+config.PrivacyPath
}

func renderIcon(name string) template.HTML {
	href := template.HTMLEscapeString(buildAssetPath("icons.svg") + "#" + name)
	return template.HTML(`<svg class="icon" aria-hidden="true"><use href="` + href + `"/></svg>`) //nolint:gosec // href is escaped.
}
