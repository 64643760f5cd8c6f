import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/jest/renderApp';
import { createNotice } from '../../../test/support/notices';

jest.useFakeTimers();

const NOTICE = createNotice({ applyEnd: '2027-01-19' });

test('an unseen change of a notice that the server no longer lists is not dated 1970', async () => {
  const { stores } = await renderApp({ notices: [NOTICE], url: 'munpae://bookmarks' });
  await act(async () => {
    const { meta, noticesById, lastSyncAt, serverDate, applySync } = stores.notices.getState();
    stores.bookmarks.getState().addBookmark({ ...noticesById.get(NOTICE.id), applyEnd: '2027-01-15' });
    applySync({ meta, notices: [], cursor: lastSyncAt, serverDate, replacedNotices: noticesById });
  });
  await act(async () => fireEvent.press(screen.getByText(NOTICE.title)));
  const card = await screen.findByTestId('changes-card');
  expect(card).toHaveTextContent(/Jan 15.*Jan 19/);
  expect(card).not.toHaveTextContent(/1970/);
});
