import { FOLLOW_UP_FIELDS } from '@munpae/domain';

const FOLLOW_UP_RANGES = [
  ['documentStart', 'documentEnd'],
  ['contractStart', 'contractEnd'],
];

const isBefore = (first, second) => Boolean(first && second) && first < second;

function repairWindow(window, applyEnd) {
  if (!window.endDate || isBefore(applyEnd, window.startDate)) return [];
  if (isBefore(applyEnd, window.endDate)) return [{ ...window, endDate: applyEnd, endTime: null }];
  return [isBefore(window.endDate, window.startDate) ? { ...window, startDate: null, startTime: null } : window];
}

/**
 * Returns a schedule in which no range ends before it starts, every window lies inside the
 * application period and no later stage precedes its start. `applyEnd` is never changed.
 */
export function repairSchedule(original) {
  const { applyEnd } = original;
  const applicationWindows = original.applicationWindows.flatMap((window) => repairWindow(window, applyEnd));
  const [firstWindowDate] = applicationWindows.map(({ startDate, endDate }) => startDate ?? endDate).sort();
  const schedule = { ...original, applicationWindows };
  if (isBefore(applyEnd, schedule.applyStart)) schedule.applyStart = null;
  if (isBefore(firstWindowDate, schedule.applyStart)) schedule.applyStart = firstWindowDate;

  // A rolling intake announces its first winners long before it closes, so the start is the only safe bound.
  for (const field of FOLLOW_UP_FIELDS) {
    if (isBefore(schedule[field], schedule.applyStart)) schedule[field] = null;
  }
  for (const [startField, endField] of FOLLOW_UP_RANGES) {
    if (isBefore(original[endField], original[startField])) {
      schedule[startField] = null;
      schedule[endField] = null;
    }
  }
  return schedule;
}
