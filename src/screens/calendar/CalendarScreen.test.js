import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { AccessibilityInfo } from 'react-native';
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
