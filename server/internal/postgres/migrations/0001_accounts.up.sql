CREATE TYPE user_role AS ENUM ('user', 'admin');

CREATE TABLE users (
    id         uuid PRIMARY KEY,
    -- Lower case. Null after deletion, so that the address can register again.
    email      text UNIQUE,
    full_name  text NOT NULL DEFAULT '',
    phone      text NOT NULL DEFAULT '',
    locale     text NOT NULL DEFAULT 'en',
    role       user_role NOT NULL DEFAULT 'user',
    created_at timestamptz NOT NULL,
    deleted_at timestamptz,
    CHECK ((email IS NULL) = (deleted_at IS NOT NULL))
);

CREATE INDEX users_admins ON users (id) WHERE role = 'admin';

CREATE TABLE sessions (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users,
    push_token text UNIQUE,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE INDEX sessions_by_user ON sessions (user_id);
CREATE INDEX sessions_by_expiry ON sessions (expires_at);

-- One run of the hosted page, which the app's state and PKCE challenge identify, for one email address.
CREATE TABLE sign_in_attempts (
    id                uuid PRIMARY KEY,
    code_challenge    text NOT NULL,
    state             text NOT NULL,
    email             text NOT NULL,
    wrong_entry_count integer NOT NULL DEFAULT 0,
    expires_at        timestamptz NOT NULL,
    UNIQUE (code_challenge, state, email)
);

CREATE INDEX sign_in_attempts_by_email ON sign_in_attempts (email);

CREATE TABLE verification_codes (
    attempt_id uuid NOT NULL REFERENCES sign_in_attempts ON DELETE CASCADE,
    -- Orders codes that share a timestamp.
    sequence   bigint GENERATED ALWAYS AS IDENTITY,
    code_hmac  bytea NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (attempt_id, sequence)
);

CREATE TABLE authorization_codes (
    code_hmac      bytea PRIMARY KEY,
    code_challenge text NOT NULL,
    email          text NOT NULL,
    locale         text NOT NULL,
    expires_at     timestamptz NOT NULL
);

-- One row per counted event, until it leaves its limit's window. The key is an HMAC of the limit's name and
-- subject, so the table holds no email or IP address.
CREATE TABLE rate_limit_events (
    id         bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    key        bytea NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE INDEX rate_limit_events_by_key ON rate_limit_events (key, expires_at);
