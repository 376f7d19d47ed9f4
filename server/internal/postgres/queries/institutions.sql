-- name: GetInstitution :one
SELECT * FROM institutions WHERE id = $1;

-- name: ListActiveInstitutions :many
SELECT id, name, name_key, category, reference_label, resolved_reference_label, keywords
FROM institutions
WHERE active AND (name_key, name) > (@after_name_key::text, @after_name::text)
ORDER BY name_key, name
LIMIT @row_limit;

-- name: SearchInstitutions :many
SELECT * FROM institutions
WHERE (name_key, name) > (@after_name_key::text, @after_name::text)
  AND NOT EXISTS (
    SELECT 1 FROM unnest(@words::text[]) AS word WHERE strpos(concat_ws(' ', name_key, email, category, keywords_key), word) = 0
  )
ORDER BY name_key, name
LIMIT @row_limit;

-- name: InsertInstitution :one
INSERT INTO institutions (id, name, name_key, category, email, reference_label, active, created_by, updated_at, keywords, keywords_key)
VALUES (gen_random_uuid(), $1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
RETURNING *;

-- name: UpdateInstitution :one
UPDATE institutions
SET name = $2, name_key = $3, category = $4, email = $5, reference_label = $6, active = $7, updated_at = $8,
    keywords = $9, keywords_key = $10
WHERE id = $1
RETURNING *;

-- name: LockInstitutionsForWrite :exec
-- Excludes other writers of institutions, and no reader.
SELECT pg_advisory_xact_lock(hashtextextended('institutions', 0));

-- name: ListInstitutionsByNameKey :many
SELECT * FROM institutions WHERE name_key = ANY(@name_keys::text[]) ORDER BY name_key, name;

-- name: UpsertInstitutions :exec
INSERT INTO institutions (id, name, name_key, category, email, active, created_by, updated_at)
SELECT unnest(@ids::uuid[]), unnest(@names::text[]), unnest(@name_keys::text[]),
       unnest(@categories::text[])::institution_category, unnest(@emails::text[]), true, sqlc.narg(created_by)::uuid, @now::timestamptz
ON CONFLICT (id) DO UPDATE
SET name = excluded.name, category = excluded.category, email = excluded.email, updated_at = excluded.updated_at;
