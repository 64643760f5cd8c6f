import ICAL from 'ical.js';
import { createMultiWindowNotice, createNotice, createWindow, NOW } from '../../../test/support/notices';
import { buildCalendarFile } from './buildCalendarFile';

const FOLLOW_UP_DATES = {
  shortlistAt: '2027-01-22',
  documentStart: '2027-01-25',
  documentEnd: '2027-01-31',
  contractStart: '2027-03-15',
  contractEnd: '2027-03-17',
};

function buildText(notice, { locale = 'ko', now = NOW, reminderTime = '09:00', suggestedWindowId, ...choices } = {}) {
  const entries = [{ notice, bookmark: { windowId: null, offsets: [], ...choices }, suggestedWindowId }];
  return buildCalendarFile({ entries, locale, reminderTime, now }).text;
}

/** Parses a file with ical.js and returns its events by kind. */
function parseEvents(text) {
  const entries = new ICAL.Component(ICAL.parse(text)).getAllSubcomponents('vevent').map((component) => {
    const { uid, summary, description, sequence, startDate, endDate } = new ICAL.Event(component);
    const alarms = component.getAllSubcomponents('valarm').map((alarm) => {
      const trigger = alarm.getFirstProperty('trigger');
      const time = (trigger.getParameter('related') === 'END' ? endDate : startDate).clone();
      time.isDate = false;
      time.addDuration(trigger.getFirstValue());
      return time.toString();
    });
    const status = component.getFirstPropertyValue('status');
    const event = { uid, summary, description, sequence, status, alarms, start: `${startDate}`, end: `${endDate}` };
    return [/\.([A-Z_]+(?:\.[\w-]+)?)@munpae$/.exec(uid)[1], event];
  });
  return Object.fromEntries(entries);
}

test('holds every known date on its Korean day', () => {
  const events = parseEvents(buildText(createNotice(FOLLOW_UP_DATES)));
  expect(Object.entries(events).map(([kind, { start, end }]) => [kind, start, end])).toEqual([
    ['APPLY_START', '2027-01-06', '2027-01-07'],
    ['APPLY_END', '2027-01-17T07:00:00Z', '2027-01-17T08:00:00Z'],
    ['SHORTLIST', '2027-01-22', '2027-01-23'],
    ['DOCUMENT_START', '2027-01-25', '2027-01-26'],
    ['DOCUMENT_END', '2027-01-31', '2027-02-01'],
    ['WINNERS', '2027-03-04', '2027-03-05'],
    ['CONTRACT_START', '2027-03-15', '2027-03-16'],
    ['CONTRACT_END', '2027-03-17', '2027-03-18'],
  ]);
  expect(events.APPLY_END.summary).toBe('접수 마감 17:00 · 수원 새빛마을 행복주택 입주자 모집');
  expect(events.APPLY_END.description).toContain('https://notices.example/1001');
});

test('invents neither a closing time nor a start', () => {
  const events = parseEvents(buildText(createNotice({ applyStart: null, applyEndTime: null, winnersAt: null })));
  expect(Object.keys(events)).toEqual(['APPLY_END']);
  expect(events.APPLY_END).toMatchObject({ start: '2027-01-17', end: '2027-01-18', alarms: ['2027-01-16T09:00:00'] });
});

test("exports the user's own window and lists the others", () => {
  const notice = createMultiWindowNotice();
  const { APPLY_START, APPLY_END } = parseEvents(buildText(notice, { windowId: 'general', locale: 'en' }));
  expect([APPLY_START.start, APPLY_END.end]).toEqual(['2027-01-19', '2027-01-20T08:00:00Z']);
  expect(APPLY_START.summary).toBe(
    'Applications open 10:00 KST · General supply (일반공급) · 안산 솔내 B-1블록 공공분양',
  );
  expect(APPLY_END.description).toContain('Special supply (특별공급): Mon, Jan 18, 2027');
  expect(parseEvents(buildText(notice)).APPLY_END.end).toBe('2027-01-18T08:00:00Z');
});

test("alarms follow the user's reminders and precede the document deadline", () => {
  const events = parseEvents(buildText(createNotice(FOLLOW_UP_DATES), { offsets: [7, 1] }));
  expect(events.APPLY_END.alarms).toEqual(['2027-01-10T00:00:00Z', '2027-01-16T00:00:00Z', '2027-01-17T07:00:00Z']);
  expect(events.DOCUMENT_END.alarms).toEqual(['2027-01-30T09:00:00']);
  expect(events.WINNERS.alarms).toEqual(['2027-03-04T09:00:00']);
});

test('a later export keeps the UID and raises the sequence, whatever changed', () => {
  const first = parseEvents(buildText(createMultiWindowNotice(), { windowId: 'special' })).APPLY_END;
  const corrected = createMultiWindowNotice({ title: '새 제목', applyEnd: '2027-01-19' });
  const second = parseEvents(buildText(corrected, { windowId: 'general', locale: 'en', now: NOW + 1000 })).APPLY_END;
  expect(second.uid).toBe(first.uid);
  expect(second.sequence).toBeGreaterThan(first.sequence);
  expect(second.sequence).toBeLessThan(2 ** 31);
});

test('a withdrawn notice cancels its events and has no alarms', () => {
  const events = Object.values(parseEvents(buildText(createNotice({ withdrawn: true }))));
  const expected = { status: 'CANCELLED', alarms: [], summary: expect.stringMatching(/^\[.+\] /) };
  expect(events).toMatchObject([expected, expected, expected]);
});

