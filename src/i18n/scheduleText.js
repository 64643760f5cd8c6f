// Text for a notice's dates. Each function takes the `{ t, locale }` of `useI18n` first.
// Without `today`, every date has its year and none is written as "today".
import { buildTimeline, FINAL_WINDOW_ID, formatDate, hasMultipleDeadlines } from '@munpae/domain';

function formatMoment({ t, locale }, date, time, today) {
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

/** Returns a card's application period; for a bookmarked notice with several deadlines, the user's own. */
export function formatApplicationPeriod(i18n, notice, deadline, isBookmarked) {
  const { t } = i18n;
  const { date, time, hasPassed, today } = deadline;
  const isOwnDeadline = isBookmarked && hasMultipleDeadlines(notice);
  const startDate = isOwnDeadline ? null : notice.applyStart;
  const period = formatPeriod(i18n, { startDate, endDate: date, endTime: time }, today);
  const parts = [
    isOwnDeadline
      ? t('schedule.ownDeadline', { label: deadline.label ?? t('schedule.finalDeadline'), period })
      : period,
  ];
  if (today > notice.applyEnd) return parts[0];
  if (hasPassed) parts.push(t(date === today ? 'schedule.closingTimePassed' : 'schedule.deadlinePassed'));
  else if (!isOwnDeadline && hasMultipleDeadlines(notice)) parts.push(t('schedule.datesDiffer'));
  else if (!notice.applyStart) parts.push(t('schedule.startInOriginal'));
  else if (notice.applyStart === notice.applyEnd) parts.push(t('schedule.singleDay'));
  return parts.join(' · ');
}

export function formatStageLabel({ t }, notice, { kind, label, windowId }) {
  if (windowId === FINAL_WINDOW_ID && notice.applicationWindows.length > 0) return t('schedule.finalDeadline');
  return label ?? t(`stage.${kind}`);
}

/** Returns the title, every application window, the winners' date and the official link. */
export function formatShareMessage(i18n, notice) {
  const dateLines = buildTimeline(notice)
    .filter(({ kind }) => kind === 'APPLICATION' || kind === 'WINNERS')
    .map((stage) => `${formatStageLabel(i18n, notice, stage)}: ${formatPeriod(i18n, stage)}`);
  const title = notice.withdrawn ? `[${i18n.t('notice.withdrawn')}] ${notice.title}` : notice.title;
  return [title, ...dateLines, notice.originalUrl].join('\n');
}
