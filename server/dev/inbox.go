package main

import (
	"bytes"
	_ "embed"
	"fmt"
	"html/template"
	"net/http"
	"slices"
	"strconv"
	"time"

	"readdress.app/server/internal/bounce"
)

//go:embed inbox.html.tmpl
var inboxSource string

var inboxTemplate = template.Must(template.New("inbox").Parse(inboxSource))

type inboxMessage struct {
	// ID counts from 1, in order of arrival.
	ID              int       `json:"id"`
	To              string    `json:"to"`
	Subject         string    `json:"subject"`
	Text            string    `json:"text"`
	HTML            string    `json:"html"`
	AttachmentNames []string  `json:"attachmentNames"`
	ReceivedAt      time.Time `json:"receivedAt"`
}

// listInbox returns the sink's messages, newest first.
func (s *devServer) listInbox() []inboxMessage {
	messages := []inboxMessage{}
	for index, message := range slices.Backward(s.sink.ListMessages()) {
		names := []string{}
		for _, attachment := range message.Attachments {
			names = append(names, attachment.FileName)
		}
		messages = append(messages, inboxMessage{
			index + 1, message.To, message.Subject, message.Text, message.HTML, names, message.ReceivedAt,
		})
	}
	return messages
}

// serveInboxPage shows the message that the id parameter names, or else the newest.
func (s *devServer) serveInboxPage(w http.ResponseWriter, r *http.Request) error {
	page := struct {
		Messages []inboxMessage
		Selected *inboxMessage
	}{Messages: s.listInbox()}
	for index, message := range page.Messages {
		if index == 0 || strconv.Itoa(message.ID) == r.FormValue("id") {
			page.Selected = &message
		}
	}
	w.Header().Set("Content-Type", "text/html; charset=utf-8")
	return inboxTemplate.Execute(w, page)
}

// bounceMessage ingests the report that a relay would send if the message's recipient did not exist.
func (s *devServer) bounceMessage(w http.ResponseWriter, r *http.Request) error {
	messages := s.sink.ListMessages()
	id, err := strconv.Atoi(r.PathValue("id"))
	if err != nil || id < 1 || id > len(messages) {
		return fmt.Errorf("no message has the id %q", r.PathValue("id"))
	}
	outcome, err := bounce.Ingest(r.Context(), bytes.NewReader(messages[id-1].CreateBounce()), s.app.Notices.RecordBounce)
	if err != nil {
		return err
	}
	return writeJSON(w, map[string]bounce.Outcome{"outcome": outcome})
}
