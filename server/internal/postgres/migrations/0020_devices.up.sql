CREATE TYPE device_type AS ENUM ('iphone', 'ipad', 'android_phone', 'android_tablet', 'unknown');

ALTER TABLE sessions
    ADD COLUMN device_type device_type NOT NULL DEFAULT 'unknown',
    -- Null in a session that has not been used since this migration.
    ADD COLUMN last_used_at timestamptz,
    -- Applies only while the user is an admin. The default gives existing sessions one whole idle timeout.
    ADD COLUMN idle_expires_at timestamptz NOT NULL DEFAULT now() + interval '12 hours';

-- A session is valid until ends_at.
CREATE VIEW session_states AS
SELECT sessions.id, sessions.user_id, users.role, sessions.device_type, sessions.push_token, sessions.created_at,
    sessions.last_used_at,
    (CASE WHEN users.role = 'admin' THEN least(sessions.expires_at, sessions.idle_expires_at) ELSE sessions.expires_at END)::timestamptz AS ends_at
FROM sessions JOIN users ON users.id = sessions.user_id;

-- Set in an attempt that verifies a new email address for that session's user.
ALTER TABLE sign_in_attempts ADD COLUMN session_id uuid REFERENCES sessions ON DELETE CASCADE;

CREATE INDEX sign_in_attempts_by_session ON sign_in_attempts (session_id) WHERE session_id IS NOT NULL;

-- A user's previous address, kept only until it has been told of the change.
CREATE TABLE email_change_alerts (
    id        uuid PRIMARY KEY,
    user_id   uuid NOT NULL REFERENCES users,
    old_email text NOT NULL
);

CREATE INDEX email_change_alerts_by_user ON email_change_alerts (user_id);
