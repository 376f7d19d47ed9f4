// Package proof compares the text of a document with a typed address and names. It is pure: it reads no file and
// logs nothing. docs/proof.md has the rules.
package proof

import (
	"cmp"
	"math"
	"slices"
	"sync"

	"readdress.app/server/internal/address"
)

// Match is a value of the API's ProofMatch schema.
type Match string

// The results of a comparison.
const (
	MatchFound     Match = "found"
	MatchDiffers   Match = "differs"
	MatchNotFound  Match = "not_found"
	MatchUnchecked Match = "unchecked"
)

// matchOrder lists the most informative result first.
var matchOrder = []Match{MatchFound, MatchDiffers, MatchNotFound, MatchUnchecked}

// CompareMatches is negative if a is more informative than b.
func CompareMatches(a, b Match) int {
	return cmp.Compare(slices.Index(matchOrder, a), slices.Index(matchOrder, b))
}

// Field is a field of an address that can differ.
type Field string

// The fields, named as in the API.
const (
	FieldLine1      Field = "line1"
	FieldLine2      Field = "line2"
	FieldPostalCode Field = "postalCode"
)

// Subject is what a region shows.
type Subject string

// The subjects, named as in the API.
const (
	SubjectName           Subject = "name"
	SubjectAddress        Subject = "address"
	SubjectCurrentAddress Subject = "current_address"
)

const (
	// minReadableWordCount is how many confident words a document needs, for the absence of a name to mean anything.
	minReadableWordCount = 5
	// maxAnchorCount bounds the work for a page that repeats a street's name.
	maxAnchorCount = 30
)

// Query is what the requester typed. An address that is nil is not looked for.
type Query struct {
	// Names are in order of preference.
	Names                      []string
	NewAddress, CurrentAddress *address.Address
}

// Result is the comparison of a Query with one document.
type Result struct {
	AddressMatch, NameMatch Match
	// NameIndex, an index of Query.Names, and NameAsRead are set if NameMatch is MatchFound.
	NameIndex  int
	NameAsRead string
	// Differences is set if AddressMatch is MatchDiffers.
	Differences           []Difference
	HasOnlyCurrentAddress bool
	// Regions has those of the address first.
	Regions []Region
}

// Difference is a field as it was typed and as the document has it.
type Difference struct {
	Field       Field
	Typed, Read string
}

// Region is a run of words on one line of the page at PageIndex.
type Region struct {
	PageIndex int
	Subject   Subject
	Match     Match
	Box
}

// parsedPage is a page with the tokens of each block.
type parsedPage struct {
	index        int
	isRecognized bool
	lines        []*line
	blocks       [][]token
	// tokensByLine has parts of blocks.
	tokensByLine map[*line][]token
}

// nameOccurrence is the name at nameIndex on the page at pageIndex.
type nameOccurrence struct {
	nameIndex, pageIndex int
	tokens               []token
}

// Check compares query with the pages of one document.
func Check(pages []Page, query Query) Result {
	result := Result{AddressMatch: MatchUnchecked, NameMatch: MatchUnchecked}
	if !isReadable(pages) {
		return result
	}
	parsedPages := parsePages(pages, listAccentedWords(query))
	names := markNames(parsedPages, query)
	if len(names) == 0 {
		markSurnames(parsedPages, query.Names)
	}

	if query.NewAddress != nil {
		comparison, regions := findAddress(parsedPages, *query.NewAddress, SubjectAddress)
		result.AddressMatch, result.Differences, result.Regions = comparison.match, comparison.differences, regions
	}
	if query.NewAddress != nil && query.CurrentAddress != nil && result.AddressMatch != MatchFound {
		comparison, regions := findAddress(parsedPages, *query.CurrentAddress, SubjectCurrentAddress)
		// After a move within one street, the current address also reads as a difference from the new one.
		if comparison.match == MatchFound && (result.AddressMatch == MatchNotFound || haveSharedBox(regions, result.Regions)) {
			result = Result{AddressMatch: MatchNotFound, HasOnlyCurrentAddress: true, Regions: regions}
		}
	}

	result.NameMatch = MatchNotFound
	if len(names) > 0 {
		name := slices.MinFunc(names, func(a, b nameOccurrence) int {
			return cmp.Or(cmp.Compare(a.nameIndex, b.nameIndex), cmp.Compare(a.getDistance(result.Regions), b.getDistance(result.Regions)))
		})
		result.NameMatch, result.NameIndex, result.NameAsRead = MatchFound, name.nameIndex, formatTokens(name.tokens)
		result.Regions = append(result.Regions, createRegions(name.pageIndex, SubjectName, MatchFound, name.tokens)...)
	}
	return result
}

func isReadable(pages []Page) bool {
	wordCount := 0
	for _, page := range pages {
		wordCount += len(page.listConfidentWords())
	}
	return wordCount >= minReadableWordCount
}

