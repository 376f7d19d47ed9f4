package smtpsink

import (
	"bytes"
	"fmt"
	"strings"
)

const bounceFormat = `From: Mail Delivery System <MAILER-DAEMON@relay.example>
Subject: Undelivered Mail Returned to Sender
MIME-Version: 1.0
Content-Type: multipart/report; report-type=delivery-status; boundary=report

--report
Content-Type: text/plain

Your message could not be delivered.

--report
Content-Type: message/delivery-status

Reporting-MTA: dns; relay.example

Final-Recipient: rfc822; %[1]s
Action: failed
Status: 5.1.1
Diagnostic-Code: smtp; 550 5.1.1 <%[1]s>: No such mailbox

--report
Content-Type: text/rfc822-headers

%[2]s

--report--
`

// CreateBounce returns the delivery status notification that a relay sends if the recipient does not exist.
func (m Message) CreateBounce() []byte {
	header, _, _ := bytes.Cut(m.Raw, []byte("\r\n\r\n"))
	return fmt.Appendf(nil, strings.ReplaceAll(bounceFormat, "\n", "\r\n"), m.To, header)
}
