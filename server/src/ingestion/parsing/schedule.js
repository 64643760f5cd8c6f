import { FOLLOW_UP_FIELDS, formatDate } from '@munpae/domain';
import { IN_PERSON_WINDOW_LABEL } from './applicationMethods.js';
import { findMaximum, findMinimum, listUnique } from './values.js';
import { buildWindows } from './windows.js';

const formatKoreanDate = (date) => formatDate(date, 'ko');

const describeLaterDeadlines = (dates) =>
  `기관 자료에는 ${dates.map(formatKoreanDate).join(', ')} 마감으로 적힌 곳도 있어요. 더 빠른 날짜로 안내하니 공고문을 확인해 주세요.`;

const describeEarlierClosing = (time) => `마지막 날 ${time}에 먼저 끝나는 접수가 있어요. 접수별 시간을 확인해 주세요.`;

const describeImplausibleDeadlines = (dates) =>
  `기관 자료에 접수 기간보다 빠른 마감일(${dates.map((date) => date.replaceAll('-', '.')).join(', ')})이 적힌 곳이 있어요. 공고문을 확인해 주세요.`;

const VARYING_FOLLOW_UP_CAUTION = '발표·서류·계약 일정이 단지나 대상마다 달라요. 가장 빠른 날짜로 안내해요.';

/**
 * Whether `date` precedes `postedAt` although another of `deadlines` does not, which means a mistyped year or month.
 * All of them can precede a correction that was posted after closing.
 */
export const isImplausibleDeadline = (date, deadlines, postedAt) =>
  date < postedAt && deadlines.some((deadline) => deadline >= postedAt);

function resolveApplication(entries, otherDeadlines) {
  const scheduleEnd = findMaximum(entries.map(({ endDate }) => endDate));
  const [applyEnd = null, ...laterDeadlines] = listUnique([scheduleEnd, ...otherDeadlines]).sort();
  const firstStart = findMinimum(entries.map(({ startDate }) => startDate));
  const finalEntries = entries.filter(({ endDate }) => endDate === applyEnd);
  const closingTimes = listUnique(finalEntries.map(({ endTime }) => endTime)).sort();
  // An office's hours say nothing about a website whose closing time is unknown.
  const hasOnlyOfficeHours = finalEntries.every(
    ({ label, endTime }) => Boolean(endTime) === (label === IN_PERSON_WINDOW_LABEL),
  );
  const isClosingTimeUnknown = hasOnlyOfficeHours && finalEntries.some(({ endTime }) => !endTime);
  return {
    applyStart: firstStart > applyEnd ? null : firstStart,
    applyEnd,
    applyEndTime: isClosingTimeUnknown ? null : (closingTimes.at(-1) ?? null),
    applicationWindows: buildWindows(entries),
    scheduleCautions: [
      ...(laterDeadlines.length > 0 ? [describeLaterDeadlines(laterDeadlines)] : []),
      ...(closingTimes.length > 1 ? [describeEarlierClosing(closingTimes[0])] : []),
    ],
  };
}

/** Returns the earliest closing time that any of `schedules` gives for documents due on `documentEnd`. */
export const findDocumentEndTime = (schedules, { documentEnd }) =>
  findMinimum(
    schedules.filter((schedule) => schedule.documentEnd === documentEnd).map(({ documentEndTime }) => documentEndTime),
  );

/**
 * Returns a record's dates, windows and `scheduleCautions`. Where the source disagrees with itself the earliest date
 * wins, because arriving early costs nothing.
 *
 * @param entries application periods, as `buildWindows` takes them
 * @param otherDeadlines the last application day according to the source's other fields
 * @param followUps one object of FOLLOW_UP_FIELDS per complex or applicant group
 * @param postedAt the first posting date, which `isImplausibleDeadline` compares with
 */
export function resolveSchedule({ entries, otherDeadlines = [], followUps = [], cautions = [], postedAt }) {
  const deadlines = listUnique([...entries.map(({ endDate }) => endDate), ...otherDeadlines]).sort();
  const isImplausible = (date) => isImplausibleDeadline(date, deadlines, postedAt);
  const plausibleEntries = entries.filter(({ endDate }) => !isImplausible(endDate));
  const precedesOpening = (date) =>
    plausibleEntries.length > 0 &&
    plausibleEntries.every(({ startDate, endDate }) => date < startDate && date < endDate);
  const ignoredDates = deadlines.filter((date) => isImplausible(date) || precedesOpening(date));
  const { scheduleCautions, ...application } = resolveApplication(
    plausibleEntries,
    otherDeadlines.filter((date) => !ignoredDates.includes(date)),
  );
  if (ignoredDates.length > 0) scheduleCautions.push(describeImplausibleDeadlines(ignoredDates));
  // A stage that precedes the first application day is left over from an earlier schedule.
  const listDates = (field) =>
    listUnique(followUps.map((followUp) => followUp[field])).filter((date) => !(date < application.applyStart));
  const hasVaryingFollowUps = FOLLOW_UP_FIELDS.some((field) => listDates(field).length > 1);
  const followUpDates = Object.fromEntries(FOLLOW_UP_FIELDS.map((field) => [field, findMinimum(listDates(field))]));
  return {
    ...application,
    ...followUpDates,
    documentEndTime: findDocumentEndTime(followUps, followUpDates),
    scheduleCautions: [...cautions, ...scheduleCautions, ...(hasVaryingFollowUps ? [VARYING_FOLLOW_UP_CAUTION] : [])],
  };
}
