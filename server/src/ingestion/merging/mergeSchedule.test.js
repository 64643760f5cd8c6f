import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { addDays, FOLLOW_UP_FIELDS } from '@munpae/domain';
import fc from 'fast-check';
import { createWindow } from '../../../../test/support/notices.js';
import { createRecord, mergeGroup } from '../fixtures.js';
import { pickFields, pickSchedule } from './scheduleFields.js';

const SPECIAL_WINDOW = createWindow('special', '특별공급', '2027-01-18', '2027-01-18');
const GENERAL_WINDOW = createWindow('general', '일반공급', '2027-01-19', '2027-01-20');
const DETAIL = {
  hasDetail: true,
  applyStart: '2027-01-18',
  applyEnd: '2027-01-20',
  applyEndTime: '17:00',
  applicationWindows: [SPECIAL_WINDOW, GENERAL_WINDOW],
  winnersAt: '2027-03-04',
};
const ORIGINAL = createRecord('LH:1', DETAIL);
const createCorrection = (overrides, alias = 'LH:2') =>
  createRecord(alias, { revisionKind: 'CORRECTION', ...overrides });
const createPortalRecord = (overrides, alias = 'MYHOME:rental-1') =>
  createRecord(alias, { linkedAliases: ['LH:1'], ...overrides });

const assertFields = ({ content }, expected) => assert.deepEqual(pickFields(content, Object.keys(expected)), expected);

describe('gaps', () => {
  test('the closing time for documents stays only with its own date', () => {
    const original = { ...ORIGINAL, documentEnd: '2027-02-05', documentEndTime: '17:00' };
    assertFields(mergeGroup(original, createCorrection()), { documentEndTime: '17:00' });
    assertFields(mergeGroup(original, createCorrection({ documentEnd: '2027-02-12' })), { documentEndTime: null });
  });

  test('a correction without a detail keeps the schedule if its deadline is unchanged', () => {
    assertFields(mergeGroup(ORIGINAL, createCorrection()), {
      ...pickSchedule(ORIGINAL),
      dateChanges: null,
      cautions: [],
    });
  });

  test("a correction without a detail that repeats the list's later deadline moves nothing", () => {
    const original = { ...ORIGINAL, listDeadline: '2027-01-22', scheduleCautions: ['목록의 마감일은 다릅니다.'] };
    assertFields(mergeGroup(original, createCorrection({ applyEnd: '2027-01-22' })), {
      ...pickSchedule(original),
      dateChanges: null,
      cautions: original.scheduleCautions,
    });
  });

  test('a moved deadline inherits no closing time, window or later stage, and warns of earlier windows', () => {
    const result = mergeGroup(ORIGINAL, createCorrection({ applyEnd: '2027-01-27' }));
    assertFields(result, { applyStart: null, applyEndTime: null, applicationWindows: [], winnersAt: null });
    assert.match(result.content.cautions[0], /더 일찍 끝날 수/);
  });

  test('an extension posted after applications opened keeps their start', () => {
    const correction = createCorrection({ applyEnd: '2027-01-27', revisedAt: '2027-01-19' });
    assertFields(mergeGroup(ORIGINAL, correction), { applyStart: '2027-01-18', applyEnd: '2027-01-27' });
  });

  test("what a correction's full schedule leaves out stays out", () => {
    const correction = createCorrection({ hasDetail: true, applyStart: '2027-01-18' });
    assertFields(mergeGroup(ORIGINAL, correction), { applyEndTime: null, applicationWindows: [], winnersAt: null });
  });

  test('a portal that agrees on the deadline gives the start and the winners date', () => {
    const dates = { applyStart: '2027-01-18', winnersAt: '2027-03-04' };
    assertFields(mergeGroup(createRecord('LH:1'), createPortalRecord(dates)), { ...dates, isCorrected: null });
  });

  test('a portal gives no date that contradicts the agency', () => {
    const portalRecord = createPortalRecord({
      applyStart: '2027-01-25',
      applyEnd: '2027-12-31',
      winnersAt: '2027-01-24',
    });
    const expected = { applyStart: null, applyEnd: '2027-01-20', winnersAt: null, dateChanges: null };
    assertFields(mergeGroup(createRecord('LH:1'), portalRecord), expected);
    assertFields(mergeGroup(createRecord('LH:1'), createPortalRecord({ winnersAt: '2027-01-19' })), expected);
  });

  test("another record's cautions about its dates come only with those dates", () => {
    const original = { ...ORIGINAL, scheduleCautions: ['목록의 마감일은 다릅니다.'], cautions: ['중복 신청 불가'] };
    assertFields(mergeGroup(original, createCorrection()), {
      cautions: ['목록의 마감일은 다릅니다.', '중복 신청 불가'],
    });
    for (const overrides of [DETAIL, { applyEnd: '2027-01-27' }]) {
      assert.ok(
        !mergeGroup(original, createCorrection(overrides)).content.cautions.includes(original.scheduleCautions[0]),
      );
    }
  });

  test('a correction that only the portal has is a caution', () => {
    const result = mergeGroup(ORIGINAL, createPortalRecord({ linkedAliases: ['LH:2'], applyEnd: '2027-01-19' }));
    assertFields(result, { applyEnd: '2027-01-20' });
    assert.match(result.content.cautions[0], /2027년 1월 19일/);
  });
});

