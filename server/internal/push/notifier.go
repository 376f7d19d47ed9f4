package push

import (
	"context"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
)

const (
	queueCapacity       = 4096
	maxConcurrentPushes = 16
	deliveryTimeout     = 5 * time.Second
)

// Dependencies are what a Notifier and a Hub need. A Hub does not use Sender.
type Dependencies struct {
	Database *postgres.Database
	Sender   Sender
	Now      func() time.Time
	Logger   *slog.Logger
}

// Notifier announces committed changes. Its Publish and Push methods only queue, so they never block or fail:
// an announcement that cannot be delivered is logged and dropped.
type Notifier struct {
	dependencies Dependencies
	// Pushes have their own queue, so that a slow Sender does not delay live updates.
	envelopes chan envelope
	pushes    chan queuedPush
}

type queuedPush struct {
	payload    Payload
	listTokens func(ctx context.Context) ([]string, error)
}

// NewNotifier returns a Notifier that delivers while Run is running.
func NewNotifier(dependencies Dependencies) *Notifier {
	return &Notifier{
		dependencies: dependencies,
		envelopes:    make(chan envelope, queueCapacity),
		pushes:       make(chan queuedPush, queueCapacity),
	}
}

// PublishRequestChange tells the request's owner and every admin to refetch it.
func (n *Notifier) PublishRequestChange(ctx context.Context, requestID, ownerID uuid.UUID) {
	event := Event{Type: EventRequestChanged, RequestID: requestID, UserID: ownerID}
	enqueue(ctx, n.dependencies.Logger, n.envelopes, envelope{Event: event, UserID: ownerID, ToAdmins: true})
}

// PublishDetailChange is PublishRequestChange for a change that shows in no list, such as a sent email.
// Only an app that shows the request refetches it.
func (n *Notifier) PublishDetailChange(ctx context.Context, requestID, ownerID uuid.UUID) {
	event := Event{Type: EventRequestChanged, RequestID: requestID, UserID: ownerID, IsDetailOnly: true}
	enqueue(ctx, n.dependencies.Logger, n.envelopes, envelope{Event: event, UserID: ownerID, ToAdmins: true})
}

// PublishConfidentialChange is PublishRequestChange for a change that the owner must not learn of, even as an admin.
func (n *Notifier) PublishConfidentialChange(ctx context.Context, requestID, ownerID uuid.UUID) {
	event := Event{Type: EventRequestChanged, RequestID: requestID, UserID: ownerID}
	enqueue(ctx, n.dependencies.Logger, n.envelopes, envelope{Event: event, ToAdmins: true, ExceptUserID: ownerID})
}

// PublishDocumentChange tells the owner alone that the preview or the text of an unsubmitted document has changed.
func (n *Notifier) PublishDocumentChange(ctx context.Context, requestID, ownerID uuid.UUID) {
	event := Event{Type: EventDocumentChanged, RequestID: requestID}
	enqueue(ctx, n.dependencies.Logger, n.envelopes, envelope{Event: event, UserID: ownerID})
}

// PublishInstitutionsChange tells every client to refetch the institutions.
func (n *Notifier) PublishInstitutionsChange(ctx context.Context) {
	event := Event{Type: EventInstitutionsChanged}
	enqueue(ctx, n.dependencies.Logger, n.envelopes, envelope{Event: event, ToEveryone: true})
}

// PushToAdmins sends a push to every device of every admin.
func (n *Notifier) PushToAdmins(ctx context.Context, kind Kind, requestID uuid.UUID) {
	n.PushToOtherAdmins(ctx, uuid.Nil, kind, requestID)
}

// PushToOtherAdmins is PushToAdmins without the devices of exceptUserID.
func (n *Notifier) PushToOtherAdmins(ctx context.Context, exceptUserID uuid.UUID, kind Kind, requestID uuid.UUID) {
	enqueue(ctx, n.dependencies.Logger, n.pushes, queuedPush{
		payload: Payload{Kind: kind, RequestID: requestID},
		listTokens: func(ctx context.Context) ([]string, error) {
			params := db.ListAdminPushTokensParams{ExceptUserID: exceptUserID, Now: n.dependencies.Now()}
			return n.dependencies.Database.ListAdminPushTokens(ctx, params)
		},
	})
}

