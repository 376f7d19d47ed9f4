package proof_test

import (
	"regexp"
	"strings"
	"testing"

	"readdress.app/server/internal/proof"
)

// documentCase is model-labelled: text has fullName and the address typed.
type documentCase struct{ fullName, typed, text string }

var numberPattern = regexp.MustCompile(`\d+`)

// listWrongAddresses returns typed with another last digit in each of its numbers in turn.
func listWrongAddresses(typed string) (addresses []string) {
	for _, bounds := range numberPattern.FindAllStringIndex(typed, -1) {
		last := bounds[1] - 1
		if isInCity := strings.Count(typed[:last], "|") == 2; !isInCity {
			addresses = append(addresses, typed[:last]+string('0'+(typed[last]-'0'+3)%10)+typed[last+1:])
		}
	}
	return addresses
}

func expectFoundOnlyWithTypedNumbers(t *testing.T, cases []documentCase) {
	t.Helper()
	for _, current := range cases {
		if result := checkText(current.text, current.typed, current.fullName); result.AddressMatch != proof.MatchFound || result.NameMatch != proof.MatchFound {
			t.Errorf("in %q, the address is %s and the name %s", current.text, result.AddressMatch, result.NameMatch)
		}
		for _, wrongAddress := range listWrongAddresses(current.typed) {
			if checkText(current.text, wrongAddress, current.fullName).AddressMatch == proof.MatchFound {
				t.Errorf("%q is found in %q", wrongAddress, current.text)
			}
		}
	}
}

