ALTER TABLE institutions
    ADD keywords text[] NOT NULL DEFAULT '{}',
    -- The keywords folded for search.
    ADD keywords_key text NOT NULL DEFAULT '';
