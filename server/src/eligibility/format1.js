// Installed apps that know only `formatVersion` 1 get the part of a rule set that they evaluate correctly.
import { PURCHASE_AREAS, SUPPLY_AREAS } from './geography.js';
import { citeConfirmed, createAnswerRule, createManualRule, createMinorsRule } from './ruleBuilders.js';

const AREAS_BY_SCOPE = { AREA: SUPPLY_AREAS, PURCHASE_AREA: PURCHASE_AREAS, PROVINCE: [] };

/** Returns a rule on a field that no format 1 profile has, which therefore needs review, and its explanation. */
const createReviewRules = (ko, en) => [createAnswerRule('unanswerable', true), createManualRule(ko, en)];

const PARENT_INCOME_RULES = createReviewRules(
  '부모님과 합친 소득이 기준 이하인지',
  "Whether your and your parents' income is within the limit",
);
const RECRUITMENT_RULES = createReviewRules(
  '이 대상에 배정된 주택이 있는지',
  'Whether any home is assigned to this group',
);

function convertRule(rule) {
  const { kind, limit } = rule;
  if (limit?.scope === 'WITH_PARENTS') return PARENT_INCOME_RULES;
  if (kind === 'STATUS') return { ...rule, kind: 'ANSWER', limit: { field: limit.fields[0], expected: true } };
  if (kind !== 'RESIDENCE') return rule;
  const hasExceptions = rule.hasExceptions || Boolean(limit.exceptionScope);
  return { ...rule, hasExceptions, limit: { sharedAreas: AREAS_BY_SCOPE[limit.scope] } };
}

const getBonusKey = ({ limit = {} }) => ['amountsKrw', 'childBonusPercents'].find((key) => limit[key]?.length > 2);

function removeSecondChildBonus(rule) {
  const key = getBonusKey(rule);
  return key ? { ...rule, limit: { ...rule.limit, [key]: rule.limit[key].slice(0, 2) } } : rule;
}

/** Format 1 counts an adult child as a second child, so that add-on moves to a category that requires two minors. */
function convertCategory(category) {
  const membershipRules = category.membershipRules.flatMap(convertRule);
  // Format 1 does not read the unit types, which tell whether such a category is recruited.
  const { isOptional, isNamedInUnitTypes } = category.recruitment ?? {};
  const rules = [
    ...category.rules.flatMap(convertRule),
    ...(isOptional || isNamedInUnitTypes ? RECRUITMENT_RULES : []),
  ];
  if (category.id === 'MULTICHILD' || !rules.some(getBonusKey)) return [{ ...category, membershipRules, rules }];
  const { id, label } = category;
  return [
    { ...category, membershipRules, rules: rules.map(removeSecondChildBonus) },
    {
      ...category,
      id: `${id}_TWO_MINORS`,
      label: { ko: `${label.ko}(미성년 2자녀 이상)`, en: `${label.en} (two or more minors)` },
      minHouseholdSize: 3,
      membershipRules: [...membershipRules, createMinorsRule(2, citeConfirmed())],
      rules,
    },
  ];
}

/** Format 1 cannot tell which groups a title names, so such a notice gets no rules. */
function excludeNamedGroups(matcher, { categories }) {
  const keywords = [...new Set(categories.flatMap(({ recruitment }) => recruitment?.keywords ?? []))];
  return matcher.defaultGroups || keywords.length === 0 ? matcher : { ...matcher, excludedKeywords: keywords };
}

/** Returns `ruleSet` in format 1, without the programmes that only a `rentalProgram` matches. */
export function convertToFormat1(ruleSet) {
  const { effectiveFrom, effectiveUntil, year, childBonusFrom, invitationWindowKeywords } = ruleSet;
  const { restricted, relaxed, nonStandard } = ruleSet.variantKeywords;
  const { RENTAL, SALE } = ruleSet.incomeTables;
  return {
    formatVersion: 1,
    effectiveFrom,
    effectiveUntil,
    year,
    childBonusFrom,
    invitationWindowKeywords,
    nonStandardKeywords: [...restricted, ...relaxed, ...nonStandard],
    incomeTables: { RENTAL, SALE },
    programs: ruleSet.programs
      .filter(({ matchers }) => matchers.every(({ housingType }) => housingType))
      .map((program) => ({
        ...program,
        matchers: program.matchers.map((matcher) => excludeNamedGroups(matcher, program)),
        categories: program.categories
          .filter(({ rules }) => rules.every(({ kind }) => kind !== 'NOTICE_TERM'))
          .flatMap(convertCategory),
      })),
  };
}
