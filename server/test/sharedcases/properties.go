package sharedcases

import (
	"flag"
	"unicode"

	"pgregory.net/rapid"
)

// SeedProperties makes rapid's runs repeatable. Call it from TestMain; -rapid.seed still overrides it.
func SeedProperties() {
	for name, value := range map[string]string{"rapid.seed": "1", "rapid.checks": "500", "rapid.nofailfile": "true"} {
		if err := flag.Set(name, value); err != nil {
			panic(err)
		}
	}
}

// GenerateTypedText generates valid input that is dense in what normalization and folding act on.
func GenerateTypedText() *rapid.Generator[string] {
	return rapid.StringOfN(rapid.OneOf(
		rapid.RuneFrom([]rune("aAeEsSßẞİiσςΣ'’´\u0301\u0308\u0323\u200d"), unicode.White_Space),
		rapid.RuneFrom(nil, unicode.Latin, unicode.Greek, unicode.Cyrillic, unicode.Hangul, unicode.Arabic, unicode.Nd),
	), 0, 20, -1)
}
