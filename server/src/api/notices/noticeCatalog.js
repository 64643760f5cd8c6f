import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { coalesceCalls } from '@munpae/domain';

/** Keeps the fields that filters, sorting and paging read on the heap, and the rest only as serialised JSON. */
const createEntry = (sequenceNumber, notice) => ({
  sequenceNumber,
  json: Buffer.from(JSON.stringify(notice)),
  updatedAt: Date.parse(notice.updatedAt),
  isRevised: notice.updatedAt !== notice.publishedAt,
  id: notice.id,
  mergedIntoId: notice.mergedIntoId,
  withdrawn: notice.withdrawn,
  title: notice.title,
  complexName: notice.complexName,
  housingType: notice.housingType,
  applicantGroups: notice.applicantGroups,
  regionCodes: notice.regionCodes,
  sites: notice.sites.map(({ regionCode, district, lat, lng }) => ({ regionCode, district, lat, lng })),
  postedAt: notice.postedAt,
  applyStart: notice.applyStart,
  applyEnd: notice.applyEnd,
  applyEndTime: notice.applyEndTime,
  winnersAt: notice.winnersAt,
});

/**
 * Returns this process's copy of the published notices. Every read first compares the copy with the dataset row,
 * so it reflects each publication that committed before the read began.
 */
export function createNoticeCatalog(repository) {
  let snapshot = null;

  // Yielding lets the requests that are already readable on other sockets share the query.
  const readDataset = coalesceCalls(() => repository.readDataset(), yieldToEventLoop);
  const isCurrent = ({ datasetId, syncedAt }) => snapshot?.datasetId === datasetId && snapshot.syncedAt === syncedAt;

  const refreshSnapshot = coalesceCalls(async () => {
    // `syncedAt` is read before the rows: a publication in between is delivered twice rather than lost.
    const { datasetId, syncedAt } = await readDataset();
    if (isCurrent({ datasetId, syncedAt })) return snapshot;
    const base = snapshot?.datasetId === datasetId && snapshot.syncedAt < syncedAt ? snapshot : null;
    const entriesById = new Map(base?.entriesById);
    for await (const { sequenceNumber, notice } of repository.iterateChanges(base?.syncedAt ?? 0)) {
      entriesById.set(notice.id, createEntry(sequenceNumber, notice));
    }
    const entries = [...entriesById.values()].sort((first, second) => first.sequenceNumber - second.sequenceNumber);
    snapshot = { datasetId, syncedAt, entries, entriesById };
    return snapshot;
  });

  /** Returns the immutable `{ datasetId, syncedAt, entries, entriesById }`, with `entries` in sequence order. */
  const getSnapshot = async () => (isCurrent(await readDataset()) ? snapshot : refreshSnapshot());

  /** Returns the entry of the surviving notice that holds `alias`, or undefined. */
  async function findEntry(alias) {
    const noticeId = await repository.findNoticeId(alias);
    const { entriesById } = await getSnapshot();
    return entriesById.get(noticeId);
  }

  return { readDataset, getSnapshot, findEntry };
}
