import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createRecord, mergeGroup } from '../fixtures.js';
import { createUnitType } from '../parsing/unitTypes.js';

describe('unit types', () => {
  const createType = (siteName, units, amounts) =>
    createUnitType({ siteName, name: '26A', areas: ['26.5'], units, amounts });
  const createSummary = (siteName, units, depositKrw) =>
    createUnitType({ siteName, units, amounts: [{ depositKrw, basis: 'MINIMUM' }] });
  const mergeRows = (agencyRows, portalRows) =>
    mergeGroup(
      createRecord('LH:1', { hasDetail: true, unitTypes: agencyRows }),
      createRecord('MYHOME:rental-1', { unitTypes: portalRows }),
    ).content.unitTypes.map(({ siteName, name, units, amounts }) =>
      [siteName, name, units, amounts[0]?.depositKrw].join(),
    );

  test("a portal's minimum is a row of its complex, is not copied to a type and counts no home twice", () => {
    assert.deepEqual(mergeRows([createType('새빛 행복주택', 80)], [createSummary('LH 1단지', 70, 9e6)]), [
      '새빛 행복주택,,,9000000',
      '새빛 행복주택,26A,80,',
    ]);
  });

  test("complexes are matched by name, then by a unique count, and otherwise keep the portal's name", () => {
    const rows = mergeRows(
      [
        createType('솔내 A-1블록 행복주택', 10),
        createType('솔내 A-14블록', 10),
        createType('가람3BL', 20),
        createType('한들', 30),
      ],
      [
        createSummary('A14블록(2단지)', 10, 14e6),
        createSummary('솔내A1', 10, 1e6),
        createSummary('가람4', 20, 3e6),
        createSummary('늘봄', 31, 4e6),
      ],
    );
    assert.deepEqual(
      rows.filter((row) => !row.includes('26A')),
      ['가람3BL,,,3000000', '늘봄,,,4000000', '솔내 A-14블록,,,14000000', '솔내 A-1블록 행복주택,,,1000000'],
    );
  });

  test("the agency's own amounts need no portal, and without its rows the portal's are used whole", () => {
    const portalRows = [createSummary('새빛', 80, 9e6)];
    assert.deepEqual(mergeRows([createType('새빛', 80, [{ depositKrw: 8e6, basis: 'EXACT' }])], portalRows), [
      '새빛,26A,80,8000000',
    ]);
    assert.deepEqual(mergeRows([], portalRows), ['새빛,,80,9000000']);
  });
});

describe('a correction without a detail', () => {
  const method = { kind: 'IN_PERSON', restriction: '고령자', endDate: '2027-01-19' };
  const form = { kind: 'FORM', name: '위임장.hwp', url: 'https://files.example/2' };
  const document = { kind: 'NOTICE', name: '공고문.pdf', url: 'https://files.example/1' };
  const mergeCorrection = (applyEnd) =>
    mergeGroup(
      createRecord('LH:1', { hasDetail: true, applicationMethods: [method], attachments: [document, form] }),
      createRecord('LH:2', { revisionKind: 'CORRECTION', applyEnd }),
    ).content;

  test('keeps the periods while the deadline is the same, and marks the document as the earlier one', () => {
    const { applicationMethods, attachments } = mergeCorrection('2027-01-20');
    assert.deepEqual(applicationMethods, [method]);
    assert.deepEqual(attachments, [{ ...document, name: '(정정 전) 공고문.pdf' }, form]);
  });

  test('drops the periods and the document when the deadline has moved', () => {
    const {
      applicationMethods: [{ endDate, note }],
      attachments,
    } = mergeCorrection('2027-01-13');
    assert.deepEqual([endDate, attachments], [undefined, [form]]);
    assert.match(note, /공고문에서 확인/);
  });
});
