-- Up Migration

-- One row. `synced_at` is the highest committed `notices.updated_at`; publication locks this row to serialise itself.
CREATE TABLE dataset (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  synced_at timestamptz(3),
  last_ingest_at timestamptz(3)
);
INSERT INTO dataset DEFAULT VALUES;

-- `updated_at` is the source's last successful run; `error` is null unless its latest run failed.
CREATE TABLE source_statuses (
  source text PRIMARY KEY,
  updated_at timestamptz(3),
  error text
);

-- `content` is the Notice without `updatedAt`. `sequence_number` is the paging order, which updates do not disturb.
CREATE TABLE notices (
  id text PRIMARY KEY,
  sequence_number integer GENERATED ALWAYS AS IDENTITY UNIQUE,
  content jsonb NOT NULL,
  apply_end date NOT NULL,
  updated_at timestamptz(3) NOT NULL
);
CREATE INDEX notices_updated_at_index ON notices (updated_at);

-- Maps every `<source>:<sourceId>` to the surviving notice that holds it.
CREATE TABLE notice_aliases (
  alias text PRIMARY KEY,
  notice_id text NOT NULL REFERENCES notices
);
CREATE INDEX notice_aliases_notice_id_index ON notice_aliases (notice_id);
