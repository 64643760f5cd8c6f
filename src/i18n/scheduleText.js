// Text for a notice's dates. Each function takes the `{ t, locale }` of `useI18n` first.
// Without `today`, every date has its year and none is written as "today".
import { buildTimeline, FINAL_WINDOW_ID, formatDate, formatWindowLabel, hasMultipleDeadlines } from '@munpae/domain';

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

/** Whether a result of `useDeadline` is one that the user chose or that their profile suggests. */
export const isOwnDeadline = ({ origin }) => origin === 'CHOSEN' || origin === 'SUGGESTED';

function getPeriodNoteKey(notice, { date, hasPassed, today }, bookmark) {
  if (hasPassed) return date === today ? 'closingTimePassed' : 'deadlinePassed';
  if (bookmark && hasMultipleDeadlines(notice)) return bookmark.isWindowConfirmed ? null : 'datesDiffer';
  if (!notice.applyStart) return 'startInOriginal';
  return notice.applyStart === notice.applyEnd ? 'singleDay' : null;
}

/**
 * Returns a card's application period. Where deadlines differ by group, it names the earliest one ahead, or on a
 * bookmarked notice only the stored window, which is called the user's own once they have confirmed it.
 */
export function formatApplicationPeriod(i18n, notice, deadline, bookmark) {
  const { t } = i18n;
  const { startDate, date, time, today } = deadline;
  const { applyStart, applyEnd, applyEndTime } = notice;
  if (notice.isPostponed) return t('schedule.postponed');
  let text = formatPeriod(i18n, { startDate: applyStart, endDate: applyEnd, endTime: applyEndTime }, today);
  if (today > applyEnd) return text;
  if (hasMultipleDeadlines(notice)) {
    const period = formatPeriod(i18n, { startDate, endDate: date, endTime: time }, today);
    const window = t('schedule.window', { label: formatDeadlineLabel(i18n, deadline), period });
    if (!bookmark) text += `\n${t('schedule.datesDiffer')} · ${window}`;
    else text = bookmark.isWindowConfirmed ? t('schedule.ownDeadline', { window }) : window;
  }
  const noteKey = getPeriodNoteKey(notice, deadline, bookmark);
  return noteKey ? `${text} · ${t(`schedule.${noteKey}`)}` : text;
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
  const title = notice.withdrawn ? `[${t('notice.withdrawn')}] ${notice.title}` : notice.title;
  return [title, ...(notice.isPostponed ? [t('schedule.postponed')] : dateLines), ...linkLines].join('\n');
}
