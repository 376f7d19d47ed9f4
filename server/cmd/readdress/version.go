package main

import (
	"context"
	"fmt"
	"runtime/debug"
)

// version equals the version in package.json, which a test checks.
const version = "1.0.0"

// printVersion also prints the commit that `go build` records in a Git checkout.
func printVersion(context.Context) error {
	fmt.Println("readdress", version)
	if build, ok := debug.ReadBuildInfo(); ok {
		for _, setting := range build.Settings {
			if setting.Key == "vcs.revision" {
				fmt.Println("commit", setting.Value)
			}
		}
	}
	return nil
}
