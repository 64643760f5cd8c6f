import { isDeepStrictEqual } from 'node:util';
import { FOLLOW_UP_FIELDS, formatLongDate, hasMultipleDeadlines } from '@munpae/domain';
import { findDocumentEndTime } from '../parsing/schedule.js';
import { repairSchedule } from './repairSchedule.js';
import { DATE_FIELDS, PERIOD_FIELDS, pickSchedule } from './scheduleFields.js';

const INCONSISTENT_CAUTION = '기관이 제공한 일정에 서로 맞지 않는 날짜가 있어요. 공고문에서 일정을 꼭 확인해 주세요.';
const UNKNOWN_WINDOWS_CAUTION = '신청 대상에 따라 접수가 더 일찍 끝날 수 있어요. 공고문에서 내 접수일을 확인해 주세요.';

const formatLaterRevisionCaution = (applyEnd) =>
  `마이홈포털에 올라온 정정공고의 마감일은 ${formatLongDate(applyEnd, 'ko')}이에요. 공고문을 꼭 확인해 주세요.`;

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
    if (schedule.cautions.length === 0) schedule.cautions = donor.scheduleCautions;
  }
  if (!agreesOn(FOLLOW_UP_FIELDS, schedule, donor)) return;
  for (const field of FOLLOW_UP_FIELDS) {
    if (donor[field] >= schedule.applyEnd) schedule[field] ??= donor[field];
  }
}

// A list's deadline can be later than the detail's. Until a correction's detail arrives, the same list date is no move.
function applyKnownDeadline(record, donors) {
  const detailed = donors.find(({ source, hasDetail }) => source === record.source && hasDetail);
  const isUnmoved = !record.hasDetail && detailed?.listDeadline === record.applyEnd;
  return isUnmoved ? { ...record, applyEnd: detailed.applyEnd } : record;
}

/**
 * Returns the dates of `record` and the `cautions` about them. Gaps are filled from those `donors`, in order of
 * preference, that agree with every date already known.
 */
export function mergeSchedule(record, donors) {
  const primary = applyKnownDeadline(record, donors);
  const filledSchedule = { ...pickSchedule(primary), cautions: primary.scheduleCautions };
  // A date that a revision's full schedule leaves out was withdrawn, so its earlier value is stale.
  const hasFullSchedule = primary.hasDetail && Boolean(primary.applyStart);
  const usableDonors = donors.filter((donor) => !hasFullSchedule || !donor.isSuperseded);
  for (const donor of usableDonors) fillFromDonor(filledSchedule, donor, primary);
  const schedule = repairSchedule(filledSchedule);

  const cautions = [...schedule.cautions];
  const isRepaired = (field) => !isDeepStrictEqual(schedule[field], filledSchedule[field]);
  // A window past the deadline needs no second caution beside the source's own, which names the later date.
  if (DATE_FIELDS.some(isRepaired) || (cautions.length === 0 && isRepaired('applicationWindows'))) {
    cautions.push(INCONSISTENT_CAUTION);
  }
  if (!hasFullSchedule && !hasMultipleDeadlines(schedule) && donors.some(hasMultipleDeadlines)) {
    cautions.push(UNKNOWN_WINDOWS_CAUTION);
  }
  const laterRevision = donors.find(({ isAhead, isSuperseded }) => isAhead && !isSuperseded);
  if (laterRevision?.applyEnd && laterRevision.applyEnd !== schedule.applyEnd) {
    cautions.push(formatLaterRevisionCaution(laterRevision.applyEnd));
  }
  return { ...schedule, documentEndTime: findDocumentEndTime([primary, ...usableDonors], schedule), cautions };
}
