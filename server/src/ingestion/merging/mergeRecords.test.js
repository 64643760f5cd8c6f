import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { noticeSchema, REGION_CODES } from '@munpae/domain';
import { createRecord, mergeGroup } from '../fixtures.js';
import { findNoticeDefect } from '../noticeValidation.js';
import { MERGE_RULES, UNMERGED_FIELDS } from './mergeRules.js';
import { pickFields } from './scheduleFields.js';

const createPortalRecord = (overrides) => createRecord('MYHOME:rental-1', { linkedAliases: ['LH:1'], ...overrides });
const createSite = (provinceName, districtName) => ({ provinceName, districtName });

describe('rules', () => {
  test('every Notice field has exactly one rule', () => {
    assert.deepEqual(
      [...MERGE_RULES.flatMap(({ fields }) => fields), ...UNMERGED_FIELDS].sort(),
      Object.keys(noticeSchema.entries).sort(),
    );
  });

  test('the card fields come from the first record that has them', () => {
    const cardFields = {
      unitTypes: [{ name: '16A', applicantGroups: [], amounts: [] }],
      applicationMethods: [{ kind: 'ONLINE' }],
      attachments: [{ kind: 'NOTICE', name: '공고문.pdf', url: 'https://notices.example/1.pdf' }],
      moveInMonth: '2029-03',
      leaseTerms: ['최장 10년'],
    };
    const { content } = mergeGroup(createRecord('LH:1'), createPortalRecord(cardFields));
    assert.deepEqual(pickFields(content, Object.keys(cardFields)), cardFields);
  });

  test('fieldAliases names the record of each known field', () => {
    const { fieldAliases } = mergeGroup(
      createRecord('LH:1', { contact: '1600-1004' }),
      createPortalRecord({ applyStart: '2027-01-18', units: 5, sites: [createSite('경기도', '부천시')] }),
    );
    assert.deepEqual(pickFields(fieldAliases, ['applyEnd', 'contact', 'applyStart', 'units', 'sites', 'winnersAt']), {
      applyEnd: 'LH:1',
      contact: 'LH:1',
      applyStart: 'MYHOME:rental-1',
      units: 'MYHOME:rental-1',
      sites: 'MYHOME:rental-1',
      winnersAt: null,
    });
  });
});

describe('content', () => {
  test("the agency's latest revision wins, and the others fill its gaps", () => {
    const { content } = mergeGroup(
      createPortalRecord({ units: 1, depositMinKrw: 30_000_000 }),
      createRecord('LH:9', { hasDetail: true, units: 90, areaMinM2: 16, areaMaxM2: 44 }),
      createRecord('LH:10', { hasDetail: true, units: 100, revisionKind: 'CORRECTION', correctionReason: '호수 정정' }),
    );
    const { sourceId, units, areaMaxM2, depositMinKrw, isCorrected, correctionReason, originalUrl } = content;
    assert.deepEqual(
      [sourceId, units, areaMaxM2, depositMinKrw, isCorrected, correctionReason, originalUrl],
      ['10', 100, 44, 30_000_000, true, '호수 정정', 'https://notices.example/LH/10'],
    );
  });

  test("a list row's defaults do not replace an earlier revision's detail", () => {
    const { content } = mergeGroup(
      createRecord('LH:1', { hasDetail: true, applicantGroups: ['ELDERLY'], contact: '031-000-0001' }),
      createRecord('LH:2', { revisionKind: 'CORRECTION', contact: '1600-1004' }),
    );
    assert.deepEqual([content.applicantGroups, content.contact], [['ELDERLY'], '031-000-0001']);
  });

  test("a GH correction keeps the original's posting date", () => {
    const correction = createRecord('GH:2', { revisionKind: 'CORRECTION', postedAt: '2027-01-08' });
    assert.equal(mergeGroup(createRecord('GH:1'), correction).content.postedAt, '2027-01-04');
  });

  test("a portal's default groups do not narrow a notice that is open to everyone", () => {
    const records = [
      createRecord('LH:1', { applicantGroups: [] }),
      createPortalRecord({ applicantGroups: ['ELDERLY'] }),
    ];
    assert.deepEqual(mergeGroup(...records).content.applicantGroups, []);
  });

  test('a reason on an original marks it as corrected', () => {
    assert.equal(mergeGroup(createRecord('GH:1', { correctionReason: '오타 정정' })).content.isCorrected, true);
  });

  test('unknown values are omitted, and text is valid for jsonb', () => {
    const { content } = mergeGroup(createRecord('LH:1', { title: '새빛\0 모집\ud83c', units: null, contact: '' }));
    assert.doesNotMatch(JSON.stringify(content), /null|""/);
    assert.deepEqual([content.title, content.sites, content.cautions], ['새빛 모집\ufffd', [], []]);
  });

  for (const [skipReason, overrides] of [
    ['NO_DEADLINE', { applyEnd: null }],
    ['NO_REGION', { provinceNames: ['알 수 없음'] }],
    ['NO_URL', { originalUrl: 'javascript:alert(1)' }],
  ]) {
    test(`${skipReason} holds a notice back until another record fills the gap`, () => {
      assert.equal(findNoticeDefect(mergeGroup(createRecord('LH:1', overrides)).content).code, skipReason);
      const { content } = mergeGroup(createRecord('LH:1', overrides), createPortalRecord());
      assert.deepEqual([content.source, findNoticeDefect({ id: 'LH:1', aliases: ['LH:1'], ...content })], ['LH', null]);
    });
  }
});

