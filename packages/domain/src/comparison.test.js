import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createMultiWindowNotice } from '../../../test/support/notices.js';
import { hasWinnersDateConflict } from './comparison.js';

test('only two current sales with the same known winnersAt conflict', () => {
  function hasConflict(otherFields, ownFields) {
    const notices = [createMultiWindowNotice(ownFields), createMultiWindowNotice({ id: 'LH:2002', ...otherFields })];
    return hasWinnersDateConflict(notices[0], notices);
  }
  assert.equal(hasConflict({}), true);
  for (const fields of [
    { winnersAt: '2027-03-05' },
    { tenure: 'RENTAL' },
    { withdrawn: true },
    { isPostponed: true },
  ]) {
    assert.equal(hasConflict(fields), false);
  }
  assert.equal(hasConflict({ winnersAt: null }, { winnersAt: null }), false);
});
