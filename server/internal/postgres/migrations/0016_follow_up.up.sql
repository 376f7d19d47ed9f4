CREATE TYPE notice_kind AS ENUM ('original', 'correction', 'reissue', 'cancellation');
CREATE TYPE fraud_report_status AS ENUM ('open', 'dismissed', 'move_cancelled');
ALTER TYPE delivery_kind ADD VALUE 'reminder';
ALTER TYPE audit_action ADD VALUE 'notice_reissued';
ALTER TYPE audit_action ADD VALUE 'cancellation_sent';

CREATE SEQUENCE notice_sequence;

-- A reissue and a cancellation add a notice to a request that has one for that institution.
ALTER TABLE notices
    DROP CONSTRAINT notices_request_id_institution_id_key,
    -- The order of creation. The notices from before this column have 0, and are ordered by approved_at.
    ADD sequence bigint NOT NULL DEFAULT 0,
    ADD kind notice_kind NOT NULL DEFAULT 'original',
    -- The notices that the institution may hold and that this one corrects or cancels, oldest first.
    ADD earlier_notice_ids uuid[] NOT NULL DEFAULT '{}',
    -- The move's reissues to this institution, up to and including this notice.
    ADD reissue_count integer NOT NULL DEFAULT 0,
    ADD cancelled_at timestamptz,
    ADD sorted_at timestamptz,
    -- When the relay accepted the notice. Null once its reminder is queued or ruled out.
    ADD reminder_delay_started_at timestamptz,
    -- Set on a notice that was sent before this migration, which does not know NOTICE_REMINDER_DELAY.
    ADD migrated_at timestamptz,
    ADD reminded_at timestamptz,
    -- The SHA-256 of the reminder's own token, which expires and closes with token_hash.
    ADD reminder_token_hash bytea;
ALTER TABLE notices ALTER sequence SET DEFAULT nextval('notice_sequence');

UPDATE notices SET reminder_delay_started_at = sent_at, migrated_at = now()
FROM deliveries
WHERE notice_id = notices.id AND deliveries.sequence = delivery_sequence AND status = 'sent'
    AND token_expires_at > now() AND response IS NULL AND superseded_at IS NULL AND NOT requester_deleted;

CREATE INDEX notices_by_request ON notices (request_id);
CREATE UNIQUE INDEX notices_by_reminder_token ON notices (reminder_token_hash) WHERE reminder_token_hash IS NOT NULL;
CREATE INDEX notices_awaiting_reminder ON notices (reminder_delay_started_at)
    WHERE reminder_delay_started_at IS NOT NULL AND response IS NULL AND sorted_at IS NULL AND superseded_at IS NULL;

-- Whether any attempt ended without the relay's reply, so that the email may have arrived.
ALTER TABLE deliveries ADD was_interrupted boolean NOT NULL DEFAULT false;
UPDATE deliveries SET was_interrupted = true WHERE failure_cause = 'interrupted';

ALTER TABLE audit_events ADD notice_id uuid;
UPDATE audit_events SET notice_id = notices.id
FROM notices
WHERE action = 'institution_responded'
    AND notices.request_id = audit_events.request_id AND notices.institution_id = audit_events.institution_id;

DROP VIEW notice_states;

-- A notice with its current delivery, and without its addresses.
CREATE VIEW notice_states AS
SELECT
    deliveries.notice_id AS id,
    notices.request_id,
    notices.institution_id,
    institutions.name AS institution_name,
    institutions.name_key AS institution_name_key,
    institutions.category AS institution_category,
    notices.sequence,
    notices.approved_at,
    notices.kind,
    notices.customer_reference,
    notices.reference_label,
    notices.reissue_count,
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
    notices.cancelled_at,
    notices.sorted_at,
    notices.reminded_at,
    notices.response,
    notices.response_note,
    notices.responded_at,
    -- A link that the relay never accepted closes when the institution's address changes; see FindNoticeByToken.
    (notices.response IS NOT NULL AND (notices.is_accepted OR notices.recipient_email = institutions.email))::boolean
        AS has_valid_response
FROM notices
JOIN deliveries ON deliveries.notice_id = notices.id AND deliveries.sequence = notices.delivery_sequence
JOIN institutions ON institutions.id = notices.institution_id;

-- The answer suspected_fraud. It is stored apart from the notice, so that no query for a requester can reveal it.
CREATE TABLE fraud_reports (
    id           uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    notice_id    uuid NOT NULL REFERENCES notices,
    -- The notice's token_hash at the time, so that a later recipient of the notice does not see the report.
    token_hash   bytea NOT NULL UNIQUE,
    note         text,
    -- Whether the institution has given another answer since.
    is_retracted boolean NOT NULL DEFAULT false,
    status       fraud_report_status NOT NULL DEFAULT 'open',
    dismissed_by uuid REFERENCES users,
    reported_at  timestamptz NOT NULL
);

CREATE INDEX fraud_reports_by_notice ON fraud_reports (notice_id);
CREATE INDEX fraud_reports_open ON fraud_reports (reported_at, id) WHERE status = 'open';

CREATE VIEW fraud_report_items AS
SELECT fraud_reports.id, fraud_reports.notice_id, notices.request_id, requests.move_id, requests.user_id,
    notices.reference_code, notices.requester_name, notices.requester_deleted, notices.institution_id,
    notices.institution_name, fraud_reports.note, fraud_reports.is_retracted, fraud_reports.status,
    fraud_reports.reported_at
FROM fraud_reports
JOIN notices ON notices.id = fraud_reports.notice_id
JOIN requests ON requests.id = notices.request_id;
