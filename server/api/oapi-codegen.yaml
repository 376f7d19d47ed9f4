package: oapi
output: internal/httpapi/oapi/oapi.gen.go
generate:
  models: true
  chi-server: true
  strict-server: true
compatibility:
  always-prefix-enum-values: true
  # Turns allOf into struct embedding, so that the shared fields are mapped once.
  schema-merging-behavior: v1
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  additional-initialisms: [IDs]
  skip-prune: true
  # The WebSocket needs the raw connection, so the router mounts it directly. The others share their routes with
  # the hosted pages.
  exclude-operation-ids: [streamEvents, getInstitutionNotice, answerInstitutionNotice, downloadWorklist]
