-- name: ExportRequests :many
SELECT * FROM submitted_requests WHERE user_id = $1 ORDER BY submitted_at DESC, id DESC;

-- name: ExportInstitutions :many
SELECT * FROM institutions
WHERE institutions.id = ANY (ARRAY(
    SELECT unnest(institution_ids) FROM request_versions JOIN requests ON requests.id = request_id WHERE user_id = $1
))
ORDER BY name_key;

-- name: ExportNotices :many
SELECT notice_states.* FROM notice_states JOIN requests ON requests.id = request_id
WHERE user_id = $1
ORDER BY notice_states.sequence, notice_states.approved_at;

-- name: ExportAuditEvents :many
SELECT audit_events.* FROM audit_events JOIN requests ON requests.id = request_id WHERE user_id = $1 ORDER BY sequence;

-- name: ExportEarlierVersions :many
SELECT request_versions.* FROM request_versions JOIN requests ON requests.id = request_id
WHERE user_id = $1 AND request_versions.version < requests.version
ORDER BY request_versions.version;
