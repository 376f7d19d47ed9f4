package notice

import (
	"slices"
	"strings"

	"readdress.app/server/internal/address"
	"readdress.app/server/internal/locale"
	"readdress.app/server/internal/mail"
	"readdress.app/server/internal/postgres"
	"readdress.app/server/internal/postgres/db"
	"readdress.app/server/internal/requestcontent"
)

// GetVariant names the catalogue entry, under "notice.variant", that has the notice's heading and introduction. A
// notice is a correction whenever its addresses or dates differ from what the institution was last told.
func (n Notice) GetVariant() string {
	switch {
	case len(n.earlier) == 0:
		return "original"
	case n.stored.Kind == db.NoticeKindCorrection || !slices.Equal(formatMove(n.earlier[0], locale.English), formatMove(n.stored, locale.English)):
		return "correction"
	default:
		return "replacement"
	}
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
	addDifference(language.Translate("fact.customer"), formatNames(earlierPeople, language), formatNames(people, language))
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
var moveLabelKeys = []string{"fact.previousAddress", "fact.newAddress", "fact.effectiveDate", "fact.endDate"}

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

func (n Notice) listEarlierReferenceCodes() []string {
	referenceCodes := make([]string, len(n.earlier))
	for index, earlier := range n.earlier {
		referenceCodes[index] = earlier.ReferenceCode
	}
	return slices.Compact(referenceCodes)
}
