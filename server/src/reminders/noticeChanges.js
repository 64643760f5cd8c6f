import { isDeepStrictEqual } from 'node:util';
import { createDeadlineSnapshot, FINAL_WINDOW_ID, getChangeKind, resolveWindowId } from '@munpae/domain';
import { sql } from 'kysely';
import { loadNoticesByAlias } from './notices.js';
import { rescheduleReminders } from './rescheduling.js';
import { lockAllReminders } from './transactions.js';

const DEADLINE_FIELDS = ['applyEnd', 'applyEndTime', 'applicationWindows', 'withdrawn', 'mergedIntoId'];

export const affectsReminders = ({ previous, current }) =>
  DEADLINE_FIELDS.some((field) => !isDeepStrictEqual(previous[field], current[field]));

const selectOwnReminders = (noticeId) =>
  sql`SELECT own.window_id FROM reminders own
      WHERE own.install_id = r.install_id AND own.notice_id = ${noticeId} AND own.is_selected`;

/** Queues one push for each PUSH install whose effective deadline differs between `previous` and `current`. */
async function queueChangeNotifications(trx, { previous, current, condition = sql`true` }, now) {
  const windowIds = [null, FINAL_WINDOW_ID, ...previous.applicationWindows.map(({ id }) => id)];
  const changes = windowIds.flatMap((windowId) => {
    const known = createDeadlineSnapshot(previous, windowId, now);
    if (!getChangeKind(known, createDeadlineSnapshot(current, windowId, now), now)) return [];
    return [{ old_window_id: windowId ?? '', window_id: resolveWindowId(current, windowId, now), known }];
  });
  if (changes.length === 0) return;
  await sql`
    INSERT INTO change_notifications AS n (install_id, notice_id, window_id, known, next_attempt_at)
    SELECT DISTINCT ON (r.install_id) r.install_id, ${current.id}, c.window_id, c.known, ${new Date(now)}::timestamptz
    FROM reminders r
    JOIN devices d USING (install_id)
    JOIN jsonb_to_recordset(${JSON.stringify(changes)}::jsonb) AS c (old_window_id text, window_id text, known jsonb)
      ON c.old_window_id = coalesce(r.window_id, '')
    WHERE r.notice_id = ${previous.id} AND r.is_selected AND d.channel = 'PUSH' AND ${condition}
    ORDER BY r.install_id, r.offset_days DESC
    ON CONFLICT (install_id, notice_id) DO UPDATE
    SET window_id = excluded.window_id, revision = n.revision + 1, attempt_count = 0,
      known = CASE WHEN n.next_attempt_at IS NULL THEN excluded.known ELSE n.known END,
      next_attempt_at = coalesce(n.next_attempt_at, excluded.next_attempt_at)`.execute(trx);
}

/** Where an install has the same offset on both notices, keeps one row: a selected one, preferably the survivor's. */
async function removeDuplicateReminders(trx, mergedId, survivorId) {
  await sql`
    WITH pairs AS (
      SELECT CASE WHEN m.is_selected AND NOT s.is_selected THEN ARRAY[m.id, s.id] ELSE ARRAY[s.id, m.id] END AS ids,
        m.pushed_deadlines || s.pushed_deadlines AS pushed_deadlines
      FROM reminders m JOIN reminders s USING (install_id, offset_days)
      WHERE m.notice_id = ${mergedId} AND s.notice_id = ${survivorId}
    ), kept AS (
      UPDATE reminders SET pushed_deadlines = pairs.pushed_deadlines FROM pairs WHERE id = pairs.ids[1]
    )
    DELETE FROM reminders USING pairs WHERE id = pairs.ids[2]`.execute(trx);
}

// An install that follows both notices already knows the survivor's deadline, and keeps its window there.
async function moveReminders(trx, previous, survivor, now) {
  await sql`
    UPDATE change_notifications n SET notice_id = ${survivor.id}
    WHERE notice_id = ${previous.id} AND NOT EXISTS (
      SELECT FROM change_notifications WHERE install_id = n.install_id AND notice_id = ${survivor.id})`.execute(trx);
  const condition = sql`NOT EXISTS (${selectOwnReminders(survivor.id)})`;
  await queueChangeNotifications(trx, { previous, current: survivor, condition }, now);
  await removeDuplicateReminders(trx, previous.id, survivor.id);
  await sql`
    UPDATE reminders r
    SET notice_id = ${survivor.id},
      window_id = CASE WHEN ${condition} THEN r.window_id ELSE (${selectOwnReminders(survivor.id)} LIMIT 1) END
    WHERE r.notice_id = ${previous.id}`.execute(trx);
}

/**
 * Recomputes reminders and queues change notifications for `changes`, `{ previous, current }` pairs of Notices.
 * `trx` is the publishing transaction, which has already stored the notices and their aliases.
 */
export async function applyNoticeChanges(trx, changes, now) {
  const relevantChanges = changes.filter(affectsReminders);
  if (relevantChanges.length === 0) return;
  await lockAllReminders(trx);

  for (const { previous, current } of relevantChanges.filter((change) => !change.current.mergedIntoId)) {
    await queueChangeNotifications(trx, { previous, current }, now);
    await rescheduleReminders(trx, sql`r.notice_id = ${current.id}`, now);
  }
  for (const { previous, current } of relevantChanges.filter((change) => change.current.mergedIntoId)) {
    const survivor = (await loadNoticesByAlias(trx, [current.mergedIntoId])).get(current.mergedIntoId);
    await moveReminders(trx, previous, survivor, now);
    await rescheduleReminders(trx, sql`r.notice_id = ${survivor.id}`, now);
  }
}
