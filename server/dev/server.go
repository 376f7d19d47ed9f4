package main

import (
	"context"
	"errors"
	"log/slog"
	"os"
	"sync/atomic"
	"time"

	"readdress.app/server/internal/app"
	"readdress.app/server/internal/config"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/push"
	"readdress.app/server/test/smtpsink"
)

// failures is the state of the failure switches.
type failures struct {
	SMTP           bool     `json:"smtp"`
	SMTPRecipients []string `json:"smtpRecipients"`
	Push           bool     `json:"push"`
}

// devServer is the application with an adjustable clock, failure switches and the routes under /dev/.
type devServer struct {
	app         *app.App
	sink        *smtpsink.Sink
	clockOffset atomic.Int64
	failures    atomic.Pointer[failures]
}

func createDevServer(ctx context.Context, cfg config.Config, database *postgres.Database, sink *smtpsink.Sink, isEphemeral bool) (*devServer, error) {
	s := &devServer{sink: sink}
	s.setFailures(failures{})

	logger := slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelError}))
	dependencies, err := app.CreateDependencies(ctx, cfg, database, logger)
	if err != nil {
		return nil, err
	}
	// On a slow machine, the first compilation would outlast the timeout of the seed's first upload.
	if err := dependencies.Decoder.WaitUntilReady(ctx); err != nil {
		return nil, err
	}
	if err := exemptTestSessions(ctx, database); err != nil {
		return nil, err
	}
	dependencies.Now = s.getTime
	dependencies.PushSender = switchablePushSender{dependencies.PushSender, &s.failures}
	s.app = app.New(cfg, dependencies)
	// bounceMessage replaces the IMAP mailbox.
	s.app.Notices.ReadsBounces = true
	if isEphemeral {
		// A periodic job would change a test's data at an unpredictable moment.
		s.app.PeriodicJobs = nil
	}
	s.app.Handler = s.addDevRoutes(s.app.Handler, isEphemeral)
	return s, nil
}

func (s *devServer) getTime() time.Time {
	return time.Now().Add(time.Duration(s.clockOffset.Load()))
}

func (s *devServer) setClockOffset(offset time.Duration) { s.clockOffset.Store(int64(offset)) }

func (s *devServer) setFailures(state failures) {
	state.SMTPRecipients = append([]string{}, state.SMTPRecipients...)
	s.failures.Store(&state)
	s.sink.ResetModes()
	if state.SMTP {
		s.sink.SetMode(smtpsink.Fail)
	}
	for _, recipient := range state.SMTPRecipients {
		s.sink.SetRecipientMode(recipient, smtpsink.RejectRecipient)
	}
}

// resetData returns the server to its state at start-up.
func (s *devServer) resetData(ctx context.Context) error {
	err := deleteAllData(ctx, s.app.Database)
	s.setClockOffset(0)
	s.setFailures(failures{})
	s.sink.DeleteMessages()
	return err
}

// switchablePushSender passes each push to the production sender, unless the failure switch is on.
type switchablePushSender struct {
	sender   push.Sender
	failures *atomic.Pointer[failures]
}

func (s switchablePushSender) Send(ctx context.Context, tokens []string, payload push.Payload) error {
	if s.failures.Load().Push {
		return errors.New("the push failure switch is on")
	}
	return s.sender.Send(ctx, tokens, payload)
}
