package decode

import (
	"testing"

	"readdress.app/server/test/samplefile"
)

func TestBitDepthOfAHEICIsReadFromItsTiles(t *testing.T) {
	for name, testCase := range map[string]struct {
		content  []byte
		expected bool
	}{
		"8-bit picture":  {samplefile.HEIC(), false},
		"8-bit grid":     {samplefile.RotatedHEIC(), false},
		"10-bit picture": {samplefile.TenBitHEICOfSize(128, 64, 0), true},
		"10-bit grid":    {samplefile.TenBitHEICOfSize(128, 64, 64), true},
	} {
		if actual := hasDeepHEICSamples(testCase.content); actual != testCase.expected {
			t.Errorf("%s: got %t, expected %t", name, actual, testCase.expected)
		}
	}
}
