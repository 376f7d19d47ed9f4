package decode

import (
	"context"
	"errors"
	"runtime"
	"runtime/debug"
	"testing"
	"time"
	"weak"

	"readdress.app/server/test/samplefile"
)

func TestContentIsCollectableAfterItsTask(t *testing.T) {
	decoder := newTestDecoder(t)
	var contents []weak.Pointer[byte]
	file := File{Read: func(context.Context) ([]byte, error) {
		content := samplefile.PDF("Bill")
		contents = append(contents, weak.Make(&content[0]))
		return content, nil
	}}
	for range 3 {
		if _, err := decoder.Inspect(t.Context(), file); err != nil {
			t.Fatal(err)
		}
	}

	runtime.GC()

	for index, content := range contents {
		if content.Value() != nil {
			t.Errorf("the content of read %d is still reachable", index)
		}
	}
}

func TestNoLaneReadsContentWhileTheDecoderBudgetIsTaken(t *testing.T) {
	all := newLanes()
	occupyBudgets(all.inspection, decoderMemoryBytes)
	file := File{Read: func(context.Context) ([]byte, error) { return nil, errors.New("the content was read") }}

	for index, lane := range []lane{all.inspection, all.slowInspection, all.smallFile, all.largeImage, all.complexPDF, all.pdfText, all.recognition} {
		ctx, cancel := context.WithTimeout(t.Context(), 10*time.Millisecond)
		if err := lane.run(ctx, file, nil); !errors.Is(err, context.DeadlineExceeded) {
			t.Errorf("lane %d: got the error %v, expected a timeout", index, err)
		}
		cancel()
	}
}

// occupyBudgets takes sizeBytes from each budget of l, as tasks of that lane would.
func occupyBudgets(l lane, sizeBytes int64) {
	for _, budget := range l.budgets {
		budget.TryAcquire(sizeBytes)
	}
}

func TestFirstLaneRendersDuringLongTasksAndSlowInspection(t *testing.T) {
	decoder := newTestDecoder(t)
	occupyBudgets(decoder.lanes.largeImage, longTaskMemoryBytes)
	occupyBudgets(decoder.lanes.slowInspection, smallTaskMemoryBytes+MaxFileBytes)
	decoder.lanes.smallFile.timeout = time.Minute
	file := newTestFile(samplefile.PDF("Bill"), MimeTypePDF)
	file.SizeBytes = MaxFileBytes
	ctx, cancel := context.WithTimeout(t.Context(), time.Minute)
	defer cancel()

	if _, err := decoder.RenderPreview(ctx, file); err != nil {
		t.Error(err)
	}
}

func TestLargestUploadIsInspectedWhileRenderingHoldsItsBudget(t *testing.T) {
	decoder := newTestDecoder(t)
	occupyBudgets(decoder.lanes.smallFile, renderingMemoryBytes)
	decoder.lanes.inspection.timeout = time.Minute
	file := newTestFile(samplefile.PDFOfSize("Bill", MaxFileBytes), "")
	file.SizeBytes = MaxFileBytes

	if _, err := decoder.Inspect(t.Context(), file); err != nil {
		t.Error(err)
	}
}

func TestPDFiumMemoryIsDeductedFromTheRuntimeLimit(t *testing.T) {
	decoder := newTestDecoder(t)
	originalLimit := debug.SetMemoryLimit(-1)
	t.Cleanup(func() {
		runtimeLimit.isEnabled = false
		debug.SetMemoryLimit(originalLimit)
	})
	LimitProcessMemory()

	var limitDuringTask int64
	err := decoder.withPDF(t.Context(), decoder.engine.poolWithoutFonts, samplefile.PDF("Bill"), smallTaskMemoryBytes, func(openPDF) error {
		limitDuringTask = debug.SetMemoryLimit(-1)
		return nil
	})

	if err != nil || limitDuringTask != processMemoryBytes-smallTaskMemoryBytes {
		t.Errorf("got the limit %d and the error %v, expected the limit %d", limitDuringTask, err, processMemoryBytes-smallTaskMemoryBytes)
	}
	if limit := debug.SetMemoryLimit(-1); limit != processMemoryBytes {
		t.Errorf("got the limit %d after the task, expected %d", limit, processMemoryBytes)
	}
}

func TestActiveContentSearchDoesNotDependOnWriteBoundaries(t *testing.T) {
	const stream = "<</Length 9>>stream\r\n/JS (a)\n/JS 0123456789012345678901234567890123456789endstream\r\n"
	for content, expected := range map[string]bool{stream + "<</A(/JS )>>\r\n": false, stream + "<</JS(a)>>\r\n": true} {
		for offset := range len(content) {
			search := &activeContentSearch{maxLineBytes: 32}
			_, firstError := search.Write([]byte(content[:offset]))
			_, secondError := search.Write([]byte(content[offset:]))
			if err := errors.Join(firstError, secondError); err != nil || search.isActive != expected {
				t.Errorf("%q, split at %d: got %t and the error %v, expected %t", content, offset, search.isActive, err, expected)
			}
		}
	}
}
