import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createRecord, listAliasGroups } from '../fixtures.js';

const CORRECTION = { revisionKind: 'CORRECTION' };
const CANCELLATION = { revisionKind: 'CANCELLATION' };
const SALE = { housingType: 'PUBLIC_SALE', tenure: 'SALE' };
const linkTo = (...linkedAliases) => ({ linkedAliases });
const createSale = (title, overrides) => ({ ...SALE, title, ...overrides });

/** Each of `expectedGroups` maps the aliases of one notice to their record's overrides. */
function testGroups(name, expectedGroups, ...options) {
  test(name, () => {
    const records = expectedGroups.flatMap(Object.entries).map(([alias, overrides]) => createRecord(alias, overrides));
    const expected = expectedGroups.map((group) => Object.keys(group).sort()).sort();
    assert.deepEqual(listAliasGroups(records, ...options), expected);
    assert.deepEqual(listAliasGroups(records.toReversed(), ...options), expected);
  });
}

describe('revisions', () => {
  testGroups('corrections join their original although the deadline moves', [
    { 'LH:8': {}, 'LH:9': CORRECTION, 'LH:10': { ...CORRECTION, applyEnd: '2027-02-01' } },
  ]);
  testGroups('corrections join each other when the original is not listed', [
    { 'LH:2': CORRECTION, 'LH:3': CORRECTION },
  ]);
  testGroups('two originals with one title stay separate', [{ 'LH:1': {} }, { 'LH:2': {} }]);
  testGroups('a reissue stays apart from the cancelled notice', [
    { 'LH:1': {}, 'LH:2': CANCELLATION },
    { 'LH:3': { postedAt: '2027-01-06' } },
  ]);
  testGroups('a reissue of the same day takes the later correction', [
    { 'LH:1': {}, 'LH:2': CANCELLATION },
    { 'LH:3': {}, 'LH:4': CORRECTION },
  ]);
  testGroups('a correction joins the original of its own region and programme', [
    { 'LH:1': {}, 'LH:4': CORRECTION },
    { 'LH:2': { provinceNames: ['부산광역시'] } },
    { 'LH:3': { programName: '영구임대' } },
  ]);
  testGroups('a cancellation that fits two originals withdraws neither', [
    { 'LH:1': {} },
    { 'LH:2': {} },
    { 'LH:3': CANCELLATION },
  ]);
  testGroups('a repeated cancellation does not withdraw the other notice with its title', [
    { 'LH:1': {}, 'LH:3': CANCELLATION, 'LH:4': CANCELLATION },
    { 'LH:2': { applyEnd: '2027-01-27' } },
  ]);
  testGroups("a portal's copy stands in for an original that LH does not list", [
    { 'MYHOME:rental-1': linkTo('LH:1'), 'LH:2': { ...CORRECTION, applyEnd: '2027-01-25' } },
  ]);
  testGroups("a GH correction joins this year's original", [
    { 'GH:90': { postedAt: '2026-01-05', applyEnd: '2026-01-20' } },
    { 'GH:99': {}, 'GH:100': { ...CORRECTION, postedAt: '2027-01-08', applyEnd: '2027-01-27' } },
  ]);
  testGroups("a GH correction whose original is hidden does not join last year's notice", [
    { 'GH:90': { postedAt: '2026-01-05', applyEnd: '2026-01-20' } },
    { 'GH:100': CORRECTION },
  ]);
});

