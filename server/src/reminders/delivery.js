import { HOUR_MS, MINUTE_MS } from '@munpae/domain';
import { sql } from 'kysely';
import { getLocalOutcome } from './devices.js';
import { loadNoticesByAlias } from './notices.js';
import { changeQueue, reminderQueue } from './queues.js';
import { rollOverReminders } from './rescheduling.js';
import { lockRows, runReminderTransaction } from './transactions.js';

export const BATCH_SIZE = 200;
const CONCURRENT_BATCH_COUNT = 4;
const MAX_RETRY_DELAY_MS = HOUR_MS;

/** How long a claimed row is hidden from other workers. The rows of a worker that died are due again after it. */
export const LEASE_MS = MINUTE_MS;

/** With delays that double from one minute to one hour, the attempts span about a day. */
export const MAX_ATTEMPT_COUNT = 30;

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
      d.channel, d.push_token, d.notifications_enabled, d.locale
    FROM claimed q JOIN devices d USING (install_id)`.execute(db);
  return rows;
}

async function deliverRow({ queue, row, notice, pushGateway, now }) {
  if (row.channel === 'LOCAL') return { row, state: getLocalOutcome(row) };
  try {
    const message = queue.createMessage(row, notice, now);
    if (!message) return { row, state: 'CANCELLED' };
    // The device has handed this row over, so it waits for a worker that can send it.
    if (!pushGateway) throw new Error('PUSH_RELAY_URL is not set on this worker');
    const result = await pushGateway.send(row.pushToken, message.payload);
    if (result === 'INVALID_TOKEN') return { row, state: 'FAILED', isTokenInvalid: true };
    return { row, state: 'SENT', isPushed: true, snapshot: message.snapshot };
  } catch (error) {
    if (row.attemptCount >= MAX_ATTEMPT_COUNT) return { row, state: 'FAILED', error };
    const delayMs = Math.min(MINUTE_MS * 2 ** (row.attemptCount - 1), MAX_RETRY_DELAY_MS);
    return { row, state: 'SCHEDULED', retryAt: new Date(now + delayMs), error };
  }
}

// Matching on the token spares a device that registered a new one during the send.
const clearInvalidTokens = (db, rows) =>
  sql`
    UPDATE devices SET rejected_push_token = push_token, push_token = NULL, channel = 'LOCAL'
    WHERE install_id IN (
      SELECT install_id FROM devices
      WHERE (install_id, push_token) IN (SELECT * FROM unnest(
        ${rows.map(({ installId }) => installId)}::uuid[], ${rows.map(({ pushToken }) => pushToken)}::text[]))
      ORDER BY install_id FOR NO KEY UPDATE)`.execute(db);

/** Claims, sends and records one batch, holding no connection during the sends. Returns its outcomes. */
async function deliverBatch({ db, clock, pushGateway }, queue) {
  const rows = await claimBatch(db, queue, clock.now());
  if (rows.length === 0) return [];
  const notices = await loadNoticesByAlias(
    db,
    rows.map(({ noticeId }) => noticeId),
  );
  const now = clock.now();
  const outcomes = await Promise.all(
    rows.map((row) => deliverRow({ queue, row, notice: notices.get(row.noticeId), pushGateway, now })),
  );

  const invalidRows = outcomes.filter(({ isTokenInvalid }) => isTokenInvalid).map(({ row }) => row);
  if (invalidRows.length > 0) await clearInvalidTokens(db, invalidRows);
  await runReminderTransaction(db, async (trx) => {
    await lockRows(trx, queue.table, sql`id = ANY (${rows.map(({ id }) => id)}::bigint[])`);
    await queue.saveOutcomes(trx, outcomes, now);
  });
  return outcomes;
}

/**
 * Delivers every due change notification, then every due reminder. Any number of processes can run it at once.
 * `signal` stops it after the batches in progress; `onBacklog` is called repeatedly while batches are full.
 * Returns `{ pushedCount, retriedCount, failedCount }`.
 */
export async function deliverDueNotifications({ db, clock, logger, pushGateway, signal, onBacklog }) {
  const counts = { pushedCount: 0, retriedCount: 0, failedCount: 0 };
  let lastError;

  async function deliverNextBatch(queue) {
    if (signal?.aborted) return false;
    const outcomes = await deliverBatch({ db, clock, pushGateway }, queue);
    for (const { state, isPushed, error } of outcomes) {
      if (isPushed) counts.pushedCount += 1;
      if (state === 'SCHEDULED') counts.retriedCount += 1;
      if (state === 'FAILED') counts.failedCount += 1;
      lastError = error ?? lastError;
    }
    return outcomes.length === BATCH_SIZE;
  }

  async function drainQueue(queue, onBatch) {
    do await onBatch?.();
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
