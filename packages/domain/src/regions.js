/**
 * The 17 regions of the filter. Gwangju (29) and Jeonnam (46) merged into code 12 in July 2026,
 * and stay separate here because applicants still search for them separately.
 */
export const REGIONS = [
  { code: '11', name: '서울특별시', shortName: '서울', englishName: 'Seoul' },
  { code: '41', name: '경기도', shortName: '경기', englishName: 'Gyeonggi' },
  { code: '28', name: '인천광역시', shortName: '인천', englishName: 'Incheon' },
  { code: '26', name: '부산광역시', shortName: '부산', englishName: 'Busan' },
  { code: '27', name: '대구광역시', shortName: '대구', englishName: 'Daegu' },
  { code: '29', name: '광주광역시', shortName: '광주', englishName: 'Gwangju' },
  { code: '30', name: '대전광역시', shortName: '대전', englishName: 'Daejeon' },
  { code: '31', name: '울산광역시', shortName: '울산', englishName: 'Ulsan' },
  { code: '36', name: '세종특별자치시', shortName: '세종', englishName: 'Sejong' },
  { code: '51', name: '강원특별자치도', shortName: '강원', englishName: 'Gangwon' },
  { code: '43', name: '충청북도', shortName: '충북', englishName: 'Chungbuk' },
  { code: '44', name: '충청남도', shortName: '충남', englishName: 'Chungnam' },
  { code: '52', name: '전북특별자치도', shortName: '전북', englishName: 'Jeonbuk' },
  { code: '46', name: '전라남도', shortName: '전남', englishName: 'Jeonnam' },
  { code: '47', name: '경상북도', shortName: '경북', englishName: 'Gyeongbuk' },
  { code: '48', name: '경상남도', shortName: '경남', englishName: 'Gyeongnam' },
  { code: '50', name: '제주특별자치도', shortName: '제주', englishName: 'Jeju' },
];

export const REGION_CODES = REGIONS.map(({ code }) => code);

const REGIONS_BY_CODE = new Map(REGIONS.map((region) => [region.code, region]));

export const getRegion = (regionCode) => REGIONS_BY_CODE.get(regionCode);

/**
 * Returns the filter key of a site's city, county or borough, such as `41:안산시`, or null without a district.
 * A city's wards share the city's key, because sources often leave the ward out.
 */
export const getDistrictKey = ({ regionCode, district }) =>
  regionCode && district ? `${regionCode}:${district.split(' ')[0]}` : null;

export function parseDistrictKey(districtKey) {
  const [regionCode, name] = districtKey.split(':');
  return { regionCode, name };
}
