package postgres

import (
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/requestcontent"
)

// ListNoticePeople joins the columns that say whom a notice names. It includes those who are superseded.
func ListNoticePeople(stored db.Notice) requestcontent.People {
	people := make(requestcontent.People, 0, 1+len(stored.HouseholdMembers))
	if !stored.IsHouseholdOnly {
		people = append(people, requestcontent.Person{
			Key: requestcontent.RequesterKey, FullName: stored.RequesterName,
			CustomerReference: stored.CustomerReference, IsSuperseded: stored.IsRequesterSuperseded,
		})
	}
	return append(people, stored.HouseholdMembers...)
}

// ListCurrentPeople returns the people of a notice about whom its institution has no later notice.
func ListCurrentPeople(state db.NoticeState) requestcontent.People {
	return ListNoticePeople(db.Notice{
		RequesterName: state.RequesterName, CustomerReference: state.CustomerReference, HouseholdMembers: state.HouseholdMembers,
		IsHouseholdOnly: state.IsHouseholdOnly, IsRequesterSuperseded: state.IsRequesterSuperseded,
	}).SelectCurrent()
}
