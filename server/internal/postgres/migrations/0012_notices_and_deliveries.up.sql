ALTER TYPE notification_status RENAME TO delivery_status;
CREATE TYPE delivery_kind AS ENUM ('initial', 'resend');

-- What one institution is told of one approved request.
CREATE TABLE notices (
    id                 uuid NOT NULL,
    request_id         uuid NOT NULL,
    institution_id     uuid NOT NULL,
    -- The facts and labels at approval. Only account deletion changes them.
    institution_name   text NOT NULL,
    requester_name     text NOT NULL,
    reference_code     text NOT NULL,
    reference_label    text NOT NULL,
    customer_reference text,
    current_address    jsonb NOT NULL,
    new_address        jsonb NOT NULL,
    effective_date     date NOT NULL,
    approved_at        timestamptz NOT NULL,
    -- The sequence of the delivery whose status the notice shows.
    delivery_sequence  integer NOT NULL DEFAULT 1,
    -- The address that the link was issued to. The token and the response belong to it.
    recipient_email    text,
    -- Whether the relay accepted a delivery to recipient_email that has neither bounced nor been revoked.
    is_accepted        boolean NOT NULL DEFAULT false,
    -- An input of the token. Closing the link increments it, so a later delivery has another token.
    token_generation   integer NOT NULL DEFAULT 1,
    -- The SHA-256 of the token. Null before the first attempt, and while the link is closed.
    token_hash         bytea,
    token_expires_at   timestamptz,
    response           institution_response,
    response_note      text,
    responded_at       timestamptz,
    -- When a later request of the same user to the same institution was approved.
    superseded_at      timestamptz,
    requester_deleted  boolean NOT NULL DEFAULT false
);

-- One email of a notice, with its attempts. A resend appends a row: none is reused or deleted, and neither its
-- recipient nor its Message-ID changes once set.
CREATE TABLE deliveries (
    id                uuid NOT NULL DEFAULT gen_random_uuid(),
    notice_id         uuid NOT NULL,
    sequence          integer NOT NULL DEFAULT 1,
    kind              delivery_kind NOT NULL,
    attach_documents  boolean NOT NULL,
    -- The first attempt sets these two before it sends, because a bounce can precede the relay's reply.
    recipient_email   text,
    message_id        text,
    status            delivery_status NOT NULL DEFAULT 'queued',
    attempts          integer NOT NULL DEFAULT 0,
    -- True from the start of an attempt until its outcome is recorded.
    is_sending        boolean NOT NULL DEFAULT false,
    is_bounce_tracked boolean NOT NULL DEFAULT false,
    failure_cause     text,
    last_error        text,
    next_attempt_at   timestamptz,
    sent_at           timestamptz,
    -- Keeps a failure out of the failed list. Set by Dismiss, a later delivery, supersession and account deletion.
    is_archived       boolean NOT NULL DEFAULT false,
    created_at        timestamptz NOT NULL,
    updated_at        timestamptz NOT NULL
);

-- A notice and its delivery keep the notification's id and cycle, from which the token, the Message-ID and the
-- arguments of a queued job are derived.
INSERT INTO notices (
    id, request_id, institution_id, institution_name, requester_name, reference_code, reference_label,
    customer_reference, current_address, new_address, effective_date, approved_at, delivery_sequence, recipient_email,
    is_accepted, token_generation, token_hash, token_expires_at, response, response_note, responded_at, superseded_at,
    requester_deleted
)
SELECT notifications.id, request_id, institution_id, institutions.name, requester_name, reference_code,
    coalesce(reference_labels ->> institution_id::text, resolved_reference_label),
    customer_references ->> institution_id::text, current_address, new_address,
    effective_date, decided_at, cycle, recipient_email, notifications.status = 'sent', cycle, token_hash,
    token_expires_at, institution_response, institution_note, responded_at, successors.superseded_at, requester_deleted
FROM notifications
JOIN requests ON requests.id = request_id
JOIN institutions ON institutions.id = institution_id
JOIN (
    SELECT notifications.id, lead(decided_at) OVER (
        PARTITION BY user_id, institution_id ORDER BY decided_at, submitted_at, request_id
    ) AS superseded_at
    FROM notifications JOIN requests ON requests.id = request_id
) successors ON successors.id = notifications.id;

