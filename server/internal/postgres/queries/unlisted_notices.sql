-- name: SupersedeUnlistedNotices :many
UPDATE unlisted_notices earlier SET superseded_at = @now::timestamptz
FROM unlisted_notices later
WHERE later.move_id = @move_id AND later.superseded_at IS NULL AND earlier.superseded_at IS NULL
    AND earlier.user_id = later.user_id AND earlier.name_key = later.name_key AND earlier.move_id <> later.move_id
RETURNING earlier.request_id;

-- name: CorrectUnlistedNotices :exec
UPDATE unlisted_notices
SET earlier_request_id = CASE WHEN num_nonnulls(shared_at, sorted_at, earlier_request_id) > 0 THEN request_id END,
    request_id = @request_id, sorted_at = NULL, superseded_at = NULL
WHERE move_id = @move_id;

-- name: InsertUnlistedNotices :exec
INSERT INTO unlisted_notices (user_id, move_id, request_id, institution_name, name_key, approved_at)
SELECT @user_id::uuid, @move_id::uuid, @request_id::uuid, unnest(@names::text[]), md5(unnest(@folded_names::text[]))::uuid,
    @now::timestamptz
ON CONFLICT (move_id, name_key) DO UPDATE SET superseded_at = NULL;

-- name: GetUnlistedNoticeState :one
SELECT * FROM unlisted_notice_states WHERE id = $1;

-- name: FindUnlistedNoticeByToken :one
SELECT * FROM unlisted_notice_states WHERE token_hash = $1;

-- name: IssueUnlistedLink :exec
UPDATE unlisted_notices
SET token_hash = @token_hash, token_expires_at = @token_expires_at::timestamptz, shared_at = @now::timestamptz
WHERE id = @id;

-- name: SetUnlistedNoticeSortedAt :exec
UPDATE unlisted_notices SET sorted_at = @sorted_at WHERE id = @id;

-- name: AnonymizeUnlistedNotices :exec
-- The row stays, so that its link is reported as expired and not as unknown.
UPDATE unlisted_notices SET institution_name = '', name_key = id, token_expires_at = NULL WHERE user_id = $1;
