import { registerRootComponent } from 'expo';
import App from '../src/App';
import { registerBackgroundSync } from '../src/backgroundSync';
import { createServices } from '../src/services';
import { createLogger } from '../src/services/logger';
import { createNotificationService } from '../src/services/notifications';
import { getApiOrigin, hasDevServer, hasFakePush, isSampleData } from './app/devSettings';
import { createShiftedNotifications } from './app/shiftedNotifications';
import { watchScenarios } from './app/watchScenarios';
import { createFakePushClient } from './push/fakePushClient';
import { createAdjustableClock } from './server/adjustableClock';
import { replaceAgencyLinks } from './server/samples/sampleLinks';

const apiUrl = getApiOrigin();
const clock = createAdjustableClock();
const logger = createLogger({ clock });
const notifications = createShiftedNotifications(createNotificationService({ logger }), clock);

const services = createServices({
  config: { apiUrl, isSampleData },
  clock,
  logger,
  notifications,
  ...(hasFakePush && {
    pushGateway: createFakePushClient({ origin: apiUrl, presentNotification: notifications.presentNotification }),
  }),
});
if (isSampleData) services.httpClient.interceptors.response.use(replaceAgencyLinks);

registerBackgroundSync(services);
registerRootComponent(() => <App services={services} />);
if (hasDevServer) watchScenarios(services);
