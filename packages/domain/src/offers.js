import { memoizeByArgument } from './cache.js';
import { getRentalProgram } from './programs.js';
import { matchesRentTiers } from './rentTiers.js';
import { isNamedSite, listPlaceNames, matchesSiteNumber } from './siteNames.js';

/**
 * @typedef {object} Offer One element of a unit type's `amounts`, with the fields of that unit type.
 * @property {?string} siteName
 * @property {?string} name
 * @property {?number} areaM2
 * @property {?number} areaMaxM2
 * @property {?number} units
 * @property {string[]} applicantGroups The amount's groups, else the unit type's. Empty if it names none.
 * @property {?string} label
 * @property {?number} depositKrw
 * @property {?number} monthlyRentKrw
 * @property {?number} priceKrw
 * @property {'EXACT'|'MINIMUM'|'AVERAGE'|'MEDIAN'|'MAXIMUM'} basis
 * @property {?number} documentPage
 */

/**
 * @typedef {object} OfferCriteria
 * @property {string[]} [groups] The user's applicant groups, best first. Empty without a profile.
 * @property {?boolean} [hasIncome] Selects between the two rent tiers for youth. Null if unknown.
 * @property {import('./rentTiers.js').RentTiers} [rentTiers]
 * @property {number} [areaOverM2] The user qualifies only for homes larger than this.
 * @property {?object[]} [sites] The sites that the card names. Their offers take precedence.
 */

const WITH_INCOME_PATTERN = /소득\s*(있|有)/;
const WITHOUT_INCOME_PATTERN = /소득\s*(없|無)/;

const getAmountGroups = (unitType, amount) =>
  amount.applicantGroups?.length > 0 ? amount.applicantGroups : unitType.applicantGroups;

const listUnitTypeOffers = ({ amounts, ...unitType }) =>
  amounts.map((amount) => ({ ...unitType, ...amount, applicantGroups: getAmountGroups(unitType, amount) }));

/** @type {(notice: object) => Offer[]} Empty if `unitTypes` is absent or has no amounts. */
export const listOffers = memoizeByArgument((notice) => (notice.unitTypes ?? []).flatMap(listUnitTypeOffers));

/** Whether a row of `unitTypes` summarises the whole notice. */
export const isNoticeSummaryRow = ({ siteName, name }) => !siteName && !name;

/** Returns the elements of `groups` that a unit type or an amount of the notice names. */
export function listOfferedGroups(notice, groups) {
  const rows = [...(notice.unitTypes ?? []), ...listOffers(notice)];
  return groups.filter((group) => rows.some(({ applicantGroups }) => applicantGroups.includes(group)));
}

/** Returns the unit types that name `group` or no group, each with only the amounts that apply to it. */
export function filterUnitTypes(notice, group, hasIncome) {
  const includesGroup = (groups) => groups.length === 0 || groups.includes(group);
  const otherTierPattern = hasIncome ? WITHOUT_INCOME_PATTERN : WITH_INCOME_PATTERN;
  const isOtherTier = ({ label }) => group === 'YOUTH' && hasIncome != null && otherTierPattern.test(label ?? '');
  return (notice.unitTypes ?? []).flatMap((unitType) => {
    const groupAmounts = unitType.amounts.filter((amount) => includesGroup(getAmountGroups(unitType, amount)));
    const isIncluded =
      groupAmounts.length > 0 ||
      (unitType.amounts.length > 0
        ? unitType.applicantGroups.includes(group)
        : includesGroup(unitType.applicantGroups));
    return isIncluded ? [{ ...unitType, amounts: groupAmounts.filter((amount) => !isOtherTier(amount)) }] : [];
  });
}

function getAreaRange(unitTypes) {
  const areas = unitTypes.flatMap(({ areaM2, areaMaxM2 }) => [areaM2, areaMaxM2]).filter(Boolean);
  return areas.length > 0 ? [Math.min(...areas), Math.max(...areas)] : null;
}

/** Without unit types, each row is a site. If one of them has no area, the others do not bound the notice's. */
const hasUnsizedSite = (rows) =>
  rows.every(({ name }) => !name) && rows.some(({ siteName, areaM2 }) => siteName && !areaM2);

/** A complex's minimum is that of its smallest type, so it does not describe a user who cannot apply for that type. */
function isMinimumOfOtherGroup(offer, ownTypes, allTypes) {
  if (offer.name || offer.applicantGroups.length > 0) return false;
  const hasSiteTypes = allTypes.some(({ name, siteName }) => name && siteName === offer.siteName);
  const getMinimumArea = (unitTypes) =>
    getAreaRange(unitTypes.filter(({ name, siteName }) => name && (!hasSiteTypes || siteName === offer.siteName)))?.[0];
  return getMinimumArea(ownTypes) !== getMinimumArea(allTypes);
}

