// A document's `pages` gives the first page of each fact. A value of a list that is on another page has its own key.

export const getValuePageKey = (fact, value) => `${fact}.${value}`;

/** Returns the fact or field to which a key of `pages` belongs. */
export const getPageKeyFact = (key) => key.split('.')[0];
