package mail

import (
	"context"
	"testing"

	"golang.org/x/sync/errgroup"

	"readdress.app/server/test/smtpsink"
)

// startSends sends count background messages concurrently.
func startSends(ctx context.Context, sender *SMTPSender, count int) *errgroup.Group {
	var sends errgroup.Group
	for range count {
		sends.Go(func() error { return sender.Send(ctx, createMessage()) })
	}
	return &sends
}

func assertSessionCount(t *testing.T, sink *smtpsink.Sink, expected int) {
	t.Helper()
	if actual := sink.CountSessions(); actual != expected {
		t.Errorf("%d connections, expected %d", actual, expected)
	}
}

func TestConsecutiveMessagesShareAConnection(t *testing.T) {
	sink, smtpConfig := startSink(t, smtpsink.Options{})
	sender := createSender(t, smtpConfig)

	for range 5 {
		deliverMessage(t, sink, sender, createMessage())
	}

	assertSessionCount(t, sink, 1)
}

func TestRefusedRecipientLeavesTheConnectionUsable(t *testing.T) {
	sink, smtpConfig := startSink(t, smtpsink.Options{})
	sender := createSender(t, smtpConfig)
	sink.SetMode(smtpsink.RejectRecipient)
	assertFailureCause(t, sender.Send(t.Context(), createMessage()), RecipientRejected)
	sink.ResetModes()

	deliverMessage(t, sink, sender, createMessage())

	assertSessionCount(t, sink, 1)
}

func TestConnectionThatTheRelayClosedIsReplacedWithoutAFailure(t *testing.T) {
	sink, smtpConfig := startSink(t, smtpsink.Options{})
	sender := createSender(t, smtpConfig)
	sink.SetMode(smtpsink.CloseAfterAccepting)

	deliverMessage(t, sink, sender, createMessage())
	deliverMessage(t, sink, sender, createMessage())

	assertSessionCount(t, sink, 2)
}

func TestIdleConnectionIsClosed(t *testing.T) {
	sink, smtpConfig := startSink(t, smtpsink.Options{})
	sender := createSender(t, smtpConfig)
	deliverMessage(t, sink, sender, createMessage())

	sender.pool.closeConnectionsIdleFor(0)

	deliverMessage(t, sink, sender, createMessage())
	assertSessionCount(t, sink, 2)
}

func TestInteractiveMessageUsesTheReservedConnection(t *testing.T) {
	sink, smtpConfig := startSink(t, smtpsink.Options{MaxConnections: 3})
	sender := createSender(t, smtpConfig)
	sink.SetRecipientMode(recipient, smtpsink.Hang)
	sends := startSends(t.Context(), sender, 20)
	if err := sink.WaitForAttempts(t.Context(), recipient, 2); err != nil {
		t.Fatal(err)
	}

	deliverMessage(t, sink, sender, Message{To: "maya@example.com", IsInteractive: true})

	sink.ResetModes()
	if err := sends.Wait(); err != nil {
		t.Errorf("background send = %v, expected success", err)
	}
	assertSessionCount(t, sink, 3)
}

func TestCancelledSendsFreeTheirConnections(t *testing.T) {
	sink, smtpConfig := startSink(t, smtpsink.Options{})
	sender := createSender(t, smtpConfig)
	sink.SetMode(smtpsink.Hang)
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()
	sends := startSends(ctx, sender, 5)
	if err := sink.WaitForAttempts(ctx, recipient, 2); err != nil {
		t.Fatal(err)
	}

	cancel()
	_ = sends.Wait()

	sink.ResetModes()
	deliverMessage(t, sink, sender, createMessage())
}
