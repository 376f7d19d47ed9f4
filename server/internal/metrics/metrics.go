// Package metrics exposes the server's Prometheus metrics.
package metrics

import (
	"net/http"
	"strconv"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

// Metrics is one process's registry.
type Metrics struct {
	registry        *prometheus.Registry
	requestDuration *prometheus.HistogramVec
}

// New returns a registry with the runtime's metrics, the HTTP latency and the given collectors.
func New(additionalCollectors ...prometheus.Collector) *Metrics {
	requestDuration := prometheus.NewHistogramVec(prometheus.HistogramOpts{
		Name:    "readdress_http_request_duration_seconds",
		Help:    "Duration of HTTP requests, by route pattern and status.",
		Buckets: prometheus.ExponentialBuckets(0.001, 2.5, 11),
	}, []string{"route", "status"})

	registry := prometheus.NewRegistry()
	registry.MustRegister(requestDuration, collectors.NewGoCollector(),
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
