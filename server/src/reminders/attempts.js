// What one attempt to push a claimed row results in. queues.js describes an outcome.
import { HOUR_MS, MINUTE_MS } from '@munpae/domain';
import { getLocalOutcome } from './devices.js';

/** With delays that double from one minute to one hour, the attempts span about a day. */
export const MAX_ATTEMPT_COUNT = 30;

/** A relay can reject a valid token, so a rejected push is repeated too, for about an hour. */
export const MAX_REJECTED_ATTEMPT_COUNT = 7;

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = HOUR_MS;
const MIN_MASS_REJECTION_COUNT = 10;

function createRetry(row, now, delayMs = MINUTE_MS * 2 ** (row.attemptCount - 1)) {
  const retryAt = new Date(now + Math.min(Math.max(delayMs, MIN_RETRY_DELAY_MS), MAX_RETRY_DELAY_MS));
  return { row, state: 'SCHEDULED', retryAt };
}

const createFailure = (row, now, maxAttemptCount) =>
  row.attemptCount >= maxAttemptCount ? { row, state: 'FAILED' } : createRetry(row, now);

async function attemptPush({ queue, row, notice, pushGateway, now }) {
  // A device whose token was rejected schedules nothing until it next syncs, so the server keeps trying that token.
  const token = row.channel === 'PUSH' ? row.pushToken : row.rejectedPushToken;
  if (!token) return { row, state: getLocalOutcome(row) };
  try {
    const message = queue.createMessage(row, notice, now);
    if (!message) return { row, state: 'CANCELLED' };
    // The device has handed this row over, so it waits for a worker that can send it.
    if (!pushGateway) throw new Error('PUSH_RELAY_URL is not set on this worker');
    if ((await pushGateway.send(token, message.payload)) === 'INVALID_TOKEN') {
      return { ...createFailure(row, now, MAX_REJECTED_ATTEMPT_COUNT), isNewRejection: row.channel === 'PUSH' };
    }
    return { row, state: 'SENT', isPushed: true, snapshot: message.snapshot };
  } catch (error) {
    if (error.retryAfterMs === undefined) return { ...createFailure(row, now, MAX_ATTEMPT_COUNT), error };
    return { ...createRetry(row, now, error.retryAfterMs), error, isThrottled: true };
  }
}

/**
 * Pushes `rows` concurrently and returns their outcomes, each also with `error`, `isThrottled` (the relay named a
 * delay) or `isNewRejection` (it reported the token as invalid). A rejection of most of a batch counts as an outage.
 */
export async function attemptPushes(rows, { notices, ...context }) {
  const outcomes = await Promise.all(
    rows.map((row) => attemptPush({ ...context, row, notice: notices.get(row.noticeId) })),
  );
  const rejectionCount = outcomes.filter(({ isNewRejection }) => isNewRejection).length;
  const pushedCount = outcomes.filter(({ isPushed }) => isPushed).length;
  if (rejectionCount < MIN_MASS_REJECTION_COUNT || rejectionCount <= pushedCount) return outcomes;
  const error = new Error(`The relay rejected ${rejectionCount} of ${rows.length} tokens`);
  return outcomes.map((outcome) =>
    outcome.isNewRejection ? { ...createFailure(outcome.row, context.now, MAX_ATTEMPT_COUNT), error } : outcome,
  );
}
