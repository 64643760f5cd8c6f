import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assemble, disassemble } from 'es-hangul';
import { createNotice } from '../../../test/support/notices.js';
import { createQueryMatcher } from './search.js';

const NOTICE = { title: '부산 과정(B-1블록) 행복주택 입주자 모집', complexName: 'LH 새빛마을 Ⅱ단지' };
const matchesQuery = (query) => createQueryMatcher(query)(NOTICE);

const MATCHING_QUERIES = {
  'an empty query': '  ',
  'other spacing': '행복 주택입주자',
  'words in another order': '행복주택 부산',
  'lower case without the hyphen': 'b1블록',
  'full-width letters': 'Ｂ－１',
  'decomposed Hangul': '행복주택'.normalize('NFD'),
  'the complex name': 'lh새빛',
  'a Roman numeral typed as letters': 'ii단지',
  'a Roman numeral typed as a digit': '새빛마을2단지',
  'initial consonants': 'ㅎㅂㅈㅌ',
  'initials that the keyboard joined': 'ㅄ',
  'syllables mixed with initials': '행복ㅈㅌ',
};

for (const [description, query] of Object.entries(MATCHING_QUERIES)) {
  test(`matches ${description}`, () => assert.equal(matchesQuery(query), true));
}

test('matches at every keystroke of a word', () => {
  for (const word of ['행복주택', '부산과정', '입주자모집', '새빛마을']) {
    const keystrokes = [...disassemble(word)];
    for (let length = 1; length <= keystrokes.length; length += 1) {
      const query = assemble(keystrokes.slice(0, length));
      assert.equal(matchesQuery(query), true, `query=${query}`);
    }
  }
});

test('rejects other words, other initials and pattern syntax', () => {
  assert.deepEqual(
    ['국민임대', 'ㄱㅁㅇㄷ', '행복 대구', 'b2', '모집lh', '.*', '행복주택+', '🏠'].filter(matchesQuery),
    [],
  );
});

const listMatchingQueries = (fields, queries) =>
  queries.filter((query) => createQueryMatcher(query)(createNotice({ complexName: null, sites: [], ...fields })));

test('matches the name and the district of any site, but not words of two sites', () => {
  const sites = [
    { name: '안양가람 경기행복주택', regionCode: '41', district: '안양시 동안구' },
    { name: '성남판교솔내마을', regionCode: '41', district: '성남시 분당구' },
    { name: '고덕푸른들 NHF3단지', regionCode: '26', district: '중구' },
  ];
  const expected = ['판교', '안양가람', '안양가람 경기행복주택', '고덕푸른들', '분당', '부산 중구', '하반기 판교'];
  const queries = [...expected, '판교 안양', '경기 중구'];
  assert.deepEqual(listMatchingQueries({ title: '하반기 예비입주자 모집', sites }, queries), expected);
});

test("matches the source's name of the programme and the one on the card", () => {
  const fields = { title: '가람 예비입주자', housingType: 'OTHER_RENTAL', programName: '10년임대' };
  assert.deepEqual(listMatchingQueries(fields, ['10년임대', '공공임대', '영구임대']), ['10년임대', '공공임대']);
});

test('a Roman numeral equals its digit', () => {
  const expected = ['신생아2', '신생아Ⅱ', '신생아II'];
  for (const title of [
    '신혼·신생아Ⅱ 매입임대',
    '신혼·신생아 II 매입임대',
    '신혼·신생아2 매입임대',
    '신혼·신생아 매입임대주택Ⅱ(전세형)',
  ]) {
    assert.deepEqual(listMatchingQueries({ title }, [...expected, '신생아1', '신생아Ⅰ']), expected);
  }
  assert.deepEqual(listMatchingQueries({ title: '가람 I-PARK' }, ['ipark', 'i-park']), ['ipark', 'i-park']);
});

test('a place name does not match across words or inside another place name', () => {
  for (const [query, title] of [
    ['양주', '가람 공공분양주택'],
    ['양주', '남양주왕숙 A-2블록'],
    ['공주', '가람 공공주택'],
    ['여주', '잔여주택 선착순'],
    ['대전', '임대전환 주택'],
    ['고양', '모집공고 양산사송'],
    ['대구', '무주택세대구성원'],
    ['산청', '부산청년 매입임대'],
    ['대구', '부산 해운대구 행복주택'],
    ['서구', '서울 강서구 행복주택'],
    ['수지', '수원당수지구 A-4블록'],
  ]) {
    assert.deepEqual(listMatchingQueries({ title }, [query]), [], `title=${title}`);
  }
});

test("a site's own city ends a word", () => {
  const fields = { title: '화성동탄2 행복주택', sites: [{ name: '화성동탄2', regionCode: '41', district: '화성시' }] };
  assert.deepEqual(listMatchingQueries(fields, ['화성동탄', '동탄', '화성시', '성동']), ['화성동탄', '동탄', '화성시']);
});

test('matches a complex that only a unit type names', () => {
  assert.deepEqual(listMatchingQueries({ unitTypes: [{ siteName: '솔내 3단지' }] }, ['솔내', '가람']), ['솔내']);
});

test('a place name matches inside a compound name', () => {
  for (const [query, title] of [
    ['양주', '양주회천 공공분양주택'],
    ['양주', '경기양주택지'],
    ['남양주', '남양주왕숙'],
    ['광교행복', '수원광교 행복주택'],
    ['세종', '대전세종 매입임대'],
    ['수지', '용인시 수지구 매입임대'],
    ['수지구', '용인시 수지구 매입임대'],
    ['당수지구', '수원당수지구 A-4블록'],
    ['분양주택', '공공분양주택'],
  ]) {
    assert.deepEqual(listMatchingQueries({ title }, [query]), [query], `title=${title}`);
  }
});

test('matches the region of a notice with or without sites, by any of its names', () => {
  const title = '제3차 장기전세주택';
  const expected = ['서울 장기전세', '서울시', '서울특별시', 'seoul'];
  for (const sites of [[], [{ regionCode: '11', district: '중구' }]]) {
    assert.deepEqual(listMatchingQueries({ title, regionCodes: ['11'], sites }, [...expected, '경기도']), expected);
  }
  const queries = ['전라북도', '전북특별자치도', '광주광역시', '광주시', '제주도', '제주시', '전라남도', 'Jeju-do'];
  assert.deepEqual(listMatchingQueries({ title, regionCodes: ['52', '29', '50'] }, queries), [
    '전라북도',
    '전북특별자치도',
    '광주광역시',
    '제주도',
    'Jeju-do',
  ]);
});

test('matches an agency by its whole name only', () => {
  const fields = { title: '가람 행복주택', source: 'MYHOME' };
  assert.deepEqual(listMatchingQueries({ ...fields, issuer: 'LH' }, ['lh 행복주택', '한국토지주택공사', 'SH공사']), [
    'lh 행복주택',
    '한국토지주택공사',
  ]);
  assert.deepEqual(listMatchingQueries({ ...fields, issuer: '화성산업' }, ['화성산업', '화성']), ['화성산업']);
});
