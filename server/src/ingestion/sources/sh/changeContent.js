// Decides whether a change post is clear enough to withdraw a notice or to replace its application period.
import { listPostLines } from '../../parsing/posts/outline.js';
import { parsePostPeriod } from '../../parsing/posts/periods.js';
import { parsePostSchedule } from '../../parsing/posts/schedule.js';
import { parseChangeTitle } from './changeTitles.js';

const QUALIFIER_PATTERNS = {
  PARTIAL_SCOPE:
    /일부(?!터)|나머지|[그이] ?외|제외|에 한[하해함]|단지|해당 ?(주택|세대|호)|(취소|변경) ?(대상|주택|세대)/,
  UNITS: /\d ?(동|호|세대|형|타입|순위)|(우선|특별|일반) ?공급/,
  CONTINUATION: /예정대로|정상|유효|유지|동일|계속|아[니닙님닌]|않/,
  INDIVIDUAL: /당첨|계약|선정|부적격/,
  UNDECIDED: /추후|잠정|미정|별도 ?(로 )?(공지|안내|공고)|보류|중단|중지/,
  CANCELLATION: /(모집|공고).{0,10}(취소|철회)/,
};

/** Returns the keys of QUALIFIER_PATTERNS that match the DOM node `body`. They are stored in place of its text. */
export function listQualifiers(body) {
  const text = listPostLines(body)
    .map((line) => line.text)
    .join('\n');
  return Object.keys(QUALIFIER_PATTERNS).filter((name) => QUALIFIER_PATTERNS[name].test(text));
}

/** Whether the body was read and has none of the qualifiers in `names`. */
const lacksQualifiers = (content, names) => Boolean(content?.qualifiers?.every((name) => !names.includes(name)));

/** Whether `title` cancels a whole recruitment, and the post's `content` does not narrow that. */
export const isClearCancellation = (title, content) =>
  parseChangeTitle(title)?.kind === 'CANCELLATION' &&
  lacksQualifiers(content, ['PARTIAL_SCOPE', 'UNITS', 'CONTINUATION', 'INDIVIDUAL']);

const hasMisprint = ({ stages }, postedAt) =>
  stages.some(({ kind, period }) => kind === 'APPLICATION' && parsePostPeriod(period, postedAt).isMisprinted);

const isSingleDay = ({ startDate, endDate }) => startDate === endDate;

function canReplaceEntry(previous, current, verbs) {
  const hasSameChannels =
    current.channels.length === 0 ||
    String(current.channels) === String(previous.channels.length > 0 ? previous.channels : ['ONLINE']);
  // A lone date can be the new start, unless the title calls it an extension.
  const hasBothEnds = current.startDate ? !isSingleDay(current) || isSingleDay(previous) : verbs.includes('연장');
  const contradictsTitle = verbs.includes('단축')
    ? current.endDate > previous.endDate
    : /연기|연장/.test(verbs) && current.endDate < previous.endDate;
  return current.label === previous.label && hasSameChannels && hasBothEnds && !contradictsTitle;
}

/** Whether a date or time that both lists of application entries give for one window differs. */
export const hasMovedEntry = (previousEntries, entries) =>
  entries.some((entry) => {
    const previous = previousEntries.find(({ label }) => label === entry.label);
    const isMoved = (field) => previous[field] && entry[field] && previous[field] !== entry[field];
    return !previous || ['startDate', 'startTime', 'endDate', 'endTime'].some(isMoved);
  });

/**
 * Whether the change post `row` gives a new period for each of the recruitment's `previousEntries`. A post that only
 * repeats them has its new dates elsewhere.
 */
export function isClearPeriodChange(row, content, previousEntries) {
  const { kind, verbs } = parseChangeTitle(row.title);
  if (kind !== 'PERIOD' || !lacksQualifiers(content, ['PARTIAL_SCOPE', 'UNDECIDED', 'CANCELLATION'])) return false;
  const { entries } = parsePostSchedule(content.facts, row.postedAt);
  return (
    !hasMisprint(content.facts, row.postedAt) &&
    entries.length === previousEntries.length &&
    previousEntries.every((previous) => entries.some((entry) => canReplaceEntry(previous, entry, verbs))) &&
    hasMovedEntry(previousEntries, entries)
  );
}
