package hosted

import (
	"net/http"

	"readdress.app/server/internal/locale"
)

var notFoundTemplate = parseTemplate("not_found.html.tmpl")

// ShowNotFound answers a browser's request for a path that no route matches.
func (h *Pages) ShowNotFound(w http.ResponseWriter, r *http.Request) {
	language := locale.Negotiate(r.Header.Get("Accept-Language"))
	h.renderPage(w, http.StatusNotFound, notFoundTemplate, layoutView{Locale: language, Title: language.Translate("notFound.title")})
}
