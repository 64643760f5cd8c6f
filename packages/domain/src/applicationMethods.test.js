import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createNotice, createWindow } from '../../../test/support/notices.js';
import { countDaysEarlier, findMethodWindow, getSearchableAddress } from './applicationMethods.js';

test('a method closes earlier by days, or on the last day if both closing times are known', () => {
  const notice = createNotice({ applyEnd: '2027-01-17', applyEndTime: '17:00' });
  const ends = [['2027-01-15'], ['2027-01-17', '16:00'], ['2027-01-17', '17:00'], ['2027-01-17'], ['2027-01-18'], []];
  assert.deepEqual(
    ends.map(([endDate, endTime]) => countDaysEarlier(notice, { endDate, endTime })),
    [2, 0, null, null, null, null],
  );
});

test("a method's window is not another window that closes on the same day", () => {
  const applicationWindows = [
    createWindow('special', '특별공급', '2027-01-15', '2027-01-15'),
    createWindow('on-site', '현장 접수', '2027-01-15', '2027-01-15'),
  ];
  assert.equal(findMethodWindow({ applicationWindows }, { kind: 'IN_PERSON', endDate: '2027-01-15' }).id, 'on-site');
  assert.equal(findMethodWindow({ applicationWindows }, { kind: 'IN_PERSON', endDate: '2027-01-14' }), undefined);
  assert.equal(findMethodWindow({ applicationWindows }, { kind: 'POSTAL', endDate: '2027-01-15' }), undefined);
});

test('a searchable address ends at its building or lot number', () => {
  for (const [expected, suffix] of [
    ['경기도 수원시 새빛로54번길 3', '(영통동) 1층 105호'],
    ['전북 군산시 솔내로 69-1', ', 103동 1층'],
    ['경기도 남양주시 한울동 6027', ' 근린생활시설 102호'],
    ['새빛마을 관리사무소', ''],
  ]) {
    assert.equal(getSearchableAddress(expected + suffix), expected);
  }
});
