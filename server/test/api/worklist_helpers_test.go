package api_test

import (
	"bytes"
	"encoding/csv"
	"html"
	"net/url"
	"regexp"
	"slices"
	"strings"

	"readdress.app/server/test/testserver"
)

var (
	worklistPathPattern = regexp.MustCompile(`/worklists/[0-9A-Z-]{34}`)
	worklistRowPattern  = regexp.MustCompile(`name="row" value="([^"]*)"`)
	nextPagePattern     = regexp.MustCompile(`href="([^"]*)">Next page`)
)

func (f fixture) postWorklistLink(noticePath string) testserver.Response {
	f.T.Helper()
	return f.postNoticeForm(noticePath+"/worklist-link", nil)
}

// requestWorklist returns the path in the email that the notice's button sends to recipient.
func (f fixture) requestWorklist(noticePath, recipient string) string {
	f.T.Helper()
	f.waitForIdleJobs()
	f.postWorklistLink(noticePath).ExpectSuccess()
	return worklistPathPattern.FindString(f.getLastEmailTo(recipient).Text)
}

// startWorklist sends the bank a notice, and returns it with the path of the bank's worklist.
func (f fixture) startWorklist() (sentNotice, string) {
	f.T.Helper()
	sent := f.sendNotice()
	return sent, f.requestWorklist(sent.path, f.bank.Email)
}

// listWorklistRows returns the hidden field of each row of the page at path.
func (f fixture) listWorklistRows(path string) []string {
	f.T.Helper()
	var rows []string
	for _, match := range worklistRowPattern.FindAllSubmatch(f.getNoticePage(path).ExpectSuccess().Body, -1) {
		rows = append(rows, html.UnescapeString(string(match[1])))
	}
	return rows
}

func getRowNoticePath(worklistPath, row string) string {
	return worklistPath + "/notices/" + strings.Fields(row)[0]
}

// answerRows submits the same answer for each of rows.
func (f fixture) answerRows(path string, rows []string, answer string) testserver.Response {
	f.T.Helper()
	return f.postNoticeForm(path, url.Values{"row": rows, "answer": slices.Repeat([]string{answer}, len(rows))})
}

// downloadWorklist returns the CSV file's rows, keyed by column.
func (f fixture) downloadWorklist(path string) []map[string]string {
	f.T.Helper()
	body := f.getNoticePage(path + "/notices.csv").ExpectSuccess().Body
	records, err := csv.NewReader(bytes.NewReader(bytes.TrimPrefix(body, []byte("\uFEFF")))).ReadAll()
	testserver.RequireNoError(f.T, err)
	rows := make([]map[string]string, len(records)-1)
	for rowIndex, record := range records[1:] {
		rows[rowIndex] = map[string]string{}
		for columnIndex, column := range records[0] {
			rows[rowIndex][column] = record[columnIndex]
		}
	}
	return rows
}

// readWholeWorklist returns both tabs and the CSV file as one text.
func (f fixture) readWholeWorklist(path string) string {
	f.T.Helper()
	var content strings.Builder
	for _, suffix := range []string{"", "?tab=answered", "/notices.csv"} {
		content.Write(f.getNoticePage(path + suffix).ExpectSuccess().Body)
	}
	return content.String()
}

// expectWorklistStatus checks every route of the worklist, with row as the notice.
func (f fixture) expectWorklistStatus(path, row string, expected int) {
	f.T.Helper()
	for name, response := range map[string]testserver.Response{
		"page":            f.getNoticePage(path),
		"CSV file":        f.getNoticePage(path + "/notices.csv"),
		"submit":          f.answerRows(path, []string{row}, "updated"),
		"notice":          f.getNoticePage(getRowNoticePath(path, row)),
		"notice's submit": f.respondToNotice(getRowNoticePath(path, row), "updated", ""),
	} {
		testserver.ExpectEqual(f.T, "status of the "+name, response.StatusCode, expected)
	}
}

// copyNotices adds copyCount copies of the only notice, each with its own link and without a delivery.
func (f fixture) copyNotices(copyCount int) {
	f.T.Helper()
	_, err := f.Database.Pool.Exec(f.T.Context(), `
		INSERT INTO notices (
			id, request_id, institution_id, institution_name, requester_name, reference_code, reference_label,
			current_address, new_address, effective_date, approved_at, recipient_email, is_accepted, token_hash, token_expires_at
		)
		SELECT gen_random_uuid(), request_id, institution_id, institution_name, requester_name, 'RA-' || number, reference_label,
			current_address, new_address, effective_date, approved_at, recipient_email, true, int4send(number), token_expires_at
		FROM notices, generate_series(1, $1::integer) AS number`, copyCount)
	testserver.RequireNoError(f.T, err)
}

func (f fixture) createJSONClient() *testserver.Client {
	return f.CreateAnonymousClient().WithHeader("Accept", "application/json")
}
