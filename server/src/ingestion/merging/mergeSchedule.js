import { isDeepStrictEqual } from 'node:util';
import { FOLLOW_UP_FIELDS, formatLongDate, hasMultipleDeadlines } from '@munpae/domain';
import { findDocumentEndTime } from '../parsing/schedule.js';
import { repairSchedule } from './repairSchedule.js';
import { DATE_FIELDS, PERIOD_FIELDS, pickSchedule, SCHEDULE_FIELDS } from './scheduleFields.js';

const INCONSISTENT_CAUTION = '기관이 제공한 일정에 서로 맞지 않는 날짜가 있어요. 공고문에서 일정을 꼭 확인해 주세요.';
const UNKNOWN_WINDOWS_CAUTION = '신청 대상에 따라 접수가 더 일찍 끝날 수 있어요. 공고문에서 내 접수일을 확인해 주세요.';

const formatLaterRevisionCaution = (applyEnd) =>
  `마이홈포털에 올라온 정정공고의 마감일은 ${formatLongDate(applyEnd, 'ko')}이에요. 공고문을 꼭 확인해 주세요.`;

const agreesOn = (fields, first, second) =>
  fields.every((field) => !first[field] || !second[field] || first[field] === second[field]);

// A correction that moves the deadline before applications open usually moves their start too.
const hasReliableStart = (fallback, primary) =>
  Boolean(fallback.applyStart) &&
  fallback.applyStart <= primary.applyEnd &&
  (!fallback.isSuperseded || fallback.applyStart < primary.revisedAt);

function fillFromRecord(schedule, fallback, primary) {
  function fillField(field) {
    if (schedule[field]?.length > 0 || !fallback[field]?.length) return;
    schedule[field] = fallback[field];
    schedule.fieldAliases[field] = fallback.alias;
  }

  if (fallback.applyEnd !== schedule.applyEnd || !agreesOn(PERIOD_FIELDS, schedule, fallback)) {
    if (hasReliableStart(fallback, primary)) fillField('applyStart');
    return;
  }
  fillField('applyStart');
  fillField('applyEndTime');
  if (!primary.applyStart && schedule.applicationWindows.length === 0) {
    fillField('applicationWindows');
    if (schedule.cautions.length === 0) schedule.cautions = fallback.scheduleCautions;
  }
  if (!agreesOn(FOLLOW_UP_FIELDS, schedule, fallback)) return;
  FOLLOW_UP_FIELDS.filter((field) => fallback[field] >= schedule.applyEnd).forEach(fillField);
}

// A list's deadline can be later than the detail's. Until a correction's detail arrives, the same list date is no move.
function applyKnownDeadline(record, fallbackRecords) {
  const detailed = fallbackRecords.find(({ source, hasDetail }) => source === record.source && hasDetail);
  const isUnmoved = !record.hasDetail && detailed?.listDeadline && detailed.listDeadline === record.applyEnd;
  return isUnmoved ? { ...record, applyEnd: detailed.applyEnd } : record;
}

/**
 * Returns the dates of `record`, the `cautions` about them and their `fieldAliases`. Gaps are filled from those
 * `fallbackRecords`, in order of preference, that agree with every date already known.
 */
export function mergeSchedule(record, fallbackRecords) {
  const primary = applyKnownDeadline(record, fallbackRecords);
  const fieldAliases = Object.fromEntries(SCHEDULE_FIELDS.map((field) => [field, primary.alias]));
  const filledSchedule = { ...pickSchedule(primary), cautions: primary.scheduleCautions, fieldAliases };
  // A date that a revision's full schedule leaves out was withdrawn, so its earlier value is stale.
  const hasFullSchedule = primary.hasDetail && Boolean(primary.applyStart);
  const usableRecords = fallbackRecords.filter(({ isSuperseded }) => !hasFullSchedule || !isSuperseded);
  for (const fallback of usableRecords) fillFromRecord(filledSchedule, fallback, primary);
  const schedule = repairSchedule(filledSchedule);

  const cautions = [...schedule.cautions];
  const isRepaired = (field) => !isDeepStrictEqual(schedule[field], filledSchedule[field]);
  // A window past the deadline needs no second caution beside the source's own, which names the later date.
  if (DATE_FIELDS.some(isRepaired) || (cautions.length === 0 && isRepaired('applicationWindows'))) {
    cautions.push(INCONSISTENT_CAUTION);
  }
  if (!hasFullSchedule && !hasMultipleDeadlines(schedule) && fallbackRecords.some(hasMultipleDeadlines)) {
    cautions.push(UNKNOWN_WINDOWS_CAUTION);
  }
  const laterRevision = fallbackRecords.find(({ isAhead, isSuperseded }) => isAhead && !isSuperseded);
  if (laterRevision?.applyEnd && laterRevision.applyEnd !== schedule.applyEnd) {
    cautions.push(formatLaterRevisionCaution(laterRevision.applyEnd));
  }
  return { ...schedule, documentEndTime: findDocumentEndTime([primary, ...usableRecords], schedule), cautions };
}
