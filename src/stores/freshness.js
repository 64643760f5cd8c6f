import { DAY_MS } from '@munpae/domain';

const ERROR_CODES = ['AUTH', 'QUOTA', 'UNAVAILABLE', 'FORMAT'];

const isOlderThanDay = (timestamp, now) => now - Date.parse(timestamp) > DAY_MS;

export const isIngestionStale = ({ lastIngestAt }, now) => lastIngestAt !== null && isOlderThanDay(lastIngestAt, now);

// A source that has failed without ever succeeding has no update time, and all of its notices are missing.
const isSourceStale = ({ sourceUpdatedAt, sourceErrors }, source, now) =>
  sourceUpdatedAt[source] ? isOlderThanDay(sourceUpdatedAt[source], now) : Boolean(sourceErrors[source]);

/** Returns the sources that the server collects. */
export const listSources = (meta) => Object.keys({ ...meta?.sourceUpdatedAt, ...meta?.sourceErrors }).sort();

export const listStaleSources = (meta, now) => listSources(meta).filter((source) => isSourceStale(meta, source, now));

/** Returns `{ status, updatedAt, errorCode }`. `status` is CURRENT, STALE, FAILING, or null if nothing is known. */
export function getSourceHealth(meta, source, now) {
  const error = meta?.sourceErrors[source];
  const updatedAt = meta?.sourceUpdatedAt[source] ? Date.parse(meta.sourceUpdatedAt[source]) : null;
  if (error) {
    const errorCode = ERROR_CODES.find((code) => error.startsWith(`${code}:`)) ?? 'OTHER';
    return { status: 'FAILING', updatedAt, errorCode };
  }
  if (updatedAt === null) return { status: null, updatedAt, errorCode: null };
  return { status: isSourceStale(meta, source, now) ? 'STALE' : 'CURRENT', updatedAt, errorCode: null };
}
