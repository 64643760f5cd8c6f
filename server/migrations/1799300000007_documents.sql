-- Up Migration

-- What was read from a notice's PDF; the file itself is not kept. `alias` names the source record that lists the file,
-- and `revision` holds that record's dates at the time. `file_url` is empty if the record lists no PDF.
CREATE TABLE notice_documents (
  alias text COLLATE "C" NOT NULL,
  file_url text NOT NULL,
  file_hash text NOT NULL,
  revision jsonb NOT NULL,
  extraction jsonb NOT NULL,
  stored_at timestamptz(3) NOT NULL,
  PRIMARY KEY (alias, file_url)
);

-- The worker's attempts at each file. `next_attempt_at` is null after a success, and once the worker stops retrying.
CREATE TABLE document_downloads (
  alias text COLLATE "C" NOT NULL,
  file_url text NOT NULL,
  revision jsonb NOT NULL,
  attempt_count integer NOT NULL,
  next_attempt_at timestamptz(3),
  error_code text,
  PRIMARY KEY (alias, file_url)
);
