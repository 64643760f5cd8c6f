-- Up Migration

-- A provider's raw rows for one revision of one notice. Never deleted: providers drop closed notices for good.
-- `payload` is json, not jsonb, to keep key order and any escape sequence. `earlier_schedules` holds the dates that
-- the provider has since overwritten in place, newest first.
CREATE TABLE source_records (
  alias text COLLATE "C" PRIMARY KEY,
  source text NOT NULL,
  payload json NOT NULL,
  payload_hash text NOT NULL,
  earlier_schedules json NOT NULL DEFAULT '[]',
  changed_at timestamptz(3) NOT NULL
);

-- Requests sent to a provider's dataset on the Korean date of the latest one, shared by all processes.
CREATE TABLE source_request_counts (
  dataset text PRIMARY KEY,
  request_date date NOT NULL,
  request_count integer NOT NULL
);

-- `finished_at` stays null if the process dies. `error` is set if the run ended without publishing.
CREATE TABLE ingestion_runs (
  id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  started_at timestamptz(3) NOT NULL,
  finished_at timestamptz(3),
  error text,
  sources jsonb NOT NULL DEFAULT '{}',
  published_count integer NOT NULL DEFAULT 0
);
