import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addDays, DAY_MS, getRetentionStartDate, toKoreaDate } from '@munpae/domain';
import fc from 'fast-check';
import { createServer } from '../../server/src/api/createServer.js';
import { createNoticeRepository } from '../../server/src/database/noticeRepository.js';
import { createApiClient, startDatabaseApi } from '../support/api.js';
import { createNotice, NOW, TODAY } from '../support/notices.js';

let now = NOW;
let publishDuringLoad = null;
const options = { clock: { now: () => now }, pageSize: 2, rateLimits: { perInstall: 100_000 } };
const api = await startDatabaseApi(options);
const repository = createNoticeRepository(api.database.db);

// A second API process, in which publications can commit just before and just after it reads the changed notices.
const secondApi = createServer({
  ...options,
  ruleSets: [],
  registerInstallDataRoutes() {},
  repository: {
    ...repository,
    async *iterateChanges(updatedAfter) {
      await publishDuringLoad?.();
      yield* repository.iterateChanges(updatedAfter);
      await publishDuringLoad?.();
      publishDuringLoad = null;
    },
  },
});
const clients = [api.origin, await secondApi.listen({ host: '127.0.0.1', port: 0 })].map(createApiClient);
after(() => secondApi.close().then(api.close));

/** A device that follows the documented protocol, one page per step. */
function createDevice() {
  const noticesById = new Map();
  let updatedAfter = '';
  let sync = null;
  return {
    noticesById,
    restart: () => (sync = null),
    /** Resolves to whether further pages follow. */
    async fetchPage(client) {
      if (!updatedAfter && !sync) noticesById.clear();
      const { body } = await client.sendRequest(`/notices?updatedAfter=${updatedAfter}&page=${sync?.page ?? 1}`);
      for (const notice of body.notices) noticesById.set(notice.id, notice);
      sync = { page: body.nextPage, syncedAt: sync?.syncedAt ?? body.syncedAt };
      if (sync.page === null) [updatedAfter, sync] = [sync.syncedAt, null];
      return sync !== null;
    },
  };
}

// Deadlines lie around the 12-month cutoff, so that updates and midnights move notices in and out of the result.
const changesArbitrary = fc.uniqueArray(
  fc.record({ sourceId: fc.nat(11), dayOffset: fc.integer({ min: -1, max: 5 }) }),
  {
    selector: ({ sourceId }) => sourceId,
    minLength: 1,
  },
);
const stepArbitrary = fc.record({
  kind: fc.constantFrom('PAGE', 'PAGE', 'PAGE', 'PAGE', 'PUBLISH', 'PUBLISH_DURING_LOAD', 'MIDNIGHT', 'RESTART'),
  changes: changesArbitrary,
  clientIndex: fc.nat(1),
});

test('a device converges under any interleaving of publication, paging, midnight and restarts', async () => {
  let revision = 0;
  const publishChanges = (changes) =>
    api.publish(
      changes.map(({ sourceId, dayOffset }) => {
        const applyEnd = addDays(getRetentionStartDate(TODAY), dayOffset);
        return createNotice({ id: `LH:${sourceId}`, applyEnd, units: (revision += 1) });
      }),
    );

  async function checkConvergence(initialChanges, steps) {
    now = NOW;
    await api.resetDataset();
    await publishChanges(initialChanges);
    const device = createDevice();
    for (const { kind, changes, clientIndex } of steps) {
      if (kind === 'PAGE') await device.fetchPage(clients[clientIndex]);
      if (kind === 'PUBLISH') await publishChanges(changes);
      if (kind === 'PUBLISH_DURING_LOAD') publishDuringLoad = () => publishChanges(changes);
      if (kind === 'MIDNIGHT') now += DAY_MS;
      if (kind === 'RESTART') device.restart();
    }
    publishDuringLoad = null;
    // Finishes the sync in progress, then runs one more.
    for (const client of clients) while (await device.fetchPage(client));

    for await (const { notice } of repository.iterateChanges(0)) {
      const isExpected =
        notice.applyEnd >= getRetentionStartDate(toKoreaDate(now)) || device.noticesById.has(notice.id);
      if (isExpected) assert.deepEqual(device.noticesById.get(notice.id), notice);
    }
  }

  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 3, maxLength: 14 });
  await fc.assert(fc.asyncProperty(changesArbitrary, stepsArbitrary, checkConvergence), {
    seed: 20270107,
    numRuns: 30,
  });
});

test('loads more notices than one query returns', async () => {
  await api.resetDataset();
  await api.publish(Array.from({ length: 201 }, (_, index) => createNotice({ id: `LH:${index}` })));
  for (const id of ['LH:99', 'LH:100', 'LH:200']) {
    assert.equal((await clients[0].sendRequest(`/notices/${id}`)).body.id, id);
  }
});
