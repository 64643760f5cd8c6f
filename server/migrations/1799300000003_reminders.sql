-- Up Migration

-- `channel` is PUSH while the server has a gateway and the device has a token and notifications enabled.
-- `rejected_push_token` keeps a device from registering a token that the gateway reported as invalid.
CREATE TABLE devices (
  install_id uuid PRIMARY KEY,
  push_token text,
  rejected_push_token text,
  channel text NOT NULL DEFAULT 'LOCAL' CHECK (channel IN ('LOCAL', 'PUSH')),
  notifications_enabled boolean NOT NULL DEFAULT true,
  reminder_time text NOT NULL,
  default_offsets smallint[] NOT NULL DEFAULT '{}',
  locale text NOT NULL DEFAULT 'ko',
  last_seen_at timestamptz(3) NOT NULL
);

-- `is_selected` is the user's choice; it outlives `state`, so that a later deadline can schedule the reminder again.
-- `next_attempt_at` is `fire_at`, then the end of a worker's lease, then the time of a retry.
-- `pushed_deadlines` lists the deadline dates for which the reminder was pushed.
CREATE TABLE reminders (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  install_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
  notice_id text NOT NULL REFERENCES notices,
  offset_days smallint NOT NULL,
  window_id text,
  is_selected boolean NOT NULL DEFAULT true,
  deadline_date date NOT NULL,
  fire_at timestamptz(3) NOT NULL,
  state text NOT NULL CHECK (state IN ('SCHEDULED', 'SENT', 'CANCELLED', 'FAILED')),
  next_attempt_at timestamptz(3) NOT NULL,
  attempt_count smallint NOT NULL DEFAULT 0,
  pushed_deadlines text[] NOT NULL DEFAULT '{}',
  UNIQUE (install_id, notice_id, offset_days)
);
CREATE INDEX reminders_due_index ON reminders (next_attempt_at) WHERE state = 'SCHEDULED';
CREATE INDEX reminders_notice_id_index ON reminders (notice_id);

-- One row per install and notice, so changes that follow each other collapse and cannot arrive out of order.
-- A push is pending while `next_attempt_at` is set. `known` and `notified` are deadline snapshots: the one that the
-- user had before the pending change, and the one that was last pushed. `revision` counts the changes.
CREATE TABLE change_notifications (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  install_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
  notice_id text NOT NULL REFERENCES notices,
  window_id text,
  known jsonb NOT NULL,
  notified jsonb,
  revision integer NOT NULL DEFAULT 1,
  next_attempt_at timestamptz(3),
  attempt_count smallint NOT NULL DEFAULT 0,
  UNIQUE (install_id, notice_id)
);
CREATE INDEX change_notifications_due_index ON change_notifications (next_attempt_at) WHERE next_attempt_at IS NOT NULL;
