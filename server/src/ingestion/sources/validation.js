import { FOLLOW_UP_FIELDS } from '@munpae/domain';
import { SourceError } from '../http/sourceError.js';

/** Whether `record` has an impossible or placeholder date where applicants already rely on a stored deadline. */
export const wouldClearDeadline = (run, record, storedPayload) =>
  !record?.applyEnd &&
  !record?.isPostponed &&
  record?.revisionKind !== 'CANCELLATION' &&
  Boolean(storedPayload && run.parsePayload(storedPayload).record?.applyEnd);

/** Parses a list payload together with the details stored for it, and returns `{ record }` or `{ skipReason }`. */
async function parseListPayload(run, payload) {
  const listResult = run.parsePayload(payload);
  const storedPayload = listResult.record && (await run.getStoredPayload(listResult.record.sourceId));
  if (!storedPayload) return listResult;

  const { record = listResult.record } = run.parsePayload({ ...storedPayload, ...payload });
  return wouldClearDeadline(run, record, storedPayload) ? { skipReason: 'INVALID_DEADLINE' } : { record };
}

// Two years of stored details would not fit in memory, so an entry keeps only what decides on a refresh.
const createEntry = (payload, record) => ({
  payload,
  sourceId: record.sourceId,
  postedAt: record.postedAt,
  applyEnd: record.applyEnd,
  isPostponed: record.isPostponed,
  followUpDates: FOLLOW_UP_FIELDS.flatMap((field) => record[field] ?? []),
});

/**
 * Returns an entry for each list payload to store, one per source id, and counts the others.
 * A list in which no notice is usable has changed its format, which is reported instead of passing as empty.
 */
export async function selectValidPayloads(run, dataset, payloads) {
  const entriesById = new Map();
  const invalidReasons = [];
  for (const payload of payloads) {
    const { record, skipReason, isExcluded } = await parseListPayload(run, payload);
    if (record) entriesById.set(record.sourceId, createEntry(payload, record));
    else if (isExcluded) run.counts.excludedRows += 1;
    else invalidReasons.push(skipReason);
  }
  run.counts.invalidRows += invalidReasons.length;

  const entries = [...entriesById.values()];
  const noticeCount = entries.length + invalidReasons.length;
  if (noticeCount > 0 && !entries.some(({ applyEnd, isPostponed }) => applyEnd || isPostponed)) {
    const reason = invalidReasons[0] ?? 'INVALID_DEADLINE';
    run.reportError(dataset, new SourceError('FORMAT', `none of ${noticeCount} notices is usable (${reason})`));
  }
  return entries;
}

/** Saves the valid payloads of a source whose list rows are complete records, and returns their entries. */
export async function saveValidPayloads(run, dataset, payloads) {
  const entries = await selectValidPayloads(run, dataset, payloads);
  for (const { sourceId, payload } of entries) await run.savePayload(sourceId, payload);
  return entries;
}
