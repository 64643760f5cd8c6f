import { getSentenceStart, searchPages } from './textSearch.js';

const IN_SENTENCE = '(?:(?!니다)[^■▪•※□○*])';
const ONLINE = '(?:인터넷|온라인)';
const APPLICATION = '(?:청약|접수|신청)+';
const ONLY = `${APPLICATION}(?:\\([^)]{0,25}\\)|및현장계약)?(?:으?로)?만(?:신청)?(?:가능|받|진행)`;
const FEW_APPLICANTS = `(?:고령자|취약계층|어려[운우]|미성년자)${IN_SENTENCE}{0,70}?`;
const IS_ACCEPTED = `(?:(?!불가|않)${IN_SENTENCE}){0,45}?(?:(?<!불)가능|도와|진행|시행|운영|받습)`;

const createPattern = (source) => new RegExp(source, 'g');
const ONLINE_PATTERN = createPattern(
  `${ONLINE}${IN_SENTENCE}{0,60}?(?:원칙|로만|만가능|(?:신청|청약)[이을]?(?:가능합|받습|받으며))|` +
    `(?:청약|접수|신청)[은는]${IN_SENTENCE}{0,70}?모바일${IN_SENTENCE}{0,30}?로(?:받|진행|가능)|` +
    `${ONLINE}[(),·/A-Z모바일]{0,10}${APPLICATION}(?:방법|기간)|${APPLICATION}\\((?:${ONLINE}|PC)`,
);
const NO_ONLINE_PATTERN = createPattern(`${ONLINE}(?:\\([^)]{0,12}\\))?${APPLICATION}[은는이]?불가(?!능?[한할시])`);
const EXCLUSIVE_PATTERNS = {
  IN_PERSON: createPattern(`(?:현장|방문)${ONLY}`),
  POSTAL: createPattern(`신청[은는](?:등기)?우편${ONLY}`),
};
const RESTRICTED_PATTERNS = {
  IN_PERSON: createPattern(
    `${FEW_APPLICANTS}(?:현장|방문)(?:${APPLICATION}|\\(|을방문|에서|대행|인터넷|예약)${IS_ACCEPTED}`,
  ),
  POSTAL: createPattern(`${FEW_APPLICANTS}우편${APPLICATION}${IS_ACCEPTED}`),
};
const VISIT_DETAILS_PATTERN = createPattern(
  `(?:현장|방문)${APPLICATION}(?:장소|자구비|(?:기간|일정)?[)\\]>:']{0,3}\\d{2,4}\\.\\d)`,
);
// Supporting documents and contracts have their own visits and post.
const OTHER_STAGE_PATTERN = /서류제출|당첨자|계약체결|소명/;

/**
 * Returns `{ kind, isRestricted, page }` for each way to apply. `isRestricted` means that the notice accepts online
 * applications too, and opens this channel to some applicants or on some days only.
 */
export function readMethods(pages) {
  const concernsApplication = (match) => !OTHER_STAGE_PATTERN.test(getSentenceStart(match).slice(-25) + match.text);
  const findMatch = (pattern) => searchPages(pages, pattern).find(concernsApplication);
  const listMethods = (matchesByKind, isRestricted) =>
    Object.entries(matchesByKind).flatMap(([kind, match]) => (match ? { kind, isRestricted, page: match.page } : []));

  const online = findMatch(ONLINE_PATTERN);
  const exclusiveMatches = {
    IN_PERSON: findMatch(EXCLUSIVE_PATTERNS.IN_PERSON),
    POSTAL: findMatch(EXCLUSIVE_PATTERNS.POSTAL),
  };
  const exclusiveMethods = listMethods(exclusiveMatches, false);
  // A notice that also describes online applications has one channel for some applicants and another for the rest.
  if (exclusiveMethods.length > 0) return !online || findMatch(NO_ONLINE_PATTERN) ? exclusiveMethods : [];
  if (!online) return [];
  const restrictedMatches = {
    IN_PERSON: findMatch(RESTRICTED_PATTERNS.IN_PERSON) ?? findMatch(VISIT_DETAILS_PATTERN),
    POSTAL: findMatch(RESTRICTED_PATTERNS.POSTAL),
  };
  return [...listMethods({ ONLINE: online }, false), ...listMethods(restrictedMatches, true)];
}
