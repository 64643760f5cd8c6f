import { toMonth } from '@munpae/domain';
import { useClockStore } from '../../hooks/stores';
import useCalendarEvents from '../../hooks/useCalendarEvents';
import useSelectedDate from '../../hooks/useSelectedDate';
import DayEventList from './DayEventList';
import MonthGrid from './MonthGrid';
import MonthToolbar from './MonthToolbar';

/** The month grid, with the selected day's events under it. */
export default function MonthAgenda() {
  const today = useClockStore((state) => state.today);
  const eventsByDate = useCalendarEvents();
  const { selectedDate, selectDate, shiftMonth, showToday } = useSelectedDate(today, eventsByDate);
  const month = toMonth(selectedDate);
  return (
    <DayEventList date={selectedDate} today={today} eventsByDate={eventsByDate} onSelectDate={selectDate}>
      <MonthToolbar month={month} onShiftMonth={shiftMonth} onShowToday={showToday} />
      <MonthGrid
        month={month}
        today={today}
        selectedDate={selectedDate}
        eventsByDate={eventsByDate}
        onSelectDate={selectDate}
        onShiftMonth={shiftMonth}
      />
    </DayEventList>
  );
}
