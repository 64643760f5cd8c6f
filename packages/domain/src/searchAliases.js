// Other names of regions and agencies. Each `word` is a result of `splitQuery`.
import { REGIONS } from './regions.js';

// 광주시 and 제주시 are districts.
const REGION_SUFFIX_PATTERN = /^(?!광주시|제주시)(..)(?:시|도|(?:특별|광역|특별자치)[시도])$/;

/** Returns the short name of the region that `word` names, such as 서울 for 서울시 or Seoul, or undefined. */
export function findRegionName(word) {
  const names = [word, REGION_SUFFIX_PATTERN.exec(word)?.[1], word.replace(/^(.).([남북])도$/, '$1$2')];
  return REGIONS.find(
    ({ shortName, englishName }) => names.includes(shortName) || englishName.toLowerCase() === word.replace(/do$/, ''),
  )?.shortName;
}

const AGENCY_PATTERNS = Object.entries({
  LH: /^(?:lh공사|(?:한국)?토지주택공사)$/,
  SH: /^(?:sh공사|서울주택도시(?:개발)?공사)$/,
  GH: /^(?:gh공사|경기주택도시공사)$/,
  HUG: /^주택도시보증공사$/,
});

/** Returns the values of a notice's `source` or `issuer` that `word` names. */
export const listAgencyNames = (word) => [
  word.toUpperCase(),
  ...AGENCY_PATTERNS.flatMap(([name, pattern]) => (pattern.test(word) ? name : [])),
];
