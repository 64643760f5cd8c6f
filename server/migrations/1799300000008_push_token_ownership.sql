-- Up Migration

-- `rejected_push_token` can be registered again some time after `token_rejected_at`, or at once if that is null.
ALTER TABLE devices ADD COLUMN token_rejected_at timestamptz(3);
UPDATE devices SET rejected_push_token = NULL WHERE push_token IS NOT NULL AND rejected_push_token IS NOT NULL;

-- A token belongs to the install that was seen last.
UPDATE devices SET push_token = NULL, rejected_push_token = NULL, channel = 'LOCAL'
WHERE install_id IN (
  SELECT install_id FROM (
    SELECT install_id, row_number() OVER (
      PARTITION BY coalesce(push_token, rejected_push_token) ORDER BY last_seen_at DESC, install_id) AS position
    FROM devices WHERE coalesce(push_token, rejected_push_token) IS NOT NULL
  ) holders WHERE position > 1);

-- A token can exceed the size of an index entry.
CREATE UNIQUE INDEX devices_token_index ON devices (md5(coalesce(push_token, rejected_push_token)));
