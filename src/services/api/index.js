import { createDevicesApi } from './devices.js';
import { createEligibilityRulesApi } from './eligibilityRules.js';
import { createMetaApi } from './meta.js';
import { createNoticesApi } from './notices.js';
import { createRemindersApi } from './reminders.js';

export const createApi = (httpClient) => ({
  notices: createNoticesApi(httpClient),
  meta: createMetaApi(httpClient),
  eligibilityRules: createEligibilityRulesApi(httpClient),
  devices: createDevicesApi(httpClient),
  reminders: createRemindersApi(httpClient),
});
