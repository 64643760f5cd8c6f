import { getOrCreate, memoizeByArgument } from '../cache.js';
import { addMonths } from '../dates.js';
import { decodeRuleSet } from './ruleReferences.js';

export const RULE_FORMAT_VERSION = 2;

/** Returns the rule sets that this version can read, newest first. */
export const listReadableRuleSets = memoizeByArgument((ruleSets) =>
  ruleSets
    .filter(({ formatVersion }) => formatVersion === RULE_FORMAT_VERSION)
    .sort((first, second) => (first.effectiveFrom < second.effectiveFrom ? 1 : -1)),
);

/** A table with a `revision` changes on its own date. The amounts before it remain as `previousTable`. */
function resolveTable({ revision, ...table }, date, isExpired) {
  if (!revision || date < revision.effectiveFrom) return { ...table, isExpired };
  return { ...table, ...revision, previousTable: table, isExpired: date > revision.effectiveUntil };
}

const getDecodedRuleSet = memoizeByArgument(decodeRuleSet);
const getDateCache = memoizeByArgument(() => new Map());
const getPeriodCache = memoizeByArgument(() => new Map());

function resolveRuleSet(date, ruleSets) {
  const ruleSet = listReadableRuleSets(ruleSets).find(({ effectiveFrom }) => effectiveFrom <= date);
  if (!ruleSet) return null;
  const isExpired = date > ruleSet.effectiveUntil;
  if (isExpired && date > addMonths(ruleSet.effectiveUntil, ruleSet.expiry.maxMonths)) return null;
  const tables = Object.entries(ruleSet.incomeTables).map(([id, table]) => [id, resolveTable(table, date, isExpired)]);
  const periodKey = `${isExpired} ${tables.map(([, table]) => `${table.effectiveFrom} ${table.isExpired}`)}`;
  return getOrCreate(getPeriodCache(ruleSet), periodKey, () => ({
    ...getDecodedRuleSet(ruleSet),
    isExpired,
    incomeTables: Object.fromEntries(tables),
  }));
}

/**
 * Returns the rule set for a reference date, or null. After `effectiveUntil` a set still applies, with `isExpired`,
 * until the next one starts or `expiry.maxMonths` have passed. Dates with equal tables share one object.
 */
export const findRuleSet = (date, ruleSets) =>
  getOrCreate(getDateCache(ruleSets), date, () => resolveRuleSet(date, ruleSets));
