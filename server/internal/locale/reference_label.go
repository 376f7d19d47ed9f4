package locale

// messageIDsByReferenceLabel covers the category defaults of institutions.resolved_reference_label.
var messageIDsByReferenceLabel = map[string]string{
	"Account number":   "referenceLabel.account",
	"Policy number":    "referenceLabel.policy",
	"Reference number": "referenceLabel.reference",
	"Employee number":  "referenceLabel.employee",
	"Student number":   "referenceLabel.student",
	"Customer number":  "referenceLabel.customer",
}

// TranslateReferenceLabel translates a default label, which is stored in English, and returns any other unchanged.
func (l Locale) TranslateReferenceLabel(label string) string {
	if messageID, isDefault := messageIDsByReferenceLabel[label]; isDefault {
		return l.Translate(messageID)
	}
	return label
}
