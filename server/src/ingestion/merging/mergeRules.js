import { isWebUrl } from '@munpae/domain';
import { findCorrectionDate, listDateChanges } from './dateChanges.js';
import { CARD_RULES } from './mergeCard.js';
import { mergeLocation } from './mergeLocation.js';
import { pickFields, SCHEDULE_FIELDS } from './scheduleFields.js';

/**
 * @typedef {object} MergeContext
 * @property {object[]} records All records of the notice, the preferred one first.
 * @property {object[]} announcements The `records` that are not cancellations.
 * @property {object[]} descriptiveRecords The records that describe the homes, those with a detail first.
 * @property {object} schedule The result of `mergeSchedule`.
 *
 * @typedef {object} MergeRule
 * @property {string[]} fields The Notice fields that the rule sets.
 * @property {(context: MergeContext) => { values: object, getAlias: (field: string) => string }} merge
 *   `getAlias` names the record that gave a field.
 */

/** The Notice fields that no record gives: id assignment, the document, the operator and publication set them. */
export const UNMERGED_FIELDS = ['id', 'aliases', 'mergedIntoId', 'document', 'isHidden', 'publishedAt', 'updatedAt'];

const LOCATION_FIELDS = ['complexName', 'regionCode', 'regionCodes', 'address', 'lat', 'lng', 'sites'];

export const isKnown = (value) => (Array.isArray(value) ? value.length > 0 : value != null);
export const isCancellation = ({ revisionKind }) => revisionKind === 'CANCELLATION';
// An agency can also correct an original in place, and say so only in its text.
const isCorrection = ({ revisionKind, correctionReason }) => revisionKind === 'CORRECTION' || Boolean(correctionReason);

/** Returns the cancellation that is the latest revision in any source, or undefined. */
export const findCancellation = (records) => records.find((record) => isCancellation(record) && !record.isSuperseded);

const createResult = (record, values) => ({ values, getAlias: () => record?.alias });

/** All of `fields` come from the one record that `selectRecord` returns, so that a range never mixes two sources. */
const createRecordRule = (fields, selectRecord) => ({
  fields,
  merge(context) {
    const record = selectRecord(context);
    return createResult(record, pickFields(record, fields));
  },
});

const createFirstKnownRule = (...fields) =>
  createRecordRule(
    fields,
    ({ descriptiveRecords }) =>
      descriptiveRecords.find((record) => fields.some((field) => isKnown(record[field]))) ?? descriptiveRecords[0],
  );

function mergePostingDate({ records }) {
  const [preferred] = records;
  if (preferred.originalPostedAt) return createResult(preferred, { postedAt: preferred.originalPostedAt });
  const original = records
    .filter(({ source }) => source === preferred.source)
    .reduce((earliest, record) => (record.postedAt < earliest.postedAt ? record : earliest));
  return createResult(original, { postedAt: original.postedAt });
}

// A location combines several records. Each field is attributed to the last record that is needed to produce it.
function mergeLocationFields({ records }) {
  const mergeFirstRecords = (recordCount) => mergeLocation(records.slice(0, recordCount), records[0].title);
  const locations = records.map((_, index) => mergeFirstRecords(index + 1));
  const values = locations.at(-1);
  const isFinal = (location, field) => JSON.stringify(location[field]) === JSON.stringify(values[field]);
  return { values, getAlias: (field) => records[locations.findIndex((location) => isFinal(location, field))].alias };
}

function mergeCautions({ descriptiveRecords, schedule }) {
  const record = descriptiveRecords.find(({ cautions }) => cautions.length > 0) ?? descriptiveRecords[0];
  return createResult(record, { cautions: [...schedule.cautions, ...record.cautions] });
}

function mergeRevisionFields({ records: [preferred], announcements, schedule }) {
  const dateChanges = listDateChanges(schedule, announcements);
  const isCorrected = dateChanges.length > 0 || announcements.some(isCorrection) || null;
  return createResult(preferred, {
    isCorrected,
    correctedAt: isCorrected && findCorrectionDate(announcements),
    correctionReason: preferred.correctionReason,
    dateChanges: dateChanges.length > 0 ? dateChanges : null,
  });
}

function mergeWithdrawal({ records }) {
  const cancellation = findCancellation(records);
  return createResult(cancellation ?? records[0], { withdrawn: Boolean(cancellation) });
}

/** @type {MergeRule[]} */
export const MERGE_RULES = [
  createRecordRule(
    ['source', 'sourceId', 'title', 'issuer', 'programName', 'housingType', 'tenure'],
    ({ records }) => records[0],
  ),
  createRecordRule(['originalUrl'], ({ records }) => records.find(({ originalUrl }) => isWebUrl(originalUrl))),
  // An empty list of groups excludes nobody, so it is not a gap that another record may narrow.
  createRecordRule(['applicantGroups'], ({ descriptiveRecords }) => descriptiveRecords[0]),
  { fields: ['postedAt'], merge: mergePostingDate },
  {
    fields: [...SCHEDULE_FIELDS, 'isPostponed'],
    merge: ({ schedule }) => ({ values: schedule, getAlias: (field) => schedule.fieldAliases[field] }),
  },
  { fields: LOCATION_FIELDS, merge: mergeLocationFields },
  createFirstKnownRule('units'),
  createFirstKnownRule('areaMinM2', 'areaMaxM2'),
  createFirstKnownRule('depositMinKrw', 'depositMedianKrw', 'monthlyRentMinKrw'),
  createFirstKnownRule('priceMinKrw', 'priceMaxKrw'),
  ...CARD_RULES,
  createFirstKnownRule('moveInMonth'),
  createFirstKnownRule('leaseTerms'),
  createFirstKnownRule('eligibility'),
  createFirstKnownRule('contact'),
  createFirstKnownRule('resultsUrl'),
  { fields: ['cautions'], merge: mergeCautions },
  { fields: ['isCorrected', 'correctedAt', 'correctionReason', 'dateChanges'], merge: mergeRevisionFields },
  { fields: ['withdrawn'], merge: mergeWithdrawal },
];
