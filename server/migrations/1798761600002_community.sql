-- Up Migration

-- No column may identify a person: id is random and serves retries alone, and submitted_at is a UTC day.
CREATE TABLE community_wheels (
  id uuid PRIMARY KEY,
  blend_id text NOT NULL,
  flavors jsonb NOT NULL,
  submitted_at date NOT NULL DEFAULT (now() AT TIME ZONE 'UTC')::date
);

-- Running totals, so that a chart reads one row however many wheels its blend has.
CREATE TABLE community_totals (
  blend_id text PRIMARY KEY,
  page_count bigint NOT NULL,
  intensity_sums jsonb NOT NULL -- by note id and by family id
);
