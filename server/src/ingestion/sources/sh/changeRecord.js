import { parsePostSchedule } from '../../parsing/posts/schedule.js';
import { truncateText } from '../../parsing/text.js';
import { hasMovedEntry, isClearCancellation, isClearPeriodChange } from './changeContent.js';
import { compareTitles } from './changeTargets.js';
import { parseRecruitment } from './recruitmentRecord.js';

/**
 * @typedef {object} ChangeCandidate A recruitment that a change post may belong to.
 * @property {object} row
 * @property {boolean} isExact The post's title names this recruitment and nothing else.
 * @property {boolean} isListed The recruitment was still on the board when the post appeared.
 * @property {object} [initialFacts] Its facts at that time.
 * @property {object} [facts] Its latest facts.
 * @property {{ row: object, facts: object }} [previousChange] The last earlier post that moved its period.
 */

const MAX_CAUTION_TITLE_LENGTH = 100;

const formatCaution = (title) =>
  `SH 게시판에 ‘${truncateText(title, MAX_CAUTION_TITLE_LENGTH)}’ 글이 있어요. 이 공고에 바뀐 점이 있는지 꼭 확인해 주세요.`;

const getCandidateAlias = ({ row }) => `SH:${row.seq}`;

const listEntries = (facts, { postedAt }) => (facts ? parsePostSchedule(facts, postedAt).entries : []);

/** Returns the post's record under the title of `target`, which a notice keeps when the post joins it. */
function parseUnderTitle(target, row, detail) {
  const { record } = parseRecruitment({ row: { ...row, title: target.row.title }, detail });
  return {
    ...record,
    rawTitle: row.title,
    revisionKind: 'CORRECTION',
    originalPostedAt: null,
    linkedAliases: [getCandidateAlias(target)],
    changePost: { candidateAliases: [] },
    // The recruitment's own post describes the homes and the ways to apply.
    ...{ units: null, contact: null, sites: [], applicationMethods: [], eligibility: [], cautions: [] },
  };
}

function hasNewPeriod({ row, detail }, target) {
  const initialVersion = { row: target.row, facts: target.initialFacts };
  return [initialVersion, target.previousChange ?? initialVersion].every((version) =>
    isClearPeriodChange(row, detail?.content, listEntries(version.facts, version.row)),
  );
}

// An edit of the recruitment's own post is the later statement, so the change post must not outrank it.
function applyLaterEdit(record, { row, detail }, target) {
  const targetEntries = listEntries(target.facts, target.row);
  const knownEntryLists = [listEntries(target.initialFacts, target.row), listEntries(detail.content.facts, row)];
  if (!knownEntryLists.every((entries) => hasMovedEntry(entries, targetEntries))) return record;
  const { schedule } = parsePostSchedule(target.facts, target.row.postedAt);
  const caution = formatCaution(row.title);
  return {
    ...record,
    ...schedule,
    scheduleCautions: [caution, ...schedule.scheduleCautions],
    changePost: { candidateAliases: [], caution },
  };
}

/** Parses `{ row, detail?, candidates }`, a separate change post with its {@link ChangeCandidate} list. */
export function parseChangePost({ row, detail, candidates }) {
  const [target] = candidates;
  const hasOneTarget = candidates.length === 1 && target.isExact;
  if (hasOneTarget && hasNewPeriod({ row, detail }, target)) {
    return { record: applyLaterEdit(parseUnderTitle(target, row, detail), { row, detail }, target) };
  }

  const isCancellation = isClearCancellation(row.title, detail?.content);
  const record = { ...parseUnderTitle(target, row), ...(isCancellation && { revisionKind: 'CANCELLATION' }) };
  // A recruitment that is listed under the cancellation's date can be the reissue of the cancelled one.
  const canBeReissue = target.isListed && target.row.postedAt === row.postedAt;
  if (hasOneTarget && isCancellation && !canBeReissue) return { record };

  const changePost = { candidateAliases: candidates.map(getCandidateAlias), caution: formatCaution(row.title) };
  return { record: { ...record, ...(candidates.length > 1 && { title: row.title }), linkedAliases: [], changePost } };
}

/** Returns the `record` of a stored post whose title SH has edited to `row.changeTitle`, cancelled or with a caution. */
export function applyChangeTitle(record, { row, detail }) {
  // A body that was read under an earlier title says nothing about the cancellation.
  const isCancellation =
    detail?.content?.changeTitle === row.changeTitle &&
    isClearCancellation(row.changeTitle, detail.content) &&
    compareTitles({ ...row, title: row.changeTitle }, record)?.isExact;
  return isCancellation
    ? { ...record, revisionKind: 'CANCELLATION' }
    : { ...record, scheduleCautions: [formatCaution(row.changeTitle), ...record.scheduleCautions] };
}
