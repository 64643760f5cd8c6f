import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createMultiWindowNotice, createNotice, NOW } from '../../../test/support/notices.js';
import { getResultStageKind, groupBookmarks, isPastBookmark, listBookmarkEvents } from './bookmarks.js';
import { toTimestamp } from './dates.js';

const createEntry = (notice, bookmark = {}) => ({ notice, bookmark: { windowId: null, ...bookmark } });
const listSourceIds = (entries) => entries.map(({ notice }) => notice.sourceId);

test('bookmarks are ordered by the own deadline, not by applyEnd', () => {
  const { active } = groupBookmarks(
    [
      createEntry(createMultiWindowNotice({ id: 'LH:general' }), { windowId: 'general' }),
      createEntry(createNotice({ id: 'LH:single', applyEnd: '2027-01-19' })),
      createEntry(createMultiWindowNotice({ id: 'LH:special' }), { windowId: 'special' }),
    ],
    NOW,
  );
  assert.deepEqual(listSourceIds(active), ['special', 'single', 'general']);
});

test('a closed notice is past unless the user applied, and then its next stage orders it', () => {
  const closed = { applyStart: '2026-12-01', applyEnd: '2026-12-03' };
  const { active, past } = groupBookmarks(
    [
      createEntry(createNotice({ id: 'LH:open' })),
      createEntry(createNotice({ id: 'LH:closed', ...closed })),
      createEntry(createNotice({ id: 'LH:no-stage', ...closed, winnersAt: null }), { isApplied: true }),
      createEntry(createNotice({ id: 'LH:documents', ...closed, documentEnd: '2027-01-08' }), { isApplied: true }),
    ],
    NOW,
  );
  assert.deepEqual(listSourceIds(active), ['documents', 'open', 'no-stage']);
  assert.deepEqual(listSourceIds(past), ['closed']);
});

test('without a choice, the position follows the suggestion, and then the next deadline', () => {
  const sale = createEntry(createMultiWindowNotice({ id: 'LH:sale' }));
  const single = createEntry(createNotice({ id: 'LH:single', applyEnd: '2027-01-19' }));
  const listActive = (entry, now) => listSourceIds(groupBookmarks([entry, single], now).active);
  assert.deepEqual(listActive(sale, NOW), ['sale', 'single']);
  assert.deepEqual(listActive({ ...sale, suggestedWindowId: 'general' }, NOW), ['single', 'sale']);
  assert.deepEqual(listActive(sale, toTimestamp('2027-01-18', '17:00')), ['single', 'sale']);
});

test('postponed and then withdrawn bookmarks follow those with a deadline', () => {
  const { active } = groupBookmarks(
    [
      createEntry(createNotice({ id: 'LH:withdrawn', applyEnd: '2027-01-08', withdrawn: true })),
      createEntry(createNotice({ id: 'LH:postponed', applyEnd: '2027-01-06', isPostponed: true })),
      createEntry(createNotice({ id: 'LH:open' })),
    ],
    NOW,
  );
  assert.deepEqual(listSourceIds(active), ['open', 'postponed', 'withdrawn']);
});

test('an application is past once it is not selected or its last stage is over', () => {
  const notice = createNotice({ contractEnd: '2027-03-18' });
  const isPast = (outcomes, today) => isPastBookmark(createEntry(notice, { isApplied: true, outcomes }), today);
  assert.equal(isPast({ WINNERS: 'WAITING_LIST' }, '2027-03-18'), false);
  assert.equal(isPast({ WINNERS: 'SELECTED' }, '2027-03-19'), true);
  assert.equal(isPast({ WINNERS: 'NOT_SELECTED' }, '2027-03-04'), true);
});

test("a result can be recorded from the shortlist's day, and again from the winners'", () => {
  const notice = createNotice({ shortlistAt: '2027-01-25' });
  const listKinds = (outcomes) =>
    ['2027-01-24', '2027-01-25', '2027-03-04'].map((today) => getResultStageKind(notice, { outcomes }, today));
  assert.deepEqual(listKinds({}), [null, 'SHORTLIST', 'WINNERS']);
  assert.equal(listKinds({ SHORTLIST: 'NOT_SELECTED' })[2], 'SHORTLIST');
  assert.equal(getResultStageKind(createNotice({ winnersAt: null }), { outcomes: {} }, '2027-01-18'), 'WINNERS');
});

test('applying replaces the own deadline in the Calendar with the later stages', () => {
  const notice = createMultiWindowNotice({
    shortlistAt: '2027-01-25',
    documentStart: '2027-02-01',
    documentEnd: '2027-02-05',
    contractStart: '2027-03-15',
    contractEnd: '2027-03-15',
  });
  const listEvents = (...entry) =>
    listBookmarkEvents([createEntry(...entry)], NOW).map(({ kind, date }) => `${kind} ${date.slice(5)}`);
  assert.deepEqual(listEvents(notice), ['OWN_DEADLINE 01-18']);
  assert.deepEqual(listEvents(notice, { isApplied: true }), [
    'SHORTLIST 01-25',
    'DOCUMENTS_START 02-01',
    'DOCUMENTS_END 02-05',
    'WINNERS 03-04',
    'CONTRACT_END 03-15',
  ]);
  assert.deepEqual(listEvents(notice, { isApplied: true, outcomes: { SHORTLIST: 'NOT_SELECTED' } }), []);
  assert.deepEqual(listEvents({ ...notice, isPostponed: true }), []);
});
