ALTER TABLE institutions
    ADD keywords text[] NOT NULL DEFAULT '{}',
    -- The keywords folded for search.
    ADD keywords_key text NOT NULL DEFAULT '';

ALTER TABLE notices
    -- A requestcontent.People: the institution's customers other than the requester.
    ADD household_members jsonb NOT NULL DEFAULT '[]',
    -- True if the requester submitted the notice, but is not the institution's customer.
    ADD is_household_only boolean NOT NULL DEFAULT false,
    -- True if a later notice names the requester, while this one still holds for a household member.
    ADD is_requester_superseded boolean NOT NULL DEFAULT false,
    ADD end_date date;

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
    notices.requester_name,
    notices.customer_reference,
    notices.household_members,
    notices.is_household_only,
    notices.is_requester_superseded,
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

DROP VIEW computed_match_keys;

-- The digests of what identifies each person in a request's current version: the name with the current address, and
-- each institution with its customer reference. The city and the region have too many spellings to compare.
CREATE VIEW computed_match_keys AS
SELECT DISTINCT requests.id AS request_id, match_keys.match_key, match_keys.institution_id, requests.submitted_at
FROM submitted_requests requests, jsonb_array_elements(
    coalesce(requests.content -> 'householdMembers', '[]')
        || jsonb_build_object('fullName', requests.requester_name, 'customerReferences', requests.content -> 'customerReferences')
) person, LATERAL (
    SELECT md5(fold_for_matching(concat(
        person ->> 'fullName', requests.content #>> '{currentAddress,line1}', requests.content #>> '{currentAddress,line2}',
        requests.content #>> '{currentAddress,postalCode}', requests.content #>> '{currentAddress,country}'
    )))::uuid AS match_key, NULL::uuid AS institution_id
    UNION ALL
    SELECT compute_reference_key(key::uuid, value), key::uuid FROM jsonb_each_text(nullif(person -> 'customerReferences', 'null'))
) match_keys
WHERE match_keys.match_key IS NOT NULL;

-- The notice of one move to an institution that is not listed. The requester hands it over, so it has no delivery.
CREATE TABLE unlisted_notices (
    id                 uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id            uuid NOT NULL REFERENCES users,
    move_id            uuid NOT NULL,
    -- The approved request whose facts the link shows. A correction changes it.
    request_id         uuid NOT NULL REFERENCES requests,
    -- The value of request_id before the last correction, if the institution may have been told by then.
    earlier_request_id uuid REFERENCES requests,
    -- Empty once the account is deleted.
    institution_name   text NOT NULL,
    -- The MD5 of the name folded for identity.
    name_key           uuid NOT NULL,
    token_hash         bytea UNIQUE,
    token_expires_at   timestamptz,
    shared_at          timestamptz,
    sorted_at          timestamptz,
    -- When a later move of the same user with the same name was approved.
    superseded_at      timestamptz,
    UNIQUE (move_id, name_key)
);

CREATE INDEX unlisted_notices_by_user ON unlisted_notices (user_id);

CREATE VIEW unlisted_notice_states AS
SELECT unlisted_notices.*, requests.cancelled_at
FROM unlisted_notices JOIN requests ON requests.id = unlisted_notices.request_id;
