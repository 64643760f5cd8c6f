-- Up Migration

-- `deadline_date`, `fire_at` and `next_attempt_at` are null while the notice has no date for the reminder's `kind`.
-- `window_id` is only ever the requested window. Existing values stay, because a chosen window cannot be told from a
-- stored default here; the app replaces the latter at its next upload.
-- `rollover_at` is the instant at which a later deadline becomes the effective one.
-- `origins` maps each alias under which the reminder was chosen to the window chosen there, so that a merge can be
-- undone. It is null for a reminder that was chosen only under `notice_id`.
ALTER TABLE reminders
  ADD COLUMN kind text NOT NULL DEFAULT 'APPLICATION',
  ADD COLUMN rollover_at timestamptz(3),
  ADD COLUMN origins jsonb,
  ALTER COLUMN deadline_date DROP NOT NULL,
  ALTER COLUMN fire_at DROP NOT NULL,
  ALTER COLUMN next_attempt_at DROP NOT NULL,
  ADD CONSTRAINT reminders_scheduled_check CHECK (state <> 'SCHEDULED' OR next_attempt_at IS NOT NULL),
  DROP CONSTRAINT reminders_install_id_notice_id_offset_days_key,
  ADD UNIQUE (install_id, notice_id, kind, offset_days);
CREATE INDEX reminders_rollover_index ON reminders (rollover_at) WHERE is_selected AND rollover_at IS NOT NULL;
CREATE INDEX reminders_origins_index ON reminders (notice_id) WHERE is_selected AND origins IS NOT NULL;
