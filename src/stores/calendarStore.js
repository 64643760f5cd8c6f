import { createStore } from 'zustand/vanilla';

export const createCalendarStore = () =>
  createStore((set) => ({
    /**
     * `date` is the selected day, whose month is the one shown; while it is null, the selection follows today.
     * `shouldMoveFocus` gives that day the focus, and `shouldScroll` brings its first row into view.
     */
    selection: { date: null },

    selectDate: (date, options) => set({ selection: { date, ...options } }),
  }));

export const getSelectedDate = ({ selection }, today) => selection.date ?? today;
