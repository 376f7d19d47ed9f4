package main

import (
	"cmp"
	"encoding/json"
	"net/http"
	"strconv"
	"strings"
	"time"

	"readdress.app/server/dev/seed"
	"readdress.app/server/internal/postgres/db"
)

// devHandler answers an error with its text, since only a developer reads it.
type devHandler func(http.ResponseWriter, *http.Request) error

func (handle devHandler) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	if err := handle(w, r); err != nil {
		http.Error(w, err.Error(), http.StatusInternalServerError)
	}
}

// addDevRoutes serves /dev/ and passes every other path to next.
// The routes that replace data exist only on an ephemeral database.
func (s *devServer) addDevRoutes(next http.Handler, isEphemeral bool) http.Handler {
	mux := http.NewServeMux()
	addRoute := func(pattern string, handler devHandler) { mux.Handle(pattern, handler) }

	addRoute("GET /dev/logins", func(w http.ResponseWriter, _ *http.Request) error { return writeJSON(w, seed.Logins) })
	addRoute("POST /dev/sessions", s.serveSession)
	addRoute("GET /dev/inbox", s.serveInboxPage)
	addRoute("GET /dev/messages", func(w http.ResponseWriter, _ *http.Request) error { return writeJSON(w, s.listInbox()) })
	addRoute("POST /dev/messages/{id}/bounce", s.bounceMessage)
	addRoute("GET /dev/failures", func(w http.ResponseWriter, _ *http.Request) error { return writeJSON(w, s.failures.Load()) })
	addRoute("PUT /dev/failures", s.updateFailures)
	addRoute("GET /dev/samples/institutions.csv", serveSampleCSV)
	addRoute("GET /dev/samples/{fileName}", s.serveSampleBill)
	if isEphemeral {
		addRoute("PUT /dev/clock", s.updateClock)
		addRoute("POST /dev/reset", func(_ http.ResponseWriter, r *http.Request) error { return s.resetData(r.Context()) })
		addRoute("POST /dev/digests", func(_ http.ResponseWriter, r *http.Request) error {
			return s.app.UserMail.QueueAdminDigests(r.Context())
		})
		addRoute("POST /dev/reminders", func(_ http.ResponseWriter, r *http.Request) error {
			return s.app.Notices.QueueReminders(r.Context())
		})
		addRoute("POST /dev/retention", func(_ http.ResponseWriter, r *http.Request) error {
			return s.app.Documents.EraseExpiredDocuments(r.Context(), 0)
		})
		addRoute("POST /dev/seed", s.serveSeed)
	}

	protectedMux := http.NewCrossOriginProtection().Handler(mux)
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if strings.HasPrefix(r.URL.Path, "/dev/") {
			protectedMux.ServeHTTP(w, r)
		} else {
			next.ServeHTTP(w, r)
		}
	})
}

func (s *devServer) serveSession(w http.ResponseWriter, r *http.Request) error {
	var body struct {
		seed.Account
		DeviceType db.DeviceType
	}
	if err := json.NewDecoder(r.Body).Decode(&body); err != nil {
		return err
	}
	token, err := s.signIn(r.Context(), body.Account, body.DeviceType)
	if err != nil {
		return err
	}
	return writeJSON(w, map[string]string{"token": token})
}

func (s *devServer) updateFailures(_ http.ResponseWriter, r *http.Request) error {
	var state failures
	if err := json.NewDecoder(r.Body).Decode(&state); err != nil {
		return err
	}
	s.setFailures(state)
	return nil
}

func (s *devServer) updateClock(_ http.ResponseWriter, r *http.Request) error {
	var body struct {
		OffsetSeconds int `json:"offsetSeconds"`
	}
	if err := json.NewDecoder(r.Body).Decode(&body); err != nil {
		return err
	}
	s.setClockOffset(time.Duration(body.OffsetSeconds) * time.Second)
	return nil
}

func (s *devServer) serveSeed(w http.ResponseWriter, r *http.Request) error {
	// On a loaded machine, seeding outlasts the server's timeouts.
	controller := http.NewResponseController(w)
	if err := cmp.Or(controller.SetReadDeadline(time.Time{}), controller.SetWriteDeadline(time.Time{})); err != nil {
		return err
	}
	return s.seedData(r.Context(), s.app.Config.PublicURL)
}

func serveSampleCSV(w http.ResponseWriter, _ *http.Request) error {
	w.Header().Set("Content-Type", "text/csv")
	_, err := w.Write([]byte(seed.SampleCSV))
	return err
}

// serveSampleBill takes the optional parameters customerName, addressLine (repeated) and paddingBytes.
func (s *devServer) serveSampleBill(w http.ResponseWriter, r *http.Request) (err error) {
	fileName, query := r.PathValue("fileName"), r.URL.Query()
	sample := seed.NewSampleBill(fileName, s.getTime())
	sample.CustomerName = cmp.Or(query.Get("customerName"), sample.CustomerName)
	if query.Has("addressLine") {
		sample.AddressLines = query["addressLine"]
	}
	if sample.PaddingBytes, err = strconv.Atoi(cmp.Or(query.Get("paddingBytes"), "0")); err != nil {
		return err
	}
	content, err := sample.Render(fileName)
	if err != nil {
		return err
	}
	_, err = w.Write(content)
	return err
}

func writeJSON(w http.ResponseWriter, value any) error {
	w.Header().Set("Content-Type", "application/json")
	return json.NewEncoder(w).Encode(value)
}
