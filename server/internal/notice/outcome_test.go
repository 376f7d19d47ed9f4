package notice

import (
	"errors"
	"slices"
	"strings"
	"testing"
	"time"
	"unicode/utf8"
)

func TestEachRetryUsesTheNextDelayUntilNoneIsLeft(t *testing.T) {
	service := &Service{RetryDelays: []time.Duration{time.Minute, 5 * time.Minute, 30 * time.Minute}}
	var delays []time.Duration
	for attempts := int32(1); attempts <= 5; attempts++ {
		delays = append(delays, service.createFailureOutcome(attempts, errors.New("refused")).retryDelay)
	}
	if expected := []time.Duration{time.Minute, 5 * time.Minute, 30 * time.Minute, 0, 0}; !slices.Equal(delays, expected) {
		t.Errorf("delays = %v, expected %v", delays, expected)
	}
}

func TestAnyRelayReplyCanBeStored(t *testing.T) {
	reply := errors.New("550 \xff\x00" + strings.Repeat("é", 1000))
	errorText := (&Service{}).createFailureOutcome(1, reply).errorText
	if !utf8.ValidString(errorText) || strings.ContainsRune(errorText, 0) || len(errorText) > 1000 {
		t.Errorf("errorText = %q", errorText)
	}
}
