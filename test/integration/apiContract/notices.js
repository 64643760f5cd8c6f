import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS, noticeSchema } from '@munpae/domain';
import * as v from 'valibot';
import { RULE_SETS } from '../../../server/src/eligibility/ruleSets.js';
import { createMultiWindowNotice, createNotice, NOW } from '../../support/notices.js';

const NOW_TEXT = new Date(NOW).toISOString();
const LAST_RETAINED_DATE = '2026-01-07';
const EXPIRED_DATE = '2026-01-06';
const BUSAN_SITE = { name: '솔내', address: null, regionCode: '26', district: '사하구', lat: 35.1, lng: 128.97 };

const createNotices = (count) => Array.from({ length: count }, (_, index) => createNotice({ id: `LH:${index + 1}` }));
const listIds = (notices) => notices.map(({ id }) => id);

/** The API under test has a page size of 3. */
export function defineNoticeTests(fixture) {
  test('an empty dataset gives a cursor that precedes the first publication', async () => {
    const { api, client } = fixture;
    const { ids, syncedAt } = await client.fetchNotices();
    assert.deepEqual(ids, []);
    await api.publish([createMultiWindowNotice()]);
    const { notices } = await client.fetchNotices({ updatedAfter: syncedAt });
    assert.deepEqual(notices, [createMultiWindowNotice({ publishedAt: NOW_TEXT, updatedAt: NOW_TEXT })]);
    assert.deepEqual(v.parse(noticeSchema, notices[0]), notices[0]);
  });

  test('a first sync lists 12 months, withdrawn and merged notices included, in consecutive pages', async () => {
    const { api, client } = fixture;
    const changes = [
      { applyEnd: EXPIRED_DATE },
      { applyEnd: LAST_RETAINED_DATE },
      { withdrawn: true },
      { mergedIntoId: 'LH:5' },
    ];
    await api.publish(createNotices(8).map((notice, index) => ({ ...notice, ...changes[index] })));
    const pages = await Promise.all([1, 2, 3, 4].map((page) => client.sendRequest(`/notices?page=${page}`)));
    assert.deepEqual(
      pages.map(({ body }) => [listIds(body.notices).join(), body.nextPage, body.syncedAt]),
      [
        ['LH:2,LH:3', 2, NOW_TEXT],
        ['LH:4,LH:5,LH:6', 3, NOW_TEXT],
        ['LH:7,LH:8', null, NOW_TEXT],
        ['', null, NOW_TEXT],
      ],
    );
  });

  test('an incremental sync lists only changes, in one page, even within one millisecond', async () => {
    const { api, client } = fixture;
    const notices = createNotices(9);
    await api.publish(notices);
    const { syncedAt: updatedAfter } = await client.fetchNotices();
    await api.publish(notices);
    assert.deepEqual((await client.fetchNotices({ updatedAfter })).ids, []);

    await api.publish([notices[3], notices[8]].map((notice) => ({ ...notice, withdrawn: true })));
    const { ids, pageCount, syncedAt } = await client.fetchNotices({ updatedAfter });
    assert.deepEqual([ids, pageCount], [['LH:4', 'LH:9'], 1]);
    assert.deepEqual((await client.fetchNotices({ updatedAfter: syncedAt })).ids, []);
    assert.deepEqual((await client.fetchNotices({ updatedAfter: '2027-01-07T10:00:00+09:00' })).ids, ids);
  });

  test('an incremental sync lists a notice that a correction moved out of the 12 months', async () => {
    const { api, client } = fixture;
    await api.publish(createNotices(1));
    const { syncedAt } = await client.fetchNotices();
    await api.publish(createNotices(2).map((notice) => ({ ...notice, applyEnd: EXPIRED_DATE })));
    assert.deepEqual((await client.fetchNotices({ updatedAfter: syncedAt })).ids, ['LH:1']);
    assert.deepEqual((await client.fetchNotices()).ids, []);
  });

  test('neither midnight nor an update moves a notice to a page that a client has already read', async () => {
    const { api, client } = fixture;
    const notices = createNotices(7);
    await api.publish(notices.with(0, { ...notices[0], applyEnd: LAST_RETAINED_DATE }));
    const fetchPage = async (page) => listIds((await client.sendRequest(`/notices?page=${page}`)).body.notices);
    assert.deepEqual(await fetchPage(1), ['LH:1', 'LH:2', 'LH:3']);

    fixture.now += DAY_MS;
    assert.deepEqual(await fetchPage(1), ['LH:2', 'LH:3']);
    await api.publish([{ ...notices[1], units: 1 }]);
    assert.deepEqual(await fetchPage(2), ['LH:4', 'LH:5', 'LH:6']);
  });

  test('a search applies bounds, filters and sort order to listed notices', async () => {
    const { api, client } = fixture;
    const { sites } = createNotice();
    await api.publish([
      createNotice({ id: 'LH:1' }),
      createMultiWindowNotice({
        id: 'LH:2',
        regionCodes: ['41', '26'],
        sites: [...sites, BUSAN_SITE],
        postedAt: '2027-01-02',
      }),
      createNotice({ id: 'LH:3', regionCodes: ['11'], sites: [], applicantGroups: [], applyEnd: '2027-01-06' }),
      createNotice({ id: 'LH:4', sites: [{ ...sites[0], district: '용인시 기흥구' }], applyEnd: '2027-01-08' }),
      createNotice({ id: 'LH:5', withdrawn: true }),
      createNotice({ id: 'LH:6', mergedIntoId: 'LH:1' }),
      createNotice({ id: 'LH:7', applyEnd: EXPIRED_DATE }),
    ]);
    const cases = [
      [{ bounds: '37,126.5,37.5,127.5' }, 'LH:4,LH:1,LH:2'],
      [{ bounds: '35, 128, 36, 129', types: '', query: ' ' }, 'LH:2'],
      [{ bounds: '-10,-10,0,0' }, ''],
      [{ types: 'PUBLIC_SALE, URBAN,' }, 'LH:2'],
      [{ regions: '11,26' }, 'LH:2,LH:3'],
      [{ regions: '11', districts: '41:용인시'.normalize('NFD') }, 'LH:4,LH:3'],
      [{ statuses: 'CLOSED,UPCOMING' }, 'LH:2,LH:3'],
      [{ groups: 'MULTICHILD' }, 'LH:2,LH:3'],
      [{ query: 'b1 ㄱㄱㅂㅇ' }, 'LH:2'],
      [{ query: "%' OR 1=1 --" }, ''],
      [{ sort: 'NEWEST' }, 'LH:2,LH:1,LH:3,LH:4'],
    ];
    for (const [query, expectedIds] of cases) {
      assert.equal((await client.fetchNotices(query)).ids.join(), expectedIds, JSON.stringify(query));
    }
  });

  test('an id, an alias and the id of a merged notice all give the surviving notice, however old', async () => {
    const { api, client } = fixture;
    await api.publish([
      createNotice({ id: 'LH:1', aliases: ['LH:1', 'MYHOME:rental-7', 'GH:2'], applyEnd: EXPIRED_DATE }),
      createNotice({ id: 'GH:2', mergedIntoId: 'LH:1' }),
    ]);
    for (const id of ['LH:1', 'LH%3A1', 'MYHOME:rental-7', 'GH:2']) {
      assert.equal((await client.sendRequest(`/notices/${id}`)).body.id, 'LH:1', id);
    }
  });

  test('meta shows each finished ingestion at once, and a new datasetId after a reset', async () => {
    const { api, client } = fixture;
    const fetchMeta = async () => (await client.sendRequest('/meta')).body;
    const { datasetId, rulesVersion, ...initialMeta } = await fetchMeta();
    assert.deepEqual(initialMeta, { lastIngestAt: null, sourceErrors: {}, sourceUpdatedAt: {}, isPushAvailable: true });

    await api.recordIngestion({ HUG: 'CONFIG: HUG_API_KEY is not set' });
    fixture.now += HOUR_MS;
    const sourceErrors = { HUG: 'AUTH: The key was refused', LH: 'UNAVAILABLE: HTTP 504' };
    await api.recordIngestion(sourceErrors);
    const lastIngestAt = new Date(fixture.now).toISOString();
    const sourceUpdatedAt = { MYHOME: lastIngestAt, APPLYHOME: lastIngestAt, GH: lastIngestAt, LH: NOW_TEXT };
    const expectedMeta = { ...initialMeta, datasetId, rulesVersion, lastIngestAt, sourceErrors, sourceUpdatedAt };
    assert.deepEqual(await fetchMeta(), expectedMeta);

    await api.resetDataset();
    assert.notEqual((await fetchMeta()).datasetId, datasetId);
  });

  test('serves the eligibility rules', async () => {
    const { body } = await fixture.client.sendRequest('/eligibility-rules');
    assert.deepEqual(body, JSON.parse(JSON.stringify({ ruleSets: RULE_SETS })));
  });

  test('compresses sync and search pages in an encoding that the client accepts', async () => {
    const { api, client } = fixture;
    await api.publish(createNotices(3));
    const encodings = { 'gzip, deflate, br': 'br', gzip: 'gzip', 'br;q=0, gzip': 'gzip', identity: null };
    for (const path of ['/notices', '/notices?sort=NEWEST']) {
      for (const [accepted, expected] of Object.entries(encodings)) {
        const { headers, body } = await client.sendRequest(path, { headers: { 'accept-encoding': accepted } });
        assert.deepEqual([headers.get('content-encoding'), body.notices.length], [expected, 3], `${path} ${accepted}`);
      }
    }
  });
}
