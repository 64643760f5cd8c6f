/* global jest */
const values = new Map();

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;
export const getItemAsync = jest.fn(async (key) => values.get(key) ?? null);
export const setItemAsync = jest.fn(async (key, value) => values.set(key, value));
