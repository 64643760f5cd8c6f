import { addMonths, toMonth } from '@munpae/domain';
import { createStore } from 'zustand/vanilla';

// A press that turns into a scroll selects nothing, and the platforms report that in different ways.
const PENDING_TIMEOUT_MS = 1500;

/** Holds the Calendar's selection outside React, so that a change renders only the components that show it. */
export function createCalendarStore() {
  let timeoutId;
  return createStore((set, get) => ({
    /** The selected day, whose month is the one shown. While it is null, the selection follows today. */
    chosenDate: null,
    /** The day that the press or swipe in progress would select. */
    pendingDate: null,
    /** The last month change: 1 for forward, -1 for back. */
    monthStep: 1,
    /** Whether the selected day takes the focus, because the control that selected it is gone. */
    shouldMoveFocus: false,

    selectDate(chosenDate, { monthStep = get().monthStep, shouldMoveFocus = false } = {}) {
      clearTimeout(timeoutId);
      set({ chosenDate, monthStep, shouldMoveFocus, pendingDate: null });
    },

    prepareDate(pendingDate) {
      clearTimeout(timeoutId);
      set({ pendingDate });
      timeoutId = setTimeout(() => set({ pendingDate: null }), PENDING_TIMEOUT_MS);
    },
  }));
}

export const getSelectedDate = ({ chosenDate }, today) => chosenDate ?? today;

export const getSelectedMonth = (state, today) => toMonth(getSelectedDate(state, today));

export const getShiftedMonth = (state, today, monthStep) =>
  toMonth(addMonths(getSelectedDate(state, today), monthStep));
