import {
  abridgeNotice,
  areStagesOver,
  compareStrings,
  getLastStageDate,
  getRetentionStartDate,
  isAbridgeable,
  isClosed,
  noticeSchema,
} from '@munpae/domain';
import isEqual from 'fast-deep-equal';

export const MAX_NOTICE_COUNT = 2000;

// Marks a kept notice that the server no longer lists. Any version that the server sends later replaces it.
const ORPHAN_UPDATED_AT = new Date(0).toISOString();

export const isOrphan = ({ updatedAt }) => updatedAt === ORPHAN_UPDATED_AT;

const listFields = (...types) =>
  Object.keys(noticeSchema.entries).filter((field) => types.includes(noticeSchema.entries[field].type));

const REQUIRED_STRING_FIELDS = listFields('string', 'picklist');
const REQUIRED_LIST_FIELDS = listFields('array');

/** A shape check that is cheap enough for launch. A notice is fully validated before it is first stored. */
export function isStoredNotice(value) {
  for (const field of REQUIRED_STRING_FIELDS) if (typeof value?.[field] !== 'string') return false;
  for (const field of REQUIRED_LIST_FIELDS) if (!Array.isArray(value[field])) return false;
  return true;
}

/** Another database can publish the same source records under another id. */
function linkOrphans(noticesById, candidates) {
  for (const orphan of noticesById.values()) {
    if (!isOrphan(orphan)) continue;
    const successor = candidates.find(
      (notice) => !isOrphan(notice) && notice.aliases.some((alias) => orphan.aliases.includes(alias)),
    );
    if (successor) noticesById.set(orphan.id, { ...orphan, mergedIntoId: successor.id });
  }
  return noticesById;
}

const supersedesNotice = (notice, stored) =>
  notice.updatedAt > stored.updatedAt ||
  (notice.updatedAt === stored.updatedAt && stored.isAbridged && !notice.isAbridged);

/** Adds the `notices` that are unknown, newer or more complete. Returns `noticesById` itself if there are none. */
export function mergeNotices(noticesById, notices) {
  let merged = noticesById;
  for (const notice of notices) {
    const stored = merged.get(notice.id);
    if (stored && !supersedesNotice(notice, stored)) continue;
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
  function reuseUnchanged(notice) {
    const stored = noticesById.get(notice.id);
    return stored && isEqual(notice.isAbridged ? abridgeNotice(stored) : stored, notice) ? stored : notice;
  }
  return mergeNotices(new Map(orphans), notices.map(reuseUnchanged));
}

/** Returns the notices that may be evicted: closed ones before the others, each by the date of its last stage. */
export const listEvictionCandidates = (notices, { pinnedIds, today }) =>
  notices
    .filter(({ id }) => !pinnedIds.has(id))
    .map((notice) => ({
      notice,
      key: `${isClosed(notice, today) ? 0 : 1} ${getLastStageDate(notice)} ${notice.applyEnd} ${notice.id}`,
    }))
    .sort((first, second) => compareStrings(first.key, second.key))
    .map(({ notice }) => notice);

/**
 * Of the notices that are not pinned, abridges the closed ones, and removes those past retention and the closed ones
 * over the count limit. Returns `noticesById` itself if nothing changes.
 */
export function compactNotices(noticesById, { pinnedIds, today }) {
  const retentionStartDate = getRetentionStartDate(today);
  const retained = new Map(noticesById);
  let hasAbridged = false;
  for (const notice of noticesById.values()) {
    if (pinnedIds.has(notice.id) || !isClosed(notice, today)) continue;
    if (notice.applyEnd < retentionStartDate && areStagesOver(notice, today)) {
      retained.delete(notice.id);
    } else if (isAbridgeable(notice)) {
      retained.set(notice.id, abridgeNotice(notice));
      hasAbridged = true;
    }
  }
  const excessCount = retained.size - MAX_NOTICE_COUNT;
  if (excessCount > 0) {
    const closedNotices = [...retained.values()].filter((notice) => isClosed(notice, today));
    const candidates = listEvictionCandidates(closedNotices, { pinnedIds, today });
    for (const { id } of candidates.slice(0, excessCount)) retained.delete(id);
  }
  return hasAbridged || retained.size < noticesById.size ? retained : noticesById;
}
