import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createMultiWindowNotice, createNotice, NOW } from '../../../../test/support/notices.js';
import { toTimestamp } from '../dates.js';
import {
  createChangeNotification,
  createDeadlineSnapshot,
  createReminderNotification,
  getReminderId,
  parseReminderId,
  planReminder,
} from './index.js';

describe('planReminder', () => {
  const createPlan = (overrides) =>
    planReminder({
      notice: createNotice(),
      windowId: null,
      offsetDays: 7,
      reminderTime: '09:00',
      now: NOW,
      ...overrides,
    });

  test('counts back from the deadline in Korea time, across a month and a leap day', () => {
    assert.equal(createPlan().fireAt, Date.parse('2027-01-10T00:00:00Z'));
    const plan = createPlan({ notice: createNotice({ applyEnd: '2028-03-01' }), offsetDays: 1, reminderTime: '00:15' });
    assert.equal(plan.fireAt, Date.parse('2028-02-28T15:15:00Z'));
  });

  test('keeps the requested window, and without one counts to the next deadline until its rollover', () => {
    for (const windowId of [null, 'vanished']) {
      const plan = createPlan({ notice: createMultiWindowNotice(), windowId });
      assert.deepEqual([plan.windowId, plan.deadlineDate], [windowId, '2027-01-18']);
      assert.equal(plan.rolloverAt, toTimestamp('2027-01-18', '17:00'));
    }
    assert.equal(createPlan({ notice: createMultiWindowNotice(), windowId: 'special' }).rolloverAt, null);
    assert.equal(createPlan().rolloverAt, null);
  });

  test('a late rollover schedules only the reminders whose time followed it', () => {
    const notice = createMultiWindowNotice();
    const states = [3, 1].map((offsetDays) => {
      const previous = { ...createPlan({ notice, offsetDays }), state: 'SENT' };
      return createPlan({ notice, offsetDays, previous, now: toTimestamp('2027-01-19', '12:00') }).state;
    });
    assert.deepEqual(states, ['CANCELLED', 'SCHEDULED']);
  });

  test('a follow-up reminder counts to the end of its stage, or to its start, or has no date', () => {
    const notice = createNotice({ documentStart: '2027-02-01', documentEnd: '2027-02-05' });
    assert.equal(createPlan({ notice, kind: 'DOCUMENTS', offsetDays: 3 }).fireAt, toTimestamp('2027-02-02', '09:00'));
    const { fireAt, state } = createPlan({ notice, kind: 'CONTRACT' });
    assert.deepEqual([fireAt, state], [null, 'CANCELLED']);
    const withStart = createNotice({ contractStart: '2027-03-15' });
    assert.equal(createPlan({ notice: withStart, kind: 'CONTRACT' }).deadlineDate, '2027-03-15');
  });

  const fireAt = toTimestamp('2027-01-10', '09:00');
  const createPrevious = (state, deadlineDate = '2027-01-17', pushedDeadlines = []) => ({
    state,
    deadlineDate,
    pushedDeadlines,
  });
  for (const [name, overrides, expectedState] of [
    ['a new reminder just before its time', { now: fireAt - 1 }, 'SCHEDULED'],
    ['a new reminder at its time', { now: fireAt }, 'CANCELLED'],
    ['an undelivered reminder after its time', { now: fireAt, previous: createPrevious('SCHEDULED') }, 'SCHEDULED'],
    ['a sent reminder moved to a later hour', { previous: createPrevious('SENT') }, 'SENT'],
    ['a sent reminder with a new deadline', { previous: createPrevious('SENT', '2027-01-12') }, 'SCHEDULED'],
    [
      'a new deadline whose time has passed',
      { now: fireAt, previous: createPrevious('SCHEDULED', '2027-01-30') },
      'CANCELLED',
    ],
    [
      'a deadline that returns to a pushed date',
      { previous: createPrevious('SCHEDULED', '2027-01-30', ['2027-01-17']) },
      'SENT',
    ],
    ['a postponed notice', { notice: createNotice({ isPostponed: true }) }, 'CANCELLED'],
    ['a withdrawn notice', { notice: createNotice({ withdrawn: true }) }, 'CANCELLED'],
  ]) {
    test(`${name} is ${expectedState}`, () => assert.equal(createPlan(overrides).state, expectedState));
  }
});

