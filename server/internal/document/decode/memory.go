package decode

import (
	"runtime/debug"
	"sync"
)

const (
	// MaxFileBytes is the inclusive size limit of an upload, for which the budgets below are calculated.
	MaxFileBytes = 10 << 20
	// inspectionMemoryBytes fits PDFium with the largest upload, and smallTaskMemoryBytes also with an ordinary page.
	inspectionMemoryBytes = 32 << 20
	smallTaskMemoryBytes  = 64 << 20
)

// These budgets keep the server and its child processes under 900 MB of resident memory. Each one includes the one
// before it.
const (
	// largeFileMemoryBytes is the most that one task can ask for. It fits a 64 MP image of 16 bits per channel.
	largeFileMemoryBytes = 600_000_000
	// longTaskMemoryBytes is shared by the lanes that no small upload needs.
	longTaskMemoryBytes = largeFileMemoryBytes + MaxFileBytes
	// renderingMemoryBytes is shared by all lanes but the first for inspection. It adds one slow inspection and one
	// task of the first rendering lane, which therefore waits for neither that inspection nor a long task.
	renderingMemoryBytes = longTaskMemoryBytes + 2*(smallTaskMemoryBytes+MaxFileBytes)
	// decoderMemoryBytes is shared by all lanes. It adds one inspection, which therefore does not wait for rendering.
	decoderMemoryBytes = renderingMemoryBytes + inspectionMemoryBytes + MaxFileBytes
	// processMemoryBytes adds the heap of an idle server, and comes to 845 MB. About 50 MB of machine code are not in it.
	processMemoryBytes = decoderMemoryBytes + 35_000_000
)

// runtimeLimit is global, because the Go runtime has one soft limit.
var runtimeLimit struct {
	mutex     sync.Mutex
	isEnabled bool
	// externalBytes is reserved for PDFium's instances and for child processes.
	externalBytes int
}

// LimitProcessMemory keeps the Go runtime's soft limit at what PDFium and the child processes leave of
// processMemoryBytes. Without it, garbage can add as much again as the live heap to the budgets.
func LimitProcessMemory() {
	runtimeLimit.mutex.Lock()
	defer runtimeLimit.mutex.Unlock()
	runtimeLimit.isEnabled = true
	debug.SetMemoryLimit(int64(processMemoryBytes - runtimeLimit.externalBytes))
}

// reserveExternalMemory accounts for sizeBytes of a task's memory that the Go runtime does not see.
func reserveExternalMemory(sizeBytes int) (release func()) {
	addExternalMemory(sizeBytes)
	return func() { addExternalMemory(-sizeBytes) }
}

func addExternalMemory(sizeBytes int) {
	runtimeLimit.mutex.Lock()
	defer runtimeLimit.mutex.Unlock()
	runtimeLimit.externalBytes += sizeBytes
	if runtimeLimit.isEnabled {
		debug.SetMemoryLimit(int64(processMemoryBytes - runtimeLimit.externalBytes))
	}
}
