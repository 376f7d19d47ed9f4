package httpapi

import (
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/coder/websocket"
	"github.com/coder/websocket/wsjson"

	"readdress.app/server/internal/apperror"
	"readdress.app/server/internal/auth"
	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/internal/push"
)

const (
	statusSessionEnded    websocket.StatusCode = 4401
	statusTooManySockets  websocket.StatusCode = 4429
	maxClientFrameBytes                        = 4 << 10
	authenticationTimeout                      = 5 * time.Second
	frameTimeout                               = 10 * time.Second
	// pingInterval is below the idle timeout of common proxies, 60 s.
	pingInterval = 25 * time.Second
)

func (h *Handlers) SetPushToken(ctx context.Context, request oapi.SetPushTokenRequestObject) (oapi.SetPushTokenResponseObject, error) {
	return oapi.SetPushToken204Response{}, h.Notifier.RegisterToken(ctx, getPrincipal(ctx), request.Body.Token)
}

// streamEvents serves GET /events.
func (h *Handlers) streamEvents(w http.ResponseWriter, r *http.Request) {
	// The origin check is skipped, because the socket is authenticated by the token in its first frame, not by a cookie.
	socket, err := websocket.Accept(w, r, &websocket.AcceptOptions{InsecureSkipVerify: true})
	if err != nil {
		return // Accept has written the response.
	}
	socket.SetReadLimit(maxClientFrameBytes)

	err = h.serveSocket(r, socket)
	status, reason := websocket.StatusServiceRestart, "reconnect and refetch"
	switch {
	case errors.Is(err, push.ErrSessionEnded) || apperror.HasCode(err, apperror.Unauthenticated):
		status, reason = statusSessionEnded, "the session is not valid"
	case apperror.HasCode(err, apperror.RateLimited):
		status, reason = statusTooManySockets, "the account has too many open sockets"
	}
	_ = socket.Close(status, reason) // An error means that the client is gone.
}

// serveSocket returns the reason for closing the socket.
func (h *Handlers) serveSocket(r *http.Request, socket *websocket.Conn) error {
	setupCtx, cancelSetup := context.WithTimeout(r.Context(), handlerTimeout)
	defer cancelSetup()
	principal, err := h.authenticateSocket(setupCtx, socket)
	if err != nil {
		return err
	}
	if !h.socketLimiter.TryAcquire(principal.UserID) {
		return apperror.New(apperror.RateLimited, "the account has %d open sockets", maxConcurrentSockets)
	}
	defer h.socketLimiter.Release(principal.UserID)
	subscription, err := h.Hub.Subscribe(setupCtx, principal)
	if err != nil {
		return err
	}
	defer h.Hub.Unsubscribe(subscription)

	ctx := socket.CloseRead(r.Context())
	pings := time.NewTicker(pingInterval)
	defer pings.Stop()
	for err = writeEvent(ctx, socket, push.Event{Type: push.EventReady}); err == nil; {
		select {
		case event, isOpen := <-subscription.Events():
			if !isOpen {
				return subscription.Err()
			}
			if err = h.Hub.CheckExpiry(ctx, subscription); err == nil {
				err = writeEvent(ctx, socket, event)
			}
		case <-pings.C:
			if err = h.Hub.CheckExpiry(ctx, subscription); err == nil {
				err = pingSocket(ctx, socket)
			}
		case <-ctx.Done():
			err = ctx.Err()
		}
	}
	return err
}

func (h *Handlers) authenticateSocket(ctx context.Context, socket *websocket.Conn) (auth.Principal, error) {
	readCtx, cancelRead := context.WithTimeout(ctx, authenticationTimeout)
	defer cancelRead()
	var authentication oapi.EventAuthentication
	if err := wsjson.Read(readCtx, socket, &authentication); err != nil {
		return auth.Principal{}, err
	}
	return h.Accounts.Authenticate(ctx, authentication.Token)
}

func writeEvent(ctx context.Context, socket *websocket.Conn, event push.Event) error {
	ctx, cancel := context.WithTimeout(ctx, frameTimeout)
	defer cancel()
	return wsjson.Write(ctx, socket, event)
}

func pingSocket(ctx context.Context, socket *websocket.Conn) error {
	ctx, cancel := context.WithTimeout(ctx, frameTimeout)
	defer cancel()
	return socket.Ping(ctx)
}
