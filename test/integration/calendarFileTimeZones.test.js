import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildCalendarFile } from '../../src/services/calendarFile/buildCalendarFile.js';
import { createNotice, NOW } from '../support/notices.js';

test('a calendar file is the same in every device time zone', () => {
  // The alarms span the start of daylight saving time in the United States.
  const entries = [{ notice: createNotice({ applyEnd: '2027-03-16' }), bookmark: { windowId: null, offsets: [7, 1] } }];
  const results = ['Asia/Seoul', 'America/Los_Angeles', 'Pacific/Kiritimati', 'Asia/Kathmandu'].map((timeZone) => {
    process.env.TZ = timeZone;
    const { text } = buildCalendarFile({ entries, locale: 'ko', reminderTime: '09:00', now: NOW });
    return { text, offset: new Date(NOW).getTimezoneOffset() };
  });
  assert.equal(new Set(results.map(({ offset }) => offset)).size, 4);
  assert.equal(new Set(results.map(({ text }) => text)).size, 1);
  assert.match(results[0].text, /DTEND:20270316T080000Z/);
});
