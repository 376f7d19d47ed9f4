version: '2'
run:
  build-tags: [extended]
linters:
  default: standard
  enable:
    - bodyclose
    - copyloopvar
    - depguard
    - errorlint
    - modernize
    - nilerr
    - noctx
    - unconvert
    - unparam
    - usestdlibvars
  exclusions:
    presets: [std-error-handling]
  settings:
    depguard:
      rules:
        production:
          files: ['**/server/cmd/**', '**/server/internal/**', '!$test']
          deny:
            - pkg: readdress.app/server/dev
              desc: production code does not import development code
            - pkg: readdress.app/server/test
              desc: production code does not import test code
        domain:
          files:
            - '**/server/internal/**'
            - '!**/internal/app/**'
            - '!**/internal/hosted/**'
            - '!**/internal/httpapi/**'
            - '!**/internal/metrics/**'
            - '!$test'
          deny:
            - pkg: net/http
              desc: HTTP belongs in httpapi and hosted
            - pkg: readdress.app/server/internal/httpapi
              desc: dependencies point from httpapi to the domain packages
            - pkg: readdress.app/server/internal/app$
              desc: dependencies point from app to the domain packages
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [readdress.app/server]
