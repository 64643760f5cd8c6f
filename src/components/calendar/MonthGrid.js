import { useCalendarStore } from '../../hooks/stores';
import { getSelectedMonth } from '../../stores/calendarStore';
import WeekRows from './WeekRows';

export default function MonthGrid({ today, eventsByDate }) {
  const month = useCalendarStore((state) => getSelectedMonth(state, today));
  return <WeekRows month={month} today={today} eventsByDate={eventsByDate} />;
}
