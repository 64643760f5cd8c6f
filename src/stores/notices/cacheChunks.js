import { compareStrings, hashText, toMonth } from '@munpae/domain';
import { shallow } from 'zustand/vanilla/shallow';
import { parseJson } from '../storedText.js';
import { isStoredNotice, listEvictionCandidates, MAX_NOTICE_COUNT } from './noticeSet.js';

export const CHUNK_KEY_PREFIX = 'munpae:cache:chunk:';

// AsyncStorage on Android holds 6 MB in total, and cannot read back a value over about 2 MB.
export const MAX_CACHE_BYTES = 4_000_000;
const MAX_CHUNK_BYTES = 500_000;
const MAX_CHUNK_NOTICE_COUNT = 100;

const countBytes = (text) => new TextEncoder().encode(text).length;

/** Identifies the content of a chunk: a notice's other fields change only together with its `updatedAt`. */
const computeRevision = (notices) =>
  hashText(
    notices
      .map(
        ({ id, updatedAt, mergedIntoId, isAbridged }) => `${id}${updatedAt}${mergedIntoId ?? ''}${isAbridged ? 1 : 0}`,
      )
      .join(),
  );

/** Returns the chunk with its valid notices. `revision` is null if any part of `text` is invalid. */
export function decodeChunk(key, text) {
  const value = parseJson(text);
  if (!Array.isArray(value?.notices)) return { key, notices: [], revision: null };
  const notices = value.notices.filter(isStoredNotice);
  return { key, notices, revision: notices.length === value.count ? value.revision : null };
}

export const encodeChunk = ({ revision, notices }) => JSON.stringify({ revision, count: notices.length, notices });

function buildChunks(key, notices, knownChunks) {
  if (shallow(knownChunks.get(key)?.notices, notices)) return [knownChunks.get(key)];
  const revision = computeRevision(notices);
  const text = encodeChunk({ revision, notices });
  const byteCount = countBytes(text);
  if (byteCount <= MAX_CHUNK_BYTES || notices.length === 1) return [{ key, notices, revision, byteCount, text }];
  const middle = Math.ceil(notices.length / 2);
  return [notices.slice(0, middle), notices.slice(middle)].flatMap((half, index) =>
    buildChunks(`${key}.${index}`, half, knownChunks),
  );
}

/** Groups by deadline month, latest first, and in publication order, so that a changed notice affects few keys. */
export function* iterateChunks(notices, knownChunks) {
  const noticesByMonth = {};
  for (const notice of notices) (noticesByMonth[toMonth(notice.applyEnd)] ??= []).push(notice);
  for (const month of Object.keys(noticesByMonth).sort().reverse()) {
    const group = noticesByMonth[month].sort(
      (first, second) => compareStrings(first.publishedAt, second.publishedAt) || compareStrings(first.id, second.id),
    );
    for (let start = 0; start < group.length; start += MAX_CHUNK_NOTICE_COUNT) {
      const key = `${CHUNK_KEY_PREFIX}${month}:${start / MAX_CHUNK_NOTICE_COUNT}`;
      yield* buildChunks(key, group.slice(start, start + MAX_CHUNK_NOTICE_COUNT), knownChunks);
    }
  }
}

export const indexChunks = (chunks) => new Map(chunks.map((chunk) => [chunk.key, chunk]));

/**
 * Returns the `chunks` that fit the cache limits, latest deadlines first, and the `evictedNotices` that do not.
 * A chunk of `knownChunks` whose notices are unchanged is reused without serialising it again.
 */
export function planChunks(notices, { pinnedIds, today, knownChunks }) {
  const chunks = [...iterateChunks(notices, knownChunks)];
  let excessBytes = chunks.reduce((total, { byteCount }) => total + byteCount, 0) - MAX_CACHE_BYTES;
  const evicted = new Set();
  const isWithinLimits = () => excessBytes <= 0 && notices.length - evicted.size <= MAX_NOTICE_COUNT;
  if (isWithinLimits()) return { chunks, evictedNotices: [] };

  for (const notice of listEvictionCandidates(notices, { pinnedIds, today })) {
    evicted.add(notice);
    excessBytes -= countBytes(JSON.stringify(notice));
    if (isWithinLimits()) break;
  }
  const retained = notices.filter((notice) => !evicted.has(notice));
  return { chunks: [...iterateChunks(retained, indexChunks(chunks))], evictedNotices: [...evicted] };
}
