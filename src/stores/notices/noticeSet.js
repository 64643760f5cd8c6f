import { compareStrings, getRetentionStartDate, isClosed, toKoreaDate } from '@munpae/domain';
import isEqual from 'fast-deep-equal';

export const MAX_NOTICE_COUNT = 2000;

// Marks a kept notice that the server no longer lists. Any version that the server sends later replaces it.
const ORPHAN_UPDATED_AT = new Date(0).toISOString();

const REQUIRED_STRINGS = ['id', 'title', 'housingType', 'postedAt', 'applyEnd', 'updatedAt'];
const REQUIRED_LISTS = [
  'aliases',
  'regionCodes',
  'sites',
  'applicantGroups',
  'applicationWindows',
  'eligibility',
  'cautions',
];

/** A shape check that is cheap enough for launch. A notice is fully validated once, when it is downloaded. */
export const isStoredNotice = (value) =>
  REQUIRED_STRINGS.every((field) => typeof value?.[field] === 'string') &&
  REQUIRED_LISTS.every((field) => Array.isArray(value[field]));

/** Another database can publish the same source records under another id. */
function linkOrphans(noticesById, candidates) {
  for (const orphan of noticesById.values()) {
    if (orphan.updatedAt !== ORPHAN_UPDATED_AT) continue;
    const successor = candidates.find(
      ({ updatedAt, aliases }) =>
        updatedAt !== ORPHAN_UPDATED_AT && aliases.some((alias) => orphan.aliases.includes(alias)),
    );
    if (successor) noticesById.set(orphan.id, { ...orphan, mergedIntoId: successor.id });
  }
  return noticesById;
}

/** Adds the `notices` that are unknown or newer. Returns `noticesById` itself if there are none. */
export function mergeNotices(noticesById, notices) {
  let merged = noticesById;
  for (const notice of notices) {
    if (merged.get(notice.id)?.updatedAt >= notice.updatedAt) continue;
    if (merged === noticesById) merged = new Map(noticesById);
    merged.set(notice.id, notice);
  }
  return merged === noticesById ? merged : linkOrphans(merged, notices);
}

/** Returns the server's complete list `notices`, plus the pinned notices that it lacks. */
export function replaceNotices(noticesById, notices, pinnedIds) {
  const orphans = [...noticesById.values()]
    .filter(({ id }) => pinnedIds.has(id))
    .map((notice) => [notice.id, { ...notice, updatedAt: ORPHAN_UPDATED_AT }]);
  const reuseUnchanged = (notice) =>
    isEqual(noticesById.get(notice.id), notice) ? noticesById.get(notice.id) : notice;
  return mergeNotices(new Map(orphans), notices.map(reuseUnchanged));
}

/** Returns the notices that may be evicted, earliest deadline first. */
export const listEvictionCandidates = (notices, pinnedIds) =>
  notices
    .filter(({ id }) => !pinnedIds.has(id))
    .sort((first, second) => compareStrings(first.applyEnd, second.applyEnd) || compareStrings(first.id, second.id));

/** Eviction takes its date from the cursor: a wrong device clock would evict notices that no sync sends again. */
export const getCursorDate = (cursor) => toKoreaDate(cursor ? Date.parse(cursor) : 0);

/** Removes closed notices that are past retention or over the count limit. */
export function evictNotices(noticesById, { cursor, pinnedIds }) {
  const cursorDate = getCursorDate(cursor);
  const retentionStartDate = getRetentionStartDate(cursorDate);
  const excessCount = noticesById.size - MAX_NOTICE_COUNT;
  const isExpired = ({ applyEnd }) => applyEnd < retentionStartDate;
  const isEvictable = excessCount > 0 ? (notice) => isClosed(notice, cursorDate) : isExpired;
  const evicted = listEvictionCandidates([...noticesById.values()].filter(isEvictable), pinnedIds).filter(
    (notice, index) => index < excessCount || isExpired(notice),
  );
  if (evicted.length === 0) return noticesById;
  const retained = new Map(noticesById);
  evicted.forEach(({ id }) => retained.delete(id));
  return retained;
}
