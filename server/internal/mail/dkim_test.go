package mail

import (
	"bytes"
	"crypto"
	"crypto/ed25519"
	"crypto/rand"
	"crypto/rsa"
	"crypto/x509"
	"encoding/base64"
	"encoding/pem"
	"runtime"
	"strings"
	"testing"

	"github.com/emersion/go-msgauth/dkim"

	"readdress.app/server/internal/config"
	"readdress.app/server/test/smtpsink"
)

// generateDKIMKeys returns an RSA and an Ed25519 key, each under its DNS record.
func generateDKIMKeys(t *testing.T) map[string]crypto.Signer {
	t.Helper()
	rsaKey, err := rsa.GenerateKey(rand.Reader, 2048)
	if err != nil {
		t.Fatal(err)
	}
	ed25519PublicKey, ed25519Key, err := ed25519.GenerateKey(rand.Reader)
	if err != nil {
		t.Fatal(err)
	}
	return map[string]crypto.Signer{
		"v=DKIM1; k=rsa; p=" + base64.StdEncoding.EncodeToString(x509.MarshalPKCS1PublicKey(&rsaKey.PublicKey)): rsaKey,
		"v=DKIM1; k=ed25519; p=" + base64.StdEncoding.EncodeToString(ed25519PublicKey):                          ed25519Key,
	}
}

func TestDKIMSignatureOfDeliveredMessageIsValid(t *testing.T) {
	for dnsRecord, key := range generateDKIMKeys(t) {
		for _, replyTo := range []string{"", "help@readdress.example"} {
			encodedKey, err := x509.MarshalPKCS8PrivateKey(key)
			if err != nil {
				t.Fatal(err)
			}
			sink, smtpConfig := startSink(t, smtpsink.Options{})
			smtpConfig.ReplyTo, smtpConfig.DKIMDomain, smtpConfig.DKIMSelector = replyTo, "readdress.example", "mail"
			smtpConfig.DKIMPrivateKey = string(pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: encodedKey}))
			message := createMessage()
			message.Subject = strings.Repeat("Cambio de dirección ", 6)
			message.Text = "First line\n.\nLast line \n"
			message.Attachments = []Attachment{createAttachment([]byte("%PDF-1.7"))}

			received := deliverMessage(t, sink, createSender(t, smtpConfig), message)

			results, err := dkim.VerifyWithOptions(bytes.NewReader(received.Raw), &dkim.VerifyOptions{
				LookupTXT: func(string) ([]string, error) { return []string{dnsRecord}, nil },
			})
			if err != nil || len(results) != 1 {
				t.Fatalf("%T: %d signatures, error %v", key, len(results), err)
			}
			if results[0].Err != nil || results[0].Domain != "readdress.example" {
				t.Errorf("%T, Reply-To %q: verification = %+v", key, replyTo, results[0])
			}
		}
	}
}

func measureLiveHeapBytes() int {
	runtime.GC()
	var statistics runtime.MemStats
	runtime.ReadMemStats(&statistics)
	return int(statistics.HeapAlloc)
}

// heapSampler discards what is written, and measures the live heap after each megabyte.
type heapSampler struct{ unsampledBytes, peakBytes int }

func (h *heapSampler) Write(data []byte) (int, error) {
	if h.unsampledBytes += len(data); h.unsampledBytes >= 1_000_000 {
		h.unsampledBytes, h.peakBytes = 0, max(h.peakBytes, measureLiveHeapBytes())
	}
	runtime.KeepAlive(data)
	return len(data), nil
}

func TestAttachmentOfSignedMessageIsNotBuffered(t *testing.T) {
	const attachmentBytes, maxAddedBytes = 10_000_000, 1_000_000
	sender := createSender(t, config.SMTP{
		From: "notices@readdress.example", MaxConnections: 2, DKIMDomain: "readdress.example", DKIMSelector: "mail",
	})
	sender.dkimKey = ed25519.NewKeyFromSeed(make([]byte, ed25519.SeedSize))
	message := createMessage()
	message.Attachments = []Attachment{createAttachment(make([]byte, attachmentBytes))}
	initialBytes, sampler := measureLiveHeapBytes(), &heapSampler{}

	envelope, err := sender.buildEnvelope(message)
	if err != nil {
		t.Fatal(err)
	}
	if err := envelope.write(sampler); err != nil {
		t.Fatal(err)
	}

	if addedBytes := sampler.peakBytes - initialBytes; addedBytes > maxAddedBytes {
		t.Errorf("writing added %d bytes to the heap, expected at most %d", addedBytes, maxAddedBytes)
	}
}

func TestUnreadableDKIMKeyNamesItsVariable(t *testing.T) {
	_, err := NewSMTPSender(config.SMTP{From: "notices@readdress.example", DKIMPrivateKey: "not PEM"})

	if err == nil || !strings.Contains(err.Error(), "DKIM_PRIVATE_KEY_FILE") {
		t.Errorf("NewSMTPSender = %v", err)
	}
}
