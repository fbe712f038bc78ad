-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE
);

-- One row per address that asked for a code. The address and the code are HMACs under AUTH_SECRET.
CREATE TABLE sign_in_codes (
  email_hash bytea PRIMARY KEY,
  code_hash bytea, -- null once used
  expires_at timestamptz NOT NULL,
  code_try_count integer NOT NULL DEFAULT 0,
  -- Sliding windows, newest first.
  send_times timestamptz[] NOT NULL,
  try_times timestamptz[] NOT NULL DEFAULT '{}'
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  started_at timestamptz NOT NULL DEFAULT now(),
  refreshed_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON sessions (user_id);

-- A refresh issues the next generation. The first use of a generation deletes the earlier ones.
CREATE TABLE token_pairs (
  access_hash bytea PRIMARY KEY,
  refresh_hash bytea NOT NULL UNIQUE,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  generation integer NOT NULL,
  issued_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON token_pairs (session_id, generation);
