-- The moves that have no open request and whose documents retention has not erased. The retention job reads only
-- the rows that are due, so its cost does not grow with requests. move_id is the id of the move's first request.
CREATE TABLE settled_moves (
    move_id    uuid NOT NULL,
    -- The time of the move's last decision or withdrawal.
    settled_at timestamptz NOT NULL
);

-- A withdrawn request has no decided_at. Its updated_at is never earlier than the withdrawal.
INSERT INTO settled_moves
SELECT move_id, max(coalesce(decided_at, updated_at)) AS settled_at FROM requests
WHERE status <> 'draft'
GROUP BY move_id
HAVING bool_and(status IN ('approved', 'rejected', 'withdrawn'))
ORDER BY settled_at;

ALTER TABLE settled_moves ADD PRIMARY KEY (move_id), ADD FOREIGN KEY (move_id) REFERENCES requests;
CREATE INDEX settled_moves_by_time ON settled_moves (settled_at);
ANALYZE settled_moves;

-- A user has one open request at most, so the request that changes determines the state of its move.
CREATE FUNCTION update_settled_moves() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF NEW.status IN ('approved', 'rejected', 'withdrawn') THEN
        INSERT INTO settled_moves VALUES (NEW.move_id, NEW.updated_at)
        ON CONFLICT (move_id) DO UPDATE SET settled_at = excluded.settled_at;
    ELSE
        DELETE FROM settled_moves WHERE move_id = NEW.move_id;
    END IF;
    RETURN NULL;
END
$$;

CREATE TRIGGER requests_update_settled_moves
    AFTER UPDATE OF status ON requests
    FOR EACH ROW WHEN (OLD.status <> NEW.status) EXECUTE FUNCTION update_settled_moves();

-- The moves with a queued email that is to carry their documents.
CREATE VIEW queued_attachment_moves AS
SELECT requests.move_id FROM requests
JOIN notices ON notices.request_id = requests.id
JOIN deliveries ON deliveries.notice_id = notices.id
WHERE deliveries.status = 'queued' AND deliveries.attach_documents;

ALTER TYPE audit_action ADD VALUE 'documents_erased';
