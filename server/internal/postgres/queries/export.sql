-- name: ExportRequests :many
SELECT * FROM requests WHERE user_id = $1 AND status <> 'draft' ORDER BY submitted_at DESC, id DESC;

-- name: ExportInstitutions :many
SELECT * FROM institutions
WHERE institutions.id = ANY (ARRAY(
    SELECT unnest(requests.institution_ids) FROM requests WHERE requests.user_id = @user_id
    UNION
    SELECT unnest(earlier_versions.institution_ids)
    FROM earlier_versions JOIN requests ON requests.id = request_id
    WHERE requests.user_id = @user_id
))
ORDER BY name_key;

-- name: ExportNotices :many
SELECT notice_states.* FROM notice_states JOIN requests ON requests.id = request_id
WHERE user_id = $1
ORDER BY institution_id;

-- name: ExportAuditEvents :many
SELECT audit_events.* FROM audit_events JOIN requests ON requests.id = request_id WHERE user_id = $1 ORDER BY sequence;

-- name: ExportEarlierVersions :many
SELECT earlier_versions.* FROM earlier_versions JOIN requests ON requests.id = request_id
WHERE user_id = $1
ORDER BY earlier_versions.version;
