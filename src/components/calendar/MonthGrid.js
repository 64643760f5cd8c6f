import { toMonth } from '@munpae/domain';
import { useDeferredValue } from 'react';
import { useCalendarStore } from '../../hooks/stores';
import { getSelectedMonth, getShiftedMonth } from '../../stores/calendarStore';
import DoubleBuffer from '../common/DoubleBuffer';
import WeekRows from './WeekRows';

/** Returns null for a day of the selected month, so that pressing one does not render the grid. */
function getPendingMonth(state, today) {
  const month = state.pendingDate && toMonth(state.pendingDate);
  return month === getSelectedMonth(state, today) ? null : month;
}

/** The selected month's days. The month that follows in the user's direction is rendered ahead. */
export default function MonthGrid({ today, eventsByDate }) {
  const selectedMonth = useCalendarStore((state) => getSelectedMonth(state, today));
  const pendingMonth = useCalendarStore((state) => getPendingMonth(state, today));
  const followingMonth = useCalendarStore((state) => getShiftedMonth(state, today, state.monthStep));
  return (
    <DoubleBuffer
      value={selectedMonth}
      pendingValue={pendingMonth}
      predictedValue={useDeferredValue(followingMonth, null)}
      renderValue={(month) => <WeekRows month={month} today={today} eventsByDate={eventsByDate} />}
    />
  );
}
