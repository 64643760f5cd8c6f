import { compactValue } from './compactValue.js';
import { applyLastKnownSchedule } from './lastKnownSchedule.js';
import { isCancellation, isKnown, MERGE_RULES } from './mergeRules.js';
import { mergeSchedule } from './mergeSchedule.js';

/** @returns {import('./mergeRules.js').MergeContext} */
function createMergeContext(records) {
  // A cancellation's own dates and text are not those of the notice that it cancels.
  const announcements = records.filter((record) => !isCancellation(record));
  const candidates = announcements.some(({ applyEnd }) => applyEnd) ? announcements : records;
  return {
    records,
    announcements,
    // Without its detail a record has only the programme's default groups and the agency's main number.
    descriptiveRecords: candidates.toSorted((first, second) => second.hasDetail - first.hasDetail),
    schedule: mergeSchedule(candidates),
  };
}

/**
 * Merges the records of one notice, in the order of `rankRecords` and with its flags and their `earlierSchedules`.
 *
 * @returns `content`, a Notice without UNMERGED_FIELDS that may lack required values; `fieldAliases`, the alias of the
 *   record that gave each known field; and `schedule`, the result of `mergeSchedule`
 */
export function mergeRecords(records) {
  const context = createMergeContext(records.map(applyLastKnownSchedule));
  const content = {};
  const fieldAliases = {};
  for (const { fields, merge } of MERGE_RULES) {
    const { values, getAlias } = merge(context);
    for (const field of fields) {
      content[field] = values[field];
      if (isKnown(values[field])) fieldAliases[field] = getAlias(field);
    }
  }
  return { content: compactValue(content), fieldAliases, schedule: context.schedule };
}
