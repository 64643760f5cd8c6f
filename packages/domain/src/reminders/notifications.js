// A notification is `{ id, kind, noticeId, title, body }`, whether the device schedules it or the server pushes it.
import { toKoreaDate } from '../dates.js';
import { getDaysLeft, getEffectiveDeadline, hasDeadlinePassed, hasMultipleDeadlines } from '../deadlines.js';
import { formatDateTime } from '../formatting.js';
import { formatCountdown } from '../status.js';
import { formatWindowLabel } from '../windowLabels.js';
import { createDeadlineSnapshot, getChangeKind } from './changes.js';
import { getReminderNotificationId } from './ids.js';

const TEXTS = {
  ko: {
    changeTitles: {
      DEADLINE_CHANGED: '마감일이 변경됐어요',
      WITHDRAWN: '공고가 취소됐어요',
      REINSTATED: '공고가 다시 게시됐어요',
    },
    finalWindow: '최종 마감',
    withdrawal: '이 공고의 마감 알림도 취소했어요.',
    closed: '이미 마감됐어요',
    formatClosing: (dateTime) => `${dateTime}까지 접수`,
    formatDaysLeft: (dayCount) => (dayCount === 0 ? '오늘 마감이에요' : `${dayCount}일 남았어요`),
  },
  en: {
    changeTitles: {
      DEADLINE_CHANGED: 'Deadline changed',
      WITHDRAWN: 'Notice withdrawn',
      REINSTATED: 'Notice posted again',
    },
    finalWindow: 'Final deadline',
    withdrawal: 'Its reminders are cancelled.',
    closed: 'Already closed',
    formatClosing: (dateTime) => `Apply by ${dateTime}`,
    formatDaysLeft: (dayCount) => ['Closes today', '1 day left'][dayCount] ?? `${dayCount} days left`,
  },
};

/** Returns a line such as `특별공급: 1.18(월) 17:00까지 접수 · 3일 남았어요`. */
function describeDeadline({ notice, deadline, previousDeadline, locale, now }) {
  const texts = TEXTS[locale];
  const formatDeadline = (value) => formatDateTime(value, locale, toKoreaDate(now));
  const windowLabel = hasMultipleDeadlines(notice)
    ? `${formatWindowLabel(deadline.label, locale) ?? texts.finalWindow}: `
    : '';
  const dates = previousDeadline
    ? `${formatDeadline(previousDeadline)} → ${formatDeadline(deadline)}`
    : texts.formatClosing(formatDeadline(deadline));
  const daysLeft = hasDeadlinePassed(deadline, now) ? texts.closed : texts.formatDaysLeft(getDaysLeft(deadline, now));
  return `${windowLabel}${dates} · ${daysLeft}`;
}

/** `now` is the instant at which the user sees the notification; it must precede the deadline. */
export function createReminderNotification({ notice, windowId, offsetDays, locale, now }) {
  const deadline = getEffectiveDeadline(notice, windowId, now);
  return {
    id: getReminderNotificationId({ noticeId: notice.id, offsetDays, deadlineDate: deadline.date }),
    kind: 'REMINDER',
    noticeId: notice.id,
    title: `${formatCountdown(getDaysLeft(deadline, now))} · ${notice.title}`,
    body: describeDeadline({ notice, deadline, locale, now }),
  };
}

/** Returns the notification for a user who knows the deadline snapshot `known`, or null if nothing changed. */
export function createChangeNotification({ notice, windowId, known, locale, now }) {
  const kind = getChangeKind(known, createDeadlineSnapshot(notice, windowId, now), now);
  if (!kind) return null;
  const deadline = getEffectiveDeadline(notice, windowId, now);
  const previousDeadline = kind === 'DEADLINE_CHANGED' ? known : null;
  const detail =
    kind === 'WITHDRAWN'
      ? TEXTS[locale].withdrawal
      : describeDeadline({ notice, deadline, previousDeadline, locale, now });
  return {
    id: `change:${notice.id}:${Date.parse(notice.updatedAt)}`,
    kind,
    noticeId: notice.id,
    title: TEXTS[locale].changeTitles[kind],
    body: `${notice.title}\n${detail}`,
  };
}
