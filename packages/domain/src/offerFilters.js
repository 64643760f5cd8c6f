import { memoizeByArgument } from './cache.js';
import { listOffers } from './offers.js';

/** Exclusive floor area in m², as `[above, upTo]`. 60 and 85 are the statutory size classes. */
const SIZE_RANGES = {
  UP_TO_30: [0, 30],
  UP_TO_40: [30, 40],
  UP_TO_60: [40, 60],
  UP_TO_85: [60, 85],
  OVER_85: [85, Infinity],
};

export const SIZE_CLASSES = Object.keys(SIZE_RANGES);

export const BUDGET_FILTERS = ['maxDepositKrw', 'maxMonthlyRentKrw', 'maxPriceKrw'];

export const hasOfferFilter = (filters) => filters.sizes?.length > 0 || BUDGET_FILTERS.some((name) => filters[name]);

const getMinimumAmounts = (notice) => ({
  depositKrw: notice.depositMinKrw,
  monthlyRentKrw: notice.monthlyRentMinKrw,
  priceKrw: notice.priceMinKrw,
});

/** Returns the lowest amounts that a unit type without its own can have, or undefined if they are unknown. */
function findLowerBound(notice, { siteName }) {
  const offers = listOffers(notice);
  if (offers.length === 0) return getMinimumAmounts(notice);
  return offers.find(
    (offer) => offer.basis === 'MINIMUM' && !offer.name && (!offer.siteName || offer.siteName === siteName),
  );
}

/** Returns the notice's offers, and one row of lower bounds for each unit type that has no offer. */
const listCandidates = memoizeByArgument((notice) => {
  if (!notice.unitTypes?.length) return [getMinimumAmounts(notice)];
  const boundedTypes = notice.unitTypes
    .filter(({ amounts }) => amounts.length === 0)
    .map((unitType) => ({
      ...findLowerBound(notice, unitType),
      areaM2: unitType.areaM2,
      areaMaxM2: unitType.areaMaxM2,
    }));
  return [...listOffers(notice), ...boundedTypes];
});

/** Returns `matchesOffer(notice, offer)`. An unknown area or amount matches. */
function createOfferMatcher({ sizes = [], maxDepositKrw, maxMonthlyRentKrw, maxPriceKrw }) {
  const ranges = sizes.map((size) => SIZE_RANGES[size]);
  function matchesSizes(notice, { areaM2, areaMaxM2 }) {
    const minArea = areaM2 ?? notice.areaMinM2 ?? 0;
    const maxArea = areaMaxM2 ?? areaM2 ?? notice.areaMaxM2 ?? Infinity;
    return ranges.some((range) => maxArea > range[0] && minArea <= range[1]);
  }
  return (notice, offer) =>
    !(maxDepositKrw && offer.depositKrw > maxDepositKrw) &&
    !(maxMonthlyRentKrw && offer.monthlyRentKrw > maxMonthlyRentKrw) &&
    !(maxPriceKrw && offer.priceKrw > maxPriceKrw) &&
    (ranges.length === 0 || matchesSizes(notice, offer));
}

/** Returns a predicate for notices of which one home may satisfy the size and every budget limit together. */
export function createOfferFilter(filters) {
  const matchesOffer = createOfferMatcher(filters);
  return (notice) => listCandidates(notice).some((offer) => matchesOffer(notice, offer));
}

/** Returns the notice's unit types with only the amounts that match `filters`, omitting those left with none. */
export function listMatchingUnitTypes(notice, filters) {
  const matchesOffer = createOfferMatcher(filters);
  return (notice.unitTypes ?? [])
    .map((unitType) => ({
      ...unitType,
      amounts: unitType.amounts.filter((amount) => matchesOffer(notice, { ...unitType, ...amount })),
    }))
    .filter(({ amounts }) => amounts.length > 0);
}
