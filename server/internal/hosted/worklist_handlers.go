package hosted

import (
	"errors"
	"net/http"
	"regexp"
	"strings"

	"github.com/go-chi/chi/v5"
	"github.com/google/uuid"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/notice"
	"readdress.app/server/internal/postgres/db"
)

const (
	worklistTokenParameter = "worklistToken"
	noticeIDParameter      = "noticeId"
	worklistRoute          = notice.WorklistsPath + "/{" + worklistTokenParameter + "}"
	csvFileName            = "notices.csv"
	newLinkField           = "newLink"
	// WorklistCSVRoute is the route pattern of a download, which has no limit on its total duration.
	WorklistCSVRoute = worklistRoute + "/" + csvFileName
)

// linkTokenPattern also finds the token in a link that a mail filter has wrapped in its own URL.
var linkTokenPattern = regexp.MustCompile(`[0-9A-Z]{4}(-[0-9A-Z]{4}){6}`)

func (h *Pages) mountWorklistPages(router chi.Router, noticeRoute string) {
	router.Post(noticeRoute+"/worklist-link", h.sendWorklistLink)
	// forms.js turns a reload of the POST's response into a GET.
	router.Get(noticeRoute+"/worklist-link", h.showNotice)

	router.Get(worklistRoute, h.showWorklist)
	router.Head(worklistRoute, h.showWorklist)
	router.Post(worklistRoute, h.answerWorklist)
	router.Get(WorklistCSVRoute, h.downloadWorklist)
	listedNoticeRoute := worklistRoute + notice.NoticesPath + "/{" + noticeIDParameter + "}"
	router.Get(listedNoticeRoute, h.showNotice)
	router.Post(listedNoticeRoute, h.respondToNotice)
}

func isWorklistRoute(r *http.Request) bool {
	return strings.HasPrefix(r.URL.Path, notice.WorklistsPath+"/")
}

func isWorklistClosed(err error) bool {
	return errors.Is(err, notice.ErrWorklistNotFound) || errors.Is(err, notice.ErrWorklistExpired)
}

// openWorklist opens the path's link. If that has expired, it opens the link that the clerk pasted into the form.
func (h *Pages) openWorklist(r *http.Request) (notice.Worklist, error) {
	ctx, clientIP := r.Context(), h.GetClientIP(r.Context())
	worklist, err := h.Notices.OpenWorklist(ctx, chi.URLParam(r, worklistTokenParameter), clientIP)
	if !errors.Is(err, notice.ErrWorklistExpired) || r.PostFormValue(newLinkField) == "" {
		return worklist, err
	}
	worklist, err = h.Notices.OpenWorklist(ctx, linkTokenPattern.FindString(r.PostFormValue(newLinkField)), clientIP)
	if errors.Is(err, notice.ErrWorklistNotFound) {
		return worklist, notice.ErrWorklistExpired
	}
	return worklist, err
}

func (h *Pages) sendWorklistLink(w http.ResponseWriter, r *http.Request) {
	page := h.createPage(w, r)
	opened, err := h.openNotice(r)
	if err != nil {
		page.renderOpeningError(err)
		return
	}
	page.renderWorklistLinkResult(opened, h.Notices.SendWorklistLink(r.Context(), opened, page.language))
}

func (h *Pages) showWorklist(w http.ResponseWriter, r *http.Request) {
	page := h.createPage(w, r)
	worklist, err := h.openWorklist(r)
	if err != nil {
		page.renderOpeningError(err)
		return
	}
	listing, err := h.loadListing(r, worklist)
	if err != nil {
		page.renderOpeningError(err)
		return
	}
	page.renderWorklist(listing, nil)
}

