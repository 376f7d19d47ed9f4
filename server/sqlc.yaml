version: '2'
sql:
  - engine: postgresql
    schema: internal/postgres/migrations
    queries: internal/postgres/queries
    gen:
      go:
        package: db
        out: internal/postgres/db
        sql_package: pgx/v5
        emit_empty_slices: true
        emit_enum_valid_method: true
        emit_exported_queries: true
        emit_pointers_for_null_types: true
        rename: { institution_ids: InstitutionIDs, document_ids: DocumentIDs, reused_document_ids: ReusedDocumentIDs, notice_ids: NoticeIDs, earlier_notice_ids: EarlierNoticeIDs, move_request_ids: MoveRequestIDs, ids: IDs, sha256: SHA256, preview_sha256: PreviewSHA256, rendered_sha256: RenderedSHA256, pdf_attachment: PDFAttachment, pdf_attachment_pending: PDFAttachmentPending, pdf_attachment_original: PDFAttachmentOriginal, pdf_attachment_rendered: PDFAttachmentRendered, pdf_attachment_failed: PDFAttachmentFailed }
        overrides:
          - db_type: uuid
            go_type: github.com/google/uuid.UUID
          - db_type: uuid
            nullable: true
            go_type: { import: github.com/google/uuid, type: UUID, pointer: true }
          - db_type: timestamptz
            go_type: time.Time
          - db_type: timestamptz
            nullable: true
            go_type: { import: time, type: Time, pointer: true }
          - db_type: date
            go_type: time.Time
          - db_type: date
            nullable: true
            go_type: { import: time, type: Time, pointer: true }
          - column: '*.current_address'
            go_type: readdress.app/server/internal/address.Address
          - column: '*.new_address'
            go_type: readdress.app/server/internal/address.Address
          - column: '*.content'
            go_type: readdress.app/server/internal/requestcontent.Content
          - column: '*.household_members'
            go_type: readdress.app/server/internal/requestcontent.People
          - column: '*.reference_labels'
            go_type: { type: 'map[string]string' }
