// A notification is `{ id, kind, noticeId, title, body }`, whether the device schedules it or the server pushes it.
import { toKoreaDate } from '../dates.js';
import { getDaysLeft, hasDeadlinePassed, hasMultipleDeadlines } from '../deadlines.js';
import { formatDate, formatDateTime } from '../formatting.js';
import { formatCountdown } from '../status.js';
import { formatWindowLabel } from '../windowLabels.js';
import { detectChange } from './changes.js';
import { getReminderNotificationId } from './ids.js';
import { APPLICATION_KIND, getReminderDeadline } from './kinds.js';

const TEXTS = {
  ko: {
    changeTitles: {
      DEADLINE_CHANGED: '마감일이 변경됐어요',
      WITHDRAWN: '공고가 취소됐어요',
      HIDDEN: '이 공고의 안내를 중단해요',
      REINSTATED: '공고가 다시 게시됐어요',
      POSTPONED: '접수가 연기됐어요',
      RESCHEDULED: '새 일정이 나왔어요',
    },
    changeDetails: {
      WITHDRAWN: '이 공고의 마감 알림도 취소했어요.',
      HIDDEN: '마감 알림을 더 이상 보내지 않아요. 접수 여부와 일정은 기관의 원문에서 확인해 주세요.',
      POSTPONED: '날짜는 아직 정해지지 않았어요. 새 일정이 나오면 알려드릴게요.',
    },
    stageNames: { DOCUMENTS: '서류 제출', CONTRACT: '계약' },
    finalWindow: '최종 마감',
    unknownDate: '미정',
    closed: '이미 마감됐어요',
    formatApplication: (end) => `${end}까지 접수`,
    formatStage: (start, end) => (start ? `${start}부터 ${end}까지` : `${end}까지`),
    formatStageStart: (start) => `${start} 시작 · 마감일은 공고문에서 확인해 주세요`,
    formatDaysLeft: (dayCount) => (dayCount === 0 ? '오늘 마감이에요' : `${dayCount}일 남았어요`),
  },
  en: {
    changeTitles: {
      DEADLINE_CHANGED: 'Deadline changed',
      WITHDRAWN: 'Notice withdrawn',
      HIDDEN: 'Munpae no longer covers this notice',
      REINSTATED: 'Notice posted again',
      POSTPONED: 'Postponed, date to be announced',
      RESCHEDULED: 'New dates announced',
    },
    changeDetails: {
      WITHDRAWN: 'Its reminders are cancelled.',
      HIDDEN: 'Its reminders have stopped. It may still be open, so check the original notice.',
      POSTPONED: 'Its reminders resume when the new dates are published.',
    },
    stageNames: { DOCUMENTS: 'Documents', CONTRACT: 'Contract' },
    finalWindow: 'Final deadline',
    unknownDate: 'Not announced',
    closed: 'Already closed',
    formatApplication: (end) => `Apply by ${end}`,
    formatStage: (start, end) => (start ? `From ${start} until ${end}` : `Due by ${end}`),
    formatStageStart: (start) => `Starts ${start} · See the notice for the last day`,
    formatDaysLeft: (dayCount) => ['Closes today', '1 day left'][dayCount] ?? `${dayCount} days left`,
  },
};

function getDeadlineLabel({ notice, kind, current, locale }) {
  if (kind !== APPLICATION_KIND) return TEXTS[locale].stageNames[kind];
  if (!hasMultipleDeadlines(notice)) return null;
  return formatWindowLabel(current.label, locale) ?? TEXTS[locale].finalWindow;
}

/** `previous` is the deadline before a move, null if that was unknown, and undefined if nothing moved. */
function describeDates({ kind, previous, current, locale, now }) {
  const texts = TEXTS[locale];
  const today = toKoreaDate(now);
  const end = formatDateTime(current, locale, today);
  const move =
    previous !== undefined && `${previous ? formatDateTime(previous, locale, today) : texts.unknownDate} → ${end}`;
  if (current.isStart) return texts.formatStageStart(move || end);

  const isStartAhead = current.startDate > today && current.startDate < current.date;
  const period =
    kind === APPLICATION_KIND
      ? texts.formatApplication(end)
      : texts.formatStage(isStartAhead && formatDate(current.startDate, locale, today), end);
  const daysLeft = hasDeadlinePassed(current, now) ? texts.closed : texts.formatDaysLeft(getDaysLeft(current, now));
  return `${move || period} · ${daysLeft}`;
}

/** Returns a line such as `특별공급: 1.18(월) 17:00까지 접수 · 3일 남았어요`. */
const describeDeadline = (context) => [getDeadlineLabel(context), describeDates(context)].filter(Boolean).join(': ');

/** Takes a ReminderTarget. `now` is the instant at which the user sees the notification; it must precede the deadline. */
export function createReminderNotification({ offsetDays, locale, now, ...target }) {
  const { notice, kind = APPLICATION_KIND } = target;
  const deadline = getReminderDeadline(target, now);
  const countdown = [TEXTS[locale].stageNames[kind], formatCountdown(getDaysLeft(deadline, now))].filter(Boolean);
  return {
    id: getReminderNotificationId({ noticeId: notice.id, kind, offsetDays, deadlineDate: deadline.date }),
    kind: 'REMINDER',
    noticeId: notice.id,
    title: `${countdown.join(' ')} · ${notice.title}`,
    body: describeDeadline({ notice, kind, current: deadline, locale, now }),
  };
}

/** Takes a Subscription. Returns the notification for a user who has the deadline snapshot `known`, or null. */
export function createChangeNotification({ known, locale, now, ...subscription }) {
  const { notice } = subscription;
  const change = detectChange(subscription, known, now);
  if (!change) return null;
  const lines = change.moves.map((move) => describeDeadline({ ...move, notice, locale, now }));
  return {
    id: `change:${notice.id}:${Date.parse(notice.updatedAt)}`,
    kind: change.kind,
    noticeId: notice.id,
    title: TEXTS[locale].changeTitles[change.kind],
    body: [notice.title, TEXTS[locale].changeDetails[change.kind], ...lines].filter(Boolean).join('\n'),
  };
}
