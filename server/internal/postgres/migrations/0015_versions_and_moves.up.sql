CREATE FUNCTION to_uuid_array(ids jsonb) RETURNS uuid[] LANGUAGE sql IMMUTABLE AS $$
    SELECT ARRAY(SELECT jsonb_array_elements_text(ids)::uuid)
$$;

-- Every submitted version. The current one is that of requests.version, and requests repeats its two times for the
-- indexes of the lists.
CREATE TABLE request_versions (
    request_id       uuid NOT NULL,
    version          integer NOT NULL,
    requester_name   text NOT NULL,
    -- A requestcontent.Content.
    content          jsonb NOT NULL,
    institution_ids  uuid[] NOT NULL GENERATED ALWAYS AS (to_uuid_array(content -> 'institutionIds')) STORED,
    document_ids     uuid[] NOT NULL GENERATED ALWAYS AS (to_uuid_array(content -> 'documentIds')) STORED,
    -- The labels at submission, which a later edit of an institution does not change.
    reference_labels jsonb NOT NULL DEFAULT '{}',
    admin_note       text,
    reject_reason    reject_reason,
    submitted_at     timestamptz NOT NULL,
    decided_at       timestamptz
);

INSERT INTO request_versions (
    request_id, version, requester_name, content, reference_labels, admin_note, reject_reason, submitted_at, decided_at
)
SELECT request_id, version, requester_name,
    jsonb_build_object(
        'currentAddress', current_address, 'newAddress', new_address, 'effectiveDate', effective_date,
        'institutionIds', institution_ids, 'documentIds', document_ids, 'customerReferences', customer_references,
        'userMessage', user_message
    ),
    reference_labels, admin_note, reject_reason, submitted_at, decided_at
FROM (
    SELECT * FROM earlier_versions
    UNION ALL
    SELECT id, version, requester_name, current_address, new_address, effective_date, institution_ids, document_ids,
        customer_references, user_message, admin_note, reject_reason, submitted_at, decided_at, reference_labels
    FROM requests WHERE status <> 'draft'
) versions;

ALTER TABLE request_versions ADD PRIMARY KEY (request_id, version), ADD FOREIGN KEY (request_id) REFERENCES requests;

-- A move is a first request with the requests that extend or correct it.
ALTER TABLE requests
    -- Null in a first request.
    ADD first_request_id uuid,
    ADD corrects_request_id uuid,
    ADD extends_request_id uuid,
    ADD replaced_by_request_id uuid,
    -- Set on every request of a cancelled move. is_recalled means that an admin cancelled it.
    ADD cancelled_at timestamptz,
    ADD is_recalled boolean NOT NULL DEFAULT false;

-- Existing requests have no link. Among a user's approved and open requests, each that repeats both addresses of the
-- one before it extends that one. An open request must repeat the date too, as its resubmission would have to.
WITH ordered AS (
    SELECT id, user_id, submitted_at,
        CASE WHEN lower(current_address::text || new_address::text) = lag(lower(current_address::text || new_address::text)) OVER history
            AND (status = 'approved' OR effective_date = lag(effective_date) OVER history)
        THEN lag(id) OVER history END AS extended_id
    FROM requests
    WHERE status IN ('approved', 'pending', 'in_review')
    WINDOW history AS (PARTITION BY user_id ORDER BY submitted_at, id)
), numbered AS (
    SELECT id, user_id, submitted_at, extended_id,
        count(*) FILTER (WHERE extended_id IS NULL) OVER (PARTITION BY user_id ORDER BY submitted_at, id) AS move_number
    FROM ordered
), linked AS (
    SELECT id, extended_id, first_value(id) OVER (PARTITION BY user_id, move_number ORDER BY submitted_at, id) AS first_id
    FROM numbered
)
UPDATE requests SET first_request_id = first_id, extends_request_id = extended_id
FROM linked WHERE linked.id = requests.id AND extended_id IS NOT NULL;

DROP VIEW queue_items;
DROP TABLE earlier_versions;

-- These two repeat the current version for the queue. Its queries are planned on every call, and a join to
-- request_versions nearly doubles their time.
ALTER TABLE requests RENAME requester_name TO queue_requester_name;
ALTER TABLE requests RENAME institution_ids TO queue_institution_count;

ALTER TABLE requests
    ALTER queue_institution_count DROP DEFAULT,
    ALTER queue_institution_count TYPE integer USING cardinality(queue_institution_count),
    ALTER queue_institution_count SET DEFAULT 0,
    DROP current_address,
    DROP new_address,
    DROP effective_date,
    DROP document_ids,
    DROP customer_references,
    DROP reference_labels,
    DROP user_message,
    DROP admin_note,
    DROP reject_reason,
    ADD move_id uuid NOT NULL GENERATED ALWAYS AS (coalesce(first_request_id, id)) STORED,
    ADD CHECK (status = 'draft' OR submitted_at IS NOT NULL),
    ADD CHECK (num_nonnulls(corrects_request_id, extends_request_id) = num_nonnulls(first_request_id));

CREATE INDEX requests_by_move ON requests (move_id);

ALTER TYPE audit_action ADD VALUE 'replaced';
ALTER TYPE audit_action ADD VALUE 'cancelled';
ALTER TYPE audit_action ADD VALUE 'recalled';

