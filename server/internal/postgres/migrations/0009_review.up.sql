-- The idempotency key of the claim-next call that opened the request. It has a meaning only while in review.
ALTER TABLE requests ADD COLUMN claim_id uuid;

CREATE INDEX requests_in_review_by_admin ON requests (assigned_admin_id) WHERE status = 'in_review';

CREATE OR REPLACE VIEW queue_items AS
SELECT
    requests.id,
    requests.user_id,
    requests.reference_code,
    requests.requester_name,
    (requester.deleted_at IS NOT NULL)::boolean AS requester_deleted,
    requests.status,
    requests.version,
    cardinality(requests.institution_ids)::integer AS institution_count,
    requests.assigned_admin_id,
    assignee.full_name AS assignee_name,
    requests.submitted_at,
    requests.decided_at,
    coalesce(requests.decided_at, requests.submitted_at)::timestamptz AS queued_at,
    coalesce(requester.email, '')::text AS requester_email
FROM requests
LEFT JOIN users requester ON requester.id = requests.user_id
LEFT JOIN users assignee ON assignee.id = requests.assigned_admin_id
WHERE requests.status <> 'draft';

-- search_text has no space between two Chinese, Japanese or Korean characters, as buildSearchText writes it.
UPDATE requests
SET search_text = regexp_replace(
    search_text, '([\u2E80-\uD7FF\U00020000-\U0003FFFF]) (?=[\u2E80-\uD7FF\U00020000-\U0003FFFF])', '\1', 'g'
)
WHERE search_text ~ '[\u2E80-\uD7FF\U00020000-\U0003FFFF] [\u2E80-\uD7FF\U00020000-\U0003FFFF]';
