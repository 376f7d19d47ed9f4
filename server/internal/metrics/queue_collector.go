package metrics

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/prometheus/client_golang/prometheus"

	"readdress.app/server/internal/postgres"
)

const scrapeTimeout = 5 * time.Second

var (
	pendingCountDescription = prometheus.NewDesc("readdress_pending_requests",
		"Requests that wait for an admin.", nil, nil)
	queueAgeDescription = prometheus.NewDesc("readdress_oldest_pending_request_age_seconds",
		"Time since the oldest pending request was submitted, or 0 if there is none.", nil, nil)
	failedEmailCountDescription = prometheus.NewDesc("readdress_failed_emails",
		"Institution emails that failed and wait for Resend.", nil, nil)
)

// QueueCollector reads the state of the review queue at each scrape. Every replica reports the same values.
type QueueCollector struct {
	database *postgres.Database
	now      func() time.Time
}

// NewQueueCollector returns a collector for New.
func NewQueueCollector(database *postgres.Database, now func() time.Time) *QueueCollector {
	return &QueueCollector{database: database, now: now}
}

// Describe implements prometheus.Collector.
func (c *QueueCollector) Describe(descriptions chan<- *prometheus.Desc) {
	descriptions <- pendingCountDescription
	descriptions <- queueAgeDescription
	descriptions <- failedEmailCountDescription
}

// Collect implements prometheus.Collector.
func (c *QueueCollector) Collect(metrics chan<- prometheus.Metric) {
	ctx, cancel := context.WithTimeout(context.Background(), scrapeTimeout)
	defer cancel()
	counts, err := c.database.GetQueueCounts(ctx, uuid.Nil)
	if err != nil {
		metrics <- prometheus.NewInvalidMetric(pendingCountDescription, err)
		return
	}
	var queueAge time.Duration
	if counts.OldestPendingAt != nil {
		queueAge = c.now().Sub(*counts.OldestPendingAt)
	}
	metrics <- prometheus.MustNewConstMetric(pendingCountDescription, prometheus.GaugeValue, float64(counts.Pending))
	metrics <- prometheus.MustNewConstMetric(queueAgeDescription, prometheus.GaugeValue, queueAge.Seconds())
	metrics <- prometheus.MustNewConstMetric(failedEmailCountDescription, prometheus.GaugeValue, float64(counts.FailedEmails))
}
