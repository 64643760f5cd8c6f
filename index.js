import { registerRootComponent } from 'expo';
import App from './src/App';
import { registerBackgroundSync } from './src/backgroundSync';
import { createServices } from './src/services';
import { registerServiceWorker } from './src/services/serviceWorker';

const services = createServices();

registerBackgroundSync(services);
registerServiceWorker(services);
registerRootComponent(() => <App services={services} />);
