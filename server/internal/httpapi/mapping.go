package httpapi

// mapItems converts each item of a list. The result is never nil, so it is encoded as a JSON array.
func mapItems[Source, Target any](items []Source, convert func(Source) Target) []Target {
	converted := make([]Target, len(items))
	for index, item := range items {
		converted[index] = convert(item)
	}
	return converted
}

// getValueOrZero returns the value of an optional field, or the zero value if it is absent.
func getValueOrZero[Value any](optional *Value) Value {
	if optional == nil {
		var zero Value
		return zero
	}
	return *optional
}
