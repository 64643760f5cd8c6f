import { REGIONS } from '@munpae/domain/regions';
import { listUnique } from '../../ingestion/parsing/values.js';
import { createFinding, getSentenceStart, searchPages } from './textSearch.js';

// Later pages define ranks and special supplies in the same words.
const MAX_PAGE_COUNT = 6;

const RESIDENCE = '에(?:거주(?:\\([^)]{0,20}\\))?(?:하는|하고|중인)|주민등록이등재)';
const REQUIREMENT_PATTERN = new RegExp(
  `현재(?:주민등록표?상)?([^■▪•※.]{2,70}?)(?:지역)?${RESIDENCE}[^■▪•※]{0,60}?(?:무주택|입주자격을갖춘)`,
  'g',
);
const ZONE_PATTERN = /모집권역:([가-힣·,]{2,30}?)(?=[•*※■▪]|$)/g;
const DISTRICT_LIST_PATTERN = /사업대상지역.{0,80}?해당자치구\(([가-힣/,·]+)\)단위로모집/g;
const EXCEPTION_PATTERN = /거주(자|하는사람|하는분)도/;
const PRIORITY_PATTERN = /우선|순위|특별공급|배점|가점|주거약자용/;

const CAPITAL_AREA = ['서울특별시', '인천광역시', '경기도'];
const MERGED_PROVINCE = { name: '전남광주통합특별시', areas: ['광주광역시', '전라남도'] };
const AREAS_BY_NAME = new Map([
  [MERGED_PROVINCE.name, MERGED_PROVINCE.areas],
  ...REGIONS.map(({ name }) => [name, [name]]),
  // 광주시 and 제주시 are cities within a province.
  ...REGIONS.filter(({ name }) => /^(?!광주).*시$/.test(name)).map(({ name, shortName }) => [`${shortName}시`, [name]]),
  ...REGIONS.map(({ name, shortName }) => [shortName, [name]]),
  ['수도권', CAPITAL_AREA],
]);
const DISTRICT_PATTERN = new RegExp(
  `^(?:${[...AREAS_BY_NAME.keys()].join('|')})?([가-힣]{2,3}[시군]|[동서남북중]구|[가-힣]{2,3}구)$`,
);

function parseArea(name) {
  const district = name.match(DISTRICT_PATTERN)?.[1];
  return AREAS_BY_NAME.get(name) ?? (district && !/^(해당|자치)/.test(district) ? [district] : undefined);
}

/** Returns the areas of a list such as `수도권(서울특별시,인천광역시및경기도)`, or undefined if any part is no area. */
function parseAreas(text) {
  const list = text.replace(/^(해당|당해)?(주택건설|사업대상)지역/, '');
  const names = list.split(/[(),·/]|및|또는/);
  // Parentheses narrow the area before them.
  const areas = names
    .slice(/^[가-힣]+\(/.test(list) ? 1 : 0)
    .filter(Boolean)
    .map(parseArea);
  return areas.length > 0 && areas.every(Boolean) ? listUnique(areas.flat()) : undefined;
}

/** Returns a Finding with the areas in one of which every applicant must be registered. */
export function readResidenceAreas(pages) {
  const openingPages = pages.slice(0, MAX_PAGE_COUNT);
  const isRequirement = (match) => !PRIORITY_PATTERN.test(getSentenceStart(match).slice(-40) + match.text);
  const [requirement] = searchPages(openingPages, REQUIREMENT_PATTERN).filter(isRequirement);
  if (EXCEPTION_PATTERN.test(requirement?.after)) return undefined;
  const zones = [ZONE_PATTERN, DISTRICT_LIST_PATTERN].flatMap((pattern) => searchPages(openingPages, pattern));
  return [requirement, ...zones]
    .map((match) => createFinding(match && parseAreas(match.groups[0]), match))
    .find((finding) => finding?.value);
}
