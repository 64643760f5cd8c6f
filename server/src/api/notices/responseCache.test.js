import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createInMemoryApi } from '../../../../dev/server/inMemoryApi.js';
import { createManualClock } from '../../../../test/support/appServices.js';
import { createNotice, NOW } from '../../../../test/support/notices.js';

const PUBLICATION_COUNT = 400;
const PUBLICATION_INTERVAL_MS = 1000;

/** Returns `sendSync(address, cursorOffsetMs?)` over notices that were published one at a time. */
function createSyncSender() {
  const clock = createManualClock();
  const api = createInMemoryApi({ clock });
  for (let index = 0; index < PUBLICATION_COUNT; index += 1) {
    api.publish([createNotice({ id: `LH:${index}` })]);
    clock.advanceTime(PUBLICATION_INTERVAL_MS);
  }
  return (remoteAddress, cursorOffsetMs) =>
    api.injectRequest({
      url: '/notices',
      query: cursorOffsetMs === undefined ? {} : { updatedAfter: new Date(NOW + cursorOffsetMs).toISOString() },
      headers: { 'x-install-id': randomUUID(), 'accept-encoding': 'br' },
      remoteAddress,
    });
}

test('a burst of distinct old cursors from one address is refused, and other syncs succeed', async () => {
  const sendSync = createSyncSender();
  const burst = Array.from({ length: 200 }, (_item, index) => sendSync('203.0.113.1', index * PUBLICATION_INTERVAL_MS));
  const others = await Promise.all([
    sendSync('203.0.113.2', 210 * PUBLICATION_INTERVAL_MS),
    sendSync('203.0.113.1', 395 * PUBLICATION_INTERVAL_MS),
    sendSync('203.0.113.1'),
  ]);
  assert.deepEqual(
    others.map(({ statusCode }) => statusCode),
    [200, 200, 200],
  );
  const refusals = (await Promise.all(burst)).filter(({ statusCode }) => statusCode === 429);
  assert.equal(refusals.length, 192);
  assert.equal(refusals[0].headers['retry-after'], '5');
});

test('cursors between the same two publications share one page', async () => {
  const sendSync = createSyncSender();
  const replies = await Promise.all(Array.from({ length: 200 }, (_item, index) => sendSync('203.0.113.1', index)));
  assert.deepEqual(new Set(replies.map(({ statusCode }) => statusCode)), new Set([200]));
});
