import { addMonths, findNextEventDate, toMonth } from '@munpae/domain';
import { useCallback, useState } from 'react';

/** Returns null (today) for the current month, otherwise the month's first day with events, or its first day. */
function getInitialDate(month, today, eventsByDate) {
  if (month === toMonth(today)) return null;
  const eventDate = findNextEventDate(eventsByDate, `${month}-01`);
  return eventDate && toMonth(eventDate) === month ? eventDate : `${month}-01`;
}

/** Holds the Calendar's selected day, whose month is the one shown. Until the user chooses, it follows `today`. */
export default function useSelectedDate(today, eventsByDate) {
  const [chosenDate, setChosenDate] = useState(null);
  const showToday = useCallback(() => setChosenDate(null), []);
  const shiftMonth = useCallback(
    (monthCount) =>
      setChosenDate((date) => getInitialDate(toMonth(addMonths(date ?? today, monthCount)), today, eventsByDate)),
    [today, eventsByDate],
  );
  return { selectedDate: chosenDate ?? today, selectDate: setChosenDate, shiftMonth, showToday };
}