const getUpfrontKrw = ({ priceKrw, depositKrw }) => priceKrw ?? depositKrw ?? Number.MAX_SAFE_INTEGER;

const compareOffers = (first, second) =>
  getUpfrontKrw(first) - getUpfrontKrw(second) || (first.monthlyRentKrw ?? 0) - (second.monthlyRentKrw ?? 0);

/** Returns the median of the whole notice where there is one, else the lowest median, price or deposit. */
function findLeadOffer(offers) {
  const medians = offers.filter(({ basis }) => basis === 'MEDIAN');
  const median = medians.length === 1 ? medians[0] : medians.find(isNoticeSummaryRow);
  return median ?? [...(medians.length > 0 ? medians : offers)].sort(compareOffers)[0] ?? null;
}

/** LH can name a site by its brand and its unit types by city and block, so the city is the second criterion. */
function listSiteOffers(offers, sites) {
  if (!sites) return [];
  const namedOffers = offers.filter(({ siteName }) => siteName);
  const siteOffers = namedOffers.filter(({ siteName }) =>
    sites.some((site) => isNamedSite(site, siteName) || matchesSiteNumber(site.name, siteName)),
  );
  if (siteOffers.length > 0) return siteOffers;
  const placeNames = listPlaceNames(sites);
  return namedOffers.filter(({ siteName }) => placeNames.some((name) => siteName.startsWith(name)));
}

const FALLBACK_AMOUNTS = [
  { noticeField: 'priceMinKrw', field: 'priceKrw', basis: 'MINIMUM' },
  { noticeField: 'depositMedianKrw', field: 'depositKrw', basis: 'MEDIAN' },
  { noticeField: 'depositMinKrw', field: 'depositKrw', basis: 'MINIMUM' },
  { noticeField: 'monthlyRentMinKrw', field: 'monthlyRentKrw', basis: 'MINIMUM' },
];

/** Returns at most one amount, because `depositMinKrw` and `monthlyRentMinKrw` can belong to different homes. */
const listFallbackOffers = (notice) =>
  FALLBACK_AMOUNTS.filter(({ noticeField }) => notice[noticeField])
    .slice(0, 1)
    .map(({ noticeField, field, basis }) => ({
      applicantGroups: [],
      [field]: notice[noticeField],
      basis,
      documentPage: notice.document?.pages[noticeField],
    }));

/**
 * Returns what a card leads with. `offer` is null if only the notice's document has the user's amounts. `group` is
 * null unless the notice has rows for one of `groups`. `areaRange` is `[min, max]` over the user's unit types, or null.
 * `isTierUnknown` is present if `offer` is the lowest rent tier because `rentTiers` does not determine the user's.
 * `hasRentCap` is present if the user can request 통합공공임대's cap on deposit and rent, which applies to 가군.
 * @param {object} notice
 * @param {OfferCriteria} [criteria]
 * @returns {{ offer: ?Offer, group: ?string, areaRange: ?number[], isTierUnknown?: true, hasRentCap?: true }}
 */
export function summarizeOffers(notice, { groups = [], hasIncome = null, rentTiers, areaOverM2, sites } = {}) {
  const allTypes = notice.unitTypes ?? [];
  const [group = null] = listOfferedGroups(notice, groups);
  const matchingTypes = groups.length > 0 ? filterUnitTypes(notice, group, hasIncome) : allTypes;
  const groupTypes = group || matchingTypes.some(({ name }) => name) ? matchingTypes : allTypes;
  const ownTypes = areaOverM2
    ? groupTypes.filter(({ areaM2, areaMaxM2 }) => (areaMaxM2 ?? areaM2 ?? Infinity) > areaOverM2)
    : groupTypes;
  const offers = listOffers(notice).length > 0 ? ownTypes.flatMap(listUnitTypeOffers) : listFallbackOffers(notice);
  const isOwnOffer = (offer) =>
    matchesRentTiers(offer.label, rentTiers) !== false &&
    (ownTypes.length === allTypes.length || !isMinimumOfOtherGroup(offer, ownTypes, allTypes));
  const ownOffers = offers.filter(isOwnOffer);
  const offer = findLeadOffer(listSiteOffers(ownOffers, sites)) ?? findLeadOffer(ownOffers);
  const ownAreaRange = hasUnsizedSite(ownTypes) ? null : getAreaRange(ownTypes);
  return {
    offer,
    group,
    ...(matchesRentTiers(offer?.label, rentTiers) === null && { isTierUnknown: true }),
    ...(rentTiers?.statusTier === '가' && getRentalProgram(notice) === 'INTEGRATED' && { hasRentCap: true }),
    areaRange: ownAreaRange ?? getAreaRange([{ areaM2: notice.areaMinM2, areaMaxM2: notice.areaMaxM2 }]),
  };
}
