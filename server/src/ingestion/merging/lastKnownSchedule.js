import { addMonths } from '@munpae/domain';
import { pickSchedule } from './scheduleFields.js';

// A revision with its own posting date can follow the closing, but a mistyped year is further off.
const MAX_REVISION_DELAY_MONTHS = 6;
const EMPTY_SCHEDULE = pickSchedule({ applicationWindows: [] });
const IMPLAUSIBLE_CAUTION = '기관 자료의 마감일이 공고일보다 빨라서 이전 일정으로 안내해요. 공고문을 꼭 확인해 주세요.';

function getEarliestDeadline({ postedAt, originalPostedAt, revisionKind }) {
  return revisionKind === 'ORIGINAL' || originalPostedAt ? postedAt : addMonths(postedAt, -MAX_REVISION_DELAY_MONTHS);
}

/** Returns `record` with its latest schedule, present or earlier, that has a plausible deadline, or with none. */
export function applyLastKnownSchedule(record) {
  const hasPlausibleDeadline = ({ applyEnd }) => applyEnd >= getEarliestDeadline(record);
  const plausibleSchedules = record.earlierSchedules.filter(hasPlausibleDeadline);
  if (hasPlausibleDeadline(record)) return { ...record, earlierSchedules: plausibleSchedules };

  const [schedule, ...earlierSchedules] = plausibleSchedules;
  if (!record.applyEnd) return { ...record, ...schedule, earlierSchedules };
  const scheduleCautions = schedule ? [IMPLAUSIBLE_CAUTION] : [];
  return { ...record, ...EMPTY_SCHEDULE, ...schedule, earlierSchedules, scheduleCautions };
}
