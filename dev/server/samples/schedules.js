import * as holidaysByYear from '@hyunbinseo/holidays-kr/all';
import { addDays, getWeekday } from '@munpae/domain';

const HOLIDAYS = new Set(Object.values(holidaysByYear).flatMap(Object.keys));

// Business days after the deadline. In sales the winners submit documents; in rentals the shortlist does.
const STAGE_OFFSETS = {
  SALE: { winnersAt: 7, documentStart: 10, documentEnd: 14, contractStart: 50, contractEnd: 53 },
  RENTAL: { shortlistAt: 5, documentStart: 6, documentEnd: 10, winnersAt: 30, contractStart: 40, contractEnd: 42 },
};

const mapValues = (object, mapValue) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, mapValue(value)]));

export const isBusinessDay = (date) => getWeekday(date) % 6 !== 0 && !HOLIDAYS.has(date);

export function addBusinessDays(date, dayCount) {
  let result = date;
  for (let remainingCount = Math.abs(dayCount); remainingCount > 0;) {
    result = addDays(result, Math.sign(dayCount));
    if (isBusinessDay(result)) remainingCount -= 1;
  }
  return result;
}

function completeSchedule(tenure, windows) {
  const applyEnd = windows.at(-1).endDate;
  const stages = mapValues(STAGE_OFFSETS[tenure], (offset) => addBusinessDays(applyEnd, offset));
  return { windows, applyStart: windows[0].startDate, applyEnd, ...stages };
}

/** Returns the windows and later stages of a program whose applications open on `applyStart`. */
export const createSchedule = ({ tenure, windows }, applyStart) =>
  completeSchedule(
    tenure,
    windows.map(([label, startOffset, endOffset]) => ({
      label,
      startDate: addBusinessDays(applyStart, startOffset),
      endDate: addBusinessDays(applyStart, endOffset),
    })),
  );

/** Moves the dates that are still ahead on `today` by `dayCount` business days, to `today` at the earliest. */
export function shiftSchedule({ tenure }, schedule, { dayCount, today }) {
  const shiftDate = (date) => [addBusinessDays(date, dayCount), today].sort().at(-1);
  return completeSchedule(
    tenure,
    schedule.windows.map(({ label, startDate, endDate }) => ({
      label,
      startDate: startDate > today ? shiftDate(startDate) : startDate,
      endDate: endDate >= today ? shiftDate(endDate) : endDate,
    })),
  );
}
