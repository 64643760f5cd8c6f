import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { checkProperty, dateArbitrary, noticesArbitrary } from '../../../test/support/arbitraries.js';
import { createMultiWindowNotice, createNotice, createWindow, TODAY } from '../../../test/support/notices.js';
import {
  buildEventIndex,
  buildMonthGrid,
  countEventKinds,
  findNextEventDate,
  listDayEvents,
  listOtherOpenNotices,
  summarizeEvents,
} from './calendar.js';
import { addDays, addMonths, getWeekday, toMonth } from './dates.js';

const describeEvent = ({ date, kind, labels, isSingleDay }) =>
  [date, kind, ...labels, isSingleDay && 'single day'].filter(Boolean).join(' ');

const listEvents = (notices, options) =>
  [...buildEventIndex(notices, options).values()].flat().map(describeEvent).sort();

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

test('every window has a deadline event, and a start event unless it lasts one day', () => {
  assert.deepEqual(listEvents([createMultiWindowNotice()]), [
    '2027-01-14 APPLY_START 사전청약당첨자',
    '2027-01-15 APPLY_END 사전청약당첨자',
    '2027-01-18 APPLY_END 특별공급 single day',
    '2027-01-19 APPLY_START 일반공급',
    '2027-01-20 APPLY_END 일반공급',
    '2027-03-04 WINNERS',
  ]);
});

test('windows share an event only if they close at the same instant', () => {
  const applicationWindows = [
    createWindow('local', '1순위 해당지역', TODAY, TODAY),
    createWindow('other', '1순위 기타지역', TODAY, TODAY),
    createWindow('in-person', '현장 접수', TODAY, TODAY, { endTime: '15:00' }),
  ];
  const notice = createNotice({ applyStart: TODAY, applyEnd: '2027-01-08', winnersAt: null, applicationWindows });
  assert.deepEqual(listEvents([notice]), [
    '2027-01-07 APPLY_END 1순위 해당지역 1순위 기타지역 single day',
    '2027-01-07 APPLY_END 현장 접수 single day',
    '2027-01-08 APPLY_END',
  ]);
});

test('a one-day period and an unknown start give only the deadline', () => {
  const listPeriodEvents = (applyStart) => listEvents([createNotice({ applyStart, winnersAt: null })]);
  assert.deepEqual(listPeriodEvents('2027-01-17'), ['2027-01-17 APPLY_END single day']);
  assert.deepEqual(listPeriodEvents(null), ['2027-01-17 APPLY_END']);
});

test('a postponed notice has no events', () => {
  assert.deepEqual(listEvents([createMultiWindowNotice({ isPostponed: true })]), []);
});

test('an own deadline replaces the event of its window, and follows the filters', () => {
  const notice = createMultiWindowNotice();
  const bookmarkEvents = [{ date: '2027-01-18', kind: 'OWN_DEADLINE', notice, time: '17:00', label: '특별공급' }];
  const events = buildEventIndex([notice], { bookmarkEvents }).get('2027-01-18');
  assert.deepEqual(events.map(describeEvent), ['2027-01-18 OWN_DEADLINE 특별공급 single day']);
  assert.deepEqual(listEvents([], { bookmarkEvents }), []);
});

test('the stages of an application appear once, whatever the filters', () => {
  const notice = createNotice();
  const bookmarkEvents = [
    { date: '2027-02-10', kind: 'DOCUMENTS_END', notice, time: '17:00', label: null },
    { date: notice.winnersAt, kind: 'WINNERS', notice, time: null, label: null },
  ];
  const expected = ['2027-02-10 DOCUMENTS_END', '2027-03-04 WINNERS'];
  assert.deepEqual(listEvents([], { bookmarkEvents }), expected);
  assert.deepEqual(listEvents([notice], { bookmarkEvents }).slice(2), expected);
});

test('the other open notices of a day exclude those with an event, between windows or postponed', () => {
  const notices = [
    createNotice({ id: 'LH:open' }),
    createNotice({ id: 'LH:unknown-start', applyStart: null }),
    createNotice({ id: 'LH:closing', applyEnd: '2027-01-16' }),
    createNotice({ id: 'LH:upcoming', applyStart: '2027-01-17' }),
    createNotice({ id: 'LH:postponed', isPostponed: true }),
    createMultiWindowNotice({ id: 'LH:between-windows' }),
  ];
  const listIds = (date) => listOtherOpenNotices(notices, buildEventIndex(notices), date).map(({ id }) => id);
  assert.deepEqual(listIds('2027-01-16'), ['LH:open', 'LH:unknown-start']);
  assert.deepEqual(listIds('2026-12-01'), []);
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

test('a day lists bookmarked notices, then deadlines by closing time, and counts them by kind', () => {
  const notices = [
    createNotice({ id: 'LH:start', applyStart: TODAY }),
    createNotice({ id: 'LH:17', applyEnd: TODAY }),
    createNotice({ id: 'LH:9', applyEnd: TODAY, applyEndTime: '09:00' }),
    createNotice({ id: 'LH:saved', applyStart: TODAY }),
  ];
  const events = listDayEvents(buildEventIndex(notices, { bookmarksById: { 'LH:saved': {} } }), TODAY);
  assert.deepEqual(
    events.map(({ notice }) => notice.sourceId),
    ['saved', '9', '17', 'start'],
  );
  assert.deepEqual(countEventKinds(events), [
    { kind: 'APPLY_END', count: 2 },
    { kind: 'APPLY_START', count: 2 },
  ]);
});

test('findNextEventDate skips days without events', () => {
  const eventsByDate = buildEventIndex([createNotice()]);
  assert.equal(findNextEventDate(eventsByDate, TODAY), '2027-01-17');
  assert.equal(findNextEventDate(eventsByDate, '2027-03-05'), null);
});
