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
