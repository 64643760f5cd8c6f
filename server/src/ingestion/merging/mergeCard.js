import { matchesSiteName } from '@munpae/domain';
import { removeMethodPeriods } from '../parsing/applicationMethods.js';
import { markSuperseded } from '../parsing/attachments.js';
import { sumCounts } from '../parsing/numbers.js';
import { sortUnitTypes } from '../parsing/unitTypes.js';
import { groupBy } from '../parsing/values.js';

const findRecord = (records, field) => records.find((record) => record[field]?.length > 0);
const hasAmounts = ({ amounts }) => amounts.length > 0;

const listSites = (unitTypes) =>
  [...groupBy(unitTypes, ({ siteName }) => siteName)].map(([siteName, rows]) => ({
    siteName,
    baseName: siteName?.replace(/\(.*?\)/g, ''),
    units: sumCounts(rows.map(({ units }) => units)),
  }));

// Sources name a complex by its block or by its number, so an equal count of homes is the last criterion.
const SITE_CRITERIA = [
  (first, second) => matchesSiteName(first.siteName, second.siteName),
  (first, second) => matchesSiteName(first.baseName, second.baseName),
  (first, second) => first.units !== null && first.units === second.units,
];

/** Maps a portal's name for a complex to the agency's, where a criterion pairs the two and no others. */
function matchSiteNames(portalSites, agencySites) {
  const agencyNames = new Map();
  const hasOneSite = portalSites.length === 1 && agencySites.length === 1;
  for (const isMatch of hasOneSite ? [() => true] : SITE_CRITERIA) {
    const openPortalSites = portalSites.filter(({ siteName }) => !agencyNames.has(siteName));
    const openAgencySites = agencySites.filter(({ siteName }) => ![...agencyNames.values()].includes(siteName));
    for (const portalSite of openPortalSites) {
      const [match, otherMatch] = openAgencySites.filter((site) => isMatch(site, portalSite));
      const isUnique = match && !otherMatch && openPortalSites.filter((site) => isMatch(match, site)).length === 1;
      if (isUnique) agencyNames.set(portalSite.siteName, match.siteName);
    }
  }
  return agencyNames;
}

/**
 * Returns the unit types of the first of `records` that has any. LH gives most rentals no amounts, so the minimum of
 * each complex is added from a portal, as a row without `units`: the agency's rows already count those homes.
 */
function mergeUnitTypes(records) {
  const { unitTypes } = findRecord(records, 'unitTypes');
  if (unitTypes.some(hasAmounts)) return unitTypes;
  const pricedRows = records.map((record) => record.unitTypes ?? []).find((rows) => rows.some(hasAmounts));
  if (!pricedRows) return unitTypes;
  if (pricedRows.some(({ name }) => name)) return pricedRows;
  const agencyNames = matchSiteNames(listSites(pricedRows), listSites(unitTypes));
  const summaries = pricedRows.filter(hasAmounts).map((row) => ({
    ...row,
    siteName: agencyNames.get(row.siteName) ?? row.siteName,
    units: null,
  }));
  return sortUnitTypes([...unitTypes, ...summaries]);
}

const hasSamePeriod = (record, { applyStart, applyEnd, isPostponed }) =>
  !isPostponed &&
  record.applyEnd === applyEnd &&
  (!record.applyStart || !applyStart || record.applyStart === applyStart);

/** Returns the methods of the first of `records` that has any, without dates that contradict the merged `schedule`. */
function mergeApplicationMethods(records, schedule) {
  const record = findRecord(records, 'applicationMethods');
  return hasSamePeriod(record, schedule) ? record.applicationMethods : removeMethodPeriods(record.applicationMethods);
}

/**
 * Returns the files of the first of `records` that has any. Until a correction's own arrive, the earlier document is
 * marked as such, and is left out if it prints another period than the merged `schedule`.
 */
function mergeAttachments(records, schedule) {
  const record = findRecord(records, 'attachments');
  if (!record.isSuperseded) return record.attachments;
  return record.attachments.flatMap((attachment) => {
    if (attachment.kind !== 'NOTICE') return [attachment];
    return hasSamePeriod(record, schedule) ? [markSuperseded(attachment)] : [];
  });
}

const createListRule = (field, mergeList) => ({
  fields: [field],
  merge: ({ descriptiveRecords, schedule }) => ({
    values: { [field]: findRecord(descriptiveRecords, field) && mergeList(descriptiveRecords, schedule) },
    getAlias: () => findRecord(descriptiveRecords, field).alias,
  }),
});

/** @type {import('./mergeRules.js').MergeRule[]} */
export const CARD_RULES = [
  createListRule('unitTypes', mergeUnitTypes),
  createListRule('applicationMethods', mergeApplicationMethods),
  createListRule('attachments', mergeAttachments),
];
