package seed

import "strings"

// Account is a user that the development server can sign in without a code.
type Account struct {
	Email    string `json:"email"`
	FullName string `json:"fullName"`
	Phone    string `json:"phone"`
	IsAdmin  bool   `json:"isAdmin"`
}

// Login is an account that the preview offers.
type Login struct {
	Account     Account `json:"account"`
	Description string  `json:"description"`
}

// The phone numbers are in a range that is reserved for fiction.
var (
	jordan = Account{"jordan.lee@example.com", "Jordan Lee", "+447700900101", true}
	amara  = Account{"amara.diallo@example.com", "Amara Diallo", "+447700900102", true}
	maya   = newRequester("Maya Okafor", "+447700900123")
	sam    = newRequester("Sam Rivera", "+447700900145")
	tomas  = Account{"tomas.bianchi@example.com", "Tomás Bianchi", "+447700900167", false}
	priya  = newRequester("Priya Nair", "+447700900189")
	hana   = newRequester("Hana Sato", "+447700900212")
	dan    = newRequester("Dan Whitlock", "+447700900234")
	elena  = newRequester("Elena Petrova", "+447700900256")
	owen   = newRequester("Owen Pryce", "+447700900278")
	leila  = newRequester("Leila Haddad", "+447700900301")
	marcus = newRequester("Marcus Webb", "+447700900323")
	noor   = newRequester("Noor Rahman", "+447700900345")
	isla   = newRequester("Isla Brennan", "+447700900367")
	felix  = newRequester("Felix Grant", "+447700900389")
	ruth   = newRequester("Ruth Ellison", "+447700900412")
	meera  = newRequester("Meera Shah", "+447700900456")
	callum = newRequester("Callum Reid", "+447700900478")

	elenaImpostor = Account{"e.petrova@example.net", "Elena Petrova", "+447700900434", false}
)

// Logins lists the test logins.
var Logins = []Login{
	{sam, "No requests yet"},
	{maya, "A request in review, and history"},
	{elena, "Approved, with answers to follow up"},
	{noor, "A corrected move"},
	{meera, "A family of four, and an unlisted gym"},
	{callum, "A temporary move near its end"},
	{isla, "A cancelled move"},
	{felix, "A move that an admin recalled"},
	{owen, "Rejected, ready to resubmit"},
	{jordan, "Admin"},
	{amara, "Second admin"},
}

func newRequester(fullName, phone string) Account {
	email := strings.ToLower(strings.ReplaceAll(fullName, " ", ".")) + "@example.com"
	return Account{Email: email, FullName: fullName, Phone: phone}
}
