// Package metrics exposes the server's Prometheus metrics.
package metrics

import (
	"context"
	"net/http"
	"strconv"
	"time"

	"github.com/google/uuid"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promhttp"

	"readdress.app/server/internal/postgres"
)

// Metrics is one process's registry.
type Metrics struct {
	registry        *prometheus.Registry
	requestDuration *prometheus.HistogramVec
}

// New returns a registry with the metrics of the runtime, of HTTP requests and of the review queue, and with
// additionalCollectors.
func New(database *postgres.Database, now func() time.Time, additionalCollectors ...prometheus.Collector) *Metrics {
	requestDuration := prometheus.NewHistogramVec(prometheus.HistogramOpts{
		Name:    "readdress_http_request_duration_seconds",
		Help:    "Duration of HTTP requests, by route pattern and status.",
		Buckets: prometheus.ExponentialBuckets(0.001, 2.5, 11),
	}, []string{"route", "status"})

	registry := prometheus.NewRegistry()
	registry.MustRegister(requestDuration, &queueCollector{database: database, now: now}, collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}))
	registry.MustRegister(additionalCollectors...)
	return &Metrics{registry: registry, requestDuration: requestDuration}
}

// ObserveRequest records one finished HTTP request.
func (m *Metrics) ObserveRequest(route string, status int, duration time.Duration) {
	m.requestDuration.WithLabelValues(route, strconv.Itoa(status)).Observe(duration.Seconds())
}

// Handler serves the registry. The process's own metrics are still served when the database is down.
func (m *Metrics) Handler() http.Handler {
	return promhttp.HandlerFor(m.registry, promhttp.HandlerOpts{ErrorHandling: promhttp.ContinueOnError})
}

const scrapeTimeout = 5 * time.Second

var (
	pendingCountDescription = prometheus.NewDesc("readdress_pending_requests",
		"Requests that wait for an admin.", nil, nil)
	queueAgeDescription = prometheus.NewDesc("readdress_oldest_pending_request_age_seconds",
		"Time since the oldest pending request was submitted, or 0 if there is none.", nil, nil)
	failedEmailCountDescription = prometheus.NewDesc("readdress_failed_emails",
		"Institution emails that failed and wait for Resend.", nil, nil)
)

// queueCollector reads the state of the review queue at each scrape. Every replica reports the same values.
type queueCollector struct {
	database *postgres.Database
	now      func() time.Time
}

func (c *queueCollector) Describe(descriptions chan<- *prometheus.Desc) {
	descriptions <- pendingCountDescription
	descriptions <- queueAgeDescription
	descriptions <- failedEmailCountDescription
}

func (c *queueCollector) Collect(metrics chan<- prometheus.Metric) {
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

// NewLostEmailCounter returns a collector for New, which calls countLostEmails at each scrape.
func NewLostEmailCounter(countLostEmails func() int64) prometheus.Collector {
	return prometheus.NewCounterFunc(prometheus.CounterOpts{
		Name: "readdress_lost_user_emails_total",
		Help: "Emails to users that this process gave up on after 3 days of retries.",
	}, func() float64 { return float64(countLostEmails()) })
}
