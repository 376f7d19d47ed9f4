-- name: InsertAccessEntry :exec
INSERT INTO access_log (at, action, actor_id, user_id, request_id, institution_id, fraud_report_id, detail)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8);

-- name: InsertReadEntry :exec
INSERT INTO access_log (at, action, actor_id, user_id, request_id, document_id, read_window)
SELECT @at::timestamptz, @action::access_action, @actor_id::uuid, @user_id::uuid, @request_id::uuid, sqlc.narg(document_id)::uuid,
    @read_window::timestamptz
WHERE NOT EXISTS (
    SELECT FROM access_log
    WHERE request_id = @request_id::uuid AND actor_id = @actor_id::uuid AND action = @action::access_action
        AND document_id IS NOT DISTINCT FROM sqlc.narg(document_id)::uuid AND at > @repeats_after::timestamptz
)
ON CONFLICT DO NOTHING;

-- name: InsertEmailChangeEntries :exec
-- Runs before the update, and compares @emails with the stored addresses of @ids.
INSERT INTO access_log (at, action, actor_id, institution_id, detail)
SELECT @at::timestamptz, 'institution_email_changed', sqlc.narg(actor_id)::uuid, institutions.id,
    'from ' || institutions.email || ' to ' || changes.email
FROM (SELECT unnest(@ids::uuid[]) AS id, unnest(@emails::text[]) AS email) changes
JOIN institutions ON institutions.id = changes.id AND institutions.email <> changes.email;

-- name: ListRequestAccessEntries :many
SELECT access_log.id, at, action, actor_id::uuid AS actor_id, actor.full_name AS actor_name, document_id, institution_id
FROM access_log
LEFT JOIN users actor ON actor.id = actor_id AND actor.deleted_at IS NULL
WHERE request_id = @request_id::uuid
ORDER BY access_log.id;

-- name: ExportAccessEntries :many
SELECT access_log.at, access_log.action,
    access_log.actor_id, actor.email AS actor_email, actor.full_name AS actor_name,
    access_log.user_id, subject.email AS user_email,
    access_log.request_id, requests.reference_code, access_log.document_id,
    access_log.institution_id, institutions.name AS institution_name,
    access_log.fraud_report_id, access_log.detail
FROM access_log
LEFT JOIN users actor ON actor.id = access_log.actor_id
LEFT JOIN users subject ON subject.id = access_log.user_id
LEFT JOIN requests ON requests.id = access_log.request_id
LEFT JOIN institutions ON institutions.id = access_log.institution_id
WHERE (sqlc.narg(start_at)::timestamptz IS NULL OR access_log.at >= sqlc.narg(start_at))
    AND (sqlc.narg(end_at)::timestamptz IS NULL OR access_log.at < sqlc.narg(end_at))
    AND (sqlc.narg(person_id)::uuid IS NULL OR access_log.actor_id = sqlc.narg(person_id) OR access_log.user_id = sqlc.narg(person_id))
ORDER BY access_log.at, access_log.id;
