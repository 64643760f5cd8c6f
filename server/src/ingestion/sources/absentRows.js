import { groupBy, listUnique, sortByContent } from '../parsing/values.js';
import { CONFIRMATION_DELAY_MS } from './listSize.js';

// Keys can repeat, so each received row accounts for one stored row. A row whose key was edited is not absent.
function listAbsentRows(storedRows, rows, keyFields) {
  const getKey = (row) => keyFields.map((field) => row[field]).join('\n');
  const rowsByKey = groupBy(rows, getKey);
  return storedRows.filter((row) => !rowsByKey.get(getKey(row))?.pop()).slice(0, storedRows.length - rows.length);
}

// A value that all rows shared follows the received rows, so that an absent row cannot hold back a moved deadline.
function getSharedValues(storedRows, rows, noticeFields) {
  const isShared = (field) =>
    [storedRows, rows].every((list) => listUnique(list.map((row) => row[field])).length === 1);
  return Object.fromEntries(noticeFields.filter(isShared).map((field) => [field, rows[0][field]]));
}

/**
 * Returns `{ rows, absentCount }` for a record that consists of list rows: the received `rows`, plus the stored rows
 * that have been absent for less than CONFIRMATION_DELAY_MS.
 *
 * @param {{ keyFields: string[], noticeFields: string[] }} fields those that identify a row, and those of the notice
 */
export async function restoreAbsentRows(run, sourceId, rows, { keyFields, noticeFields }) {
  const absenceTimes = (run.state.rowAbsenceTimes ??= {});
  const storedRows = (sourceId && (await run.getStoredPayload(sourceId))?.rows) || [];
  const absentSince = absenceTimes[sourceId] ?? run.now;
  if (rows.length >= storedRows.length || run.now - absentSince >= CONFIRMATION_DELAY_MS) {
    delete absenceTimes[sourceId];
    return { rows: sortByContent(rows), absentCount: 0 };
  }

  absenceTimes[sourceId] = absentSince;
  const sharedValues = getSharedValues(storedRows, rows, noticeFields);
  const absentRows = listAbsentRows(storedRows, rows, keyFields).map((row) => ({ ...row, ...sharedValues }));
  return { rows: sortByContent([...rows, ...absentRows]), absentCount: absentRows.length };
}
