package decode

import (
	"context"
	"fmt"
	"io"
	"os"
	"path/filepath"
	"runtime/debug"
	"sync"

	"github.com/edsrzf/mmap-go"
	"github.com/klippa-app/go-pdfium"
	pdfiumwazy "github.com/klippa-app/go-pdfium/experimental/wazy"
	"github.com/samyfodil/wazy"
	"github.com/samyfodil/wazy/api"
)

// engine runs PDFium as WebAssembly, in a new instance for each task. The runtime is wazy, a fork of wazero, because
// wazero 1.12 renders four to eight times slower once calls can be interrupted.
type engine struct {
	// compiled is closed once the pools, or compileError, are set.
	compiled     chan struct{}
	compileError error
	// The instances of poolWithoutFonts have no file system. Those of poolWithFonts can read font directories.
	poolWithoutFonts, poolWithFonts pdfium.Pool

	// instantiation guards nextMemory. A pool has one allocator for all instances, which returns nextMemory.
	instantiation sync.Mutex
	nextMemory    *linearMemory
}

func startEngine() *engine {
	e := &engine{compiled: make(chan struct{})}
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
	allocator := api.MemoryAllocatorFunc(func(_, _ uint64) api.LinearMemory { return e.nextMemory })
	return pdfiumwazy.Init(pdfiumwazy.Config{
		Context:  api.WithMemoryAllocator(context.Background(), allocator),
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

func (e *engine) waitUntilReady(ctx context.Context) error {
	select {
	case <-e.compiled:
		if e.compileError != nil {
			return fmt.Errorf("compile PDFium: %w", e.compileError)
		}
		return nil
	case <-ctx.Done():
		return fmt.Errorf("wait for PDFium to compile: %w", ctx.Err())
	}
}

// withInstance calls use with a new instance from pool, which is killed when ctx ends. A bitmap of the instance is
// invalid after use returns.
func (e *engine) withInstance(ctx context.Context, pool pdfium.Pool, memoryBytes int, use func(pdfium.Pdfium) error) error {
	mapping, err := mmap.MapRegion(nil, memoryBytes, mmap.COPY, mmap.ANON, 0)
	if err != nil {
		return fmt.Errorf("map %d bytes for PDFium: %w", memoryBytes, err)
	}
	defer func() { _ = mapping.Unmap() }()
	memory := &linearMemory{mapping: mapping}

	e.instantiation.Lock()
	e.nextMemory = memory
	instance, err := pool.GetInstanceWithContext(ctx)
	e.instantiation.Unlock()
	if err != nil {
		return fmt.Errorf("instantiate PDFium: %w", err)
	}

	// Kill and Close both discard the instance, so their errors leave nothing to recover.
	killed := make(chan struct{})
	cancelKill := context.AfterFunc(ctx, func() {
		defer close(killed)
		_ = instance.Kill()
	})
	defer func() {
		if cancelKill() {
			_ = instance.Close()
		} else {
			<-killed
		}
	}()

	err = use(instance)
	// PDFium reports no error when it leaves out an image that it cannot allocate.
	if memory.isExhausted {
		return fmt.Errorf("%w: PDFium needs over %d bytes of memory", errLimitExceeded, memoryBytes)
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

// Free does nothing, because Kill may cause it while a bitmap is being read. withInstance unmaps the memory.
func (*linearMemory) Free() {}
