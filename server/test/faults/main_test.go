//go:build extended

// Package faults_test runs the production binary as a child process, and breaks it or what it depends on.
package faults_test

import (
	"context"
	"flag"
	"log"
	"os"
	"testing"

	"readdress.app/server/test/serverprocess"
	"readdress.app/server/test/testdatabase"
)

// parallelTestCount does not follow the core count: these tests mostly wait, and each holds database connections.
const parallelTestCount = 4

var (
	isLongMode = flag.Bool("long", false, "kill the server 100 times, and wait for timeouts and job rescue in real time")
	randomSeed = flag.Uint64("seed", 1, "seed of the random actions and of the kill delays")

	binary serverprocess.Binary
)

func TestMain(m *testing.M) {
	if err := runTests(m); err != nil {
		log.Fatal(err)
	}
}

func runTests(m *testing.M) error {
	outputDirectory, err := os.MkdirTemp("", "readdress-faults-")
	if err != nil {
		return err
	}
	defer os.RemoveAll(outputDirectory)
	if binary, err = serverprocess.Build(context.Background(), outputDirectory); err != nil {
		return err
	}
	testdatabase.RunTests(m, parallelTestCount)
	return nil
}
