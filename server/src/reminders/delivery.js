import { MINUTE_MS } from '@munpae/domain';
import { sql } from 'kysely';
import { attemptPushes } from './attempts.js';
import { loadNoticesByAlias } from './notices.js';
import { IS_TOKEN_UNVERIFIED, rejectTokens, verifyTokens } from './pushTokens.js';
import { changeQueue, reminderQueue } from './queues.js';
import { rollOverReminders } from './rescheduling.js';
import { lockRows, runReminderTransaction } from './transactions.js';

export const BATCH_SIZE = 200;
const CONCURRENT_BATCH_COUNT = 4;

/** How long a claimed row is hidden from other workers. The rows of a worker that died are due again after it. */
export const LEASE_MS = MINUTE_MS;

async function claimBatch(db, queue, now) {
  const table = sql.table(queue.table);
  const { rows } = await sql`
    WITH claimed AS (
      UPDATE ${table} SET next_attempt_at = ${new Date(now + LEASE_MS)}, attempt_count = attempt_count + 1
      WHERE id = ANY (ARRAY(
        SELECT id FROM ${table} WHERE ${queue.pendingCondition} AND next_attempt_at <= ${new Date(now)}
        ORDER BY next_attempt_at LIMIT ${BATCH_SIZE} FOR UPDATE SKIP LOCKED))
      RETURNING *
    )
    SELECT q.id, q.install_id, q.notice_id, q.window_id, q.attempt_count, ${queue.columns},
      d.channel, d.push_token, d.notifications_enabled, d.locale, ${IS_TOKEN_UNVERIFIED} AS is_token_unverified,
      -- The response to any later write has told the device that it delivers locally.
      CASE WHEN d.last_seen_at > d.token_rejected_at THEN NULL ELSE d.rejected_push_token END AS rejected_push_token
    FROM claimed q JOIN devices d USING (install_id)`.execute(db);
  return rows;
}

const matchRows = (rows) => sql`id = ANY (${rows.map(({ id }) => id)}::bigint[])`;

const restoreAttemptCounts = (trx, queue, rows) =>
  sql`
    UPDATE ${sql.table(queue.table)} SET attempt_count = attempt_count - 1
    WHERE ${matchRows(rows)} AND attempt_count > 0`.execute(trx);

/** Claims, sends and records one batch, holding no connection during the sends. Returns its outcomes. */
async function deliverBatch({ db, clock, pushGateway }, queue) {
  const rows = await claimBatch(db, queue, clock.now());
  if (rows.length === 0) return [];
  const notices = await loadNoticesByAlias(
    db,
    rows.map(({ noticeId }) => noticeId),
  );
  const now = clock.now();
  const outcomes = await attemptPushes(rows, { queue, notices, pushGateway, now });

  const rejectedRows = outcomes.filter(({ isNewRejection }) => isNewRejection).map(({ row }) => row);
  const throttledRows = outcomes.filter(({ isThrottled }) => isThrottled).map(({ row }) => row);
  const verifiedRows = outcomes.filter(({ row, isPushed }) => isPushed && row.isTokenUnverified).map(({ row }) => row);
  await verifyTokens(db, verifiedRows);
  if (rejectedRows.length > 0) await rejectTokens(db, rejectedRows, now);
  await runReminderTransaction(db, async (trx) => {
    await lockRows(trx, queue.table, matchRows(rows));
    await queue.saveOutcomes(trx, outcomes, now);
    if (throttledRows.length > 0) await restoreAttemptCounts(trx, queue, throttledRows);
  });
  return outcomes;
}

/**
 * Delivers every due change notification, then every due reminder. Any number of processes can run it at once.
 * `signal` stops it after the batches in progress; `onBacklog` is called repeatedly while batches are full.
 * It also stops when the relay names a delay, and calls `onThrottle(resumeAt)`.
 * Returns `{ pushedCount, retriedCount, failedCount }`.
 */
export async function deliverDueNotifications({ db, clock, logger, pushGateway, signal, onBacklog, onThrottle }) {
  const counts = { pushedCount: 0, retriedCount: 0, failedCount: 0 };
  let lastError;
  let isStopped = false;

  async function deliverNextBatch(queue) {
    if (isStopped || signal?.aborted) return false;
    const outcomes = await deliverBatch({ db, clock, pushGateway }, queue);
    for (const { state, isPushed, isThrottled, retryAt, error } of outcomes) {
      if (isThrottled) onThrottle?.(retryAt.getTime());
      isStopped ||= isThrottled;
      if (isPushed) counts.pushedCount += 1;
      if (state === 'SCHEDULED') counts.retriedCount += 1;
      if (state === 'FAILED') counts.failedCount += 1;
      lastError = error ?? lastError;
    }
    return outcomes.length === BATCH_SIZE;
  }

  async function drainQueue(queue, onBatch) {
    do onBatch?.();
    while (await deliverNextBatch(queue));
  }

  await rollOverReminders(db, clock.now());
  for (const queue of [changeQueue, reminderQueue]) {
    if (!(await deliverNextBatch(queue))) continue;
    const otherLoops = Array.from({ length: CONCURRENT_BATCH_COUNT - 1 }, () => drainQueue(queue));
    const results = await Promise.allSettled([drainQueue(queue, onBacklog), ...otherLoops]);
    const rejection = results.find(({ status }) => status === 'rejected');
    if (rejection) throw rejection.reason;
  }

  if (lastError) logger.warn({ ...counts, reason: lastError.message }, 'Some push attempts failed');
  else if (counts.pushedCount + counts.failedCount > 0) logger.info(counts, 'Delivered due notifications');
  return counts;
}
