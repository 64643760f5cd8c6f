import { findNextEventDate, toMonth } from '@munpae/domain';
import { useMemo } from 'react';
import { getShiftedMonth } from '../stores/calendarStore';
import { useStores } from './stores';

/** Returns `shiftMonth(monthStep)`, and `prepareMonth(monthStep)` for when the gesture that leads to it begins. */
export default function useMonthNavigation(today, eventsByDate) {
  const { calendar } = useStores();
  return useMemo(() => {
    const { selectDate, prepareDate } = calendar.getState();

    /** Returns null (today) for the current month, otherwise the month's first day with events, or its first day. */
    function getShiftedDate(monthStep) {
      const month = getShiftedMonth(calendar.getState(), today, monthStep);
      if (month === toMonth(today)) return null;
      const eventDate = findNextEventDate(eventsByDate, `${month}-01`);
      return eventDate && toMonth(eventDate) === month ? eventDate : `${month}-01`;
    }

    return {
      shiftMonth: (monthStep) => selectDate(getShiftedDate(monthStep), { monthStep }),
      prepareMonth: (monthStep) => prepareDate(getShiftedDate(monthStep) ?? today),
    };
  }, [calendar, today, eventsByDate]);
}
