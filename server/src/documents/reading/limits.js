import { parseAmount } from '@munpae/domain/amountParsing';
import { groupBy, listUnique } from '../../ingestion/parsing/values.js';
import { readIncomePercents } from './incomePercents.js';
import { createFinding, findUnanimous, getSentenceStart, getTitle, searchPages } from './textSearch.js';
import { findWaivers } from './waivers.js';

const ASSET_RANGE_KRW = [50_000_000, 1_000_000_000];
const CAR_RANGE_KRW = [20_000_000, 80_000_000];
const BIRTH_BONUS_FACTORS = [1.1, 1.2];
// Amounts with the bonus are rounded to a million won.
const BIRTH_BONUS_TOLERANCE = 0.008;
// Annexed forms can repeat an earlier year's limit, which is this close to the current one.
const MAX_YEARLY_CHANGE = 0.1;

const LIMIT = '\\(?((?:\\d+억)?[\\d,]*\\)?(?:백만|천|만)?원)\\)?이하';
const WORD_CHARACTER = '[^\\d■▪•※]';
// GH lists the base limits last, after those with birth bonuses.
const LAST_ROW = '그밖의경우-?';

/** Returns a pattern that captures `label` and the amount of the limit that follows it. */
const createLimitPattern = (label) => new RegExp(`(${label})${LIMIT}`, 'g');

const ASSET_PATTERN = createLimitPattern(
  `총자산(?:\\(부동산.{0,30}?\\)가액|(?!자동차)${WORD_CHARACTER}){0,30}?|${LAST_ROW}`,
);
const CAR_PATTERN = createLimitPattern(
  `(?:자동차|차량)(?:(?!자산)${WORD_CHARACTER}){0,24}?|${LAST_ROW}[\\d,]+만원이하`,
);
const REAL_ESTATE_PATTERN = createLimitPattern(`부동산(?:(?!자동차)${WORD_CHARACTER}){0,14}?`);
// Sales give the limit as a formula, beside a table of the same formulas with birth bonuses.
const SALE_ASSET_PATTERNS = ['차감한금액이', '청년특별공급.{0,8}?본인'].map(createLimitPattern);
// A table whose caption or header gives the unit.
const BARE_LIMITS_PATTERN =
  /총자산가액(?<=만원\).{0,17})자동차가액기본(\d\d,\d00)(\d,\d{3})|총자산가액\(만원\)자동차가액\(만원\)기본(\d\d,\d00)이하(\d,\d{3})/g;
const NEXT_COLUMN_PATTERN = /^[\d,]+만원(?=이하)/;
const ANY_ASSET_LIMIT_PATTERN = createLimitPattern('(?<![\\d억,])(?=\\d\\d,\\d00만)');
const INCOME_PATTERN = /(?:월평균|중위)소득(?:\(원\))?[^\d■▪•※]{0,6}\d{2,3}(?:%|퍼센트)/g;
// A rank for the households above the percentage, which is then a priority and no limit.
const UNLIMITED_RANK_PATTERN = /\d순위[^\d■▪•※]{0,30}월평균소득의?\d{2,3}%초과(?:세대|가구)/g;

const LATER_STAGE_PATTERN = /재계약|갱신|할증|분양전환(자격|대상|시점)/;
const FORM_PATTERN = /귀하|\((서명또는)?인\)|\(서명\)|^.{0,40}신청서/;
const BIRTH_BONUS_PATTERN = /(출산|출생)한?자녀.{0,12}\d(명|인)/;
// The limits in these notices concern only a later purchase of the home.
const UNTESTED_PROGRAM_PATTERN = /든든전세/;

const isNear = (value, expected, tolerance) => Math.abs(value / expected - 1) < tolerance;
const concernsApplication = (match) => !LATER_STAGE_PATTERN.test(getSentenceStart(match));
const followsBirthCondition = ({ before, groups: [label] }) =>
  !label.match(LAST_ROW) && BIRTH_BONUS_PATTERN.test(before.slice(-40) + label);

/** Returns the first limit of each printed amount that `pattern` captures, if that amount is in range. */
function searchLimits(pages, pattern, [minimum, maximum]) {
  const limitsByAmount = new Map();
  for (const match of searchPages(pages, pattern)) {
    const { groups, after, page } = match;
    for (const amount of [groups[1].replace(')', ''), ...(after.match(NEXT_COLUMN_PATTERN) ?? [])]) {
      if (limitsByAmount.has(amount) || !concernsApplication(match) || followsBirthCondition(match)) continue;
      limitsByAmount.set(amount, { value: parseAmount(amount).value, after, page });
    }
  }
  return [...limitsByAmount.values()].filter(({ value }) => value >= minimum && value <= maximum);
}

/** Returns the first limit of each amount, except those that are another with a birth bonus. */
function removeBonusLimits(limits) {
  const distinctLimits = [...groupBy(limits, ({ value }) => value).values()].map(([first]) => first);
  const addsBonusTo = (base, value) =>
    BIRTH_BONUS_FACTORS.some((factor) => isNear(value, base.value * factor, BIRTH_BONUS_TOLERANCE));
  return distinctLimits.filter(({ value }) => !distinctLimits.some((base) => addsBonusTo(base, value)));
}

