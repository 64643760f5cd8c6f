import {
  createReminderNotification,
  createTolerantSchema,
  getEffectiveDeadline,
  hasDeadlinePassed,
  noticeSchema,
  toTimestamp,
} from '@munpae/domain';
import * as v from 'valibot';
import { createNotice, NOW } from '../../../test/support/notices';
import { buildCalendarFile } from './buildCalendarFile';

const notice = v.parse(
  createTolerantSchema(noticeSchema),
  createNotice({ applyStart: '2027-01-11', applyEnd: '2027-01-11', applyEndTime: '24:00' }),
);

test('a deadline of 24:00 lasts to the end of its own day', () => {
  const deadline = getEffectiveDeadline(notice, null, NOW);
  expect(hasDeadlinePassed(deadline, toTimestamp('2027-01-11', '23:59'))).toBe(false);
  expect(hasDeadlinePassed(deadline, toTimestamp('2027-01-12'))).toBe(true);
});

test('its reminder names that day', () => {
  const now = toTimestamp('2027-01-10', '09:00');
  const { body } = createReminderNotification({ notice, windowId: null, offsetDays: 1, locale: 'ko', now });
  expect(body).toContain('1.11(월) 24:00까지 접수 · 1일 남았어요');
});

test("its calendar event is that day's last hour", () => {
  const { text } = buildCalendarFile({ entries: [{ notice }], locale: 'ko', reminderTime: '09:00', now: NOW });
  expect(text).toContain('DTSTART:20270111T140000Z\r\nDTEND:20270111T150000Z');
});
