-- Every search scans the index's whole list of pending entries, which by default grows to 4 MB before it is merged.
ALTER INDEX requests_by_search_text SET (gin_pending_list_limit = 256);
