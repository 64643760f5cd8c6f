import { registerRootComponent } from 'expo';
import App from './src/App';
import { createServices } from './src/services';
import { registerBackgroundSync } from './src/services/backgroundSync';
import { registerServiceWorker } from './src/services/serviceWorker';

const services = createServices();

registerBackgroundSync(services);
registerServiceWorker();
registerRootComponent(() => <App services={services} />);
