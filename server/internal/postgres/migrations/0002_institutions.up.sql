CREATE TYPE institution_category AS ENUM (
    'bank', 'insurer', 'employer', 'government', 'utility', 'school', 'other'
);

CREATE TABLE institutions (
    id              uuid PRIMARY KEY,
    name            text NOT NULL,
    -- The name folded for search. It identifies the institution in an import and orders the lists.
    name_key        text COLLATE "C" NOT NULL UNIQUE,
    category        institution_category NOT NULL,
    email           text NOT NULL,
    reference_label text,
    active          boolean NOT NULL,
    created_by      uuid NOT NULL REFERENCES users,
    updated_at      timestamptz NOT NULL
);
