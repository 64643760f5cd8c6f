/* global jest */
// A fresh install whose user refuses the prompt. Tests override single functions.
export const Accuracy = { Low: 2 };
export const getForegroundPermissionsAsync = jest.fn(async () => ({ status: 'undetermined' }));
export const requestForegroundPermissionsAsync = jest.fn(async () => ({ status: 'denied' }));
export const getLastKnownPositionAsync = jest.fn(async () => null);
export const getCurrentPositionAsync = jest.fn(async () => {
  throw new Error('Location permission is not granted');
});
