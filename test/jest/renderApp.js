import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, waitFor } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { AppState, Linking } from 'react-native';
import App from '../../src/App';
import { createServices } from '../../src/services';
import { getStores } from '../../src/stores';
import { createManualClock, createSilentLogger } from '../support/appServices';
import { connectInMemoryApi } from '../support/inMemoryServer';

const appStateListeners = new Set();

beforeEach(async () => {
  await AsyncStorage.clear();
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

/** Moves the app to `active`, `inactive` or `background`. */
export const setAppState = (state) =>
  act(async () => {
    AppState.currentState = state;
    appStateListeners.forEach((listener) => listener(state));
  });

/**
 * Returns `{ services, stores, server }`: the real platform services over mocked native modules, with a manual clock
 * at NOW and the in-memory API. `services` holds overrides for `createServices`, and `apiOptions` go to
 * `createInMemoryApi`. `prepareServer(server)` runs before the first request.
 */
export function createNativeApp({
  notices,
  ruleSets = [],
  apiOptions,
  prepareServer,
  isReachable = true,
  services: overrides,
  locale = 'en',
} = {}) {
  getLocales.mockReturnValue([{ languageCode: locale }]);
  const clock = overrides?.clock ?? createManualClock();
  const services = createServices({
    clock,
    logger: createSilentLogger(clock),
    ...overrides,
    config: { apiUrl: 'https://api.munpae.test', ...overrides?.config },
  });
  const api = globalThis.createInMemoryApi({ clock, ruleSets, ...apiOptions });
  const server = Object.assign(connectInMemoryApi(api, services.httpClient, notices), { isReachable });
  prepareServer?.(server);
  return { services, stores: getStores(services), server };
}

/**
 * Renders the whole app, launched by the link `url` if one is given, and resolves after its first sync.
 * Takes and returns what `createNativeApp` does. Storage lasts for one test, so a second call is a restart.
 */
export async function renderApp({ url = null, ...options } = {}) {
  const app = createNativeApp(options);
  Linking.getInitialURL.mockResolvedValue(url);
  render(<App services={app.services} />);
  await act(app.server.waitForIdle);
  await waitFor(() => expect(app.stores.sync.getState().isSyncing).toBe(false), { timeout: 30_000 });
  await act(() => app.stores.reminders.getState().syncReminders());
  return app;
}
