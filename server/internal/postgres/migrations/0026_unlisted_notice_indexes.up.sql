-- Deleting a draft checks both foreign keys to requests. Without an index, each check scans the table.
CREATE INDEX unlisted_notices_by_request ON unlisted_notices (request_id);
CREATE INDEX unlisted_notices_by_earlier_request ON unlisted_notices (earlier_request_id) WHERE earlier_request_id IS NOT NULL;
