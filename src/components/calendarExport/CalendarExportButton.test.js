import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import ICAL from 'ical.js';
import { Platform } from 'react-native';
import { renderApp } from '../../../test/jest/renderApp';
import { createMultiWindowNotice, createNotice } from '../../../test/support/notices';

jest.useFakeTimers();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

// The package's mock lacks this Android property.
Object.defineProperty(File.prototype, 'contentUri', {
  get() {
    return this.uri.replace('file:', 'content:');
  },
});

const isAndroid = Platform.OS === 'android';
const shareFile = isAndroid ? startActivityAsync : shareAsync;
const NOTICES = [createNotice(), createMultiWindowNotice()];
const cryptoDescriptor = Object.getOwnPropertyDescriptor(globalThis, 'crypto');

// Hermes has no global `crypto`.
beforeEach(() => {
  shareFile.mockReset();
  delete globalThis.crypto;
});
afterEach(() => Object.defineProperty(globalThis, 'crypto', cryptoDescriptor));

async function exportDeadlines(buttonName) {
  fireEvent.press(await screen.findByRole('button', { name: buttonName }));
  await waitFor(() => expect(screen.getByRole('button', { name: buttonName })).toBeEnabled());
  const [uri, intent] = shareFile.mock.lastCall;
  const file = new File(isAndroid ? intent.data.replace('content:', 'file:') : uri);
  const calendar = new ICAL.Component(ICAL.parse(await file.text()));
  const events = calendar.getAllSubcomponents('vevent').map((component) => new ICAL.Event(component));
  return events.filter(({ uid }) => uid.includes('APPLY_END')).map(({ endDate }) => endDate.toString());
}

test('shares one notice as a calendar file, and again after a failure', async () => {
  await renderApp({ notices: NOTICES, url: 'munpae://notices/LH:1001' });
  await screen.findByTestId('notice-hero');
  shareFile.mockRejectedValueOnce(new Error('No app can open the file'));
  await exportDeadlines('Add to calendar');
  expect(await screen.findByText('The calendar file could not be exported. Try again.')).toBeOnTheScreen();

  expect(await exportDeadlines('Add to calendar')).toEqual(['2027-01-17T08:00:00Z']);
  await waitFor(() => expect(screen.queryByText(/^For Apple Calendar/) === null).toBe(isAndroid));
  expect(shareFile.mock.lastCall).toEqual(
    isAndroid
      ? [
          'android.intent.action.VIEW',
          { data: expect.stringMatching(/^content:.*\.ics$/), type: 'text/calendar', flags: 1 },
        ]
      : [
          expect.stringMatching(/^file:.*\/munpae-LH-1001\.ics$/),
          { mimeType: 'text/calendar', UTI: 'com.apple.ical.ics' },
        ],
  );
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
