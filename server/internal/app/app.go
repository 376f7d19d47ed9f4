// Package app wires the services together, and runs them until shutdown.
package app

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"readdress.app/server/internal/account"
	"readdress.app/server/internal/addresschange"
	"readdress.app/server/internal/bounce"
	"readdress.app/server/internal/config"
	"readdress.app/server/internal/document"
	"readdress.app/server/internal/httpapi"
	"readdress.app/server/internal/institution"
	"readdress.app/server/internal/metrics"
	"readdress.app/server/internal/notice"
	"readdress.app/server/internal/overview"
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
	// Sweeps run periodically while Serve runs.
	Sweeps []Sweep

	metrics *metrics.Metrics
}

// New wires the services. It starts nothing.
func New(cfg config.Config, dependencies Dependencies) *App {
	a := &App{Dependencies: dependencies, Services: createServices(cfg, dependencies), Config: cfg}
	a.metrics = metrics.New(metrics.NewQueueCollector(a.Database, a.Now), metrics.NewLostEmailCounter(a.UserMail.CountLostEmails), a.Limiter.Refusals)
	a.Handler = httpapi.NewRouter(httpapi.Dependencies{
		Services:              a.Services,
		Logger:                a.Logger,
		Metrics:               a.metrics,
		PublicURL:             cfg.PublicURL,
		Operator:              cfg.Operator,
		DocumentRetentionDays: cfg.DocumentRetentionDays,
		TrustedProxies:        cfg.TrustedProxies,
		CheckDependencies:     a.checkDependencies,
	})
	a.Sweeps = []Sweep{
		{"release_expired_reviews", time.Minute, a.Requests.ReleaseExpiredReviews},
		{"fail_abandoned_notifications", time.Minute, a.Notices.FailAbandonedDeliveries},
		{"queue_reminders", time.Minute, a.Notices.QueueReminders},
		{"queue_admin_digests", time.Minute, a.UserMail.QueueAdminDigests},
		{"queue_pending_attachments", time.Minute, a.Documents.QueuePendingAttachments},
		{"delete_orphan_documents", time.Hour, a.Documents.DeleteOrphans},
		{"prune_expired_records", time.Hour, a.Accounts.PruneExpiredRecords},
	}
	if cfg.IMAP.Host != "" {
		a.Sweeps = append(a.Sweeps, a.createMailboxSweep())
	}
	return a
}

// createMailboxSweep logs a failed poll as a warning, since River logs a job's error only at the info level.
func (a *App) createMailboxSweep() Sweep {
	mailbox := &bounce.Mailbox{Config: a.Config.IMAP, Record: a.Notices.RecordBounce}
	return Sweep{"poll_bounce_mailbox", time.Minute, func(ctx context.Context) error {
		if err := mailbox.Poll(ctx); err != nil {
			a.Logger.WarnContext(ctx, "bounce mailbox not read", "error", err)
		}
		return nil
	}}
}

func createServices(cfg config.Config, d Dependencies) httpapi.Services {
	pushDependencies := push.Dependencies{Database: d.Database, Sender: d.PushSender, Now: d.Now, Logger: d.Logger}
	s := httpapi.Services{
		Hub:      push.NewHub(pushDependencies),
		Notifier: push.NewNotifier(pushDependencies),
		Limiter:  ratelimit.NewLimiter(d.Database, cfg.SessionSecret, d.Now),
	}
	s.Institutions = institution.NewService(institution.Dependencies{
		Database: d.Database,
		Notifier: s.Notifier,
		Now:      d.Now,
	})
	s.Documents = document.NewService(document.Dependencies{
		Database:       d.Database,
		Decoder:        d.Decoder,
		Notifier:       s.Notifier,
		Blobs:          d.Blobs,
		SpoolDirectory: d.SpoolDirectory,
		Logger:         d.Logger,
		Now:            d.Now,
	})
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
	s.Accounts = account.NewService(account.Dependencies{
		Database:              d.Database,
		Now:                   d.Now,
		Logger:                d.Logger,
		SessionSecret:         cfg.SessionSecret,
		MailSender:            d.MailSender,
		Operator:              cfg.Operator,
		Limiter:               s.Limiter,
		Notifier:              s.Notifier,
		ReleaseReviews:        s.Requests.ReleaseReviews,
		WithdrawOpenRequests:  s.Requests.WithdrawOpenRequests,
		EraseDocuments:        s.Documents.EraseUserDocuments,
		ReindexRequests:       s.Requests.ReindexRequests,
		QueueEmailChangeAlert: s.UserMail.QueueEmailChangeAlert,
	})
	return s
}

func (a *App) checkDependencies(ctx context.Context) error {
	if err := a.Database.Pool.Ping(ctx); err != nil {
		return fmt.Errorf("ping database: %w", err)
	}
	return a.Documents.CheckStorage(ctx)
}
