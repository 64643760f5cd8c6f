import { createHttpClient } from '../../src/services/api/httpClient.js';
import { createApi } from '../../src/services/api/index.js';
import { createCacheStorageService } from '../../src/services/cacheStorage.js';
import { createLogger } from '../../src/services/logger.js';
import { createFakeNotifications } from './fakeNotifications.js';
import { createMemoryStorage } from './memoryStorage.js';
import { NOW } from './notices.js';

const TEST_INSTALL_ID = '5b0e7d3c-1f4a-4c2e-9a67-0d8f3b6c2e11';

/** Returns a clock that moves only through `setTime` and `advanceTime`. */
export function createManualClock(timestamp = NOW) {
  return {
    now: () => timestamp,
    setTime: (newTimestamp) => (timestamp = newTimestamp),
    advanceTime: (durationMs) => (timestamp += durationMs),
  };
}

/** Returns the app's logger without its console output. Tests read it with `listEntries`. */
export const createSilentLogger = (clock) => createLogger({ clock }, () => {});

function createEmitter() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    /** Resolves when the work that the listeners return has finished. */
    emit: (value) => Promise.all([...listeners].map((listener) => listener(value))),
  };
}

function createFakeNetwork() {
  const { subscribe, emit } = createEmitter();
  return { subscribe, setConnected: emit };
}

function createFakeAppState(isActive = true) {
  const { subscribe, emit } = createEmitter();
  return { subscribe, isActive: () => isActive, setActive: (value) => emit((isActive = value)) };
}

/**
 * Returns the services that the stores need, without a platform. Requests go through the app's real HTTP client to
 * `overrides.config.apiUrl`. Tests drive the fakes with `clock.setTime`, `clock.advanceTime`, `appState.setActive`
 * and `network.setConnected`. To restart the app, create new stores over the same services.
 */
export function createTestServices(overrides = {}) {
  const services = {
    clock: createManualClock(),
    storage: createMemoryStorage(),
    identity: { getInstallId: async () => TEST_INSTALL_ID },
    network: createFakeNetwork(),
    appState: createFakeAppState(),
    locale: { getDeviceLocale: () => 'en' },
    pushGateway: { register: async () => null, onReceive: createEmitter().subscribe },
    ...overrides,
    config: { ...overrides.config },
  };
  services.logger ??= createSilentLogger(services.clock);
  services.cacheStorage ??= createCacheStorageService(services);
  services.notifications ??= createFakeNotifications({ clock: services.clock, permission: 'GRANTED' });
  services.httpClient ??= createHttpClient(services);
  services.api ??= createApi(services.httpClient);
  return services;
}
