/* global jest */
export const getUptimeAsync = jest.fn(async () => 0);
