import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { checkProperty, dateArbitrary, noticesArbitrary } from '../../../test/support/arbitraries.js';
import { createMultiWindowNotice, createNotice, TODAY } from '../../../test/support/notices.js';
import {
  buildEventIndex,
  buildMonthGrid,
  findLastEventDate,
  findNextEventDate,
  listDayEvents,
  summarizeEvents,
} from './calendar.js';
import { addDays, addMonths, getWeekday, toMonth } from './dates.js';

const listKinds = (eventsByDate) =>
  [...eventsByDate].flatMap(([date, events]) => events.map(({ kind }) => `${date} ${kind}`)).sort();

test('a month grid is whole weeks of consecutive days that cover exactly the month', () => {
  checkProperty(fc.integer({ min: -120, max: 120 }), (monthCount) => {
    const firstDate = addMonths('2027-01-01', monthCount);
    const weeks = buildMonthGrid(toMonth(firstDate));
    assert.equal(getWeekday(weeks[0][0]), 0);
    weeks.flat().forEach((date, index) => assert.equal(date, addDays(weeks[0][0], index)));
    assert.ok(weeks[0].includes(firstDate));
    assert.ok(weeks.at(-1).includes(addDays(addMonths(firstDate, 1), -1)));
  });
});

test('a notice has start, end and winners events, and an earlier own deadline is one more', () => {
  const notice = createMultiWindowNotice();
  const deadlines = new Map([[notice.id, { date: '2027-01-18', time: '17:00', label: '특별공급' }]]);
  assert.deepEqual(listKinds(buildEventIndex([notice], deadlines)), [
    '2027-01-14 APPLY_START',
    '2027-01-18 OWN_DEADLINE',
    '2027-01-20 APPLY_END',
    '2027-03-04 WINNERS',
  ]);
});

test('a one-day period and an unknown start give only the deadline', () => {
  for (const applyStart of ['2027-01-17', null]) {
    assert.deepEqual(listKinds(buildEventIndex([createNotice({ applyStart, winnersAt: null })])), [
      '2027-01-17 APPLY_END',
    ]);
  }
});

test('dots are in the order Open, Upcoming, Announced, Closed, and at most three', () => {
  const events = [
    { applyEnd: '2027-01-01', winnersAt: null },
    { applyEnd: '2027-01-01', winnersAt: '2027-01-05' },
    { applyStart: '2027-01-10' },
    {},
    {},
  ].map((fields) => ({ notice: createNotice(fields) }));
  assert.deepEqual(summarizeEvents(events, TODAY), {
    dotStatuses: ['OPEN', 'UPCOMING', 'ANNOUNCED'],
    overflowCount: 2,
  });
  assert.deepEqual(summarizeEvents(events.slice(3), TODAY), { dotStatuses: ['OPEN'], overflowCount: 1 });
});

test('every deadline is on the calendar once, and dots plus "+n" count each event', () => {
  checkProperty(noticesArbitrary, dateArbitrary, (notices, today) => {
    const eventsByDate = buildEventIndex(notices);
    for (const notice of notices) {
      const events = eventsByDate.get(notice.applyEnd);
      assert.equal(events.filter((event) => event.notice === notice && event.kind === 'APPLY_END').length, 1);
      const { dotStatuses, overflowCount } = summarizeEvents(events, today);
      assert.equal(dotStatuses.length + overflowCount, events.length);
    }
  });
});

test('a day lists deadlines first, by closing time', () => {
  const notices = [
    createNotice({ id: 'LH:start', applyStart: TODAY }),
    createNotice({ id: 'LH:17', applyEnd: TODAY }),
    createNotice({ id: 'LH:9', applyEnd: TODAY, applyEndTime: '09:00' }),
  ];
  const events = listDayEvents(buildEventIndex(notices), TODAY);
  assert.deepEqual(
    events.map(({ notice }) => notice.sourceId),
    ['9', '17', 'start'],
  );
});

test('findNextEventDate skips days without events', () => {
  const eventsByDate = buildEventIndex([createNotice()]);
  assert.equal(findNextEventDate(eventsByDate, TODAY), '2027-01-17');
  assert.equal(findNextEventDate(eventsByDate, '2027-03-05'), null);
});

test('findLastEventDate is the last date of the event index', () => {
  checkProperty(noticesArbitrary, (notices) => {
    assert.equal(findLastEventDate(notices), [...buildEventIndex(notices).keys()].sort().at(-1) ?? '');
  });
});
