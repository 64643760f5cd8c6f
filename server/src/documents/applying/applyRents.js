import { matchesSiteName } from '@munpae/domain';
import { parseGroups } from '../../ingestion/parsing/groups.js';
import { createUnitType, findAmountExtremes } from '../../ingestion/parsing/unitTypes.js';
import { groupBy, listUnique } from '../../ingestion/parsing/values.js';
import { listUnitTypeRents } from './unitTypeMatching.js';

const TIER_REPLACEMENTS = [
  [/ ?有/g, ' 있음'],
  [/ ?無/g, ' 없음'],
  [/ ?外/g, ' 외'],
  [/^\W?가\W?군$/, '가군(수급자 등)'],
  [/^\W?나\W?군$/, '나군(일반)'],
  [/^(?=\d구간)/, '소득 '],
];
const MINIMUM_FIELDS = { depositMinKrw: 'depositKrw', monthlyRentMinKrw: 'monthlyRentKrw' };

const formatTier = (tier) =>
  tier && TIER_REPLACEMENTS.reduce((text, replacement) => text.replace(...replacement), tier);

/** Returns an offer per distinct rent, or none if two prices cannot be told apart by their tier or type. */
function toAmounts(rents) {
  const labelings = [
    ({ tier }) => formatTier(tier),
    ({ unitType, tier }) => listUnique([unitType, formatTier(tier)]).join(' '),
  ];
  const hasOnePrice = (rows) => listUnique(rows.map((row) => `${row.depositKrw}/${row.monthlyRentKrw}`)).length === 1;
  const rentsByLabel = labelings
    .map((getLabel) => groupBy(rents, getLabel))
    .find((groups) => [...groups.values()].every(hasOnePrice));
  return [...(rentsByLabel ?? [])].map(([label, [{ tier, depositKrw, monthlyRentKrw, page }]]) => {
    const applicantGroups = parseGroups([formatTier(tier)]);
    return {
      label,
      applicantGroups: applicantGroups.length > 0 ? applicantGroups : null,
      depositKrw,
      monthlyRentKrw: monthlyRentKrw || null,
      basis: 'EXACT',
      documentPage: page,
    };
  });
}

/** Returns the rents that name `siteName` and no other of `siteNames`. A notice with one site need not name it. */
function listSiteRents(rents, siteName, siteNames) {
  const printedNames = listUnique(rents.map((rent) => rent.siteName));
  if (siteNames.length <= 1 && printedNames.length <= (siteName ? 0 : 1)) return rents;
  return rents.filter((rent) => String(siteNames.filter((name) => matchesSiteName(name, rent.siteName))) === siteName);
}

/** Returns the rents of each of `unitTypes`. */
function matchRents(unitTypes, rents) {
  const siteNames = listUnique(unitTypes.map(({ siteName }) => siteName));
  const typeMatches = unitTypes.map((unitType) => listUnitTypeRents(unitType, rents));
  // One side can name the only complex by its block and the other by its brand. Then all their types must agree.
  const hasOneSite = siteNames.length === 1 && rents.every(({ siteName }) => siteName === rents[0].siteName);
  const hasSameTypes =
    typeMatches.every((matches) => matches.length > 0) && new Set(typeMatches.flat()).size === rents.length;
  if (hasOneSite && hasSameTypes) return typeMatches;
  return unitTypes.map((unitType) => listUnitTypeRents(unitType, listSiteRents(rents, unitType.siteName, siteNames)));
}

function fillUnitTypes(unitTypes, rents, isReplaceable) {
  const rentLists = matchRents(unitTypes, rents);
  return unitTypes.map((unitType, index) => {
    if (unitType.amounts.length > 0 && !isReplaceable('unitTypes')) return unitType;
    // A source can list one type several times, once for each group.
    const isShared = (rent) => rentLists.filter((list) => list.includes(rent)).length > 1;
    const isOtherTier = ({ tier }) => {
      const groups = parseGroups([tier]);
      return (
        groups.length > 0 &&
        unitType.applicantGroups.length > 0 &&
        !groups.some((group) => unitType.applicantGroups.includes(group))
      );
    };
    const amounts = toAmounts(rentLists[index].filter((rent) => !(isShared(rent) && isOtherTier(rent))));
    return amounts.length > 0 ? { ...unitType, amounts } : unitType;
  });
}

/** Returns the document's own unit types at those of the notice's sites that it names. */
function createUnitTypes({ sites }, summaries, rents) {
  const summaryNames = listUnique(summaries.map(({ siteName }) => siteName));
  const siteNames = summaryNames.length > 0 ? summaryNames : listUnique(sites.map(({ name }) => name));
  const printedNames = listUnique(rents.map(({ siteName }) => siteName));
  const names = siteNames.length > 0 ? siteNames : printedNames;
  return (names.length > 0 ? names : [undefined]).flatMap((siteName) =>
    [...groupBy(listSiteRents(rents, siteName, names), ({ unitType }) => unitType)]
      .map(([name, rows]) => createUnitType({ siteName, name, amounts: toAmounts(rows) }))
      .filter(({ name, amounts }) => name && amounts.length > 0),
  );
}

/** Returns the notice's lowest deposit and rent where those are the document's, if every row is priced. */
function findMinima(unitTypes) {
  const amounts = unitTypes.flatMap((unitType) => unitType.amounts);
  const extremes = unitTypes.every((unitType) => unitType.amounts.length > 0) ? findAmountExtremes(unitTypes) : {};
  return Object.entries(MINIMUM_FIELDS).flatMap(([field, amountField]) => {
    const amount =
      extremes[field] && amounts.find((offer) => offer.documentPage && offer[amountField] === extremes[field]);
    return amount ? { field, value: extremes[field], page: amount.documentPage } : [];
  });
}

/**
 * Gives each of the source's unit types the rents whose site and type match it. A source without unit types gets the
 * document's.
 *
 * @returns {import('./applyDocument.js').DocumentChange}
 */
export function applyRents(content, { rents }, isReplaceable) {
  if (content.tenure === 'SALE') return {};
  const sourceTypes = (content.unitTypes ?? []).filter(({ name }) => name);
  const summaries = (content.unitTypes ?? []).filter(({ name }) => !name);
  const namedTypes =
    sourceTypes.length > 0
      ? fillUnitTypes(sourceTypes, rents, isReplaceable)
      : createUnitTypes(content, summaries, rents);
  if (!namedTypes.some(({ amounts }) => amounts[0]?.documentPage)) return {};

  // A complex's minimum adds nothing once each of its types is priced.
  function isRedundant({ siteName, units }) {
    const siteTypes = namedTypes.filter((unitType) => unitType.siteName === siteName);
    const rows = siteTypes.length > 0 || sourceTypes.length === 0 ? siteTypes : namedTypes;
    return !units && rows.length > 0 && rows.every(({ amounts }) => amounts.length > 0);
  }
  const unitTypes = [...summaries.filter((summary) => !isRedundant(summary)), ...namedTypes];
  const minima = findMinima(unitTypes).filter(({ field }) => isReplaceable(field));
  return {
    values: { unitTypes, ...Object.fromEntries(minima.map(({ field, value }) => [field, value])) },
    pages: Object.fromEntries(minima.map(({ field, page }) => [field, page])),
  };
}
