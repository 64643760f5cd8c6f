import { registerRootComponent } from 'expo';
import App from '../src/App';
import { createServices } from '../src/services';
import { registerBackgroundSync } from '../src/services/backgroundSync';
import { createNotificationService } from '../src/services/notifications';
import { getApiOrigin, hasDevServer, hasFakePush, isSampleData } from './app/devSettings';
import { createShiftedNotifications } from './app/shiftedNotifications';
import { watchScenarios } from './app/watchScenarios';
import { createFakePushClient } from './push/fakePushClient';
import { createAdjustableClock } from './server/adjustableClock';
import { replaceAgencyLinks } from './server/samples/sampleLinks';

const apiUrl = getApiOrigin();
const clock = createAdjustableClock();
const notifications = createShiftedNotifications(createNotificationService(), clock);

const services = createServices({
  config: { apiUrl, isSampleData },
  clock,
  notifications,
  ...(hasFakePush && {
    pushGateway: createFakePushClient({ origin: apiUrl, presentNotification: notifications.presentNotification }),
  }),
});
if (isSampleData) services.httpClient.interceptors.response.use(replaceAgencyLinks);

registerBackgroundSync(services);
registerRootComponent(() => <App services={services} />);
if (hasDevServer) watchScenarios(services);
