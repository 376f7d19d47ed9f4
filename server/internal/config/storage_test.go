package config_test

import (
	"strings"
	"testing"

	"readdress.app/server/internal/config"
)

func createBucketEnvironment() map[string]string {
	environment := createEnvironment()
	delete(environment, "STORAGE_DIRECTORY")
	environment["S3_BUCKET"] = "readdress"
	environment["S3_ENDPOINT"] = "https://s3.example/"
	environment["S3_ACCESS_KEY_ID"] = "key"
	environment["S3_SECRET_ACCESS_KEY"] = "secret"
	return environment
}

func TestBucketReplacesTheStorageDirectory(t *testing.T) {
	if actual := loadConfig(t, createBucketEnvironment()).S3.Bucket; actual != "readdress" {
		t.Errorf("S3.Bucket = %q, expected readdress", actual)
	}
}

func TestInvalidBucketVariableIsNamed(t *testing.T) {
	for name, value := range map[string]string{
		"STORAGE_DIRECTORY":    "/var/lib/readdress",
		"S3_ENDPOINT":          "s3.example",
		"S3_ACCESS_KEY_ID":     "",
		"S3_SECRET_ACCESS_KEY": "",
	} {
		environment := createBucketEnvironment()
		environment[name] = value
		if _, err := config.Load(environment); err == nil || !strings.Contains(err.Error(), name) {
			t.Errorf("%s=%s: error = %v", name, value, err)
		}
	}
}