test('hostile text stays text', () => {
  const injection = '\r\nEND:VEVENT\rBEGIN:VEVENT\nATTENDEE:mailto:a@notices.example\u2028\u0000\u001b';
  const punctuation = `A;B,C\\nD:"E" {{time}} $t(app.name) ${'🏠한'.repeat(40)}`;
  const notice = createMultiWindowNotice({
    id: `LH:1${injection}`,
    title: punctuation + injection,
    originalUrl: 'https://notices.example/view;id=1?a=1,2&b=3',
    applicationWindows: [createWindow('special', injection, '2027-01-18', '2027-01-18')],
  });
  const text = buildText(notice);
  const { APPLY_END } = parseEvents(text);
  const lines = text.split('\r\n');
  expect(APPLY_END.summary).toContain(punctuation);
  expect(APPLY_END.description).toContain(notice.originalUrl);
  expect(lines.filter((line) => line === 'BEGIN:VEVENT')).toHaveLength(4);
  expect(lines.filter((line) => /^ATTENDEE|[\u0000-\u001f\u2028]/.test(line))).toEqual([]);
  expect(lines.filter((line) => new TextEncoder().encode(line).length > 75 || !line.isWellFormed())).toEqual([]);
  expect(lines.slice(-2)).toEqual(['END:VCALENDAR', '']);
});

test('a document deadline with a closing time ends at that time', () => {
  const { DOCUMENT_END } = parseEvents(buildText(createNotice({ ...FOLLOW_UP_DATES, documentEndTime: '16:00' })));
  expect(DOCUMENT_END).toMatchObject({
    end: '2027-01-31T07:00:00Z',
    alarms: ['2027-01-30T00:00:00Z', '2027-01-31T06:00:00Z'],
  });
});

test('without a choice, the suggested window is exported', () => {
  const { APPLY_END } = parseEvents(buildText(createMultiWindowNotice(), { suggestedWindowId: 'general' }));
  expect(APPLY_END.end).toBe('2027-01-20T08:00:00Z');
});

test('with neither a choice nor a suggestion, every deadline ahead is exported', () => {
  const listDeadlineEnds = (choices) =>
    Object.values(parseEvents(buildText(createMultiWindowNotice(), choices)))
      .filter(({ uid }) => uid.includes('APPLY_END'))
      .map(({ end }) => end);
  expect(listDeadlineEnds({})).toEqual(['2027-01-18T08:00:00Z', '2027-01-20T08:00:00Z']);
  expect(listDeadlineEnds({ windowId: 'special' })).toEqual(['2027-01-18T08:00:00Z']);
  expect(listDeadlineEnds({ suggestedWindowId: 'special' })).toEqual(['2027-01-18T08:00:00Z']);
});

test('with an evening reminder time, the opening alarm of a one-day period still precedes its closing', () => {
  const notice = createNotice({
    applyStart: '2027-01-17',
    applyEndTime: '16:00',
    documentStart: '2027-01-25',
    documentEnd: '2027-01-25',
  });
  const events = parseEvents(buildText(notice, { reminderTime: '20:00' }));
  expect(events.APPLY_START.alarms).toEqual(['2027-01-17T09:00:00']);
  expect(events.DOCUMENT_START.alarms).toEqual(['2027-01-25T09:00:00']);
  const sale = parseEvents(buildText(createMultiWindowNotice(), { windowId: 'special', reminderTime: '20:00' }));
  expect(sale.APPLY_START.alarms).toEqual(['2027-01-18T10:00:00']);
});

test('applying removes the application alarms, and not being selected removes the rest', () => {
  const listAlarmKinds = (choices) =>
    Object.entries(parseEvents(buildText(createMultiWindowNotice({ documentEnd: '2027-03-10' }), choices)))
      .filter(([, { alarms }]) => alarms.length > 0)
      .map(([kind]) => kind);
  expect(listAlarmKinds({})).toEqual(['APPLY_START', 'APPLY_END', 'APPLY_END.general', 'DOCUMENT_END', 'WINNERS']);
  expect(listAlarmKinds({ isApplied: true })).toEqual(['DOCUMENT_END', 'WINNERS']);
  expect(listAlarmKinds({ isApplied: true, outcomes: { WINNERS: 'NOT_SELECTED' } })).toEqual([]);
});

test.each([
  ['2027-01-16T15:00', null, ['2027-01-17T09:00:00']],
  ['2027-01-17T10:00', null, ['2027-01-17T10:10:00']],
  ['2027-01-17T10:00', '17:00', ['2027-01-17T07:00:00Z']],
  ['2027-01-17T16:20', '17:00', ['2027-01-17T07:30:00Z']],
  ['2027-01-17T17:00', '17:00', []],
])('an export at %s with closing time %s has only alarms that are ahead', (koreaTime, applyEndTime, expectedAlarms) => {
  const events = parseEvents(buildText(createNotice({ applyEndTime }), { now: Date.parse(`${koreaTime}:00+09:00`) }));
  expect([events.APPLY_START.alarms, events.APPLY_END.alarms]).toEqual([[], expectedAlarms]);
});

test('a postponed notice cancels its superseded events', () => {
  const { APPLY_END } = parseEvents(buildText(createNotice({ isPostponed: true })));
  expect(APPLY_END).toMatchObject({ status: 'CANCELLED', alarms: [], summary: expect.stringMatching(/^\[연기\] /) });
});
