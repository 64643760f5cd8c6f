import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { addDays, APPLICANT_GROUPS, getStatus, hasMultipleDeadlines, STATUSES, toKoreaDate } from '@munpae/domain';
import { SOURCE_NAMES } from '../../server/src/ingestion/sources/definitions.js';
import { createLogger } from '../../server/src/logger.js';
import { NOW, TODAY } from '../../test/support/notices.js';
import { createScratchDatabase } from '../../test/support/scratchDatabase.js';
import { startDevBackend } from './devBackend.js';
import { loadDevConfig } from './devConfig.js';
import { generateSampleNotices } from './samples/generateSampleNotices.js';
import { replaceAgencyLinks } from './samples/sampleLinks.js';
import { addBusinessDays } from './samples/schedules.js';
import { MOCKS } from './sources/mocks.js';

const INSTALL_ID = '5a3d9c1e-7b42-4f60-8a15-2c9e6d4b7f03';

let database;
let backend;

async function startBackend() {
  const config = { ...loadDevConfig({ HOST: '127.0.0.1', PORT: '0' }), databaseUrl: database.databaseUrl };
  // The worker would read documents in the background, and change notices between the requests of a test.
  backend = await startDevBackend({
    config,
    logger: createLogger({ level: 'silent' }),
    startTime: NOW,
    hasDocuments: false,
  });
}

async function sendRequest(path, body) {
  const response = await fetch(`http://127.0.0.1:${backend.port}${path}`, {
    method: body ? 'PUT' : 'GET',
    headers: { 'x-install-id': INSTALL_ID, 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  return response.json();
}

async function fetchNotices(page = 1) {
  const { notices, nextPage } = await sendRequest(`/notices?page=${page}`);
  return nextPage ? [...notices, ...(await fetchNotices(nextPage))] : notices;
}

const runScenario = async (name, body = {}) => (await sendRequest(`/dev/scenarios/${name}`, body)).message;

const findUnclosedNotice = async (source) =>
  (await fetchNotices()).find(
    (notice) => notice.source === source && !notice.withdrawn && notice.applyEnd > addDays(TODAY, 3),
  );

before(async () => {
  database = await createScratchDatabase();
  await startBackend();
});

after(async () => {
  await backend.stop();
  await database.drop();
});

describe('the real adapters on the mock sources', () => {
  test('accept every row', () => {
    for (const source of SOURCE_NAMES) {
      const { error, counts, skipCounts } = backend.ingestionResult.sources[source];
      assert.deepEqual([error, counts.invalidRows, counts.excludedRows, skipCounts], [null, 0, 0, {}], source);
    }
  });

  test('publish each sample once, with its type, region and latest dates', async () => {
    const samples = generateSampleNotices({ startDate: addDays(TODAY, -100), endDate: TODAY });
    const expected = samples.flatMap(({ sources, program, sites, revisions, hasDetail = true }) => {
      const { kind, schedule } = revisions.findLast(({ postedAt }) => postedAt <= TODAY);
      // These two sources drop closed notices.
      if (['MYHOME', 'HUG'].includes(sources[0]) && schedule.applyEnd < TODAY) return [];
      const applyStart = hasDetail ? schedule.applyStart : undefined;
      return [
        sources[0],
        program.housingType,
        sites[0].regionCode,
        applyStart,
        schedule.applyEnd,
        kind === 'CANCELLATION',
      ].join();
    });
    const actual = (await fetchNotices()).map(({ source, housingType, regionCode, applyStart, applyEnd, withdrawn }) =>
      [source, housingType, regionCode, applyStart, applyEnd, withdrawn].join(),
    );
    assert.ok(expected.length > 200);
    assert.deepEqual(actual.sort(), expected.sort());
  });

  test('yield every case that the screens handle', async () => {
    const notices = await fetchNotices();
    assert.deepEqual(new Set(notices.map((notice) => getStatus(notice, TODAY))), new Set(STATUSES));
    assert.deepEqual(new Set(notices.flatMap(({ applicantGroups }) => applicantGroups)), new Set(APPLICANT_GROUPS));
    const predicates = {
      hasMultipleDeadlines,
      hasMovedDates: ({ isCorrected, dateChanges }) => isCorrected && dateChanges,
      hasThreeSources: ({ aliases }) => new Set(aliases.map((alias) => alias.split(':')[0])).size === 3,
      hasSeveralSites: ({ sites }) => sites.filter(({ lat }) => lat).length > 2,
      isWithdrawn: ({ withdrawn }) => withdrawn,
      hasNoStart: ({ applyStart }) => !applyStart,
      hasNoLocation: ({ lat }) => !lat,
      hasNoContact: ({ contact }) => !contact,
    };
    for (const [name, predicate] of Object.entries(predicates)) assert.ok(notices.some(predicate), name);
  });

  test('link to no real site once the app has received them', async () => {
    const { data } = replaceAgencyLinks({ data: { notices: await fetchNotices() } });
    assert.deepEqual(
      new Set(data.notices.map(({ originalUrl }) => new URL(originalUrl).host)),
      new Set(['example.com']),
    );
  });
});

describe('scenarios', () => {
  test('say what is missing', async () => {
    assert.match(await runScenario('remind'), /Choose a reminder in the app first/);
    assert.match(await runScenario('withdraw', { noticeId: 'LH:1' }), /No notice has the id LH:1/);
    const { id } = await findUnclosedNotice('HUG');
    assert.match(await runScenario('withdraw', { noticeId: id }), /HUG posts no cancellations/);
  });

  for (const source of SOURCE_NAMES) {
    test(`move the deadline of a notice from ${source}`, async () => {
      const { id, applyEnd } = await findUnclosedNotice(source);
      await runScenario('move-deadline', { noticeId: id, dayCount: 3 });
      assert.equal((await sendRequest(`/notices/${id}`)).applyEnd, addBusinessDays(applyEnd, 3));
    });
  }

  for (const source of SOURCE_NAMES.filter((name) => MOCKS.get(name).hasCancellations)) {
    test(`withdraw a notice from ${source}`, async () => {
      const { id } = await findUnclosedNotice(source);
      await runScenario('withdraw', { noticeId: id });
      assert.equal((await sendRequest(`/notices/${id}`)).withdrawn, true);
    });
  }

  test('survive a restart, which changes no notice', async () => {
    await backend.stop();
    await startBackend();
    assert.equal(backend.ingestionResult.publishedCount, 0);
  });

  test("move the app's clock to the newest reminder", async () => {
    const { id, applyEnd } = await findUnclosedNotice('HUG');
    await sendRequest('/reminders', { noticeId: id, offsetDays: 1 });
    assert.match(await runScenario('remind'), new RegExp(`${addDays(applyEnd, -1)} 09:00`));
    const { clockOffsetMs } = await sendRequest('/dev/state');
    assert.equal(toKoreaDate(Date.now() + clockOffsetMs), addDays(applyEnd, -1));
  });
});
