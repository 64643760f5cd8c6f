import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { after, test } from 'node:test';
import { createApiClient } from '../../test/support/api.js';
import { createNotice, NOW } from '../../test/support/notices.js';
import { startInMemoryApi } from './inMemoryApi.js';

const api = await startInMemoryApi({ clock: { now: () => NOW } });
api.publish([createNotice()]);
after(api.close);

const REMINDER_REQUEST = { method: 'PUT', body: { noticeId: 'LH:1001', offsetDays: 1 } };

for (const [drop, expectedCount] of Object.entries({ REQUEST: 0, RESPONSE: 1 })) {
  test(`dropping the ${drop} of a write stores ${expectedCount} reminders`, async () => {
    const { sendRequest } = createApiClient(api.origin);
    api.addFault({ method: 'PUT', drop, count: 1 });
    await assert.rejects(sendRequest('/reminders', REMINDER_REQUEST), /fetch failed/);
    assert.deepEqual(api.requests.at(-1), { ...REMINDER_REQUEST, url: '/reminders' });
    assert.equal((await sendRequest('/reminders')).body.reminders.length, expectedCount);
  });
}

test('refuses matching calls until the fault is removed', async () => {
  const { sendRequest } = createApiClient(api.origin);
  const getStatuses = () =>
    Promise.all(['/meta', '/notices?page=1', '/notices?page=2'].map(async (path) => (await sendRequest(path)).status));
  const removeFault = api.addFault({ url: '/meta', statusCode: 503, delayMs: 1 });
  api.addFault({ url: /page=2/, statusCode: 429 });
  assert.deepEqual(await getStatuses(), [503, 200, 429]);
  removeFault();
  assert.deepEqual(await getStatuses(), [200, 200, 429]);
  api.clearFaults();
  assert.deepEqual(await getStatuses(), [200, 200, 200]);
});

test('delays a call while others proceed', async () => {
  const { sendRequest } = createApiClient(api.origin);
  const events = new EventEmitter();
  api.addFault({ method: 'PUT', count: 1, waitFor: () => events.emit('arrival') && once(events, 'release') });
  const response = sendRequest('/reminders', REMINDER_REQUEST);
  await once(events, 'arrival');
  assert.deepEqual((await sendRequest('/reminders')).body.reminders, []);
  events.emit('release');
  assert.equal((await response).body.state, 'SCHEDULED');
});
