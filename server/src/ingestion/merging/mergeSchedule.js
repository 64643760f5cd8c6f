import { formatDate, hasMultipleDeadlines } from '@munpae/domain';
import { repairSchedule } from './repairSchedule.js';
import { FOLLOW_UP_FIELDS, PERIOD_FIELDS, pickSchedule } from './scheduleFields.js';

const INCONSISTENT_CAUTION = '기관이 제공한 일정에 서로 맞지 않는 날짜가 있어요. 원문 공고에서 일정을 꼭 확인하세요.';
const UNKNOWN_WINDOWS_CAUTION = '신청 대상에 따라 접수가 더 일찍 끝날 수 있어요. 원문 공고에서 내 접수일을 확인하세요.';

const formatLaterRevisionCaution = (applyEnd) =>
  `마이홈포털에 올라온 정정공고의 접수 마감일은 ${formatDate(applyEnd, 'ko')}이에요. 원문 공고를 꼭 확인하세요.`;

const agreesOn = (fields, first, second) =>
  fields.every((field) => !first[field] || !second[field] || first[field] === second[field]);

// A correction that moves the deadline before applications open usually moves their start too.
const hasReliableStart = (donor, primary) =>
  Boolean(donor.applyStart) &&
  donor.applyStart <= primary.applyEnd &&
  (!donor.isSuperseded || donor.applyStart < primary.revisedAt);

function fillFromDonor(schedule, donor, primary) {
  if (donor.applyEnd !== schedule.applyEnd || !agreesOn(PERIOD_FIELDS, schedule, donor)) {
    if (hasReliableStart(donor, primary)) schedule.applyStart ??= donor.applyStart;
    return;
  }
  schedule.applyStart ??= donor.applyStart;
  schedule.applyEndTime ??= donor.applyEndTime;
  if (!primary.applyStart && schedule.applicationWindows.length === 0) {
    schedule.applicationWindows = donor.applicationWindows;
  }
  if (!agreesOn(FOLLOW_UP_FIELDS, schedule, donor)) return;
  for (const field of FOLLOW_UP_FIELDS) {
    if (donor[field] >= schedule.applyEnd) schedule[field] ??= donor[field];
  }
}

/**
 * Returns `{ schedule, cautions }`: the dates of `primary`, with gaps filled from those `donors`, in order of
 * preference, that agree with every date already known.
 */
export function mergeSchedule(primary, donors) {
  const filledSchedule = pickSchedule(primary);
  // A date that a revision's full schedule leaves out was withdrawn, so its earlier value is stale.
  const hasFullSchedule = primary.hasDetail && Boolean(primary.applyStart);
  for (const donor of donors) {
    if (!hasFullSchedule || !donor.isSuperseded) fillFromDonor(filledSchedule, donor, primary);
  }
  const { schedule, isRepaired } = repairSchedule(filledSchedule);

  const cautions = [...primary.scheduleCautions];
  if (isRepaired && cautions.length === 0) cautions.push(INCONSISTENT_CAUTION);
  if (!hasFullSchedule && !hasMultipleDeadlines(schedule) && donors.some(hasMultipleDeadlines)) {
    cautions.push(UNKNOWN_WINDOWS_CAUTION);
  }
  const laterRevision = donors.find(({ isAhead, isSuperseded }) => isAhead && !isSuperseded);
  if (laterRevision?.applyEnd && laterRevision.applyEnd !== schedule.applyEnd) {
    cautions.push(formatLaterRevisionCaution(laterRevision.applyEnd));
  }
  return { schedule, cautions };
}
