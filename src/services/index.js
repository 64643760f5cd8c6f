import { createConfig } from '../config';
import { createApi } from './api';
import { createHttpClient } from './api/httpClient';
import { createAppStateService } from './appState';
import { createBackgroundTaskService } from './backgroundTasks';
import { createCacheStorageService } from './cacheStorage';
import { createCalendarExportService } from './calendarExport';
import { createClipboardService } from './clipboard';
import { createIdentityService } from './identity';
import { createLinkService } from './links';
import { createLocaleService } from './locale';
import { createLocationService } from './location';
import { createLogger } from './logger';
import { createNetworkService } from './network';
import { createNotificationService } from './notifications';
import { createPushGateway } from './pushGateway';
import { createSharingService } from './sharing';
import { createStorageService } from './storage';

// Each factory receives the services above it.
const SERVICE_FACTORIES = {
  clock: () => ({ now: () => Date.now() }),
  logger: createLogger,
  storage: createStorageService,
  cacheStorage: createCacheStorageService,
  identity: createIdentityService,
  httpClient: createHttpClient,
  api: ({ httpClient }) => createApi(httpClient),
  network: createNetworkService,
  appState: createAppStateService,
  locale: createLocaleService,
  links: createLinkService,
  clipboard: createClipboardService,
  sharing: createSharingService,
  location: createLocationService,
  notifications: createNotificationService,
  pushGateway: createPushGateway,
  calendarExport: createCalendarExportService,
  backgroundTasks: createBackgroundTaskService,
};

/** Creates the platform services. `overrides.config` is merged over the defaults; any other key replaces a service. */
export function createServices(overrides = {}) {
  const services = { config: { ...createConfig(), ...overrides.config } };
  for (const [name, createService] of Object.entries(SERVICE_FACTORIES)) {
    services[name] = overrides[name] ?? createService(services);
  }
  return services;
}
