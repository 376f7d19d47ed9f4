package usermail

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"readdress.app/server/internal/locale"
	"readdress.app/server/internal/mail"
	"readdress.app/server/internal/optional"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
)

// maxJobAttempts counts crashes and database errors, over about 80 minutes of River's default backoff.
const maxJobAttempts = 8

type decisionEmailArgs struct {
	RequestID uuid.UUID `json:"requestId"`
	Version   int32     `json:"version"`
	IsRecall  bool      `json:"isRecall,omitzero"`
}

func (decisionEmailArgs) Kind() string { return "decision_email" }

func (decisionEmailArgs) InsertOpts() river.InsertOpts {
	return river.InsertOpts{Queue: Queue, MaxAttempts: maxJobAttempts}
}

// QueueDecisionEmail tells the requester of an approval or a rejection, which no push does while the app is closed.
func (s *Service) QueueDecisionEmail(ctx context.Context, tx *postgres.Tx, request db.Request) error {
	return tx.InsertJobs(ctx, decisionEmailArgs{RequestID: request.ID, Version: request.Version})
}

// QueueRecallEmail tells the requester that an admin recalled the move of request. It gives no reason.
func (s *Service) QueueRecallEmail(ctx context.Context, tx *postgres.Tx, request db.Request) error {
	return tx.InsertJobs(ctx, decisionEmailArgs{RequestID: request.ID, Version: request.Version, IsRecall: true})
}

// sendDecisionEmail sends nothing to a requester who has since resubmitted or deleted the account, and no
// approval or rejection of a move that has since been cancelled.
func (s *Service) sendDecisionEmail(ctx context.Context, job *river.Job[decisionEmailArgs]) error {
	args := job.Args
	request, err := s.Database.GetSubmittedRequest(ctx, args.RequestID)
	if err != nil {
		return fmt.Errorf("read request: %w", err)
	}
	requester, err := s.Database.GetActiveUser(ctx, request.UserID)
	if postgres.IsNotFound(err) || request.Version != args.Version || (request.CancelledAt != nil && !args.IsRecall) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("read requester: %w", err)
	}
	institutionIDs, messageKind := request.Content.InstitutionIDs, "decision"
	if args.IsRecall {
		messageKind = "recall"
		if institutionIDs, err = s.Database.ListMoveInstitutionIDs(ctx, request.MoveID); err != nil {
			return fmt.Errorf("list the move's institutions: %w", err)
		}
	}
	institutionNames, err := s.Database.ListInstitutionNames(ctx, institutionIDs)
	if err != nil {
		return fmt.Errorf("list institution names: %w", err)
	}
	content := buildDecisionEmail(locale.Parse(requester.Locale), request, institutionNames)
	return s.sendUserEmail(ctx, job.JobRow, *requester.Email, content, mail.FormatMessageID(s.PublicURL, messageKind, request.ID, request.Version))
}

func buildDecisionEmail(language locale.Locale, request db.SubmittedRequest, institutionNames []string) mail.Content {
	outcome := string(request.Status)
	if optional.GetOrZero(request.RejectReason) == db.RejectReasonNeedsMoreInfo {
		outcome = "needsMoreInfo"
	}
	if request.IsRecalled {
		outcome = "recalled"
	}
	summaryKey := outcome + ".summary"
	if request.CorrectsRequestID != nil && !request.IsRecalled {
		summaryKey = outcome + ".correctionSummary"
	}
	values := locale.Values{"Name": request.RequesterName, "ReferenceCode": request.ReferenceCode}
	translate := func(key string) string { return language.Translate("decision."+key, values) }

	blocks := []mail.Block{{Paragraph: translate("greeting")}, {Paragraph: translate(summaryKey)}}
	if request.AdminNote != nil {
		blocks = append(blocks, mail.Block{Subheading: translate("noteHeading")}, mail.Block{Note: *request.AdminNote})
	}
	blocks = append(blocks, mail.Block{Paragraph: translate(outcome + ".nextStep")})
	if outcome == string(db.RequestStatusApproved) && len(request.Content.UnlistedInstitutionNames) > 0 {
		blocks = append(blocks, mail.Block{Paragraph: translate("approved.unlisted")})
	}
	fields := []mail.Field{
		mail.CreateNewAddressField(language, request.Content.NewAddress),
		mail.CreateField(language, "effectiveDate", language.FormatDate(request.Content.ParseEffectiveDate())),
	}
	if endDate := request.Content.ParseEndDate(); endDate != nil {
		fields = append(fields, mail.CreateField(language, "endDate", language.FormatDate(*endDate)))
	}
	if names := request.Content.ListMemberNames(); len(names) > 0 {
		fields = append(fields, mail.CreateField(language, "household", names...))
	}
	blocks = append(blocks, mail.Block{Fields: append(fields,
		mail.CreateField(language, "institutions", institutionNames...),
		mail.CreateField(language, "referenceCode", request.ReferenceCode),
	)})
	return mail.Content{
		Locale:  language,
		Subject: translate(outcome + ".subject"),
		Heading: translate(outcome + ".heading"),
		Blocks:  blocks,
		Footer:  translate("footer"),
	}
}
