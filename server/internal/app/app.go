// Package app wires the services together, and runs them until shutdown.
package app

import (
	"log/slog"
	"net/http"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"

	"readdress.app/server/internal/account"
	"readdress.app/server/internal/addresschange"
	"readdress.app/server/internal/config"
	"readdress.app/server/internal/document"
	"readdress.app/server/internal/httpapi"
	"readdress.app/server/internal/institution"
	"readdress.app/server/internal/metrics"
	"readdress.app/server/internal/notice"
	"readdress.app/server/internal/overview"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/push"
	"readdress.app/server/internal/ratelimit"
	"readdress.app/server/internal/usermail"
)

// App is one replica of the server.
type App struct {
	Dependencies
	httpapi.Services
	Config config.Config
	// Handler serves the API and the hosted pages.
	Handler http.Handler
	// JobDriver connects the job workers to Database.
	JobDriver riverdriver.Driver[pgx.Tx]
	// PeriodicJobs are scheduled while Serve runs.
	PeriodicJobs []*river.PeriodicJob

	workers *river.Workers
	metrics *metrics.Metrics
}

// New wires the services. It starts nothing.
func New(cfg config.Config, dependencies Dependencies) *App {
	a := &App{Dependencies: dependencies, Services: createServices(cfg, dependencies), Config: cfg}
	a.metrics = metrics.New(a.Database, a.Now, metrics.NewLostEmailCounter(a.UserMail.CountLostEmails), a.Limiter.ExceededCounter)
	a.Handler = httpapi.NewRouter(&httpapi.Handlers{
		Database:              a.Database,
		Services:              a.Services,
		Logger:                a.Logger,
		Metrics:               a.metrics,
		PublicURL:             cfg.PublicURL,
		Operator:              cfg.Operator,
		DocumentRetentionDays: cfg.DocumentRetentionDays,
		TrustedProxies:        cfg.TrustedProxies,
	})
	a.JobDriver = riverpgxv5.New(a.Database.Pool)
	a.registerWorkers()
	return a
}

func createServices(cfg config.Config, d Dependencies) httpapi.Services {
	s := httpapi.Services{
		Hub:      push.NewHub(d.Database, d.Now, d.Logger),
		Notifier: push.NewNotifier(d.Database, d.PushSender, d.Now, d.Logger),
		Limiter:  ratelimit.NewLimiter(d.Database, cfg.SessionSecret, d.Now),
	}
	s.Institutions = &institution.Service{Database: d.Database, Now: d.Now}
	s.Documents = &document.Service{
		Database:       d.Database,
		Decoder:        d.Decoder,
		Blobs:          d.Blobs,
		SpoolDirectory: d.SpoolDirectory,
		Logger:         d.Logger,
		Now:            d.Now,
	}
	s.UserMail = &usermail.Service{
		Database:   d.Database,
		MailSender: d.MailSender,
		Operator:   cfg.Operator,
		Now:        d.Now,
		Logger:     d.Logger,
		PublicURL:  cfg.PublicURL,
	}
	s.Notices = &notice.Service{
		Database:      d.Database,
		Documents:     s.Documents,
		MailSender:    d.MailSender,
		Operator:      cfg.Operator,
		Limiter:       s.Limiter,
		Notifier:      s.Notifier,
		Now:           d.Now,
		Logger:        d.Logger,
		PublicURL:     cfg.PublicURL,
		SessionSecret: cfg.SessionSecret,
		UserMail:      s.UserMail,
		ReminderDelay: cfg.NoticeReminderDelay,
		RetryDelays:   cfg.MailRetryDelays,
		ReadsBounces:  cfg.IMAP.Host != "",
	}
	s.Overview = &overview.Service{Database: d.Database, Notices: s.Notices, Now: d.Now}
	s.Requests = &addresschange.Service{
		Database: d.Database,
		Notices:  s.Notices,
		UserMail: s.UserMail,
		Notifier: s.Notifier,
		Now:      d.Now,
	}
	s.Accounts = &account.Service{
		Database:      d.Database,
		Now:           d.Now,
		Logger:        d.Logger,
		SessionSecret: cfg.SessionSecret,
		MailSender:    d.MailSender,
		Operator:      cfg.Operator,
		Limiter:       s.Limiter,
		Documents:     s.Documents,
		Requests:      s.Requests,
		UserMail:      s.UserMail,
	}
	return s
}

// Services is what an operator's command can use.
type Services struct {
	httpapi.Services
	Database *postgres.Database
}

// NewCommandServices returns services without configuration, relay, push sender or document store. A use case that a
// command calls sends an email or removes a file by inserting a job for Serve.
func NewCommandServices(database *postgres.Database) Services {
	services := createServices(config.Config{}, Dependencies{Database: database, Logger: slog.Default(), Now: time.Now})
	return Services{Services: services, Database: database}
}
