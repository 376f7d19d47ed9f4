-- name: ListUserRequestIDs :many
SELECT id FROM requests WHERE user_id = $1 AND status <> 'draft' ORDER BY submitted_at DESC, id DESC;

-- name: ListDetailRequests :many
-- In this and the following queries, the subquery hides the array's length from the planner, which would otherwise plan each call anew.
SELECT * FROM submitted_requests WHERE id = ANY ((SELECT @ids::uuid[])::uuid[]);

-- name: ListDetailEarlierVersions :many
SELECT request_versions.* FROM requests
JOIN request_versions ON request_id = requests.id AND request_versions.version < requests.version
WHERE requests.id = ANY ((SELECT @request_ids::uuid[])::uuid[])
ORDER BY request_versions.version;

-- name: ListDetailAuditEvents :many
SELECT * FROM audit_events WHERE request_id = ANY ((SELECT @request_ids::uuid[])::uuid[]);

-- name: ListInstitutionsByID :many
SELECT * FROM institutions WHERE id = ANY ((SELECT @ids::uuid[])::uuid[]);

-- name: ListDocumentsByID :many
SELECT * FROM documents WHERE id = ANY ((SELECT @ids::uuid[])::uuid[]);

-- name: ListDetailNotices :many
SELECT notice_states.*, requests.move_id FROM notice_states JOIN requests ON requests.id = notice_states.request_id
WHERE requests.move_id = ANY ((SELECT @move_ids::uuid[])::uuid[]);

-- name: ListDetailUnlistedNotices :many
SELECT * FROM unlisted_notice_states
WHERE move_id = ANY ((SELECT @move_ids::uuid[])::uuid[]) AND institution_name <> ''
ORDER BY lower(institution_name), id;
