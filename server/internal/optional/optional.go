// Package optional converts between a pointer that may be nil and a value that may be zero.
package optional

// GetOrZero returns *pointer, or the zero value if pointer is nil.
func GetOrZero[Value any](pointer *Value) Value {
	if pointer == nil {
		var zero Value
		return zero
	}
	return *pointer
}

// OmitZero returns a pointer to value, or nil if value is zero.
func OmitZero[Value comparable](value Value) *Value {
	var zero Value
	if value == zero {
		return nil
	}
	return &value
}
