import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isValidDate, LOCALES, PROFILE_QUESTIONS } from '@munpae/domain';
import { getEvaluator, PROGRAM_NOTICES, SERVED_RULE_SETS } from './fixtures.js';
import { CITED_RULE_SETS } from './ruleSets.js';
import { RULE_SOURCES } from './sources.js';

const PROFILE_FIELDS = PROFILE_QUESTIONS.flatMap(({ field, flags = [field] }) => flags);

const listCategories = ({ programs }) => programs.flatMap(({ categories }) => categories);

const listRules = (ruleSet) =>
  listCategories(ruleSet)
    .flatMap(({ membershipRules, rules }) => [...membershipRules, ...rules])
    .flatMap((rule) => rule.rules ?? rule);

test('rule sets are in date order and do not overlap', () => {
  const dates = CITED_RULE_SETS.flatMap(({ effectiveFrom, effectiveUntil }) => [effectiveFrom, effectiveUntil]);
  assert.ok(dates.every(isValidDate));
  assert.deepEqual(dates, [...new Set(dates)].sort());
});

for (const ruleSet of CITED_RULE_SETS) {
  const { effectiveFrom } = ruleSet;

  test(`${effectiveFrom}: every rule and table cites listed sources, and a confirmed one at least two`, () => {
    for (const { evidence, sourceIds } of [...listRules(ruleSet), ...Object.values(ruleSet.incomeTables)]) {
      assert.ok(sourceIds.length >= { CONFIRMED: 2, SINGLE: 1 }[evidence]);
      assert.ok(
        sourceIds.every((sourceId) => RULE_SOURCES[sourceId]?.title),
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
      if (kind === 'MARRIAGE_LENGTH') assert.ok(limit.marginDays <= 3);
      for (const field of [limit.field ?? limit.fields ?? []].flat()) assert.ok(PROFILE_FIELDS.includes(field), field);
    }
  });

  test(`${effectiveFrom}: programmes and categories have labels, and their tables and documents exist`, () => {
    for (const { id, label, selectionIds = [], documentIds = [] } of [
      ...ruleSet.programs,
      ...listCategories(ruleSet),
    ]) {
      assert.ok(
        LOCALES.every((locale) => label[locale]),
        id,
      );
      assert.ok(
        selectionIds.flat().every((tableId) => ruleSet.selectionTables[tableId]),
        id,
      );
      assert.ok(
        documentIds.every((documentId) => ruleSet.documents.some((document) => document.id === documentId)),
        id,
      );
    }
  });
}

test('every programme is reachable and made of known rules', () => {
  const { getRules, getResult } = getEvaluator({});
  for (const notice of PROGRAM_NOTICES) {
    assert.equal(getRules(notice).program.id, notice.id);
    assert.ok(
      getResult(notice).categories.every(({ reasons }) => reasons.every(({ cause }) => cause !== 'UNKNOWN_RULE')),
      notice.id,
    );
  }
});

test('the format 1 set has only rules that those apps evaluate correctly', () => {
  const ruleSet = SERVED_RULE_SETS.find(({ formatVersion }) => formatVersion === 1);
  assert.ok(['기존임차인', '배제'].every((keyword) => ruleSet.nonStandardKeywords.includes(keyword)));
  assert.ok(ruleSet.programs.every(({ matchers }) => matchers.every(({ housingType }) => housingType)));
  for (const { kind, limit } of listRules(ruleSet)) {
    assert.notEqual(kind, 'STATUS');
    assert.notEqual(limit?.scope, 'WITH_PARENTS');
    if (kind === 'RESIDENCE') assert.ok(Array.isArray(limit.sharedAreas));
  }
  for (const { id, membershipRules, rules } of listCategories(ruleSet)) {
    const hasSecondChildBonus = rules.some(({ limit }) => (limit?.amountsKrw ?? limit?.childBonusPercents)?.length > 2);
    assert.ok(
      !hasSecondChildBonus || membershipRules.some(({ limit }) => limit?.minCount === 2 && limit.maxAge === 18),
      id,
    );
  }
});
