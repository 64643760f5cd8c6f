import { useClockStore } from '../../hooks/stores';
import useCalendarEvents from '../../hooks/useCalendarEvents';
import DayEventList from './DayEventList';
import MonthView from './MonthView';

/** The month grid, with the selected day's events under it. */
export default function MonthAgenda() {
  const today = useClockStore((state) => state.today);
  const calendarEvents = useCalendarEvents();
  return (
    <DayEventList today={today} {...calendarEvents}>
      <MonthView today={today} eventsByDate={calendarEvents.eventsByDate} />
    </DayEventList>
  );
}
