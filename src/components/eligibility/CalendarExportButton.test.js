import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import ICAL from 'ical.js';
import { renderApp } from '../../../test/jest/renderApp';
import { createMultiWindowNotice, createNotice } from '../../../test/support/notices';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const NOTICES = [createNotice(), createMultiWindowNotice()];
const cryptoDescriptor = Object.getOwnPropertyDescriptor(globalThis, 'crypto');

// Hermes has no global `crypto`.
beforeEach(() => {
  shareAsync.mockReset();
  delete globalThis.crypto;
});
afterEach(() => Object.defineProperty(globalThis, 'crypto', cryptoDescriptor));

async function exportDeadlines(buttonName) {
  fireEvent.press(await screen.findByRole('button', { name: buttonName }));
  await waitFor(() => expect(screen.getByRole('button', { name: buttonName })).toBeEnabled());
  const calendar = new ICAL.Component(ICAL.parse(await new File(shareAsync.mock.lastCall[0]).text()));
  const events = calendar.getAllSubcomponents('vevent').map((component) => new ICAL.Event(component));
  return events.filter(({ uid }) => uid.includes('APPLY_END')).map(({ endDate }) => endDate.toString());
}

test('shares one notice as a calendar file, and again after a failure', async () => {
  await renderApp({ notices: NOTICES, url: 'munpae://notices/LH:1001' });
  shareAsync.mockRejectedValueOnce(new Error('Another share request is being processed'));
  await exportDeadlines('Add dates to my calendar');
  expect(await screen.findByText('The calendar file could not be exported. Try again.')).toBeOnTheScreen();

  expect(await exportDeadlines('Add dates to my calendar')).toEqual(['2027-01-17T08:00:00Z']);
  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/^file:.*\/munpae-LH-1001\.ics$/), {
    mimeType: 'text/calendar',
    UTI: 'com.apple.ical.ics',
  });
});

test("shares all bookmarks with each one's own window", async () => {
  const { stores } = await renderApp({ notices: NOTICES, url: 'munpae://bookmarks' });
  await act(async () => {
    stores.bookmarks.getState().addBookmark(NOTICES[0]);
    stores.bookmarks.getState().addBookmark(NOTICES[1], { windowId: 'general' });
  });
  const deadlines = await exportDeadlines('Export bookmarks to my calendar');
  expect(deadlines.sort()).toEqual(['2027-01-17T08:00:00Z', '2027-01-20T08:00:00Z']);
});