func parsePages(pages []Page, accentedWords []accentedWord) []parsedPage {
	parsed := make([]parsedPage, len(pages))
	for index, page := range pages {
		isRecognized := slices.ContainsFunc(page.Words, func(word Word) bool { return word.Confidence < ExactConfidence })
		lines := groupLines(page.Words)
		parsed[index] = parsedPage{index: index, isRecognized: isRecognized, lines: lines, tokensByLine: map[*line][]token{}}
		for _, blockLines := range groupBlocks(lines) {
			block := tokenizeBlock(blockLines, accentedWords)
			parsed[index].blocks = append(parsed[index].blocks, block)
			for _, tokens := range splitByLine(block) {
				parsed[index].tokensByLine[tokens[0].line] = tokens
			}
		}
	}
	return parsed
}

// markNames returns every occurrence of query.Names, and sets isName on its tokens in pages.
func markNames(pages []parsedPage, query Query) []nameOccurrence {
	var occurrences []nameOccurrence
	for nameIndex, fullName := range query.Names {
		name := newTypedName(fullName)
		for _, page := range pages {
			for _, block := range page.blocks {
				nameWords := map[Word]bool{}
				for _, tokens := range name.find(block) {
					if tokens[0].key == "m" && query.hasFrenchSpeakingCountry() {
						continue // Without a title before it, the M of "M. Dupont" is Monsieur, and no initial of Marie.
					}
					occurrences = append(occurrences, nameOccurrence{nameIndex: nameIndex, pageIndex: page.index, tokens: tokens})
					for _, word := range slices.Concat(groupWordsByLine(tokens)...) {
						nameWords[word] = true
					}
				}
				for index, current := range block {
					block[index].isName = current.isName || nameWords[current.getWords()[0]]
				}
			}
		}
	}
	return occurrences
}

func markSurnames(pages []parsedPage, fullNames []string) {
	for _, fullName := range fullNames {
		name := newTypedName(fullName)
		for _, page := range pages {
			for _, block := range page.blocks {
				name.markSurname(block)
			}
		}
	}
}

func (q Query) hasFrenchSpeakingCountry() bool {
	return slices.ContainsFunc([]*address.Address{q.NewAddress, q.CurrentAddress}, func(value *address.Address) bool {
		return value != nil && slices.Contains(frenchSpeakingCountries, value.Country)
	})
}

// getDistance orders the occurrences on the page of regions first, and among them the nearest.
func (o nameOccurrence) getDistance(regions []Region) float64 {
	if len(regions) == 0 || regions[0].PageIndex != o.pageIndex {
		return math.Inf(1)
	}
	return math.Abs(regions[0].Top - o.tokens[0].line.box.Top)
}

// findAddress returns the best comparison, and among equals the one with the fewest differences.
func findAddress(pages []parsedPage, value address.Address, subject Subject) (addressComparison, []Region) {
	typed := newTypedAddress(value)
	best, pageIndex := addressComparison{match: MatchNotFound}, 0
	for _, page := range pages {
		anchorCount := 0
		getAddressLines := sync.OnceValue(func() map[*line]bool { return page.findAddressLines(typed.postalCode) })
		for _, block := range page.blocks {
			block = respellTokens(block, typed.words)
			if page.isRecognized {
				correctMisreadWords(block, typed)
			}
			block = classifyTokens(block)
			for index, current := range block {
				if anchorCount == maxAnchorCount || !typed.isAnchor(current) {
					continue
				}
				anchorCount++
				comparison := typed.compare(block, index)
				isBetter := cmp.Or(CompareMatches(comparison.match, best.match), len(comparison.differences)-len(best.differences)) < 0
				if isBetter && page.isRecipientAddress(block, comparison, getAddressLines()) {
					best, pageIndex = comparison, page.index
				}
			}
		}
	}
	return best, slices.Concat(
		mergeRegions(createRegions(pageIndex, subject, MatchFound, best.matching...)),
		createRegions(pageIndex, subject, MatchDiffers, best.differing...))
}

func createRegions(pageIndex int, subject Subject, match Match, runs ...[]token) []Region {
	var regions []Region
	for _, run := range runs {
		for _, words := range groupWordsByLine(run) {
			regions = append(regions, Region{PageIndex: pageIndex, Subject: subject, Match: match, Box: getBox(words)})
		}
	}
	return regions
}

// mergeRegions joins neighbours on a line, such as a city and its postal code, and sorts the result from the top.
func mergeRegions(regions []Region) []Region {
	slices.SortFunc(regions, func(a, b Region) int { return cmp.Compare(a.Left, b.Left) })
	var merged []Region
	for _, region := range regions {
		index := slices.IndexFunc(merged, func(other Region) bool {
			return math.Abs(other.getMiddle()-region.getMiddle()) < maxBaselineShift*region.getHeight() &&
				other.getHorizontalGap(region.Box) < region.getHeight()
		})
		if index < 0 {
			merged = append(merged, region)
		} else {
			merged[index].Box = merged[index].Union(region.Box)
		}
	}
	slices.SortStableFunc(merged, func(a, b Region) int { return cmp.Compare(a.Top, b.Top) })
	return merged
}

// haveSharedBox reports whether a region of a overlaps one of b.
func haveSharedBox(a, b []Region) bool {
	return slices.ContainsFunc(a, func(first Region) bool {
		return slices.ContainsFunc(b, func(second Region) bool {
			return first.PageIndex == second.PageIndex && first.getHorizontalGap(second.Box) < 0 && first.Top < second.Bottom && second.Top < first.Bottom
		})
	})
}
