// Text for rules and for their reasons. Each function first takes `{ t, locale, notice, ruleSet }`.
import { AMOUNT_KINDS, formatKrw, REGION_CODES } from '@munpae/domain';
import { formatRegion } from '../../i18n/noticeText';

export const formatNumericDate = (date) => date.split('-').map(Number).join('.');

const joinAlternatives = ({ t }, texts) =>
  texts.map((text, index) => (index === 0 ? text : text[0].toLowerCase() + text.slice(1))).join(t('eligibility.or'));

const formatMaxAmount = ({ t, locale }, amountKrw) =>
  amountKrw === null
    ? t('eligibility.limit.unknown')
    : t('eligibility.limit.amount', { amount: formatKrw(amountKrw, locale) });

const AMOUNT_FORMAT = {
  formatLimit: formatMaxAmount,
  formatValue: ({ locale }, amountKrw) => formatKrw(amountKrw, locale),
};

function formatChildLimit({ t }, { minCount, maxAge, includesNextBirthday }) {
  if (maxAge === undefined) return t('eligibility.limit.anyChild');
  if (includesNextBirthday) return t('eligibility.limit.childUntilBirthday', { age: maxAge + 1 });
  return t(minCount > 1 ? 'eligibility.limit.children' : 'eligibility.limit.child', { minCount, maxAge });
}

function formatResidenceLimit(context, { scope, names }) {
  const { t, notice, ruleSet } = context;
  if (names) return names.join(', ');
  if (scope === 'CITY' || scope === 'DISTRICT') return t(`eligibility.limit.residence.${scope}`);
  const regionCodes = REGION_CODES.filter((regionCode) =>
    notice.regionCodes.some((code) => (ruleSet.geography[code]?.codesByScope[scope] ?? [code]).includes(regionCode)),
  );
  if (regionCodes.length === REGION_CODES.length) return t('notice.nationwide');
  return regionCodes.map((regionCode) => formatRegion(context, regionCode)).join(', ');
}

const RULE_FORMATS = {
  INCOME: AMOUNT_FORMAT,
  TOTAL_ASSETS: AMOUNT_FORMAT,
  REAL_ESTATE: AMOUNT_FORMAT,
  CAR: {
    formatLimit: (context, limit) => (limit === 0 ? context.t('eligibility.noCar') : formatMaxAmount(context, limit)),
    formatValue: (context, value) => (value === 0 ? context.t('eligibility.noCar') : formatKrw(value, context.locale)),
  },
  AGE: {
    formatLimit: ({ t }, { min, max }) => t(`eligibility.limit.${max ? 'ageRange' : 'minAge'}`, { min, max }),
    formatValue: ({ t }, age) => t('eligibility.age', { age }),
  },
  MARITAL_STATUS: {
    formatLimit: ({ t }, { statuses }) =>
      statuses.includes('SINGLE')
        ? t('eligibility.limit.unmarried')
        : joinAlternatives(
            { t },
            statuses.map((status) => t(`profile.maritalStatus.options.${status}`)),
          ),
    formatValue: ({ t }, status) => t(`profile.maritalStatus.options.${status}`),
  },
  MARRIAGE_LENGTH: {
    formatLimit: ({ t }, { maxYears }) => t('eligibility.limit.marriageLength', { maxYears }),
    formatValue: ({ t }, date) => t('eligibility.marriedOn', { date: formatNumericDate(date) }),
  },
  CHILDREN: {
    formatLimit: formatChildLimit,
    formatValue: ({ t }, count) => (count > 0 ? t('eligibility.childCount', { count }) : t('eligibility.noChild')),
  },
  ANSWER: {
    formatLimit: ({ t }, { field, expected }) =>
      t([`eligibility.answer.${field}.${expected}`, 'eligibility.limit.unknown']),
    formatValue: ({ t }, answer, { expected }) => t(answer === expected ? 'eligibility.met' : 'eligibility.unmet'),
  },
  OWNERSHIP: {
    formatLimit: ({ t }, { scope }) => t([`eligibility.limit.ownership.${scope}`, 'eligibility.limit.unknown']),
    formatValue: ({ t }, owner) => t(`eligibility.owner.${owner}`),
  },
  RESIDENCE: { formatLimit: formatResidenceLimit, formatValue: formatRegion },
  SUBSCRIPTION: {
    formatLimit: ({ t }, { minPaymentCount }) =>
      t(minPaymentCount > 1 ? 'eligibility.limit.payments' : 'eligibility.limit.account', { minPaymentCount }),
    formatValue: ({ t }, count) =>
      t(count === 0 ? 'profile.subscriptionPaymentCount.options.0' : 'eligibility.tooFewPayments'),
  },
  STATUS: {
    formatLimit: ({ t }, { fields }) =>
      fields.map((field) => t([`profile.flag.${field}`, 'eligibility.limit.unknown'])).join(', '),
    formatValue: ({ t }, field) => t([`profile.flag.${field}`, 'eligibility.unmet']),
  },
  QUANTITY: {
    formatLimit: ({ t }, { min }) => t('eligibility.limit.minYears', { min }),
    formatValue: ({ t }, years) => t('eligibility.underYears', { years: Math.max(years, 0) + 1 }),
  },
};