-- A queued resend without a token has had no attempt: its recipient_email is that of the previous cycle.
INSERT INTO deliveries (
    id, notice_id, sequence, kind, attach_documents, recipient_email, message_id, status, attempts, failure_cause,
    last_error, next_attempt_at, sent_at, is_archived, created_at, updated_at
)
SELECT id, id, cycle, CASE cycle WHEN 1 THEN 'initial' ELSE 'resend' END::delivery_kind, attach_documents,
    CASE WHEN status <> 'queued' OR notifications.token_hash IS NOT NULL THEN notifications.recipient_email END,
    provider_message_id, status, attempts, failure_cause, last_error, next_attempt_at, sent_at,
    notices.requester_deleted OR superseded_at IS NOT NULL,
    CASE cycle WHEN 1 THEN approved_at ELSE coalesce(sent_at, updated_at) END, updated_at
FROM notifications JOIN notices USING (id);

DROP TABLE notifications;

-- Building the indexes and checking the keys once is faster than doing so for each copied row.
ALTER TABLE notices
    ADD PRIMARY KEY (id),
    ADD UNIQUE (request_id, institution_id),
    ADD UNIQUE (token_hash),
    ADD FOREIGN KEY (request_id) REFERENCES requests,
    ADD FOREIGN KEY (institution_id) REFERENCES institutions;
CREATE INDEX notices_by_link_recipient ON notices (institution_id, recipient_email, token_expires_at)
    WHERE token_hash IS NOT NULL AND is_accepted AND NOT requester_deleted;

ALTER TABLE deliveries
    ADD PRIMARY KEY (notice_id, sequence),
    ADD UNIQUE (message_id),
    ADD FOREIGN KEY (notice_id) REFERENCES notices;
CREATE INDEX deliveries_queued ON deliveries (notice_id) WHERE status = 'queued';
CREATE INDEX deliveries_needing_attention ON deliveries (updated_at, notice_id) WHERE status = 'failed' AND NOT is_archived;

-- A notice with its current delivery, and without its snapshot.
CREATE VIEW notice_states AS
SELECT
    deliveries.notice_id AS id,
    notices.request_id,
    notices.institution_id,
    deliveries.id AS delivery_id,
    deliveries.status,
    deliveries.attempts,
    deliveries.attach_documents,
    deliveries.recipient_email,
    deliveries.message_id,
    deliveries.is_bounce_tracked,
    deliveries.failure_cause,
    deliveries.last_error,
    deliveries.next_attempt_at,
    deliveries.sent_at,
    deliveries.is_archived,
    deliveries.updated_at,
    notices.superseded_at,
    notices.response,
    notices.response_note,
    notices.responded_at,
    -- A link that the relay never accepted closes when the institution's address changes; see FindNoticeByToken.
    (notices.response IS NOT NULL AND (notices.is_accepted OR notices.recipient_email = (
        SELECT email FROM institutions WHERE institutions.id = notices.institution_id
    )))::boolean AS has_valid_response
FROM notices
JOIN deliveries ON deliveries.notice_id = notices.id AND deliveries.sequence = notices.delivery_sequence;

-- The links that were accepted for an earlier address of their institution, and are live until token_expires_at. Two
-- ranges replace <>, so that the index scans skip the links at the current address.
CREATE VIEW misdirected_notices AS
SELECT institution_id, notices.id, recipient_email, token_expires_at, response
FROM institutions JOIN notices ON institution_id = institutions.id AND recipient_email < institutions.email
WHERE token_hash IS NOT NULL AND is_accepted AND NOT requester_deleted
UNION ALL
SELECT institution_id, notices.id, recipient_email, token_expires_at, response
FROM institutions JOIN notices ON institution_id = institutions.id AND recipient_email > institutions.email
WHERE token_hash IS NOT NULL AND is_accepted AND NOT requester_deleted;

ALTER TABLE audit_events
    ADD response institution_response,
    -- Marks a response whose link was closed as wrong.
    ADD is_discarded boolean NOT NULL DEFAULT false;

-- Account deletion erased note, so such a request keeps only the notice's own response, on the last event.
UPDATE audit_events
SET note = NULL,
    response = coalesce(
        audit_events.note::institution_response,
        CASE WHEN audit_events.at = notices.responded_at THEN notices.response END
    ),
    is_discarded = notices.response IS NULL OR EXISTS (
        SELECT FROM audit_events revocation
        WHERE revocation.request_id = audit_events.request_id AND revocation.sequence > audit_events.sequence
            AND revocation.institution_id = audit_events.institution_id AND revocation.action = 'notice_revoked'
    )
FROM notices
WHERE audit_events.action = 'institution_responded'
    AND notices.request_id = audit_events.request_id AND notices.institution_id = audit_events.institution_id;

ANALYZE notices, deliveries;
