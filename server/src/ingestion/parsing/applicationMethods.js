import { END_OF_DAY } from '@munpae/domain';
import { parseText } from './text.js';
import { findMaximum, findMinimum, removeDuplicates } from './values.js';

export const ONLINE_WINDOW_LABEL = '온라인 접수';
export const IN_PERSON_WINDOW_LABEL = '현장 접수';

const UNKNOWN_PERIOD = { startDate: null, startTime: null, endDate: null, endTime: null };
const UNKNOWN_PERIOD_NOTE = '접수일이 더 짧을 수 있으니 공고문에서 확인해 주세요.';
const UNKNOWN_ADDRESS_NOTE = '접수처 주소는 공고문에 있어요.';

const joinNotes = (sentences) => sentences.filter(Boolean).join(' ') || null;

/** Returns the period that all schedule `entries` share, or null when it depends on the group or complex. */
export function findCommonPeriod(entries) {
  const periods = removeDuplicates(
    entries.map(({ startDate, startTime, endDate, endTime }) => ({ startDate, startTime, endDate, endTime })),
  );
  return periods.length === 1 && periods[0].endDate ? periods[0] : null;
}

/** Returns the first of `periods` that lies inside those of `entries`. Others belong to another stage or revision. */
export function findEnclosedPeriod(periods, entries) {
  const firstDate = findMinimum(entries.map(({ startDate }) => startDate));
  const lastDate = findMaximum(entries.map(({ endDate }) => endDate));
  return periods.find(
    (period) => period?.endDate && (period.startDate ?? period.endDate) >= firstDate && period.endDate <= lastDate,
  );
}

// Address fields also hold references such as `모집공고문 참조`.
const parseStreetAddress = (value) => (/\d/.test(value) ? parseText(value) : null);

/**
 * Returns the `applicationMethods` of `kinds`.
 *
 * @param guidance the result of `parseMethodGuidance`
 * @param mainPeriod the notice's own period. It belongs to the website, or to the other methods if there is none
 * @param inPersonPeriod the period of the office, where the source gives one
 * @param postalPeriod likewise for applications by post
 */
export function listApplicationMethods({
  kinds,
  guidance,
  url,
  officeAddress,
  mainPeriod,
  inPersonPeriod,
  postalPeriod,
}) {
  const isOnline = kinds.includes('ONLINE');
  const { restriction = null, notes = [], isAtCommunityCenter, address } = guidance?.inPerson ?? {};
  function createOfflineMethod(fields, ownPeriod, ownNotes) {
    const isAddressUnknown = !fields.address && !(fields.kind === 'IN_PERSON' && isAtCommunityCenter);
    const sentences = [
      ...ownNotes,
      isAddressUnknown && UNKNOWN_ADDRESS_NOTE,
      isOnline && !ownPeriod && UNKNOWN_PERIOD_NOTE,
    ];
    return { ...fields, ...(ownPeriod ?? (isOnline ? null : mainPeriod)), note: joinNotes(sentences) };
  }
  const inPersonAddress = isAtCommunityCenter
    ? null
    : (parseStreetAddress(officeAddress) ?? parseStreetAddress(address));
  return [
    { kind: 'ONLINE', url, ...mainPeriod },
    createOfflineMethod({ kind: 'IN_PERSON', address: inPersonAddress, restriction }, inPersonPeriod, notes),
    createOfflineMethod(
      {
        kind: 'POSTAL',
        address: parseStreetAddress(guidance?.postalAddress),
        restriction: guidance?.postalRestriction,
      },
      postalPeriod,
      [],
    ),
  ].filter(({ kind }) => kinds.includes(kind));
}

/** Adds an entry for an office that closes before the website, so that a user can choose its deadline. */
export function addInPersonEntry(entries, methods) {
  const method = methods.find(({ kind }) => kind === 'IN_PERSON');
  const period = method && findCommonPeriod([method]);
  const closesLater = ({ endDate, endTime }) =>
    endDate > period.endDate || (endDate === period.endDate && (endTime ?? END_OF_DAY) > period.endTime);
  if (!period || !entries.some(closesLater)) return entries;
  const defaultLabel = findCommonPeriod(entries) && ONLINE_WINDOW_LABEL;
  return [
    ...entries.map((entry) => ({ ...entry, label: entry.label ?? defaultLabel })),
    { label: IN_PERSON_WINDOW_LABEL, ...period, isRestricted: Boolean(method.restriction) },
  ];
}

/** Returns `methods` without their periods, for a notice whose dates have been replaced. */
export const removeMethodPeriods = (methods) =>
  methods.map((method) => ({
    ...method,
    ...UNKNOWN_PERIOD,
    ...(method.restriction && method.endDate && { note: joinNotes([method.note, UNKNOWN_PERIOD_NOTE]) }),
  }));

/** Keeps the periods of `methods` only if the schedule `entries` that they came from end on the record's deadline. */
export const alignMethodPeriods = (methods, entries, { applyEnd }) =>
  findMaximum(entries.map(({ endDate }) => endDate)) === applyEnd ? methods : removeMethodPeriods(methods);