/** Returns the alternative that stands for an ANY_OF rule or reason: the first that has a value. */
function getMainEntry(entry) {
  const alternatives = entry.alternatives ?? entry.rules;
  if (!alternatives) return entry;
  const hasValue = ({ value, isSatisfied }) => value !== null || isSatisfied === null;
  return alternatives.find(hasValue) ?? alternatives[0];
}

/** Takes a rule or a reason. */
export function formatRuleLabel({ t, locale }, entry) {
  const { kind, limit } = getMainEntry(entry);
  if (kind === 'NOTICE_TERM') return limit.text[locale];
  const key =
    kind === 'ANSWER' ? `eligibility.answer.${limit.field}.label` : `eligibility.rule.${limit?.quantity ?? kind}`;
  return t([key, 'eligibility.rule.UNKNOWN_RULE']);
}

/** Takes a reason, or a rule whose amount is already resolved. */
export function formatRuleLimit(context, { kind, limit, rules, alternatives = rules }) {
  if (kind === 'ANY_OF') {
    const texts = alternatives.map((rule) => formatRuleLimit(context, rule));
    return joinAlternatives(context, texts);
  }
  return RULE_FORMATS[kind]?.formatLimit(context, limit) || context.t('eligibility.limit.unknown');
}

export function formatReasonValue(context, reason) {
  const { kind, value, limit, waiver } = getMainEntry(reason);
  if (waiver) return context.t(`eligibility.waiver.${waiver}`);
  if (!RULE_FORMATS[kind]) return context.t('eligibility.limit.unknown');
  return value === null ? context.t('eligibility.unanswered') : RULE_FORMATS[kind].formatValue(context, value, limit);
}

/** Returns why a reason is unmet or uncertain, or an empty text. An amount's row already shows its limit. */
export function formatExplanation(context, reason) {
  const { t, ruleSet } = context;
  const { kind, outcome, cause, value } = reason;
  if (outcome === 'PASS') return '';
  const isAmount = AMOUNT_KINDS.includes(kind);
  const hasCondition = !isAmount && (kind === 'ANY_OF' || kind in RULE_FORMATS);
  // "Not answered" in place of the value already explains a missing answer.
  const needsCause = cause && (cause !== 'MISSING_ANSWER' || (isAmount && value !== null));
  const texts = [
    isAmount && outcome === 'FAIL' && t('eligibility.overLimit'),
    hasCondition && t('eligibility.limitLine', { limit: formatRuleLimit(context, reason) }),
    needsCause && t(`eligibility.cause.${cause}`, { marginPercent: ruleSet.expiry.marginPercent }),
  ];
  return texts.filter(Boolean).join('\n');
}

/** Describes a reason whose outcome is NOT_CHECKED. */
export function formatUncheckedReason(context, reason) {
  if (reason.kind === 'MANUAL') return reason.limit.text[context.locale];
  if (reason.kind === 'RECRUITMENT') return context.t('eligibility.recruitment');
  return `${formatRuleLabel(context, reason)} (${formatRuleLimit(context, reason)})`;
}

/** Says which rules the limits of NoticeRules come from. */
export function formatRuleSource({ t, locale }, { ruleSet, program, variant, categories }) {
  const citesDocument = categories.some(({ rules }) => rules.some(({ isFromDocument }) => isFromDocument));
  const values = { year: ruleSet.year, program: program.label[locale], marginPercent: ruleSet.expiry.marginPercent };
  const keys = [
    citesDocument ? 'document' : 'standard',
    ruleSet.isExpired && 'expired',
    variant !== 'STANDARD' && !citesDocument && (variant === 'RELAXED' ? 'relaxed' : 'nonStandard'),
    program.isTestedOnApplication && 'applicationDate',
  ];
  const texts = keys.filter(Boolean).map((key) => t(`eligibility.source.${key}`, values));
  return [...texts, ...(program.note ? [program.note[locale]] : [])].join(' ');
}
