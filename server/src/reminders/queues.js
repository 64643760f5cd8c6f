// The two tables that hold due pushes. A queue says which rows are due, what a claimed row becomes, and how
// outcomes are stored. An outcome is `{ row, state, isPushed?, retryAt?, snapshot? }`.
import {
  createChangeNotification,
  createDeadlineSnapshot,
  createReminderNotification,
  getClosingTimestamp,
  getReminderDeadline,
  hasDeadlinePassed,
  isSuspended,
  REMINDER_KINDS,
} from '@munpae/domain';
import { sql } from 'kysely';

const toRecordset = (records) => sql`jsonb_to_recordset(${JSON.stringify(records)}::jsonb)`;

export const reminderQueue = {
  table: 'reminders',
  pendingCondition: sql`state = 'SCHEDULED'`,
  columns: sql`q.kind, q.offset_days, q.deadline_date`,

  createMessage({ kind, windowId, offsetDays, deadlineDate, locale }, notice, now) {
    const target = { notice, kind, windowId };
    const deadline = getReminderDeadline(target, now);
    if (isSuspended(notice) || deadline?.date !== deadlineDate || hasDeadlinePassed(deadline, now)) return null;
    const expiresAt = new Date(getClosingTimestamp(deadline)).toISOString();
    return { payload: { ...createReminderNotification({ ...target, offsetDays, locale, now }), expiresAt } };
  },

  // A reminder that was cancelled or moved to another deadline during the send keeps its new state.
  saveOutcomes(trx, outcomes) {
    const records = outcomes.map(({ row, state, isPushed = false, retryAt }) => ({
      id: row.id,
      deadline_date: row.deadlineDate,
      state,
      is_pushed: isPushed,
      retry_at: retryAt,
    }));
    const isCurrent = sql`r.state = 'SCHEDULED' AND r.deadline_date = o.deadline_date::date`;
    return sql`
      UPDATE reminders r
      SET state = CASE WHEN ${isCurrent} THEN o.state ELSE r.state END,
        next_attempt_at = coalesce(CASE WHEN ${isCurrent} THEN o.retry_at END, r.next_attempt_at),
        pushed_deadlines = CASE WHEN o.is_pushed THEN r.pushed_deadlines || o.deadline_date ELSE r.pushed_deadlines END
      FROM ${toRecordset(records)} AS o (id bigint, deadline_date text, state text, is_pushed boolean, retry_at timestamptz)
      WHERE r.id = o.id`.execute(trx);
  },
};

export const changeQueue = {
  table: 'change_notifications',
  pendingCondition: sql`next_attempt_at IS NOT NULL`,
  columns: sql`q.known, q.revision, ARRAY(
    SELECT DISTINCT kind FROM reminders
    WHERE install_id = q.install_id AND notice_id = q.notice_id AND is_selected) AS selected_kinds`,

  createMessage({ selectedKinds, windowId, known, locale }, notice, now) {
    const subscription = { notice, kinds: REMINDER_KINDS.filter((kind) => selectedKinds.includes(kind)), windowId };
    const payload = selectedKinds.length > 0 && createChangeNotification({ ...subscription, known, locale, now });
    return payload ? { payload, snapshot: createDeadlineSnapshot(subscription, now) } : null;
  },

  // A change that was published during the send stays pending, and starts from what has just been pushed.
  saveOutcomes(trx, outcomes, now) {
    const records = outcomes.map(({ row, snapshot, retryAt }) => ({
      id: row.id,
      revision: row.revision,
      snapshot,
      retry_at: retryAt,
    }));
    return sql`
      UPDATE change_notifications n
      SET known = coalesce(o.snapshot, n.known), notified = coalesce(o.snapshot, n.notified),
        next_attempt_at = CASE
          WHEN n.next_attempt_at IS NULL THEN NULL
          WHEN n.revision = o.revision THEN o.retry_at
          ELSE ${new Date(now)} END
      FROM ${toRecordset(records)} AS o (id bigint, revision integer, snapshot jsonb, retry_at timestamptz)
      WHERE n.id = o.id`.execute(trx);
  },
};
