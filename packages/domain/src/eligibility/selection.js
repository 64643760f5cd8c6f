// Rank, stage and points order the eligible applicants. Each is a list of tiers, of which the first to pass applies.
import { getOrCreate } from '../cache.js';
import { matchesNotice } from './programMatching.js';
import { evaluateRule, listMissingFields } from './ruleEvaluation.js';

/**
 * @typedef {object} Score The result of one selection table.
 * @property {object} table Its `kind` is RANK, STAGE, POINTS or LOTTERY.
 * @property {number} min The smallest value that the answers allow.
 * @property {number} max
 * @property {string[]} fields The profile fields that narrow the range.
 * @property {object} [tier] The tier of a rank or stage, if only one is possible.
 * @property {number} [maxPoints] The highest possible total of a POINTS table.
 * @property {object[]} [items] `{ label, min, max, maxPoints }` of each item of a POINTS table.
 */

const sumBy = (items, key) => items.reduce((sum, item) => sum + item[key], 0);

/** The last of `tiers` has no rule. */
function evaluateTiers(tiers, context) {
  const possibleTiers = [];
  const undecidedReasons = [];
  for (const tier of tiers) {
    const reason = tier.rule && evaluateRule(tier.rule, context);
    if (reason?.outcome === 'FAIL') continue;
    possibleTiers.push(tier);
    if (!reason || reason.outcome === 'PASS') break;
    undecidedReasons.push(reason);
  }
  const values = possibleTiers.map(({ value }) => value);
  const min = Math.min(...values);
  const max = Math.max(...values);
  if (min < max) return { min, max, fields: listMissingFields(undecidedReasons) };
  return { min, max, fields: [], tier: possibleTiers[possibleTiers.length - 1] };
}

function evaluateTable(table, context) {
  if (table.rule && evaluateRule(table.rule, context).outcome === 'FAIL') return null;
  if (table.tiers) return { table, ...evaluateTiers(table.tiers, context) };
  const items = (table.items ?? []).map(({ label, tiers }) => ({
    label,
    maxPoints: Math.max(...tiers.map(({ value }) => value)),
    ...evaluateTiers(tiers, context),
  }));
  const [min, max, maxPoints] = ['min', 'max', 'maxPoints'].map((key) => sumBy(items, key));
  return { table, min, max, maxPoints, items, fields: listMissingFields(items) };
}

/**
 * Returns the Score of each selection table that applies to the applicant in `category`. An entry of `selectionIds`
 * can list alternative tables, of which the first that matches the notice applies.
 */
export function listScores(notice, { program, ruleSet }, category, context) {
  const scores = [];
  for (const entry of category.selectionIds ?? program.selectionIds ?? []) {
    const table = (Array.isArray(entry) ? entry : [entry])
      .map((id) => ruleSet.selectionTables[id])
      .find(({ matcher }) => !matcher || matchesNotice(matcher, notice));
    const score = table && getOrCreate(context.scores, table, () => evaluateTable(table, context));
    if (score) scores.push(score);
  }
  return scores;
}
