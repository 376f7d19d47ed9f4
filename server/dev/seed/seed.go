// Package seed fills an empty database with invented data. It goes through the
// HTTP API, so the data obeys every rule that real data does.
package seed

import (
	"context"
	"time"

	"github.com/google/uuid"

	"readdress.app/server/test/apiclient"
	"readdress.app/server/test/smtpsink"
)

// Target is a running application with the development routes. Its retry delays must be short, because Run waits for an email to fail.
type Target struct {
	Client apiclient.Client
	Sink   *smtpsink.Sink
	Now    func() time.Time
	// SetClockOffset sets the difference between Now and the real time.
	SetClockOffset func(offset time.Duration)
	// SignIn creates the account if needed, and returns a session token.
	SignIn func(ctx context.Context, account Account) (string, error)
}

// seeder keeps its first error in err. After that its methods do nothing, so a history needs no error checks.
type seeder struct {
	Target
	ctx            context.Context
	err            error
	institutionIDs map[string]uuid.UUID
}

// Run creates each requester's history in chronological order, and leaves the clock at the real time.
func Run(ctx context.Context, target Target) error {
	s := &seeder{Target: target, ctx: ctx, institutionIDs: map[string]uuid.UUID{}}
	defer s.setAge(0)

	s.setAge(540 * day)
	for _, login := range Logins {
		s.signIn(login.Account)
	}
	s.createInstitutions()
	s.createEarlierMove()
	s.createImpersonations()
	s.createCancelledMove()
	s.createAnsweredMove()
	s.createCorrectedMove()
	s.createUndeliveredMove()
	s.createFamilyMove()
	s.createTemporaryMove()
	s.createPendingCorrection()
	s.createRejectedRequest()
	s.createQueue()
	s.createBankCustomers()
	return s.err
}

// setAge makes the following actions happen this long ago.
func (s *seeder) setAge(age time.Duration) { s.SetClockOffset(-age) }

func (s *seeder) signIn(account Account) (token string) {
	if s.err == nil {
		token, s.err = s.SignIn(s.ctx, account)
	}
	return token
}
