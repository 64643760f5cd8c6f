// Text for unit types and their amounts. Each formatter takes the `{ t, locale }` of `useI18n` first.
import { formatCompactKrw, formatInteger, formatKrw, formatTierLabel } from '@munpae/domain';
import { formatRange, formatUnits, joinTexts } from './noticeText';

const AMOUNT_FIELDS = ['priceKrw', 'depositKrw', 'monthlyRentKrw'];
const PYEONG_PER_M2 = 0.3025;

// A code such as 16A, optionally followed by 형 and by the groups in parentheses.
const TYPE_NAME_PATTERN = /^(\d[\w.-]*)형?\s*(\(.*\))?$/;

export const listAmountFields = (offer) => AMOUNT_FIELDS.filter((field) => offer[field]);

/** Returns the areas of the homes that the lead offer of `summarizeOffers` describes. */
export const getLeadAreas = ({ offer, areaRange }) =>
  offer?.areaM2 ? [offer.areaM2, offer.areaMaxM2] : (areaRange ?? []);

/** Returns `16A형` or `Type 16A`, with the source's text in parentheses unless `isShort`. */
export function formatTypeName({ t, locale }, name, { isShort = false } = {}) {
  const [, code, suffix] = TYPE_NAME_PATTERN.exec(name) ?? [];
  if (!code) return name;
  const typeName = t('offer.typeName', { name: code });
  return suffix && !isShort ? `${typeName} ${formatTierLabel(suffix, locale)}` : typeName;
}

/** Korean unit types are named by the integer part of their area: 84.98 m² is an "84". */
export function formatAreaRange(i18n, areas) {
  const range = formatRange(i18n, areas, Math.floor);
  return range && `${range}m²`;
}

/** Returns `16.98m² (5.1평)`, or the range of a row that covers several sizes. */
export function formatExactArea(i18n, { areaM2, areaMaxM2 }) {
  if (!areaM2 || areaMaxM2) return formatAreaRange(i18n, [areaM2, areaMaxM2]);
  const area = Math.floor(areaM2 * 100 + 1e-6) / 100;
  return i18n.t('offer.area', { area, pyeong: (areaM2 * PYEONG_PER_M2).toFixed(1) });
}

/** Returns the rounded amounts of one offer: `보증금 550만 · 월 11.9만`. */
export const formatOfferAmounts = ({ t, locale }, offer) =>
  joinTexts(
    listAmountFields(offer).map((field) => t(`offer.${field}`, { amount: formatCompactKrw(offer[field], locale) })),
  );

function formatExactAmount({ t, locale }, field, amountKrw) {
  const isKoreanRent = locale === 'ko' && field === 'monthlyRentKrw';
  const amount = isKoreanRent ? `${formatInteger(amountKrw)}원` : formatKrw(amountKrw, locale).replace(/ 원$/, '');
  // A line break within an amount would read as two amounts.
  return t(`offer.${field}`, { amount }).replaceAll(' ', '\u00a0');
}

/** Returns `{ label, value }` with the exact figures for each of a unit type's `amounts`, a median first. */
export const listAmountLines = (i18n, amounts) =>
  [...amounts]
    .sort((first, second) => (second.basis === 'MEDIAN') - (first.basis === 'MEDIAN'))
    .map((amount) => ({
      label: joinTexts([
        formatTierLabel(amount.label, i18n.locale),
        amount.basis !== 'EXACT' && i18n.t(`offer.shortBasis.${amount.basis}`),
      ]),
      value: joinTexts(listAmountFields(amount).map((field) => formatExactAmount(i18n, field, amount[field]))),
    }));

/** Says which homes the result of `summarizeOffers` describes and on which basis, or that it has no amounts. */
export function formatOfferScope(i18n, notice, { offer, group }) {
  const { t, locale } = i18n;
  const groupName = group && t(`group.${group}`);
  if (!offer) return group ? t('offer.groupInDocument', { group: groupName }) : t('offer.inDocument');
  const { siteName, name, label, units, applicantGroups, basis } = offer;
  const hasOtherSites = notice.unitTypes?.some((unitType) => unitType.siteName && unitType.siteName !== siteName);
  const scope = joinTexts([
    hasOtherSites && siteName,
    name && formatTypeName(i18n, name, { isShort: true }),
    formatTierLabel(label, locale) ??
      (applicantGroups.includes(group) ? groupName : applicantGroups.map((id) => t(`group.${id}`)).join(', ')),
    basis === 'MEDIAN' && units && formatUnits(i18n, units),
  ]);
  if (scope) return t(`offer.scope.${basis}`, { scope });
  return basis === 'EXACT' ? '' : t(`offer.basis.${basis}`);
}
