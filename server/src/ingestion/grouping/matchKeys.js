import { getAlias, getRevisionAlias } from '../aliases.js';
import { resolveProvince } from '../location/index.js';
import { getAgencyKey } from '../parsing/issuer.js';
import { groupBy, listUnique } from '../parsing/values.js';
import { getBlockToken, getProjectName, normalizeTitle } from './titleKeys.js';

function getBlockKey({ title, complexName, sites }) {
  const texts = [title, complexName, sites.length === 1 ? sites[0].address : null].filter(Boolean);
  const token = texts.map(getBlockToken).find(Boolean);
  return token ? { token, projectName: texts.map(getProjectName).find(Boolean), text: texts.join('\n') } : null;
}

/** Returns the few fields of a record that grouping reads, so that the keys of all records fit in memory. */
export const createMatchKey = (record) => ({
  alias: getAlias(record),
  source: record.source,
  linkedAliases: record.linkedAliases,
  changePost: record.changePost,
  revisionAlias: getRevisionAlias(record),
  revisionKind: record.revisionKind,
  issuer: record.issuer,
  agency: getAgencyKey(record.issuer),
  title: normalizeTitle(record.title),
  housingType: record.housingType,
  programName: record.programName,
  tenure: record.tenure,
  regionCodes: [...new Set(record.provinceNames.flatMap((name) => resolveProvince(name).regionCodes))],
  postedAt: record.originalPostedAt ?? record.postedAt,
  originalPostedAt: record.originalPostedAt,
  applyStart: record.applyStart,
  applyEnd: record.applyEnd,
  isPostponed: record.isPostponed,
  block: getBlockKey(record),
  titleBlockToken: getBlockToken(record.title),
  siteNames: listUnique(record.sites.map(({ name }) => name && normalizeTitle(name))),
});

const hasCommonItem = (firstItems, secondItems) => firstItems.some((item) => secondItems.includes(item));

/** Whether both lists are known and share no item. */
const areDisjoint = (firstItems = [], secondItems = []) =>
  firstItems.length > 0 && secondItems.length > 0 && !hasCommonItem(firstItems, secondItems);

export const hasCommonRegion = (first, second) => hasCommonItem(first.regionCodes, second.regionCodes);

export const hasCommonSite = (first, second) => hasCommonItem(first.siteNames, second.siteNames);

// Sources name one complex differently.
export const hasDifferentSites = (first, second) =>
  first.source === second.source && areDisjoint(first.siteNames, second.siteNames);

export const hasDifferentBlocks = (first, second) =>
  areDisjoint(first.titleBlockToken?.split(','), second.titleBlockToken?.split(','));

export const hasPair = (firstGroup, secondGroup, predicate) =>
  firstGroup.some((first) => secondGroup.some((second) => predicate(first, second)));

/** Returns the lists of two or more keys for which `getFields` gives equal values, none of them missing. */
export function listBuckets(keys, getFields) {
  const completeKeys = keys.filter((key) => getFields(key).every(Boolean));
  const buckets = groupBy(completeKeys, (key) => getFields(key).join('\n'));
  return [...buckets.values()].filter((bucket) => bucket.length > 1);
}

/** Returns the only candidate, or else the only one that satisfies `isPreferred`, or else undefined. */
export function findUnique(candidates, isPreferred) {
  const matches = candidates.length > 1 ? candidates.filter(isPreferred) : candidates;
  return matches.length === 1 ? matches[0] : undefined;
}
