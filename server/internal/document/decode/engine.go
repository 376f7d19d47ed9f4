package decode

import (
	"context"
	"fmt"
	"io"
	"os"
	"path/filepath"
	"runtime/debug"
	"sync"
	"sync/atomic"
	"time"

	"github.com/edsrzf/mmap-go"
	"github.com/klippa-app/go-pdfium"
	pdfiumwazy "github.com/klippa-app/go-pdfium/experimental/wazy"
	"github.com/samyfodil/wazy"
	"github.com/samyfodil/wazy/api"
)

var errInstanceMemoryExceeded = fmt.Errorf("%w: PDFium exceeded its memory limit", errLimitExceeded)

// engine runs PDFium as WebAssembly, in a new instance for each task. The runtime is wazy, a fork of wazero, because
// wazero 1.12 renders four to eight times slower once calls can be interrupted.
type engine struct {
	// compiled is closed once the pools, or compileError, are set.
	compiled     chan struct{}
	compileError error
	// The instances of poolWithoutFonts have no file system. Those of poolWithFonts can read font directories.
	poolWithoutFonts, poolWithFonts pdfium.Pool

	// instantiation keeps instanceParent on one task's context while a pool creates that task's instance.
	instantiation  sync.Mutex
	instanceParent delegatingContext
}

// delegatingContext forwards to its current delegate. A pool takes one context and derives each instance's from it,
// so this gives an instance the cancellation and the memory allocator of its own task.
type delegatingContext struct {
	delegate atomic.Pointer[context.Context]
}

func (c *delegatingContext) setDelegate(ctx context.Context) { c.delegate.Store(&ctx) }

func (*delegatingContext) Deadline() (time.Time, bool) { return time.Time{}, false }
func (c *delegatingContext) Done() <-chan struct{}     { return (*c.delegate.Load()).Done() }
func (c *delegatingContext) Err() error                { return (*c.delegate.Load()).Err() }
func (c *delegatingContext) Value(key any) any         { return (*c.delegate.Load()).Value(key) }

func startEngine() *engine {
	e := &engine{compiled: make(chan struct{})}
	e.instanceParent.setDelegate(context.Background())
	go func() {
		defer close(e.compiled)
		defer debug.FreeOSMemory() // Compiling leaves about 500 MB of garbage.
		cache := openCompilationCache()
		if e.poolWithoutFonts, e.compileError = e.createPool(cache, wazy.NewFSConfig()); e.compileError == nil {
			e.poolWithFonts, e.compileError = e.createPool(cache, wazy.NewFSConfig().WithFSMount(newFontFileSystem(os.DirFS("/")), "/"))
		}
	}()
	return e
}

func (e *engine) createPool(cache wazy.CompilationCache, fileSystem wazy.FSConfig) (pdfium.Pool, error) {
	return pdfiumwazy.Init(pdfiumwazy.Config{
		Context:  &e.instanceParent,
		MaxTotal: -1, // The lanes limit the number of instances.
		FSConfig: fileSystem,
		Stdout:   io.Discard,
		Stderr:   io.Discard,
		RuntimeConfig: wazy.NewRuntimeConfig().
			WithCoreFeatures(api.CoreFeaturesV2 | api.CoreFeatureExceptionHandling).
			WithCompilationCache(cache),
	})
}

// openCompilationCache keeps the compiled engine in the user's cache directory. Without one, each start compiles.
func openCompilationCache() wazy.CompilationCache {
	if directory, err := os.UserCacheDir(); err == nil {
		if cache, err := wazy.NewCompilationCacheWithDir(filepath.Join(directory, "readdress")); err == nil {
			return cache
		}
	}
	return wazy.NewCompilationCache()
}

// withInstance calls use with a new instance from pool, whose calls are interrupted when ctx ends. A bitmap of the instance is
// invalid after use returns.
func (e *engine) withInstance(ctx context.Context, pool pdfium.Pool, memoryBytes int, use func(pdfium.Pdfium) error) error {
	defer reserveExternalMemory(memoryBytes)()
	mapping, err := mmap.MapRegion(nil, memoryBytes, mmap.COPY, mmap.ANON, 0)
	if err != nil {
		return fmt.Errorf("map %d bytes for PDFium: %w", memoryBytes, err)
	}
	defer func() { _ = mapping.Unmap() }()
	memory := &linearMemory{mapping: mapping}

	allocator := api.MemoryAllocatorFunc(func(_, _ uint64) api.LinearMemory { return memory })
	e.instantiation.Lock()
	e.instanceParent.setDelegate(api.WithMemoryAllocator(ctx, allocator))
	instance, err := pool.GetInstanceWithContext(ctx)
	e.instanceParent.setDelegate(context.Background())
	e.instantiation.Unlock()
	if err != nil {
		return fmt.Errorf("instantiate PDFium: %w", err)
	}
	// Kill discards the instance without calling into it. It must not overlap a call, whose WASI state it frees.
	defer func() { _ = instance.Kill() }()

	err = use(instance)
	if ctx.Err() != nil {
		// An interrupted call may have been read as a negative answer, so the result is unreliable.
		return fmt.Errorf("use PDFium: %w", ctx.Err())
	}
	// PDFium reports no error when it leaves out an image that it cannot allocate.
	if memory.isExhausted {
		return fmt.Errorf("%w of %d bytes", errInstanceMemoryExceeded, memoryBytes)
	}
	return err
}

// linearMemory is the memory of one instance. Unlike a slice on the Go heap, an anonymous mapping grows without
// being copied, is resident only where it was written, and returns to the system as soon as it is unmapped.
type linearMemory struct {
	mapping     mmap.MMap
	isExhausted bool
}

func (m *linearMemory) Reallocate(sizeBytes uint64) []byte {
	if sizeBytes > uint64(len(m.mapping)) {
		m.isExhausted = true
		return nil
	}
	return m.mapping[:sizeBytes]
}

// Free does nothing, because withInstance unmaps the memory.
func (*linearMemory) Free() {}
