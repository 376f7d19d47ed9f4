package testserver

import (
	"context"
	"sync"
	"testing"
	"time"
)

const (
	waitTimeout = 60 * time.Second
	// The poll interval grows with the wait, so that a wait of seconds does not make hundreds of calls.
	minPollInterval = 10 * time.Millisecond
	maxPollInterval = 200 * time.Millisecond
)

// CreateWaitContext returns a context that bounds a wait for background work.
func CreateWaitContext(t testing.TB) context.Context {
	ctx, cancel := context.WithTimeout(t.Context(), waitTimeout)
	t.Cleanup(cancel)
	return ctx
}

// WaitUntil polls condition, and fails the test if it does not become true.
func WaitUntil(t testing.TB, description string, condition func() bool) {
	t.Helper()
	WaitUntilWithTimeout(t, description, waitTimeout, condition)
}

// WaitUntilWithTimeout is WaitUntil for a wait that has its own bound.
func WaitUntilWithTimeout(t testing.TB, description string, timeout time.Duration, condition func() bool) {
	t.Helper()
	deadline := time.After(timeout)
	for interval := minPollInterval; !condition(); interval = min(interval*3/2, maxPollInterval) {
		select {
		case <-deadline:
			t.Fatalf("timed out waiting until %s", description)
		case <-time.After(interval):
		}
	}
}

// RunConcurrently starts the functions together and waits for all of them. They run outside the test's goroutine,
// so they must not reach t.FailNow: store each Response or error, and check it afterwards.
func RunConcurrently(functions ...func()) {
	start := make(chan struct{})
	var group sync.WaitGroup
	for _, function := range functions {
		group.Go(func() {
			<-start
			function()
		})
	}
	close(start)
	group.Wait()
}

// RepeatConcurrently is RunConcurrently for callCount calls of one function. It returns their results by index.
func RepeatConcurrently[Result any](callCount int, call func(index int) Result) []Result {
	results, functions := make([]Result, callCount), make([]func(), callCount)
	for index := range functions {
		functions[index] = func() { results[index] = call(index) }
	}
	RunConcurrently(functions...)
	return results
}
