import { HOUR_MS } from '@munpae/domain';
import { SourceError } from '../http/sourceError.js';

/** How long a reduction must last to count as the provider's own edit. The app reports a source as stale at 24 hours. */
export const CONFIRMATION_DELAY_MS = 12 * HOUR_MS;
// A list of this size does not become empty between two runs, and no agency removes this many open notices at once.
const MIN_OUTAGE_COUNT = 10;

/**
 * Fails the run if a complete list is suddenly empty, or has at most half as many notices as were still open in it.
 * Providers drop closed notices, so those are not expected again.
 *
 * @param {(string|null)[]} deadlines the deadline of each notice in the list
 */
export function checkListSize(run, dataset, listName, deadlines) {
  const listOpenDeadlines = (dates) => dates.filter((date) => date >= run.today);
  const lists = (run.state.lists ??= {});
  const previous = lists[listName] ?? { count: 0, openDeadlines: [] };
  const expectedCount = listOpenDeadlines(previous.openDeadlines).length;
  const count = deadlines.length;

  if ((expectedCount > 0 && count <= expectedCount / 2) || (count === 0 && previous.count >= MIN_OUTAGE_COUNT)) {
    previous.reducedAt ??= run.now;
    if (run.now - previous.reducedAt < CONFIRMATION_DELAY_MS || expectedCount - count >= MIN_OUTAGE_COUNT) {
      const message = `list ${listName} shrank from ${previous.count} to ${count} notices`;
      run.reportError(dataset, new SourceError('UNAVAILABLE', message));
      return;
    }
  }
  lists[listName] = { count, openDeadlines: listOpenDeadlines(deadlines) };
}
