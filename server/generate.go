// Package server holds the code generation directives. The programs are in cmd/ and dev/.
package server

//go:generate go tool -modfile=tools/sqlc/go.mod sqlc generate
//go:generate go tool -modfile=tools/oapi-codegen/go.mod oapi-codegen -config api/oapi-codegen.yaml api/openapi.yaml
