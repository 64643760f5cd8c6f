import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createRecord } from '../../ingestion/fixtures.js';
import { assertFields } from '../../ingestion/sources/fixtures.js';
import { SCHEDULE } from '../fixtures.js';
import { readDocument } from '../reading/readDocument.js';
import { applyExtraction, createFile, createLhRecord, createStoredDocument, mergeWithDocuments } from './fixtures.js';
import { removeDocumentFacts } from './removeDocumentFacts.js';

const WAIVER = { isIncomeTestWaived: true };

const createWindow = (id, endDate, overrides) => ({ id, label: id, applicantGroups: [], endDate, ...overrides });
const createPortalRecord = (overrides) => createRecord('MYHOME:rental-1', { hasDetail: true, ...overrides });

describe('dates', () => {
  test('fills what the rows lack, and gives a page only for that', () => {
    const applicationWindows = [
      createWindow('online', '2027-01-20'),
      createWindow('on-site', '2027-01-20', { isRestricted: true }),
    ];
    const notice = applyExtraction({ facts: { ...SCHEDULE, ...WAIVER } }, createLhRecord({ applicationWindows }));
    assertFields(notice, { ...SCHEDULE, cautions: [] });
    assert.deepEqual(
      notice.applicationWindows.map(({ endTime }) => endTime),
      ['16:00', undefined],
    );
    assert.deepEqual(notice.document, {
      url: createFile(1).url,
      ...WAIVER,
      pages: { isIncomeTestWaived: 7, applyEndTime: 7, winnersAt: 7 },
    });
  });

  test("keeps the agency's date, and names the document's in a caution", () => {
    const notice = applyExtraction(
      { facts: SCHEDULE },
      createLhRecord({ applyEndTime: '17:00', winnersAt: '2027-04-16' }),
    );
    assertFields(notice, { applyEndTime: '17:00', winnersAt: '2027-04-16' });
    assert.match(notice.cautions[0], /^공고문 7쪽의 마감 시각은 16:00이에요/);
    assert.match(notice.cautions[1], /^공고문 7쪽의 당첨자 발표일은 4월 15일/);
    assert.deepEqual(notice.document.pages, {});
  });

  test('takes no other date from a document with another deadline', () => {
    const notice = applyExtraction({ facts: SCHEDULE }, createLhRecord({ applyEnd: '2027-01-22' }));
    assert.deepEqual([notice.applyEnd, notice.applyEndTime, notice.winnersAt], ['2027-01-22', undefined, undefined]);
    assert.match(notice.cautions.join(), /^공고문 7쪽의 접수 마감일은 1월 20일/);
  });

  test("replaces a portal's dates, but never with a later deadline", () => {
    const notice = applyExtraction(
      { facts: SCHEDULE },
      createPortalRecord({ applyEnd: '2027-12-31', winnersAt: '2028-01-05' }),
    );
    assertFields(notice, SCHEDULE);
    assert.match(notice.cautions[0], /접수 마감일은 12월 31일/);
    assert.equal(
      applyExtraction({ facts: SCHEDULE }, createPortalRecord({ applyEnd: '2027-01-19' })).applyEnd,
      '2027-01-19',
    );
  });

  test('warns of an earlier deadline that no window shows', () => {
    const facts = { ...SCHEDULE, firstDeadline: '2027-01-18' };
    assert.match(
      applyExtraction({ facts }, createLhRecord()).cautions.join(),
      /^공고문 7쪽에 먼저 끝나는 접수가 있어요/,
    );
    const applicationWindows = [createWindow('rank-1', '2027-01-18'), createWindow('rank-2', '2027-01-20')];
    assert.deepEqual(applyExtraction({ facts }, createLhRecord({ applicationWindows })).cautions, []);
  });

  test('gives an undated record its period, which alone outlasts the document', () => {
    const notice = applyExtraction(
      { facts: { ...SCHEDULE, ...WAIVER } },
      createLhRecord({ applyStart: null, applyEnd: null }),
    );
    assertFields(notice, SCHEDULE);
    const { applyEnd, winnersAt, document, cautions } = removeDocumentFacts(notice);
    assert.deepEqual([applyEnd, winnersAt, document], ['2027-01-20', undefined, undefined]);
    assert.match(cautions[0], /이전 공고문/);
  });
});

