import { FOLLOW_UP_FIELDS } from '@munpae/domain';
import { SourceError } from '../http/sourceError.js';
import { sanitizeString } from '../parsing/text.js';

// A renamed field rejects every row.
const MAX_NAMED_ROW_COUNT = 20;
const EXCERPT_LENGTH = 240;

/** Whether `record` has an impossible or placeholder date where applicants already rely on a stored deadline. */
export const wouldClearDeadline = (run, record, storedPayload) =>
  !record?.applyEnd &&
  !record?.isPostponed &&
  record?.revisionKind !== 'CANCELLATION' &&
  Boolean(storedPayload && run.parsePayload(storedPayload).record?.applyEnd);

/** Counts a rejected row, and names it to the operator by its id or, without one, by its first values. */
export function reportInvalidRow(run, { skipReason, sourceId, payload }) {
  run.counts.invalidRows += 1;
  if (run.counts.invalidRows > MAX_NAMED_ROW_COUNT) return;
  const message = sourceId
    ? 'the new deadline is unreadable, so the stored record was kept'
    : `a row was rejected as ${skipReason}: ${sanitizeString(JSON.stringify(payload).slice(0, EXCERPT_LENGTH))}`;
  run.reportWarning({ code: skipReason, sourceId, message });
}

/** Parses a list payload together with the details stored for it, and returns `{ record }` or `{ skipReason }`. */
async function parseListPayload(run, payload) {
  const listResult = run.parsePayload(payload);
  const storedPayload = listResult.record && (await run.getStoredPayload(listResult.record.sourceId));
  if (!storedPayload) return listResult;

  const { record = listResult.record } = run.parsePayload({ ...storedPayload, ...payload });
  return wouldClearDeadline(run, record, storedPayload)
    ? { skipReason: 'INVALID_DEADLINE', sourceId: record.sourceId }
    : { record };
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
 * `hasDeadlines` is false for a list that leaves them to the details.
 */
export async function selectValidPayloads(run, dataset, payloads, { hasDeadlines = true } = {}) {
  const entriesById = new Map();
  const invalidRows = [];
  for (const payload of payloads) {
    const { record, skipReason, isExcluded, sourceId } = await parseListPayload(run, payload);
    if (record) entriesById.set(record.sourceId, createEntry(payload, record));
    else if (isExcluded) run.counts.excludedRows += 1;
    else invalidRows.push({ skipReason, sourceId, payload });
  }
  for (const invalidRow of invalidRows) reportInvalidRow(run, invalidRow);

  const entries = [...entriesById.values()];
  const noticeCount = entries.length + invalidRows.length;
  if (noticeCount > 0 && !entries.some(({ applyEnd, isPostponed }) => applyEnd || isPostponed || !hasDeadlines)) {
    const reason = invalidRows[0]?.skipReason ?? 'INVALID_DEADLINE';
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
