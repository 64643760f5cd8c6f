// Programmes repeat most rules. A served rule set holds each once in `rules`, and elsewhere its index there.
import { getOrCreate } from '../cache.js';

const mapOptional = (value, mapValue) => (value === undefined ? undefined : mapValue(value));

/** Returns `ruleSet` with `mapRule` applied to every top-level rule of its categories and selection tables. */
function mapRules(ruleSet, mapRule) {
  const mapCategory = (category) => ({
    ...category,
    membershipRules: category.membershipRules.map(mapRule),
    rules: category.rules.map(mapRule),
    amountExemption: mapOptional(category.amountExemption, mapRule),
  });
  // A table, each of its items and each of their tiers can have a rule.
  const mapNode = (node) => ({
    ...node,
    rule: mapOptional(node.rule, mapRule),
    items: node.items?.map(mapNode),
    tiers: node.tiers?.map(mapNode),
  });
  const tables = Object.entries(ruleSet.selectionTables).map(([id, table]) => [id, mapNode(table)]);
  return {
    ...ruleSet,
    programs: ruleSet.programs.map((program) => ({ ...program, categories: program.categories.map(mapCategory) })),
    selectionTables: Object.fromEntries(tables),
  };
}

/** Returns the served form of a rule set. */
export function encodeRuleSet(ruleSet) {
  const indexesByText = new Map();
  const encoded = mapRules(ruleSet, (rule) =>
    getOrCreate(indexesByText, JSON.stringify(rule), () => indexesByText.size),
  );
  return { ...encoded, rules: [...indexesByText.keys()].map((text) => JSON.parse(text)) };
}

/** Reverses `encodeRuleSet`. Equal rules become one object, and so share their cached results. */
export const decodeRuleSet = ({ rules, ...ruleSet }) => mapRules(ruleSet, (index) => rules[index]);
