-- name: IsUserDeleted :one
SELECT EXISTS (SELECT FROM users WHERE id = $1 AND deleted_at IS NOT NULL);

-- name: LockUserRequests :many
SELECT status FROM requests WHERE user_id = $1 ORDER BY id FOR NO KEY UPDATE;

-- name: LockOpenUserRequests :many
SELECT * FROM requests WHERE user_id = $1 AND status IN ('pending', 'in_review') ORDER BY id FOR NO KEY UPDATE;

-- name: HasQueuedDeliveries :one
SELECT EXISTS (
    SELECT FROM notice_states JOIN requests ON requests.id = notice_states.request_id
    WHERE requests.user_id = $1 AND notice_states.status = 'queued'
);

-- Admins can still find the record by its reference code, with or without hyphens.
-- name: AnonymizeRequests :many
UPDATE requests
SET queue_requester_name = @requester_name, search_text = lower(reference_code || ' ' || replace(reference_code, '-', ''))
WHERE user_id = @user_id
RETURNING id;

-- name: AnonymizeVersions :exec
-- Erases every field of content that is not named here.
UPDATE request_versions
SET requester_name = @requester_name, admin_note = NULL,
    content = jsonb_build_object(
        'currentAddress', content -> 'currentAddress', 'newAddress', content -> 'newAddress',
        'effectiveDate', content -> 'effectiveDate', 'endDate', content -> 'endDate',
        'institutionIds', content -> 'institutionIds',
        'documentIds', '[]'::jsonb, 'customerReferences', '{}'::jsonb
    )
WHERE request_id IN (SELECT id FROM requests WHERE user_id = @user_id);

-- name: DeleteMatchKeys :exec
DELETE FROM request_match_keys WHERE request_id IN (SELECT id FROM requests WHERE user_id = $1);

-- name: EraseAuditNotes :exec
UPDATE audit_events SET note = NULL WHERE note IS NOT NULL AND request_id IN (SELECT id FROM requests WHERE user_id = $1);

-- name: AnonymizeNotices :exec
-- A later recall must still tell the household members apart, so each key is hashed with a salt that is not stored.
WITH anonymized AS (
    UPDATE notices
    SET requester_name = @requester_name, customer_reference = NULL, response_note = NULL, requester_deleted = true,
        household_members = (
            SELECT coalesce(jsonb_agg(jsonb_build_object(
                'key', md5(@salt::text || (member ->> 'key')), 'fullName', @requester_name::text, 'isSuperseded', member -> 'isSuperseded'
            )), '[]')
            FROM jsonb_array_elements(household_members) member
        )
    WHERE request_id IN (SELECT requests.id FROM requests WHERE user_id = @user_id)
    RETURNING notices.id, notices.kind
), erased_reports AS (
    UPDATE fraud_reports SET note = NULL WHERE fraud_reports.notice_id IN (SELECT id FROM anonymized)
)
-- A cancellation can still be resent, so its failure stays in the failed list.
UPDATE deliveries SET last_error = NULL, is_archived = is_archived OR anonymized.kind <> 'cancellation'
FROM anonymized WHERE deliveries.notice_id = anonymized.id;

-- name: DeleteUserSessions :exec
DELETE FROM sessions WHERE user_id = $1;

-- name: DeleteSignInAttemptsByEmail :exec
DELETE FROM sign_in_attempts WHERE email = $1;

-- name: DeleteAuthorizationCodesByEmail :exec
DELETE FROM authorization_codes WHERE email = $1;

-- name: AnonymizeUser :exec
UPDATE users
SET email = NULL, full_name = $2, phone = '', locale = DEFAULT, role = DEFAULT, deleted_at = $3
WHERE id = $1;
