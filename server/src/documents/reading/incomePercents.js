import { createFinding, findUnanimous, getTitle, searchPages } from './textSearch.js';

// Percentages also set ranks, points and rents, so each programme is read only from the passage that sets its limit.
const PROGRAM_RULES = [
  // The numbered income condition of each applicant group.
  { title: /행복주택/, limit: /[②③][^①-⑨■▪•※]{0,110}?월평균소득의(\d{2,3})(?:%|퍼센트)이하/g },
  // The heading of the income table: the limit, then that of two people and of one.
  { title: /국민임대/, limit: /월평균소득(?:\(원\))?(\d0)%\d0%\d0%(?!\d+%)/g },
  // Its standard limits depend on the applicant's legal status.
  { title: /영구임대/ },
];
const SUMMARY_PAGE_COUNT = 4;
// The table of relaxed conditions ends with the highest limit, which applies to every household size.
const RAISED_LIMIT_PATTERN = /(?:월평균소득의?|소득(?:기준)?|완화조건[^%]{0,50}?)(1[5-9]0)%(?:이하|완화)/g;

/** Returns a Finding with the highest income limit for one earner, as a list of one percentage. */
export function readIncomePercents(pages, isRelaxed) {
  const title = getTitle(pages);
  const [rule] = PROGRAM_RULES.filter((candidate) => candidate.title.test(title)).sort(
    (first, second) => title.search(first.title) - title.search(second.title),
  );
  // 통합공공임대 uses another income table.
  if (!rule || title.slice(0, title.search(rule.title)).includes('통합공공임대')) return undefined;
  const standardMatches = rule.limit ? searchPages(pages, rule.limit) : [];
  const raisedMatches = searchPages(pages.slice(0, SUMMARY_PAGE_COUNT), RAISED_LIMIT_PATTERN).filter(
    ({ before, text }) => !/중위|맞벌이|[가나]군/.test(before.slice(-8) + text.slice(-16)),
  );
  const matches = isRelaxed ? raisedMatches : standardMatches;
  return findUnanimous(matches.map((match) => createFinding([Number(match.groups[0])], match)));
}
