-- What an email attaches for a PDF: 'original' if it has no active content, and otherwise its 'rendered' pages.
-- It stays 'pending' for an image, whose preview is attached.
CREATE TYPE pdf_attachment AS ENUM ('pending', 'original', 'rendered', 'failed');

ALTER TABLE documents
    ADD COLUMN pdf_attachment pdf_attachment NOT NULL DEFAULT 'pending',
    ADD COLUMN rendered_size_bytes integer NOT NULL DEFAULT 0,
    ADD COLUMN rendered_sha256 bytea;

CREATE INDEX documents_with_pending_pdf_attachment ON documents (request_id)
WHERE pdf_attachment = 'pending' AND mime_type = 'application/pdf';
