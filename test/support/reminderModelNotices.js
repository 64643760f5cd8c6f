// The notices of the model-based test, and the deadlines that a choice gives on them.
// It shares no reminder logic with the product.
import { addDays } from '@munpae/domain';
import { createMultiWindowNotice, createNotice, createWindow } from './notices.js';
import { parseKoreaTime } from './reminderServer.js';

const DAY_MS = 86_400_000;

export const RENTAL_ID = 'LH:1001';
export const SALE_ID = 'LH:2001';
export const DUPLICATE_ID = 'MYHOME:rental-7';
export const NOTICE_IDS = [RENTAL_ID, SALE_ID, DUPLICATE_ID];
export const LATER_GENERAL_ID = 'general-bbbbbbbb';
export const IN_PERSON_ID = 'in-person';

export const INITIAL_EDITS = { applyEnd: 0, documentEnd: 0, contractEnd: 0, withdrawn: false, isPostponed: false };

function listSaleWindows({ applyEnd: dayCount, isGeneralSplit, isSpecialAbsent }) {
  const rows = [
    ['pre-subscription', '사전청약당첨자', '2027-01-15'],
    ...(isSpecialAbsent ? [] : [['special', '특별공급', '2027-01-18']]),
    [isGeneralSplit ? 'general-aaaaaaaa' : 'general', '일반공급', '2027-01-20'],
    ...(isGeneralSplit ? [[LATER_GENERAL_ID, '일반공급(추첨)', '2027-01-22']] : []),
  ];
  return rows.map(([id, label, endDate]) => createWindow(id, label, null, addDays(endDate, dayCount)));
}

/** Returns the notice `id` after `edits`, in which a date field holds the number of days by which it has moved. */
export function buildModelNotice(id, edits, isMerged) {
  const fields = {
    id,
    withdrawn: edits.withdrawn,
    isPostponed: edits.isPostponed,
    documentEnd: addDays('2027-01-22', edits.documentEnd),
    documentEndTime: '17:00',
    contractEnd: addDays('2027-01-27', edits.contractEnd),
  };
  if (id === SALE_ID) {
    const applicationWindows = listSaleWindows(edits);
    return createMultiWindowNotice({ ...fields, applicationWindows, applyEnd: applicationWindows.at(-1).endDate });
  }
  const mergeFields = id === RENTAL_ID ? { aliases: [RENTAL_ID, DUPLICATE_ID] } : { mergedIntoId: RENTAL_ID };
  const applyEnd = addDays('2027-01-17', edits.applyEnd);
  const applicationWindows = [
    createWindow(IN_PERSON_ID, '현장접수', null, addDays(applyEnd, -1), { isRestricted: true }),
    createWindow('online', '인터넷접수', null, applyEnd),
  ];
  return createNotice({ ...fields, applyEnd, applicationWindows, ...(isMerged && mergeFields) });
}

export const computeFireAt = (date, offsetDays, time) => parseKoreaTime(`${date} ${time}`) - offsetDays * DAY_MS;

export const computeClosesAt = (kind, date) =>
  kind === 'CONTRACT' ? parseKoreaTime(`${date} 00:00`) + DAY_MS : parseKoreaTime(`${date} 17:00`);

/** Returns the open windows that can be a default. The first is restricted, and a SINGLE has no special supply. */
export const listDefaultWindows = (notice, { profile, now }) =>
  notice.applicationWindows
    .slice(1)
    .filter(({ id }) => profile !== 'SINGLE' || id !== 'special')
    .filter(({ endDate }) => computeClosesAt('APPLICATION', endDate) > now);

/**
 * Returns the user's deadline date of `kind`, followed by those that replace it as each one passes.
 * `context` is `{ profile, now }`.
 */
export function listOwnDates(notice, kind, windowId, context) {
  if (kind !== 'APPLICATION') return [kind === 'DOCUMENTS' ? notice.documentEnd : notice.contractEnd];
  if (windowId === 'FINAL') return [notice.applyEnd];
  const windows = notice.applicationWindows;
  const chosen =
    windows.find(({ id }) => id === windowId) ?? windows.find(({ id }) => id.split('-')[0] === windowId?.split('-')[0]);
  if (chosen) return [chosen.endDate];
  const dates = listDefaultWindows(notice, context).map(({ endDate }) => endDate);
  return dates.length > 0 ? dates : [notice.applyEnd];
}

/** Returns the offsets that a choice asks for, by kind. */
export function getOffsetsByKind({ offsets, isApplied, isFollowUpMuted }) {
  if (isApplied) return isFollowUpMuted ? {} : { DOCUMENTS: [3, 1], CONTRACT: [7, 3, 1] };
  return offsets.length > 0 ? { APPLICATION: offsets } : {};
}

export const getSuspension = (notice) => (notice.withdrawn && 'WITHDRAWN') || (notice.isPostponed && 'POSTPONED');
