/* global jest */
export const setStringAsync = jest.fn(async () => true);
