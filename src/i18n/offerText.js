// Text for unit types and their amounts. Each formatter takes the `{ t, locale }` of `useI18n` first.
import { formatCompactKrw, formatInteger, formatKrw, formatTierLabel, getRentalProgram } from '@munpae/domain';
import { formatGroups, formatRange, formatUnits, joinTexts } from './noticeText';

const AMOUNT_FIELDS = ['priceKrw', 'depositKrw', 'monthlyRentKrw'];
const PYEONG_PER_M2 = 0.3025;

// A code such as 16A or 26A/B, optionally followed by 형 and by a qualifier in brackets or after a space.
const TYPE_NAME_PATTERN = /^(\d[\w.,/~-]*)형?(?:\s*[([](.+)[)\]]|\s+(.+))?$/;

export const listAmountFields = (offer) => AMOUNT_FIELDS.filter((field) => offer[field]);

/** Returns the areas of the homes that the lead offer of `summarizeOffers` describes. */
export const getLeadAreas = ({ offer, areaRange }) =>
  offer?.areaM2 ? [offer.areaM2, offer.areaMaxM2] : (areaRange ?? []);

/** Splits the `name` of a unit type into `{ typeName, qualifier }`: `16A형` and, if it has one, `대학생, 청년`. */
export function splitTypeName({ t, locale }, name) {
  const [, code, bracketedText, trailingText] = TYPE_NAME_PATTERN.exec(name) ?? [];
  if (!code) return { typeName: name };
  const qualifier = (bracketedText ?? trailingText)?.replace(/,\s*/g, ', ');
  return { typeName: t('offer.typeName', { name: code }), qualifier: formatTierLabel(qualifier, locale) };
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

// A line break within an amount would read as two amounts.
const preventWrapping = (text) => text.replaceAll(' ', '\u00a0');

/** Formats `field` of one element of `amounts`, or its range over two. */
function formatExactAmount(i18n, field, amounts) {
  const { t, locale } = i18n;
  const isKoreanRent = locale === 'ko' && field === 'monthlyRentKrw';
  const formatValue = (amountKrw) =>
    isKoreanRent ? `${formatInteger(amountKrw)}원` : preventWrapping(formatKrw(amountKrw, locale).replace(/ 원$/, ''));
  const values = amounts.map((amount) => amount[field]);
  const text = t(`offer.${field}`, { amount: formatRange(i18n, values, formatValue) });
  return isKoreanRent ? preventWrapping(text) : text;
}

/** Returns `{ label, value }` with the exact figures of a unit type's `amounts`. Bounds of one field form a range. */
export function listAmountLines(i18n, amounts) {
  const createLine = (members, basis) => ({
    label: joinTexts([
      formatTierLabel(members[0].label, i18n.locale),
      basis !== 'EXACT' && i18n.t(`offer.shortBasis.${basis}`),
    ]),
    value: joinTexts(listAmountFields(members[0]).map((field) => formatExactAmount(i18n, field, members))),
  });
  const bounds = ['MINIMUM', 'MAXIMUM'].map((basis) =>
    amounts.find((amount) => amount.basis === basis && !amount.label && !amount.monthlyRentKrw),
  );
  const range = bounds.every(Boolean) ? bounds : [];
  return [
    ...amounts.filter((amount) => !range.includes(amount)).map((amount) => createLine([amount], amount.basis)),
    ...(range.length > 0 ? [createLine(range, 'RANGE')] : []),
  ];
}

function formatMissingAmounts({ t }, notice, group) {
  if (getRentalProgram(notice) === 'JEONSE_LEASE') return t('offer.dependsOnHome');
  if (notice.isAbridged) return '';
  return group ? t('offer.groupInDocument', { group: t(`group.${group}`) }) : t('offer.inDocument');
}

// Happy housing sets its rents by group, also where the source lists no unit types.
const isMinimumOverGroups = (notice, { name, label, applicantGroups, basis }, group) =>
  basis === 'MINIMUM' &&
  !name &&
  !label &&
  applicantGroups.length === 0 &&
  notice.applicantGroups.length !== 1 &&
  (Boolean(group) || notice.housingType === 'HAPPY');

// The minimum that a portal gives for these programmes is the rent of their lowest tier.
const isMinimumOverTiers = (notice, { label, basis }) =>
  basis === 'MINIMUM' && !label && ['PERMANENT', 'INTEGRATED'].includes(getRentalProgram(notice));

function formatVariation({ t }, notice, { offer, group, isTierUnknown }) {
  if (isTierUnknown || isMinimumOverTiers(notice, offer)) return t('offer.variesByIncome');
  return isMinimumOverGroups(notice, offer, group) && t('offer.variesByGroup');
}

/** Says which homes the result of `summarizeOffers` describes and on which basis, or why it has no amounts. */
export function formatOfferScope(i18n, notice, summary) {
  const { t, locale } = i18n;
  const { offer, group } = summary;
  if (!offer) return formatMissingAmounts(i18n, notice, group);
  const { siteName, name, label, units, applicantGroups, basis } = offer;
  const hasOtherSites = notice.unitTypes?.some((unitType) => unitType.siteName && unitType.siteName !== siteName);
  const { typeName, qualifier } = splitTypeName(i18n, name);
  const groupNames = formatGroups(i18n, applicantGroups.includes(group) ? [group] : applicantGroups);
  const scope = joinTexts([
    hasOtherSites && siteName,
    typeName,
    formatTierLabel(label, locale) || groupNames || qualifier,
    basis === 'MEDIAN' && units && formatUnits(i18n, units),
  ]);
  return joinTexts([
    scope ? t(`offer.scope.${basis}`, { scope }) : basis !== 'EXACT' && t(`offer.basis.${basis}`),
    formatVariation(i18n, notice, summary),
    summary.hasRentCap && t('offer.rentCap'),
  ]);
}
