-- Triggers announce these changes, so that sockets learn of them whichever process made them, including the
-- server's commands. Each payload is a push.envelope.
CREATE FUNCTION announce_session_end() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('live_events', json_build_object(
        'userId', OLD.user_id, 'sessionId', OLD.id, 'sessionEnded', true
    )::text);
    RETURN NULL;
END
$$;

CREATE TRIGGER sessions_announce_end
    AFTER DELETE ON sessions
    FOR EACH ROW EXECUTE FUNCTION announce_session_end();

CREATE FUNCTION announce_user_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('live_events', json_build_object(
        'userId', NEW.id, 'newRole', NEW.role, 'event', json_build_object('type', 'user_changed')
    )::text);
    RETURN NULL;
END
$$;

CREATE TRIGGER users_announce_change
    AFTER UPDATE ON users
    FOR EACH ROW WHEN (NEW.deleted_at IS NULL AND OLD IS DISTINCT FROM NEW)
    EXECUTE FUNCTION announce_user_change();
