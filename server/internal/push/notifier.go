package push

import (
	"context"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/auth"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/sliceutil"
	"readdress.app/server/internal/text"
)

const (
	queueCapacity       = 4096
	maxConcurrentPushes = 16
	deliveryTimeout     = 5 * time.Second
)

// Notifier sends pushes after a commit. Its Push methods only queue, so a Sender that hangs or fails cannot affect a
// status change. A push that cannot be delivered is logged and dropped.
type Notifier struct {
	database *postgres.Database
	sender   Sender
	now      func() time.Time
	logger   *slog.Logger
	pushes   chan queuedPush
}

// queuedPush goes to the devices of userID or, with toOtherAdmins, to those of every admin except userID.
type queuedPush struct {
	payload       Payload
	userID        uuid.UUID
	toOtherAdmins bool
}

// NewNotifier returns a Notifier that delivers while Run is running.
func NewNotifier(database *postgres.Database, sender Sender, now func() time.Time, logger *slog.Logger) *Notifier {
	return &Notifier{database: database, sender: sender, now: now, logger: logger, pushes: make(chan queuedPush, queueCapacity)}
}

// PushToUser sends a push to every device of userID, once tx has committed.
func (n *Notifier) PushToUser(tx *postgres.Tx, userID uuid.UUID, kind Kind, requestID uuid.UUID) {
	tx.AfterCommit(func() { n.queuePush(queuedPush{payload: Payload{kind, requestID}, userID: userID}) })
}

// PushToAdmins sends a push to every device of every admin, once tx has committed.
func (n *Notifier) PushToAdmins(tx *postgres.Tx, kind Kind, requestID uuid.UUID) {
	n.PushToOtherAdmins(tx, uuid.Nil, kind, requestID)
}

// PushToOtherAdmins is PushToAdmins without the devices of exceptUserID.
func (n *Notifier) PushToOtherAdmins(tx *postgres.Tx, exceptUserID uuid.UUID, kind Kind, requestID uuid.UUID) {
	tx.AfterCommit(func() {
		n.queuePush(queuedPush{payload: Payload{kind, requestID}, userID: exceptUserID, toOtherAdmins: true})
	})
}

func (n *Notifier) queuePush(item queuedPush) {
	select {
	case n.pushes <- item:
	default:
		n.logger.Warn("push dropped", "kind", item.payload.Kind, "error", "the queue is full")
	}
}

// Run delivers pushes in any order. Once ctx ends, it delivers the remainder for at most deliveryTimeout.
func (n *Notifier) Run(ctx context.Context) {
	deliveryCtx, cancelDelivery := context.WithCancel(context.WithoutCancel(ctx))
	defer cancelDelivery()
	context.AfterFunc(ctx, func() { time.AfterFunc(deliveryTimeout, cancelDelivery) })

	var senders sync.WaitGroup
	for range maxConcurrentPushes {
		senders.Go(func() {
			consumeQueue(ctx, n.pushes, func(item queuedPush) {
				if err := n.sendPush(deliveryCtx, item); err != nil {
					n.logger.WarnContext(ctx, "push dropped", "kind", item.payload.Kind, "error", err)
				}
			})
		})
	}
	senders.Wait()
}

func (n *Notifier) sendPush(ctx context.Context, item queuedPush) (err error) {
	ctx, cancel := context.WithTimeout(ctx, deliveryTimeout)
	defer cancel()
	var tokens []string
	if item.toOtherAdmins {
		tokens, err = n.database.ListAdminPushTokens(ctx, db.ListAdminPushTokensParams{ExceptUserID: item.userID, Now: n.now()})
	} else {
		tokens, err = n.database.ListUserPushTokens(ctx, db.ListUserPushTokensParams{UserID: item.userID, Now: n.now()})
	}
	if err != nil || len(tokens) == 0 {
		return err
	}
	return n.sender.Send(ctx, tokens, item.payload)
}

// consumeQueue passes each item of queue to deliver, until ctx has ended and queue is empty.
func consumeQueue[Item any](ctx context.Context, queue <-chan Item, deliver func(Item)) {
	for ctx.Err() == nil || len(queue) > 0 {
		select {
		case item := <-queue:
			deliver(item)
		case <-ctx.Done():
		}
	}
}

// Payload is the content of a push. The app chooses the text.
type Payload struct {
	Kind      Kind
	RequestID uuid.UUID
}

// Sender delivers a push to devices.
type Sender interface {
	Send(ctx context.Context, tokens []string, payload Payload) error
}

// SocketSender is the production Sender. It reaches a device only while the device's socket is open.
type SocketSender struct {
	Database *postgres.Database
}

// Send publishes payload to the sessions that registered tokens. It ignores an unknown token.
func (s *SocketSender) Send(ctx context.Context, tokens []string, payload Payload) error {
	sessions, err := s.Database.ListSessionsByPushToken(ctx, tokens)
	if err != nil {
		return fmt.Errorf("list sessions by push token: %w", err)
	}
	event := Event{Type: EventPush, Kind: payload.Kind, RequestID: payload.RequestID}
	payloads := sliceutil.Map(sessions, func(session db.ListSessionsByPushTokenRow) string {
		return envelope{Event: event, UserID: session.UserID, SessionID: session.ID}.encode()
	})
	return s.Database.PublishLiveEvents(ctx, db.PublishLiveEventsParams{Channel: postgres.LiveEventChannel, Payloads: payloads})
}

const maxTokenLength = 500

// RegisterToken makes token the push token of the caller's session. A device keeps its token across sign-ins, so
// the token is taken from any other session: the device's previous user gets no more pushes there.
func (n *Notifier) RegisterToken(ctx context.Context, principal auth.Principal, token string) error {
	fieldErrors := apperror.FieldErrors{}
	token = text.ValidateLine(fieldErrors, "token", token, 1, maxTokenLength)
	if err := fieldErrors.Err(); err != nil {
		return err
	}
	return n.database.Transact(ctx, func(tx *postgres.Tx) error {
		if err := tx.LockPushToken(ctx, token); err != nil {
			return fmt.Errorf("lock push token: %w", err)
		}
		err := tx.ClearPushToken(ctx, db.ClearPushTokenParams{Token: token, KeptSessionID: principal.SessionID})
		if err != nil {
			return fmt.Errorf("clear push token: %w", err)
		}
		return tx.SetPushToken(ctx, db.SetPushTokenParams{Token: token, SessionID: principal.SessionID})
	})
}
