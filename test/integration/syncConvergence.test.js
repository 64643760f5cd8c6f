import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addDays, DAY_MS } from '@munpae/domain';
import fc from 'fast-check';
import { startDatabaseApi } from '../support/api.js';
import { createManualClock, createTestServices } from '../support/appServices.js';
import { launchApp } from '../support/appStores.js';
import { createNotice, NOW, TODAY } from '../support/notices.js';

const PAGE_SIZE = 3;
const CLIENT_COUNT = 2;

const createPublicationArbitrary = (minLength) =>
  fc.record({
    serverClockOffsetMs: fc.constantFrom(-60_000, 0, 60_000),
    changes: fc.uniqueArray(
      fc.record({ index: fc.nat(13), daysLeft: fc.integer({ min: -90, max: 90 }), withdrawn: fc.boolean() }),
      { selector: ({ index }) => index, minLength, maxLength: 9 },
    ),
  });
const publicationArbitrary = createPublicationArbitrary(1);

const stepArbitrary = fc.record({
  clientIndex: fc.nat(CLIENT_COUNT - 1),
  clockOffsetDays: fc.constantFrom(-4000, -1, 0, 1, 4000),
  // Item n happens just before the sync's request n.
  events: fc.array(
    fc.oneof({ arbitrary: publicationArbitrary, weight: 3 }, fc.constantFrom('NONE', 'NONE', 'DISCONNECT')),
    { minLength: 3, maxLength: 5 },
  ),
  // The process is killed after this many storage writes, and then restarts.
  writeLimit: fc.option(fc.nat(12), { freq: 2 }),
});

async function createClient(apiUrl, publish) {
  const installId = randomUUID();
  const services = createTestServices({ config: { apiUrl }, identity: { getInstallId: async () => installId } });
  const client = { services, events: [], app: await launchApp(services) };
  services.httpClient.interceptors.request.use(async (request) => {
    const event = client.events.shift();
    if (event === 'DISCONNECT') throw new Error('Network Error');
    if (event?.changes) await publish(event);
    return request;
  });
  return client;
}

async function runStep(client, { clockOffsetDays, events, writeLimit }) {
  const { clock, storage } = client.services;
  let writeCount = 0;
  clock.setTime(NOW + clockOffsetDays * DAY_MS);
  client.events = [...events];
  storage.shouldFail = (operation) => operation === 'write' && (writeCount += 1) > (writeLimit ?? Infinity);
  await client.app.forceSync();
  client.events = [];
  storage.shouldFail = () => false;
  if (writeLimit !== null) client.app = await launchApp(client.services);
}

test('every client converges through concurrent publication, paging, restarts and wrong clocks', async (context) => {
  const clock = createManualClock();
  const api = await startDatabaseApi({ clock, pageSize: PAGE_SIZE });
  context.after(api.close);

  function publish({ serverClockOffsetMs, changes }) {
    clock.setTime(NOW + serverClockOffsetMs);
    const notices = changes.map(({ index, daysLeft, withdrawn }) =>
      createNotice({ id: `LH:${index}`, applyEnd: addDays(TODAY, daysLeft), withdrawn }),
    );
    return api.publish(notices);
  }

  async function readServerNotices() {
    const rows = await api.database.db.selectFrom('notices').select(['id', 'content', 'updatedAt']).execute();
    return new Map(rows.map(({ id, content, updatedAt }) => [id, { ...content, updatedAt: updatedAt.toISOString() }]));
  }

  async function checkConvergence(firstPublication, steps) {
    await api.resetDataset();
    await publish(firstPublication);
    const clients = await Promise.all(Array.from({ length: CLIENT_COUNT }, () => createClient(api.origin, publish)));
    for (const step of steps) await runStep(clients[step.clientIndex], step);

    const expected = await readServerNotices();
    for (const { app, services } of clients) {
      assert.equal(await app.forceSync(), 'SYNCED');
      assert.deepEqual(app.notices.noticesById, expected);
      assert.deepEqual((await launchApp(services)).notices.noticesById, expected);
    }
  }

  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 1, maxLength: 5 });
  await fc.assert(fc.asyncProperty(createPublicationArbitrary(7), stepsArbitrary, checkConvergence), {
    seed: 20270107,
    numRuns: 20,
  });
});
