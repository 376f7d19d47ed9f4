// Package sliceutil has the two functions that package slices lacks.
package sliceutil

// Map converts each of items. The result is never nil, so JSON and PostgreSQL encode it as an array and not as null.
func Map[Source, Target any](items []Source, convert func(Source) Target) []Target {
	converted := make([]Target, len(items))
	for index, item := range items {
		converted[index] = convert(item)
	}
	return converted
}

// Filter returns a new slice of the items for which isIncluded is true, or nil if there are none.
func Filter[Slice ~[]Item, Item any](items Slice, isIncluded func(Item) bool) Slice {
	var included Slice
	for _, item := range items {
		if isIncluded(item) {
			included = append(included, item)
		}
	}
	return included
}
