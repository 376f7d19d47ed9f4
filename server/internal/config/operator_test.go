package config_test

import (
	"maps"
	"strings"
	"testing"

	"readdress.app/server/internal/config"
)

func TestOperatorDefaultsToMailSettings(t *testing.T) {
	const privacyURL = "https://readdress.example/privacy"
	for _, testCase := range []struct {
		variables map[string]string
		expected  config.Operator
	}{
		{
			map[string]string{"MAIL_FROM": "Alder Council <notices@alder.example>"},
			config.Operator{Name: "Alder Council", SupportEmail: "notices@alder.example", PrivacyURL: privacyURL},
		},
		{
			map[string]string{"MAIL_FROM": "notices@alder.example", "MAIL_REPLY_TO": "Help desk <help@alder.example>"},
			config.Operator{Name: "alder.example", SupportEmail: "help@alder.example", PrivacyURL: privacyURL},
		},
	} {
		environment := createEnvironment()
		maps.Copy(environment, testCase.variables)
		if actual := loadConfig(t, environment).Operator; actual != testCase.expected {
			t.Errorf("with %v: Operator = %+v, expected %+v", testCase.variables, actual, testCase.expected)
		}
	}
}

func TestEmptyRetentionKeepsDocuments(t *testing.T) {
	environment := createEnvironment()
	environment["DOCUMENT_RETENTION_DAYS"] = ""
	if actual := loadConfig(t, environment).DocumentRetentionDays; actual != nil {
		t.Errorf("DocumentRetentionDays = %d, expected nil", *actual)
	}
}

func TestInvalidOperatorOrRetentionVariableIsNamed(t *testing.T) {
	for _, assignment := range []string{
		"OPERATOR_NAME=Alder\nCouncil", "SUPPORT_EMAIL=help", "PRIVACY_URL=javascript:alert(1)", "PRIVACY_URL=/privacy",
		"DOCUMENT_RETENTION_DAYS=0", "DOCUMENT_RETENTION_DAYS=-1", "DOCUMENT_RETENTION_DAYS=30d", "DOCUMENT_RETENTION_DAYS=999999",
	} {
		name, value, _ := strings.Cut(assignment, "=")
		environment := createEnvironment()
		environment[name] = value
		if _, err := config.Load(environment); err == nil || !strings.Contains(err.Error(), name) {
			t.Errorf("%q: error = %v", assignment, err)
		}
	}
}
