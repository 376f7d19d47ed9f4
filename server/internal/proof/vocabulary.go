package proof

import (
	"slices"
	"strings"
)

// Every word in this file is folded: lower case, without accents.

// synonyms maps each word to the first word of every group that has it. An abbreviation can be in several groups.
type synonyms map[string][]string

// newSynonyms parses groups, which commas separate.
func newSynonyms(groups string) synonyms {
	parsed := synonyms{}
	for group := range strings.SplitSeq(groups, ",") {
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

var (
	streetTypes = newSynonyms(`street st str, road rd, avenue ave av avenida avda avinguda avd, boulevard blvd bd bld bvd,
		lane ln, drive dr drv, court ct crt, close cl, crescent cres cr, terrace ter terr tce, place pl, square sq, way wy,
		gardens gdns, grove gr grv, park pk, parade pde, highway hwy, parkway pkwy, circle cir, circuit cct, trail trl,
		walk, row, mews, hill, green grn, rise, view, heights hts, esplanade esp, alley aly, loop,
		rue r, chemin ch chem, allee all, impasse imp, route rte, quai, cours crs, passage, faubourg fbg fg,
		strasse str strabe strafe strafge strake strare, weg, platz pl, gasse, ring, damm, ufer, chaussee, straat str, laan ln, plein pl, gracht, kade, singel,
		plaza pl pza plza plz placa, paseo pso p passeig pg, camino cno, carretera ctra, ronda rda, travesia trav, carrera cra kr,
		via v, viale vle, piazza pza p pzza, corso cso c, vicolo vic, largo lgo lg, strada str,
		rua r, praca pc pca, travessa tv trav, estrada estr, alameda al, aleja aleje al, plac pl, osiedle os,
		gatan gata gate gt g, vagen v, gade, vej, veien vei vn, katu, utca u`)
	// qualifiers distinguish streets of the same name.
	qualifiers = newSynonyms(`north n nth, south s sth, east e, west w, northeast ne, northwest nw, southeast se, southwest sw,
		nord norte noord, sud sur zuid, est este ost oost, ouest oeste ovest, upper upr, lower lwr, old, new, little, great gt,
		back, extension ext, alte alter, neue neuer, obere oberer, untere unterer, kleine kleiner, grosse grosser grobe, oude, nieuwe`)
	buildingTypes = newSynonyms(`house hse ho, cottage, lodge, mansions, tower, residence res, haus, vorderhaus vh, hinterhaus hh, edificio edif`)
	// nameAbbreviations occur within the names of streets and cities.
	nameAbbreviations = newSynonyms(`saint st, sainte ste, sankt st, sint st, san s, santa sta s, santo sto s, mount mt, fort ft,
		doctor docteur doktor doutor dr, general gen gral gal, professor prof, marechal mal, president presidente pres pdt,
		first 1st, second 2nd, third 3rd, fourth 4th, fifth 5th, sixth 6th, seventh 7th, eighth 8th, ninth 9th, tenth 10th`)
	// fillers may be absent. They include the street types that Spanish and Polish addresses omit as the default.
	fillers = newSynonyms(`the of de del la las los el le les du des di della da do dos das der den van no nr num numero number
		calle carrer c ulica ul`)
	// compoundSuffixes are the street types that are written as one word with the name. Longer ones come first.
	// The variants of "strasse" are misreadings of its sharp s.
	compoundSuffixes = strings.Fields(`chaussee strasse strabe strafe strafge strake strare straat gracht singel platz gasse allee plein gatan vagen veien
		laan kade damm ufer gade gata katu str weg vej pl`)

	unitLabels = newSynonyms(`flat fiat flt apartment apt apto apartamento app appt appartement apartement unit suite ste room rm #
		wohnung whg we top tur puerta pta porte porta interno int bus bte boite m lok lokal mieszkanie lgh depto dpto,
		floor fl flr level lvl piso planta etage etg og stock piano andar sal,
		building bldg block blk bloque bloco bl batiment bat portal,
		staircase escalera esc escalier scala stiege entree`)
	// unitNames identify a flat or a floor without a number.
	unitNames = newSynonyms(`left izquierda izq izda izqda iz esquerdo esq links li gauche, right derecha dcha dch dcho direito dto dir rechts re droite,
		ground bajo eg rdc, basement bsmt sotano, atico, penthouse ph, top, garden, front frnt, rear, upper uppr, lower lowr, tv, th, mf,
		1 first one, 2 second two, 3 third three, 4 fourth four, 5 fifth five`)
	numberSuffixes = newSynonyms(`bis ter quater hs ii iii iv`)

	titles = newSynonyms(`mr mrs ms miss mx dr prof rev sir dame jr herr herrn frau monsieur madame mademoiselle mme mlle
		sr sra srta senor senora don dona dna sig signor signora ra dott ssa dhr mevr mw heer mevrouw pan pani exmo exma ing mag`)
	// frenchSpeakingCountries abbreviate Monsieur as M.
	frenchSpeakingCountries = strings.Fields(`FR BE CH LU MC CA GP MQ GF RE YT NC PF MA DZ TN SN CI CM CD`)
	conjunctions            = newSynonyms(`and & und et en och og`)
	// nameLabels precede a name without being a given name.
	nameLabels = newSynonyms(`dear hello hi to for attn name customer holder tenant tenants resident insured between that
		kunde mieter mieterin titular cliente nombre nom client titulaire locataire gentile intestatario naam aan nome`)

	// recipientLabels introduce the address that a document is about.
	recipientLabels = newSynonyms(`property premises dwelling tenant tenants resident residing resides
		lieferadresse lieferanschrift lieferstelle verbrauchsstelle mietobjekt wohnung
		wohnhaft suministro vivienda inmueble titular logement consommation livraison demeurant fornitura immobile residente
		leveringsadres aansluitadres fornecimento instalacao`)
	// addressLabels introduce any address.
	addressLabels = newSynonyms(`address location adresse anschrift direccion domicilio indirizzo adres morada endereco`)
	issuerLabels  = newSynonyms(`ltd limited plc llp llc inc corp gmbh ag kg sa sl sas sarl spa srl bv nv lda pty registered office
		branch headquarters landlord agent lettings prepared issued remit return write contact vermieter sitz siege bailleur
		arrendador sede social management our visit send payments oy seller sprzedawca furnizor`)
	// formerLabels introduce an address that the recipient has left.
	formerLabels = newSynonyms(`previous former bisherige ancienne anterior precedente vorig`)
)

// areSameWord reports whether two keys are equal, or one abbreviates the other.
func areSameWord(a, b string) bool {
	return a == b || streetTypes.areEquivalent(a, b) || qualifiers.areEquivalent(a, b) ||
		buildingTypes.areEquivalent(a, b) || nameAbbreviations.areEquivalent(a, b)
}
