import assert from 'node:assert/strict';
import { test } from 'node:test';
import { REGION_CODES } from '@munpae/domain';
import { DISTRICTS, parsePnu } from './districts.js';

const getDistrict = (name) => DISTRICTS.find((district) => district.name === name);

test('the table covers every region with unique, well-formed names', () => {
  assert.deepEqual(new Set(DISTRICTS.map(({ regionCode }) => regionCode)), new Set(REGION_CODES));
  assert.equal(new Set(DISTRICTS.map(({ regionCode, name }) => regionCode + name)).size, DISTRICTS.length);
  for (const { name, cityName } of DISTRICTS) {
    assert.match(name, /^([가-힣]{1,3}[시군구]|[가-힣]{2}시 [가-힣]{1,4}구|세종특별자치시)$/);
    if (cityName) assert.ok(getDistrict(cityName), `${name} has no city row`);
  }
});

test('points lie near housing rather than on the largest or emptiest land', () => {
  const housingPoints = {
    '안산시 단원구': [37.32, 126.81],
    영종구: [37.49, 126.52],
    검단구: [37.6, 126.68],
    제물포구: [37.47, 126.63],
    '화성시 동탄구': [37.2, 127.1],
    평택시: [37.02, 127.05],
  };
  for (const [name, [lat, lng]] of Object.entries(housingPoints)) {
    const district = getDistrict(name);
    const distanceKm = Math.hypot((district.lat - lat) * 111, (district.lng - lng) * 88);
    assert.ok(distanceKm < 6, `${name} is ${distanceKm} km from its housing`);
  }
});

test('only the islands of 옹진군 are too scattered for one point', () => {
  assert.deepEqual(
    DISTRICTS.filter(({ lat }) => lat === null).map(({ name }) => name),
    ['옹진군'],
  );
});

test('parcel numbers with current and retired codes give their district', () => {
  const cases = [
    ['4111710300101230000', '41', '수원시 영통구'],
    ['4159711100-1-0123-0000', '41', '화성시 동탄구'],
    ['4213011500', '51', '원주시'],
    ['4513010100101230000', '52', '군산시'],
    ['4772025021101230000', '27', '군위군'],
    ['1221010100101230000', '29', '동구'],
    ['1211010100101230000', '46', '목포시'],
    ['1277025021101230000', '46', undefined],
  ];
  for (const [pnu, regionCode, name] of cases) {
    const { regionCodes, district } = parsePnu(pnu);
    assert.deepEqual([regionCodes, district?.name], [[regionCode], name], pnu);
  }
  for (const pnu of ['', null, '41117', '9999999999999999999', '4.11171E+18']) {
    assert.deepEqual(parsePnu(pnu), { regionCodes: [], district: undefined });
  }
});
