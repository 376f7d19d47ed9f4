package proof

import (
	"regexp"
	"slices"
	"strings"

	"readdress.app/server/internal/text"
)

// An address that is printed as it was typed needs no word of this file. The lists relate other spellings, and supply
// the evidence for a difference and for whose address it is.

// synonyms maps each folded word to the first word of every group that has it. An abbreviation can be in several groups.
type synonyms map[string][]string

// newSynonyms parses groups, which commas separate.
func newSynonyms(groups string) synonyms {
	parsed := synonyms{}
	for group := range strings.SplitSeq(text.FoldForSearch(groups), ",") {
		words := strings.Fields(group)
		for _, word := range words {
			parsed[word] = append(parsed[word], words[0])
		}
	}
	return parsed
}

func (s synonyms) has(word string) bool { return len(s[word]) > 0 }

func (s synonyms) areEquivalent(a, b string) bool {
	return slices.ContainsFunc(s[a], func(group string) bool { return slices.Contains(s[b], group) })
}

// defaultStreetTypeGroups are the types that their languages often omit.
const defaultStreetTypeGroups = `calle c cll, carrer c, ulica ulice ul, jalan jl jln, duong, pho, tanav tn, iela, gatve,
	rruga rr, улица ул, вулиця вул, οδος οδ`

// The words of an address.
var (
	defaultStreetTypes = newSynonyms(defaultStreetTypeGroups)
	streetTypes        = newSynonyms(defaultStreetTypeGroups + `, calle cl, gatve g,
		street st str, road rd, avenue ave av avenida avda avinguda avd aven, boulevard blvd bd bld bvd boul bulevar bulevardul bdul bul blv bulvar bulvari,
		lane ln, drive dr drv, court ct crt, close cl, crescent cres cr, terrace ter terr tce, place pl, square sq, way wy,
		gardens gdns, grove gr grv, park pk, parade pde, highway hwy, parkway pkwy, circle cir, circuit cct, trail trl,
		walk, row, mews, hill, green grn, rise, view, heights hts, esplanade esp, alley aly, loop, crossing xing, quay qy, marg,
		rue r, chemin ch chem, allee all, impasse imp, route rte, quai, cours crs, passage, faubourg fbg fg,
		strasse str strabe strafe strafge strake strare, weg, platz pl, gasse, ring, damm, ufer, chaussee,
		straat str, laan ln, plein pl, gracht, kade, singel, steenweg stwg,
		plaza pl pza plza plz placa, paseo pso p passeig pg, camino cno, carretera ctra, ronda rda, travesia trav, carrera cra kr cr,
		calzada calz, privada priv, pasaje pje psje, jiron jr, diagonal dg diag, transversal tv,
		via v, viale vle, piazza pza p pzza, piazzale ple, corso cso c, vicolo vic, largo lgo lg, strada str st, calea, soseaua sos, aleea al, piata,
		rua r, praca pc pca, travessa tv trav, estrada estr, alameda al, rodovia rod,
		aleja aleje al, plac pl, osiedle os, namesti namestie nam, trida tr, cesta c, trg, utca u, ut, ter, korut krt,
		gatan gata gaten gate gt g, vagen v, gade, vej, veien vei vn, katu, tie, kuja, maantee mnt, puiestee pst, prospektas pr,
		caddesi cadde cad cd, sokak sokagi sok sk, lorong lrg, gang gg, persiaran psn,
		проспект просп пр пркт прт, переулок пер, бульвар булевард бул, площадь пл, шоссе ш, набережная наб, λεωφορος λεωφ λ`)
	// qualifiers distinguish streets of the same name.
	qualifiers = newSynonyms(`north n nth, south s sth, east e, west w, northeast ne, northwest nw, southeast se, southwest sw,
		nord norte noord n nte, sud sur sul zuid s, est este ost oost e, ouest oeste ovest o, oriente ote, poniente pte, utara, selatan, timur, barat,
		upper upr, lower lwr, old, new, little, great gt, back, extension ext, norra nordre n, sodra sondre s, ostra ostre o, vastra vestre v,
		alte alter, neue neuer, obere oberer, untere unterer, kleine kleiner, grosse grosser grobe, oude, nieuwe`)
	buildingTypes = newSynonyms(`house hse ho, cottage, lodge, mansions, tower twr, residence res, haus, vorderhaus vh, hinterhaus hh, edificio edif ed`)
	// nameAbbreviations occur within the names of streets, districts and cities, also without a full stop.
	nameAbbreviations = newSynonyms(`saint st, sainte ste, sankt st, sint st, san s, santa sta s, santo sto s, mount mt, fort ft,
		doctor docteur doktor doutor dr, general gen gral gal, professor prof, marechal mal, president presidente pres pdt,
		coronel cel, engenheiro eng, governador gov, senador sen, deputado dep, padre pe, capitao capitan cap, almirante alm, charles ch,
		apartments apts apt, first 1, second 2, third 3, fourth 4, fifth 5, sixth 6, seventh 7, eighth 8, ninth 9, tenth 10`)
	// cityNames has the English names that differ by more than an ending.
	cityNames = newSynonyms(`antwerp antwerpen anvers, belgrade beograd, brussels bruxelles brussel, bucharest bucuresti, cologne koln,
		copenhagen kobenhavn, florence firenze, geneva geneve genf, genoa genova, gothenburg goteborg, munich munchen, naples napoli,
		nuremberg nurnberg, prague praha praze, rome roma, turin torino, venice venezia, vienna wien`)
	// fillers are articles, and the words that introduce a house number.
	fillers = newSynonyms(`the of de del la las los el le les du des di della da do dos das der den van # no nr nro num numero number
		hausnummer hausnr huisnummer civico so cp broj br дом д будинок буд αρ 丁 目 番 地 号 號 の 번 지`)
	// compoundSuffixes are the street types that are written as one word with the name. Longer ones come first.
	// The variants of "strasse" are misreadings of its sharp s.
	compoundSuffixes = strings.Fields(`chaussee steenweg strasse strabe strafe strafge strake strare straat gracht singel platz gasse allee plein
		gatan gaten vagen veien laan kade damm ufer gade gata katu kuja stwg str weg vej vei pl`)

	unitLabels = newSynonyms(`flat fiat flt apartment apt ap apto apart apartamento apartament app appt appartement apartement appartamento unit suite ste
		room rm u wohnung whg we top tur puerta pta porte porta interno interior int bus bte boite m lok lokal mieszkanie lgh lagenhet leil
		depto dpto dto dept departamento daire d stan byt ajto as asunto korter krt dz butas conjunto cj sala casa квартира кв ап διαμερισμα διαμ 室 호,
		floor fl flr level lvl l piso planta etage etg og stock piano andar sal etaj et kat k emelet em pietro patro sprat lantai lt tingkat tang lau
		этаж эт ет οροφος 階 楼 樓 층,
		building bldg block blk bloque bloco bloc blok bl batiment bat portal torre tower wing корпус корп к строение стр бл 栋 棟 동,
		staircase escalera esc escalier scala scara sc stiege entree подъезд вх`)
	// unitNames identify a flat or a floor without a number.
	unitNames = newSynonyms(`left izquierda izq izda izqda iz esquerdo esq links li gauche, right derecha dcha dch dcho direito dto dir rechts re droite,
		ground bajo eg rdc, basement bsmt sotano, atico, penthouse ph, top, garden, front frnt frente frt, rear, upper uppr, lower lowr, tv, th, mf,
		1 first one, 2 second two, 3 third three, 4 fourth four, 5 fifth five`)
	numberSuffixes = newSynonyms(`bis ter quater hs ii iii iv`)
	// flatFirstCountries write flat 5 at number 31 as 5/31 or 5-31.
	flatFirstCountries = strings.Fields(`AU NZ CA US`)
	// districtLabels name an area, whose number a document may add.
	districtLabels = newSynonyms(`district distrito sector sectorul sektor phase stage ward zone zona comuna cedex arrondissement bezirk kerulet ker
		rt rw barangay brgy quan phuong moo colonia col bairro barrio mahallesi mahalle mah mh ext extension line`)
	// referenceLabels precede a number that is no part of an address.
	referenceLabels = newSynonyms(`account customer client invoice ref reference meter page tel kundennummer kundenummer kundennr cliente factura facture`)
	// localityLabels begin the field of a form that has the city or the postal code.
	localityLabels = newSynonyms(`city town postcode postal zip pin pincode plz ort ville ciudad localidad municipio poblacion cp c.p cep cidade cap comune plaats`)

	abbreviations = []synonyms{streetTypes, qualifiers, buildingTypes, nameAbbreviations, unitLabels, unitNames}
)

