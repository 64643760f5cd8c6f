import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { getRegion, REGION_CODES } from '@munpae/domain';
import { DISTRICTS, SEJONG } from './districts.js';
import { findDistrictSites, locateSite } from './sites.js';

const formatSite = ({ regionCode, district }) => [regionCode, district].filter(Boolean).join(' ');

/** Each case is an address, the expected region and district, and the notice's province names. */
function assertAddresses(cases) {
  for (const [address, expected, ...provinceNames] of cases) {
    assert.equal(formatSite(locateSite({ address }, { provinceNames })), expected, address);
  }
}

function assertTitles(cases) {
  for (const [title, regionCodes, expected] of cases) {
    assert.deepEqual(findDistrictSites(title, regionCodes).map(formatSite), expected, title);
  }
}

describe('locateSite', () => {
  test('finds every district, however its address is spaced or encoded', () => {
    // Incheon's 동구 (28140) resolves to its successor.
    for (const { regionCode, name, lat, lng } of DISTRICTS.filter(
      (district) => district !== SEJONG && district.code !== '28140',
    )) {
      const region = getRegion(regionCode);
      const fullAddress = `${region.name} ${name} 새빛로 10`;
      const shortAddress = `${region.shortName} ${name} 새빛로 10`;
      const variants = [fullAddress, shortAddress].flatMap((text) => [
        text,
        text.replaceAll(' ', ''),
        text.replaceAll(' ', '\u00a0 '),
        text.normalize('NFD'),
      ]);
      for (const address of variants) {
        assert.deepEqual(locateSite({ address }), { name: null, address, regionCode, district: name, lat, lng });
      }
    }
  });

  test('tells same-named districts apart, and never guesses between them', () =>
    assertAddresses([
      ['강서구 명지동 1', '26 강서구', '부산'],
      ['고성군 간성읍 1', '51 고성군', '강원도'],
      ['대구 남구 대명동 1', '27 남구', '대구광역시 외'],
      ['포항시 남구 대도동 1', '47 포항시 남구', '대구광역시 외'],
      ['포항 남구 대도동 1', '47 포항시 남구', '대구광역시 외'],
      ['남구 새빛로 10', '', '대구광역시 외'],
      ['중구 새빛로 10', '', '전국'],
      ['경기도 중구 새빛로 10', '41'],
    ]));

  test('splits the merged province by district, and keeps it apart from 광주시', () =>
    assertAddresses([
      ['전남광주통합특별시 북구 새빛로 10', '29 북구'],
      ['전남광주 담양군 담양읍 1', '46 담양군'],
      ['전남광주통합특별시 새빛지구 A1블록', '29', '광주'],
      ['전남광주통합특별시 새빛지구 A1블록', '', '전남광주통합특별시'],
      ['광주시 광산구 하남동 1', '29 광산구', '전남광주통합특별시'],
      ['광주시 새빛로 10', '29', '광주'],
      ['광주시 광산구 하남동 1', '29 광산구', '전국'],
      ['광주시 역동 1', '41 광주시', '경기'],
      ['광주 새빛지구 1블록', '41 광주시', '경기'],
    ]));

  test('maps former names to current districts', () =>
    assertAddresses([
      ['인천광역시 중구 운서동 1', '28 영종구'],
      ['인천광역시 중구 신흥동3가 1', '28 제물포구'],
      ['인천 동구 새빛로 10', '28 제물포구'],
      ['인천시 서구 새빛로 10 (불로동, 새빛마을)', '28 검단구'],
      ['인천광역시 서구 가정동 1', '28 서해구'],
      ['인천광역시 서구 새빛로 10, 상가동', '28 서구'],
      ['인천광역시 서구 새빛로 10, 101동', '28 서구'],
      ['인천광역시 중구 신흥동3가 1 새빛하늘채', '28 제물포구'],
      ['경상북도 군위군 군위읍 1', '27 군위군', '경상북도'],
      ['경기도 화성시 오산동 1', '41 화성시 동탄구'],
      ['경기도 화성특례시 향남읍 1', '41 화성시 만세구'],
      ['경기도 화성시 능동 1', '41 화성시'],
      ['전라북도 전주시 덕진구 새빛로 10', '52 전주시 덕진구'],
    ]));

  test('reads addresses that omit a part or start with a project name', () =>
    assertAddresses([
      ['경기 부천시 역곡동 1', '41 부천시'],
      ['분당구 정자동 1', '41 성남시 분당구'],
      ['용인특례시 처인구 양지읍 1', '41 용인시 처인구', '전국'],
      ['김포 새빛지구 B4블록 (경기도 고양시 덕양구 새빛로 10)', '41 고양시 덕양구', '경기'],
      ['오산세교2지구 A1블록', '41 오산시', '경기'],
      ['경기도 부천시 소사구 새빛로 10', '41 부천시 소사구', '인천광역시'],
      ['세종대로 10', '11', '서울'],
      ['김포대로 10', '41', '경기'],
      ['김포대로319번길 10', '41', '경기'],
      ['수성구역 재개발 1블록', '52', '전북'],
      ['학익동 새빛 도시개발구역 1BL', '28', '인천'],
    ]));

  test('uses the district field, the parcel number and the name when the address does not suffice', () => {
    const cases = [
      [{ provinceName: '인천광역시', districtName: '인천 제물포구' }, '28 제물포구'],
      [{ provinceName: '전남광주통합특별시', districtName: '북구', address: '', pnu: '' }, '29 북구'],
      [{ address: '경기도 수원시 새빛로 10', pnu: '4111710300101230000' }, '41 수원시 영통구'],
      [{ districtName: '장흥군', pnu: '1277025021101230000' }, '46 장흥군'],
      [{ provinceName: '서울특별시', name: '매입다가구(서울노원구)' }, '11 노원구'],
      [{ provinceName: '전라남도', name: '신안인스빌' }, '46'],
    ];
    for (const [site, expected] of cases) assert.equal(formatSite(locateSite(site)), expected);
  });

  test('gives a point to Sejong, and none to any other province alone', () => {
    const sejongSite = locateSite({ address: '세종특별자치시 나성동 1' }, { provinceNames: ['대전광역시 외'] });
    assert.deepEqual([sejongSite.regionCode, sejongSite.district, sejongSite.lat], ['36', null, SEJONG.lat]);
    assert.deepEqual(locateSite({ name: '새빛마을', address: '', provinceName: '경기도' }), {
      name: '새빛마을',
      address: null,
      regionCode: '41',
      district: null,
      lat: null,
      lng: null,
    });
  });
});

