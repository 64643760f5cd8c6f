/** Calls `listener` when any of a store's `fields` changes. Returns a function that unsubscribes. */
export const watchFields = (store, fields, listener) =>
  store.subscribe((state, previous) => fields.some((field) => state[field] !== previous[field]) && listener());
