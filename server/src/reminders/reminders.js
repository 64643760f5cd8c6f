import { APPLICATION_KIND, getReminderDeadline, getReminderId } from '@munpae/domain';
import { lockDevice } from './devices.js';
import { UPSERTED_ORIGINS } from './merging.js';
import { loadNoticesByAlias } from './notices.js';
import { IS_TOKEN_UNVERIFIED } from './pushTokens.js';
import { getOriginAlias, planRequestedReminder } from './requests.js';
import { toNullableDate, toPreviousPlan } from './rescheduling.js';

function getNotifiedDeadline(notified, kind) {
  if (!notified || !(notified.choice?.kinds ?? [APPLICATION_KIND]).includes(kind)) return null;
  const deadline = kind === APPLICATION_KIND ? notified : getReminderDeadline({ notice: notified.schedule, kind });
  return deadline?.date ?? null;
}

/** Returns the API's Reminder for a row of `selectReminders`. */
export function toReminder({ notified, changeAttemptAt, ...row }, hasGateway) {
  const channel = hasGateway ? row.channel : 'LOCAL';
  return {
    ...row,
    id: getReminderId(row),
    fireAt: row.fireAt?.toISOString() ?? null,
    noticeUpdatedAt: row.noticeUpdatedAt.toISOString(),
    channel,
    notifiedDeadline: getNotifiedDeadline(notified, row.kind),
    notifiedSnapshot: notified,
    isChangePending: channel === 'PUSH' && changeAttemptAt !== null,
  };
}

const selectReminders = (db, installId) =>
  db
    .selectFrom('reminders as r')
    .innerJoin('devices as d', 'd.installId', 'r.installId')
    .innerJoin('notices', 'notices.id', 'r.noticeId')
    .leftJoin('changeNotifications as c', (join) =>
      join.onRef('c.installId', '=', 'r.installId').onRef('c.noticeId', '=', 'r.noticeId'),
    )
    .select([
      'r.installId',
      'r.noticeId',
      'r.kind',
      'r.offsetDays',
      'r.windowId',
      'r.deadlineDate',
      'r.fireAt',
      'r.state',
    ])
    .select(['r.isSelected', 'r.pushedDeadlines', 'd.channel', 'notices.updatedAt as noticeUpdatedAt'])
    .select(['c.notified', 'c.nextAttemptAt as changeAttemptAt', IS_TOKEN_UNVERIFIED.as('isTokenUnverified')])
    .where('r.installId', '=', installId);

/** Returns the install's Reminders in every state, earliest first. */
export async function listReminders(db, { installId, hasGateway }) {
  const rows = await selectReminders(db, installId).orderBy('r.fireAt').orderBy('r.id').execute();
  return rows.map((row) => toReminder(row, hasGateway));
}

/** Creates or updates the reminder of `request`, the body of `PUT /reminders`, and returns the Reminder. */
export async function saveReminder(trx, { installId, request, hasGateway, now }) {
  const { reminderTime } = await lockDevice(trx, installId, now);
  const notice = (await loadNoticesByAlias(trx, [request.noticeId])).get(request.noticeId);
  const ownReminders = trx.selectFrom('reminders').where('installId', '=', installId);
  const existing = await ownReminders
    .selectAll()
    .where('noticeId', '=', notice?.id ?? request.noticeId)
    .where('kind', '=', request.kind ?? APPLICATION_KIND)
    .where('offsetDays', '=', request.offsetDays)
    .forUpdate()
    .executeTakeFirst();
  const plan = planRequestedReminder({
    request,
    notice,
    existing: existing && toPreviousPlan(existing),
    reminderTime,
    states: (await ownReminders.select('state').execute()).map(({ state }) => state),
    now,
  });

  const fireAt = toNullableDate(plan.fireAt);
  const choice = { windowId: plan.windowId, isSelected: true, rolloverAt: toNullableDate(plan.rolloverAt) };
  const values = { ...plan, ...choice, installId, fireAt, nextAttemptAt: fireAt, attemptCount: 0 };
  const originAlias = getOriginAlias(request, notice);
  const origins = originAlias === notice.id ? null : JSON.stringify({ [originAlias]: plan.windowId });
  // A repeated request must not release the lease of a delivery in progress.
  const isUnchanged = existing?.state === plan.state && existing.fireAt?.getTime() === plan.fireAt;
  const update = { ...(isUnchanged ? choice : values), origins: UPSERTED_ORIGINS };
  const { id } = await trx
    .insertInto('reminders')
    .values({ ...values, origins })
    .onConflict((conflict) => conflict.columns(['installId', 'noticeId', 'kind', 'offsetDays']).doUpdateSet(update))
    .returning('id')
    .executeTakeFirstOrThrow();
  // A pending change concerns the window that the user has just left.
  await trx
    .updateTable('changeNotifications')
    .set({ nextAttemptAt: null })
    .where('installId', '=', installId)
    .where('noticeId', '=', plan.noticeId)
    .where('windowId', 'is distinct from', plan.windowId)
    .execute();
  return toReminder(await selectReminders(trx, installId).where('r.id', '=', id).executeTakeFirstOrThrow(), hasGateway);
}

/** Deselects a reminder, if the install has it. `noticeId` may be an alias. One that was delivered stays SENT. */
export const cancelReminder = (trx, { installId, noticeId, kind, offsetDays }) =>
  trx
    .updateTable('reminders')
    .set((builder) => ({
      isSelected: false,
      state: builder.case().when('state', '=', 'SENT').then('SENT').else('CANCELLED').end(),
    }))
    .where('installId', '=', installId)
    .where('noticeId', '=', trx.selectFrom('noticeAliases').select('noticeId').where('alias', '=', noticeId))
    .where('kind', '=', kind)
    .where('offsetDays', '=', offsetDays)
    .execute();
