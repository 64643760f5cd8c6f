import { buildNotices } from './buildNotices.js';
import { publishNotices } from './publishNotices.js';

async function* iterateUntilAborted(items, signal) {
  signal?.throwIfAborted();
  for await (const item of items) {
    signal?.throwIfAborted();
    yield item;
  }
}

/** Merges the stored records and publishes what changed, without collecting. Returns `{ publishedCount, skipCounts }`. */
export async function publishStoredRecords({ db, clock, logger, signal }) {
  const skipCounts = {};
  const notices = buildNotices(db, ({ source, skipReason, noticeId, error }) => {
    if (error) logger.error({ noticeId, err: error }, 'Merging threw');
    skipCounts[source] ??= {};
    skipCounts[source][skipReason] = (skipCounts[source][skipReason] ?? 0) + 1;
  });
  return { publishedCount: await publishNotices({ db, clock }, iterateUntilAborted(notices, signal)), skipCounts };
}
