import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/jest/renderApp';
import { createNotice } from '../../../test/support/notices';

jest.useFakeTimers();

const { mockDevice, requestPermissionsAsync } = require('expo-notifications');

const NOTICE = createNotice({
  applyStart: '2026-12-29',
  applyEnd: '2026-12-31',
  shortlistAt: '2027-01-07',
  documentEnd: '2027-01-12',
  resultsUrl: 'https://notices.example/results',
});

const listScheduledTitles = () => [...mockDevice.scheduledById.values()].map(({ content }) => content.title);

async function applyToNotice() {
  const app = await renderApp({ notices: [NOTICE], url: `munpae://notices/${NOTICE.id}` });
  async function fireAndSettle(...event) {
    await act(async () => fireEvent(...event));
    await act(() => app.stores.reminders.getState().syncReminders());
  }
  await fireAndSettle(await screen.findByLabelText('I applied'), 'valueChange', true);
  return { ...app, fireAndSettle };
}

test('"I applied" asks for permission and schedules reminders, until the switch or the result ends them', async () => {
  const { services, fireAndSettle } = await applyToNotice();
  const expectedTitles = ['D-3', 'D-1'].map((countdown) => `Documents ${countdown} · ${NOTICE.title}`);
  expect(requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Documents: Reminds you on Sat, Jan 9 and Mon, Jan 11 at 09:00')).toBeOnTheScreen();
  for (const isOn of [false, true]) {
    await fireAndSettle(screen.getByLabelText('Document and contract reminders'), 'valueChange', isOn);
    expect(listScheduledTitles()).toEqual(isOn ? expectedTitles : []);
  }

  const openExternalUrl = jest.spyOn(services.links, 'openExternalUrl').mockResolvedValue(true);
  await fireAndSettle(screen.getByText('Check the results'), 'press');
  expect(openExternalUrl).toHaveBeenCalledWith(NOTICE.resultsUrl);
  await fireAndSettle(screen.getByText('Not selected'), 'press');
  expect(listScheduledTitles()).toEqual([]);
});

test('after "I applied" the hero has the date that its D-n counts to, not the application period', async () => {
  await applyToNotice();
  const hero = screen.getByTestId('notice-hero');
  expect(hero).toHaveTextContent(/Shortlist D-Day.*Applied · Shortlist today/);
  expect(hero).not.toHaveTextContent(/Dec 31/);
});

test('"I applied" is kept when the permission is refused, and only its card says so', async () => {
  mockDevice.isPromptAccepted = false;
  const { stores } = await applyToNotice();
  expect(stores.bookmarks.getState().bookmarksById[NOTICE.id].isApplied).toBe(true);
  expect(screen.getAllByText('Notifications are off. Open Settings')).toHaveLength(1);
  expect(listScheduledTitles()).toEqual([]);
});
