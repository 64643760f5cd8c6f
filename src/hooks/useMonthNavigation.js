import { addMonths, findNextEventDate, toMonth } from '@munpae/domain';
import { useCallback } from 'react';
import { getSelectedDate } from '../stores/calendarStore';
import { useStores } from './stores';

/** Returns `shiftMonth(monthStep)`. It selects today, else the month's first day with events, else its first day. */
export default function useMonthNavigation(today, eventsByDate) {
  const { calendar } = useStores();
  return useCallback(
    (monthStep) => {
      const state = calendar.getState();
      const month = toMonth(addMonths(getSelectedDate(state, today), monthStep));
      if (month === toMonth(today)) return state.selectDate(null);
      const eventDate = findNextEventDate(eventsByDate, `${month}-01`);
      state.selectDate(eventDate && toMonth(eventDate) === month ? eventDate : `${month}-01`);
    },
    [calendar, today, eventsByDate],
  );
}