// The words around a person's name.
var (
	titles = newSynonyms(`mr mrs ms miss mx dr prof rev sir dame jr herr herrn frau monsieur madame mademoiselle mme mlle
		sr sra srta senor senora don dona dna sig sigra signor signora dott dottssa dhr mevr mw heer mevrouw pan pani exmo exma ing mag mgr
		sayin sn bay bayan bey hanim bapak bpk ibu sdr encik puan cik tuan mdm shri sri smt mnr mev fru hr dl domnul doamna ur engr atty chief alhaji
		mister master madam doctor professor reverend pastor lady lord hon capt col sgt adv barr cllr familie famille familia family fam
		srs sres sras senorita lic licenciado licenciada senhor senhora ilmo ilma senyor senyora egr egregio spett gent gentma gentmo signorina
		avv arch geom rag meneer mijnheer mevrou mej herra rouva neiti harra proua kungs kundze gerb ponas ponia szanowny szanowna slecna
		vazeny vazena gospod gospa gospodin gospoda gospodja gosp gdin gda dlui dnei zoti zonja znj gnu господин госпожа гражданин гражданка гн гжа
		пан пані κος κα κυριος κυρια saudara saudari sdri haji hajah hajjah datuk dato datin ong ba khun ginoong ginang gng bb kumari kum shrimati
		thiru tmt selvi janab begum mian sheikh hajia hajiya alhaja mallam otunba bwana ato woizero mnu nkk nksz
		様 殿 氏 先 女 小 님 귀`)
	// frenchSpeakingCountries abbreviate Monsieur as M.
	frenchSpeakingCountries = strings.Fields(`FR BE CH LU MC CA GP MQ GF RE YT NC PF MA DZ TN SN CI CM CD`)
	conjunctions            = newSynonyms(`and & or und et en och og ve dan ja es si oraz και`)
	// nameLabels precede a name without being a given name.
	nameLabels = newSynonyms(`dear hello hi to for attn name names surname forename given first last family customer holder tenant tenants resident
		insured between that kunde mieter mieterin vorname nachname titular cliente nombre apellidos nom prenom client titulaire locataire gentile
		intestatario naam aan nome cognome subscriber policyholder taxpayer ratepayer occupier applicant member patient employee student
		certify certifies confirm confirms kundin inhaber kontoinhaber an abonne assure abonado contribuyente estimado estimada prezado prezada
		klant geachte kund namn navn nimi asiakas klient nabywca odbiorca zakaznik odberatel jmeno nev kupac korisnik ime nume abone nama
		hallo liebe lieber bonjour cher chere hola ola caro cara beste hej hei kaere kjaere hyva lugupeetud tisztelt kedves stimate stimata
		postovani postovana spostovani hurmatli hormətli benvolgut benvolguda annwyl vastaanottaja kepada yth уважаемый уважаемая`)
)

