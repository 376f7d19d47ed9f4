-- The notice's institution_id, copied when the delivery first fails. With it, the failed list is counted and filtered by
-- institution from deliveries_needing_attention alone.
ALTER TABLE deliveries ADD failed_institution_id uuid;

UPDATE deliveries SET failed_institution_id = (SELECT institution_id FROM notices WHERE notices.id = notice_id)
WHERE status = 'failed';

CREATE FUNCTION set_failed_institution_id() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.failed_institution_id := (SELECT institution_id FROM notices WHERE id = NEW.notice_id);
    RETURN NEW;
END
$$;

CREATE TRIGGER deliveries_set_failed_institution_id
    BEFORE INSERT OR UPDATE OF status ON deliveries
    FOR EACH ROW WHEN (NEW.status = 'failed' AND NEW.failed_institution_id IS NULL)
    EXECUTE FUNCTION set_failed_institution_id();

DROP INDEX deliveries_needing_attention;
CREATE INDEX deliveries_needing_attention ON deliveries (updated_at, notice_id) INCLUDE (failed_institution_id)
    WHERE status = 'failed' AND NOT is_archived;
