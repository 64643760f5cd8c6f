import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, TextInput } from 'react-native';
import { renderApp } from '../../test/jest/renderApp';
import { createNotice } from '../../test/support/notices';

jest.useFakeTimers();

const notice = createNotice();
const notices = [notice, createNotice({ id: 'LH:1002', title: '부산 해오름 국민임대' })];

/** Returns what the screen reader has been given since the previous call. */
async function takeAnnouncements() {
  await act(() => jest.advanceTimersByTimeAsync(500));
  await act(() => jest.advanceTimersByTimeAsync(500));
  return AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.splice(0).map(([text]) => text);
}

test('the Calendar announces the month that repeated taps end on, and nothing at launch', async () => {
  await renderApp({ notices });
  expect(await takeAnnouncements()).toEqual([]);
  fireEvent.press(screen.getByRole('button', { name: 'Next month' }));
  fireEvent.press(screen.getByRole('button', { name: 'Next month' }));
  const announcements = await takeAnnouncements();
  expect(announcements[0]).toBe('March 2027');
  expect(announcements.join()).not.toMatch(/Feb/);
});

test('Browse announces each new result count, including none', async () => {
  await renderApp({ notices, url: 'munpae://browse' });
  await takeAnnouncements();
  fireEvent.changeText(screen.UNSAFE_getByType(TextInput), '해오름');
  expect(await takeAnnouncements()).toEqual(['1 notice']);
  fireEvent.changeText(screen.UNSAFE_getByType(TextInput), '없는 단지');
  expect(await takeAnnouncements()).toEqual(['0 notices']);
});

test('a banner is announced once, by the screen in front', async () => {
  const { server, stores } = await renderApp({ notices, url: `munpae://notices/${notice.id}` });
  await takeAnnouncements();
  server.isReachable = false;
  await act(() => stores.sync.getState().syncNow({ isForced: true }));
  expect(await takeAnnouncements()).toEqual([expect.stringMatching(/^Offline/)]);
});
