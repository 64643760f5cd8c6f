import { toMonth } from '@munpae/domain';
import { createStore } from 'zustand/vanilla';

export const createCalendarStore = () =>
  createStore((set) => ({
    /** The selected day, whose month is the one shown. While it is null, the selection follows today. */
    chosenDate: null,
    /** Whether the selected day takes the focus, because the control that selected it is gone. */
    shouldMoveFocus: false,

    selectDate: (chosenDate, { shouldMoveFocus = false } = {}) => set({ chosenDate, shouldMoveFocus }),
  }));

export const getSelectedDate = ({ chosenDate }, today) => chosenDate ?? today;

export const getSelectedMonth = (state, today) => toMonth(getSelectedDate(state, today));
