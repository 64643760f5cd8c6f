// Text for a notice's dates. Each function takes the `{ t, locale }` of `useI18n` first.
// Without `today`, every date has its year and none is written as "today".
import {
  buildTimeline,
  FINAL_WINDOW_ID,
  formatDate,
  formatWindowLabel,
  getWindowKind,
  hasMultipleDeadlines,
  isClosed,
  listDeadlines,
  needsWindowChoice,
} from '@munpae/domain';
import { formatWithdrawal, joinTexts } from './noticeText.js';

export function formatMoment({ t, locale }, date, time, today) {
  const day = date === today ? t('schedule.today') : formatDate(date, locale, today);
  return time ? `${day} ${time}` : day;
}

/** Formats a period of which the start, the end or either time may be unknown. */
export function formatPeriod(i18n, { startDate, startTime, endDate, endTime }, today) {
  const { t } = i18n;
  if (!endDate) return t('schedule.from', { start: formatMoment(i18n, startDate, startTime, today) });
  const end = formatMoment(i18n, endDate, endTime, today);
  if (!startDate) return t('schedule.until', { end });
  const start = formatMoment(i18n, startDate, startTime, today);
  if (startDate !== endDate) return t('schedule.period', { start, end });
  if (startTime && endTime) return `${start}${t('notice.rangeSeparator')}${endTime}`;
  if (endTime) return t('schedule.until', { end });
  return startTime ? t('schedule.from', { start }) : start;
}

export const formatDeadlineLabel = ({ t, locale }, { label }) =>
  formatWindowLabel(label, locale) ?? t('schedule.finalDeadline');

/** A later one-day period says so beside its date, because "until" alone is read as open already. */
function formatWindowPeriod(i18n, { startDate, date, time }, today) {
  if (startDate !== date || date <= today)
    return formatPeriod(i18n, { startDate, endDate: date, endTime: time }, today);
  const day = formatMoment(i18n, date, null, today);
  return i18n.t('schedule.laterDay', time ? { day, time, context: 'timed' } : { day });
}

/** Before the start it names both ends, because a D-n beside a bare period is read as counting to the start. */
function formatDeadlinePeriod(i18n, deadline, today) {
  const { startDate, date, time } = deadline;
  if (!(startDate > today && startDate < date)) return formatWindowPeriod(i18n, deadline, today);
  const [start, end] = [formatMoment(i18n, startDate, null, today), formatMoment(i18n, date, time, today)];
  return i18n.t('schedule.upcomingPeriod', { start, end });
}

function formatPeriodNote({ t }, { applyStart }, { startDate, date, hasPassed, today }) {
  if (hasPassed) return t(date === today ? 'schedule.closingTimePassed' : 'schedule.deadlinePassed');
  if (!applyStart) return t('schedule.startInOriginal');
  return startDate === date && date === today ? t('schedule.singleDay') : null;
}

/** Returns the final Deadline. `applyStart` can be that of a restricted window, and is then replaced. */
function getPublicDeadline(notice) {
  const deadlines = listDeadlines(notice);
  const windows = deadlines.slice(0, -1);
  const startDates = windows.filter(({ isRestricted }) => !isRestricted).map(({ startDate }) => startDate ?? '');
  const publicStartDate = startDates.length < windows.length && startDates.sort()[0];
  return { ...deadlines.at(-1), startDate: publicStartDate || notice.applyStart };
}

/** A restricted in-person period is never the default deadline, so it is named beside that until the user chooses. */
function formatOfficeDeadline(i18n, notice, { origin, today }) {
  const isOfficeDeadline = ({ windowId, isRestricted, date }) =>
    isRestricted && date >= today && getWindowKind(windowId) === 'on-site';
  const office = origin !== 'CHOSEN' && listDeadlines(notice).find(isOfficeDeadline);
  return office && i18n.t('schedule.officeDeadline', { end: formatMoment(i18n, office.date, office.time, today) });
}

/**
 * Returns a card's application period. Its first line is the period that the D-n of `deadline`, a result of
 * `useDeadline`, counts to; further lines name other deadlines that may be the user's.
 */
export function formatApplicationPeriod(i18n, notice, deadline) {
  const { t } = i18n;
  const { origin, today } = deadline;
  if (notice.withdrawn) return formatWithdrawal(i18n, notice, 'card.withdrawn');
  if (notice.isPostponed) return t('schedule.postponed');
  const publicDeadline = getPublicDeadline(notice);
  const finalPeriod = formatDeadlinePeriod(i18n, publicDeadline, today);
  if (isClosed(notice, today)) return finalPeriod;

  function listWindowLines() {
    const period = formatWindowPeriod(i18n, deadline, today);
    const window = t('schedule.window', { label: formatDeadlineLabel(i18n, deadline), period });
    const note = formatPeriodNote(i18n, notice, deadline);
    if (origin === 'CHOSEN') return [t('schedule.ownDeadline', { window }), note];
    if (origin === 'SUGGESTED') return [t('schedule.suggestedDeadline', { window }), note];
    const overallPeriod = formatPeriod(i18n, { startDate: notice.applyStart, endDate: notice.applyEnd }, today);
    return [
      joinTexts([window, note]),
      joinTexts([t('schedule.datesDiffer'), t('schedule.overallPeriod', { period: overallPeriod })]),
    ];
  }

  const hasWindow = origin === 'CHOSEN' ? hasMultipleDeadlines(notice) : needsWindowChoice(notice);
  const lines = hasWindow
    ? listWindowLines()
    : [joinTexts([finalPeriod, formatPeriodNote(i18n, notice, { ...deadline, startDate: publicDeadline.startDate })])];
  return [...lines, formatOfficeDeadline(i18n, notice, deadline)].filter(Boolean).join('\n');
}

export function formatStageLabel({ t, locale }, notice, { kind, label, windowId }) {
  if (windowId === FINAL_WINDOW_ID && notice.applicationWindows.length > 0) return t('schedule.finalDeadline');
  if (!label) return t(`stage.${kind}`);
  const windowLabel = formatWindowLabel(label, locale);
  return label.includes('접수') ? windowLabel : t('stage.window', { label: windowLabel });
}

/** Returns the title, every application window, the winners' date, the official link and that under `publicWebUrl`. */
export function formatShareMessage(i18n, notice, publicWebUrl) {
  const { t } = i18n;
  const dateLines = buildTimeline(notice)
    .filter(({ kind }) => kind === 'APPLICATION' || kind === 'WINNERS')
    .map((stage) => `${formatStageLabel(i18n, notice, stage)}: ${formatPeriod(i18n, stage)}`);
  const linkLines = publicWebUrl
    ? [
        t('detail.summaryLink', {
          url: `${publicWebUrl.replace(/\/+$/, '')}/notices/${encodeURIComponent(notice.id)}`,
        }),
        t('detail.originalLink', { url: notice.originalUrl }),
      ]
    : [notice.originalUrl];
  const title = notice.withdrawn
    ? `[${formatWithdrawal(i18n, notice, 'notice.withdrawn')}] ${notice.title}`
    : notice.title;
  return [title, ...(notice.isPostponed ? [t('schedule.postponed')] : dateLines), ...linkLines].join('\n');
}
