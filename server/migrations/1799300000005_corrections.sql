-- Up Migration

-- An operator's value for one field of the notice that holds `alias`. `source_value` is what the sources gave then.
CREATE TABLE notice_corrections (
  alias text NOT NULL,
  field text NOT NULL,
  value jsonb NOT NULL,
  source_value jsonb NOT NULL,
  reason text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (alias, field)
);

-- An operator's decision that two records are, or are not, one notice. `aliases` is sorted.
CREATE TABLE record_links (
  aliases text[] PRIMARY KEY CHECK (cardinality(aliases) = 2),
  kind text NOT NULL CHECK (kind IN ('JOIN', 'SEPARATE')),
  reason text NOT NULL,
  created_at timestamptz(3) NOT NULL
);

-- What the latest publication could not decide. `notice_id` is a record's alias if the notice is unpublished.
CREATE TABLE notice_findings (
  notice_id text NOT NULL,
  code text NOT NULL,
  detail text NOT NULL,
  title text,
  url text
);

-- A run of selected sources does not count as the scheduled one.
ALTER TABLE ingestion_runs ADD is_partial boolean NOT NULL DEFAULT false;

-- A source without its key has no status.
DELETE FROM source_statuses WHERE error LIKE 'CONFIG:%';
