import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/jest/renderApp';
import { createMultiWindowNotice, createNotice } from '../../../test/support/notices';

jest.useFakeTimers();

const SALE = createMultiWindowNotice();

const pressElement = (element) => act(async () => fireEvent.press(element));

test('a notice found through search and filters is bookmarked, swiped away and restored', async () => {
  const { stores } = await renderApp({ notices: [createNotice(), SALE], url: 'munpae://browse' });
  fireEvent.changeText(await screen.findByLabelText('Search by title or complex name'), 'ㅅㄴ');
  await pressElement(screen.getByLabelText('Filters'));
  await pressElement(screen.getByText('Gyeonggi'));
  await pressElement(screen.getByText('Apply · 1 notice'));
  await pressElement(screen.getByLabelText(`Bookmark: ${SALE.title}`));
  const { bookmarksById } = stores.bookmarks.getState();
  expect(bookmarksById[SALE.id]).toMatchObject({ windowId: null, offsets: [] });

  await pressElement(screen.getByLabelText('Bookmarks'));
  await act(async () => fireEvent(screen.getByTestId('notice-card'), 'swipeableOpen'));
  expect(screen.getByText('No saved notices yet. Tap the bookmark on any notice.')).toBeOnTheScreen();
  await pressElement(screen.getByText('Undo'));
  expect(stores.bookmarks.getState().bookmarksById).toEqual(bookmarksById);
});