/** Drops the limits that are another with a birth bonus, or an earlier year's value of one that precedes them. */
function listBaseLimits(limits) {
  const baseLimits = removeBonusLimits(limits);
  const isRepetition = ({ value, page }) =>
    baseLimits.some((other) => other.page < page && isNear(value, other.value, MAX_YEARLY_CHANGE));
  return baseLimits.filter((limit) => !isRepetition(limit));
}

function listAssetLimits(pages, printedLimits) {
  const saleLimits = SALE_ASSET_PATTERNS.flatMap((pattern) =>
    searchLimits(pages, pattern, ASSET_RANGE_KRW)
      .sort((first, second) => first.value - second.value)
      .slice(0, 1),
  );
  return saleLimits.length > 0 ? saleLimits : listBaseLimits(printedLimits);
}

/** Whether the pages of `limits` print another base limit, for applicants whose wording no rule knows. */
function hasUnreadLimit(pages, limits) {
  const limitPages = pages.filter(({ number }) => limits.some(({ page }) => page === number));
  const printedLimits = listBaseLimits([
    ...limits,
    ...searchLimits(limitPages, ANY_ASSET_LIMIT_PATTERN, ASSET_RANGE_KRW),
  ]);
  return printedLimits.some((printed) => limits.every(({ value }) => value !== printed.value));
}

/** Whether a limit that was dropped as an earlier year's stands outside the forms, where it can be a category's own. */
function hasAmbiguousLimit(pages, limits, printedLimits) {
  const isInForm = ({ page }) => FORM_PATTERN.test(pages[page - 1].key);
  return removeBonusLimits([...limits, ...printedLimits]).some(
    (printed) =>
      !limits.includes(printed) &&
      !isInForm(printed) &&
      limits.some(({ value }) => isNear(printed.value, value, MAX_YEARLY_CHANGE)),
  );
}

function readIncomeFacts(pages, waivers) {
  if (waivers.income) return { isIncomeTestWaived: createFinding(true, waivers.income) };
  if (searchPages(pages, UNLIMITED_RANK_PATTERN).length > 0) return {};
  const incomeLimitPercents = readIncomePercents(pages, waivers.isRelaxed);
  // A relaxed notice still prints the limits that it waives, possibly in words that no rule knows.
  const match = waivers.isRelaxed ? incomeLimitPercents : searchPages(pages, INCOME_PATTERN).find(concernsApplication);
  return { isIncomeTestWaived: createFinding(false, incomeLimitPercents ?? match), incomeLimitPercents };
}

/** Returns the Finding of the ascending amounts of `limits`, which each category can print on its own page. */
function createLimitsFinding(limits) {
  const amounts = listUnique(limits.map(({ value }) => value)).sort((first, second) => first - second);
  const finding = createFinding(amounts, limits[0]);
  const otherPageItems = amounts
    .map((amount) =>
      createFinding(
        amount,
        limits.find(({ value }) => value === amount),
      ),
    )
    .filter(({ page }) => page !== finding.page);
  return otherPageItems.length > 0 ? { ...finding, otherPageItems } : finding;
}

function readAssetFacts(pages, waivers) {
  if (waivers.assets) return { isAssetTestWaived: createFinding(true, waivers.assets) };
  const [realEstateLimit] = searchLimits(pages, REAL_ESTATE_PATTERN, ASSET_RANGE_KRW);
  const printedLimits = searchLimits(pages, ASSET_PATTERN, ASSET_RANGE_KRW);
  const limits = listAssetLimits(pages, printedLimits).filter(({ value }) => value !== realEstateLimit?.value);
  // One merged cell can waive both tests, and then only the income test stands beside it in the text.
  if (waivers.income && !limits.some(({ after }) => /^\(.{0,6}동일/.test(after))) return {};
  const mayBeIncomplete = hasUnreadLimit(pages, limits) || hasAmbiguousLimit(pages, limits, printedLimits);
  return {
    isAssetTestWaived: createFinding(false, limits[0] ?? realEstateLimit),
    totalAssetLimitsKrw: mayBeIncomplete ? undefined : createLimitsFinding(limits),
  };
}

/** Returns a Finding for each waiver and limit of the income, asset and car tests that the pages state. */
export function readLimits(printedPages) {
  const pages = printedPages.map((page) => ({
    ...page,
    key: page.key.replace(BARE_LIMITS_PATTERN, '■총자산$1$3만원이하,자동차$2$4만원이하'),
  }));
  const waivers = findWaivers(pages);
  if (waivers.hasException || UNTESTED_PROGRAM_PATTERN.test(getTitle(pages))) return {};
  const carLimits = waivers.car ? [] : listBaseLimits(searchLimits(pages, CAR_PATTERN, CAR_RANGE_KRW));
  return {
    ...readIncomeFacts(pages, waivers),
    ...readAssetFacts(pages, waivers),
    carLimitKrw: findUnanimous(carLimits),
  };
}
