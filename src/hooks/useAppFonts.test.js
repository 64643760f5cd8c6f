import { renderHook } from '@testing-library/react-native';
import useAppFonts from './useAppFonts';

const mockError = new Error('The font file is missing');
jest.mock('expo-font', () => ({ useFonts: () => [false, mockError] }));

test('a font that fails to load is logged, and does not block the launch', () => {
  const logger = { logError: jest.fn() };
  expect(renderHook(() => useAppFonts(logger)).result.current).toBe(true);
  expect(logger.logError.mock.calls).toEqual([['Loading a font failed', mockError]]);
});
