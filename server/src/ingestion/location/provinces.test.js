import assert from 'node:assert/strict';
import { test } from 'node:test';
import { REGION_CODES, REGIONS } from '@munpae/domain';
import { resolveProvince } from './provinces.js';

test('current, short, former and mistyped names resolve to one region', () => {
  const cases = [
    ...REGIONS.flatMap(({ code, name, shortName }) => [
      [name, code],
      [shortName, code],
    ]),
    ...Object.entries({
      서울시: '11',
      서울특별: '11',
      인천시: '28',
      세종시: '36',
      행정중심복합도시: '36',
      제주도: '50',
    }),
    ...Object.entries({ 강원도: '51', 전라북도: '52', 충천남도: '44', 경산북도: '47' }),
    [' 경기 도\u200b\n', '41'],
    ['경기도'.normalize('NFD'), '41'],
  ];
  for (const [name, code] of cases)
    assert.deepEqual(resolveProvince(name), { regionCodes: [code], isExact: true }, name);
});

test('names of several regions are inexact', () => {
  const cases = {
    전남광주통합특별시: ['29', '46'],
    전남광주: ['29', '46'],
    광주전남통합특별시: ['29', '46'],
    '인천광역시 외': ['28', '41'],
    대구광역시외: ['27', '47'],
    '대전광역시 외': ['30', '44'],
    '부산광역시 외 1곳': ['26', '31'],
    '서울특별시 외': REGION_CODES,
    전국: REGION_CODES,
  };
  for (const [name, regionCodes] of Object.entries(cases)) {
    assert.deepEqual(resolveProvince(name), { regionCodes, isExact: false }, name);
  }
});

test('광주시 and unknown names are no province', () => {
  for (const name of ['광주시', '수도권 외', '외', 'constructor', '', null, undefined]) {
    assert.deepEqual(resolveProvince(name), { regionCodes: [], isExact: false });
  }
});
