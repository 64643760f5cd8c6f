import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { coalesceCalls, toKoreaDate } from '@munpae/domain';
import { createEntry } from './catalogEntries.js';

/**
 * Returns this process's copy of the published notices. Every read first compares the copy with the dataset row,
 * so it reflects each publication that committed before the read began.
 */
export function createNoticeCatalog(repository, clock) {
  let snapshot = null;

  // Yielding lets the requests that are already readable on other sockets share the query.
  const readDataset = coalesceCalls(() => repository.readDataset(), yieldToEventLoop);
  const isCurrent = ({ datasetId, syncedAt }) => snapshot?.datasetId === datasetId && snapshot.syncedAt === syncedAt;

  const refreshSnapshot = coalesceCalls(async () => {
    // `syncedAt` is read before the rows: a publication in between is delivered twice rather than lost.
    const { datasetId, syncedAt } = await readDataset();
    if (isCurrent({ datasetId, syncedAt })) return snapshot;
    const base = snapshot?.datasetId === datasetId && snapshot.syncedAt < syncedAt ? snapshot : null;
    const today = toKoreaDate(clock.now());
    const entriesById = new Map(base?.entriesById);
    for await (const row of repository.iterateChanges(base?.syncedAt ?? 0)) {
      entriesById.set(row.notice.id, createEntry(row, today));
    }
    const entries = [...entriesById.values()].sort((first, second) => first.sequenceNumber - second.sequenceNumber);
    const updateTimes = [...new Set(entries.map(({ updatedAt }) => updatedAt))].sort((first, second) => second - first);
    const matchesSchema = entries.every((entry) => entry.matchesSchema);
    snapshot = { datasetId, syncedAt, entries, entriesById, updateTimes, matchesSchema };
    return snapshot;
  });

  /**
   * Returns the immutable `{ datasetId, syncedAt, entries, entriesById, updateTimes, matchesSchema }`, with `entries`
   * in sequence order and the distinct values of their `updatedAt` in `updateTimes`, latest first.
   */
  const getSnapshot = async () => (isCurrent(await readDataset()) ? snapshot : refreshSnapshot());

  /** Returns the entry of the surviving notice that holds `alias`, or undefined. */
  async function findEntry(alias) {
    const noticeId = await repository.findNoticeId(alias);
    const { entriesById } = await getSnapshot();
    return entriesById.get(noticeId);
  }

  return { readDataset, getSnapshot, findEntry };
}
