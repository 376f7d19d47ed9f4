-- Names that differ only in marks, such as かき銀行 and かぎ銀行, have one name_key but are different institutions.
-- The server compares the names of one name_key under the institutions' write lock, so no second key is stored.
ALTER TABLE institutions DROP CONSTRAINT institutions_name_key_key;

-- The order of the lists.
CREATE UNIQUE INDEX institutions_by_name ON institutions (name_key, name);
