/* global jest */
export const getLocales = jest.fn(() => [{ languageCode: 'en' }]);
