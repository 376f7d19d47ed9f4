// Package serverprocess builds the production binary and runs it as a child process, outside the checkout.
package serverprocess

import (
	"context"
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
)

// Binary is a built `readdress` executable. Its directory is the working directory of its processes.
type Binary struct {
	Path string
}

// Build compiles cmd/readdress into outputDirectory. The caller's working directory must be inside the Go module.
func Build(ctx context.Context, outputDirectory string) (Binary, error) {
	path := filepath.Join(outputDirectory, "readdress")
	command := exec.CommandContext(ctx, "go", "build", "-buildvcs=false", "-o", path, "readdress.app/server/cmd/readdress")
	if output, err := command.CombinedOutput(); err != nil {
		return Binary{}, fmt.Errorf("build cmd/readdress: %w\n%s", err, output)
	}
	return Binary{Path: path}, nil
}

// Run runs a command to its end and returns its combined output. A status other than 0 is an *exec.ExitError.
func (b Binary) Run(ctx context.Context, environment map[string]string, arguments ...string) (string, error) {
	return b.RunWithInput(ctx, environment, "", arguments...)
}

// RunWithInput is Run with input on standard input.
func (b Binary) RunWithInput(ctx context.Context, environment map[string]string, input string, arguments ...string) (string, error) {
	command := b.createCommand(ctx, environment, arguments...)
	command.Stdin = strings.NewReader(input)
	output, err := command.CombinedOutput()
	return string(output), err
}

// createCommand adds environment to the caller's, which can hold PostgreSQL's PG* variables.
func (b Binary) createCommand(ctx context.Context, environment map[string]string, arguments ...string) *exec.Cmd {
	command := exec.CommandContext(ctx, b.Path, arguments...)
	command.Dir = filepath.Dir(b.Path)
	command.Env = os.Environ()
	for name, value := range environment {
		command.Env = append(command.Env, name+"="+value)
	}
	return command
}
