import { formatLongDate } from '@munpae/domain';
import { pickFields } from '../../ingestion/merging/scheduleFields.js';

const FIELD_NAMES = {
  applyStart: '접수 시작일',
  applyEnd: '접수 마감일',
  applyEndTime: '마감 시각',
  winnersAt: '당첨자 발표일',
};

function formatCaution(origin, field, value, { postedAt }) {
  const text = field === 'applyEndTime' ? value : formatLongDate(value, 'ko', postedAt);
  return `${origin}의 ${FIELD_NAMES[field]}은 ${text}이에요. 공고문에서 일정을 꼭 확인해 주세요.`;
}

/** Returns the document's dates that take the place of the notice's. */
function selectDates(content, facts, isReplaceable) {
  const dates = {};
  function takeDate(field, isConsistent) {
    const isNew = facts[field] && facts[field] !== content[field];
    if (isNew && isReplaceable(field) && isConsistent) dates[field] = facts[field];
  }
  // Windows would contradict a new period, and a later deadline could make an applicant miss the true one.
  const hasWindows = content.applicationWindows.length > 0;
  const isInOrder = !(content.applyStart > facts.applyEnd) || (facts.applyStart && isReplaceable('applyStart'));
  takeDate('applyEnd', !hasWindows && isInOrder && !(facts.applyEnd > content.applyEnd));
  const applyEnd = dates.applyEnd ?? content.applyEnd;
  // With another deadline, the document describes another schedule.
  if (facts.applyEnd && facts.applyEnd !== applyEnd) return {};

  const startsAfterWindow = content.applicationWindows.some(
    ({ startDate, endDate }) => (startDate ?? endDate) < facts.applyStart,
  );
  takeDate('applyStart', facts.applyStart <= applyEnd && !startsAfterWindow && !(hasWindows && content.applyStart));
  const isLaterTime = !dates.applyEnd && facts.applyEndTime > content.applyEndTime;
  takeDate('applyEndTime', !isLaterTime && !(hasWindows && content.applyEndTime));
  takeDate('winnersAt', facts.winnersAt > applyEnd);
  return dates;
}

/** Warns of an earlier deadline for some applicants, unless the notice's windows already show one. */
function listEarlyDeadlineCautions({ applicationWindows }, applyEnd, { facts, pages }) {
  if (!(facts.firstDeadline < applyEnd) || applicationWindows.some(({ endDate }) => endDate < applyEnd)) return [];
  return [`공고문 ${pages.firstDeadline}쪽에 먼저 끝나는 접수가 있어요. 내 순위와 단지의 접수일을 꼭 확인해 주세요.`];
}

/**
 * Fills the period, closing time and winners' date. Where the document and a source disagree, a caution names the
 * date that is not shown.
 *
 * @returns {import('./applyDocument.js').DocumentChange}
 */
export function applyDates(content, { facts, pages }, isReplaceable) {
  // The document prints the dates that the postponement has superseded.
  if (content.isPostponed) return {};
  const dates = selectDates(content, facts, isReplaceable);
  const isComparable = (field) => field !== 'applyEndTime' || facts.applyEnd === content.applyEnd;
  const cautions = Object.keys(FIELD_NAMES)
    .filter((field) => facts[field] && content[field] && facts[field] !== content[field] && isComparable(field))
    .map((field) =>
      field in dates
        ? formatCaution('다른 안내', field, content[field], content)
        : formatCaution(`공고문 ${pages[field]}쪽`, field, facts[field], content),
    );
  const applicationWindows = content.applicationWindows.map((window) =>
    window.endDate === facts.applyEnd && !window.isRestricted ? { endTime: dates.applyEndTime, ...window } : window,
  );
  return {
    values: { ...(dates.applyEnd && { applyEndTime: facts.applyEndTime }), ...dates, applicationWindows },
    pages: pickFields(pages, Object.keys(dates)),
    cautions: [
      ...cautions,
      ...listEarlyDeadlineCautions(content, dates.applyEnd ?? content.applyEnd, { facts, pages }),
    ],
  };
}
