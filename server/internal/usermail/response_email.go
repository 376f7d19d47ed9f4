package usermail

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"readdress.app/server/internal/locale"
	"readdress.app/server/internal/mail"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
)

type responseEmailArgs struct {
	// EmailID makes the Message-ID, which differs for each response to a notice.
	EmailID  uuid.UUID              `json:"emailId"`
	NoticeID uuid.UUID              `json:"noticeId"`
	Response db.InstitutionResponse `json:"response"`
}

func (responseEmailArgs) Kind() string { return "response_email" }

func (responseEmailArgs) InsertOpts() river.InsertOpts {
	return river.InsertOpts{Queue: Queue, MaxAttempts: maxJobAttempts}
}

// QueueResponseEmail tells the requester of a response that needs their action, and ignores a confirmation.
func (s *Service) QueueResponseEmail(ctx context.Context, tx *postgres.Tx, noticeID uuid.UUID, response db.InstitutionResponse) error {
	if response == db.InstitutionResponseUpdated {
		return nil
	}
	return tx.InsertJobs(ctx, responseEmailArgs{EmailID: uuid.New(), NoticeID: noticeID, Response: response})
}

// sendResponseEmail sends nothing once the response has changed or been dealt with, or the account is deleted.
func (s *Service) sendResponseEmail(ctx context.Context, job *river.Job[responseEmailArgs]) error {
	args := job.Args
	row, err := s.Database.FindOpenResponse(ctx, db.FindOpenResponseParams{NoticeID: args.NoticeID, Response: args.Response})
	if postgres.IsNotFound(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("read response: %w", err)
	}
	content := buildResponseEmail(locale.Parse(row.Locale), row.Notice)
	return s.sendUserEmail(ctx, job.JobRow, row.Email, content, mail.FormatMessageID(s.PublicURL, "response", args.EmailID, 1))
}

func buildResponseEmail(language locale.Locale, stored db.Notice) mail.Content {
	response := string(*stored.Response)
	if len(stored.HouseholdMembers) > 0 {
		response = "household." + response
	}
	values := locale.Values{"Name": stored.RequesterName, "Institution": stored.InstitutionName, "ReferenceCode": stored.ReferenceCode}
	translate := func(key string) string { return language.Translate("response."+key, values) }

	blocks := []mail.Block{{Paragraph: language.Translate("decision.greeting", values)}, {Paragraph: translate(response + ".summary")}}
	if stored.ResponseNote != nil {
		blocks = append(blocks, mail.Block{Subheading: translate("noteHeading")}, mail.Block{Note: *stored.ResponseNote})
	}
	fields := []mail.Field{mail.CreateField(language, "referenceCode", stored.ReferenceCode)}
	if len(stored.HouseholdMembers) > 0 {
		for _, person := range postgres.ListNoticePeople(stored).SelectCurrent() {
			field := mail.CreateField(language, "customer", person.FullName)
			if person.CustomerReference != nil {
				field.Lines = append(field.Lines, *person.CustomerReference)
			}
			fields = append(fields, field)
		}
	} else if stored.CustomerReference != nil {
		fields = append(fields, mail.CreateField(language, "sentReference", *stored.CustomerReference))
	}
	return mail.Content{
		Locale:  language,
		Subject: translate(response + ".subject"),
		Heading: translate(response + ".heading"),
		Blocks:  append(blocks, mail.Block{Paragraph: translate(response + ".nextStep")}, mail.Block{Fields: fields}),
		Footer:  language.Translate("decision.footer"),
	}
}
