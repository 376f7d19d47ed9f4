CREATE TYPE access_action AS ENUM (
    'request_viewed', 'preview_viewed', 'document_downloaded', 'fraud_report_dismissed',
    'institution_email_changed', 'institutions_imported', 'admin_granted', 'admin_revoked', 'account_deleted'
);

-- People appear only by id, so account deletion leaves the table unchanged. It has no foreign keys: an entry outlives
-- its document, and recording a read locks no row.
CREATE TABLE access_log (
    id              bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    at              timestamptz NOT NULL,
    action          access_action NOT NULL,
    -- Null for an operator's command.
    actor_id        uuid,
    -- The account whose data was read or changed.
    user_id         uuid,
    request_id      uuid,
    document_id     uuid,
    institution_id  uuid,
    fraud_report_id uuid,
    -- An institution's two email addresses, or an import's counts.
    detail          text NOT NULL DEFAULT '',
    -- Set only for a read. With the unique index, it makes concurrent equal reads one entry.
    read_window     timestamptz
);

CREATE UNIQUE INDEX access_log_by_request ON access_log (request_id, actor_id, action, coalesce(document_id, request_id), read_window);
CREATE INDEX access_log_by_time ON access_log (at, id);
CREATE INDEX access_log_by_actor ON access_log (actor_id);
CREATE INDEX access_log_by_user ON access_log (user_id);

-- Null for an institution that `readdress import-institutions` created.
ALTER TABLE institutions ALTER COLUMN created_by DROP NOT NULL;
