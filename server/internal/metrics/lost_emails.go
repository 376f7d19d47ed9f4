package metrics

import "github.com/prometheus/client_golang/prometheus"

// NewLostEmailCounter returns a collector for New, which calls countLostEmails at each scrape.
func NewLostEmailCounter(countLostEmails func() int64) prometheus.Collector {
	return prometheus.NewCounterFunc(prometheus.CounterOpts{
		Name: "readdress_lost_user_emails_total",
		Help: "Emails to users that this process gave up on after 3 days of retries.",
	}, func() float64 { return float64(countLostEmails()) })
}
