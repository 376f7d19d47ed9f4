package decode

import (
	"runtime/debug"
	"sync"
)

// These budgets keep the server and its child processes under 900 MB of resident memory. Each one includes the one
// before it.
const (
	// largeFileMemoryBytes is the most that one task can ask for. It fits a 64 MP image of 16 bits per channel.
	largeFileMemoryBytes = 600_000_000
	// longTaskMemoryBytes is shared by the lanes that no small upload needs. It adds the content of the largest upload.
	longTaskMemoryBytes = largeFileMemoryBytes + 11_000_000
	// decoderMemoryBytes is shared by all lanes. It adds one inspection and two previews of small files.
	decoderMemoryBytes = longTaskMemoryBytes + 170_000_000
	// processMemoryBytes adds the heap of an idle server. About 50 MB of machine code come on top of it.
	processMemoryBytes = decoderMemoryBytes + 40_000_000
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