// PushToUser sends a push to every device of one user.
func (n *Notifier) PushToUser(ctx context.Context, userID uuid.UUID, kind Kind, requestID uuid.UUID) {
	enqueue(ctx, n.dependencies.Logger, n.pushes, queuedPush{
		payload: Payload{Kind: kind, RequestID: requestID},
		listTokens: func(ctx context.Context) ([]string, error) {
			params := db.ListUserPushTokensParams{UserID: userID, Now: n.dependencies.Now()}
			return n.dependencies.Database.ListUserPushTokens(ctx, params)
		},
	})
}

// Run delivers live updates in order, and pushes in any order. Once ctx ends, it delivers the remainder for at
// most deliveryTimeout.
func (n *Notifier) Run(ctx context.Context) {
	deliveryCtx, cancelDelivery := context.WithCancel(context.WithoutCancel(ctx))
	defer cancelDelivery()
	context.AfterFunc(ctx, func() { time.AfterFunc(deliveryTimeout, cancelDelivery) })

	var consumers sync.WaitGroup
	consumers.Go(func() {
		consumeBatches(ctx, n.envelopes, func(batch []envelope) { n.publishBatch(deliveryCtx, batch) })
	})
	consumers.Go(func() {
		consumeBatches(ctx, n.pushes, func(batch []queuedPush) { n.sendBatch(deliveryCtx, batch) })
	})
	consumers.Wait()
}

// Flush delivers what is queued. It is for a process that does not call Run.
func (n *Notifier) Flush(ctx context.Context) {
	if batch := drainQueue(n.envelopes); len(batch) > 0 {
		n.publishBatch(ctx, batch)
	}
	n.sendBatch(ctx, drainQueue(n.pushes))
}

func (n *Notifier) publishBatch(ctx context.Context, batch []envelope) {
	ctx, cancel := context.WithTimeout(ctx, deliveryTimeout)
	defer cancel()
	if err := publishEnvelopes(ctx, n.dependencies.Database, batch); err != nil {
		n.dependencies.Logger.WarnContext(ctx, "live events dropped", "count", len(batch), "error", err)
	}
}

// sendBatch sends concurrently: one at a time, pushes would fall behind the requests that queue them.
func (n *Notifier) sendBatch(ctx context.Context, batch []queuedPush) {
	var senders errgroup.Group
	senders.SetLimit(maxConcurrentPushes)
	for _, item := range batch {
		senders.Go(func() error {
			if err := n.sendPush(ctx, item); err != nil {
				n.dependencies.Logger.WarnContext(ctx, "push dropped", "kind", item.payload.Kind, "error", err)
			}
			return nil
		})
	}
	_ = senders.Wait() // Each sender logs its own error.
}

func (n *Notifier) sendPush(ctx context.Context, item queuedPush) error {
	ctx, cancel := context.WithTimeout(ctx, deliveryTimeout)
	defer cancel()
	tokens, err := item.listTokens(ctx)
	if err != nil {
		return fmt.Errorf("list push tokens: %w", err)
	}
	if len(tokens) == 0 {
		return nil
	}
	return n.dependencies.Sender.Send(ctx, tokens, item.payload)
}

func enqueue[Item any](ctx context.Context, logger *slog.Logger, queue chan<- Item, item Item) {
	select {
	case queue <- item:
	default:
		logger.WarnContext(ctx, "announcement dropped: the queue is full")
	}
}

// consumeBatches passes everything that is waiting in queue to deliver, until ctx has ended and queue is empty.
func consumeBatches[Item any](ctx context.Context, queue <-chan Item, deliver func([]Item)) {
	for ctx.Err() == nil || len(queue) > 0 {
		var batch []Item
		select {
		case item := <-queue:
			batch = append(batch, item)
		case <-ctx.Done():
		}
		if batch = append(batch, drainQueue(queue)...); len(batch) > 0 {
			deliver(batch)
		}
	}
}

// drainQueue returns the items that are waiting in queue. It requires that no other goroutine receives from queue.
func drainQueue[Item any](queue <-chan Item) []Item {
	items := make([]Item, len(queue))
	for index := range items {
		items[index] = <-queue
	}
	return items
}
