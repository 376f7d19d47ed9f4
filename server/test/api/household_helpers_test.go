package api_test

import (
	"github.com/google/uuid"

	"readdress.app/server/internal/httpapi/oapi"
	"readdress.app/server/test/testserver"
)

const (
	requesterName = "Maya Okafor"
	partnerName   = "Dev Okafor"
	daughterName  = "Anika Okafor"
	sonName       = "Rohan Okafor"
)

// family is a fixture with a school. At the bank, the requester has "ACC-MAYA" and the partner "ACC-DEV". The utility
// has the requester alone. The school has the daughter, with "STU-4471", and the son, without a reference.
type family struct {
	fixture
	school oapi.AdminInstitution
}

func (f fixture) addSchool() family {
	f.T.Helper()
	return family{fixture: f, school: f.admin.CreateInstitution("Elmfield School")}
}

func createMember(fullName string, institutionID uuid.UUID, reference string) oapi.HouseholdMember {
	return oapi.HouseholdMember{
		FullName: fullName, InstitutionIDs: []uuid.UUID{institutionID}, CustomerReferences: map[string]string{institutionID.String(): reference},
	}
}

func (f family) prepareFamily() oapi.Submission {
	f.T.Helper()
	submission := f.requester.PrepareSubmission(f.bank.ID, f.utility.ID, f.school.ID)
	submission.CustomerReferences = map[string]string{f.bank.ID.String(): "ACC-MAYA"}
	submission.HouseholdMembers = []oapi.HouseholdMember{
		createMember(partnerName, f.bank.ID, "ACC-DEV"), createMember(daughterName, f.school.ID, "STU-4471"), createMember(sonName, f.school.ID, ""),
	}
	submission.HouseholdOnlyInstitutionIDs = []uuid.UUID{f.school.ID}
	return submission
}

// approveAndSend approves submission, and waits for its emails.
func (f fixture) approveAndSend(submission oapi.Submission) oapi.RequestDetail {
	f.T.Helper()
	request := f.approveSubmission(submission)
	f.waitForIdleJobs()
	return request
}

// prepareBankMove returns a new move to line1 that names the partner to the bank, the requester, or both.
func (f fixture) prepareBankMove(line1 string, hasRequester, hasPartner bool) oapi.Submission {
	f.T.Helper()
	submission := f.requester.PrepareSubmission(f.bank.ID)
	submission.NewAddress.Line1 = line1
	if hasPartner {
		submission.HouseholdMembers = []oapi.HouseholdMember{createMember(partnerName, f.bank.ID, "ACC-DEV")}
	}
	if !hasRequester {
		submission.HouseholdOnlyInstitutionIDs = submission.InstitutionIDs
	}
	return submission
}

func (f fixture) findMoveNotification(requestID, institutionID uuid.UUID) oapi.MoveNotification {
	f.T.Helper()
	for _, notification := range *f.requester.GetRequest(requestID).MoveNotifications {
		if notification.InstitutionID == institutionID {
			return notification
		}
	}
	f.T.Fatalf("request %s has no notice to institution %s", requestID, institutionID)
	return oapi.MoveNotification{}
}

func (f fixture) approveUnlisted(names ...string) oapi.RequestDetail {
	f.T.Helper()
	submission := f.requester.PrepareSubmission(f.bank.ID)
	submission.UnlistedInstitutionNames = names
	return f.approveSubmission(submission)
}

func (f fixture) getUnlistedNotice(requestID uuid.UUID) oapi.UnlistedNotice {
	f.T.Helper()
	return (*f.requester.GetRequest(requestID).UnlistedNotices)[0]
}

// sendUnlistedAction calls "share" or "sorted" for the first unlisted notice of the request's move.
func (f fixture) sendUnlistedAction(method, action string, requestID uuid.UUID) testserver.Response {
	f.T.Helper()
	return f.requester.Send(method, "/unlisted-notices/"+f.getUnlistedNotice(requestID).ID.String()+"/"+action, nil)
}
