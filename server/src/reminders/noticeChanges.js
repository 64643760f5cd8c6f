import { isDeepStrictEqual } from 'node:util';
import { FOLLOW_UP_FIELDS } from '@munpae/domain';
import { sql } from 'kysely';
import { queueChangeNotifications } from './changeNotifications.js';
import { clearSplitOrigins, listSplits, mergeReminders, splitReminders } from './merging.js';
import { loadNoticesByAlias } from './notices.js';
import { rescheduleReminders } from './rescheduling.js';
import { lockAllReminders } from './transactions.js';

const REMINDER_FIELDS = [
  ...['applyEnd', 'applyEndTime', 'applicationWindows', ...FOLLOW_UP_FIELDS, 'documentEndTime'],
  ...['withdrawn', 'isHidden', 'isPostponed', 'mergedIntoId', 'aliases'],
];

export const affectsReminders = ({ previous, current }) =>
  REMINDER_FIELDS.some((field) => !isDeepStrictEqual(previous[field], current[field]));

async function filterFollowedChanges(trx, changes) {
  const { rows } = await sql`
    SELECT changed.id FROM unnest(${changes.map(({ current }) => current.id)}::text[]) AS changed (id)
    WHERE EXISTS (SELECT FROM reminders WHERE notice_id = changed.id)`.execute(trx);
  const followedIds = new Set(rows.map(({ id }) => id));
  return changes.filter(({ current }) => followedIds.has(current.id));
}

/**
 * Recomputes reminders and queues change notifications for `changes`, `{ previous, current }` pairs of Notices.
 * `trx` is the publishing transaction, which has already stored the notices and their aliases.
 */
export async function applyNoticeChanges(trx, changes, now) {
  const relevantChanges = changes.filter(affectsReminders);
  if (relevantChanges.length === 0) return;
  await lockAllReminders(trx);
  const followedChanges = await filterFollowedChanges(trx, relevantChanges);
  const loadNotice = async (id) => (await loadNoticesByAlias(trx, [id])).get(id);
  const affectedIds = new Set();

  const changedIds = followedChanges.map(({ current }) => current.id);
  await clearSplitOrigins(trx, changedIds);
  // Splits come first, so that reminders which leave a notice are not told of its changes.
  for (const { noticeId, targetId } of await listSplits(trx)) {
    const change = followedChanges.find(({ current }) => current.id === noticeId);
    const previous = change?.previous ?? (await loadNotice(noticeId));
    await splitReminders(trx, { previous, target: await loadNotice(targetId) }, now);
    affectedIds.add(targetId);
  }
  for (const { previous, current } of followedChanges.filter((change) => !change.current.mergedIntoId)) {
    await queueChangeNotifications(trx, { previous, current, condition: sql`r.notice_id = ${current.id}` }, now);
    affectedIds.add(current.id);
  }
  for (const { previous, current } of followedChanges.filter((change) => change.current.mergedIntoId)) {
    const survivor = await loadNotice(current.mergedIntoId);
    await mergeReminders(trx, { previous, survivor }, now);
    affectedIds.add(survivor.id);
  }
  for (const noticeId of affectedIds) await rescheduleReminders(trx, sql`r.notice_id = ${noticeId}`, now);
}
