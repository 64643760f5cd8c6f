/* global jest */
export const defineTask = jest.fn();
