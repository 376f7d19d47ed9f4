-- The one blob store that holds this database's documents. The store's marker file contains the same id.
CREATE TABLE blob_store (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    id           uuid NOT NULL DEFAULT gen_random_uuid(),
    -- False until the marker has been written.
    is_bound     boolean NOT NULL DEFAULT false
);

-- A row exists while a document's files are being written, so the sweep can find the files that a crash left
-- without a document. document_id is no foreign key, because the document is inserted after its file.
CREATE TABLE document_writes (
    id          bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    document_id uuid NOT NULL,
    started_at  timestamptz NOT NULL
);

-- The bytes that a user stored on one UTC day. Deleting a document or withdrawing its request changes no row.
CREATE TABLE upload_usage (
    user_id          uuid NOT NULL REFERENCES users,
    day              date NOT NULL,
    size_bytes       bigint NOT NULL,
    last_uploaded_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, day)
);

-- Null without a preview, and for a preview that is checked by its size alone.
ALTER TABLE documents ADD COLUMN preview_sha256 bytea;
