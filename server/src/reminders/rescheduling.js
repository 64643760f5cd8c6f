import { planReminder } from '@munpae/domain';
import { sql } from 'kysely';
import { loadNoticesByAlias } from './notices.js';

/**
 * Reconciles the selected reminders that match `condition` (over `r`) to `planReminder`.
 * Rows with equal inputs are planned once, so memory and round trips do not grow with the number of installs.
 */
export async function rescheduleReminders(trx, condition, now) {
  const { rows: groups } = await sql`
    SELECT DISTINCT r.notice_id, r.window_id, r.offset_days, d.reminder_time, r.state, r.deadline_date, r.pushed_deadlines
    FROM reminders r JOIN devices d USING (install_id)
    WHERE r.is_selected AND ${condition}`.execute(trx);
  if (groups.length === 0) return;

  const notices = await loadNoticesByAlias(
    trx,
    groups.map(({ noticeId }) => noticeId),
  );
  const plans = groups.map((group) => {
    const plan = planReminder({ ...group, notice: notices.get(group.noticeId), previous: group, now });
    return {
      notice_id: group.noticeId,
      offset_days: group.offsetDays,
      reminder_time: group.reminderTime,
      pushed_deadlines: group.pushedDeadlines,
      old_window_id: group.windowId ?? '',
      old_deadline_date: group.deadlineDate,
      old_state: group.state,
      window_id: plan.windowId,
      deadline_date: plan.deadlineDate,
      fire_at: new Date(plan.fireAt),
      state: plan.state,
    };
  });
  // A delivery in progress keeps its lease while its deadline holds, or a second worker would send it too.
  const isInProgress = sql`r.attempt_count > 0 AND r.state = p.state AND r.deadline_date = p.deadline_date`;
  await sql`
    UPDATE reminders r
    SET window_id = p.window_id, deadline_date = p.deadline_date, fire_at = p.fire_at, state = p.state,
      next_attempt_at = CASE WHEN ${isInProgress} THEN greatest(r.next_attempt_at, p.fire_at) ELSE p.fire_at END,
      attempt_count = CASE WHEN ${isInProgress} THEN r.attempt_count ELSE 0 END
    FROM devices d, jsonb_to_recordset(${JSON.stringify(plans)}::jsonb) AS p (
      notice_id text, offset_days smallint, reminder_time text, pushed_deadlines text[], old_window_id text,
      old_deadline_date date, old_state text, window_id text, deadline_date date, fire_at timestamptz, state text)
    WHERE r.is_selected AND ${condition} AND d.install_id = r.install_id
      AND (r.notice_id, r.offset_days, d.reminder_time, r.pushed_deadlines)
        = (p.notice_id, p.offset_days, p.reminder_time, p.pushed_deadlines)
      AND (coalesce(r.window_id, ''), r.deadline_date, r.state) = (p.old_window_id, p.old_deadline_date, p.old_state)
      AND (r.window_id, r.fire_at, r.state) IS DISTINCT FROM (p.window_id, p.fire_at, p.state)`.execute(trx);
}
