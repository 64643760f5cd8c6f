import { createDeadlineSnapshot, detectChange } from '@munpae/domain';
import { sql } from 'kysely';

/**
 * Queues one push about `current` for each PUSH install that has a reminder matching `condition` (over `r`) whose
 * deadline differs between the Notices `previous` and `current`.
 */
export async function queueChangeNotifications(trx, { previous, current, condition }, now) {
  const known = createDeadlineSnapshot({ notice: previous }, now);
  const { rows: targets } = await sql`
    SELECT DISTINCT r.kind, r.window_id FROM reminders r WHERE r.is_selected AND ${condition}`.execute(trx);
  const changedTargets = targets
    .filter(({ kind, windowId }) => detectChange({ notice: current, kinds: [kind], windowId }, known, now))
    .map(({ kind, windowId }) => ({ kind, window_id: windowId ?? '' }));
  if (changedTargets.length === 0) return;
  await sql`
    INSERT INTO change_notifications AS n (install_id, notice_id, window_id, known, next_attempt_at)
    SELECT DISTINCT ON (r.install_id)
      r.install_id, ${current.id}, r.window_id, ${JSON.stringify(known)}::jsonb, ${new Date(now)}::timestamptz
    FROM reminders r
    JOIN devices d USING (install_id)
    JOIN jsonb_to_recordset(${JSON.stringify(changedTargets)}::jsonb) AS c (kind text, window_id text)
      ON (c.kind, c.window_id) = (r.kind, coalesce(r.window_id, ''))
    WHERE r.is_selected AND d.channel = 'PUSH' AND ${condition}
    ORDER BY r.install_id, r.window_id, r.offset_days DESC
    ON CONFLICT (install_id, notice_id) DO UPDATE
    SET window_id = excluded.window_id, revision = n.revision + 1, attempt_count = 0,
      known = CASE WHEN n.next_attempt_at IS NULL THEN excluded.known ELSE n.known END,
      next_attempt_at = coalesce(n.next_attempt_at, excluded.next_attempt_at)`.execute(trx);
}

/** Like `queueChangeNotifications` for two different notices. What was pushed or is pending for `previous` carries over. */
export async function transferChangeNotifications(trx, { previous, current, condition }, now) {
  await sql`
    INSERT INTO change_notifications AS n (install_id, notice_id, window_id, known, notified, next_attempt_at)
    SELECT install_id, ${current.id}, window_id, known, notified, next_attempt_at FROM change_notifications
    WHERE notice_id = ${previous.id}
      AND install_id IN (SELECT r.install_id FROM reminders r WHERE r.is_selected AND ${condition})
    ON CONFLICT (install_id, notice_id) DO UPDATE
    SET window_id = excluded.window_id, known = excluded.known, notified = excluded.notified,
      next_attempt_at = excluded.next_attempt_at, revision = n.revision + 1, attempt_count = 0`.execute(trx);
  await queueChangeNotifications(trx, { previous, current, condition }, now);
}
