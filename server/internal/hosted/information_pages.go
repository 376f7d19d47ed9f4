package hosted

import (
	"html/template"
	"net/http"
	"net/url"
	"strings"

	"github.com/go-chi/chi/v5"

	"readdress.app/server/internal/config"
	"readdress.app/server/internal/locale"
)

var (
	homeTemplate          = parseTemplate("home.html.tmpl")
	privacyTemplate       = parseTemplate("privacy.html.tmpl")
	deleteAccountTemplate = parseTemplate("delete_account.html.tmpl")
	notFoundTemplate      = parseTemplate("not_found.html.tmpl")
)

// informationView is the data of the pages that describe the service.
type informationView struct {
	// Values has the operator's Name and SupportEmail.
	Values locale.Values
	// RetentionRule is the sentence that states how long submitted documents are kept.
	RetentionRule string
	// ExternalPrivacyURL is empty unless the operator has a privacy policy of their own.
	ExternalPrivacyURL string
	DeletionMailURL    string
}

func (h *Pages) mountInformationPages(router chi.Router) {
	for path, handler := range map[string]http.HandlerFunc{
		"/":                h.createInformationHandler(homeTemplate, "home.title", http.StatusOK),
		config.PrivacyPath: h.createInformationHandler(privacyTemplate, "privacy.title", http.StatusOK),
		"/delete-account":  h.createInformationHandler(deleteAccountTemplate, "deleteAccount.title", http.StatusOK),
	} {
		router.Get(path, handler)
		// The app stores' link checkers send HEAD.
		router.Head(path, handler)
	}
}

// ShowNotFound answers a browser's request for a path that no route matches.
func (h *Pages) ShowNotFound(w http.ResponseWriter, r *http.Request) {
	h.createInformationHandler(notFoundTemplate, "notFound.title", http.StatusNotFound)(w, r)
}

func (h *Pages) createInformationHandler(pageTemplate *template.Template, titleID string, status int) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		page := h.createPage(w, r, r.URL.Query().Get("locale"))
		language := page.language
		view := informationView{
			Values:        locale.Values{"Name": h.Operator.Name, "SupportEmail": h.Operator.SupportEmail},
			RetentionRule: language.Translate("privacy.retention.untilDeletion"),
			DeletionMailURL: buildMailURL(h.Operator.SupportEmail,
				language.Translate("deleteAccount.email.subject"), language.Translate("deleteAccount.email.body")),
		}
		if h.DocumentRetentionDays != nil {
			view.RetentionRule = language.TranslateCount("privacy.retention.days", *h.DocumentRetentionDays)
		}
		if h.hasExternalPrivacyPage() {
			view.ExternalPrivacyURL = h.Operator.PrivacyURL
		}
		page.renderLayout(status, pageTemplate, layoutView{Title: language.Translate(titleID), Stylesheet: "information.css", Data: view})
	}
}

// buildMailURL writes a space as %20, since a mail client shows "+" literally.
func buildMailURL(address, subject, body string) string {
	query := url.Values{"subject": {subject}, "body": {body}}.Encode()
	return "mailto:" + url.PathEscape(address) + "?" + strings.ReplaceAll(query, "+", "%20")
}
