import { getSentenceStart, searchPages } from './textSearch.js';

// A notice that relaxes its conditions says so in its opening summary.
const SUMMARY_PAGE_COUNT = 4;

const TEST_NAMES =
  '(?:(?<!부모)소득|총?자산)(?:(?:부모)?소득|총?자산|요건|기준|가액|보유|금회|완화|적용|및|[·,:()은는을를→☞∘○])*';
const EXCLUSION_PATTERN = new RegExp(`${TEST_NAMES}(?:배제|(?<!완화(?:요건)?)미적용(?![(\\d]))`, 'g');
const IRRELEVANCE_PATTERN = new RegExp(`${TEST_NAMES}[가-힣·,]{0,45}?(?:불문|관계없이|상관없이)`, 'g');
// A table row with the standard limit in one column and the exclusion in the next.
const TABLE_ROW_PATTERN =
  /(소득|자산)(?:기준|요건|가액)(?:(?!자산기준|자산요건|자동차|무주택)[^①-⑨■▪•※]){0,45}?적용배제/g;

const SUBGROUP_PATTERN = /경우|철거민|수급자|유공자|특별공급|기관추천|우선공급|순위|재계약|갱신/;
const OTHER_CONDITION_PATTERN = /금회|가입여부|당첨(사실)?여부|거주지역/;
const EXCEPTION_PATTERN = /(대상자|계층)[은는]완화(대상에서)?제외/g;
const CAR_EXCLUSION_PATTERN = /(자동차|차량)(가액|기준|요건|적용|[):–-])*배제/g;
const RELAXATION_PATTERN = /자격(요건)?을?(아래와같이)?완화|완화(내용|조건)|(소득|자산)(기준|요건)?을완화/g;

/**
 * Returns the passages that drop the `income`, `assets` or `car` test. `isRelaxed` tells whether the notice relaxes
 * any condition, and `hasException` whether it keeps the tests for some applicants.
 */
export function findWaivers(pages) {
  const summaryPages = pages.slice(0, SUMMARY_PAGE_COUNT);
  const isRelaxed = searchPages(summaryPages, RELAXATION_PATTERN).length > 0;
  const appliesToAll = (match) => !SUBGROUP_PATTERN.test(getSentenceStart(match).slice(-30));
  const listsConditions = (match) => OTHER_CONDITION_PATTERN.test(getSentenceStart(match) + match.text);
  const matches = [
    ...searchPages(isRelaxed ? pages : summaryPages, EXCLUSION_PATTERN),
    ...searchPages(pages, IRRELEVANCE_PATTERN).filter(listsConditions),
    ...searchPages(summaryPages, TABLE_ROW_PATTERN).map((match) => ({ ...match, text: match.groups[0] })),
  ]
    .filter(appliesToAll)
    .sort((first, second) => first.page - second.page);
  return {
    income: matches.find(({ text }) => /(?<!부모)소득/.test(text)),
    assets: matches.find(({ text }) => text.includes('자산')),
    car: isRelaxed ? searchPages(pages, CAR_EXCLUSION_PATTERN)[0] : undefined,
    isRelaxed,
    hasException: searchPages(summaryPages, EXCEPTION_PATTERN).length > 0,
  };
}
