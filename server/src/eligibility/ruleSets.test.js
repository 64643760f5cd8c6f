import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUSING_TYPES, isValidDate, LOCALES, PROFILE_QUESTIONS } from '@munpae/domain';
import { evaluateNotice, SERVED_RULE_SETS } from './fixtures.js';

const listRules = ({ programs }) =>
  programs
    .flatMap(({ categories }) => categories)
    .flatMap(({ membershipRules, rules }) => [...membershipRules, ...rules])
    .flatMap((rule) => rule.rules ?? rule);

const findQuestion = (field) => PROFILE_QUESTIONS.find((question) => question.field === field);

test('rule sets are in date order and do not overlap', () => {
  const dates = SERVED_RULE_SETS.flatMap(({ effectiveFrom, effectiveUntil }) => [effectiveFrom, effectiveUntil]);
  assert.ok(dates.every(isValidDate));
  assert.deepEqual(dates, [...new Set(dates)].sort());
});

for (const ruleSet of SERVED_RULE_SETS) {
  const { effectiveFrom } = ruleSet;

  test(`${effectiveFrom}: every rule and table cites listed sources, and a confirmed one at least two`, () => {
    for (const { evidence, sourceIds } of [...listRules(ruleSet), ...Object.values(ruleSet.incomeTables)]) {
      assert.ok(sourceIds.length >= { CONFIRMED: 2, SINGLE: 1 }[evidence]);
      assert.ok(
        sourceIds.every((sourceId) => ruleSet.sources[sourceId]?.title),
        String(sourceIds),
      );
    }
  });

  test(`${effectiveFrom}: amounts are integers that never fall with household size or children`, () => {
    const limits = [...listRules(ruleSet).map(({ limit }) => limit), ...Object.values(ruleSet.incomeTables)];
    for (const { amountsKrw } of limits.filter((limit) => 'amountsKrw' in limit)) {
      assert.ok(
        amountsKrw.every(
          (amountKrw, index) => Number.isInteger(amountKrw) && amountKrw >= (amountsKrw[index - 1] ?? 0),
        ),
      );
    }
  });

  test(`${effectiveFrom}: the profile can answer every rule`, () => {
    for (const { kind, limit } of listRules(ruleSet)) {
      if (kind === 'MARRIAGE_LENGTH') assert.ok(limit.marginDays <= 7);
      if (kind === 'ANSWER') assert.ok(findQuestion(limit.field), limit.field);
      if (kind === 'SUBSCRIPTION')
        assert.ok(findQuestion('subscriptionPaymentCount').options.includes(limit.minPaymentCount));
    }
  });

  test(`${effectiveFrom}: every programme is reachable, labelled and made of known rules`, () => {
    for (const { id, label, matchers, categories } of ruleSet.programs) {
      const evaluatedCategories = matchers.flatMap(({ housingType, tenure, issuers, keywords }) => {
        assert.ok(HOUSING_TYPES.includes(housingType));
        const notice = { housingType, tenure, issuer: issuers?.[0], title: keywords?.[0] ?? '', areaMaxM2: 84 };
        return evaluateNotice({ ...notice, postedAt: effectiveFrom }, {}).categories;
      });
      assert.deepEqual(new Set(evaluatedCategories.map(({ category }) => category)), new Set(categories), id);
      assert.ok(
        evaluatedCategories.every(({ reasons }) => reasons.every(({ cause }) => cause !== 'UNKNOWN_RULE')),
        id,
      );
      assert.ok(
        LOCALES.every((locale) => label[locale] && categories.every((category) => category.label[locale])),
        id,
      );
    }
  });
}
