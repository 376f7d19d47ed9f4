CREATE TABLE worklist_links (
    token_hash bytea PRIMARY KEY,
    institution_id uuid NOT NULL REFERENCES institutions ON DELETE CASCADE,
    recipient_email text NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE INDEX worklist_links_by_institution ON worklist_links (institution_id);

-- Deleting the links keeps them closed if the address is later changed back.
CREATE FUNCTION delete_worklist_links() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM worklist_links WHERE institution_id = NEW.id;
    RETURN NULL;
END
$$;

CREATE TRIGGER institutions_email_changed AFTER UPDATE OF email ON institutions
FOR EACH ROW WHEN (OLD.email <> NEW.email) EXECUTE FUNCTION delete_worklist_links();

-- The token_hash under which the institution acknowledged a cancellation or reported fraud, neither of which sets
-- response. It stops matching when the link is closed or goes to another address.
ALTER TABLE notices ADD COLUMN acknowledged_token_hash bytea;

UPDATE notices SET acknowledged_token_hash = notices.token_hash
FROM fraud_reports WHERE fraud_reports.token_hash = notices.token_hash;

-- The notices that a worklist lists until token_expires_at: the current ones and the cancellations.
CREATE VIEW worklist_entries AS
SELECT id, institution_id, recipient_email, token_expires_at,
    (response IS NOT NULL OR acknowledged_token_hash IS NOT DISTINCT FROM token_hash)::boolean AS is_answered
FROM notices
WHERE token_hash IS NOT NULL AND is_accepted AND superseded_at IS NULL
    AND (kind = 'cancellation' OR (cancelled_at IS NULL AND NOT requester_deleted));

-- One index per value of is_answered, so that a count reads no table row.
CREATE INDEX notices_unanswered ON notices (institution_id, recipient_email, token_expires_at, id)
WHERE token_hash IS NOT NULL AND is_accepted AND superseded_at IS NULL
    AND (kind = 'cancellation' OR (cancelled_at IS NULL AND NOT requester_deleted))
    AND NOT (response IS NOT NULL OR acknowledged_token_hash IS NOT DISTINCT FROM token_hash);

CREATE INDEX notices_answered ON notices (institution_id, recipient_email, token_expires_at, id)
WHERE token_hash IS NOT NULL AND is_accepted AND superseded_at IS NULL
    AND (kind = 'cancellation' OR (cancelled_at IS NULL AND NOT requester_deleted))
    AND (response IS NOT NULL OR acknowledged_token_hash IS NOT DISTINCT FROM token_hash);
