package addresschange

import "testing"

func TestEachPartOfCJKNameIsIndexedAsWordStart(t *testing.T) {
	criteria, _ := parseSearchQuery("山田 太郎")
	if criteria.firstPattern != "% 山田%" || criteria.alternativePattern == nil || *criteria.alternativePattern != "% 太郎%" {
		t.Errorf("criteria = %+v, expected firstPattern and alternativePattern to match each part after a space", criteria)
	}
}
