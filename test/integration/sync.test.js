import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { DAY_MS, NOTICE_SCHEMA_HEADER } from '@munpae/domain';
import { startInMemoryApi } from '../../dev/server/inMemoryApi.js';
import { RULE_SETS } from '../../server/src/eligibility/ruleSets.js';
import { findNotice } from '../../src/stores/selectors.js';
import { createManualClock, createTestServices } from '../support/appServices.js';
import { createNotices, launchApp } from '../support/appStores.js';
import { createNotice, NOW } from '../support/notices.js';

const notices = createNotices(12);
let api;
let services;
let app;

const listRequestUrls = () => api.requests.splice(0).map(({ url }) => decodeURIComponent(url));

/** Runs `action` after the next response from `url` has arrived and before the app handles it. */
function interceptResponse(url, action) {
  let isPending = true;
  services.httpClient.interceptors.response.use(async (response) => {
    if (isPending && response.config.url === url) {
      isPending = false;
      await action(response);
    }
    return response;
  });
}

before(async () => (api = await startInMemoryApi({ clock: createManualClock(), pageSize: 5 })));
after(() => api.close());

beforeEach(async () => {
  api.clearFaults();
  api.resetDataset();
  api.publish(notices);
  api.requests.length = 0;
  services = createTestServices({ config: { apiUrl: api.origin } });
  app = await launchApp(services);
});

test('a sync with no change makes two requests and stores only its time', async () => {
  assert.equal(await app.sync.syncNow(), 'SYNCED');
  assert.deepEqual(listRequestUrls(), [
    '/meta',
    '/notices?page=1',
    '/notices?page=2',
    '/notices?page=3',
    '/eligibility-rules',
  ]);

  app = await launchApp(services);
  const noticeState = app.notices;
  assert.deepEqual(
    noticeState.ruleSets,
    JSON.parse(JSON.stringify(RULE_SETS.filter(({ formatVersion }) => formatVersion > 1))),
  );
  services.storage.writtenKeys = [];
  services.clock.advanceTime(DAY_MS);
  await app.sync.syncNow();
  assert.deepEqual(listRequestUrls(), ['/meta', '/notices?updatedAfter=2027-01-07T01:00:00.000Z&page=1']);
  assert.deepEqual(services.storage.writtenKeys, ['munpae:sync']);
  assert.equal(app.notices, noticeState);
});

const FAULTS = { delayed: { delayMs: 60_000 }, dropped: { drop: 'RESPONSE' }, refused: { statusCode: 503 } };

for (const [name, fault] of Object.entries(FAULTS)) {
  test(`a ${name} second page keeps the cursor, and the next sync completes the change`, async () => {
    await app.sync.syncNow();
    const { lastSyncAt } = app.notices;
    api.publish(notices.map((notice) => ({ ...notice, units: 1 })));
    api.addFault({ url: /page=2/, ...fault });
    const { request: interceptors } = services.httpClient.interceptors;
    assert.equal(services.httpClient.defaults.timeout, 15_000);
    const interceptorId = interceptors.use((request) =>
      fault.delayMs && request.params?.page === 2 ? { ...request, timeout: 50 } : request,
    );

    services.clock.advanceTime(1000);
    assert.equal(await app.forceSync(), 'FAILED');
    assert.deepEqual([app.sync.lastSuccessAt, app.notices.lastSyncAt], [NOW, lastSyncAt]);
    assert.deepEqual([app.sync.failure, app.sync.isOffline], fault.statusCode ? ['SERVER', false] : ['OFFLINE', true]);

    api.clearFaults();
    interceptors.eject(interceptorId);
    assert.equal(await app.sync.syncNow(), 'SYNCED');
    assert.equal(app.sync.isOffline, false);
    assert.deepEqual(
      app.notices.listedNotices.map(({ units }) => units),
      Array(12).fill(1),
    );
  });
}

test('the throttle lasts 60 s, and a device clock that moves back does not extend it', async () => {
  const results = [];
  for (const durationMs of [0, 59_999, 1, -365 * DAY_MS, 0]) {
    services.clock.advanceTime(durationMs);
    results.push(await app.sync.syncNow());
  }
  assert.deepEqual(results, ['SYNCED', 'THROTTLED', 'SYNCED', 'SYNCED', 'THROTTLED']);
  assert.equal(await app.forceSync(), 'SYNCED');
});

test('forced syncs during a running one share one further sync', async () => {
  let overlappingSyncs;
  interceptResponse('/notices', () => {
    api.publish([{ ...notices[0], applyEnd: '2027-01-09' }]);
    overlappingSyncs = Promise.all([app.sync.syncNow(), app.forceSync(), app.forceSync()]);
  });
  await app.sync.syncNow();
  await overlappingSyncs;
  assert.equal(app.notices.noticesById.get('LH:0').applyEnd, '2027-01-09');
  assert.equal(listRequestUrls().filter((url) => url === '/meta').length, 2);
});

