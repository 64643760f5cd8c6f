// Text for unit types and their amounts. Each function takes the `{ t, locale }` of `useI18n` first.
import { formatCompactKrw } from '@munpae/domain';
import { formatRange, formatUnits } from './noticeText';

export const AMOUNT_FIELDS = ['priceKrw', 'depositKrw', 'monthlyRentKrw'];

const TYPE_CODE_PATTERN = /^\d[\w.-]*$/;

export const formatTypeName = ({ t }, name) => (TYPE_CODE_PATTERN.test(name) ? t('offer.typeName', { name }) : name);

/** Korean unit types are named by the integer part of their area: 84.98 m² is an "84". */
export function formatAreaRange(i18n, areas) {
  const range = formatRange(i18n, areas ?? [], Math.floor);
  return range && `${range}m²`;
}

/** Returns the rounded amounts of one offer: `보증금 550만 · 월 11.9만`. */
export const formatOfferAmounts = ({ t, locale }, offer) =>
  AMOUNT_FIELDS.filter((field) => offer[field])
    .map((field) => t(`offer.${field}`, { amount: formatCompactKrw(offer[field], locale) }))
    .join(' · ');

/** Says which homes the result of `summarizeOffers` describes and on which basis, or that it has no amounts. */
export function formatOfferScope(i18n, notice, { offer, group }) {
  const { t } = i18n;
  const groupName = group && t(`group.${group}`);
  if (!offer) return group ? t('offer.groupInDocument', { group: groupName }) : t('offer.inDocument');
  const { siteName, name, label, units, applicantGroups, basis } = offer;
  const hasOtherSites = notice.unitTypes?.some((unitType) => unitType.siteName && unitType.siteName !== siteName);
  const scope = [
    hasOtherSites && siteName,
    name && formatTypeName(i18n, name),
    label ?? (applicantGroups.includes(group) && !name?.includes(groupName) && groupName),
    basis === 'MEDIAN' && units && formatUnits(i18n, units),
  ]
    .filter(Boolean)
    .join(' · ');
  if (scope) return t(`offer.scope.${basis}`, { scope });
  return basis === 'EXACT' ? '' : t(`offer.basis.${basis}`);
}
