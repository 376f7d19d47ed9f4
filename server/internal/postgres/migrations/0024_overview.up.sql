-- The overview reads one range of each of these indexes. A rejection always has a reject_reason, and an approval none.
CREATE INDEX request_versions_by_submission_time ON request_versions (submitted_at);
CREATE INDEX request_versions_by_decision_time ON request_versions (decided_at) INCLUDE (submitted_at, reject_reason)
    WHERE decided_at IS NOT NULL;

-- The notices that reached their institution, and that it either answered or could still answer.
CREATE INDEX notices_expecting_response ON notices (token_expires_at) INCLUDE (institution_id, response)
    WHERE is_accepted AND kind <> 'cancellation'
        AND (response IS NOT NULL OR superseded_at IS NULL AND cancelled_at IS NULL AND NOT requester_deleted);

-- When the first request of the move that has this name was approved.
ALTER TABLE unlisted_notices ADD approved_at timestamptz;
UPDATE unlisted_notices SET approved_at = requests.decided_at FROM requests WHERE requests.id = request_id;
ALTER TABLE unlisted_notices ALTER approved_at SET NOT NULL;

CREATE INDEX unlisted_notices_by_approval_time ON unlisted_notices (approved_at);
