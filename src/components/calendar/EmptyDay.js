import { findNextEventDate, formatDate } from '@munpae/domain';
import { useStores } from '../../hooks/stores';
import useHasNotices from '../../hooks/useHasNotices';
import useI18n from '../../hooks/useI18n';
import StatePanel from '../common/StatePanel';
import NoMatchesPanel from '../notices/NoMatchesPanel';
import NoticeListState from '../notices/NoticeListState';

/** Explains why the selected day has no events, and offers the next day that has some. */
export default function EmptyDay({ date, today, eventsByDate }) {
  const { t, locale } = useI18n();
  const { selectDate } = useStores().calendar.getState();
  const hasNotices = useHasNotices();
  if (!hasNotices) return <NoticeListState />;
  if (eventsByDate.size === 0) return <NoMatchesPanel />;
  const nextDate = findNextEventDate(eventsByDate, date);
  return (
    <StatePanel
      icon="calendar-clear-outline"
      title={t('calendar.emptyDay')}
      message={nextDate ? null : t('calendar.noLaterEvents')}
      actionLabel={nextDate && t('calendar.showNextDay', { date: formatDate(nextDate, locale, today) })}
      onAction={nextDate && (() => selectDate(nextDate))}
    />
  );
}
