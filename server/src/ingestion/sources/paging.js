import { catchSourceError, SourceError } from '../http/sourceError.js';

export const PAGE_SIZE = 100;

/** Returns a list's row total. Without it, the first page would pass for the whole list. */
export function readTotalCount(value, fieldName) {
  const digits = String(value).replace(/[,\s]/g, '');
  if (!/^\d+$/.test(digits)) throw new SourceError('FORMAT', `${fieldName} is missing or not a number`);
  return Number(digits);
}

/**
 * Reads a list through `fetchPage(pageNumber)`, which resolves to `{ rows, totalCount, isLastPage? }`.
 * A failure is reported to the run, and the rows read before it are still returned.
 */
export async function fetchAllPages(run, dataset, fetchPage, { canRestart = true } = {}) {
  const rows = [];
  let firstTotalCount;
  for (let pageNumber = 1; pageNumber <= run.limits.maxPageCount; pageNumber += 1) {
    const { value: page, error } = await catchSourceError(fetchPage(pageNumber));
    if (error) {
      run.reportError(dataset, error);
      return { rows, isComplete: false };
    }
    if (page.rows.length === 0 && pageNumber > 1) {
      run.counts.emptyPages += 1;
      return { rows, isComplete: false };
    }
    if (page.rows.length === 0 && page.totalCount > 0) {
      run.reportError(dataset, new SourceError('FORMAT', `page 1 has none of the ${page.totalCount} rows`));
      return { rows, isComplete: false };
    }
    firstTotalCount ??= page.totalCount;
    // A notice added or removed between two requests shifts the pages, which repeats or skips rows.
    if (canRestart && page.totalCount !== firstTotalCount) {
      return fetchAllPages(run, dataset, fetchPage, { canRestart: false });
    }
    rows.push(...page.rows);
    if (page.isLastPage || rows.length >= page.totalCount) return { rows, isComplete: true };
  }
  run.reportError(dataset, new SourceError('FORMAT', `the list exceeds ${run.limits.maxPageCount} pages`));
  return { rows, isComplete: false };
}
