// Text for rules and for their reasons. Each function takes the `{ t, locale }` of `useI18n` first.
import { formatKrw, REGION_CODES } from '@munpae/domain';
import { formatRegion } from '../../i18n/noticeText';

const formatNumericDate = (date) => date.split('-').map(Number).join('.');

const joinAlternatives = ({ t }, texts) =>
  texts.map((text, index) => (index === 0 ? text : text[0].toLowerCase() + text.slice(1))).join(t('eligibility.or'));

export const formatMaxAmount = ({ t, locale }, amountKrw) =>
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

function formatResidenceLimit(i18n, { regionCodes }) {
  if (!regionCodes?.length) return i18n.t('eligibility.limit.supplyArea');
  if (regionCodes.length === REGION_CODES.length) return i18n.t('notice.nationwide');
  return regionCodes.map((regionCode) => formatRegion(i18n, regionCode)).join(', ');
}

const RULE_FORMATS = {
  INCOME: AMOUNT_FORMAT,
  TOTAL_ASSETS: AMOUNT_FORMAT,
  REAL_ESTATE: AMOUNT_FORMAT,
  CAR: {
    formatLimit: (i18n, limit) => (limit === 0 ? i18n.t('eligibility.noCar') : formatMaxAmount(i18n, limit)),
    formatValue: (i18n, value) => (value === 0 ? i18n.t('eligibility.noCar') : formatKrw(value, i18n.locale)),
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
    formatValue: ({ t }, count) => t(`profile.subscriptionPaymentCount.options.${count}`),
  },
};

/** Takes a rule or a reason. Alternatives carry the label of the first. */
export function formatRuleLabel(i18n, { kind, limit, rules, alternatives = rules }) {
  if (kind === 'ANY_OF') return formatRuleLabel(i18n, alternatives[0]);
  const key = kind === 'ANSWER' ? `eligibility.answer.${limit.field}.label` : `eligibility.rule.${kind}`;
  return i18n.t([key, 'eligibility.rule.UNKNOWN_RULE']);
}

/** Takes a reason, or a rule whose amount is already resolved. */
export function formatRuleLimit(i18n, { kind, limit, rules, alternatives = rules }) {
  if (kind === 'ANY_OF') {
    const texts = alternatives.map((rule) => formatRuleLimit(i18n, rule));
    return joinAlternatives(i18n, texts);
  }
  return RULE_FORMATS[kind]?.formatLimit(i18n, limit) ?? i18n.t('eligibility.limit.unknown');
}

export function formatReasonValue(i18n, reason) {
  // "Does not apply" says nothing beside the values of other alternatives.
  const reasons = reason.alternatives?.filter(({ kind }) => kind !== 'ANSWER') ?? [reason];
  const { kind, value, limit } = reasons.find((candidate) => candidate.value !== null) ?? {};
  return kind ? RULE_FORMATS[kind].formatValue(i18n, value, limit) : i18n.t('eligibility.unanswered');
}

/** Describes a reason whose outcome is NOT_CHECKED. */
export function formatUncheckedReason(i18n, reason) {
  if (reason.kind === 'MANUAL') return reason.limit.text[i18n.locale];
  if (reason.kind === 'RECRUITMENT') return i18n.t('eligibility.recruitment');
  return `${formatRuleLabel(i18n, reason)}: ${formatRuleLimit(i18n, reason)}`;
}

export const formatChildBonus = ({ t }, { childBonusFrom }) =>
  t('eligibility.limits.childBonus', { date: formatNumericDate(childBonusFrom) });
