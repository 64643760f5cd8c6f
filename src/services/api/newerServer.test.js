import { act, screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/jest/renderApp';
import { createNotice, createWindow, TODAY } from '../../../test/support/notices';

jest.useFakeTimers();

const notice = createNotice({
  id: 'SH:1',
  applyEnd: TODAY,
  tenure: 'NEW',
  regionCode: '99',
  regionCodes: ['99'],
  sites: [{ regionCode: '99', district: '새구', lat: 37.5, lng: 127 }],
  applicantGroups: ['NEW'],
  applicationWindows: [createWindow('new', '신규 공급', TODAY, TODAY, { applicantGroups: ['NEW'], endTime: '5pm' })],
  dateChanges: [{ field: 'newField', previous: 1, current: 2 }],
});
const ruleSets = [{ effectiveFrom: '2026-01-01', effectiveUntil: '2027-12-31', newFormat: {} }];

test.each([
  // The window, whose closing time is unreadable, and the final deadline at 17:00 are separate Calendar events.
  ['', 2],
  ['browse', 1],
  ['bookmarks', 1],
  ['notices/SH:1', 1],
])('/%s shows a notice that has unknown values', async (path, titleCount) => {
  const { stores } = await renderApp({ notices: [notice], ruleSets, url: `munpae://${path}` });
  await act(async () => {
    stores.profile.getState().saveProfile({ birthDate: '1998-03-05' });
    stores.bookmarks.getState().addBookmark(notice);
  });
  expect(screen.getAllByText(notice.title)).toHaveLength(titleCount);
  expect(screen.queryByText(/undefined|NaN|NEW|source\.SH/)).toBeNull();
});
