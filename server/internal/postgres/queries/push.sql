-- name: PublishLiveEvents :exec
SELECT pg_notify(@channel::text, payload) FROM unnest(@payloads::text[]) AS payload;

-- name: GetSubscriberRole :one
SELECT users.role FROM sessions JOIN users ON users.id = sessions.user_id WHERE sessions.id = $1;

-- name: ListAdminPushTokens :many
SELECT push_token::text FROM session_states
WHERE role = 'admin' AND user_id <> @except_user_id AND push_token IS NOT NULL AND ends_at > @now;

-- name: ListUserPushTokens :many
SELECT push_token::text FROM session_states WHERE user_id = @user_id AND push_token IS NOT NULL AND ends_at > @now;

-- name: ListSessionsByPushToken :many
SELECT id, user_id FROM sessions WHERE push_token = ANY(@tokens::text[]);

-- name: LockPushToken :exec
SELECT pg_advisory_xact_lock(hashtextextended('push_token:' || @token::text, 0));

-- name: ClearPushToken :exec
UPDATE sessions SET push_token = NULL WHERE push_token = @token::text AND id <> @kept_session_id;

-- name: SetPushToken :exec
UPDATE sessions SET push_token = @token::text WHERE id = @session_id;
