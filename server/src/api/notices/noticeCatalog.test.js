import assert from 'node:assert/strict';
import { test } from 'node:test';
import { APPLICANT_GROUPS, HOUSING_TYPES, SORT_ORDERS, STATUSES } from '@munpae/domain';
import { createNoticeStore } from '../../../../dev/server/inMemoryApi/noticeStore.js';
import { createNotice, NOW, TODAY } from '../../../../test/support/notices.js';
import { createNoticeCatalog } from './noticeCatalog.js';
import { selectSearchPage } from './noticePages.js';

const clock = { now: () => NOW };

const forbidOmittedFields = (entry, notice) =>
  new Proxy(entry, {
    get: (target, field) =>
      field in notice && !(field in target) ? assert.fail(`The entry lacks ${field}`) : target[field],
  });

test('an entry has every field that the domain filters and sort orders read', async () => {
  const store = createNoticeStore(clock);
  store.publish([createNotice(), createNotice({ id: 'LH:2' }), createNotice({ id: 'LH:3', applyEnd: '2027-01-06' })]);
  const snapshot = await createNoticeCatalog(store, clock).getSnapshot();
  const entries = snapshot.entries.map((entry) => forbidOmittedFields(entry, store.findNotice(entry.id)));
  const query = {
    bounds: { south: 33, west: 124, north: 39, east: 132 },
    types: HOUSING_TYPES,
    regions: ['41'],
    districts: ['41:수원시'],
    statuses: STATUSES,
    groups: APPLICANT_GROUPS,
    query: '새빛',
    page: 1,
  };
  for (const sort of SORT_ORDERS) {
    assert.equal(selectSearchPage(entries, { ...query, sort }, { today: TODAY, pageSize: 10 }).entries.length, 3);
  }
});

test('a load that fails halfway is repeated in full', async (context) => {
  const store = createNoticeStore(clock);
  const catalog = createNoticeCatalog(store, clock);
  store.publish([createNotice({ id: 'LH:1' }), createNotice({ id: 'LH:2' })]);
  const [firstChange] = store.iterateChanges(0);
  function* failAfterFirstChange() {
    yield firstChange;
    throw new Error('Connection lost');
  }
  context.mock.method(store, 'iterateChanges', failAfterFirstChange, { times: 1 });

  await assert.rejects(catalog.getSnapshot(), /Connection lost/);
  assert.equal((await catalog.getSnapshot()).entries.length, 2);
});

test('concurrent reads of an unchanged dataset share one query and load no rows', async (context) => {
  const store = createNoticeStore(clock);
  const catalog = createNoticeCatalog(store, clock);
  store.publish([createNotice()]);
  await catalog.getSnapshot();
  const spies = ['readDataset', 'iterateChanges'].map((name) => context.mock.method(store, name));

  await Promise.all(Array.from({ length: 50 }, catalog.getSnapshot));
  assert.deepEqual(
    spies.map(({ mock }) => mock.callCount()),
    [1, 0],
  );
});
