package notice

import (
	"time"

	"github.com/google/uuid"

	"readdress.app/server/internal/address"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/requestcontent"
)

// Summary is what a notice's page discloses, as data. The worklist, its CSV file and the JSON form are built from it.
type Summary struct {
	RequestID uuid.UUID
	// Kind is relative to what the institution was told before, like the email's heading.
	Kind db.NoticeKind
	// EarlierReferenceCodes identifies the notices that this one corrects, repeats or cancels.
	EarlierReferenceCodes []string
	IsSuperseded          bool
	IsCancelled           bool
	ReferenceLabel        string
	// People is empty in a cancellation whose requester has deleted the account.
	People requestcontent.People
	// Change is nil for a replaced or cancelled notice, and for a cancellation.
	Change *Change
}

// Change is the part of a Summary that only a current notice discloses.
type Change struct {
	RequesterName  string
	CurrentAddress address.Address
	NewAddress     address.Address
	EffectiveDate  time.Time
	EndDate        *time.Time
	ApprovedAt     time.Time
	Response       *Response
}

var kindByVariant = map[string]db.NoticeKind{
	"original": db.NoticeKindOriginal, "correction": db.NoticeKindCorrection, "replacement": db.NoticeKindReissue,
}

// Summarize returns the notice's Summary.
func (n Notice) Summarize() Summary {
	summary := Summary{
		RequestID:             n.stored.RequestID,
		Kind:                  db.NoticeKindCancellation,
		EarlierReferenceCodes: n.listEarlierReferenceCodes(),
		IsSuperseded:          n.stored.SupersededAt != nil,
		IsCancelled:           n.stored.CancelledAt != nil,
		ReferenceLabel:        n.stored.ReferenceLabel,
	}
	if n.stored.Kind != db.NoticeKindCancellation {
		summary.Kind = kindByVariant[n.GetVariant()]
	}
	if !n.stored.RequesterDeleted {
		summary.People = n.listPeople()
	}
	if n.GetWithdrawalReason() == "" {
		summary.Change = &Change{
			RequesterName:  n.RequesterName,
			CurrentAddress: n.stored.CurrentAddress,
			NewAddress:     n.stored.NewAddress,
			EffectiveDate:  n.stored.EffectiveDate,
			EndDate:        n.stored.EndDate,
			ApprovedAt:     n.stored.ApprovedAt,
			Response:       n.Response,
		}
	}
	return summary
}