func TestPostalConventionIsFound(t *testing.T) {
	expectFoundOnlyWithTypedNumbers(t, []documentCase{
		{"Emre Yıldız", "Caferağa Mahallesi Moda Caddesi No 41|Kat 3 Daire 7|Kadıköy|34710|TR", "Sayın EMRE YILDIZ / CAFERAĞA MAH. MODA CAD. NO:41 K:3 D:7 / 34710 KADIKÖY/İSTANBUL"},
		{"Elif Demir", "Atatürk Bulvarı No 88|Güneş Apartmanı Daire 12|Antalya|07070|TR", "İşbu belge, Elif DEMİR adlı kişinin yerleşim yeri adresinin aşağıdaki gibi olduğunu gösterir. / Yerleşim Yeri Adresi: ATATÜRK BLV. GÜNEŞ APT. NO: 88 D: 12 07070 KONYAALTI/ANTALYA"},
		{"Dewi Lestari", "Jalan Melati Raya No. 12|Kebon Jeruk|Jakarta Barat|11530|ID", "Kepada Yth. / Ibu Dewi Lestari / Jl. Melati Raya No. 12 RT 004/RW 07 / Kel. Kebon Jeruk / Jakarta Barat 11530"},
		{"Budi Santoso", "Jl. Kenanga III No. 5|Blok C2|Surabaya|60241|ID", "Nama        : BUDI SANTOSO / Alamat      : JL KENANGA III BLOK C2 NO.5 /               SURABAYA 60241 / Tarif       : R1/1300 VA"},
		{"Nguyễn Thị Lan", "45 Lê Lợi|Phường Bến Nghé, Quận 1|Hồ Chí Minh|700000|VN", "Kính gửi: Bà Nguyễn Thị Lan / Địa chỉ: 45 Lê Lợi, P. Bến Nghé, Q. 1, TP. Hồ Chí Minh 700000"},
		{"Aisyah binti Rahman", "No. 8, Jalan SS 2/24|Taman Bahagia|Petaling Jaya|47300|MY", "PUAN AISYAH BINTI RAHMAN / 8 JLN SS2/24 / TMN BAHAGIA / 47300 PETALING JAYA / SELANGOR"},
		{"Suresh Kumar", "No. 12, 3rd Cross, 5th Main|Indiranagar 2nd Stage|Bengaluru|560038|IN", "To, / Sri SURESH KUMAR, / #12, 3rd Cross, 5th Main, / Indiranagar 2nd Stage, / Bengaluru - 560 038. / Mob: 9845012345"},
		{"Farida Akter", "House 23, Road 7|Dhanmondi|Dhaka|1205|BD", "Farida Akter / House # 23, Road # 7 / Dhanmondi R/A / Dhaka-1205"},
		{"Liam Carter", "7 Beach Parade|Unit 1203|Southport|4215|AU", "Liam & Emma Carter / U 1203 7 BEACH PDE / SOUTHPORT QLD 4215 /  / Issued 3 January 2027"},
		{"Emily Stone", "355 South 400 East||Salt Lake City|84111|US", "EMILY STONE OR MARK STONE / 355 S 400 E / SALT LAKE CITY UT 84111"},
		{"Carlos Rivera", "Urb. Las Gladiolas|150 Calle A|San Juan|00926|PR", "CARLOS RIVERA ORTIZ / URB LAS GLADIOLAS / 150 CALLE A / SAN JUAN PR 00926-3232"},
		{"Thiago Lima", "Avenida Paulista, 1578|Conjunto 91, Bloco A|São Paulo|01310-200|BR", "THIAGO LIMA / AV PAULISTA 1578 BL A CJ 91 BELA VISTA / 01310200 SAO PAULO SP"},
		{"Gabriela Paz", "Avenida Corrientes 3247|7° B|Buenos Aires|C1193AAE|AR", "PAZ GABRIELA / AV CORRIENTES 3247 PISO 7 DTO B / (C1193AAE) CIUDAD AUTONOMA DE BUENOS AIRES"},
		{"Elena Navarro", "Calle de Alcalá 120|Bajo Izquierda|Madrid|28009|ES", "CERTIFICADO DE EMPADRONAMIENTO / Que en el Padrón Municipal figura inscrita Dña. ELENA NAVARRO GIL con DNI 50123456K, en el / domicilio CALLE ALCALA Nº 120, BAJO IZQ, 28009 MADRID."},
		{"Enzo Ferri", "Via Enrico Fermi 9||Modena|41121|IT", "FERRI ENZO / VIA E. FERMI N. 9 / 41121 MODENA MO"},
		{"Ola Nordmann", "Kirkeveien 64 A||Oslo|0364|NO", "Returadresse: Postboks 1, 0247 Oslo /  / NORDMANN OLA / KIRKEVN. 64A / 0364 OSLO"},
		{"Katarzyna Zając-Lis", "ul. 3 Maja 17|m. 4|Rzeszów|35-030|PL", "Sz. P. Katarzyna Zając-Lis / 3 Maja 17/4 / 35-030 Rzeszów"},
		{"Pavel Dvořák", "Lhota 52||Kladno|27301|CZ", "Odběratel:                        Dodavatel: / Pavel Dvořák                      Vodárny Kladno a.s. / Lhota č. p. 52                    U Vodojemu 3085 / 273 01 Kladno                     272 80 Kladno"},
		{"Felix Braun", "Q7 24||Mannheim|68161|DE", "Herrn Felix Braun / Q7, 24 / 68161 Mannheim"},
		{"Eszter Nagy", "Kossuth Lajos utca 7|fszt. 2|Győr|9021|HU", "Szolgáltató: Duna Víz Zrt.                 Felhasználó neve: Nagy Eszter / Címe: 9024 Győr, Orgona u. 10.             Címe: 9021 Győr, Kossuth L. u. 7. fszt. 2."},
		{"Aziz Karimov", "Amir Temur ko'chasi 15|xonadon 22|Toshkent|100047|UZ", "Hurmatli Aziz Karimov / 100047, Toshkent sh., Yunusobod tumani, Amir Temur ko‘chasi, 15-uy, 22-xonadon"},
		{"Daniela Ionescu", "Calea Victoriei 155|bl. D1, sc. 5, ap. 120|Bucharest|010073|RO", "Doamna Daniela Ionescu / Cal. Victoriei nr.155, Bl.D1, Sc.5, Et.7, Ap.120 / 010073 Bucuresti, Sect. 1"},
	})
}

