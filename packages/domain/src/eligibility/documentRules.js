// The facts of `notice.document` replace the standard rules. A replaced rule has `isFromDocument` and `documentPage`.
import { getValuePageKey } from '../documentPages.js';
import { REGIONS } from '../regions.js';

// The largest relative change of an asset limit between two years, with which a printed limit finds its category.
const MAX_LIMIT_DEVIATION = 0.1;
// Agencies round the 10% and 20% birth add-ons differently, so these factors are upper bounds.
const MAX_CHILD_BONUS_FACTORS = [1, 1.11, 1.21];

const citeDocument = (rule, { pages }, pageKey, changes) => ({
  ...rule,
  isFromDocument: true,
  documentPage: pages?.[pageKey],
  ...changes,
});

function getAmountPageKey({ pages }, fact, amountKrw) {
  const key = getValuePageKey(fact, amountKrw);
  return pages?.[key] ? key : fact;
}

/** The document gives a base limit between `minKrw` and `maxKrw`, and not its birth add-ons. */
function replaceBaseLimit(rule, document, fact, minKrw, maxKrw = minKrw) {
  const { amountsKrw } = rule.limit;
  const pageKey = getAmountPageKey(document, fact, minKrw);
  if (minKrw === amountsKrw[0] && maxKrw === minKrw) return citeDocument(rule, document, pageKey);
  return citeDocument(rule, document, pageKey, {
    limit: { ...rule.limit, amountsKrw: [minKrw] },
    maxLimit: { amountsKrw: MAX_CHILD_BONUS_FACTORS.map((factor) => Math.ceil(maxKrw * factor)) },
  });
}

function replaceIncomeRule(rule, { document, variant, standardPercents }) {
  if (document.isIncomeTestWaived) return citeDocument(rule, document, 'isIncomeTestWaived', { isWaived: true });
  if (document.incomeLimitPercents?.length !== 1) return rule;
  const [percent] = document.incomeLimitPercents;
  const { table, scope, percent: standardPercent, dualIncomePercent = standardPercent } = rule.limit;
  if (standardPercents.includes(percent)) {
    // A relaxed notice prints the standard percentage beside its own.
    const isConfirmed = percent === standardPercent && variant !== 'RELAXED';
    return isConfirmed ? citeDocument(rule, document, 'incomeLimitPercents') : rule;
  }
  // Some notices apply the add-ons to their own percentage, and others do not.
  return citeDocument(rule, document, 'incomeLimitPercents', {
    limit: { table, scope, percent },
    standardLimit: percent > standardPercent ? rule.limit : undefined,
    maxLimit: { ...rule.limit, percent, dualIncomePercent: percent + dualIncomePercent - standardPercent },
  });
}

const waiveAssetRule = (rule, document) => citeDocument(rule, document, 'isAssetTestWaived', { isWaived: true });

/** `totalAssetLimitsKrw` is ascending and does not say which category each limit belongs to. */
function replaceAssetRule(rule, { document, standardAssetLimitsKrw }) {
  if (document.isAssetTestWaived) return waiveAssetRule(rule, document);
  const limitsKrw = document.totalAssetLimitsKrw ?? [];
  const isNear = (limitKrw, standardKrw) => Math.abs(limitKrw / standardKrw - 1) <= MAX_LIMIT_DEVIATION;
  const [ownKrw] = rule.limit.amountsKrw;
  const candidates = [
    limitsKrw.filter((limitKrw) => limitKrw === ownKrw),
    limitsKrw.filter((limitKrw) => isNear(limitKrw, ownKrw)),
    limitsKrw.filter((limitKrw) => !standardAssetLimitsKrw.some((standardKrw) => isNear(limitKrw, standardKrw))),
  ].find(({ length }) => length > 0);
  if (!candidates) return rule;
  return replaceBaseLimit(rule, document, 'totalAssetLimitsKrw', candidates[0], candidates[candidates.length - 1]);
}

/** A rental keeps its car limit under an asset waiver, and students may own no car under any limit. */
function replaceCarRule(rule, { document, tenure }) {
  if (rule.limit.amountsKrw[0] === 0) return rule;
  if (document.carLimitKrw) return replaceBaseLimit(rule, document, 'carLimitKrw', document.carLimitKrw);
  return document.isAssetTestWaived && tenure === 'SALE' ? waiveAssetRule(rule, document) : rule;
}

const REPLACERS = {
  INCOME: replaceIncomeRule,
  TOTAL_ASSETS: replaceAssetRule,
  CAR: replaceCarRule,
  REAL_ESTATE: (rule, { document }) => (document.isAssetTestWaived ? waiveAssetRule(rule, document) : rule),
};

/** Each of `residenceAreas` is a province, or a district in one of the notice's provinces. */
function createResidenceRule({ document, regionCodes = [] }, { geography }) {
  const placesByArea = document.residenceAreas.map((name) => {
    const region = REGIONS.find((candidate) => candidate.name === name);
    if (region) return [region.code];
    return regionCodes.filter((code) => geography[code]?.districts.includes(name)).map((code) => `${code}:${name}`);
  });
  return citeDocument({ kind: 'RESIDENCE' }, document, 'residenceAreas', {
    limit: { places: placesByArea.flat(), names: document.residenceAreas },
    hasExceptions: placesByArea.some(({ length }) => length === 0),
  });
}

/** A limit that the programme lacks may concern only some applicants or a renewal, so exceeding it needs review. */
function listAddedRules(document, standardRules) {
  const entries = [
    ['TOTAL_ASSETS', 'totalAssetLimitsKrw', document.totalAssetLimitsKrw?.[0]],
    ['CAR', 'carLimitKrw', document.carLimitKrw],
  ];
  return entries
    .filter(([kind, , amountKrw]) => amountKrw && !standardRules.some((rule) => rule.kind === kind))
    .map(([kind, fact, amountKrw]) =>
      citeDocument(
        { kind, limit: { amountsKrw: [amountKrw] }, hasExceptions: true },
        document,
        getAmountPageKey(document, fact, amountKrw),
      ),
    );
}

/** Returns `categories` with the rules that the notice's document states in place of the standard ones. */
export function applyDocumentFacts(categories, notice, { ruleSet, variant }) {
  const { document, tenure } = notice;
  const standardRules = categories.flatMap(({ rules }) => rules);
  const listLimits = (kind) => standardRules.filter((rule) => rule.kind === kind).map(({ limit }) => limit);
  const inputs = {
    document,
    tenure,
    variant,
    standardPercents: listLimits('INCOME').map(({ percent }) => percent),
    standardAssetLimitsKrw: listLimits('TOTAL_ASSETS').map(({ amountsKrw }) => amountsKrw[0]),
  };
  const residenceRules = document.residenceAreas?.length ? [createResidenceRule(notice, ruleSet)] : [];
  const addedRules = [...listAddedRules(document, standardRules), ...residenceRules];
  return categories.map((category) => {
    const keptRules = category.rules.filter(({ kind }) => kind !== 'RESIDENCE' || !document.residenceAreas);
    const rules = keptRules.map((rule) => REPLACERS[rule.kind]?.(rule, inputs) ?? rule);
    return { ...category, rules: [...rules, ...addedRules] };
  });
}

/** Returns a key of the notice fields that `applyDocumentFacts` reads. */
export const getDocumentKey = ({ document, tenure, regionCodes }) =>
  JSON.stringify([{ ...document, url: null }, tenure, document.residenceAreas && regionCodes]);
