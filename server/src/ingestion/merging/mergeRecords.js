import { isWebUrl } from '@munpae/domain';
import { compactValue } from './compactValue.js';
import { listDateChanges } from './dateChanges.js';
import { mergeLocation } from './mergeLocation.js';
import { mergeSchedule } from './mergeSchedule.js';
import { pickFields } from './scheduleFields.js';

const IDENTITY_FIELDS = ['source', 'sourceId', 'title', 'issuer', 'programName', 'housingType', 'tenure'];
// The fields of one list come from one record, so that a range never mixes two sources.
const DESCRIPTIVE_FIELD_LISTS = [
  ['units'],
  ['areaMinM2', 'areaMaxM2'],
  ['depositMinKrw', 'monthlyRentMinKrw'],
  ['priceMinKrw', 'priceMaxKrw'],
  ['eligibility'],
  ['cautions'],
  ['contact'],
];

const isKnown = (value) => (Array.isArray(value) ? value.length > 0 : value != null);
const isCancellation = ({ revisionKind }) => revisionKind === 'CANCELLATION';
// GH also corrects an original in place, and says so only in its text.
const isCorrection = ({ revisionKind, correctionReason }) => revisionKind === 'CORRECTION' || Boolean(correctionReason);

/** Whether the latest revision that any source gives is a cancellation. */
export const isWithdrawn = (records) => records.some((record) => isCancellation(record) && !record.isSuperseded);

function mergeDescription(records) {
  // Without its detail a record has only the programme's default groups and the agency's main number.
  const candidates = records.toSorted((first, second) => second.hasDetail - first.hasDetail);
  const findRecord = (fields) => candidates.find((record) => fields.some((field) => isKnown(record[field])));
  const parts = DESCRIPTIVE_FIELD_LISTS.map((fields) => pickFields(findRecord(fields) ?? candidates[0], fields));
  // An empty list of groups excludes nobody, so it is not a gap that another record may narrow.
  return Object.assign({ applicantGroups: candidates[0].applicantGroups }, ...parts);
}

function getPostingDate([preferred, ...others]) {
  const revisions = [preferred, ...others.filter(({ source }) => source === preferred.source)];
  return preferred.originalPostedAt ?? revisions.map(({ postedAt }) => postedAt).sort()[0];
}

/**
 * Merges the records of one notice, in the order of `rankRecords` and with its flags and their `earlierSchedules`.
 * Returns `{ content }`, a Notice without id, aliases and timestamps, or `{ skipReason }`.
 */
export function mergeRecords(records) {
  const [preferred] = records;
  // A cancellation's own dates are not those of the notice that it cancels.
  const offers = records.filter((record) => !isCancellation(record));
  const datedRecord = [...offers, ...records].find(({ applyEnd }) => applyEnd);
  if (!datedRecord) return { skipReason: 'NO_DEADLINE' };
  const location = mergeLocation(records, preferred.title);
  if (!location.regionCode) return { skipReason: 'NO_REGION' };
  const originalUrl = records.map((record) => record.originalUrl).find(isWebUrl);
  if (!originalUrl) return { skipReason: 'NO_URL' };

  const donors = offers.filter((record) => record !== datedRecord);
  const schedule = mergeSchedule(datedRecord, donors);
  const dateChanges = listDateChanges(schedule, offers);
  const description = mergeDescription([datedRecord, ...donors]);
  const isCorrected = dateChanges.length > 0 || offers.some(isCorrection);
  const content = compactValue({
    ...pickFields(preferred, IDENTITY_FIELDS),
    ...description,
    ...location,
    ...schedule,
    postedAt: getPostingDate(records),
    cautions: [...schedule.cautions, ...description.cautions],
    originalUrl,
    withdrawn: isWithdrawn(records),
    isCorrected: isCorrected || null,
    correctionReason: preferred.correctionReason,
    dateChanges: dateChanges.length > 0 ? dateChanges : null,
  });
  return { content };
}
