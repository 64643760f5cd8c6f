import { getAlias } from './aliases.js';
import { groupRecords } from './grouping/groupRecords.js';
import { createMatchKey } from './grouping/matchKeys.js';
import { rankRecords } from './grouping/rankRecords.js';
import { mergeRecords } from './merging/mergeRecords.js';

/** Returns a parsed record as a list row gives it, without a detail. `alias` is `<source>:<sourceId>`. */
export function createRecord(alias, overrides = {}) {
  const [source, sourceId] = alias.split(':');
  const postedAt = overrides.postedAt ?? '2027-01-04';
  return {
    source,
    sourceId,
    title: '수원새빛 A-1블록 행복주택 입주자 모집',
    revisionKind: 'ORIGINAL',
    linkedAliases: [],
    hasDetail: false,
    issuer: source === 'GH' ? 'GH' : 'LH',
    programName: '행복주택',
    housingType: 'HAPPY',
    tenure: 'RENTAL',
    provinceNames: ['경기도'],
    sites: [],
    postedAt,
    revisedAt: postedAt,
    originalPostedAt: source === 'LH' ? postedAt : null,
    applyStart: null,
    applyEnd: '2027-01-20',
    applicationWindows: [],
    applicantGroups: ['GENERAL'],
    eligibility: [],
    cautions: [],
    scheduleCautions: [],
    earlierSchedules: [],
    originalUrl: `https://notices.example/${source}/${sourceId}`,
    ...overrides,
  };
}

/** Returns the sorted aliases of each group. `publishedGroups` lists the aliases that are published together now. */
export function listAliasGroups(records, publishedGroups = [], operatorLinks = []) {
  const noticeIdsByAlias = new Map(publishedGroups.flatMap((aliases) => aliases.map((alias) => [alias, aliases[0]])));
  return groupRecords(records.map(createMatchKey), noticeIdsByAlias, operatorLinks)
    .groups.map((group) => group.map(({ alias }) => alias).sort())
    .sort();
}

/** Ranks and merges `records` as one notice. */
export function mergeGroup(...records) {
  const findRecord = (alias) => records.find((record) => getAlias(record) === alias);
  return mergeRecords(
    rankRecords(records.map(createMatchKey)).map((member) => ({ ...findRecord(member.alias), ...member })),
  );
}
