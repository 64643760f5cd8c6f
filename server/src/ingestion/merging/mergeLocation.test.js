import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createRecord } from '../fixtures.js';
import { mergeLocation } from './mergeLocation.js';

const locate = (title, overrides) => mergeLocation([createRecord('LH:1', { title, ...overrides })], title);

const REGION_CODES_BY_TITLE = {
  '목포새빛1 영구임대주택 예비입주자 모집': ['46'],
  '보성군·순천시 국민임대주택 모집': ['46'],
  '광주하남 행복주택 모집': ['29'],
  '전남광주통합특별(광산구,북구) 국민임대주택 모집': ['29'],
  '광주솔내·영광가람 행복주택 모집': ['29', '46'],
  '광주전남 청년 매입임대 모집': ['29', '46'],
  '[광주전남지역본부] 매입임대 모집': ['29', '46'],
  '목포새빛 외 3개 단지 모집': ['29', '46'],
  '새빛마을 행복주택 모집': ['29', '46'],
};
for (const [title, expected] of Object.entries(REGION_CODES_BY_TITLE)) {
  test(`the merged province with the title "${title}"`, () =>
    assert.deepEqual(locate(title, { provinceNames: ['전남광주통합특별시'] }).regionCodes, expected));
}

test('a title does not narrow sites in both Gwangju and Jeonnam', () => {
  const sites = [{ address: '전남광주통합특별시 북구 새빛로 1' }, { address: '전남광주통합특별시 나주시 솔내로 2' }];
  assert.deepEqual(locate('나주솔내 행복주택', { provinceNames: ['전남광주통합특별시'], sites }).regionCodes, [
    '29',
    '46',
  ]);
});

test('an address that contradicts both the title and the complex name is dropped', () => {
  const site = { name: '의정부새빛지구 A-1블록', address: '경기도 남양주시 솔내동 816', pnu: '4136011100108160001' };
  const { sites, address, lat } = locate('의정부새빛 A-1블록 공공분양', { sites: [site] });
  assert.deepEqual([sites.map(({ district }) => district), address], [['의정부시'], null]);
  assert.equal(lat, locate('의정부시 매입임대').lat);
});

test('an address stays when only one name differs, both cities are named, or the project spans them', () => {
  const cases = [
    ['경기북부 국민임대 모집', '의정부새빛 1단지', '경기도 남양주시 솔내동 1'],
    ['의정부·남양주 국민임대 모집', '의정부새빛 1단지', '경기도 남양주시 솔내동 1'],
    ['수원광교 공가 매각', '수원광교 40단지', '경기도 용인시 수지구 솔내동 1'],
    ['구리새빛 A-1블록 모집', '구리새빛 A-1', '경기도 남양주시 솔내동 구리새빛지구 A-1'],
  ];
  for (const [title, name, address] of cases)
    assert.equal(locate(title, { sites: [{ name, address }] }).address, address);
});
