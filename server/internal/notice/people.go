package notice

import (
	"slices"
	"strings"

	"readdress.app/server/internal/locale"
	"readdress.app/server/internal/mail"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/requestcontent"
	"readdress.app/server/internal/text"
)

// splitPeople returns the requester, or nil if people lacks them, and the others, which is never nil.
func splitPeople(people requestcontent.People) (requester *requestcontent.Person, members requestcontent.People) {
	members = requestcontent.People{}
	for _, person := range people {
		if person.IsRequester() {
			requester = &person
		} else {
			members = append(members, person)
		}
	}
	return requester, members
}

// setPeople makes a new notice name people.
func setPeople(created *db.InsertNoticesParams, people requestcontent.People) {
	people = slices.Clone(people)
	for index := range people {
		people[index].IsSuperseded = false
	}
	requester, members := splitPeople(people)
	created.HouseholdMembers, created.IsHouseholdOnly, created.CustomerReference = members, requester == nil, nil
	if requester != nil {
		created.CustomerReference = requester.CustomerReference
	}
}

// listPeople returns the people whom the institution should act on.
func (n Notice) listPeople() requestcontent.People {
	return postgres.ListNoticePeople(n.stored).SelectCurrent()
}

func (n Notice) hasHouseholdMember() bool {
	_, members := splitPeople(n.listPeople())
	return len(members) > 0
}

// formatNames returns a phrase such as "Priya Shah and Dev Shah". people must not be empty.
func formatNames(people requestcontent.People, language locale.Locale) string {
	names := people.ListNames()
	if len(names) == 1 {
		return names[0]
	}
	others := names[:len(names)-1]
	for index, name := range others {
		others[index] = text.Isolate(name)
	}
	return language.Translate("notice.nameList", locale.Values{"Others": strings.Join(others, ", "), "Last": names[len(names)-1]})
}

// listCustomerFields returns each person with their reference, and who submitted the notice if it names anybody else.
func (n Notice) listCustomerFields(language locale.Locale) []mail.Field {
	if n.stored.RequesterDeleted {
		return nil
	}
	people, label := n.listPeople(), language.TranslateReferenceLabel(n.stored.ReferenceLabel)
	var fields []mail.Field
	for index, person := range people {
		if len(people) == 1 {
			fields = append(fields, mail.CreateField(language, "customer", person.FullName))
			if person.CustomerReference != nil {
				fields = append(fields, mail.Field{Label: label, Lines: []string{*person.CustomerReference}})
			}
			continue
		}
		fields = append(fields, mail.Field{
			Label: language.Translate("fact.numberedCustomer", locale.Values{"Number": index + 1, "Count": len(people)}),
			Lines: []string{person.FullName, language.Translate("notice.labelledValue", locale.Values{
				"Label": label, "Value": formatReference(person, language),
			})},
		})
	}
	if n.hasHouseholdMember() {
		fields = append(fields, mail.CreateField(language, "submittedBy", n.RequesterName))
	}
	return fields
}

// listSupersededFields names the people who are left out of the notice, which its first email may have named.
func (n Notice) listSupersededFields(language locale.Locale) []mail.Field {
	superseded := slices.DeleteFunc(postgres.ListNoticePeople(n.stored), func(person requestcontent.Person) bool { return !person.IsSuperseded })
	if len(superseded) == 0 {
		return nil
	}
	values := locale.Values{"Names": formatNames(superseded, language)}
	return []mail.Field{mail.CreateField(language, "supersededPeople", language.Translate("notice.supersededPeople", values))}
}
