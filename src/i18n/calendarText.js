// Text for Calendar events. Each function takes the `{ t, locale }` of `useI18n` first.
import { countEventKinds, hasMultipleDeadlines } from '@munpae/domain';

/** Returns the number of events of each kind, such as `['마감 12', '시작 3']`. */
export const formatEventCounts = ({ t }, events) =>
  countEventKinds(events).map(({ kind, count }) => t(`calendar.eventCount.${kind}`, { count }));

function getEventKey({ date, kind, notice, time, isSingleDay }) {
  if (kind !== 'APPLY_END') return kind;
  if (isSingleDay) return 'SINGLE_DAY';
  const isFinal = date === notice.applyEnd && time === (notice.applyEndTime ?? null) && hasMultipleDeadlines(notice);
  return isFinal ? 'FINAL_DEADLINE' : kind;
}

/** Says what happens, with the closing time where one is known. */
export const formatEventKind = ({ t }, event) =>
  t(`calendar.event.${getEventKey(event)}`, event.time ? { time: event.time, context: 'timed' } : undefined);
