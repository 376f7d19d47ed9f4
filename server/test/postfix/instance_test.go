//go:build extended

package postfix_test

import (
	"cmp"
	"context"
	"fmt"
	"net"
	"os"
	"os/exec"
	"path/filepath"
	"strconv"
	"strings"
	"testing"

	"readdress.app/server/test/testserver"
)

const (
	relayUsername = "relay@readdress.example"
	relayPassword = "relay-password"
	// nobodyUID owns the mailboxes when the test runs as root, for whom Postfix refuses to deliver.
	nobodyUID = 65534
)

// The mailboxes of testdata/main.cf.
const (
	senderMailbox     = "sender"
	recipientsMailbox = "recipients"
)

// instance is a running Postfix with its own configuration, queue and mailboxes.
type instance struct {
	t         *testing.T
	directory string
	port      int
}

// startPostfix adds extraParameters, each a line of main.cf, to testdata/main.cf.
func startPostfix(t *testing.T, extraParameters ...string) *instance {
	t.Helper()
	// Postfix's own user has to reach the directory, which it cannot inside t.TempDir.
	directory, err := os.MkdirTemp("", "readdress-postfix-")
	testserver.RequireNoError(t, err)
	p := &instance{t: t, directory: directory, port: findFreePort(t)}
	t.Cleanup(func() { p.runAsRoot("", "rm", "-rf", directory) })
	testserver.RequireNoError(t, os.Chmod(directory, 0o755))
	testserver.RequireNoError(t, os.CopyFS(p.getPath("config"), os.DirFS("testdata")))

	mailboxUID := strconv.Itoa(cmp.Or(os.Getuid(), nobodyUID))
	p.appendConfig("main.cf", "instance_directory = "+directory, "mailbox_uid = "+mailboxUID)
	p.appendConfig("main.cf", extraParameters...)
	p.appendConfig("master.cf", fmt.Sprintf("127.0.0.1:%d inet n - n - - smtpd", p.port))
	p.appendConfig("sasl/smtpd.conf", "sasldb_path: "+p.getPath("sasldb"))
	p.appendConfig("key.pem", relayKeyPEM)
	p.appendConfig("certificate.pem", relayCertificatePEM)

	p.runAsRoot(relayPassword, "saslpasswd2", "-p", "-c", "-f", p.getPath("sasldb"), relayUsername)
	p.runAsRoot("", "chown", "postfix", p.getPath("sasldb"))
	p.runAsRoot("", "install", "-d", "-o", mailboxUID, p.getPath("mail"))
	p.runAsRoot("", "install", "-d", p.getPath("queue"))
	p.runAsRoot("", "install", "-m", "644", os.DevNull, p.getPath("postfix.log"))
	t.Cleanup(func() {
		if t.Failed() {
			t.Logf("Postfix log:\n%s", p.readLog())
		}
	})
	// The command returns once Postfix listens.
	p.runAsRoot("", "postfix", "-c", p.getPath("config"), "start")
	t.Cleanup(func() { p.runAsRoot("", "postfix", "-c", p.getPath("config"), "stop") })
	return p
}

func findFreePort(t *testing.T) int {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	testserver.RequireNoError(t, err)
	defer listener.Close()
	return listener.Addr().(*net.TCPAddr).Port
}

func (p *instance) getPath(name string) string { return filepath.Join(p.directory, name) }

func (p *instance) appendConfig(fileName string, lines ...string) {
	p.t.Helper()
	path := p.getPath("config/" + fileName)
	file, err := os.OpenFile(path, os.O_APPEND|os.O_CREATE|os.O_WRONLY, 0o644)
	testserver.RequireNoError(p.t, err)
	_, err = fmt.Fprintln(file, strings.Join(lines, "\n"))
	testserver.RequireNoError(p.t, cmp.Or(err, file.Close()))
}

// runAsRoot uses sudo unless the test runs as root: only root can start Postfix.
func (p *instance) runAsRoot(input string, arguments ...string) {
	p.t.Helper()
	if os.Getuid() != 0 {
		arguments = append([]string{"sudo", "--non-interactive"}, arguments...)
	}
	// Cleanups run after the test's context has ended.
	command := exec.CommandContext(context.WithoutCancel(p.t.Context()), arguments[0], arguments[1:]...)
	command.Stdin = strings.NewReader(input)
	if output, err := command.CombinedOutput(); err != nil {
		p.t.Fatalf("%s: %v\n%s", command, err, output)
	}
}

// getEnvironment returns the variables that send through this relay.
func (p *instance) getEnvironment() map[string]string {
	return map[string]string{
		"SMTP_HOST":     "127.0.0.1",
		"SMTP_PORT":     strconv.Itoa(p.port),
		"SMTP_TLS":      "starttls",
		"SMTP_USERNAME": relayUsername,
		"SMTP_PASSWORD": relayPassword,
		"MAIL_FROM":     "Readdress <notices@readdress.example>",
	}
}

func (p *instance) readLog() string {
	p.t.Helper()
	log, err := os.ReadFile(p.getPath("postfix.log"))
	testserver.RequireNoError(p.t, err)
	return string(log)
}

// waitForMessages returns the messages in mailbox once there are at least count.
func (p *instance) waitForMessages(mailbox string, count int) []string {
	p.t.Helper()
	var paths []string
	testserver.WaitUntil(p.t, fmt.Sprintf("the mailbox %s has %d messages", mailbox, count), func() bool {
		paths, _ = filepath.Glob(p.getPath("mail/" + mailbox + "/new/*")) // Only a malformed pattern is an error.
		return len(paths) >= count
	})
	messages := make([]string, len(paths))
	for index, path := range paths {
		content, err := os.ReadFile(path)
		testserver.RequireNoError(p.t, err)
		messages[index] = string(content)
	}
	return messages
}
