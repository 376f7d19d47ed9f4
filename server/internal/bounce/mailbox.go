package bounce

import (
	"bytes"
	"context"
	"crypto/tls"
	"crypto/x509"
	"fmt"
	"net"
	"slices"
	"strconv"
	"sync"

	"github.com/emersion/go-imap/v2"
	"github.com/emersion/go-imap/v2/imapclient"

	"readdress.app/server/internal/config"
)

// Mailbox is the IMAP mailbox that receives bounces. People may use it too: Poll does not change their mail.
type Mailbox struct {
	Config config.IMAP
	Record RecordFunc

	// rootCertificates is nil for the system's certificate authorities.
	rootCertificates *x509.CertPool

	mutex sync.Mutex
	// lastUID is the newest message that was ingested, so that unrelated mail is downloaded once per process.
	// It holds while the mailbox's UIDVALIDITY is uidValidity.
	lastUID     imap.UID
	uidValidity uint32
}

// Poll passes each new message to Ingest, and deletes those that are not Unrelated. After an error, the next call
// resumes at the message that failed.
func (m *Mailbox) Poll(ctx context.Context) error {
	m.mutex.Lock()
	defer m.mutex.Unlock()

	socket, err := new(net.Dialer).DialContext(ctx, "tcp", net.JoinHostPort(m.Config.Host, strconv.Itoa(m.Config.Port)))
	if err != nil {
		return fmt.Errorf("connect to IMAP_HOST: %w", err)
	}
	defer socket.Close()
	// go-imap takes no context.
	defer context.AfterFunc(ctx, func() { _ = socket.Close() })()
	client, err := m.startClient(socket)
	if err != nil {
		return fmt.Errorf("connect to IMAP_HOST: %w", err)
	}
	defer client.Close()
	if err := client.Login(m.Config.Username, m.Config.Password).Wait(); err != nil {
		return fmt.Errorf("log in as IMAP_USERNAME: %w", err)
	}

	uids, err := m.listNewMessages(client)
	if err != nil {
		return err
	}
	for _, uid := range uids {
		if err := m.ingestMessage(ctx, client, imap.UIDSetNum(uid)); err != nil {
			return err
		}
		m.lastUID = uid
	}
	_ = client.Logout().Wait()
	return nil
}

func (m *Mailbox) startClient(socket net.Conn) (*imapclient.Client, error) {
	tlsConfig := &tls.Config{ServerName: m.Config.Host, RootCAs: m.rootCertificates, MinVersion: tls.VersionTLS12}
	switch m.Config.TLS {
	case config.TLSModeStartTLS:
		return imapclient.NewStartTLS(socket, &imapclient.Options{TLSConfig: tlsConfig})
	case config.TLSModeImplicit:
		socket = tls.Client(socket, tlsConfig)
	}
	client := imapclient.New(socket, nil)
	return client, client.WaitGreeting()
}

// listNewMessages selects the mailbox, and returns the UIDs after lastUID in ascending order.
func (m *Mailbox) listNewMessages(client *imapclient.Client) ([]imap.UID, error) {
	mailbox, err := client.Select(m.Config.Mailbox, nil).Wait()
	if err != nil {
		return nil, fmt.Errorf("select IMAP_MAILBOX: %w", err)
	}
	if mailbox.UIDValidity != m.uidValidity {
		m.uidValidity, m.lastUID = mailbox.UIDValidity, 0
	}
	result, err := client.UIDSearch(&imap.SearchCriteria{UID: []imap.UIDSet{{{Start: m.lastUID + 1}}}}, nil).Wait()
	if err != nil {
		return nil, fmt.Errorf("search for new messages: %w", err)
	}
	// The range "n:*" always includes the newest message, even if its UID is below n.
	uids := slices.DeleteFunc(result.AllUIDs(), func(uid imap.UID) bool { return uid <= m.lastUID })
	slices.Sort(uids)
	return uids, nil
}

func (m *Mailbox) ingestMessage(ctx context.Context, client *imapclient.Client, uid imap.UIDSet) error {
	// Peek leaves the message unread.
	section := &imap.FetchItemBodySection{Peek: true, Partial: &imap.SectionPartial{Size: maxMessageBytes}}
	responses, err := client.Fetch(uid, &imap.FetchOptions{BodySection: []*imap.FetchItemBodySection{section}}).Collect()
	if err != nil {
		return fmt.Errorf("fetch message %s: %w", uid, err)
	}
	// There is no content if another client has deleted the message.
	var content []byte
	for _, response := range responses {
		content = append(content, response.FindBodySection(section)...)
	}
	outcome, err := Ingest(ctx, bytes.NewReader(content), m.Record)
	if err != nil || outcome == Unrelated {
		return err
	}

	deletion := &imap.StoreFlags{Op: imap.StoreFlagsAdd, Silent: true, Flags: []imap.Flag{imap.FlagDeleted}}
	if err := client.Store(uid, deletion, nil).Close(); err != nil {
		return fmt.Errorf("mark message %s as deleted: %w", uid, err)
	}
	// Without UIDPLUS the message stays marked: a plain EXPUNGE would also remove mail that a person has marked.
	if !client.Caps().Has(imap.CapUIDPlus) {
		return nil
	}
	if err := client.UIDExpunge(uid).Close(); err != nil {
		return fmt.Errorf("expunge message %s: %w", uid, err)
	}
	return nil
}
