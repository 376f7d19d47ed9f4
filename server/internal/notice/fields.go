package notice

import (
	"strings"

	"readdress.app/server/internal/address"
	"readdress.app/server/internal/locale"
	"readdress.app/server/internal/mail"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/requestcontent"
	"readdress.app/server/internal/sliceutil"
	"readdress.app/server/internal/text"
)

// ListChangeFields returns what a clerk needs to find the customers and change their records.
func (n Notice) ListChangeFields(language locale.Locale) []mail.Field {
	fields := append(n.listCustomerFields(language),
		mail.CreateField(language, "previousAddress", address.FormatLines(n.stored.CurrentAddress, string(language))...),
		mail.CreateNewAddressField(language, n.stored.NewAddress),
		mail.CreateField(language, "effectiveDate", language.FormatDate(n.stored.EffectiveDate)),
	)
	if n.stored.EndDate != nil {
		fields = append(fields, mail.CreateField(language, "endDate", language.FormatDate(*n.stored.EndDate), language.Translate("notice.temporary")))
	}
	return append(fields, n.listSupersededFields(language)...)
}

// ListCheckFields returns what the review did and did not establish.
func (n Notice) ListCheckFields(language locale.Locale) []mail.Field {
	approval := locale.Values{"Date": language.FormatDate(n.stored.ApprovedAt)}
	fields := []mail.Field{
		mail.CreateField(language, "checked", language.Translate("notice.checked", approval)),
		mail.CreateField(language, "notChecked", language.Translate("notice.notChecked")),
	}
	if n.hasHouseholdMember() {
		_, members := splitPeople(n.listPeople())
		values := locale.Values{"Name": n.RequesterName, "Members": formatNames(members, language)}
		fields = append(fields, mail.CreateField(language, "authority", language.Translate("notice.authority", values)))
	}
	return fields
}

// ListReferenceFields returns the identifiers of the request.
func (n Notice) ListReferenceFields(language locale.Locale) []mail.Field {
	return []mail.Field{
		mail.CreateField(language, "referenceCode", n.ReferenceCode),
		mail.CreateField(language, "requestId", n.stored.RequestID.String()),
	}
}

// formatNames returns a phrase such as "Priya Shah and Dev Shah". people must not be empty.
func formatNames(people requestcontent.People, language locale.Locale) string {
	names := people.ListNames()
	if len(names) == 1 {
		return names[0]
	}
	others := sliceutil.Map(names[:len(names)-1], text.Isolate)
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
			Label: language.Translate("field.numberedCustomer", locale.Values{"Number": index + 1, "Count": len(people)}),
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
	superseded := sliceutil.Filter(postgres.ListNoticePeople(n.stored), func(person requestcontent.Person) bool { return person.IsSuperseded })
	if len(superseded) == 0 {
		return nil
	}
	values := locale.Values{"Names": formatNames(superseded, language)}
	return []mail.Field{mail.CreateField(language, "supersededPeople", language.Translate("notice.supersededPeople", values))}
}

// ListDifferenceFields returns the earlier notice's reference code and each field that differs from it. It is empty if
// the institution has had no notice of this move.
func (n Notice) ListDifferenceFields(language locale.Locale) []mail.Field {
	if len(n.earlier) == 0 {
		return nil
	}
	earlier := n.earlier[0]
	fields := []mail.Field{mail.CreateField(language, "earlierReferenceCode", earlier.ReferenceCode)}
	addDifference := func(label, before, after string) {
		if before != after {
			fields = append(fields, mail.Field{Label: label, Lines: []string{
				language.Translate("notice.difference.before", locale.Values{"Value": before}),
				language.Translate("notice.difference.after", locale.Values{"Value": after}),
			}})
		}
	}
	earlierPeople, people := postgres.ListNoticePeople(earlier).SelectCurrent(), n.listPeople()
	addDifference(language.Translate("field.customer"), formatNames(earlierPeople, language), formatNames(people, language))
	for _, person := range people {
		label := language.TranslateReferenceLabel(n.stored.ReferenceLabel)
		if len(people) > 1 {
			label = language.Translate("notice.difference.personLabel", locale.Values{"Label": label, "Name": person.FullName})
		}
		if index := earlierPeople.FindIndex(person.Key); index >= 0 {
			addDifference(label, formatReference(earlierPeople[index], language), formatReference(person, language))
		}
	}
	before, after := formatMove(earlier, language), formatMove(n.stored, language)
	for index, labelKey := range moveLabelKeys {
		addDifference(language.Translate(labelKey), before[index], after[index])
	}
	return fields
}

// moveLabelKeys labels the results of formatMove.
var moveLabelKeys = []string{"field.previousAddress", "field.newAddress", "field.effectiveDate", "field.endDate"}

func formatMove(stored db.Notice, language locale.Locale) []string {
	endDate := language.Translate("notice.difference.noEndDate")
	if stored.EndDate != nil {
		endDate = language.FormatDate(*stored.EndDate)
	}
	return []string{
		strings.Join(address.FormatLines(stored.CurrentAddress, string(language)), ", "),
		strings.Join(address.FormatLines(stored.NewAddress, string(language)), ", "),
		language.FormatDate(stored.EffectiveDate),
		endDate,
	}
}

func formatReference(person requestcontent.Person, language locale.Locale) string {
	if person.CustomerReference == nil {
		return language.Translate("notice.difference.noReference")
	}
	return *person.CustomerReference
}

// ListWithdrawnFields identifies a replaced or cancelled notice, or those that a cancellation cancels. It has no address.
func (n Notice) ListWithdrawnFields(language locale.Locale) []mail.Field {
	referenceCodes := []string{n.ReferenceCode}
	if n.stored.Kind == db.NoticeKindCancellation {
		referenceCodes = n.listEarlierReferenceCodes()
	}
	return append(n.listCustomerFields(language), mail.CreateField(language, "referenceCode", referenceCodes...))
}