func TestAddressInAnotherScriptIsFound(t *testing.T) {
	expectFoundOnlyWithTypedNumbers(t, []documentCase{
		{"Иван Петров", "ул. Тверская, д. 12|кв. 45|Москва|125009|RU", "Плательщик: Петров Иван Сергеевич / Адрес: 125009, г. Москва, Тверская ул., дом 12, квартира 45"},
		{"Γιώργος Παπαδόπουλος", "Λεωφόρος Κηφισίας 118||Αθήνα|11526|GR", "ΠΑΠΑΔΟΠΟΥΛΟΣ ΓΙΩΡΓΟΣ / ΛΕΩΦ. ΚΗΦΙΣΙΑΣ 118 / 115 26 ΑΘΗΝΑ"},
		{"山田花子", "神宮前4-12-10|サンハイツ305|渋谷区|150-0001|JP", "〒150-0001 / 東京都渋谷区神宮前4丁目12番10号 / サンハイツ305号室 / 山田 花子 様"},
		{"高橋美咲", "栄3-5-12|メゾン栄 801|名古屋市中区|460-0008|JP", "460-0008 / 愛知県名古屋市中区栄三丁目5番12号 / メゾン栄801 / 高橋　美咲　様"},
		{"李娜", "南京西路1266号|2栋1801室|上海市|200040|CN", "兹证明李娜现居住于上海市静安区南京西路1266号2栋1801室，邮编200040。"},
		{"김민준", "테헤란로 152|101동 1203호|서울특별시|06236|KR", "서울특별시 강남구 테헤란로 152, 101동 1203호 / 김민준 귀하 / 06236"},
		{"สมชาย ใจดี", "99/1 ถนนสุขุมวิท|แขวงคลองเตย|กรุงเทพมหานคร|10110|TH", "นายสมชาย ใจดี / 99/1 ถนนสุขุมวิท แขวงคลองเตย / เขตคลองเตย กรุงเทพมหานคร 10110"},
	})
}

