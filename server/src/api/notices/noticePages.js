import { createNoticeFilter, getRetentionStartDate, hasSiteInBounds, sortNotices } from '@munpae/domain';
import { getListJson } from './catalogEntries.js';

export const DEFAULT_PAGE_SIZE = 500;

const SEPARATOR = Buffer.from(',');

function createRetentionFilter(today) {
  const retentionStartDate = getRetentionStartDate(today);
  return ({ applyEnd }) => applyEnd >= retentionStartDate;
}

function createSyncFilter(updatedAfter, today) {
  const isRetained = createRetentionFilter(today);
  if (updatedAfter === undefined) return isRetained;
  // A client may hold the earlier version of a notice whose corrected `applyEnd` is outside the retention period.
  return (entry) => entry.updatedAt > updatedAfter && (isRetained(entry) || entry.isRevised);
}

/**
 * Returns `{ entries, nextPage }` of a sync. Page n covers a fixed range of `pageSize` sequence numbers, so a notice
 * that enters or leaves the result between two requests moves no other. `nextPage` skips ranges without a match,
 * and a remainder that fits in one page is returned at once.
 */
export function selectSyncPage(entries, { updatedAfter, page }, { today, pageSize }) {
  const getPageNumber = ({ sequenceNumber }) => Math.ceil(sequenceNumber / pageSize);
  const isMatch = createSyncFilter(updatedAfter, today);
  const remainder = entries.filter((entry) => getPageNumber(entry) >= page && isMatch(entry));
  if (remainder.length <= pageSize) return { entries: remainder, nextPage: null };
  const endIndex = remainder.findIndex((entry) => getPageNumber(entry) > page);
  return { entries: remainder.slice(0, endIndex), nextPage: getPageNumber(remainder[endIndex]) };
}

/** Returns `{ entries, nextPage }` of the listed notices that match the filters, in the order of `sort`. */
export function selectSearchPage(entries, { bounds, sort, page, ...filters }, { today, pageSize }) {
  const matches = entries
    .filter(createRetentionFilter(today))
    .filter((entry) => !bounds || hasSiteInBounds(entry, bounds))
    .filter(createNoticeFilter(filters, today));
  return {
    entries: sortNotices(matches, sort, today).slice((page - 1) * pageSize, page * pageSize),
    nextPage: matches.length > page * pageSize ? page + 1 : null,
  };
}

/** Returns the JSON of `{ notices, nextPage, syncedAt }` as a list of Buffers. */
export const serializePage = ({ entries, nextPage }, { syncedAt, today }) => [
  Buffer.from('{"notices":['),
  ...entries.flatMap((entry) => [SEPARATOR, getListJson(entry, today)]).slice(1),
  Buffer.from(`],"nextPage":${nextPage},"syncedAt":"${new Date(syncedAt).toISOString()}"}`),
];
