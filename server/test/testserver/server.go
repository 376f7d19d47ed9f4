// Package testserver runs the real server in the test's process, on its own database and storage directory,
// with an SMTP sink and a clock that the test controls.
package testserver

import (
	"bytes"
	"context"
	"log/slog"
	"maps"
	"net"
	"net/http"
	"net/url"
	"strconv"
	"strings"
	"sync"
	"testing"
	"time"

	"readdress.app/server/internal/app"
	"readdress.app/server/internal/config"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/test/smtpsink"
	"readdress.app/server/test/testdatabase"
)

// Server is one running replica. Without WithPeriodicJobs no periodic job runs: a test calls the service's method.
type Server struct {
	*app.App
	T     testing.TB
	URL   string
	Clock *Clock
	SMTP  *smtpsink.Sink
	// Stop shuts the server down and waits for it. The test's cleanup calls it too.
	Stop func()

	options    options
	log        *logBuffer
	httpClient *http.Client
}

type options struct {
	environment     map[string]string
	customizers     []func(*app.Dependencies)
	hasPeriodicJobs bool
}

// Option changes how a server starts.
type Option func(*options)

// WithEnvironment sets one configuration variable.
func WithEnvironment(name, value string) Option {
	return func(o *options) { o.environment[name] = value }
}

// WithDependencies lets a test replace a dependency, such as PushSender.
func WithDependencies(customize func(*app.Dependencies)) Option {
	return func(o *options) { o.customizers = append(o.customizers, customize) }
}

// WithPeriodicJobs schedules the periodic jobs, as production does.
func WithPeriodicJobs() Option {
	return func(o *options) { o.hasPeriodicJobs = true }
}

// CreateEnvironment returns a valid configuration for databaseURL and a new storage directory.
func CreateEnvironment(t testing.TB, sink *smtpsink.Sink, databaseURL string) map[string]string {
	t.Helper()
	return map[string]string{
		"DATABASE_URL":      databaseURL,
		"PUBLIC_URL":        "http://localhost",
		"SESSION_SECRET":    strings.Repeat("test-secret-", 3),
		"STORAGE_DIRECTORY": t.TempDir(),
		"TRUSTED_PROXIES":   "none",
		"SMTP_HOST":         sink.Host(),
		"SMTP_PORT":         strconv.Itoa(sink.Port()),
		"SMTP_TLS":          "none",
		"MAIL_FROM":         "Readdress <notices@readdress.example>",
		"TESSERACT_PATH":    config.NoTesseract,
		"MAIL_RETRY_DELAYS": "50ms,50ms,50ms",
	}
}

// AddQueryParameter returns rawURL with the parameter name set to value.
func AddQueryParameter(t testing.TB, rawURL, name, value string) string {
	t.Helper()
	parsedURL, err := url.Parse(rawURL)
	RequireNoError(t, err)
	query := parsedURL.Query()
	query.Set(name, value)
	parsedURL.RawQuery = query.Encode()
	return parsedURL.String()
}

// StartSink starts an SMTP sink that closes when the test ends.
func StartSink(t testing.TB) *smtpsink.Sink {
	t.Helper()
	sink, err := smtpsink.Start(smtpsink.Options{})
	RequireNoError(t, err)
	t.Cleanup(sink.Close)
	return sink
}

// Start returns a running server. Its database is empty, unless an option sets DATABASE_URL.
func Start(t testing.TB, optionList ...Option) *Server {
	t.Helper()
	sink := StartSink(t)
	server := &Server{
		T:       t,
		Clock:   &Clock{now: time.Now().UTC().Truncate(time.Second)},
		SMTP:    sink,
		options: options{environment: CreateEnvironment(t, sink, "")},
	}
	for _, option := range optionList {
		option(&server.options)
	}
	database := testdatabase.Acquire(t)
	if databaseURL := server.options.environment["DATABASE_URL"]; databaseURL != "" {
		// The unused pool's connections would count towards PostgreSQL's limit.
		database.Pool.Reset()
		server.start(testdatabase.Open(t, databaseURL))
		return server
	}
	server.start(database)
	return server
}

// StartReplica returns a second server on the same database, storage directory, SMTP sink and clock.
func (s *Server) StartReplica() *Server {
	s.T.Helper()
	replica := &Server{T: s.T, Clock: s.Clock, SMTP: s.SMTP, options: s.options}
	replica.start(testdatabase.Open(s.T, s.Config.DatabaseURL))
	return replica
}

func (s *Server) start(database *postgres.Database) {
	t := s.T
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	RequireNoError(t, err)
	s.URL = "http://" + listener.Addr().String()
	environment := maps.Clone(s.options.environment)
	environment["PUBLIC_URL"] = s.URL
	environment["DATABASE_URL"] = database.Pool.Config().ConnString()
	cfg, err := config.Load(environment)
	RequireNoError(t, err)

	s.httpClient = &http.Client{Transport: &http.Transport{}}
	s.log = &logBuffer{}
	dependencies, err := app.CreateDependencies(t.Context(), cfg, database, slog.New(slog.NewTextHandler(s.log, nil)))
	RequireNoError(t, err)
	// With a cold cache and the race detector, compiling the PDF engine would outlast an upload's deadline.
	RequireNoError(t, dependencies.Decoder.WaitUntilReady(t.Context()))
	dependencies.Now = s.Clock.Now
	for _, customize := range s.options.customizers {
		customize(&dependencies)
	}
	s.App = app.New(cfg, dependencies)
	s.JobDriver = createJobDriver(t, database.Pool)
	if !s.options.hasPeriodicJobs {
		s.PeriodicJobs = nil
	}

	ctx, cancel := context.WithCancel(context.Background())
	serveError := make(chan error, 1)
	go func() { serveError <- s.Serve(ctx, listener) }()
	s.Stop = sync.OnceFunc(func() {
		// Shutdown waits 5 s for a connection that was opened and never used.
		s.httpClient.CloseIdleConnections()
		cancel()
		if err := <-serveError; err != nil {
			t.Errorf("serve: %v", err)
		}
		dependencies.MailSender.Close()
		if t.Failed() {
			t.Logf("server log:\n%s", s.ReadLog())
		}
	})
	t.Cleanup(s.Stop)
}

// ReadLog returns everything that the server has logged.
func (s *Server) ReadLog() string {
	s.log.mutex.Lock()
	defer s.log.mutex.Unlock()
	return s.log.buffer.String()
}

type logBuffer struct {
	mutex  sync.Mutex
	buffer bytes.Buffer
}

func (b *logBuffer) Write(content []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.Write(content)
}