-- A request with its current version. A draft has no version, so it has no row.
CREATE VIEW submitted_requests AS
SELECT
    requests.id,
    requests.user_id,
    requests.status,
    requests.version,
    requests.reference_code,
    requests.move_id,
    requests.corrects_request_id,
    requests.extends_request_id,
    requests.replaced_by_request_id,
    requests.cancelled_at,
    requests.is_recalled,
    requests.assigned_admin_id,
    requests.opened_at,
    requests.attach_documents,
    requests.submitted_at::timestamptz AS submitted_at,
    requests.decided_at,
    requests.updated_at,
    request_versions.requester_name,
    request_versions.content,
    request_versions.reference_labels,
    request_versions.admin_note,
    request_versions.reject_reason
FROM requests
JOIN request_versions ON request_versions.request_id = requests.id AND request_versions.version = requests.version;

-- What a row of the review queue shows. queued_at is the order of requests_by_queue_order.
CREATE VIEW queue_items AS
SELECT
    requests.id,
    requests.user_id,
    requests.reference_code,
    requests.queue_requester_name AS requester_name,
    coalesce(requester.email, '')::text AS requester_email,
    (requester.deleted_at IS NOT NULL)::boolean AS requester_deleted,
    requests.status,
    requests.version,
    requests.queue_institution_count AS institution_count,
    requests.assigned_admin_id,
    assignee.full_name AS assignee_name,
    requests.move_id,
    requests.corrects_request_id,
    requests.extends_request_id,
    requests.replaced_by_request_id,
    requests.cancelled_at,
    requests.is_recalled,
    requests.submitted_at,
    requests.decided_at,
    coalesce(requests.decided_at, requests.submitted_at)::timestamptz AS queued_at
FROM requests
LEFT JOIN users requester ON requester.id = requests.user_id
LEFT JOIN users assignee ON assignee.id = requests.assigned_admin_id
WHERE requests.status <> 'draft';

-- Removes case, width, accents, strokes, spaces and punctuation. In a database with the C locale, lower() and
-- the character classes cover only ASCII, so the other common letters and marks are listed.
CREATE FUNCTION fold_for_matching(value text) RETURNS text LANGUAGE sql IMMUTABLE AS $$
    SELECT regexp_replace(
        replace(lower(translate(
            normalize(value, NFKD),
            'IĐđıŁłØøÆŒÐÞ' || 'ςΑΒΓΔΕΖΗΘΙΚΛΜΝΞΟΠΡΣΤΥΦΧΨΩ' || 'АБВГДЕЖЗИКЛМНОПРСТУФХЦЧШЩЪЫЬЭЮЯЂЄЅІЈЉЊЋЏҐ',
            'iddillooæœðþ' || 'σαβγδεζηθικλμνξοπρστυφχψω' || 'абвгдежзиклмнопрстуфхцчшщъыьэюяђєѕіјљњћџґ'
        )), 'ß', 'ss'),
        '[\u00B7\u02BC\u0300-\u036F\u060C\u2000-\u206F\u3001\u3002\u30FB[:space:][:punct:]]', '', 'g'
    )
$$;

-- Returns null for a reference under 3 characters, such as "N/A", which identifies nobody.
CREATE FUNCTION compute_reference_key(institution_id uuid, reference text) RETURNS uuid LANGUAGE sql IMMUTABLE AS $$
    SELECT CASE WHEN length(fold_for_matching(reference)) >= 3 THEN md5(institution_id::text || fold_for_matching(reference))::uuid END
$$;

-- The digests of what identifies a customer in each request's current version: the name with the current address,
-- and each institution with its customer reference. The city and the region have too many spellings to compare.
CREATE VIEW computed_match_keys AS
SELECT requests.id AS request_id, match_keys.match_key, match_keys.institution_id, requests.submitted_at
FROM submitted_requests requests, LATERAL (
    SELECT md5(fold_for_matching(concat(
        requests.requester_name, requests.content #>> '{currentAddress,line1}', requests.content #>> '{currentAddress,line2}',
        requests.content #>> '{currentAddress,postalCode}', requests.content #>> '{currentAddress,country}'
    )))::uuid AS match_key, NULL::uuid AS institution_id
    UNION ALL
    SELECT compute_reference_key(key::uuid, value), key::uuid FROM jsonb_each_text(requests.content -> 'customerReferences')
) match_keys
WHERE match_keys.match_key IS NOT NULL;

-- computed_match_keys and the keys of reissued references, stored for the index.
-- Account deletion removes the user's rows.
CREATE TABLE request_match_keys (
    request_id     uuid NOT NULL,
    match_key      uuid NOT NULL,
    institution_id uuid,
    submitted_at   timestamptz NOT NULL
);

INSERT INTO request_match_keys
SELECT * FROM computed_match_keys
WHERE request_id IN (SELECT requests.id FROM requests JOIN users ON users.id = user_id WHERE deleted_at IS NULL);

ALTER TABLE request_match_keys ADD PRIMARY KEY (request_id, match_key), ADD FOREIGN KEY (request_id) REFERENCES requests;
CREATE INDEX request_match_keys_by_key ON request_match_keys (match_key, submitted_at);

ANALYZE requests, request_versions, request_match_keys;
