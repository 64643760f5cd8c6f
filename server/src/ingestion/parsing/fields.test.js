import assert from 'node:assert/strict';
import { test } from 'node:test';
import { resolveGroups } from './groups.js';
import { parseAreaRange, parseCount, parseDeposit, parsePrice } from './numbers.js';
import { parsePhone } from './phone.js';
import { parseDistrictSite } from './sites.js';
import { parseText } from './text.js';
import { parseTitle } from './title.js';
import { parseUrl } from './url.js';

function assertCases(parseValue, cases) {
  for (const [value, expected] of cases) assert.deepEqual(parseValue(value), expected, `value ${value}`);
}

test('text loses invisible characters, padding and decomposed Hangul', () => {
  assertCases(parseText, [
    [' 솔내\0\u3000\u200b마을\r\n', '솔내 마을'],
    ['솔내'.normalize('NFD'), '솔내'],
    [12, '12'],
    [' - ', null],
    [['솔내'], null],
  ]);
});

test('amounts are won, and unknown when they are text or implausible', () => {
  assertCases(parseDeposit, [
    [18_500_000, 18_500_000],
    ['18,500,000원', 18_500_000],
    ['3,544천원', 3_544_000],
    ['1억 2,000만원', 120_000_000],
    ['1.5억', 150_000_000],
    ['1억 2천만 원', 120_000_000],
    ['2천5백만원', 25_000_000],
    ['공고문 참조', null],
    ['18.500.000', 18_500_000],
    ['18.500', null],
    ['1억 천만원', 110_000_000],
    ['2억 5,000', 250_000_000],
    ['1,000~2,000만원', null],
    ['-18500000', null],
    [0, null],
    ['', null],
  ]);
  assertCases(
    (value) => parsePrice(value, 10_000),
    [
      ['125,000', 1_250_000_000],
      ['4억', 400_000_000],
      ['480000000', null],
    ],
  );
});

test('counts', () => {
  assertCases(parseCount, [
    [80, 80],
    ['1,238', 1238],
    ['2250호 * 추가 가능', 2250],
    ['0', null],
    ['3~4인 가구', null],
    ['2027년 중 공지', null],
  ]);
});

test('areas', () => {
  assertCases(
    (values) => Object.values(parseAreaRange(values)),
    [
      [
        ['16.99~44.68', 59],
        [16.99, 59],
      ],
      [
        ['전용59㎡', '101.9 m²'],
        [59, 101.9],
      ],
      [
        ['60~70㎡', '80㎡ 이상'],
        [null, null],
      ],
      [
        ['0', '', null],
        [null, null],
      ],
    ],
  );
});

test('a contact is the first dialable number', () => {
  assertCases(parsePhone, [
    ['16005550', '1600-5550'],
    ['025550100', '02-555-0100'],
    ['0255550100', '02-5555-0100'],
    ['03155550100', '031-5555-0100'],
    ['(032)555-0100', '032-555-0100'],
    ['031) 555 - 0100~1', '031-555-0100'],
    ['1600-5550, 055-555-0100', '1600-5550'],
    ['담당(☏ 054.555.0100, 0101) 09:00 ~ 18:00', '054-555-0100'],
    ['0000000000', null],
    ['031-000-0000', null],
    ['20270118', null],
    ['', null],
  ]);
});

test('only http and https addresses are kept, unchanged', () => {
  const url = 'https://lh.example/view.do?panId=007&mi=1026';
  assertCases(parseUrl, [
    [` ${url}\n`, url],
    ['javascript:openNotice(1)', null],
    ['intent://lh.example', null],
    ['/view.do', null],
    ['https://[', null],
  ]);
});

test('revision markers are removed from a title, and other bracketed text stays', () => {
  const markersByKind = {
    CORRECTION: [
      '[정정공고]',
      '[정정공고][정정공고] ',
      "[정정공고]('27.1.5. 정정) ",
      '(정정 공고)',
      '【2차 정정】',
      '[조기접수마감]',
    ],
    CANCELLATION: ['[취소공고]', '[정정공고][취소공고]', '(공고 취소)', '[모집취소]'],
    ORIGINAL: [''],
  };
  const title = "[경기북부] 솔내(조합원 취소분) 모집('27.1.4. 공고)";
  for (const [revisionKind, markers] of Object.entries(markersByKind)) {
    for (const rawTitle of markers.flatMap((marker) => [marker + title, title + marker])) {
      const result = parseTitle(rawTitle);
      assert.deepEqual([result.title, result.revisionKind], [title, revisionKind], `rawTitle ${rawTitle}`);
    }
  }
});

test('a district is read from the start of a text, with or without its province', () => {
  const parseNames = (value) => [parseDistrictSite(value)?.provinceName, parseDistrictSite(value)?.districtName];
  assertCases(parseNames, [
    ['대구 중구', ['대구', '중구']],
    ['경기도 광주시 솔내로 1', ['경기도', '광주시']],
    ['부천시 원미구', [null, '부천시 원미구']],
    ['서울특별시 강동구', ['서울특별시', '강동구']],
    ['경기도', [undefined, undefined]],
  ]);
});

test('groups come from unit types only when all of them name one, otherwise from title and programme', () => {
  const happyHousing = { title: '솔내 모집', housingType: 'HAPPY', programName: '행복주택' };
  assert.deepEqual(resolveGroups(happyHousing, ['26B(고령자)', '26A 주거급여수급자']), ['ELDERLY', 'LOW_INCOME']);
  assert.deepEqual(resolveGroups(happyHousing, ['16A', '26B(고령자)']), [
    'YOUTH',
    'NEWLYWED',
    'STUDENT',
    'ELDERLY',
    'LOW_INCOME',
  ]);
});

test('a notice that is open to everyone is not hidden from a senior or a newlywed', () => {
  const sale = { title: '솔내 B-1블록', housingType: 'PUBLIC_SALE', programName: '분양주택' };
  assert.deepEqual(resolveGroups(sale, ['일반공급']), []);
  const groups = resolveGroups({ title: '솔내 3단지', housingType: 'NATIONAL_RENTAL', programName: '국민임대' }, []);
  assert.deepEqual(groups, ['YOUTH', 'NEWLYWED', 'ELDERLY', 'GENERAL', 'MULTICHILD', 'LOW_INCOME']);
});
