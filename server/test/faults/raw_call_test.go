//go:build extended

package faults_test

import (
	"bufio"
	"fmt"
	"net"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"

	"readdress.app/server/test/apiclient"
	"readdress.app/server/test/testserver"
)

const connectionTimeout = 2 * time.Minute

// rawCall is a POST whose body the test sends at its own pace. Like Android's HTTP client, and unlike Go's, it
// reads the response only after it has written.
type rawCall struct {
	t          *testing.T
	connection net.Conn
	unsentBody []byte
}

func (d *deployment) dialServer() (net.Conn, error) {
	return new(net.Dialer).DialContext(d.t.Context(), "tcp", strings.TrimPrefix(d.getServer().URL, "http://"))
}

func (d *deployment) openConnection() net.Conn {
	d.t.Helper()
	connection, err := d.dialServer()
	testserver.RequireNoError(d.t, err)
	d.t.Cleanup(func() { _ = connection.Close() })
	testserver.RequireNoError(d.t, connection.SetDeadline(time.Now().Add(connectionTimeout)))
	return connection
}

// startRawCall sends only the headers, as the requester.
func (d *deployment) startRawCall(path, contentType string, body []byte) *rawCall {
	d.t.Helper()
	connection := d.openConnection()
	_, err := fmt.Fprintf(connection,
		"POST %s HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer %s\r\nContent-Type: %s\r\nContent-Length: %d\r\n\r\n",
		path, d.requester.Token, contentType, len(body))
	testserver.RequireNoError(d.t, err)
	return &rawCall{t: d.t, connection: connection, unsentBody: body}
}

func (d *deployment) startRawUpload(content []byte) *rawCall {
	d.t.Helper()
	contentType, body := apiclient.EncodeFileForm("bill.pdf", content)
	return d.startRawCall(getUploadPath(uuid.New()), contentType, body)
}

// sendBytes sends the next byteCount bytes, or what remains of the body.
func (c *rawCall) sendBytes(byteCount int) {
	c.t.Helper()
	sentCount, err := c.connection.Write(c.unsentBody[:min(byteCount, len(c.unsentBody))])
	testserver.RequireNoError(c.t, err)
	c.unsentBody = c.unsentBody[sentCount:]
}

func (c *rawCall) sendRemainder() {
	c.t.Helper()
	c.sendBytes(len(c.unsentBody))
}

func (c *rawCall) readResponse() testserver.Response {
	c.t.Helper()
	response, err := http.ReadResponse(bufio.NewReader(c.connection), nil)
	testserver.RequireNoError(c.t, err)
	defer response.Body.Close()
	return testserver.ReadResponse(c.t, response)
}