describe('consistency', () => {
  test('windows past the deadline are capped or dropped, with a caution', () => {
    const lateWindow = createWindow('late', '2순위', '2027-01-21', '2027-01-21');
    const applicationWindows = [SPECIAL_WINDOW, GENERAL_WINDOW, lateWindow];
    const result = mergeGroup({ ...ORIGINAL, applyEnd: '2027-01-19', applyEndTime: null, applicationWindows });
    const { endTime, ...cappedWindow } = { ...GENERAL_WINDOW, endDate: '2027-01-19' };
    assertFields(result, { applicationWindows: [SPECIAL_WINDOW, cappedWindow] });
    assert.match(result.content.cautions[0], /맞지 않는 날짜/);
  });

  test('a rolling intake keeps a winners date that precedes its deadline', () => {
    const dates = { applyStart: '2026-07-01', applyEnd: '2028-07-02', winnersAt: '2026-07-08' };
    assertFields(mergeGroup(createPortalRecord(dates)), { ...dates, cautions: [] });
  });

  test("any dates merge into a consistent schedule with the preferred record's deadline", () => {
    const date = fc.nat(6).map((dayCount) => addDays('2027-01-10', dayCount));
    const window = fc.record({ id: fc.uuid(), label: fc.constant('접수'), startDate: fc.option(date), endDate: date });
    const dates = fc.record({
      ...Object.fromEntries(['applyStart', ...FOLLOW_UP_FIELDS].map((field) => [field, fc.option(date, { freq: 2 })])),
      applyEnd: date,
      revisedAt: date,
      hasDetail: fc.boolean(),
      applicationWindows: fc.array(window, { maxLength: 3 }),
    });
    const assertOrder = (...values) => assert.deepEqual(values.filter(Boolean), values.filter(Boolean).sort());
    const property = fc.property(dates, dates, dates, (original, correction, portal) => {
      const { content } = mergeGroup(
        createRecord('LH:1', original),
        createCorrection(correction),
        createPortalRecord(portal),
      );
      assert.equal(content.applyEnd, correction.applyEnd);
      assertOrder(content.applyStart, content.applyEnd);
      assertOrder(content.applyStart, content.winnersAt);
      assertOrder(content.applyStart, content.documentStart, content.documentEnd);
      assertOrder(content.applyStart, content.contractStart, content.contractEnd);
      for (const { startDate, endDate } of content.applicationWindows) {
        assertOrder(content.applyStart, startDate, endDate, content.applyEnd);
      }
    });
    fc.assert(property, { seed: 20270107, numRuns: 500 });
  });
});

describe('date changes', () => {
  const createChange = (field, previous, current) => ({ field, previous, current });

  test('a correction lists each moved date, closing time and window', () => {
    const applicationWindows = [{ ...SPECIAL_WINDOW, endDate: '2027-01-19' }, GENERAL_WINDOW];
    const overrides = {
      applyEndTime: '16:00',
      winnersAt: '2027-03-11',
      contractStart: '2027-04-01',
      applicationWindows,
    };
    assertFields(mergeGroup(ORIGINAL, createCorrection({ ...DETAIL, ...overrides })), {
      dateChanges: [
        createChange('applyEndTime', '17:00', '16:00'),
        createChange('winnersAt', '2027-03-04', '2027-03-11'),
        { ...createChange('windowEnd', '2027-01-18', '2027-01-19'), label: '특별공급' },
      ],
    });
  });

  test("a detail's earlier deadline under an unchanged list row is not a change", () => {
    const correction = createCorrection({ ...DETAIL, listDeadline: '2027-01-22' });
    assertFields(mergeGroup(createRecord('LH:1', { applyEnd: '2027-01-22' }), correction), { dateChanges: null });
  });

  test('the latest move of a date outlasts a correction that leaves it alone', () => {
    const corrections = ['2027-01-25', '2027-01-27', '2027-01-27'].map((applyEnd, index) =>
      createCorrection({ applyEnd }, `LH:${index + 2}`),
    );
    assertFields(mergeGroup(createRecord('LH:1'), ...corrections), {
      dateChanges: [createChange('applyEnd', '2027-01-25', '2027-01-27')],
    });
  });

  test("the portal's copy gives the dates of an original that the agency does not list", () => {
    assertFields(mergeGroup(createPortalRecord(), createCorrection({ applyEnd: '2027-01-27' })), {
      dateChanges: [createChange('applyEnd', '2027-01-20', '2027-01-27')],
    });
  });

  test('a portal that disagrees with every revision shows no change', () => {
    const portalRecords = [1, 2].map((number) =>
      createPortalRecord({ applyEnd: '2027-12-31', linkedAliases: [`LH:${number}`] }, `MYHOME:rental-${number}`),
    );
    assertFields(mergeGroup(...portalRecords, createCorrection()), { dateChanges: null, isCorrected: true });
  });

  test("a portal that repairs its own copy does not mark the agency's original as corrected", () => {
    const earlierSchedules = [pickSchedule(createPortalRecord({ applyEnd: '2027-12-31' }))];
    assertFields(mergeGroup(ORIGINAL, createPortalRecord({ earlierSchedules })), {
      dateChanges: null,
      isCorrected: null,
    });
  });
});
