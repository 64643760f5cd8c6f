import { listDayEvents } from '@munpae/domain';
import { memo } from 'react';
import { useCalendarStore } from '../../hooks/stores';
import { getSelectedDate } from '../../stores/calendarStore';
import DoubleBuffer from '../common/DoubleBuffer';
import EventRow from './EventRow';

/** The selected day's event at `index`, if it has one. */
function EventSlot({ index, today, eventsByDate }) {
  const selectedEvent = useCalendarStore((state) => listDayEvents(eventsByDate, getSelectedDate(state, today))[index]);
  const pendingEvent = useCalendarStore((state) => listDayEvents(eventsByDate, state.pendingDate)[index]);
  if (!selectedEvent) return null;
  return (
    <DoubleBuffer
      value={selectedEvent}
      pendingValue={pendingEvent}
      renderValue={(event) => <EventRow event={event} today={today} />}
    />
  );
}

export default memo(EventSlot);