// The words that say whose address follows.
var (
	// recipientLabels introduce the address that a document is about.
	recipientLabels = newSynonyms(`property premise premises dwelling tenant tenants lessee resident residing resides reside live lives living domiciled
		supply supplied let leased rented rents occupies re
		lieferadresse lieferanschrift lieferstelle verbrauchsstelle abnahmestelle mietobjekt mietsache wohnung wohnhaft wohnanschrift
		rechnungsadresse rechnungsanschrift versicherungsort
		suministro vivienda inmueble predio titular arrendatario domiciliado domiciliada empadronado empadronada
		logement consommation livraison demeurant domicilie domiciliee locataire fornitura immobile residente conduttore
		leveringsadres aansluitadres verbruiksadres woonadres factuuradres huurder wonende gehuurde fornecimento instalacao imovel consumidora locatario
		leveransadress anlaggningsadress leveringsadresse forbrugsadresse aftagested anleggsadresse malepunktadresse kayttopaikka kayttopaikan
		poboru zamieszkaly zamieszkala zamieszkania najemca odberne odberneho bydliste bytem najemce felhasznalasi fogyasztasi lakcim
		consum domiciliat domiciliata tesisat yerlesim kiraci pelanggan premis berdomisili
		проживающий проживающая зарегистрирован зарегистрирована потребления ακινητου παροχης`)
	// recipientQualifiers do so beside a word for an address.
	recipientQualifiers = newSynonyms(`service delivery installation site billing home residential your her his customer holder rental insured
		risk meter connection details information ihre votre facturation su servicio cliente entrega uw abone pemasangan rumah`)
	// sharedQualifiers are used of the issuer's address too, so they need the name nearby.
	sharedQualifiers = newSynonyms(`mailing correspondence postal physical current new permanent present account neue nouvelle nueva`)
	// addressLabelPattern matches a word that introduces any address, also in a compound or with an ending.
	addressLabelPattern = regexp.MustCompile(`add?res|anschrift|osoit|адрес|^(location|direccion|domicili.|indirizzo|morada|endereco|cime?|alamat|διευθυνση)$`)
	// otherQualifiers mark an address that the recipient has left, or the issuer's.
	otherQualifiers = newSynonyms(`our company return office unsere notre nuestra previous former old prior bisherige alte fruhere ancienne anterior precedente vorig oud poprzedni eski`)
	// issuerRoles name the other party.
	issuerRoles = newSynonyms(`landlord landlady lessor agent agency employer supplier provider issuer seller sender creditor guarantor branch headquarters
		vermieter vermieterin absender lieferant sitz filiale hausverwaltung siege bailleur agence arrendador arrendadora sucursal remitente sede
		locador senhorio locatore verhuurder afzender hyresvard udlejer utleier vuokranantaja sprzedawca wynajmujacy siedziba dodavatel pronajimatel
		szolgaltato furnizor kiraya sube арендодатель наймодатель поставщик`)
	// companyWords are part of an organization's name.
	companyWords = newSynonyms(`ltd limited plc llp llc inc corp corporation company gmbh ag kg sa sl sas sarl spa srl bv nv lda ltda pty pte bhd oy oyj aps
		kft zrt ооо management lettings realty council authority department ministry insurance utilities bank banco banque banca stadtwerke`)
	// contactLabels introduce the issuer's address in the same sentence or under a heading.
	contactLabels = newSynonyms(`office remit return write contact our us visit send payments payable enquiries inquiries questions sincerely faithfully regards
		social kontakt besuchsadresse bezoekadres besoksadress grussen cordialement atentamente`)
)
