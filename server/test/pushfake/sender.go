// Package pushfake provides a push.Sender that records its calls and can be set to fail.
package pushfake

import (
	"context"
	"errors"
	"slices"
	"sync"

	"readdress.app/server/internal/push"
)

// Mode is how a Sender answers.
type Mode int

// The modes. A Sender starts in Succeed.
const (
	Succeed Mode = iota
	Fail
	// Hang blocks each call until its context ends.
	Hang
)

// Call is one recorded call of Send.
type Call struct {
	Tokens  []string
	Payload push.Payload
}

// Sender is safe for concurrent use. Its zero value is ready.
type Sender struct {
	mutex sync.Mutex
	mode  Mode
	calls []Call
}

// Send records the call in every mode.
func (s *Sender) Send(ctx context.Context, tokens []string, payload push.Payload) error {
	s.mutex.Lock()
	s.calls = append(s.calls, Call{Tokens: slices.Clone(tokens), Payload: payload})
	mode := s.mode
	s.mutex.Unlock()

	switch mode {
	case Fail:
		return errors.New("the push sender is set to fail")
	case Hang:
		<-ctx.Done()
		return ctx.Err()
	default:
		return nil
	}
}

// SetMode applies to later calls of Send.
func (s *Sender) SetMode(mode Mode) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.mode = mode
}

// ListPayloads returns the payloads that were addressed to token, oldest first.
func (s *Sender) ListPayloads(token string) []push.Payload {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	var payloads []push.Payload
	for _, call := range s.calls {
		if slices.Contains(call.Tokens, token) {
			payloads = append(payloads, call.Payload)
		}
	}
	return payloads
}
