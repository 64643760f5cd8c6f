import { createConfig } from '../config';
import { createApi } from './api';
import { createHttpClient } from './api/httpClient';
import { createAppStateService } from './appState';
import { createCacheStorageService } from './cacheStorage';
import { createCalendarExportService } from './calendarExport';
import { createIdentityService } from './identity';
import { createLinkService } from './links';
import { createLocaleService } from './locale';
import { createLocationService } from './location';
import { createNetworkService } from './network';
import { createNotificationService } from './notifications';
import { createPushGateway } from './pushGateway';
import { createSharingService } from './sharing';
import { createStorageService } from './storage';

// Each factory receives the services above it.
const SERVICE_FACTORIES = {
  clock: () => ({ now: () => Date.now() }),
  storage: createStorageService,
  cacheStorage: createCacheStorageService,
  identity: createIdentityService,
  httpClient: createHttpClient,
  api: ({ httpClient }) => createApi(httpClient),
  network: createNetworkService,
  appState: createAppStateService,
  locale: createLocaleService,
  links: createLinkService,
  sharing: createSharingService,
  location: createLocationService,
  notifications: createNotificationService,
  pushGateway: createPushGateway,
  calendarExport: createCalendarExportService,
};

/** Creates the platform services. `overrides.config` is merged over the defaults; any other key replaces a service. */
export function createServices(overrides = {}) {
  const services = { config: { ...createConfig(), ...overrides.config } };
  for (const [name, createService] of Object.entries(SERVICE_FACTORIES)) {
    services[name] = overrides[name] ?? createService(services);
  }
  return services;
}
