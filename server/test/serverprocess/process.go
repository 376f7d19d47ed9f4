package serverprocess

import (
	"context"
	"errors"
	"fmt"
	"maps"
	"os"
	"os/exec"
	"regexp"
	"syscall"
	"time"
)

const (
	startTimeout = 2 * time.Minute
	pollInterval = 10 * time.Millisecond
)

var (
	httpAddressPattern    = regexp.MustCompile(`"msg":"listening","address":"([^"]+)"`)
	metricsAddressPattern = regexp.MustCompile(`"msg":"listening for metrics","address":"([^"]+)"`)
)

// Process is a running `readdress serve`.
type Process struct {
	URL        string
	MetricsURL string
	PID        int

	command   *exec.Cmd
	logPath   string
	exited    chan struct{}
	exitError error
}

// Serve returns once the server listens, for HTTP and for metrics, on free loopback ports.
// The process is killed when ctx ends. Its log is a file beside the binary.
func (b Binary) Serve(ctx context.Context, environment map[string]string) (*Process, error) {
	environment = maps.Clone(environment)
	environment["HTTP_ADDRESS"], environment["METRICS_ADDRESS"] = "127.0.0.1:0", "127.0.0.1:0"
	command := b.createCommand(ctx, environment, "serve")
	logFile, err := os.CreateTemp(command.Dir, "serve-*.log")
	if err != nil {
		return nil, fmt.Errorf("create log file: %w", err)
	}
	defer logFile.Close()
	command.Stdout, command.Stderr = logFile, logFile
	if err := command.Start(); err != nil {
		return nil, fmt.Errorf("start %s: %w", b.Path, err)
	}

	process := &Process{PID: command.Process.Pid, command: command, logPath: logFile.Name(), exited: make(chan struct{})}
	go func() {
		process.exitError = command.Wait()
		close(process.exited)
	}()
	if err := process.waitForListeners(); err != nil {
		process.Kill()
		return nil, err
	}
	return process, nil
}

func (p *Process) waitForListeners() error {
	timeout := time.After(startTimeout)
	for {
		log, err := p.ReadLog()
		if err != nil {
			return err
		}
		httpMatch, metricsMatch := httpAddressPattern.FindStringSubmatch(log), metricsAddressPattern.FindStringSubmatch(log)
		if httpMatch != nil && metricsMatch != nil {
			p.URL, p.MetricsURL = "http://"+httpMatch[1], "http://"+metricsMatch[1]
			return nil
		}
		select {
		case <-time.After(pollInterval):
		case <-timeout:
			return fmt.Errorf("serve did not listen within %s:\n%s", startTimeout, log)
		case <-p.exited:
			log, err = p.ReadLog()
			return errors.Join(fmt.Errorf("serve exited with %s:\n%s", p.command.ProcessState, log), err)
		}
	}
}

// ReadLog returns everything that the process has written.
func (p *Process) ReadLog() (string, error) {
	content, err := os.ReadFile(p.logPath)
	return string(content), err
}

// Terminate sends SIGTERM, which starts a graceful shutdown.
func (p *Process) Terminate() {
	_ = p.command.Process.Signal(syscall.SIGTERM) // An error means that the process has exited.
}

// Wait blocks until the process exits, and returns an error unless its status is 0.
func (p *Process) Wait() error {
	<-p.exited
	return p.exitError
}

// Stop is Terminate, then Wait.
func (p *Process) Stop() error {
	p.Terminate()
	return p.Wait()
}

// Kill sends SIGKILL and waits for the exit.
func (p *Process) Kill() {
	_ = p.command.Process.Kill() // An error means that the process has exited.
	<-p.exited
}