test('a reminder id belongs to one install and does not contain its credential', () => {
  const installId = '7d1f0c52-3b7e-4a55-9d0e-6f2b8c1a4e01';
  const target = { noticeId: 'HUG:20260930-11', kind: 'APPLICATION', offsetDays: 3 };
  const id = getReminderId({ installId, ...target });
  assert.deepEqual(parseReminderId(id, installId.toUpperCase()), target);
  assert.equal(parseReminderId(id, installId.replace(/1$/, '2')), null);
  assert.equal(parseReminderId('malformed', installId), null);
  assert.match(id, /^[0-9a-f]{8}-3-HUG:20260930-11$/);
  const documents = { ...target, kind: 'DOCUMENTS' };
  assert.deepEqual(parseReminderId(getReminderId({ installId, ...documents }), installId), documents);
  assert.ok(!id.includes(installId.slice(0, 8)));
});

describe('notification text', () => {
  test('names the notice, the window, the date, the closing time and the days left when it is displayed', () => {
    const reminder = { notice: createMultiWindowNotice(), windowId: 'special', offsetDays: 7 };
    const korean = createReminderNotification({ ...reminder, locale: 'ko', now: toTimestamp('2027-01-11', '09:00') });
    assert.equal(korean.title, 'D-7 · 안산 솔내 B-1블록 공공분양');
    assert.equal(korean.body, '특별공급: 1.18(월) 17:00까지 접수 · 7일 남았어요');
    const english = createReminderNotification({ ...reminder, locale: 'en', now: toTimestamp('2027-01-18', '09:00') });
    assert.equal(english.title, 'D-Day · 안산 솔내 B-1블록 공공분양');
    assert.equal(english.body, 'Special supply (특별공급): Apply by Mon, Jan 18 17:00 · Closes today');
    assert.equal(english.id, korean.id);
  });

  test('states no closing time that the source did not give', () => {
    const notice = createNotice({ applyEndTime: undefined });
    const { body } = createReminderNotification({
      notice,
      offsetDays: 1,
      locale: 'en',
      now: toTimestamp('2027-01-16'),
    });
    assert.equal(body, 'Apply by Sun, Jan 17 · 1 day left');
  });

  for (const [name, previous, current, expectedText] of [
    [
      'a later date',
      {},
      { applyEnd: '2027-01-20' },
      'Deadline changed: Sun, Jan 17 17:00 → Wed, Jan 20 17:00 · 13 days left',
    ],
    [
      'an early closing',
      {},
      { applyEnd: '2027-01-06' },
      'Deadline changed: Sun, Jan 17 17:00 → Wed, Jan 6 17:00 · Already closed',
    ],
    [
      'another closing time',
      {},
      { applyEndTime: '14:00' },
      'Deadline changed: Sun, Jan 17 17:00 → Sun, Jan 17 14:00 · 10 days left',
    ],
    ['a withdrawal', {}, { withdrawn: true, applyEnd: '2027-01-20' }, 'Notice withdrawn: Its reminders are cancelled.'],
    ['a reinstatement', { withdrawn: true }, {}, 'Notice posted again: Apply by Sun, Jan 17 17:00 · 10 days left'],
    [
      'a postponement',
      {},
      { isPostponed: true },
      'Postponed, date to be announced: Its reminders resume when the new dates are published.',
    ],
    ['an edit of a postponed notice', { isPostponed: true }, { isPostponed: true, applyEnd: '2027-01-20' }, null],
    [
      'the end of a postponement',
      { isPostponed: true },
      { applyEnd: '2027-01-20' },
      'New dates announced: Apply by Wed, Jan 20 17:00 · 13 days left',
    ],
    ['a closing time that becomes known', { applyEndTime: undefined }, {}, null],
    ['a correction between past dates', { applyEnd: '2027-01-02' }, { applyEnd: '2027-01-03' }, null],
    ['a new date on a withdrawn notice', { withdrawn: true }, { withdrawn: true, applyEnd: '2027-01-20' }, null],
  ]) {
    test(`${name} ${expectedText ? 'is' : 'is not'} announced`, () => {
      const known = createDeadlineSnapshot({ notice: createNotice(previous) }, NOW);
      const change = createChangeNotification({ notice: createNotice(current), known, locale: 'en', now: NOW });
      assert.equal(change && `${change.title}: ${change.body.split('\n')[1]}`, expectedText);
    });
  }
});
