import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createMultiWindowNotice, createNotice, NOW } from '../../../test/support/notices.js';
import { groupBookmarks } from './bookmarks.js';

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
