import { isDeepStrictEqual } from 'node:util';
import { catchSourceError, SourceError } from '../http/sourceError.js';

export const PAGE_SIZE = 100;

/** Returns a list's row total. Without it, the first page would pass for the whole list. */
export function readTotalCount(value, fieldName) {
  const digits = String(value).replace(/[,\s]/g, '');
  if (!/^\d+$/.test(digits)) throw new SourceError('FORMAT', `${fieldName} is missing or not a number`);
  return Number(digits);
}

// Some providers answer with page 1 when they cannot serve the requested page. Single rows can be equal by chance.
const repeatsFirstPage = (pageRows, rows) =>
  pageRows.length > 1 && isDeepStrictEqual(pageRows, rows.slice(0, pageRows.length));

/**
 * Reads a list through `fetchPage(pageNumber)`, which resolves to `{ rows, totalCount, isLastPage? }`.
 * A failure or a list that is shorter than it declares is reported to the run, and the rows read are still returned.
 */
export async function fetchAllPages(run, dataset, fetchPage, { canRestart = true } = {}) {
  const rows = [];
  function reportFailure(error) {
    run.reportError(dataset, error);
    return { rows, isComplete: false };
  }

  let firstTotalCount;
  for (let pageNumber = 1; pageNumber <= run.limits.maxPageCount; pageNumber += 1) {
    const { value: page, error } = await catchSourceError(fetchPage(pageNumber));
    if (error) return reportFailure(error);
    firstTotalCount ??= page.totalCount;
    if (pageNumber === 1 && page.rows.length === 0 && page.totalCount > 0) {
      return reportFailure(new SourceError('FORMAT', `page 1 has none of the ${page.totalCount} rows`));
    }
    if (pageNumber > 1 && (page.rows.length === 0 || repeatsFirstPage(page.rows, rows))) {
      run.counts.emptyPages += 1;
      return reportFailure(
        new SourceError('FORMAT', `the list ends after ${rows.length} of its ${firstTotalCount} rows`),
      );
    }
    // A notice added or removed between two requests shifts the pages, which repeats or skips rows.
    if (canRestart && page.totalCount !== firstTotalCount) {
      return fetchAllPages(run, dataset, fetchPage, { canRestart: false });
    }
    rows.push(...page.rows);
    if (page.isLastPage || rows.length >= page.totalCount) return { rows, isComplete: true };
  }
  return reportFailure(new SourceError('FORMAT', `the list exceeds ${run.limits.maxPageCount} pages`));
}
