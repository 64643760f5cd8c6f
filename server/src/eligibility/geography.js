import { REGION_CODES } from '@munpae/domain';
import { DISTRICTS, SEJONG } from '../ingestion/location/districts.js';

export const CAPITAL_AREA_CODES = ['11', '28', '41'];

/** The provinces that form one supply area under 주택공급에 관한 규칙. Each other province is an area by itself. */
export const SUPPLY_AREAS = [CAPITAL_AREA_CODES, ['30', '36', '44'], ['29', '46'], ['27', '47'], ['26', '31', '48']];

/** LH's 든든전세 joins Jeju to Gwangju and Jeonnam. */
export const PURCHASE_AREAS = SUPPLY_AREAS.map((codes) => (codes.includes('29') ? [...codes, '50'] : codes));

const METROPOLITAN_CODES = ['11', '26', '27', '28', '29', '30', '31', '36'];

// Incheon's 중구, 동구 and 서구 were replaced in July 2026.
const RETIRED_DISTRICT_CODES = ['28110', '28140', '28260'];

// Each pair of provinces with a common border is listed once.
const BORDERS = {
  11: ['28', '41'],
  41: ['28', '43', '44', '51'],
  43: ['30', '36', '44', '47', '51', '52'],
  44: ['30', '36', '52'],
  30: ['36'],
  46: ['29', '48', '52'],
  47: ['27', '31', '48', '51', '52'],
  48: ['26', '27', '31', '52'],
  26: ['31'],
};

const hasBorder = (first, second) => BORDERS[first]?.includes(second) || BORDERS[second]?.includes(first);

const getAreaCodes = (areas, regionCode) => areas.find((codes) => codes.includes(regionCode)) ?? [regionCode];

const listDistrictNames = (regionCode) =>
  DISTRICTS.filter((district) => district.regionCode === regionCode && district !== SEJONG)
    .filter(({ code, cityName }) => !cityName && !RETIRED_DISTRICT_CODES.includes(code))
    .map(({ name }) => name)
    .sort();

/** What residence rules and the profile form need to know of each province, by region code. */
export const GEOGRAPHY = Object.fromEntries(
  REGION_CODES.map((regionCode) => [
    regionCode,
    {
      isMetropolitan: METROPOLITAN_CODES.includes(regionCode),
      districts: listDistrictNames(regionCode),
      codesByScope: {
        AREA: getAreaCodes(SUPPLY_AREAS, regionCode),
        PURCHASE_AREA: getAreaCodes(PURCHASE_AREAS, regionCode),
        ADJACENT_PROVINCES: REGION_CODES.filter((code) => code === regionCode || hasBorder(code, regionCode)),
      },
    },
  ]),
);
