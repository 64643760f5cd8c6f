import { isDeepStrictEqual } from 'node:util';
import { FOLLOW_UP_FIELDS, formatLongDate, hasMultipleDeadlines } from '@munpae/domain';
import { findDocumentEndTime } from '../parsing/schedule.js';
import { getSourceDefinition } from '../sources/definitions.js';
import { repairSchedule } from './repairSchedule.js';
import { DATE_FIELDS, PERIOD_FIELDS, pickSchedule, SCHEDULE_FIELDS } from './scheduleFields.js';

const INCONSISTENT_CAUTION = '기관이 제공한 일정에 서로 맞지 않는 날짜가 있어요. 공고문에서 일정을 꼭 확인해 주세요.';
const UNKNOWN_WINDOWS_CAUTION = '신청 대상에 따라 접수가 더 일찍 끝날 수 있어요. 공고문에서 내 접수일을 확인해 주세요.';
// An app version that does not know `isPostponed` shows the superseded dates beside it.
export const POSTPONED_CAUTION =
  '접수가 연기됐고 새 일정은 아직 발표되지 않았어요. 이전에 안내된 날짜에는 접수하지 않아요.';
const UNDATED_REVISION_CAUTION = '정정공고의 일정을 확인하지 못해 정정 전 날짜로 안내해요. 공고문을 꼭 확인해 주세요.';

/** Returns the caution for a portal's copy of a correction that the agency has not yet given, if it needs one. */
function listLaterRevisionCautions(records, { applyEnd }) {
  const revision = records.find(({ isAhead, isSuperseded }) => isAhead && !isSuperseded);
  if (!revision) return [];
  const subject = `${getSourceDefinition(revision.source).name}에 올라온 정정공고`;
  if (revision.isPostponed) return [`${subject}에는 접수 일정이 미정이에요. 공고문을 꼭 확인해 주세요.`];
  if (!revision.applyEnd || revision.applyEnd === applyEnd) return [];
  return [`${subject}의 마감일은 ${formatLongDate(revision.applyEnd, 'ko')}이에요. 공고문을 꼭 확인해 주세요.`];
}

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
 * Returns the dates of the first of `records` that has a deadline, the `cautions` about them and their `fieldAliases`.
 * Gaps are filled from those other records, in order, that agree with every date already known. `isPostponed` and
 * `isRevisionUndated` say that the latest revision has withdrawn the dates, or gives none.
 */
export function mergeSchedule(records) {
  const [preferred] = records;
  const datedRecord = records.find(({ applyEnd }) => applyEnd) ?? preferred;
  const fallbackRecords = records.filter((record) => record !== datedRecord);
  const primary = applyKnownDeadline(datedRecord, fallbackRecords);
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
  cautions.push(...listLaterRevisionCautions(fallbackRecords, schedule));

  // A placeholder in a notice that never had a deadline means an open-ended intake, to which a portal can give an end.
  const hadDeadline = records.some((record) => record.applyEnd && (record === preferred || record.isSuperseded));
  const isPostponed = Boolean(preferred.isPostponed) && hadDeadline;
  const isRevisionUndated = !isPostponed && !preferred.applyEnd && primary.isSuperseded;
  if (isRevisionUndated) cautions.unshift(UNDATED_REVISION_CAUTION);
  return {
    ...schedule,
    documentEndTime: findDocumentEndTime([primary, ...usableRecords], schedule),
    isPostponed: isPostponed || null,
    isRevisionUndated,
    cautions: isPostponed ? [POSTPONED_CAUTION] : cautions,
    fieldAliases: { ...fieldAliases, isPostponed: preferred.alias },
  };
}
