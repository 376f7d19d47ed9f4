-- In queue order, so that an admin's list of reviews does not scan those of the other admins.
DROP INDEX requests_in_review_by_admin;
CREATE INDEX requests_in_review_by_admin ON requests (assigned_admin_id, coalesce(decided_at, submitted_at), id)
    WHERE status = 'in_review';
