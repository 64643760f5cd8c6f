import { useClockStore } from '../../hooks/stores';
import useCalendarEvents from '../../hooks/useCalendarEvents';
import useMonthNavigation from '../../hooks/useMonthNavigation';
import DayEventList from './DayEventList';
import MonthGrid from './MonthGrid';
import MonthSwipe from './MonthSwipe';
import MonthToolbar from './MonthToolbar';
import WeekdayRow from './WeekdayRow';

/** The month grid, with the selected day's events under it. */
export default function MonthAgenda() {
  const today = useClockStore((state) => state.today);
  const eventsByDate = useCalendarEvents();
  const shiftMonth = useMonthNavigation(today, eventsByDate);
  return (
    <DayEventList today={today} eventsByDate={eventsByDate}>
      <MonthToolbar today={today} onShiftMonth={shiftMonth} />
      <MonthSwipe onShiftMonth={shiftMonth}>
        <WeekdayRow />
        <MonthGrid today={today} eventsByDate={eventsByDate} />
      </MonthSwipe>
    </DayEventList>
  );
}
