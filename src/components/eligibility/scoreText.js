// Text for a Score. Each function takes the `{ t, locale }` of `useI18n` first.
import { joinTexts } from '../../i18n/noticeText';

function formatRange({ t }, { min, max }) {
  const [first, last] = [min, max].map((value) => String(value).replace('-', '−'));
  return min === max ? first : t('eligibility.score.range', { first, last });
}

/** Takes a Score or one of its items. A deduction has no maximum. */
export const formatPoints = (i18n, { min, max, maxPoints }) =>
  i18n.t(maxPoints > 0 ? 'eligibility.score.value.POINTS' : 'eligibility.score.deduction', {
    range: formatRange(i18n, { min, max }),
    maxPoints,
  });

export function formatScoreValue(i18n, score) {
  const { kind } = score.table;
  if (kind === 'POINTS') return formatPoints(i18n, score);
  return i18n.t(`eligibility.score.value.${kind}`, { range: formatRange(i18n, score) });
}

/** Appends the homes or the supply that a table is limited to, if any. */
export const addQualifier = ({ t, locale }, text, { qualifier }) =>
  qualifier ? t('eligibility.score.qualified', { text, qualifier: qualifier[locale] }) : text;

/** Returns the value, the reason for it if `hasTierLabel`, and whether a lottery breaks ties. */
export const formatScore = (i18n, score, { hasTierLabel } = {}) =>
  joinTexts([
    formatScoreValue(i18n, score),
    hasTierLabel && score.tier?.label[i18n.locale],
    score.table.endsInLottery && i18n.t('eligibility.score.value.LOTTERY'),
  ]);
