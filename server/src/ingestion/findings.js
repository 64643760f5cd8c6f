import { isDeepStrictEqual } from 'node:util';
import { getRetentionStartDate, isClosed } from '@munpae/domain';
import { iterateBatches } from './batches.js';
import { dependsOnDeadline, getSourceValue, isCorrectionExpired } from './corrections/correctableFields.js';
import { compactValue } from './merging/compactValue.js';

/**
 * @typedef {object} Finding Something about one notice or record that an operator must decide.
 * @property {string} noticeId
 * @property {string} code
 * @property {string} detail
 * @property {string} [title]
 * @property {string} [url]
 */

const INSERT_BATCH_SIZE = 1000;

function listOutdatedCorrections({ sourceNotice, corrections }) {
  return corrections.flatMap((correction) => {
    const { field, value, sourceValue } = correction;
    const currentValue = getSourceValue(sourceNotice, field);
    if (isDeepStrictEqual(currentValue, sourceValue)) return [];
    const [previous, current, corrected] = [sourceValue, currentValue, value].map((item) => JSON.stringify(item));
    const sourceField = dependsOnDeadline(field) ? 'applyEnd' : field;
    const effect = isCorrectionExpired(correction, sourceNotice, corrections) ? 'no longer applies' : 'still applies';
    const detail = `the source changed ${sourceField} from ${previous} to ${current}; ${field}=${corrected} ${effect}`;
    return [{ code: 'SOURCE_CHANGED', detail }];
  });
}

function listUncertainRevisions({ group, notice }, today) {
  return group.uncertainLinks
    .filter(({ isEarlier, otherApplyEnd }) => isEarlier && (notice.applyEnd >= today || otherApplyEnd >= today))
    .map(({ revisionKind, otherId }) => ({
      code: 'UNCERTAIN_REVISION',
      detail: `${otherId} may be its ${revisionKind === 'ORIGINAL' ? 'reissue' : revisionKind.toLowerCase()}`,
    }));
}

function listUnresolvedProblems(result, today) {
  const { records, notice, schedule, defect, isSourceOff } = result;
  const isObsolete = records[0].postedAt < getRetentionStartDate(today) && !(notice?.applyEnd >= today);
  if (defect) return isObsolete || (isSourceOff && !result.group.isPublished) ? [] : [defect];
  const isRevisionUndated =
    schedule.isRevisionUndated &&
    notice.applyEnd >= today &&
    !result.corrections.some(({ field }) => field === 'applyEnd');
  return [
    ...(isSourceOff && !isClosed(notice, today)
      ? [{ code: 'SOURCE_OFF', detail: `${records[0].source} is off, so the notice is no longer updated` }]
      : []),
    ...(isRevisionUndated
      ? [{ code: 'UNDATED_REVISION', detail: `its correction ${records[0].alias} has no deadline` }]
      : []),
    ...listUncertainRevisions(result, today),
  ];
}

/**
 * @param {import('./buildNotice.js').BuildResult} result
 * @returns {Finding[]}
 */
export function listNoticeFindings(result, today) {
  const { group, records, sourceNotice, notice, isHidden } = result;
  const problems = [
    ...(isHidden || notice?.withdrawn ? [] : listUnresolvedProblems(result, today)),
    ...(sourceNotice ? listOutdatedCorrections(result) : []),
  ];
  const [{ title, originalUrl }] = records;
  return problems.map(({ code, detail }) => ({ noticeId: group.id, code, detail, title, url: originalUrl }));
}

export async function replaceFindings(trx, findings) {
  await trx.deleteFrom('noticeFindings').execute();
  for await (const batch of iterateBatches(findings, INSERT_BATCH_SIZE)) {
    await trx.insertInto('noticeFindings').values(compactValue(batch)).execute();
  }
}

/** @returns {Promise<Finding[]>} Those of the latest publication. */
export const loadFindings = (db) =>
  db.selectFrom('noticeFindings').selectAll().orderBy('code').orderBy('noticeId').execute();
