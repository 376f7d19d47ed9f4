CREATE EXTENSION IF NOT EXISTS pg_trgm;

CREATE TYPE request_status AS ENUM ('draft', 'pending', 'in_review', 'approved', 'rejected', 'withdrawn');
CREATE TYPE reject_reason AS ENUM ('invalid_document', 'address_mismatch', 'needs_more_info', 'other');

-- A row holds the request's current version. A draft has only its owner and its times.
CREATE TABLE requests (
    id                  uuid PRIMARY KEY,
    user_id             uuid NOT NULL REFERENCES users,
    status              request_status NOT NULL DEFAULT 'draft',
    version             integer NOT NULL DEFAULT 0,
    reference_code      text NOT NULL DEFAULT '',
    requester_name      text NOT NULL DEFAULT '',
    current_address     jsonb NOT NULL DEFAULT '{}',
    new_address         jsonb NOT NULL DEFAULT '{}',
    effective_date      date,
    institution_ids     uuid[] NOT NULL DEFAULT '{}',
    document_ids        uuid[] NOT NULL DEFAULT '{}',
    customer_references jsonb NOT NULL DEFAULT '{}',
    user_message        text,
    -- The reference code, name and email address, folded for the admin's search.
    search_text         text NOT NULL DEFAULT '',
    -- The reviewer while in review, and the deciding admin afterwards.
    assigned_admin_id   uuid REFERENCES users,
    opened_at           timestamptz,
    admin_note          text,
    reject_reason       reject_reason,
    attach_documents    boolean NOT NULL DEFAULT false,
    submitted_at        timestamptz,
    decided_at          timestamptz,
    created_at          timestamptz NOT NULL,
    updated_at          timestamptz NOT NULL,
    CHECK (status = 'draft' OR (effective_date IS NOT NULL AND submitted_at IS NOT NULL)),
    CHECK (status <> 'in_review' OR (assigned_admin_id IS NOT NULL AND opened_at IS NOT NULL))
);

CREATE UNIQUE INDEX requests_one_open_per_user ON requests (user_id) WHERE status IN ('pending', 'in_review');
CREATE UNIQUE INDEX requests_by_reference_code ON requests (reference_code) WHERE status <> 'draft';
CREATE INDEX requests_by_user ON requests (user_id, submitted_at, id);
CREATE INDEX requests_by_queue_order ON requests (status, coalesce(decided_at, submitted_at), id);
CREATE INDEX requests_by_submission_time ON requests (submitted_at, id);
CREATE INDEX requests_by_search_text ON requests USING gin (search_text gin_trgm_ops);

-- The planner tells a common search word from a rare one by this many sampled values. 100 are too few.
ALTER TABLE requests ALTER search_text SET STATISTICS 1000;

-- The rejected versions that a resubmission replaced.
CREATE TABLE earlier_versions (
    request_id          uuid NOT NULL REFERENCES requests,
    version             integer NOT NULL,
    requester_name      text NOT NULL,
    current_address     jsonb NOT NULL,
    new_address         jsonb NOT NULL,
    effective_date      date NOT NULL,
    institution_ids     uuid[] NOT NULL,
    document_ids        uuid[] NOT NULL,
    customer_references jsonb NOT NULL,
    user_message        text,
    admin_note          text,
    reject_reason       reject_reason,
    submitted_at        timestamptz NOT NULL,
    decided_at          timestamptz,
    PRIMARY KEY (request_id, version)
);

CREATE TYPE audit_action AS ENUM (
    'submitted', 'opened', 'approved', 'rejected', 'resubmitted', 'withdrawn', 'released',
    'email_sent', 'email_failed', 'email_resent', 'institution_responded', 'notice_revoked'
);

CREATE TABLE audit_events (
    id             uuid NOT NULL DEFAULT gen_random_uuid(),
    request_id     uuid NOT NULL REFERENCES requests,
    -- Orders events that share a timestamp.
    sequence       bigint GENERATED ALWAYS AS IDENTITY,
    actor_id       uuid REFERENCES users,
    action         audit_action NOT NULL,
    version        integer NOT NULL,
    institution_id uuid REFERENCES institutions,
    note           text,
    at             timestamptz NOT NULL,
    PRIMARY KEY (request_id, sequence)
);

-- The queue's counts are the sums over all shards, so reading them does not scan requests. Each connection
-- writes one shard, and only while it commits: the shard is its last lock, which rules out a deadlock.
CREATE TABLE request_counts (
    shard     integer PRIMARY KEY,
    pending   bigint NOT NULL DEFAULT 0,
    in_review bigint NOT NULL DEFAULT 0,
    approved  bigint NOT NULL DEFAULT 0,
    rejected  bigint NOT NULL DEFAULT 0
);

INSERT INTO request_counts (shard) SELECT generate_series(0, 15);

CREATE FUNCTION update_request_counts() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    old_status request_status := coalesce(OLD.status, 'draft');
    new_status request_status := coalesce(NEW.status, 'draft');
BEGIN
    UPDATE request_counts
    SET pending   = pending + (new_status = 'pending')::int - (old_status = 'pending')::int,
        in_review = in_review + (new_status = 'in_review')::int - (old_status = 'in_review')::int,
        approved  = approved + (new_status = 'approved')::int - (old_status = 'approved')::int,
        rejected  = rejected + (new_status = 'rejected')::int - (old_status = 'rejected')::int
    WHERE shard = pg_backend_pid() % 16 AND old_status <> new_status;
    RETURN NULL;
END
$$;

CREATE CONSTRAINT TRIGGER requests_update_counts
    AFTER INSERT OR UPDATE OF status OR DELETE ON requests
    DEFERRABLE INITIALLY DEFERRED
    FOR EACH ROW EXECUTE FUNCTION update_request_counts();

-- What a row of the review queue shows. queued_at is the order of requests_by_queue_order.
CREATE VIEW queue_items AS
SELECT
    requests.id,
    requests.user_id,
    requests.reference_code,
    requests.requester_name,
    (SELECT deleted_at IS NOT NULL FROM users WHERE users.id = requests.user_id)::boolean AS requester_deleted,
    requests.status,
    requests.version,
    cardinality(requests.institution_ids)::integer AS institution_count,
    requests.assigned_admin_id,
    assignee.full_name AS assignee_name,
    requests.submitted_at,
    requests.decided_at,
    coalesce(requests.decided_at, requests.submitted_at)::timestamptz AS queued_at
FROM requests
LEFT JOIN users assignee ON assignee.id = requests.assigned_admin_id
WHERE requests.status <> 'draft';
