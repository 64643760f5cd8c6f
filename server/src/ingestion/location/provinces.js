import { REGION_CODES, REGIONS } from '@munpae/domain';

// Former names, informal names and the typing errors that sources have published.
const OTHER_SPELLINGS = {
  11: ['서울시', '서울특별'],
  26: ['부산시'],
  27: ['대구시'],
  28: ['인천시'],
  30: ['대전시'],
  31: ['울산시'],
  36: ['세종시', '행정중심복합도시'],
  44: ['충천남도'],
  47: ['경산북도'],
  50: ['제주도'],
  51: ['강원도'],
  52: ['전라북도'],
};

// Gwangju (29) and Jeonnam (46) since July 2026. 광주시 is no spelling of either: it is a city in Gyeonggi.
const MERGED_PROVINCE_NAMES = [
  '전남광주통합특별시',
  '전남광주특별시',
  '전남광주시',
  '전남광주',
  '광주전남통합특별시',
  '광주전남',
];

/** Every spelling of a province, with its region codes. */
export const REGION_CODES_BY_NAME = new Map([
  ...REGIONS.flatMap(({ code, name, shortName }) =>
    [name, shortName, ...(OTHER_SPELLINGS[code] ?? [])].map((spelling) => [spelling, [code]]),
  ),
  ...MERGED_PROVINCE_NAMES.map((name) => [name, ['29', '46']]),
]);

// LH writes `<province> 외` for a regional office that also serves a neighbouring province.
const NEIGHBOR_REGION_CODES = { 26: ['31'], 27: ['47'], 28: ['41'], 30: ['44'] };

/** Composes Hangul, narrows full-width forms and removes invisible characters. */
export const normalizeText = (text) => (text ?? '').normalize('NFKC').replace(/\p{Cf}/gu, '');

/**
 * Returns `{ regionCodes, isExact }` for a province as a source writes it; `regionCodes` is empty for an unknown name.
 * `isExact` is false where the notice may concern only some of the regions: `전국`, `<province> 외`, the merged province.
 */
export function resolveProvince(name) {
  const compactName = normalizeText(name).replace(/\s/g, '');
  if (compactName === '전국') return { regionCodes: [...REGION_CODES], isExact: false };
  const baseName = compactName.replace(/외(\d.*)?$/, '');
  const regionCodes = REGION_CODES_BY_NAME.get(baseName) ?? [];
  if (baseName === compactName || regionCodes.length === 0) {
    return { regionCodes: [...regionCodes], isExact: regionCodes.length === 1 };
  }
  // Without a known neighbour the others can be anywhere: LH files nationwide programmes under `서울특별시 외`.
  const otherCodes = NEIGHBOR_REGION_CODES[regionCodes[0]] ?? REGION_CODES;
  return { regionCodes: [...new Set([...regionCodes, ...otherCodes])], isExact: false };
}
