-- Up Migration

ALTER TABLE users
  ADD rev bigint NOT NULL DEFAULT 0,
  ADD stored_bytes bigint NOT NULL DEFAULT 0,
  ADD push_count bigint NOT NULL DEFAULT 0,
  ADD mark uuid;

CREATE TABLE sync_marks (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  push_number bigint NOT NULL,
  mark uuid NOT NULL UNIQUE,
  PRIMARY KEY (user_id, push_number)
);

-- row_json is text because jsonb refuses NUL and lone surrogates, and because a pull sends it unparsed.
-- The revision index is partial so that the planner never picks it for a look-up by id.
DO $$
DECLARE
  table_name text;
BEGIN
  FOREACH table_name IN ARRAY ARRAY['profile', 'custom_blends', 'pipes', 'cellar_items', 'entries', 'photos'] LOOP
    EXECUTE format(
      'CREATE TABLE %1$I (
         user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
         rev bigint NOT NULL,
         id text COLLATE "C" NOT NULL,
         row_json text NOT NULL,
         PRIMARY KEY (user_id, id)
       );
       CREATE INDEX ON %1$I (user_id, rev) WHERE rev > 0',
      table_name
    );
  END LOOP;
END
$$;
