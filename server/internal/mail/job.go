package mail

import (
	"fmt"
	"net/url"
	"time"

	"github.com/google/uuid"
)

// JobTimeout bounds every job that sends an email. It exceeds the sender's timeout, and River's
// RescueStuckJobsAfter must exceed it, or a second replica could repeat a send that is still running.
const JobTimeout = 3 * time.Minute

// FormatMessageID returns a Message-ID that is the same for every attempt of a job.
func FormatMessageID(publicURL, kind string, id uuid.UUID, sequence int32) string {
	host := "localhost"
	if parsedURL, err := url.Parse(publicURL); err == nil {
		host = parsedURL.Hostname()
	}
	return fmt.Sprintf("%s.%s.%d@%s", kind, id, sequence, host)
}
