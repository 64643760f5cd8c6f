import { pickFields } from '../ingestion/merging/scheduleFields.js';

const REVISION_DATE_FIELDS = ['applyStart', 'applyEnd', 'applyEndTime', 'winnersAt'];

/** Returns the attachments of a record that are the notice itself: usually one, or one per block or applicant group. */
export const listNoticeFiles = ({ attachments }) =>
  (attachments ?? []).filter(({ kind, name }) => kind === 'NOTICE' && /\.pdf$/i.test(name));

/** Returns the fields that change when an agency corrects a record in place. */
export const getRevision = (record) => pickFields(record, [...REVISION_DATE_FIELDS, 'correctionReason']);

/** Returns those of a notice's ranked `records` that give its latest revision, which a portal can have first. */
export function listLatestRecords(records) {
  const currentRecords = records.filter(({ isSuperseded }) => !isSuperseded);
  const laterRecords = currentRecords.filter(({ isAhead }) => isAhead);
  return laterRecords.length > 0 ? laterRecords : currentRecords;
}

function isCurrent({ revision, fileUrl }, record) {
  const currentRevision = getRevision(record);
  const files = listNoticeFiles(record);
  // A date that the source adds later is no correction.
  const hasMoved = (field) => revision[field] && currentRevision[field] && revision[field] !== currentRevision[field];
  const isReplaced = fileUrl !== '' && files.length > 0 && files.every(({ url }) => url !== fileUrl);
  return (
    !isReplaced &&
    !REVISION_DATE_FIELDS.some(hasMoved) &&
    revision.correctionReason === currentRevision.correctionReason
  );
}

/**
 * Compares the stored documents of a notice with its ranked `records`.
 *
 * @returns {{ record: object, documents: import('./documentStore.js').StoredDocument[], missingFiles: object[],
 *   isComplete: boolean }} The record of the latest revision, its documents, and its files that have not been read
 */
export function getDocumentState(records, documentsByAlias) {
  const states = listLatestRecords(records).map((record) => {
    const files = listNoticeFiles(record);
    const currentDocuments = (documentsByAlias.get(record.alias) ?? []).filter((stored) => isCurrent(stored, record));
    const listedDocuments = currentDocuments.filter(({ fileUrl }) => fileUrl !== '');
    // A document that was attached before the record listed its only file stands for that file.
    const documents = listedDocuments.length > 0 || files.length > 1 ? listedDocuments : currentDocuments;
    const isComplete = documents.length >= Math.max(files.length, 1);
    const missingFiles = files.filter(({ url }) => !isComplete && documents.every(({ fileUrl }) => fileUrl !== url));
    return { record, documents, missingFiles, isComplete };
  });
  return states.find(({ isComplete }) => isComplete) ?? states[0];
}
