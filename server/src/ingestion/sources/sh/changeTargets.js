// Finds the recruitments that a change post may belong to, by their titles and dates.
import { addDays } from '@munpae/domain';
import { groupBy } from '../../parsing/values.js';
import { getLastDate } from '../boardHistory.js';
import { parseChangeTitle } from './changeTitles.js';
import { getNoticeAlias } from './links.js';
import { parseTitleIdentity } from './titleIdentity.js';
import { isRecruitment } from './titles.js';

// An extension is sometimes posted after the old deadline.
const MAX_EXTENSION_DELAY_DAYS = 7;
// A shorter word, such as 청년 or a district, does not identify a recruitment without its programme.
const MIN_NAME_LENGTH = 4;
const ROUND_FIELDS = ['round', 'halfYear'];

// Spacing varies within Korean names, but `1` is no part of `14`.
const hasName = ({ names }, name) => (/^[가-힣]{2}/.test(name) ? names.join('') : names).includes(name);

const findDistrict = ({ names }) => names.find((name) => /^[가-힣]{1,3}구$/.test(name));

const areDifferent = (first, second) => Boolean(first && second) && first !== second;

const countSharedCharacters = (first, second) =>
  first.names.filter((name) => /^\D\D/.test(name) && hasName(second, name)).join('').length;

/**
 * Compares the title of a change post with a recruitment. Returns null if they are unrelated, or else `rank`, which is
 * lower for a closer match, `repeatsTitle` and `isExact`, which also rules out added words.
 */
export function compareTitles(row, record) {
  const [change, target] = [row, record].map(({ title }) => parseTitleIdentity(title));
  const hasSameDate = Boolean(change.date) && [target.date, record.postedAt].includes(change.date);
  const hasConflict =
    ['year', 'programName', ...ROUND_FIELDS].some((field) => areDifferent(change[field], target[field])) ||
    areDifferent(findDistrict(change), findDistrict(target)) ||
    (hasName(change, '미리내집') && !hasName(target, '미리내집')) ||
    (change.date < row.postedAt && !hasSameDate);
  const sharedLength = Math.max(countSharedCharacters(change, target), countSharedCharacters(target, change));
  const hasSameProgram = Boolean(change.programName) && change.programName === target.programName;
  const hasSameNames = sharedLength > 0 && change.names.join('') === target.names.join('');
  const hasSameSubject = hasSameProgram || hasSameNames || sharedLength >= MIN_NAME_LENGTH;
  if (hasConflict || !(hasSameSubject || (hasSameDate && (sharedLength > 0 || change.names.length === 0)))) return null;

  const addsName = change.names.some((name) => !hasName(target, name));
  const addsQualifier =
    ROUND_FIELDS.some((field) => change[field] && !target[field]) ||
    change.supplyKinds.some((kind) => !target.supplyKinds.includes(kind)) ||
    areDifferent(change.year, target.year ?? record.postedAt.slice(2, 4));
  const omitsName = target.names.some((name) => !hasName(change, name));
  const omitsRound = !hasSameDate && ROUND_FIELDS.some((field) => target[field] && !change[field]);
  const isSubset = !addsName && !addsQualifier;
  const rank = [isSubset, !omitsName && sharedLength > 0, sharedLength > 0, !omitsName || !addsName].indexOf(true);
  const repeatsTitle = hasSameSubject && !omitsName && !omitsRound;
  return rank < 0 ? null : { rank, repeatsTitle, isExact: isSubset && repeatsTitle };
}

// The higher seq ranks first in a notice, so a post cannot revise a later one.
const isEarlierPost = (record, row) => Number(record.sourceId) < Number(row.seq);

/** Returns one record per notice: the post that was current when `row` was written, or else the first. */
function listNoticeRecords(row, records) {
  const sortedRecords = records.toSorted((first, second) => first.sourceId - second.sourceId);
  return [...groupBy(sortedRecords, getNoticeAlias).values()]
    .map((revisions) => revisions.findLast((record) => isEarlierPost(record, row)) ?? revisions[0])
    .filter(({ postedAt, revisionKind }) => postedAt <= row.postedAt && revisionKind !== 'CANCELLATION');
}

/**
 * Returns `{ sourceId, isExact }` for each of the recruitments' `records` that the change post `row` may belong to.
 * Finished recruitments are ranked too, so that a post about one of them is not attributed to its open sibling.
 */
export function listChangeTargets(row, records) {
  const { isAboutApplication } = parseChangeTitle(row.title);
  const getLastChangeDate = (record) =>
    addDays((isAboutApplication && record.applyEnd) || getLastDate(record), MAX_EXTENSION_DELAY_DAYS);
  const matches = listNoticeRecords(row, records).flatMap((record) => {
    const match = compareTitles(row, record);
    // A title that also reads as a recruitment stays one, unless it repeats that of a stored notice.
    return match && (match.repeatsTitle || !isRecruitment(row.title)) ? [{ record, ...match }] : [];
  });
  const bestRank = Math.min(...matches.map(({ rank }) => rank));
  return matches
    .filter(({ rank, record }) => rank === bestRank && getLastChangeDate(record) >= row.postedAt)
    .map(({ record, isExact }) => ({ sourceId: record.sourceId, isExact: isExact && isEarlierPost(record, row) }));
}
