import { listDayEvents } from '@munpae/domain';
import { memo } from 'react';
import { useCalendarStore } from '../../hooks/stores';
import { getSelectedDate } from '../../stores/calendarStore';
import DoubleBuffer from '../common/DoubleBuffer';
import EventRow from './EventRow';

/** How many rows fit under the month view. */
export const LEADING_ROW_COUNT = 3;

/** The selected day's first events. */
function LeadingEventRows({ today, eventsByDate }) {
  const selectedDate = useCalendarStore((state) => getSelectedDate(state, today));
  const pendingDate = useCalendarStore((state) => state.pendingDate);
  const renderRows = (date) =>
    listDayEvents(eventsByDate, date)
      .slice(0, LEADING_ROW_COUNT)
      .map((event, index) => <EventRow key={index} event={event} today={today} />);
  return <DoubleBuffer value={selectedDate} pendingValue={pendingDate} renderValue={renderRows} />;
}

export default memo(LeadingEventRows);
