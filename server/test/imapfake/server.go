// Package imapfake is a real IMAP server with one mailbox in memory.
package imapfake

import (
	"crypto/tls"
	"io"
	"log"
	"net"
	"testing"

	"github.com/emersion/go-imap/v2"
	"github.com/emersion/go-imap/v2/imapclient"
	"github.com/emersion/go-imap/v2/imapserver"
	"github.com/emersion/go-imap/v2/imapserver/imapmemserver"

	"readdress.app/server/internal/config"
)

// Server is a running IMAP server.
type Server struct {
	// Config connects to the server in plain text.
	Config config.IMAP

	t testing.TB
	// client is the test's own session.
	client *imapclient.Client
}

// Message is a stored message.
type Message struct {
	Content string
	Flags   []imap.Flag
}

// Start listens on loopback until the test ends. It offers STARTTLS if tlsConfig is not nil.
func Start(t testing.TB, tlsConfig *tls.Config) *Server {
	t.Helper()
	s := &Server{t: t}
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	s.requireNoError(err)
	s.Config = config.IMAP{
		Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, TLS: config.TLSModeNone,
		Username: "bounces", Password: "mailbox-password", Mailbox: "INBOX",
	}
	user := imapmemserver.NewUser(s.Config.Username, s.Config.Password)
	s.requireNoError(user.Create(s.Config.Mailbox, nil))
	backend := imapmemserver.New()
	backend.AddUser(user)
	server := imapserver.New(&imapserver.Options{
		NewSession: func(*imapserver.Conn) (imapserver.Session, *imapserver.GreetingData, error) {
			return backend.NewSession(), nil, nil
		},
		Caps:         imap.CapSet{imap.CapIMAP4rev1: {}, imap.CapUIDPlus: {}},
		Logger:       log.New(io.Discard, "", 0),
		TLSConfig:    tlsConfig,
		InsecureAuth: true,
	})
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })

	s.client, err = imapclient.DialInsecure(listener.Addr().String(), nil)
	s.requireNoError(err)
	t.Cleanup(func() { _ = s.client.Close() })
	s.requireNoError(s.client.Login(s.Config.Username, s.Config.Password).Wait())
	return s
}

// AddMessage delivers content to the mailbox.
func (s *Server) AddMessage(content string, flags ...imap.Flag) {
	s.t.Helper()
	command := s.client.Append(s.Config.Mailbox, int64(len(content)), &imap.AppendOptions{Flags: flags})
	_, err := io.WriteString(command, content)
	s.requireNoError(err)
	s.requireNoError(command.Close())
	_, err = command.Wait()
	s.requireNoError(err)
}

// ListMessages returns the mailbox's messages, oldest first.
func (s *Server) ListMessages() []Message {
	s.t.Helper()
	_, err := s.client.Select(s.Config.Mailbox, nil).Wait()
	s.requireNoError(err)
	section := &imap.FetchItemBodySection{Peek: true}
	options := &imap.FetchOptions{Flags: true, BodySection: []*imap.FetchItemBodySection{section}}
	responses, err := s.client.Fetch(imap.UIDSet{{Start: 1}}, options).Collect()
	s.requireNoError(err)
	var messages []Message
	for _, response := range responses {
		messages = append(messages, Message{string(response.FindBodySection(section)), response.Flags})
	}
	return messages
}

func (s *Server) requireNoError(err error) {
	s.t.Helper()
	if err != nil {
		s.t.Fatal(err)
	}
}