describe('findDistrictSites', () => {
  test('finds districts by name and by the stem that starts a project name', () =>
    assertTitles([
      ['원주새빛 2단지 국민임대', ['51'], ['51 원주시']],
      ['구리,남양주시 행복주택', ['41'], ['41 구리시', '41 남양주시']],
      ['천안아산 청년 행복주택', ['44'], ['44 천안시', '44 아산시']],
      ['익산시(익산새빛, 익산가람) 국민임대', ['52'], ['52 익산시']],
      ['화성동탄2 A1블록', ['41'], ['41 화성시 동탄구']],
      ['인천계양 A1블록 공공분양', ['28'], ['28 계양구']],
      ['특화형 매입임대 (경기도 김포시)', REGION_CODES, ['41 김포시']],
      ['새빛마을 행복주택', ['36'], ['36']],
    ]));

  test('ignores words that only resemble a district', () =>
    assertTitles([
      ['무주택 세대 매입임대', ['52'], []],
      ['고령자 복지주택', ['47'], []],
      ['전세임대 (예산 소진 시 마감, 순번 부여)', ['44'], []],
      ['성남 새빛 행복주택 수정 공고', ['41'], ['41 성남시']],
      ['[제주지역본부] 청년 매입임대', ['50'], []],
      ['서울강남권 도시형주택', ['11'], []],
      ['부산새빛 금정산 공공임대', ['26'], []],
      ['광주하남 영구임대', ['29', '46'], []],
      ['광주하남 영구임대', REGION_CODES, []],
    ]));

  test('keeps a province that is named beside the district of another', () =>
    assertTitles([
      ['인천광역시, 경기도 부천시 매입임대', ['28', '41'], ['41 부천시', '28']],
      ['광주새빛·영광가람 국민임대', ['29', '46'], ['46 영광군', '29']],
    ]));
});
