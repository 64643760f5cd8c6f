import { getAlias, getRevisionAlias } from '../aliases.js';
import { resolveProvince } from '../location/index.js';
import { groupBy } from '../parsing/values.js';
import { getBlockToken, getProjectName, normalizeTitle } from './titleKeys.js';

const PUBLIC_AGENCY = /^(?:LH|GH|HUG|SH)$|[가-힣]+공사/;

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
  revisionAlias: getRevisionAlias(record),
  revisionKind: record.revisionKind,
  agency: record.issuer?.match(PUBLIC_AGENCY)?.[0],
  title: normalizeTitle(record.title),
  housingType: record.housingType,
  programName: record.programName,
  tenure: record.tenure,
  regionCodes: [...new Set(record.provinceNames.flatMap((name) => resolveProvince(name).regionCodes))],
  postedAt: record.originalPostedAt ?? record.postedAt,
  applyStart: record.applyStart,
  applyEnd: record.applyEnd,
  block: getBlockKey(record),
});

export const hasCommonRegion = (first, second) => first.regionCodes.some((code) => second.regionCodes.includes(code));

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
