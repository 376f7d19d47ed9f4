CREATE TYPE preview_status AS ENUM ('pending', 'ready', 'failed');

CREATE TABLE documents (
    id                 uuid PRIMARY KEY,
    request_id         uuid NOT NULL REFERENCES requests,
    user_id            uuid NOT NULL REFERENCES users,
    file_name          text NOT NULL,
    mime_type          text NOT NULL,
    size_bytes         integer NOT NULL,
    page_count         integer NOT NULL,
    sha256             bytea NOT NULL,
    -- Relative to the storage directory.
    storage_path       text NOT NULL,
    preview_status     preview_status NOT NULL DEFAULT 'pending',
    preview_size_bytes integer NOT NULL DEFAULT 0,
    -- True once any submitted version has included the document.
    submitted          boolean NOT NULL DEFAULT false,
    uploaded_at        timestamptz NOT NULL,
    UNIQUE (request_id, sha256)
);

CREATE INDEX documents_by_user ON documents (user_id);
CREATE INDEX documents_submitted_by_hash ON documents (sha256) WHERE submitted;
CREATE INDEX documents_unsubmitted_by_age ON documents (uploaded_at) WHERE NOT submitted;
