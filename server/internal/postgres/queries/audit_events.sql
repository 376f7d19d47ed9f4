-- name: InsertAuditEvent :exec
INSERT INTO audit_events (request_id, action, actor_id, institution_id, notice_id, note, response, at, version)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, (SELECT version FROM requests WHERE requests.id = $1));
