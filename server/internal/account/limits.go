package account

import (
	"time"

	"readdress.app/server/internal/ratelimit"
)

// maxWrongEntries locks an attempt. A new code does not reset the count.
const maxWrongEntries = 5

// Each limit on an email address is above the limit on a pair of email and IP address,
// so that one stranger's IP address cannot lock a user out.
var (
	wrongEntriesPerPair  = ratelimit.Limit{Name: "wrong entries per pair", MaxCount: 10, Window: 24 * time.Hour}
	wrongEntriesPerEmail = ratelimit.Limit{Name: "wrong entries per email", MaxCount: 50, Window: 24 * time.Hour}

	sendsPerAttempt = ratelimit.Limit{Name: "sends per attempt", MaxCount: 1, Window: 30 * time.Second}
	sendsPerPair    = ratelimit.Limit{Name: "sends per pair", MaxCount: 5, Window: time.Hour}
	sendsPerEmail   = ratelimit.Limit{Name: "sends per email", MaxCount: 20, Window: time.Hour}
	sendsPerIP      = ratelimit.Limit{Name: "sends per IP", MaxCount: 60, Window: 10 * time.Minute}
	// dailySendsPerIP keeps one client from using up the relay's daily quota.
	dailySendsPerIP = ratelimit.Limit{Name: "daily sends per IP", MaxCount: 100, Window: 24 * time.Hour}
)
