import { planReminder } from '@munpae/domain';
import { sql } from 'kysely';
import { loadNoticesByAlias } from './notices.js';
import { runReminderTransaction } from './transactions.js';

const ROLLOVER_BATCH_SIZE = 5000;

const PLAN_INPUTS = sql`r.notice_id, r.kind, r.window_id, r.offset_days, d.reminder_time, r.state, r.deadline_date,
  r.pushed_deadlines, r.rollover_at`;

// The text of a row value compares nulls as equal, and can be hashed for a join.
const PLAN_INPUT_KEY = sql`ROW(${PLAN_INPUTS})::text`;

export const toNullableDate = (timestamp) => (timestamp === null ? null : new Date(timestamp));

/** Returns a stored row as the `previous` of `planReminder`. */
export const toPreviousPlan = (row) => ({ ...row, rolloverAt: row.rolloverAt?.getTime() });

/**
 * Reconciles the selected reminders that match `condition` (over `r`) to `planReminder`.
 * Rows with equal inputs are planned once, so memory and round trips do not grow with the number of installs.
 */
export async function rescheduleReminders(trx, condition, now) {
  const { rows: groups } = await sql`
    SELECT ${PLAN_INPUTS}, ${PLAN_INPUT_KEY} AS input_key
    FROM reminders r JOIN devices d USING (install_id)
    WHERE r.is_selected AND ${condition}
    GROUP BY ${PLAN_INPUTS}`.execute(trx);
  if (groups.length === 0) return;

  const notices = await loadNoticesByAlias(
    trx,
    groups.map(({ noticeId }) => noticeId),
  );
  const plans = groups.map((group) => {
    const plan = planReminder({ ...group, notice: notices.get(group.noticeId), previous: toPreviousPlan(group), now });
    return {
      input_key: group.inputKey,
      deadline_date: plan.deadlineDate,
      fire_at: toNullableDate(plan.fireAt),
      rollover_at: toNullableDate(plan.rolloverAt),
      state: plan.state,
    };
  });
  // A delivery in progress keeps its lease while its deadline holds, or a second worker would send it too.
  const isInProgress = sql`r.attempt_count > 0 AND r.state = p.state AND r.deadline_date = p.deadline_date`;
  await sql`
    UPDATE reminders r
    SET deadline_date = p.deadline_date, fire_at = p.fire_at, rollover_at = p.rollover_at, state = p.state,
      next_attempt_at = CASE WHEN ${isInProgress} THEN greatest(r.next_attempt_at, p.fire_at) ELSE p.fire_at END,
      attempt_count = CASE WHEN ${isInProgress} THEN r.attempt_count ELSE 0 END
    FROM devices d, jsonb_to_recordset(${JSON.stringify(plans)}::jsonb)
      AS p (input_key text, deadline_date date, fire_at timestamptz, rollover_at timestamptz, state text)
    WHERE r.is_selected AND ${condition} AND d.install_id = r.install_id AND ${PLAN_INPUT_KEY} = p.input_key
      AND (r.fire_at, r.rollover_at, r.state) IS DISTINCT FROM (p.fire_at, p.rollover_at, p.state)`.execute(trx);
}

/** Moves each reminder without a chosen window from a deadline that has passed to the next one. */
export async function rollOverReminders(db, now) {
  let rowCount;
  do {
    rowCount = await runReminderTransaction(db, async (trx) => {
      const { rows } = await sql`
        SELECT id FROM reminders WHERE is_selected AND rollover_at <= ${new Date(now)}
        LIMIT ${ROLLOVER_BATCH_SIZE} FOR UPDATE SKIP LOCKED`.execute(trx);
      if (rows.length > 0) await rescheduleReminders(trx, sql`r.id = ANY (${rows.map(({ id }) => id)}::bigint[])`, now);
      return rows.length;
    });
  } while (rowCount === ROLLOVER_BATCH_SIZE);
}
