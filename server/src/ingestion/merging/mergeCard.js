import { removeMethodPeriods } from '../parsing/applicationMethods.js';
import { markSuperseded } from '../parsing/attachments.js';
import { sortUnitTypes } from '../parsing/unitTypes.js';
import { listUnique } from '../parsing/values.js';

const findRecord = (records, field) => records.find((record) => record[field]?.length > 0);
const hasAmounts = ({ amounts }) => amounts.length > 0;
const listSiteNames = (unitTypes) => listUnique(unitTypes.map(({ siteName }) => siteName));

const getSiteKey = (siteName) =>
  siteName
    .toUpperCase()
    .replace(/행복주택|(국민|영구|통합공공|공공)임대(주택)?|아파트|블[록럭]|단지|지구|BL|LH|[^가-힣A-Z\d]/g, '');

// `A1` must not match `A14`.
const containsKey = (key, part) => part !== '' && new RegExp(`${part}(?!\\d)`).test(key);

/** Returns the agency's name for the complex that a portal calls `siteName`, or `siteName` if that is uncertain. */
function matchSiteName(siteName, portalNames, agencyNames) {
  if (portalNames.length === 1 && agencyNames.length === 1) return agencyNames[0];
  const isSameSite = (first, second) =>
    containsKey(getSiteKey(first), getSiteKey(second)) || containsKey(getSiteKey(second), getSiteKey(first));
  const matches = agencyNames.filter((agencyName) => siteName && isSameSite(agencyName, siteName));
  const isUnique = matches.length === 1 && portalNames.filter((name) => isSameSite(matches[0], name)).length === 1;
  return isUnique ? matches[0] : siteName;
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
  const summaries = pricedRows.filter(hasAmounts).map((row) => ({
    ...row,
    siteName: matchSiteName(row.siteName, listSiteNames(pricedRows), listSiteNames(unitTypes)),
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
