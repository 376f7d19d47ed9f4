CREATE TYPE notification_status AS ENUM ('queued', 'sent', 'failed');
CREATE TYPE institution_response AS ENUM ('updated', 'customer_not_found', 'contact_required');

CREATE TABLE notifications (
    id                   uuid PRIMARY KEY,
    request_id           uuid NOT NULL REFERENCES requests,
    institution_id       uuid NOT NULL REFERENCES institutions,
    status               notification_status NOT NULL DEFAULT 'queued',
    attempts             integer NOT NULL DEFAULT 0,
    attach_documents     boolean NOT NULL,
    recipient_email      text,
    provider_message_id  text,
    last_error           text,
    failure_cause        text,
    next_attempt_at      timestamptz,
    sent_at              timestamptz,
    institution_response institution_response,
    institution_note     text,
    responded_at         timestamptz,
    updated_at           timestamptz NOT NULL,
    -- Each resend starts a cycle, with its own job, Message-ID and notice token.
    cycle                integer NOT NULL DEFAULT 1,
    -- The SHA-256 of the notice token. Null before the first attempt and after revocation.
    token_hash           bytea UNIQUE,
    token_expires_at     timestamptz,
    -- Repeats users.deleted_at, so that counting the emails that can be resent needs no join.
    requester_deleted    boolean NOT NULL DEFAULT false,
    UNIQUE (request_id, institution_id)
);

CREATE INDEX notifications_unsent ON notifications (status, updated_at, id) WHERE status <> 'sent';
CREATE INDEX notifications_resendable ON notifications (updated_at, id) WHERE status = 'failed' AND NOT requester_deleted;
CREATE INDEX notifications_by_token_expiry ON notifications (institution_id, token_expires_at)
    WHERE token_hash IS NOT NULL;

-- The time of each admin's latest digest email.
CREATE TABLE admin_digests (
    admin_id  uuid PRIMARY KEY REFERENCES users,
    queued_at timestamptz NOT NULL
);
