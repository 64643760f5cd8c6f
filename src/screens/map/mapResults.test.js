import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { listMarkerLabels, openMap, pressButton, setDeviceLocation, SUWON_PIN } from '../../../test/jest/mapScreen';
import {
  BUSAN_POSITION,
  CLUSTERED_NOTICE,
  LATE_NOTICE,
  MULTI_SITE_NOTICE,
  NOWON_NOTICES,
  SUWON_NOTICE,
  UNLOCATED_BUSAN_NOTICES,
} from '../../../test/support/mapNotices';

jest.useFakeTimers();

const updateFilters = ({ stores }, filters) => act(async () => stores.filters.getState().updateFilters(filters));

beforeEach(() => setDeviceLocation('denied'));

describe('"Search this area"', () => {
  test.each([
    ['was withdrawn', { withdrawn: true }],
    ['was merged', { mergedIntoId: NOWON_NOTICES[0].id }],
    ['closed early', { applyEnd: '2027-01-06' }],
    ['lost its site', { sites: [] }],
  ])('removes an open notice that %s', async (_description, change) => {
    const app = await openMap();
    await updateFilters(app, { statuses: ['OPEN'] });
    expect(screen.getByText('List (3)')).toBeOnTheScreen();
    app.server.publish([{ ...SUWON_NOTICE, ...change }]);
    await pressButton('Search this area');
    expect(await screen.findByText('2 notices in this area')).toBeOnTheScreen();
    expect(listMarkerLabels()).toEqual(['Group of 2 notices']);
  });

  test('sends the programme, tenure, budget and size filters, and no sync while the cache is current', async () => {
    const app = await openMap();
    const filters = { types: ['HAPPY'], programs: ['PURCHASED'], tenures: ['RENTAL'], sizes: ['UP_TO_30'] };
    await updateFilters(app, { ...filters, maxDepositKrw: 50_000_000 });
    app.server.publish([{ ...LATE_NOTICE, depositMinKrw: 90_000_000 }]);
    app.server.requests.length = 0;
    await pressButton('Search this area');
    expect(await screen.findByText('3 notices in this area')).toBeOnTheScreen();
    expect(app.server.requests).toMatchObject([
      { params: { programs: 'PURCHASED', tenures: 'RENTAL', sizes: 'UP_TO_30', maxDepositKrw: '50000000' } },
    ]);
  });
});

test('a 503 keeps the map, and nothing says that the device is offline', async () => {
  const { server, stores } = await openMap();
  server.addFault({ statusCode: 503, code: 'UNAVAILABLE' });
  await act(() => stores.sync.getState().syncNow({ isForced: true }));
  await pressButton('Search this area');
  expect(await screen.findByText('Could not update: 5 downloaded notices in this area')).toBeOnTheScreen();
  expect(listMarkerLabels()).toContain(SUWON_PIN);
  expect(screen.queryByText(/offline|connection/i)).toBeNull();
});

test('an area without pins points to the matches under "No location"', async () => {
  setDeviceLocation('granted', BUSAN_POSITION);
  await updateFilters(await openMap({ notices: UNLOCATED_BUSAN_NOTICES }), { types: ['HAPPY'], regions: ['26'] });
  expect(screen.getByText('No pins here, but 2 notices are under “No location”')).toBeOnTheScreen();
  await pressButton('List (0)');
  await pressButton('Show those 2 notices');
  expect(screen.getAllByTestId('notice-card')).toHaveLength(2);
});

test('a cluster counts each notice once, like the list', async () => {
  await openMap({ notices: [CLUSTERED_NOTICE, ...NOWON_NOTICES] });
  expect(within(screen.getByTestId('map-marker')).getByText('3')).toBeOnTheScreen();
  expect(screen.getByText('List (3)')).toBeOnTheScreen();
});

test.each([
  ['a district', { regions: ['41'], districts: ['41:안산시'] }],
  ['a site name', { query: '초지' }],
])('filtering by %s pins and names only the matching site', async (_description, filters) => {
  await updateFilters(await openMap({ notices: [MULTI_SITE_NOTICE] }), filters);
  expect(listMarkerLabels()).toEqual([expect.stringContaining('안산시 단원구')]);
  await pressButton('List (1)');
  expect(screen.getByText('초지 3단지')).toBeOnTheScreen();
  expect(screen.queryByText(/김포시/)).toBeNull();
});

test.each([
  [{ isPostponed: true }, 'Postponed'],
  [{ applyStart: null }, 'Start unknown'],
])('the pin of a notice with %j reads "%s"', async (change, expectedText) => {
  await openMap({ notices: [{ ...SUWON_NOTICE, ...change }] });
  expect(within(screen.getByTestId('map-marker')).getByText(expectedText)).toBeOnTheScreen();
});

test('the list stays mounted under a notice, and the back button then closes it', async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  await openMap();
  await pressButton('List (5)');
  const list = screen.getByTestId('pin-list');
  expect(screen.queryByText('Search this area')).toBeNull();
  await act(async () => fireEvent.press(within(list).getByText(SUWON_NOTICE.title)));
  await screen.findByText('View original notice');
  await pressButton('Back');
  expect(screen.getByTestId('pin-list') === list).toBe(true);

  const [, handleBack] = addBackListener.mock.lastCall;
  await act(async () => expect(handleBack()).toBe(true));
  expect(screen.queryByTestId('pin-list')).toBeNull();
});
