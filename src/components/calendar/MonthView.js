import useMonthNavigation from '../../hooks/useMonthNavigation';
import MonthGrid from './MonthGrid';
import MonthSwipe from './MonthSwipe';
import MonthToolbar from './MonthToolbar';
import WeekdayRow from './WeekdayRow';

export default function MonthView({ today, eventsByDate }) {
  const shiftMonth = useMonthNavigation(today, eventsByDate);
  return (
    <>
      <MonthToolbar today={today} onShiftMonth={shiftMonth} />
      <MonthSwipe onShiftMonth={shiftMonth}>
        <WeekdayRow />
        <MonthGrid today={today} eventsByDate={eventsByDate} />
      </MonthSwipe>
    </>
  );
}