// answerWorklist stores each answer by itself, so one that fails does not undo the others. It renders the result and
// does not redirect: a repeat of the POST changes nothing, and gets the same result.
func (h *Pages) answerWorklist(w http.ResponseWriter, r *http.Request) {
	page := h.createPage(w, r)
	worklist, err := h.openWorklist(r)
	if err != nil {
		page.renderOpeningError(err)
		return
	}
	result := submissionResult{}
	for _, row := range parseAnsweredRows(r) {
		row.opened, row.err = h.Notices.AnswerWorklistNotice(r.Context(), worklist, row.Answer)
		if row.err == nil {
			result.savedCount++
		} else {
			result.failedRows = append(result.failedRows, row)
		}
	}
	// The link is checked again, since the institution's address can change while the answers are stored.
	var listing worklistListing
	if worklist, err = h.openWorklist(r); err == nil {
		listing, err = h.loadListing(r, worklist)
	}
	if err != nil {
		page.renderWorklistError(err, page.createSavedBanner(result.savedCount))
		return
	}
	page.renderWorklist(listing, &result)
}

// submittedRow is a row of the form whose answer the clerk changed.
type submittedRow struct {
	notice.Answer
	// referenceCode comes from the form, and identifies a notice that can no longer be opened.
	referenceCode string
	opened        notice.Notice
	err           error
}

type submissionResult struct {
	savedCount int
	failedRows []submittedRow
}

// formatRowValue returns the value of a row's hidden field.
func formatRowValue(listed notice.Notice) string {
	return strings.Join([]string{listed.GetID().String(), listed.ReferenceCode, string(listed.GetAnswer()), string(listed.Summarize().Kind)}, " ")
}

// parseAnsweredRows pairs the fields "row" and "answer" by position. It returns no row for a form that no page produces.
func parseAnsweredRows(r *http.Request) []submittedRow {
	isRestUpdated := r.PostFormValue("isRestUpdated") == "true"
	rowValues, answers := r.PostForm["row"], r.PostForm["answer"]
	if len(rowValues) != len(answers) || len(rowValues) > notice.WorklistPageSize {
		return nil
	}
	var rows []submittedRow
	for index, rowValue := range rowValues {
		parts := strings.Split(rowValue, " ")
		noticeID, err := uuid.Parse(parts[0])
		if err != nil || len(parts) != 4 {
			return nil
		}
		answer := notice.Answer{NoticeID: noticeID, Kind: db.InstitutionResponse(answers[index]), ShownKind: db.InstitutionResponse(parts[2])}
		if answer.Kind == "" && isRestUpdated && db.NoticeKind(parts[3]) != db.NoticeKindCancellation {
			answer.Kind = db.InstitutionResponseUpdated
		}
		if answer.Kind != "" && answer.Kind != answer.ShownKind {
			rows = append(rows, submittedRow{Answer: answer, referenceCode: parts[1]})
		}
	}
	return rows
}

// loadListing reads the page that the query selects. An invalid cursor selects the first page.
func (h *Pages) loadListing(r *http.Request, worklist notice.Worklist) (listing worklistListing, err error) {
	ctx, query := r.Context(), r.URL.Query()
	listing = worklistListing{worklist: worklist, isAnswered: query.Get("tab") == answeredTab, cursor: query.Get("cursor"), now: h.Notices.Now()}
	if listing.counts, err = h.Notices.CountWorklistNotices(ctx, worklist); err != nil {
		return listing, err
	}
	listing.page, err = h.Notices.ListWorklistNotices(ctx, worklist, listing.isAnswered, listing.cursor)
	if apperror.HasCode(err, apperror.ValidationFailed) {
		listing.cursor = ""
		listing.page, err = h.Notices.ListWorklistNotices(ctx, worklist, listing.isAnswered, listing.cursor)
	}
	return listing, err
}

func (h *Pages) downloadWorklist(w http.ResponseWriter, r *http.Request) {
	worklist, err := h.openWorklist(r)
	if err != nil {
		h.createPage(w, r).renderOpeningError(err)
		return
	}
	w.Header().Set("Content-Type", "text/csv; charset=utf-8")
	w.Header().Set("Content-Disposition", `attachment; filename="`+csvFileName+`"`)
	isRaw := r.URL.Query().Get("raw") == "true"
	if err := h.Notices.WriteWorklistCSV(r.Context(), worklist, isRaw, w); err != nil {
		h.LogError(r, err)
		// Aborting the connection keeps the client from taking the file as complete.
		panic(http.ErrAbortHandler)
	}
}