const BOUNDS = { south: 37, west: 126, north: 38, east: 128 };
const SLOW_REQUESTS = {
  'the first sync': ['/notices', () => app.forceSync()],
  'a single notice': ['/notices/LH%3A0', () => app.notices.fetchNotice('LH:0')],
  'an area search': ['/notices', () => app.notices.searchArea(BOUNDS, app.filters.filters)],
};

for (const [name, [url, sendRequest]] of Object.entries(SLOW_REQUESTS)) {
  test(`a late response to ${name} does not overwrite a newer notice`, async () => {
    interceptResponse(url, async () => {
      api.publish([{ ...notices[0], applyEnd: '2027-01-09' }]);
      await app.notices.fetchNotice('LH:0');
    });
    await sendRequest();
    assert.equal(app.notices.noticesById.get('LH:0').applyEnd, '2027-01-09');
  });
}

test('a linked notice is found by alias and stays through the first sync, although it is past retention', async () => {
  api.publish([createNotice({ id: 'GH:1', aliases: ['GH:1', 'MYHOME:rental-1'], applyEnd: '2024-01-01' })]);
  assert.equal(await app.notices.fetchNotice('MYHOME:rental-1'), 'FOUND');
  await app.forceSync();
  assert.equal(findNotice(app.notices, 'MYHOME:rental-1').id, 'GH:1');
  assert.equal(await app.notices.fetchNotice('GH:없는/공고'), 'NOT_FOUND');

  api.addFault({ drop: 'REQUEST' });
  assert.equal(await app.notices.fetchNotice('GH:2'), 'FAILED');
  assert.equal(await app.notices.searchArea(BOUNDS, app.filters.filters), 'OFFLINE');
});

test('a new dataset replaces the notices and keeps the bookmarked ones', async () => {
  api.publish([{ ...notices[0], units: 1 }]);
  await app.forceSync();
  notices.slice(0, 3).forEach((notice) => app.bookmarks.addBookmark(notice));

  api.resetDataset();
  api.publish([{ ...notices[0], units: 2 }, createNotice({ id: 'MYHOME:9', aliases: ['MYHOME:9', 'LH:1'] })]);
  await app.forceSync();
  await app.flushAll();
  for (const { notices: noticeState, bookmarks } of [app, await launchApp(services)]) {
    const expectedIds = ['LH:0', 'LH:2', 'MYHOME:9'];
    assert.deepEqual(noticeState.listedNotices.map(({ id }) => id).sort(), expectedIds);
    assert.deepEqual(Object.keys(bookmarks.bookmarksById).sort(), expectedIds);
    assert.equal(noticeState.noticesById.get('LH:0').units, 2);
  }
});

test('a captive portal’s page fails the sync and changes nothing', async () => {
  await app.forceSync();
  const noticeState = app.notices;
  for (const url of ['/meta', '/notices']) {
    interceptResponse(url, (response) => (response.data = '<html>Wi-Fi login</html>'));
    assert.deepEqual([await app.forceSync(), app.sync.failure], ['FAILED', 'OFFLINE']);
  }
  assert.equal(app.notices, noticeState);
});

test('an exception in the app is logged with its stack, and is not reported as offline', async () => {
  interceptResponse('/notices', (response) => response.missing.field);
  assert.deepEqual([await app.forceSync(), app.sync.failure, app.sync.isOffline], ['FAILED', 'APP', false]);
  assert.match(services.logger.listEntries()[0].detail, /^TypeError: .*\n.*sync\.test\.js/);
});

test('unknown values from a newer server cost only those values', async () => {
  interceptResponse('/meta', ({ data }) => Object.assign(data, { newField: 1, sourceErrors: { SH: { code: 1 } } }));
  interceptResponse('/notices', ({ data, headers }) => {
    headers.set(NOTICE_SCHEMA_HEADER, 'newer');
    const newerFields = { housingType: 'NEW', applicantGroups: ['YOUTH', 'NEW'], winnersAt: 'TBD', newField: {} };
    data.notices.push(null, { id: 'SH:1' }, createNotice({ id: 'SH:2', cautions: undefined, ...newerFields }));
  });
  assert.equal(await app.forceSync(), 'SYNCED');

  const { noticesById, lastSyncAt } = (await launchApp(services)).notices;
  const { housingType, applicantGroups, winnersAt, cautions } = noticesById.get('SH:2');
  assert.deepEqual([housingType, applicantGroups, winnersAt, cautions], ['OTHER_RENTAL', ['YOUTH'], undefined, []]);
  assert.deepEqual([noticesById.size, lastSyncAt], [13, new Date(NOW).toISOString()]);
});

test('rules are requested again after a failure and after a version change, and not otherwise', async () => {
  const countRuleRequests = async () => {
    assert.equal(await app.forceSync(), 'SYNCED');
    return listRequestUrls().filter((url) => url === '/eligibility-rules').length;
  };
  api.addFault({ url: '/eligibility-rules', statusCode: 500, count: 1 });
  assert.deepEqual([await countRuleRequests(), await countRuleRequests(), await countRuleRequests()], [1, 1, 0]);
  interceptResponse('/meta', ({ data }) => (data.rulesVersion = 'next-year'));
  assert.equal(await countRuleRequests(), 1);
});