describe('methods and contact', () => {
  const ONLINE = { kind: 'ONLINE', url: 'https://lh.example', endDate: '2027-01-20' };

  test('adds a restricted method, and gives the closing time to the website only', () => {
    const facts = { ...SCHEDULE, applicationMethods: ['ONLINE', 'POSTAL'], restrictedMethods: ['POSTAL'] };
    const [online, postal] = applyExtraction(
      { facts },
      createLhRecord({ applicationMethods: [ONLINE] }),
    ).applicationMethods;
    assert.deepEqual(online, { ...ONLINE, endTime: '16:00' });
    assertFields(postal, { kind: 'POSTAL', restriction: '공고문에서 정한 일부 신청자만', documentPage: 7 });
    assert.equal(postal.endDate, undefined);
  });

  test("ranks below the agency's rows and above a portal's", () => {
    const facts = { applicationMethods: ['IN_PERSON'], contactPhone: '031-555-0100' };
    const fields = { applicationMethods: [ONLINE], contact: '1600-1004' };
    const agencyNotice = applyExtraction({ facts }, createLhRecord(fields));
    assertFields(agencyNotice, fields);
    assert.match(agencyNotice.cautions[0], /신청 방법은 현장 접수예요/);
    const { applicationMethods, contact, document } = applyExtraction({ facts }, createPortalRecord(fields));
    assert.deepEqual(
      [applicationMethods.map(({ kind }) => kind), contact, document],
      [['IN_PERSON'], '031-555-0100', { pages: { contact: 7 } }],
    );
  });
});

describe('revisions', () => {
  const stored = createStoredDocument(createLhRecord(), { facts: WAIVER });
  const hasDocument = (...records) => 'document' in mergeWithDocuments([stored], ...records);

  test('keeps the document when the record gains a date or a portal copies it', () => {
    assert.ok(
      hasDocument(createLhRecord({ winnersAt: '2027-04-15' }), createPortalRecord({ linkedAliases: ['LH:1'] })),
    );
  });

  for (const [name, records] of Object.entries({
    'a later record': [createLhRecord(), createLhRecord({ sourceId: '2', revisionKind: 'CORRECTION' })],
    'a later revision that only a portal has': [createLhRecord(), createPortalRecord({ linkedAliases: ['LH:2'] })],
    'a moved date': [createLhRecord({ applyEnd: '2027-01-21' })],
    'a replaced file': [createLhRecord({ attachments: [createFile(2)] })],
    'a correction in place': [createLhRecord({ correctionReason: '임대조건 정정' })],
  })) {
    test(`drops the document after ${name}`, () => assert.equal(hasDocument(...records), false));
  }

  test('shows a fact of a notice with two files only if both give it', () => {
    const record = createLhRecord({ attachments: [createFile(1), createFile(2)] });
    const documents = [45_420_000, 38_030_000].map((carLimitKrw, index) => ({
      ...createStoredDocument(record, { facts: { ...WAIVER, carLimitKrw } }),
      fileUrl: createFile(index + 1).url,
    }));
    assert.equal(mergeWithDocuments(documents.slice(0, 1), record).document, undefined);
    assert.deepEqual(mergeWithDocuments(documents, record).document, {
      url: createFile(1).url,
      ...WAIVER,
      pages: { isIncomeTestWaived: 7 },
    });
  });
});

test('publishes the page of each asset limit', () => {
  const pdfPages = ['• 대학생 총자산가액 10,800만원 이하', '• 청년 총자산가액 25,100만원 이하'].map((text) => ({
    width: 595,
    height: 842,
    fragments: [{ text, left: 50, right: 300, y: 100, size: 10 }],
  }));
  assert.deepEqual(applyExtraction(readDocument(pdfPages), createLhRecord()).document.pages, {
    isAssetTestWaived: 1,
    totalAssetLimitsKrw: 1,
    'totalAssetLimitsKrw.251000000': 2,
  });
});