describe('cancellation', () => {
  test('withdraws the notice and leaves its dates', () => {
    const cancellation = createRecord('LH:2', { revisionKind: 'CANCELLATION', applyEnd: '2027-01-05' });
    const { withdrawn, applyEnd, dateChanges } = mergeGroup(createRecord('LH:1'), cancellation).content;
    assert.deepEqual([withdrawn, applyEnd, dateChanges], [true, '2027-01-20', undefined]);
  });

  test('in a portal counts unless the agency has a later revision', () => {
    const records = [createRecord('LH:1'), createPortalRecord({ revisionKind: 'CANCELLATION' })];
    assert.equal(mergeGroup(...records).content.withdrawn, true);
    assert.equal(mergeGroup(...records, createRecord('LH:2', { revisionKind: 'CORRECTION' })).content.withdrawn, false);
  });
});

describe('location', () => {
  const getRegionCodes = (...records) => mergeGroup(...records).content.regionCodes.toSorted();
  const createLhRecord = (provinceName) => createRecord('LH:1', { provinceNames: [provinceName] });

  test('an inexact region expands only without an exact one', () => {
    assert.deepEqual(getRegionCodes(createLhRecord('전국')), REGION_CODES.toSorted());
    assert.deepEqual(getRegionCodes(createLhRecord('대구광역시 외')), ['27', '47']);
    assert.deepEqual(getRegionCodes(createLhRecord('전국'), createPortalRecord()), ['41']);
  });

  test('a portal that omits the province which LH names does not narrow the notice', () => {
    assert.deepEqual(getRegionCodes(createLhRecord('인천광역시 외'), createPortalRecord()), ['28', '41']);
    const portalRecord = createPortalRecord({ provinceNames: ['인천광역시'] });
    assert.deepEqual(getRegionCodes(createLhRecord('인천광역시 외'), portalRecord), ['28']);
  });

  test('each region takes its sites from a record that has some there', () => {
    const { content } = mergeGroup(
      createRecord('LH:1', { sites: [createSite('경기도', '부천시')] }),
      createPortalRecord({ sites: [createSite('인천광역시', '부평구')] }),
    );
    assert.deepEqual(
      content.sites.map(({ district }) => district),
      ['부천시', '부평구'],
    );
  });

  test("a complex's own name wins over APPLYHOME's title", () => {
    const createNamedFields = (name) => ({ complexName: name, sites: [{ ...createSite('경기도', '수원시'), name }] });
    const title = '수원새빛 A-1블록 잔여세대 추가입주자모집공고';
    const records = [createRecord('LH:1'), createRecord('APPLYHOME:1', { title, ...createNamedFields(title) })];
    const { content } = mergeGroup(...records, createPortalRecord(createNamedFields('새빛마을')));
    assert.deepEqual([content.complexName, content.sites[0].name], ['새빛마을', '새빛마을']);
    assert.equal(mergeGroup(...records).content.complexName, title);
    assert.equal(mergeGroup(...records).content.sites[0].name, undefined);
  });

  test('the merged province is split by district, and expands beside other provinces', () => {
    const provinceName = '전남광주통합특별시';
    const portalRecord = createPortalRecord({
      provinceNames: [provinceName],
      sites: [createSite(provinceName, '여수시')],
    });
    assert.deepEqual(getRegionCodes(createLhRecord(provinceName), portalRecord), ['46']);
    assert.deepEqual(getRegionCodes(createPortalRecord({ provinceNames: ['경기도', provinceName] })), [
      '29',
      '41',
      '46',
    ]);
  });

  test('sites come from the record with the most districts, and the first one gives the pin', () => {
    const bucheon = createSite('경기도', '부천시');
    const { content } = mergeGroup(
      createRecord('LH:1', { sites: [bucheon] }),
      createPortalRecord({ sites: [createSite('경기도', '김포시'), bucheon] }),
    );
    assert.deepEqual(
      content.sites.map(({ district }) => district),
      ['김포시', '부천시'],
    );
    assert.deepEqual([content.regionCode, content.lat], ['41', content.sites[0].lat]);
  });

  test("the agency's address wins over the portal's", () => {
    const { content } = mergeGroup(
      createRecord('LH:1', { sites: [createSite('경기도', '의정부시')] }),
      createPortalRecord({ sites: [createSite('경기도', '남양주시')] }),
    );
    assert.deepEqual(
      content.sites.map(({ district }) => district),
      ['의정부시'],
    );
  });

  test('without an address, a district in the title gives a pin and a province gives none', () => {
    assert.equal(
      mergeGroup(createRecord('LH:1', { title: '김포시 행복주택 모집' })).content.sites[0].district,
      '김포시',
    );
    assert.equal(mergeGroup(createRecord('LH:1', { title: '경기도 행복주택 모집' })).content.lat, undefined);
  });
});
