//go:build extended

// Package postfix_test runs the server against real Postfix on loopback. It needs the Debian packages postfix,
// sasl2-bin and libsasl2-modules, and root or sudo.
package postfix_test

import (
	"context"
	"crypto/x509"
	"encoding/pem"
	"log"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"testing"

	"readdress.app/server/test/serverprocess"
	"readdress.app/server/test/testdatabase"
)

const parallelTestCount = 2

var (
	binary serverprocess.Binary

	relayKeyPEM, relayCertificatePEM string
)

func TestMain(m *testing.M) {
	if err := runTests(m); err != nil {
		log.Fatal(err)
	}
}

func runTests(m *testing.M) error {
	outputDirectory, err := os.MkdirTemp("", "readdress-postfix-")
	if err != nil {
		return err
	}
	defer os.RemoveAll(outputDirectory)
	if binary, err = serverprocess.Build(context.Background(), outputDirectory); err != nil {
		return err
	}
	if err := trustRelayCertificate(filepath.Join(outputDirectory, "certificate.pem")); err != nil {
		return err
	}
	testdatabase.RunTests(m, parallelTestCount)
	return nil
}

// trustRelayCertificate borrows httptest's certificate for 127.0.0.1, and trusts it as an operator would.
func trustRelayCertificate(path string) error {
	server := httptest.NewTLSServer(http.NotFoundHandler())
	defer server.Close()
	key, err := x509.MarshalPKCS8PrivateKey(server.TLS.Certificates[0].PrivateKey)
	if err != nil {
		return err
	}
	relayKeyPEM, relayCertificatePEM = encodePEM("PRIVATE KEY", key), encodePEM("CERTIFICATE", server.Certificate().Raw)
	if err := os.WriteFile(path, []byte(relayCertificatePEM), 0o600); err != nil {
		return err
	}
	return os.Setenv("SSL_CERT_FILE", path)
}

func encodePEM(blockType string, content []byte) string {
	return string(pem.EncodeToMemory(&pem.Block{Type: blockType, Bytes: content}))
}
