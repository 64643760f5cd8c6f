import { toKoreaDate } from './dates.js';
import { FINAL_WINDOW_ID, hasDeadlinePassed } from './deadlines.js';
import { compareStrings } from './sorting.js';

/** The Notice fields that hold the dates of the stages after the application. */
export const FOLLOW_UP_FIELDS = [
  'shortlistAt',
  'documentStart',
  'documentEnd',
  'winnersAt',
  'contractStart',
  'contractEnd',
];

const createStage = (kind, startDate, endDate, details) => ({
  kind,
  windowId: null,
  label: null,
  startDate: startDate ?? null,
  startTime: null,
  endDate: endDate ?? null,
  endTime: null,
  ...details,
});

const getFirstDate = (stage) => stage.startDate ?? stage.endDate;

/** Returns the date by which the applicant must have acted on a stage: its end, or its start if that is unknown. */
export const getStageDueDate = (stage) => stage.endDate ?? stage.startDate;

// Sorting by date matters because in sales the documents follow the winners.
const sortStages = (stages) =>
  stages
    .filter(getFirstDate)
    .sort(
      (first, second) =>
        compareStrings(getFirstDate(first), getFirstDate(second)) ||
        compareStrings(getStageDueDate(first), getStageDueDate(second)),
    );

function listApplicationStages({ applicationWindows, applyStart, applyEnd, applyEndTime }) {
  const stages = (applicationWindows ?? []).map(({ id, label, startDate, startTime, endDate, endTime }) =>
    createStage('APPLICATION', startDate, endDate, {
      windowId: id,
      label,
      startTime: startTime ?? null,
      endTime: endTime ?? null,
    }),
  );
  if (stages.some(({ endDate }) => endDate === applyEnd)) return stages;
  const details = { windowId: FINAL_WINDOW_ID, endTime: applyEndTime ?? null };
  return [...stages, createStage('APPLICATION', stages.length === 0 ? applyStart : null, applyEnd, details)];
}

/** Returns the stages that follow the application, in date order. */
export const listFollowUpStages = (notice) =>
  sortStages([
    createStage('SHORTLIST', notice.shortlistAt, notice.shortlistAt),
    createStage('WINNERS', notice.winnersAt, notice.winnersAt),
    createStage('DOCUMENTS', notice.documentStart, notice.documentEnd, { endTime: notice.documentEndTime ?? null }),
    createStage('CONTRACT', notice.contractStart, notice.contractEnd),
  ]);

/** Returns every dated stage as `{ kind, windowId, label, startDate, startTime, endDate, endTime }`, in date order. */
export const buildTimeline = (notice) =>
  sortStages([
    createStage('POSTED', notice.postedAt, notice.postedAt),
    ...listApplicationStages(notice),
    ...listFollowUpStages(notice),
  ]);

/** Returns PAST, CURRENT or FUTURE. */
export function getStageProgress(stage, now) {
  const today = toKoreaDate(now);
  if (today < getFirstDate(stage)) return 'FUTURE';
  const hasPassed = hasDeadlinePassed({ date: getStageDueDate(stage), time: stage.endTime }, now);
  return hasPassed || stage.kind === 'POSTED' ? 'PAST' : 'CURRENT';
}

/** Returns the follow-up stage that is due next for someone who applied, or null when none is known. */
export function getNextStage(notice, today) {
  const stages = listFollowUpStages(notice).filter((stage) => getStageDueDate(stage) >= today);
  return stages.sort((first, second) => compareStrings(getStageDueDate(first), getStageDueDate(second)))[0] ?? null;
}