describe('revisions with another title', () => {
  const atSite = (name) => ({ sites: [{ name }] });
  testGroups('an equal title takes precedence over an equivalent one', [
    { 'LH:1': { title: '새빛 행복주택 모집' }, 'LH:3': { ...CORRECTION, title: '새빛 행복주택 모집' } },
    { 'LH:2': { title: '새빛 행복주택 예비입주자 모집' } },
  ]);
  testGroups("a correction whose original is absent does not join its sibling block's", [
    { 'LH:1': {} },
    { 'LH:3': { ...CORRECTION, title: '수원새빛 A-14블록 행복주택 입주자 모집' } },
  ]);
  testGroups('an equivalent title at another site is a sibling', [
    { 'LH:1': { title: '수원시 행복주택 모집', ...atSite('새빛') } },
    { 'LH:2': { ...CORRECTION, title: '수원시 행복주택 예비입주자 모집', ...atSite('솔내') } },
  ]);
  testGroups('one jamo in a name is a typo only at the same site', [
    { 'LH:1': { title: '청주 행복주택', ...atSite('가경') } },
    {
      'LH:2': { title: '충쥬 행복주택', ...atSite('호암') },
      'LH:3': { ...CORRECTION, title: '충주 행복주택', ...atSite('호암') },
    },
  ]);
  testGroups('the site chooses between two originals with one title', [
    { 'LH:1': atSite('새빛'), 'LH:3': { ...CORRECTION, ...atSite('새빛'), applyEnd: '2027-01-13' } },
    { 'LH:2': { ...atSite('솔내'), applyEnd: '2027-01-13' } },
  ]);
  testGroups('a date in the title tells two GH rounds apart', [
    { 'GH:1': { title: '새빛 행복주택 모집(2027.01.04)' } },
    { 'GH:3': { ...CORRECTION, title: '새빛 행복주택 모집(2027.01.11)', postedAt: '2027-01-12' } },
  ]);
  testGroups("a portal's correction without identifiers joins its own issuer's original", [
    {
      'MYHOME:rental-1': { issuer: '가평군' },
      'MYHOME:rental-3': { ...CORRECTION, issuer: '가평군', applyEnd: '2027-01-13' },
    },
    { 'MYHOME:rental-2': { issuer: '양평군' } },
  ]);
});

describe('identifiers', () => {
  testGroups('beforePblancId does not join sibling blocks', [
    { 'MYHOME:rental-1': {} },
    {
      'MYHOME:rental-2': {
        ...CORRECTION,
        ...linkTo('MYHOME:rental-1'),
        title: '수원새빛 A-14블록 행복주택 입주자 모집',
      },
    },
  ]);
  testGroups('a correction that an identifier links does not also join an original with its deadline', [
    {
      'MYHOME:rental-1': {},
      'MYHOME:rental-3': { ...CORRECTION, ...linkTo('MYHOME:rental-1'), applyEnd: '2027-01-13' },
    },
    { 'MYHOME:rental-2': { applyEnd: '2027-01-13' } },
  ]);
  testGroups('panId and beforePblancId join records whatever their titles and dates', [
    {
      'LH:1': {},
      'LH:2': { ...CORRECTION, title: '바뀐 제목' },
      'MYHOME:rental-1': { ...linkTo('LH:1'), applyEnd: '2027-12-31' },
      'MYHOME:rental-2': linkTo('LH:2', 'MYHOME:rental-1'),
    },
  ]);
  testGroups('two portal records with one panId join before LH lists it', [
    { 'MYHOME:sale-1': linkTo('LH:1'), 'MYHOME:sale-2': { ...linkTo('LH:1'), title: '다른 제목' } },
  ]);
  testGroups('beforePblancId does not join LH notices with different announcement dates', [
    { 'LH:1': {}, 'MYHOME:rental-1': linkTo('LH:1') },
    { 'LH:2': { postedAt: '2027-01-06' }, 'MYHOME:rental-2': linkTo('MYHOME:rental-1', 'LH:2') },
  ]);
  testGroups('equal titles and deadlines do not join different panIds', [
    { 'MYHOME:sale-1': linkTo('LH:1') },
    { 'MYHOME:sale-2': linkTo('LH:2') },
    { 'LH:3': {} },
  ]);
});