func TestLayoutIsFound(t *testing.T) {
	expectFoundOnlyWithTypedNumbers(t, []documentCase{
		{"Lukas Meier", "Bahnhofstrasse 17||Zürich|8001|CH", "Stadtwerk AG, Werkweg 2, 8050 Zürich / P.P. A-Post / Herr / Lukas Meier / Bahnhofstr. 17 / CH-8001 Zürich"},
		{"Dana Whitfield", "4410 East Camelback Road|Unit 230|Phoenix|85018|US", "DANA R WHITFIELD                 Account number 4471 0092 / 4410 E CAMELBACK RD UNIT 230     Due date 01/15/2027 / PHOENIX AZ 85018-2741            Amount due $84.10"},
		{"Erik Lindqvist", "Sveavägen 44|lgh 1102|Stockholm|11134|SE", "Erik Lindqvist / c/o Karin Holm / Sveavägen 44 lgh 1102 / 111 34 STOCKHOLM"},
		{"Hannah Price", "6 Orchard Close||Exeter|EX2 4AB|GB", "Westward Water / Address: 3 Castle Street, Exeter EX4 3PT /  /  /  /  / H A N N A H   P R I C E / 6   O R C H A R D   C L O S E / E X E T E R   E X 2   4 A B"},
		{"Lena Vogel", "Goethestraße 9||Weimar|99423|DE", "Meldebestätigung /  / Familienname        Vogel / Vorname             Lena / Geburtsdatum        02.07.1993 / Straße              Goethestraße / Hausnummer          9 / Postleitzahl        99423 / Wohnort             Weimar"},
		{"Rafael Souza", "Rua Voluntários da Pátria, 190|casa 2|Rio de Janeiro|22270-010|BR", "Nome: RAFAEL DE SOUZA          CPF: 123.456.789-00 / Endereço: R VOLUNTARIOS DA PATRIA 190 CASA 2 / Bairro: BOTAFOGO          CEP: 22270-010 / Cidade: RIO DE JANEIRO          UF: RJ"},
		{"Hannah Price", "6 Orchard Close||Exeter|EX2 4AB|GB", "Tenant            Hannah Price / Landlord          Gordon Ames / Address           3 Castle Street, Exeter EX4 3PT / Property          6 Orchard Close, Exeter EX2 4AB"},
		{"Grace Wilson", "9 Kingfisher Way||Milton Keynes|MK4 2HD|GB", "Customer: Grace Wilson / Old address                         New address / 3 Elm Row                           9 Kingfisher Way / Luton LU1 2AB                       Milton Keynes MK4 2HD"},
		{"Grace Wilson", "9 Kingfisher Way||Milton Keynes|MK4 2HD|GB", "12 January 2027 /  / Re: 9 Kingfisher Way, Milton Keynes, MK4 2HD /  / Dear Grace Wilson, / We confirm that your tenancy began on 1 January."},
		{"Ana Silva", "5 Rose Walk||Luton|LU2 7AA|GB", "We are writing to confirm that Ana / Silva has been a tenant of ours at 5 Rose / Walk, Luton, LU2 7AA since May."},
		{"Mona Hassan", "15 El Tahrir Street|Floor 4, Apt 12|Giza|12611|EG", "To whom it may concern, / This is to certify that Mrs. Mona Hassan holds account no. 100234 with our branch since 2019. / Her address as per our records is 15 El Tahrir St., 4th floor, apartment 12, Dokki, Giza 12611."},
		{"Matti Korhonen", "Itämerenkatu 11 C 52||Helsinki|00180|FI", "Hyvä Matti Korhonen, / olemme vastaanottaneet muuttoilmoituksesi ja päivittäneet tietosi. Uusi osoitteesi on / Itämerenkatu 11 C 52, 00180 Helsinki."},
		{"Joe Tuilagi", "Lot 12, Ratu Mara Road||Suva|N/A|FJ", "Name                 Address / Joe Tuilagi          Lot 12 Ratu Mara Rd, Samabula, Suva"},
		{"Sipho Ndlovu", "12 Main Road|Sea Point|Cape Town|8005|ZA", "Postal address              Physical address / MR S NDLOVU                 12 MAIN ROAD / PO BOX 441                  SEA POINT / CAPE TOWN 8000              CAPE TOWN 8005"},
	})
}

func TestSwappedOrOmittedNumberIsNotFound(t *testing.T) {
	expectNeverFound := func(text, typed string) {
		if checkText("Nadia Ferreira / "+text, typed, "Nadia Ferreira").AddressMatch == proof.MatchFound {
			t.Errorf("%q is found in %q", typed, text)
		}
	}
	expectNeverFound("AV PAULISTA 1578 BL A CJ 91 / 01310-200 SAO PAULO", "Avenida Paulista, 91|Conjunto 1578, Bloco A|São Paulo|01310-200|BR")
	expectNeverFound("12/3 Marchmont Road / Edinburgh EH9 1HZ", "3 Marchmont Road|Flat 12|Edinburgh|EH9 1HZ|GB")
	expectNeverFound("9021 Győr, Kossuth u. 7. fszt. 2.", "Kossuth utca 7||Győr|9021|HU")
	expectNeverFound("TOWER A LT 12 NO 5 / JL GATOT SUBROTO 18 / JAKARTA 12710", "Jl. Gatot Subroto 18||Jakarta|12710|ID")
	expectNeverFound("Căn hộ 1205, 27 Trần Hưng Đạo / Cần Thơ 900000", "27 Trần Hưng Đạo||Cần Thơ|900000|VN")
	expectNeverFound("810-0001 / 福岡市天神1-10-20 / 天神ビル402", "天神20-1-10|天神ビル402|福岡市|810-0001|JP")
	expectNeverFound("Alcalá 120, Bajo Izq / 28009 Madrid", "Alcalá 120|Bajo Derecha|Madrid|28009|ES")
	expectNeverFound("Bahnhofstr. 17 / 8001 Zürich / Werkweg 2 / 8050 Zürich", "Bahnhofstrasse 17||Zürich|8050|CH")
}
