import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { AccessibilityInfo, FlatList, ScrollView, View } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { renderApp } from '../../../test/jest/renderApp';
import { createNotice, TODAY } from '../../../test/support/notices';

jest.useFakeTimers();

const NOTICE = createNotice({ applyEnd: TODAY });

test('the first launch shows the current month without requesting a permission', async () => {
  await renderApp({ notices: [NOTICE] });
  expect(await screen.findByText('January 2027')).toBeOnTheScreen();
  expect(screen.getByLabelText('Thursday, January 7, Today, 1 closing')).toBeSelected();
  expect(screen.getByText(NOTICE.title)).toBeOnTheScreen();
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('a swipe to the left shows the next month', async () => {
  await renderApp({ notices: [NOTICE] });
  await screen.findByText('January 2027');
  act(() => fireGestureHandler(getByGestureTestId('month-swipe'), [{ state: State.END, translationX: -120 }]));
  expect(screen.getByText('February 2027')).toBeOnTheScreen();
});

test('pull-to-refresh is throttled for 60 seconds, then fetches changes', async () => {
  const { services, server } = await renderApp({ notices: [NOTICE] });
  server.publish([createNotice({ id: 'GH:2', title: '하남 행복주택', applyEnd: TODAY })]);
  const pullToRefresh = () => act(async () => fireEvent(screen.getByTestId('agenda'), 'refresh'));

  await pullToRefresh();
  expect(await screen.findByText(/^Just updated/)).toBeOnTheScreen();
  expect(screen.queryByText('하남 행복주택')).toBeNull();

  services.clock.advanceTime(60_000);
  await pullToRefresh();
  expect(await screen.findByText('하남 행복주택')).toBeOnTheScreen();
});

test('the screen reader follows a day of an adjacent month, and only that', async () => {
  await renderApp({ notices: [NOTICE] });
  const focusedLabels = [];
  AccessibilityInfo.sendAccessibilityEvent.mockImplementation(({ props }) =>
    focusedLabels.push(props.accessibilityLabel),
  );
  for (const label of [/^Friday, January 8/, /^Wednesday, February 3/, 'Next month']) {
    fireEvent.press(await screen.findByLabelText(label));
  }
  expect(screen.getByText('March 2027')).toBeVisible();
  expect(focusedLabels).toEqual(['Wednesday, February 3, no events']);
});

const fireLayout = (element, layout) => fireEvent(element, 'layout', { nativeEvent: { layout } });

test('a day tap scrolls its first row into view, and a month arrow does not scroll', async () => {
  await renderApp({ notices: [NOTICE] });
  const scrollToOffset = jest.spyOn(screen.UNSAFE_getByType(FlatList).instance, 'scrollToOffset');
  const { measureLayout } = screen.UNSAFE_getAllByType(View)[0].instance;
  measureLayout.mockImplementation((_ancestor, onMeasure) => onMeasure(0, 480, 330, 150));
  fireLayout(screen.getByTestId('agenda'), { width: 360, height: 500 });

  fireEvent.press(screen.getByLabelText('Next month'));
  expect(scrollToOffset).not.toHaveBeenCalled();
  fireEvent.press(screen.getByLabelText(/^Wednesday, February 10/));
  expect(scrollToOffset.mock.calls).toEqual([[{ offset: 138 }]]);
  measureLayout.mockReset();
});

test('a selected type chip is scrolled into view when it is laid out', async () => {
  const { stores } = await renderApp({ notices: [NOTICE] });
  await act(async () => stores.filters.getState().toggleFilter('types', 'OTHER_RENTAL'));
  fireLayout(screen.getByRole('checkbox', { checked: true }), { x: 800, width: 100 });
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ x: 712, animated: false });
});

test("an applied notice shows its stages whatever the filters, and no deadline of the user's", async () => {
  const notice = createNotice({ applyEnd: '2027-01-12', shortlistAt: '2027-01-20', documentEnd: '2027-01-26' });
  const { stores } = await renderApp({ notices: [notice] });
  await act(async () => stores.bookmarks.getState().addBookmark(notice));
  expect(screen.getByLabelText('Tuesday, January 12, 1 closing for you, Bookmarked')).toBeOnTheScreen();

  await act(async () => stores.bookmarks.getState().updateBookmark(notice.id, { isApplied: true }));
  expect(screen.queryByLabelText(/closing for you/)).toBeNull();
  await act(async () => stores.filters.getState().toggleFilter('types', 'PUBLIC_SALE'));
  expect(screen.getByLabelText('Tuesday, January 12, no events')).toBeOnTheScreen();
  expect(screen.getByLabelText(/January 20, 1 announcing a shortlist/)).toBeOnTheScreen();
  fireEvent.press(screen.getByLabelText(/January 26, 1 with documents due/));
  expect(screen.getByText('Documents due')).toBeOnTheScreen();
});

test('touches are blocked for the duration of a double tap after a sheet closes', async () => {
  await renderApp({ notices: [NOTICE] });
  fireEvent.press(screen.getByLabelText('Filters'));
  await act(async () => fireEvent.press(screen.getByText(/^Apply ·/)));
  expect(screen.getByTestId('touch-blocker')).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(350));
  expect(screen.queryByTestId('touch-blocker')).toBeNull();
});