describe('title, region and deadline', () => {
  testGroups('join records of different sources', [
    { 'LH:1': {}, 'MYHOME:rental-1': { title: '수원새빛 A-1블록 행복주택 입주자모집', postedAt: '2027-01-05' } },
  ]);
  for (const overrides of [
    { applyEnd: '2027-01-21' },
    { provinceNames: ['서울특별시'] },
    { title: '수원새빛 A-1블록 행복주택 입주자 모집(고령자)' },
    { issuer: '새빛도시공사' },
  ]) {
    testGroups(`a different ${Object.keys(overrides)} keeps both`, [{ 'LH:1': {} }, { 'MYHOME:rental-1': overrides }]);
  }
  testGroups('two records of one portal stay separate', [{ 'MYHOME:rental-1': {} }, { 'MYHOME:rental-2': {} }]);
  testGroups('an ambiguous match keeps all', [{ 'LH:1': {} }, { 'LH:2': {} }, { 'MYHOME:rental-1': {} }]);
  testGroups('the posting date chooses between two matches', [
    { 'LH:1': { postedAt: '2026-12-01' } },
    { 'LH:2': {}, 'MYHOME:rental-1': {} },
  ]);
  testGroups("a cancelled notice does not absorb the portal's copy of its reissue", [
    { 'LH:1': {}, 'LH:2': CANCELLATION },
    { 'MYHOME:rental-1': { postedAt: '2027-01-06' } },
  ]);
});

describe('blocks', () => {
  const lhSale = createSale('수원새빛 S-1블록 공공분양주택 입주자모집공고');
  testGroups('APPLYHOME joins the notice of its own block and project', [
    { 'LH:1': lhSale, 'APPLYHOME:1': createSale('수원새빛지구 S1BL 공공분양(본청약)') },
    { 'LH:2': createSale('수원새빛 S-2블록 공공분양주택'), 'APPLYHOME:2': createSale('수원새빛지구 S2블록') },
    { 'LH:3': createSale('수원새빛2 S-1블록 공공분양주택'), 'APPLYHOME:3': createSale('수원새빛2지구 S-1블록') },
  ]);
  testGroups('the address gives the block of a brand name', [
    {
      'LH:1': lhSale,
      'APPLYHOME:1': createSale('새빛 포레', {
        sites: [{ address: '경기도 수원시 수원새빛 공공주택지구 내 S-1블록' }],
      }),
    },
  ]);
  for (const overrides of [
    { title: '안산솔내지구 S-1블록 공공분양' },
    { title: '수원새빛지구 S-11블록 공공분양' },
    { postedAt: '2027-01-05' },
    { issuer: '새빛건설' },
    { tenure: 'RENTAL' },
    { housingType: 'NEWLYWED_HOPE' },
  ]) {
    testGroups(`${JSON.stringify(overrides)} keeps both`, [
      { 'LH:1': lhSale },
      { 'APPLYHOME:1': createSale('수원새빛지구 S-1블록 공공분양', overrides) },
    ]);
  }
});

describe('published notices', () => {
  testGroups(
    'stay together while one source has an edit that the other lacks',
    [{ 'LH:1': { applyEnd: '2027-01-27', title: '기간 연장' }, 'MYHOME:rental-1': {} }],
    [['LH:1', 'MYHOME:rental-1']],
  );
  testGroups(
    "stay together when a correction's title is edited",
    [{ 'LH:1': {}, 'LH:2': { ...CORRECTION, title: '고친 제목' } }],
    [['LH:1', 'LH:2']],
  );
  testGroups(
    "split when the portal's link moves to a sibling",
    [{ 'LH:1': {} }, { 'LH:2': { title: '수원새빛 A-2블록' }, 'MYHOME:rental-1': linkTo('LH:2') }],
    [['LH:1', 'MYHOME:rental-1']],
  );
});

describe("an operator's link", () => {
  testGroups(
    'joins a reissue',
    [{ 'LH:1': {}, 'LH:2': { postedAt: '2027-01-06' } }],
    [],
    [{ kind: 'JOIN', aliases: ['LH:1', 'LH:2'] }],
  );
  testGroups(
    'separates records whatever else links them',
    [
      { 'LH:1': {}, 'MYHOME:rental-1': linkTo('LH:1') },
      { 'LH:2': CORRECTION, 'MYHOME:rental-2': linkTo('LH:2', 'MYHOME:rental-1') },
    ],
    [['LH:1', 'LH:2', 'MYHOME:rental-1', 'MYHOME:rental-2']],
    [{ kind: 'SEPARATE', aliases: ['LH:1', 'LH:2'] }],
  );
});
